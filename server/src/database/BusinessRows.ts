import { openEndedSince, type RecordSource } from '@vanbook/core/engine/source';
import { COLUMNS, decodeRows } from '@vanbook/core/records/columns';
import type { Job } from '@vanbook/core/records/jobs';
import type {
  Lookup,
  Row,
  SetupTable,
  Table,
} from '@vanbook/core/records/tables';
import type { Span } from '@vanbook/core/rules/calendar';
import type { EntityManager } from 'typeorm';
import type { Database } from './Database.ts';
import { quoted } from './Dialect.ts';

/** A row to save under a new revision. */
export interface Stamped {
  rev: number;
  before?: Row;
  after: Row;
}

type Fields = Record<string, unknown>;

const namesOf = (table: Table): string[] =>
  COLUMNS[table].map(column => column.name);

/** One business's synced rows, within one transaction. It uses raw rows, which are several times faster than entities. */
export class BusinessRows implements RecordSource {
  constructor(
    private readonly database: Database,
    private readonly manager: EntityManager,
    private readonly businessId: string,
  ) {}

  /** `condition` may end in ORDER BY and LIMIT. */
  async where<T extends Table>(
    table: T,
    condition: string,
    parameters: unknown[] = [],
  ): Promise<Row<T>[]> {
    return decodeRows(
      table,
      await this.select<object>(
        quoted(namesOf(table)),
        table,
        condition,
        parameters,
      ),
    );
  }

  /** From any table that has a `businessId`. */
  select<R>(
    columns: string,
    table: string,
    condition: string,
    parameters: unknown[],
  ): Promise<R[]> {
    return this.database.sql<R>(
      this.manager,
      `SELECT ${columns} FROM "${table}" WHERE "businessId" = ? AND ${condition}`,
      [this.businessId, ...parameters],
    );
  }

  async find<T extends Table>(
    table: T,
    field: Lookup<T>,
    values: readonly string[],
  ): Promise<Row<T>[]> {
    const [anyOf, list] = this.database.dialect.anyOf(values);
    return values.length
      ? this.where(table, `"${field}" ${anyOf}`, [list])
      : [];
  }

  all<T extends SetupTable>(table: T): Promise<Row<T>[]> {
    return this.where(table, 'TRUE');
  }

  async jobsAround(span: Span): Promise<Job[]> {
    // Three queries, because joined by OR they would use no index.
    const jobs = [
      ...(await this.where('jobs', '"end" > ? AND "start" < ?', [
        span.start,
        span.end,
      ])),
      ...(await this.where(
        'jobs',
        '"end" IS NULL AND "start" > ? AND "start" < ?',
        [openEndedSince(span), span.end],
      )),
      ...(await this.where('jobs', '"ongoing" = TRUE AND "start" < ?', [
        span.end,
      ])),
    ];
    return [...new Map(jobs.map(job => [job.id, job])).values()];
  }

  async remove(table: Table, ids: readonly string[]): Promise<void> {
    const [anyOf, list] = this.database.dialect.anyOf(ids);
    await this.database.sql(
      this.manager,
      `DELETE FROM "${table}" WHERE "businessId" = ? AND "id" ${anyOf}`,
      [this.businessId, list],
    );
  }

  /** Sets only the columns that changed in some row, which spares the indexes on the others. */
  async save(table: Table, stamped: readonly Stamped[]): Promise<void> {
    const columns = COLUMNS[table].filter(({ name }) => name !== 'businessId');
    const changed = namesOf(table).filter(name =>
      stamped.some(
        ({ before, after }) =>
          before && (before as Fields)[name] !== (after as Fields)[name],
      ),
    );
    const write = (rows: readonly Stamped[], set: string[]): Promise<void> =>
      this.database.dialect.insert(this.manager, {
        table,
        columns: ['businessId', 'rev', ...columns.map(({ name }) => name)],
        rows: rows.map(({ rev, after }) => [
          this.businessId,
          rev,
          ...columns.map(({ name, kind }) => {
            const value = (after as Fields)[name];
            return kind === 'json' && value !== null
              ? JSON.stringify(value)
              : value;
          }),
        ]),
        suffix: `ON CONFLICT ("businessId", "id") DO UPDATE SET ${['rev', ...set].map(name => `"${name}" = excluded."${name}"`)}`,
      });

    const updated = stamped.filter(row => row.before);
    const added = stamped.filter(row => !row.before);
    if (updated.length) await write(updated, changed);
    if (added.length) await write(added, namesOf(table));
  }
}
