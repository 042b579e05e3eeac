// A stand-in for expo-notifications 57, after its Kotlin and Swift. It has no push functions, so calling one fails.
import { Platform } from 'react-native';
import { phone } from './phoneDevice';

export const DEFAULT_ACTION_IDENTIFIER = 'expo.modules.notifications.actions.DEFAULT';
export const SchedulableTriggerInputTypes = { DATE: 'date' };
export const AndroidImportance = { DEFAULT: 5 };

const isIos = Platform.OS === 'ios';
const system = () => phone.notifications;
const listeners = new Set();

export function setNotificationHandler() {}

// Android's `granted` tells only of the runtime permission, and not of the switch in its settings.
export const getPermissionsAsync = async () => ({
  status: system().status,
  granted: system().status === 'granted' || (!isIos && system().answer === 'granted' && system().status === 'denied'),
});

/** The system asks once, and Android only when the app has a channel. */
export async function requestPermissionsAsync() {
  if (system().status === 'undetermined' && (isIos || system().channels.size)) system().status = system().answer;
  return getPermissionsAsync();
}

export async function setNotificationChannelAsync(id, channel) {
  if (!isIos) system().channels.set(id, channel);
}

export async function setNotificationCategoryAsync(identifier, actions) {
  if (!isIos && !actions.length) throw new Error('Must provide at least one action.');
  system().categories.set(identifier, actions);
}

export const getNotificationCategoriesAsync = async () =>
  [...system().categories].map(([identifier, actions]) => ({ identifier, actions }));

export const deleteNotificationCategoryAsync = async (identifier) => system().categories.delete(identifier);

/** iOS throws at a date that has passed, and Android drops it. Data crosses as JSON. */
export async function scheduleNotificationAsync({ identifier, content, trigger }) {
  if (trigger.type !== 'date') throw new TypeError('The `trigger` object you provided is invalid.');
  if (!isIos && !system().channels.has(trigger.channelId)) throw new Error('It would go to the fallback channel.');
  if (trigger.date > Date.now())
    system().scheduled.set(identifier, { identifier, content: JSON.parse(JSON.stringify(content)), trigger });
  else if (isIos) throw new Error('time interval must be greater than 0');
  return identifier;
}

export const cancelAllScheduledNotificationsAsync = async () => system().scheduled.clear();
export const getPresentedNotificationsAsync = async () => [...system().presented.values()];
export const dismissNotificationAsync = async (identifier) => void system().presented.delete(identifier);
export const getLastNotificationResponse = () => system().lastResponse;
export const clearLastNotificationResponse = () => void (system().lastResponse = null);

export function addNotificationResponseReceivedListener(listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

// What the system and the keeper do.

let deliveries = 0;

/** Shows the scheduled notification with that title, and returns it with its `actions`. */
export function deliver(title) {
  const request = [...system().scheduled.values()].find(({ content }) => content.title === title);
  const actions = system().categories.get(request.content.categoryIdentifier) ?? [];
  const notification = { date: request.trigger.date + deliveries++, request, actions };
  system().scheduled.delete(request.identifier);
  system().presented.set(request.identifier, notification);
  return notification;
}

/** Taps it, or its button of that title. For an app that is not running, only the last response is kept. */
export function respondTo(notification, buttonTitle, { isRunning = true } = {}) {
  const action = buttonTitle && notification.actions.find((one) => one.buttonTitle === buttonTitle);
  if (isIos || !action) system().presented.delete(notification.request.identifier);
  const response = { notification, actionIdentifier: buttonTitle ? action.identifier : DEFAULT_ACTION_IDENTIFIER };
  system().lastResponse = response;
  if (isRunning) listeners.forEach((listener) => listener(response));
}
