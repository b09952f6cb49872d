const listeners = new Set();
const shown = new Set();

const isSupported = () => 'Notification' in window;

/** The browser twin of Notifier.js. It too stays quiet while the app is in front. */
export const Notifier = {
  requestPermission: async () =>
    isSupported() && (await Notification.requestPermission()) === 'granted',

  hasPermission: async () =>
    isSupported() && Notification.permission === 'granted',

  async schedule(title, body, data) {
    if (document.hasFocus()) return;
    const notification = new Notification(title, { body });
    shown.add(notification);
    notification.onclick = () => {
      window.focus();
      notification.close();
      listeners.forEach((listener) => listener(data));
    };
  },

  async dismissAll() {
    shown.forEach((notification) => notification.close());
    shown.clear();
  },

  onOpen(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
