import { Fragment } from 'react';
import { View } from 'react-native';
import Svg, { Rect, Text } from 'react-native-svg';
import { clampTo } from '../../domain/spans';
import { FONT, useColors } from '../../theme';

const PLOT_HEIGHT = 104;
const TEXT_HEIGHT = 20;
const STUB_HEIGHT = 3;
const MAX_LABELS = 7;
const EDGE_SHARE = 0.05;
const BAR_SHARE = 0.62;

/**
 * A bar chart of `bars` ({ label, value, caption }), whose values are 0 or more. A caption stands over its bar.
 * Labels are thinned to fit, counting from the last. Screen readers get `summary` instead of the picture.
 */
export function Bars({ bars, summary, plotHeight = PLOT_HEIGHT }) {
  const colors = useColors();
  const highest = Math.max(...bars.map((bar) => bar.value));
  const baseline = plotHeight + (bars.some((bar) => bar.caption) ? TEXT_HEIGHT : 0);
  const labelEvery = Math.ceil(bars.filter((bar) => bar.label).length / MAX_LABELS);
  const margin = bars.length * EDGE_SHARE;
  const across = (slots) => `${(slots * 100) / bars.length}%`;
  const lettering = { fontFamily: FONT.semibold, fontSize: 11, textAnchor: 'middle' };
  return (
    <View accessible role="img" aria-label={summary}>
      <Svg width="100%" height={baseline + TEXT_HEIGHT}>
        {bars.map(({ label, value, caption }, index) => {
          const height = Math.max(STUB_HEIGHT, value && (value / highest) * plotHeight);
          // Beside a narrow first or last bar, words would run off the edge.
          const middle = across(clampTo(index + 0.5, margin, bars.length - margin));
          return (
            <Fragment key={index}>
              <Rect
                x={across(index + (1 - BAR_SHARE) / 2)}
                y={baseline - height}
                width={across(BAR_SHARE)}
                height={height}
                rx={Math.min(5, height / 2)}
                fill={value ? colors.plumFill : colors.edge}
              />
              {caption ? (
                <Text {...lettering} x={middle} y={baseline - height - 5} fill={colors.text}>
                  {caption}
                </Text>
              ) : null}
              {Boolean(label) && (bars.length - 1 - index) % labelEvery === 0 && (
                <Text {...lettering} x={middle} y={baseline + TEXT_HEIGHT - 4} fill={colors.muted}>
                  {label}
                </Text>
              )}
            </Fragment>
          );
        })}
      </Svg>
    </View>
  );
}
