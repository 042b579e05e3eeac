// What an import reads of the ledger, and how it writes blocks by the hundred.

/** Up to `limit` blocks after `afterSec`, as [startSec, endSec]. The live block takes all the time to come. */
export const selectSpanPairs = async (sql, afterSec, limit) =>
  (
    await sql.get(
      `SELECT json_group_array(json_array(start_sec, coalesce(end_sec, ${Number.MAX_SAFE_INTEGER}))) AS pairs_json
       FROM (SELECT start_sec, end_sec FROM blocks WHERE start_sec > :afterSec ORDER BY start_sec LIMIT :limit)`,
      { afterSec, limit },
    )
  ).pairs;

/** A text that changes with the time that is recorded before `sec`, and with the items and their upkeep. */
export const selectLedgerMark = async (sql, sec) =>
  (
    await sql.get(
      `SELECT json_array(total(start_sec), total(min(coalesce(end_sec, :sec), :sec)), (SELECT count(*) FROM items),
         (SELECT count(*) FROM money_entries WHERE item_id IS NOT NULL)) AS mark
       FROM blocks WHERE start_sec < :sec`,
      { sec },
    )
  ).mark;

export const selectItemNames = (sql) =>
  sql.all('SELECT id, name_key, purchased_on FROM items ORDER BY purchased_on, id');

export const selectAllUpkeep = (sql) =>
  sql.all(
    `SELECT i.name AS item_name, e.date, e.amount_minor, e.currency, e.label
     FROM money_entries e JOIN items i ON i.id = e.item_id WHERE e.item_id IS NOT NULL`,
  );

/**
 * New blocks in free time, several times quicker than `insertBlocks`, which compares whole blocks. A block is
 * [startSec, endSec, id, categoryId, emotion, note, noteKey], and a link [startSec, endSec, blockId, kind, refId].
 */
export async function insertBlockRows(sql, { blocks, links }, { zone, nowSec }) {
  const values = (count) => Array.from({ length: count }, (_, index) => `value ->> ${index}`);
  await sql.run(
    `INSERT INTO blocks (start_sec, end_sec, id, category_id, emotion, note, note_key, zone, created_sec, updated_sec)
     SELECT ${values(7)}, :zone, :nowSec, :nowSec FROM json_each(:blocks)`,
    { blocks, zone, nowSec },
  );
  await sql.run(
    `INSERT INTO block_links (start_sec, end_sec, block_id, kind, ref_id) SELECT ${values(5)} FROM json_each(:links)`,
    { links },
  );
}
