import { buf as crc32 } from 'crc-32';
import { Deflate, strToU8 } from 'fflate';
import { createPace } from './pace';
import { DEFLATED, STORED, descriptorOf, endOf, headerOf, listingOf } from './zipRecords';

// What a phone, which has no JIT, gets through in a frame or two.
const DEFLATED_SLICE = 16 * 1024;
const STORED_SLICE = 256 * 1024;
// A stored entry's checksum comes before its data, so a file too large to hold is read twice.
const HELD_BYTES = 8 * 1024 * 1024;

const toBytes = (chunk) => (typeof chunk === 'string' ? strToU8(chunk) : chunk);
const sourceOf = (bytes) => ({ size: bytes.length, read: (at, length) => bytes.subarray(at, at + length) });

function createZipWriter(files, write, pace) {
  const entries = [];
  let writtenBytes = 0;

  async function emit(bytes) {
    if (bytes.length) await write(bytes);
    writtenBytes += bytes.length;
  }

  async function forEachSlice({ size, read }, length, take) {
    await pace();
    for (let at = 0; at < size; at += length) {
      await take(await read(at, Math.min(length, size - at)));
      await pace();
    }
  }

  function list(entry) {
    entries.push(entry);
    return { name: entry.name, size: entry.size, crc32: entry.crc32 >>> 0 };
  }

  async function addStored(name, source) {
    const { size } = source;
    const entry = { name, method: STORED, crc32: 0, packedSize: size, size, offset: writtenBytes };
    await forEachSlice(source, STORED_SLICE, (bytes) => (entry.crc32 = crc32(bytes, entry.crc32)));
    await emit(headerOf(entry));
    await forEachSlice(source, STORED_SLICE, emit);
    return list(entry);
  }

  async function addDeflated(name, content) {
    const entry = { name, method: DEFLATED, crc32: 0, packedSize: 0, size: 0, offset: writtenBytes };
    const packed = [];
    const deflate = new Deflate({ level: 1 }, (bytes) => packed.push(bytes));
    async function pack(bytes, isLast = false) {
      entry.size += bytes.length;
      entry.crc32 = crc32(bytes, entry.crc32);
      deflate.push(bytes, isLast);
      for (const chunk of packed.splice(0)) {
        entry.packedSize += chunk.length;
        await emit(chunk);
      }
    }
    const put = (chunk) => forEachSlice(sourceOf(toBytes(chunk)), DEFLATED_SLICE, pack);
    await emit(headerOf(entry));
    await (typeof content === 'function' ? content(put) : put(content));
    await pack(new Uint8Array(0), true);
    await emit(descriptorOf(entry));
    return list(entry);
  }

  const add = (name, content, { stored = false } = {}) =>
    stored ? addStored(name, sourceOf(toBytes(content))) : addDeflated(name, content);

  async function addFile(name, path) {
    const size = await files.size(path);
    if (size === null) return null;
    const read = (at, length) => files.read(path, at, length);
    return addStored(name, size <= HELD_BYTES ? sourceOf(await read(0, size)) : { size, read });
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
  exporter.save(name, async (write) => {
    const { end, ...zip } = createZipWriter(files, write, createPace(signal));
    await fill(zip);
    await end();
  });
