// A cursor alone misses old rows that come into a crew member's view, and rows that leave it unchanged.
import {
  changesTo,
  differIn,
  latestOf,
  type Change,
} from '../engine/changes.ts';
import { getOrMake, type RecordSource } from '../engine/source.ts';
import { JOB_PART_TABLES, type Row, type Table } from '../records/tables.ts';
import { audiencesOf, type Audience } from './access.ts';

export type RowsByTable = { [T in Table]?: Row<T>[] };

/** A row whose crew audience an edit changed. */
interface ScopeShift {
  table: Table;
  id: string;
  /** Someone can see it who could not, so it must be stamped afresh. */
  gained: boolean;
  /** Those who must drop it, because it is deleted or out of their view. */
  lostBy: Audience;
}

/** Every row that being on these jobs could show. `visibleRows` decides which of them it does. */
export async function rowsAroundJobs(
  source: RecordSource,
  jobIds: readonly string[],
): Promise<RowsByTable> {
  const jobs = await source.find('jobs', 'id', jobIds);
  const addressIds = jobs
    .flatMap(job => [job.fromAddressId, job.toAddressId])
    .filter(id => id !== null);
  const quotes = await source.find('quotes', 'jobId', jobIds);
  const drafts = quotes.filter(quote => quote.status === 'draft');
  const rows: Partial<Record<Table, Row[]>> = {
    jobs,
    customers: await source.find(
      'customers',
      'id',
      jobs.map(job => job.customerId),
    ),
    addresses: await source.find('addresses', 'id', addressIds),
    quotes: drafts,
    lineItems: await source.find(
      'lineItems',
      'parentId',
      drafts.map(quote => quote.id),
    ),
  };
  for (const table of JOB_PART_TABLES) {
    rows[table] = await source.find(table, 'jobId', jobIds);
  }
  return rows as RowsByTable;
}

function reshapedJobIds(changes: readonly Change[]): string[] {
  const links = ['customerId', 'fromAddressId', 'toAddressId'] as const;
  return [
    ...changesTo(changes, 'assignments').map(change => latestOf(change).jobId),
    ...changesTo(changes, 'jobs')
      .filter(({ before, after }) => before && differIn(links, before, after))
      .map(change => change.id),
    ...changesTo(changes, 'quotes')
      .filter(
        ({ before, after }) =>
          before && differIn(['status', 'authorId'], before, after),
      )
      .map(change => latestOf(change).jobId),
  ];
}

async function audiencesById(
  source: RecordSource,
  table: Table,
  ids: string[],
): Promise<Map<string, Audience>> {
  const rows = await source.find(table, 'id', ids);
  const audience = await audiencesOf(source, table, rows);
  return new Map(rows.map(row => [row.id, audience(row)]));
}

function without(audience: Audience = [], others: Audience = []): Audience {
  if (others === 'everyone') return [];
  if (audience === 'everyone') return audience;
  return [...new Set(audience)].filter(id => !others.includes(id));
}

/** Compares who could see what in `before` with who can in `after`, which is `before` with the changes. */
export async function scopeShifts(
  before: RecordSource,
  after: RecordSource,
  changes: readonly Change[],
): Promise<ScopeShift[]> {
  const candidates = new Map<Table, Set<string>>();
  const consider = (table: Table, id: string): void => {
    getOrMake(candidates, table, () => new Set<string>()).add(id);
  };
  for (const change of changes) {
    if (!change.after) consider(change.table, change.id);
  }
  const jobIds = reshapedJobIds(changes);
  for (const source of jobIds.length ? [before, after] : []) {
    const around = await rowsAroundJobs(source, jobIds);
    for (const [table, rows] of Object.entries(around)) {
      for (const row of rows) consider(table as Table, row.id);
    }
  }

  const shifts: ScopeShift[] = [];
  for (const [table, ids] of candidates) {
    const was = await audiencesById(before, table, [...ids]);
    const is = await audiencesById(after, table, [...ids]);
    for (const id of ids) {
      const gained = without(is.get(id), was.get(id)).length > 0;
      const lostBy = without(was.get(id), is.get(id));
      if (gained || lostBy.length) shifts.push({ table, id, gained, lostBy });
    }
  }
  return shifts;
}
