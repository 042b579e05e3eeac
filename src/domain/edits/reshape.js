// Edits that cut, join or remove recorded blocks.
import { makeBlock, replaceBlocks, reviseBlock } from '../block';
import { BLOCK_FIELDS, OWNED_LISTS, fieldsWhere, mapFields } from '../blockFields';
import { Refusal } from '../refusal';
import { endSoFar, isLive } from '../spans';
import { TEXT_LIMITS, exceedsLimit } from '../text';

const SHARED_ON_SPLIT = fieldsWhere(({ split }) => split === 'both');
const MOVABLE_ON_SPLIT = fieldsWhere(({ split }) => split === 'first');
const CHOSEN_ON_MERGE = fieldsWhere(({ merge }) => merge === 'ask');

/** The block's later part, from `startSec`, with what both parts share. */
function remainderOf(moment, block, startSec) {
  const { endSec, categoryId, zone } = block;
  return makeBlock(moment, {
    startSec,
    endSec,
    categoryId,
    zone,
    ...mapFields(SHARED_ON_SPLIT, (name) => block[name]),
  });
}

export function checkSplit(block, atSec, nowSec) {
  if (atSec <= block.startSec || atSec >= endSoFar(block, nowSec)) throw new Refusal('ledger.errors.splitOutside');
}

/** `moved` lists what goes to the second half: the names of plain fields, and the ids of rows of the owned lists. */
export function planSplit(moment, block, { atSec, categoryId = block.categoryId, moved = [] }) {
  checkSplit(block, atSec, moment.nowSec);
  const detailsWhere = (isMoved) =>
    mapFields(MOVABLE_ON_SPLIT, (name) => {
      if (OWNED_LISTS.includes(name)) return block[name].filter((row) => moved.includes(row.id) === isMoved);
      return moved.includes(name) === isMoved ? block[name] : BLOCK_FIELDS[name].empty;
    });
  const first = reviseBlock(moment, block, { endSec: atSec, ...detailsWhere(false) });
  const second = reviseBlock(moment, remainderOf(moment, block, atSec), { categoryId, ...detailsWhere(true) });
  return replaceBlocks([block], [first, second]);
}

/** Ends a block sooner, and leaves the rest of its time unrecorded. */
export function planCut(moment, block, { atSec }) {
  checkSplit(block, atSec, moment.nowSec);
  return replaceBlocks([block], [reviseBlock(moment, block, { endSec: atSec })]);
}

/** From now on, the live block goes on without one of its links. */
export function planRelease(moment, live, refId) {
  const links = live.links.filter((link) => link.refId !== refId);
  if (moment.nowSec <= live.startSec) return replaceBlocks([live], [reviseBlock(moment, live, { links })]);
  const rest = reviseBlock(moment, remainderOf(moment, live, moment.nowSec), { links });
  return replaceBlocks([live], [reviseBlock(moment, live, { endSec: moment.nowSec }), rest]);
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
  const tail = hasTail ? [remainderOf(moment, block, endSec)] : [];
  return replaceBlocks([block], [reviseBlock(moment, block, { endSec: startSec }), inserted, ...tail]);
}

export function checkBoundaryMove(first, second, atSec, nowSec) {
  if (first.endSec !== second.startSec) throw new Refusal('ledger.errors.notTouching');
  if (isLive(second) && atSec > nowSec) throw new Refusal('ledger.errors.future');
  if (atSec <= first.startSec || atSec >= (second.endSec ?? Infinity)) {
    throw new Refusal('ledger.errors.boundaryOutside');
  }
}

export function planBoundaryMove(moment, first, second, { atSec }) {
  checkBoundaryMove(first, second, atSec, moment.nowSec);
  return replaceBlocks(
    [first, second],
    [reviseBlock(moment, first, { endSec: atSec }), reviseBlock(moment, second, { startSec: atSec })],
  );
}

const MERGE_RULES = {
  join: (first, second) => [first, second].filter(Boolean).join('\n'),
  unite: (first, second) => [...first, ...second],
  ask: (first, second) => first ?? second,
};

/** Refuses two blocks that cannot merge; otherwise says which fields need a choice and whether links will widen. */
export function inspectMerge(first, second) {
  if (first.endSec !== second.startSec) throw new Refusal('ledger.errors.notTouching');
  if (first.categoryId !== second.categoryId) throw new Refusal('ledger.errors.mergeCategories');
  if (exceedsLimit(MERGE_RULES.join(first.note, second.note), TEXT_LIMITS.note)) {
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
  const fields = mapFields(Object.keys(BLOCK_FIELDS), (name) =>
    conflicts.includes(name) ? choices[name] : MERGE_RULES[BLOCK_FIELDS[name].merge](first[name], second[name]),
  );
  return replaceBlocks([first, second], [reviseBlock(moment, first, { ...fields, endSec: second.endSec })]);
}

export const planDelete = (block) => replaceBlocks([block], []);
