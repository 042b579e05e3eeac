// Reads a zip by its central directory, a slice at a time, from a source of { size, read(offset, length) }.
// fflate's own readers want the whole file in memory, or guess where a streamed entry ends.
import { buf as crc32 } from 'crc-32';
import { Inflate, strFromU8 } from 'fflate';
import { UNPACK_LIMITS, damaged, refusePast } from '../../domain/backup';
import { Refusal } from '../../domain/refusal';

const SIGNATURES = { entry: 0x04034b50, listing: 0x02014b50, end: 0x06054b50, end64Pointer: 0x07064b50 };
const LENGTHS = { entry: 30, listing: 46, end: 22, end64: 56, end64Pointer: 20, comment: 0xffff };
const [STORED, DEFLATED] = [0, 8];
const ZIP64_FIELD = 1;
const IN_ZIP64_FIELD = 0xffffffff;
const READ_BYTES = 256 * 1024;
const AHEAD_BYTES = 4 * READ_BYTES;
// Deflate expands a thousandfold at most, so one step never yields more than 16 MB.
const INFLATE_BYTES = 16 * 1024;

/** Little-endian numbers by offset. Reading past the end means that the archive's own figures are wrong. */
function fieldsOf(bytes) {
  const number = (length) => (at) => {
    if (at < 0 || at + length > bytes.length) throw damaged();
    return bytes.subarray(at, at + length).reduceRight((value, byte) => value * 256 + byte, 0);
  };
  return { u16: number(2), u32: number(4), u64: number(8) };
}

/** Serves the many small reads of neighbouring entries from one large one. */
function readingAhead({ size, read }) {
  let ahead = { offset: 0, bytes: new Uint8Array(0) };
  return {
    size,
    async read(offset, length) {
      if (offset < ahead.offset || offset + length > ahead.offset + ahead.bytes.length) {
        ahead = { offset, bytes: await read(offset, Math.min(Math.max(length, AHEAD_BYTES), size - offset)) };
      }
      return ahead.bytes.subarray(offset - ahead.offset, offset - ahead.offset + length);
    },
  };
}

async function readExactly(source, offset, length) {
  if (offset + length > source.size) throw damaged();
  const bytes = await source.read(offset, length);
  if (bytes.length !== length) throw damaged();
  return bytes;
}

async function locateDirectory(source) {
  const tailLength = Math.min(source.size, LENGTHS.end64Pointer + LENGTHS.end + LENGTHS.comment);
  const tail = await readExactly(source, source.size - tailLength, tailLength);
  const { u32, u64 } = fieldsOf(tail);
  const isZip64 = (at) => at >= LENGTHS.end64Pointer && u32(at - LENGTHS.end64Pointer) === SIGNATURES.end64Pointer;
  // The signature alone can also turn up in a photo that was cut short.
  const endsHere = (at) =>
    tail[at] === (SIGNATURES.end & 0xff) &&
    u32(at) === SIGNATURES.end &&
    (isZip64(at) || u32(at + 16) + u32(at + 12) === source.size - tailLength + at);
  let at = tailLength - LENGTHS.end;
  while (at >= 0 && !endsHere(at)) at--;
  if (at < 0) {
    const beginsAsZip = source.size >= 4 && fieldsOf(await source.read(0, 4)).u32(0) === SIGNATURES.entry;
    throw new Refusal(beginsAsZip || !source.size ? 'backup.errors.truncated' : 'backup.errors.foreign');
  }
  if (!isZip64(at)) return { length: u32(at + 12), offset: u32(at + 16) };
  const end64 = fieldsOf(await readExactly(source, u64(at - LENGTHS.end64Pointer + 8), LENGTHS.end64));
  return { length: end64.u64(40), offset: end64.u64(48) };
}

