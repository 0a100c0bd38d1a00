import type { Invoice, Quote } from '@vanbook/core/records/billing';
import type { Address, Customer } from '@vanbook/core/records/customers';
import type { Job } from '@vanbook/core/records/jobs';
import type { Member } from '@vanbook/core/records/team';
import { isAbsent } from '@vanbook/core/rules/availability';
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

/** `condition` is on `jobs`, and may end in ORDER BY and LIMIT. */
export async function jobCards(
  { rows, records }: Reader,
  condition: string,
  parameters: readonly SqlValue[] = [],
): Promise<JobSummary[]> {
  const jobs = await rows('jobs', condition, parameters);
  if (!jobs.length) return [];
  const ids = jobs.map(job => job.id);
  const addressIds = jobs
    .flatMap(job => [job.fromAddressId, job.toAddressId])
    .filter(id => id !== null);
  const [firstStart] = jobs
    .flatMap(job => (job.start && !job.completedAt ? job.start : []))
    .sort();
  const [
    [business],
    team,
    customers,
    addresses,
    assignments,
    quotes,
    invoices,
    timeOff,
  ] = await Promise.all([
    records.all('businesses'),
    allMembers({ rows }),
    records.find(
      'customers',
      'id',
      jobs.map(job => job.customerId),
    ),
    records.find('addresses', 'id', addressIds),
    records.find('assignments', 'jobId', ids),
    records.find('quotes', 'jobId', ids),
    records.find('invoices', 'jobId', ids),
    firstStart ? rows('unavailabilities', '"end" > ?', [firstStart]) : [],
  ]);

  return jobs.map(job => {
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

/** In the order of the ids. */
export async function jobCardsFor(
  reader: Reader,
  ids: readonly string[],
): Promise<JobSummary[]> {
  const cards = await jobCards(reader, `id ${IN_LIST}`, [JSON.stringify(ids)]);
  return cards.sort((a, b) => ids.indexOf(a.job.id) - ids.indexOf(b.job.id));
}

export const jobSummary = async (
  reader: Reader,
  jobId: string,
): Promise<JobSummary | null> =>
  (await jobCards(reader, 'id = ?', [jobId]))[0] ?? null;
