import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';
import { createBackup } from '../../src/services/backup/create';
import { saveOwner } from '../../src/services/profile';
import { answerPrompt, leaveAndReturn, prompts } from '../support/appState';
import { createDiskDevices } from '../support/diskDevices';
import { createLedger } from '../support/ledger';
import { launchApp, tap, typeInto, wait } from '../support/phoneApp';
import { databasePath, phone } from '../support/phoneDevice';

jest.mock('expo-screen-capture', () => ({
  preventScreenCaptureAsync: async () => {},
  allowScreenCaptureAsync: async () => {},
  enableAppSwitcherProtectionAsync: async () => {},
  disableAppSwitcherProtectionAsync: async () => {},
}));

beforeEach(() => void (AppState.currentState = 'active'));

const isLocked = () => Boolean(screen.queryByText('Your ledger is locked'));
const showsRestoredBlock = () => Boolean(screen.queryByRole('button', { name: /^Reading, 07:00 to 08:00/ }));
const setUpLock = () => phone.keychain.set('app-lock', JSON.stringify({ method: 'device' }));

/** Puts another phone's backup in the document picker. */
async function offerBackup({ isLockEnabled }) {
  const other = await createLedger({ devices: createDiskDevices(phone.outside) });
  await other.addBlock('Reading', '07:00', '08:00');
  await saveOwner(other.env, { isLockEnabled });
  phone.documents = [join(phone.outside, (await createBackup(other.env)).parts[0].path)];
}

async function launchUnlocked() {
  setUpLock();
  await launchApp({ url: '/settings', seed: (ledger) => saveOwner(ledger.env, { isLockEnabled: true }) });
  await answerPrompt();
}

async function restore(confirmation) {
  await tap('Restore from a backup');
  await wait();
  await tap(confirmation);
  await wait();
}

test('a backup without a lock does not take the lock off this phone', async () => {
  await offerBackup({ isLockEnabled: false });
  await launchUnlocked();
  await restore('Replace my ledger');
  expect(showsRestoredBlock()).toBe(true);
  await leaveAndReturn();
  expect([isLocked(), showsRestoredBlock(), phone.keychain.size]).toEqual([true, false, 1]);
  await answerPrompt();
  expect(showsRestoredBlock()).toBe(true);
});

test('a backup with a lock does not lock a phone that has none', async () => {
  await offerBackup({ isLockEnabled: true });
  await launchApp();
  await restore('Restore');
  await leaveAndReturn();
  expect([showsRestoredBlock(), prompts()]).toEqual([true, []]);
});

test('restoring over a locked ledger that will not open gets nobody past the lock', async () => {
  await offerBackup({ isLockEnabled: false });
  setUpLock();
  writeFileSync(databasePath(), 'Secret plan '.repeat(400));
  await launchApp();
  await restore('Replace my ledger');
  await answerPrompt('user_cancel');
  expect([isLocked(), showsRestoredBlock(), phone.keychain.size]).toEqual([true, false, 1]);
  await tap('Unlock');
  await answerPrompt();
  expect(showsRestoredBlock()).toBe(true);
});

test('Delete all data takes the lock with it', async () => {
  await launchUnlocked();
  await tap('Delete all data');
  await typeInto('Type DELETE to confirm', 'DELETE');
  await tap('Delete everything');
  await tap('Start');
  await leaveAndReturn();
  expect([isLocked(), screen.getAllByRole('tab').length, phone.keychain.size]).toEqual([false, 5, 0]);
});

test('a folder picker that sends the app to the background locks it, and the file is saved all the same', async () => {
  await launchUnlocked();
  await tap(/^Back up/);
  let closePicker;
  Object.assign(phone, {
    folder: phone.outside,
    folderPickerClosing: new Promise((resolve) => (closePicker = resolve)),
  });
  await tap('Save to a folder');
  await leaveAndReturn();
  closePicker();
  await wait();
  expect([isLocked(), screen.queryByText('Backed up')]).toEqual([true, null]);
  await answerPrompt();
  expect(screen.getByText('Last backup: 10 Jun 2026')).toBeOnTheScreen();
});
