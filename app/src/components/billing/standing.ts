import type { Invoice, Quote } from '@vanbook/core/records/billing';
import {
  INVOICE_STATUS_LABELS,
  QUOTE_STATUS_LABELS,
} from '@vanbook/core/records/labels';
import { isOverdue } from '@vanbook/core/rules/invoices';
import { quoteStatusOn } from '@vanbook/core/rules/quotes';
import { daysBetween, formatDay } from '@vanbook/core/rules/zones';
import type { Tone } from '../../theme';
import { counted } from '../ui';

/** How a quote or invoice stands, as its badge shows it. */
export interface Standing {
  label: string;
  tone: Tone;
}

const TONES: Record<Quote['status'] | Invoice['status'], Tone> = {
  draft: 'neutral',
  sent: 'info',
  accepted: 'success',
  declined: 'danger',
  expired: 'warning',
  part_paid: 'warning',
  paid: 'success',
  void: 'neutral',
};

export const quoteName = ({ number }: Quote): string =>
  number ? `Quote ${number}` : 'Draft quote';

export const invoiceName = ({ number }: Invoice): string =>
  number ? `Invoice ${number}` : 'Draft invoice';

export function quoteStanding(quote: Quote, today: string): Standing {
  const status = quoteStatusOn(quote, today);
  return { label: QUOTE_STATUS_LABELS[status], tone: TONES[status] };
}

export const invoiceStanding = (invoice: Invoice, today: string): Standing =>
  isOverdue(invoice, today)
    ? { label: 'Overdue', tone: 'danger' }
    : {
        label: INVOICE_STATUS_LABELS[invoice.status],
        tone: TONES[invoice.status],
      };

export function dueWords(invoice: Invoice, today: string): string {
  if (invoice.status === 'void') return 'Nothing to pay';
  if (!invoice.sentAt) return 'Not sent yet';
  if (invoice.status === 'paid') return 'Paid in full';
  const due = `Due ${formatDay(invoice.dueDate)}`;
  return isOverdue(invoice, today)
    ? `${due} · ${counted(daysBetween(invoice.dueDate, today), 'day')} late`
    : due;
}
