import fc from 'fast-check';
import { HOUR_SEC } from '../../src/domain/dates';
import { entryToDraft } from '../../src/domain/entries';
import { blankItem, itemToDraft } from '../../src/domain/itemDraft';
import { foreignUpkeep, idleDays, itemFigures, lifeEvents, lifespanProgress } from '../../src/domain/itemFigures';
import { arrangeItems, totalItems } from '../../src/domain/itemList';
import { dateAt } from '../../src/domain/zones';
import { undoSteps } from '../../src/services/history';
import * as items from '../../src/services/items';
import { deleteBlock, mergeBlocks, splitBlock, startBlock } from '../../src/services/ledgerEdits';
import { itemForms } from '../support/itemForms';
import { TODAY, ZONE, createLedger, dumpTables, refusal } from '../support/ledger';

let ledger;
let env;
beforeEach(async () => {
  ledger = await createLedger();
  env = ledger.env;
});

const present = () => ({
  nowSec: ledger.time.nowSec,
  today: dateAt(ledger.time.nowSec, ledger.time.zone),
  zone: ledger.time.zone,
});
const { add, retire, upkeep } = itemForms(() => env);
const use = (refId, start, end, { category = 'Exercise', ...fields } = {}) =>
  ledger.addBlock(category, start, end, { links: [{ kind: 'item', refId }], ...fields });
const life = (id) => items.loadItemLife(env, id);
const rows = async () =>
  (await items.loadItemCards(env)).map((item) => ({ item, figures: itemFigures(item, present()) }));

/** The page's figures, checked to be the list's too. */
async function figures(id) {
  const item = await life(id);
  const onPage = itemFigures(item, present());
  expect((await rows()).find((row) => row.item.id === id).figures).toEqual(onPage);
  return { ...onPage, uses: item.usage.runs, firstSec: item.usage.firstSec };
}

describe('figures', () => {
  test('bought, repaired, used for 300 h and sold: the same a year later and in any zone', async () => {
    const id = await add({ price: '699.00', purchasedOn: '2024-03-15' });
    await use(id, '2024-05-01 00:00', '2024-05-13 12:00');
    await upkeep(id, '120', { date: '2025-01-10' });
    await retire(id, { retiredOn: '2026-03-14', retireReason: 'sold', resale: '150,00' });
    const sold = await figures(id);
    expect(sold).toMatchObject({ daysOwned: 730, netMinor: 66900, usedSec: 300 * HOUR_SEC });
    expect([sold.perDayMinor, sold.perHourMinor].map(Math.round)).toEqual([92, 223]);
    expect(lifeEvents(await life(id), ZONE).map(({ kind, date }) => `${kind} ${date}`)).toEqual([
      'bought 2024-03-15',
      'firstUsed 2024-05-01',
      'upkeep 2025-01-10',
      'retired 2026-03-14',
    ]);

    ledger.setNow('2027-06-10 12:00');
    ledger.time.zone = 'Pacific/Kiritimati';
    expect(await figures(id)).toEqual(sold);
  });

  test('a figure without its input is left out, and a gift costs 0', async () => {
    const id = await add();
    await upkeep(id, '5');
    expect(await figures(id)).toMatchObject({
      usedSec: null,
      daysOwned: null,
      netMinor: null,
      perDayMinor: null,
      perHourMinor: null,
    });
    const gift = await add({ price: '0', purchasedOn: TODAY });
    expect(await figures(gift)).toMatchObject({ daysOwned: 1, netMinor: 0, perDayMinor: 0, perHourMinor: null });
  });

  test('a price is not spending, and an expense tracked as an item is not upkeep', async () => {
    await ledger.addBlock('Chores', '09:00', '10:00', { entries: [{ amountMinor: 69900 }] });
    const tracked = blankItem({ name: 'Phone', priceMinor: '69900', currency: 'EUR', purchasedOn: TODAY }, 'USD');
    const id = await add(itemToDraft(tracked, '.'));
    expect((await figures(id)).netMinor).toBe(69900);
    expect(ledger.handle.raw.prepare('SELECT sum(amount_minor) FROM money_entries').pluck().get()).toBe(69900);
  });

  test('other currencies stay apart, a refund lowers the cost, and a good sale takes it below zero', async () => {
    const id = await add({ price: '100' });
    await upkeep(id, '3000', { currency: 'JPY' });
    await upkeep(id, '10', { direction: 'income' });
    await retire(id, { resale: '250' });
    expect((await figures(id)).netMinor).toBe(-16000);
    expect(foreignUpkeep(await life(id))).toEqual([{ currency: 'JPY', amountMinor: 3000 }]);
  });

  test('earlier hours and the live block count, and touching blocks are one use', async () => {
    const id = await add({ price: '100', earlierHours: '6,5 h' });
    await use(id, '09:00', '10:00');
    await use(id, '10:00', '11:00', { category: 'Commute' });
    await use(id, '16:30', null);
    expect(await figures(id)).toMatchObject({ usedSec: 10 * HOUR_SEC, perHourMinor: 1000, uses: 2, isInUse: true });
  });

  test('unused is said from the 90th day, and never of a retired item', async () => {
    const id = await add();
    const idle = async () => idleDays(await life(id), await figures(id), present());
    await use(id, '2026-03-13 23:00', '2026-03-14 00:00');
    expect(await idle()).toBeNull();
    ledger.setNow('2026-06-11 00:00');
    expect(await idle()).toBe(90);
    await retire(id);
    expect(await idle()).toBeNull();
  });

  test('the lifespan is measured in calendar days', async () => {
    const id = await add({ purchasedOn: '2024-02-29', lifespan: '1.5' });
    expect(lifespanProgress(await life(id), await figures(id))).toEqual({
      endsOn: '2025-08-29',
      days: 547,
      share: 833 / 547,
    });
  });
});

