// A draft is a list of whole blocks, in time order, that are marked `isDraft` and not yet stored.
import { blocksAfter, makeBlock, replaceBlocks, reviseBlock } from '../block';
import { Refusal } from '../refusal';
import { inTimeOrder, overlaps } from '../spans';
import { dateAt } from '../zones';

/** The draft after any plan's change. */
export const changeDraft = (blocks, { before, after }) =>
  blocksAfter(blocks, { before, after: after.map((block) => ({ ...block, isDraft: true })) });

/** Stretches a drafted `neighbour` over the span beside it, and over the `block` that is there, if one is. */
export function planTakeOver(moment, neighbour, span, block) {
  const edge = neighbour.endSec === span.startSec ? { endSec: span.endSec } : { startSec: span.startSec };
  return replaceBlocks([neighbour, block].filter(Boolean), [reviseBlock(moment, neighbour, edge)]);
}

/** The draft's blocks that meet a span, bar any whose time has been recorded since it was made. */
const stillFree = (blocks, span, stored) =>
  blocks.filter((block) => overlaps(block, span) && !stored.some((other) => overlaps(block, other)));

export const withDraft = (day, blocks) => ({
  ...day,
  blocks: inTimeOrder([...day.blocks, ...stillFree(blocks, day, day.blocks)]),
});

/**
 * Stores a draft among the `stored` blocks around it. Only spans and categories are taken from it. A stored block that
 * ends at midnight goes on into a drafted one of its category, so that a night stays one block.
 */
export function planUsualDraft(moment, pieces, stored) {
  const free = stillFree(pieces, { startSec: -Infinity, endSec: moment.nowSec }, stored);
  if (!free.length) throw new Refusal('ledger.errors.slotTaken');
  if (free.some(({ endSec }) => endSec > moment.nowSec)) throw new Refusal('ledger.errors.future');

  const isMidnight = (sec) => dateAt(sec, moment.zone) !== dateAt(sec - 1, moment.zone);
  const before = [];
  const after = free.map(({ categoryId, startSec, endSec }) => {
    const begun = stored.find((block) => block.endSec === startSec && block.categoryId === categoryId);
    if (!begun || !isMidnight(startSec)) return makeBlock(moment, { categoryId, startSec, endSec });
    before.push(begun);
    return reviseBlock(moment, begun, { endSec });
  });
  return replaceBlocks(before, after);
}
