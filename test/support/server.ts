import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  startServer,
  type RunningServer,
} from '../../server/src/startServer.ts';
import { Site } from './api.ts';
import { Mailbox } from './mail.ts';
import { serverEnv, type Env } from './serverEnv.ts';

/** Keeps ticking from wherever it is set. */
export class TestClock {
  private offset = 0;

  now() {
    return new Date(Date.now() + this.offset).toISOString();
  }

  set(instant: string) {
    this.offset = Date.parse(instant) - Date.now();
  }

  advance({ days = 0, hours = 0, minutes = 0, seconds = 0 }) {
    this.offset += (((days * 24 + hours) * 60 + minutes) * 60 + seconds) * 1000;
  }
}

export interface TestServerOptions {
  /** Laid over the test settings. `undefined` unsets one. */
  env?: Env;
  now?: string;
  clock?: TestClock;
  webDir?: string;
}

/** The real server, in this process, with its own folder, database, clock and mailbox. */
export class TestServer extends Site {
  readonly clock: TestClock;
  readonly logs: string[] = [];
  folder = '';
  env: Env = {};
  private readonly webDir?: string;
  private running?: RunningServer;

  constructor(
    mail: Mailbox,
    { clock = new TestClock(), webDir }: TestServerOptions,
  ) {
    super('', mail);
    this.clock = clock;
    this.webDir = webDir;
  }

  /** For reaching a provider: `server.app.get(Database)`. */
  get app() {
    return this.running!.app;
  }

  get dataDir() {
    return this.env.VANBOOK_DATA_DIR!;
  }

  /** Starts it again on the same port and folder, with any settings changed. */
  async restart(env: Env = {}) {
    await this.halt();
    const keep = (line: unknown) => void this.logs.push(String(line));
    const error = (...parts: unknown[]) => {
      keep(parts.join(' '));
      console.error(...parts);
    };
    this.env = { ...this.env, ...env };
    this.running = await startServer({
      env: this.env,
      clock: this.clock,
      webDir: this.webDir,
      logger: { log: keep, warn: keep, error },
    });
    this.url = this.running.url;
    this.env.PORT = new URL(this.url).port;
  }

  /** Takes the server down and keeps its data. */
  async halt() {
    await this.running?.stop();
    this.running = undefined;
  }

  /** Ends everything and removes the folder. */
  async stop() {
    await this.halt();
    await this.mail.stop();
    await rm(this.folder, { recursive: true, force: true });
  }
}

export async function startTestServer(options: TestServerOptions = {}) {
  const server = new TestServer(await new Mailbox().start(), options);
  if (options.now) server.clock.set(options.now);
  server.folder = await mkdtemp(join(tmpdir(), 'vanbook-test-'));
  try {
    await server.restart(
      await serverEnv(server.folder, {
        SMTP_URL: server.mail.url,
        ...options.env,
      }),
    );
  } catch (error) {
    await server.stop();
    throw error;
  }
  return server;
}
