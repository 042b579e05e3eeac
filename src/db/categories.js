import { titleUnder, withTitles } from '../domain/categories';
import { DAY_SEC } from '../domain/dates';
import { selectRecord, selectRecords } from './rows';

// About a month of a full ledger, or two of a sparse one: enough to learn from, and the same cost at any age.
const RECENT_BLOCKS = 900;
const RECENT_SEC = 60 * DAY_SEC;

/** All categories, archived ones too, in tree order and with their titles. */
export const selectCategories = async (sql) => withTitles(await selectRecords(sql, 'categories'));

export async function selectCategoryTitle(sql, id) {
  const { name, parentId } = await selectRecord(sql, 'categories', id);
  return parentId ? titleUnder(await selectCategoryTitle(sql, parentId), name) : name;
}

/** The latest blocks as [startSec, zone, categoryId], the last one first. One JSON value is far cheaper than rows. */
export const selectRecentStarts = async (sql) =>
  (
    await sql.get(
      `SELECT json_group_array(json_array(start_sec, zone, category_id)) AS starts_json FROM (
         SELECT start_sec, zone, category_id FROM blocks
         WHERE start_sec > (SELECT max(start_sec) FROM blocks) - ${RECENT_SEC}
         ORDER BY start_sec DESC LIMIT ${RECENT_BLOCKS})`,
    )
  ).starts;

/** How many of each kind of record name a category. A budget's scope has no foreign key to guard it. */
export const countCategoryUses = (sql, id) =>
  sql.get(
    `SELECT (SELECT count(*) FROM blocks WHERE category_id = :id) AS blocks,
       (SELECT count(*) FROM todos WHERE category_id = :id) AS todos,
       (SELECT count(*) FROM budgets WHERE scope_type = 'category' AND scope_id = :id) AS budgets,
       (SELECT count(*) FROM categories WHERE parent_id = :id) AS children`,
    { id },
  );
