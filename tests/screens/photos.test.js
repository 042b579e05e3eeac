import { readFileSync, readdirSync } from 'node:fs';
import { Linking, Platform } from 'react-native';
import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { deviceFiles } from '../../src/platform/files';
import { devicePhotoPicker } from '../../src/platform/photoPicker';
import { pickPhotos } from '../../src/services/photos';
import { Paths } from '../support/fileSystem';
import { launchApp, tap, typeInto, wait } from '../support/phoneApp';
import { phone } from '../support/phoneDevice';

const androidTest = Platform.OS === 'android' ? test : test.skip;
const SWEEP_MS = 16_000;

const storedFiles = () => {
  const folder = `${Paths.document.path}/photos`;
  return readdirSync(folder).map((name) => readFileSync(`${folder}/${name}`, 'utf8'));
};

/** Picks as an earlier run of the app would have. */
function pickEarlier({ env }, chosen, owner = {}) {
  phone.picker.chosen = chosen;
  const devices = { files: deviceFiles, photoPicker: devicePhotoPicker };
  return pickPhotos({ ...env, ...devices }, { source: 'library', owner, onNamed() {} });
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

describe('after Android closed the app behind the picker', () => {
  const relaunch = (findOwner) =>
    launchApp({
      async seed(ledger) {
        pickEarlier(ledger, new Promise(() => {}), await findOwner(ledger));
        phone.picker.pending = [{ bytes: 'late' }];
      },
    });

  androidTest('the photo joins its block, which opens', async () => {
    const ledger = await relaunch(async (seeded) => ({
      kind: 'block',
      id: (await seeded.addBlock('Work', '09:00', null)).id,
    }));
    expect(await screen.findByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
    expect((await ledger.blocks())[0].photos).toHaveLength(1);
    expect(storedFiles()).toEqual(['late']);
  });

  const receipts = ({ handle }) =>
    handle.raw.prepare('SELECT name, is_receipt FROM photos JOIN items ON items.id = item_id').raw().all();

  androidTest('a receipt joins its item', async () => {
    const ledger = await relaunch(async (seeded) => ({
      kind: 'receipt',
      id: (await seeded.addNamed('item', 'Bike')).refId,
    }));
    expect(await screen.findByText(/Your photo was kept/)).toBeOnTheScreen();
    expect(receipts(ledger)).toEqual([['Bike', 1]]);
  });

  androidTest('the receipt of an item never saved waits in a new form', async () => {
    const ledger = await relaunch(() => ({ kind: 'receipt', id: null }));
    await typeInto('Name', 'Kettle');
    await wait(SWEEP_MS);
    await tap('Save');
    expect(receipts(ledger)).toEqual([['Kettle', 1]]);
    expect(storedFiles()).toEqual(['late']);
  });
});
