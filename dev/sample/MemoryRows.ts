import type { Change } from '@vanbook/core/engine/changes';
import {
  getOrMake,
  openEndedSince,
  valueOf,
  type RecordSource,
} from '@vanbook/core/engine/source';
import type { Job } from '@vanbook/core/records/jobs';
import {
  LOOKUPS,
  type Lookup,
  type Row,
  type Table,
} from '@vanbook/core/records/tables';
import type { Span } from '@vanbook/core/rules/calendar';

const lookupsOf = (table: Table): readonly string[] =>
  LOOKUPS[table as keyof typeof LOOKUPS] ?? [];

/** One business's rows, indexed as the databases index them. */
export class MemoryRows implements RecordSource {
  private readonly groups = new Map<string, Map<string, Row>>();
  private readonly unsaved = new Map<string, Change>();

  async find<T extends Table>(
    table: T,
    field: Lookup<T>,
    values: readonly string[],
  ): Promise<Row<T>[]> {
    return [...new Set(values)].flatMap(value =>
      field === 'id'
        ? (this.group(table).get(value) ?? [])
        : [...(this.groups.get(`${table}.${field}.${value}`)?.values() ?? [])],
    ) as Row<T>[];
  }

  async all<T extends Table>(table: T): Promise<Row<T>[]> {
    return [...this.group(table).values()] as Row<T>[];
  }

  async jobsAround(span: Span): Promise<Job[]> {
    const since = openEndedSince(span);
    return (await this.all('jobs')).filter(
      ({ start, end, ongoing }) =>
        start && start < span.end && (ongoing || (end ?? start) > since),
    );
  }

  get<T extends Table>(table: T, id: string): Row<T> {
    return this.group(table).get(id) as Row<T>;
  }

  put<T extends Table>(table: T, after: Row<T>): void {
    this.apply({ table, id: after.id, after });
  }

  apply({ table, id, after }: Change): void {
    const groupsOf = (row: Row | undefined): Map<string, Row>[] =>
      row
        ? [
            table,
            ...lookupsOf(table).map(
              field => `${table}.${field}.${valueOf(row, field)}`,
            ),
          ].map(name => this.group(name))
        : [];
    for (const group of groupsOf(this.get(table, id))) group.delete(id);
    for (const group of groupsOf(after)) group.set(id, after as Row);
    if (after) this.unsaved.set(table + id, { table, id, after });
    else this.unsaved.delete(table + id);
  }

  /** The rows written since the last call. */
  takeUnsaved(): Change[] {
    const changes = [...this.unsaved.values()];
    this.unsaved.clear();
    return changes;
  }

  private group(name: string): Map<string, Row> {
    return getOrMake(this.groups, name, () => new Map());
  }
}
