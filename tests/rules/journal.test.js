import { join } from 'node:path';
import { strFromU8 } from 'fflate';
import { inScratch } from '../../bench/harness/ledgers';
import { insertRecords } from '../../src/db/rows';
import { WORKING_TABLES } from '../../src/db/schema';
import { DAY_SEC } from '../../src/domain/dates';
import { createBackup } from '../../src/services/backup/create';
import { loadDiary, saveAddendum, saveDiaryText } from '../../src/services/diary';
import { saveNamed } from '../../src/services/directory';
import * as history from '../../src/services/history';
import { deleteItem } from '../../src/services/items';
import { deleteBlock } from '../../src/services/ledgerEdits';
import { saveOwner } from '../../src/services/profile';
import { unzipFile } from '../support/backupLedger';
import { openDraft, typedName } from '../support/blockDraft';
import { createDiskDevices } from '../support/diskDevices';
import { formatIn } from '../support/format';
import { TODAY, createLedger, dumpTables, refusal } from '../support/ledger';
import { addReferences } from '../support/ledgerDetails';

const { deleteExpiredSteps, loadNextSteps, loadStepPage, redoSteps, undoSteps, writeStep } = history;

let ledger, env;
beforeEach(async () => {
  ledger = await createLedger();
  env = ledger.env;
});

const column = (text) => ledger.handle.raw.prepare(text).pluck().all();
const addPerson = async (name) => (await saveNamed(env, 'person', { name, note: '' })).stepId;
const listed = async () => (await loadStepPage(env)).rows.map((step) => step.about.name + (step.isUndone ? '?' : ''));
const undoLast = async () => undoSteps(env, (await loadNextSteps(env)).toUndo.stepId);

test('rows with different keys are each stored whole', async () => {
  const person = (name, more) => ({ id: name, name, nameKey: name, searchKey: name, ...more });
  const rows = [person('a'), person('b', { note: 'Second' }), { note: 'Third', ...person('c') }];
  await env.db.write((sql) => insertRecords(sql, 'people', [...rows, person('d', { note: undefined })]));
  expect(column("SELECT name || ':' || note FROM people ORDER BY id")).toEqual(['a:', 'b:Second', 'c:Third', 'd:']);
});

describe('Undo', () => {
  test('brings back a deleted item, and then the deleted block that held its upkeep', async () => {
    const { everything, bike } = await addReferences(ledger);
    const block = await ledger.addBlock('Work', '09:00', '10:00', everything());
    await ledger.addRow('photos', { itemId: bike.refId, path: 'photos/bike.jpg', width: 4, height: 3 });
    const before = dumpTables(ledger.handle);
    await deleteBlock(env, { blockId: block.id });
    await deleteItem(env, bike.refId);
    expect(dumpTables(ledger.handle)).toMatchObject({ blocks: [], items: [], money_entries: [], photos: [] });
    await undoLast();
    await undoLast();
    expect(dumpTables(ledger.handle)).toEqual(before);
  });

  test('of a Save removes the names that it made, and no other', async () => {
    await ledger.addNamed('tag', 'work');
    const { save } = await openDraft(ledger, await ledger.addBlock('Work', '09:00', '10:00'));
    const before = dumpTables(ledger.handle);
    await save({ links: ['person', 'place', 'item', 'tag'].map((kind) => typedName(kind, 'work/new')) });
    expect(column('SELECT count(*) FROM block_links')).toEqual([4]);
    await undoLast();
    expect(dumpTables(ledger.handle)).toEqual(before);
  });

  test('brings back a row that an insert replaced', async () => {
    await saveAddendum(env, TODAY, 'First');
    await writeStep(env, async (sql) => {
      await sql.run("INSERT OR REPLACE INTO diary_pages VALUES (:date, 'Second')", { date: TODAY });
      return { kind: 'addendum', about: {} };
    });
    await undoLast();
    expect(column('SELECT addendum FROM diary_pages')).toEqual(['First']);
  });

  test('leaves settings alone, and asked twice takes back one step', async () => {
    await addPerson('Ada');
    const stepId = await addPerson('Bo');
    await saveOwner(env, { currency: 'JPY' });
    await Promise.all([undoSteps(env, stepId), undoSteps(env, stepId)]);
    expect([column('SELECT name FROM people'), column('SELECT currency FROM profile')]).toEqual([['Ada'], ['JPY']]);
  });

  test('can be redone until the next step, and a save that changes nothing is no step', async () => {
    const { id } = await saveNamed(env, 'person', { name: 'Ada', note: '' });
    const stepId = await addPerson('Bo');
    await undoLast();
    expect(await saveNamed(env, 'person', { id, name: 'Ada', note: '' })).toMatchObject({ stepId: null });
    expect(await listed()).toEqual(['Bo?', 'Ada']);
    await addPerson('Cy');
    expect(await listed()).toEqual(['Cy', 'Ada']);
    await expect(redoSteps(env, stepId)).rejects.toMatchObject(refusal('history.errors.expired'));
  });
});

