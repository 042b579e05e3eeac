import { DAY_SEC } from '../domain/dates';
import { toEpisodes } from '../domain/habits/episodes';

// About a month of a full ledger, or two of a sparse one: enough to learn from, and the same cost at any age.
export const RECENT_BLOCKS = 900;
export const RECENT_SEC = 60 * DAY_SEC;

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
