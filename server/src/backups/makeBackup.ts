import { join } from 'node:path';
import type { EntityManager } from 'typeorm';
import { logFailure } from '../config/log.ts';
import type { Settings } from '../config/Settings.ts';
import { Database } from '../database/Database.ts';
import { schemaOf, tablesOf } from '../database/schemaVersions.ts';
import { writeDurably } from '../files/durableFiles.ts';
import { PhotoFiles } from '../photos/PhotoFiles.ts';
import { encodeBackup, type Entry } from './backupFormat.ts';
import { backupName, type Occasion } from './backupNames.ts';
import { contentsOf, photosOn, type Contents } from './readBackup.ts';
import { thinBackups } from './thinBackups.ts';

const DAY_MS = 24 * 60 * 60_000;

interface Order {
  occasion: Occasion;
  madeAt: string;
  signal?: AbortSignal;
}

export interface Backup extends Contents {
  path: string;
}

/** Each day a sixteenth of the copies are read back, chosen by the last hex digit of their names. */
const isDueForCheck = (storagePath: string, madeAt: string): boolean =>
  storagePath.endsWith(
    (Math.floor(Date.parse(madeAt) / DAY_MS) % 16).toString(16),
  );

/** Every row of every table. Photos' files are copied as their rows go by. */
async function* entriesOf(
  settings: Settings,
  database: Database,
  manager: EntityManager,
  { madeAt, signal }: Order,
): AsyncGenerator<Entry[]> {
  const schema = await schemaOf(manager);
  yield [{ madeAt, schema }];

  const originals = new PhotoFiles(settings);
  const copies = new PhotoFiles(settings, settings.backupDir);
  const lostPhotos: string[] = [];
  for (const table of new Set(['photos', ...(await tablesOf(schema))])) {
    let columns: string[] | undefined;
    for await (const page of database.dialect.scan(
      manager,
      `SELECT * FROM "${table}"`,
      [],
    )) {
      signal?.throwIfAborted();
      if (!columns) {
        columns = Object.keys(page[0] as object);
        yield [{ table, columns }];
      }
      const rows = page.map(Object.values);
      for (const photo of photosOn({ table, columns, rows })) {
        signal?.throwIfAborted();
        const trusted =
          !isDueForCheck(photo, madeAt) && (await copies.has(photo));
        if (!trusted && !(await copies.obtain(photo, [originals])))
          lostPhotos.push(photo);
      }
      yield rows;
    }
  }
  yield [{ lostPhotos }];
}

/** The server may be in use meanwhile. The file takes its name only once it has been read back whole. */
export async function makeBackup(
  settings: Settings,
  order: Order,
): Promise<Backup> {
  const path = join(
    settings.backupDir,
    backupName(order.madeAt, order.occasion),
  );
  let contents!: Contents;
  await Database.snapshot(settings, (database, manager) =>
    writeDurably(
      path,
      encodeBackup(settings, entriesOf(settings, database, manager, order)),
      async draft => {
        contents = await contentsOf(settings, draft);
      },
    ),
  );
  // Thinning now could remove the very backup that is about to be restored.
  if (order.occasion !== 'before-restore')
    await thinBackups(settings, order.occasion).catch(error =>
      logFailure('Removing old backups', error),
    );
  return { ...contents, path };
}
