// Plain row access for any table. Table and column names come from the code, never from what users type.

/** The table of each kind of record that a link or a budget's scope can name. */
export const TABLE_OF = { category: 'categories', person: 'people', place: 'places', item: 'items', tag: 'tags' };

const snakeCase = (name) => name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

/** Inserts rows that share their keys with one statement, which on web is twenty times quicker than one each. */
export async function insertRecords(sql, table, records) {
  if (!records.length) return;
  const keys = Object.keys(records[0]);
  await sql.run(
    `INSERT INTO ${table} (${keys.map(snakeCase)}) SELECT ${keys.map((_, index) => `value ->> ${index}`)} FROM json_each(:rows)`,
    { rows: records.map((record) => keys.map((key) => record[key])) },
  );
}

export const updateRecord = (sql, table, id, fields) =>
  sql.run(`UPDATE ${table} SET ${Object.keys(fields).map((key) => `${snakeCase(key)} = :${key}`)} WHERE id = :id`, {
    ...fields,
    id,
  });

export async function deleteRecords(sql, table, ids) {
  if (ids.length) await sql.run(`DELETE FROM ${table} WHERE id IN (SELECT value FROM json_each(:ids))`, { ids });
}

export const selectRecord = (sql, table, id) => sql.get(`SELECT * FROM ${table} WHERE id = :id`, { id });

/** Every row, oldest first. */
export const selectRecords = (sql, table) => sql.all(`SELECT * FROM ${table} ORDER BY id`);
