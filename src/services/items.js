import {
  deleteItemRows,
  replaceItemPhotos,
  selectItem,
  selectItemCards,
  selectUpkeep,
  selectUsualCategory,
} from '../db/items';
import { selectRecord, updateRecord } from '../db/rows';
import { selectUsage } from '../db/usage';
import { readEntry } from '../domain/entries';
import { NOT_RETIRED, readItem, readRetirement } from '../domain/itemDraft';
import { mustExist } from '../domain/refusal';
import { todayOf } from './environment';
import { eraserOf, putRecord } from './records';

/** What reading typed text depends on. */
const typingContext = (env, decimalMark) => ({ decimalMark, today: todayOf(env) });

export const loadItemCards = (env) => env.db.read(selectItemCards);

export const loadItem = (env, id) => env.db.read((sql) => selectItem(sql, id));

/** The item with its `usage` and its upkeep `entries`, or null. */
export const loadItemLife = (env, id) =>
  env.db.read(async (sql) => {
    const item = await selectItem(sql, id);
    if (!item) return null;
    return { ...item, usage: await selectUsage(sql, id), entries: await selectUpkeep(sql, id) };
  });

export const loadUsualCategory = (env, id) => env.db.read((sql) => selectUsualCategory(sql, id));

/** Creates an item from a draft (`itemToDraft`), or changes the one with its `id`. Resolves to the id. */
export const storeItem = (env, draft, decimalMark) =>
  env.db.write(async (sql) => {
    const stored = draft.id ? mustExist(await selectRecord(sql, 'items', draft.id)) : null;
    const columns = readItem(draft, stored, typingContext(env, decimalMark));
    const id = await putRecord(env, sql, 'items', draft.id, {
      createdSec: stored?.createdSec ?? env.clock.nowSec(),
      ...columns,
    });
    await replaceItemPhotos(sql, id, draft);
    return id;
  });

/** Retires an item, or corrects its retirement. */
export const retireItem = (env, id, draft, decimalMark) =>
  env.db.write(async (sql) => {
    const stored = mustExist(await selectRecord(sql, 'items', id));
    await updateRecord(sql, 'items', id, readRetirement(draft, stored, typingContext(env, decimalMark)));
  });

export const reinstateItem = (env, id) => env.db.write((sql) => updateRecord(sql, 'items', id, NOT_RETIRED));

export const eraseItem = (env, id) => env.db.write((sql) => deleteItemRows(sql, id));

/** Adds upkeep outside any block, or with an `id` changes that entry wherever it is. */
export const storeUpkeep = (env, draft, decimalMark) =>
  env.db.write(async (sql) => {
    const storedDate = draft.id && mustExist(await selectRecord(sql, 'money_entries', draft.id)).date;
    const { id, ...entry } = readEntry(draft, { ...typingContext(env, decimalMark), storedDate });
    await putRecord(env, sql, 'money_entries', id, entry);
  });

export const eraseUpkeep = eraserOf('money_entries');
