import type { Job } from '../records/jobs.ts';
import type { Lookup, Row, SetupTable, Table } from '../records/tables.ts';
import type { Span } from '../rules/calendar.ts';
import { addMinutes } from '../rules/zones.ts';

/** One business's stored rows, in no particular order. The server and the device each implement it. */
export interface RecordSource {
  /** Rows whose field has any of the values, of which there may be thousands. */
  find<T extends Table>(
    table: T,
    field: Lookup<T>,
    values: readonly string[],
  ): Promise<Row<T>[]>;
  all<T extends SetupTable>(table: T): Promise<Row<T>[]>;
  /**
   * At least every job that could touch the span:
   * `start < span.end AND (ongoing OR end > span.start OR (end IS NULL AND start > openEndedSince(span)))`.
   */
  jobsAround(span: Span): Promise<Job[]>;
}

/** A job with no end lasts until its day does, and no day is longer than 26 hours. */
export const openEndedSince = (span: Span): string =>
  addMinutes(span.start, -26 * 60);

export const valueOf = (row: Row, field: string): string =>
  (row as Record<string, unknown>)[field] as string;

export function getOrMake<K, V>(map: Map<K, V>, key: K, make: () => V): V {
  let value = map.get(key);
  if (value === undefined) map.set(key, (value = make()));
  return value;
}

/** Asks the source for nothing twice, so that one bulk read can serve many single ones. For one transaction. */
export function remembering(source: RecordSource): RecordSource {
  const lookups = new Map<string, Map<string, Row[]>>();
  const wholeTables = new Map<Table, Promise<Row[]>>();
  const lookup = (table: Table, field: string): Map<string, Row[]> =>
    getOrMake(lookups, `${table}.${field}`, () => new Map());

  return {
    async find<T extends Table>(
      table: T,
      field: Lookup<T>,
      values: readonly string[],
    ) {
      const known = lookup(table, field);
      const only = values.length === 1 && known.get(values[0] as string);
      if (only) return only.slice() as Row<T>[];
      const wanted = [...new Set(values)];
      const missing = wanted.filter(value => !known.has(value));
      if (missing.length) {
        const rows = await source.find(table, field, missing);
        for (const value of missing) known.set(value, []);
        const byId = lookup(table, 'id');
        for (const row of rows) {
          known.get(valueOf(row, field))?.push(row);
          byId.set(row.id, [row]);
        }
      }
      return wanted.flatMap(value => known.get(value) as Row<T>[]);
    },
    all: <T extends SetupTable>(table: T) =>
      getOrMake(wholeTables, table, () => source.all(table)) as Promise<
        Row<T>[]
      >,
    jobsAround: span => source.jobsAround(span),
  };
}
