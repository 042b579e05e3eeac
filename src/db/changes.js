// The one way that blocks are written. A block that stays is updated in place, so whatever else is stored of it stays.
import { BLOCK_FIELDS, OWNED_LISTS, mapFields } from '../domain/blockFields';
import { idsOf, indexById } from '../domain/ids';
import { searchKey } from '../domain/text';
import { BLOCK_KEYS } from './blocks';
import { deleteRecords, insertRecords, replaceRecords, updateChanged } from './rows';

const rowOf = (block) => ({
  ...mapFields(BLOCK_KEYS, (key) => block[key]),
  noteKey: block.note && searchKey(block.note),
});

const ownedRows = (blocks, list) =>
  blocks.flatMap((block) => block[list].map((row) => ({ ...row, blockId: block.id })));

const linkRows = ({ id, startSec, endSec }, links) => links.map((link) => ({ ...link, blockId: id, startSec, endSec }));

const linksNotIn = (block, other) =>
  block.links.filter((link) => !other.links.some(({ refId }) => refId === link.refId));

async function updateBlock(sql, before, after) {
  await updateChanged(sql, 'blocks', rowOf(before), rowOf(after));
  const refIds = linksNotIn(before, after).map((link) => link.refId);
  if (refIds.length) {
    await sql.run('DELETE FROM block_links WHERE block_id = :id AND ref_id IN (SELECT value FROM json_each(:refIds))', {
      id: after.id,
      refIds,
    });
  }
  await insertRecords(sql, 'block_links', linkRows(after, linksNotIn(after, before)));
}

/** Deletes, updates and inserts in that order, and shrinks before it grows, so that no two blocks ever overlap. */
async function replaceBlockRows(sql, before, after) {
  const [beforeById, afterById] = [indexById(before), indexById(after)];
  const grows = ({ id, startSec, endSec }) =>
    startSec < beforeById[id].startSec || (endSec ?? Infinity) > (beforeById[id].endSec ?? Infinity);
  const kept = after.filter(({ id }) => beforeById[id]).sort((a, b) => grows(a) - grows(b));
  const added = after.filter(({ id }) => !beforeById[id]);

  await deleteRecords(sql, 'blocks', idsOf(before.filter(({ id }) => !afterById[id])));
  for (const block of kept) await updateBlock(sql, beforeById[block.id], block);
  await insertRecords(sql, 'blocks', added.map(rowOf));
  await insertRecords(
    sql,
    'block_links',
    added.flatMap((block) => linkRows(block, block.links)),
  );
}

/** Upkeep is part of its item's cost, so when its block is deleted it stays, in no block. */
function orphanedUpkeep(before, after) {
  const [blockIds, entryIds] = [new Set(idsOf(after)), new Set(idsOf(ownedRows(after, 'entries')))];
  return ownedRows(before, 'entries')
    .filter((entry) => entry.itemId && !blockIds.has(entry.blockId) && !entryIds.has(entry.id))
    .map((entry) => ({ ...entry, blockId: null }));
}

/** Turns the blocks `before` into the blocks `after`. */
export async function applyChange(sql, { before, after }) {
  const storedIds = new Set(idsOf(before));
  const addedBlocks = after.filter(({ id }) => !storedIds.has(id));
  const keptBlocks = after.filter(({ id }) => storedIds.has(id));

  // Rows leave a block before it is deleted, and can join a new one only once it is there.
  const waiting = [];
  for (const list of OWNED_LISTS) {
    const { table } = BLOCK_FIELDS[list];
    const stored = ownedRows(before, list);
    const joining = ownedRows(addedBlocks, list);
    const joiningById = indexById(joining);
    const staying = [...ownedRows(keptBlocks, list), ...(list === 'entries' ? orphanedUpkeep(before, after) : [])];
    await replaceRecords(
      sql,
      table,
      stored.filter(({ id }) => !joiningById[id]),
      staying,
    );
    waiting.push({ table, stored: stored.filter(({ id }) => joiningById[id]), joining });
  }
  await replaceBlockRows(sql, before, after);
  for (const { table, stored, joining } of waiting) await replaceRecords(sql, table, stored, joining);
}

export const insertBlocks = (sql, blocks) => applyChange(sql, { before: [], after: blocks });
