import { insertUnsavedSince } from '../db/deviceState';
import { deleteGeneratedPages } from '../db/diary';
import { deleteDraft } from '../db/drafts';
import {
  beginStep,
  deleteAllSteps,
  deleteStepsOutside,
  endStep,
  redoRowsUpTo,
  selectNextSteps,
  selectStep,
  selectStepsBefore,
  undoRowsFrom,
} from '../db/journal';
import { deleteRemnantsOutside } from '../db/remnants';
import { idsOf } from '../domain/ids';
import { Refusal } from '../domain/refusal';
import { keptSpan } from '../domain/steps';
import { momentOf } from './environment';
import { loadPage } from './paging';

/** What follows from any change to the records, whether by a step, an Undo or a Redo. */
async function noteChange(sql, nowSec) {
  await deleteGeneratedPages(sql);
  await insertUnsavedSince(sql, nowSec);
}

/**
 * The one way to change records: a transaction that Undo can take back. `work(sql, moment)` writes, and returns the
 * step's { kind, about } (see `domain/steps.js`) with whatever its caller needs. Resolves to that and the `stepId`,
 * which is null if nothing changed.
 * Where `replacesLast(sql, lastStep)` says so, this step takes the place of the last one, as a longer draft of it.
 * The step of a form's Save also ends its draft, which `env.savedDraftKey` names.
 */
export function writeStep(env, work, { replacesLast } = {}) {
  // The time of the tap counts, not the time at which the queue gets to it.
  const moment = momentOf(env);
  return env.db.write(async (sql) => {
    const last = replacesLast && (await selectNextSteps(sql)).toUndo;
    const isReplacing = last && (await replacesLast(sql, last));
    if (isReplacing) await undoRowsFrom(sql, last.stepId);
    await beginStep(sql);
    const step = await work(sql, moment);
    const stepId = await endStep(sql, step, moment.nowSec);
    if (stepId || isReplacing) await noteChange(sql, moment.nowSec);
    if (env.savedDraftKey) await deleteDraft(sql, env.savedDraftKey);
    return { ...step, stepId };
  });
}

const replaySteps = (env, stepId, replayRows) =>
  env.db.write(async (sql) => {
    const step = await selectStep(sql, stepId);
    if (!step) throw new Refusal('history.errors.expired');
    const stepIds = idsOf(await replayRows(sql, stepId));
    await noteChange(sql, env.clock.nowSec());
    return { step, stepIds };
  });

/** Takes back a step and all later ones. Resolves to the `step` and all their `stepIds`. */
export const undoSteps = (env, stepId) => replaySteps(env, stepId, undoRowsFrom);

/** The same for taking an undone step again, after all earlier ones. */
export const redoSteps = (env, stepId) => replaySteps(env, stepId, redoRowsUpTo);

export const loadNextSteps = (env) => env.db.read(selectNextSteps);

export const loadStepPage = (env, cursor) => loadPage(env, selectStepsBefore, cursor);

/** Resolves to how many steps had expired. */
export const deleteExpiredSteps = (env) => env.db.write((sql) => deleteStepsOutside(sql, keptSpan(env.clock.nowSec())));

/** Wipes from the file what is left of the text that expired steps held. Where there is any, it is slow. */
export const deleteRemnants = (env) => env.db.read((sql) => deleteRemnantsOutside(sql, keptSpan(env.clock.nowSec())));

export async function deleteHistory(env) {
  await env.db.write(deleteAllSteps);
  await deleteRemnants(env);
}
