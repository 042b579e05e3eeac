import fc from 'fast-check';
import { HOUR_SEC } from '../../src/domain/dates';
import { entryToDraft } from '../../src/domain/entries';
import {
  RATES,
  foreignUpkeep,
  leadingRateOf,
  lifeEvents,
  lifespanProgress,
  rateOf,
} from '../../src/domain/itemFigures';
import { suggestKind } from '../../src/domain/itemKinds';
import { ITEM_SORTS, countedFor, filterItems, sortItems, totalItems, totalKinds } from '../../src/domain/itemList';
import { undoSteps } from '../../src/services/history';
import * as items from '../../src/services/items';
import { deleteBlock, mergeBlocks, splitBlock, startBlock } from '../../src/services/ledgerEdits';
import { itemForms } from '../support/itemForms';
import { TODAY, ZONE, at, createLedger, dumpTables, refusal } from '../support/ledger';

let ledger;
let env;
beforeEach(async () => {
  ledger = await createLedger();
  env = ledger.env;
});

const { add, edit, retire, upkeep, tally, use, life, rows, figures } = itemForms(() => ledger);

describe('figures', () => {
  test('bought, repaired, used for 300 h and sold: the same a year later and in any zone', async () => {
    const id = await add({ price: '699.00', purchasedOn: '2024-03-15' });
    await use(id, '2024-05-01 08:00', '2024-05-01 18:00');
    await use(id, '2024-06-01 08:00', '2024-06-13 10:00');
    await tally(id, '2025-05-05');
    await upkeep(id, '120', { date: '2025-01-10' });
    await retire(id, { retiredOn: '2026-03-14', retireReason: 'sold', resale: '150,00' });
    const sold = await figures(id);
    expect(sold).toMatchObject({ daysOwned: 730, netMinor: 66900, usedSec: 300 * HOUR_SEC, uses: 3 });
    expect([sold.perDayMinor, sold.perHourMinor, sold.perUseMinor].map(Math.round)).toEqual([92, 223, 22300]);
    expect(lifeEvents(await life(id), ZONE).map(({ kind, date }) => `${kind} ${date}`)).toEqual([
      'bought 2024-03-15',
      'firstUsed 2024-05-01',
      'upkeep 2025-01-10',
      'retired 2026-03-14',
    ]);

    ledger.setNow('2027-06-10 12:00');
    ledger.time.zone = 'Pacific/Kiritimati';
    expect(await figures(id)).toEqual({ ...sold, lastSec: at('2025-05-05 00:00', 'Pacific/Kiritimati') });
  });

  test('a figure without its input is left out, and a gift costs 0', async () => {
    const id = await add();
    await upkeep(id, '5');
    expect(await figures(id)).toMatchObject({
      usedSec: null,
      uses: null,
      perUseMinor: null,
      daysOwned: null,
      netMinor: null,
      perDayMinor: null,
      perHourMinor: null,
    });
    const gift = await add({ price: '0', purchasedOn: TODAY });
    expect(await figures(gift)).toMatchObject({ daysOwned: 1, netMinor: 0, perDayMinor: 0, perHourMinor: null });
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

  test('a coat in no block: Used today counts a use and no hours, and can be taken back', async () => {
    const id = await add({ name: 'Coat', price: '240', earlierUses: '57' });
    await tally(id, '2026-06-08');
    await tally(id);
    await tally(id);
    expect(await figures(id)).toMatchObject({ uses: 60, perUseMinor: 400, usedSec: null, lastSec: at('00:00') });
    await tally(id, TODAY, -1);
    await tally(id, TODAY, -1);
    expect((await tally(id, TODAY, -1)).stepId).toBeNull();
    expect(await figures(id)).toMatchObject({ uses: 58, lastSec: at('2026-06-08 00:00') });
    await expect(tally(id, '2026-06-11')).rejects.toMatchObject(refusal('errors.dateInFuture', { field: 'date' }));
    await expect(tally(id, null)).rejects.toMatchObject(refusal('errors.dateInvalid', { field: 'date' }));
  });

  test('the keeper’s choice of cost leads, in the list too, and one that is missing gives way', async () => {
    const id = await add({ price: '100', purchasedOn: '2026-06-01' });
    const leading = async () => {
      const [{ item, figures: listed }] = await rows({});
      return [leadingRateOf(item, listed), listed.perUseMinor];
    };
    await items.saveLeadingRate(env, id, 'perHour');
    expect(await leading()).toEqual(['perDay', null]);
    await tally(id);
    expect(await leading()).toEqual(['perUse', 10000]);
    await use(id, '09:00', '10:00');
    // Uses that were not counted are left out, and never shown as fewer than they are.
    expect(await leading()).toEqual(['perHour', null]);
    await items.saveLeadingRate(env, id, 'perUse');
    await edit(id, { name: 'Tandem' });
    expect(await leading()).toEqual(['perUse', 5000]);
  });

  test('retired in the live block, its figures stop and the block goes on', async () => {
    const id = await add({ price: '100' });
    const sam = await ledger.addNamed('person', 'Sam');
    await use(id, '14:00', null, { links: [{ kind: 'item', refId: id }, sam], emotion: 1, note: 'Uphill' });
    const step = await retire(id);
    ledger.setNow('20:00');
    expect(await figures(id)).toMatchObject({ isInUse: false, usedSec: 4 * HOUR_SEC, perHourMinor: 2500, uses: 1 });
    expect(await ledger.outline()).toEqual(['Exercise 14:00-18:00', 'Exercise 18:00-live']);
    expect(await ledger.blocks()).toMatchObject([{ note: 'Uphill' }, { links: [sam], emotion: 1 }]);
    await undoSteps(env, step.stepId);
    expect(await ledger.outline()).toEqual(['Exercise 14:00-live']);
    expect(await figures(id)).toMatchObject({ isInUse: true, usedSec: 6 * HOUR_SEC });
  });

  test('retired in the second that its block began, it leaves that block', async () => {
    const id = await add();
    await use(id, '18:00', null);
    await retire(id);
    expect(await ledger.blocks()).toMatchObject([{ endSec: null, links: [] }]);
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
    await tally(id);
    await items.deleteItem(env, id);
    expect(await ledger.blocks()).toMatchObject([{ links: [], entries: [{ amountMinor: 2000, itemId: null }] }]);
    expect(dumpTables(ledger.handle)).toMatchObject({
      items: [],
      item_tallies: [],
      photos: [],
      money_entries: [expect.any(String)],
    });
    await expect(upkeep(id, '7')).rejects.toMatchObject(refusal('errors.gone'));
  });
});

test('the list filters, sorts within each currency and totals by kind', async () => {
  await add({ name: 'Pen' });
  await tally(await add({ name: 'Camera', kind: 'electronics', price: '90000', currency: 'JPY' }), '2026-06-01');
  await use(await add({ name: 'CAFÉ table', kind: 'furniture', price: '80' }), '09:00', '10:00');
  await add({ name: 'Phone', kind: 'electronics', price: '699', earlierUses: '100' });
  await retire(await add({ name: 'Old phone', kind: 'electronics', price: '100' }));
  const all = await rows();
  const shown = (view) => sortItems(filterItems(all, { status: 'active', ...view }), { sort: 'price', ...view }, 'EUR');
  const names = (view) => shown(view).map(({ item }) => item.name);

  expect(names()).toEqual(['Phone', 'CAFÉ table', 'Camera', 'Pen']);
  expect(names({ isReversed: true })).toEqual(['CAFÉ table', 'Phone', 'Camera', 'Pen']);
  expect(names({ sort: 'lastUsed' })).toEqual(['CAFÉ table', 'Camera', 'Phone', 'Pen']);
  expect(names({ sort: 'perUse' })).toEqual(['CAFÉ table', 'Phone', 'Camera', 'Pen']);
  expect(names({ status: 'retired' })).toEqual(['Old phone']);
  expect(names({ status: 'all', kind: 'electronics' })).toEqual(['Phone', 'Old phone', 'Camera']);
  expect(names({ kind: 'other' })).toEqual(['Pen']);
  const [euros, yen] = ['EUR', 'JPY'].map((currency) => (amountMinor) => ({ currency, amountMinor }));
  expect(totalItems(shown(), 'EUR')).toEqual({ count: 4, prices: [euros(77900), yen(90000)] });
  expect(totalKinds(shown(), 'EUR')).toEqual([
    { kind: 'electronics', count: 2, prices: [euros(69900), yen(90000)] },
    { kind: 'furniture', count: 1, prices: [euros(8000)] },
    { kind: 'other', count: 1, prices: [] },
  ]);
});

test('the list counts only what it shows, and orders and leads as if it had counted all', async () => {
  let hour = 0;
  for (const rate of [null, ...RATES]) {
    for (const purchasedOn of [null, '2026-06-01']) {
      const id = await add({ price: `${200 - hour}`, purchasedOn, earlierUses: `${hour % 3}` });
      if (rate) await items.saveLeadingRate(env, id, rate);
      await use(id, `0${hour}:00`, `0${hour}:${50 - hour}`);
      hour += 1;
    }
  }
  const whole = await rows();
  for (const sort of ITEM_SORTS) {
    const order = (listed) => sortItems(listed, { sort }, 'EUR').map(({ item }) => item.id);
    expect(order(await rows(countedFor(sort)))).toEqual(order(whole));
  }
  const opening = await rows(countedFor('lastUsed'));
  const leadingCost = (row) => rateOf(row.figures, leadingRateOf(row.item, row.figures));
  expect(opening.map(leadingCost)).toEqual(whole.map(leadingCost));
  expect(opening[1].figures).toMatchObject({ usedSec: null, perHourMinor: null, uses: null });
});

test.each([
  ['Road BIKE', 'bicycle'],
  ['Coffee table', 'furniture'],
  ['Skis', 'sport'],
  ['滚筒洗衣机', 'appliance'],
  ['Carpet', null],
  ['', null],
])('the name “%s” suggests the kind %s', (name, kind) => expect(suggestKind(name)).toBe(kind));
