const PAGE_SIZE = 30;

/**
 * A page for `usePagedQuery`. `select(sql, lastRow, limit)` lists the rows that follow `lastRow`, or the first ones.
 * The page's `next` is the row to go on from, or null.
 */
export async function loadPage(env, select, lastRow = null, size = PAGE_SIZE) {
  const rows = await env.db.read((sql) => select(sql, lastRow, size));
  return { rows, next: rows.length === size ? rows.at(-1) : null };
}
