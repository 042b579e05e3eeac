import { BLOCK_FIELDS, OWNED_LISTS, PLAIN_FIELDS } from '../domain/blockFields';
import { jsonObject, snakeCase } from './rows';
import { WITH_SPANS, meetsSpan, secondsInSpan, spanPairs } from './spans';

/** What a whole block has of its own row. */
export const BLOCK_KEYS = [
  'id',
  'startSec',
  'endSec',
  'categoryId',
  'zone',
  'createdSec',
  'updatedSec',
  ...PLAIN_FIELDS,
];

function ownedList(list) {
  const { table, keys } = BLOCK_FIELDS[list];
  return `(SELECT json_group_array(${jsonObject(keys)} ORDER BY id) FROM ${table} WHERE block_id = b.id) AS ${snakeCase(list)}_json`;
}

/** The start of a query for whole blocks; continue it with conditions on `b`. */
export const WHOLE_BLOCKS = `
  SELECT ${BLOCK_KEYS.map((key) => `b.${snakeCase(key)}`)}, ${OWNED_LISTS.map(ownedList)},
    (SELECT json_group_array(${jsonObject(['kind', 'refId'])}) FROM block_links WHERE start_sec = b.start_sec) AS links_json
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

/** The last `limit` blocks, in time order. With a bare parameter as its limit, SQLite compiles a query at every run. */
export const selectLatestBlocks = async (sql, limit) =>
  (await sql.all(`${WHOLE_BLOCKS} ORDER BY b.start_sec DESC LIMIT :limit + 0`, { limit })).reverse();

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

export const selectNeighbours = async (sql, { startSec }) => ({
  previous: await selectBlockBefore(sql, startSec),
  next: await selectBlockAfter(sql, startSec),
});

export const selectFirstStart = async (sql) => (await sql.get('SELECT min(start_sec) AS sec FROM blocks')).sec;

/** SQL for the name of the person, place, item, tag or todo with that `id`. A tag's name here is its path. */
export const nameOf = (id) => `coalesce(
  (SELECT name FROM people WHERE id = ${id}), (SELECT name FROM places WHERE id = ${id}),
  (SELECT name FROM items WHERE id = ${id}), (SELECT path FROM tags WHERE id = ${id}),
  (SELECT title FROM todos WHERE id = ${id}))`;

/** Names by id of all that the blocks link to or keep up, and of their todos. */
export async function selectLinkedNames(sql, blocks) {
  const ids = new Set(
    blocks.flatMap(({ links, entries, todoId = null }) => [
      todoId,
      ...links.map((link) => link.refId),
      ...entries.map((entry) => entry.itemId),
    ]),
  );
  ids.delete(null);
  if (!ids.size) return {};
  const { names } = await sql.get(
    `SELECT json_group_object(value, ${nameOf('value')}) AS names_json FROM json_each(:ids)`,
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
