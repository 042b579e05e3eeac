import { cpSync, mkdtempSync, readFileSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import fc from 'fast-check';
import { strFromU8, strToU8, zipSync } from 'fflate';
import { buf as crc32 } from 'crc-32';
import { MIGRATIONS } from '../../src/db/migrate';
import { addDays } from '../../src/domain/dates';
import { createBackup } from '../../src/services/backup/create';
import { stageRestore } from '../../src/services/backup/restore';
import { isBackupDue } from '../../src/services/backup/status';
import { beginSuccessor, openCurrentLedger } from '../../src/services/backup/switching';
import { updateOwner } from '../../src/services/profile';
import { hashPhotos, seedForBackup, unzipFile, writePhoto } from '../support/backupLedger';
import { createDiskDevices, sourceAt } from '../support/diskDevices';
import { TODAY, at, createLedger, dumpTables, refusal } from '../support/ledger';
import { contentsOf, openDevice } from '../support/restoring';

let scratch;
const newDirectory = () => mkdtempSync(join(scratch, 'device-'));
const filesIn = (directory) =>
  readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name).slice(directory.length + 1))
    .sort();

async function startLedger(words) {
  const directory = newDirectory();
  const ledger = await createLedger({ file: join(directory, 'ledger.db'), devices: createDiskDevices(directory) });
  await seedForBackup(ledger, directory, words);
  return { ...ledger, directory };
}

/** Resolves to the files, and the `contents` that restoring them must give. */
async function backUp({ env, handle, directory }, options) {
  const backup = await createBackup(env, options);
  await updateOwner(env, { lastBackupSec: backup.createdSec });
  const files = backup.parts.map(({ path }) => join(directory, path));
  return { ...backup, files, contents: { rows: dumpTables(handle), photos: hashPhotos(directory) } };
}

const inMemory = (bytes) => ({ size: bytes.length, read: async (from, length) => bytes.subarray(from, from + length) });

async function restoreInto(directory, sources, options) {
  await (await stageRestore(openDevice(directory), sources, options)).commit();
  return contentsOf(directory);
}

let origin, backup, bytes, entries;
beforeAll(async () => {
  scratch = mkdtempSync(join(tmpdir(), 'ledger-backup-'));
  origin = await startLedger();
  backup = await backUp(origin);
  bytes = readFileSync(backup.files[0]);
  entries = unzipFile(backup.files[0]);
});
afterAll(() => rmSync(scratch, { recursive: true }));

/** Another ledger, closed, which has one photo of its own and one under a path of the backup's. */
async function presentLedger() {
  const { env, directory } = await startLedger(['two', 'mine']);
  writePhoto(directory, 'photos/two.jpg', 'not the backup’s');
  await env.db.close();
  return { directory, before: await contentsOf(directory), files: filesIn(directory) };
}

const renamed = (rename) => Object.fromEntries(Object.entries(entries).map(([name, data]) => [rename(name), data]));
const manifest = () => JSON.parse(strFromU8(entries['manifest.json']));
const withManifest = (changes, files) =>
  zipSync({ ...entries, ...files, 'manifest.json': strToU8(JSON.stringify({ ...manifest(), ...changes })) });

/** The backup with one entry rewritten, and a manifest that agrees. */
function withEntry(name, rewrite) {
  const data = strToU8(rewrite(entries[name] && strFromU8(entries[name])));
  const others = manifest().files.filter((file) => file.name !== name);
  return withManifest({ files: [...others, { name, size: data.length, crc32: crc32(data) >>> 0 }] }, { [name]: data });
}

/** The archive with the size that its directory states for an entry changed. */
function statingSize(archive, name, size) {
  const changed = Buffer.from(archive);
  changed.writeUInt32LE(size, changed.lastIndexOf(name) - 46 + 24);
  return changed;
}

