import { activateKeepAwakeAsync } from 'expo-keep-awake';
import { act, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { withProgress } from '../../src/components/export/ProgressSheet';
import { LockScreen } from '../../src/components/lock/LockScreen';
import { deviceFiles } from '../../src/platform/files';
import { saveOwner } from '../../src/services/profile';
import { answerPrompt, isIos, leaveAndReturn } from '../support/appState';
import { launchApp, tap, wait } from '../support/phoneApp';
import { phone } from '../support/phoneDevice';

jest.mock('expo-screen-capture', () => ({
  preventScreenCaptureAsync: async () => {},
  allowScreenCaptureAsync: async () => {},
  enableAppSwitcherProtectionAsync: async () => {},
  disableAppSwitcherProtectionAsync: async () => {},
}));

beforeEach(() => void (AppState.currentState = 'active'));

/** A promise, with the `release` that resolves it. */
function createGate() {
  let release;
  return Object.assign(new Promise((resolve) => (release = resolve)), { release });
}

async function openExport({ isLockEnabled = false } = {}) {
  async function seed(ledger) {
    await ledger.addBlock('Work', '09:00', '10:00');
    await saveOwner(ledger.env, { isLockEnabled });
  }
  await launchApp({ url: '/studio/export', seed });
  if (isLockEnabled) await answerPrompt();
}

/** Starts an export that stands still just before its end, until what this resolves to is called. */
async function startSlowExport() {
  const gate = createGate();
  const { move } = deviceFiles;
  jest.spyOn(deviceFiles, 'move').mockImplementationOnce((...paths) => gate.then(() => move(...paths)));
  await tap('Export to Excel');
  return gate.release;
}

test('the screen is kept awake while an export is written, and not while its share sheet is open', async () => {
  await openExport();
  phone.shareSheetClosing = createGate();
  const finishExport = await startSlowExport();
  expect([phone.wakeLocks.size, phone.shared]).toEqual([1, []]);
  finishExport();
  await wait();
  expect(phone.shared).toMatchObject([{ mimeType: expect.stringMatching(/spreadsheetml\.sheet$/) }]);
  expect(phone.wakeLocks.size).toBe(0);

  phone.shareSheetClosing.release();
  await wait();
  await tap('Export to Excel');
  expect(phone.shared).toHaveLength(2);
});

test('failing work lets the screen sleep again, and a refused wake lock does not fail the work', async () => {
  await openExport();
  await act(() => expect(withProgress('Work', () => Promise.reject(new Error('Broke')))).rejects.toThrow('Broke'));
  await wait();
  expect(phone.wakeLocks.size).toBe(0);
  activateKeepAwakeAsync.mockRejectedValueOnce(new Error('NotAllowedError'));
  await tap('Export to Excel');
  expect(phone.shared).toHaveLength(1);
});

test('an export that ends behind the lock is shared only once the app is unlocked', async () => {
  await openExport({ isLockEnabled: true });
  const finishExport = await startSlowExport();
  await leaveAndReturn();
  await answerPrompt('user_cancel');
  finishExport();
  await wait();
  expect(phone.shared).toEqual([]);
  await tap('Unlock');
  await answerPrompt();
  expect(phone.shared).toHaveLength(1);
});

test('leaving with the share sheet open locks the app, on iOS in a layer above that sheet', async () => {
  await openExport({ isLockEnabled: true });
  phone.shareSheetClosing = createGate();
  await tap('Export to Excel');
  await leaveAndReturn();
  expect(screen.getByText('Your ledger is locked')).toBeOnTheScreen();
  const layers = () => screen.UNSAFE_queryAllByType(FullWindowOverlay);
  expect(layers().flatMap((layer) => layer.findAllByType(LockScreen))).toHaveLength(isIos ? 1 : 0);
  await answerPrompt();
  expect([layers(), phone.shared.length]).toEqual([[], 1]);
  phone.shareSheetClosing.release();
});
