import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { Site } from './api.ts';
import { Mailbox } from './mail.ts';
import { createDatabase, startPostgres } from './postgres.ts';
import { serverEnv, type Env } from './serverEnv.ts';
import { startProcess, type ServerProcess } from './serverProcess.ts';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));

export const DATABASES = ['SQLite', 'PostgreSQL'] as const;

/** The built `vanbook` with a folder and settings of its own, in processes of its own. */
export class Installation extends Site {
  private server?: ServerProcess;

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
  async run(args: string[], env?: Env) {
    const command = [process.execPath, this.main, ...args];
    const { status, stdout, stderr } = await startProcess(
      command,
      { ...this.env, ...env },
      this.folder,
    ).ended;
    return { status, output: stdout + stderr };
  }

  /** `wrapper` is a command that goes on to run the server. */
  async serve(wrapper: string[] = []) {
    this.server = startProcess(
      [...wrapper, process.execPath, this.main],
      this.env,
      this.folder,
    );
    this.url = await this.server.listening();
    return this;
  }

  async kill(signal: NodeJS.Signals = 'SIGKILL') {
    this.server?.child.kill(signal);
    await this.server?.ended;
  }
}

/** A copy of the build, a PostgreSQL cluster and a mailbox, for the installations of one test file. */
export async function startBundleRig() {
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
