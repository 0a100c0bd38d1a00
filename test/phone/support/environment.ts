// Loaded outside Jest's sandbox, in which `fetch`, `URL` and the timers are the phone's.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';
import Sqlite from 'better-sqlite3-multiple-ciphers';
import sharp from 'sharp';
import WebSocket from 'ws';
import { Site } from '../../support/api.ts';
import { freePort } from '../../support/freePort.ts';
import { Mailbox } from '../../support/mail.ts';
import { serverEnv } from '../../support/serverEnv.ts';
import { waitFor } from '../../support/waitFor.ts';
import type { Outside } from './outside.ts';

export default class PhoneEnvironment extends ReactNativeEnvironment {
  private readonly folder = mkdtempSync(join(tmpdir(), 'vanbook-phone-'));
  private readonly stops: (() => unknown)[] = [];
  private server?: Promise<Site>;

  constructor(config: any, context: unknown) {
    super(config, context);
    const { haste, rootDir } = config.projectConfig;
    this.global.outside = {
      os: haste.defaultPlatform,
      newFolder: () => this.newFolder(),
      startServer: () => (this.server ??= this.startServer(rootDir)),
      node: {
        AbortController,
        Blob,
        fetch,
        FormData,
        sharp,
        Sqlite,
        WebSocket,
      },
    } satisfies Outside;
  }

  async teardown() {
    for (const stop of this.stops.reverse()) await stop();
    rmSync(this.folder, { recursive: true });
    await super.teardown();
  }

  private newFolder() {
    return mkdtempSync(join(this.folder, 'with space '));
  }

  private async startServer(cwd: string) {
    const mail = await new Mailbox().start();
    this.stops.push(() => mail.stop());
    const PORT = String(await freePort());
    const env = await serverEnv(this.newFolder(), { PORT, SMTP_URL: mail.url });
    const server = spawn(
      process.execPath,
      ['--import', '@oxc-node/core/register', 'test/phone/support/serve.ts'],
      { cwd, env, stdio: ['ignore', 'ignore', 'inherit'] },
    );
    const exited = once(server, 'exit');
    this.stops.push(() => server.kill('SIGKILL') && exited);

    const site = new Site(`http://127.0.0.1:${PORT}`, mail);
    const answers = async () => {
      if (server.exitCode !== null)
        throw new Error('The server did not start.');
      return (await site.get('/health').catch(() => null))?.status === 200;
    };
    await waitFor('the server', answers, 120);
    return site;
  }
}
