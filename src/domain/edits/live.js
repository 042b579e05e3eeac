// Edits at the growing end of the ledger. `last` is the latest block, live or not, or null in an empty ledger.
import { addLinks, makeBlock, replaceBlocks, reviseBlock } from '../block';
import { holdsDetails } from '../blockFields';
import { HOUR_SEC, MINUTE_SEC } from '../dates';
import { ownLinks } from '../habits/usualLinks';
import { floorToMinute, snapToEdge } from '../picks';
import { Refusal } from '../refusal';
import { isLive } from '../spans';
import { planDelete } from './reshape';

/** How many of the latest blocks a start can reach back over. Further than that is a mistyped date. */
export const START_REACH_BLOCKS = 30;

// A longer gap is time away from the ledger, and no late start.
const LATE_START_SEC = 12 * HOUR_SEC;

/** Where the ledger has got to: the live block's start, or else the last end. */
export const latestEdge = (last) => (last ? (last.endSec ?? last.startSec) : -Infinity);

/** Whether to offer that a block which starts at `startSec` began at the end of the one before it. */
export const canPullBack = (previous, startSec) =>
  Boolean(previous) && !isLive(previous) && startSec > previous.endSec && startSec - previous.endSec <= LATE_START_SEC;

function refuseClockBehind(nowSec, last) {
  if (nowSec < latestEdge(last)) throw new Refusal('ledger.errors.clockBehind', { sec: latestEdge(last) });
}

/**
 * What a start at `atSec` does to the `latest` blocks, which are in time order:
 *
 *   [ shortened    ][ replaced ][ live …
 *   [ shortened ][ new …
 *
 * The live block `becomesNew`, with all that it holds, if it began at that very time or has the new category.
 */
export function inspectStart(latest, { categoryId, atSec }, nowSec) {
  refuseClockBehind(nowSec, latest.at(-1));
  if (atSec > nowSec) throw new Refusal('ledger.errors.future');
  const edges = latest.flatMap((block) => [block.startSec, block.endSec]);
  const isPickedMinute = atSec !== undefined && atSec === floorToMinute(atSec);
  const startSec = isPickedMinute ? snapToEdge(atSec, edges) : (atSec ?? nowSec);

  const covered = latest.filter((block) => block.startSec >= startSec);
  if (covered.length >= START_REACH_BLOCKS) throw new Refusal('ledger.errors.startTooEarly');
  const becomesNew = covered.find(
    (block) => isLive(block) && (block.startSec === startSec || block.categoryId === categoryId),
  );
  return {
    startSec,
    shortened: latest.find((block) => block.startSec < startSec && (block.endSec ?? Infinity) > startSec),
    replaced: covered.filter((block) => block !== becomesNew),
    becomesNew,
  };
}

/** Blocks that hold details are replaced only with `replacesDetails`. A new block takes `startedId`, if that is given. */
export function planStart(moment, latest, { categoryId, atSec, links = [], todoId, replacesDetails, startedId }) {
  const { startSec, shortened, replaced, becomesNew } = inspectStart(latest, { categoryId, atSec }, moment.nowSec);
  if (!replacesDetails && replaced.some(holdsDetails)) throw new Refusal('ledger.errors.replacesDetails');

  const fields = { startSec, categoryId, ...(todoId && { todoId }) };
  const started = becomesNew
    ? reviseBlock(moment, becomesNew, fields)
    : makeBlock(moment, { ...fields, ...(startedId && { id: startedId }) });
  const ended = shortened ? [reviseBlock(moment, shortened, { endSec: startSec })] : [];
  return replaceBlocks([shortened, ...replaced, becomesNew].filter(Boolean), [
    ...ended,
    addLinks(moment, started, links),
  ]);
}

/** A bare block of under a minute, most likely left by a tap on the wrong category. */
export const isSlip = (block, usualLinks = []) =>
  !isLive(block) &&
  block.endSec - block.startSec < MINUTE_SEC &&
  !holdsDetails({ ...block, links: ownLinks(usualLinks, block) });

/** Gives a slip's time to the block that follows it. */
export function planDrop(moment, slip, next) {
  if (!isSlip(slip, moment.usualLinks) || slip.endSec !== next?.startSec)
    throw new Refusal('ledger.errors.notTouching');
  return replaceBlocks([slip, next], [reviseBlock(moment, next, { startSec: slip.startSec })]);
}

export function planStop(moment, last, { atSec = moment.nowSec } = {}) {
  if (!last || !isLive(last)) throw new Refusal('ledger.errors.nothingLive');
  refuseClockBehind(moment.nowSec, last);
  if (atSec > moment.nowSec) throw new Refusal('ledger.errors.future');
  if (moment.nowSec === last.startSec) return planDelete(last);
  if (atSec <= last.startSec) throw new Refusal('ledger.errors.endBeforeStart');
  return replaceBlocks([last], [reviseBlock(moment, last, { endSec: atSec })]);
}
