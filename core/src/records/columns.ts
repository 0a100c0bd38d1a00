import type { z } from 'zod';
import { SCHEMAS, TABLES, type Table } from './tables.ts';

export interface Column {
  name: string;
  /** Ids, instants, days and decimals are all text. */
  kind: 'text' | 'integer' | 'boolean' | 'json';
  nullable: boolean;
}

function kindOf(schema: z.core.$ZodType): Column['kind'] {
  const { def } = (schema as z.core.$ZodTypes)._zod;
  switch (def.type) {
    case 'nullable':
    case 'default':
      return kindOf(def.innerType);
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
export const COLUMNS = Object.fromEntries(
  TABLES.map(table => [
    table,
    Object.entries<z.ZodType>(SCHEMAS[table].shape).map(
      ([name, schema]): Column => ({
        name,
        kind: kindOf(schema),
        nullable: schema.type === 'nullable',
      }),
    ),
  ]),
) as Record<Table, Column[]>;
