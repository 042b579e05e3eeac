// Every kind of change to a record, with arguments picked by chance from what the ledger holds. Many are refused.
import { TABLE_OF } from '../../src/db/rows';
import { addDays } from '../../src/domain/dates';
import { blankItem, itemToDraft } from '../../src/domain/itemDraft';
import { RATES } from '../../src/domain/itemFigures';
import { endSoFar } from '../../src/domain/spans';
import * as budgets from '../../src/services/budgets';
import * as bulk from '../../src/services/bulkEdits';
import * as categories from '../../src/services/categories';
import { saveAddendum } from '../../src/services/diary';
import * as directory from '../../src/services/directory';
import * as habits from '../../src/services/habits';
import { writeImport } from '../../src/services/import/save';
import * as items from '../../src/services/items';
import * as ties from '../../src/services/itemTies';
import { tallyUse } from '../../src/services/itemUse';
import * as edits from '../../src/services/ledgerEdits';
import { mergeRecords } from '../../src/services/merging';
import { deleteMetric, saveMetricDef } from '../../src/services/metrics';
import * as reflections from '../../src/services/reflections';
import * as todos from '../../src/services/todos';
import * as plans from '../../src/services/upkeepPlans';
import { saveUsualDraft } from '../../src/services/usualDraft';
import { AWKWARD_NOTE } from './backupLedger';
import { openDraft, typedEntries, typedName } from './blockDraft';
import { formatIn } from './format';
import { previewOf } from './importing';
import { TODAY } from './ledger';

const WORDS = ['Sam', 'José', '火锅', 'null', '[1]', '007', '1e3', "O'Neil", '"x"', 'Bike', 'Zoë', '👩‍👩‍👧'];

/** What the actions take. `ledger` has { env, handle, time, blocks }. */
export async function pickArguments({ env, handle, time, blocks: loadBlocks }, chance) {
  const blocks = await loadBlocks();
  const index = chance.between(0, blocks.length - 1);
  const gone = { id: 'gone', startSec: time.nowSec - 600, endSec: time.nowSec };
  const [block = gone, next = gone] = blocks.slice(index);
  const endSec = endSoFar(block, time.nowSec);
  const [fromSec, toSec] = [0, 1].map(() => chance.between(block.startSec, endSec)).sort((a, b) => a - b);
  const anyId = (table, condition = 'TRUE') =>
    chance.pick(handle.raw.prepare(`SELECT id FROM ${table} WHERE ${condition} ORDER BY id`).pluck().all()) ?? 'gone';
  /** No id, for a new record, or that of one to change. */
  const perhapsId = (table) => [anyId(table)].find((id) => id !== 'gone' && chance.happens(0.4));
  const word = () => chance.pick(WORDS);
  return {
    env,
    time,
    chance,
    anyId,
    perhapsId,
    word,
    block,
    blockId: block.id,
    blockIds: [block.id, next.id],
    selection: { isAll: false, ids: [block.id, next.id] },
    categoryId: anyId('categories', 'NOT is_archived'),
    span: { startSec: fromSec, endSec: toSec },
    slot: { slotSec: endSec, startSec: endSec, endSec: endSec + chance.between(1, 900) },
    note: () => chance.pick(['', word(), AWKWARD_NOTE]),
    photo: () => ({ id: env.newId(), path: `photos/${env.newId()}.jpg`, width: 4, height: 3, takenSec: null }),
  };
}

async function saveDetails({ env, chance, anyId, perhapsId, word, note, photo, block, categoryId }) {
  const { base, save } = await openDraft({ env }, block);
  const some = (rows) => rows.filter(() => chance.happens(0.7));
  const names = ['person', 'place', 'item'].map((kind) => typedName(kind, word()));
  const metricId = anyId('metric_defs', "type = 'number'");
  return save({
    categoryId: chance.pick([categoryId, base.categoryId]),
    note: note(),
    emotion: chance.pick([null, 0, -2]),
    links: some([...base.links, ...names, typedName('tag', `${word()}/${word()}/${word()}`)]),
    entries: some([
      ...base.entries.map((entry) => ({ ...entry, label: word() })),
      ...typedEntries({ amount: '12.50' }, { amount: '9', itemId: perhapsId('items') ?? null }),
    ]),
    photos: some([...base.photos, photo()]),
    metrics: some([...base.metrics, ...(metricId === 'gone' ? [] : [{ id: 'new1', metricId, text: '0.1' }])]),
  });
}

