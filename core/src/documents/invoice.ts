import type { Invoice, Payment } from '../records/billing.ts';
import {
  PAYMENT_KIND_LABELS,
  PAYMENT_METHOD_LABELS,
} from '../records/labels.ts';
import {
  dueCents,
  isOverdue,
  overpaidCents,
  usualDueDate,
} from '../rules/invoices.ts';
import { formatMoney } from '../rules/money.ts';
import { dayOf, formatDay } from '../rules/zones.ts';
import {
  linesTable,
  particularsFor,
  partiesAndWork,
  totalRows,
} from './priced.ts';
import {
  present,
  type Block,
  type BlockOf,
  type Fact,
  type Printable,
} from './printable.ts';
import { passage, stationeryOf, type Desk } from './stationery.ts';

const fact = (
  label: string,
  value: string | null | undefined,
): Fact | undefined => (value ? { label, value } : undefined);

function standing(
  { business, now }: Desk,
  invoice: Invoice,
): Block | undefined {
  if (invoice.voidedAt) {
    const day = formatDay(dayOf(invoice.voidedAt, business.timezone));
    return {
      type: 'notice',
      tone: 'bad',
      text: `Void. This invoice was cancelled on ${day}, and nothing is due on it.`,
    };
  }
  if (invoice.status === 'paid') {
    return { type: 'notice', tone: 'good', text: 'Paid in full. Thank you.' };
  }
  return isOverdue(invoice, dayOf(now, business.timezone))
    ? {
        type: 'notice',
        tone: 'warning',
        text: `Overdue. Payment was due on ${formatDay(invoice.dueDate)}.`,
      }
    : undefined;
}

function balanceRows(
  invoice: Invoice,
  currency: string,
): BlockOf<'totals'>['rows'] {
  const over = invoice.voidedAt ? 0 : overpaidCents(invoice);
  return present([
    invoice.paidCents > 0 && {
      label: 'Paid so far',
      value: formatMoney(invoice.paidCents, currency),
    },
    {
      label: 'Balance due',
      value: formatMoney(dueCents(invoice), currency),
      strong: true,
    },
    over > 0 && { label: 'Overpaid', value: formatMoney(over, currency) },
  ]);
}

async function paymentsMade(
  { records, business }: Desk,
  invoice: Invoice,
): Promise<Block[]> {
  const payments = await records.find('payments', 'invoiceId', [invoice.id]);
  if (!payments.length) return [];
  const place = (payment: Payment): string =>
    payment.paidOn + payment.createdAt + payment.kind + payment.id;
  return [
    { type: 'heading', text: 'Payments' },
    {
      type: 'table',
      columns: [
        { heading: 'Date' },
        { heading: 'Type', minor: true },
        { heading: 'Method', minor: true },
        { heading: 'Amount', numeric: true },
      ],
      rows: [...payments]
        .sort((a, b) => (place(a) < place(b) ? -1 : 1))
        .map(payment => [
          formatDay(payment.paidOn),
          PAYMENT_KIND_LABELS[payment.kind],
          payment.kind === 'moved' ? '' : PAYMENT_METHOD_LABELS[payment.method],
          formatMoney(payment.amountCents, business.currency),
        ]),
    },
  ];
}

/** An unsent invoice shows the date that sending it now would give it. */
async function dueDateOf(
  { records, business, now }: Desk,
  invoice: Invoice,
): Promise<string> {
  return invoice.sentAt || invoice.voidedAt || invoice.dueDateChosen
    ? invoice.dueDate
    : usualDueDate(business, await records.require('jobs', invoice.jobId), now);
}

export async function invoiceDocument(
  desk: Desk,
  id: string,
): Promise<Printable> {
  const { records, business } = desk;
  const invoice = await records.require('invoices', id);
  const particulars = await particularsFor(desk, invoice);
  const { seller, work, issueDate } = particulars;
  const quote = await records.get('quotes', invoice.quoteId);
  const replaced = await records.get('invoices', invoice.replacesId);
  const howToPay = present([
    seller.paymentInstructions,
    invoice.number && `Please give ${invoice.number} as your reference.`,
  ]);
  return {
    ...(await stationeryOf(records, seller)),
    title: seller.taxRegistered ? 'Tax invoice' : 'Invoice',
    reference: invoice.number ?? 'Draft',
    facts: present([
      fact('Issued', formatDay(issueDate)),
      fact('Date of supply', formatDay(work.supplyDate ?? issueDate)),
      fact('Due', formatDay(await dueDateOf(desk, invoice))),
      fact('Quote', quote?.number),
      fact('Replaces', replaced?.number),
    ]),
    blocks: present<Block>([
      standing(desk, invoice),
      ...partiesAndWork('Bill to', particulars),
      await linesTable(desk, invoice, particulars),
      {
        type: 'totals',
        rows: [
          ...totalRows(invoice, particulars, business.currency),
          ...balanceRows(invoice, business.currency),
        ],
      },
      dueCents(invoice) > 0 && passage('How to pay', howToPay.join('\n')),
      ...(await paymentsMade(desk, invoice)),
      passage('Terms and conditions', quote?.terms ?? ''),
    ]),
  };
}

export async function receiptDocument(
  desk: Desk,
  paymentId: string,
): Promise<Printable> {
  const { records, business, now } = desk;
  const money = (cents: number): string =>
    formatMoney(cents, business.currency);
  const payment = await records.require('payments', paymentId);
  const invoice = await records.require('invoices', payment.invoiceId);
  const particulars = await particularsFor(desk, invoice);
  const payments = await records.find('payments', 'invoiceId', [invoice.id]);
  const returned = payment.amountCents < 0;
  return {
    ...(await stationeryOf(records, particulars.seller)),
    title: 'Receipt',
    reference: invoice.number ? `for ${invoice.number}` : '',
    facts: [
      { label: 'Issued', value: formatDay(dayOf(now, business.timezone)) },
    ],
    blocks: present<Block>([
      payments.some(other => other.correctsId === paymentId) && {
        type: 'notice',
        tone: 'bad',
        text: 'This payment was recorded in error and has been reversed.',
      },
      dueCents(invoice) === 0 && standing(desk, invoice),
      {
        type: 'figures',
        figures: [
          {
            label: returned ? 'Amount returned' : 'Amount received',
            value: money(Math.abs(payment.amountCents)),
          },
          { label: 'Paid on', value: formatDay(payment.paidOn) },
          { label: 'Method', value: PAYMENT_METHOD_LABELS[payment.method] },
        ],
      },
      ...partiesAndWork('Customer', particulars),
      ...(await paymentsMade(desk, invoice)),
      {
        type: 'totals',
        rows: [
          {
            // Until it is sent, the hours worked may still change it.
            label: `${invoice.sentAt ? 'Invoice total' : 'Expected total'} (${business.currency})`,
            value: money(invoice.totalCents),
          },
          ...balanceRows(invoice, business.currency),
        ],
      },
    ]),
  };
}