describe('ledger edits', () => {
  test('a split changes no figure, a merge keeps the cost, and Undo brings back each figure', async () => {
    const id = await add({ price: '699', purchasedOn: '2024-03-15' });
    await use(id, '07:00', '08:00', { category: 'Commute' });
    const block = await use(id, '09:00', '12:00', { entries: [{ amountMinor: 12000, itemId: id }] });
    const unlinked = await ledger.addBlock('Exercise', '12:00', '13:00');
    const before = await figures(id);
    await fc.assert(
      fc.asyncProperty(
        fc.integer({ min: block.startSec + 1, max: block.endSec - 1 }),
        fc.boolean(),
        async (atSec, moves) => {
          const split = await splitBlock(env, { blockId: block.id, atSec, moved: moves ? [block.entries[0].id] : [] });
          expect(await figures(id)).toEqual(before);
          const merge = await mergeBlocks(env, { blockIds: [split.after[1].id, unlinked.id] });
          expect(await figures(id)).toMatchObject({ netMinor: 81900, usedSec: 5 * HOUR_SEC, uses: 2 });
          await undoSteps(env, merge.stepId);
          expect(await figures(id)).toEqual(before);
          await undoSteps(env, split.stepId);
          expect(await figures(id)).toEqual(before);
        },
      ),
      { seed: 4, numRuns: 15 },
    );
  });

  test('upkeep is one row: corrected on the page it stays in its block, and it outlives the block', async () => {
    const id = await add({ price: '100' });
    const block = await use(id, '09:00', '10:00', { entries: [{ amountMinor: 2000, itemId: id }] });
    const correct = async (amount) =>
      items.saveUpkeep(env, { ...entryToDraft((await life(id)).entries[0], '.'), amount }, '.');
    await correct('25');
    expect((await ledger.blocks())[0].entries).toMatchObject([{ id: block.entries[0].id, amountMinor: 2500 }]);
    const deletion = await deleteBlock(env, { blockId: block.id });
    expect((await figures(id)).netMinor).toBe(12500);
    await correct('30');
    expect((await figures(id)).netMinor).toBe(13000);
    await undoSteps(env, deletion.stepId);
    expect((await ledger.blocks())[0].entries).toMatchObject([{ id: block.entries[0].id, amountMinor: 2500 }]);
  });

  test('the usual category has most of its time and is not archived', async () => {
    const id = await add();
    expect(await items.loadUsualCategory(env, id)).toBeNull();
    await use(id, '06:00', '09:00');
    await use(id, '10:00', '10:30', { category: 'Commute' });
    await startBlock(env, { categoryId: ledger.category.Commute, links: [{ kind: 'item', refId: id }] });
    expect(await items.loadUsualCategory(env, id)).toBe(ledger.category.Exercise);
    ledger.handle.raw.exec("UPDATE categories SET is_archived = 1 WHERE name = 'Exercise'");
    expect(await items.loadUsualCategory(env, id)).toBe(ledger.category.Commute);
  });

  test('deleting an item leaves its blocks and their money', async () => {
    const id = await add({ receipts: [{ id: 'r', path: 'r.jpg', width: 4, height: 3, takenSec: null }] });
    await use(id, '09:00', '10:00', { entries: [{ amountMinor: 2000, itemId: id }] });
    await upkeep(id, '7');
    await items.deleteItem(env, id);
    expect(await ledger.blocks()).toMatchObject([{ links: [], entries: [{ amountMinor: 2000, itemId: null }] }]);
    expect(dumpTables(ledger.handle)).toMatchObject({ items: [], photos: [], money_entries: [expect.any(String)] });
    await expect(upkeep(id, '7')).rejects.toMatchObject(refusal('errors.gone'));
  });
});

test('the list filters, sorts within each currency and totals what is in use', async () => {
  await add({ name: 'Pen' });
  await add({ name: 'Camera', price: '90000', currency: 'JPY' });
  await use(await add({ name: 'CAFÉ table', price: '80' }), '09:00', '10:00');
  await add({ name: 'Bike', price: '699' });
  await retire(await add({ name: 'Old bike', price: '100' }));
  const all = await rows();
  const names = (view) =>
    arrangeItems(all, { status: 'active', sort: 'price', ...view }, 'EUR').map(({ item }) => item.name);

  expect(names()).toEqual(['Bike', 'CAFÉ table', 'Camera', 'Pen']);
  expect(names({ isReversed: true })).toEqual(['CAFÉ table', 'Bike', 'Camera', 'Pen']);
  expect(names({ sort: 'lastUsed' })).toEqual(['CAFÉ table', 'Bike', 'Camera', 'Pen']);
  expect(names({ status: 'retired' })).toEqual(['Old bike']);
  expect(totalItems(all, 'EUR')).toEqual({
    active: 4,
    retired: 1,
    prices: [
      { currency: 'EUR', amountMinor: 77900 },
      { currency: 'JPY', amountMinor: 90000 },
    ],
  });
});
