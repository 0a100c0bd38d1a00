// Rows that a restored server lacks. This device may hold the only copy.
import { TABLES, type Row, type Table } from '@vanbook/core/records/tables';
import type { RowsByTable } from '@vanbook/core/rules/crewScope';
import type { Sql } from '../database/Sqlite';
import { cachedRows } from './cachedRows';

export async function rescueMissingRows(
  sql: Sql,
  owner: string,
  serverHas: (table: Table, id: string) => boolean,
): Promise<void> {
  for (const table of TABLES) {
    const cached = await sql<{ id: string }>(`SELECT id FROM ${table}`);
    const missing = cached
      .map(row => row.id)
      .filter(id => !serverHas(table, id));
    const rows = await cachedRows(sql).find(table, 'id', missing);
    if (!rows.length) continue;
    await sql(
      "INSERT OR REPLACE INTO rescuedRows SELECT ?, ?, value ->> 'id', value FROM json_each(?)",
      [owner, table, JSON.stringify(rows)],
    );
  }
}

export async function selectRescuedRows(
  sql: Sql,
  owner: string,
): Promise<RowsByTable> {
  const rescued: Partial<Record<Table, Row[]>> = {};
  const stored = await sql<{ tableName: Table; copy: string }>(
    'SELECT tableName, copy FROM rescuedRows WHERE owner = ?',
    [owner],
  );
  for (const { tableName, copy } of stored)
    (rescued[tableName] ??= []).push(JSON.parse(copy));
  return rescued as RowsByTable;
}

export async function dropRescuedRows(sql: Sql, owner: string): Promise<void> {
  await sql('DELETE FROM rescuedRows WHERE owner = ?', [owner]);
}