describe('a backup', () => {
  test('restores every row and photo over another ledger, and leaves nothing of that one', async () => {
    const { directory } = await presentLedger();
    const shares = [];
    const restored = await restoreInto(directory, [inMemory(bytes)], { onProgress: (share) => shares.push(share) });
    expect(restored).toEqual(backup.contents);
    expect(filesIn(directory)).toEqual(['ledger-b.db', 'marks/second-in-use', 'photos/one.jpg', 'photos/two.jpg']);
    expect(shares.at(-1)).toBe(1);
    expect(await restoreInto(directory, [inMemory(bytes)])).toEqual(backup.contents);
    expect(filesIn(directory)).toEqual(['ledger.db', 'photos/one.jpg', 'photos/two.jpg']);
  });

  test('holds many pages, long notes and a child that is older than its parent', async () => {
    const ledger = await startLedger([]);
    const parentId = (await ledger.addNamed('tag', 'parent')).refId;
    ledger.handle.raw.exec(`
      UPDATE tags SET parent_id = '${parentId}' WHERE id <> '${parentId}';
      WITH RECURSIVE n(i) AS (SELECT 0 UNION ALL SELECT i + 1 FROM n WHERE i < 999)
      INSERT INTO blocks (start_sec, end_sec, id, category_id, zone, created_sec, updated_sec, note)
      SELECT i - 500, i - 499, i, '${ledger.category.Work}', 'UTC', 0, 0, printf('%.*c', (i < 300) * 5000, '图') FROM n;
      INSERT INTO block_links SELECT start_sec, tags.id, end_sec, 'tag', blocks.id FROM blocks, tags WHERE start_sec < 333`);
    const { files, contents } = await backUp(ledger);
    expect(await restoreInto(newDirectory(), files.map(sourceAt))).toEqual(contents);
  });

  test('that is too large for one archive comes in parts, which restore together and only so', async () => {
    const { files, parts, contents } = await backUp(await startLedger(['a', 'b', 'c']), {
      limits: { bytes: 500_000, photos: 1 },
    });
    expect(parts.map(({ name }) => name).at(-1)).toMatch(/^time-ledger-backup-2026-06-10-part-(\d)-of-\1\.zip$/);
    expect(Math.max(...parts.map(({ size }) => size))).toBeLessThan(500_000);
    const sources = files.map(sourceAt);
    expect(await restoreInto(newDirectory(), [...sources, sources[0]].reverse())).toEqual(contents);
    await expect(restoreInto(newDirectory(), sources.toSpliced(1, 1))).rejects.toMatchObject(
      refusal('backup.errors.partMissing', { params: { part: 2, parts: parts.length } }),
    );
    const mixed = restoreInto(newDirectory(), [...sources, inMemory(bytes)]);
    await expect(mixed).rejects.toMatchObject(refusal('backup.errors.mixed'));
  });

  test('is made without a photo whose file is gone, and does not take that photo from a device that has it', async () => {
    const ledger = await startLedger();
    rmSync(join(ledger.directory, 'photos/two.jpg'));
    const { files, missingPhotos } = await backUp(ledger);
    const { directory, before } = await presentLedger();
    expect(missingPhotos).toBe(1);
    const { photos } = await restoreInto(directory, files.map(sourceAt));
    expect(photos).toEqual({ ...backup.contents.photos, 'photos/two.jpg': before.photos['photos/two.jpg'] });
  });

  test('is one snapshot, whatever is written meanwhile', async () => {
    const ledger = await startLedger();
    let late;
    const { files } = await backUp(ledger, { onProgress: () => (late ??= ledger.addBlock('Work', '07:00', '08:00')) });
    expect((await restoreInto(newDirectory(), files.map(sourceAt))).rows.blocks).toHaveLength(2);
  });

  test('that does not read back, or is cancelled, is not offered and leaves no file', async () => {
    const { env, directory } = await startLedger();
    const before = filesIn(directory);
    const read = async (path, offset, length) =>
      (await env.files.read(path, offset, length)).map((byte, index) =>
        offset + index === 100_000 && /zip$/.test(path) ? 0 : byte,
      );
    const unread = createBackup({ ...env, files: { ...env.files, read } });
    await expect(unread).rejects.toMatchObject(refusal('backup.errors.checkFailed'));
    const controller = new AbortController();
    const onProgress = (share) => share > 0.8 && controller.abort();
    const cancelled = createBackup(env, { signal: controller.signal, onProgress });
    await expect(cancelled).rejects.toMatchObject(refusal('export.cancelled'));
    expect(filesIn(directory)).toEqual(before);
  });

  test.each([true, false])('takes the lock setting %s from the device', async (isLockEnabled) => {
    const ledger = await startLedger([]);
    await updateOwner(ledger.env, { isLockEnabled: !isLockEnabled });
    const { rows } = await restoreInto(newDirectory(), (await backUp(ledger)).files.map(sourceAt), { isLockEnabled });
    expect(JSON.parse(rows.profile[0]).is_lock_enabled).toBe(Number(isLockEnabled));
  });

  test('of an earlier database version is migrated', async () => {
    MIGRATIONS.push("ALTER TABLE people ADD COLUMN greeting TEXT; UPDATE people SET greeting = 'Hello, ' || name");
    const { rows } = await restoreInto(newDirectory(), [inMemory(bytes)]).finally(() => MIGRATIONS.pop());
    expect(JSON.parse(rows.people[0]).greeting).toBe('Hello, A person');
  });

  test.each([
    ['deflated, in another order', () => zipSync(Object.fromEntries(Object.entries(entries).reverse()), { level: 9 })],
    ['with backslashes', () => zipSync(renamed((name) => `备份\\${name.replace('/', '\\')}`))],
    [
      'in a folder, with what macOS adds',
      () =>
        zipSync({
          ...renamed((name) => `__MACOSX/My backup/${name.replace(/[^/]+$/, '._$&')}`),
          'My backup/photos/.DS_Store': strToU8('finder'),
          ...renamed((name) => `My backup/${name}`),
        }),
    ],
  ])('restores when zipped again %s', async (_, pack) => {
    expect(await restoreInto(newDirectory(), [inMemory(pack())])).toEqual(backup.contents);
  });
});

