import type { DataSourceOptions, EntityManager, QueryRunner } from 'typeorm';

export interface BulkWrite {
  table: string;
  columns: readonly string[];
  /** Values in the order of `columns`. */
  rows: readonly (readonly unknown[])[];
  /** Follows the INSERT, to say what happens on a conflict. */
  suffix?: string;
}

/** Few enough that reading them holds up nobody. */
export const SCAN_ROWS = 250;

/** All that differs between SQLite and PostgreSQL. */
export interface Dialect {
  options: DataSourceOptions;
  /** Runs work once it has a connection to itself. */
  exclusively<T>(work: () => Promise<T>): Promise<T>;
  startRead(runner: QueryRunner): Promise<void>;
  startWrite(runner: QueryRunner): Promise<void>;
  rollBack(runner: QueryRunner): Promise<void>;
  /** Ends a SELECT whose rows no other transaction may take meanwhile. */
  rowLock: string;
  /** Rewrites `?` placeholders for the driver. */
  placeholders(sql: string): string;
  /** A test of membership to follow a column's name, and its one parameter. */
  anyOf(values: readonly string[]): [sql: string, parameter: unknown];
  /** The JSON text of an object, from its names and values in turn. */
  jsonObject(namedValues: string): string;
  /** The JSON text of a list of these columns. */
  jsonArray(columns: readonly string[]): string;
  /** An aggregate: one line of JSON, with a list of these columns for each row. */
  packed(columns: readonly string[]): string;
  insert(manager: EntityManager, write: BulkWrite): Promise<void>;
  /** The first two columns are `businessId` and `id`, which find the row. */
  update(
    manager: EntityManager,
    write: Omit<BulkWrite, 'suffix'>,
  ): Promise<void>;
  /** A query's rows, a page at a time, within a snapshot. It takes the driver's own placeholders. */
  scan(
    manager: EntityManager,
    sql: string,
    parameters: unknown[],
  ): AsyncIterable<object[]>;
}

export const quoted = (names: readonly string[]): string =>
  names.map(name => `"${name}"`).join(', ');
