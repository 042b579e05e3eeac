// Pages for the exports. Each crosses from SQLite as JSON arrays, which is several times quicker than rows.
import { meetsSpan } from './spans';

// The live block has no end, but has not reached the days to come.
const IN_RANGE = `${meetsSpan('b')} AND coalesce(b.end_sec, max(b.start_sec, :nowSec)) >= :startSec`;

/** The earliest and latest date of what is dated by the calendar and not by a block, or nulls. */
export const selectDatedExtent = (sql) =>
  sql.get(`SELECT min(date) AS first, max(date) AS last FROM (
    SELECT min(date) AS date FROM money_entries UNION ALL SELECT max(date) FROM money_entries
    UNION ALL SELECT date FROM diary_pages WHERE addendum <> '' UNION ALL SELECT date FROM reflections)`);

/** How many blocks and entries a range holds and items there are, the first block's start, and the blocks' currencies. */
export const selectRangeOutline = (sql, { first, last, startSec, endSec, nowSec }) =>
  sql.get(
    `SELECT count(*) AS block_count, min(start_sec) AS first_sec,
       (SELECT count(*) FROM money_entries WHERE date BETWEEN :first AND :last) AS entry_count,
       (SELECT count(*) FROM items) AS item_count,
       (SELECT json_group_array(DISTINCT currency) FROM money_entries CROSS JOIN blocks b ON b.id = block_id
        WHERE ${IN_RANGE}) AS currencies_json
     FROM blocks b WHERE ${IN_RANGE}`,
    { first, last, startSec, endSec, nowSec },
  );

const rowsJson = (columns, source) =>
  `(SELECT json_group_array(json_array(${columns})) FROM (SELECT ${columns} FROM ${source}))`;

const IN_PAGE = 'WHERE start_sec >= :startSec AND start_sec < :endSec ORDER BY start_sec';
const ownedRows = (table) => `blocks b CROSS JOIN ${table} ON block_id = b.id ${IN_PAGE}`;

/** Up to `limit` blocks that start in a span, and their links, entries and metrics. Each list is in order of start. */
export async function selectBlockRows(sql, { startSec, endSec, limit }) {
  const { blocks } = await sql.get(
    `SELECT ${rowsJson('start_sec, end_sec, category_id, note, emotion', `blocks ${IN_PAGE} LIMIT :limit`)} AS blocks_json`,
    { startSec, endSec, limit },
  );
  const details = await sql.get(
    `SELECT ${rowsJson('start_sec, ref_id', `block_links ${IN_PAGE}`)} AS links_json,
       ${rowsJson('start_sec, currency, direction, amount_minor', ownedRows('money_entries'))} AS entries_json,
       ${rowsJson('start_sec, metric_id, value', ownedRows('metric_values'))} AS metrics_json`,
    { startSec, endSec: blocks.length ? blocks.at(-1)[0] + 1 : startSec },
  );
  return { blocks, ...details };
}

/**
 * Up to `limit` money entries that follow the one at `date` and `id`, until the `last` date, as
 * [date, id, direction, amountMinor, currency, label, itemId, categoryId, startSec].
 */
export const selectEntryRows = async (sql, page) =>
  (
    await sql.get(
      `SELECT json_group_array(json_array(date, id, direction, amount_minor, currency, label, item_id, category_id,
         start_sec)) AS entries_json
       FROM (SELECT e.*, b.category_id, b.start_sec FROM money_entries e LEFT JOIN blocks b ON b.id = e.block_id
             WHERE date BETWEEN :date AND :last AND (date > :date OR e.id > :id) ORDER BY date, e.id LIMIT :limit)`,
      page,
    )
  ).entries;

/** Every person, place, item and tag as { id, kind, name }. A tag's name here is its path. */
export const selectLinkables = (sql) =>
  sql.all(`SELECT id, 'person' AS kind, name FROM people UNION ALL SELECT id, 'place', name FROM places
    UNION ALL SELECT id, 'item', name FROM items UNION ALL SELECT id, 'tag', path FROM tags`);
