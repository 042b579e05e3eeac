const PAGE_SIZE = 30;

/** A page for `pagedRead`, of rows that were selected with the limit `size`. Its `next` is the row to go on from. */
export const pageOf = (rows, size) => ({ rows, next: rows.length === size ? rows.at(-1) : null });

/** Makes a service of `select(sql, lastRow, limit)`, which lists the rows that follow `lastRow`. */
export const inPages =
  (select) =>
  async (env, cursor = null) =>
    pageOf(await env.db.read((sql) => select(sql, cursor, PAGE_SIZE)), PAGE_SIZE);
