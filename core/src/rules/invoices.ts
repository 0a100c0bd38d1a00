import type { Invoice, Quote } from '../records/billing.ts';
import type { Business } from '../records/business.ts';
import type { Job } from '../records/jobs.ts';
import { periodOfSpan } from './calendar.ts';
import { addDays, dayOf, later } from './zones.ts';

type Balance = Pick<Invoice, 'status' | 'totalCents' | 'paidCents'>;

/** An invoice that the customer has been sent or has begun to pay, and that is not settled. */
export const UNPAID_STATUSES = ['sent', 'part_paid'] as const;

export function invoiceStatus(
  invoice: Pick<Invoice, 'totalCents' | 'paidCents' | 'sentAt' | 'voidedAt'>,
): Invoice['status'] {
  if (invoice.voidedAt) return 'void';
  if (invoice.paidCents >= invoice.totalCents) return 'paid';
  if (invoice.paidCents > 0) return 'part_paid';
  return invoice.sentAt ? 'sent' : 'draft';
}

export const dueCents = (invoice: Balance): number =>
  invoice.status === 'void'
    ? 0
    : Math.max(0, invoice.totalCents - invoice.paidCents);

export const overpaidCents = (invoice: Balance): number =>
  Math.max(0, invoice.paidCents - invoice.totalCents);

/** An invoice that was never sent is not overdue, even with a deposit on it. */
export const isOverdue = (
  invoice: Balance & Pick<Invoice, 'dueDate' | 'sentAt'>,
  today: string,
): boolean =>
  invoice.sentAt !== null && invoice.dueDate < today && dueCents(invoice) > 0;

export const isEditable = (
  invoice: Pick<Invoice, 'sentAt' | 'status'>,
): boolean => invoice.sentAt === null && invoice.status !== 'void';

export const depositDueCents = (
  quote: Pick<Quote, 'depositCents'>,
  invoice: Balance,
): number =>
  Math.min(
    dueCents(invoice),
    Math.max(0, quote.depositCents - invoice.paidCents),
  );

/** The day on which the work was, or is to be, finished. */
export function supplyDateOf(job: Job, zone: string): string | null {
  const { start, end, completedAt } = job;
  if (completedAt) return dayOf(completedAt, zone);
  if (!start) return null;
  return end ? periodOfSpan({ start, end }, zone).last : dayOf(start, zone);
}

/** Payment terms run from the work or the invoice, whichever is later. */
export function usualDueDate(business: Business, job: Job, at: string): string {
  const today = dayOf(at, business.timezone);
  const supplied = supplyDateOf(job, business.timezone) ?? today;
  return addDays(later(today, supplied), business.paymentTermsDays);
}

/** Voiding it then needs a choice about that money. */
export const holdsMoney = (invoice: Invoice | undefined): invoice is Invoice =>
  !!invoice?.paidCents && invoice.status !== 'void';

/** What a job is worth: its invoice's total, or without a live one its quote's. */
export const jobValueCents = (
  quote: Pick<Quote, 'totalCents'> | undefined,
  invoice: Balance | undefined,
): number | undefined =>
  (invoice && invoice.status !== 'void' ? invoice : quote)?.totalCents;
