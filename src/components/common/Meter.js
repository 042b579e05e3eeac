import { View } from 'react-native';
import { clampTo } from '../../domain/spans';
import { useColors } from '../../theme';

/** A capsule bar filled to `share` (0 to 1). `fill` and `track` are `#RRGGBB`. Without a label it is decoration. */
export function Meter({ share, label, fill, track, height = 6 }) {
  const colors = useColors();
  const percent = clampTo(share, 0, 1) * 100;
  // Phones speak the value only when it has both bounds.
  const spoken = label
    ? {
        role: 'progressbar',
        accessible: true,
        'aria-label': label,
        'aria-valuemin': 0,
        'aria-valuemax': 100,
        'aria-valuenow': Math.round(percent),
      }
    : null;
  return (
    <View
      {...spoken}
      style={{ height, borderRadius: height, overflow: 'hidden', backgroundColor: track ?? colors.well }}
    >
      <View style={{ height, borderRadius: height, width: `${percent}%`, backgroundColor: fill ?? colors.plumFill }} />
    </View>
  );
}
