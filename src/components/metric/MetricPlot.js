import { Fragment, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Rect } from 'react-native-svg';
import { axisRange, knownIndexes, nearestKnownIndex } from '../../domain/metricSeries';
import { useColors } from '../../theme';
import { Across, FILL } from '../common/Layout';
import { Txt } from '../common/Txt';

const HEIGHT = 116;
// Half a line of the axis's figures, which also keeps the dots whole.
const INSET = 8;
const BAR_SHARE = 0.6;
const MIN_BAR = 2;

const axisText = (text) => (
  <Txt variant="meta" color="muted" lines={1}>
    {text}
  </Txt>
);

/**
 * `values` as bars from zero or as dots on a line, which passes over those that are null. `show` words a figure of
 * the axis, and `ends` are its first and last date. The `chosen` index is marked, and a tap chooses the nearest.
 * Screen readers get `summary` instead of the picture.
 */
export function MetricPlot({ values, asBars, show, ends, summary, chosen, onChoose }) {
  const width = useRef(1);
  const known = knownIndexes(values);
  const colors = useColors();
  const { low, high } = axisRange(values, asBars);
  const isFlat = low === high;
  const x = (slots) => `${(slots * 100) / values.length}%`;
  const y = (value) => INSET + (HEIGHT - 2 * INSET) * (isFlat ? 0.5 : (high - value) / (high - low));

  function bar(value, index) {
    const height = Math.max(MIN_BAR, Math.abs(y(value) - y(0)));
    const place = { x: x(index + (1 - BAR_SHARE) / 2), y: value < 0 ? y(0) : y(0) - height };
    return <Rect {...place} width={x(BAR_SHARE)} height={height} rx={MIN_BAR} fill={colors.plumFill} />;
  }
  function dot(value, index) {
    const previous = known[known.indexOf(index) - 1];
    const here = { x2: x(index + 0.5), y2: y(value) };
    return (
      <>
        {previous !== undefined && (
          <Line x1={x(previous + 0.5)} y1={y(values[previous])} {...here} stroke={colors.plumFill} strokeWidth={2} />
        )}
        <Circle cx={here.x2} cy={here.y2} r={index === chosen ? 5.5 : 3.5} fill={colors.plumFill} />
      </>
    );
  }

  return (
    <Across accessible role="img" aria-label={summary} style={styles.plot}>
      <View style={[styles.axis, isFlat && styles.flat]}>
        {axisText(show(high))}
        {!isFlat && axisText(show(low))}
      </View>
      <View
        style={[FILL, styles.touched]}
        onLayout={({ nativeEvent }) => (width.current = nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderRelease={({ nativeEvent }) =>
          onChoose(nearestKnownIndex(values, nativeEvent.locationX / width.current))
        }
      >
        <Svg width="100%" height={HEIGHT}>
          {[...new Set([high, low, ...(low < 0 && high > 0 ? [0] : [])])].map((level) => (
            <Line
              key={level}
              x1="0"
              x2="100%"
              y1={y(level)}
              y2={y(level)}
              stroke={level ? colors.hairline : colors.outline}
            />
          ))}
          <Line
            x1={x(chosen + 0.5)}
            x2={x(chosen + 0.5)}
            y1={0}
            y2={HEIGHT}
            stroke={colors.outline}
            strokeDasharray="3"
          />
          {known.map((index) => (
            <Fragment key={index}>{(asBars ? bar : dot)(values[index], index)}</Fragment>
          ))}
        </Svg>
        <Across style={styles.ends}>
          {axisText(ends[0])}
          {axisText(ends[1])}
        </Across>
      </View>
    </Across>
  );
}

const styles = StyleSheet.create({
  plot: { alignItems: 'flex-start' },
  axis: { height: HEIGHT, maxWidth: '35%', alignItems: 'flex-end', justifyContent: 'space-between' },
  // So that a touch's place is measured from this view, and not from a bar.
  touched: { pointerEvents: 'box-only' },
  flat: { justifyContent: 'center' },
  ends: { justifyContent: 'space-between' },
});
