import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import {
  chownSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  rmSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import pg from 'pg';
import { freePort } from './freePort.ts';

// Debian keeps the server's programs off the PATH.
const DEBIAN = '/usr/lib/postgresql';
const NOBODY = 65534;

/** A throwaway cluster on loopback. PostgreSQL refuses to run as root, so root runs it as nobody. */
export async function startPostgres() {
  const folder = mkdtempSync(join(tmpdir(), 'vanbook-postgres-'));
  const user =
    process.getuid?.() === 0 ? { uid: NOBODY, gid: NOBODY } : undefined;
  if (user) chownSync(folder, user.uid, user.gid);
  const programs = existsSync(DEBIAN)
    ? readdirSync(DEBIAN).map(version => join(DEBIAN, version, 'bin'))
    : [];
  const env = {
    PATH: [process.env.PATH, ...programs].join(delimiter),
    PGDATA: join(folder, 'data'),
    LC_ALL: 'C',
  };
  const run = (program: string, ...args: string[]) =>
    execFileSync(program, args, { ...user, env, cwd: folder, stdio: 'pipe' });

  const port = await freePort();
  run(
    'initdb',
    '--username=vanbook',
    '--auth=trust',
    '--encoding=UTF8',
    '--no-sync',
  );
  run(
    'pg_ctl',
    'start',
    '--wait',
    '--log=log',
    '-o',
    `-h 127.0.0.1 -p ${port} -k '' -N 300`,
  );
  return {
    url: `postgres://vanbook@127.0.0.1:${port}/postgres`,
    stop() {
      run('pg_ctl', 'stop', '--wait', '--mode=immediate');
      rmSync(folder, { recursive: true });
    },
  };
}

/** Makes an empty database in the cluster, and gives its URL. */
export async function createDatabase(clusterUrl: string) {
  const name = `vanbook_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(clusterUrl);
  await client.connect();
  await client.query(`CREATE DATABASE ${name}`).finally(() => client.end());
  return new URL(`/${name}`, clusterUrl).href;
}
