// The lock belongs to the device, whichever ledger takes the place of the one in use.
import { readFileSync, writeFileSync } from 'node:fs';
import { screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';
import { deviceFiles } from '../../src/platform/files';
import { savePasscode } from '../../src/services/lock';
import { saveOwner } from '../../src/services/profile';
import { takeSafetyCopy } from '../../src/services/safety/copies';
import { devices } from '../../src/platform/devices';
import { answerPrompt, leaveAndReturn } from '../support/appState';
import { leafOf, overwritePages } from '../support/damage';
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
const findBlock = () => screen.findByRole('button', { name: /^Work, 09:0/ });

async function setLock(env, isLockEnabled) {
  await saveOwner(env, { isLockEnabled });
  if (isLockEnabled) phone.keychain.set('app-lock', JSON.stringify({ method: 'device' }));
  else phone.keychain.clear();
}

/** A ledger with a safety copy from when its lock was set the other way. */
async function leaveLedger({ isLockEnabled, damage = (bytes) => bytes }) {
  const { env, addBlock } = await createLedger({ file: databasePath() });
  await addBlock('Work', '09:00', '10:00', { note: 'Secret plan' });
  await setLock(env, !isLockEnabled);
  await takeSafetyCopy({ ...devices, ...env }, 'import');
  await setLock(env, isLockEnabled);
  await env.db.close();
  writeFileSync(databasePath(), damage(readFileSync(databasePath())));
}

async function tapThrough(...names) {
  for (const name of names) await tap(name).then(() => wait(1000));
}

test.each([
  ['lost its first page', (bytes) => overwritePages(bytes, [1])],
  ['lost its profile', leafOf('profile')],
  ['become empty', () => ''],
])('Recover is no way past the lock of a ledger that has %s', async (_, damage) => {
  await leaveLedger({ isLockEnabled: true, damage });
  await launchApp();
  await tapThrough('Recover', 'Recover these records');
  expect([isLocked(), screen.queryByText(/Secret/), phone.keychain.size]).toEqual([true, null, 1]);
  await answerPrompt();
  expect(await findBlock()).toBeOnTheScreen();
});

test('starting afresh keeps the app passcode, which guards the damaged file', async () => {
  phone.screenLock.level = 0;
  await savePasscode(devices, { passcode: '271828', repeated: '271828' });
  writeFileSync(databasePath(), 'Secret plan '.repeat(400));
  await launchApp();
  await tapThrough('Recover', 'Start afresh');
  expect(isLocked()).toBe(true);
  await typeInto('Passcode', '271828');
  await tapThrough('Unlock', /^Settings/, 'Safety copies', /^Save the damaged file/);
  expect(readFileSync(phone.shared[0].path).includes('Secret plan')).toBe(true);
});

describe.each([true, false])('with the lock on: %s', (isLockEnabled) => {
  async function expectLockAsItWas() {
    expect(await findBlock()).toBeOnTheScreen();
    await leaveAndReturn();
    expect([isLocked(), phone.keychain.size]).toEqual([isLockEnabled, Number(isLockEnabled)]);
  }
  async function launch(url, damage) {
    await leaveLedger({ isLockEnabled, damage });
    await launchApp({ url });
    if (isLockEnabled) await answerPrompt();
  }

  test('Recover of an open ledger leaves it so', async () => {
    await launch('/', leafOf('people'));
    await wait(2000);
    await tapThrough(/^Recover your ledger/, 'Recover these records');
    expect(screen.queryByText('Recover your ledger')).toBeNull();
    await expectLockAsItWas();
  });

  test('going back to a copy leaves it so', async () => {
    await launch('/settings/copies');
    await tapThrough(/^Go back to this copy.*Before an import/, 'Go back to this copy');
    expect(screen.getByText('Went back to the safety copy')).toBeOnTheScreen();
    await expectLockAsItWas();
  });

  test('a restore leaves it so', async () => {
    await launch('/settings');
    phone.documents = ['tests/fixtures/version-1/backup.zip'];
    await tapThrough('Restore from a backup', 'Replace my ledger');
    expect(screen.getByText('Backup restored')).toBeOnTheScreen();
    await expectLockAsItWas();
  });
});

test('a damaged file that is packed behind the lock is shared only once the app is unlocked', async () => {
  await leaveLedger({ isLockEnabled: true, damage: leafOf('profile') });
  await launchApp();
  await tapThrough('Recover', 'Recover these records');
  await answerPrompt();
  let finish;
  const held = new Promise((resolve) => (finish = resolve));
  const { move } = deviceFiles;
  jest.spyOn(deviceFiles, 'move').mockImplementationOnce((...paths) => held.then(() => move(...paths)));
  await tapThrough(/^Settings/, 'Safety copies', /^Save the damaged file/);
  await leaveAndReturn();
  finish();
  await wait(1000);
  expect(phone.shared).toEqual([]);
  await answerPrompt();
  expect(phone.shared).toHaveLength(1);
});

test('a reinstall is not locked by the old keychain entry, and clears it', async () => {
  phone.keychain.set('app-lock', JSON.stringify({ method: 'passcode' }));
  await launchApp();
  await tap('Start');
  await leaveAndReturn();
  expect([screen.getAllByRole('tab').length, phone.keychain.size]).toEqual([5, 0]);
});

test('a locked ledger that will not open shows none of it, and keeps its lock', async () => {
  phone.keychain.set('app-lock', JSON.stringify({ method: 'device' }));
  writeFileSync(databasePath(), 'Secret plan '.repeat(400));
  await launchApp();
  expect(screen.getByText('Your ledger will not open')).toBeOnTheScreen();
  expect(screen.queryByText(/Secret/, { includeHiddenElements: true })).toBeNull();
  expect(phone.keychain.size).toBe(1);
});
