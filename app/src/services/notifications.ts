import { Platform } from 'react-native';
import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
} from 'react-native-notify-kit';

interface LocalNotification {
  /** Showing the same id again replaces the notification. */
  id: string;
  title: string;
  body: string;
  jobId?: string;
}

export type OpenedListener = (
  opened: Pick<LocalNotification, 'id' | 'jobId'>,
) => void;

const listeners = new Set<OpenedListener>();
let lastOpenedId: string | undefined;

// The library wants these as the bundle loads: a tap can arrive before any screen is up.
notifee.onBackgroundEvent(async event => handle(event));
notifee.onForegroundEvent(handle);

/** Prompts only while the system still allows it, and says whether notifications may be shown. */
export async function askToNotify(): Promise<boolean> {
  const { authorizationStatus } = await notifee.requestPermission();
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

export async function mayNotify(): Promise<boolean> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

/** Does nothing without permission. */
export async function showNotification({
  id,
  title,
  body,
  jobId,
}: LocalNotification): Promise<void> {
  if (!(await mayNotify())) return;
  const channelId = 'jobs';
  await notifee.createChannel({
    id: channelId,
    name: 'Jobs and enquiries',
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  await notifee.displayNotification({
    id,
    title: asPlainText(title),
    body: asPlainText(body),
    data: jobId ? { jobId } : {},
    android: {
      channelId,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  });
}

export function cancelNotification(id: string): Promise<void> {
  return notifee.cancelNotification(id);
}

export function cancelAllNotifications(): Promise<void> {
  return notifee.cancelAllNotifications();
}

/** Calls back for each tap on a notification, including the one that started the app. */
export function onNotificationOpened(listener: OpenedListener): () => void {
  listeners.add(listener);
  void notifee.getInitialNotification().then(initial => {
    // Android gives the same answer for as long as the activity lives.
    if (initial && initial.notification.id !== lastOpenedId)
      announce(initial.notification);
  });
  return () => listeners.delete(listener);
}

function handle({ type, detail }: Event): void {
  if (type === EventType.PRESS && detail.notification)
    announce(detail.notification);
}

function announce({ id, data }: Notification): void {
  if (!id || listeners.size === 0) return;
  lastOpenedId = id;
  const jobId = typeof data?.jobId === 'string' ? data.jobId : undefined;
  listeners.forEach(listener => listener({ id, jobId }));
}

/** Android reads a notification's words as HTML. */
function asPlainText(words: string): string {
  return Platform.OS === 'android'
    ? words.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
    : words;
}
