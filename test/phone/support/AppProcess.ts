/* eslint-disable @react-native/no-deep-imports -- This does the start-up that the native runtime does on a phone. */
import { jest } from '@jest/globals';

type NativeModules = Record<string, Record<string, unknown>>;

const realTimers = { setTimeout, setInterval };

/** One run of the app's JavaScript: fresh modules, and nothing left running once it is killed. */
export class AppProcess {
  static current?: AppProcess;

  readonly headlessTasks = new Map<
    string,
    () => (data: any) => Promise<void>
  >();
  private readonly endings: (() => unknown)[] = [];

  constructor() {
    void AppProcess.current?.kill();
    AppProcess.current = this;
    // A reset reads every global, so the first one loads the last run's lazy polyfills again.
    jest.resetModules();
    jest.resetModules();
    for (const [name, start] of Object.entries<Function>(realTimers)) {
      const tracked = (...args: unknown[]) => {
        const timer = start(...args);
        this.onKill(() => clearTimeout(timer));
        return timer;
      };
      Object.assign(globalThis, { [name]: tracked });
    }
  }

  get reactNative(): typeof import('react-native') {
    return require('react-native');
  }

  get alive() {
    return AppProcess.current === this;
  }

  /** Links the native modules, then sets up React Native's own XMLHttpRequest, WebSocket, FormData and URL. */
  boot(modules: NativeModules) {
    const linked =
      require('react-native/Libraries/BatchedBridge/NativeModules').default;
    for (const [name, methods] of Object.entries(modules)) {
      const emitter = {
        addListener() {},
        removeListeners() {},
        getConstants: () => ({}),
      };
      linked[name] = this.whileAlive({ ...emitter, ...methods });
    }
    require('react-native/Libraries/Core/setUpXHR');
    require('react-native/Libraries/Core/setUpNavigator');
    jest
      .spyOn(this.reactNative.AppRegistry, 'registerHeadlessTask')
      .mockImplementation(
        (name, task) => void this.headlessTasks.set(name, task),
      );
  }

  /** Work that a killed app had under way stops at its next native call. */
  whileAlive<T extends object>(methods: T): T {
    return new Proxy(methods, {
      get: (target: any, name) =>
        typeof target[name] === 'function'
          ? (...args: unknown[]) =>
              this.alive ? target[name](...args) : new Promise(() => {})
          : target[name],
    });
  }

  emit(event: string, payload?: unknown) {
    if (this.alive) this.reactNative.DeviceEventEmitter.emit(event, payload);
  }

  onKill(end: () => unknown) {
    this.endings.push(end);
  }

  /** The app is dead at once. The promise is for React to finish unmounting it. */
  async kill() {
    if (!this.alive) return;
    AppProcess.current = undefined;
    // An ending may start a timer, which adds another.
    const ended = [];
    for (const end of this.endings) ended.push(end());
    Object.assign(globalThis, realTimers);
    await Promise.all(ended);
  }
}

/** A rejection as the bridge delivers it. */
export const nativeError = (code: string, message: string) =>
  Object.assign(new Error(message), { code });
