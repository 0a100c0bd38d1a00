import { dirname } from 'node:path';
import { restoredEpoch } from '@vanbook/core/protocol/restoredEpoch';
import { LessThanOrEqual, type EntityManager } from 'typeorm';
import type { Settings } from '../config/Settings.ts';
import type { Database } from '../database/Database.ts';
import { RECORD_ENTITIES } from '../database/entities.ts';
import { SignInCodeEntity } from '../database/entities/auth.ts';
import { BackupRecordEntity } from '../database/entities/backups.ts';
import { CounterEntity } from '../database/entities/sync.ts';
import {
  CURRENT_SCHEMA,
  dropSchema,
  migrateTo,
  tablesOf,
} from '../database/schemaVersions.ts';
import { newEpoch } from '../sync/stampChanges.ts';
import { irrevocablesStored } from './irrevocable.ts';
import { JournalFiles, type JournalEntry } from './JournalFiles.ts';
import type { Backup } from './makeBackup.ts';
import { readBackup } from './readBackup.ts';
import { reapply } from './reapply.ts';

const MAY_HAVE_GONE =
  'The server was restored from a backup, and may have sent this before then. Retry only if it did not arrive.';

/** Allows for what may have happened between the backup and now. */
async function catchUp(
  manager: EntityManager,
  { madeAt }: Backup,
  now: string,
): Promise<void> {
  // With a new epoch every device pulls everything again, so the changes below need no revisions.
  for (const counter of await manager.find(CounterEntity)) {
    await manager.update(CounterEntity, counter.businessId, {
      epoch: restoredEpoch(newEpoch(), counter),
    });
  }
  await manager.update(
    RECORD_ENTITIES.messages,
    { dueAt: LessThanOrEqual(now) },
    { status: 'failed', dueAt: null, error: MAY_HAVE_GONE },
  );
  await manager.deleteAll(SignInCodeEntity);
  await manager.updateAll(BackupRecordEntity, {
    lastGoodAt: madeAt,
    nextAt: now,
    failure: null,
  });
}

/** From beside the backup, and from the server's own backup folder. The oldest comes first. */
async function journalSince(
  settings: Settings,
  { path, madeAt }: Backup,
): Promise<JournalEntry[]> {
  const journals = await Promise.all(
    [...new Set([dirname(path), settings.backupDir])].map(folder =>
      new JournalFiles(settings, folder).since(madeAt),
    ),
  );
  return journals.flat().sort((a, b) => a.at.localeCompare(b.at));
}

/** Replaces every table with the backup's, and migrates them if it is an old one: all in one transaction. */
export function loadBackup(
  database: Database,
  settings: Settings,
  backup: Backup,
  now: string,
): Promise<void> {
  return database.transaction(async manager => {
    const irrevocables = [
      ...(await journalSince(settings, backup)),
      ...(await irrevocablesStored(manager)),
    ];
    await dropSchema(manager);
    await migrateTo(manager, backup.schema);
    // A migration may put rows in its table.
    for (const table of await tablesOf(backup.schema))
      await manager.query(`DELETE FROM "${table}"`);
    for await (const part of readBackup(settings, backup.path)) {
      if ('rows' in part) await database.dialect.insert(manager, part);
    }
    await migrateTo(manager, CURRENT_SCHEMA);
    await catchUp(manager, backup, now);
    await reapply(manager, irrevocables, now);
  });
}
