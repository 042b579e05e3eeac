import {
  selectBlock,
  selectBlockAfter,
  selectBlockBefore,
  selectBlocksInTheWay,
  selectLinkedNames,
} from '../db/blocks';
import { selectMetricDefs } from '../db/metricDefs';
import { selectRecords } from '../db/rows';
import { amendBlock, planAmend } from '../domain/edits/amend';
import { indexById } from '../domain/ids';
import { mustExist } from '../domain/refusal';
import { commitEdit } from './ledgerEdits';
import { storeChoices } from './linkChoices';

/** A block with its neighbours, the names that it refers to and the `edges` that its times snap to, or null if it is gone. */
export const loadBlockToEdit = (env, id) =>
  env.db.read(async (sql) => {
    const block = await selectBlock(sql, id);
    if (!block) return null;
    const previous = await selectBlockBefore(sql, block.startSec);
    const next = await selectBlockAfter(sql, block.startSec);
    return {
      block,
      names: await selectLinkedNames(sql, [block]),
      edges: {
        startSec: [previous?.endSec ?? null, block.startSec],
        endSec: [next?.startSec ?? null, block.endSec],
      },
      previous,
      next,
    };
  });

/**
 * Saves what `draft` changed since `base` (see `domain/blockDraft.js`), with any new names, as one step.
 * Resolves to null when that is nothing.
 */
export async function saveBlockDraft(env, { blockId, base, draft, decimalMark, movesBoundaries = false }) {
  const step = await commitEdit(env, 'edit', async (sql, moment) => {
    const stored = mustExist(await selectBlock(sql, blockId));
    const links = await storeChoices(sql, moment, draft.links);
    const metricDefs = indexById(await selectMetricDefs(sql));
    const amended = amendBlock(moment, { stored, base, draft: { ...draft, links } }, { decimalMark, metricDefs });
    const others = await selectBlocksInTheWay(sql, amended);
    const categories = others.length ? indexById(await selectRecords(sql, 'categories')) : {};
    return planAmend(moment, stored, amended, { others, categories, movesBoundaries });
  });
  return step.after.blocks.length ? step : null;
}
