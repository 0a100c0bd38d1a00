import { linesOf } from '@vanbook/core/operations/steps/lineSteps';
import type {
  Invoice,
  LineItem,
  Payment,
  Quote,
} from '@vanbook/core/records/billing';
import type { Customer } from '@vanbook/core/records/customers';
import type { Job } from '@vanbook/core/records/jobs';
import { minutesWorked, overnightFrom } from '@vanbook/core/rules/hours';
import { oldestFirst } from '@vanbook/core/rules/ordering';
import type { Reader } from '../../repositories/Reader';

interface JobPapers {
  job: Job;
  /** Missing only while a first sync is still under way. */
  customer?: Customer;
  quotes: Quote[];
  invoices: Invoice[];
}

export interface QuoteDetail extends JobPapers {
  id: string;
  /** Missing until it is first saved. */
  quote?: Quote;
  lines: LineItem[];
}

export interface InvoiceDetail extends JobPapers {
  invoice: Invoice;
  quote?: Quote;
  lines: LineItem[];
  payments: Payment[];
  /** Known once the job is completed. */
  minutes?: number;
  overnight: boolean;
}

export async function jobPapers(
  { records }: Reader,
  jobId: string,
): Promise<JobPapers | null> {
  const [job, quotes, invoices] = await Promise.all([
    records.get('jobs', jobId),
    records.find('quotes', 'jobId', [jobId]),
    records.find('invoices', 'jobId', [jobId]),
  ]);
  if (!job) return null;
  return {
    job,
    customer: await records.get('customers', job.customerId),
    quotes: oldestFirst(quotes),
    invoices: oldestFirst(invoices),
  };
}

export async function quoteDetail(
  reader: Reader,
  jobId: string,
  id: string,
): Promise<QuoteDetail | null> {
  const [papers, lines] = await Promise.all([
    jobPapers(reader, jobId),
    linesOf(reader.records, 'quote', id),
  ]);
  return (
    papers && {
      ...papers,
      id,
      lines,
      quote: papers.quotes.find(quote => quote.id === id),
    }
  );
}

export async function invoiceDetail(
  reader: Reader,
  id: string,
): Promise<InvoiceDetail | null> {
  const { records } = reader;
  const [invoice, lines, payments] = await Promise.all([
    records.get('invoices', id),
    linesOf(records, 'invoice', id),
    records.find('payments', 'invoiceId', [id]),
  ]);
  const papers = invoice && (await jobPapers(reader, invoice.jobId));
  if (!papers) return null;
  const { job, quotes } = papers;
  const breaks = await records.find('breaks', 'jobId', [job.id]);
  return {
    ...papers,
    invoice,
    lines,
    payments: oldestFirst(payments),
    quote: quotes.find(quote => quote.id === invoice.quoteId),
    overnight:
      !!job.completedAt && !!overnightFrom(job, breaks, job.completedAt),
    minutes: job.completedAt
      ? minutesWorked(job, breaks, job.completedAt)
      : undefined,
  };
}
