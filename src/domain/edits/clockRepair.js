// The one repair for blocks that were recorded while the device's clock was ahead.
//
//   [ spans the jump                   ][ a ][ b ][ live …
//   [ spans the jump ][ a ][ b ][ live …
//                                      ^ now
import { replaceBlocks, reviseBlock } from '../block';
import { DAY_SEC, HOUR_SEC, addDays, daysApart } from '../dates';
import { Refusal } from '../refusal';
import { dateAt } from '../zones';
import { latestEdge } from './live';

/** How many of the latest blocks a repair looks at. If more lie ahead, it is the clock that is wrong now. */
export const REPAIR_REACH_BLOCKS = 500;

/** The latest blocks that have to move for the ledger to come back by `shiftSec`, and the one that gives up the time. */
function blocksToMove(latest, shiftSec, nowSec) {
  let first = latest.length;
  let roomEndSec = nowSec;
  while (first > 0 && latest[first - 1].startSec >= roomEndSec) {
    first -= 1;
    roomEndSec = latest[first].startSec - shiftSec;
  }
  const before = latest[first - 1];
  return { shiftSec, moved: latest.slice(first), shortened: before?.endSec > roomEndSec ? before : null, roomEndSec };
}

/**
 * What the repair does to the `latest` blocks, which are in time order: those `moved` go back by `shiftSec` with
 * their lengths, and the one `shortened`, if any, ends at `roomEndSec`.
 */
function inspectClockRepair(latest, nowSec) {
  const aheadSec = latestEdge(latest.at(-1)) - nowSec;
  if (aheadSec <= 0) throw new Refusal('ledger.repair.nothingAhead');
  const least = blocksToMove(latest, aheadSec, nowSec);
  if (least.moved.length >= REPAIR_REACH_BLOCKS) throw new Refusal('ledger.repair.tooMany');

  // A clock is mostly wrong by whole days or hours, and moving by as much gives the blocks their true times.
  const rounded = [DAY_SEC, HOUR_SEC]
    .filter((unitSec) => aheadSec > unitSec / 2)
    .map((unitSec) => blocksToMove(latest, Math.ceil(aheadSec / unitSec) * unitSec, nowSec));
  return rounded.find(({ moved }) => moved.length === least.moved.length) ?? least;
}

export function planClockRepair(moment, latest) {
  const { nowSec, zone } = moment;
  const { shiftSec, moved, shortened, roomEndSec } = inspectClockRepair(latest, nowSec);
  const today = dateAt(nowSec, zone);

  function revise(block, span) {
    const days = daysApart(dateAt(block.startSec, zone), dateAt(span.startSec, zone));
    const entries = block.entries.map((entry) => ({ ...entry, date: [addDays(entry.date, days), today].sort()[0] }));
    return reviseBlock(moment, block, { ...span, entries });
  }
  const after = moved.map((block) =>
    revise(block, { startSec: block.startSec - shiftSec, endSec: block.endSec && block.endSec - shiftSec }),
  );
  if (!shortened) return replaceBlocks(moved, after);
  return replaceBlocks(
    [shortened, ...moved],
    [revise(shortened, { startSec: shortened.startSec, endSec: roomEndSec }), ...after],
  );
}
