import { memo } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { themedStyles, useColors, wash } from '../../theme';
import { Icon } from '../common/Icon';
import { Touch } from '../common/Touch';
import { Txt } from '../common/Txt';
import { hatched } from './hatch';
import { StickyWords } from './StickyWords';

export const HOLD_MS = 400;
/** Where the first band begins in its scroll view. */
export const CANVAS_TOP = 18;
const LINE_HEIGHT = 16;
const NOTE_LINES = 2;
const STICKY_FROM_LINES = 4;

/**
 * A block or gap, `height` tall, with as many of `describeSegment`'s words as fit. `isSelected` is defined only
 * while blocks are being selected.
 */
export const Band = memo(function Band({ index, top, height, isSelected, isMarked, onPress, onHold, ...words }) {
  const styles = useStyles();
  const { isDark } = useColors();
  const { fontScale } = useWindowDimensions();
  const { name, color, times, duration, continues, note, details, face, photoCount, label, hint } = words;
  const room = Math.floor((height - 1) / (LINE_HEIGHT * fontScale));
  const extras = [continues, details, note].filter(Boolean);
  const lines = room > extras.length ? extras : [extras.join(' · ')].slice(0, Math.max(0, room - 1));
  const isSelectable = isSelected !== undefined;
  const travel = room > STICKY_FROM_LINES ? (room - STICKY_FROM_LINES) * LINE_HEIGHT * fontScale : 0;
  const content = (
    <>
      {room > 0 && (
        <View style={styles.heading}>
          {isSelectable && <Icon name={isSelected ? 'checkmark-circle' : 'ellipse-outline'} size={15} />}
          <Txt variant="strong" color={color ? 'text' : 'muted'} lines={1} style={styles.name}>
            {face ? `${name} ${face}` : name}
          </Txt>
          {photoCount > 0 && <Icon name="image-outline" size={13} />}
          <Txt variant="small" color={color ? 'soft' : 'muted'} lines={1} style={styles.times}>
            {`${times} · ${duration}`}
          </Txt>
        </View>
      )}
      {lines.map((line, position) => (
        <Txt
          key={position}
          variant="small"
          color="soft"
          lines={line === note ? Math.min(room - lines.length, NOTE_LINES) : 1}
        >
          {line}
        </Txt>
      ))}
    </>
  );

  return (
    <Touch
      label={label}
      accessibilityHint={hint}
      role={isSelectable ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      onPress={() => onPress(index)}
      onLongPress={color ? () => onHold?.(index) : undefined}
      delayLongPress={HOLD_MS}
      style={[
        styles.band,
        color ? { backgroundColor: wash(color, isDark ? 0.24 : 0.2), borderLeftColor: color } : styles.gap,
        { top, height: Math.max(height - 1, 1) },
        room > lines.length + 1 && styles.roomy,
        (isSelected || isMarked) && styles.marked,
      ]}
    >
      {travel > 0 ? (
        <StickyWords top={top + CANVAS_TOP} travel={travel}>
          {content}
        </StickyWords>
      ) : (
        content
      )}
    </Touch>
  );
});

const useStyles = themedStyles((colors) => ({
  band: {
    position: 'absolute',
    left: 0,
    right: 0,
    paddingHorizontal: 8,
    justifyContent: 'center',
    borderRadius: 8,
    borderLeftWidth: 5,
  },
  gap: { ...hatched(colors.hairline), borderWidth: 1, borderLeftWidth: 1, paddingLeft: 12, borderColor: colors.edge },
  roomy: { justifyContent: 'flex-start', paddingTop: 6 },
  marked: { outlineWidth: 2, outlineOffset: -2, outlineStyle: 'solid', outlineColor: colors.plum },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  name: { flexShrink: 1, lineHeight: LINE_HEIGHT },
  times: { marginLeft: 'auto', flexShrink: 1 },
}));
