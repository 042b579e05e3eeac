// Two records of one item become one. Where they disagree one fact stands, and the other is kept in the note.
import { HOUR_SEC } from './dates';
import { NOT_RETIRED } from './itemDraft';
import { compareText, joinNotes } from './text';

const pickKeys = (item, keys) => Object.fromEntries(keys.map((key) => [key, item[key]]));

// Each fact's columns, and what fills its wording. The first column that is neither null nor 0 makes it known.
const FACTS = {
  price: { keys: ['priceMinor'], isMoney: true },
  resale: { keys: ['resaleMinor'], isMoney: true },
  purchase: { keys: ['purchasedOn'], words: (item, { date }) => date(item.purchasedOn) },
  warranty: {
    keys: ['warrantyMonths', 'warrantyEndsOn'],
    words: ({ warrantyMonths: count, warrantyEndsOn }, { t, date }) =>
      count ? t('merging.months', { count }) : t('merging.until', { date: date(warrantyEndsOn) }),
  },
  lifespan: { keys: ['lifespanMonths'], words: (item, { t }) => t('merging.months', { count: item.lifespanMonths }) },
  earlierHours: { keys: ['earlierUseSec'], words: (item, { number }) => number(item.earlierUseSec / HOUR_SEC) },
  earlierUses: { keys: ['earlierUses'], words: (item, { number }) => number(item.earlierUses) },
  kind: { keys: ['kind'], words: (item, { t }) => t(`item.kinds.${item.kind}`) },
  predecessor: { keys: ['predecessorId'], words: (item) => item.predecessorName },
  retirement: {
    keys: ['retiredOn', 'retireReason'],
    words: ({ retiredOn, retireReason }, { t, date, list }) =>
      list([date(retiredOn), ...(retireReason ? [t(`item.reasons.${retireReason}`)] : [])]),
  },
};

const knows = (item, { keys, isMoney }) => keys.some((key) => (isMoney ? item[key] !== null : item[key]));

/** The fact from the first of the `items` that knows it. */
const firstKnown = (items, fact) => pickKeys(items.find((item) => knows(item, fact)) ?? items[0], fact.keys);

/** It is in use if either is. Otherwise the later retirement stands, with a resale that is in the item's currency. */
function retirementOf(items, currency) {
  if (items.some((item) => !item.retiredOn)) return NOT_RETIRED;
  const latestFirst = [...items].sort((a, b) => compareText(b.retiredOn, a.retiredOn));
  const sold = latestFirst.find((item) => knows(item, FACTS.resale) && item.currency === currency);
  return { status: 'retired', ...firstKnown(latestFirst, FACTS.retirement), resaleMinor: sold?.resaleMinor ?? null };
}

function standingColumns(items) {
  const priced = items.find((item) => knows(item, FACTS.price));
  const { currency } = priced ?? items.find((item) => knows(item, FACTS.resale)) ?? items[0];
  const firstOf = (key, among = items) => among.map((item) => item?.[key]).find(Boolean) ?? null;
  const { price, warranty, lifespan, earlierHours, earlierUses, kind, predecessor } = FACTS;
  return Object.assign(
    {
      currency,
      // The earlier date, so that no use comes before the purchase.
      purchasedOn: items.flatMap((item) => item.purchasedOn ?? []).sort()[0] ?? null,
      purchaseEntryId: firstOf('purchaseEntryId', [priced, ...items]),
      leadingRate: firstOf('leadingRate'),
      dismissedOn: null,
      createdSec: Math.min(...items.map((item) => item.createdSec)),
    },
    ...[price, warranty, lifespan, earlierHours, earlierUses, kind, predecessor].map((fact) => firstKnown(items, fact)),
    retirementOf(items, currency),
  );
}

function factsSetAside(items, columns, format) {
  return Object.entries(FACTS).flatMap(([name, fact]) => {
    const { keys, isMoney, words } = fact;
    const differs = (item) => [...keys, ...(isMoney ? ['currency'] : [])].some((key) => item[key] !== columns[key]);
    return items
      .filter((item) => knows(item, fact) && differs(item))
      .map((item) => (isMoney ? format.money(item[keys[0]], item.currency) : words(item, format)))
      .map((value) => format.t(`merging.facts.${name}`, { value }));
  });
}

/** The `columns` of the `kept` item once the other is `gone`, and the facts that are `setAside` in its note, in words. */
export function planItemMerge(kept, gone, format) {
  // Neither can have replaced what it now is.
  const isOther = (id) => id !== kept.id && id !== gone.id;
  const items = [kept, gone].map((item) => (isOther(item.predecessorId) ? item : { ...item, predecessorId: null }));
  const columns = standingColumns(items);
  const setAside = factsSetAside(items, columns, format);
  const record = setAside.length && [format.t('merging.record', { name: gone.name }), ...setAside].join('\n');
  return { columns: { ...columns, note: joinNotes([kept.note, gone.note, record]) }, setAside };
}
