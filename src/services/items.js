import {
  deleteItemRows,
  replaceItemPhotos,
  selectItem,
  selectItemCards,
  selectUpkeep,
  selectUsualCategory,
} from '../db/items';
import { updateRecord } from '../db/rows';
import { selectUsage } from '../db/usage';
import { parseEntry } from '../domain/entries';
import { NOT_RETIRED, parseItem, parseRetirement } from '../domain/itemDraft';
import { todayOf } from './environment';
import { writeStep } from './history';
import { deleteExisting, deletedStep, savedStep, selectExisting, upsertRecord } from './records';

/** What reading typed text depends on. */
const typingContext = (env, decimalMark) => ({ decimalMark, today: todayOf(env) });

export const loadItemCards = (env) => env.db.read((sql) => selectItemCards(sql, env.clock.nowSec()));

export const loadItem = (env, id) => env.db.read((sql) => selectItem(sql, id));

/** The item with its `usage` and its upkeep `entries`, or null. */
export const loadItemLife = (env, id) =>
  env.db.read(async (sql) => {
    const item = await selectItem(sql, id);
    if (!item) return null;
    return { ...item, usage: await selectUsage(sql, id, env.clock.nowSec()), entries: await selectUpkeep(sql, id) };
  });

export const loadUsualCategory = (env, id) => env.db.read((sql) => selectUsualCategory(sql, id));

/** Creates an item from a draft (`itemToDraft`), or changes the one with its `id`. */
export const saveItem = (env, draft, decimalMark) =>
  writeStep(env, async (sql, moment) => {
    const stored = draft.id ? await selectExisting(sql, 'items', draft.id) : null;
    const columns = parseItem(draft, stored, typingContext(env, decimalMark));
    const createdSec = stored?.createdSec ?? moment.nowSec;
    const id = await upsertRecord(sql, moment, 'items', draft.id, { createdSec, ...columns });
    await replaceItemPhotos(sql, id, draft);
    return savedStep('item', draft.id, { id, name: columns.name });
  });

/** Retires an item, or corrects its retirement. */
export const retireItem = (env, id, draft, decimalMark) =>
  writeStep(env, async (sql) => {
    const stored = await selectExisting(sql, 'items', id);
    await updateRecord(sql, 'items', id, parseRetirement(draft, stored, typingContext(env, decimalMark)));
    return { kind: 'retired', about: { name: stored.name } };
  });

export const reinstateItem = (env, id) =>
  writeStep(env, async (sql) => {
    const { name } = await selectExisting(sql, 'items', id);
    await updateRecord(sql, 'items', id, NOT_RETIRED);
    return { kind: 'broughtBack', about: { name } };
  });

export const deleteItem = (env, id) =>
  writeStep(env, async (sql) => {
    const { name } = await selectExisting(sql, 'items', id);
    await deleteItemRows(sql, id);
    return deletedStep('item', name);
  });

/** Adds upkeep outside any block, or with an `id` changes that entry wherever it is. */
export const saveUpkeep = (env, draft, decimalMark) =>
  writeStep(env, async (sql, moment) => {
    const { name } = await selectExisting(sql, 'items', draft.itemId);
    const storedDate = draft.id && (await selectExisting(sql, 'money_entries', draft.id)).date;
    const { id, ...entry } = parseEntry(draft, { ...typingContext(env, decimalMark), storedDate });
    return savedStep('upkeep', id, { id: await upsertRecord(sql, moment, 'money_entries', id, entry), name });
  });

export const deleteUpkeep = (env, id) =>
  writeStep(env, async (sql) => {
    const { itemId } = await deleteExisting(sql, 'money_entries', id);
    return deletedStep('upkeep', (await selectExisting(sql, 'items', itemId)).name);
  });
