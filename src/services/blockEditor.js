import { selectBlockAmongNeighbours, selectPurchases } from '../db/blockEditor';
import {
  selectBlock,
  selectBlocksInSpan,
  selectBlocksInTheWay,
  selectLinkedNames,
  selectNeighbours,
} from '../db/blocks';
import { selectCategories } from '../db/categories';
import { selectMetricDefs } from '../db/metricDefs';
import { linkedIds } from '../domain/block';
import { MINUTE_SEC } from '../domain/dates';
import { amendBlock, differingFields } from '../domain/edits/amend';
import { planAmend, snapPickedEdge } from '../domain/edits/neighbours';
import { indexById } from '../domain/ids';
import { isAmong } from '../domain/links';
import { mustExist } from '../domain/refusal';
import { writeStep } from './history';
import { unlessConflicting } from './itemConflicts';
import { applyEdit } from './ledgerEdits';
import { insertMissingNames, selectPreviousChoices } from './linkChoices';

/** A `block` with its `previous` and `next`, the `names` that it refers to and its `previousChoices`. Null if it is gone. */
export const loadBlockToEdit = (env, id) =>
  env.db.read(async (sql) => {
    const found = await selectBlockAmongNeighbours(sql, id);
    if (!found) return null;
    const names = await selectLinkedNames(sql, [found.block]);
    return { ...found, names, previousChoices: await selectPreviousChoices(sql, found.block) };
  });

export const loadPurchases = (env, blockId) => env.db.read((sql) => selectPurchases(sql, blockId));

/** The times that the draft changed, snapped to the blocks that are there, on whichever day that is. */
async function selectSnappedTimes(sql, { stored, base, draft }) {
  const times = {};
  for (const edge of ['startSec', 'endSec']) {
    const sec = draft[edge];
    if (sec === base[edge] || sec === null) continue;
    const nearby = await selectBlocksInSpan(sql, { startSec: sec, endSec: sec + MINUTE_SEC });
    times[edge] = snapPickedEdge(edge, sec, stored, nearby);
  }
  return times;
}

/** A name that the draft added, and that has been deleted since, is made again as the editor shows it. */
async function selectStandingChoices(sql, { base, draft }) {
  const names = await selectLinkedNames(sql, [{ links: draft.links, entries: [] }]);
  return draft.links.map((link) => (names[link.refId] || isAmong(base.links, link) ? link : { ...link, refId: null }));
}

/** Saves what `draft` changed since `base` (see `domain/blockDraft.js`), with any new names, as one step. */
export const saveBlockDraft = (env, { blockId, base, draft, decimalMark, movesBoundaries = false, isConfirmed }) =>
  writeStep(env, async (sql, moment) => {
    const stored = mustExist(await selectBlock(sql, blockId));
    const times = await selectSnappedTimes(sql, { stored, base, draft });
    const links = await insertMissingNames(sql, moment, await selectStandingChoices(sql, { base, draft }));
    const metricDefs = indexById(await selectMetricDefs(sql));
    const versions = { stored, base, draft: { ...draft, ...times, links } };
    const amended = amendBlock(moment, versions, { decimalMark, metricDefs });

    const hasMoved = Object.keys(times).length > 0 || amended.endSec !== stored.endSec;
    const inTheWay = hasMoved ? await selectBlocksInTheWay(sql, amended) : [];
    const change = planAmend(moment, stored, amended, {
      inTheWay,
      neighbours: hasMoved ? await selectNeighbours(sql, stored) : {},
      categories: inTheWay.length ? indexById(await selectCategories(sql)) : {},
      movesBoundaries,
    });
    const itemIds = [...linkedIds(amended, 'item'), ...amended.entries.map((entry) => entry.itemId)];
    return unlessConflicting(sql, moment, { itemIds, isConfirmed }, () =>
      applyEdit(sql, 'edit', change, { block: amended, fields: differingFields(stored, amended) }),
    );
  });
