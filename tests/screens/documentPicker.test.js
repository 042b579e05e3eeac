import { readFileSync, readdirSync } from 'node:fs';
import { getDocumentAsync } from 'expo-document-picker';
import * as legacy from 'expo-file-system/legacy';
import { screen } from 'expo-router/testing-library';
import { deviceDocumentPicker as picker } from '../../src/platform/documentPicker';
import { isIos } from '../support/appState';
import { refusal } from '../support/ledger';
import { launchApp, tap, wait } from '../support/phoneApp';
import { phone } from '../support/phoneDevice';

const BACKUP = 'tests/fixtures/version-1/backup.zip';
const PICTURE = 'tests/support/pictures/blue.png';

const filesOnPhone = () =>
  readdirSync(phone.directory, { recursive: true, withFileTypes: true }).filter((entry) => entry.isFile());
const readTail = async ({ size, read }) => Buffer.from(await read(size - 20, 20));

test.each([true, false])('chosen files are lent from one copy each, then deleted (sizes told: %s)', async (isTold) => {
  Object.assign(phone, { documents: [BACKUP, PICTURE], driveTellsSizes: isTold });
  const tails = await picker.pick(async (sources) => {
    const read = await Promise.all([...sources, ...sources].map(readTail));
    expect(filesOnPhone()).toHaveLength(2);
    expect(sources.map((source) => source.name)).toEqual(['backup.zip', 'blue.png']);
    return read.slice(0, 2);
  });
  expect(tails).toEqual(phone.documents.map((path) => readFileSync(path).subarray(-20)));
  expect(filesOnPhone()).toEqual([]);
});

test('cancelling lends nothing, and a failure leaves no copy', async () => {
  const take = jest.fn(([source]) => readTail(source).then(() => Promise.reject(new Error('Refused'))));
  expect(await picker.pick(take)).toBeNull();
  expect(take).not.toHaveBeenCalled();
  phone.documents = [BACKUP];
  await expect(picker.pick(take)).rejects.toThrow('Refused');
  expect(filesOnPhone()).toEqual([]);
});

test('forgetting deletes the copy that a kill left behind', async () => {
  phone.documents = [BACKUP];
  await new Promise((kill) =>
    picker.pick(([source]) =>
      readTail(source)
        .then(kill)
        .then(() => new Promise(() => {})),
    ),
  );
  expect(filesOnPhone()).toHaveLength(1);
  picker.forget();
  expect(filesOnPhone()).toEqual([]);
});

if (isIos) {
  test('forgetting deletes the copies that earlier picks left in the inbox', async () => {
    phone.documents = [BACKUP, PICTURE];
    await getDocumentAsync({ copyToCacheDirectory: false });
    expect(filesOnPhone()).toHaveLength(2);
    picker.forget();
    expect(filesOnPhone()).toEqual([]);
  });
} else {
  test('nothing is copied before the progress is on screen', async () => {
    phone.documents = [BACKUP];
    expect(await picker.pick(filesOnPhone)).toEqual([]);
  });

  test('a copy that fails is explained, and not called damaged', async () => {
    Object.assign(phone, { documents: [BACKUP], freeBytes: 100 });
    jest.spyOn(legacy, 'copyAsync').mockRejectedValueOnce(new Error('The drive is offline'));
    await expect(picker.pick(([source]) => readTail(source))).rejects.toMatchObject(
      refusal('export.errors.notFetched'),
    );
    expect(filesOnPhone()).toEqual([]);

    await launchApp();
    await tap('Restore from a backup');
    await wait();
    expect(await screen.findByText(/^There is not enough room/)).toBeOnTheScreen();
  });
}
