// How an item's cost per use or per hour has moved since it was first used.
import { addDays, daysApart } from './dates';
import { leadingRateOf, rateOf, ratesOf } from './itemFigures';
import { sumOf } from './spans';

const MAX_POINTS = 24;

/** The rate worth a chart: the leading one, unless that is by the day, which falls alike whatever is done. */
export const chartedRateOf = (item, figures) =>
  [leadingRateOf(item, figures), 'perHour', 'perUse'].find(
    (rate) => rate && rate !== 'perDay' && rateOf(figures, rate) > 0,
  ) ?? null;

/** Dates spread evenly from `first` to `last`. */
export function curveDates(first, last) {
  const days = daysApart(first, last);
  const steps = Math.min(days, MAX_POINTS - 1);
  return Array.from({ length: steps + 1 }, (_, step) => addDays(first, step && Math.round((days * step) / steps)));
}

function netMinorOn(date, { priceMinor, currency, entries, retiredOn, resaleMinor }) {
  const paid = entries.filter((entry) => entry.currency === currency && entry.date <= date);
  const upkeepMinor = sumOf(paid, ({ amountMinor, direction }) =>
    direction === 'income' ? -amountMinor : amountMinor,
  );
  return priceMinor + upkeepMinor - (retiredOn <= date ? resaleMinor : 0);
}

/**
 * The rate at the end of each date, as { date, rateMinor }. `stretches` are { date, seconds, uses }: the use since the
 * date before. The last point is the figure as it stands.
 */
export function costCurve(item, figures, rate, stretches) {
  const soFar = { usedSec: item.earlierUseSec, uses: item.earlierUses };
  const points = stretches.map(({ date, seconds, uses }, index) => {
    soFar.usedSec += seconds;
    soFar.uses += uses;
    const rates = index === stretches.length - 1 ? figures : ratesOf(netMinorOn(date, item), soFar);
    return { date, rateMinor: rateOf(rates, rate) };
  });
  return points.filter(({ rateMinor }) => rateMinor > 0);
}
