import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3-multiple-ciphers';
import type { Settings } from '../config/Settings.ts';
import { StartupError } from '../config/StartupError.ts';

/**
 * Two servers on one SQLite database would not hear of each other's edits. The lock is SQLite's own on an empty file,
 * which the system lets go of however the process ends. Gives the function that releases it.
 */
export function lockDataFolder({
  databaseUrl,
  dataDir,
}: Pick<Settings, 'databaseUrl' | 'dataDir'>): () => void {
  if (databaseUrl) return () => {};
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const lock = new Sqlite(join(dataDir, 'server.lock'), { timeout: 1000 });
  try {
    lock.pragma('journal_mode=MEMORY');
    lock.exec('BEGIN EXCLUSIVE');
  } catch (error) {
    lock.close();
    if ((error as { code?: string }).code !== 'SQLITE_BUSY') throw error;
    throw new StartupError(
      `Another Vanbook server is already using ${dataDir}. Stop it first, or use PostgreSQL to run several.`,
    );
  }
  return () => void lock.close();
}
