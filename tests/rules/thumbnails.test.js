import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { decode } from 'jpeg-js';
import { deviceFiles as files } from '../../src/platform/files';
import { devicePictures } from '../../src/platform/pictures';
import { sweepPhotos } from '../../src/services/photos';
import { locateThumbnail } from '../../src/services/thumbnails';
import { blankJpeg } from '../support/imageManipulator';
import { createLedger } from '../support/ledger';
import { discardPhone, phone, resetPhone } from '../support/phoneDevice';

const PHOTO = blankJpeg(800, 600);
const [CAT, DOG] = ['photos/cat.jpg', 'photos/dog.jpg'];

async function store(path, bytes) {
  const file = await files.create(path);
  await file.write(bytes).then(file.close);
}

let ledger, redraw;
beforeEach(async () => {
  resetPhone();
  redraw = jest.fn(devicePictures.redraw);
  ledger = await createLedger({ devices: { files, pictures: { redraw } } });
  for (const path of [CAT, DOG]) await store(path, PHOTO);
});
afterEach(discardPhone);

const locate = (...args) => locateThumbnail(ledger.env, ...args);
const widthAt = (address) => decode(readFileSync(fileURLToPath(address))).width;

test('a thumbnail is drawn once, however many tiles ask for it', async () => {
  const addresses = [...(await Promise.all([CAT, DOG, CAT].map((path) => locate(path)))), await locate(DOG)];
  expect(addresses.map(widthAt)).toEqual([448, 448, 448, 448]);
  expect(redraw).toHaveBeenCalledTimes(2);
  expect((await files.list('thumbnails')).sort()).toEqual(['thumbnails/cat.jpg', 'thumbnails/dog.jpg']);
});

test('one photo is decoded at a time, also beside an export', async () => {
  const holding = jest.spyOn(phone.heldImages, 'add');
  let most = 0;
  holding.mockImplementation((image) => (most = Math.max(most, Set.prototype.add.call(phone.heldImages, image).size)));
  const forPage = (address) => devicePictures.redraw(address, { maxSide: 600, format: 'jpeg' });
  const address = await files.locate(DOG);
  await Promise.all([locate(CAT), forPage(address), forPage(address)]);
  // A drawing holds its context, the photo and the small copy.
  expect(most).toBe(3);
});

test('none is drawn for a tile that has left the screen', async () => {
  await locate(CAT, AbortSignal.abort());
  expect(redraw).not.toHaveBeenCalled();
});

test('with no room the photo stands in, and the thumbnail comes once there is', async () => {
  const picture = await devicePictures.redraw(await files.locate(CAT), { maxSide: 448, format: 'jpeg' });
  phone.freeBytes = 10;
  expect(widthAt(await locate(CAT))).toBe(800);
  redraw.mockResolvedValueOnce(picture);
  expect([widthAt(await locate(CAT)), await files.list('thumbnails')]).toEqual([800, []]);
  phone.freeBytes = Infinity;
  expect(widthAt(await locate(CAT))).toBe(448);
});

test('an empty thumbnail is drawn again, and that of a missing photo is not shown', async () => {
  await store('thumbnails/cat.jpg', new Uint8Array());
  expect(widthAt(await locate(CAT))).toBe(448);
  await files.remove(CAT);
  expect(await locate(CAT)).toBeNull();
});

test('a thumbnail goes with its photo, and all go with their ledger', async () => {
  await ledger.addBlock('Work', '09:00', '10:00', { photos: [{ path: CAT }] });
  await Promise.all([locate(CAT), locate(DOG)]);
  await sweepPhotos(ledger.env, () => []);
  expect(await files.list('thumbnails')).toEqual(['thumbnails/cat.jpg']);
  devicePictures.forget();
  expect(await files.list('thumbnails')).toEqual([]);
});
