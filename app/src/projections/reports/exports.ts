import { remembering } from '@vanbook/core/engine/source';
import type { Sale } from '@vanbook/core/exports/accountingTables';
import type { ExportedCustomer } from '@vanbook/core/exports/customerTable';
import type { Bill, Books } from '@vanbook/core/exports/invoiceTable';
import {
  invoiceDay,
  isIssued,
  serialOf,
} from '@vanbook/core/exports/issuedInvoices';
import type { ExportedJob } from '@vanbook/core/exports/jobTable';
import type { Invoice, Quote } from '@vanbook/core/records/billing';
import type { Business } from '@vanbook/core/records/business';
import { spanOfPeriod, type Period } from '@vanbook/core/rules/calendar';
import { groupedBy } from '@vanbook/core/rules/grouping';
import { minutesWorked } from '@vanbook/core/rules/hours';
import { particularsOf } from '@vanbook/core/rules/particulars';
import { mainQuote } from '@vanbook/core/rules/quotes';
import { addDays, startOfDay } from '@vanbook/core/rules/zones';
import type { Reader } from '../../repositories/Reader';
import { jobsWithin } from '../conditions';

const idsOf = (rows: readonly { id: string }[]): string[] =>
  rows.map(({ id }) => id);

/** Those who were added in the period, or had a job in it. */
export async function exportedCustomers(
  { rows, records }: Reader,
  business: Business,
  period: Period,
): Promise<ExportedCustomer[]> {
  const span = spanOfPeriod(period, business.timezone);
  const [within, parameters] = jobsWithin(span);
  const customers = await rows(
    'customers',
    `(createdAt >= ? AND createdAt < ?) OR id IN (SELECT customerId FROM jobs WHERE ${within}) ORDER BY sortName, id`,
    [span.start, span.end, ...parameters],
  );
  const addresses = await records.find(
    'addresses',
    'customerId',
    idsOf(customers),
  );
  const addressesOf = groupedBy(
    addresses.sort((a, b) => (a.id < b.id ? -1 : 1)),
    'customerId',
  );
  return customers.map(customer => ({
    ...customer,
    addresses: addressesOf(customer.id),
  }));
}

export async function exportedJobs(
  { rows, records, sql }: Reader,
  business: Business,
  period: Period,
): Promise<ExportedJob[]> {
  const [within, parameters] = jobsWithin(
    spanOfPeriod(period, business.timezone),
  );
  const jobs = await rows(
    'jobs',
    `${within} ORDER BY coalesce(start, createdAt), id`,
    parameters,
  );
  /** Takes only the columns that are needed, since a quote's or invoice's whole row is large. */
  const perJob = async <R>(
    select: string,
    more = '',
  ): Promise<(jobId: string) => R[]> =>
    groupedBy(
      await sql<R & { jobId: string }>(
        `${select} WHERE jobId IN (SELECT id FROM jobs WHERE ${within}) ${more}`,
        parameters,
      ),
      'jobId',
    ) as (jobId: string) => R[];

  const customerIds = [...new Set(jobs.map(job => job.customerId))];
  const customer = groupedBy(
    await records.find('customers', 'id', customerIds),
    'id',
  );
  const address = groupedBy(
    await records.find('addresses', 'customerId', customerIds),
    'id',
  );
  const breaks = groupedBy(
    await records.find('breaks', 'jobId', idsOf(jobs)),
    'jobId',
  );
  const crew = await perJob<{ name: string }>(
    'SELECT jobId, name FROM assignments JOIN members ON members.id = memberId',
    'ORDER BY name',
  );
  const quotes = await perJob<
    Pick<Quote, 'id' | 'number' | 'totalCents' | 'status' | 'createdAt'>
  >('SELECT id, jobId, number, totalCents, status, createdAt FROM quotes');
  const invoices = await perJob<NonNullable<ExportedJob['invoice']>>(
    'SELECT jobId, number, totalCents, paidCents FROM invoices',
    `AND status != 'void'`,
  );
  return jobs.map(job => ({
    ...job,
    customer: customer(job.customerId)[0],
    from: address(job.fromAddressId)[0],
    to: address(job.toAddressId)[0],
    crew: crew(job.id).map(({ name }) => name),
    minutesWorked: job.completedAt
      ? minutesWorked(job, breaks(job.id), job.completedAt)
      : undefined,
    quote: mainQuote(quotes(job.id)),
    invoice: invoices(job.id)[0],
  }));
}

