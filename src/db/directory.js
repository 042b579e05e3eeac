import { TABLE_OF } from './rows';
import { ENDED_SECONDS } from './spans';
import { linkedTime } from './usage';

const NEVER_SEC = Number.MAX_SAFE_INTEGER;

/** People or places from A to Z, after the one with `searchKey` and `id`, each with its `usage`. */
export const selectNamesAfter = (sql, kind, { searchKey, id }, limit, nowSec) =>
  sql.all(
    `SELECT id, name, search_key, ${linkedTime('page.id')} AS usage_json FROM (
       SELECT id, name, search_key FROM ${TABLE_OF[kind]} WHERE (search_key, id) > (:searchKey, :id)
       ORDER BY search_key, id LIMIT :limit) page`,
    { searchKey, id, limit, nowSec },
  );

/** The same by their last block, the latest first and those in none last, after the one with `seenSec`. */
export const selectSeenAfter = (sql, kind, { seenSec = NEVER_SEC, searchKey, id }, limit, nowSec) =>
  sql.all(
    `WITH seen AS MATERIALIZED (
       SELECT id, name, search_key,
         coalesce((SELECT max(start_sec) FROM block_links WHERE ref_id = named.id), -${NEVER_SEC}) AS seen_sec
       FROM ${TABLE_OF[kind]} named)
     SELECT *, ${linkedTime('page.id')} AS usage_json FROM (
       SELECT * FROM seen WHERE (-seen_sec, search_key, id) > (-:seenSec, :searchKey, :id)
       ORDER BY -seen_sec, search_key, id LIMIT :limit) page`,
    { seenSec, searchKey, id, limit, nowSec },
  );

/** `endedSec`, `last` and the number of `blocks`, where a block with several of the tags counts once. */
export async function selectTagUsage(sql, ids, nowSec) {
  const { lastSec, lastEndSec, ...usage } = await sql.get(
    // Beside max(), a bare column comes from the row that holds the maximum.
    `SELECT ${ENDED_SECONDS} AS ended_sec, count(*) AS blocks,
       max(start_sec) AS last_sec, end_sec AS last_end_sec
     FROM (SELECT start_sec, end_sec FROM block_links INDEXED BY links_by_ref
           WHERE ref_id IN (SELECT value FROM json_each(:ids)) GROUP BY start_sec)`,
    { ids, nowSec },
  );
  return { ...usage, last: usage.blocks ? { startSec: lastSec, endSec: lastEndSec } : null };
}

export const selectTagBudgets = (sql, ids) =>
  sql.all(
    `SELECT id, name FROM budgets WHERE scope_type = 'tag' AND scope_id IN (SELECT value FROM json_each(:ids)) ORDER BY id`,
    { ids },
  );
