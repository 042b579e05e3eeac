import { readFileSync, readdirSync } from 'node:fs';
import { Linking, Platform } from 'react-native';
import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { deviceFiles } from '../../src/platform/files';
import { devicePhotoPicker } from '../../src/platform/photoPicker';
import { pickPhotos } from '../../src/services/photos';
import { Paths } from '../support/fileSystem';
import { killAndLaunch, launchApp, tap, typeInto, wait } from '../support/phoneApp';
import { phone } from '../support/phoneDevice';

const androidTest = Platform.OS === 'android' ? test : test.skip;
const SWEEP_MS = 16_000;

const storedFiles = () => {
  const folder = `${Paths.document.path}/photos`;
  return readdirSync(folder).map((name) => readFileSync(`${folder}/${name}`, 'utf8'));
};

/** Picks as an earlier run of the app would have. */
function pickEarlier({ env }, chosen) {
  phone.picker.chosen = chosen;
  const devices = { files: deviceFiles, photoPicker: devicePhotoPicker };
  return pickPhotos({ ...env, ...devices }, { source: 'library', owner: {} });
}

/** Opens a block in the editor. `findPhotos(ledger)` gives those that it starts with. */
async function editBlock(findPhotos = () => []) {
  const ledger = await launchApp({
    seed: async (seeded) => seeded.addBlock('Work', '09:00', '10:00', { photos: await findPhotos(seeded) }),
  });
  const stored = async () => (await ledger.blocks())[0];
  const { id } = await stored();
  act(() => router.push(`/block/${id}`));
  return stored;
}

async function addFrom(source, chosen) {
  phone.picker.chosen = chosen;
  await tap('Add photos');
  await tap(source);
}

test.each([
  ['library', 'Choose from library', /may not open your photos/],
  ['camera', 'Take a photo', /may not use the camera/],
])('check 12: denied %s access is explained with a link to settings, and the block saves', async (key, source, why) => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockClear().mockResolvedValue();
  phone.picker[key] = 'denied';
  const stored = await editBlock();
  await typeInto('Note', 'No picture');
  await addFrom(source, [{}]);

  expect(screen.getByText(why)).toBeOnTheScreen();
  await tap('Open settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
  await tap('Save');
  expect(await stored()).toMatchObject({ note: 'No picture', photos: [] });
});

test('photos from the library and the camera are viewed, removed and saved', async () => {
  const stored = await editBlock();
  await addFrom('Choose from library', [{ width: 10 }, { width: 20 }]);
  await addFrom('Take a photo', null);
  await addFrom('Take a photo', [{ width: 30, exif: { DateTimeOriginal: '2026:06:10 09:30:00' } }]);

  await tap('Photo 2 of 3');
  await tap('Next photo');
  expect(screen.getByText('Taken 10 Jun 2026 09:30')).toBeOnTheScreen();
  await tap('Close');
  await tap('Remove photo 2');
  await tap('Save');
  expect((await stored()).photos.map((photo) => photo.width)).toEqual([10, 30]);
});

test('a full disk gets a message, and the draft and the photo that fitted stay', async () => {
  const stored = await editBlock();
  await typeInto('Note', 'Still here');
  phone.freeBytes = 100;
  await addFrom('Choose from library', [{ bytes: 'small' }, { bytes: 'x'.repeat(200) }]);

  expect(screen.getByText(/Storage is full, so 1 photo was not added/)).toBeOnTheScreen();
  await tap('OK');
  await tap('Save');
  expect(await stored()).toMatchObject({ note: 'Still here', photos: [{ width: 4 }] });
  expect(storedFiles()).toEqual(['small']);
});

test('the sweep waits, then spares the photos of an open draft and of Undo', async () => {
  const stored = await editBlock(async (ledger) => {
    const { photos } = await pickEarlier(ledger, [{ bytes: 'undo' }, { bytes: 'unused' }]);
    return photos.slice(0, 1);
  });
  await tap('Remove photo 1');
  await tap('Save');
  const { id, photos } = await stored();
  expect(photos).toEqual([]);
  act(() => router.push(`/block/${id}`));
  await addFrom('Take a photo', [{ bytes: 'draft' }]);

  expect(storedFiles()).toHaveLength(3);
  await wait(SWEEP_MS);
  expect(storedFiles().sort()).toEqual(['draft', 'undo']);
});

