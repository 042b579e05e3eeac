import { CATEGORY_COLORS, QUICK_PLACES, STARTER_CATEGORIES, quickRow } from '../../src/domain/categories';
import { listDates } from '../../src/domain/dates';
import {
  archiveCategory,
  deleteCategory,
  loadCategories,
  loadCategoryUses,
  restoreCategory,
  saveCategory,
} from '../../src/services/categories';
import { undoSteps } from '../../src/services/history';
import { deleteBlock, stopBlock } from '../../src/services/ledgerEdits';
import { loadPresent } from '../../src/services/present';
import { ZONE, createLedger, refusal } from '../support/ledger';

let ledger, env, category;

beforeEach(async () => {
  ledger = await createLedger();
  ({ env, category } = ledger);
});

const save = async (fields) => (await saveCategory(env, fields)).id;
const stored = async (id) => (await loadCategories(env)).find((entry) => entry.id === id);
const archive = (id) => archiveCategory(env, id);

describe('a category', () => {
  test('is made with a tidy name and a colour not yet in use', async () => {
    const color = Object.values(CATEGORY_COLORS)[STARTER_CATEGORIES.length];
    expect(await stored(await save({ name: '  Deep   work ' }))).toMatchObject({ name: 'Deep work', color, depth: 0 });
  });

  test.each([
    ['  ', 'errors.nameRequired'],
    ['x'.repeat(41), 'errors.tooLong'],
    [' work ', 'errors.nameTaken'],
    ['ＷＯＲＫ', 'errors.nameTaken'],
  ])('named “%s” is refused at the field: %s', async (name, code) => {
    await expect(save({ name })).rejects.toMatchObject(refusal(code, { field: 'name' }));
  });

  test('may have 40 emoji as its name, or its own name in another case', async () => {
    expect((await stored(await save({ name: '👍🏽'.repeat(40) }))).name).toHaveLength(160);
    expect((await stored(await save({ id: category.Work, name: 'WORK' }))).name).toBe('WORK');
  });

  test('named like an archived one points to that one', async () => {
    await archive(category.Rest);
    await expect(save({ name: 'rest' })).rejects.toMatchObject(refusal('category.errors.archivedTwin'));
  });

  test('keeps the fields that a change leaves out', async () => {
    const id = await save({ name: 'Calls', parentId: category.Work, isPinned: true });
    const before = await stored(id);
    await save({ id, color: CATEGORY_COLORS.red, name: undefined, parentId: undefined, isPinned: undefined });
    expect(await stored(id)).toEqual({ ...before, color: CATEGORY_COLORS.red });
  });

  test('is unique among its siblings only, and is listed under its parent', async () => {
    const id = await save({ name: 'Reading', parentId: category.Work });
    expect((await loadCategories(env)).slice(0, 3).map(({ name, depth }) => `${depth} ${name}`)).toEqual([
      '0 Work',
      '1 Reading',
      '0 Reading',
    ]);
    await expect(save({ id, parentId: null })).rejects.toMatchObject(refusal('errors.nameTaken'));
  });

  test('cannot become its own ancestor, or refer to one that is gone', async () => {
    const child = await save({ name: 'Clients', parentId: category.Work });
    const grandchild = await save({ name: 'Acme', parentId: child });
    for (const parentId of [category.Work, child, grandchild]) {
      await expect(save({ id: category.Work, parentId })).rejects.toMatchObject(refusal('errors.ownAncestor'));
    }
    await expect(save({ id: child, parentId: 'gone' })).rejects.toMatchObject(refusal('errors.gone'));
    await expect(save({ id: 'gone', name: 'Back' })).rejects.toMatchObject(refusal('errors.gone'));
  });
});

describe('archiving', () => {
  const archivedNames = async () =>
    (await loadCategories(env)).filter((entry) => entry.isArchived).map(({ name }) => name);

  test('takes the descendants along and unpins them; restoring one brings back its ancestors', async () => {
    const clients = await save({ name: 'Clients', parentId: category.Work, isPinned: true });
    await save({ name: 'Acme', parentId: clients });
    await archive(category.Work);
    expect(await archivedNames()).toEqual(['Work', 'Clients', 'Acme']);
    await save({ id: clients, isPinned: true });
    await restoreCategory(env, clients);
    expect(await archivedNames()).toEqual(['Acme']);
    expect((await stored(clients)).pinPlace).toBeNull();
  });

  test('leaves no way to put an active category inside an archived one', async () => {
    await archive(category.Work);
    await expect(save({ id: category.Rest, parentId: category.Work })).rejects.toMatchObject(
      refusal('categoryManager.errors.archivedParent', { field: 'parentId' }),
    );
  });

  test('leaves the live block running, to be stopped as usual', async () => {
    await ledger.addBlock('Work', '09:00', null);
    await archive(category.Work);
    await stopBlock(env);
    expect(await ledger.outline()).toEqual(['Work 09:00-18:00']);
  });
});

