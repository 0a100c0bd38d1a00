import { waitFor } from '../support/waitFor.ts';
import { os } from './support/outside.ts';
import { load, Phone } from './support/Phone.ts';

const service = (name: string) => load(`services/${name}`);

let phone: Phone;

beforeEach(() => {
  phone = new Phone();
  phone.boot();
});

describe('secure store', () => {
  test('a secret outlasts a restart, stays on this phone, and can be deleted', async () => {
    expect(await service('secureStore').readSecret('key')).toBeNull();
    await service('secureStore').writeSecret('key', 'sesame');
    expect([...phone.keychain.items.values()]).toMatchObject([
      { accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
    ]);

    phone.boot();
    const { readSecret, deleteSecret } = service('secureStore');
    expect(await readSecret('key')).toBe('sesame');
    await deleteSecret('key');
    expect(await readSecret('key')).toBeNull();
  });

  test('a locked keychain is not taken for an empty one', async () => {
    phone.keychain.state = 'locked';
    await expect(service('secureStore').readSecret('key')).rejects.toThrow();
  });

  test('a write that does not stick is an error', async () => {
    phone.keychain.state = 'forgetful';
    await expect(
      service('secureStore').writeSecret('key', 'sesame'),
    ).rejects.toThrow('could not save');
  });
});

test('a preference outlasts a restart', async () => {
  expect(await service('preferences').readPreference('period')).toBeNull();
  await service('preferences').writePreference('period', 'month');
  phone.boot();
  expect(await service('preferences').readPreference('period')).toBe('month');
});

test('connectivity gives the first state and each change, and probes nobody', async () => {
  const states: boolean[] = [];
  const stop = service('connectivity').watchConnectivity(
    'http://127.0.0.1',
    (online: boolean) => states.push(online),
  );
  await waitFor('the first state', () => states.length);

  for (const type of ['none', 'cellular', 'cellular', 'wifi'] as const)
    phone.network.switchTo(type);
  stop();
  phone.network.switchTo('none');

  expect(states).toEqual([true, false, true, true]);
  expect(phone.network.asked).toEqual([]);
});

test('a system prompt over the app is not a move to the background', () => {
  const onChange = jest.fn();
  service('foreground').watchForeground(onChange);
  for (const state of ['inactive', 'background', 'active'] as const)
    phone.system.moveApp(state);
  expect(onChange.mock.calls).toEqual([[false], [true]]);
});

describe.each(os === 'android' ? [false, true] : [false])(
  'background sync, headless: %s',
  headless => {
    test('runs the task, and finishes even when it fails', async () => {
      const warn = jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
      const task = jest.fn().mockRejectedValue(new Error('No signal'));
      service('backgroundSync').scheduleBackgroundSync(task);

      await phone.system.runBackgroundFetch({ headless });

      expect(task).toHaveBeenCalledTimes(1);
      expect(warn).toHaveBeenCalled();
      expect(phone.system.backgroundFetch).toMatchObject({
        enableHeadless: true,
        stopOnTerminate: false,
      });
    });

    test('gives its turn back when time is up', async () => {
      const task = jest.fn();
      service('backgroundSync').scheduleBackgroundSync(task);
      await phone.system.runBackgroundFetch({ headless, timeout: true });
      expect(task).not.toHaveBeenCalled();
    });
  },
);

describe('outside apps', () => {
  test('numbers, addresses and places become links that keep their text as text', async () => {
    const { call, text, email, openInMaps } = service('outsideApps');
    await call('(02) 5550 1234 ext 12');
    await call('+44 (0)20 7946 0958');
    await text('+61 491 570 156');
    await email('zoe&bcc=x@example.com');
    await openInMaps('4/12 Banksia St & Lane #2');

    const maps = os === 'ios' ? 'https://maps.apple.com/' : 'geo:0,0';
    expect(phone.system.openedUrls).toEqual([
      'tel:0255501234',
      'tel:+442079460958',
      'sms:+61491570156',
      'mailto:zoe%26bcc%3Dx@example.com',
      `${maps}?q=4%2F12%20Banksia%20St%20%26%20Lane%20%232`,
    ]);
  });

  test('says what the device cannot do, and opens only web links', async () => {
    phone.system.unhandled = ['tel'];
    const { call, openLink } = service('outsideApps');
    await expect(call('0491 570 156')).rejects.toThrow("can't make calls");
    await expect(openLink('file:///notes')).rejects.toThrow(
      'not a web address',
    );
    expect(phone.system.openedUrls).toEqual([]);
  });
});

describe('notifications', () => {
  const moved = {
    id: 'n1',
    title: 'Job moved',
    body: 'Lee & Sons <flat 2>',
    jobId: 'j1',
  };

  test('show only with permission, as plain text, until cancelled', async () => {
    const { askToNotify, showNotification, cancelNotification } =
      service('notifications');
    await showNotification(moved);
    expect(phone.notifications.showing.size).toBe(0);

    expect(await askToNotify()).toBe(true);
    await showNotification(moved);
    expect(phone.notifications.showing.get('n1').body).toBe(
      os === 'ios' ? moved.body : 'Lee &amp; Sons &lt;flat 2>',
    );

    await cancelNotification('n1');
    expect(phone.notifications.showing.size).toBe(0);
  });

  test.each(['open', 'closed'])(
    'a tap with the app %s opens the job once',
    async state => {
      phone.notifications.permission = 'granted';
      await service('notifications').showNotification(moved);
      if (state === 'closed') {
        await phone.kill();
        phone.notifications.tap('n1');
        phone.boot();
      }
      const onOpened = jest.fn();
      const stop = service('notifications').onNotificationOpened(onOpened);
      if (state === 'open') phone.notifications.tap('n1');
      await waitFor('the tap', () => onOpened.mock.calls.length);

      stop();
      service('notifications').onNotificationOpened(onOpened);
      await new Promise(setImmediate);
      expect(onOpened.mock.calls).toEqual([[{ id: 'n1', jobId: 'j1' }]]);
    },
  );
});

test('text is copied, and the device has a name', async () => {
  await service('clipboard').copyText('Piano on the landing');
  expect(phone.system.clipboard).toBe('Piano on the landing');
  expect(service('deviceName').deviceName()).toBe(
    os === 'ios' ? 'iPhone' : 'Samsung SM-S911B',
  );
});
