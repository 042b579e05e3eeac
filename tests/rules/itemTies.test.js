import { selectBoughtItem } from '../../src/db/itemTies';
import { connect } from '../../src/db/connection';
import { MIGRATIONS, migrate } from '../../src/db/migrate';
import { insertRecords } from '../../src/db/rows';
import { savedEntryId } from '../../src/domain/blockDraft';
import { HOUR_SEC } from '../../src/domain/dates';
import { blankItem, draftOverListed, itemToDraft } from '../../src/domain/itemDraft';
import { leftToMatch } from '../../src/domain/itemFigures';
import { nameColumns } from '../../src/domain/text';
import { openEnvironment } from '../../src/services/environment';
import { undoSteps } from '../../src/services/history';
import * as items from '../../src/services/items';
import * as ties from '../../src/services/itemTies';
import { deleteBlock, mergeBlocks, splitBlock, startBlock } from '../../src/services/ledgerEdits';
import { openDraft, typedEntries, typedName } from '../support/blockDraft';
import { itemForms } from '../support/itemForms';
import { TODAY, at, createLedger, refusal } from '../support/ledger';
import { openSqliteHandle } from '../support/sqliteHandle';

let ledger, env;
beforeEach(async () => {
  ledger = await createLedger();
  env = ledger.env;
});

const { add, retire, upkeep, plan, use, life, rows, figures } = itemForms(() => ledger);

async function spend(amountMinor, label, fields) {
  const block = await ledger.addBlock('Chores', '09:00', '10:00', { entries: [{ amountMinor, label }], ...fields });
  return { block, entryId: block.entries[0].id };
}

/** Saves the new item's form as it opens, but for `fields`. */
const addFrom = async (origin, fields) =>
  add({ ...itemToDraft(blankItem(await ties.loadKnownFields(env, origin), 'USD'), '.'), ...fields }, origin);

const offered = async (entryId) => (await ties.loadPurchaseOffer(env, entryId)).candidates.map(({ name }) => name);

describe('a purchase', () => {
  test('gives its item a price, stays one expense, and is neither tracked again nor its upkeep', async () => {
    const { block, entryId } = await spend(8990, 'Helmet');
    const { base, save } = await openDraft(ledger, block);
    const id = await addFrom({ entryId });
    expect(await life(id)).toMatchObject({ kind: 'bicycle', purchasedOn: TODAY, purchaseBlockId: block.id });
    expect(await env.db.read((sql) => selectBoughtItem(sql, entryId))).toEqual({ id, name: 'Helmet' });

    await expect(addFrom({ entryId })).rejects.toMatchObject(refusal('item.errors.tracked'));
    const asUpkeep = refusal('item.errors.purchaseAsUpkeep');
    await expect(save({ entries: [{ ...base.entries[0], itemId: id }] })).rejects.toMatchObject(asUpkeep);
    await expect(upkeep(id, '89.90', { id: entryId })).rejects.toMatchObject(asUpkeep);
    expect(await rows()).toMatchObject([{ figures: { netMinor: 8990 } }]);
    expect(ledger.handle.raw.prepare('SELECT sum(amount_minor) FROM money_entries').pluck().get()).toBe(8990);
  });

  test('is offered to the Tent that was added to the block by name, which then has hours and price', async () => {
    const block = await ledger.addBlock('Chores', '09:00', '11:00', { entries: [{ amountMinor: 300 }] });
    const { base, save } = await openDraft(ledger, block);
    const entries = [
      ...base.entries,
      ...typedEntries({ amount: '4', label: 'Pegs' }, { amount: '250', label: 'tent ' }),
    ];
    const step = await save({ entries, links: [typedName('item', 'Tent')] });
    const entryId = savedEntryId(step, block.id, { entries }, entries[2].id);
    expect(savedEntryId(step, block.id, { entries }, entries[0].id)).toBe(entries[0].id);

    const { candidates } = await ties.loadPurchaseOffer(env, entryId);
    await ties.tiePurchase(env, { itemId: candidates[0].id, entryId });
    expect(await rows()).toMatchObject([
      { item: { name: 'Tent', purchasedOn: TODAY }, figures: { netMinor: 25000, usedSec: 2 * HOUR_SEC } },
    ]);
  });

  test('is offered only to items that it may have bought', async () => {
    const laptop = await add({ name: 'Laptop' });
    await add({ name: 'Old tent', price: '90' });
    await add({ name: 'Shelter', price: '250', purchasedOn: TODAY });
    await retire(await add({ name: 'Tent' }));
    await add({ name: 'Dome tent' });
    const { entryId } = await spend(25000, 'Tent', { links: [{ kind: 'item', refId: laptop }] });
    expect(await offered(entryId)).toEqual(['Dome tent', 'Shelter']);
    ledger.handle.raw.exec("UPDATE money_entries SET label = ''");
    expect(await offered(entryId)).toEqual(['Shelter', 'Laptop']);
  });

  test('follows its expense through a split and a merge, and keeps the price if that is deleted', async () => {
    const { block, entryId } = await spend(25000, 'Tent');
    const id = await addFrom({ entryId });
    const { after } = await splitBlock(env, { blockId: block.id, atSec: at('09:30'), moved: [entryId] });
    expect((await life(id)).purchaseBlockId).toBe(after[1].id);
    await mergeBlocks(env, { blockIds: after.map((half) => half.id) });
    const { stepId } = await deleteBlock(env, { blockId: (await life(id)).purchaseBlockId });
    expect(await life(id)).toMatchObject({ purchaseEntryId: null, priceMinor: 25000 });
    await undoSteps(env, stepId);
    expect((await life(id)).purchaseEntryId).toBe(entryId);
    await ties.untiePurchase(env, id);
    expect(await env.db.read((sql) => selectBoughtItem(sql, entryId))).toBeNull();
  });

  test('of version 1 is tied again where that is certain, and every figure stays', async () => {
    const handle = openSqliteHandle();
    const db = await connect(handle);
    await migrate(db, MIGRATIONS.slice(0, 1));
    const expense = { blockId: 'b', currency: 'EUR', direction: 'expense', date: TODAY };
    const thing = { currency: 'EUR', purchasedOn: TODAY, createdSec: 0 };
    const item = (id, name, priceMinor) => ({ id, ...nameColumns(name), priceMinor, ...thing });
    const tables = {
      categories: [{ id: 'c', ...nameColumns('Chores'), color: '#000000' }],
      blocks: [{ id: 'b', startSec: 0, endSec: 9, categoryId: 'c', zone: 'UTC', createdSec: 0, updatedSec: 0 }],
      items: [
        item('1', 'Phone', 69900),
        item('2', 'Helmet', 8990),
        item('3', 'Tent', 25000),
        item('4', 'Tent', 25000),
        item('5', 'Pen', 900),
      ],
      money_entries: [
        { id: 'phone', amountMinor: 69900, label: 'phone', ...expense },
        { id: 'helmet', amountMinor: 8990, label: 'Helmet', itemId: '2', ...expense },
        { id: 'tent', amountMinor: 25000, label: 'Tent', ...expense },
        { id: 'lunch', amountMinor: 900, label: 'Lunch', ...expense },
      ],
    };
    for (const [table, records] of Object.entries(tables)) await db.write((sql) => insertRecords(sql, table, records));
    ledger.env = await openEnvironment(openSqliteHandle(handle.raw.serialize()), { clock: env.clock });
    const upgraded = await Promise.all(
      tables.items.map(async ({ id }) => [(await life(id)).purchaseEntryId, (await figures(id)).netMinor]),
    );
    expect(upgraded).toEqual([
      ['phone', 69900],
      [null, 17980],
      [null, 25000],
      [null, 25000],
      [null, 900],
    ]);
  });
});

