import { mkdir, rename } from 'node:fs/promises';
import { join } from 'node:path';
import type { Clock } from '../config/Clock.ts';
import type { Settings } from '../config/Settings.ts';
import { StartupError } from '../config/StartupError.ts';
import { LISTENER_NAME } from '../database/Broadcasts.ts';
import { Database } from '../database/Database.ts';
import { isUnreadable, SQLITE_FILE } from '../database/sqlite.ts';
import { ifMissing } from '../files/durableFiles.ts';
import { PHOTOS_FOLDER } from '../photos/PhotoFiles.ts';
import { KeyRecords } from '../status/KeyRecords.ts';
import { makeBackup } from './makeBackup.ts';

/** Where the data that a restore replaces has been kept. */
export interface Kept {
  backup?: string;
  folder?: string;
}

/** On SQLite, the lock on the data folder sees to this. */
async function requireStopped(database: Database): Promise<void> {
  const servers = await database.query(
    'SELECT 1 FROM pg_stat_activity WHERE datname = current_database() AND application_name = ?',
    [LISTENER_NAME],
  );
  if (servers.length)
    throw new StartupError(
      'A Vanbook server is using this database. Stop every one first.',
    );
}

async function backUpWhatIsThere(
  settings: Settings,
  clock: Clock,
  force: boolean,
): Promise<Kept> {
  const database = await Database.open(settings);
  try {
    if (settings.databaseUrl) await requireStopped(database);
    const used = await database.use(async ({ queryRunner }) =>
      queryRunner?.hasTable('businesses'),
    );
    if (
      !used ||
      !(await database.query('SELECT 1 FROM "businesses" LIMIT 1')).length
    )
      return {};
    await new KeyRecords(database, settings, clock).requireRightKey();
    if (!force) {
      throw new StartupError(
        `${settings.databaseUrl ? 'This database' : settings.dataDir} already holds a business. Nothing has been changed. To back it up and then replace it, add --force.`,
      );
    }
    return {
      backup: (
        await makeBackup(settings, {
          occasion: 'before-restore',
          madeAt: clock.now(),
        })
      ).path,
    };
  } finally {
    await database.onApplicationShutdown();
  }
}

async function setAside({ dataDir }: Settings, now: string): Promise<Kept> {
  const folder = join(dataDir, `unreadable-${now.replaceAll(':', '-')}`);
  await mkdir(folder, { mode: 0o700 });
  for (const name of [
    PHOTOS_FOLDER,
    `${SQLITE_FILE}-wal`,
    `${SQLITE_FILE}-shm`,
    SQLITE_FILE,
  ])
    await rename(join(dataDir, name), join(folder, name)).catch(ifMissing);
  return { folder };
}

/** Refuses to go on over existing data unless forced, and then keeps that data. */
export async function makeRoom(
  settings: Settings,
  clock: Clock,
  force: boolean,
): Promise<Kept> {
  try {
    return await backUpWhatIsThere(settings, clock, force);
  } catch (error) {
    if (!isUnreadable(error)) throw error;
    if (force) return setAside(settings, clock.now());
    throw new StartupError(
      `The database in ${settings.dataDir} is damaged, or was made with another key. Nothing has been changed. To set it aside and restore, add --force.`,
    );
  }
}
