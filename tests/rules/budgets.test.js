import { budgetProgress, budgetToDraft } from '../../src/domain/budgets';
import { deleteBudget, loadBudgets, loadPastPeriods, saveBudgetDraft } from '../../src/services/budgets';
import { saveCategory } from '../../src/services/categories';
import { saveUpkeep } from '../../src/services/items';
import { saveOwner } from '../../src/services/profile';
import { TODAY, at, createLedger, refusal } from '../support/ledger';

const HOUR = 3600;
const typing = { usualCurrency: 'EUR', decimalMark: '.' };

let ledger;
beforeEach(async () => {
  ledger = await createLedger();
});

const addBudget = (fields) =>
  saveBudgetDraft(
    ledger.env,
    { ...budgetToDraft(null, typing), name: 'Budget', period: 'week', amount: '100', ...fields },
    '.',
  );
const addTimeBudget = (fields) => addBudget({ kind: 'time', hours: '10', ...fields });
const progress = async () =>
  (await loadBudgets(ledger.env)).map((budget) => budgetProgress(budget, ledger.time.nowSec));
const used = async () => (await progress()).map((budget) => budget.used);
const spend = (...entries) => ledger.addBlock('Lunch', '12:00', '13:00', { entries });

test.each([
  [7999, 'normal', 79],
  [8000, 'near', 80],
  [8500, 'near', 85],
  [10000, 'reached', 100],
  [10001, 'over', 100],
])('%i of 100.00 is %s', async (amountMinor, state, percent) => {
  await addBudget();
  await spend({ amountMinor });
  expect(await progress()).toMatchObject([{ state, percent }]);
});

test('a budget of at least so much is short until it is met, and never warns', async () => {
  await addTimeBudget({ hours: '5', isAtLeast: true });
  await ledger.addBlock('Reading', '09:00', null);
  const [budget] = await loadBudgets(ledger.env);
  expect(['13:59:59', '14:00', '18:00'].map((time) => budgetProgress(budget, at(time)).state)).toEqual([
    'short',
    'met',
    'met',
  ]);
  expect(budgetToDraft(budget, typing).isAtLeast).toBe(true);
});

test('finished periods since the ledger began are met or missed, and the exact amount meets both aims', async () => {
  const budgets = [await addTimeBudget({ hours: '2' }), await addTimeBudget({ hours: '2', isAtLeast: true })];
  const verdicts = async ({ id }) =>
    (await loadPastPeriods(ledger.env, id)).map((past) => [past.period.first, past.isMet]);
  expect(await verdicts(budgets[0])).toEqual([]);
  await ledger.addBlock('Reading', '2026-05-20 09:00', '2026-05-20 12:00');
  await ledger.addBlock('Reading', '2026-06-07 22:00', '2026-06-08 01:00');
  const weeks = (...areMet) => ['2026-05-18', '2026-05-25', '2026-06-01'].map((first, index) => [first, areMet[index]]);
  expect(await verdicts(budgets[0])).toEqual(weeks(false, true, true));
  expect(await verdicts(budgets[1])).toEqual(weeks(true, false, true));
});

test('only expenses in the budget’s own currency count, whatever the profile’s becomes', async () => {
  await addBudget();
  await spend(
    { amountMinor: 1000 },
    { amountMinor: 5000, direction: 'income' },
    { amountMinor: 700, currency: 'USD' },
    { amountMinor: 900, currency: 'GBP', direction: 'income' },
  );
  await saveOwner(ledger.env, { currency: 'USD' });
  expect(await progress()).toMatchObject([{ used: 1000, leftOut: [{ currency: 'USD', amountMinor: 700 }] }]);
});

test('a block across midnight gives each day its minutes, and its expense to the entry’s own date', async () => {
  await addBudget({ period: 'day' });
  await addTimeBudget({ period: 'day' });
  const entries = [{ amountMinor: 3000, date: '2026-06-09' }];
  await ledger.addBlock('Friends', '2026-06-09 23:00', '01:30', { entries });
  expect(await used()).toEqual([0, 1.5 * HOUR]);
  ledger.setNow('2026-06-09 23:59');
  // The last minute has not come.
  expect(await used()).toEqual([3000, HOUR - 60]);
});

test('a parent tag counts a block and its expense once, and not a tag that merely begins alike', async () => {
  const work = await ledger.addNamed('tag', 'work');
  const a = await ledger.addNamed('tag', 'a', { parentId: work.refId, path: 'work/a' });
  const b = await ledger.addNamed('tag', 'b', { parentId: a.refId, path: 'work/a/b' });
  const workout = await ledger.addNamed('tag', 'workout');
  const entries = [{ amountMinor: 500 }];
  await ledger.addBlock('Work', '09:00', '10:00', { links: [a, b], entries });
  await ledger.addBlock('Work', '10:00', '11:00', { links: [b], entries });
  await ledger.addBlock('Exercise', '11:00', '12:00', { links: [workout], entries });
  await addBudget({ scopeType: 'tag', scopeId: work.refId });
  await addTimeBudget({ scopeType: 'tag', scopeId: work.refId });
  expect(await used()).toEqual([1000, 2 * HOUR]);
});

