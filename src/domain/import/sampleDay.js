// One day of an import, as the Ledger will show it.
import { emptyFields } from '../blockFields';
import { inTimeOrder } from '../spans';
import { dateAt } from '../zones';

const CONSIDERED_PIECES = 200;

/** Of the latest days, the one with the most blocks. */
export function chooseSampleDate(pieces, zone) {
  const counts = new Map();
  for (const { startSec } of pieces.slice(-CONSIDERED_PIECES)) {
    const date = dateAt(startSec, zone);
    counts.set(date, (counts.get(date) ?? 0) + 1);
  }
  return [...counts].reduce((best, day) => (day[1] >= best[1] ? day : best))[0];
}

/**
 * A loaded `day` with the pieces that meet it among its blocks, and the `firstSec` at which one starts in it. Such a block has its `entry`, and keys in place of the
 * ids of its category and links.
 */
export function withPieces(day, pieces) {
  const added = pieces
    .filter(({ startSec, endSec }) => startSec < day.endSec && endSec > day.startSec)
    .map(({ entry, startSec, endSec, isFirst }) => ({
      ...emptyFields(),
      ...(isFirst && { note: entry.note, entries: entry.money }),
      entry,
      startSec,
      endSec,
      categoryId: entry.category.key,
      emotion: entry.emotion,
      links: entry.links.map(({ kind, key }) => ({ kind, refId: key })),
    }));
  const names = added.flatMap(({ entry }) => entry.links.map(({ key, name }) => [key, name]));
  return {
    ...day,
    firstSec: added.find(({ startSec }) => startSec >= day.startSec).startSec,
    blocks: inTimeOrder([...day.blocks, ...added]),
    names: { ...day.names, ...Object.fromEntries(names) },
  };
}
