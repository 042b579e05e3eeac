import { HOUR_SEC } from '../../src/domain/dates';
import { visibleTags } from '../../src/domain/tagTree';
import * as directory from '../../src/services/directory';
import { loadWritings } from '../../src/services/writings';
import { createLedger, dumpTables, refusal } from '../support/ledger';

let ledger, env;
beforeEach(async () => {
  ledger = await createLedger();
  env = ledger.env;
});

const tag = async (path) => ({ kind: 'tag', refId: (await directory.saveTagPath(env, path)).id });
const idOf = async (path) => (await directory.loadTagTree(env)).find(({ name }) => name === path).id;
const paths = () => ledger.handle.raw.prepare('SELECT path FROM tags ORDER BY path').pluck().all();
const refusedAt = (field, code) => refusal(code, { field });

describe.each(['person', 'place'])('a %s', (kind) => {
  const store = async (name, more) => (await directory.saveNamed(env, kind, { name, note: '', ...more })).id;

  test('counts touching blocks once', async () => {
    const links = [{ kind, refId: await store('Sam') }];
    await ledger.addBlock('Work', '09:00', '10:00', { links });
    await ledger.addBlock('Lunch', '10:00', '11:00', { links });
    await ledger.addBlock('Work', '11:00:01', '12:00:01', { links });
    const { usage } = await directory.loadListing(env, kind, links[0].refId);
    expect(usage).toMatchObject({ runs: 2, blocks: 3, endedSec: 3 * HOUR_SEC });
  });

  test('needs a name of its own, and can change its case and note', async () => {
    const id = await store('Sam');
    await expect(store(' ＳAM ')).rejects.toMatchObject(refusedAt('name', 'errors.nameTaken'));
    await expect(store('  ')).rejects.toMatchObject(refusedAt('name', 'errors.nameRequired'));
    await expect(store('Mia', { note: 'x'.repeat(5001) })).rejects.toMatchObject(refusedAt('note', 'errors.tooLong'));
    await store('SAM', { id, note: "O'Neil" });
    expect(await directory.loadListing(env, kind, id)).toMatchObject({ name: 'SAM', note: "O'Neil" });
  });

  test('leaves its blocks when deleted', async () => {
    const id = await store('Sam');
    const block = await ledger.addBlock('Work', '09:00', '10:00', { links: [{ kind, refId: id }] });
    await directory.deleteListing(env, kind, id);
    expect(await ledger.blocks()).toEqual([{ ...block, links: [] }]);
    expect(await directory.loadListing(env, kind, id)).toBeNull();
    await expect(store('Sam', { id })).rejects.toMatchObject(refusal('errors.gone'));
  });

  test('is listed once, from A to Z, across pages', async () => {
    const names = Array.from({ length: 21 }, (_, index) => [`Cafe ${index + 10}`, `Café ${index + 10}`]).flat();
    for (const name of ['Zoë', ...names, 'ada']) await store(name);
    async function listed(cursor) {
      const page = await directory.loadNamePage(env, kind, 'name', cursor);
      return [...page.rows.map(({ name }) => name), ...(page.next ? await listed(page.next) : [])];
    }
    expect(await listed()).toEqual(['ada', ...names, 'Zoë']);
  });
});

describe('tags', () => {
  test('a path creates what is missing, and one that exists or is empty is refused', async () => {
    await tag('work/clients');
    await tag('#Work / clients / acme/');
    expect(paths()).toEqual(['work', 'work/clients', 'work/clients/acme']);
    await expect(tag('WORK/Clients')).rejects.toMatchObject(refusedAt('name', 'errors.nameTaken'));
    await expect(tag(' / ')).rejects.toMatchObject(refusedAt('name', 'errors.nameRequired'));
  });

  test('renaming and moving carry descendants', async () => {
    for (const path of ['work/clients/acme', 'workout', 'old']) await tag(path);
    await directory.saveTag(env, { id: await idOf('work'), name: 'Job', parentId: null });
    await directory.saveTag(env, { id: await idOf('Job/clients'), name: 'buyers', parentId: await idOf('old') });
    expect(paths()).toEqual(['Job', 'old', 'old/buyers', 'old/buyers/acme', 'workout']);
    expect((await loadWritings(env, 'old')).map(({ name }) => name)).toEqual(['old', 'old/buyers', 'old/buyers/acme']);
  });

  test.each([
    ['a', 'a', 'parentId', 'errors.ownAncestor'],
    ['a', 'a/b', 'parentId', 'errors.ownAncestor'],
    ['Y', 'x', 'name', 'errors.nameTaken'],
    ['p/q', 'x', 'name', 'directory.errors.slashInName'],
    ['a', '1/2/3/4/5/6/7/8/9', 'parentId', 'link.errors.tooDeep'],
  ])('a tag cannot become %s inside %s', async (name, parent, field, code) => {
    for (const path of ['a/b', 'x/y', '1/2/3/4/5/6/7/8/9']) await tag(path);
    const before = dumpTables(ledger.handle);
    const draft = { id: await idOf('a'), name, parentId: await idOf(parent) };
    await expect(directory.saveTag(env, draft)).rejects.toMatchObject(refusedAt(field, code));
    expect(dumpTables(ledger.handle)).toEqual(before);
  });

  test('deleting one takes its descendants and their budgets, and nothing else', async () => {
    const links = [await tag('work/a'), await tag('work/b'), await tag('workout')];
    await ledger.addBlock('Work', '09:00', '10:00', { links });
    const budget = { kind: 'time', scopeType: 'tag', period: 'week', limitValue: 60 };
    await ledger.addRow('budgets', { ...budget, name: 'Clients', scopeId: links[0].refId });
    await ledger.addRow('budgets', { ...budget, name: 'Gym', scopeId: links[2].refId });
    const id = await idOf('work');
    expect(await directory.loadListing(env, 'tag', id)).toMatchObject({
      usage: { blocks: 1, endedSec: HOUR_SEC },
      budgets: [{ name: 'Clients' }],
    });
    await directory.deleteListing(env, 'tag', id);
    expect(paths()).toEqual(['workout']);
    expect(ledger.handle.raw.prepare('SELECT name FROM budgets').pluck().all()).toEqual(['Gym']);
    expect(await ledger.blocks()).toMatchObject([{ links: [links[2]] }]);
  });

  test('the tree shows a tag only while all its ancestors are open', async () => {
    for (const path of ['a/b/c', 'a/d', 'e/f']) await tag(path);
    const tags = await directory.loadTagTree(env);
    const shown = async (...open) => visibleTags(tags, await Promise.all(open.map(idOf))).map(({ name }) => name);
    expect(await shown('a/b')).toEqual(['a', 'e']);
    expect(await shown('a')).toEqual(['a', 'a/b', 'a/d', 'e']);
    expect(await shown('a', 'a/b')).toEqual(['a', 'a/b', 'a/b/c', 'a/d', 'e']);
  });
});
