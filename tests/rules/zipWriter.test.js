import { randomBytes } from 'node:crypto';
import { inflateRawSync } from 'node:zlib';
import { buf as crc32 } from 'crc-32';
import { unzipSync } from 'fflate';
import { listEntries } from '../../src/services/transfer/zipReader';
import { STORED, endOf, listingOf } from '../../src/services/transfer/zipRecords';
import { saveZip } from '../../src/services/transfer/zipWriter';
import { createMemoryDisk } from '../support/memoryExporter';

const MB = 1024 * 1024;

/** Reads from front to back and never looks at the directory, by the rules of Java's ZipInputStream. */
function readAsStream(zip) {
  const entries = {};
  let at = 0;
  while (zip.readUInt32LE(at) === 0x04034b50) {
    const [flags, method, nameLength, extraLength] = [6, 8, 26, 28].map((field) => zip.readUInt16LE(at + field));
    const start = at + 30 + nameLength + extraLength;
    const name = zip.toString('utf8', at + 30, at + 30 + nameLength);
    expect([method, flags & 8]).toEqual(method ? [8, 8] : [0, 0]);
    const inflated = method && inflateRawSync(zip.subarray(start), { info: true });
    const end = start + (inflated ? inflated.engine.bytesWritten : zip.readUInt32LE(at + 18));
    const data = inflated ? inflated.buffer : zip.subarray(start, end);
    const figures = [0, 4, 8].map((field) => zip.readUInt32LE((inflated ? end + 4 : at + 14) + field));
    expect(figures).toEqual([crc32(data) >>> 0, end - start, data.length]);
    entries[name] = data;
    at = end + (inflated ? 16 : 0);
  }
  expect(zip.readUInt32LE(at)).toBe(0x02014b50);
  return entries;
}

test('every kind of entry can be read as a stream and by the directory, and a huge file is never held', async () => {
  const { contents, devices } = createMemoryDisk();
  const files = { small: randomBytes(300000), huge: randomBytes(9 * MB), hollow: Buffer.alloc(0) };
  for (const [name, bytes] of Object.entries(files)) contents.set(name, bytes);
  const expected = { ...files, '图.txt': Buffer.from('a'.repeat(50000)), empty: Buffer.alloc(0), bytes: files.small };
  const read = jest.spyOn(devices.files, 'read');

  const path = await saveZip(devices, { name: 'a.zip' }, async (zip) => {
    await zip.add('图.txt', 'a'.repeat(50000));
    for (const name of Object.keys(files)) await zip.addFile(name, name);
    await zip.add('empty', '');
    await zip.add('bytes', files.small, { stored: true });
  });
  for (const entries of [readAsStream(contents.get(path)), unzipSync(contents.get(path))]) {
    const same = Object.keys(entries).filter((name) => expected[name].equals(entries[name]));
    expect(same.sort()).toEqual(Object.keys(expected).sort());
  }
  expect(Math.max(...read.mock.calls.map(([, , length]) => length))).toBeLessThan(MB);
});

test('more than 65,535 entries are all listed', async () => {
  const { contents, devices } = createMemoryDisk();
  const path = await saveZip(devices, { name: 'a.zip' }, async (zip) => {
    for (let number = 0; number < 65540; number++) await zip.add(`${number}`, 'x', { stored: true });
  });
  expect(Object.keys(unzipSync(contents.get(path)))).toHaveLength(65540);
});

test('an entry that lies past 4 GB is found', async () => {
  const offset = 5 * 1024 * MB;
  const listing = listingOf({ name: 'far', method: STORED, crc32: 1, packedSize: 2, size: 2, offset: offset - 35 });
  const tail = Buffer.concat([listing, endOf({ count: 1, length: listing.length, offset })]);
  const read = async (at, length) => Uint8Array.from({ length }, (_, index) => tail[at + index - offset] ?? 0);
  const entries = await listEntries({ size: offset + tail.length, read }, () => {});
  expect(entries).toMatchObject([{ name: 'far', size: 2, offset: offset - 35 }]);
});
