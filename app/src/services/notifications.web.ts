import type * as Phone from './notifications';

const listeners = new Set<Phone.OpenedListener>();
const showing = new Map<string, Notification>();

// Browsers on phones let only a service worker notify. The bell still lists everything there.
const isSupported = (): boolean =>
  'Notification' in window && !/Android|iPhone|iPad/.test(navigator.userAgent);

export const askToNotify: typeof Phone.askToNotify = async () =>
  isSupported() && (await Notification.requestPermission()) === 'granted';

export const mayNotify: typeof Phone.mayNotify = async () =>
  isSupported() && Notification.permission === 'granted';

export const showNotification: typeof Phone.showNotification = async ({
  id,
  title,
  body,
  jobId,
}) => {
  if (!(await mayNotify())) return;
  const notification = new Notification(title, { body, tag: id });
  showing.set(id, notification);
  notification.addEventListener('click', () => {
    window.focus();
    void cancelNotification(id);
    listeners.forEach(listener => listener({ id, jobId }));
  });
};

export const cancelNotification: typeof Phone.cancelNotification = async id => {
  showing.get(id)?.close();
  showing.delete(id);
};

export const cancelAllNotifications: typeof Phone.cancelAllNotifications =
  async () => {
    showing.forEach(notification => notification.close());
    showing.clear();
  };

export const onNotificationOpened: typeof Phone.onNotificationOpened =
  listener => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  };
