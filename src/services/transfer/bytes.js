import { buf as crc32 } from 'crc-32';

// What a phone, which has no JIT, gets through in a frame or two.
const SLICE_BYTES = 256 * 1024;

/** Bytes in memory as a source: { size, read(offset, length) }. */
export const sourceOfBytes = (bytes) => ({
  size: bytes.length,
  read: async (offset, length) => bytes.subarray(offset, offset + length),
});

/** The same for one of the app's `files`, or null when there is no such file. */
export async function sourceOfFile(files, path) {
  const size = await files.size(path);
  return size === null ? null : { size, read: (offset, length) => files.read(path, offset, length) };
}

export async function forEachSlice({ size, read }, pace, take, length = SLICE_BYTES) {
  await pace();
  for (let at = 0; at < size; at += length) {
    await take(await read(at, Math.min(length, size - at)), at);
    await pace();
  }
}

export function joinBytes(chunks) {
  const joined = new Uint8Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
  let filled = 0;
  for (const chunk of chunks) {
    joined.set(chunk, filled);
    filled += chunk.length;
  }
  return joined;
}

/** By the device's digests of each slice. Without a JIT, even a loop that only compares is many times slower. */
export async function isSameContent({ digest }, source, other, pace) {
  if (source.size !== other?.size) return false;
  let isSame = true;
  await forEachSlice(source, pace, async (bytes, at) => {
    isSame &&= (await digest(bytes)).join() === (await digest(await other.read(at, bytes.length))).join();
  });
  return isSame;
}

export async function checksumOf(source, pace) {
  let crc = 0;
  await forEachSlice(source, pace, (bytes) => (crc = crc32(bytes, crc)));
  return crc >>> 0;
}
