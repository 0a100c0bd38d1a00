import { AppProcess } from '../support/AppProcess.ts';
import { os } from '../support/outside.ts';

const PRESS = 1;

/** react-native-notify-kit. */
export class Notifications {
  permission: 'unasked' | 'granted' | 'blocked' = 'unasked';
  /** What the person says to the system's prompt. */
  answer: 'granted' | 'blocked' = 'granted';
  readonly showing = new Map<string, any>();
  private initial: object | null = null;

  /** With the app closed, launch it next: this tap is what starts it. */
  tap(id: string) {
    const detail = {
      notification: this.showing.get(id),
      pressAction: { id: 'default' },
    };
    this.showing.delete(id);
    if (AppProcess.current)
      AppProcess.current.emit('app.notifee.notification-event', {
        type: PRESS,
        detail,
      });
    else this.initial = detail;
  }

  modules(app: AppProcess) {
    app.onKill(() => (this.initial = null));
    const statuses = { unasked: os === 'ios' ? -1 : 0, blocked: 0, granted: 1 };
    const settings = async () => ({
      authorizationStatus: statuses[this.permission],
    });
    return {
      NotifeeApiModule: {
        getConstants: () => ({ ANDROID_API_LEVEL: os === 'android' ? 35 : 0 }),
        getNotificationSettings: settings,
        requestPermission: () => {
          if (this.permission === 'unasked') this.permission = this.answer;
          return settings();
        },
        createChannel: async () => {},
        displayNotification: async (notification: any) =>
          void this.showing.set(notification.id, notification),
        cancelNotification: async (id: string) => void this.showing.delete(id),
        cancelAllNotificationsWithIds: async (ids: string[]) =>
          ids.forEach(id => this.showing.delete(id)),
        cancelAllNotifications: async () => this.showing.clear(),
        getInitialNotification: async () => {
          const { initial } = this;
          // Android reads it from the activity's intent, which stays.
          if (os === 'ios') this.initial = null;
          return initial;
        },
      },
    };
  }
}
