import { randomBytes } from 'node:crypto';
import { join } from 'node:path';
import { createDatabase } from './postgres.ts';

export type Env = Record<string, string | undefined>;

/** Settings that keep a server wholly inside `folder`, and on PostgreSQL under `npm run test:postgres`. */
export async function serverEnv(
  folder: string,
  overrides: Env = {},
): Promise<Env> {
  const cluster =
    'DATABASE_URL' in overrides ? undefined : process.env.TEST_POSTGRES_URL;
  return {
    HOST: '127.0.0.1',
    PORT: '0',
    VANBOOK_DATA_DIR: join(folder, 'data'),
    VANBOOK_CONFIG_DIR: join(folder, 'config'),
    VANBOOK_KEY: randomBytes(32).toString('hex'),
    VANBOOK_SIGNUP: 'open',
    MAIL_FROM: 'Vanbook <vanbook@example.com>',
    DATABASE_URL: cluster && (await createDatabase(cluster)),
    ...overrides,
  };
}
