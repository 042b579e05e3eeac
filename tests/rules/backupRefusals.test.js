import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { buf as crc32 } from 'crc-32';
import { strFromU8, strToU8, zipSync } from 'fflate';
import { MIGRATIONS } from '../../src/db/migrate';
import { stageRestore } from '../../src/services/backup/restore';
import {
  backUp,
  filesIn,
  inMemory,
  newDirectory,
  presentLedger,
  restoreInto,
  setUpBackup,
  startLedger,
} from '../support/backupScene';
import { at, refusal } from '../support/ledger';
import { contentsOf, openDevice } from '../support/restoring';

let backup, bytes, entries;
setUpBackup((made) => ({ backup, bytes, entries } = made));

const manifest = () => JSON.parse(strFromU8(entries['manifest.json']));
const withManifest = (changes, files) =>
  zipSync({ ...entries, ...files, 'manifest.json': strToU8(JSON.stringify({ ...manifest(), ...changes })) });

const without = (name) => zipSync(Object.fromEntries(Object.entries(entries).filter(([key]) => key !== name)));
const flipped = (place) => bytes.map((byte, index) => (index === place ? byte ^ 1 : byte));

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

describe('a refused file leaves the present ledger untouched', () => {
  const BLOCKS = 'records/blocks-00001.json';
  const withRows = (name, change) => withEntry(name, (text) => JSON.stringify(change(JSON.parse(text))));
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
    ['damaged', 'a flipped byte in the records', () => flipped(bytes.indexOf(BLOCKS) + BLOCKS.length + 9)],
    ['damaged', 'changed records, zipped again', () => zipSync({ ...entries, [BLOCKS]: strToU8('[]') })],
    ['damaged', 'overlapping blocks', () => withRows(BLOCKS, ([a, b]) => [a, b.with(0, a[0] + 1)])],
    ['damaged', 'a lost row', () => withRows(BLOCKS, (rows) => rows.slice(0, 1))],
    ['damaged', 'an unknown category', () => withRows(BLOCKS, ([a, b]) => [a, b.with(3, 'none')])],
    ['damaged', 'rows that are no JSON', () => withEntry(BLOCKS, () => '[[')],
    ['damaged', 'more bytes than stated', () => statingSize(withManifest({}), 'manifest.json', 10)],
    ['fileMissing', 'a lost page', () => without(BLOCKS)],
    ['unsafePath', 'an entry above the folder', () => zipSync({ ...entries, '..\\ledger.db': strToU8('x') })],
    ['unsafePath', 'an absolute entry', () => zipSync({ ...entries, '/ledger.db': strToU8('x') })],
    ['unsafePath', 'a listed entry above it', () => withEntry('photos/../ledger.db', () => 'x')],
    ['unsafePath', 'a row above it', () => withEntry('records/photos-00001.json', (t) => t.replace('photos/', '../'))],
    ['unsafePath', 'a folder’s photo above it', () => withManifest({ folderPhotos: [{ name: '../ledger.db' }] })],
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

describe('a bad photo costs only itself', () => {
  const ONE = 'photos/one.jpg';
  const inOne = () => flipped(bytes.indexOf(ONE) + 1000);

  test.each([
    ['a flipped bit', inOne],
    ['a flipped bit in its header', () => flipped(bytes.indexOf(ONE) - 30)],
    ['a flipped bit in its listing', () => flipped(bytes.lastIndexOf(ONE) - 46 + 8)],
    ['changed and zipped again', () => zipSync({ ...entries, [ONE]: strToU8('x') })],
    ['left out', () => without(ONE)],
  ])('%s', async (_, make) => {
    const directory = newDirectory();
    const staged = await stageRestore(openDevice(directory), [inMemory(make())]);
    expect(staged.lostPhotos).toMatchObject([{ name: 'Work', startSec: at('09:00') }]);
    await staged.commit();
    const { [ONE]: lost, ...photos } = backup.contents.photos;
    expect(await contentsOf(directory)).toEqual({ rows: backup.contents.rows, photos });
  });

  test('and not even that, on a device that still has it', async () => {
    const { env, directory } = await startLedger(['one']);
    await env.db.close();
    const staged = await stageRestore(openDevice(directory), [inMemory(inOne())]);
    await staged.commit();
    expect([staged.lostPhotos, await contentsOf(directory)]).toEqual([[], backup.contents]);
  });
});

test.each([
  ['database or disk is full', 'backup.errors.noRoom'],
  ['QuotaExceededError: no space', 'backup.errors.noRoom'],
  ['disk I/O error', 'recovery.errors.io'],
])('a device that says “%s” never has the backup called damaged', async (message, code) => {
  const devices = openDevice(newDirectory());
  function beforeStatement(text) {
    if (text.startsWith('INSERT INTO blocks')) throw new Error(message);
  }
  const open = async (name) => Object.assign(await devices.databases.open(name), { beforeStatement });
  const staging = stageRestore({ ...devices, databases: { ...devices.databases, open } }, [inMemory(bytes)]);
  await expect(staging).rejects.toMatchObject(refusal(code));
});
