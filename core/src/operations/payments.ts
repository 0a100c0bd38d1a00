import { z } from 'zod';
import { defineOperation, OFFICE } from '../engine/defineOperation.ts';
import { deriveId } from '../engine/deriveId.ts';
import { refuse } from '../engine/Refusal.ts';
import { paymentSchema } from '../records/billing.ts';
import * as field from '../records/fields.ts';
import { addPayment } from './steps/invoiceSteps.ts';
import { emailCustomer } from './steps/messageSteps.ts';

const entry = paymentSchema.pick({
  id: true,
  amountCents: true,
  paidOn: true,
  method: true,
});

/** A negative amount is a refund. */
export const recordPayment = defineOperation({
  type: 'payment.record',
  args: entry.extend({ invoiceId: field.id }),
  roles: OFFICE,
  async apply(context, payment) {
    await addPayment(context, {
      ...payment,
      kind: payment.amountCents < 0 ? 'refund' : 'payment',
    });
    if (!payment.amountCents) {
      throw refuse(
        'zero_amount',
        'Enter an amount other than zero.',
        'amountCents',
      );
    }
    return { paymentId: payment.id };
  },
});

/** Reverses a payment that was entered wrongly, on its own date, and records what it should have been. */
export const correctPayment = defineOperation({
  type: 'payment.correct',
  args: z.object({ id: field.id, replacement: entry.optional() }),
  roles: OFFICE,
  async apply(context, { id, replacement }) {
    const { records } = context;
    const wrong = await records.require('payments', id);
    const reversalId = deriveId('correction', id);
    if (wrong.kind === 'correction' || wrong.kind === 'moved') {
      throw refuse(
        'not_correctable',
        'Only a payment or a refund can be corrected.',
      );
    }
    if (await records.get('payments', reversalId)) {
      throw refuse(
        'already_corrected',
        'This payment has already been corrected.',
      );
    }
    const steps = [
      () =>
        addPayment(context, {
          ...wrong,
          id: reversalId,
          amountCents: -wrong.amountCents,
          kind: 'correction',
          correctsId: id,
        }),
      () =>
        replacement &&
        recordPayment.apply(context, {
          ...replacement,
          invoiceId: wrong.invoiceId,
        }),
    ];
    // The step that adds money goes first, so that the sum never dips below zero on the way.
    for (const step of wrong.amountCents > 0 ? steps.reverse() : steps)
      await step();
  },
});

export const sendReceipt = defineOperation({
  type: 'payment.sendReceipt',
  args: z.object({ id: field.id }),
  roles: OFFICE,
  async apply(context, { id }) {
    const { records } = context;
    const payment = await records.require('payments', id);
    if (
      payment.kind !== 'payment' ||
      (await records.get('payments', deriveId('correction', id)))
    ) {
      throw refuse(
        'not_a_payment',
        'A receipt is only for money that was received.',
      );
    }
    const invoice = await records.require('invoices', payment.invoiceId);
    await emailCustomer(
      context,
      await records.require('jobs', invoice.jobId),
      'receipt',
      id,
    );
  },
});
