import { DISK_FULL } from '../files/diskFull.ts';
import { UnreadableBackup } from './backupFormat.ts';

const REASONS: [codes: string[], reason: string][] = [
  [DISK_FULL, 'The disk is full.'],
  [
    ['EACCES', 'EPERM', 'EROFS'],
    'The server is not allowed to write to its backup folder.',
  ],
  [
    ['ENOENT', 'ENOTDIR', 'EEXIST', 'ESTALE'],
    'The backup folder is missing, or is not a folder.',
  ],
];

/** Why a backup failed, in words for an owner, who should learn nothing of the server's paths. */
export function explainFailure(error: unknown): string {
  if (error instanceof UnreadableBackup)
    return 'The backup did not read back as it was written. The disk may be failing.';
  const { code, name } = Object(error) as NodeJS.ErrnoException;
  return (
    REASONS.find(([codes]) => code && codes.includes(code))?.[1] ??
    `The server met an error (${code ?? name}).`
  );
}
