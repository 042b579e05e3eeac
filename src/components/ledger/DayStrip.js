import { memo, useRef } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { clampTo } from '../../domain/spans';
import { instantsAt, timeAt } from '../../domain/zones';
import { useFormat } from '../../hooks/useFormat';
import { TARGET, themedStyles, useColors, wash } from '../../theme';
import { Touch } from '../common/Touch';
import { Txt } from '../common/Txt';
import { isAtASpot } from '../common/doubleTap';

const UNITS = 1440;
const BAR_HEIGHT = 12;
const LABELLED_TIMES = ['06:00', '12:00', '18:00'];

const shareOf = (day, sec) => (sec - day.startSec) / (day.endSec - day.startSec);

/** One outline for each colour, so that a day of a thousand blocks is still a handful of shapes. */
function shapesOf(day, segments, colorOf) {
  const xOf = (sec) => Math.round(shareOf(day, sec) * UNITS);
  const shapes = new Map();
  for (const { startSec, endSec, block } of segments) {
    const color = colorOf(block);
    shapes.set(color, `${shapes.get(color) ?? ''}M${xOf(startSec)} 0V1H${xOf(endSec)}V0Z`);
  }
  return [...shapes];
}

const Shape = memo(Path);

/** The whole day in a thin bar. A tap on it goes to that time; a press at no spot goes on by a quarter of the day. */
export function DayStrip({ day, segments, categories, onJump }) {
  const styles = useStyles();
  const colors = useColors();
  const format = useFormat();
  const frame = useRef(null);
  const lastShare = useRef(0);

  function colorOf(block) {
    if (!block) return colors.edge;
    const { color } = categories[block.categoryId];
    return block.isDraft ? wash(color, 0.4) : color;
  }
  function jumpTo(share) {
    lastShare.current = share;
    onJump(day.startSec + share * (day.endSec - day.startSec));
  }
  function press(event) {
    if (!isAtASpot(event)) return jumpTo((lastShare.current + 0.25) % 1);
    const { pageX } = event.nativeEvent;
    return frame.current.measureInWindow((x, y, width) => jumpTo(clampTo((pageX - x) / width, 0, 1)));
  }
  return (
    <Touch ref={frame} repeats label={format.t('ledger.strip')} onPress={press} style={styles.strip}>
      <View style={styles.bar}>
        <Svg width="100%" height={BAR_HEIGHT} viewBox={`0 0 ${UNITS} 1`} preserveAspectRatio="none">
          {shapesOf(day, segments, colorOf).map(([color, outline]) => (
            <Shape key={color} d={outline} fill={color} />
          ))}
        </Svg>
      </View>
      <View aria-hidden>
        {LABELLED_TIMES.flatMap((time) => instantsAt(day.date, time, day.zone)).map((sec) => (
          <Txt
            key={sec}
            variant="meta"
            color="muted"
            lines={1}
            maxFontSizeMultiplier={1}
            style={[styles.hour, { left: `${shareOf(day, sec) * 100 - 15}%` }]}
          >
            {format.axisTime(timeAt(sec, day.zone))}
          </Txt>
        ))}
      </View>
    </Touch>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: { flex: 1, height: TARGET, paddingTop: 12 },
  bar: { height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2, overflow: 'hidden', backgroundColor: colors.well },
  hour: { position: 'absolute', width: '30%', textAlign: 'center', letterSpacing: 0 },
}));
