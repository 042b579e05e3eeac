// Enough to tell a habit, and the same cost at any age.
const RECENT_IN_CATEGORY = 60;

const NAME_COLUMNS = 'id, name, name_key, search_key';

const OPTIONS = {
  person: `SELECT ${NAME_COLUMNS} FROM people`,
  place: `SELECT ${NAME_COLUMNS} FROM places`,
  item: `SELECT ${NAME_COLUMNS}, purchased_on FROM items WHERE status = 'active'`,
  tag: `SELECT ${NAME_COLUMNS}, parent_id FROM tags`,
};

/** All of one kind that can be linked, by name. */
export const selectLinkOptions = (sql, kind) => sql.all(`${OPTIONS[kind]} ORDER BY search_key, id`);

export const selectRetiredItems = (sql) =>
  sql.all(
    `SELECT ${NAME_COLUMNS}, retired_on, resale_minor, currency FROM items WHERE status = 'retired' ORDER BY search_key, id`,
  );

/** The ids of one kind that the category's latest blocks link to, the most frequent first. */
export const selectUsualIds = async (sql, { kind, categoryId }) =>
  (
    await sql.all(
      `WITH recent AS (SELECT start_sec FROM blocks WHERE category_id = :categoryId
                       ORDER BY start_sec DESC LIMIT ${RECENT_IN_CATEGORY})
       SELECT ref_id FROM recent CROSS JOIN block_links l ON l.start_sec = recent.start_sec WHERE kind = :kind
       GROUP BY ref_id ORDER BY count(*) DESC, max(l.start_sec) DESC`,
      { kind, categoryId },
    )
  ).map((row) => row.refId);

export const selectByNameKey = (sql, table, nameKey) =>
  sql.get(`SELECT id, name FROM ${table} WHERE name_key = :nameKey`, { nameKey });

export const selectActiveItemNamed = (sql, nameKey) =>
  sql.get(`SELECT id FROM items WHERE name_key = :nameKey AND status = 'active' ORDER BY id DESC LIMIT 1`, { nameKey });

export const selectChildTag = (sql, parentId, nameKey) =>
  sql.get(`SELECT id, path FROM tags WHERE coalesce(parent_id, '') = :parentId AND name_key = :nameKey`, {
    parentId: parentId ?? '',
    nameKey,
  });
