import { StyleSheet } from 'react-native';
import { instantsAt } from '../../domain/zones';
import { useFormat } from '../../hooks/useFormat';
import { LineChart } from '../chart/LineChart';
import { Icon } from '../common/Icon';
import { Across, Down, FILL } from '../common/Layout';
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

function Marked({ side, points }) {
  const format = useFormat();
  const title = format.t(`review.${side}`);
  const lines = points.map(({ date, fromSec, category, value }) => [
    date ? format.date(date, 'weekday') : `${format.time(fromSec)} ${category}`,
    format.score(value),
  ]);
  const spoken = `${title}: ${format.list(lines.map((line) => line.join(' ')))}`;
  return (
    <Down gap={4} accessible role="group" aria-label={spoken} style={FILL}>
      <Across gap={4}>
        <Icon {...MARKS[side]} size={16} />
        <Txt variant="strong">{title}</Txt>
      </Across>
      {lines.map(([when, score], index) => (
        <Across key={index}>
          <Txt variant="small" lines={2} style={FILL}>
            {when}
          </Txt>
          <Txt variant="label">{score}</Txt>
        </Across>
      ))}
    </Down>
  );
}

export function EmotionPanel({ review }) {
  const format = useFormat();
  const { t } = format;
  const { points, peaks, valleys } = review.emotion;
  const values = points.map(({ value }) => value).filter((value) => value !== null);
  const [low, high] = [Math.min, Math.max].map((pick) => format.score(pick(...values)));
  return (
    <Panel title={t('block.emotion')} emptyMessage={!values.length && t('review.empty.emotion')}>
      <LineChart
        {...review.emotion}
        ticks={SCALE.map((value) => ({ value, label: format.score(value) }))}
        labels={axisLabels(review, format)}
        summary={t('review.emotionRange', { low, high })}
      />
      {peaks.length > 0 && (
        <Across gap={24} style={styles.marked}>
          <Marked side="peaks" points={peaks} />
          <Marked side="valleys" points={valleys} />
        </Across>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({ marked: { alignItems: 'flex-start' } });
