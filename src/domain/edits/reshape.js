// Edits that cut, join or remove recorded blocks.
import { OWNED_LISTS, makeBlock, replaceBlocks, reviseBlock } from '../block';
import { Refusal } from '../refusal';
import { endSoFar, isLive } from '../spans';
import { TEXT_LIMITS, exceedsLimit } from '../text';

const isStrictlyInside = (block, sec, nowSec) => sec > block.startSec && sec < endSoFar(block, nowSec);

/** The block's later part, from `startSec`, with what both parts share. */
const remainderOf = (moment, { endSec, categoryId, zone, emotion, todoId, links }, fields) =>
  makeBlock(moment, { endSec, categoryId, zone, emotion, todoId, links, ...fields });

/** `moved` lists what goes to the second half: 'note', and the ids of money entries, photos and metric values. */
export function planSplit(moment, block, { atSec, categoryId = block.categoryId, moved = [] }) {
  if (!isStrictlyInside(block, atSec, moment.nowSec)) throw new Refusal('ledger.errors.splitOutside');
  const detailsWhere = (isMoved) => ({
    note: moved.includes('note') === isMoved ? block.note : '',
    ...Object.fromEntries(
      OWNED_LISTS.map((list) => [list, block[list].filter((row) => moved.includes(row.id) === isMoved)]),
    ),
  });
  const first = reviseBlock(moment, block, { endSec: atSec, ...detailsWhere(false) });
  const second = remainderOf(moment, block, { startSec: atSec, categoryId, ...detailsWhere(true) });
  return replaceBlocks([block], [first, second]);
}

//   [ block               ]
//   [ block ][ new ][ rest ]
export function planInsert(moment, block, { startSec, endSec, categoryId }) {
  if (endSec <= startSec) throw new Refusal('ledger.errors.endBeforeStart');
  if (startSec < block.startSec || endSec > endSoFar(block, moment.nowSec)) {
    throw new Refusal('ledger.errors.insertOutside');
  }
  const hasHead = startSec > block.startSec;
  const hasTail = isLive(block) || endSec < block.endSec;
  if (!hasHead && !hasTail) throw new Refusal('ledger.errors.insertWhole');

  const inserted = makeBlock(moment, { startSec, endSec, categoryId, zone: block.zone });
  if (!hasHead) return replaceBlocks([block], [inserted, reviseBlock(moment, block, { startSec: endSec })]);
  const tail = hasTail ? [remainderOf(moment, block, { startSec: endSec })] : [];
  return replaceBlocks([block], [reviseBlock(moment, block, { endSec: startSec }), inserted, ...tail]);
}

export function planBoundaryMove(moment, first, second, { atSec }) {
  if (first.endSec !== second.startSec) throw new Refusal('ledger.errors.notTouching');
  if (isLive(second) && atSec > moment.nowSec) throw new Refusal('ledger.errors.future');
  if (atSec <= first.startSec || atSec >= (second.endSec ?? Infinity)) {
    throw new Refusal('ledger.errors.boundaryOutside');
  }
  return replaceBlocks(
    [first, second],
    [reviseBlock(moment, first, { endSec: atSec }), reviseBlock(moment, second, { startSec: atSec })],
  );
}

const joinNotes = (first, second) => [first.note, second.note].filter(Boolean).join('\n');
const CHOSEN_ON_MERGE = ['emotion', 'todoId'];

/** Refuses two blocks that cannot merge; otherwise says which fields need a choice and whether links will widen. */
export function inspectMerge(first, second) {
  if (first.endSec !== second.startSec) throw new Refusal('ledger.errors.notTouching');
  if (first.categoryId !== second.categoryId) throw new Refusal('ledger.errors.mergeCategories');
  if (exceedsLimit(joinNotes(first, second), TEXT_LIMITS.note)) {
    throw new Refusal('ledger.errors.mergeNoteTooLong', { limit: TEXT_LIMITS.note });
  }
  const refIds = (block) => block.links.map((link) => link.refId).join();
  return {
    conflicts: CHOSEN_ON_MERGE.filter(
      (key) => first[key] !== null && second[key] !== null && first[key] !== second[key],
    ),
    linksDiffer: refIds(first) !== refIds(second),
  };
}

/** `choices` holds the value to keep for each of `inspectMerge`'s conflicts. */
export function planMerge(moment, first, second, choices = {}) {
  const { conflicts } = inspectMerge(first, second);
  if (conflicts.some((key) => choices[key] === undefined)) throw new Refusal('ledger.errors.mergeChoice');
  const kept = (key) => (conflicts.includes(key) ? choices[key] : (first[key] ?? second[key]));
  const merged = reviseBlock(moment, first, {
    endSec: second.endSec,
    note: joinNotes(first, second),
    ...Object.fromEntries(CHOSEN_ON_MERGE.map((key) => [key, kept(key)])),
    ...Object.fromEntries(['links', ...OWNED_LISTS].map((list) => [list, [...first[list], ...second[list]]])),
  });
  return replaceBlocks([first, second], [merged]);
}

export function planDelete(block) {
  const change = replaceBlocks([block], []);
  // Upkeep is part of its item's cost, so it outlives the block.
  change.after.entries = block.entries.filter((entry) => entry.itemId !== null);
  return change;
}
