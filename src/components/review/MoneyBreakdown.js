import { router } from 'expo-router';
import { useState } from 'react';
import { BREAKDOWNS } from '../../domain/breakdown';
import { toMajorUnits } from '../../domain/money';
import { useScreenQuery } from '../../hooks/data';
import { useFormat } from '../../hooks/useFormat';
import { periodLabel, periodTitle } from '../../i18n/periodTitle';
import { loadMoneyBreakdown } from '../../services/review';
import { Bars } from '../chart/Bars';
import { FirstFew } from '../common/FirstFew';
import { Down } from '../common/Layout';
import { Loaded } from '../common/Loaded';
import { Segmented } from '../common/Segmented';
import { RankLine } from './RankLine';

const WEEK_DAYS = 7;

/** A week has room for each day's figure. Longer periods give only the highest, as the scale. */
function Trend({ breakdown: { trend, currency } }) {
  const format = useFormat();
  const highest = [...trend].sort((a, b) => b.amountMinor - a.amountMinor)[0];
  const isWeek = trend.length === WEEK_DAYS;
  const spent = trend.filter(({ amountMinor }) => amountMinor);
  const spoken = spent.map((part) => `${periodTitle(format, part.period)} ${format.money(part.amountMinor, currency)}`);
  function bar(part) {
    const { period, amountMinor } = part;
    const amount = toMajorUnits(amountMinor, currency);
    const isDayOfMonth = period.level === 'day' && !isWeek;
    return {
      label: isDayOfMonth ? String(Number(period.first.slice(8))) : periodLabel(format, period),
      value: amountMinor,
      caption: amount && (isWeek || part === highest) ? format.number(amount, amount < 1 ? 2 : 0) : '',
    };
  }
  return <Bars bars={trend.map(bar)} summary={format.t('review.trend', { parts: format.list(spoken) })} />;
}

/** A period's money of one currency and direction: when it moved, and on what. */
export function MoneyBreakdown({ period, currency, direction }) {
  const format = useFormat();
  const { t } = format;
  const [by, setBy] = useState(BREAKDOWNS[0]);
  const query = useScreenQuery(loadMoneyBreakdown, period, { currency, direction });

  function line(entry, breakdown) {
    const { level, first: date } = breakdown.period;
    const params = { by, id: entry.id, currency: breakdown.currency, direction: breakdown.direction, level, date };
    return (
      <RankLine
        key={entry.id}
        entry={{ ...entry, name: entry.name || t(`review.without.${by}`) }}
        value={format.money(entry.amountMinor, breakdown.currency)}
        share={entry.amountMinor / breakdown[by][0].amountMinor}
        onPress={() => router.navigate({ pathname: '/money', params })}
      />
    );
  }

  return (
    <Loaded query={query}>
      {(breakdown) => (
        <>
          {breakdown.trend.length > 0 && <Trend breakdown={breakdown} />}
          <Segmented
            label={t('review.breakdown')}
            options={BREAKDOWNS.map((value) => ({ value, title: t(`review.by.${value}`) }))}
            value={by}
            onChange={setBy}
          />
          <Down gap={2}>
            <FirstFew key={by} entries={breakdown[by]}>
              {(entry) => line(entry, breakdown)}
            </FirstFew>
          </Down>
        </>
      )}
    </Loaded>
  );
}
