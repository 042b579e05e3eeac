// Whole tables in and out, as JSON that SQLite writes and reads itself. Names come from the schema, never from a file.

const PAGE_ROWS = 500;
const PAGE_CHARACTERS = 1e6;

/** Every table as { name, columns, values, key }, in the order of creation: those referred to come first. */
export async function describeTables(sql) {
  const tables = await sql.all(
    `SELECT t.name, (SELECT wr FROM pragma_table_list(t.name)) AS is_without_rowid,
       (SELECT json_group_array(json_object('name', name, 'type', type, 'pk', pk)) FROM pragma_table_info(t.name)) AS columns_json
     FROM sqlite_schema t WHERE t.type = 'table' AND t.name NOT LIKE 'sqlite%' ORDER BY t.rowid`,
  );
  return tables.map(({ name, isWithoutRowid, columns }) => {
    const primary = columns.filter((column) => column.pk).sort((a, b) => a.pk - b.pk);
    return {
      name,
      columns: columns.map((column) => column.name),
      // JSON functions round a real to 15 digits; quote() keeps all of it.
      values: columns.map((column) => (column.type === 'REAL' ? `json(quote(${column.name}))` : column.name)),
      key: isWithoutRowid ? primary.map((column) => column.name) : ['rowid'],
    };
  });
}

export const countRows = async (sql, table) => (await sql.get(`SELECT count(*) AS count FROM ${table}`)).count;

/** A page's `rows` as JSON text, their `count`, and the `next` page's first key or null. `from` is null at first. */
export async function selectPage(sql, table, from, limit = PAGE_ROWS) {
  const { name, values, key } = table;
  const where = from ? `WHERE (${key}) >= (${key.map((_, index) => `:from ->> ${index}`)})` : '';
  const rest = `FROM ${name} ${where} ORDER BY ${key}`;
  const page = await sql.get(
    `SELECT count(*) AS count, json_group_array(json_array(${values})) AS rows,
       (SELECT json_array(${key}) ${rest} LIMIT 1 OFFSET ${limit}) AS next_json
     FROM (SELECT * ${rest} LIMIT ${limit})`,
    from ? { from } : {},
  );
  const isTooLong = page.rows.length > PAGE_CHARACTERS && page.count > 1;
  return isTooLong ? selectPage(sql, table, from, Math.ceil(limit / 8)) : page;
}

/** Empties the tables of what a migration put there, and lets a row come before its parent until the commit. */
export const prepareToLoad = (sql, tables) =>
  sql.exec(`PRAGMA defer_foreign_keys = ON; ${tables.map(({ name }) => `DELETE FROM ${name};`).join('')}`);

export const insertPage = (sql, { name, columns }, rows) =>
  sql.run(
    `INSERT INTO ${name} (${columns}) SELECT ${columns.map((_, index) => `value ->> ${index}`)} FROM json_each(:rows)`,
    { rows },
  );

export const selectPhotoPaths = async (sql) =>
  (await sql.all('SELECT DISTINCT path FROM photos ORDER BY path')).map((row) => row.path);

export const measureDatabase = async (sql) =>
  (await sql.get('SELECT page_count * page_size AS bytes FROM pragma_page_count, pragma_page_size')).bytes;

export const selectHoldings = (sql) =>
  sql.get(
    `SELECT (SELECT count(*) FROM blocks) AS blocks, (SELECT count(*) FROM photos) AS photos,
       (SELECT count(*) FROM items) AS items, (SELECT min(start_sec) FROM blocks) AS first_sec,
       (SELECT coalesce(end_sec - 1, start_sec) FROM blocks ORDER BY start_sec DESC LIMIT 1) AS last_sec`,
  );

/** On how many days, up to `limit`, start the blocks that were made from `firstId` on. */
export const countDaysFromId = async (sql, { firstId, offsetSec, limit }) =>
  (
    await sql.get(
      `SELECT count(*) AS count FROM (
         SELECT DISTINCT (start_sec + CAST(:offsetSec AS INTEGER)) / 86400 FROM blocks WHERE id >= :firstId LIMIT ${limit}
       )`,
      { firstId, offsetSec },
    )
  ).count;
