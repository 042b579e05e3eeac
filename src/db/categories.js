import { titleUnder, withTitles } from '../domain/categories';
import { selectRecord, selectRecords } from './rows';

/** All categories, archived ones too, in tree order and with their titles. */
export const selectCategories = async (sql) => withTitles(await selectRecords(sql, 'categories'));

export async function selectCategoryTitle(sql, id) {
  const { name, parentId } = await selectRecord(sql, 'categories', id);
  return parentId ? titleUnder(await selectCategoryTitle(sql, parentId), name) : name;
}

/** How many of each kind of record name a category. A budget's scope has no foreign key to guard it. */
export const countCategoryUses = (sql, id) =>
  sql.get(
    `SELECT (SELECT count(*) FROM blocks WHERE category_id = :id) AS blocks,
       (SELECT count(*) FROM todos WHERE category_id = :id) AS todos,
       (SELECT count(*) FROM budgets WHERE scope_type = 'category' AND scope_id = :id) AS budgets,
       (SELECT count(*) FROM categories WHERE parent_id = :id) AS children`,
    { id },
  );