export const LEDGER_ACTIONS = {
  start: ({ env, categoryId }) => edits.startBlock(env, { categoryId }),
  startEarlier: ({ env, time, chance, categoryId }) =>
    edits.startBlock(env, { categoryId, atSec: time.nowSec - chance.between(1, 3600), replacesDetails: true }),
  stop: ({ env }) => edits.stopBlock(env),
  drop: ({ env, anyId }) => edits.dropSlip(env, { blockId: anyId('blocks', 'end_sec - start_sec < 60') }),
  repair({ env, time }) {
    time.nowSec -= 1800;
    return edits.repairClock(env);
  },
  backfill: ({ env, slot, categoryId }) => edits.backfillSlot(env, { ...slot, categoryId }),
  extend: ({ env, slot, chance }) => edits.extendOverSlot(env, { ...slot, side: chance.pick(['previous', 'next']) }),
  split({ env, block, span, chance }) {
    const rowIds = [block.entries, block.photos, block.metrics].flatMap((rows = []) => rows.map(({ id }) => id));
    const moved = ['note', ...rowIds].filter(() => chance.happens(0.5));
    return edits.splitBlock(env, { blockId: block.id, atSec: span.endSec, moved });
  },
  insert: ({ env, blockId, span, categoryId }) => edits.insertIntoBlock(env, { blockId, categoryId, ...span }),
  merge: ({ env, blockIds }) => edits.mergeBlocks(env, { blockIds, emotion: 1, todoId: null }),
  boundary: ({ env, blockIds, span }) => edits.moveBoundary(env, { blockIds, atSec: span.endSec }),
  cut: ({ env, blockId, span }) => edits.cutBlock(env, { blockId, atSec: span.endSec }),
  saveUsualDraft: ({ env, slot, categoryId }) => saveUsualDraft(env, [{ ...slot, categoryId }]),
  saveNote: ({ env, blockId, note }) => habits.saveNote(env, blockId, note()),
  saveEmotion: ({ env, blockId, chance }) => habits.saveEmotion(env, blockId, chance.pick([null, 0, 2])),
  addCompanion: ({ env, blockId, word }) =>
    habits.addCompanion(
      env,
      blockId,
      { entry: { amountMinor: 380, currency: 'EUR', direction: 'expense', label: word() } },
      word(),
    ),
  deleteBlock: ({ env, blockId }) => edits.deleteBlock(env, { blockId }),
  saveDetails,
  changeCategories: ({ env, selection, categoryId }) => bulk.changeCategories(env, selection, categoryId),
  changeLinks: ({ env, selection, chance, word }) =>
    bulk.changeLinks(env, selection, typedName('person', word()), { isLinked: chance.happens(0.7) }),
  deleteBlocks: ({ env, selection }) => bulk.deleteBlocks(env, selection),
  async saveTimes({ env, block, span, chance }) {
    const times = { ...span, startSec: span.startSec - chance.pick([0, 900]) };
    return (await openDraft({ env }, block)).save(times, { movesBoundaries: true });
  },
  startTodo: ({ env, anyId, categoryId }) => todos.startTodo(env, { id: anyId('todos'), categoryId }),
};

async function saveItem({ env, perhapsId, word, note, photo }) {
  const id = perhapsId('items');
  const draft = itemToDraft(id ? await items.loadItem(env, id) : blankItem({}, 'EUR'), '.');
  const changes = {
    name: word(),
    note: note(),
    price: '699',
    photos: [photo()],
    receipts: [...draft.receipts, photo()],
  };
  return items.saveItem(env, { ...draft, ...changes }, '.', { predecessorId: !id && perhapsId('items') });
}

function saveBudget({ env, chance, anyId, perhapsId, word }) {
  const [scopeType, table] = chance.pick(Object.entries({ category: 'categories', tag: 'tags' }));
  const limit = { kind: 'money', period: 'week', amount: '100', currency: 'EUR', isAtLeast: table === 'tags' };
  const draft = { id: perhapsId('budgets'), name: word(), scopeType, scopeId: anyId(table), ...limit };
  return budgets.saveBudgetDraft(env, draft, '.');
}

const saveNamed = ({ env, perhapsId, word, note }, kind, table) =>
  directory.saveNamed(env, kind, { id: perhapsId(table), name: word(), note: note() });

const UPKEEP = { amount: '120', currency: 'EUR', direction: 'expense', label: '', date: TODAY };
const PLAN = { every: '20', unit: 'hours', doneOn: TODAY };
const SOLD = { retiredOn: TODAY, retireReason: 'sold', resale: '150' };
const METRIC = { unit: 'km', type: 'number', aggregate: 'sum' };

async function importSheets({ env, chance, word }) {
  const cell = () => `"${word().replaceAll('"', '""')}"`;
  const hour = chance.between(0, 20);
  const times = `Date,Start,End,Activity,People,Tags,Cost\n${TODAY},${hour}:00,${hour + 3}:00,${cell()},${cell()},${cell()},5`;
  const { plan } = await previewOf(env, [times, `Item,Price\n${cell()},9`]);
  return writeImport(env, plan, { fallbackName: 'Imported' });
}

