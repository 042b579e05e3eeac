import { selectReferences } from '../../src/db/merging';
import { TABLE_OF, selectRecord } from '../../src/db/rows';
import { selectRecordTables } from '../../src/db/schema';
import { archiveCategory, loadCategories, saveCategory } from '../../src/services/categories';
import { saveNamed, saveTag, saveTagPath } from '../../src/services/directory';
import { redoSteps, undoSteps } from '../../src/services/history';
import { loadMergeOffer, mergeRecords } from '../../src/services/merging';
import { formatIn } from '../support/format';
import { TODAY, createLedger, dumpTables, refusal } from '../support/ledger';

let ledger, env;
beforeEach(async () => {
  ledger = await createLedger();
  env = ledger.env;
});

const column = (query) => ledger.handle.raw.prepare(query).pluck().all();
const rows = (query) => ledger.handle.raw.prepare(query).raw().all();
const tag = async (path) => (await saveTagPath(env, path)).id;
const category = async (name, fields) => (await saveCategory(env, { name, ...fields })).id;
const item = async (name, fields) => (await ledger.addNamed('item', name, fields)).refId;
const itemWith = (id) => env.db.read((sql) => selectRecord(sql, 'items', id));
const twinOf = (saving) => saving.catch((error) => error.byField.name.offer.twin.id);

/** Merges, and checks on the way that Undo parts the two exactly. */
async function merge(kind, goneId, keptId, draft) {
  const before = dumpTables(ledger.handle);
  const step = await mergeRecords(env, { kind, goneId, keptId, draft }, formatIn());
  await undoSteps(env, step.stepId);
  expect(dumpTables(ledger.handle)).toEqual(before);
  await redoSteps(env, step.stepId);
  return step;
}

const BUDGET = { name: 'Limit', kind: 'time', period: 'week', limitValue: 60 };
const UPKEEP = { amountMinor: 900, currency: 'EUR', direction: 'expense', date: TODAY };
const PLAN = { label: 'Oil', everyMonths: 6, doneOn: TODAY, doneSec: 5 };

const usualLink = (id, kind) => ledger.addRow('usual_links', { categoryId: ledger.category.Work, [`${kind}Id`]: id });

// How to make each column name a record. A new one goes here, and into TWINS if the two records' rows can double.
const REFERRERS = {
  'block_links.ref_id': (refId, kind) => ledger.addBlock('Work', '09:00', '10:00', { links: [{ kind, refId }] }),
  'blocks.category_id': (id) => ledger.addBlock(id, '09:00', '10:00'),
  'budgets.scope_id': (scopeId, scopeType) => ledger.addRow('budgets', { ...BUDGET, scopeType, scopeId }),
  'categories.parent_id': (parentId) => category('Child', { parentId }),
  'item_tallies.item_id': (itemId) => ledger.addRow('item_tallies', { itemId, date: TODAY, uses: 2 }),
  'items.predecessor_id': (predecessorId) => item('Next', { predecessorId }),
  'money_entries.item_id': (itemId) => ledger.addRow('money_entries', { ...UPKEEP, itemId }),
  'photos.item_id': (itemId) => ledger.addRow('photos', { itemId, path: 'photos/a.jpg', width: 4, height: 3 }),
  'tags.parent_id': (parentId) => ledger.addNamed('tag', 'child', { parentId }),
  'todos.category_id': (categoryId) => ledger.addRow('todos', { title: 'Call', categoryId }),
  'upkeep_plans.item_id': (itemId) => ledger.addRow('upkeep_plans', { ...PLAN, itemId }),
  'usual_links.category_id': async (categoryId) => ledger.addRow('usual_links', { categoryId, tagId: await tag('a') }),
  'usual_links.item_id': usualLink,
  'usual_links.person_id': usualLink,
  'usual_links.place_id': usualLink,
  'usual_links.tag_id': usualLink,
};

test.each(Object.keys(TABLE_OF))('all that names a %s follows it', async (kind) => {
  const make = async (name) => (kind === 'category' ? category(name) : (await ledger.addNamed(kind, name)).refId);
  const [goneId, keptId] = [await make('Gone'), await make('Kept')];
  const references = await env.db.read((sql) => selectReferences(sql, kind));
  const names = references.map((reference) => `${reference.table}.${reference.column}`);
  expect(Object.keys(REFERRERS)).toEqual(expect.arrayContaining(names));
  for (const name of names) await REFERRERS[name](goneId, kind);
  await merge(kind, goneId, keptId);
  for (const name of names)
    expect([name, column(`SELECT count(*) FROM ${name.split('.')[0]} WHERE ${name} = '${keptId}'`)]).toEqual([
      name,
      [1],
    ]);
  expect(JSON.stringify(dumpTables(ledger.handle))).not.toContain(goneId);
});

test('a column that names a record without a foreign key is known to merging', async () => {
  const undeclared = (await env.db.read(selectRecordTables)).flatMap(({ name, columns }) => {
    const declared = column(`SELECT "from" FROM pragma_foreign_key_list('${name}')`);
    return columns
      .filter((each) => /_ids?(_json)?$/.test(each) && !declared.includes(each))
      .map((each) => `${name}.${each}`);
  });
  expect(undeclared.sort()).toEqual(['block_links.ref_id', 'budgets.scope_id']);
});

