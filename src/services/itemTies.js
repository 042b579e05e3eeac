// What ties an item to the expense that bought it, and to the item that it replaced.
import {
  selectBoughtItem,
  selectNamesake,
  selectPurchaseCandidates,
  selectSuccessorIds,
  selectUsualCategoryIds,
} from '../db/itemTies';
import { insertRecords, selectRecord, updateRecord } from '../db/rows';
import { suggestKind } from '../domain/itemKinds';
import { Refusal } from '../domain/refusal';
import { searchKey } from '../domain/text';
import { todayOf } from './environment';
import { writeStep } from './history';
import { unlessConflicting } from './itemConflicts';
import { selectExisting } from './records';
import { insertPlansLike } from './upkeepPlans';

export const loadNamesake = (env, name) => env.db.read((sql) => selectNamesake(sql, searchKey(name)));

/** An expense, and the listed items that it may have bought. */
export const loadPurchaseOffer = (env, entryId) =>
  env.db.read(async (sql) => {
    const entry = await selectExisting(sql, 'money_entries', entryId);
    return { entry, candidates: await selectPurchaseCandidates(sql, entry, searchKey(entry.label)) };
  });

/** The fields that a new item takes from the expense `entryId`, or from the item `predecessorId` that it replaces. */
export const loadKnownFields = (env, { entryId, predecessorId }) =>
  env.db.read(async (sql) => {
    const entry = entryId && (await selectRecord(sql, 'money_entries', entryId));
    if (entry) {
      const { label: name, amountMinor: priceMinor, currency, date: purchasedOn } = entry;
      return { name, kind: suggestKind(name), priceMinor, currency, purchasedOn };
    }
    const predecessor = predecessorId && (await selectRecord(sql, 'items', predecessorId));
    if (!predecessor) return {};
    const { name, kind, currency, lifespanMonths } = predecessor;
    return { name, kind, currency, lifespanMonths, purchasedOn: todayOf(env) };
  });

async function checkUntracked(sql, entry) {
  const bought = await selectBoughtItem(sql, entry.id);
  if (bought) throw new Refusal('item.errors.tracked', { name: bought.name });
  if (entry.itemId) throw new Refusal('item.errors.purchaseAsUpkeep');
}

/** The columns that tie an item to them. One that has been deleted since the form opened is let go. */
export async function selectTieColumns(sql, { entryId, predecessorId }) {
  const entry = entryId && (await selectRecord(sql, 'money_entries', entryId));
  const predecessor = predecessorId && (await selectRecord(sql, 'items', predecessorId));
  if (entry) await checkUntracked(sql, entry);
  return {
    ...(entry && { purchaseEntryId: entryId }),
    ...(predecessor && { predecessorId, leadingRate: predecessor.leadingRate }),
  };
}

/** A new item takes over its predecessor's recurring upkeep, and its place among categories' usual details. */
export async function insertInheritance(sql, moment, predecessorId, itemId) {
  await insertPlansLike(sql, moment, predecessorId, itemId);
  const categoryIds = await selectUsualCategoryIds(sql, predecessorId);
  await insertRecords(
    sql,
    'usual_links',
    categoryIds.map((categoryId) => ({ id: moment.newId(), categoryId, itemId })),
  );
}

/** Gives a listed item the expense's amount as its price, and if it has no date, `purchasedOn` or else the expense's. */
export const tiePurchase = (env, { itemId, entryId, purchasedOn: given }, { isConfirmed } = {}) =>
  writeStep(env, async (sql, moment) => {
    const { name, kind, purchasedOn, retiredOn } = await selectExisting(sql, 'items', itemId);
    const entry = await selectExisting(sql, 'money_entries', entryId);
    await checkUntracked(sql, entry);
    const date = given ?? entry.date;
    const columns = {
      purchaseEntryId: entryId,
      kind: kind ?? suggestKind(name),
      priceMinor: entry.amountMinor,
      currency: entry.currency,
      purchasedOn: purchasedOn ?? (date > retiredOn ? null : date),
    };
    await unlessConflicting(sql, moment, { itemIds: [itemId], isConfirmed }, () =>
      updateRecord(sql, 'items', itemId, columns),
    );
    return { kind: 'purchaseTied', about: { name }, id: itemId };
  });

/** Both keep their amounts. */
export const untiePurchase = (env, itemId) =>
  writeStep(env, async (sql) => {
    const { name } = await selectExisting(sql, 'items', itemId);
    await updateRecord(sql, 'items', itemId, { purchaseEntryId: null });
    return { kind: 'purchaseUntied', about: { name } };
  });

/** Says which listed item replaced this one, or with a null `successorId` that none did. */
export const saveSuccessor = (env, id, successorId) =>
  writeStep(env, async (sql) => {
    const { name } = await selectExisting(sql, 'items', id);
    if (successorId === id) throw new Refusal('item.errors.ownSuccessor');
    for (const other of await selectSuccessorIds(sql, id))
      await updateRecord(sql, 'items', other, { predecessorId: null });
    if (!successorId) return { kind: 'unreplaced', about: { name } };
    const successor = await selectExisting(sql, 'items', successorId);
    await updateRecord(sql, 'items', successorId, { predecessorId: id });
    return { kind: 'replaced', about: { name, otherName: successor.name }, id: successorId };
  });
