// What every plain kind of record shares.
import { deleteRecords, insertRecords, selectRecord, updateRecord } from '../db/rows';
import { selectToolCounts } from '../db/studio';
import { mustExist } from '../domain/refusal';

/** Updates the row with the `id`, or without one inserts a row. Resolves to its id. */
export async function upsertRecord(sql, moment, table, id, columns) {
  const storedId = id ?? moment.newId();
  if (id) mustExist(await updateRecord(sql, table, id, columns));
  else await insertRecords(sql, table, [{ id: storedId, ...columns }]);
  return storedId;
}

/** The row with the `id`. It is refused if that has been deleted meanwhile. */
export const selectExisting = async (sql, table, id) => mustExist(await selectRecord(sql, table, id));

/** Deletes a row, and resolves to what it was. */
export async function deleteExisting(sql, table, id) {
  const record = await selectExisting(sql, table, id);
  await deleteRecords(sql, table, [id]);
  return record;
}

/** The step of a form's Save, for a `noun` under `steps.nouns` in the wording. `draftId` is empty for a new record. */
export const savedStep = (noun, draftId, { id, name, date }) => ({
  kind: draftId ? 'changed' : 'added',
  about: { noun, name, date },
  id,
});

export const deletedStep = (noun, name, date) => ({ kind: 'deleted', about: { noun, name, date } });

export const loadToolCounts = (env) => env.db.read(selectToolCounts);
