import type { ExportedCustomer } from '@vanbook/core/exports/customerTable';
import type { ExportedJob } from '@vanbook/core/exports/jobTable';
import type { Invoice, Quote } from '@vanbook/core/records/billing';
import type { Break } from '@vanbook/core/records/jobs';
import type { Span } from '@vanbook/core/rules/calendar';
import { groupedBy, inOrderOf } from '@vanbook/core/rules/grouping';
import { minutesWorked } from '@vanbook/core/rules/hours';
import { sum } from '@vanbook/core/rules/money';
import { mainQuote } from '@vanbook/core/rules/quotes';
import { IN_LIST } from '../../repositories/cachedRows';
import type { Reader } from '../../repositories/Reader';
import { jobsWithin } from '../conditions';
import { jobIdsWhere } from '../jobs/jobCards';

type Part<K extends keyof ExportedJob> = NonNullable<ExportedJob[K]>;

/** Those who were added in the period, or had a job in it. */
export async function customerIdsIn(
  { sql }: Reader,
  span: Span,
): Promise<string[]> {
  const [within, parameters] = jobsWithin(span);
  const found = await sql<{ id: string }>(
    `SELECT id FROM customers
     WHERE (createdAt >= ? AND createdAt < ?) OR id IN (SELECT customerId FROM jobs WHERE ${within})
     ORDER BY sortName, id`,
    [span.start, span.end, ...parameters],
  );
  return found.map(({ id }) => id);
}

export async function anyCoordinates({ sql }: Reader): Promise<boolean> {
  const found = await sql(
    "SELECT 1 FROM addresses WHERE lat != '' OR lng != '' LIMIT 1",
  );
  return found.length > 0;
}

export async function exportedCustomers(
  { records }: Reader,
  ids: readonly string[],
): Promise<ExportedCustomer[]> {
  const [customers, addresses] = await Promise.all([
    records.find('customers', 'id', ids),
    records.find('addresses', 'customerId', ids),
  ]);
  const addressesOf = groupedBy(
    addresses.sort((a, b) => (a.id < b.id ? -1 : 1)),
    'customerId',
  );
  return inOrderOf(ids, customers).map(customer => ({
    ...customer,
    addresses: addressesOf(customer.id),
  }));
}

export function jobIdsIn(reader: Reader, span: Span): Promise<string[]> {
  const [within, parameters] = jobsWithin(span);
  return jobIdsWhere(
    reader,
    `${within} ORDER BY coalesce(start, createdAt), id`,
    parameters,
  );
}

export async function exportedJobs(
  { records, sql }: Reader,
  ids: readonly string[],
): Promise<ExportedJob[]> {
  /** Takes only the columns that are needed, since a quote's or invoice's whole row is large. */
  const perJob = async <R>(
    select: string,
    more = '',
  ): Promise<(jobId: string) => R[]> =>
    groupedBy(
      await sql<R & { jobId: string }>(
        `${select} WHERE jobId ${IN_LIST} ${more}`,
        [JSON.stringify(ids)],
      ),
      'jobId',
    ) as (jobId: string) => R[];
  const place = (column: string): Promise<(jobId: string) => Part<'from'>[]> =>
    perJob(
      `SELECT jobs.id AS jobId, line, suburb, postcode FROM jobs CROSS JOIN addresses ON addresses.id = ${column}`,
    );

  const [jobs, customer, from, to, breaks, crew, quotes, invoices] =
    await Promise.all([
      records.find('jobs', 'id', ids),
      perJob<Part<'customer'>>(
        'SELECT jobs.id AS jobId, name, phone, email FROM jobs CROSS JOIN customers ON customers.id = customerId',
      ),
      place('fromAddressId'),
      place('toAddressId'),
      perJob<Pick<Break, 'start' | 'end'>>(
        'SELECT jobId, start, "end" FROM breaks',
      ),
      perJob<{ name: string }>(
        'SELECT jobId, name FROM assignments CROSS JOIN members ON members.id = memberId',
        'ORDER BY name',
      ),
      perJob<
        Pick<Quote, 'id' | 'number' | 'totalCents' | 'status' | 'createdAt'>
      >('SELECT id, jobId, number, totalCents, status, createdAt FROM quotes'),
      perJob<Pick<Invoice, 'number' | 'status' | 'totalCents' | 'paidCents'>>(
        'SELECT jobId, number, status, totalCents, paidCents FROM invoices',
      ),
    ]);
  return inOrderOf(ids, jobs).map(job => ({
    ...job,
    customer: customer(job.id)[0],
    from: from(job.id)[0],
    to: to(job.id)[0],
    crew: crew(job.id).map(({ name }) => name),
    minutesWorked: job.completedAt
      ? minutesWorked(job, breaks(job.id), job.completedAt)
      : undefined,
    quote: mainQuote(quotes(job.id)),
    invoice: invoices(job.id).find(({ status }) => status !== 'void'),
    paidCents: invoices(job.id).length
      ? sum(invoices(job.id).map(({ paidCents }) => paidCents))
      : undefined,
  }));
}
