import { memo } from 'react';
import { View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { RADIUS, themedStyles, useColors } from '../../theme';
import { Txt } from '../common/Txt';
import { GUTTER_WIDTH } from './MarginButton';

const LABEL_CLEARANCE = 19;

const HourRule = memo(function HourRule({ y, time }) {
  const styles = useStyles();
  return (
    <View style={[styles.rule, { top: y - 8 }]}>
      <Txt variant="meta" color="muted" lines={1} adjustsFontSizeToFit maxFontSizeMultiplier={1.2} style={styles.time}>
        {time}
      </Txt>
      <View style={styles.tick} />
    </View>
  );
});

/** The hour lines. A time gives way to any handle near it (`takenYs`). */
export function HourRules({ marks, takenYs }) {
  const styles = useStyles();
  const { axisTime } = useFormat();
  const isTaken = (y) => takenYs.some((taken) => Math.abs(taken - y) < LABEL_CLEARANCE);
  return (
    <View aria-hidden style={styles.untouchable}>
      {marks.map(({ y, time }) => (
        <HourRule key={y} y={y} time={isTaken(y) ? '' : axisTime(time)} />
      ))}
    </View>
  );
}

/** A line across the bands, for now or for where a split will fall, with its time if `sec` is given. */
export function MarkerLine({ y, sec, color }) {
  const { marginTime } = useFormat();
  const styles = useStyles();
  const backgroundColor = useColors()[color];
  return (
    <View aria-hidden style={[styles.rule, styles.untouchable, { top: y - 8 }]}>
      {sec ? (
        <Txt variant="meta" color="onAccent" style={[styles.time, styles.flag, { backgroundColor }]}>
          {marginTime(sec)}
        </Txt>
      ) : (
        <View style={[styles.knob, { backgroundColor }]} />
      )}
      <View style={[styles.line, { backgroundColor }]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  untouchable: { pointerEvents: 'none' },
  rule: { position: 'absolute', left: 0, right: 0, height: 16, flexDirection: 'row', alignItems: 'center' },
  time: { width: GUTTER_WIDTH - 6, paddingLeft: 4, letterSpacing: 0, textAlign: 'center' },
  tick: { width: 4, height: 1, backgroundColor: colors.outline },
  flag: { marginLeft: 4, paddingLeft: 0, borderRadius: RADIUS.capsule, overflow: 'hidden' },
  knob: { marginLeft: GUTTER_WIDTH - 5, width: 10, height: 10, borderRadius: 5 },
  line: { flex: 1, height: 2 },
}));
