// Stands in for expo-image-manipulator. As on both phones, a picture is turned upright as it loads, one that cannot be
// read fails only when rendered, and each save is a new file in the cache. Only sizes are followed, not pixels.
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { orientation } from 'exifr';
import { decode, encode } from 'jpeg-js';
import { Directory, File, Paths } from './fileSystem';
import { phone } from './phoneDevice';

const FIRST_QUARTER_TURN = 5;

export const blankJpeg = (width, height) => encode({ width, height, data: Buffer.alloc(width * height * 4) }).data;

async function loadSize(uri) {
  const bytes = readFileSync(fileURLToPath(uri));
  if (bytes.toString('latin1', 1, 4) === 'PNG')
    return { width: bytes.readUInt32BE(16), height: bytes.readUInt32BE(20) };
  const { width, height } = decode(bytes);
  return (await orientation(bytes)) >= FIRST_QUARTER_TURN ? { width: height, height: width } : { width, height };
}

function hold(object) {
  phone.heldImages.add(object);
  return Object.assign(object, { release: () => phone.heldImages.delete(object) });
}

function save({ width, height }, format) {
  const folder = new Directory(Paths.cache, 'ImageManipulator');
  folder.create({ idempotent: true });
  const file = new File(folder, `${randomUUID()}.${format}`);
  file.write(format === 'png' ? readFileSync('tests/support/pictures/blue.png') : blankJpeg(width, height));
  return { uri: file.uri, width, height };
}

export const ImageManipulator = {
  manipulate(uri) {
    let resized;
    return hold({
      resize(size) {
        resized = size;
        return this;
      },
      async renderAsync() {
        const size = { ...(await loadSize(uri)), ...resized };
        return hold({ ...size, saveAsync: async ({ format }) => save(size, format) });
      },
    });
  },
};
