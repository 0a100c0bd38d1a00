import { statSync } from 'node:fs';
import { resolve } from 'node:path';
import { formatInstant } from '@vanbook/core/rules/zones';
import { Backups } from '../backups/Backups.ts';
import { explainFailure } from '../backups/explainFailure.ts';
import type { Backup } from '../backups/makeBackup.ts';
import { restoreBackup } from '../backups/restoreBackup.ts';
import { Clock } from '../config/Clock.ts';
import { Settings } from '../config/Settings.ts';
import { StartupError } from '../config/StartupError.ts';
import type { Command } from './Command.ts';
import { withDatabase } from './withDatabase.ts';

function tally({
  rowCounts: { businesses = 0, customers = 0, jobs = 0 },
  photos,
  lostPhotos,
}: Backup): string {
  const lost = lostPhotos.length
    ? ` (${lostPhotos.length} more could not be found)`
    : '';
  return `Businesses: ${businesses}. Customers: ${customers}. Jobs: ${jobs}. Photos: ${photos.length - lostPhotos.length}${lost}.`;
}

export const backUp: Command = {
  name: 'backup',
  summary: 'Make a backup now. The server may be running',
  run: () =>
    withDatabase(async ({ database, settings, clock }) => {
      const backup = await new Backups(database, settings, clock)
        .makeNow()
        .catch(error => {
          throw new StartupError(
            `No backup was made in ${settings.backupDir}. ${explainFailure(error)}`,
          );
        });
      console.log(
        `Backed up, and read back whole: ${backup.path}\n${tally(backup)}`,
      );
      if (backup.photos.length)
        console.log(
          'Its photos are in the photos folder beside it. Keep the two together.',
        );
    }),
};

export const restore: Command = {
  name: 'restore',
  operands: ['FILE'],
  switches: ['--force', '--skip-missing-photos'],
  summary: 'Restore a backup, with the server stopped',
  async run([file = ''], switches) {
    const path = resolve(file);
    if (!statSync(path, { throwIfNoEntry: false })?.isFile())
      throw new StartupError(
        `There is no file at ${path}. Name one of the .backup files in the backup folder.`,
      );
    const { backup, kept } = await restoreBackup(
      new Settings(process.env, { needsKey: true }),
      new Clock(),
      path,
      {
        force: switches.includes('--force'),
        skipMissingPhotos: switches.includes('--skip-missing-photos'),
      },
    );
    console.log(
      `Restored the backup of ${formatInstant(backup.madeAt, 'UTC')} UTC.\n${tally(backup)}`,
    );
    const replaced = kept.backup ?? kept.folder;
    if (replaced) console.log(`What was there before is kept in ${replaced}`);
    if (!kept.backup)
      console.log(
        'If the server was used after this backup folder was copied, check the team and the next quote and invoice numbers in Settings.',
      );
  },
};
