// Each edit is one step: select the blocks, let a pure plan decide, and apply its change.
import {
  selectBlock,
  selectBlockAfter,
  selectBlocks,
  selectBlocksAround,
  selectLastBlock,
  selectLatestBlocks,
} from '../db/blocks';
import { selectCategoryTitle } from '../db/categories';
import { applyChange } from '../db/changes';
import { selectUsualLinks } from '../db/usualLinks';
import { REPAIR_REACH_BLOCKS, planClockRepair } from '../domain/edits/clockRepair';
import { planBackfill, planExtend, slotBetween } from '../domain/edits/fill';
import { START_REACH_BLOCKS, isSlip, planDrop, planStart, planStop } from '../domain/edits/live';
import { planBoundaryMove, planCut, planDelete, planInsert, planMerge, planSplit } from '../domain/edits/reshape';
import { Refusal, mustExist } from '../domain/refusal';
import { isLive } from '../domain/spans';
import { writeStep } from './history';

/**
 * Applies a plan's change, and returns it as a step of that `kind`. The step is told by the category of `block`,
 * and perhaps of `otherBlock`, and by the instant `sec` or else the block's span. `fields` are those of
 * the block that were edited.
 */
export async function applyEdit(sql, kind, change, { block, otherBlock, sec, fields }) {
  await applyChange(sql, change);
  const { startSec, endSec } = block;
  const about = {
    name: await selectCategoryTitle(sql, block.categoryId),
    otherName: otherBlock && (await selectCategoryTitle(sql, otherBlock.categoryId)),
    fields,
    ...(sec !== undefined || isLive(block) ? { sec: sec ?? startSec } : { span: { startSec, endSec } }),
  };
  return { kind, about, ...change };
}

const withUsualLinks = async (sql, moment) => ({ ...moment, usualLinks: await selectUsualLinks(sql) });

/** A step that may make a block, whose `moment` therefore knows what each category's blocks start with. */
export const writeMakingStep = (env, work) =>
  writeStep(env, async (sql, moment) => work(sql, await withUsualLinks(sql, moment)));

/** The options with their instants in whole seconds. Null would count as 1970, and NaN pass every comparison. */
function inWholeSeconds(options = {}) {
  const rounded = { ...options };
  for (const [key, sec] of Object.entries(options)) {
    if (!key.endsWith('Sec') || sec === undefined) continue;
    if (sec === null || Number.isNaN(sec)) throw new Refusal('errors.timeInvalid');
    rounded[key] = Math.round(sec);
  }
  return rounded;
}

/** The gap that holds the instant `slotSec`. */
async function selectSlot(sql, slotSec, nowSec) {
  const { previous, next } = await selectBlocksAround(sql, slotSec);
  const slot = slotBetween(previous, next, nowSec);
  if (slot.startSec > slotSec) throw new Refusal('ledger.errors.slotTaken');
  return slot;
}

async function selectPair(sql, blockIds) {
  const [first, second] = await selectBlocks(sql, blockIds);
  return [first, mustExist(second)];
}

/** Its step names the `slip` that it leaves behind, if it does. */
export async function applyStart(sql, stepMoment, options) {
  const moment = await withUsualLinks(sql, stepMoment);
  // Only a start in the past can touch more than the last block.
  const latest = await selectLatestBlocks(sql, options.atSec === undefined ? 1 : START_REACH_BLOCKS);
  const change = planStart(moment, latest, inWholeSeconds(options));
  const ended = change.after.at(-2);
  const slip = ended && isSlip(ended, moment.usualLinks) ? ended : null;
  return { ...(await applyEdit(sql, 'start', change, { block: change.after.at(-1) })), slip };
}

/** Options: `categoryId`, and optionally `atSec` (started earlier), `replacesDetails` and `links`. */
export const startBlock = (env, options) => writeStep(env, (sql, moment) => applyStart(sql, moment, options));

export const stopBlock = (env, options) =>
  writeStep(env, async (sql, moment) => {
    const block = await selectLastBlock(sql);
    const change = planStop(moment, block, inWholeSeconds(options));
    return applyEdit(sql, 'stop', change, { block, sec: change.after[0]?.endSec });
  });

export const dropSlip = (env, { blockId }) =>
  writeMakingStep(env, async (sql, moment) => {
    const block = mustExist(await selectBlock(sql, blockId));
    const change = planDrop(moment, block, await selectBlockAfter(sql, block.startSec));
    return applyEdit(sql, 'drop', change, { block });
  });

/** `shownSec` is when the repair was shown, so that it gives the times that were. */
export const repairClock = (env, shownSec = Infinity) =>
  writeStep(env, async (sql, moment) => {
    const change = planClockRepair(
      { ...moment, nowSec: Math.min(shownSec, moment.nowSec) },
      await selectLatestBlocks(sql, REPAIR_REACH_BLOCKS),
    );
    return applyEdit(sql, 'repair', change, { block: change.after.at(-1) });
  });

export const backfillSlot = (env, given) =>
  writeMakingStep(env, async (sql, moment) => {
    const options = inWholeSeconds(given);
    const change = planBackfill(moment, await selectSlot(sql, options.slotSec, moment.nowSec), options);
    return applyEdit(sql, 'backfill', change, { block: change.after[0] });
  });

export const extendOverSlot = (env, given) =>
  writeStep(env, async (sql, moment) => {
    const options = inWholeSeconds(given);
    const change = planExtend(moment, await selectSlot(sql, options.slotSec, moment.nowSec), options);
    return applyEdit(sql, 'extend', change, { block: change.after[0] });
  });

export const splitBlock = (env, options) =>
  writeMakingStep(env, async (sql, moment) => {
    const block = mustExist(await selectBlock(sql, options.blockId));
    const change = planSplit(moment, block, inWholeSeconds(options));
    return applyEdit(sql, 'split', change, { block, sec: change.after[1].startSec });
  });

export const cutBlock = (env, options) =>
  writeStep(env, async (sql, moment) => {
    const block = mustExist(await selectBlock(sql, options.blockId));
    const change = planCut(moment, block, inWholeSeconds(options));
    return applyEdit(sql, 'stop', change, { block, sec: change.after[0].endSec });
  });

export const insertIntoBlock = (env, given) =>
  writeMakingStep(env, async (sql, moment) => {
    const options = inWholeSeconds(given);
    const change = planInsert(moment, mustExist(await selectBlock(sql, options.blockId)), options);
    const inserted = change.after.find((block) => block.startSec === options.startSec);
    return applyEdit(sql, 'insert', change, { block: inserted });
  });

export const deleteBlock = (env, { blockId }) =>
  writeStep(env, async (sql) => {
    const block = mustExist(await selectBlock(sql, blockId));
    return applyEdit(sql, 'delete', planDelete(block), { block });
  });

export const mergeBlocks = (env, { blockIds, ...choices }) =>
  writeStep(env, async (sql, moment) => {
    const [first, second] = await selectPair(sql, blockIds);
    const change = planMerge(moment, first, second, choices);
    return applyEdit(sql, 'merge', change, { block: change.after[0] });
  });

export const moveBoundary = (env, options) =>
  writeStep(env, async (sql, moment) => {
    const [first, second] = await selectPair(sql, options.blockIds);
    const change = planBoundaryMove(moment, first, second, inWholeSeconds(options));
    return applyEdit(sql, 'boundary', change, { block: first, otherBlock: second, sec: change.after[0].endSec });
  });
