// Filling a new database with rows of different ages, and making them agree. Foreign keys are off until the end.
import { TABLE_OF } from './rows';
import { valuesInJson } from './schema';

const FOREVER = Number.MAX_SAFE_INTEGER;
const BROKEN_RULE = /constraint|overlap|cannot store|datatype mismatch/;

const isAmong = (id, tables) => tables.map((table) => `${id} IN (SELECT id FROM ${table})`).join(' OR ');

/** Spares the database refusing these one by one. */
function isFit(table) {
  const valueOf = (column) => `(${valuesInJson(table, 'value', [column])})`;
  if (table.name === 'block_links') return isAmong(valueOf('ref_id'), Object.values(TABLE_OF));
  const lists = table.columns.filter((column) => column.endsWith('_json'));
  return lists.map((column) => `json_valid(coalesce(${valueOf(column)}, 'null'))`).join(' AND ') || 'TRUE';
}

/** Inserts the rows (a list, or its JSON) that break no rule beside those already there. Resolves to how many. */
export async function insertFitting(sql, table, rows) {
  try {
    return await sql.run(
      `INSERT OR IGNORE INTO ${table.name} (${table.columns})
       SELECT ${valuesInJson(table, 'value')} FROM json_each(:rows) WHERE ${isFit(table)}`,
      { rows },
    );
  } catch (error) {
    if (!BROKEN_RULE.test(error.message)) throw error;
    const list = typeof rows === 'string' ? JSON.parse(rows) : rows;
    if (list.length === 1) return 0;
    const middle = Math.ceil(list.length / 2);
    const first = await insertFitting(sql, table, list.slice(0, middle));
    return first + (await insertFitting(sql, table, list.slice(middle)));
  }
}

/** Cuts older blocks to the room that later ones leave. One that was live is known to have run only until `liveSec`. */
export async function trimBlocks(sql, table, rows, liveSec) {
  const [start, end] = ['start_sec', 'end_sec'].map((column) => table.columns.indexOf(column));
  const { trimmed } = await sql.get(
    `WITH started AS (
       SELECT value, value ->> ${end} AS old_end, max(value ->> ${start}, coalesce((SELECT coalesce(end_sec, ${FOREVER})
         FROM blocks WHERE start_sec <= value ->> ${start} ORDER BY start_sec DESC LIMIT 1), -${FOREVER})) AS new_start
       FROM json_each(:rows)),
     bounded AS (SELECT *, (SELECT min(start_sec) FROM blocks WHERE start_sec >= new_start) AS next_start FROM started)
     SELECT json_group_array(json_set(value, '$[${start}]', new_start, '$[${end}]',
       coalesce(min(next_start, coalesce(old_end, CAST(:liveSec AS INTEGER))), old_end))) AS trimmed_json
     FROM bounded WHERE new_start < ${FOREVER}`,
    { rows, liveSec },
  );
  return trimmed;
}

export const selectLostCategoryIds = async (sql) =>
  (
    await sql.all(
      `SELECT category_id AS id FROM blocks UNION SELECT parent_id FROM categories WHERE parent_id IS NOT NULL
       EXCEPT SELECT id FROM categories`,
    )
  ).map((row) => row.id);

/** A row lets go of what is gone, and goes itself if it cannot stand without it. Resolves to how many went. */
async function mendForeignKeys(sql, { name }) {
  let deleted = 0;
  for (const key of await sql.all('SELECT * FROM pragma_foreign_key_list(:name)', { name })) {
    const dangles = `${key.from} NOT IN (SELECT ${key.to ?? 'id'} FROM ${key.table}) AND ${key.from} IS NOT NULL`;
    await sql.run(`UPDATE OR IGNORE ${name} SET ${key.from} = NULL WHERE ${dangles}`);
    deleted += await sql.run(`DELETE FROM ${name} WHERE ${dangles}`);
  }
  return deleted;
}

export async function mendReferences(sql, tables) {
  // A row that goes may be named by one that was mended before it.
  let deleted;
  do {
    deleted = 0;
    for (const table of tables) deleted += await mendForeignKeys(sql, table);
  } while (deleted);
  const span = '(SELECT start_sec, end_sec FROM blocks WHERE id = block_id)';
  await sql.exec(`
    UPDATE OR IGNORE block_links SET (start_sec, end_sec) = ${span} WHERE (start_sec, end_sec) IS NOT ${span};
    DELETE FROM block_links WHERE (start_sec, end_sec) IS NOT ${span};
    DELETE FROM budgets WHERE scope_id IS NOT NULL AND NOT (${isAmong('scope_id', ['categories', 'tags'])});
    UPDATE tags SET path = whole.path FROM (
      WITH RECURSIVE tree (id, path) AS (SELECT id, name FROM tags WHERE parent_id IS NULL
        UNION ALL SELECT tags.id, tree.path || '/' || name FROM tags JOIN tree ON parent_id = tree.id)
      SELECT * FROM tree) whole WHERE whole.id = tags.id;`);
}
