import { z } from 'zod';
import { differIn } from '../engine/changes.ts';
import {
  defineOperation,
  EVERYONE,
  OFFICE,
  type Context,
} from '../engine/defineOperation.ts';
import { withFields } from '../engine/Records.ts';
import { forbidden, notFound, refuse } from '../engine/Refusal.ts';
import { quoteSchema, type Quote } from '../records/billing.ts';
import * as field from '../records/fields.ts';
import { mayQuote } from '../rules/crewRights.ts';
import { percentOf } from '../rules/money.ts';
import { particularsOf, surveyToPrint } from '../rules/particulars.ts';
import { quoteStatusOn, usualValidUntil } from '../rules/quotes.ts';
import { lostRefusal } from '../rules/stages.ts';
import { dayOf } from '../rules/zones.ts';
import { changeJob, mayWorkOn, requireJob } from './steps/jobSteps.ts';
import {
  linesOf,
  linesSchema,
  removePriced,
  replaceLines,
  requireTotals,
  requireUnchanged,
  seenSchema,
} from './steps/lineSteps.ts';
import { emailCustomer } from './steps/messageSteps.ts';

const CONTENTS = [
  'terms',
  'validUntil',
  'taxRatePct',
  'depositPct',
  'depositCents',
] as const;

/** Crew reach only their own drafts on their own jobs, and only while the owner allows it. */
async function quoteToEdit(
  context: Context,
  id: string,
): Promise<Quote | undefined> {
  const { records, business, actor } = context;
  if (actor.role !== 'crew') return records.get('quotes', id);
  if (!mayQuote(actor, business))
    throw forbidden('The owner has not allowed crew to draft quotes.');
  const quote = await records.get('quotes', id);
  if (!quote) return undefined;
  const ownDraft = quote.authorId === actor.id && quote.status === 'draft';
  if (!ownDraft || !(await mayWorkOn(context, quote.jobId)))
    throw notFound('quotes');
  return quote;
}

const blankQuote = (
  { business, actor, at }: Context,
  id: string,
  jobId: string,
): Quote => ({
  id,
  jobId,
  number: null,
  status: 'draft',
  authorId: actor.id,
  terms: business.defaultTerms,
  validUntil: usualValidUntil(business, at),
  taxRatePct: business.taxRatePct,
  subtotalCents: 0,
  taxCents: 0,
  totalCents: 0,
  depositPct: null,
  depositCents: 0,
  revision: 0,
  particulars: null,
  sentAt: null,
  firstSentAt: null,
  decidedAt: null,
  decidedBy: '',
  decidedOnline: false,
  declineReason: '',
  createdAt: at,
});

const UNDECIDED = {
  decidedAt: null,
  decidedBy: '',
  decidedOnline: false,
  declineReason: '',
};

export const saveQuote = defineOperation({
  type: 'quote.save',
  args: quoteSchema
    .pick({
      terms: true,
      validUntil: true,
      taxRatePct: true,
      depositPct: true,
      depositCents: true,
    })
    .partial()
    .extend({ ...seenSchema.shape, jobId: field.id, items: linesSchema }),
  roles: EVERYONE,
  async apply(context, { id, jobId, revision, items, ...given }) {
    const before = await quoteToEdit(context, id);
    await requireJob(context, jobId);
    if (before) {
      if (before.jobId !== jobId)
        throw refuse('wrong_job', 'That quote belongs to another job.');
      requireUnchanged('quote', before, revision);
      if (before.status === 'accepted') {
        throw refuse(
          'quote_accepted',
          'This quote has been accepted. Change its invoice instead.',
        );
      }
    } else if (revision || (await context.records.get('retiredNumbers', id))) {
      // A save that was queued before the quote was deleted must not bring it back.
      throw notFound('quotes');
    }

    const edited = withFields(before ?? blankQuote(context, id, jobId), {
      // An amount that comes alone replaces a percentage.
      ...(given.depositCents !== undefined && { depositPct: null }),
      ...given,
    });
    const totals = requireTotals(items, edited.taxRatePct);
    const depositCents = edited.depositPct
      ? percentOf(totals.totalCents, edited.depositPct)
      : edited.depositCents;
    if (depositCents > totals.totalCents) {
      throw refuse(
        'deposit_too_large',
        'The deposit cannot be more than the total.',
        'depositCents',
      );
    }
    const quote = { ...edited, ...totals, depositCents };
    const linesChanged = await replaceLines(
      context,
      { parentType: 'quote', parentId: id },
      items,
    );
    if (!linesChanged && !differIn(CONTENTS, before, quote))
      return { revision: quote.revision };

    const saved = context.records.put('quotes', before, {
      ...quote,
      ...UNDECIDED,
      status: 'draft',
      particulars: null,
      revision: quote.revision + 1,
    });
    return { revision: saved.revision };
  },
});

export const deleteQuote = defineOperation({
  type: 'quote.delete',
  args: z.object({ id: field.id }),
  roles: EVERYONE,
  async apply(context, { id }) {
    const quote = await quoteToEdit(context, id);
    if (!quote) throw notFound('quotes');
    if (quote.firstSentAt) {
      throw refuse(
        'quote_sent',
        'The customer has been sent this quote, so it stays on record.',
      );
    }
    await removePriced(context, 'quotes', quote);
  },
});

export const sendQuote = defineOperation({
  type: 'quote.send',
  args: seenSchema,
  roles: OFFICE,
  async apply(context, { id, revision }) {
    const { records, business, now } = context;
    const quote = await records.require('quotes', id);
    requireUnchanged('quote', quote, revision);
    const job = await records.require('jobs', quote.jobId);
    if (job.lost) throw lostRefusal(job);
    await emailCustomer(context, job, 'quote', id);
    if (!(await linesOf(records, 'quote', id)).length) {
      throw refuse('no_lines', 'Add a line to the quote first.', 'items');
    }
    const particulars =
      quote.particulars ?? (await particularsOf(records, business, job, now));
    // What the customer accepted stays as it was, whatever the crew count on the day.
    const survey =
      quote.status === 'accepted'
        ? particulars.survey
        : await surveyToPrint(records, job.id);
    const resurveyed =
      quote.particulars &&
      JSON.stringify(survey) !== JSON.stringify(particulars.survey);
    const sent = records.update('quotes', quote, {
      ...(quote.status !== 'accepted' && { ...UNDECIDED, status: 'sent' }),
      sentAt: now,
      firstSentAt: quote.firstSentAt ?? now,
      particulars: { ...particulars, survey },
      revision: quote.revision + (resurveyed ? 1 : 0),
    });
    if (quoteStatusOn(sent, dayOf(now, business.timezone)) === 'expired') {
      throw refuse(
        'in_the_past',
        'Its last valid day has passed. Choose a later one.',
        'validUntil',
      );
    }
    if (job.stage === 'enquiry') changeJob(context, job, { stage: 'quoted' });
  },
});
