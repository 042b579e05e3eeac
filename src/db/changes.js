import { dequal } from 'dequal/lite';
import { idsOf } from '../domain/ids';
import { insertBlocks, selectBlocks, selectLooseEntries } from './blocks';
import { deleteRecords, insertRecords, selectRecord, updateRecord } from './rows';

/** The one way that blocks are written: remove what was before, write what is after. */
export async function applyChange(sql, { before, after }) {
  await deleteRecords(sql, 'blocks', idsOf(before.blocks));
  await deleteRecords(sql, 'money_entries', idsOf(before.entries));
  await insertBlocks(sql, after.blocks);
  await insertRecords(sql, 'money_entries', after.entries);
  for (const { id, ...state } of after.todos) await updateRecord(sql, 'todos', id, state);
}

/** Whether the database still holds exactly this side of a change. */
export async function isStillStored(sql, { blocks, entries, todos }) {
  const inTimeOrder = [...blocks].sort((a, b) => a.startSec - b.startSec);
  if (!dequal(await selectBlocks(sql, idsOf(blocks)), inTimeOrder)) return false;
  if (entries.length && !dequal(await selectLooseEntries(sql, idsOf(entries)), entries)) return false;
  for (const { id, status, doneSec } of todos) {
    const stored = await selectRecord(sql, 'todos', id);
    if (stored?.status !== status || stored.doneSec !== doneSec) return false;
  }
  return true;
}
