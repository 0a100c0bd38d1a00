import type { Payment, Quote } from '@vanbook/core/records/billing';
import { spanOfPeriod } from '@vanbook/core/rules/calendar';
import { quoteStatusOn } from '@vanbook/core/rules/quotes';
import type { Reader } from '../../repositories/Reader';
import { CUSTOMER_NAME, jobsWithin } from '../conditions';
import { jobCards, type JobSummary } from '../jobs/jobCards';
import { JOB_STANDING, REVENUE_BETWEEN, type ReportScope } from './reports';

type CountedPayment = Payment & { number: string | null; customerName: string };

type CountedQuote = Pick<
  Quote,
  'id' | 'jobId' | 'number' | 'status' | 'validUntil' | 'totalCents'
> & { firstSentAt: string; customerName: string };

export const countedPayments = (
  { sql }: Reader,
  { period }: ReportScope,
  limit: number,
): Promise<CountedPayment[]> =>
  sql(
    `SELECT payments.*, number, ${CUSTOMER_NAME}
     FROM payments CROSS JOIN invoices ON invoices.id = invoiceId CROSS JOIN jobs ON jobs.id = jobId
     WHERE ${REVENUE_BETWEEN} ORDER BY paidOn DESC, payments.createdAt DESC LIMIT ?`,
    [period.first, period.last, limit],
  );

export function countedJobs(
  reader: Reader,
  { period, zone }: ReportScope,
  standing: string | null,
  limit: number,
): Promise<JobSummary[]> {
  const [within, bounds] = jobsWithin(spanOfPeriod(period, zone));
  return jobCards(
    reader,
    `${within} AND coalesce(${JOB_STANDING} = ?, TRUE) ORDER BY coalesce(start, createdAt), id LIMIT ?`,
    [...bounds, standing, limit],
  );
}

export async function countedQuotes(
  { sql }: Reader,
  { period, zone, today }: ReportScope,
  outcome: string | null,
): Promise<CountedQuote[]> {
  const { start, end } = spanOfPeriod(period, zone);
  const quotes = await sql<CountedQuote>(
    `SELECT quotes.id, jobId, number, status, validUntil, totalCents, firstSentAt, ${CUSTOMER_NAME}
     FROM quotes CROSS JOIN jobs ON jobs.id = jobId
     WHERE firstSentAt >= ? AND firstSentAt < ? ORDER BY firstSentAt DESC`,
    [start, end],
  );
  return quotes
    .map(quote => ({ ...quote, status: quoteStatusOn(quote, today) }))
    .filter(({ status }) => !outcome || status === outcome);
}
