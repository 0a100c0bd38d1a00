import type { Job } from '../records/jobs.ts';
import type { Lookup, Row, SetupTable, Table } from '../records/tables.ts';
import type { Span } from '../rules/calendar.ts';
import type { Change } from './changes.ts';
import { notFound, refuse } from './Refusal.ts';
import { getOrMake, valueOf, type RecordSource } from './source.ts';

/** A source with writes laid over it. They stay in memory until someone saves `changes()`. Rows are never mutated. */
export class Records implements RecordSource {
  private readonly source: RecordSource;
  private readonly written = new Map<Table, Map<string, Change>>();
  private listed?: readonly Change[];

  constructor(source: RecordSource) {
    this.source = source;
  }

  async find<T extends Table>(
    table: T,
    field: Lookup<T>,
    values: readonly string[],
  ): Promise<Row<T>[]> {
    if (!values.length) return [];
    const written = this.written.get(table);
    if (!written) return this.source.find(table, field, values);
    const wanted = new Set(values);
    if (field !== 'id') {
      const stored = await this.source.find(table, field, values);
      return this.overlay(table, stored, row =>
        wanted.has(valueOf(row, field)),
      );
    }
    const rows: Row<T>[] = [];
    const unwritten: string[] = [];
    for (const id of wanted) {
      const change = written.get(id);
      if (!change) unwritten.push(id);
      else if (change.after) rows.push(change.after as Row<T>);
    }
    return unwritten.length
      ? [...rows, ...(await this.source.find(table, field, unwritten))]
      : rows;
  }

  async all<T extends SetupTable>(table: T): Promise<Row<T>[]> {
    return this.overlay(table, await this.source.all(table), () => true);
  }

  async jobsAround(span: Span): Promise<Job[]> {
    const stored = await this.source.jobsAround(span);
    return this.overlay('jobs', stored, job => job.start !== null);
  }

  get<T extends Table>(
    table: T,
    id: string | null,
  ): Promise<Row<T> | undefined> {
    const change = id ? this.written.get(table)?.get(id) : undefined;
    if (!id || change) return Promise.resolve(change?.after as Row<T>);
    return this.source instanceof Records
      ? this.source.get(table, id)
      : this.source.find(table, 'id', [id]).then(rows => rows[0]);
  }

  async require<T extends Table>(table: T, id: string): Promise<Row<T>> {
    const row = await this.get(table, id);
    if (!row) throw notFound(table);
    return row;
  }

  /** For a row whose id the caller chose, and which must not replace another. */
  async insert<T extends Table>(table: T, row: Row<T>): Promise<Row<T>> {
    if (await this.get(table, row.id)) {
      throw refuse('already_exists', 'This has already been saved.');
    }
    return this.put(table, undefined, row);
  }

  /** Fields that are undefined stay as they were. */
  update<T extends Table>(
    table: T,
    row: Row<T>,
    fields: Partial<Row<T>>,
  ): Row<T> {
    return this.put(table, row, withFields(row, fields));
  }

  put<T extends Table>(
    table: T,
    before: Row<T> | undefined,
    after: Row<T>,
  ): Row<T> {
    this.write({ table, id: after.id, before, after });
    return after;
  }

  remove<T extends Table>(table: T, rows: readonly Row<T>[]): void {
    for (const before of rows) this.write({ table, id: before.id, before });
  }

  write(change: Change): void {
    const { table, id, after } = change;
    const written = getOrMake(this.written, table, () => new Map());
    const { before } = written.get(id) ?? change;
    if (before || after) written.set(id, { table, id, before, after });
    else written.delete(id);
    this.listed = undefined;
  }

  /** One for each row written, from how the source holds it to how it now is. */
  changes(): readonly Change[] {
    if (this.listed) return this.listed;
    const changes: Change[] = [];
    this.written.forEach(rows => rows.forEach(change => changes.push(change)));
    return (this.listed = changes);
  }

  private overlay<T extends Table>(
    table: T,
    stored: Row<T>[],
    matches: (row: Row<T>) => boolean,
  ): Row<T>[] {
    const written = this.written.get(table) as
      Map<string, Change<T>> | undefined;
    const rows = stored.filter(row => !written?.has(row.id));
    for (const { after } of written?.values() ?? []) {
      if (after && matches(after)) rows.push(after);
    }
    return rows;
  }
}

export function withFields<R extends object>(row: R, fields: Partial<R>): R {
  const changed = { ...row };
  for (const name of Object.keys(fields) as (keyof R)[]) {
    const value = fields[name];
    if (value !== undefined) changed[name] = value as R[keyof R];
  }
  return changed;
}
