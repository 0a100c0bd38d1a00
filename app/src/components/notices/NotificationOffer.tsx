import { useEffect, useState, type ReactElement } from 'react';
import { mayNotify } from '../../services/notifications';
import {
  answerNotificationOffer,
  shouldOfferNotifications,
} from '../../usecases/device/notices';
import { Callout, toast } from '../ui';

/** Explains notifications before the system asks about them. With `always`, it stays for as long as they are off. */
export function NotificationOffer({
  always,
}: {
  always?: boolean;
}): ReactElement | null {
  const [shown, setShown] = useState(false);
  useEffect(() => {
    void (
      always ? mayNotify().then(on => !on) : shouldOfferNotifications()
    ).then(setShown);
  }, [always]);

  async function answer(wanted: boolean): Promise<void> {
    const allowed = await answerNotificationOffer(wanted);
    if (wanted && !allowed)
      toast('Allow Vanbook’s notifications in this device’s settings.');
    setShown(false);
  }

  if (!shown) return null;
  return (
    <Callout
      icon="notifications-outline"
      message="Be told when a job comes in or changes."
      actions={[
        { label: 'Turn on notifications', onPress: () => answer(true) },
        !always && { label: 'Not now', onPress: () => answer(false) },
      ]}
    />
  );
}