describe('a refused file leaves the present ledger untouched', () => {
  const BLOCKS = 'records/blocks-00001.json';
  const withRows = (name, change) => withEntry(name, (text) => JSON.stringify(change(JSON.parse(text))));
  const without = (name) => zipSync(Object.fromEntries(Object.entries(entries).filter(([key]) => key !== name)));
  let present;
  beforeAll(async () => (present = await presentLedger()));

  test.each([
    ['truncated', 'empty', () => bytes.subarray(0, 0)],
    ['truncated', 'short of a byte', () => bytes.subarray(0, -1)],
    ['truncated', 'cut inside a photo', () => bytes.subarray(0, bytes.length / 2)],
    ['foreign', 'a picture', () => readFileSync('tests/support/pictures/blue.png')],
    ['foreign', 'another program’s zip', () => zipSync({ 'manifest.json': strToU8('{"name":"other"}') })],
    ['newer', 'a newer format', () => withManifest({ version: 2, files: 'elsewhere' })],
    ['newer', 'a newer database', () => withManifest({ databaseVersion: MIGRATIONS.length + 1 })],
    ['damaged', 'no manifest', () => without('manifest.json')],
    ['damaged', 'a flipped byte', () => bytes.map((byte, index) => (index === 400_000 ? ~byte : byte))],
    ['damaged', 'a changed photo, zipped again', () => zipSync({ ...entries, 'photos/one.jpg': strToU8('x') })],
    ['damaged', 'overlapping blocks', () => withRows(BLOCKS, ([a, b]) => [a, b.with(0, a[0] + 1)])],
    ['damaged', 'a lost row', () => withRows(BLOCKS, (rows) => rows.slice(0, 1))],
    ['damaged', 'an unknown category', () => withRows(BLOCKS, ([a, b]) => [a, b.with(3, 'none')])],
    ['damaged', 'rows that are no JSON', () => withEntry(BLOCKS, () => '[[')],
    ['damaged', 'more bytes than stated', () => statingSize(withManifest({}), 'manifest.json', 10)],
    ['fileMissing', 'a lost photo', () => without('photos/one.jpg')],
    ['unsafePath', 'an entry above the folder', () => zipSync({ ...entries, '..\\ledger.db': strToU8('x') })],
    ['unsafePath', 'an absolute entry', () => zipSync({ ...entries, '/ledger.db': strToU8('x') })],
    ['unsafePath', 'a listed entry above it', () => withEntry('photos/../ledger.db', () => 'x')],
    ['unsafePath', 'a row above it', () => withEntry('records/photos-00001.json', (t) => t.replace('photos/', '../'))],
    ['tooLarge', 'a page past the limit', () => withEntry(BLOCKS, (text) => text + ' '.repeat(16e6))],
    ['tooLarge', 'a photo past the limit', () => statingSize(bytes, 'photos/one.jpg', 1e9 + 1)],
  ])('%s: %s', async (code, _, make) => {
    const staging = stageRestore(openDevice(present.directory), [inMemory(make())]);
    await expect(staging).rejects.toMatchObject(refusal(`backup.errors.${code}`));
    expect(filesIn(present.directory)).toEqual(present.files);
    expect(await contentsOf(present.directory)).toEqual(present.before);
  });

  test('any changed byte is refused, or changes nothing that is restored', async () => {
    const { files, contents } = await backUp(await startLedger([]));
    const small = readFileSync(files[0]);
    const change = fc.asyncProperty(fc.nat(small.length - 1), fc.integer({ min: 1, max: 255 }), async (place, mask) => {
      const changed = small.map((byte, index) => (index === place ? byte ^ mask : byte));
      await restoreInto(newDirectory(), [inMemory(changed)]).then(
        (restored) => expect(restored).toEqual(contents),
        (error) => expect(error.code).toMatch(/^backup\.errors\./),
      );
    });
    await fc.assert(change, { seed: 7, numRuns: 120 });
  });
});