test('a new item’s form can be laid over its namesake, which loses nothing', async () => {
  const photo = (id) => ({ id, path: `${id}.jpg`, width: 4, height: 3, takenSec: null });
  await retire(await add({ name: 'Tent' }));
  const id = await add({
    name: 'Tent',
    note: 'Green',
    lifespan: '18',
    lifespanUnit: 'months',
    earlierHours: '5',
    photos: [photo('a')],
  });
  expect(await ties.loadNamesake(env, ' TÉNT')).toMatchObject({ id, priceMinor: null });
  const typed = {
    ...itemToDraft(blankItem({}, 'JPY'), '.'),
    name: 'tent',
    price: '9000',
    lifespan: '5',
    note: 'Sale',
    photos: [photo('b')],
  };
  await items.saveItem(env, draftOverListed(typed, itemToDraft(await life(id), '.')), '.');
  expect(await life(id)).toMatchObject({
    name: 'Tent',
    priceMinor: 9000,
    currency: 'JPY',
    lifespanMonths: 60,
    earlierUseSec: 5 * HOUR_SEC,
    note: 'Green\n\nSale',
    photos: [photo('a'), photo('b')],
  });
});

describe('a successor', () => {
  test('starts from the old one, and the two compare', async () => {
    const old = await add({ kind: 'bicycle', price: '669', lifespan: '5', earlierHours: '299' });
    await use(old, '2026-06-01 09:00', '2026-06-01 10:00', { category: 'Commute' });
    await plan(old, { doneOn: '2026-01-01' });
    await items.saveLeadingRate(env, old, 'perHour');
    await ledger.addRow('usual_links', { categoryId: ledger.category.Commute, itemId: old });
    await retire(old);
    const id = await addFrom({ predecessorId: old }, { price: '892' });
    expect(await life(id)).toMatchObject({
      name: 'Bike',
      kind: 'bicycle',
      purchasedOn: TODAY,
      lifespanMonths: 60,
      earlierUseSec: 0,
      leadingRate: 'perHour',
      plans: [{ label: 'Chain oil', everyUseSec: 20 * HOUR_SEC, doneOn: TODAY }],
      predecessor: { id: old },
    });
    expect((await life(old)).successor.id).toBe(id);
    expect(await items.loadUsualCategory(env, id)).toBe(ledger.category.Commute);

    const hoursLeft = async () => leftToMatch(...(await rows()), 'perHour');
    expect(await hoursLeft()).toBeNull();
    ledger.setNow('2026-07-01 00:00');
    await use(id, '2026-06-11 00:00', '2026-06-15 04:00');
    expect(await hoursLeft()).toBe(300);
    await use(id, '2026-06-16 00:00', '2026-06-28 12:00');
    expect(await hoursLeft()).toBe(0);
    const { after } = await startBlock(env, { categoryId: ledger.category.Commute });
    expect(after.at(-1).links).toEqual([{ kind: 'item', refId: id }]);
  });

  test('can be one that is listed already, and either can go without the other', async () => {
    const [old, first, second] = [await add(), await add(), await add()];
    await expect(ties.saveSuccessor(env, old, old)).rejects.toMatchObject(refusal('item.errors.ownSuccessor'));
    await ties.saveSuccessor(env, old, second);
    await ties.saveSuccessor(env, old, first);
    expect([(await life(old)).successor.id, (await life(second)).predecessor]).toEqual([first, null]);
    const { stepId } = await items.deleteItem(env, old);
    expect((await life(first)).predecessor).toBeNull();
    await undoSteps(env, stepId);
    expect((await life(first)).predecessor.id).toBe(old);
    await ties.saveSuccessor(env, old, null);
    expect((await life(old)).successor).toBeNull();
  });
});
