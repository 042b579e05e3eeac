import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { isPeriodChoice } from '../../domain/periods';
import { RANKED_KINDS } from '../../domain/review';
import { usePeriod, useReview } from '../../hooks/period';
import { useFormat } from '../../hooks/useFormat';
import { periodTitle } from '../../i18n/periodTitle';
import { BlockList } from '../blockList/BlockList';
import { Blank } from '../common/Blank';
import { Button } from '../common/Button';
import { Loaded } from '../common/Loaded';
import { Screen } from '../common/Screen';
import { RankedSlab } from './RankedSlab';

function EntryBlocks({ kind, id, level, date }) {
  const format = useFormat();
  const query = useReview(usePeriod({ level, date }));
  const emptyMessage = format.t('review.empty.blocks');

  function list({ rankings, period }) {
    const entry = rankings[kind].find((ranked) => ranked.id === id);
    if (!entry) return <Blank message={emptyMessage} />;
    const header = (
      <RankedSlab caption={periodTitle(format, period)} name={entry.name} figure={format.duration(entry.seconds)}>
        <Button
          small
          kind="onSlab"
          icon="stats-chart-outline"
          title={format.t('review.allTime')}
          onPress={() => router.navigate(`/${kind}/${id}`)}
          style={styles.allTime}
        />
      </RankedSlab>
    );
    const filter = { [kind === 'category' ? 'categoryIds' : 'refIds']: [id], first: period.first, last: period.last };
    return <BlockList filter={filter} header={header} emptyMessage={emptyMessage} />;
  }

  return <Loaded query={query}>{list}</Loaded>;
}

/** The blocks behind one entry of a ranking. Its props come from an address, so they may be anything. */
export function RankedBlocks(props) {
  const { t } = useFormat();
  const isKnown = RANKED_KINDS.includes(props.kind) && isPeriodChoice(props);
  return (
    <Screen title={t('usage.blocks')}>
      {isKnown ? <EntryBlocks {...props} /> : <Blank icon="help-outline" message={t('trouble.missing')} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ allTime: { alignSelf: 'flex-start' } });
