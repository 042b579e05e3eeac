import { readFileSync, readdirSync, renameSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { withPhotos } from '../../src/domain/drafts';
import { photoPath, parseTakenSec } from '../../src/domain/photos';
import { deviceFiles } from '../../src/platform/files';
import { devicePhotoPicker } from '../../src/platform/photoPicker';
import { deleteHistory, undoSteps } from '../../src/services/history';
import { deleteBlock } from '../../src/services/ledgerEdits';
import { locatePhoto, pickPhotos, resumePicking, sweepPhotos } from '../../src/services/photos';
import { storeDraft } from '../support/drafts';
import { ZONE, at, createLedger, refusal } from '../support/ledger';
import { discardPhone, phone, resetPhone } from '../support/phoneDevice';

const OWNER = { subject: { kind: 'block', id: 'some' }, field: 'photos' };
const onNamed = () => {};
const nothingHeld = () => [];

let ledger;
beforeEach(async () => {
  resetPhone();
  ledger = await createLedger({ devices: { files: deviceFiles, photoPicker: devicePhotoPicker } });
});
afterEach(discardPhone);

function pick(chosen, source = 'library') {
  phone.picker.chosen = chosen;
  return pickPhotos(ledger.env, { source, owner: OWNER, onNamed });
}

const pickNamed = async (...names) => (await pick(names.map((bytes) => ({ bytes })))).photos;

/** What each of the phone's files holds, the cache included. */
const onDisk = () =>
  readdirSync(phone.directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => readFileSync(`${entry.parentPath}/${entry.name}`, 'utf8'))
    .sort();

describe('picking', () => {
  test('keeps each picture once, in order, with its size and time', async () => {
    const { photos, problems } = await pick([
      { bytes: 'b', width: 30, height: 40, exif: { DateTimeOriginal: '2026:06:10 09:15:27' } },
      { bytes: 'a' },
    ]);
    expect(problems).toEqual([]);
    expect(photos).toMatchObject([
      { width: 30, height: 40, takenSec: at('09:15:27'), path: expect.stringMatching(/^photos\/[\w-]+\.jpeg$/) },
      { width: 4, height: 3, takenSec: null },
    ]);
    expect(onDisk()).toEqual(['a', 'b']);
  });

  test('a photo still opens after the directory has moved', async () => {
    const [photo] = await pickNamed('cat');
    renameSync(phone.directory, (phone.directory += ' moved'));
    expect(readFileSync(fileURLToPath(await locatePhoto(ledger.env, photo.path)), 'utf8')).toBe('cat');
    expect(await locatePhoto(ledger.env, 'photos/other.jpg')).toBeNull();
  });

  test.each(['library', 'camera'])('cancelling the %s leaves nothing', async (source) => {
    expect(await pick(null, source)).toEqual({ photos: [], problems: [] });
    expect(onDisk()).toEqual([]);
  });

  test('what is unreadable or does not fit is counted, leaves no part behind, and spares the rest', async () => {
    phone.freeBytes = 100;
    const { photos, problems } = await pick([
      { bytes: 'fits' },
      { uri: 'content://media/7' },
      { bytes: 'x'.repeat(200) },
    ]);
    expect(photos).toHaveLength(1);
    expect(problems).toMatchObject([
      refusal('photo.errors.unreadable', { params: { count: 1 } }),
      refusal('photo.errors.notStored', { params: { count: 1 } }),
    ]);
    expect(onDisk()).toEqual(['fits']);
  });

  test('a disk that is already full is reported before the camera opens', async () => {
    phone.freeBytes = 0;
    await expect(pick([{}], 'camera')).rejects.toMatchObject(refusal('photo.errors.noRoom'));
    expect(phone.picker.openedWith).toBeNull();
    expect(onDisk()).toEqual([]);
  });

  test.each([
    ['ERR_FAILED_TO_WRITE_IMAGE', 'photo.errors.noRoom'],
    ['ERR_FAILED_TO_WRITE_FILE', 'photo.errors.noRoom'],
    ['ERR_FAILED_TO_READ_IMAGE', 'photo.errors.pickerFailed'],
    ['ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT', 'photo.errors.noCamera'],
    ['ERR_USER_REJECTED_PERMISSIONS', 'photo.denied.library'],
  ])('a picker that fails halfway with %s is explained and its copies go', async (code, message) => {
    await expect(pick([{}, { code }])).rejects.toMatchObject(refusal(message));
    expect(onDisk()).toEqual([]);
  });

  test('a pick that the app did not live to see is finished once', async () => {
    pick(new Promise(() => {}), 'camera');
    await new Promise(setImmediate);
    // A second one, cancelled, must not clear what the first still needs.
    await pick(null);
    phone.picker.pending = [{ bytes: 'late' }];
    expect(await resumePicking(ledger.env)).toMatchObject({ owner: OWNER, photos: [{ width: 4 }] });
    expect(await resumePicking(ledger.env)).toBeNull();
    expect(onDisk()).toEqual(['late']);
  });

  test('a name from outside cannot steer the path', () => {
    expect(photoPath('me', 'one', '../../x')).toBe('photos/me-one.jpg');
    expect(photoPath('me', 'one', 'PNG')).toBe('photos/me-one.png');
  });
});

test.each([
  ['2026:01:10 09:15:27', undefined, '2026-01-10T08:15:27Z'],
  ['2026:06:10 09:15:27', '+05:45', '2026-06-10T03:30:27Z'],
  ['2026:06:10 23:15:00', '-03:30', '2026-06-11T02:45:00Z'],
  ['2026:03:29 02:30:00', undefined, null],
  ['0000:00:00 00:00:00', undefined, null],
  ['2026:13:40 09:00:00', '+01:00', null],
  ['    :  :     :  :  ', undefined, null],
  [undefined, undefined, null],
])('EXIF time %p with offset %p is %p', (DateTimeOriginal, OffsetTimeOriginal, instant) => {
  expect(parseTakenSec({ DateTimeOriginal, OffsetTimeOriginal }, ZONE)).toBe(instant && Date.parse(instant) / 1000);
});

describe('the sweep', () => {
  test('deletes only what no block, item or draft has', async () => {
    const [inBlock, receipt, inDraft, justPicked] = await pickNamed('block', 'receipt', 'draft', 'new', 'discarded');
    await ledger.addBlock('Work', '09:00', '10:00', { photos: [inBlock] });
    const { refId } = await ledger.addNamed('item', 'Bike');
    await ledger.addRow('photos', { ...receipt, itemId: refId, isReceipt: true });
    await storeDraft(ledger, withPhotos(null, OWNER, [inDraft]));
    await sweepPhotos(ledger.env, () => [justPicked.path]);
    expect(onDisk()).toEqual(['block', 'draft', 'new', 'receipt']);
  });

  test('spares what Undo needs, even when the undo runs beside it', async () => {
    const block = await ledger.addBlock('Work', '09:00', '10:00', { photos: await pickNamed('cat') });
    const step = await deleteBlock(ledger.env, { blockId: block.id });
    await sweepPhotos(ledger.env, nothingHeld);
    await Promise.all([sweepPhotos(ledger.env, nothingHeld), undoSteps(ledger.env, step.stepId)]);
    expect(onDisk()).toEqual(['cat']);

    await deleteBlock(ledger.env, { blockId: block.id });
    await deleteHistory(ledger.env);
    await sweepPhotos(ledger.env, nothingHeld);
    expect(onDisk()).toEqual([]);
  });

  test('deletes nothing on the word of a database that is empty or cannot be read', async () => {
    await pickNamed('cat');
    ledger.handle.beforeStatement = (text) => {
      if (text.includes('photos')) throw new Error('database disk image is malformed');
    };
    await expect(sweepPhotos(ledger.env, nothingHeld)).rejects.toMatchObject(refusal('recovery.errors.damaged'));
    ledger.handle.beforeStatement = null;
    ledger.handle.raw.exec('DELETE FROM profile');
    await sweepPhotos(ledger.env, nothingHeld);
    expect(onDisk()).toEqual(['cat']);
  });
});
