import { LINK_KINDS } from '../domain/block';
import { nameOf } from './blocks';
import { insertRecords, updateChanged } from './rows';

/** SQL for what a row links to. `prefix` is such as `u.`. */
export const usualRefId = (prefix = '') => `coalesce(${LINK_KINDS.map((kind) => `${prefix}${kind}_id`)})`;

const REF_ID = usualRefId();
const KIND = `CASE WHEN person_id IS NOT NULL THEN 'person' WHEN place_id IS NOT NULL THEN 'place'
  WHEN item_id IS NOT NULL THEN 'item' ELSE 'tag' END`;

/** Every category's usual links, declined ones too, bar those to retired items. `fromDate` is an item's purchase. */
export const selectUsualLinks = (sql) =>
  sql.all(
    `SELECT category_id, ${KIND} AS kind, ${REF_ID} AS ref_id, ${nameOf(REF_ID)} AS name, is_declined,
       purchased_on AS from_date
     FROM usual_links u LEFT JOIN items i ON i.id = item_id WHERE status IS NOT 'retired' ORDER BY u.id`,
  );

export async function upsertUsualLinks(sql, { newId }, categoryId, links, { isDeclined }) {
  for (const { kind, refId } of links) {
    const stored = await sql.get(
      `SELECT id, is_declined FROM usual_links WHERE category_id = :categoryId AND ${REF_ID} = :refId`,
      {
        categoryId,
        refId,
      },
    );
    if (stored) await updateChanged(sql, 'usual_links', stored, { ...stored, isDeclined });
    else await insertRecords(sql, 'usual_links', [{ id: newId(), categoryId, [`${kind}Id`]: refId, isDeclined }]);
  }
}
