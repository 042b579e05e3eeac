import { BREAKDOWNS, entryFilter } from '../../domain/breakdown';
import { isPeriodChoice } from '../../domain/periods';
import { useScreenQuery } from '../../hooks/data';
import { usePeriod } from '../../hooks/period';
import { useFormat } from '../../hooks/useFormat';
import { periodTitle } from '../../i18n/periodTitle';
import { loadMoneyBreakdown } from '../../services/review';
import { BlockList } from '../blockList/BlockList';
import { Blank } from '../common/Blank';
import { Loaded } from '../common/Loaded';
import { Screen } from '../common/Screen';
import { RankedSlab } from './RankedSlab';

function Entries({ by, id, currency = '', direction = '', level, date }) {
  const format = useFormat();
  const { t } = format;
  const query = useScreenQuery(loadMoneyBreakdown, usePeriod({ level, date }), { currency, direction });
  const emptyMessage = t('review.empty.entries');

  function list(breakdown) {
    const part = breakdown[by].find((each) => each.id === id);
    if (!part) return <Blank message={emptyMessage} />;
    const header = (
      <RankedSlab
        caption={`${periodTitle(format, breakdown.period)} · ${t(`review.${direction}`, { currency })}`}
        name={part.name || t(`review.without.${by}`)}
        figure={format.money(part.amountMinor, currency)}
      />
    );
    return <BlockList filter={entryFilter(by, part, breakdown)} header={header} emptyMessage={emptyMessage} />;
  }

  return <Loaded query={query}>{list}</Loaded>;
}

/** The entries behind one line of the money breakdown. Its props come from an address, so they may be anything. */
export function RankedEntries(props) {
  const { t } = useFormat();
  const isKnown = BREAKDOWNS.includes(props.by) && isPeriodChoice(props);
  return (
    <Screen title={t('block.money')}>
      {isKnown ? <Entries {...props} /> : <Blank icon="help-outline" message={t('trouble.missing')} />}
    </Screen>
  );
}
