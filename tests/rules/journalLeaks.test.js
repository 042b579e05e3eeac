// These read the database file's own bytes, as someone with a copy of it could.
import { copyFileSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { chanceFor } from '../../bench/life/chance';
import { DAY_SEC } from '../../src/domain/dates';
import { saveDiaryText } from '../../src/services/diary';
import { deleteListing } from '../../src/services/directory';
import { openEnvironment } from '../../src/services/environment';
import { deleteExpiredSteps, deleteHistory, deleteRemnants, undoSteps } from '../../src/services/history';
import { deleteBlock, startBlock } from '../../src/services/ledgerEdits';
import { openDraft, typedName } from '../support/blockDraft';
import { formatIn } from '../support/format';
import { TODAY, ZONE, createLedger, refusal, restartLedger } from '../support/ledger';
import { openSqliteHandle } from '../support/sqliteHandle';

let directory, file;
beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'ledger-leak-'));
  file = join(directory, 'ledger.db');
});
afterEach(() => rmSync(directory, { recursive: true }));

const secretsInFile = () => [...new Set(readFileSync(file, 'latin1').match(/secret\w\d+x/g))].sort();

async function createFileLedger() {
  const ledger = await createLedger({ file });
  // Waiting for the disk changes no byte.
  ledger.handle.raw.pragma('synchronous = OFF');
  return ledger;
}

async function expire({ env, time }) {
  time.nowSec += 7 * DAY_SEC + 1;
  await deleteExpiredSteps(env);
  await deleteRemnants(env);
}

describe.each([
  ['its step expires', expire],
  ['History is cleared', ({ env }) => deleteHistory(env)],
])('once %s', (_, forget) => {
  test('a deleted note and name are gone, from the Diary’s page too', async () => {
    const ledger = await createFileLedger();
    const block = await ledger.addBlock('Work', '09:00', '10:00');
    const { save } = await openDraft(ledger, block);
    const { after } = await save({ note: 'secretn1x '.repeat(490), links: [typedName('person', 'secretp1x')] });
    await saveDiaryText(ledger.env, TODAY, formatIn());
    await deleteBlock(ledger.env, { blockId: block.id });
    await deleteListing(ledger.env, 'person', after[0].links[0].refId);
    expect(secretsInFile()).toEqual(['secretn1x', 'secretp1x']);
    await forget(ledger);
    expect(secretsInFile()).toEqual([]);
  });

  // SQLite leaves copies in the unused middle of the pages that it rearranges, even with secure_delete.
  test.each(['deleted', 'rewritten', 'undone'])('short notes among many that were %s are gone', async (way) => {
    const chance = chanceFor('leak', 1);
    const ledger = await createFileLedger();
    const blocks = [];
    for (let index = 0; index < 200; index++) {
      const span = { startSec: index * 60, endSec: index * 60 + 60 };
      blocks.push({ ...(await ledger.addBlock('Work', '09:00', '10:00', span)), order: chance.next() });
    }
    blocks.sort((a, b) => a.order - b.order);
    const write = async (block, note) => (await openDraft(ledger, block)).save({ note });
    const steps = [];
    for (const [index, block] of blocks.entries()) {
      steps.push(await write(block, `secretn${index}x${' so on'.repeat(chance.between(0, 30))}`));
    }

    if (way === 'undone') await undoSteps(ledger.env, steps[100].stepId);
    for (const block of way === 'undone' ? [] : blocks.slice(100)) {
      await (way === 'deleted' ? deleteBlock(ledger.env, { blockId: block.id }) : write(block, 'Nothing'));
    }
    await startBlock(ledger.env, { categoryId: ledger.category.Rest });
    await restartLedger(ledger);
    await forget(ledger);
    expect(secretsInFile()).toEqual(Array.from({ length: 100 }, (_, index) => `secretn${index}x`).sort());
  });
});

test('the file is rewritten only for steps that took text away, and again after a failure', async () => {
  const ledger = await createFileLedger();
  const { env, handle, category, time } = ledger;
  let rewrites = 0;
  handle.beforeStatement = (text) => {
    if (text === 'VACUUM' && ++rewrites === 1) throw new Error('database or disk is full');
  };
  const { after } = await startBlock(env, { categoryId: category.Work });
  for (const note of ['One', 'One more']) await (await openDraft(ledger, after[0])).save({ note });
  time.nowSec += 60;
  await startBlock(env, { categoryId: category.Rest });
  await expire(ledger);
  await deleteBlock(env, { blockId: after[0].id });
  await deleteRemnants(env);
  expect(rewrites).toBe(0);

  await expect(expire(ledger)).rejects.toMatchObject(refusal('errors.storageFull'));
  await deleteRemnants(env);
  await deleteRemnants(env);
  expect(rewrites).toBe(2);
});

test('what version 1 left in its stored pages and its free pages is gone after the upgrade', async () => {
  copyFileSync('tests/fixtures/version-1/ledger.db', file);
  const old = openSqliteHandle(file).raw;
  old.pragma('secure_delete = OFF');
  const addPage = old.prepare("INSERT INTO diary_pages VALUES (date('2001-01-01', ? || ' days'), ?, 1, ?)");
  for (let day = 0; day < 200; day++) addPage.run(`${day}`, 'secretg1x '.repeat(1 + day * 3), day % 2 ? 'Mine' : '');
  old.prepare("INSERT INTO people VALUES ('p', 'P', 'p', 'p', ?)").run('secretf1x '.repeat(5000));
  old.exec("DELETE FROM people WHERE id = 'p'").close();
  expect(secretsInFile()).toEqual(['secretf1x', 'secretg1x']);

  const handle = openSqliteHandle(file);
  const env = await openEnvironment(handle, { clock: { nowSec: () => 0, zone: () => ZONE } });
  expect(handle.raw.prepare("SELECT count(*) FROM diary_pages WHERE addendum = 'Mine'").pluck().get()).toBe(100);
  await env.db.close();
  expect(secretsInFile()).toEqual([]);
});
