import { daysApart } from './dates';
import { indexById } from './ids';
import { splitPeriod } from './periods';
import { sumOf } from './spans';
import { compareText } from './text';
import { inTreeOrder } from './trees';

export const RANKED_KINDS = ['category', 'tag', 'person', 'place', 'item'];

const MARKED_POINTS = 3;

/** The entries that have any of the `measure`, the largest first, with children under their parent and a `depth`. */
export const rankBy = (measure, entries) =>
  inTreeOrder(
    entries
      .filter((entry) => entry[measure] > 0)
      .sort((a, b) => b[measure] - a[measure] || compareText(a.name, b.name)),
  );

/** `records` with their `measure` from `groups` of [ids, amount]. A group counts once for each id and ancestor. */
export function sumUpTree(measure, records, groups) {
  const byId = indexById(records);
  const sums = new Map();
  for (const [ids, amount] of groups) {
    const reached = new Set();
    for (const id of ids) for (let record = byId[id]; record; record = byId[record.parentId]) reached.add(record);
    for (const record of reached) sums.set(record, (sums.get(record) ?? 0) + amount);
  }
  return [...sums].map(([record, sum]) => ({ ...record, [measure]: sum }));
}

/** One point for each week of a period's daily `points`: the mean of those of its days that have a value. */
export function weeklyPoints(points, period, weekStart) {
  return splitPeriod(period, 'week', weekStart).map(({ first, last }) => {
    const days = points.slice(daysApart(period.first, first), daysApart(period.first, last) + 1);
    const known = days.filter(({ value }) => value !== null);
    const value = known.length ? sumOf(known, (day) => day.value) / known.length : null;
    return { at: (days[0].at + days.at(-1).at) / 2, value };
  });
}

/**
 * The top and bottom three of the points that have a `value`, the most extreme first; of fewer than six, half each.
 * Equal points never fall on both sides, so a flat line has neither.
 */
export function peaksAndValleys(points) {
  const known = points.filter(({ value }) => value !== null);
  const count = Math.min(MARKED_POINTS, Math.floor(known.length / 2));
  const extremes = (sign) => [...known].sort((a, b) => sign * (b.value - a.value) || a.at - b.at).slice(0, count);
  const apartFrom = (own, other) =>
    own.filter(({ value }) => value !== other[0].value && (value === own[0].value || value !== other.at(-1).value));
  const [top, bottom] = [extremes(1), extremes(-1)];
  return { peaks: apartFrom(top, bottom), valleys: apartFrom(bottom, top) };
}
