import { DAY_SEC, HOUR_SEC } from '../domain/dates';
import { toEpisodes } from '../domain/habits/episodes';
import { nameOf } from './blocks';
import { jsonObject } from './rows';
import { meetsSpan } from './spans';

// About a month of a full ledger, or two of a sparse one: enough to learn from, and the same cost at any age.
export const RECENT_BLOCKS = 900;
export const RECENT_SEC = 60 * DAY_SEC;
const RECENT_IN_CATEGORY = 20;
// An ended block is asked about only if it is this long and this recent, when the keeper may still remember.
const QUESTIONED = { lengthSec: 3 * HOUR_SEC, ageSec: 7 * DAY_SEC };

/** The latest blocks as episodes, in time order. One JSON value is far cheaper than rows. */
export async function selectEpisodes(sql) {
  const { rows } = await sql.get(
    `SELECT json_group_array(json_array(start_sec, end_sec, zone, category_id)) AS rows_json FROM (
       SELECT start_sec, end_sec, zone, category_id FROM blocks
       WHERE start_sec > (SELECT max(start_sec) FROM blocks) - ${RECENT_SEC}
       ORDER BY start_sec DESC LIMIT ${RECENT_BLOCKS})`,
  );
  return toEpisodes(rows.reverse());
}

/** The category's blocks before `startSec`, the last first, with their named `links` and plain `entries`. */
export const selectPrecedents = (sql, { categoryId, startSec }) =>
  sql.all(
    `SELECT start_sec,
       (SELECT json_group_array(json_object('kind', kind, 'refId', ref_id, 'name', ${nameOf('ref_id')})) FROM block_links
        WHERE start_sec = b.start_sec AND NOT EXISTS (SELECT 1 FROM items WHERE id = ref_id AND status = 'retired')
       ) AS links_json,
       (SELECT json_group_array(${jsonObject(['amountMinor', 'currency', 'direction', 'label'])}) FROM money_entries
        WHERE block_id = b.id AND item_id IS NULL) AS entries_json
     FROM blocks b WHERE category_id = :categoryId AND start_sec < :startSec
     ORDER BY start_sec DESC LIMIT ${RECENT_IN_CATEGORY}`,
    { categoryId, startSec },
  );

/**
 * The blocks that may have been forgotten: the live one, and long ones that ran live and have not been touched since
 * they ended. `vouchedSec` is when the keeper last said that one was still going on.
 */
export const selectUnattendedBlocks = (sql, nowSec) =>
  sql.all(
    `SELECT id, start_sec, end_sec, category_id, zone,
       coalesce((SELECT value FROM device_state WHERE key = 'vouched:' || b.id), start_sec) AS vouched_sec
     FROM blocks b WHERE ${meetsSpan('b', ':sinceSec', ':nowSec + 1')} AND (end_sec IS NULL OR (
       end_sec - start_sec >= ${QUESTIONED.lengthSec} AND created_sec < end_sec AND updated_sec - end_sec < ${HOUR_SEC}))`,
    { sinceSec: nowSec - QUESTIONED.ageSec, nowSec },
  );

export async function upsertVouch(sql, blockId, nowSec) {
  await sql.run("DELETE FROM device_state WHERE key LIKE 'vouched:%' AND value < :sec", { sec: nowSec - RECENT_SEC });
  await sql.run("INSERT OR REPLACE INTO device_state VALUES ('vouched:' || :blockId, CAST(:nowSec AS INTEGER))", {
    blockId,
    nowSec,
  });
}
