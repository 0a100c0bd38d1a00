import { expect, jest } from '@jest/globals';
import { Camera } from '../fakes/Camera.ts';
import { Disk } from '../fakes/Disk.ts';
import { Keychain } from '../fakes/Keychain.ts';
import { Network } from '../fakes/Network.ts';
import { Notifications } from '../fakes/Notifications.ts';
import { Sheets } from '../fakes/Sheets.ts';
import { sqliteModules } from '../fakes/sqlite.ts';
import { System } from '../fakes/System.ts';
import { AppProcess } from './AppProcess.ts';
import { os } from './outside.ts';

type TestingLibrary = typeof import('@testing-library/react-native');

export type App = Awaited<ReturnType<Phone['launch']>>;

/** A module of the app that is running now, by its path under app/src. */
export const load = (path: string) => require(`../../../app/src/${path}`);

/** A handset with the app freshly installed. What it stores outlasts the app. One app runs at a time. */
export class Phone {
  readonly camera = new Camera();
  readonly disk = new Disk();
  readonly keychain = new Keychain();
  readonly network = new Network();
  readonly notifications = new Notifications();
  readonly sheets = new Sheets();
  readonly system = new System();

  /** Starts JavaScript afresh with no screen, killing any earlier run. `require` the app's modules after it. */
  boot() {
    const app = new AppProcess();
    app.boot({
      ...this.camera.modules(this.disk),
      ...this.disk.modules(),
      ...this.keychain.modules(),
      ...this.network.modules(app),
      ...this.notifications.modules(app),
      ...this.sheets.modules(this.disk),
      ...this.system.modules(),
      ...sqliteModules(app, this.disk),
    });
    expect(app.reactNative.Platform.OS).toBe(os);
    return app;
  }

  /** Taps the icon: runs index.js and renders what it registers. A second call is a restart. */
  async launch() {
    await this.kill();
    const app = this.boot();
    const register = jest.spyOn(
      app.reactNative.AppRegistry,
      'registerComponent',
    );
    // Each run has its own React, so it needs its own copy of the testing library too.
    const library: TestingLibrary = require('@testing-library/react-native/pure');
    library.configure({ asyncUtilTimeout: 30_000 });
    require('../../../app/index.js');

    const [name, root] = register.mock.calls.at(-1)!;
    expect(name).toBe('Vanbook');
    const screen = await library.renderAsync(
      require('react').createElement(root()),
    );
    app.onKill(() => screen.unmountAsync());
    const { act, fireEvent, waitFor, within } = library;
    const user = library.userEvent.setup();
    return {
      screen,
      user,
      /** Taps a button, once it is there and enabled. */
      press: async (label: string) =>
        user.press(
          await screen.findByRole('button', { name: label, disabled: false }),
        ),
      act,
      fireEvent,
      waitFor,
      within,
    };
  }

  /** As the system does to free memory: with no warning. */
  async kill() {
    await AppProcess.current?.kill();
  }
}
