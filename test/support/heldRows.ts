import { TABLES } from '@vanbook/core/records/tables';
import type { Device } from '../../app/src/sync/Device.ts';
import type { Rows } from './api.ts';

/** The tables alone, each in order of id, so that two copies can be compared. */
export const inOrder = (rows: Rows) =>
  Object.fromEntries(
    TABLES.map(table => [
      table,
      [...rows[table]].sort((a, b) => (a.id < b.id ? -1 : 1)),
    ]),
  ) as Rows;

/** All that a device shows, unsent edits included. */
export function rowsOn({ replica }: Device) {
  return replica.database.transaction(async sql => {
    const rows: any = {};
    for (const table of TABLES)
      rows[table] = await replica.reader(sql).rows(table, 'TRUE ORDER BY id');
    return rows as Rows;
  });
}
