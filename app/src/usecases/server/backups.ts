import { toCsv } from '@vanbook/core/documents/toCsv';
import {
  backupStatusSchema,
  downloadSchema,
  type BackupStatus,
} from '@vanbook/core/protocol/backups';
import type { Business } from '@vanbook/core/records/business';
import { rescuedTable } from '../../projections/device/rescued';
import { dropRescuedRows } from '../../repositories/rescuedRows';
import { openLink } from '../../services/outsideApps';
import { shareFile } from '../../services/shareSheet';
import { currentDevice } from '../../sync/currentDevice';
import { read } from '../edit';

export const askBackupStatus = (): Promise<BackupStatus> =>
  currentDevice().client.call(backupStatusSchema, {
    method: 'GET',
    url: '/backups',
  });

export async function downloadEverything(): Promise<void> {
  const { client } = currentDevice();
  const { path } = await client.call(downloadSchema, {
    method: 'POST',
    url: '/download',
    data: {},
  });
  await openLink(client.server + path);
}

export async function exportRescued(business: Business): Promise<void> {
  const text = toCsv(await read(rescuedTable, business));
  await shareFile({
    name: 'Records missing from the server.csv',
    mimeType: 'text/csv',
    text,
  });
}

export function discardRescued(): Promise<void> {
  const { database, owner } = currentDevice().replica;
  return database.transaction(sql => dropRescuedRows(sql, owner));
}
