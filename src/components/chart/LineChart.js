import { Fragment, useState } from 'react';
import { View } from 'react-native';
import Svg, { Line, Path, Text } from 'react-native-svg';
import { FONT, useColors } from '../../theme';

const LEAST_AXIS_WIDTH = 26;
const CHARACTER_WIDTH = 7;
const INSET = 10;
const PLOT_HEIGHT = 112;
const HEIGHT = INSET + PLOT_HEIGHT + 30;
// With more points than this, the line is thin and only a lone point gets a dot.
const FEW_POINTS = 31;

const isKnown = (point) => Boolean(point) && point.value !== null;

/**
 * A line through `points` ({ at, value }), where `at` runs from 0 to 1 and a null value leaves a hole. It spans
 * the `ticks` ({ value, label }), lowest first, over `labels` ({ at, label }). `peaks` and `valleys` are marked, and
 * `specks`, the points that a smoothed line stands for, lie faintly behind it.
 */
export function LineChart({ points, specks, ticks, labels, peaks, valleys, summary }) {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const [low, high] = [ticks[0].value, ticks.at(-1).value];
  const axisWidth = Math.max(LEAST_AXIS_WIDTH, ...ticks.map(({ label }) => label.length * CHARACTER_WIDTH + INSET));
  const xOf = (at) => axisWidth + at * (width - axisWidth - INSET);
  const yOf = (value) => INSET + ((high - value) / (high - low)) * PLOT_HEIGHT;
  const place = ({ at, value }) => `${xOf(at).toFixed(1)} ${yOf(value).toFixed(1)}`;
  const dot = (point) => `M${place(point)}h0.1`;
  const trace = (step) => points.map((point, index) => (isKnown(point) ? step(point, index) : '')).join('');
  const hasFew = points.length <= FEW_POINTS;
  const hasDot = (index) => hasFew || !(isKnown(points[index - 1]) || isKnown(points[index + 1]));
  const arrows = (marked, rise) =>
    marked.map((point) => `M${place(point)}m0 ${-7 * rise}l7 ${12 * rise}h-14z`).join('');
  const pen = { fill: 'none', stroke: colors.plumFill, strokeLinecap: 'round', strokeLinejoin: 'round' };
  const lettering = { fontFamily: FONT.semibold, fontSize: 11, fill: colors.muted };
  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      style={{ height: HEIGHT }}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          {ticks.map(({ value, label }) => (
            <Fragment key={value}>
              <Line x1={xOf(0)} x2={xOf(1)} y1={yOf(value)} y2={yOf(value)} stroke={colors.edge} strokeDasharray="3" />
              <Text {...lettering} x={axisWidth - 8} y={yOf(value) + 4} textAnchor="end">
                {label}
              </Text>
            </Fragment>
          ))}
          {labels.map(({ at, label }) => (
            <Text key={at} {...lettering} x={xOf(at)} y={HEIGHT - 4} textAnchor="middle">
              {label}
            </Text>
          ))}
          {specks && <Path {...pen} strokeWidth={2.5} opacity={0.3} d={specks.filter(isKnown).map(dot).join('')} />}
          <Path
            {...pen}
            strokeWidth={hasFew ? 2.5 : 2}
            d={trace((point, index) => (isKnown(points[index - 1]) ? 'L' : 'M') + place(point))}
          />
          <Path {...pen} strokeWidth={hasFew ? 6 : 4} d={trace((point, index) => (hasDot(index) ? dot(point) : ''))} />
          <Path d={arrows(peaks, 1)} fill={colors.green} stroke={colors.card} />
          <Path d={arrows(valleys, -1)} fill={colors.coral} stroke={colors.card} />
        </Svg>
      )}
    </View>
  );
}
