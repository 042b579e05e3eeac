import { DAY_SEC, HOUR_SEC } from '../domain/dates';

// About a month of a full ledger: enough to learn from, and the same cost at any age.
const RECENT_BLOCKS = 900;

/** Per category, how often it lately began around this time of day, followed `lastCategoryId`, or did both. */
export const selectHabits = (sql, { nowSec, lastCategoryId }) =>
  sql.all(
    `WITH recent AS (SELECT start_sec, category_id FROM blocks ORDER BY start_sec DESC LIMIT ${RECENT_BLOCKS}),
     marked AS MATERIALIZED (
       SELECT category_id,
         abs(:nowSec - start_sec + ${HOUR_SEC}) % ${DAY_SEC} <= ${2 * HOUR_SEC} AS at_hour,
         :lastCategoryId IS (SELECT category_id FROM blocks WHERE start_sec < recent.start_sec
                             ORDER BY start_sec DESC LIMIT 1) AS after_last
       FROM recent)
     SELECT category_id, count(*) AS uses, sum(at_hour) AS at_hour, sum(after_last) AS after_last,
       sum(at_hour AND after_last) AS both
     FROM marked GROUP BY category_id`,
    { nowSec, lastCategoryId },
  );
