// What an item has cost and how much it has been used. A figure whose input is missing is null.
import { HOUR_SEC, MINUTE_SEC, addMonths, daysApart } from './dates';
import { compareText } from './text';
import { usageSoFar } from './usage';
import { dateAt } from './zones';

const IDLE_DAYS = 90;

export const isRetired = (item) => item.status === 'retired';

/** `item` has its `usage`, and its `upkeep` totals by currency. Rates are in minor units and not rounded. */
export function itemFigures(item, { today, nowSec }) {
  const { seconds, lastSec, isInUse } = usageSoFar(item.usage, nowSec);
  const usedSec = seconds + item.earlierUseSec;
  const upkeepMinor = item.upkeep[item.currency] ?? 0;
  const netMinor = item.priceMinor === null ? null : item.priceMinor + upkeepMinor - (item.resaleMinor ?? 0);
  const daysOwned = item.purchasedOn && Math.max(1, daysApart(item.purchasedOn, item.retiredOn ?? today) + 1);
  return {
    usedSec: usedSec || null,
    lastSec,
    isInUse,
    daysOwned,
    upkeepMinor,
    netMinor,
    perDayMinor: netMinor !== null && daysOwned ? netMinor / daysOwned : null,
    // The first seconds of a first use would give a rate in the millions.
    perHourMinor: netMinor !== null && usedSec >= MINUTE_SEC ? (netMinor * HOUR_SEC) / usedSec : null,
  };
}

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

/** Days since an active item's last use, once they reach 90. One never used counts from the day it was listed. */
export function idleDays(item, { lastSec }, { today, zone }) {
  if (isRetired(item)) return null;
  const days = daysApart(dateAt(lastSec ?? item.createdSec, zone), today);
  return days >= IDLE_DAYS ? days : null;
}

/** Its life in order, as { kind, date }. A purchase without a date comes first; upkeep has its `entry`. */
export function lifeEvents(item, zone) {
  const { purchasedOn, priceMinor, usage, entries, retiredOn } = item;
  return [
    (purchasedOn || priceMinor !== null) && { kind: 'bought', date: purchasedOn },
    usage.last && { kind: 'firstUsed', date: dateAt(usage.firstSec, zone) },
    ...entries.map((entry) => ({ kind: 'upkeep', date: entry.date, entry })),
    retiredOn && { kind: 'retired', date: retiredOn },
  ]
    .filter(Boolean)
    .sort((a, b) => compareText(a.date ?? '', b.date ?? ''));
}
