import { buf as crc32 } from 'crc-32';
import { Zip, ZipDeflate, strToU8 } from 'fflate';
import { createPace } from './pace';

// What a phone, which has no JIT, gets through in a frame or two.
const DEFLATED_SLICE = 16 * 1024;
const STORED_SLICE = 256 * 1024;

/** In place of fflate's ZipPassThrough, whose checksum takes nearly three times as long without a JIT. */
const createStoredEntry = (filename) => ({
  filename,
  compression: 0,
  size: 0,
  crc: 0,
  push(bytes, isLast = false) {
    this.size += bytes.length;
    this.crc = crc32(bytes, this.crc);
    this.ondata(null, bytes, isLast);
  },
});

function createZipWriter(files, write, pace) {
  const ready = [];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    ready.push(bytes);
  });
  let writtenBytes = 0;

  async function flush() {
    for (const bytes of ready.splice(0)) {
      if (bytes.length) await write(bytes);
      writtenBytes += bytes.length;
    }
    await pace();
  }

  async function add(name, content, { stored = false } = {}) {
    const entry = stored ? createStoredEntry(name) : new ZipDeflate(name, { level: 1 });
    const slice = stored ? STORED_SLICE : DEFLATED_SLICE;
    async function put(chunk) {
      const bytes = typeof chunk === 'string' ? strToU8(chunk) : chunk;
      await pace();
      for (let offset = 0; offset < bytes.length; offset += slice) {
        entry.push(bytes.subarray(offset, offset + slice));
        await flush();
      }
    }
    zip.add(entry);
    await (typeof content === 'function' ? content(put) : put(content));
    entry.push(new Uint8Array(0), true);
    await flush();
    return { name, size: entry.size, crc32: entry.crc >>> 0 };
  }

  async function addFile(name, path, ranges) {
    const size = await files.size(path);
    if (size === null) return null;
    const copy = async (put) => {
      for (const [from, to] of ranges ?? [[0, size]]) {
        for (let at = from; at < to; at += STORED_SLICE)
          await put(await files.read(path, at, Math.min(STORED_SLICE, to - at)));
      }
    };
    return add(name, copy, { stored: true });
  }

  function end() {
    zip.end();
    return flush();
  }

  return { add, addFile, pace, size: () => writtenBytes, end };
}

/**
 * Streams an archive through the Exporter and resolves to its path. `fill(zip)` adds the entries, one at a time:
 *   await zip.add(name, content, { stored })   text, bytes, or `async (put) => …` that awaits `put(text or bytes)`
 *   await zip.addFile(name, path, ranges)      a file of `env.files` or its [from, to) ranges, stored; null if missing
 *   await zip.pace()                           between steps that put nothing
 *   zip.size()                                 the bytes written so far
 * Adding resolves to the entry's { name, size, crc32 }. Its sizes follow its data, so read the archive by its
 * central directory.
 */
export const saveZip = ({ exporter, files }, { name, signal }, fill) =>
  exporter.save(name, async (write) => {
    const { end, ...zip } = createZipWriter(files, write, createPace(signal));
    await fill(zip);
    await end();
  });
