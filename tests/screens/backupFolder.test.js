import { mkdirSync, readdirSync, renameSync, truncateSync } from 'node:fs';
import { join } from 'node:path';
import { screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';
import { backUpToFolder } from '../../src/services/backup/toFolder';
import { isIos, leaveAndReturn } from '../support/appState';
import { hashPhotos, seedForBackup } from '../support/backupLedger';
import { filesIn } from '../support/backupScene';
import { createDiskDevices } from '../support/diskDevices';
import { openDiskFolder } from '../support/diskFolder';
import { Paths } from '../support/fileSystem';
import { createLedger, dumpTables } from '../support/ledger';
import { launchApp, setNow, tap, typeInto, wait } from '../support/phoneApp';
import { phone } from '../support/phoneDevice';

const PLACES = [['the phone’s own storage', false], ...(isIos ? [] : [['a drive that hides its names', true]])];

let root;
beforeEach(() => {
  AppState.currentState = 'active';
  phone.folder = root = join(phone.outside, 'My backups');
  mkdirSync(root);
});

const contents = () => ({ rows: dumpTables(phone.database), photos: hashPhotos(Paths.document.path) });
const daysInFolder = () => filesIn(root).flatMap((path) => /records-\d+-([\d-]{5})/.exec(path)?.[1] ?? []);

async function comeBackOn(time) {
  await setNow(time);
  await wait(6000);
}

async function turnOn() {
  await launchApp({ url: '/settings', seed: (ledger) => seedForBackup(ledger, Paths.document.path) });
  await tap('Automatic backup, Off');
  await tap('Choose a folder');
  await wait();
  await tap('Close');
}

test.each(PLACES)(
  'a new phone restores from a folder on %s, from the day before a damaged one',
  async (_, isOnDrive) => {
    phone.isFolderOnDrive = isOnDrive;
    const directory = join(phone.outside, 'lost phone');
    const lost = await createLedger({ devices: createDiskDevices(directory) });
    await seedForBackup(lost, directory);
    await backUpToFolder(lost.env, openDiskFolder(root));
    const expected = { rows: dumpTables(lost.handle), photos: hashPhotos(directory) };
    lost.setNow('2026-06-11 18:00');
    await backUpToFolder(lost.env, openDiskFolder(root));
    truncateSync(join(root, filesIn(root).at(-1)), 500);

    await launchApp({ now: '2026-06-12 09:00' });
    phone.folder = null;
    await tap('Restore from a folder');
    phone.folder = join(directory, 'photos');
    await tap('Restore from a folder');
    expect(screen.getByText(/^There is no automatic backup in this folder/)).toBeOnTheScreen();
    await tap('OK');
    phone.folder = root;
    await tap('Restore from a folder');
    await tap('11 Jun 2026, 2 blocks');
    expect(screen.getByText(/^This file is cut short/)).toBeOnTheScreen();
    await tap('OK');
    await tap('10 Jun 2026, 2 blocks');
    await wait();
    expect(Boolean(screen.queryByText(/^Automatic backup is off on this device/))).toBe(!isIos);
    await tap('Restore');
    expect(await screen.findByText('Backup restored')).toBeOnTheScreen();
    expect(contents()).toEqual(expected);
  },
);

// iOS forgets a folder, so it has no automatic backup.
if (!isIos) {
  test.each(PLACES)('chosen once on %s, a folder gets each day of use, also after a restart', async (_, isOnDrive) => {
    phone.isFolderOnDrive = isOnDrive;
    await turnOn();
    expect(screen.getByText(isOnDrive ? 'The folder that you chose' : 'My backups')).toBeOnTheScreen();
    expect(hashPhotos(join(root, readdirSync(root)[0]))).toMatchObject(hashPhotos(Paths.document.path));
    phone.folder = null;
    const files = filesIn(root);
    screen.unmount();
    await wait();
    await launchApp({ now: '19:00' });
    await wait(6000);
    expect(filesIn(root)).toEqual(files);
    await tap('Stop');
    await comeBackOn('2026-06-19 08:00');
    expect([daysInFolder(), filesIn(root).length]).toEqual([['06-10', '06-19'], files.length + 1]);
    expect(screen.queryByText(/^Not backed up/)).toBeNull();
  });

  test('a folder that has filled up or gone is reported on the Ledger, until a run gets through', async () => {
    await turnOn();
    await tap('Back');
    phone.freeBytesOutside = 100;
    await comeBackOn('2026-06-11 08:00');
    expect(screen.getByText('The backup folder is full or locked')).toBeOnTheScreen();
    expect(daysInFolder()).toEqual(['06-10']);
    phone.freeBytesOutside = Infinity;
    await setNow('2026-06-11 09:30');
    await leaveAndReturn();
    await wait();
    expect([screen.queryByText(/^The backup folder/), daysInFolder()]).toEqual([null, ['06-10', '06-11']]);

    renameSync(root, `${root} moved`);
    await comeBackOn('2026-06-12 08:00');
    await tap('The backup folder is gone, Fix');
    phone.folder = root = `${root} moved`;
    await tap('Change folder');
    await wait();
    await tap('Close');
    expect([screen.queryByText(/^The backup folder/), daysInFolder()]).toEqual([null, ['06-10', '06-11', '06-12']]);
  });

  test('a withdrawn permission is reported, and choosing the folder again carries on with its photos', async () => {
    await turnOn();
    phone.grants = [];
    await comeBackOn('2026-06-11 08:00');
    await tap('Automatic backup, The backup folder is gone');
    await tap('Turn off');
    await comeBackOn('2026-06-12 08:00');
    await tap('Choose a folder');
    await wait();
    expect([readdirSync(root).length, daysInFolder()]).toEqual([1, ['06-10', '06-12']]);
  });

  test('it goes on after a restore, beside the earlier backups; Delete all data ends it and leaves them', async () => {
    await turnOn();
    phone.documents = ['tests/fixtures/version-1/backup.zip'];
    await tap('Restore from a backup');
    await wait();
    await tap('Replace my ledger');
    await screen.findByText('Backup restored');
    await wait(6000);
    expect([readdirSync(root).length, daysInFolder()]).toEqual([2, ['06-10', '06-10']]);

    const files = filesIn(root);
    await tap('Settings');
    await tap('Delete all data');
    await typeInto('Type DELETE to confirm', 'DELETE');
    await tap('Delete everything');
    await tap('Start');
    await comeBackOn('2026-06-11 08:00');
    expect(filesIn(root)).toEqual(files);
  });
}
