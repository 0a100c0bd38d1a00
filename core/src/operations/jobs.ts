import { z } from 'zod';
import { differIn } from '../engine/changes.ts';
import {
  defineOperation,
  OFFICE,
  type Context,
} from '../engine/defineOperation.ts';
import { deriveId } from '../engine/deriveId.ts';
import { withFields } from '../engine/Records.ts';
import { refuse } from '../engine/Refusal.ts';
import * as field from '../records/fields.ts';
import { jobSchema, type Job } from '../records/jobs.ts';
import { mainQuote, usualValidUntil } from '../rules/quotes.ts';
import { hasReached } from '../rules/stages.ts';
import { saveQuote } from './quotes.ts';
import { settleClashes } from './steps/bookingSteps.ts';
import { changeCustomer, requireCustomer } from './steps/customerSteps.ts';
import {
  changeJob,
  hasBeenInvoiced,
  removeJob,
  requireOrder,
} from './steps/jobSteps.ts';
import { linesOf } from './steps/lineSteps.ts';

const ADDRESSES = ['fromAddressId', 'toAddressId'] as const;
const DATES = ['start', 'end', 'ongoing'] as const;

const details = jobSchema
  .pick({
    title: true,
    source: true,
    start: true,
    end: true,
    ongoing: true,
    instructions: true,
    fromAddressId: true,
    toAddressId: true,
  })
  .partial()
  .extend({ id: field.id });

function checkDates(job: Job): void {
  if (!job.start && job.end) {
    throw refuse(
      'needs_start',
      'A job with an end needs a start time.',
      'start',
    );
  }
  if (!job.start && hasReached(job, 'confirmed')) {
    throw refuse('needs_start', 'A confirmed job needs a start time.', 'start');
  }
  requireOrder(job.start, job.end);
}

async function checkAddresses({ records }: Context, job: Job): Promise<void> {
  for (const side of ADDRESSES) {
    const id = job[side];
    if (
      id &&
      (await records.require('addresses', id)).customerId !== job.customerId
    ) {
      throw refuse(
        'wrong_address',
        'That address belongs to another customer.',
        side,
      );
    }
  }
}

export const createJob = defineOperation({
  type: 'job.create',
  args: details.extend({ customerId: field.id, title: field.name }),
  roles: OFFICE,
  async apply(context, { id, title, customerId, ...given }) {
    const { records, business, at } = context;
    const customer = await requireCustomer(context, customerId);
    const job = withFields<Job>(
      {
        id,
        businessId: business.id,
        customerId: customer.id,
        title,
        stage: 'enquiry',
        lost: false,
        lostAt: null,
        lostReason: '',
        source: 'manual',
        fromAddressId: null,
        toAddressId: null,
        start: null,
        end: null,
        ongoing: false,
        wasOngoing: false,
        wasInvoiced: false,
        instructions: '',
        startedAt: null,
        completedAt: null,
        crewChanges: [],
        createdAt: at,
        updatedAt: at,
        version: 1,
      },
      given,
    );
    checkDates(job);
    await checkAddresses(context, job);
    await records.insert('jobs', job);
    if (customer.archived)
      changeCustomer(context, customer, { archived: false });
  },
});

export const updateJob = defineOperation({
  type: 'job.update',
  args: details.extend({ unassignClashes: z.boolean().optional() }),
  roles: OFFICE,
  async apply(context, { id, unassignClashes, ...changed }) {
    const before = await context.records.require('jobs', id);
    const job = changeJob(context, before, changed);
    if (differIn(ADDRESSES, before, job)) await checkAddresses(context, job);
    if (differIn(DATES, before, job)) {
      checkDates(job);
      await settleClashes(context, job, { unassignClashes });
    }
  },
});

export const deleteJob = defineOperation({
  type: 'job.delete',
  args: z.object({ id: field.id }),
  roles: OFFICE,
  async apply(context, { id }) {
    const job = await context.records.require('jobs', id);
    if (await hasBeenInvoiced(context.records, job)) {
      throw refuse(
        'job_invoiced',
        'This job has been invoiced, so it cannot be deleted. Void its invoice instead.',
      );
    }
    await removeJob(context, job);
  },
});

export const bookAgain = defineOperation({
  type: 'job.bookAgain',
  args: z.object({ id: field.id, jobId: field.id }),
  roles: OFFICE,
  async apply(context, { id, jobId }): Promise<{ quoteId?: string }> {
    const { records, business, at } = context;
    const { customerId, title, instructions, fromAddressId, toAddressId } =
      await records.require('jobs', jobId);
    await createJob.apply(context, {
      id,
      customerId,
      title,
      instructions,
      fromAddressId,
      toAddressId,
      source: 'phone',
    });

    const quote = mainQuote(await records.find('quotes', 'jobId', [jobId]));
    if (!quote) return {};
    const quoteId = deriveId('quote', id);
    const lines = await linesOf(records, 'quote', quote.id);
    await saveQuote.apply(context, {
      id: quoteId,
      jobId: id,
      terms: quote.terms,
      validUntil: usualValidUntil(business, at),
      depositPct: quote.depositPct,
      depositCents: quote.depositCents,
      items: lines.map(line => ({
        ...line,
        id: deriveId('line', quoteId, line.id),
      })),
    });
    return { quoteId };
  },
});