describe.each(['person', 'place'])('a %s', (kind) => {
  const store = async (name, note = '') => ({ kind, refId: (await saveNamed(env, kind, { name, note })).id });

  test('renamed to a taken name is offered its twin, and a block with both has it once', async () => {
    const [sma, sam] = [await store('Sma', 'Old note'), await store('Sam', 'From school')];
    await ledger.addBlock('Work', '09:00', '10:00', { links: [sma, sam] });
    await ledger.addBlock('Work', '10:00', null, { links: [sma] });
    await ledger.addRow('usual_links', {
      categoryId: ledger.category.Work,
      [`${kind}Id`]: sam.refId,
      isDeclined: true,
    });
    await usualLink(sma.refId, kind);
    const draft = { id: sma.refId, name: ' sam', note: 'Just typed ' };
    const keptId = await twinOf(saveNamed(env, kind, draft));
    expect(await loadMergeOffer(env, { kind, goneId: sma.refId, keptId })).toMatchObject({
      gone: { name: 'Sma', blocks: 2 },
      kept: { name: 'Sam', blocks: 1 },
    });
    await merge(kind, sma.refId, keptId, draft);
    expect((await ledger.blocks()).map(({ links }) => links)).toEqual([[sam], [sam]]);
    expect(rows(`SELECT name, note FROM ${TABLE_OF[kind]}`)).toEqual([['Sam', 'From school\n\nJust typed']]);
    expect(column('SELECT is_declined FROM usual_links')).toEqual([0]);
  });

  test('is not merged with itself, with one that is gone, or past the limit of a note', async () => {
    const [a, b] = [await store('A', 'a'.repeat(3000)), await store('B', 'b'.repeat(3000))];
    await expect(merge(kind, a.refId, a.refId)).rejects.toMatchObject(refusal('errors.ownAncestor'));
    await expect(merge(kind, a.refId, 'gone')).rejects.toMatchObject(refusal('errors.gone'));
    await expect(merge(kind, a.refId, b.refId)).rejects.toMatchObject(refusal('merging.notesTooLong'));
  });
});

describe('tags', () => {
  const paths = () => column('SELECT path FROM tags ORDER BY path');
  const idOf = (path) => column(`SELECT id FROM tags WHERE path = '${path}'`)[0];

  test('children follow, and those of the same name merge', async () => {
    const links = [await tag('wrok/Clients/acme'), await tag('work/clients/acme')].map((refId) => ({
      kind: 'tag',
      refId,
    }));
    await tag('wrok/Clients/zeta/old');
    await ledger.addBlock('Work', '09:00', '10:00', { links });
    await merge('tag', idOf('wrok'), await twinOf(saveTag(env, { id: idOf('wrok'), name: 'work', parentId: null })));
    expect(paths()).toEqual([
      'work',
      'work/clients',
      'work/clients/acme',
      'work/clients/zeta',
      'work/clients/zeta/old',
    ]);
    expect(await ledger.blocks()).toMatchObject([{ links: [links[1]] }]);
  });

  test('one merges into its own parent, even with a child of its own name', async () => {
    await tag('a/b/b/c');
    await merge('tag', idOf('a/b'), idOf('a'));
    expect(paths()).toEqual(['a', 'a/b', 'a/b/c']);
  });

  test('none merges into its own descendant, or to where a path is too deep', async () => {
    const deepest = await tag('1/2/3/4/5/6/7/8/9/10');
    await tag('a/b');
    await expect(merge('tag', idOf('1'), deepest)).rejects.toMatchObject(refusal('errors.ownAncestor'));
    await expect(merge('tag', idOf('a'), deepest)).rejects.toMatchObject(refusal('link.errors.tooDeep'));
  });
});

describe('categories', () => {
  test('an archived twin comes back with the pin, and a block keeps its todo', async () => {
    const keptId = await category('Study');
    for (const name of ['Maths', 'Latin']) await category(name, { parentId: keptId });
    await archiveCategory(env, keptId);
    const goneId = await category('Stduy', { isPinned: true });
    const todoId = await ledger.addRow('todos', { title: 'Sums' });
    await ledger.addBlock(await category('maths', { parentId: goneId }), '09:00', '10:00', { todoId });
    const draft = {
      id: goneId,
      name: 'study',
      isPinned: true,
      links: [{ kind: 'place', refId: null, name: 'Library' }],
    };
    await merge('category', goneId, await twinOf(saveCategory(env, draft)), draft);

    const family = (await loadCategories(env)).filter(({ title }) => title.startsWith('St'));
    expect(family).toMatchObject([
      { title: 'Study', isArchived: false, pinPlace: 0 },
      { title: 'Study / Maths', isArchived: false },
      { title: 'Study / Latin', isArchived: true },
    ]);
    expect(await ledger.blocks()).toMatchObject([{ categoryId: family[1].id, todoId }]);
    expect(column('SELECT category_id FROM usual_links')).toEqual([keptId]);
  });

  test('of two pins and two equal usual links, one stays', async () => {
    const fields = { isPinned: true, links: [{ kind: 'place', refId: null, name: 'Gym' }] };
    const [goneId, keptId] = [await category('A', fields), await category('B', fields)];
    await merge('category', goneId, keptId);
    expect(rows('SELECT name, pin_place FROM categories WHERE pin_place NOT NULL')).toEqual([['B', 1]]);
    expect(column('SELECT category_id FROM usual_links')).toEqual([keptId]);
  });
});

