// The list of items. A row is { item, figures }.
import { ITEM_KINDS } from './itemKinds';
import { compareText } from './text';

const SORTS = {
  lastUsed: { valueOf: ({ figures }) => figures.lastSec },
  hours: { valueOf: ({ figures }) => figures.usedSec, counted: { hours: true } },
  perUse: { valueOf: ({ figures }) => figures.perUseMinor, isMoney: true, counted: { uses: true } },
  perHour: { valueOf: ({ figures }) => figures.perHourMinor, isMoney: true, counted: { hours: true } },
  perDay: { valueOf: ({ figures }) => figures.perDayMinor, isMoney: true },
  price: { valueOf: ({ item }) => item.priceMinor, isMoney: true },
  purchased: { valueOf: ({ item }) => item.purchasedOn },
};

export const ITEM_SORTS = Object.keys(SORTS);
export const ITEM_FILTERS = ['active', 'retired', 'all'];

/** What `loadItemCards` must count for a sort. */
export const countedFor = (sort) => SORTS[sort].counted ?? {};

const usualFirst = (usual) => (a, b) => (b === usual) - (a === usual) || compareText(a, b);

/** Stands for the kind of an item that has none. */
export const NO_KIND = 'other';

export const kindOf = (item) => (ITEM_KINDS.includes(item.kind) ? item.kind : NO_KIND);

/** The rows of a `status` and, if one is given, of a `kind`. */
export const filterItems = (rows, { status, kind }) =>
  rows.filter(({ item }) => (status === 'all' || item.status === status) && (!kind || kindOf(item) === kind));

/**
 * The rows, highest or latest first unless `isReversed`.
 * Those without the figure come last either way. Currencies are never compared, so money sorts within each.
 */
export function sortItems(rows, { sort, isReversed }, usualCurrency) {
  const { valueOf, isMoney } = SORTS[sort];
  const byCurrency = usualFirst(usualCurrency);
  function compare(a, b) {
    const [first, second] = [valueOf(a), valueOf(b)];
    if (first === null || second === null) return (first === null) - (second === null);
    return (
      (isMoney && byCurrency(a.item.currency, b.item.currency)) || compareText(first, second) * (isReversed ? 1 : -1)
    );
  }
  return [...rows].sort((a, b) => compare(a, b) || compareText(b.item.id, a.item.id));
}

/** How many the rows are, and what they cost to buy, per currency. */
export function totalItems(rows, usualCurrency) {
  const byCurrency = {};
  for (const { item } of rows) {
    if (item.priceMinor !== null) byCurrency[item.currency] = (byCurrency[item.currency] ?? 0) + item.priceMinor;
  }
  return {
    count: rows.length,
    prices: Object.keys(byCurrency)
      .sort(usualFirst(usualCurrency))
      .map((currency) => ({ currency, amountMinor: byCurrency[currency] })),
  };
}

/** The same for each `kind` among them, the one that cost most in the usual currency first. */
export function totalKinds(rows, usualCurrency) {
  const usualTotal = ({ prices }) => (prices[0]?.currency === usualCurrency ? prices[0].amountMinor : 0);
  return [...ITEM_KINDS, NO_KIND]
    .map((kind) => ({ kind, ...totalItems(filterItems(rows, { status: 'all', kind }), usualCurrency) }))
    .filter(({ count }) => count)
    .sort((a, b) => usualTotal(b) - usualTotal(a));
}