test('a parent category includes its children, and upkeep in no block counts only under everything', async () => {
  const scope = { scopeType: 'category', scopeId: ledger.category.Work };
  const { id: calls } = await saveCategory(ledger.env, { name: 'Calls', parentId: scope.scopeId });
  await ledger.addBlock(calls, '09:00', '10:00', { entries: [{ amountMinor: 500 }] });
  await spend({ amountMinor: 20 });
  const { refId: itemId } = await ledger.addNamed('item', 'Bike');
  await saveUpkeep(
    ledger.env,
    { itemId, amount: '70', currency: 'EUR', direction: 'expense', label: '', date: TODAY },
    '.',
  );
  await addBudget(scope);
  await addTimeBudget(scope);
  await addBudget();
  expect(await used()).toEqual([500, HOUR, 7520]);
});

test('each period is the current one, and weeks begin on the profile’s week start', async () => {
  for (const date of ['2025-12-31', '2026-03-31', '2026-05-31', '2026-06-07', '2026-06-08', TODAY]) {
    await ledger.addBlock('Work', `${date} 09:00`, `${date} 10:00`);
  }
  for (const period of ['day', 'week', 'month', 'quarter', 'year']) await addTimeBudget({ period });
  expect(await used()).toEqual([1, 2, 3, 4, 5].map((hours) => hours * HOUR));
  await saveOwner(ledger.env, { weekStart: 0 });
  expect((await used())[1]).toBe(3 * HOUR);
});

test('the live block counts up to now without another read, and only in its own scope', async () => {
  await ledger.addBlock('Work', '2026-06-09 22:00', null);
  await addTimeBudget({ period: 'day', hours: '20' });
  await addTimeBudget({ scopeType: 'category', scopeId: ledger.category.Rest });
  const [all, rest] = await loadBudgets(ledger.env);
  expect(budgetProgress(all, at('15:59:59')).state).toBe('normal');
  expect(budgetProgress(all, at('16:00')).state).toBe('near');
  expect(budgetProgress(all, at('20:00:01')).state).toBe('over');
  expect(budgetProgress(rest, at('20:00')).used).toBe(0);
});

test.each([
  ['7', '30'],
  ['7.5', ''],
  [' 7,5 h', ''],
  ['7:30', ''],
  ['７：３０', ''],
  ['7h30', ''],
  ['', '450 min'],
  ['7小时', '30分钟'],
])('“%s” hours and “%s” minutes are 7 h 30 min', async (hours, minutes) => {
  await addTimeBudget({ hours, minutes });
  const [budget] = await loadBudgets(ledger.env);
  expect(budget).toMatchObject({ limitValue: 450, currency: null });
  expect(budgetToDraft(budget, typing)).toMatchObject({ hours: '7', minutes: '30' });
});

test.each([
  [{ name: ' ' }, 'name', 'errors.nameRequired'],
  [{ amount: '0.00' }, 'limit', 'budget.errors.limitZero'],
  [{ amount: '0', isAtLeast: true }, 'limit', 'budget.errors.goalZero'],
  [{ amount: '-5' }, 'limit', 'errors.amountNegative'],
  [{ kind: 'time' }, 'limit', 'budget.errors.limitZero'],
  [{ kind: 'time', hours: '-1' }, 'limit', 'budget.errors.hoursInvalid'],
  [{ kind: 'time', hours: '7:75' }, 'limit', 'budget.errors.hoursInvalid'],
  [{ kind: 'time', minutes: 'ten' }, 'limit', 'budget.errors.minutesInvalid'],
  [{ kind: 'time', hours: '90', period: 'day' }, 'limit', 'budget.errors.limitTooLong'],
  [{ scopeType: 'category' }, 'scopeId', 'budget.errors.scopeRequired.category'],
  [{ scopeType: 'tag', scopeId: 'deleted' }, 'scopeId', 'budget.errors.scopeRequired.tag'],
])('%j is refused at %s', async (fields, field, code) => {
  await expect(addBudget(fields)).rejects.toMatchObject(refusal(code, { field }));
});

test('a budget changes kind, and is deleted', async () => {
  const { id } = await addBudget({ currency: 'JPY', amount: '1000' });
  expect(await loadBudgets(ledger.env)).toMatchObject([{ limitValue: 1000, currency: 'JPY' }]);
  await addTimeBudget({ id });
  expect(await loadBudgets(ledger.env)).toMatchObject([{ id, limitValue: 600, currency: null }]);
  await deleteBudget(ledger.env, id);
  await expect(addBudget({ id })).rejects.toMatchObject(refusal('errors.gone'));
});
