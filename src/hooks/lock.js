import { useEffect } from 'react';
import { AppState } from 'react-native';
import { i18n } from '../i18n';
import { hidePreview, showPreview } from '../platform/preview';
import * as service from '../services/lock';
import { useLock } from '../store/lock';
import { showProblem } from '../store/problem';
import { useSession } from '../store/session';
import { callService } from './data';
import { savePreferences } from './session';

// Older Android asks for its passcode in an activity of its own, whose answer comes just before the app's return.
const RETURN_MS = 2000;

let unlockedAwayMs = null;
let departures = 0;

const device = () => useSession.getState().env.lock;

export const useIsLockAvailable = () => useSession(({ env }) => Boolean(env?.lock.isAvailable));
const isLockOn = ({ env, profile }) => Boolean(env?.lock.isAvailable && profile?.isLockEnabled);
export const useIsLockOn = () => useSession(isLockOn);

export function useIsLocked() {
  const isUnlocked = useLock((lock) => lock.isUnlocked);
  return useIsLockOn() && !isUnlocked;
}

/** Resolves once the app is not locked. */
export async function whenUnlocked() {
  if (!isLockOn(useSession.getState()) || useLock.getState().isUnlocked) return;
  await new Promise((resolve) => {
    const stop = useLock.subscribe(({ isUnlocked }) => isUnlocked && resolve(stop()));
  });
}

export const loadLockMethod = () => callService(service.loadLockMethod);
export const hasScreenLock = () => device().hasScreenLock();

function unlock() {
  unlockedAwayMs = AppState.currentState === 'background' ? Date.now() : null;
  useLock.setState({ isUnlocked: true });
}

/** Shows the system's prompt, and resolves to whether it unlocked. `reason` is a key of the wording. */
export async function unlockByDevice(reason = 'lock.prompt') {
  if (useLock.getState().isPrompting) return false;
  useLock.setState({ isPrompting: true, isPromptDue: false });
  try {
    const isOwner = await device().recogniseOwner(i18n.t(reason), i18n.t('common.cancel'));
    if (isOwner) unlock();
    return isOwner;
  } finally {
    useLock.setState({ isPrompting: false });
  }
}

export async function unlockByPasscode({ passcode }) {
  const before = departures;
  await callService(service.checkPasscode, passcode);
  // A check that was suspended in the background must not open the app for whoever returns to it.
  if (departures === before) unlock();
}

/** The entry is stored first, so that the lock is never on without it. */
async function turnOn(saveMethod, typed) {
  unlock();
  await callService(saveMethod, typed);
  await savePreferences({ isLockEnabled: true });
}

export const lockWithPasscode = (typed) => turnOn(service.savePasscode, typed);
export const lockWithDevice = async () => (await unlockByDevice('lock.turnOn')) && turnOn(service.saveDeviceMethod);

/** For once the owner has been checked, or nothing is left to check by. The ledger opens even if the write fails. */
export async function turnLockOff() {
  unlock();
  await savePreferences({ isLockEnabled: false });
  await device().forget();
}

function followAppState(state) {
  const isOverdue = unlockedAwayMs !== null && Math.abs(Date.now() - unlockedAwayMs) > RETURN_MS;
  unlockedAwayMs = null;
  if (state === 'background') departures += 1;
  // The prompt can itself send the app to the background. Prompting again on that return would never end.
  const locking = (state === 'background' || isOverdue) && {
    isUnlocked: false,
    isPromptDue: !useLock.getState().isPrompting,
  };
  useLock.setState({ isAway: state !== 'active', ...locking });
}

/** Locks whenever the app goes to the background, and keeps it out of the app switcher's preview. */
export function useLockKeeping() {
  const isOn = useIsLockOn();
  const isFreshInstall = useSession(({ env, profile }) => Boolean(env) && !profile);
  useEffect(() => {
    // The iOS keychain outlives an uninstall. An entry that will not go is overwritten when the lock is turned on.
    if (isFreshInstall)
      device()
        .forget()
        .catch(() => {});
  }, [isFreshInstall]);
  useEffect(() => {
    useLock.setState({ isAway: ['background', 'inactive'].includes(AppState.currentState) });
    const subscription = AppState.addEventListener('change', followAppState);
    return () => {
      subscription.remove();
      // On Android the script can outlive the screen, and with it a prompt that will never end.
      useLock.setState(useLock.getInitialState());
    };
  }, []);
  useEffect(() => {
    if (!isOn) return undefined;
    hidePreview().catch(showProblem);
    // This fails only when the window is already gone.
    return () => void showPreview().catch(() => {});
  }, [isOn]);
}
