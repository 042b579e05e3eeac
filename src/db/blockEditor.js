import { WHOLE_BLOCKS } from './blocks';

/** A `block` with its `previous` and `next`, or null if it is gone. */
export async function selectBlockAmongNeighbours(sql, id) {
  const blocks = await sql.all(
    `WITH own AS (SELECT start_sec AS sec FROM blocks WHERE id = :id)
     ${WHOLE_BLOCKS} WHERE b.start_sec IN (
       (SELECT max(start_sec) FROM blocks WHERE start_sec < (SELECT sec FROM own)),
       (SELECT sec FROM own),
       (SELECT min(start_sec) FROM blocks WHERE start_sec > (SELECT sec FROM own)))
     ORDER BY b.start_sec`,
    { id },
  );
  const at = blocks.findIndex((block) => block.id === id);
  return at < 0 ? null : { block: blocks[at], previous: blocks[at - 1] ?? null, next: blocks[at + 1] ?? null };
}

/** The items that a block's expenses bought, as { id, name } by the id of the expense. */
export const selectPurchases = async (sql, blockId) =>
  (
    await sql.get(
      `SELECT json_group_object(e.id, json_object('id', i.id, 'name', i.name)) AS purchases_json
       FROM money_entries e JOIN items i ON i.purchase_entry_id = e.id WHERE e.block_id = :blockId`,
      { blockId },
    )
  ).purchases;
