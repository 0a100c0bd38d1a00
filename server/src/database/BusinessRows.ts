import { changedColumns } from '@vanbook/core/engine/changes';
import {
  openEndedSince,
  valueOf,
  type RecordSource,
} from '@vanbook/core/engine/source';
import type { PackedRows } from '@vanbook/core/protocol/packedRows';
import {
  COLUMN_NAMES,
  NAMED_VALUES,
  parseRows,
} from '@vanbook/core/records/columns';
import type { Job } from '@vanbook/core/records/jobs';
import {
  type Lookup,
  type Row,
  type SetupTable,
  type Table,
} from '@vanbook/core/records/tables';
import type { Span } from '@vanbook/core/rules/calendar';
import type { EntityManager } from 'typeorm';
import type { Database } from './Database.ts';
import type { BulkWrite } from './Dialect.ts';

/** A row to save under a new revision. */
export interface Stamped {
  rev: number;
  before?: Row;
  after: Row;
}

/** A list or an object is stored as JSON text. */
const cellsOf = (row: Row, names: readonly string[]): unknown[] =>
  names.map(name => {
    const value: unknown = valueOf(row, name);
    return value && typeof value === 'object' ? JSON.stringify(value) : value;
  });

/** One business's synced rows, within one transaction. It reads them as JSON, which is many times faster than entities. */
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
    const found = await this.select<{ json: string }>(
      `${this.database.dialect.jsonObject(NAMED_VALUES[table])} AS "json"`,
      table,
      condition,
      parameters,
    );
    return parseRows(table, found);
  }

  /** Nothing if no row meets the condition. */
  async packed(
    table: Table,
    condition: string,
    parameters: unknown[],
  ): Promise<PackedRows | undefined> {
    const columns = COLUMN_NAMES[table];
    const [found] = await this.select<{ rows: string }>(
      `${this.database.dialect.packed(columns)} AS "rows"`,
      table,
      `${condition} HAVING count(*) > 0`,
      parameters,
    );
    return found && { columns, rows: found.rows };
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

  /** An update sets only the columns that changed in some row, which spares the indexes on the others. */
  async save(table: Table, stamped: readonly Stamped[]): Promise<void> {
    const { database, manager, businessId } = this;
    const writeOf = (rows: Stamped[], names: string[]): BulkWrite => ({
      table,
      columns: ['businessId', ...names, 'rev'],
      rows: rows.map(({ rev, after }) => [
        businessId,
        ...cellsOf(after, names),
        rev,
      ]),
    });
    const updated = stamped.filter(row => row.before);
    const added = stamped.filter(row => !row.before);
    if (updated.length) {
      const names = ['id', ...changedColumns(table, updated)];
      await database.dialect.update(manager, writeOf(updated, names));
    }
    if (added.length) {
      const names = COLUMN_NAMES[table].filter(name => name !== 'businessId');
      await database.dialect.insert(manager, {
        suffix: `ON CONFLICT ("businessId", "id") DO UPDATE SET ${[...names, 'rev'].map(name => `"${name}" = excluded."${name}"`)}`,
        ...writeOf(added, names),
      });
    }
  }
}
