import { openEndedSince, type RecordSource } from '@vanbook/core/engine/source';
import { NAMED_VALUES, parseRows } from '@vanbook/core/records/columns';
import type { Row, Table } from '@vanbook/core/records/tables';
import type { Span } from '@vanbook/core/rules/calendar';
import type { Sql, SqlValue } from '../database/Sqlite';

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
  // One text for each row leaves SQLite twice as quickly as a value for each column.
  const found = await sql<{ json: string }>(
    `SELECT json_object(${NAMED_VALUES[table]}) AS json FROM ${table} WHERE ${condition}`,
    parameters,
  );
  return parseRows(table, found);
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
