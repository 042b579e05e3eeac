// All that the keeper has written outside a block's note, in one shape.
import { jsonObject } from './rows';

const joined = (list) => `(SELECT coalesce(group_concat(value, ' · '), '') FROM json_each(${list}) WHERE value <> '')`;

// Each gives id, name, text, date and item_id, in the order in which search lists them.
const SOURCES = {
  person: 'id, name, note, NULL, NULL FROM people ORDER BY search_key',
  place: 'id, name, note, NULL, NULL FROM places ORDER BY search_key',
  item: "id, name, note, NULL, id FROM items WHERE status = 'active' ORDER BY search_key",
  retiredItem: "id, name, note, NULL, id FROM items WHERE status = 'retired' ORDER BY search_key",
  tag: "id, path, '', NULL, NULL FROM tags ORDER BY path",
  todo: "id, title, '', NULL, NULL FROM todos ORDER BY status = 'done', id DESC",
  addendum: "date, '', addendum, date, NULL FROM diary_pages ORDER BY date DESC",
  reflection: `id, template_name, ${joined('answers_json')}, date, NULL FROM reflections ORDER BY date DESC`,
  upkeep: "id, label, '', date, item_id FROM money_entries WHERE block_id IS NULL AND label <> '' ORDER BY date DESC",
  plan: "id, label, '', NULL, item_id FROM upkeep_plans",
  budget: "id, name, '', NULL, NULL FROM budgets",
  metric: "id, name, '', NULL, NULL FROM metric_defs",
  template: `id, name, ${joined('prompts_json')}, NULL, NULL FROM templates WHERE NOT is_built_in`,
  category: "id, name, '', NULL, NULL FROM categories",
  label: "DISTINCT label, label, '', NULL, NULL FROM money_entries WHERE label <> ''",
};

const WRITINGS = `WITH writing (kind, id, name, text, date, item_id) AS (
    ${Object.entries(SOURCES)
      .map(([kind, rows]) => `SELECT '${kind}', * FROM (SELECT ${rows})`)
      .join(' UNION ALL ')})
  SELECT json_group_array(${jsonObject(['kind', 'id', 'name', 'text', 'date', 'itemId'])}) AS writings_json FROM writing`;

export const selectWritings = async (sql) => (await sql.get(WRITINGS)).writings;

/** A number that grows with every write on this connection. */
export const selectChangeCount = async (sql) => (await sql.get('SELECT total_changes() AS count')).count;