describe('the switch', () => {
  const restoring = async (devices) => (await stageRestore(devices, [inMemory(bytes)])).commit();
  const deleting = async (devices) => (await beginSuccessor(devices)).commit();

  test.each([
    ['a restore', restoring, () => backup.contents],
    ['Delete all data', deleting, () => contentsOf(newDirectory())],
  ])('of %s, killed before any one of its steps, gives the old ledger or the new', async (_, replace, expected) => {
    const [{ directory, before }, after] = [await presentLedger(), await expected()];
    const copies = [];
    const devices = openDevice(directory, () => {
      copies.push(newDirectory());
      cpSync(directory, copies.at(-1), { recursive: true });
    });
    await replace(devices);
    await (await openCurrentLedger(devices)).env.db.close();

    const outcomes = [];
    for (const copy of copies) {
      const contents = await contentsOf(copy);
      const isOld = contents.rows.profile[0] === before.rows.profile[0];
      expect(contents).toEqual(isOld ? before : after);
      expect(filesIn(copy).filter((path) => !/^photos|second-in-use/.test(path))).toHaveLength(1);
      outcomes.push(isOld ? 'old' : 'new');
    }
    expect(outcomes.join(' ')).toMatch(/^(old )+(new ?)+$/);
  });

  test('of a restore that runs out of room at any step changes nothing, and a retry works', async () => {
    const { directory, before } = await presentLedger();
    let isDone = false;
    for (let failing = 0; !isDone; failing++) {
      let step = 0;
      const devices = openDevice(directory, (kind) => {
        if (kind === 'grow' && step++ === failing) throw new Error('database or disk is full');
      });
      const error = await restoring(devices).catch((thrown) => thrown);
      isDone = !error;
      if (error) expect(error).toMatchObject(refusal('backup.errors.noRoom'));
      expect(await contentsOf(directory)).toEqual(isDone ? backup.contents : before);
    }
  });

  test('that cannot be finished opens the new ledger, says so, and is finished by the next launch', async () => {
    const { directory } = await presentLedger();
    await restoring(openDevice(directory));
    const devices = openDevice(directory);
    const move = () => Promise.reject(new Error('busy'));
    const { env, problem } = await openCurrentLedger({ ...devices, files: { ...devices.files, move } });
    await env.db.close();
    expect(problem).toMatchObject(refusal('backup.errors.unfinished'));
    expect(await contentsOf(directory)).toEqual(backup.contents);
  });

  test('keeps a database that will not open until the restore is whole', async () => {
    const directory = newDirectory();
    const broken = 'this is not a database '.repeat(400);
    writeFileSync(join(directory, 'ledger.db'), broken);
    await (await stageRestore(openDevice(directory), [inMemory(bytes)])).discard();
    await expect(contentsOf(directory)).rejects.toThrow('not a database');
    expect(readFileSync(join(directory, 'ledger.db'), 'utf8')).toBe(broken);
    expect(await restoreInto(directory, [inMemory(bytes)])).toEqual(backup.contents);
  });
});

test('a backup is due at 30 days of records that none holds, old days filled in since included', async () => {
  const ledger = await createLedger();
  const record = async (days, hour) => {
    const date = addDays(TODAY, -days);
    await ledger.addBlock('Work', `${date} ${hour}:10`, `${date} ${hour}:20`);
  };
  for (let days = 1; days < 30; days++) for (const hour of ['00', '23']) await record(days * 2, hour);
  expect(await isBackupDue(ledger.env)).toBe(false);
  await record(1, '12');
  expect(await isBackupDue(ledger.env)).toBe(true);

  await updateOwner(ledger.env, { lastBackupSec: at('18:00') });
  expect(await isBackupDue(ledger.env)).toBe(false);
  ledger.setNow('18:01');
  for (let days = 1; days <= 30; days++) await record(days, '09');
  expect(await isBackupDue(ledger.env)).toBe(true);
});
