import type { BackupStatus } from '@vanbook/core/protocol/backups';
import { EntitySchema } from 'typeorm';

/** The one row that says how backups stand. */
export const BackupRecordEntity = new EntitySchema<
  BackupStatus & { id: 'backup' }
>({
  name: 'backupRecord',
  tableName: 'backupRecord',
  columns: {
    id: { type: 'text', primary: true },
    lastGoodAt: { type: 'text', nullable: true },
    lostPhotos: { type: 'bigint' },
    nextAt: { type: 'text' },
    failure: { type: 'simple-json', nullable: true },
  },
});
