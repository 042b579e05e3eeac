// Pages for the exports. Each crosses from SQLite as JSON arrays, which is several times quicker than rows.
import { meetsSpan } from './blocks';

// The live block has no end, but has not reached the days to come.
const IN_RANGE = `${meetsSpan('b')} AND coalesce(b.end_sec, max(b.start_sec, :nowSec)) >= :startSec`;

/** The earliest and latest date of what is dated by the calendar and not by a block, or nulls. */
export const selectDatedExtent = (sql) =>
  sql.get(`SELECT min(date) AS first, max(date) AS last FROM (
    SELECT min(date) AS date FROM money_entries UNION ALL SELECT max(date) FROM money_entries
    UNION ALL SELECT date FROM diary_pages WHERE addendum <> '' UNION ALL SELECT date FROM reflections)`);

/** How many blocks and money entries a range of dates holds, the first block's start, and the blocks' currencies. */
export const selectRangeOutline = (sql, { first, last, startSec, endSec, nowSec }) =>
  sql.get(
    `SELECT count(*) AS block_count, min(start_sec) AS first_sec,
       (SELECT count(*) FROM money_entries WHERE date BETWEEN :first AND :last) AS entry_count,
       (SELECT json_group_array(DISTINCT currency) FROM money_entries CROSS JOIN blocks b ON b.id = block_id
        WHERE ${IN_RANGE}) AS currencies_json
     FROM blocks b WHERE ${IN_RANGE}`,
    { first, last, startSec, endSec, nowSec },
  );

/**
 * Up to `limit` blocks that start in a span, as [startSec, endSec, categoryId, note, emotion, entries, metrics],
 * with entries as [currency, direction, amountMinor] and metrics as [metricId, value]. `links` are
 * [startSec, refId], in the blocks' order.
 */
export async function selectBlockRows(sql, { startSec, endSec, limit }) {
  const { blocks } = await sql.get(
    `SELECT json_group_array(json_array(start_sec, end_sec, category_id, note, emotion,
       (SELECT json_group_array(json_array(currency, direction, amount_minor)) FROM money_entries WHERE block_id = b.id),
       (SELECT json_group_array(json_array(metric_id, value)) FROM metric_values WHERE block_id = b.id))) AS blocks_json
     FROM (SELECT * FROM blocks WHERE start_sec >= :startSec AND start_sec < :endSec ORDER BY start_sec LIMIT :limit) b`,
    { startSec, endSec, limit },
  );
  const { links } = await sql.get(
    `SELECT json_group_array(json_array(start_sec, ref_id)) AS links_json
     FROM (SELECT start_sec, ref_id FROM block_links WHERE start_sec BETWEEN :startSec AND :lastSec ORDER BY start_sec)`,
    { startSec, lastSec: blocks.at(-1)?.[0] ?? null },
  );
  return { blocks, links };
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
