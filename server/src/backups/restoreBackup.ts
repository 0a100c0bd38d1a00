import { dirname } from 'node:path';
import type { Clock } from '../config/Clock.ts';
import type { Settings } from '../config/Settings.ts';
import { StartupError } from '../config/StartupError.ts';
import { Database } from '../database/Database.ts';
import { lockDataFolder } from '../database/lockDataFolder.ts';
import { requireKnownSchema } from '../database/schemaVersions.ts';
import { PhotoFiles } from '../photos/PhotoFiles.ts';
import { loadBackup } from './loadBackup.ts';
import type { Backup } from './makeBackup.ts';
import { makeRoom, type Kept } from './makeRoom.ts';
import { contentsOf } from './readBackup.ts';

export interface Consent {
  /** To replace the data that is there. */
  force?: boolean;
  /** To go on although some photos' files cannot be found. */
  skipMissingPhotos?: boolean;
}

/** Those that the backup already knew to be lost are not asked for. */
async function requirePhotos(
  { photos, lostPhotos }: Backup,
  copies: PhotoFiles,
  own: PhotoFiles,
): Promise<void> {
  const lost = new Set(lostPhotos);
  let missing = 0;
  for (const photo of photos) {
    if (
      !lost.has(photo) &&
      !(await copies.read(photo)) &&
      !(await own.read(photo))
    )
      missing++;
  }
  if (missing) {
    throw new StartupError(
      `${copies.folder} lacks ${missing} of this backup’s ${photos.length} photos. Nothing has been changed. Put the backup folder’s photos folder beside the file, or add --skip-missing-photos.`,
    );
  }
}

/** The backup is read to its end before anything is touched. */
export async function restoreBackup(
  settings: Settings,
  clock: Clock,
  path: string,
  { force = false, skipMissingPhotos = false }: Consent = {},
): Promise<{ backup: Backup; kept: Kept }> {
  const backup = { ...(await contentsOf(settings, path)), path };
  requireKnownSchema(backup.schema);
  const own = new PhotoFiles(settings);
  const copies = new PhotoFiles(settings, dirname(path));
  if (!skipMissingPhotos) await requirePhotos(backup, copies, own);

  const unlock = lockDataFolder(settings);
  try {
    const kept = await makeRoom(settings, clock, force);
    const sources = kept.folder
      ? [copies, new PhotoFiles(settings, kept.folder)]
      : [copies];
    const lostPhotos: string[] = [];
    for (const photo of backup.photos) {
      if (!(await own.obtain(photo, sources))) lostPhotos.push(photo);
    }
    const database = await Database.open(settings);
    await loadBackup(database, settings, backup, clock.now()).finally(() =>
      database.onApplicationShutdown(),
    );
    return { backup: { ...backup, lostPhotos }, kept };
  } finally {
    unlock();
  }
}
