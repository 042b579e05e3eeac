// A period's money of one currency and direction, taken apart. Groups are [key, amountMinor].
import { isInPeriod } from './periods';
import { rankBy, sumUpTree } from './review';
import { sumOf } from './spans';
import { nameKey } from './text';

export const BREAKDOWNS = ['category', 'label'];

const totalOf = (groups) => sumOf(groups, ([, amountMinor]) => amountMinor);

/** A parent includes its descendants. Upkeep in no block has no category, and gets the id ''. */
export function byCategory(groups, categories) {
  const named = categories.map((category) => ({ ...category, shortName: category.name, name: category.title }));
  const asLists = groups.map(([id, amountMinor]) => [[id ?? ''], amountMinor]);
  return rankBy('amountMinor', sumUpTree('amountMinor', [...named, { id: '', name: '' }], asLists));
}

/** Labels compare as names do, and go by the spelling that holds the most. Entries without one get the id ''. */
export function byLabel(groups) {
  const labels = new Map();
  for (const [name, amountMinor] of [...groups].sort((a, b) => b[1] - a[1])) {
    const id = nameKey(name);
    if (!labels.has(id)) labels.set(id, { id, name, amountMinor: 0 });
    labels.get(id).amountMinor += amountMinor;
  }
  return rankBy('amountMinor', [...labels.values()]);
}

export const byPeriod = (groups, periods) =>
  periods.map((period) => ({ period, amountMinor: totalOf(groups.filter(([date]) => isInPeriod(date, period))) }));

/** The block list's filter for one `part` of a breakdown. */
export function entryFilter(by, part, { period: { first, last }, currency, direction }) {
  if (by === 'label') return { first, last, entries: { currency, direction, label: part.name } };
  return { first, last, entries: { currency, direction }, categoryIds: part.id ? [part.id] : [] };
}
