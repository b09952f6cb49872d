import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL_ID = 'nearby';

/** Android shows no permission prompt, and no notification, without a channel. */
async function createChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Nearby colleges',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Local notifications. No handler is set, so none shows while the app is in front. */
export const Notifier = {
  async requestPermission() {
    await createChannel();
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  hasPermission: async () =>
    (await Notifications.getPermissionsAsync()).granted,

  /** Shows at once. `data` comes back through `onOpen`. */
  async schedule(title, body, data) {
    await createChannel();
    await Notifications.scheduleNotificationAsync({
      content: { title, body, data },
      trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
    });
  },

  dismissAll: () => Notifications.dismissAllNotificationsAsync(),

  /** Calls back once for each tap, the one that launched the app included. */
  onOpen(listener) {
    function open(response) {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data);
    }
    open(Notifications.getLastNotificationResponse());
    const taps = Notifications.addNotificationResponseReceivedListener(open);
    return () => taps.remove();
  },
};
