// Each statement takes all of a table's rows, since it is a trip to another thread.
import { changedColumns, type Change } from '@vanbook/core/engine/changes';
import { getOrMake, valueOf } from '@vanbook/core/engine/source';
import {
  unpackRows,
  type PackedPage,
  type PackedRows,
} from '@vanbook/core/protocol/packedRows';
import { COLUMN_NAMES, jsonCell } from '@vanbook/core/records/columns';
import { TABLES, type Row, type Table } from '@vanbook/core/records/tables';
import type { Sql } from '../database/Sqlite';
import { IN_LIST } from './cachedRows';
import { DERIVED, INDEXED_TEXT } from './searchText';

export type RowChanges = Pick<PackedPage, 'changes' | 'removed' | 'packed'>;

const withDerived = (table: Table, fields: string[]): string[] => [
  ...fields,
  ...Object.keys(DERIVED[table] ?? {}),
];

function pack(
  table: Table,
  rows: readonly Row[],
  fields = COLUMN_NAMES[table],
): PackedRows {
  const derivations = Object.values(DERIVED[table] ?? {}) as ((
    row: Row,
  ) => string)[];
  const values = rows.map(row => {
    const cells = fields.map(name => valueOf(row, name));
    for (const derive of derivations) cells.push(derive(row));
    return cells;
  });
  return { columns: withDerived(table, fields), rows: JSON.stringify(values) };
}

async function store(
  sql: Sql,
  table: Table,
  { columns, rows }: PackedRows,
): Promise<void> {
  // A newer server may send columns that this app lacks.
  const known = withDerived(table, COLUMN_NAMES[table]).filter(name =>
    columns.includes(name),
  );
  await sql(
    `INSERT OR REPLACE INTO ${table} (${known.map(name => `"${name}"`)})
     SELECT ${known.map(name => jsonCell(columns.indexOf(name)))} FROM jsonb_each(?)`,
    [rows],
  );
}

/** The first column is the id. */
async function update(
  sql: Sql,
  table: Table,
  { columns, rows }: PackedRows,
): Promise<void> {
  const settings = columns.map(
    (name, index) => `"${name}" = ${jsonCell(index)}`,
  );
  await sql(
    `UPDATE ${table} SET ${settings.slice(1)} FROM jsonb_each(?) WHERE ${table}.id = ${jsonCell(0)}`,
    [rows],
  );
}

async function remove(sql: Sql, table: Table, ids: string[]): Promise<void> {
  await sql(`DELETE FROM ${table} WHERE id ${IN_LIST}`, [JSON.stringify(ids)]);
}

/** Stores a page without looking at what it replaces. */
export async function applyRows(sql: Sql, page: RowChanges): Promise<void> {
  for (const table of TABLES) {
    const ids = page.removed[table];
    if (ids?.length) await remove(sql, table, ids);
    const rows = page.changes[table];
    if (rows?.length) await store(sql, table, pack(table, rows));
    const packed = page.packed?.[table];
    if (!packed) continue;
    await store(
      sql,
      table,
      DERIVED[table] ? pack(table, unpackRows(table, packed)) : packed,
    );
  }
}

/** A change's `before`, if it has one, must be the row as it is stored. */
export async function writeRows(
  sql: Sql,
  changes: readonly Change[],
): Promise<void> {
  const tables = new Map<Table, Change[]>();
  for (const change of changes)
    getOrMake(tables, change.table, (): Change[] => []).push(change);
  const rowsOf = (some: Change[]): Row[] =>
    some.map(({ after }) => after as Row);

  for (const [table, all] of tables) {
    const removed = all.filter(({ after }) => !after).map(({ id }) => id);
    const added = all.filter(({ before, after }) => after && !before);
    const updated = all.filter(({ before, after }) => after && before);
    const changed = changedColumns(table, updated);
    if (removed.length) await remove(sql, table, removed);
    if (added.length) await store(sql, table, pack(table, rowsOf(added)));
    if (changed.length)
      await update(
        sql,
        table,
        pack(table, rowsOf(updated), ['id', ...changed]),
      );
  }
}

export async function clearRows(sql: Sql): Promise<void> {
  for (const table of [...TABLES, 'suburbs']) await sql(`DELETE FROM ${table}`);
  // An index remembers the text that was deleted from it.
  for (const table of Object.keys(INDEXED_TEXT))
    await sql(`INSERT INTO ${table}Text (${table}Text) VALUES ('delete-all')`);
}
