const PAGE_SIZE = 30;

/** Makes a service for `pagedRead` of `select(sql, lastRow, limit)`, which lists the rows that follow `lastRow`. */
export const inPages =
  (select) =>
  async (env, cursor = null) => {
    const rows = await env.db.read((sql) => select(sql, cursor, PAGE_SIZE));
    return { rows, next: rows.length === PAGE_SIZE ? rows.at(-1) : null };
  };
