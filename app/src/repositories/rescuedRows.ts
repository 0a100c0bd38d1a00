// Rows that a restored server lacks, or holds in another state. This device may have the only copy.
import type { Row, Table } from '@vanbook/core/records/tables';
import type { RowsByTable } from '@vanbook/core/rules/crewScope';
import type { Sql } from '../database/Sqlite';

export async function rescueRows(
  sql: Sql,
  owner: string,
  table: Table,
  rows: readonly Row[],
): Promise<void> {
  await sql(
    "INSERT OR REPLACE INTO rescuedRows SELECT ?, ?, value ->> 'id', value FROM json_each(?)",
    [owner, table, JSON.stringify(rows)],
  );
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
