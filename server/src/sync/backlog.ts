// A device that starts from nothing gets current work in its first page, then the rest of the stored rows in slices.
import type { RecordSource } from '@vanbook/core/engine/source';
import type { PackedPage } from '@vanbook/core/protocol/packedRows';
import {
  SETUP_TABLES,
  TABLES,
  type Row,
  type Table,
} from '@vanbook/core/records/tables';
import type { Member } from '@vanbook/core/records/team';
import { seesAllOf } from '@vanbook/core/rules/access';
import {
  rowsAroundJobs,
  type RowsByTable,
} from '@vanbook/core/rules/crewScope';
import { addMinutes } from '@vanbook/core/rules/zones';
import type { BusinessRows } from '../database/BusinessRows.ts';
import { REVISIONS, type Delta } from './Delta.ts';

/** Where the next slice begins. */
export interface BacklogPosition {
  /** The revision at which the first page was read. Whatever changed since then travels as a change. */
  head: number;
  /** For the office, the highest revision not yet sent. For crew, the id of the last job sent. */
  mark: string;
}

export interface Slice {
  rows: RowsByTable;
  packed?: PackedPage['packed'];
  next?: BacklogPosition;
  progress?: number;
}

export interface Reader {
  records: RecordSource;
  stored: BusinessRows;
  member: Member;
  wantsPacked?: boolean;
}

const DAY_MINUTES = 24 * 60;
const REVISIONS_PER_SLICE = 2500;
const JOBS_PER_SLICE = 300;
const CURRENT_JOBS = 120;

async function setupRows({ records }: Reader): Promise<RowsByTable> {
  const rows: Partial<Record<Table, Row[]>> = {};
  for (const table of SETUP_TABLES) rows[table] = await records.all(table);
  return rows as RowsByTable;
}

async function jobIdsNear({ records }: Reader, now: string): Promise<string[]> {
  const span = {
    start: addMinutes(now, -DAY_MINUTES),
    end: addMinutes(now, 14 * DAY_MINUTES),
  };
  const jobs = await records.jobsAround(span);
  return jobs
    .sort((a, b) => (String(a.start) < String(b.start) ? -1 : 1))
    .map(job => job.id);
}

async function currentOfficeWork(
  reader: Reader,
  now: string,
): Promise<RowsByTable> {
  const { records, stored } = reader;
  const open = await stored.select<{ id: string }>(
    '"id"',
    'jobs',
    `NOT "lost" AND "stage" <> 'invoiced' ORDER BY "rev" DESC LIMIT ${CURRENT_JOBS}`,
    [],
  );
  const near = (await jobIdsNear(reader, now)).slice(0, CURRENT_JOBS);
  const jobIds = [...near, ...open.map(job => job.id)];
  const quotes = await records.find('quotes', 'jobId', jobIds);
  const invoices = await records.find('invoices', 'jobId', jobIds);
  return {
    ...(await setupRows(reader)),
    ...(await rowsAroundJobs(records, jobIds)),
    unavailabilities: await stored.where('unavailabilities', '"end" > ?', [
      now,
    ]),
    quotes,
    invoices,
    lineItems: await records.find(
      'lineItems',
      'parentId',
      [...quotes, ...invoices].map(row => row.id),
    ),
    payments: await records.find(
      'payments',
      'invoiceId',
      invoices.map(row => row.id),
    ),
  };
}

/** Newest first, so that last month arrives before last year. */
async function officeSlice(
  { stored, member, wantsPacked }: Reader,
  { head, mark }: BacklogPosition,
): Promise<Slice> {
  const floor = Math.max(0, Number(mark) - REVISIONS_PER_SLICE);
  const rows: Partial<Record<Table, Row[]>> = {};
  const range = [floor, Number(mark)];
  let packed: Slice['packed'];
  for (const table of TABLES) {
    if (wantsPacked && seesAllOf(member, table)) {
      const found = await stored.packed(table, REVISIONS, range);
      if (found) packed = { ...packed, [table]: found };
    } else {
      rows[table] = await stored.where(table, REVISIONS, range);
    }
  }
  const rest = floor
    ? { next: { head, mark: String(floor) }, progress: 1 - floor / head }
    : {};
  return { rows: rows as RowsByTable, packed, ...rest };
}

async function assignedJobIds({ stored, member }: Reader): Promise<string[]> {
  const rows = await stored.select<{ jobId: string }>(
    '"jobId"',
    'assignments',
    '"memberId" = ?',
    [member.id],
  );
  return rows.map(row => row.jobId).sort();
}

async function crewSlice(
  reader: Reader,
  { head, mark }: BacklogPosition,
  delta: Delta,
): Promise<Slice> {
  const assigned = await assignedJobIds(reader);
  const left = assigned.filter(id => id > mark);
  const jobIds = left.splice(0, JOBS_PER_SLICE);
  const rest = left.length
    ? {
        next: { head, mark: String(jobIds.at(-1)) },
        progress: 1 - left.length / assigned.length,
      }
    : {};
  // A job that has just changed may share its customer with one that is still to come, and then never does.
  const changed = delta.rows
    .flatMap(({ jobs = [] }) => jobs.map(job => job.id))
    .filter(id => assigned.includes(id));
  return {
    rows: await rowsAroundJobs(reader.records, [...jobIds, ...changed]),
    ...rest,
  };
}

async function firstCrewSlice(
  reader: Reader,
  head: number,
  now: string,
): Promise<Slice> {
  const { records, member } = reader;
  const assigned = await assignedJobIds(reader);
  const whole = assigned.length <= CURRENT_JOBS;
  const near = new Set(whole ? assigned : await jobIdsNear(reader, now));
  const rows = {
    ...(await setupRows(reader)),
    ...(await rowsAroundJobs(
      records,
      assigned.filter(id => near.has(id)),
    )),
    unavailabilities: await records.find('unavailabilities', 'memberId', [
      member.id,
    ]),
  };
  return whole ? { rows } : { rows, next: { head, mark: '0' }, progress: 0 };
}

export async function firstSlice(
  reader: Reader,
  head: number,
  now: string,
): Promise<Slice> {
  if (reader.member.role === 'crew') return firstCrewSlice(reader, head, now);
  const next = { head, mark: String(head) };
  if (head <= REVISIONS_PER_SLICE) return officeSlice(reader, next);
  return { rows: await currentOfficeWork(reader, now), next, progress: 0 };
}

export const nextSlice = (
  reader: Reader,
  position: BacklogPosition,
  delta: Delta,
): Promise<Slice> =>
  reader.member.role === 'crew'
    ? crewSlice(reader, position, delta)
    : officeSlice(reader, position);