/** Puts the figures that did not fit in 32 bits in their places. */
function widen(entry, extra) {
  const { u16, u64 } = fieldsOf(extra);
  const wide = ['size', 'packedSize', 'offset'].filter((key) => entry[key] === IN_ZIP64_FIELD);
  if (!wide.length) return entry;
  let at = 0;
  while (u16(at) !== ZIP64_FIELD) at += 4 + u16(at + 2);
  return { ...entry, ...Object.fromEntries(wide.map((key, index) => [key, u64(at + 4 + 8 * index)])) };
}

/** Every entry, with its `name`, `size` and `crc32`. */
export async function listEntries(file, pace) {
  const source = readingAhead(file);
  const { offset, length } = await locateDirectory(source);
  refusePast(UNPACK_LIMITS.textBytes, length);
  const directory = await readExactly(source, offset, length);
  const { u16, u32 } = fieldsOf(directory);
  const entries = [];
  for (let at = 0; at < length;) {
    if (u32(at) !== SIGNATURES.listing) throw damaged();
    const nameEnd = at + LENGTHS.listing + u16(at + 28);
    const extraEnd = nameEnd + u16(at + 30);
    const entry = {
      source,
      // A backup's own names are ASCII, so the encoding of a folder around them does not matter.
      name: strFromU8(directory.subarray(at + LENGTHS.listing, nameEnd), true).replace(/\\/g, '/'),
      isEncrypted: Boolean(u16(at + 8) & 1),
      method: u16(at + 10),
      crc32: u32(at + 16),
      packedSize: u32(at + 20),
      size: u32(at + 24),
      offset: u32(at + 42),
    };
    entries.push(widen(entry, directory.subarray(nameEnd, extraEnd)));
    at = extraEnd + u16(at + 32);
    await pace();
  }
  return entries;
}

/** A function from packed bytes to the chunks that they unpack to. */
function createInflater() {
  const chunks = [];
  const inflate = new Inflate((chunk) => chunks.push(chunk));
  return (bytes, isLast) => {
    try {
      inflate.push(bytes, isLast);
    } catch {
      throw damaged();
    }
    return chunks.splice(0);
  };
}

/** An entry's data as it lies in the archive, as a source. For a stored entry that is its content. */
export async function packedDataOf({ source, offset, packedSize }) {
  const { u16, u32 } = fieldsOf(await readExactly(source, offset, LENGTHS.entry));
  if (u32(0) !== SIGNATURES.entry) throw damaged();
  const start = offset + LENGTHS.entry + u16(26) + u16(28);
  return { size: packedSize, read: (at, length) => readExactly(source, start + at, length) };
}

/** Hands an entry's bytes to `take`, never more than its stated size, and then refuses it if they were not right. */
export async function streamEntry(entry, pace, take) {
  const { method, packedSize } = entry;
  if (entry.isEncrypted || ![STORED, DEFLATED].includes(method)) throw new Refusal('backup.errors.packing');
  const data = await packedDataOf(entry);
  const [unpack, step] = method === STORED ? [(bytes) => [bytes], READ_BYTES] : [createInflater(), INFLATE_BYTES];
  let [size, crc] = [0, 0];
  for (let done = 0; done < packedSize; done += READ_BYTES) {
    const packed = await data.read(done, Math.min(READ_BYTES, packedSize - done));
    for (let at = 0; at < packed.length; at += step) {
      for (const chunk of unpack(packed.subarray(at, at + step), done + at + step >= packedSize)) {
        size += chunk.length;
        if (size > entry.size) throw damaged();
        crc = crc32(chunk, crc);
        if (chunk.length) await take(chunk);
      }
      await pace();
    }
  }
  if (size !== entry.size || crc >>> 0 !== entry.crc32) throw damaged();
}

/** The bytes of a text that is read whole. */
export async function unpackWhole(entry, pace) {
  refusePast(UNPACK_LIMITS.textBytes, entry.size);
  const bytes = new Uint8Array(entry.size);
  let filled = 0;
  await streamEntry(entry, pace, (chunk) => {
    bytes.set(chunk, filled);
    filled += chunk.length;
  });
  return bytes;
}
