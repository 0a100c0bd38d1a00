import { z } from 'zod';
import { defineOperation, EVERYONE } from '../engine/defineOperation.ts';
import { notFound, refuse } from '../engine/Refusal.ts';
import * as field from '../records/fields.ts';
import { breakSchema } from '../records/jobs.ts';
import { addMinutes } from '../rules/zones.ts';
import { settleClashes } from './steps/bookingSteps.ts';
import {
  changeJob,
  mayWorkOn,
  requireJob,
  requireOrder,
} from './steps/jobSteps.ts';

/** A phone's clock may run a little ahead of the server's. */
const CLOCK_SLACK_MINUTES = 5;

/** Starts, ends or corrects a break. */
export const saveBreak = defineOperation({
  type: 'break.save',
  args: breakSchema,
  roles: EVERYONE,
  async apply(context, pause) {
    const job = await requireJob(context, pause.jobId);
    const before = await context.records.get('breaks', pause.id);
    if (before && before.jobId !== job.id) throw notFound('breaks');
    if (!job.startedAt) throw refuse('not_started', 'Start the job first.');
    requireOrder(pause.start, pause.end);
    context.records.put('breaks', before, pause);
  },
});

export const removeBreak = defineOperation({
  type: 'break.remove',
  args: z.object({ id: field.id }),
  roles: EVERYONE,
  async apply(context, { id }) {
    const pause = await context.records.require('breaks', id);
    if (!(await mayWorkOn(context, pause.jobId))) throw notFound('breaks');
    context.records.remove('breaks', [pause]);
  },
});

export const correctTimes = defineOperation({
  type: 'job.correctTimes',
  args: z.object({
    id: field.id,
    startedAt: field.instant.optional(),
    completedAt: field.instant.optional(),
    unassignClashes: z.boolean().optional(),
  }),
  roles: EVERYONE,
  async apply(context, { id, unassignClashes, ...times }) {
    const job = await requireJob(context, id);
    if (!job.startedAt) throw refuse('not_started', 'Start the job first.');
    if (times.completedAt && !job.completedAt) {
      throw refuse('not_completed', 'Complete the job first.', 'completedAt');
    }
    const latest = addMinutes(context.now, CLOCK_SLACK_MINUTES);
    for (const [name, time] of Object.entries(times)) {
      if (time > latest)
        throw refuse('in_the_future', 'That time has not come yet.', name);
    }
    const corrected = changeJob(context, job, times);
    requireOrder(corrected.startedAt, corrected.completedAt, 'completedAt');
    // Finishing early freed its crew, who may have been booked again since.
    if ((corrected.completedAt ?? '') > (job.completedAt ?? '')) {
      await settleClashes(context, corrected, {
        unassignClashes,
        allowTimeOff: true,
      });
    }
  },
});
