// Version 1's keys kept letters such as ł and ø, and the vowel marks of Arabic and Hebrew.
import { searchKey } from '../../domain/text';

const PAGE_ROWS = 2000;

const FOLDED = [
  ...['categories', 'people', 'places', 'items', 'tags'].map((table) => ({ table, text: 'name', key: 'search_key' })),
  { table: 'blocks', text: 'note', key: 'note_key' },
];

async function refold(sql, { table, text, key }, afterRowid = Number.MIN_SAFE_INTEGER) {
  // A key in plain ASCII has nothing more to lose.
  const rows = await sql.all(
    `SELECT rowid AS row_id, ${text} AS text FROM ${table} WHERE rowid > :afterRowid AND ${key} GLOB '*[^ -~]*'
     ORDER BY rowid LIMIT ${PAGE_ROWS}`,
    { afterRowid },
  );
  await sql.run(`UPDATE ${table} SET ${key} = value ->> 1 FROM json_each(:keys) WHERE ${table}.rowid = value ->> 0`, {
    keys: rows.map((row) => [row.rowId, searchKey(row.text)]),
  });
  if (rows.length === PAGE_ROWS) await refold(sql, { table, text, key }, rows.at(-1).rowId);
}

export default async function refoldKeys(sql) {
  for (const columns of FOLDED) await refold(sql, columns);
}
