import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Rect } from 'react-native-svg';
import { axisRange } from '../../domain/metricSeries';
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
 * `values` as bars from zero or as dots on a line, which breaks where one is null. `show` words a figure of the axis,
 * and `ends` are its first and last date. Screen readers get `summary` instead of the picture.
 */
export function MetricPlot({ values, asBars, show, ends, summary }) {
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
    const previous = values[index - 1] ?? null;
    const here = { x2: x(index + 0.5), y2: y(value) };
    return (
      <>
        {previous !== null && (
          <Line x1={x(index - 0.5)} y1={y(previous)} {...here} stroke={colors.plumFill} strokeWidth={2} />
        )}
        <Circle cx={here.x2} cy={here.y2} r={3.5} fill={colors.plumFill} />
      </>
    );
  }

  return (
    <Across accessible role="img" aria-label={summary} style={styles.plot}>
      <View style={[styles.axis, isFlat && styles.flat]}>
        {axisText(show(high))}
        {!isFlat && axisText(show(low))}
      </View>
      <View style={FILL}>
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
          {values.map((value, index) => (
            <Fragment key={index}>{value !== null && (asBars ? bar : dot)(value, index)}</Fragment>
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
  flat: { justifyContent: 'center' },
  ends: { justifyContent: 'space-between' },
});
