import type { Clock } from '../config/Clock.ts';
import type { Settings } from '../config/Settings.ts';
import { StartupError } from '../config/StartupError.ts';
import type { Database } from '../database/Database.ts';
import { CURRENT_SCHEMA, schemaOf } from '../database/schemaVersions.ts';
import { KeyRecords } from '../status/KeyRecords.ts';
import { explainFailure } from './explainFailure.ts';
import { makeBackup } from './makeBackup.ts';

/** Backs up a database that is about to be migrated. */
export async function backUpBeforeUpgrade(
  database: Database,
  settings: Settings,
  clock: Clock,
): Promise<void> {
  const schema = await database.use(schemaOf);
  if (!schema.length || schema.length === CURRENT_SCHEMA.length) return;
  await new KeyRecords(database, settings, clock).requireRightKey();
  await makeBackup(settings, {
    occasion: 'before-upgrade',
    madeAt: clock.now(),
  }).catch(error => {
    throw new StartupError(
      `Vanbook backs up its data to ${settings.backupDir} before upgrading it, and could not. ${explainFailure(error)} Nothing has been changed.`,
    );
  });
}
