import { openEndedSince, type RecordSource } from '@vanbook/core/engine/source';
import type { IdsByTable } from '@vanbook/core/protocol/sync';
import { COLUMNS, decodeRows } from '@vanbook/core/records/columns';
import { TABLES, type Row, type Table } from '@vanbook/core/records/tables';
import type { Span } from '@vanbook/core/rules/calendar';
import type { RowsByTable } from '@vanbook/core/rules/crewScope';
import type { Sql, SqlValue } from '../database/Sqlite';
import { DERIVED } from './searchText';

/** Follows a column's name. Its parameter is a JSON array. */
export const IN_LIST = 'IN (SELECT value FROM json_each(?))';

/** A condition on `jobs`, and its parameters, that holds for at least every job that could touch the span. */
export const jobsAroundCondition = (span: Span): [string, SqlValue[]] => [
  `jobs.rowid IN (
    SELECT rowid FROM jobs WHERE "end" > ? AND start < ?
    UNION ALL SELECT rowid FROM jobs WHERE "end" IS NULL AND start > ? AND start < ?
    UNION ALL SELECT rowid FROM jobs WHERE ongoing = 1 AND start < ?)`,
  [span.start, span.end, openEndedSince(span), span.end, span.end],
];

/** `condition` may end in ORDER BY and LIMIT. */
export async function selectRows<T extends Table>(
  sql: Sql,
  table: T,
  condition: string,
  parameters?: readonly SqlValue[],
): Promise<Row<T>[]> {
  const columns = COLUMNS[table].map(({ name }) => `"${name}"`);
  return decodeRows(
    table,
    await sql<object>(
      `SELECT ${columns} FROM ${table} WHERE ${condition}`,
      parameters,
    ),
  );
}

export const cachedRows = (sql: Sql): RecordSource => ({
  find: async (table, field, values) =>
    values.length
      ? selectRows(sql, table, `"${field}" ${IN_LIST}`, [
          JSON.stringify(values),
        ])
      : [],
  all: table => selectRows(sql, table, 'TRUE'),
  jobsAround: span => selectRows(sql, 'jobs', ...jobsAroundCondition(span)),
});

/** One statement for all the rows, since each statement is a trip to another thread. */
async function storeRows(
  sql: Sql,
  table: Table,
  rows: readonly Row[],
): Promise<void> {
  const fields = COLUMNS[table].map(({ name }) => name);
  const derived = (DERIVED[table] ?? {}) as Record<
    string,
    (row: Row) => string
  >;
  const derivations = Object.values(derived);
  const values = rows.map(row => {
    const cells = fields.map(name => (row as Record<string, unknown>)[name]);
    for (const derive of derivations) cells.push(derive(row));
    return cells;
  });
  const columns = [...fields, ...Object.keys(derived)];
  await sql(
    `INSERT OR REPLACE INTO ${table} (${columns.map(name => `"${name}"`)})
     SELECT ${columns.map((_, index) => `value ->> ${index}`)} FROM jsonb_each(?)`,
    [JSON.stringify(values)],
  );
}

export interface RowChanges {
  changes: RowsByTable;
  removed: IdsByTable;
}

export async function applyRows(
  sql: Sql,
  { changes, removed }: RowChanges,
): Promise<void> {
  for (const table of TABLES) {
    const ids = removed[table];
    if (ids?.length)
      await sql(`DELETE FROM ${table} WHERE id ${IN_LIST}`, [
        JSON.stringify(ids),
      ]);
    const rows = changes[table];
    if (rows?.length) await storeRows(sql, table, rows);
  }
}

/** Stores each row as given, and deletes those that have no `after`. */
export function writeRows(
  sql: Sql,
  writes: readonly { table: Table; id: string; after?: Row }[],
): Promise<void> {
  const changes: Partial<Record<Table, Row[]>> = {};
  const removed: IdsByTable = {};
  for (const { table, id, after } of writes) {
    if (after) (changes[table] ??= []).push(after);
    else (removed[table] ??= []).push(id);
  }
  return applyRows(sql, { changes: changes as RowsByTable, removed });
}

export async function clearRows(sql: Sql): Promise<void> {
  for (const table of [...TABLES, 'suburbs']) await sql(`DELETE FROM ${table}`);
}
