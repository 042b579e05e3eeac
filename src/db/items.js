import { PHOTO_KEYS } from '../domain/photos';
import { jsonObject, replaceRecords } from './rows';
import { linkedTime } from './usage';

// Enough to know the habit, and the same cost at any age.
const RECENT_USES = 100;

// Money that comes back, such as a refund, lowers the upkeep.
const UPKEEP_BY_CURRENCY = `(SELECT json_group_object(currency, total) FROM (
  SELECT currency, sum(iif(direction = 'income', -amount_minor, amount_minor)) AS total
  FROM money_entries WHERE item_id = items.id GROUP BY currency))`;

/** Every item, with what its card needs. One JSON value crosses from SQLite much faster than a thousand rows. */
export const selectItemCards = async (sql, nowSec) =>
  (
    await sql.get(
      `SELECT json_group_array(json_object(
         'id', id, 'name', name, 'status', status, 'currency', currency,
         'priceMinor', price_minor, 'resaleMinor', resale_minor, 'purchasedOn', purchased_on, 'retiredOn', retired_on,
         'retireReason', retire_reason, 'lifespanMonths', lifespan_months, 'earlierUseSec', earlier_use_sec,
         'createdSec', created_sec, 'usage', ${linkedTime('items.id')}, 'upkeep', json(${UPKEEP_BY_CURRENCY}),
         'photo', json((SELECT json_object('id', id, 'path', path) FROM photos
                        WHERE item_id = items.id AND NOT is_receipt ORDER BY id LIMIT 1))
       )) AS items_json FROM items`,
      { nowSec },
    )
  ).items;

/** An item with its `upkeep` totals, `photos` and `receipts`, or null. */
export async function selectItem(sql, id) {
  const pictures = (isReceipt) => `(
    SELECT json_group_array(${jsonObject(PHOTO_KEYS)} ORDER BY id) FROM photos WHERE item_id = items.id AND is_receipt = ${isReceipt})`;
  return sql.get(
    `SELECT *, ${UPKEEP_BY_CURRENCY} AS upkeep_json, ${pictures(0)} AS photos_json, ${pictures(1)} AS receipts_json
     FROM items WHERE id = :id`,
    { id },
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
