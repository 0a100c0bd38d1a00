// The epoch that a restore gives says where its backup stood, so a device can tell whether it had seen anything later.
import { restoreMarkOf } from './sync.ts';

const partsOf = (epoch: string): string[] => restoreMarkOf(epoch).split('-');

export const restoredEpoch = (
  fresh: string,
  backup: { epoch: string; rev: number },
): string => [fresh, partsOf(backup.epoch)[0], backup.rev].join('-');

/** Whether the backup behind a restored epoch is known to include all that a device had pulled. */
export function backupIncludes(
  epoch: string,
  pulled: { epoch: string; version: string },
): boolean {
  const [, backupEpoch, backupRev] = partsOf(epoch);
  // An upgrade of the app sets the version to 0, whatever the device holds.
  const rev = parseInt(pulled.version, 10) || Infinity;
  return backupEpoch === partsOf(pulled.epoch)[0] && rev <= Number(backupRev);
}
