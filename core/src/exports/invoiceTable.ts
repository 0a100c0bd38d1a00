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
import { dayOf } from '../rules/zones.ts';
import { tableOf, type ExportColumn, type Notation } from './exportTable.ts';
import { invoiceDay, isIssued, serialOf } from './issuedInvoices.ts';

export interface Bill {
  invoice: Invoice;
  job: Job;
  customerName: string;
}

/** A period's invoices and payments, with every number that has ever been retired. */
export interface Books {
  period: Period;
  zone: string;
  bills: Bill[];
  payments: (Bill & { payment: Payment })[];
  retired: RetiredNumber[];
}

interface Entry {
  day: string;
  type: string;
  number: string | null;
  bill?: Bill;
  status: string;
  /** Only an issued invoice has amounts, so that each column adds up to the period's figure. */
  sale?: Invoice;
  receivedCents?: number;
}

/** Those deleted in the period, and those that would otherwise be a gap among its invoices. */
function retiredEntries({ bills, retired, period, zone }: Books): Entry[] {
  const serials = bills
    .map(({ invoice }) => serialOf(invoice.number))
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

function entriesOf(books: Books, write: Notation): Entry[] {
  const invoices = books.bills.map((bill): Entry => {
    const { invoice, job } = bill;
    const entry = {
      day: invoiceDay(invoice, job, books.zone),
      number: invoice.number,
      bill,
    };
    const total = write.money(invoice.totalCents);
    if (isIssued(invoice, job)) {
      const status =
        invoice.status === 'draft'
          ? 'Unpaid'
          : INVOICE_STATUS_LABELS[invoice.status];
      return { ...entry, type: 'Invoice', status, sale: invoice };
    }
    return invoice.status === 'void'
      ? { ...entry, type: 'Void invoice', status: `Void, was ${total}` }
      : { ...entry, type: 'Draft invoice', status: `Draft for ${total}` };
  });
  const payments = books.payments.map(({ payment, ...bill }): Entry => ({
    day: payment.paidOn,
    type: PAYMENT_KIND_LABELS[payment.kind],
    number: bill.invoice.number,
    bill,
    status: PAYMENT_METHOD_LABELS[payment.method],
    receivedCents: payment.amountCents,
  }));
  return [...invoices, ...retiredEntries(books), ...payments].sort((a, b) => {
    if (a.day === b.day) return serialOf(a.number) - serialOf(b.number);
    return a.day < b.day ? -1 : 1;
  });
}

/** Invoices and payments together, in order of date. */
export function invoiceTable(books: Books, write: Notation): DataTable {
  const amount = (
    heading: string,
    cents: (invoice: Invoice) => number,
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
    { heading: 'Job', only: 'csv', cell: ({ bill }) => bill?.job.title ?? '' },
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
  return tableOf(entriesOf(books, write), columns, write.format);
}

export function invoiceFigures(
  { bills, payments }: Books,
  write: Notation,
): Fact[] {
  const sales = bills.flatMap(({ invoice, job }) =>
    isIssued(invoice, job) ? invoice : [],
  );
  return Object.entries({
    Invoiced: sales.map(invoice => invoice.totalCents),
    Tax: sales.map(invoice => invoice.taxCents),
    'Still due': sales.map(dueCents),
    Received: payments.map(({ payment }) => payment.amountCents),
  }).map(([label, amounts]) => ({ label, value: write.money(sum(amounts)) }));
}
