import { dequal } from 'dequal/lite';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { i18n } from '../i18n';
import { deviceNotifications as device } from '../platform/notifications';
import { loadNotifications } from '../services/reminders';
import { showProblem } from '../store/problem';
import { useSession } from '../store/session';
import { whenUnlocked } from './lock';
import { followRefreshes } from './queryClient';
import { savePreferences } from './session';
import { currentFormat } from './useFormat';

// Long enough for a switch to be drawn, and for a run of edits to be planned for once.
const SETTLE_MS = 1500;

export const hasReminders = device.isAvailable;

export const loadIsAllowed = () => device.isAllowed();

/** Resolves to whether the system allows them. They stay on if it does not, and start once it does. */
export async function turnRemindersOn() {
  const isAllowed = await device.askPermission(i18n.t('reminders.title'));
  await savePreferences({ reminders: 'on' });
  return isAllowed;
}

/** Plans anew, and hands the phone the result if it is not what it has. Resolves to what it then has. */
async function reschedule(env, profile, scheduled) {
  const isOn = profile?.reminders === 'on' && (await device.isAllowed());
  // If the ledger cannot be read, none are better than old ones, which may name a record.
  const wanted = isOn ? await loadNotifications(env, currentFormat()).catch(() => []) : [];
  if (!dequal(wanted, scheduled)) await device.replaceAll(wanted, i18n.t('reminders.title'));
  return wanted;
}

// The Ledger itself shows what its reminders were about, so only those that lead to another page stay.
const withdrawDelivered = (profile) =>
  device.withdraw(
    ({ target, isNamed }) => profile?.reminders !== 'on' || !target?.href || (isNamed && profile.isLockEnabled),
  );

/** Resolves to what the phone has scheduled, or to null while that is not known. */
let latest = Promise.resolve(null);

/** Brings the phone in line with the open ledger. A failure is quiet, and the next change tries again. */
function takeTurn({ isAfresh }) {
  latest = latest.then(async (scheduled) => {
    const { env, profile } = useSession.getState();
    if (!env) return null;
    const result = await reschedule(env, profile, isAfresh ? null : scheduled).catch(() => null);
    await withdrawDelivered(profile).catch(() => {});
    return result;
  });
}

/** Keeps the reminders up to date: at once for another ledger or the lock, and otherwise once changes have settled. */
export function useReminderKeeping() {
  const env = useSession((session) => session.env);
  const isOn = useSession(({ profile }) => profile?.reminders === 'on');
  const isLockEnabled = useSession(({ profile }) => profile?.isLockEnabled);
  useEffect(() => {
    if (!env || !hasReminders) return undefined;
    takeTurn({ isAfresh: true });
    if (!isOn) return undefined;
    let timer = null;
    function now() {
      clearTimeout(timer);
      timer = null;
      takeTurn({ isAfresh: false });
    }
    function soon() {
      clearTimeout(timer);
      timer = setTimeout(now, SETTLE_MS);
      // Timers stand still in the background.
      if (AppState.currentState === 'background') now();
    }
    const stopFollowing = followRefreshes(soon);
    const leaving = AppState.addEventListener('change', (state) => state !== 'active' && timer !== null && now());
    return () => {
      clearTimeout(timer);
      stopFollowing();
      leaving.remove();
    };
  }, [env, isOn, isLockEnabled]);
}

/** Whether a tap on a reminder launched the app. It says so until `useReminderTaps` has taken the tap. */
export const isLaunchedByReminder = () => hasReminders && device.hasWaitingTap();

/** Calls `answer(target, buttonId)` for each tap on a reminder, once the app is unlocked. */
export function useReminderTaps(answer) {
  useEffect(() => {
    if (!hasReminders) return undefined;
    return device.onTap((...tap) =>
      whenUnlocked()
        .then(() => answer(...tap))
        .catch(showProblem),
    );
  }, [answer]);
}
