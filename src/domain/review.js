import { indexById } from './ids';
import { compareText } from './text';

export const RANKED_KINDS = ['category', 'tag', 'person', 'place'];

const MARKED_POINTS = 3;

/** The entries that have time, the longest first. */
export const rankByTime = (entries) =>
  entries.filter(({ seconds }) => seconds > 0).sort((a, b) => b.seconds - a.seconds || compareText(a.name, b.name));

/**
 * Ranks a tree of `records` from `groups` of [ids, seconds]. A group counts once for each id and ancestor.
 * An entry's `ids` are those, of itself and its descendants, that brought it time.
 */
export function rankTree(records, groups) {
  const byId = indexById(records);
  const entries = new Map();
  for (const [ids, seconds] of groups) {
    const reached = new Set();
    for (const id of ids) {
      for (let record = byId[id]; record; record = byId[record.parentId]) {
        if (!entries.has(record)) entries.set(record, { seconds: 0, ids: new Set() });
        entries.get(record).ids.add(id);
        reached.add(entries.get(record));
      }
    }
    for (const entry of reached) entry.seconds += seconds;
  }
  return rankByTime([...entries].map(([record, { seconds, ids }]) => ({ ...record, seconds, ids: [...ids] })));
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
