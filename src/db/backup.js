// Whole tables in and out, as JSON that SQLite writes and reads itself. Names come from the schema, never from a file.
import { rowAsJson, selectRecordTables, valuesInJson } from './schema';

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

/** SQLite is handed the page's bytes, since a phone's TextDecoder is written in JavaScript. */
export const insertPage = (sql, table, rows) =>
  sql.run(
    `INSERT INTO ${table.name} (${table.columns}) SELECT ${valuesInJson(table, 'value')} FROM json_each(CAST(:rows AS TEXT))`,
    { rows },
  );

export const selectPhotoPaths = async (sql) =>
  (await sql.get('SELECT json_group_array(path) AS paths_json FROM (SELECT DISTINCT path FROM photos ORDER BY path)'))
    .paths;

export const measureDatabase = async (sql) =>
  (await sql.get('SELECT page_count * page_size AS bytes FROM pragma_page_count, pragma_page_size')).bytes;

export const selectHoldings = (sql) =>
  sql.get(
    `SELECT (SELECT count(*) FROM blocks) AS blocks, (SELECT count(*) FROM photos) AS photos,
       (SELECT count(*) FROM items) AS items, (SELECT min(start_sec) FROM blocks) AS first_sec,
       (SELECT coalesce(end_sec - 1, start_sec) FROM blocks ORDER BY start_sec DESC LIMIT 1) AS last_sec`,
  );

// The profile is settings, and a link is nothing without its block.
const UNCOUNTED = ['profile', 'block_links'];

/** How many records each table holds, by its name. Every ledger has the built-in templates. */
export async function selectRecordCounts(sql) {
  const counts = {};
  for (const { name } of await selectRecordTables(sql)) {
    if (UNCOUNTED.includes(name)) continue;
    counts[name] = await countRows(sql, name === 'templates' ? `${name} WHERE NOT is_built_in` : name);
  }
  return counts;
}

/** What each of these photos belongs to: the `name` of its item, or of its block's category with the `startSec`. */
export const selectPhotoOwners = (sql, paths) =>
  sql.all(
    `SELECT photos.id, coalesce(items.name, categories.name) AS name, blocks.start_sec FROM photos
     LEFT JOIN items ON items.id = item_id LEFT JOIN blocks ON blocks.id = block_id
     LEFT JOIN categories ON categories.id = blocks.category_id
     WHERE path IN (SELECT value FROM json_each(:paths)) ORDER BY blocks.start_sec DESC, photos.id`,
    { paths },
  );
