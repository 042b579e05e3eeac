import { router } from 'expo-router';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { dailyFigures } from '../../domain/comparison';
import { MINUTE_SEC } from '../../domain/dates';
import { stepPeriod } from '../../domain/periods';
import { RANKED_KINDS } from '../../domain/review';
import { useScreenQuery } from '../../hooks/data';
import { useFormat } from '../../hooks/useFormat';
import { periodTitle } from '../../i18n/periodTitle';
import { loadEarlierSeconds } from '../../services/review';
import { FirstFew } from '../common/FirstFew';
import { Down } from '../common/Layout';
import { Segmented } from '../common/Segmented';
import { Txt } from '../common/Txt';
import { Panel } from './Panel';
import { RankLine } from './RankLine';

function changeText(change, format) {
  if (Math.abs(change) < MINUTE_SEC / 2) return format.t('review.change.same');
  const length = format.duration(Math.max(MINUTE_SEC, Math.abs(change)));
  return format.t(change > 0 ? 'review.change.more' : 'review.change.less', { length });
}

/** What the changes are measured against. */
function comparisonText(period, { earlier, isCut }, format) {
  const title = periodTitle(format, stepPeriod(period, -1));
  const against = isCut ? format.t('review.upTo', { title, end: format.dateTime(earlier.endSec) }) : title;
  return format.t(period.level === 'day' ? 'review.comparedDay' : 'review.compared', { against });
}

export function Ranking({ review: { rankings, period, stretches, slices } }) {
  const format = useFormat();
  const { t } = format;
  const [kind, setKind] = useState('category');
  const entries = rankings[kind];
  // Only the kind in sight is compared. While that loads, the query still holds the last one's.
  const { data } = useScreenQuery(loadEarlierSeconds, kind, stretches.earlier);
  const earlier = data?.kind === kind && data.startSec === stretches.earlier?.startSec ? data.seconds : null;

  function line(entry) {
    const { id, seconds } = entry;
    const { average, change } = dailyFigures(seconds, earlier && (earlier[id] ?? 0), stretches);
    const details = [
      period.level !== 'day' && t('review.daily', { length: format.duration(average) }),
      change !== null && changeText(change, format),
    ];
    const params = { kind, id, level: period.level, date: period.first };
    return (
      <RankLine
        key={id}
        entry={{ ...entry, color: (slices.find((slice) => slice.id === id) ?? entry).color }}
        value={format.duration(seconds)}
        share={seconds / entries[0].seconds}
        details={details.filter(Boolean)}
        onPress={() => router.navigate({ pathname: '/ranked', params })}
      />
    );
  }

  return (
    <Panel title={t('review.ranking')}>
      {/* Five names do not fit a narrow phone. */}
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.grows}>
        <View style={styles.grows}>
          <Segmented
            label={t('review.ranking')}
            options={RANKED_KINDS.map((value) => ({ value, title: t(`kinds.${value}`) }))}
            value={kind}
            onChange={setKind}
          />
        </View>
      </ScrollView>
      <Down gap={2}>
        <FirstFew key={kind} entries={entries}>
          {line}
        </FirstFew>
        {!entries.length && <Txt color="muted">{t(`review.empty.${kind}`)}</Txt>}
      </Down>
      {entries.length > 0 && stretches.earlier && (
        <Txt variant="small" color="muted">
          {comparisonText(period, stretches, format)}
        </Txt>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({ grows: { flexGrow: 1 } });
