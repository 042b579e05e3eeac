import { PHOTO_KEYS } from '../domain/photos';
import { jsonObject, jsonPairs, replaceRecords } from './rows';
import { linkedRuns, linkedTime } from './usage';

// Enough to know the habit, and the same cost at any age.
const RECENT_USES = 100;

// Money that comes back, such as a refund, lowers the upkeep.
const UPKEEP_BY_CURRENCY = `(SELECT json_group_object(currency, total) FROM (
  SELECT currency, sum(iif(direction = 'income', -amount_minor, amount_minor)) AS total
  FROM money_entries WHERE item_id = items.id GROUP BY currency))`;

const ofTallies = (value) => `(SELECT ${value} FROM item_tallies WHERE item_id = items.id)`;
const TALLIED_USES = ofTallies('coalesce(sum(uses), 0)');

const CARD_KEYS = `id name kind status currency priceMinor resaleMinor purchasedOn retiredOn retireReason lifespanMonths
  warrantyMonths warrantyEndsOn earlierUseSec earlierUses leadingRate dismissedOn`.split(/\s+/);

// Hours and uses take a walk through all of an item's blocks. Unasked, only an item whose leading cost needs one has it.
const NEEDS_HOURS = ":hours OR leading_rate = 'perHour' OR purchased_on IS NULL";
const NEEDS_USES = ":uses OR leading_rate = 'perUse'";

/**
 * Every item, with what its figures and its line in the list need. One JSON value crosses from SQLite much faster than
 * a thousand rows.
 */
export const selectItemCards = async (sql, nowSec, { hours = false, uses = false }) =>
  (
    await sql.get(
      `SELECT json_group_array(json_object(${jsonPairs(CARD_KEYS)},
         'usage', ${linkedTime('items.id', NEEDS_HOURS)}, 'upkeep', json(${UPKEEP_BY_CURRENCY}),
         'runs', iif(${NEEDS_USES}, ${linkedRuns('items.id')}, NULL),
         'talliedUses', ${TALLIED_USES}, 'lastTalliedOn', ${ofTallies('max(date)')},
         'photo', json((SELECT json_object('id', id, 'path', path) FROM photos
                        WHERE item_id = items.id AND NOT is_receipt ORDER BY id LIMIT 1))
       )) AS items_json FROM items`,
      { nowSec, hours, uses },
    )
  ).items;

/** An item with its `upkeep` totals, the sum and ends of its tallies, its `photos` and its `receipts`, or null. */
export async function selectItem(sql, id) {
  const pictures = (isReceipt) => `(
    SELECT json_group_array(${jsonObject(PHOTO_KEYS)} ORDER BY id) FROM photos WHERE item_id = items.id AND is_receipt = ${isReceipt})`;
  return sql.get(
    `SELECT *, ${UPKEEP_BY_CURRENCY} AS upkeep_json, ${pictures(0)} AS photos_json, ${pictures(1)} AS receipts_json,
       ${TALLIED_USES} AS tallied_uses, ${ofTallies('min(date)')} AS first_tallied_on,
       ${ofTallies('max(date)')} AS last_tallied_on,
       (SELECT block_id FROM money_entries WHERE id = purchase_entry_id) AS purchase_block_id,
       (SELECT max(id) FROM items later WHERE later.predecessor_id = items.id) AS successor_id
     FROM items WHERE id = :id`,
    { id },
  );
}

/** For each of the items, what `listConflicts` compares. Money that comes back may do so at any date. */
export function selectDatedFacts(sql, ids, nowSec) {
  const expenses = "money_entries e WHERE item_id = items.id AND direction = 'expense'";
  return sql.all(
    `SELECT id, name, purchased_on, retired_on,
       (SELECT min(start_sec) FROM block_links WHERE ref_id = items.id) AS first_sec,
       (SELECT coalesce(end_sec - 1, :nowSec) FROM block_links WHERE ref_id = items.id ORDER BY start_sec DESC LIMIT 1) AS last_sec,
       json_array(${ofTallies('min(date)')}, ${ofTallies('max(date)')}) AS tallied_on_json,
       (SELECT json_array(min(date), max(date)) FROM ${expenses}) AS upkeep_on_json,
       EXISTS (SELECT 1 FROM ${expenses} AND (amount_minor, e.currency, date) = (price_minor, items.currency, purchased_on)
               AND amount_minor > 0) AS is_price_also_upkeep
     FROM items WHERE id IN (SELECT value FROM json_each(:ids))`,
    { ids, nowSec },
  );
}

export const selectUpkeep = (sql, id) =>
  sql.all('SELECT * FROM money_entries WHERE item_id = :id ORDER BY date, id', { id });

/** The unarchived category that the item has lately spent most time in, or null. */
export const selectUsualCategory = async (sql, id) =>
  (
    await sql.get(
      `SELECT category_id FROM (SELECT start_sec FROM block_links WHERE ref_id = :id ORDER BY start_sec DESC LIMIT ${RECENT_USES})
         CROSS JOIN blocks b USING (start_sec) CROSS JOIN categories c ON c.id = category_id
       WHERE NOT c.is_archived GROUP BY category_id ORDER BY total(b.end_sec - b.start_sec) DESC, max(b.start_sec) DESC LIMIT 1`,
      { id },
    )
  )?.categoryId ?? null;

export async function replaceItemPhotos(sql, itemId, { photos, receipts }) {
  const rowsOf = (list, isReceipt) => list.map((photo) => ({ ...photo, itemId, isReceipt }));
  const stored = await sql.all('SELECT * FROM photos WHERE item_id = :itemId', { itemId });
  await replaceRecords(sql, 'photos', stored, [...rowsOf(photos, false), ...rowsOf(receipts, true)]);
}

/** Upkeep in no block would belong to nothing, so it goes too. Upkeep in a block stays there as a plain expense. */
export async function deleteItemRows(sql, id) {
  await sql.run('DELETE FROM money_entries WHERE item_id = :id AND block_id IS NULL', { id });
  await sql.run('DELETE FROM items WHERE id = :id', { id });
}
