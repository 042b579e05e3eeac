// Changes to many blocks, each in a few statements. `starts` lists the blocks by their starts.
import { nameOf } from './blocks';
import { snakeCase } from './rows';

const STARTS = '(SELECT value FROM json_each(:starts))';

const selectStartsWhere = async (sql, condition, params) =>
  (await sql.get(`SELECT json_group_array(start_sec) AS starts_json FROM blocks b WHERE ${condition}`, params)).starts;

export const selectStartsOf = (sql, ids) =>
  selectStartsWhere(sql, 'id IN (SELECT value FROM json_each(:ids))', { ids });

export const selectStartsOutside = (sql, starts, categoryId) =>
  selectStartsWhere(sql, `start_sec IN ${STARTS} AND category_id <> :categoryId`, { starts, categoryId });

/** Those of the blocks that have the link, or with `isLinked` false that lack it. */
export const selectStartsByLink = (sql, starts, { refId, isLinked }) =>
  selectStartsWhere(
    sql,
    `start_sec IN ${STARTS} AND EXISTS (SELECT 1 FROM block_links WHERE start_sec = b.start_sec AND ref_id = :refId) = :isLinked`,
    { starts, refId, isLinked: Number(isLinked) },
  );

/** The blocks in groups that a change of category treats alike, as { categoryId, zone, starts, todos }. */
export const selectCategoryGroups = (sql, starts) =>
  sql.all(
    `SELECT category_id, zone, json_group_array(start_sec) AS starts_json, count(todo_id) AS todos FROM blocks
     WHERE start_sec IN ${STARTS} GROUP BY +category_id, zone`,
    { starts },
  );

/** All that the blocks link to, as { kind, refId, name, count }, the most frequent first. */
export const selectLinkCounts = (sql, starts) =>
  sql.all(
    `SELECT kind, ref_id, ${nameOf('ref_id')} AS name, count(*) AS count FROM block_links
     WHERE start_sec IN ${STARTS} GROUP BY +ref_id ORDER BY count DESC, name`,
    { starts },
  );

/** How many of the blocks' details would go with them. Upkeep would stay. */
export const selectDetailCounts = (sql, starts) =>
  sql.get(
    `SELECT count(*) AS blocks, count(nullif(note, '')) AS notes,
       total((SELECT count(*) FROM money_entries WHERE block_id = b.id AND item_id IS NULL)) AS entries,
       total((SELECT count(*) FROM money_entries WHERE block_id = b.id AND item_id IS NOT NULL)) AS upkeep,
       total((SELECT count(*) FROM photos WHERE block_id = b.id)) AS photos,
       total((SELECT count(*) FROM metric_values WHERE block_id = b.id)) AS metrics
     FROM blocks b WHERE start_sec IN ${STARTS}`,
    { starts },
  );

export const insertLinks = (sql, starts, { kind, refId }) =>
  sql.run(
    `INSERT INTO block_links (start_sec, end_sec, block_id, kind, ref_id)
     SELECT start_sec, end_sec, id, :kind, :refId FROM blocks WHERE start_sec IN ${STARTS}`,
    { starts, kind, refId },
  );

export const deleteLinks = (sql, starts, { refId }) =>
  sql.run(`DELETE FROM block_links WHERE start_sec IN ${STARTS} AND ref_id = :refId`, { starts, refId });

export const updateBlocks = (sql, starts, fields) =>
  sql.run(
    `UPDATE blocks SET ${Object.keys(fields).map((key) => `${snakeCase(key)} = :${key}`)} WHERE start_sec IN ${STARTS}`,
    { ...fields, starts },
  );

/** Upkeep is part of its item's cost, so it stays, in no block. */
export async function deleteBlocks(sql, starts) {
  await sql.run(
    `UPDATE money_entries SET block_id = NULL
     WHERE item_id IS NOT NULL AND (SELECT start_sec FROM blocks WHERE id = block_id) IN ${STARTS}`,
    { starts },
  );
  await sql.run(`DELETE FROM blocks WHERE start_sec IN ${STARTS}`, { starts });
}
