import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Settings } from '../config/Settings.ts';
import {
  DRAFT_SUFFIX,
  namesIn,
  removeIfAbandoned,
} from '../files/durableFiles.ts';
import { PhotoFiles } from '../photos/PhotoFiles.ts';
import { UnreadableBackup } from './backupFormat.ts';
import {
  dayOfBackup,
  isBackupName,
  surplusBackups,
  type Occasion,
} from './backupNames.ts';
import { JournalFiles } from './JournalFiles.ts';
import { photosIn } from './readBackup.ts';

/** Removes surplus backups, with the photos and journal that only they needed. What this key does not open is another server's, and stays. */
export async function thinBackups(
  settings: Settings,
  occasion: Occasion,
): Promise<void> {
  const pathOf = (name: string): string => join(settings.backupDir, name);
  const ours: string[] = [];
  const unwanted = new Set<string>();
  for (const name of await namesIn(settings.backupDir)) {
    if (name.startsWith('vanbook-') && name.endsWith(DRAFT_SUFFIX))
      await removeIfAbandoned(pathOf(name));
    if (!isBackupName(name)) continue;
    try {
      for (const photo of await photosIn(settings, pathOf(name)))
        unwanted.add(photo);
      ours.push(name);
    } catch (error) {
      if (!(error instanceof UnreadableBackup)) throw error;
    }
  }

  const surplus = surplusBackups(ours, occasion);
  if (!surplus.length) return;
  const kept = ours.filter(name => !surplus.includes(name));
  for (const name of kept) {
    for (const photo of await photosIn(settings, pathOf(name)))
      unwanted.delete(photo);
  }
  for (const name of surplus) await rm(pathOf(name), { force: true });
  const copies = new PhotoFiles(settings, settings.backupDir);
  for (const photo of unwanted) await copies.remove(photo);
  const [oldestDay = ''] = kept.map(dayOfBackup).sort();
  await new JournalFiles(settings).removeBefore(oldestDay);
}