describe('while photos are on their way', () => {
  async function addSlowly() {
    const stored = await editBlock();
    let handOver;
    await typeInto('Note', 'With a photo');
    await addFrom('Choose from library', new Promise((resolve) => (handOver = resolve)));
    await tap('Save');
    expect(await stored()).toMatchObject({ note: '' });
    async function arrive(pictures) {
      handOver(pictures);
      await wait();
    }
    return { stored, arrive };
  }

  test('Save waits for them', async () => {
    const { stored, arrive } = await addSlowly();
    expect(screen.getByText('Photos are on their way. Save waits for them.')).toBeOnTheScreen();
    await arrive([{}, {}]);
    expect(await stored()).toMatchObject({ note: 'With a photo', photos: [{}, {}] });
  });

  test('Save stops if one of them is left out', async () => {
    const { stored, arrive } = await addSlowly();
    await arrive([{}, { uri: 'content://media/7' }]);
    expect(screen.getByText(/1 file could not be read/)).toBeOnTheScreen();
    expect(await stored()).toMatchObject({ note: '' });
  });

  test('they can be given up', async () => {
    const { stored, arrive } = await addSlowly();
    await tap('Stop adding photos');
    await arrive([{}]);
    await tap('Save');
    expect(await stored()).toMatchObject({ note: 'With a photo', photos: [] });
  });

  test('Discard saves nothing', async () => {
    const { stored, arrive } = await addSlowly();
    await tap('Back');
    await tap('Discard');
    await arrive([{}]);
    expect(await stored()).toMatchObject({ note: '', photos: [] });
  });
});

describe('halfway through three photos', () => {
  afterEach(() => deviceFiles.adopt.mockRestore());

  async function addFirst() {
    const stored = await editBlock();
    const { adopt } = deviceFiles;
    let goOn;
    const held = new Promise((resolve) => (goOn = resolve));
    jest
      .spyOn(deviceFiles, 'adopt')
      .mockImplementationOnce(adopt)
      .mockImplementationOnce((...args) => held.then(() => adopt(...args)));
    await addFrom('Choose from library', [{ width: 1 }, { width: 2 }, { width: 3 }]);
    expect(screen.getByText('Adding photo 2 of 3')).toBeOnTheScreen();
    return { goOn, savedWidths: async () => (await stored()).photos.map((photo) => photo.width) };
  }

  test('Save takes all of them', async () => {
    const { goOn, savedWidths } = await addFirst();
    await tap('Save');
    goOn();
    await wait();
    expect(await savedWidths()).toEqual([1, 2, 3]);
  });

  test('Stop keeps the one that has come', async () => {
    const { goOn, savedWidths } = await addFirst();
    await tap('Stop adding photos');
    goOn();
    await wait();
    await tap('Save');
    expect(await savedWidths()).toEqual([1]);
  });

  test('so does a kill', async () => {
    const { savedWidths } = await addFirst();
    await killAndLaunch();
    await tap('Save');
    expect(await savedWidths()).toEqual([1]);
  });
});

describe('after Android closed the app behind the camera', () => {
  async function shootAndDie(button) {
    phone.picker.chosen = new Promise(() => {});
    await tap(button);
    await tap('Take a photo');
    phone.picker.pending = [{ bytes: 'late' }];
    await killAndLaunch({ now: '18:05' });
    await wait(SWEEP_MS);
  }

  androidTest('the editor is back, with what was typed and the photo', async () => {
    const stored = await editBlock(() => [{ path: 'photos/earlier.jpg' }]);
    await typeInto('Note', 'Typed first');
    await shootAndDie('Add photos');
    await tap('Save');
    expect(await stored()).toMatchObject({ note: 'Typed first', photos: [{ path: 'photos/earlier.jpg' }, {}] });
    expect(storedFiles()).toEqual(['late']);
  });

  androidTest('the receipt of an item never saved is in its form', async () => {
    const { handle } = await launchApp({ url: '/item/form', seed() {} });
    await shootAndDie('Add receipt');
    await typeInto('Name', 'Kettle');
    await tap('Save');
    const receipts = handle.raw.prepare('SELECT name, is_receipt FROM photos JOIN items ON items.id = item_id');
    expect(receipts.raw().all()).toEqual([['Kettle', 1]]);
    expect(storedFiles()).toEqual(['late']);
  });
});