export const ACTIONS = {
  ...LEDGER_ACTIONS,
  importSheets,
  saveItem,
  retireItem: ({ env, anyId }) => items.retireItem(env, anyId('items'), SOLD, '.'),
  reinstateItem: ({ env, anyId }) => items.reinstateItem(env, anyId('items', "status = 'retired'")),
  deleteItem: ({ env, anyId }) => items.deleteItem(env, anyId('items')),
  saveUpkeep: ({ env, anyId, perhapsId }) =>
    items.saveUpkeep(env, { ...UPKEEP, id: perhapsId('money_entries'), itemId: anyId('items') }, '.'),
  tallyUse: ({ env, chance, anyId }) => tallyUse(env, { itemId: anyId('items'), change: chance.pick([1, 1, -1]) }),
  savePlan: ({ env, anyId, perhapsId, word }) =>
    plans.savePlan(env, { ...PLAN, id: perhapsId('upkeep_plans'), itemId: anyId('items'), label: word() }, '.'),
  finishPlan: ({ env, anyId }) => plans.finishPlan(env, anyId('upkeep_plans')),
  deletePlan: ({ env, anyId }) => plans.deletePlan(env, anyId('upkeep_plans')),
  tiePurchase: ({ env, anyId }) =>
    ties.tiePurchase(env, { itemId: anyId('items'), entryId: anyId('money_entries') }, { isConfirmed: true }),
  untiePurchase: ({ env, anyId }) => ties.untiePurchase(env, anyId('items', 'purchase_entry_id IS NOT NULL')),
  saveSuccessor: ({ env, anyId, perhapsId }) => ties.saveSuccessor(env, anyId('items'), perhapsId('items') ?? null),
  saveLeadingRate: ({ env, chance, anyId }) => items.saveLeadingRate(env, anyId('items'), chance.pick(RATES)),
  dismissConcerns: ({ env, anyId }) => items.dismissConcerns(env, anyId('items')),
  deleteUpkeep: ({ env, anyId }) => items.deleteUpkeep(env, anyId('money_entries', 'item_id IS NOT NULL')),
  savePerson: (picked) => saveNamed(picked, 'person', 'people'),
  savePlace: (picked) => saveNamed(picked, 'place', 'places'),
  deletePerson: ({ env, anyId }) => directory.deleteListing(env, 'person', anyId('people')),
  deletePlace: ({ env, anyId }) => directory.deleteListing(env, 'place', anyId('places')),
  saveTagPath: ({ env, word }) => directory.saveTagPath(env, `${word()}/${word()}`),
  saveTag: ({ env, anyId, perhapsId, word }) =>
    directory.saveTag(env, { id: anyId('tags'), name: word(), parentId: perhapsId('tags') ?? null }),
  deleteTag: ({ env, anyId }) => directory.deleteListing(env, 'tag', anyId('tags')),
  saveCategory: ({ env, chance, perhapsId, word }) =>
    categories.saveCategory(env, {
      id: perhapsId('categories'),
      name: word(),
      parentId: perhapsId('categories') ?? null,
      icon: chance.pick([null, 'star']),
      isPinned: chance.happens(0.5),
      links: ['person', 'item', 'tag'].filter(() => chance.happens(0.5)).map((kind) => typedName(kind, word())),
    }),
  answerHabit({ env, blockId, anyId, chance, word }) {
    const links = [{ kind: 'place', refId: anyId('places') }];
    return habits.answerHabit(env, blockId, { links, isDeclined: chance.happens(0.5) }, word());
  },
  mergeRecords({ env, chance, anyId }) {
    const [kind, table] = chance.pick(Object.entries(TABLE_OF));
    return mergeRecords(env, { kind, goneId: anyId(table), keptId: anyId(table) }, formatIn());
  },
  archiveCategory: ({ env, categoryId }) => categories.archiveCategory(env, categoryId),
  restoreCategory: ({ env, anyId }) => categories.restoreCategory(env, anyId('categories', 'is_archived')),
  deleteCategory: ({ env, categoryId }) => categories.deleteCategory(env, categoryId),
  saveMetric: ({ env, perhapsId, word }) =>
    saveMetricDef(env, { ...METRIC, id: perhapsId('metric_defs'), name: word() }),
  deleteMetric: ({ env, anyId }) => deleteMetric(env, anyId('metric_defs')),
  saveTodo: ({ env, perhapsId, word, categoryId }) =>
    todos.saveTodo(env, { id: perhapsId('todos'), title: word(), categoryId, due: TODAY }),
  finishTodo: ({ env, anyId }) => todos.finishTodo(env, anyId('todos')),
  reopenTodo: ({ env, anyId }) => todos.reopenTodo(env, anyId('todos', "status = 'done'")),
  deleteTodo: ({ env, anyId }) => todos.deleteTodo(env, anyId('todos')),
  saveBudget,
  deleteBudget: ({ env, anyId }) => budgets.deleteBudget(env, anyId('budgets')),
  saveTemplate: ({ env, perhapsId, word }) =>
    reflections.saveTemplate(env, { id: perhapsId('templates'), name: word(), lines: `${word()}\nWhy?` }),
  deleteTemplate: ({ env, anyId }) => reflections.deleteTemplate(env, anyId('templates', 'NOT is_built_in')),
  saveReflection: ({ env, anyId, perhapsId, word, note }) =>
    reflections.saveReflection(env, {
      id: perhapsId('reflections'),
      templateId: anyId('templates'),
      templateName: word(),
      prompts: ['What?', 'Why?'],
      answers: [word(), note()],
      date: TODAY,
    }),
  deleteReflection: ({ env, anyId }) => reflections.deleteReflection(env, anyId('reflections')),
  saveAddendum: ({ env, chance, note }) => saveAddendum(env, addDays(TODAY, -chance.between(0, 1)), note()),
};
