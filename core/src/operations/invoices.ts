import { z } from 'zod';
import { defineOperation, OFFICE } from '../engine/defineOperation.ts';
import { refuse } from '../engine/Refusal.ts';
import * as field from '../records/fields.ts';
import { billableHours, minutesWorked } from '../rules/hours.ts';
import { isEditable, usualDueDate } from '../rules/invoices.ts';
import { particularsOf } from '../rules/particulars.ts';
import {
  changeInvoice,
  draftInvoice,
  invoiceIdFrom,
  moveMoney,
  requireLiveInvoice,
  settlementSchema,
  voidInvoice,
} from './steps/invoiceSteps.ts';
import {
  linesOf,
  linesSchema,
  replaceLines,
  requireTotals,
  requireUnchanged,
  seenSchema,
} from './steps/lineSteps.ts';
import { emailCustomer } from './steps/messageSteps.ts';

export const saveInvoice = defineOperation({
  type: 'invoice.save',
  args: seenSchema.extend({
    dueDate: field.day.optional(),
    items: linesSchema.min(1, 'An invoice needs a line.'),
  }),
  roles: OFFICE,
  async apply(context, { id, revision, dueDate, items }) {
    const invoice = await requireLiveInvoice(context, id);
    requireUnchanged('invoice', invoice, revision);
    if (!isEditable(invoice)) {
      throw refuse(
        'invoice_sent',
        'This invoice has been sent. To change it, void and reissue it.',
      );
    }
    const totals = requireTotals(items, invoice.taxRatePct);
    const linesChanged = await replaceLines(
      context,
      { parentType: 'invoice', parentId: id },
      items,
    );
    const changed = linesChanged || (!!dueDate && dueDate !== invoice.dueDate);
    const saved = changeInvoice(context, invoice, {
      ...totals,
      ...(dueDate && { dueDate, dueDateChosen: true }),
      revision: invoice.revision + (changed ? 1 : 0),
    });
    return { revision: saved.revision };
  },
});

export const applyHours = defineOperation({
  type: 'invoice.applyHours',
  args: seenSchema,
  roles: OFFICE,
  async apply(context, seen) {
    const { records, business, now } = context;
    const invoice = await requireLiveInvoice(context, seen.id);
    const job = await records.require('jobs', invoice.jobId);
    if (!job.completedAt)
      throw refuse('not_completed', 'Complete the job first.');
    const lines = await linesOf(records, 'invoice', invoice.id);
    if (!lines.some(line => line.hourly)) {
      throw refuse(
        'no_hourly_lines',
        'No line of this invoice is charged by the hour.',
      );
    }
    const breaks = await records.find('breaks', 'jobId', [job.id]);
    const qty = billableHours(minutesWorked(job, breaks, now), business);
    const items = lines.map(line => (line.hourly ? { ...line, qty } : line));
    return saveInvoice.apply(context, { ...seen, items });
  },
});

export const sendInvoice = defineOperation({
  type: 'invoice.send',
  args: seenSchema,
  roles: OFFICE,
  async apply(context, { id, revision }) {
    const { records, business, now } = context;
    const invoice = await requireLiveInvoice(context, id);
    requireUnchanged('invoice', invoice, revision);
    const job = await records.require('jobs', invoice.jobId);
    await emailCustomer(context, job, 'invoice', id);
    if (invoice.sentAt) return;
    changeInvoice(context, invoice, {
      sentAt: now,
      particulars: await particularsOf(records, business, job, now),
      dueDate: invoice.dueDateChosen
        ? invoice.dueDate
        : usualDueDate(business, job, now),
    });
  },
});

export const markVoid = defineOperation({
  type: 'invoice.void',
  args: settlementSchema.extend({ id: field.id }),
  roles: OFFICE,
  async apply(context, { id, ...settlement }): Promise<{ invoiceId?: string }> {
    const invoice = await context.records.require('invoices', id);
    if (invoice.status === 'void') return {};
    return { invoiceId: await voidInvoice(context, invoice, settlement) };
  },
});

/** Money still on the void invoice moves to the new one, unless it is to be kept, as a cancellation fee is. */
export const reissueInvoice = defineOperation({
  type: 'invoice.reissue',
  args: z.object({
    id: field.id,
    money: z.enum(['keep', 'move']).default('move'),
  }),
  roles: OFFICE,
  async apply(context, { id, money }) {
    const { records } = context;
    const invoice = await records.require('invoices', id);
    if (invoice.status !== 'void')
      throw refuse('invoice_not_void', 'Void this invoice first.');
    const invoiceId = invoiceIdFrom(id);
    if (!(await records.get('invoices', invoiceId))) {
      await draftInvoice(context, invoice);
      if (money === 'move') await moveMoney(context, invoice, invoiceId);
    }
    return { invoiceId };
  },
});
