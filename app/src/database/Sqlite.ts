export type SqlValue = string | number | null;

/** Runs one statement and gives its rows. */
export type Sql = <R = Record<string, SqlValue>>(
  sql: string,
  parameters?: readonly SqlValue[],
) => Promise<R[]>;

/** One connection: op-sqlite in the app, and any other SQLite when the sync code runs in Node. */
export interface Sqlite {
  execute: Sql;
  close(): Promise<void>;
}
