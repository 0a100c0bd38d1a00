import { newsFor } from '../projections/device/news';
import { askToNotify } from '../services/notifications';
import type { PushChannel } from '../services/PushChannel';
import { currentDevice, onNews } from './currentDevice';

/** Raises its messages on the device, from what each sync brings. No vendor is involved. */
export const localPushChannel: PushChannel = {
  register: askToNotify,
  onMessage: listener =>
    onNews(async changes => {
      const { replica } = currentDevice();
      for (const message of await newsFor(
        replica.reader(),
        replica.memberId,
        changes,
      ))
        listener(message);
    }),
};