describe('items', () => {
  const SOLD = { status: 'retired', retiredOn: '2026-03-14', retireReason: 'sold', resaleMinor: 15000 };

  async function withEveryFact() {
    const { entries } = await ledger.addBlock('Chores', '09:00', '10:00', { entries: [{ amountMinor: 69900 }] });
    return {
      note: 'Blue',
      kind: 'sport',
      currency: 'USD',
      priceMinor: 69900,
      purchasedOn: '2024-03-15',
      purchaseEntryId: entries[0].id,
      predecessorId: await item('Old bike'),
      lifespanMonths: 60,
      warrantyMonths: 24,
      warrantyEndsOn: null,
      earlierUseSec: 7200,
      earlierUses: 3,
      leadingRate: 'perUse',
      dismissedOn: null,
      createdSec: 1,
      ...SOLD,
    };
  }

  test('every column that one lacks comes from the other', async () => {
    const facts = await withEveryFact();
    const keptId = await item('Bike', { status: 'retired', retiredOn: SOLD.retiredOn, retireReason: 'sold' });
    await merge('item', await item('Bicycle', facts), keptId);
    expect(await itemWith(keptId)).toEqual({ id: keptId, name: 'Bike', nameKey: 'bike', searchKey: 'bike', ...facts });
  });

  test('where both know a fact, the other is told beforehand and kept in the note', async () => {
    const goneId = await item('Bicycle', await withEveryFact());
    const own = {
      priceMinor: 65000,
      lifespanMonths: 12,
      warrantyEndsOn: '2027-01-01',
      earlierUseSec: 60,
      earlierUses: 1,
    };
    const predecessorId = await item('Scooter');
    const keptId = await item('Bike', {
      ...own,
      note: 'Red',
      kind: 'bicycle',
      purchasedOn: '2025-01-01',
      predecessorId,
    });
    const { setAside } = await loadMergeOffer(env, { kind: 'item', goneId, keptId }, formatIn());
    expect(setAside).toEqual([
      'Price: US$699.00',
      'Resale: US$150.00',
      'Bought: 1 Jan 2025',
      'Warranty: 24 months',
      'Expected life: 60 months',
      'Earlier hours: 2',
      'Earlier uses: 3',
      'Kind: Sport',
      'Replaced: Old bike',
      'Retired: 14 Mar 2026, Sold',
    ]);
    await merge('item', goneId, keptId);
    expect(await itemWith(keptId)).toMatchObject({
      ...own,
      currency: 'EUR',
      purchasedOn: '2024-03-15',
      status: 'active',
      resaleMinor: null,
      note: `Red\n\nBlue\n\nAlso recorded before the merge with “Bicycle”:\n${setAside.join('\n')}`,
    });
  });

  test('a day’s tallies add up, an equal plan stays once, and neither has replaced itself', async () => {
    const goneId = await item('Bike');
    const keptId = await item('Bike', { predecessorId: goneId });
    for (const itemId of [goneId, keptId]) await ledger.addRow('item_tallies', { itemId, date: TODAY, uses: 2 });
    await ledger.addRow('upkeep_plans', { ...PLAN, itemId: goneId });
    await ledger.addRow('upkeep_plans', { ...PLAN, itemId: goneId, everyMonths: 1 });
    await ledger.addRow('upkeep_plans', { ...PLAN, itemId: keptId, label: 'oil', doneOn: '2026-01-01', doneSec: 1 });
    await merge('item', goneId, keptId);
    expect(column('SELECT uses FROM item_tallies')).toEqual([4]);
    expect(rows('SELECT every_months, done_on FROM upkeep_plans ORDER BY 1')).toEqual([
      [1, TODAY],
      [6, TODAY],
    ]);
    expect(await itemWith(keptId)).toMatchObject({ predecessorId: null, note: '' });
  });

  test.each([true, false])(
    'what bought one and kept up the other is never both (in a block: %s)',
    async (isInBlock) => {
      const goneId = await item('Bike');
      const { id: blockId } = await ledger.addBlock('Chores', '09:00', '10:00');
      const entryId = await ledger.addRow('money_entries', {
        ...UPKEEP,
        itemId: goneId,
        blockId: isInBlock ? blockId : null,
      });
      const keptId = await item('Bike', { priceMinor: 900, purchaseEntryId: entryId });
      await merge('item', goneId, keptId);
      expect(column('SELECT item_id FROM money_entries')).toEqual([isInBlock ? null : keptId]);
      expect((await itemWith(keptId)).purchaseEntryId).toBe(isInBlock ? entryId : null);
    },
  );
});
