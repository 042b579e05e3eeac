import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import * as capture from 'expo-screen-capture';
import { AccessibilityInfo, AppState, BackHandler, Keyboard } from 'react-native';
import { saveOwner } from '../../src/services/profile';
import { showNotice } from '../../src/store/notice';
import { showProblem } from '../../src/store/problem';
import { answerPrompt, isIos, leaveAndReturn, moveTo, prompts } from '../support/appState';
import { launchApp, setNow, tap, typeInto, wait } from '../support/phoneApp';
import { phone } from '../support/phoneDevice';

jest.mock('expo-screen-capture', () => ({
  preventScreenCaptureAsync: jest.fn(async () => {}),
  allowScreenCaptureAsync: jest.fn(async () => {}),
  enableAppSwitcherProtectionAsync: jest.fn(async () => {}),
  disableAppSwitcherProtectionAsync: jest.fn(async () => {}),
}));

const backListeners = [];

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
  jest.spyOn(Keyboard, 'dismiss');
  jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    backListeners.unshift(listener);
    return { remove: () => backListeners.splice(backListeners.indexOf(listener), 1) };
  });
});

async function lockedLedger(ledger) {
  await ledger.addBlock('Work', '09:00', '10:00', { note: 'Secret plan' });
  await saveOwner(ledger.env, { isLockEnabled: true });
}

async function launchUnlocked(url) {
  const ledger = await launchApp({ seed: lockedLedger, url });
  await answerPrompt();
  return ledger;
}

async function launchWithPasscode() {
  phone.screenLock.level = 0;
  await launchApp({ seed() {}, url: '/settings' });
  await tap('App lock, Off');
  await typeInto('Passcode', '271828');
  await typeInto('Repeat the passcode', '271828');
  // A sheet's button takes no tap at first.
  await wait();
  await tap('Turn the lock on');
}

async function restart(options) {
  screen.unmount();
  await wait();
  await launchApp(options);
}

async function enter(passcode, button = 'Unlock') {
  await typeInto('Passcode', passcode);
  await tap(button);
}

const isLocked = () => Boolean(screen.queryByText('Your ledger is locked'));
const buttons = () => screen.queryAllByRole('button').map(({ props }) => props.accessibilityLabel);
const isFlagged = () => phone.database.raw.prepare('SELECT is_lock_enabled FROM profile').pluck().get() === 1;

