import { jsonPairs } from './rows';
import { meetsSpan, secondsInSpan } from './spans';
import { linkedTime } from './usage';

const PLAN_KEYS = ['id', 'itemId', 'label', 'everyMonths', 'everyUseSec', 'doneOn', 'doneSec'];

/** One item's plans, or with a null id all. `paidOn` is the date of the latest upkeep expense with the plan's label. */
export const selectPlans = async (sql, itemId) =>
  (
    await sql.get(
      `SELECT json_group_array(json_object(${jsonPairs(PLAN_KEYS)}, 'paidOn', (
         SELECT max(date) FROM money_entries e
         WHERE e.item_id = plan.item_id AND e.label = plan.label COLLATE NOCASE AND direction = 'expense')
       ) ORDER BY id) AS plans_json FROM upkeep_plans plan WHERE :itemId IS NULL OR item_id = :itemId`,
      { itemId },
    )
  ).plans;

/** By each plan's id, the seconds that its item has spent in ended blocks since `doneSec`. */
export const selectEndedSince = async (sql, plans, nowSec) =>
  (
    await sql.get(
      `WITH plan AS MATERIALIZED (
         SELECT value ->> 0 AS plan_id, value ->> 1 AS item_id, value ->> 2 AS done_sec FROM json_each(:plans))
       SELECT json_group_object(plan_id, (
         SELECT total(${secondsInSpan('link', 'done_sec', ':nowSec')}) FROM block_links link
         WHERE ref_id = item_id AND end_sec IS NOT NULL AND ${meetsSpan('link', 'done_sec', ':nowSec')})) AS seconds_json
       FROM plan`,
      { plans: plans.map(({ id, itemId, doneSec }) => [id, itemId, doneSec]), nowSec },
    )
  ).seconds;

/** The items in use that have a plan, or a warranty that may end after `today`. The former have their `usage.last`. */
export const selectWatchedItems = async (sql, { today, nowSec }) =>
  (
    await sql.get(
      `SELECT json_group_array(json_object(
         ${jsonPairs(['id', 'name', 'purchasedOn', 'warrantyMonths', 'warrantyEndsOn'])},
         'usage', json(iif(has_plan, ${linkedTime('items.id', 'FALSE')}, NULL)))) AS items_json
       FROM (SELECT *, id IN (SELECT item_id FROM upkeep_plans) AS has_plan FROM items WHERE status = 'active') items
       WHERE has_plan OR coalesce(warranty_ends_on, date(purchased_on, warranty_months || ' months')) > :today`,
      { today, nowSec },
    )
  ).items;
