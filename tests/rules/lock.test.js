import { delayAfter } from '../../src/domain/passcode';
import { deviceLock } from '../../src/platform/lock';
import { checkPasscode, loadLockMethod, saveDeviceMethod, savePasscode } from '../../src/services/lock';
import { refusal } from '../support/ledger';
import { discardPhone, phone, resetPhone } from '../support/phoneDevice';

jest.mock('expo-crypto', () => ({ getRandomBytes: require('node:crypto').randomBytes }));
jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));

let nowSec;
const env = { lock: deviceLock, clock: { nowSec: () => nowSec } };
const choose = (passcode = '271828', repeated = passcode) => savePasscode(env, { passcode, repeated });
const check = (typed) => checkPasscode(env, typed).catch(({ code, params }) => params.seconds ?? code);

async function miss(times) {
  for (let tries = 0; tries < times; tries++) await check('000000');
}

beforeEach(() => {
  resetPhone();
  nowSec = 1_800_000_000;
});
afterEach(discardPhone);

describe('an app passcode', () => {
  test('is kept only as a salted hash', async () => {
    await choose();
    const first = await deviceLock.read();
    await choose();
    expect((await deviceLock.read()).seal.hash).not.toBe(first.seal.hash);
    expect(JSON.stringify(first)).not.toContain('"271828"');
    const { salt, cost, hash } = first.seal;
    expect(require('node:crypto').scryptSync('271828', salt, 32, cost).toString('hex')).toBe(hash);
  });

  test.each([
    ['', '', 'lock.errors.digits', 'passcode'],
    ['12345', '12345', 'lock.errors.digits', 'passcode'],
    ['12345a', '12345a', 'lock.errors.digits', 'passcode'],
    ['1'.repeat(21), '1'.repeat(21), 'lock.errors.digits', 'passcode'],
    ['271828', '271829', 'lock.errors.mismatch', 'repeated'],
  ])('“%s”, then “%s”, is refused: %s', async (passcode, repeated, code, field) => {
    await expect(choose(passcode, repeated)).rejects.toMatchObject(refusal(code, { field }));
    expect(phone.keychain.size).toBe(0);
  });

  test('is the same from any keyboard', async () => {
    await choose('２７１８２８', '271 828');
    expect(await check('٢٧١٨٢٨')).toBeUndefined();
  });

  test('earns a delay that doubles up to an hour', () => {
    expect([0, 4, 5, 6, 7, 11, 12, 5000].map(delayAfter)).toEqual([0, 0, 30, 60, 120, 1920, 3600, 3600]);
  });

  test('is refused during a delay even when right, and the right one then clears the count', async () => {
    await choose();
    await miss(4);
    expect(await check('')).toBe('lock.errors.digits');
    expect(await check('000000')).toBe(30);
    nowSec += 29;
    expect(await check('271828')).toBe(1);
    nowSec += 1;
    expect(await check('000000')).toBe(60);
    nowSec += 60;
    expect(await check('271828')).toBeUndefined();
    expect(await check('000000')).toBe('lock.errors.wrong');
  });

  test('is delayed no longer when the clock is set back', async () => {
    await choose();
    await miss(5);
    nowSec -= 1e8;
    expect(await check('271828')).toBe(30);
    nowSec += 30;
    expect(await check('271828')).toBeUndefined();
  });
});

describe('the way to unlock', () => {
  const ENTRIES = {
    passcode: choose,
    device: () => saveDeviceMethod(env),
    missing() {},
    unreadable: () => phone.keychain.set('app-lock', new Error('Could not decrypt')),
  };

  test.each([
    ['passcode', 0, 'passcode'],
    ['passcode', 3, 'passcode'],
    ['device', 1, 'device'],
    ['device', 0, 'nothing'],
    ['missing', 3, 'device'],
    ['missing', 0, 'nothing'],
    ['unreadable', 1, 'device'],
    ['unreadable', 0, 'lock.errors.unreadable'],
  ])('with a %s entry and a screen lock of level %i is %s', async (entry, level, expected) => {
    await ENTRIES[entry]();
    phone.screenLock.level = level;
    expect(await loadLockMethod(env).catch(({ code }) => code)).toBe(expected);
  });

  test.each([
    [undefined, true],
    ['user_cancel', false],
    ['system_cancel', false],
    ['app_cancel', false],
    ['lockout', 'lock.errors.lockout'],
    ['authentication_failed', 'lock.errors.notRecognised'],
    ['not_available', 'lock.errors.promptFailed'],
    ['unknown: -1004, User interaction required.', 'lock.errors.promptFailed'],
  ])('when the system’s prompt ends with the error %s gives %s', async (error, expected) => {
    const outcome = deviceLock.recogniseOwner('Unlock', 'Cancel').catch(({ code }) => code);
    phone.screenLock.prompts[0].answer(error);
    expect(await outcome).toBe(expected);
  });
});
