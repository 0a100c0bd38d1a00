import type { Invoice, Quote } from '@vanbook/core/records/billing';
import type { Address, Customer } from '@vanbook/core/records/customers';
import type { Job } from '@vanbook/core/records/jobs';
import type { Member } from '@vanbook/core/records/team';
import { isAbsent } from '@vanbook/core/rules/availability';
import { inOrderOf } from '@vanbook/core/rules/grouping';
import { mainQuote } from '@vanbook/core/rules/quotes';
import type { SqlValue } from '../../database/Sqlite';
import { IN_LIST } from '../../repositories/cachedRows';
import type { Reader } from '../../repositories/Reader';
import { allMembers } from '../crew/members';

/** A job with what its card shows. Crew have no invoice, and no quote but their own drafts. */
export interface JobSummary {
  job: Job;
  /** Missing only while a first sync is still under way. */
  customer?: Customer;
  from?: Address;
  to?: Address;
  crew: Member[];
  /** Those of the crew who have time off during the job, or have left the team. */
  absent: Member[];
  quote?: Quote;
  /** The latest. Any before it are void. */
  invoice?: Invoice;
}

/** In the order of the ids. No query waits for another, since each wait is a trip to the database's thread. */
export async function jobCardsFor(
  { rows, records }: Reader,
  ids: readonly string[],
): Promise<JobSummary[]> {
  if (!ids.length) return [];
  const list = JSON.stringify(ids);
  const their = (columns: string): string =>
    `SELECT ${columns} FROM jobs WHERE id ${IN_LIST}`;
  const [
    jobs,
    [business],
    team,
    customers,
    addresses,
    assignments,
    quotes,
    invoices,
    timeOff,
  ] = await Promise.all([
    records.find('jobs', 'id', ids),
    records.all('businesses'),
    allMembers({ rows }),
    rows('customers', `id IN (${their('customerId')})`, [list]),
    rows(
      'addresses',
      `id IN (${their('fromAddressId')} UNION ALL ${their('toAddressId')})`,
      [list, list],
    ),
    records.find('assignments', 'jobId', ids),
    records.find('quotes', 'jobId', ids),
    records.find('invoices', 'jobId', ids),
    rows(
      'unavailabilities',
      `"end" > (${their('min(iif(completedAt IS NULL, start, NULL))')})`,
      [list],
    ),
  ]);

  return inOrderOf(ids, jobs).map(job => {
    const own = <R extends { jobId: string }>(all: R[]): R[] =>
      all.filter(row => row.jobId === job.id);
    const assigned = own(assignments).map(row => row.memberId);
    const crew = team.filter(member => assigned.includes(member.id));
    const billed = own(invoices);
    return {
      job,
      customer: customers.find(({ id }) => id === job.customerId),
      from: addresses.find(({ id }) => id === job.fromAddressId),
      to: addresses.find(({ id }) => id === job.toAddressId),
      crew,
      absent: crew.filter(
        member => business && isAbsent(job, member, timeOff, business.timezone),
      ),
      quote: mainQuote(own(quotes)),
      invoice: billed.find(
        ({ id }) => !billed.some(other => other.replacesId === id),
      ),
    };
  });
}

/** `condition` is on `jobs`, and may end in ORDER BY and LIMIT. */
export async function jobIdsWhere(
  { sql }: Reader,
  condition: string,
  parameters?: readonly SqlValue[],
): Promise<string[]> {
  const found = await sql<{ id: string }>(
    `SELECT id FROM jobs WHERE ${condition}`,
    parameters,
  );
  return found.map(({ id }) => id);
}

export const jobCards = async (
  reader: Reader,
  condition: string,
  parameters?: readonly SqlValue[],
): Promise<JobSummary[]> =>
  jobCardsFor(reader, await jobIdsWhere(reader, condition, parameters));

export const jobSummary = async (
  reader: Reader,
  jobId: string,
): Promise<JobSummary | null> =>
  (await jobCardsFor(reader, [jobId]))[0] ?? null;
