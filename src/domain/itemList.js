// The list of items. A row is { item, figures }.
import { isRetired } from './itemFigures';
import { compareText } from './text';

const SORTS = {
  lastUsed: { valueOf: ({ figures }) => figures.lastSec },
  hours: { valueOf: ({ figures }) => figures.usedSec },
  perHour: { valueOf: ({ figures }) => figures.perHourMinor, isMoney: true },
  perDay: { valueOf: ({ figures }) => figures.perDayMinor, isMoney: true },
  price: { valueOf: ({ item }) => item.priceMinor, isMoney: true },
  purchased: { valueOf: ({ item }) => item.purchasedOn },
};

export const ITEM_SORTS = Object.keys(SORTS);
export const ITEM_FILTERS = ['active', 'retired', 'all'];

const usualFirst = (usual) => (a, b) => (b === usual) - (a === usual) || compareText(a, b);

/**
 * The rows of a `status`, highest or latest first unless `isReversed`.
 * Those without the figure come last either way. Currencies are never compared, so money sorts within each.
 */
export function arrangeItems(rows, { status, sort, isReversed }, usualCurrency) {
  const { valueOf, isMoney } = SORTS[sort];
  const byCurrency = usualFirst(usualCurrency);
  function compare(a, b) {
    const [first, second] = [valueOf(a), valueOf(b)];
    if (first === null || second === null) return (first === null) - (second === null);
    return (
      (isMoney && byCurrency(a.item.currency, b.item.currency)) || compareText(first, second) * (isReversed ? 1 : -1)
    );
  }
  return rows
    .filter(({ item }) => status === 'all' || item.status === status)
    .sort((a, b) => compare(a, b) || compareText(b.item.id, a.item.id));
}

/** How many items are active and retired, and what the active ones cost to buy, per currency. */
export function totalItems(rows, usualCurrency) {
  const active = rows.filter(({ item }) => !isRetired(item));
  const byCurrency = {};
  for (const { item } of active) {
    if (item.priceMinor !== null) byCurrency[item.currency] = (byCurrency[item.currency] ?? 0) + item.priceMinor;
  }
  return {
    active: active.length,
    retired: rows.length - active.length,
    prices: Object.keys(byCurrency)
      .sort(usualFirst(usualCurrency))
      .map((currency) => ({ currency, amountMinor: byCurrency[currency] })),
  };
}