describe('with the phone’s own lock', () => {
  test('turning it on and off each need the owner, and the app switcher’s preview follows', async () => {
    const [hide, show] = isIos
      ? [capture.enableAppSwitcherProtectionAsync, capture.disableAppSwitcherProtectionAsync]
      : [capture.preventScreenCaptureAsync, capture.allowScreenCaptureAsync];
    await launchApp({ seed() {}, url: '/settings' });
    await tap('App lock, Off');
    await answerPrompt('user_cancel');
    expect([isFlagged(), hide.mock.calls.length]).toEqual([false, 0]);

    await tap('App lock, Off');
    await answerPrompt();
    expect([isFlagged(), isLocked(), hide.mock.calls.length]).toEqual([true, false, 1]);

    await tap('App lock, On');
    await answerPrompt('user_cancel');
    expect([isFlagged(), show.mock.calls.length]).toEqual([true, 0]);
    if (!isIos) await tap('Unlock').then(() => answerPrompt());

    await tap('App lock, On');
    await answerPrompt();
    expect([isFlagged(), phone.keychain.size, show.mock.calls.length]).toEqual([false, 0, 1]);
    await leaveAndReturn();
    expect(buttons()).toContain('App lock, Off');
  });

  test('a launch by a link shows nothing until it is unlocked, and the prompt never loops', async () => {
    await launchApp({ seed: lockedLedger, url: '/settings/categories' });
    expect(buttons()).toEqual(['Unlock']);
    await answerPrompt('user_cancel');
    expect([isLocked(), prompts().length]).toEqual([true, 1]);

    await tap('Unlock');
    await answerPrompt('lockout');
    expect(screen.getByText(/^Too many tries/)).toBeOnTheScreen();

    await tap('Unlock');
    await answerPrompt();
    expect([isLocked(), prompts().length]).toEqual([false, 3]);
    expect(buttons()).toContain('Archive: Work');
  });

  test('a trip out of the app covers a draft and its sheet, and loses neither', async () => {
    const ledger = await launchUnlocked();
    const [block] = await ledger.blocks();
    act(() => router.push(`/block/${block.id}`));
    await typeInto('Note', 'Half a thought');
    await tap('Category: Work');
    Keyboard.dismiss.mockClear();

    await leaveAndReturn();
    expect(buttons()).toEqual(['Unlock']);
    expect(Keyboard.dismiss).toHaveBeenCalled();
    await answerPrompt();
    await tap('Reading', 'radio');
    await tap('Save');
    expect(await ledger.blocks()).toMatchObject([{ note: 'Half a thought', categoryId: ledger.category.Reading }]);
  });

  test('links, notices, dialogs, fields and the back button get nothing past the cover', async () => {
    await launchUnlocked();
    await leaveAndReturn();
    await answerPrompt('user_cancel');
    act(() => router.push('/item/form'));
    await wait();
    Keyboard.dismiss.mockClear();
    let field = screen.getByLabelText('Name', { includeHiddenElements: true });
    while (!field.props['aria-hidden'] || !field.props.onFocus) field = field.parent;
    field.props.onFocus();
    expect(Keyboard.dismiss).toHaveBeenCalled();

    act(() => showNotice('Secret saved'));
    act(() => showProblem(new Error('Secret failed')));
    await wait();
    expect(buttons()).toEqual(['Unlock']);
    expect(screen.queryByText(/Secret/)).toBeNull();
    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
    act(() => void backListeners.some((listener) => listener()));
    expect(BackHandler.exitApp).toHaveBeenCalled();

    await tap('Unlock');
    await answerPrompt();
    await tap('OK');
    expect(screen).toHavePathname('/item/form');
  });

  test('an open date picker does not stay above the cover', async () => {
    const [, dismiss] = ['open', 'dismiss'].map((name) => jest.spyOn(DateTimePickerAndroid, name).mockImplementation());
    const ledger = await launchUnlocked();
    const [block] = await ledger.blocks();
    act(() => router.push(`/block/${block.id}`));
    await tap(/^Start date/);
    await leaveAndReturn();
    expect(buttons()).toEqual(['Unlock']);
    expect(dismiss.mock.calls).toEqual(isIos ? [] : [['date']]);
  });

  test('a glance at the app switcher hides the ledger without locking it', async () => {
    await launchUnlocked();
    await moveTo('inactive');
    expect(buttons()).toEqual([]);
    await moveTo('active');
    expect([screen.getAllByRole('tab').length, prompts().length]).toEqual([5, 1]);
  });

  test('an unlock that arrives after the app has been left does not wait for the next visitor', async () => {
    await launchApp({ seed: lockedLedger });
    await moveTo('background');
    prompts()[0].answer();
    await wait(10_000);
    await moveTo('active');
    expect(isLocked()).toBe(true);
  });

  test('a phone with no screen lock left says so, and lets the owner in with the lock off', async () => {
    await launchUnlocked();
    phone.screenLock.level = 0;
    await leaveAndReturn();
    expect(screen.getByText(/has no screen lock/)).toBeOnTheScreen();
    await tap('Open the ledger');
    expect([isLocked(), isFlagged()]).toEqual([false, false]);
  });
});

describe('with an app passcode', () => {
  test('it locks on return, and turning it off needs it', async () => {
    await launchWithPasscode();
    await leaveAndReturn();
    await enter('000000');
    expect(screen.getByText('Wrong passcode.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Passcode')).toHaveDisplayValue('');
    await enter('271828');

    await tap('App lock, On');
    await wait();
    await enter('000000', 'Turn the lock off');
    expect(isFlagged()).toBe(true);
    await enter('271828', 'Turn the lock off');
    expect([isFlagged(), phone.keychain.size]).toEqual([false, 0]);
  });

  test('the delay after five wrong tries outlasts a restart', async () => {
    await launchWithPasscode();
    await leaveAndReturn();
    for (let tries = 0; tries < 5; tries++) await enter('000000');
    expect(screen.getByText('Too many wrong tries. Try again in 30 s.')).toBeOnTheScreen();

    await restart({ now: '18:00:15' });
    await enter('271828');
    expect(screen.getByText(/^Too many wrong tries/)).toBeOnTheScreen();
    await setNow('18:01');
    await enter('271828');
    expect(isLocked()).toBe(false);
  });

  test('leaving during the check leaves it locked', async () => {
    await launchWithPasscode();
    await leaveAndReturn();
    await typeInto('Passcode', '271828');
    fireEvent.press(screen.getByRole('button', { name: 'Unlock' }));
    await moveTo('background', 'active');
    expect(isLocked()).toBe(true);
  });
});
