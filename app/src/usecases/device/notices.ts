import { unsentCounts } from '../../projections/device/unsent';
import { addNotice, markAllSeen } from '../../repositories/notices';
import { watchForeground } from '../../services/foreground';
import {
  cancelAllNotifications,
  cancelNotification,
  mayNotify,
  showNotification,
} from '../../services/notifications';
import { readPreference, writePreference } from '../../services/preferences';
import type { PushChannel } from '../../services/PushChannel';
import { currentDevice } from '../../sync/currentDevice';
import { localPushChannel } from '../../sync/localPushChannel';
import { newId, read } from '../edit';

const UNSENT_NOTIFICATION = 'unsent';
const OFFERED = 'notifications-offered';

/** For when the app is put away, since the system may not let it sync again for hours. */
export async function remindOfUnsentWork(): Promise<void> {
  const { waiting } = await read(unsentCounts);
  if (!waiting) return cancelNotification(UNSENT_NOTIFICATION);
  await showNotification({
    id: UNSENT_NOTIFICATION,
    title: 'Work is waiting to upload',
    body: 'It is safe on this device. Open Vanbook when you have a signal.',
  });
}

/** Lists the channel's messages under the bell, and has the system show them. Gives the function that stops. */
export function listenForNotices(
  channel: PushChannel = localPushChannel,
): () => void {
  const { replica, client } = currentDevice();
  const stopListening = channel.onMessage(async message => {
    await replica.database.transaction(sql =>
      addNotice(sql, { ...message, id: newId(), createdAt: client.now() }),
    );
    // A job's latest news replaces what the system showed of it before.
    await showNotification({ ...message, id: message.jobId });
  });
  const stopWatching = watchForeground(active =>
    active ? cancelNotification(UNSENT_NOTIFICATION) : remindOfUnsentWork(),
  );
  return () => {
    stopListening();
    stopWatching();
    void cancelAllNotifications();
  };
}

export const markNoticesSeen = (): Promise<void> =>
  currentDevice().replica.database.transaction(markAllSeen);

export const shouldOfferNotifications = async (): Promise<boolean> =>
  !(await mayNotify()) && !(await readPreference(OFFERED));

/** The offer is made once. Says whether notifications are now on. */
export async function answerNotificationOffer(
  wanted: boolean,
): Promise<boolean> {
  const allowed = wanted && (await localPushChannel.register());
  await writePreference(OFFERED, 'yes');
  return allowed;
}
