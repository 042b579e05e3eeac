// An item's use by date: its tallies, and its blocks.
import { jsonObject } from './rows';
import { WITH_SPANS, spanPairs } from './spans';

export const selectTally = (sql, itemId, date) =>
  sql.get('SELECT * FROM item_tallies WHERE item_id = :itemId AND date = :date', { itemId, date });

/** Its tallies, the latest first. */
export const selectTallies = async (sql, itemId) =>
  (
    await sql.get(
      `SELECT json_group_array(${jsonObject(['date', 'uses'])} ORDER BY date DESC) AS tallies_json
       FROM item_tallies WHERE item_id = :itemId`,
      { itemId },
    )
  ).tallies;

/** How many runs of its blocks begin in each of the spans, in their order. */
export const selectRunsBegun = async (sql, itemId, spans) =>
  (
    await sql.all(
      `${WITH_SPANS}
       SELECT (SELECT count(*) FROM block_links link
               WHERE ref_id = :itemId AND start_sec >= from_sec AND start_sec < to_sec AND start_sec IS NOT (
                 SELECT end_sec FROM block_links WHERE ref_id = :itemId AND start_sec < link.start_sec
                 ORDER BY start_sec DESC LIMIT 1)) AS runs
       FROM span ORDER BY key`,
      { itemId, spans: spanPairs(spans) },
    )
  ).map((row) => row.runs);
