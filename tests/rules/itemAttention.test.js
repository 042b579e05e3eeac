import { costCurve } from '../../src/domain/costCurve';
import { HOUR_SEC, addMonths } from '../../src/domain/dates';
import { warrantyEndOf } from '../../src/domain/itemFigures';
import { planStanding, planToDraft } from '../../src/domain/upkeepPlans';
import { undoSteps } from '../../src/services/history';
import { dismissConcerns } from '../../src/services/items';
import { loadUseStretches } from '../../src/services/itemUse';
import { finishPlan, loadItemReminders, savePlan } from '../../src/services/upkeepPlans';
import { itemForms } from '../support/itemForms';
import { TODAY, at, createLedger } from '../support/ledger';

let ledger;
beforeEach(async () => (ledger = await createLedger()));

const { add, edit, retire, upkeep, plan, tally, use, life, figures, present, concerns } = itemForms(() => ledger);

async function concernsOn(date) {
  ledger.setNow(`${date} 00:00`);
  return concerns();
}

async function standing(id) {
  const item = await life(id);
  return planStanding(item.plans[0], item, present());
}

describe('a warranty', () => {
  test('of two years needs attention from 30 days before its last day', async () => {
    const id = await add({ purchasedOn: '2024-03-15', warranty: '2' });
    expect(warrantyEndOf(await life(id))).toBe('2026-03-15');
    expect(await concernsOn('2026-02-12')).toEqual([]);
    expect(await concernsOn('2026-02-13')).toEqual(['Bike warranty']);
    expect(await concernsOn('2026-03-15')).toEqual(['Bike warranty']);
    expect(await concernsOn('2026-03-16')).toEqual([]);
  });

  test('of any length is listed on the same days as one given by its date', async () => {
    ledger.setNow('2026-07-31 00:00');
    await add({ name: 'Dated', warrantyUnit: 'date', warrantyEndsOn: '2026-08-31' });
    const lengths = [1, 5, 13, 1200];
    for (const months of lengths) {
      await add({ purchasedOn: addMonths('2026-08-31', -months), warranty: `${months}`, warrantyUnit: 'months' });
    }
    const counts = [];
    for (const date of ['07-31', '08-01', '08-31', '09-01']) counts.push((await concernsOn(`2026-${date}`)).length);
    expect(counts).toEqual([0, 5, 5, 0]);
  });

  test('given as a length waits for the purchase date, and follows it', async () => {
    const id = await add({ warranty: '1', warrantyUnit: 'months' });
    expect(warrantyEndOf(await life(id))).toBeNull();
    await edit(id, { purchasedOn: '2026-01-31' });
    expect(warrantyEndOf(await life(id))).toBe('2026-02-28');
  });
});

describe('recurring upkeep', () => {
  test('every 20 h counts the blocks since it was done, the live one included', async () => {
    const id = await add();
    await use(id, '2026-06-01 22:00', '2026-06-02 02:00');
    await use(id, '2026-06-05 06:00', '2026-06-05 21:00');
    await tally(id);
    const planId = await plan(id, { doneOn: '2026-06-01' });
    expect(await standing(id)).toEqual({ usedSec: 17 * HOUR_SEC, share: 0.85, isDue: false, dueSec: null });

    await use(id, '17:00', null);
    expect(await standing(id)).toMatchObject({ usedSec: 18 * HOUR_SEC, dueSec: at('20:00') });
    ledger.setNow('19:59');
    expect(await concerns()).toEqual([]);
    ledger.setNow('20:00');
    expect(await concerns()).toEqual(['Bike upkeep']);

    const { stepId } = await finishPlan(ledger.env, planId);
    ledger.setNow('21:00');
    await savePlan(ledger.env, { ...planToDraft((await life(id)).plans[0], '.'), every: '10' }, '.');
    expect(await standing(id)).toMatchObject({ usedSec: HOUR_SEC, share: 0.1 });
    await undoSteps(ledger.env, stepId);
    expect(await standing(id)).toMatchObject({ usedSec: 21 * HOUR_SEC, isDue: true });
  });

  test('every 3 months falls due by the calendar, and upkeep under its name counts as doing it', async () => {
    const id = await add({ name: 'Espresso machine' });
    await plan(id, { label: 'Descale', every: '3', unit: 'months', doneOn: '2026-03-10' });
    expect(await concernsOn('2026-06-09')).toEqual([]);
    expect(await concernsOn(TODAY)).toEqual(['Espresso machine upkeep']);
    await upkeep(id, '4', { label: 'Gasket' });
    expect(await standing(id)).toMatchObject({ dueOn: TODAY, isDue: true });
    const { stepId } = await upkeep(id, '9', { label: 'descale' });
    expect(await standing(id)).toMatchObject({ dueOn: '2026-09-10', isDue: false });
    await undoSteps(ledger.env, stepId);
    expect(await standing(id)).toMatchObject({ isDue: true });
  });
});

