import { z } from 'zod';
import {
  defineOperation,
  EVERYONE,
  OFFICE,
} from '../engine/defineOperation.ts';
import { Refusal, refuse } from '../engine/Refusal.ts';
import * as field from '../records/fields.ts';
import { jobSchema, type Job, type Stage } from '../records/jobs.ts';
import { STAGE_LABELS } from '../records/labels.ts';
import { formatJobDates } from '../rules/calendar.ts';
import { hasReached, lostLabel, stageObstacle } from '../rules/stages.ts';
import { later } from '../rules/zones.ts';
import { settleClashes } from './steps/bookingSteps.ts';
import { settlementSchema, voidInvoice } from './steps/invoiceSteps.ts';
import { changeJob, requireJob, timeOn } from './steps/jobSteps.ts';

type Effect = (job: Job, at: string) => Partial<Job>;

/** What a move changes besides the stage. */
const EFFECTS: Partial<Record<`${Stage} > ${Stage}`, Effect>> = {
  'confirmed > in_progress': (_job, at) => ({ startedAt: at }),
  'in_progress > confirmed': () => ({ startedAt: null }),
  'in_progress > completed': (job, at) => {
    const completedAt = later(at, job.startedAt ?? at);
    if (!job.ongoing) return { completedAt };
    const end = job.start && job.start < completedAt ? completedAt : null;
    return { completedAt, end, ongoing: false, wasOngoing: true };
  },
  'completed > invoiced': () => ({ wasInvoiced: true }),
  'completed > in_progress': job => ({
    completedAt: null,
    ...(job.wasOngoing && { end: null, ongoing: true, wasOngoing: false }),
  }),
};

export const setStage = defineOperation({
  type: 'job.setStage',
  args: jobSchema
    .pick({ id: true, stage: true, version: true })
    .extend({ unassignClashes: z.boolean().optional() }),
  roles: EVERYONE,
  async apply(context, { id, stage, version, unassignClashes }) {
    const { records, actor } = context;
    const job = await requireJob(context, id);
    if (version !== job.version) {
      const state = job.lost ? lostLabel(job) : STAGE_LABELS[job.stage];
      // A job that is still confirmed has been moved.
      const when =
        job.stage === 'confirmed' && !job.lost
          ? ` for ${formatJobDates(job, context.business.timezone)}`
          : '';
      throw new Refusal(409, {
        code: 'stale_version',
        message: `Someone else changed “${job.title}” first. It is now ${state.toLowerCase()}${when}.`,
        job,
      });
    }
    const quotes = await records.find('quotes', 'jobId', [id]);
    const invoices = await records.find('invoices', 'jobId', [id]);
    const obstacle = stageObstacle(
      { job, quotes, invoices },
      stage,
      actor.role,
    );
    if (obstacle) throw obstacle;

    const effect = EFFECTS[`${job.stage} > ${stage}`];
    const moved = changeJob(context, job, {
      ...effect?.(job, timeOn(job, context)),
      stage,
    });
    if (job.completedAt && !moved.completedAt) {
      await settleClashes(context, moved, {
        unassignClashes,
        allowTimeOff: true,
      });
    }
    return { version: moved.version };
  },
});

export const markLost = defineOperation({
  type: 'job.markLost',
  args: settlementSchema.extend({
    id: field.id,
    reason: jobSchema.shape.lostReason.optional(),
  }),
  roles: OFFICE,
  async apply(context, { id, reason = '', ...settlement }) {
    const { records } = context;
    const job = await records.require('jobs', id);
    if (job.lost) return;
    if (hasReached(job, 'completed')) {
      throw refuse(
        'job_completed',
        'This job has been completed, so it cannot be cancelled.',
      );
    }
    if (settlement.money === 'move' && !settlement.toInvoiceId) {
      throw refuse(
        'needs_invoice',
        'Choose the invoice to move the money to.',
        'toInvoiceId',
      );
    }
    const invoices = settlement.money
      ? await records.find('invoices', 'jobId', [id])
      : [];
    for (const invoice of invoices) {
      if (invoice.status !== 'void')
        await voidInvoice(context, invoice, settlement);
    }
    changeJob(context, job, {
      lost: true,
      lostAt: timeOn(job, context),
      lostReason: reason,
    });
  },
});

export const reopenJob = defineOperation({
  type: 'job.reopen',
  args: z.object({ id: field.id, unassignClashes: z.boolean().optional() }),
  roles: OFFICE,
  async apply(context, { id, unassignClashes }) {
    const job = await context.records.require('jobs', id);
    if (!job.lost) return;
    const reopened = changeJob(context, job, {
      lost: false,
      lostAt: null,
      lostReason: '',
    });
    await settleClashes(context, reopened, { unassignClashes });
  },
});
