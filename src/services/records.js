import { deleteRecords, insertRecords, updateRecord } from '../db/rows';
import { mustExist } from '../domain/refusal';

/** Changes the row with the `id`, or without one adds a row. Resolves to its id. */
export async function putRecord(env, sql, table, id, columns) {
  const storedId = id ?? env.newId();
  if (id) mustExist(await updateRecord(sql, table, id, columns));
  else await insertRecords(sql, table, [{ id: storedId, ...columns }]);
  return storedId;
}

/** Makes the service that deletes a row of the table by its id. */
export const eraserOf = (table) => (env, id) => env.db.write((sql) => deleteRecords(sql, table, [id]));
