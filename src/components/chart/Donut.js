import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { sumOf } from '../../domain/spans';
import { useColors } from '../../theme';

const SIZE = 112;
const THICKNESS = 18;
const RING_RADIUS = (SIZE - THICKNESS) / 2;
const AROUND = 2 * Math.PI * RING_RADIUS;
// Parts neighbours of a like colour.
const SEAM = 1.5;

/** A ring of `slices` ({ color, value }), clockwise from the top. Screen readers get `summary` instead. */
export function Donut({ slices, summary }) {
  const colors = useColors();
  const sumUpTo = (count) => sumOf(slices.slice(0, count), ({ value }) => value);
  const total = sumUpTo(slices.length);
  const seam = slices.length > 1 ? SEAM : 0;
  const ring = { cx: SIZE / 2, cy: SIZE / 2, r: RING_RADIUS, strokeWidth: THICKNESS, fill: 'none' };
  return (
    <View accessible role="img" aria-label={summary}>
      <Svg width={SIZE} height={SIZE}>
        {!slices.length && <Circle {...ring} stroke={colors.well} />}
        {slices.map(({ color, value }, index) => {
          const length = (value / total) * AROUND;
          return (
            <Circle
              key={index}
              {...ring}
              stroke={color}
              strokeDasharray={[Math.max(length - seam, length / 2), AROUND]}
              transform={`rotate(${(sumUpTo(index) / total) * 360 - 90} ${SIZE / 2} ${SIZE / 2})`}
            />
          );
        })}
      </Svg>
    </View>
  );
}
