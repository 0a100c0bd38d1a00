// A packed page is lines of JSON: the page itself, then the rows of each table that its `packed` names. Those rows go
// from the server's database into a device's as text, which is several times quicker than making objects of them.
import { z } from 'zod';
import { decodeRows } from '../records/columns.ts';
import type { Row, Table } from '../records/tables.ts';
import { syncPageSchema, type SyncPage } from './sync.ts';

export interface PackedRows {
  columns: string[];
  /** JSON: a list of values for each row. A boolean may be 0 or 1, and a list or an object may be JSON text. */
  rows: string;
}

export interface PackedPage extends SyncPage {
  packed?: Partial<Record<Table, PackedRows>>;
}

export function writePackedPage({ packed = {}, ...page }: PackedPage): string {
  const tables = Object.entries(packed);
  const listed = tables.map(([table, { columns }]) => ({ table, columns }));
  return [
    JSON.stringify({ ...page, packed: listed }),
    ...tables.map(([, { rows }]) => rows),
  ].join('\n');
}

/** A refusal is one line with no `packed`, and comes through as it is. */
export function readPackedPage(text: string): unknown {
  const [first = '', ...lines] = text.split('\n');
  const page: { packed?: { table: Table; columns: string[] }[] } =
    JSON.parse(first);
  const tables = page.packed?.map(({ table, columns }, index) => [
    table,
    { columns, rows: lines[index] },
  ]);
  return tables ? { ...page, packed: Object.fromEntries(tables) } : page;
}

export const packedPageSchema = syncPageSchema.extend({
  packed: z.record(
    z.string(),
    z.object({ columns: z.array(z.string()), rows: z.string() }),
  ),
});

export function unpackRows<T extends Table>(
  table: T,
  { columns, rows }: PackedRows,
): Row<T>[] {
  const objects = (JSON.parse(rows) as unknown[][]).map(values => {
    const row: Record<string, unknown> = {};
    columns.forEach((name, index) => (row[name] = values[index]));
    return row;
  });
  return decodeRows(table, objects);
}
