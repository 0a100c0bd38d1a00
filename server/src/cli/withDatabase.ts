import { Clock } from '../config/Clock.ts';
import { Settings } from '../config/Settings.ts';
import { Database } from '../database/Database.ts';
import { KeyRecords } from '../status/KeyRecords.ts';

interface Installation {
  database: Database;
  settings: Settings;
  clock: Clock;
  keys: KeyRecords;
}

/** Opens the data of a server that has been started before, and may be running now. */
export async function withDatabase<T>(
  work: (installation: Installation) => T | Promise<T>,
): Promise<T> {
  const settings = new Settings(process.env, { needsData: true });
  const clock = new Clock();
  const database = await Database.open(settings);
  try {
    const keys = new KeyRecords(database, settings, clock);
    await keys.requireRightKey();
    return await work({ database, settings, clock, keys });
  } finally {
    await database.onApplicationShutdown();
  }
}
