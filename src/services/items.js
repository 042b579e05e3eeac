import { selectLastBlock } from '../db/blocks';
import { applyChange } from '../db/changes';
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
import { linkedIds } from '../domain/block';
import { planRelease } from '../domain/edits/reshape';
import { parseEntry } from '../domain/entries';
import { NOT_RETIRED, parseItem, parseRetirement } from '../domain/itemDraft';
import { Refusal } from '../domain/refusal';
import { isLive } from '../domain/spans';
import { momentOf, presentAt, todayOf } from './environment';
import { writeStep } from './history';
import { unlessConflicting } from './itemConflicts';
import { insertInheritance, selectTieColumns } from './itemTies';
import { deleteExisting, deletedStep, savedStep, selectExisting, upsertRecord } from './records';
import { selectPlansInto } from './upkeepPlans';

/** What reading typed text depends on. */
const typingContext = (env, decimalMark) => ({ decimalMark, today: todayOf(env) });

/** Every item, for the list. `counted` says whether all of them must know their `hours` and their `uses`. */
export const loadItemCards = (env, counted = {}) =>
  env.db.read(async (sql) => {
    const moment = momentOf(env);
    return selectPlansInto(sql, await selectItemCards(sql, moment.nowSec, counted), moment);
  });

export const loadItem = (env, id) => env.db.read((sql) => selectItem(sql, id));

async function selectUsedItem(sql, id, nowSec) {
  const item = id && (await selectItem(sql, id));
  if (!item) return null;
  const { runs, ...usage } = await selectUsage(sql, id, nowSec);
  return { ...item, usage, runs };
}

/** The item with its `usage`, upkeep `entries` and `plans`, and its `predecessor` and `successor`. Null if it is gone. */
export const loadItemLife = (env, id) =>
  env.db.read(async (sql) => {
    const moment = momentOf(env);
    const item = await selectUsedItem(sql, id, moment.nowSec);
    if (!item) return null;
    await selectPlansInto(sql, [item], moment);
    return {
      ...item,
      entries: await selectUpkeep(sql, id),
      predecessor: await selectUsedItem(sql, item.predecessorId, moment.nowSec),
      successor: await selectUsedItem(sql, item.successorId, moment.nowSec),
    };
  });

/** Until an item has been used, it is taken to be for what its predecessor was. */
export const loadUsualCategory = (env, id) =>
  env.db.read(async (sql) => {
    const { predecessorId = null } = (await selectRecord(sql, 'items', id)) ?? {};
    return (await selectUsualCategory(sql, id)) ?? selectUsualCategory(sql, predecessorId);
  });

/**
 * Creates an item from a draft (`itemToDraft`), or changes the one with its `id`. It is tied to the expense `entryId`
 * and to the item `predecessorId`, if those are given.
 */
export const saveItem = (env, draft, decimalMark, { isConfirmed, ...ties } = {}) =>
  writeStep(env, async (sql, moment) => {
    const stored = draft.id ? await selectExisting(sql, 'items', draft.id) : null;
    const columns = {
      ...parseItem(draft, stored, typingContext(env, decimalMark)),
      ...(await selectTieColumns(sql, ties)),
      createdSec: stored?.createdSec ?? moment.nowSec,
    };
    const id = await unlessConflicting(sql, moment, { itemIds: [draft.id], isConfirmed }, () =>
      upsertRecord(sql, moment, 'items', draft.id, columns),
    );
    await replaceItemPhotos(sql, id, draft);
    if (!stored && columns.predecessorId) await insertInheritance(sql, moment, columns.predecessorId, id);
    return savedStep('item', draft.id, { id, name: columns.name });
  });

/** Retires an item, or corrects its retirement. A live block that holds it goes on without it, so its hours stop. */
export const retireItem = (env, id, draft, decimalMark, { isConfirmed } = {}) =>
  writeStep(env, async (sql, moment) => {
    const stored = await selectExisting(sql, 'items', id);
    const columns = parseRetirement(draft, stored, typingContext(env, decimalMark));
    await unlessConflicting(sql, moment, { itemIds: [id], isConfirmed }, () => updateRecord(sql, 'items', id, columns));
    const last = await selectLastBlock(sql);
    if (last && isLive(last) && linkedIds(last, 'item').includes(id))
      await applyChange(sql, planRelease(moment, last, id));
    return { kind: 'retired', about: { name: stored.name } };
  });

const changeItem = (env, id, kind, columnsAt) =>
  writeStep(env, async (sql, moment) => {
    const { name } = await selectExisting(sql, 'items', id);
    await updateRecord(sql, 'items', id, columnsAt(presentAt(moment)));
    return { kind, about: { noun: 'item', name } };
  });

export const saveLeadingRate = (env, id, leadingRate) => changeItem(env, id, 'changed', () => ({ leadingRate }));

/** Takes it off Needs attention, until something new comes up. */
export const dismissConcerns = (env, id) => changeItem(env, id, 'dismissed', ({ today }) => ({ dismissedOn: today }));

export const reinstateItem = (env, id) => changeItem(env, id, 'broughtBack', () => NOT_RETIRED);

export const deleteItem = (env, id) =>
  writeStep(env, async (sql) => {
    const { name } = await selectExisting(sql, 'items', id);
    await deleteItemRows(sql, id);
    return deletedStep('item', name);
  });

/** Adds upkeep outside any block, or with an `id` changes that entry wherever it is. */
export const saveUpkeep = (env, draft, decimalMark, { isConfirmed } = {}) =>
  writeStep(env, async (sql, moment) => {
    const { name, purchaseEntryId } = await selectExisting(sql, 'items', draft.itemId);
    if (draft.id && draft.id === purchaseEntryId) throw new Refusal('item.errors.purchaseAsUpkeep');
    const storedDate = draft.id && (await selectExisting(sql, 'money_entries', draft.id)).date;
    const { id, ...entry } = parseEntry(draft, { ...typingContext(env, decimalMark), storedDate });
    const savedId = await unlessConflicting(sql, moment, { itemIds: [draft.itemId], isConfirmed }, () =>
      upsertRecord(sql, moment, 'money_entries', id, entry),
    );
    return savedStep('upkeep', id, { id: savedId, name });
  });

export const deleteUpkeep = (env, id) =>
  writeStep(env, async (sql) => {
    const { itemId } = await deleteExisting(sql, 'money_entries', id);
    return deletedStep('upkeep', (await selectExisting(sql, 'items', itemId)).name);
  });
