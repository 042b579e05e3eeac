import { copyFileSync, mkdtempSync, readFileSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { screen } from 'expo-router/testing-library';
import { hashPhotos, seedForBackup, writePhoto } from '../support/backupLedger';
import { Paths } from '../support/fileSystem';
import { dumpTables } from '../support/ledger';
import { launchApp, tap, typeInto, wait } from '../support/phoneApp';
import { databasePath, phone } from '../support/phoneDevice';

const FIXTURE = 'tests/fixtures/version-1/backup.zip';

const SEEDED = /^2 blocks, 2 photos, 1 item\s10 Jun 2026$/;

let elsewhere;
beforeEach(() => (elsewhere = mkdtempSync(join(tmpdir(), 'ledger-elsewhere-'))));
afterEach(() => rmSync(elsewhere, { recursive: true }));

const seed = (ledger) => seedForBackup(ledger, Paths.document.path);
const contents = (handle = phone.database) => ({ rows: dumpTables(handle), photos: hashPhotos(Paths.document.path) });
const fileNames = () =>
  readdirSync(phone.directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => entry.name)
    .sort();

/** Resolves to a copy of the shared file, under another name. */
async function backUp(control = /^Back up/) {
  await tap(control);
  await tap('Save the file');
  await wait();
  await tap('I have saved it');
  const copy = join(elsewhere, 'renamed.bin');
  copyFileSync(phone.shared.at(-1).path, copy);
  return copy;
}

async function choose(file) {
  phone.documents = file && [file];
  await tap('Restore from a backup');
  await wait();
}

test('back up, Delete all data and restore give equal rows and equal photos', async () => {
  await launchApp({ url: '/settings', seed });
  const file = await backUp('Back up, No backup yet');
  expect(screen.getByText('Last backup: 10 Jun 2026')).toBeOnTheScreen();
  const before = contents();
  writePhoto(Paths.cache.path, 'ImagePicker/left.jpg', 'left');
  writePhoto(Paths.cache.path, 'ImageManipulator/left.jpg', 'left');
  writePhoto(Paths.document.path, 'picking-for.json', '{}');
  phone.keychain.set('app-lock', '{}');

  await tap('Delete all data');
  await wait();
  await typeInto('Type DELETE to confirm', 'delet');
  await tap('Delete everything');
  expect(screen.getByText('Type DELETE to go ahead.')).toBeOnTheScreen();
  expect(contents()).toEqual(before);
  await typeInto('Type DELETE to confirm', ' delete ');
  await tap('Delete everything');
  expect(await screen.findByRole('button', { name: 'Start' })).toBeOnTheScreen();
  expect(fileNames()).toEqual(['ledger-b.db', 'second-in-use']);
  expect(contents().rows.profile).toEqual([]);
  expect(phone.keychain.size).toBe(0);

  await choose(file);
  expect(await screen.findByText(SEEDED)).toBeOnTheScreen();
  expect(screen.getByText(/^1 money entry, 3 metric values, 1 person, /)).toBeOnTheScreen();
  await tap('Restore');
  expect(await screen.findByRole('button', { name: /^Work, 09:00 to 10:00/ })).toBeOnTheScreen();
  expect(contents()).toEqual(before);
  expect(fileNames()).toEqual(['ledger.db', 'one.jpg', 'two.jpg']);
});

test('restoring in Settings changes nothing until it is confirmed, and then drops the undo steps', async () => {
  await launchApp({ seed });
  await tap('Stop');
  await tap('Settings');
  // For the day's safety copy.
  await wait(2000);
  const [present, before, names] = [phone.database, contents(), fileNames()];
  await choose(null);
  await choose('tests/support/pictures/blue.png');
  expect(await screen.findByText(/^This is not a Time Ledger backup/)).toBeOnTheScreen();
  await tap('OK');
  phone.freeBytes = 100;
  await choose(FIXTURE);
  expect(await screen.findByText(/^There is not enough room/)).toBeOnTheScreen();
  await tap('OK');
  phone.freeBytes = Infinity;
  await choose(FIXTURE);
  expect(await screen.findByText(SEEDED)).toBeOnTheScreen();
  await tap('Cancel');
  expect([contents(present), fileNames()]).toEqual([before, names]);

  await choose(FIXTURE);
  await tap('Replace my ledger');
  expect(await screen.findByRole('tab', { name: 'Ledger', selected: true })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Undo/, disabled: false })).toBeNull();
  const restored = contents();
  expect(restored.rows.profile[0]).toContain('Alex');
  await wait(20_000);
  expect(contents()).toEqual(restored);
});

test('a database that will not open can be restored over', async () => {
  writeFileSync(databasePath(), 'this is not a database '.repeat(400));
  await launchApp();
  await choose(FIXTURE);
  expect(await screen.findByText('The ledger that will not open')).toBeOnTheScreen();
  await tap('Replace my ledger');
  expect(await screen.findByText('Backup restored')).toBeOnTheScreen();
  expect(screen.getAllByRole('tab')).toHaveLength(5);
});

test('a restore counts all that would go, and offers the rest of a backup with a damaged photo', async () => {
  await launchApp({ url: '/settings', seed });
  const file = await backUp();
  const bytes = readFileSync(file);
  bytes[bytes.indexOf('photos/one.jpg') + 1000] ^= 1;
  writeFileSync(file, bytes);
  rmSync(join(Paths.document.path, 'photos'), { recursive: true });
  phone.database.raw.exec(`DELETE FROM blocks; DELETE FROM items; DELETE FROM people; DELETE FROM places;
    DELETE FROM tags; DELETE FROM metric_defs; INSERT INTO diary_pages VALUES ('2026-06-01', 'Words');
    INSERT INTO reflections (id, template_name, date, prompts_json, answers_json) VALUES ('r', 'KISS', '2026-06-01', '[]', '[]')`);
  await choose(file);
  expect(screen.getByText(/^1 diary addendum, 1 reflection, \d+ categories$/)).toBeOnTheScreen();
  expect(screen.getByText(/^One photo in this backup is damaged or missing/)).toBeOnTheScreen();
  expect(screen.getByText('Work · 10 Jun 2026 09:00')).toBeOnTheScreen();
  await tap('Replace my ledger with the rest');
  expect(await screen.findByText('Backup restored')).toBeOnTheScreen();
  expect([contents().rows.blocks.length, Object.keys(contents().photos)]).toEqual([2, ['photos/two.jpg']]);
});
