import type { Invoice, Particulars } from '../records/billing.ts';
import type { Job } from '../records/jobs.ts';
import { dayOf, later } from '../rules/zones.ts';

interface Dated extends Pick<Invoice, 'createdAt'> {
  particulars: Pick<Particulars, 'issueDate'> | null;
}

/** A sale for the books. An invoice that was handed over on paper, or settled on the day, is never emailed but counts. */
export const isIssued = (
  invoice: Pick<Invoice, 'status' | 'sentAt'>,
  job: Pick<Job, 'stage' | 'completedAt'>,
): boolean =>
  invoice.status !== 'void' &&
  (invoice.sentAt !== null ||
    job.stage === 'invoiced' ||
    (invoice.status === 'paid' && job.completedAt !== null));

/** The day on which it was sent. Until then, the day on which it was drafted or the work was done, whichever is later. */
export const invoiceDay = (
  { particulars, createdAt }: Dated,
  { completedAt }: Pick<Job, 'completedAt'>,
  zone: string,
): string =>
  particulars?.issueDate ?? dayOf(later(createdAt, completedAt ?? ''), zone);