describe('Needs attention', () => {
  test('says unused from the 90th day, but not of what was never used', async () => {
    await add({ name: 'Sofa' });
    await use(await add(), '2026-03-13 23:00', '2026-03-14 00:00');
    await tally(await add({ name: 'Coat' }), '2026-03-13');
    expect(await concerns()).toEqual([]);
    expect(await concernsOn('2026-06-11')).toEqual(['Bike unused', 'Coat unused']);
    expect(await concernsOn('2030-01-01')).toEqual(['Bike unused', 'Coat unused']);
  });

  test('lists the urgent first, and nothing that is retired', async () => {
    const id = await add({
      purchasedOn: '2025-06-10',
      lifespan: '1',
      warrantyUnit: 'date',
      warrantyEndsOn: '2026-07-01',
    });
    await tally(id, '2026-01-01');
    await plan(id, { every: '1', unit: 'months', doneOn: '2026-01-01' });
    await add({ name: 'Phone', warrantyUnit: 'date', warrantyEndsOn: '2026-06-20' });
    expect(await concernsOn('2026-06-09')).not.toContain('Bike lifespan');
    expect(await concernsOn(TODAY)).toEqual([
      'Phone warranty',
      'Bike warranty',
      'Bike upkeep',
      'Bike lifespan',
      'Bike unused',
    ]);
    await retire(id);
    expect(await concerns()).toEqual(['Phone warranty']);
  });

  test('keeps quiet about what was dismissed, until there is something new', async () => {
    const id = await add({ purchasedOn: '2025-01-01', lifespan: '1', warranty: '2' });
    await tally(id, '2026-01-01');
    await dismissConcerns(ledger.env, id);
    await edit(id, { note: 'Still fine' });
    expect(await concerns()).toEqual([]);
    await tally(id);
    expect(await concernsOn('2026-12-02')).toEqual(['Bike warranty', 'Bike unused']);
    await dismissConcerns(ledger.env, id);
    await edit(id, { lifespan: '1.5' });
    expect(await concerns()).toContain('Bike lifespan');
  });
});

test('the reminders to come are of warranties and upkeep, for items in use', async () => {
  const id = await add({ purchasedOn: '2025-01-01', warranty: '2' });
  await add({ name: 'Ending', warrantyUnit: 'date', warrantyEndsOn: '2026-06-20' });
  await retire(await add({ name: 'Sold', purchasedOn: '2025-01-01', warranty: '2' }));
  await plan(id, { label: 'Service', every: '1', unit: 'years' });
  await plan(id, { label: 'Overdue', every: '1', unit: 'months', doneOn: '2026-01-01' });
  await plan(id, { every: '3', doneOn: '2026-06-09' });
  const dated = [
    { reason: 'warranty', itemId: id, name: 'Bike', date: '2026-12-02', endsOn: '2027-01-01' },
    { reason: 'upkeep', label: 'Service', date: '2027-06-10' },
  ];
  expect(await loadItemReminders(ledger.env)).toMatchObject(dated);
  await use(id, '17:00', null);
  expect(await loadItemReminders(ledger.env)).toMatchObject([...dated, { label: 'Chain oil', sec: at('20:00') }]);
});

describe('the chart', () => {
  async function curve(id, rate, first, last) {
    const stretches = await loadUseStretches(ledger.env, id, first, last);
    return costCurve(await life(id), await figures(id), rate, stretches).map(({ rateMinor }) => rateMinor / 100);
  }

  test('falls with use, rises with upkeep and takes the resale on its day', async () => {
    const id = await add({ price: '120' });
    await use(id, '2026-06-07 22:00', '2026-06-08 01:00');
    await use(id, '2026-06-08 01:00', '2026-06-08 02:00');
    await upkeep(id, '40', { date: '2026-06-09' });
    await upkeep(id, '500', { date: '2026-06-09', currency: 'JPY' });
    await tally(id, '2026-06-08');
    await use(id, '09:00', '13:00');
    await retire(id, { resale: '40' });
    expect(await curve(id, 'perHour', '2026-06-07', TODAY)).toEqual([60, 30, 40, 15]);
    expect(await curve(id, 'perUse', '2026-06-07', TODAY)).toEqual([120, 60, 80, 40]);
  });

  test('of a long life has 24 points, which take in every use once', async () => {
    const id = await add({ price: '120' });
    for (let year = 2017; year <= 2026; year++) await use(id, `${year}-01-01 20:00`, `${year}-01-02 04:00`);
    const stretches = await loadUseStretches(ledger.env, id, '2017-01-01', TODAY);
    const total = (key) => stretches.reduce((sum, stretch) => sum + stretch[key], 0);
    expect([stretches.length, total('uses'), total('seconds')]).toEqual([24, 10, 80 * HOUR_SEC]);
  });
});
