import type { DataTable, Fact } from '../documents/printable.ts';
import type { Invoice, Payment, RetiredNumber } from '../records/billing.ts';
import type { Job } from '../records/jobs.ts';
import {
  INVOICE_STATUS_LABELS,
  PAYMENT_KIND_LABELS,
  PAYMENT_METHOD_LABELS,
} from '../records/labels.ts';
import type { Period } from '../rules/calendar.ts';
import { dueCents } from '../rules/invoices.ts';
import { sum } from '../rules/money.ts';
import { serialOf } from '../rules/paperNumbers.ts';
import { dayOf } from '../rules/zones.ts';
import { tableOf, type ExportColumn, type Notation } from './exportTable.ts';
import { isIssued } from './issuedInvoices.ts';

/** An invoice with its job, as far as the books need them. */
export interface Bill
  extends
    Pick<
      Invoice,
      | 'id'
      | 'jobId'
      | 'number'
      | 'status'
      | 'sentAt'
      | 'dueDate'
      | 'subtotalCents'
      | 'taxCents'
      | 'totalCents'
      | 'paidCents'
    >,
    Pick<Job, 'title' | 'stage' | 'completedAt'> {
  day: string;
  customerName: string;
}

export type Receipt = Pick<
  Payment,
  'invoiceId' | 'paidOn' | 'kind' | 'method' | 'amountCents'
>;

/** A period's invoices and payments, with every number that has ever been retired. */
export interface Books {
  period: Period;
  zone: string;
  bills: Bill[];
  payments: { bill: Bill; payment: Receipt }[];
  retired: RetiredNumber[];
}

interface Entry {
  day: string;
  type: string;
  number: string | null;
  bill?: Bill;
  status: string;
  /** Only an issued invoice has amounts, so that each column adds up to the period's figure. */
  sale?: Bill;
  receivedCents?: number;
}

/** Those deleted in the period, and those that would otherwise be a gap among its invoices. */
function retiredEntries({ bills, retired, period, zone }: Books): Entry[] {
  const serials = bills
    .map(bill => serialOf(bill.number))
    .filter(Boolean)
    .sort((a, b) => a - b);
  const [lowest = 0, highest = 0] = [serials[0], serials[serials.length - 1]];
  return retired
    .map(({ number, actorName, createdAt }) => ({
      day: dayOf(createdAt, zone),
      type: 'Deleted draft',
      number,
      status: `Deleted by ${actorName}`,
    }))
    .filter(
      ({ day, number }) =>
        (day >= period.first && day <= period.last) ||
        (serialOf(number) > lowest && serialOf(number) < highest),
    );
}

/** Invoices and payments together, in order of date. */
export function entriesOf(books: Books, write: Notation): Entry[] {
  const invoices = books.bills.map((bill): Entry => {
    const entry = { day: bill.day, number: bill.number, bill };
    if (isIssued(bill, bill)) {
      const status =
        bill.status === 'draft' ? 'Unpaid' : INVOICE_STATUS_LABELS[bill.status];
      return { ...entry, type: 'Invoice', status, sale: bill };
    }
    const total = write.money(bill.totalCents);
    return bill.status === 'void'
      ? { ...entry, type: 'Void invoice', status: `Void, was ${total}` }
      : { ...entry, type: 'Draft invoice', status: `Draft for ${total}` };
  });
  const payments = books.payments.map(({ payment, bill }): Entry => ({
    day: payment.paidOn,
    type: PAYMENT_KIND_LABELS[payment.kind],
    number: bill.number,
    bill,
    status: PAYMENT_METHOD_LABELS[payment.method],
    receivedCents: payment.amountCents,
  }));
  return [...invoices, ...retiredEntries(books), ...payments].sort((a, b) => {
    if (a.day === b.day) return serialOf(a.number) - serialOf(b.number);
    return a.day < b.day ? -1 : 1;
  });
}

export function invoiceTable(
  entries: readonly Entry[],
  write: Notation,
): DataTable {
  const amount = (
    heading: string,
    cents: (invoice: Bill) => number,
  ): ExportColumn<Entry> => ({
    heading,
    numeric: true,
    cell: ({ sale }) => write.money(sale && cents(sale)),
  });
  const columns: ExportColumn<Entry>[] = [
    { heading: 'Date', cell: ({ day }) => write.day(day) },
    { heading: 'Type', cell: ({ type }) => type },
    { heading: 'Invoice', cell: ({ number }) => number ?? 'Draft' },
    { heading: 'Customer', cell: ({ bill }) => bill?.customerName ?? '' },
    { heading: 'Job', only: 'csv', cell: ({ bill }) => bill?.title ?? '' },
    { heading: 'Status or method', cell: ({ status }) => status },
    {
      heading: 'Due date',
      only: 'csv',
      cell: ({ sale }) => write.day(sale?.dueDate),
    },
    { ...amount('Net', invoice => invoice.subtotalCents), only: 'csv' },
    amount('Tax', invoice => invoice.taxCents),
    amount('Total', invoice => invoice.totalCents),
    amount('Still due', dueCents),
    {
      heading: 'Received',
      numeric: true,
      cell: ({ receivedCents }) => write.money(receivedCents),
    },
  ];
  return tableOf(entries, columns, write.format);
}

export function invoiceFigures(
  { bills, payments }: Books,
  write: Notation,
): Fact[] {
  const sales = bills.filter(bill => isIssued(bill, bill));
  return Object.entries({
    Invoiced: sales.map(invoice => invoice.totalCents),
    Tax: sales.map(invoice => invoice.taxCents),
    'Still due': sales.map(dueCents),
    Received: payments.map(({ payment }) => payment.amountCents),
  }).map(([label, amounts]) => ({ label, value: write.money(sum(amounts)) }));
}
