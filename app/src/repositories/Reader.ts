import { Records } from '@vanbook/core/engine/Records';
import type { Row, Table } from '@vanbook/core/records/tables';
import type { Sql, SqlValue } from '../database/Sqlite';
import { cachedRows, selectRows } from './cachedRows';

/** What a projection reads the device's database through. */
export interface Reader {
  /** Plain SQL. Booleans come back as 0 or 1, and JSON as text. */
  sql: Sql;
  /** Whole records. `condition` may end in ORDER BY and LIMIT. */
  rows<T extends Table>(
    table: T,
    condition: string,
    parameters?: readonly SqlValue[],
  ): Promise<Row<T>[]>;
  /** For look-ups by id, and for core's rules. */
  records: Records;
  /** Whose outbox and uploads these are. */
  owner: string;
}

export type Projection<Args extends unknown[], Result> = (
  reader: Reader,
  ...args: Args
) => Promise<Result>;

export const readerOf = (sql: Sql, owner: string): Reader => ({
  sql,
  owner,
  rows: (table, condition, parameters) =>
    selectRows(sql, table, condition, parameters),
  records: new Records(cachedRows(sql)),
});
