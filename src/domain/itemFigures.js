// What an item has cost and how much it has been used. A figure whose input is missing is null.
// The `present` is { today, nowSec, zone }.
import { HOUR_SEC, MINUTE_SEC, addMonths, daysApart } from './dates';
import { compareText } from './text';
import { usageSoFar } from './usage';
import { dateAt, dayStartSec } from './zones';

/** What the net cost is spread over. The figures hold each as `perUseMinor` and so on. */
export const RATES = ['perUse', 'perHour', 'perDay'];

export const isRetired = (item) => item.status === 'retired';

/** Rates are in minor units and not rounded. */
export function ratesOf(netMinor, { uses, usedSec, daysOwned }) {
  const over = (count) => (netMinor !== null && count ? netMinor / count : null);
  return {
    perUseMinor: over(uses),
    // The first seconds of a first use would give a rate in the millions.
    perHourMinor: over(usedSec >= MINUTE_SEC && usedSec / HOUR_SEC),
    perDayMinor: over(daysOwned),
  };
}

/** `item` has its `usage`, its tallies, and its `upkeep` totals by currency. Its `runs` and `endedSec` are null if not counted. */
export function itemFigures(item, { today, nowSec, zone }) {
  const { seconds, lastSec, isInUse } = usageSoFar(item.usage, nowSec);
  const isUnknown = (count) => count === null && item.usage.last;
  const usedSec = isUnknown(item.usage.endedSec) ? null : seconds + item.earlierUseSec || null;
  const uses = isUnknown(item.runs) ? null : item.runs + item.talliedUses + item.earlierUses || null;
  const upkeepMinor = item.upkeep[item.currency] ?? 0;
  const netMinor = item.priceMinor === null ? null : item.priceMinor + upkeepMinor - (item.resaleMinor ?? 0);
  const daysOwned = item.purchasedOn && Math.max(1, daysApart(item.purchasedOn, item.retiredOn ?? today) + 1);
  return {
    usedSec,
    uses,
    lastSec: item.lastTalliedOn ? Math.max(dayStartSec(item.lastTalliedOn, zone), lastSec ?? -Infinity) : lastSec,
    isInUse,
    daysOwned,
    upkeepMinor,
    netMinor,
    ...ratesOf(netMinor, { uses, usedSec, daysOwned }),
  };
}

export const rateOf = (figures, rate) => figures[`${rate}Minor`];

/** The rate that comes first: the keeper's choice, or else per use for what has no hours, or else the first known. */
export const leadingRateOf = (item, figures) =>
  [item.leadingRate, !figures.usedSec && 'perUse', 'perDay', 'perHour'].find(
    (rate) => rate && rateOf(figures, rate) !== null,
  ) ?? null;

/** Upkeep that cannot join the net cost, as { currency, amountMinor }. */
export const foreignUpkeep = (item) =>
  Object.entries(item.upkeep)
    .filter(([currency]) => currency !== item.currency)
    .map(([currency, amountMinor]) => ({ currency, amountMinor }));

/** How far through its expected lifespan the item is, or was when retired. `share` may pass 1. */
export function lifespanProgress({ purchasedOn, lifespanMonths }, { daysOwned }) {
  if (!purchasedOn || !lifespanMonths) return null;
  const endsOn = addMonths(purchasedOn, lifespanMonths);
  const days = daysApart(purchasedOn, endsOn);
  return { endsOn, days, share: daysOwned / days };
}

/** The last day on which the warranty holds. One given as a length needs the purchase date. */
export const warrantyEndOf = ({ warrantyEndsOn, warrantyMonths, purchasedOn }) =>
  warrantyEndsOn ?? (warrantyMonths && purchasedOn && addMonths(purchasedOn, warrantyMonths));

/** The date of its first use, in a block or not. */
export const firstUseOf = ({ usage, firstTalliedOn }, zone) =>
  [usage.last && dateAt(usage.firstSec, zone), firstTalliedOn].filter(Boolean).sort()[0] ?? null;

/** Its life in order, as { kind, date }. A purchase without a date comes first; upkeep has its `entry`. */
export function lifeEvents(item, zone) {
  const { purchasedOn, priceMinor, entries, retiredOn } = item;
  const firstUsedOn = firstUseOf(item, zone);
  return [
    (purchasedOn || priceMinor !== null) && { kind: 'bought', date: purchasedOn },
    firstUsedOn && { kind: 'firstUsed', date: firstUsedOn },
    ...entries.map((entry) => ({ kind: 'upkeep', date: entry.date, entry })),
    retiredOn && { kind: 'retired', date: retiredOn },
  ]
    .filter(Boolean)
    .sort((a, b) => compareText(a.date ?? '', b.date ?? ''));
}

/**
 * How many more uses, hours or days bring a successor's rate down to its predecessor's, if nothing more is spent:
 * 0 once it is there, and null where the two cannot be compared. Each is { item, figures }.
 */
export function leftToMatch(predecessor, successor, rate) {
  const [target, current] = [predecessor, successor].map(({ figures }) => rateOf(figures, rate));
  if (!(target > 0) || current === null || predecessor.item.currency !== successor.item.currency) return null;
  if (current <= target) return 0;
  const { netMinor } = successor.figures;
  return Math.ceil(netMinor / target - netMinor / current - 1e-9);
}
