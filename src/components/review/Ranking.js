import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { RANKED_KINDS } from '../../domain/review';
import { useFormat } from '../../hooks/useFormat';
import { TARGET } from '../../theme';
import { FirstFew } from '../common/FirstFew';
import { Across, Down, FILL } from '../common/Layout';
import { Meter } from '../common/Meter';
import { Segmented } from '../common/Segmented';
import { Touch } from '../common/Touch';
import { Txt } from '../common/Txt';
import { Panel } from './Panel';

export function Ranking({ rankings, period }) {
  const format = useFormat();
  const { t } = format;
  const [kind, setKind] = useState('category');
  const entries = rankings[kind];

  function line(entry) {
    const title = entry.name;
    const length = format.duration(entry.seconds);
    const params = { kind, id: entry.id, level: period.level, date: period.first };
    return (
      <Touch
        key={entry.id}
        label={`${title}, ${length}`}
        onPress={() => router.navigate({ pathname: '/ranked', params })}
        style={styles.line}
      >
        <Across>
          <Txt variant="strong" style={FILL}>
            {title}
          </Txt>
          <Txt color="muted">{length}</Txt>
        </Across>
        <Meter share={entry.seconds / entries[0].seconds} fill={entry.color} />
      </Touch>
    );
  }

  return (
    <Panel title={t('review.ranking')}>
      <Segmented
        label={t('review.ranking')}
        options={RANKED_KINDS.map((value) => ({ value, title: t(`kinds.${value}`) }))}
        value={kind}
        onChange={setKind}
      />
      <Down gap={2}>
        <FirstFew key={kind} entries={entries}>
          {line}
        </FirstFew>
        {!entries.length && <Txt color="muted">{t(`review.empty.${kind}`)}</Txt>}
      </Down>
    </Panel>
  );
}

const styles = StyleSheet.create({ line: { minHeight: TARGET, paddingVertical: 4, gap: 4, justifyContent: 'center' } });