describe('deleting', () => {
  const budget = { name: 'Less', kind: 'time', scopeType: 'category', period: 'day', limitValue: 60 };

  test.each([
    ['blocks', (id) => ledger.addBlock(id, '09:00', null)],
    ['todos', (id) => ledger.addRow('todos', { title: 'Call', categoryId: id })],
    ['budgets', (id) => ledger.addRow('budgets', { ...budget, scopeId: id })],
    ['children', async (id) => archive(await save({ name: 'Calls', parentId: id }))],
  ])('is refused while %s use the category', async (kind, putToUse) => {
    await putToUse(category.Work);
    expect(await loadCategoryUses(env, category.Work)).toEqual([[kind, 1]]);
    await expect(deleteCategory(env, category.Work)).rejects.toMatchObject(refusal('categoryManager.errors.inUse'));
    await deleteCategory(env, category.Rest);
    expect([await stored(category.Work), await stored(category.Rest)]).toEqual([expect.anything(), undefined]);
  });

  test('is taken back on the way to a block that had the category', async () => {
    const block = await ledger.addBlock('Work', '09:00', '10:00');
    const step = await deleteBlock(env, { blockId: block.id });
    await deleteCategory(env, category.Work);
    await undoSteps(env, step.stepId);
    expect(await ledger.blocks()).toEqual([block]);
    expect(await stored(category.Work)).toMatchObject({ name: 'Work' });
  });
});

describe('the one-tap row', () => {
  const pin = (name, isPinned = true) => save({ id: category[name], isPinned });

  async function row() {
    const { habits, live } = await loadPresent(env);
    return quickRow(await loadCategories(env), habits, live?.categoryId).map((entry) => entry?.name);
  }

  /** The same day, as [category, start, end], on each day of the last week. */
  async function liveAWeek(day) {
    for (const date of listDates('2026-06-03', '2026-06-09')) {
      for (const [name, start, end] of day) await ledger.addBlock(name, `${date} ${start}`, `${date} ${end}`);
    }
  }

  test('starts with the first categories, and never offers the live or an archived one', async () => {
    expect(await row()).toEqual(['Work', 'Reading', 'Lunch', 'Sleep', 'Exercise']);
    await ledger.addBlock('Work', '09:00', null);
    await archive(category.Lunch);
    expect(await row()).toEqual(['Reading', 'Sleep', 'Exercise', 'Breakfast', 'Commute']);
  });

  test.each([
    ['12:05', ZONE, 'Work', 'Lunch'],
    ['17:40', ZONE, 'Work', 'Commute'],
    ['18:10', ZONE, 'Commute', 'Chores'],
    ['23:50', ZONE, 'Rest', 'Sleep'],
    ['03:00', ZONE, 'Commute', 'Chores'],
    ['12:05', 'America/New_York', 'Work', 'Lunch'],
  ])('at %s in %s, with %s live, has learnt that %s comes next', async (now, zone, live, next) => {
    await liveAWeek([
      ['Sleep', '00:10', '07:00'],
      ['Work', '09:00', '12:00'],
      ['Lunch', '12:00', '13:00'],
      ['Work', '13:00', '17:30'],
      ['Commute', '17:30', '18:00'],
      ['Chores', '18:00', '19:00'],
    ]);
    await ledger.addBlock(live, '02:00', null);
    ledger.time.zone = zone;
    ledger.setNow(now);
    expect((await row())[0]).toBe(next);
  });

  test('keeps each pin in its place while another is live or unpinned', async () => {
    for (const name of ['Friends', 'Rest', 'Chores']) await pin(name);
    await ledger.addBlock('Rest', '09:00', null);
    expect((await row()).slice(0, 3)).toEqual(['Friends', 'Work', 'Chores']);
    await pin('Friends', false);
    expect((await row()).slice(0, 3)).toEqual(['Work', 'Reading', 'Chores']);
    await pin('Family');
    expect((await row()).slice(0, 3)).toEqual(['Family', 'Work', 'Chores']);
  });

  test('refuses a pin when every place has one', async () => {
    for (const name of Object.keys(category).slice(0, QUICK_PLACES)) await pin(name);
    await expect(pin('Friends')).rejects.toMatchObject(refusal('category.errors.pinsFull', { field: 'isPinned' }));
  });
});
