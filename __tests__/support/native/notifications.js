// The part of expo-notifications that the app uses.
import { readPermission, requestPermission, system } from './system';

const tapListeners = new Set();

export const getPermissionsAsync = () => readPermission('notifications');
export const requestPermissionsAsync = () => requestPermission('notifications');

export async function scheduleNotificationAsync({ content }) {
  if (system.granted.notifications) system.notifications.push(content);
}

export async function dismissAllNotificationsAsync() {
  system.notifications = [];
}

export const getLastNotificationResponse = () => system.lastTap;

export function clearLastNotificationResponse() {
  system.lastTap = null;
}

export function addNotificationResponseReceivedListener(listener) {
  tapListeners.add(listener);
  return { remove: () => tapListeners.delete(listener) };
}

/** For tests: the user taps a notification. */
export function tap(content) {
  const response = { notification: { request: { content } } };
  system.lastTap = response;
  tapListeners.forEach((listener) => listener(response));
}
