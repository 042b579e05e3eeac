import { blankItem, itemToDraft } from '../../src/domain/itemDraft';
import * as budgets from '../../src/services/budgets';
import * as categories from '../../src/services/categories';
import * as diary from '../../src/services/diary';
import * as directory from '../../src/services/directory';
import { redoSteps, undoSteps } from '../../src/services/history';
import * as items from '../../src/services/items';
import * as edits from '../../src/services/ledgerEdits';
import { deleteMetric, saveMetricDef } from '../../src/services/metrics';
import { createOwner, saveOwner } from '../../src/services/profile';
import * as reflections from '../../src/services/reflections';
import * as todos from '../../src/services/todos';
import { openDraft, typedEntries, typedName } from '../support/blockDraft';
import { TODAY, at, createLedger, dumpTables, refusal, restartLedger } from '../support/ledger';
import { addReferences } from '../support/ledgerDetails';

const PHOTO = { id: 'photo', path: 'photos/new.jpg', width: 4, height: 3, takenSec: null };
const GAP = { slotSec: at('11:00'), startSec: at('11:00'), endSec: at('12:00') };
const BUDGET = { name: 'Food', kind: 'money', scopeType: 'all', period: 'week', amount: '100', currency: 'EUR' };
const REFLECTION = { templateId: null, templateName: 'Own', prompts: ['Why?'], answers: ['Because'], date: TODAY };
const SOLD = { retiredOn: TODAY, retireReason: 'sold', resale: '150' };

async function furnishedLedger() {
  const ledger = await createLedger();
  const { env, category } = ledger;
  const references = await addReferences(ledger);
  const first = await ledger.addBlock('Work', '09:00', '10:00', references.everything());
  const second = await ledger.addBlock('Work', '10:00', '11:00', references.everything());
  await ledger.addBlock('Reading', '12:00', null, references.everything());
  await categories.archiveCategory(env, category.Chores);
  const { id: retiredId } = await items.saveItem(env, itemToDraft(blankItem({ name: 'Kettle' }, 'EUR'), '.'), '.');
  await items.retireItem(env, retiredId, SOLD, '.');
  return {
    ...ledger,
    ...references,
    first,
    retiredId,
    blockId: first.id,
    blockIds: [first.id, second.id],
    categoryId: category.Lunch,
    itemId: references.bike.refId,
    draft: await openDraft(ledger, first),
    budgetId: (await budgets.saveBudgetDraft(env, { ...BUDGET, scopeType: 'tag', scopeId: references.tag.refId }, '.'))
      .id,
    templateId: (await reflections.saveTemplate(env, { name: 'Own', lines: 'Why?' })).id,
    reflectionId: (await reflections.saveReflection(env, REFLECTION)).id,
    step: await edits.startBlock(env, { categoryId: category.Rest }),
    sitting: await diary.saveAddendum(env, TODAY, 'La'),
    // Every new step also ends this one, which could be redone.
    undone: (await undoSteps(env, (await edits.deleteBlock(env, { blockId: second.id })).stepId)).step,
  };
}

// Restore, backup and the exports write files too, and have their own tests of this.
const WRITES = {
  start: ({ env, categoryId }) => edits.startBlock(env, { categoryId }),
  stop: ({ env }) => edits.stopBlock(env),
  backfill: ({ env, categoryId }) => edits.backfillSlot(env, { ...GAP, categoryId }),
  extend: ({ env }) => edits.extendOverSlot(env, { ...GAP, side: 'previous' }),
  split: ({ env, blockId }) => edits.splitBlock(env, { blockId, atSec: at('09:30') }),
  insert: ({ env, blockId, categoryId }) =>
    edits.insertIntoBlock(env, { blockId, categoryId, startSec: at('09:10'), endSec: at('09:20') }),
  merge: ({ env, blockIds }) => edits.mergeBlocks(env, { blockIds }),
  'move a boundary': ({ env, blockIds }) => edits.moveBoundary(env, { blockIds, atSec: at('09:45') }),
  'delete a block': ({ env, blockId }) => edits.deleteBlock(env, { blockId }),
  undo: ({ env, step }) => undoSteps(env, step.stepId),
  redo: ({ env, undone }) => redoSteps(env, undone.stepId),
  'start earlier': ({ env, categoryId }) =>
    edits.startBlock(env, { categoryId, atSec: at('10:30'), replacesDetails: true }),
  'repair the clock'({ env, setNow }) {
    setNow('17:00');
    return edits.repairClock(env);
  },
  'save a block': ({ draft }) =>
    draft.save({
      note: 'New',
      photos: [PHOTO],
      links: [typedName('person', 'Mia'), typedName('tag', 'a/b')],
      entries: typedEntries({ amount: '5' }),
    }),
  'change the profile': ({ env }) => saveOwner(env, { currency: 'JPY' }),
  'save a category': ({ env }) => categories.saveCategory(env, { name: 'Piano', isPinned: true }),
  'archive a category': ({ env, categoryId }) => categories.archiveCategory(env, categoryId),
  'restore a category': ({ env, category }) => categories.restoreCategory(env, category.Chores),
  'delete a category': ({ env, categoryId }) => categories.deleteCategory(env, categoryId),
  'save an item': ({ env }) =>
    items.saveItem(env, itemToDraft({ ...blankItem({ name: 'Tent' }, 'EUR'), photos: [PHOTO] }, '.'), '.'),
  'retire an item': ({ env, itemId }) => items.retireItem(env, itemId, SOLD, '.'),
  'bring an item back': ({ env, retiredId }) => items.reinstateItem(env, retiredId),
  'delete an item': ({ env, itemId }) => items.deleteItem(env, itemId),
  'save upkeep': ({ env, itemId }) =>
    items.saveUpkeep(env, { itemId, amount: '9', currency: 'EUR', direction: 'expense', date: TODAY }, '.'),
  'delete upkeep': ({ env, first }) => items.deleteUpkeep(env, first.entries[1].id),
  'save a person': ({ env }) => directory.saveNamed(env, 'person', { name: 'Mia', note: '' }),
  'delete a person': ({ env, sam }) => directory.deleteListing(env, 'person', sam.refId),
  'add a tag path': ({ env }) => directory.saveTagPath(env, 'work/clients/acme'),
  'rename a tag': ({ env, tag }) => directory.saveTag(env, { id: tag.refId, name: 'job', parentId: null }),
  'delete a tag': ({ env, tag }) => directory.deleteListing(env, 'tag', tag.refId),
  'define a metric': ({ env }) => saveMetricDef(env, { name: 'Pages', unit: '', type: 'count', aggregate: 'sum' }),
  'delete a metric': ({ env, metricId }) => deleteMetric(env, metricId),
  'save a todo': ({ env }) => todos.saveTodo(env, { title: 'Call' }),
  'start a todo': ({ env, todoId, categoryId }) => todos.startTodo(env, { id: todoId, categoryId }),
  'finish a todo': ({ env, todoId }) => todos.finishTodo(env, todoId),
  'delete a todo': ({ env, todoId }) => todos.deleteTodo(env, todoId),
  'save a budget': ({ env }) => budgets.saveBudgetDraft(env, BUDGET, '.'),
  'delete a budget': ({ env, budgetId }) => budgets.deleteBudget(env, budgetId),
  'save a template': ({ env }) => reflections.saveTemplate(env, { name: 'Other', lines: 'How?' }),
  'delete a template': ({ env, templateId }) => reflections.deleteTemplate(env, templateId),
  'save a reflection': ({ env }) => reflections.saveReflection(env, REFLECTION),
  'delete a reflection': ({ env, reflectionId }) => reflections.deleteReflection(env, reflectionId),
  'go on with an addendum': ({ env }) => diary.saveAddendum(env, TODAY, 'Later'),
  'save an addendum': ({ env }) => diary.saveAddendum(env, '2026-06-09', 'Later'),
};

