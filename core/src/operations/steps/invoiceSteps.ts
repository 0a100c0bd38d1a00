import { z } from 'zod';
import type { Context } from '../../engine/defineOperation.ts';
import { deriveId } from '../../engine/deriveId.ts';
import { withFields } from '../../engine/Records.ts';
import { refuse } from '../../engine/Refusal.ts';
import {
  paymentSchema,
  type Invoice,
  type Payment,
  type Quote,
} from '../../records/billing.ts';
import * as field from '../../records/fields.ts';
import { invoiceStatus, usualDueDate } from '../../rules/invoices.ts';
import { LIMITS } from '../../rules/limits.ts';
import { formatMoney } from '../../rules/money.ts';
import { dayOf } from '../../rules/zones.ts';
import { timeOn } from './jobSteps.ts';
import { linesOf, replaceLines } from './lineSteps.ts';

/** The id of the invoice that is made from a quote, or reissued from a void invoice. */
export const invoiceIdFrom = (originId: string): string =>
  deriveId('invoice', originId);

export function changeInvoice(
  { records }: Context,
  invoice: Invoice,
  fields: Partial<Invoice>,
): Invoice {
  const status = invoiceStatus(withFields(invoice, fields));
  return records.update('invoices', invoice, { ...fields, status });
}

export async function requireLiveInvoice(
  { records }: Context,
  id: string,
): Promise<Invoice> {
  const invoice = await records.require('invoices', id);
  if (invoice.status === 'void') {
    throw refuse('invoice_void', 'This invoice is void. Reissue it first.');
  }
  return invoice;
}

/** A draft with the lines of an accepted quote or a void invoice. */
export async function draftInvoice(
  context: Context,
  origin: Quote | Invoice,
): Promise<Invoice> {
  const { records, business } = context;
  const at = timeOn(origin, context);
  const id = invoiceIdFrom(origin.id);
  const reissued = 'quoteId' in origin;
  const lines = await linesOf(
    records,
    reissued ? 'invoice' : 'quote',
    origin.id,
  );
  await replaceLines(
    context,
    { parentType: 'invoice', parentId: id },
    lines.map(line => ({ ...line, id: deriveId('line', id, line.id) })),
  );
  const balance = {
    totalCents: origin.totalCents,
    paidCents: 0,
    sentAt: null,
    voidedAt: null,
  };
  return records.insert('invoices', {
    ...balance,
    id,
    jobId: origin.jobId,
    quoteId: reissued ? origin.quoteId : origin.id,
    replacesId: reissued ? origin.id : null,
    number: null,
    status: invoiceStatus(balance),
    dueDate: usualDueDate(
      business,
      await records.require('jobs', origin.jobId),
      at,
    ),
    dueDateChosen: false,
    taxRatePct: origin.taxRatePct,
    subtotalCents: origin.subtotalCents,
    taxCents: origin.taxCents,
    revision: 1,
    particulars: null,
    createdAt: at,
  });
}

export async function addPayment(
  context: Context,
  payment: Omit<Payment, 'createdAt' | 'correctsId'> &
    Partial<Pick<Payment, 'correctsId'>>,
): Promise<void> {
  const { records, business } = context;
  const invoice = await requireLiveInvoice(context, payment.invoiceId);
  const paidCents = invoice.paidCents + payment.amountCents;
  if (paidCents < 0) {
    const paid = formatMoney(invoice.paidCents, business.currency);
    throw refuse(
      'below_zero',
      `Only ${paid} has been paid, so no more can be taken back.`,
      'amountCents',
    );
  }
  if (paidCents > LIMITS.cents) {
    throw refuse('too_large', 'That amount is too large.', 'amountCents');
  }
  await records.insert('payments', {
    correctsId: null,
    ...payment,
    createdAt: timeOn(invoice, context),
  });
  changeInvoice(context, invoice, { paidCents });
}

/** Both halves bear the same date, so revenue stays in the period in which the money came in. */
export async function moveMoney(
  context: Context,
  from: Invoice,
  toInvoiceId: string,
): Promise<Invoice> {
  const { records, business, operationId } = context;
  const at = timeOn(from, context);
  if (!from.paidCents) return from;
  const half = {
    kind: 'moved',
    method: 'other',
    paidOn: dayOf(at, business.timezone),
  } as const;
  await addPayment(context, {
    ...half,
    id: deriveId(operationId, 'moved in', from.id),
    invoiceId: toInvoiceId,
    amountCents: from.paidCents,
  });
  await records.insert('payments', {
    ...half,
    id: deriveId(operationId, 'moved out', from.id),
    invoiceId: from.id,
    amountCents: -from.paidCents,
    correctsId: null,
    createdAt: at,
  });
  return changeInvoice(context, from, { paidCents: 0 });
}

/** What becomes of the money paid on an invoice that is being voided. */
export const settlementSchema = z.object({
  money: z.enum(['refund', 'keep', 'move']).optional(),
  /** How a refund was made. */
  method: paymentSchema.shape.method.optional(),
  /** Where to move it. Left out, the invoice is reissued and the money moves there. */
  toInvoiceId: field.id.optional(),
});

/** Gives the id of the invoice that the money moved to, if it did. */
export async function voidInvoice(
  context: Context,
  invoice: Invoice,
  { money, method = 'transfer', toInvoiceId }: z.infer<typeof settlementSchema>,
): Promise<string | undefined> {
  const { records, business, operationId } = context;
  const at = timeOn(invoice, context);
  let movedTo: string | undefined;
  if (money === 'refund' && invoice.paidCents) {
    await addPayment(context, {
      id: deriveId(operationId, 'refund', invoice.id),
      invoiceId: invoice.id,
      amountCents: -invoice.paidCents,
      paidOn: dayOf(at, business.timezone),
      method,
      kind: 'refund',
    });
  } else if (money === 'move') {
    if (toInvoiceId === invoice.id) {
      throw refuse(
        'same_invoice',
        'Choose another invoice to move the money to.',
        'toInvoiceId',
      );
    }
    movedTo = toInvoiceId ?? (await draftInvoice(context, invoice)).id;
    await moveMoney(context, invoice, movedTo);
  }
  changeInvoice(context, await records.require('invoices', invoice.id), {
    voidedAt: at,
  });
  return movedTo;
}
