// Edits that cover unrecorded time. A `slot` is the whole gap: { startSec, endSec, previous, next }.
import { makeBlock, replaceBlocks, reviseBlock } from '../block';
import { Refusal } from '../refusal';
import { isLive } from '../spans';

/** The gap between two neighbouring blocks, either of which may be null. It never reaches past now. */
export function slotBetween(previous, next, nowSec) {
  if (previous && isLive(previous)) throw new Refusal('ledger.errors.slotTaken');
  return {
    previous,
    next,
    startSec: previous?.endSec ?? -Infinity,
    endSec: Math.min(next?.startSec ?? nowSec, nowSec),
  };
}

function clampToSlot(slot, span) {
  if (span.endSec <= span.startSec) throw new Refusal('ledger.errors.endBeforeStart');
  const clamped = { startSec: Math.max(span.startSec, slot.startSec), endSec: Math.min(span.endSec, slot.endSec) };
  if (clamped.endSec <= clamped.startSec) throw new Refusal('ledger.errors.outsideSlot');
  return clamped;
}

const endOfFill = (slot, endSec, keepRunning) => (keepRunning && !slot.next ? null : endSec);

function spanToFill({ nowSec }, slot, span) {
  if (span.startSec >= nowSec) throw new Refusal('ledger.errors.future');
  const clamped = clampToSlot(slot, span);
  // Before the first block a slot has no edge to be clamped to.
  if (clamped.startSec === -Infinity) throw new Refusal('errors.timeInvalid');
  return clamped;
}

export function planBackfill(moment, slot, { categoryId, keepRunning = false, ...span }) {
  const { startSec, endSec } = spanToFill(moment, slot, span);
  return replaceBlocks([], [makeBlock(moment, { categoryId, startSec, endSec: endOfFill(slot, endSec, keepRunning) })]);
}

/** Stretches the `previous` or `next` block (`side`) to the far end of the span. */
export function planExtend(moment, slot, { side, keepRunning = false, ...span }) {
  const block = slot[side];
  if (!block) throw new Refusal('errors.gone');
  // With the clock set back, time that has not come can lie between the slot and its next block.
  if (!isLive(block) && block.startSec > moment.nowSec) throw new Refusal('ledger.errors.future');
  const { startSec, endSec } = spanToFill(moment, slot, span);
  const edge = side === 'previous' ? { endSec: endOfFill(slot, endSec, keepRunning) } : { startSec };
  return replaceBlocks([block], [reviseBlock(moment, block, edge)]);
}
