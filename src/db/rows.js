// Plain row access for any table. Table and column names come from the code, never from what users type.
import { idsOf, indexById } from '../domain/ids';

/** The table of each kind of record that a link or a budget's scope can name. */
export const TABLE_OF = { category: 'categories', person: 'people', place: 'places', item: 'items', tag: 'tags' };

export const snakeCase = (name) => name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

/** The arguments of a `json_object` that has these keys of the row at hand. */
export const jsonPairs = (keys) => keys.map((key) => `'${key}', ${snakeCase(key)}`).join();

/** SQL for the row at hand as a JSON object with these keys. */
export const jsonObject = (keys) => `json_object(${jsonPairs(keys)})`;

/**
 * Neighbouring rows with the same keys share one statement, which on web is twenty times quicker than one each.
 * A column that a row leaves out gets its default.
 */
export async function insertRecords(sql, table, records) {
  const runs = [];
  for (const record of records) {
    const keys = Object.keys(record).filter((key) => record[key] !== undefined);
    const run = runs.at(-1);
    if (run?.keys.length !== keys.length || run.keys.some((key) => record[key] === undefined))
      runs.push({ keys, rows: [] });
    runs.at(-1).rows.push(runs.at(-1).keys.map((key) => record[key]));
  }
  for (const { keys, rows } of runs) {
    const values = keys.map((_, index) => `value ->> ${index}`);
    await sql.run(`INSERT INTO ${table} (${keys.map(snakeCase)}) SELECT ${values} FROM json_each(:rows)`, { rows });
  }
}

export const updateRecord = (sql, table, id, fields) =>
  sql.run(`UPDATE ${table} SET ${Object.keys(fields).map((key) => `${snakeCase(key)} = :${key}`)} WHERE id = :id`, {
    ...fields,
    id,
  });

export async function deleteRecords(sql, table, ids) {
  if (ids.length) await sql.run(`DELETE FROM ${table} WHERE id IN (SELECT value FROM json_each(:ids))`, { ids });
}

/** Updates the columns in which `after` differs from `before`, and no other. */
export async function updateChanged(sql, table, before, after) {
  const changes = Object.entries(after).filter(([key, value]) => value !== before[key]);
  if (changes.length) await updateRecord(sql, table, after.id, Object.fromEntries(changes));
}

/** Turns the rows `before` into the rows `after`. A row that is in both stays in place. */
export async function replaceRecords(sql, table, before, after) {
  const [beforeById, afterById] = [indexById(before), indexById(after)];
  await deleteRecords(sql, table, idsOf(before.filter(({ id }) => !afterById[id])));
  for (const row of after) if (beforeById[row.id]) await updateChanged(sql, table, beforeById[row.id], row);
  await insertRecords(
    sql,
    table,
    after.filter(({ id }) => !beforeById[id]),
  );
}

export const selectRecord = (sql, table, id) => sql.get(`SELECT * FROM ${table} WHERE id = :id`, { id });

/** Every row, oldest first. */
export const selectRecords = (sql, table) => sql.all(`SELECT * FROM ${table} ORDER BY id`);
