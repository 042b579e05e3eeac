// The profile says whether the lock is on, and the secure store says how it opens. The two can part: the iOS keychain
// outlives an uninstall, and a ledger can reach a new phone without its entry.
import { delayAfter, matchesSeal, parseNewPasscode, parsePasscode, sealPasscode } from '../domain/passcode';
import { Refusal } from '../domain/refusal';

const SALT_BYTES = 16;

/**
 * What opens a lock that is on: 'passcode', 'device', or 'nothing' when the phone has no way left to check.
 * An app passcode holds even once the phone has a screen lock, since whoever holds the phone can add one.
 */
export async function loadLockMethod({ lock }) {
  const hasScreenLock = await lock.hasScreenLock();
  const entry = await lock.read().catch(() => {
    if (!hasScreenLock) throw new Refusal('lock.errors.unreadable');
  });
  if (entry?.method === 'passcode') return 'passcode';
  return hasScreenLock ? 'device' : 'nothing';
}

/** Whether the lock is on. A ledger that will not open cannot say, so then any entry, even an unreadable one, means yes. */
export async function isLockSetUp({ lock }, { status, profile }) {
  if (status === 'open') return Boolean(profile?.isLockEnabled);
  return lock.isAvailable && lock.read().then(Boolean, () => true);
}

export const saveDeviceMethod = ({ lock }) => lock.write({ method: 'device' });

/** Takes { passcode, repeated } as typed. */
export async function savePasscode({ lock }, typed) {
  const seal = await sealPasscode(parseNewPasscode(typed), lock.randomBytes(SALT_BYTES));
  await lock.write({ method: 'passcode', seal, wrongTries: 0, triedSec: 0 });
}

/** Refuses a wrong passcode, and any passcode during the delay that wrong ones have earned. */
export async function checkPasscode({ lock, clock }, typed) {
  const entry = await lock.read();
  const nowSec = clock.nowSec();
  const tooMany = (seconds) => new Refusal('lock.errors.wait', { seconds }, { field: 'passcode' });

  // A clock that was set back must not stretch the delay.
  if (entry.triedSec > nowSec) await lock.write({ ...entry, triedSec: nowSec });
  const leftSec = delayAfter(entry.wrongTries) - Math.max(0, nowSec - entry.triedSec);
  if (leftSec > 0) throw tooMany(leftSec);

  const digits = parsePasscode(typed);
  const wrongTries = entry.wrongTries + 1;
  // Counted first, so that closing the app during the check gains no try.
  await lock.write({ ...entry, wrongTries, triedSec: nowSec });
  if (await matchesSeal(digits, entry.seal)) return lock.write({ ...entry, wrongTries: 0 });
  throw delayAfter(wrongTries)
    ? tooMany(delayAfter(wrongTries))
    : new Refusal('lock.errors.wrong', {}, { field: 'passcode' });
}
