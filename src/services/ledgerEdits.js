import { selectBlock, selectBlocks, selectBlocksAround, selectLastBlock } from '../db/blocks';
import { applyChange, isStillStored } from '../db/changes';
import { reverseChange } from '../domain/block';
import { planBackfill, planExtend, slotBetween } from '../domain/edits/fill';
import { planStart, planStop } from '../domain/edits/live';
import { planBoundaryMove, planDelete, planInsert, planMerge, planSplit } from '../domain/edits/reshape';
import { Refusal, mustExist } from '../domain/refusal';
import { momentOf } from './environment';

/**
 * Runs one ledger edit as one transaction: `plan(sql, moment)` loads what it needs and returns a change.
 * Resolves to the step, { kind, before, after }, that Undo keeps. `kind` is a key under `steps` in the wording.
 */
export function commitEdit(env, kind, plan) {
  // The time of the tap counts, not the time at which the queue gets to it.
  const moment = momentOf(env);
  return env.db.write(async (sql) => {
    const change = await plan(sql, moment);
    await applyChange(sql, change);
    return { kind, ...change };
  });
}

/** The options with their instants in whole seconds. Null would count as 1970, and NaN pass every comparison. */
function withWholeSeconds(options = {}) {
  const instants = Object.entries(options).filter(([key, sec]) => key.endsWith('Sec') && sec !== undefined);
  if (instants.some(([, sec]) => sec === null || Number.isNaN(sec))) throw new Refusal('errors.timeInvalid');
  return { ...options, ...Object.fromEntries(instants.map(([key, sec]) => [key, Math.round(sec)])) };
}

/** Makes a service of a pure `plan`. `load(sql, options, moment)` resolves to the records that the plan takes. */
const editOf = (load) => (kind, plan) => (env, given) =>
  commitEdit(env, kind, async (sql, moment) => {
    const options = withWholeSeconds(given);
    return plan(moment, ...(await load(sql, options, moment)), options);
  });

const onLast = editOf(async (sql) => [await selectLastBlock(sql)]);
const onBlock = editOf(async (sql, { blockId }) => [mustExist(await selectBlock(sql, blockId))]);

const onPair = editOf(async (sql, { blockIds }) => {
  const [first, second] = await selectBlocks(sql, blockIds);
  return [first, mustExist(second)];
});

/** `slotSec` is any instant of the gap that is meant. */
const onSlot = editOf(async (sql, { slotSec }, { nowSec }) => {
  const { previous, next } = await selectBlocksAround(sql, slotSec);
  const slot = slotBetween(previous, next, nowSec);
  if (slot.startSec > slotSec) throw new Refusal('ledger.errors.slotTaken');
  return [slot];
});

/** Options: `categoryId`, and optionally `atSec` (started earlier) and `links`. */
export const startBlock = onLast('start', planStart);
export const stopBlock = onLast('stop', planStop);
export const backfillSlot = onSlot('backfill', planBackfill);
export const extendOverSlot = onSlot('extend', planExtend);
export const splitBlock = onBlock('split', planSplit);
export const insertIntoBlock = onBlock('insert', planInsert);
export const deleteBlock = onBlock('delete', (_, block) => planDelete(block));
export const mergeBlocks = onPair('merge', planMerge);
export const moveBoundary = onPair('boundary', planBoundaryMove);

const STALE_CAUSES = { 'errors.gone': 'history.errors.deletedSince', 'errors.overlap': 'history.errors.changedSince' };

/** Applies a step again, unless that would overwrite a later change. Such a refusal has `isStale` set. */
export async function redoStep(env, step) {
  const stale = (code) => Object.assign(new Refusal(code), { isStale: true });
  try {
    await env.db.write(async (sql) => {
      if (!(await isStillStored(sql, step.before))) throw stale('history.errors.changedSince');
      await applyChange(sql, step);
    });
  } catch (error) {
    throw STALE_CAUSES[error.code] ? stale(STALE_CAUSES[error.code]) : error;
  }
}

export const undoStep = (env, step) => redoStep(env, reverseChange(step));
