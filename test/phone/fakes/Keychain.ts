import { nativeError } from '../support/AppProcess.ts';
import { os } from '../support/outside.ts';

interface Options {
  service: string;
  accessible?: string;
}

/** react-native-keychain. */
export class Keychain {
  /** `locked` is a phone not yet unlocked since it started; `forgetful` takes writes and loses them. */
  state: 'working' | 'locked' | 'forgetful' = 'working';
  readonly items = new Map<
    string,
    Options & { username: string; password: string }
  >();

  modules() {
    return {
      RNKeychainManager: {
        getGenericPasswordForOptions: async ({ service }: Options) =>
          this.unlocked().get(service) ?? false,
        setGenericPasswordForOptions: async (
          options: Options,
          username: string,
          password: string,
        ) => {
          if (os === 'android' && !(username && password)) {
            throw nativeError(
              'E_INVALID_PARAMETERS',
              'Empty username or password',
            );
          }
          if (this.state !== 'forgetful') {
            this.unlocked().set(options.service, {
              ...options,
              username,
              password,
            });
          }
          return { service: options.service };
        },
        resetGenericPasswordForOptions: async ({ service }: Options) => {
          this.unlocked().delete(service);
          return true;
        },
      },
    };
  }

  private unlocked() {
    if (this.state !== 'locked') return this.items;
    throw os === 'ios'
      ? nativeError(
          'E_INTERACTIVE_MODE_UNAVAILABLE',
          'User interaction is not allowed.',
        )
      : nativeError('E_STORAGE_ACCESS_ERROR', 'Could not access Keystore');
  }
}
