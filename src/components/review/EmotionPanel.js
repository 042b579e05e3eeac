import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { dateAt, instantsAt } from '../../domain/zones';
import { useFormat } from '../../hooks/useFormat';
import { chooseDay } from '../../store/selectedDay';
import { TARGET } from '../../theme';
import { LineChart } from '../chart/LineChart';
import { Icon } from '../common/Icon';
import { Across, Down, FILL } from '../common/Layout';
import { Touch } from '../common/Touch';
import { Txt } from '../common/Txt';
import { Panel } from './Panel';

const SCALE = [-2, -1, 0, 1, 2];
const MARKS = { peaks: { name: 'caret-up', color: 'green' }, valleys: { name: 'caret-down', color: 'coral' } };

/** Which days are named under the line, and in what style. */
const NAMED_DAYS = {
  week: [/./, 'weekdayLetter'],
  month: [/-(03|11|19|27)$/, 'short'],
  quarter: [/-15$/, 'monthName'],
  year: [/-(01|03|05|07|09|11)-15$/, 'monthName'],
};

function axisLabels({ period, span, emotion }, format) {
  if (period.level === 'day') {
    const share = (sec) => (sec - span.startSec) / (span.endSec - span.startSec);
    return ['06:00', '12:00', '18:00'].flatMap((time) =>
      instantsAt(period.first, time, format.zone).map((sec) => ({ at: share(sec), label: format.axisTime(time) })),
    );
  }
  const [pattern, style] = NAMED_DAYS[period.level];
  return emotion.points
    .filter(({ date }) => pattern.test(date))
    .map(({ at, date }) => ({ at, label: format.date(date, style) }));
}

/** A day opens in the Diary, which tells why it felt so. A block opens where it lies in the Ledger. */
function openPoint({ date, fromSec }, zone) {
  chooseDay(date ?? dateAt(fromSec, zone), fromSec);
  router.navigate(date ? '/diary' : '/');
}

function Marked({ side, points }) {
  const format = useFormat();
  const title = format.t(`review.${side}`);
  function line(point) {
    const { date, fromSec, category, value } = point;
    const when = date ? format.date(date, 'weekday') : `${format.time(fromSec)} ${category}`;
    return (
      <Touch
        key={point.at}
        label={`${when}, ${format.score(value)}`}
        onPress={() => openPoint(point, format.zone)}
        style={styles.point}
      >
        <Txt variant="small" lines={2} style={FILL}>
          {when}
        </Txt>
        <Txt variant="label">{format.score(value)}</Txt>
        <Icon name="chevron-forward" size={12} color="muted" />
      </Touch>
    );
  }
  return (
    <Down gap={0} role="group" aria-label={title} style={FILL}>
      <Across gap={4}>
        <Icon {...MARKS[side]} size={16} />
        <Txt variant="strong">{title}</Txt>
      </Across>
      {points.map(line)}
    </Down>
  );
}

export function EmotionPanel({ review }) {
  const format = useFormat();
  const { t } = format;
  const { points, weeks, peaks, valleys } = review.emotion;
  const values = points.map(({ value }) => value).filter((value) => value !== null);
  const [low, high] = [Math.min, Math.max].map((pick) => format.score(pick(...values)));
  return (
    <Panel title={t('block.emotion')} emptyMessage={!values.length && t('review.empty.emotion')}>
      <LineChart
        points={weeks ?? points}
        specks={weeks && points}
        peaks={peaks}
        valleys={valleys}
        ticks={SCALE.map((value) => ({ value, label: format.score(value) }))}
        labels={axisLabels(review, format)}
        summary={t('review.emotionRange', { low, high })}
      />
      {weeks && (
        <Txt variant="small" color="muted">
          {t('review.weeklyLine')}
        </Txt>
      )}
      {peaks.length > 0 && (
        <Across gap={24} style={styles.marked}>
          <Marked side="peaks" points={peaks} />
          <Marked side="valleys" points={valleys} />
        </Across>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  marked: { alignItems: 'flex-start' },
  point: { minHeight: TARGET, flexDirection: 'row', alignItems: 'center', gap: 4 },
});
