// How much a person, place, item or tag has been used. Each query reads links_by_ref and no block.
import { ENDED_SECONDS, WITH_SPANS, meetsSpan, secondsInSpan, spanPairs } from './spans';

/**
 * The JSON object that `usageSoFar` takes, for the thing whose id is the SQL expression `ref`. Bind `:nowSec`.
 * Its `endedSec` is null unless the condition `isSummed` holds.
 */
export const linkedTime = (ref, isSummed = 'TRUE') => `json_object(
  'endedSec', iif(${isSummed}, (SELECT ${ENDED_SECONDS} FROM block_links WHERE ref_id = ${ref}), NULL),
  'last', json((SELECT json_object('startSec', start_sec, 'endSec', end_sec) FROM block_links
                WHERE ref_id = ${ref} ORDER BY start_sec DESC LIMIT 1)))`;

// A run ends wherever no linked block starts at a linked block's end.
const ENDS_RUN = `NOT EXISTS (
  SELECT 1 FROM block_links INDEXED BY links_by_ref WHERE ref_id = link.ref_id AND start_sec = link.end_sec)`;

/** SQL for the number of runs of touching blocks that are linked to the thing whose id is `ref`. */
export const linkedRuns = (ref) => `(SELECT count(*) FROM block_links link WHERE ref_id = ${ref} AND ${ENDS_RUN})`;

/** `endedSec` and `last`, with the number of `blocks`, of `runs` of touching blocks, and `firstSec`. */
export async function selectUsage(sql, refId, nowSec) {
  const { time, ...counts } = await sql.get(
    `SELECT ${linkedTime(':refId')} AS time_json, count(*) AS blocks, min(start_sec) AS first_sec,
       count(*) FILTER (WHERE ${ENDS_RUN}) AS runs
     FROM block_links link WHERE ref_id = :refId`,
    { refId, nowSec },
  );
  return { ...time, ...counts };
}

/** Its seconds in each of the spans, in their order. */
export const selectLinkedSeconds = async (sql, refId, spans, nowSec) =>
  (
    await sql.all(
      `${WITH_SPANS}
       SELECT (SELECT total(${secondsInSpan('link', 'from_sec', 'to_sec')}) FROM block_links link
               WHERE ref_id = :refId AND ${meetsSpan('link', 'from_sec', 'to_sec')}) AS seconds
       FROM span ORDER BY key`,
      { refId, spans: spanPairs(spans), nowSec },
    )
  ).map((row) => row.seconds);
