import { COLUMN_NAMES } from '../records/columns.ts';
import type { Row, Table } from '../records/tables.ts';

/** A new row has no `before`, and a deleted one no `after`. */
export interface Change<T extends Table = Table> {
  table: T;
  id: string;
  before?: Row<T>;
  after?: Row<T>;
}

export const changesTo = <T extends Table>(
  changes: readonly Change[],
  table: T,
): Change<T>[] =>
  changes.filter(change => change.table === table) as Change<T>[];

/** The row as it now is, or as it last was. */
export const latestOf = <T extends Table>(change: Change<T>): Row<T> =>
  (change.after ?? change.before) as Row<T>;

const differ = (a: unknown, b: unknown): boolean =>
  a !== b && (typeof a !== 'object' || JSON.stringify(a) !== JSON.stringify(b));

/** The columns that differ in any of the updated rows. Setting only these spares the indexes on the others. */
export function changedColumns(
  table: Table,
  updates: readonly Pick<Change, 'before' | 'after'>[],
): string[] {
  return (COLUMN_NAMES[table] as (keyof Row)[]).filter(name =>
    updates.some(row => differ(row.before?.[name], row.after?.[name])),
  );
}

/** For fields that hold plain values. */
export const differIn = <R>(
  fields: readonly (keyof R)[],
  a: R | undefined,
  b: R | undefined,
): boolean => fields.some(field => a?.[field] !== b?.[field]);
