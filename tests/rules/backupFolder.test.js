import fs from 'node:fs';
import { join } from 'node:path';
import fc from 'fast-check';
import { chooseKeptDays } from '../../src/domain/backupFolder';
import { addDays } from '../../src/domain/dates';
import { findSeries, stageFolderRestore } from '../../src/services/backup/fromFolder';
import { stageRestore } from '../../src/services/backup/restore';
import { loadBackupStatus } from '../../src/services/backup/status';
import { openCurrentLedger } from '../../src/services/backup/switching';
import { backUpToFolder, loadFolderStatus } from '../../src/services/backup/toFolder';
import { saveAddendum } from '../../src/services/diary';
import { hashOf, hashPhotos, writePhoto } from '../support/backupLedger';
import { filesIn, newDirectory, setUpBackup, startLedger } from '../support/backupScene';
import { sourceAt } from '../support/diskDevices';
import { openDiskFolder } from '../support/diskFolder';
import { TODAY, ZONE, at, dumpTables, refusal } from '../support/ledger';
import { contentsOf, openDevice } from '../support/restoring';

setUpBackup(() => {});

let root, ledger;
beforeEach(async () => {
  root = newDirectory();
  ledger = await startLedger();
});

const timeOn = (days) => `${addDays(TODAY, days)} 18:00`;
const hashesIn = (directory) =>
  Object.fromEntries(filesIn(directory).map((path) => [path, hashOf(fs.readFileSync(join(directory, path)))]));
