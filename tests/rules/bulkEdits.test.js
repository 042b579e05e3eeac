import { chanceFor } from '../../bench/life/chance';
import { applyChange } from '../../src/db/changes';
import { selectUsualLinks } from '../../src/db/usualLinks';
import { reviseBlock } from '../../src/domain/block';
import { addDays } from '../../src/domain/dates';
import { idsOf } from '../../src/domain/ids';
import * as bulk from '../../src/services/bulkEdits';
import { momentOf } from '../../src/services/environment';
import { redoSteps, undoSteps, writeStep } from '../../src/services/history';
import { createLedger, dumpTables, refusal } from '../support/ledger';
import { addReferences } from '../support/ledgerDetails';
import { FIRST_DATE, createRandomLedger } from '../support/randomBlocks';

const ALL = { filter: {}, isAll: true, ids: [] };

/** Each bulk change, and what the same edit does to a single block. */
function randomChanges(chance, { env, categoryIds, links }) {
  const [categoryId, link] = [chance.pick(categoryIds), chance.pick(links)];
  const others = (block) => block.links.filter(({ refId }) => refId !== link.refId);
  const isLinked = (block) => others(block).length < block.links.length;
  return [
    {
      inBulk: (selection) => bulk.changeCategories(env, selection, categoryId),
      singly: (moment, block) => (block.categoryId === categoryId ? block : reviseBlock(moment, block, { categoryId })),
    },
    {
      inBulk: (selection) => bulk.changeLinks(env, selection, link, { isLinked: true, isConfirmed: true }),
      singly: (_, block) => (isLinked(block) ? block : { ...block, links: [...block.links, link] }),
    },
    {
      inBulk: (selection) => bulk.changeLinks(env, selection, link, { isLinked: false }),
      singly: (_, block) => (isLinked(block) ? { ...block, links: others(block) } : block),
    },
    { inBulk: (selection) => bulk.deleteBlocks(env, selection), singly: () => [] },
  ];
}

test.each([1, 2, 3, 4, 5, 6])('seed %i: a bulk change is its single edits, as one step', async (seed) => {
  const chance = chanceFor('bulk edits', seed);
  const ledger = await createRandomLedger(chance, 80);
  const { env, handle } = ledger;
  handle.raw.prepare('UPDATE items SET purchased_on = ?').run(addDays(FIRST_DATE, 8));
  for (const categoryId of ledger.categoryIds) {
    for (const { kind, refId } of ledger.links.filter(() => chance.happens(0.5)))
      await ledger.addRow('usual_links', { categoryId, [`${kind}Id`]: refId, isDeclined: chance.happens(0.2) });
  }

  for (const { inBulk, singly } of randomChanges(chance, ledger)) {
    const blocks = await ledger.blocks();
    const ids = idsOf(blocks.filter(() => chance.happens(0.4)));
    const selection = { filter: { hasMoney: chance.happens(0.5) }, isAll: chance.happens(0.5), ids };
    const isListed = (block) => !selection.filter.hasMoney || block.entries.length > 0;
    const before = blocks.filter((block) =>
      selection.isAll ? isListed(block) && !ids.includes(block.id) : ids.includes(block.id),
    );
    const first = dumpTables(handle);

    let changed;
    const oneByOne = await writeStep(env, async (sql) => {
      const moment = { ...momentOf(env), usualLinks: await selectUsualLinks(sql) };
      const after = before.flatMap((block) => singly(moment, block));
      changed = before.filter((block) => !after.includes(block));
      await applyChange(sql, { before, after });
      return { kind: 'edit', about: {} };
    });
    const expected = dumpTables(handle);
    await undoSteps(env, oneByOne.stepId);

    const { stepId, about } = await inBulk(selection);
    expect(dumpTables(handle)).toEqual(expected);
    expect(about.count).toBe(changed.length);
    await undoSteps(env, stepId);
    expect(dumpTables(handle)).toEqual(first);
    await redoSteps(env, stepId);
    expect(dumpTables(handle)).toEqual(expected);
  }
});

test('what a change would do is told beforehand', async () => {
  const ledger = await createLedger();
  const { env, category } = ledger;
  const { everything, sam, office } = await addReferences(ledger);
  const home = await ledger.addNamed('place', 'Home');
  await ledger.addRow('usual_links', { categoryId: category.Work, placeId: office.refId });
  await ledger.addRow('usual_links', { categoryId: category.Rest, placeId: home.refId });
  await ledger.addBlock('Work', '09:00', '10:00', everything());
  await ledger.addBlock('Rest', '10:00', '11:00', { links: [sam] });
  expect(await bulk.loadCategoryEffects(env, ALL, category.Rest)).toEqual({
    count: 1,
    added: ['Home'],
    removed: ['Office'],
    todos: 1,
  });
  expect((await bulk.loadSelectedLinks(env, ALL)).map(({ name, count }) => `${name} ${count}`)).toEqual([
    'Sam 2',
    'Bike 1',
    'Office 1',
    'work 1',
  ]);
  expect(await bulk.loadSelectedDetails(env, ALL)).toEqual({
    blocks: 2,
    notes: 1,
    entries: 1,
    upkeep: 1,
    photos: 1,
    metrics: 1,
  });
});

test('a new name is made in the same step, a change to nothing is no step, and what is gone is refused', async () => {
  const ledger = await createLedger();
  const { env, handle } = ledger;
  await ledger.addBlock('Work', '09:00', null);
  const first = dumpTables(handle);
  const add = (selection, choice) => bulk.changeLinks(env, selection, choice, { isLinked: true });
  const typed = { kind: 'tag', refId: null, name: 'trips/2026' };
  const step = await add(ALL, typed);
  expect(step.about).toEqual({ count: 1, name: 'trips/2026' });
  expect((await add(ALL, typed)).stepId).toBeNull();
  await undoSteps(env, step.stepId);
  await expect(add({ isAll: false, ids: ['gone'] }, typed)).rejects.toMatchObject(refusal('errors.gone'));
  await expect(add(ALL, { kind: 'person', refId: 'gone' })).rejects.toMatchObject(refusal('errors.gone'));
  await expect(bulk.changeCategories(env, ALL, 'gone')).rejects.toMatchObject(refusal('errors.gone'));
  expect(dumpTables(handle)).toEqual(first);
});

test('an item goes into blocks from before its purchase only once that is confirmed', async () => {
  const ledger = await createLedger();
  const bike = await ledger.addNamed('item', 'Bike', { purchasedOn: '2026-06-10' });
  await ledger.addBlock('Commute', '2026-06-09 08:00', '2026-06-09 09:00');
  const add = (isConfirmed) => bulk.changeLinks(ledger.env, ALL, bike, { isLinked: true, isConfirmed });
  await expect(add(false)).rejects.toMatchObject(refusal('item.conflicts.useBefore'));
  expect(await ledger.blocks()).toMatchObject([{ links: [] }]);
  await add(true);
  expect(await ledger.blocks()).toMatchObject([{ links: [bike] }]);
});