const FAULTS = [
  {
    strike() {
      throw new Error('injected');
    },
    reported: { message: 'injected' },
  },
  {
    // SQLite's own failure on a full disk, with whatever that does to the open transaction.
    strike(raw) {
      raw.pragma(`max_page_count = ${raw.pragma('page_count', { simple: true })}`);
      raw.exec("INSERT INTO diary_pages (date, addendum) VALUES ('1999-01-01', hex(zeroblob(1000000)))");
    },
    reported: refusal('errors.storageFull'),
  },
];

/** Fails each statement of the write in turn, in each way, until the write has no statement left to fail. */
async function expectAllOrNothing(handle, write) {
  const before = dumpTables(handle, { withJournal: true });
  for (let attempt = 0; ; attempt++) {
    const { strike, reported } = FAULTS[attempt % FAULTS.length];
    let remaining = Math.floor(attempt / FAULTS.length);
    handle.beforeStatement = () => remaining-- === 0 && strike(handle.raw);
    const error = await write().then(
      () => null,
      (thrown) => thrown,
    );
    handle.raw.pragma('max_page_count = 1000000');
    if (remaining >= 0) {
      expect(error).toBeNull();
      expect(attempt).toBeGreaterThanOrEqual(3 * FAULTS.length);
      expect(dumpTables(handle, { withJournal: true })).not.toEqual(before);
      return;
    }
    expect(error).toMatchObject(reported);
    expect(handle.raw.inTransaction).toBe(false);
    expect(dumpTables(handle, { withJournal: true })).toEqual(before);
    expect(handle.raw.pragma('integrity_check', { simple: true })).toBe('ok');
  }
}

test.each(Object.keys(WRITES))('%s: a failure at any statement is reported and changes nothing', async (name) => {
  const ledger = await furnishedLedger();
  await expectAllOrNothing(ledger.handle, () => WRITES[name](ledger));
});

test('Start: a failure at any statement is reported and changes nothing', async () => {
  const { env, handle } = await createLedger();
  handle.raw.exec('DELETE FROM profile; DELETE FROM categories; DELETE FROM templates');
  const owner = { displayName: '', currency: 'EUR', weekStart: 1, categoryNames: ['Work'] };
  await expectAllOrNothing(handle, () => createOwner(env, owner));
});

test('a first write whose journal cannot be set up stores nothing, and the next can be undone', async () => {
  const ledger = await createLedger();
  await restartLedger(ledger);
  const start = () => edits.startBlock(ledger.env, { categoryId: ledger.category.Work });
  ledger.handle.beforeStatement = (text) => {
    if (text !== 'COMMIT') return;
    ledger.handle.beforeStatement = null;
    throw new Error('disk I/O error');
  };
  await expect(start()).rejects.toMatchObject(refusal('recovery.errors.io'));
  expect(await ledger.outline()).toEqual([]);
  const { stepId } = await start();
  expect(await ledger.outline()).toEqual(['Work 18:00-live']);
  await undoSteps(ledger.env, stepId);
  expect(await ledger.outline()).toEqual([]);
});