async function billsOf(
  { records }: Reader,
  invoices: readonly Invoice[],
): Promise<Bill[]> {
  const jobs = await records.find(
    'jobs',
    'id',
    invoices.map(({ jobId }) => jobId),
  );
  const customers = await records.find(
    'customers',
    'id',
    jobs.map(({ customerId }) => customerId),
  );
  const [jobWith, customerWith] = [
    groupedBy(jobs, 'id'),
    groupedBy(customers, 'id'),
  ];
  return invoices.flatMap(invoice =>
    jobWith(invoice.jobId).map(job => ({
      invoice,
      job,
      customerName:
        invoice.particulars?.buyer.name ??
        customerWith(job.customerId)[0]?.name ??
        '',
    })),
  );
}

async function billsIn(
  reader: Reader,
  zone: string,
  { first, last }: Period,
): Promise<Bill[]> {
  // A day's margin covers every zone, including one that the business has since left.
  const near = await reader.rows(
    'invoices',
    `coalesce(sentAt, max(createdAt, coalesce((SELECT completedAt FROM jobs WHERE id = jobId), ''))) BETWEEN ? AND ?`,
    [addDays(first, -1), addDays(last, 2)],
  );
  near.sort((a, b) => serialOf(a.number) - serialOf(b.number));
  return (await billsOf(reader, near)).filter(({ invoice, job }) => {
    const day = invoiceDay(invoice, job, zone);
    return day >= first && day <= last;
  });
}

export async function exportedBooks(
  reader: Reader,
  { timezone: zone }: Business,
  period: Period,
): Promise<Books> {
  const payments = await reader.rows(
    'payments',
    'paidOn BETWEEN ? AND ? ORDER BY createdAt, id',
    [period.first, period.last],
  );
  const paid = await reader.records.find(
    'invoices',
    'id',
    payments.map(({ invoiceId }) => invoiceId),
  );
  const paymentsOf = groupedBy(payments, 'invoiceId');
  return {
    period,
    zone,
    bills: await billsIn(reader, zone, period),
    payments: (await billsOf(reader, paid)).flatMap(bill =>
      paymentsOf(bill.invoice.id).map(payment => ({ ...bill, payment })),
    ),
    retired: await reader.rows('retiredNumbers', `parentType = 'invoice'`),
  };
}

export async function exportedSales(
  reader: Reader,
  business: Business,
  period: Period,
): Promise<Sale[]> {
  const zone = business.timezone;
  const bills = (await billsIn(reader, zone, period)).filter(
    ({ invoice, job }) => isIssued(invoice, job),
  );
  const source = remembering(reader.records);
  const lines = await reader.records.find(
    'lineItems',
    'parentId',
    bills.map(({ invoice }) => invoice.id),
  );
  const linesOf = groupedBy(
    lines
      .filter(line => line.parentType === 'invoice')
      .sort((a, b) => a.sort - b.sort),
    'parentId',
  );
  const unsentTo = bills.flatMap(({ invoice, job }) =>
    invoice.particulars ? [] : job.customerId,
  );
  await source.find('customers', 'id', unsentTo);
  await source.find('addresses', 'customerId', unsentTo);
  return Promise.all(
    bills.map(async ({ invoice, job }) => ({
      invoice,
      lines: linesOf(invoice.id),
      particulars:
        invoice.particulars ??
        (await particularsOf(
          source,
          business,
          job,
          startOfDay(invoiceDay(invoice, job, zone), zone),
        )),
    })),
  );
}
