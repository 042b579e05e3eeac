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
import { refusal } from '../support/ledger';
import { contentsOf, openDevice } from '../support/restoring';

let bytes, entries;
setUpBackup((made) => ({ bytes, entries } = made));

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
