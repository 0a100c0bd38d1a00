import { execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { Site } from './api.ts';
import { Mailbox } from './mail.ts';
import { createDatabase, startPostgres } from './postgres.ts';
import { serverEnv, type Env } from './serverEnv.ts';
import { waitFor } from './waitFor.ts';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));

export const DATABASES = ['SQLite', 'PostgreSQL'] as const;

/** The built `vanbook` with a folder and settings of its own, in processes of its own. */
export class Installation extends Site {
  private server?: { child: ChildProcess; ended: Promise<unknown> };

  constructor(
    private readonly main: string,
    readonly folder: string,
    readonly env: Env,
    mail: Mailbox,
  ) {
    super('', mail);
  }

  get pid() {
    return this.server!.child.pid;
  }

  /** Runs a command to its end. */
  run(args: string[], env?: Env) {
    return this.spawn([process.execPath, this.main, ...args], env).ended;
  }

  /** `wrapper` is a command that goes on to run the server. */
  async serve(wrapper: string[] = []) {
    const { child, printed } = (this.server = this.spawn([
      ...wrapper,
      process.execPath,
      this.main,
    ]));
    const address = () => {
      if (child.exitCode !== null) throw new Error(printed());
      return /http:\/\/127\.0\.0\.1:\d+/.exec(printed())?.[0];
    };
    this.url = await waitFor('the server to listen', address, 90);
    return this;
  }

  async kill(signal: NodeJS.Signals = 'SIGKILL') {
    this.server?.child.kill(signal);
    await this.server?.ended;
  }

  private spawn([program, ...args]: string[], env?: Env) {
    const child = spawn(program!, args, {
      cwd: this.folder,
      env: { PATH: process.env.PATH, HOME: this.folder, ...this.env, ...env },
    });
    let output = '';
    for (const stream of [child.stdout, child.stderr])
      stream.setEncoding('utf8').on('data', text => (output += text));
    return {
      child,
      printed: () => output,
      ended: once(child, 'close').then(([status]) => ({ status, output })),
    };
  }
}

/** A copy of the build, a PostgreSQL cluster and a mailbox, for the installations of one test file. */
export async function startBundleRig() {
  execFileSync(process.execPath, ['scripts/setUp.js', '--build'], {
    cwd: ROOT,
  });
  const home = mkdtempSync(join(tmpdir(), 'vanbook-bundle-'));
  for (const part of ['package.json', 'dist/server'])
    cpSync(join(ROOT, part), join(home, part), { recursive: true });
  symlinkSync(join(ROOT, 'node_modules'), join(home, 'node_modules'));
  const cluster = await startPostgres();
  const mail = await new Mailbox().start();
  const installations: Installation[] = [];

  return {
    async install(database: (typeof DATABASES)[number], overrides: Env = {}) {
      const folder = mkdtempSync(join(home, 'installation-'));
      const DATABASE_URL =
        database === 'PostgreSQL'
          ? await createDatabase(cluster.url)
          : undefined;
      const env = await serverEnv(folder, {
        DATABASE_URL,
        SMTP_URL: mail.url,
        VANBOOK_BACKUP_DIR: join(folder, 'backups'),
        ...overrides,
      });
      const installation = new Installation(
        join(home, 'dist/server/main.js'),
        folder,
        env,
        mail,
      );
      installations.push(installation);
      return installation;
    },
    async stop() {
      await Promise.all(installations.map(installation => installation.kill()));
      await mail.stop();
      cluster.stop();
      rmSync(home, { recursive: true });
    },
  };
}

export type BundleRig = Awaited<ReturnType<typeof startBundleRig>>;
