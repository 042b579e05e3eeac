import { Linking } from 'react-native';
import { hasReminders, turnRemindersOn } from '../../hooks/reminders';
import { savePreferences } from '../../hooks/session';
import { i18n } from '../../i18n';
import { useSession } from '../../store/session';
import { ask } from '../common/Dialog';

/** Turns them on, and explains it if the system will not let them through. */
export async function startReminders() {
  if (await turnRemindersOn()) return;
  const wantsSettings = await ask({
    icon: 'notifications-off-outline',
    title: i18n.t('reminders.denied.title'),
    message: i18n.t('reminders.denied.message'),
    actions: [{ title: i18n.t('photo.denied.openSettings') }],
    cancel: i18n.t('photo.denied.notNow'),
  });
  if (wantsSettings) await Linking.openSettings();
}

/** Offers reminders on a phone, unless they have ever been offered or set. */
export async function offerReminders() {
  if (!hasReminders || useSession.getState().profile?.reminders !== 'unasked') return;
  // Noted first, so that the offer is not made again however it ends.
  await savePreferences({ reminders: 'off' });
  const isWanted = await ask({
    icon: 'notifications-outline',
    title: i18n.t('reminders.offer.title'),
    message: i18n.t('reminders.offer.message'),
    actions: [{ title: i18n.t('reminders.offer.accept') }],
    cancel: i18n.t('reminders.offer.decline'),
  });
  if (isWanted) await startReminders();
}