describe('expiry', () => {
  test('comes after seven days, and changes no record', async () => {
    const stepId = await addPerson('Ada');
    ledger.time.nowSec += 1;
    await addPerson('Bo');
    ledger.time.nowSec += 7 * DAY_SEC - 1;
    expect(await deleteExpiredSteps(env)).toBe(0);
    ledger.time.nowSec += 1;
    expect(await deleteExpiredSteps(env)).toBe(1);
    await expect(undoSteps(env, stepId)).rejects.toMatchObject(refusal('history.errors.expired'));
    expect([await listed(), column('SELECT count(*) FROM step_rows')]).toEqual([['Bo'], [1]]);
    expect(column('SELECT name FROM people')).toEqual(['Ada', 'Bo']);
  });

  test.each([
    ['an undone step takes the later ones', [-8, -1, 0], 3, []],
    ['a step from a clock far ahead takes the earlier ones', [0, 365, 0], 0, ['2']],
    ['an undone step from such a clock leaves the earlier ones', [0, 365, 0], 2, ['0']],
  ])('keeps the line unbroken: %s', async (_, days, undoneCount, expected) => {
    const { nowSec } = ledger.time;
    for (const [index, day] of days.entries()) {
      ledger.time.nowSec = nowSec + day * DAY_SEC;
      await addPerson(String(index));
    }
    for (let count = 0; count < undoneCount; count++) await undoLast();
    await deleteExpiredSteps(env);
    expect(await listed()).toEqual(expected);
  });
});

describe('an addendum', () => {
  const LONG = 'A sentence that is well worth keeping.';
  const stored = async () => (await loadDiary(env, TODAY, formatIn())).addendum;

  test.each([
    ['saves of one sitting are one step', [['A'], ['A godo'], ['A good day']], ['']],
    ['a pause begins another', [['A'], ['A day', 601]], ['A', '']],
    ['a large cut begins another', [[LONG], [''], ['Oh']], [LONG, '']],
    ['typing and deleting a word leaves nothing to undo', [['Oh'], ['']], []],
  ])('%s', async (_, saves, undone) => {
    for (const [text, waitSec = 5] of saves) {
      ledger.time.nowSec += waitSec;
      await saveAddendum(env, TODAY, text);
      expect(await stored()).toBe(text);
    }
    for (const text of undone) {
      await undoLast();
      expect(await stored()).toBe(text);
    }
    expect((await loadNextSteps(env)).toUndo).toBeUndefined();
  });

  test('never joins another day’s, or reaches over another step', async () => {
    await saveAddendum(env, '2026-06-09', 'Yesterday');
    await saveAddendum(env, TODAY, 'To');
    await addPerson('Ada');
    await saveAddendum(env, TODAY, 'Today');
    expect(column('SELECT count(*) FROM steps WHERE NOT is_undone')).toEqual([4]);
  });
});

test('steps, drafts and stored pages are in no backup', () =>
  inScratch(async (directory) => {
    ledger = await createLedger({ devices: createDiskDevices(directory) });
    await ledger.addBlock('Work', '09:00', '10:00', { note: 'Public' });
    const block = await ledger.addBlock('Work', '10:00', '11:00', { note: 'Secret' });
    await deleteBlock(ledger.env, { blockId: block.id });
    await saveDiaryText(ledger.env, TODAY, formatIn());
    ledger.handle.raw.exec(`INSERT INTO drafts VALUES ('block', 0, '"Secret"')`);
    ledger.handle.raw.exec(`INSERT INTO folder_files VALUES ('Secret', 'Secret', 1, 1, 1, NULL)`);
    const dump = dumpTables(ledger.handle, { withJournal: true });
    expect(WORKING_TABLES.filter((table) => !dump[table].length)).toEqual([]);

    const [{ path }] = (await createBackup(ledger.env)).parts;
    const entries = Object.entries(unzipFile(join(directory, path)));
    const text = entries.map(([name, bytes]) => name + strFromU8(bytes)).join();
    expect(text).toContain('Public');
    expect(text).not.toMatch(new RegExp(['Secret', 'From 09:00', ...WORKING_TABLES].join('|')));
  }));
