import type { z } from 'zod';
import { byTable, SCHEMAS, type Row, type Table } from './tables.ts';

interface Column {
  name: string;
  /** Ids, instants, days and decimals are all text. */
  kind: 'text' | 'integer' | 'boolean' | 'json';
  nullable: boolean;
}

function kindOf(schema: z.ZodType): Column['kind'] {
  switch (schema.type) {
    case 'nullable':
    case 'default':
      return kindOf((schema as z.ZodNullable<z.ZodType>).unwrap());
    case 'number':
      return 'integer';
    case 'boolean':
      return 'boolean';
    case 'array':
    case 'object':
      return 'json';
    default:
      return 'text';
  }
}

/** How each table's fields are stored, on the server and on a device. */
export const COLUMNS = byTable(table =>
  Object.entries<z.ZodType>(SCHEMAS[table].shape).map(
    ([name, schema]): Column => ({
      name,
      kind: kindOf(schema),
      nullable: schema.type === 'nullable',
    }),
  ),
);

export const COLUMN_NAMES = byTable(table =>
  COLUMNS[table].map(({ name }) => name),
);

/** Turns rows as a database gives them, with 0 or 1 for a boolean and text for JSON, into records. It changes them in place. */
export function decodeRows<T extends Table>(
  table: T,
  rows: object[],
): Row<T>[] {
  for (const { name, kind } of COLUMNS[table]) {
    if (kind !== 'boolean' && kind !== 'json') continue;
    for (const row of rows as Record<string, unknown>[]) {
      const value = row[name];
      if (value === undefined || value === null) continue;
      row[name] =
        kind === 'json' ? JSON.parse(value as string) : Boolean(value);
    }
  }
  return rows as Row<T>[];
}

/** Records from a query that gives each as the text of an object. One parse of them all is quicker than one of each. */
export const parseRows = <T extends Table>(
  table: T,
  found: readonly { json: string }[],
): Row<T>[] =>
  decodeRows(table, JSON.parse(`[${found.map(({ json }) => json).join()}]`));

/** The arguments from which SQL makes that object. */
export const NAMED_VALUES = byTable(table =>
  COLUMN_NAMES[table].map(name => `'${name}', "${name}"`).join(),
);

/** SQLite's way to a value in a row that `jsonb_each` gives as a list. Given a bare number, it would build this path again for every row. */
export const jsonCell = (index: number): string => `value ->> '$[${index}]'`;
