import { buf as crc32 } from 'crc-32';
import { Deflate, strToU8 } from 'fflate';
import { checksumOf, forEachSlice, joinBytes, sourceOfBytes, sourceOfFile } from './bytes';
import { createPace } from './pace';
import { DEFLATED, STORED, descriptorOf, endOf, headerOf, listingOf } from './zipRecords';

// What a phone, which has no JIT, gets through in a frame or two.
const DEFLATED_SLICE = 16 * 1024;
// A stored entry's checksum comes before its data, so a file too large to hold is read twice.
const HELD_BYTES = 8 * 1024 * 1024;

// fflate's own choice is a table of 2 MB for each entry. This one is 128 kB, and packs as well.
const TABLE_SIZE = 4;

const toBytes = (chunk) => (typeof chunk === 'string' ? strToU8(chunk) : chunk);

function createZipWriter(files, write, pace) {
  const entries = [];
  let writtenBytes = 0;

  async function emit(bytes) {
    if (bytes.length) await write(bytes);
    writtenBytes += bytes.length;
  }

  function list(entry) {
    entries.push(entry);
    return { name: entry.name, size: entry.size, crc32: entry.crc32 >>> 0 };
  }

  async function addStored(name, source) {
    const { size } = source;
    const crc = await checksumOf(source, pace);
    const entry = { name, method: STORED, crc32: crc, packedSize: size, size, offset: writtenBytes };
    await emit(headerOf(entry));
    await forEachSlice(source, pace, emit);
    return list(entry);
  }

  async function addDeflated(name, content) {
    const entry = { name, method: DEFLATED, crc32: 0, packedSize: 0, size: 0, offset: writtenBytes };
    const packed = [];
    const deflate = new Deflate({ level: 1, mem: TABLE_SIZE }, (bytes) => packed.push(bytes));
    async function pack(bytes, isLast = false) {
      entry.size += bytes.length;
      entry.crc32 = crc32(bytes, entry.crc32);
      deflate.push(bytes, isLast);
      for (const chunk of packed.splice(0)) {
        entry.packedSize += chunk.length;
        await emit(chunk);
      }
    }
    const put = (chunk) => forEachSlice(sourceOfBytes(toBytes(chunk)), pace, (bytes) => pack(bytes), DEFLATED_SLICE);
    await emit(headerOf(entry));
    await (typeof content === 'function' ? content(put) : put(content));
    await pack(new Uint8Array(0), true);
    await emit(descriptorOf(entry));
    return list(entry);
  }

  const add = (name, content, { stored = false } = {}) =>
    stored ? addStored(name, sourceOfBytes(toBytes(content))) : addDeflated(name, content);

  async function addFile(name, path) {
    const source = await sourceOfFile(files, path);
    if (!source) return null;
    return addStored(name, source.size <= HELD_BYTES ? sourceOfBytes(await source.read(0, source.size)) : source);
  }

  async function end() {
    const offset = writtenBytes;
    for (const entry of entries) {
      await emit(listingOf(entry));
      await pace();
    }
    await emit(endOf({ count: entries.length, length: writtenBytes - offset, offset }));
  }

  return { add, addFile, pace, size: () => writtenBytes, end };
}

async function writeZip(files, write, signal, fill) {
  const { end, ...zip } = createZipWriter(files, write, createPace(signal));
  await fill(zip);
  await end();
}

/**
 * Streams an archive through the Exporter and resolves to its path. `fill(zip)` adds the entries, one at a time:
 *   await zip.add(name, content)               text, bytes, or `async (put) => …` that awaits `put(text or bytes)`
 *   await zip.add(name, bytes, { stored })     what would not get any smaller
 *   await zip.addFile(name, path)              a file of `env.files`, stored; null if missing
 *   await zip.pace()                           between steps that put nothing
 *   zip.size()                                 the bytes written so far
 * Adding resolves to the entry's { name, size, crc32 }.
 */
export const saveZip = ({ exporter, files }, { name, signal }, fill) =>
  exporter.save(name, (write) => writeZip(files, write, signal, fill));

/** The same for a small archive, which stays in memory. Resolves to its bytes. */
export async function packZip({ files }, { signal }, fill) {
  const chunks = [];
  await writeZip(files, (bytes) => chunks.push(bytes), signal, fill);
  return joinBytes(chunks);
}
