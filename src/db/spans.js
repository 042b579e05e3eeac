// Pieces of SQL for rows that have a span.

/** Only the last block to start by `from` can reach into a span from before, so no older row need be read. */
export const mayMeetSpan = (alias, from = ':startSec', to = ':endSec') => `
  ${alias}.start_sec >= coalesce((SELECT max(start_sec) FROM blocks WHERE start_sec <= ${from}), ${from})
  AND ${alias}.start_sec < ${to}`;

/** The condition that a row of `blocks` or `block_links` meets the span from `from` to `to` (SQL expressions). */
export const meetsSpan = (alias, from = ':startSec', to = ':endSec') => `
  ${mayMeetSpan(alias, from, to)} AND (${alias}.end_sec IS NULL OR ${alias}.end_sec > ${from})`;

/** Such a row's seconds inside the span. Nothing counts past `:nowSec`, where a wrong clock may have left blocks. */
export const secondsInSpan = (alias, from = ':startSec', to = ':endSec') =>
  `max(0, min(coalesce(${alias}.end_sec, :nowSec), :nowSec, ${to}) - max(${alias}.start_sec, ${from}))`;

/** The seconds, up to `:nowSec`, of all the rows at hand that have ended. */
export const ENDED_SECONDS = 'coalesce(sum(max(0, min(end_sec, :nowSec) - start_sec)), 0)';

/** The table `span`, of `key` (its index), `from_sec` and `to_sec`. Bind `:spans` to `spanPairs`. */
export const WITH_SPANS = `WITH span AS MATERIALIZED (SELECT key, value ->> 0 AS from_sec, value ->> 1 AS to_sec FROM json_each(:spans))`;

export const spanPairs = (spans) => spans.map(({ startSec, endSec }) => [startSec, endSec]);
