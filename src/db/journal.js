// Steps are a line, in the order of their ids: those that are done, then those that are undone.
// Each has the rows that it changed, in order.
import { upsertRemnantsDue } from './remnants';

const STEP_COLUMNS = 'id AS step_id, taken_sec, is_undone, kind, about_json';

/** From here to `endStep`, every change to a record belongs to one new step. */
export const beginStep = (sql) => sql.run('INSERT INTO recording SELECT coalesce(max(id), 0) + 1 FROM steps');

/** Resolves to the step's id, or to null if it changed nothing. A new step ends what could still be redone. */
export async function endStep(sql, { kind, about }, takenSec) {
  const inserted = await sql.get(
    `INSERT INTO steps (id, taken_sec, kind, about_json) SELECT step_id, :takenSec, :kind, :about FROM recording
     WHERE step_id IN (SELECT step_id FROM step_rows) RETURNING id`,
    { takenSec, kind, about: JSON.stringify(about) },
  );
  await sql.run('DELETE FROM recording');
  if (!inserted) return null;
  await sql.run('DELETE FROM steps WHERE is_undone');
  return inserted.id;
}

/** Takes back the step and all done after it, row by row in reverse, so that each state passed is one that was valid. */
export async function undoRowsFrom(sql, stepId) {
  await sql.run(
    `INSERT INTO replay SELECT table_name, after_json, before_json FROM step_rows
     WHERE step_id IN (SELECT id FROM steps WHERE id >= :stepId AND NOT is_undone) ORDER BY step_id DESC, id DESC`,
    { stepId },
  );
  return sql.all('UPDATE steps SET is_undone = TRUE WHERE id >= :stepId AND NOT is_undone RETURNING id', { stepId });
}

/** Takes the step again, and all undone before it. Like undoing, resolves to those steps as { id }. */
export async function redoRowsUpTo(sql, stepId) {
  await sql.run(
    `INSERT INTO replay SELECT table_name, before_json, after_json FROM step_rows
     WHERE step_id IN (SELECT id FROM steps WHERE id <= :stepId AND is_undone) ORDER BY step_id, id`,
    { stepId },
  );
  return sql.all('UPDATE steps SET is_undone = FALSE WHERE id <= :stepId AND is_undone RETURNING id', { stepId });
}

export const selectStep = (sql, stepId) => sql.get(`SELECT ${STEP_COLUMNS} FROM steps WHERE id = :stepId`, { stepId });

/** The step that Undo would take and the one that Redo would, each perhaps undefined. */
export async function selectNextSteps(sql) {
  const steps = await sql.all(
    `SELECT ${STEP_COLUMNS} FROM steps WHERE id IN (
       (SELECT max(id) FROM steps WHERE NOT is_undone), (SELECT min(id) FROM steps WHERE is_undone))`,
  );
  return { toUndo: steps.find((step) => !step.isUndone), toRedo: steps.find((step) => step.isUndone) };
}

/** The steps before the one given, or all of them, the latest first. `stepsBetween` lie between one and the present. */
export const selectStepsBefore = (sql, cursor, limit) =>
  sql.all(
    `SELECT ${STEP_COLUMNS}, (SELECT count(*) FROM steps other WHERE other.is_undone = steps.is_undone
         AND iif(steps.is_undone, other.id < steps.id, other.id > steps.id)) AS steps_between
     FROM steps WHERE id < :stepId ORDER BY id DESC LIMIT :limit`,
    {
      stepId: cursor?.stepId ?? Number.MAX_SAFE_INTEGER,
      limit,
    },
  );

/**
 * Deletes the steps taken outside a span of time, and resolves to how many went. The line must stay unbroken, so
 * what could only be reached through one goes with it.
 */
export const deleteStepsOutside = (sql, span) =>
  sql.run(
    `WITH expired AS MATERIALIZED (SELECT id, is_undone FROM steps WHERE taken_sec NOT BETWEEN :startSec AND :endSec)
     DELETE FROM steps WHERE id <= (SELECT max(id) FROM expired WHERE NOT is_undone)
       OR id >= (SELECT min(id) FROM expired WHERE is_undone)`,
    span,
  );

export async function deleteAllSteps(sql) {
  await sql.run('DELETE FROM steps');
  await upsertRemnantsDue(sql);
}
