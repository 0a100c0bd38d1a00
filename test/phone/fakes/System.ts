import { randomBytes } from 'node:crypto';
import { AppProcess, nativeError } from '../support/AppProcess.ts';
import { os } from '../support/outside.ts';

export const SCREEN = { width: 390, height: 844, scale: 3, fontScale: 1 };
const PLATFORM = {
  ios: { osVersion: '18.0', systemName: 'iOS', interfaceIdiom: 'phone' },
  android: {
    Version: 35,
    Release: '15',
    Manufacturer: 'samsung',
    Model: 'SM-S911B',
    uiMode: 'normal',
  },
}[os];

/** The operating system: the app's life cycle, links, the clipboard and background fetch. */
export class System {
  /** The link that starts the app at its next launch. */
  initialUrl: string | null = null;
  readonly openedUrls: string[] = [];
  /** URL schemes that no installed app takes. */
  unhandled: string[] = [];
  clipboard = '';
  backgroundFetch?: object;
  private state = 'active';
  private finishFetch?: () => void;

  moveApp(state: 'active' | 'inactive' | 'background') {
    this.state = state;
    AppProcess.current?.emit('appStateDidChange', { app_state: state });
  }

  followLink(url: string) {
    AppProcess.current?.emit('url', { url });
  }

  /** Zero puts it away. Only iOS gives warning. */
  moveKeyboard(height: number) {
    const event = `keyboard${os === 'ios' ? 'Will' : 'Did'}${height ? 'Show' : 'Hide'}`;
    const endCoordinates = {
      screenX: 0,
      screenY: SCREEN.height - height,
      width: SCREEN.width,
      height,
    };
    AppProcess.current?.emit(event, { endCoordinates });
  }

  /** Android's Back button. */
  pressBack() {
    AppProcess.current?.emit('hardwareBackPress');
  }

  /** Gives the app a turn in the background, until it says that it has finished. Only Android has `headless`. */
  runBackgroundFetch({ headless = false, timeout = false } = {}) {
    const app = AppProcess.current!;
    const event = { taskId: 'react-native-background-fetch', timeout };
    return new Promise<void>(resolve => {
      this.finishFetch = resolve;
      if (headless) void app.headlessTasks.get('BackgroundFetch')!()(event);
      else app.emit('fetch', event);
    });
  }

  modules() {
    return {
      AppState: {
        getConstants: () => ({ initialAppState: this.state }),
        getCurrentAppState: (done: (state: object) => void) =>
          done({ app_state: this.state }),
      },
      [os === 'ios' ? 'LinkingManager' : 'IntentAndroid']: {
        getInitialURL: async () => this.initialUrl,
        openURL: async (url: string) => {
          if (this.unhandled.includes(url.split(':')[0]!)) {
            throw nativeError('EUNSPECIFIED', `Unable to open URL: ${url}`);
          }
          this.openedUrls.push(url);
        },
      },
      DeviceEventManager: {
        invokeDefaultBackPressHandler: () => this.moveApp('background'),
      },
      DeviceInfo: {
        getConstants: () => ({
          Dimensions: { window: SCREEN, screen: SCREEN },
        }),
      },
      PlatformConstants: {
        getConstants: () => ({
          reactNativeVersion: { major: 0, minor: 86, patch: 3 },
          ...PLATFORM,
        }),
      },
      RNBackgroundFetch: {
        configure: async (config: object) =>
          void (this.backgroundFetch = config),
        finish: () => this.finishFetch?.(),
      },
      RNCClipboard: {
        setString: (text: string) => void (this.clipboard = text),
      },
      RNGetRandomValues: {
        getRandomBase64: (size: number) => randomBytes(size).toString('base64'),
      },
    };
  }
}
