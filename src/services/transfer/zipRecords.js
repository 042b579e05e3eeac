// The records that frame a zip's data. fflate's writer puts every entry's sizes after its data, where a reader that
// streams cannot find them unless the data is deflated.
import { strToU8 } from 'fflate';

export const [STORED, DEFLATED] = [0, 8];

const SIGNATURES = {
  entry: 0x04034b50,
  descriptor: 0x08074b50,
  listing: 0x02014b50,
  end64: 0x06064b50,
  end64Pointer: 0x07064b50,
  end: 0x06054b50,
};
const [VERSION, VERSION_64] = [20, 45];
const [SIZES_FOLLOW, UTF8_NAME] = [0x8, 0x800];
// 1 January 1980, the format's first day, which Office gives its parts too.
const NO_DATE = 0x00210000;
const [MAX_16, MAX_32] = [0xffff, 0xffffffff];
const ZIP64_FIELD = 1;

const u16 = (value) => [value & 0xff, (value >>> 8) & 0xff];
const u32 = (value) => [...u16(value), ...u16(value >>> 16)];
const u64 = (value) => [...u32(value), ...u32(value / 2 ** 32)];
const join = (...fields) => Uint8Array.from([].concat(...fields));
const zeros = (length) => new Array(length).fill(0);

const figures = ({ crc32, packedSize, size }) => [...u32(crc32), ...u32(packedSize), ...u32(size)];

/** What an entry's header and its listing both say. */
const description = (entry, name, extra) => [
  ...u16(extra.length ? VERSION_64 : VERSION),
  ...u16(UTF8_NAME | (entry.method === DEFLATED ? SIZES_FOLLOW : 0)),
  ...u16(entry.method),
  ...u32(NO_DATE),
  ...figures(entry),
  ...u16(name.length),
  ...u16(extra.length),
];

/** An entry is { name, method, crc32, packedSize, size, offset }. A deflated one's figures are still 0 here. */
export function headerOf(entry) {
  const name = [...strToU8(entry.name)];
  return join(u32(SIGNATURES.entry), description(entry, name, []), name);
}

/** Follows a deflated entry's data. */
export const descriptorOf = (entry) => join(u32(SIGNATURES.descriptor), figures(entry));

/** An entry's place in the central directory. No single entry comes near 4 GB, but its offset can pass that. */
export function listingOf(entry) {
  const name = [...strToU8(entry.name)];
  const extra = entry.offset < MAX_32 ? [] : [...u16(ZIP64_FIELD), ...u16(8), ...u64(entry.offset)];
  const noCommentOrAttributes = zeros(10);
  return join(
    u32(SIGNATURES.listing),
    u16(VERSION_64),
    description(entry, name, extra),
    noCommentOrAttributes,
    u32(Math.min(entry.offset, MAX_32)),
    name,
    extra,
  );
}

/** Follows a central directory of `count` listings, which is `length` bytes long and begins at `offset`. */
export function endOf({ count, length, offset }) {
  const shortCount = u16(Math.min(count, MAX_16));
  const end = [u32(SIGNATURES.end), zeros(4), shortCount, shortCount, u32(length), u32(Math.min(offset, MAX_32))];
  if (count < MAX_16 && offset < MAX_32) return join(...end, zeros(2));
  const wide = [u16(VERSION_64), u16(VERSION_64), zeros(8), u64(count), u64(count), u64(length), u64(offset)].flat();
  const pointer = [u32(SIGNATURES.end64Pointer), zeros(4), u64(offset + length), u32(1)];
  return join(u32(SIGNATURES.end64), u64(wide.length), wide, ...pointer, ...end, zeros(2));
}
