import { readFileSync } from 'node:fs';
import { buf as crc32 } from 'crc-32';
import { decode, encode } from 'jpeg-js';
import { expect, test } from '../support/browserApp';
import { readDocument } from '../support/officeFiles';

const SECRET = 'GPS 52.52N 13.40E';
const TURNED = readFileSync('tests/support/pictures/red-turned.jpg');
const latin1 = (text) => Buffer.from(text, 'latin1');

function bigEndian(value, length) {
  const bytes = Buffer.alloc(length);
  bytes.writeUIntBE(value, 0, length);
  return bytes;
}

const segment = (marker, text) =>
  Buffer.concat([Buffer.from([0xff, marker]), bigEndian(text.length + 2, 2), latin1(text)]);
const inserted = (bytes, at, ...parts) => Buffer.concat([bytes.subarray(0, at), ...parts, bytes.subarray(at)]);
const exifTurn = (orientation) =>
  `MM\0*\0\0\0\x08\0\x01\x01\x12\0\x03\0\0\0\x01\0${String.fromCharCode(orientation)}\0\0\0\0\0\0${SECRET}`;

/** 1,600 by 800 and white in its first quarter, with the secret in EXIF, XMP, a comment and a second picture. */
function cameraJpeg(orientation) {
  const [width, height] = [1600, 800];
  const data = Buffer.alloc(width * height * 4);
  for (let row = 0; row < height / 2; row++) data.fill(255, row * width * 4, (row + 0.5) * width * 4);
  const exif = segment(0xe1, `Exif\0\0${exifTurn(orientation)}`);
  const xmp = segment(0xe1, `http://ns.adobe.com/xap/1.0/\0<x:xmpmeta>${SECRET}</x:xmpmeta>`);
  const first = inserted(encode({ width, height, data }).data, 2, exif, xmp, segment(0xfe, SECRET));
  return Buffer.concat([first, inserted(TURNED, 2, exif)]);
}

/** Wholly transparent, with the secret in each kind of chunk for it. */
async function clearPng(page) {
  const chunk = (type, text) =>
    Buffer.concat([bigEndian(text.length, 4), latin1(type + text), bigEndian(crc32(latin1(type + text)) >>> 0, 4)]);
  const address = await page.evaluate(() => document.createElement('canvas').toDataURL());
  const afterHeader = 33;
  return inserted(
    Buffer.from(address.split(',')[1], 'base64'),
    afterHeader,
    chunk('tEXt', `Comment\0${SECRET}`),
    chunk('iTXt', `XML:com.adobe.xmp\0\0\0\0\0${SECRET}`),
    chunk('eXIf', exifTurn(1)),
  );
}

async function storePhoto(page, [name, bytes]) {
  await page.evaluate(
    async ([fileName, base64]) => {
      let folder = await navigator.storage.getDirectory();
      for (const part of ['documents', 'photos']) folder = await folder.getDirectoryHandle(part, { create: true });
      const writer = await (await folder.getFileHandle(fileName, { create: true })).createWritable();
      await writer.write(Uint8Array.from(atob(base64), (character) => character.charCodeAt(0)));
      await writer.close();
    },
    [name, bytes.toString('base64')],
  );
}

/** Exports a day that has these files, by name, as its photos. */
async function exportWith({ app, page }, files) {
  const photos = Object.keys(files).map((name) => ({ path: `photos/${name}` }));
  await app.launch({ url: '/diary', seed: (ledger) => ledger.addBlock('Work', '09:00', '10:00', { photos }) });
  for (const file of Object.entries(files)) await storePhoto(page, file);
  await app.tap('Export to Word');
  const [download] = await Promise.all([page.waitForEvent('download'), app.tap('Export')]);
  const bytes = readFileSync(await download.path());
  return { bytes, ...(await readDocument(bytes)) };
}

function describeJpeg(bytes) {
  const { width, height, data } = decode(bytes);
  const corners = { 'top left': [0, 0], 'top right': [1, 0], 'bottom right': [1, 1], 'bottom left': [0, 1] };
  const isWhite = ([x, y]) => data[(y * (height - 1) * width + x * (width - 1)) * 4] > 128;
  return `${width}x${height} ${Object.keys(corners).filter((corner) => isWhite(corners[corner]))}`;
}

test('photos reach Word upright, at a page’s size, and with none of their metadata', async ({ app, page }) => {
  const files = Object.fromEntries([1, 2, 3, 4, 5, 6, 7, 8].map((turn) => [`${turn}.jpg`, cameraJpeg(turn)]));
  const { bytes, pictures } = await exportWith({ app, page }, files);
  const corners = ['top left', 'top right', 'bottom right', 'bottom left'];
  expect(pictures.map(describeJpeg)).toEqual(
    ['1200x600', '600x1200'].flatMap((size) => corners.map((corner) => `${size} ${corner}`)),
  );
  expect([SECRET, 'Exif', 'xmpmeta'].filter((trace) => bytes.includes(trace))).toEqual([]);
});

test('a PNG stays clear and loses its notes, types follow the bytes, and no picture is missing unsaid', async ({
  app,
  page,
}) => {
  const files = { 'clear.jpg': await clearPng(page), 'red.png': TURNED, 'broken.jpg': TURNED.subarray(0, 90) };
  const { bytes, html, pictures } = await exportWith({ app, page }, files);
  expect(html.match(/image\/\w+|\[Photo missing]/g)).toEqual(['image/png', 'image/jpeg', '[Photo missing]']);
  expect([SECRET, 'tEXt', 'iTXt', 'eXIf'].filter((trace) => bytes.includes(trace))).toEqual([]);
  const opacity = await page.evaluate(
    async (png) => {
      const canvas = new OffscreenCanvas(1, 1).getContext('2d');
      canvas.drawImage(await createImageBitmap(new Blob([Uint8Array.from(png)])), 0, 0);
      return canvas.getImageData(0, 0, 1, 1).data[3];
    },
    [...pictures[0]],
  );
  expect(opacity).toBe(0);
});
