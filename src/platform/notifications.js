// Local notifications. Nothing here asks for a push token, and `plugins/withoutPush.js` leaves no way to get one.
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL = 'reminders';

// Without a handler, what falls due while the app is open is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

// On Android `granted` stays true when the keeper has turned the app's notifications off.
const isGranted = ({ status }) => status === 'granted';

async function nameChannel(name) {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function schedule({ id, atSec, title, body, buttons, target, isNamed }, index) {
  // Buttons belong to a "category", which Android refuses to make without any.
  const category = buttons.length > 0 && { categoryIdentifier: `buttons${index}` };
  if (category) {
    const options = { opensAppToForeground: true };
    const actions = buttons.map((button) => ({ identifier: button.id, buttonTitle: button.title, options }));
    await Notifications.setNotificationCategoryAsync(category.categoryIdentifier, actions);
  }
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: { target, isNamed }, ...category },
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: atSec * 1000, channelId: CHANNEL },
  });
}

const answered = new Set();

export const deviceNotifications = {
  isAvailable: true,

  isAllowed: async () => isGranted(await Notifications.getPermissionsAsync()),

  /** Resolves to whether they are allowed. Android 13 asks only once there is a channel. */
  async askPermission(channelName) {
    await nameChannel(channelName);
    return isGranted(await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }));
  },

  /** Puts these (see `planNotifications`) in place of all that was scheduled, and of its buttons. */
  async replaceAll(notifications, channelName) {
    await Notifications.cancelAllScheduledNotificationsAsync();
    for (const { identifier } of await Notifications.getNotificationCategoriesAsync())
      await Notifications.deleteNotificationCategoryAsync(identifier);
    if (notifications.length) await nameChannel(channelName);
    for (const [index, notification] of notifications.entries()) await schedule(notification, index);
  },

  /** Takes away the delivered ones for which `isUnwanted({ target, isNamed })`. */
  async withdraw(isUnwanted) {
    for (const { request } of await Notifications.getPresentedNotificationsAsync())
      if (isUnwanted(request.content.data ?? {})) await Notifications.dismissNotificationAsync(request.identifier);
  },

  hasWaitingTap: () => Boolean(Notifications.getLastNotificationResponse()),

  /** Calls `listener(target, buttonId)` once for each tap, the one that launched the app too. Returns how to stop. */
  onTap(listener) {
    function take({ notification: { date, request }, actionIdentifier }) {
      Notifications.clearLastNotificationResponse();
      // A tap at launch can arrive both as the last response and as an event.
      const key = `${request.identifier} ${date}`;
      if (answered.has(key)) return;
      answered.add(key);
      // Android leaves a notification in place after a tap on a button.
      Notifications.dismissNotificationAsync(request.identifier).catch(() => {});
      const isButton = actionIdentifier !== Notifications.DEFAULT_ACTION_IDENTIFIER;
      listener(request.content.data?.target ?? {}, isButton ? actionIdentifier : null);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(take);
    const last = Notifications.getLastNotificationResponse();
    if (last) take(last);
    return () => subscription.remove();
  },
};
