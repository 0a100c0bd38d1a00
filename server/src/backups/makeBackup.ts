import { join } from 'node:path';
import type { EntityManager } from 'typeorm';
import { logFailure } from '../config/log.ts';
import type { Settings } from '../config/Settings.ts';
import { Database } from '../database/Database.ts';
import { schemaOf, tablesOf } from '../database/schemaVersions.ts';
import { writeDurably } from '../files/durableFiles.ts';
import { PhotoFiles } from '../photos/PhotoFiles.ts';
import {
  encodeBackup,
  verifyBackup,
  type Closing,
  type Heading,
  type Opening,
} from './backupFormat.ts';
import { backupName, type Occasion } from './backupNames.ts';
import { emptyContents, type Contents } from './readBackup.ts';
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

const linesOf = (entry: Opening | Heading | Closing): string[] => [
  JSON.stringify(entry),
];

/** Every row of every table, which it counts in `contents`. Photos' files are copied as their rows go by. */
async function* entriesOf(
  settings: Settings,
  { dialect }: Database,
  manager: EntityManager,
  { madeAt, signal }: Order,
  contents: Contents,
): AsyncGenerator<string[]> {
  const schema = await schemaOf(manager);
  Object.assign(contents, { madeAt, schema });
  yield linesOf({ madeAt, schema });

  const { rowCounts, photos, lostPhotos } = contents;
  const originals = new PhotoFiles(settings);
  const copies = new PhotoFiles(settings, settings.backupDir);
  async function copy(photo: string): Promise<void> {
    signal?.throwIfAborted();
    photos.push(photo);
    const trusted = !isDueForCheck(photo, madeAt) && (await copies.has(photo));
    if (!trusted && !(await copies.obtain(photo, [originals])))
      lostPhotos.push(photo);
  }

  for (const table of new Set(['photos', ...(await tablesOf(schema))])) {
    const [first] = await manager.query(`SELECT * FROM "${table}" LIMIT 1`);
    if (!first) continue;
    const columns = Object.keys(first);
    yield linesOf({ table, columns });
    for await (const page of dialect.scan(
      manager,
      `SELECT ${dialect.jsonArray(columns)} AS "line" FROM "${table}"`,
      [],
    )) {
      signal?.throwIfAborted();
      const lines = (page as { line: string }[]).map(({ line }) => line);
      for (const line of table === 'photos' ? lines : [])
        await copy(JSON.parse(line)[columns.indexOf('storagePath')]);
      rowCounts[table] = (rowCounts[table] ?? 0) + lines.length;
      yield lines;
    }
  }
  yield linesOf({ lostPhotos });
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
  const contents = emptyContents();
  await Database.snapshot(settings, (database, manager) =>
    writeDurably(
      path,
      encodeBackup(
        settings,
        entriesOf(settings, database, manager, order, contents),
      ),
      draft => verifyBackup(settings, draft),
    ),
  );
  // Thinning now could remove the very backup that is about to be restored.
  if (order.occasion !== 'before-restore')
    await thinBackups(settings, order.occasion).catch(error =>
      logFailure('Removing old backups', error),
    );
  return { ...contents, path };
}
