import { z } from 'zod';
import {
  defineOperation,
  OFFICE,
  type Context,
} from '../engine/defineOperation.ts';
import { refuse } from '../engine/Refusal.ts';
import { quoteSchema, type Quote } from '../records/billing.ts';
import * as field from '../records/fields.ts';
import { quoteStatusOn } from '../rules/quotes.ts';
import { lostRefusal } from '../rules/stages.ts';
import { dayOf, later } from '../rules/zones.ts';
import { draftInvoice } from './steps/invoiceSteps.ts';
import { requireUnchanged, seenSchema } from './steps/lineSteps.ts';

const WHY_NOT: Record<Exclude<Quote['status'], 'sent'>, string> = {
  draft: 'This quote is a draft. Send it first.',
  accepted: 'This quote has already been accepted.',
  declined: 'This quote was declined. Send it again first.',
  expired: 'This quote has expired. Extend it first.',
};

const statusNow = ({ business, now }: Context, quote: Quote): Quote['status'] =>
  quoteStatusOn(quote, dayOf(now, business.timezone));

function requireSent(
  context: Context,
  quote: Quote,
  or?: Quote['status'],
): void {
  const status = statusNow(context, quote);
  if (status !== 'sent' && status !== or)
    throw refuse(`quote_${status}`, WHY_NOT[status]);
}

const decision = ({ actor, at }: Context, quote: Quote): Partial<Quote> => ({
  decidedAt: later(at, quote.createdAt),
  decidedBy: actor.name,
  decidedOnline: actor.id === null,
});

/** Also "Convert": asking again answers with the same invoice. */
export const acceptQuote = defineOperation({
  type: 'quote.accept',
  args: seenSchema,
  roles: OFFICE,
  async apply(context, { id, revision }) {
    const { records } = context;
    const quote = await records.require('quotes', id);
    requireUnchanged('quote', quote, revision);
    const invoices = await records.find('invoices', 'jobId', [quote.jobId]);
    const made = invoices.find(
      invoice => invoice.quoteId === id && !invoice.replacesId,
    );
    if (made) return { invoiceId: made.id };

    requireSent(context, quote);
    const job = await records.require('jobs', quote.jobId);
    if (job.lost) throw lostRefusal(job);
    const others = await records.find('quotes', 'jobId', [job.id]);
    if (others.some(other => other.status === 'accepted')) {
      throw refuse(
        'other_quote_accepted',
        'Another quote for this job has already been accepted.',
      );
    }
    records.update('quotes', quote, {
      ...decision(context, quote),
      status: 'accepted',
    });
    return { invoiceId: (await draftInvoice(context, quote)).id };
  },
});

export const declineQuote = defineOperation({
  type: 'quote.decline',
  args: seenSchema.extend({
    reason: quoteSchema.shape.declineReason.optional(),
  }),
  roles: OFFICE,
  async apply(context, { id, revision, reason }) {
    const quote = await context.records.require('quotes', id);
    requireUnchanged('quote', quote, revision);
    if (quote.status === 'declined') return;
    requireSent(context, quote, 'expired');
    context.records.update('quotes', quote, {
      ...decision(context, quote),
      status: 'declined',
      declineReason: reason,
    });
  },
});

export const extendQuote = defineOperation({
  type: 'quote.extend',
  args: quoteSchema.pick({ id: true, validUntil: true }),
  roles: OFFICE,
  async apply(context, { id, validUntil }) {
    const quote = await context.records.require('quotes', id);
    requireSent(context, quote, 'expired');
    const extended = context.records.update('quotes', quote, {
      validUntil,
      status: 'sent',
      revision: quote.revision + 1,
    });
    if (statusNow(context, extended) === 'expired') {
      throw refuse('in_the_past', 'Choose today or a later day.', 'validUntil');
    }
  },
});

export const expireQuote = defineOperation({
  type: 'quote.expire',
  args: z.object({ id: field.id }),
  roles: OFFICE,
  internal: true,
  async apply(context, { id }) {
    const quote = await context.records.require('quotes', id);
    const status = statusNow(context, quote);
    if (status !== quote.status)
      context.records.update('quotes', quote, { status });
  },
});