const namesInFolder = () => filesIn(root).map((path) => path.replace(/^[^/]+\//, ''));
const pathInFolder = (name) =>
  join(
    root,
    filesIn(root).find((path) => path.endsWith(name)),
  );
const statusOf = ({ env }) => loadFolderStatus({ ...env, folders: { recall: async () => ({ name: 'Backups' }) } });

/** Resolves to the contents that restoring that day must give. */
async function runOn(days, { folder = openDiskFolder(root), ...options } = {}, { env, ...which } = ledger) {
  which.setNow(timeOn(days));
  await backUpToFolder(env, folder, options);
  const rows = dumpTables(which.handle);
  const isNamed = ([path]) => rows.photos.some((row) => row.includes(path));
  return { rows, photos: Object.fromEntries(Object.entries(hashPhotos(which.directory)).filter(isNamed)) };
}

async function addPhoto(name, hour) {
  const path = `photos/${name}.jpg`;
  writePhoto(ledger.directory, path, name.repeat(1001));
  await ledger.addBlock('Work', `0${hour}:00`, `0${hour}:30`, { photos: [{ path }] });
}

function deletePhoto(name) {
  ledger.handle.raw.prepare('DELETE FROM photos WHERE path = ?').run(`photos/${name}.jpg`);
  fs.rmSync(join(ledger.directory, `photos/${name}.jpg`));
}

async function restoreDay(series, day, directory = newDirectory()) {
  const staged = await stageFolderRestore(openDevice(directory), { folder: openDiskFolder(root), series, day });
  await staged.commit();
  return { ...(await contentsOf(directory)), ...(staged.lostPhotos.length && { lost: staged.lostPhotos.length }) };
}

async function restoreNewest(directory) {
  const [series] = await findSeries(openDiskFolder(root));
  return restoreDay(series, series.days[0], directory);
}

test('a day’s run writes the records and only the new photos, and each day restores as it was', async () => {
  const first = await runOn(0);
  await addPhoto('new', 1);
  deletePhoto('one');
  await saveAddendum(ledger.env, TODAY, 'More');
  const changes = [];
  const second = await runOn(1, { folder: openDiskFolder(root, (kind) => changes.push(kind)) });
  expect(changes).toEqual(['create', 'write', 'create', 'write']);
  expect(namesInFolder()).toEqual([
    ...['.nomedia', 'new.jpg', 'one.jpg', 'two.jpg'].map((name) => `photos/${name}`),
    'records-2026-06-10-2-blocks-1.zip',
    'records-2026-06-11-3-blocks-2.zip',
  ]);
  const [series] = await findSeries(openDiskFolder(root));
  expect([await restoreDay(series, series.days[0]), await restoreDay(series, series.days[1])]).toEqual([second, first]);
  expect(await statusOf(ledger)).toMatchObject({ lastDate: '2026-06-11', problem: null });
  expect(await loadBackupStatus(ledger.env)).toMatchObject({ unsavedSinceSec: null, lastBackupSec: at(timeOn(1)) });
});

test('thinning keeps every kept day whole, drops the photos that none holds, and touches no other file', async () => {
  const byDate = { [TODAY]: await runOn(0) };
  const [series] = fs.readdirSync(root);
  const foreign = ['notes.txt', `${series}/records-2020-01-01-5-blocks-1.zip`, `${series}/photos/mine.jpg`];
  for (const path of foreign) writePhoto(root, path, 'not the app’s');
  for (let days = 1; days <= 32; days++) {
    if (days === 1) await addPhoto('brief', 1);
    if (days === 2) deletePhoto('brief');
    if (days === 23) deletePhoto('one');
    byDate[addDays(TODAY, days)] = await runOn(days);
  }
  expect(filesIn(root)).toEqual(expect.arrayContaining(foreign));
  expect(namesInFolder()).not.toContain('photos/brief.jpg');
  const [found] = await findSeries(openDiskFolder(root));
  const days = found.days.filter(({ date }) => byDate[date]);
  expect(days.map(({ date }) => date.slice(5)).join(' ')).toBe(
    '07-12 07-11 07-10 07-09 07-08 07-07 07-06 07-04 06-30 06-27',
  );
  for (const day of days) expect(await restoreDay(found, day)).toEqual(byDate[day.date]);
});

test('whatever the clock did, the last run is kept, and so are seven days', () => {
  const keepsEnough = fc.property(fc.array(fc.integer({ min: -4000, max: 4000 }), { minLength: 1 }), (offsets) => {
    const days = offsets.map((offset, run) => ({ date: addDays(TODAY, offset), run }));
    const kept = chooseKeptDays(days);
    expect(kept[0]).toBe(days.at(-1));
    expect(kept.length).toBeGreaterThanOrEqual(Math.min(7, new Set(offsets).size));
  });
  fc.assert(keepsEnough, { seed: 3 });
});

test('a fresh ledger, and the same one restored on a new phone, leave a lost phone’s backups as they are', async () => {
  const lost = await runOn(0);
  const before = hashesIn(root);
  const [directory, fresh] = [newDirectory(), await startLedger([])];
  await restoreNewest(directory);
  const time = { nowSec: 0 };
  const clock = { nowSec: () => time.nowSec, zone: () => ZONE };
  const { env } = await openCurrentLedger({ ...openDevice(directory), clock });
  for (let days = 0; days < 12; days++) {
    await runOn(days, {}, fresh);
    time.nowSec = at(timeOn(days));
    await backUpToFolder(env, openDiskFolder(root));
  }
  expect(hashesIn(root)).toMatchObject(before);
  const all = await findSeries(openDiskFolder(root));
  expect(all).toHaveLength(3);
  expect(await restoreDay(all[2], all[2].days[0])).toEqual(lost);
});

test('a folder that fails at any change, for good, keeps its last good day, says so, and is mended by the next run', async () => {
  for (let allowed = 0; ; allowed++) {
    [root, ledger] = [newDirectory(), await startLedger(['one'])];
    const good = await runOn(0);
    await addPhoto('new', 1);
    deletePhoto('one');
    let changes = 0;
    const folder = openDiskFolder(root, () => {
      if (changes++ >= allowed) throw new Error('ENOSPC');
    });
    // On the same day, so that this run would thin the good one out.
    const error = await runOn(0, { folder }).then(
      () => null,
      (thrown) => thrown,
    );
    if (!error) return expect(allowed).toBe(6);
    expect(error).toMatchObject(refusal('backupFolder.errors.unwritable'));
    expect((await statusOf(ledger)).problem).toBe(error.code);
    const [series] = await findSeries(openDiskFolder(root));
    const oldest = await restoreDay(series, series.days.at(-1));
    expect(Object.keys(oldest.photos)).toEqual(allowed < 5 ? Object.keys(good.photos) : ['photos/new.jpg']);

    const mended = await runOn(0);
    expect(await restoreNewest()).toEqual(mended);
    expect(namesInFolder()).toEqual(['photos/.nomedia', 'photos/new.jpg', expect.stringMatching(/^records-/)]);
    expect((await statusOf(ledger)).problem).toBeNull();
  }
});

test.each(['.jpg', '.zip'])('a %s that reads back wrong is removed, and nothing is thinned for it', async (kind) => {
  const good = await runOn(0);
  await addPhoto('new', 1);
  const disk = openDiskFolder(root);
  const read = async (address) =>
    (await disk.read(address)).map((byte, at) => (at === 9 && address.endsWith(kind) ? ~byte : byte));
  await expect(runOn(0, { folder: { ...disk, read } })).rejects.toMatchObject(
    refusal('backupFolder.errors.unwritable'),
  );
  expect(await restoreNewest()).toEqual(good);
});

test('a folder that has gone is reported, and what was deleted inside one is written again', async () => {
  await runOn(0);
  fs.renameSync(root, `${root}-away`);
  await expect(runOn(1)).rejects.toMatchObject(refusal('backupFolder.errors.gone'));
  expect(await statusOf(ledger)).toMatchObject({ lastDate: TODAY, problem: 'backupFolder.errors.gone' });
  fs.renameSync(`${root}-away`, root);
  const series = join(root, fs.readdirSync(root)[0]);
  const harms = [
    () => fs.truncateSync(pathInFolder('one.jpg'), 5),
    () => fs.rmSync(join(series, 'photos'), { recursive: true }),
    () => fs.rmSync(series, { recursive: true }),
  ];
  for (const [days, harm] of harms.entries()) {
    harm();
    const contents = await runOn(days + 2);
    expect(await restoreNewest()).toEqual(contents);
  }
});

test('a photo whose file has gone from the device stays in the folder’s backups', async () => {
  const { photos } = await runOn(0);
  fs.rmSync(join(ledger.directory, 'photos/one.jpg'));
  await runOn(0);
  expect((await restoreNewest()).photos).toEqual(photos);
});

test('a cancelled run is no problem, and the next finds a photo beside the empty file that a kill left', async () => {
  await runOn(0);
  await addPhoto('new', 1);
  const controller = new AbortController();
  const cancelled = runOn(1, { signal: controller.signal, onProgress: () => controller.abort() });
  await expect(cancelled).rejects.toMatchObject(refusal('export.cancelled'));
  expect(await statusOf(ledger)).toMatchObject({ lastDate: TODAY, problem: null });
  fs.writeFileSync(pathInFolder('one.jpg').replace('one.jpg', 'new.jpg'), '');
  const contents = await runOn(1);
  expect(await restoreNewest()).toEqual(contents);
});

test('a restore names a damaged photo, takes a series itself, and says what a day’s file alone lacks', async () => {
  const { rows } = await runOn(0);
  const photo = fs.readFileSync(pathInFolder('one.jpg'));
  fs.writeFileSync(pathInFolder('one.jpg'), photo.fill(0, 9, 10));
  const alone = await stageRestore(openDevice(newDirectory()), [sourceAt(pathInFolder('.zip'))]);
  expect([alone.lacksFolder, alone.lostPhotos.length]).toEqual([true, 2]);
  root = join(root, fs.readdirSync(root)[0]);
  expect(await restoreNewest()).toEqual({ rows, photos: { 'photos/two.jpg': expect.any(String) }, lost: 1 });
  await expect(findSeries(openDiskFolder(newDirectory()))).rejects.toMatchObject(refusal('backupFolder.errors.empty'));
});

test('a photo that cannot be read is lost alone', async () => {
  await runOn(0);
  const folder = openDiskFolder(root);
  const [series] = await findSeries(folder);
  const read = (address) => folder.read(address.replace('one.jpg', 'nowhere.jpg'));
  const staged = await stageFolderRestore(openDevice(newDirectory()), {
    folder: { ...folder, read },
    series,
    day: series.days[0],
  });
  expect(staged.lostPhotos).toHaveLength(1);
});
