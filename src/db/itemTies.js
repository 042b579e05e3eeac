// Finding the item that an expense bought, or that a new one would be the twin of.
const MAX_OFFERED = 3;

const OFFERED_COLUMNS = 'id, name, status, price_minor, currency';

export const selectBoughtItem = (sql, entryId) =>
  sql.get('SELECT id, name FROM items WHERE purchase_entry_id = :entryId', { entryId });

/** Of the items with this name, the likeliest to be the same thing: in use, and without a price. */
export const selectNamesake = (sql, searchKey) =>
  sql.get(
    `SELECT ${OFFERED_COLUMNS} FROM items WHERE search_key = :searchKey
     ORDER BY status, price_minor IS NOT NULL, id DESC LIMIT 1`,
    { searchKey },
  );

/**
 * Items that an expense may have bought. One without a price has a name like its `labelKey`, or is in its block if it
 * has no label. One with its very price has such a name or its date.
 */
export const selectPurchaseCandidates = (sql, { amountMinor, currency, date, blockId }, labelKey) =>
  sql.all(
    `SELECT ${OFFERED_COLUMNS} FROM (
       SELECT *, :labelKey <> '' AND (instr(:labelKey, search_key) OR instr(search_key, :labelKey)) AS is_named
       FROM items WHERE purchase_entry_id IS NULL)
     WHERE price_minor IS NULL AND status = 'active'
         AND (is_named OR :labelKey = '' AND id IN (SELECT ref_id FROM block_links WHERE block_id = :blockId))
       OR (price_minor, currency) = (:amountMinor, :currency) AND (is_named OR purchased_on = :date)
     ORDER BY search_key = :labelKey DESC, id DESC LIMIT ${MAX_OFFERED}`,
    { amountMinor, currency, date, blockId, labelKey },
  );

export const selectSuccessorIds = async (sql, id) =>
  (await sql.all('SELECT id FROM items WHERE predecessor_id = :id', { id })).map((row) => row.id);

/** The categories whose new blocks start with the item. */
export const selectUsualCategoryIds = async (sql, id) =>
  (await sql.all('SELECT category_id FROM usual_links WHERE item_id = :id AND NOT is_declined', { id })).map(
    (row) => row.categoryId,
  );
