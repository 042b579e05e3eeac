// A scope is { kind, id }: a category, tag, person, place or item, or with the kind `all`, everything.
import { TABLE_OF } from './rows';
import { meetsSpan } from './spans';

const TREES = ['category', 'tag'];

/** The table `family`, of `:scopeId` and its descendants. */
export const withFamily = (kind) =>
  `WITH RECURSIVE family (id) AS (SELECT :scopeId ${
    TREES.includes(kind)
      ? `UNION SELECT child.id FROM family CROSS JOIN ${TABLE_OF[kind]} child ON child.parent_id = family.id`
      : ''
  })`;

/** The spans of the family's blocks that meet the bound span. A block with two tags of the family is one row. */
export function spansInScope(kind) {
  if (kind === 'all') return `SELECT start_sec, end_sec FROM blocks b WHERE ${meetsSpan('b')}`;
  if (kind === 'category')
    return `SELECT start_sec, end_sec FROM blocks b WHERE category_id IN family AND ${meetsSpan('b')}`;
  return `SELECT DISTINCT start_sec, end_sec FROM block_links link INDEXED BY links_by_ref
          WHERE ref_id IN family AND ${meetsSpan('link')}`;
}

/** When the scope's first block starts, and when its last ends or null if that is live. Nothing if it has no block. */
export function selectScopeExtent(sql, { kind, id }) {
  const rows = kind === 'category' ? 'blocks WHERE category_id' : 'block_links WHERE ref_id';
  const outermost = (pick) => `(SELECT ${pick}((SELECT ${pick}(start_sec) FROM ${rows} = family.id)) FROM family)`;
  return sql.get(
    `${withFamily(kind)}
     SELECT ${outermost('min')} AS start_sec, end_sec FROM blocks WHERE blocks.start_sec = ${outermost('max')}`,
    { scopeId: id },
  );
}

/** The scope's blocks that meet the span, as [startSec, endSec, emotion]. */
export const selectScopeBlocks = async (sql, { kind, id }, span) =>
  (
    await sql.get(
      `${withFamily(kind)}
       SELECT json_group_array(json_array(start_sec, end_sec,
         (SELECT emotion FROM blocks WHERE start_sec = used.start_sec))) AS blocks_json
       FROM (${spansInScope(kind)}) used`,
      { scopeId: id, ...span },
    )
  ).blocks;
