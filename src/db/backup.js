// Whole tables in and out, as JSON that SQLite writes and reads itself. Names come from the schema, never from a file.
import { rowAsJson, valuesInJson } from './schema';

const PAGE_ROWS = 500;
const PAGE_CHARACTERS = 1e6;

export const countRows = async (sql, table) => (await sql.get(`SELECT count(*) AS count FROM ${table}`)).count;

/** A page's `rows` as JSON text, their `count`, and the `next` page's first key or null. `from` is null at first. */
export async function selectPage(sql, table, from, limit = PAGE_ROWS) {
  const key = table.isWithoutRowid ? table.primaryKey : ['rowid'];
  const where = from ? `WHERE (${key}) >= (${key.map((_, index) => `:from ->> ${index}`)})` : '';
  const rest = `FROM ${table.name} ${where} ORDER BY ${key}`;
  const page = await sql.get(
    `SELECT count(*) AS count, json_group_array(${rowAsJson(table)}) AS rows,
       (SELECT json_array(${key}) ${rest} LIMIT 1 OFFSET ${limit}) AS next_json
     FROM (SELECT * ${rest} LIMIT ${limit})`,
    from ? { from } : {},
  );
  const isTooLong = page.rows.length > PAGE_CHARACTERS && page.count > 1;
  return isTooLong ? selectPage(sql, table, from, Math.ceil(limit / 8)) : page;
}

/** Empties the tables of what a migration put there, and lets a row come before its parent until the commit. */
export const prepareToInsert = (sql, tables) =>
  sql.exec(`PRAGMA defer_foreign_keys = ON; ${tables.map(({ name }) => `DELETE FROM ${name};`).join('')}`);

export const insertPage = (sql, table, rows) =>
  sql.run(`INSERT INTO ${table.name} (${table.columns}) SELECT ${valuesInJson(table, 'value')} FROM json_each(:rows)`, {
    rows,
  });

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
