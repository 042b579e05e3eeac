import { searchKey } from '../domain/text';
import { PHOTO_OBJECT } from './photos';
import { insertRecords } from './rows';
import { WITH_SPANS, meetsSpan, secondsInSpan, spanPairs } from './spans';

const ENTRY_OBJECT = `json_object('id', id, 'amountMinor', amount_minor, 'currency', currency, 'direction', direction,
  'label', label, 'date', date, 'itemId', item_id)`;

/** The start of a query for whole blocks; continue it with conditions on `b`. */
export const WHOLE_BLOCKS = `
  SELECT b.id, b.start_sec, b.end_sec, b.category_id, b.zone, b.note, b.emotion, b.todo_id, b.created_sec, b.updated_sec,
    (SELECT json_group_array(json_object('kind', kind, 'refId', ref_id))
      FROM block_links WHERE start_sec = b.start_sec) AS links_json,
    (SELECT json_group_array(${ENTRY_OBJECT} ORDER BY id) FROM money_entries WHERE block_id = b.id) AS entries_json,
    (SELECT json_group_array(${PHOTO_OBJECT} ORDER BY id) FROM photos WHERE block_id = b.id) AS photos_json,
    (SELECT json_group_array(json_object('id', id, 'metricId', metric_id, 'value', value) ORDER BY id)
      FROM metric_values WHERE block_id = b.id) AS metrics_json
  FROM blocks b`;

export const selectBlock = (sql, id) => sql.get(`${WHOLE_BLOCKS} WHERE b.id = :id`, { id });

export const selectBlocks = (sql, ids) =>
  sql.all(`${WHOLE_BLOCKS} WHERE b.id IN (SELECT value FROM json_each(:ids)) ORDER BY b.start_sec`, { ids });

export const selectBlocksInSpan = (sql, { startSec, endSec }) =>
  sql.all(`${WHOLE_BLOCKS} WHERE ${meetsSpan('b')} ORDER BY b.start_sec`, { startSec, endSec });

/** Other blocks in the way of this one. Three are enough, since the middle one of three is wholly covered. */
export const selectBlocksInTheWay = (sql, { id, startSec, endSec }) =>
  sql.all(`${WHOLE_BLOCKS} WHERE ${meetsSpan('b')} AND b.id <> :id ORDER BY b.start_sec LIMIT 3`, {
    id,
    startSec,
    endSec: endSec ?? Number.MAX_SAFE_INTEGER,
  });

export const selectLastBlock = (sql) => sql.get(`${WHOLE_BLOCKS} ORDER BY b.start_sec DESC LIMIT 1`);

/** The last block to start before `sec`. */
export const selectBlockBefore = (sql, sec) =>
  sql.get(`${WHOLE_BLOCKS} WHERE b.start_sec < :sec ORDER BY b.start_sec DESC LIMIT 1`, { sec });

/** The first block to start after `sec`. */
export const selectBlockAfter = (sql, sec) =>
  sql.get(`${WHOLE_BLOCKS} WHERE b.start_sec > :sec ORDER BY b.start_sec LIMIT 1`, { sec });

/** The blocks on either side of the gap that holds `sec`. */
export const selectBlocksAround = async (sql, sec) => ({
  previous: await selectBlockBefore(sql, sec + 1),
  next: await selectBlockAfter(sql, sec),
});

export const selectFirstStart = async (sql) => (await sql.get('SELECT min(start_sec) AS sec FROM blocks')).sec;

/** Those of the money entries that are in no block. */
export const selectLooseEntries = async (sql, ids) =>
  (
    await sql.get(
      `SELECT json_group_array(${ENTRY_OBJECT} ORDER BY id) AS entries_json FROM money_entries
       WHERE block_id IS NULL AND id IN (SELECT value FROM json_each(:ids))`,
      { ids },
    )
  ).entries;

/** Names by id of all that the blocks link to or keep up. A tag's name here is its path. */
export async function selectLinkedNames(sql, blocks) {
  const ids = new Set(
    blocks.flatMap(({ links, entries }) => [
      ...links.map((link) => link.refId),
      ...entries.map((entry) => entry.itemId),
    ]),
  );
  ids.delete(null);
  if (!ids.size) return {};
  const { names } = await sql.get(
    `SELECT json_group_object(value, coalesce(
       (SELECT name FROM people WHERE id = value), (SELECT name FROM places WHERE id = value),
       (SELECT name FROM items WHERE id = value), (SELECT path FROM tags WHERE id = value))) AS names_json
     FROM json_each(:ids)`,
    { ids: [...ids] },
  );
  return names;
}

/** Recorded seconds in each of the spans, in their order. */
export const selectRecordedSeconds = async (sql, spans, nowSec) =>
  (
    await sql.all(
      `${WITH_SPANS}
       SELECT (SELECT total(${secondsInSpan('b', 'from_sec', 'to_sec')}) FROM blocks b
               WHERE ${meetsSpan('b', 'from_sec', 'to_sec')}) AS seconds
       FROM span ORDER BY key`,
      { spans: spanPairs(spans), nowSec },
    )
  ).map((row) => row.seconds);

export async function insertBlocks(sql, blocks) {
  const owned = (list) => blocks.flatMap((block) => block[list].map((row) => ({ ...row, blockId: block.id })));
  await insertRecords(
    sql,
    'blocks',
    blocks.map(({ links, entries, photos, metrics, ...row }) => ({ ...row, noteKey: row.note && searchKey(row.note) })),
  );
  await insertRecords(
    sql,
    'block_links',
    blocks.flatMap(({ id, startSec, endSec, links }) =>
      links.map((link) => ({ ...link, blockId: id, startSec, endSec })),
    ),
  );
  await insertRecords(sql, 'money_entries', owned('entries'));
  await insertRecords(sql, 'photos', owned('photos'));
  await insertRecords(sql, 'metric_values', owned('metrics'));
}
