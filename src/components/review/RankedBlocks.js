import { isCalendarDate } from '../../domain/dates';
import { PERIOD_LEVELS } from '../../domain/periods';
import { RANKED_KINDS } from '../../domain/review';
import { useScreenQuery } from '../../hooks/data';
import { usePeriod } from '../../hooks/period';
import { useFormat } from '../../hooks/useFormat';
import { periodTitle } from '../../i18n/periodTitle';
import { loadReview } from '../../services/review';
import { BlockList } from '../blockList/BlockList';
import { Blank } from '../common/Blank';
import { Slab } from '../common/Card';
import { Loaded } from '../common/Loaded';
import { Screen } from '../common/Screen';
import { Txt } from '../common/Txt';

function EntryBlocks({ kind, id, level, date }) {
  const format = useFormat();
  const query = useScreenQuery(loadReview, usePeriod({ level, date }));
  const emptyMessage = format.t('review.empty.blocks');

  function list({ rankings, period }) {
    const entry = rankings[kind].find((ranked) => ranked.id === id);
    if (!entry) return <Blank message={emptyMessage} />;
    const header = (
      <Slab>
        <Txt variant="label" color="onSlabMuted">
          {periodTitle(format, period)}
        </Txt>
        <Txt variant="title" color="onSlab" role="heading" aria-level={2}>
          {entry.name}
        </Txt>
        <Txt variant="figure" color="onSlab">
          {format.duration(entry.seconds)}
        </Txt>
      </Slab>
    );
    const filter = { [kind === 'category' ? 'categoryIds' : 'refIds']: [id], first: period.first, last: period.last };
    return <BlockList filter={filter} header={header} emptyMessage={emptyMessage} />;
  }

  return <Loaded query={query}>{list}</Loaded>;
}

/** The blocks behind one entry of a ranking. Its props come from an address, so they may be anything. */
export function RankedBlocks(props) {
  const { t } = useFormat();
  const isKnown =
    RANKED_KINDS.includes(props.kind) && PERIOD_LEVELS.includes(props.level) && isCalendarDate(props.date);
  return (
    <Screen title={t('usage.blocks')}>
      {isKnown ? <EntryBlocks {...props} /> : <Blank icon="help-outline" message={t('trouble.missing')} />}
    </Screen>
  );
}
