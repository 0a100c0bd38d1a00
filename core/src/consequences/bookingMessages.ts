import { changesTo, differIn, type Change } from '../engine/changes.ts';
import type { Context } from '../engine/defineOperation.ts';
import type { Job } from '../records/jobs.ts';
import {
  followUpTiming,
  reminderTiming,
  timedAt,
} from '../rules/messageTiming.ts';
import { arrange, cancel, scheduleOf, stillQueued } from './messageSchedule.ts';

const isAhead = (job: Job, now: string): job is Job & { start: string } =>
  job.stage === 'confirmed' && !job.lost && !!job.start && job.start > now;

async function planConfirmation(context: Context, job: Job): Promise<void> {
  const schedule = await scheduleOf(context, job, 'confirmation');
  if (isAhead(job, context.now))
    await arrange(context, schedule, timedAt(context.now));
  else cancel(context, schedule);
}

export async function planReminder(context: Context, job: Job): Promise<void> {
  const { records, business, now } = context;
  const schedule = await scheduleOf(context, job, 'reminder');
  if (!isAhead(job, now)) return cancel(context, schedule);
  const timing = reminderTiming(business, job.start, now);
  if (timing.dueAt >= job.start) return cancel(context, schedule);
  const [last] = [...schedule.tried].sort((a, b) =>
    (a.sentAt ?? a.sendAt) < (b.sentAt ?? b.sendAt) ? 1 : -1,
  );
  if (last?.sendAt === timing.sendAt)
    return records.remove('messages', schedule.waiting);
  records.remove('messages', stillQueued(schedule.tried));
  await arrange(context, schedule, timing);
}

export async function planFollowUp(context: Context, job: Job): Promise<void> {
  const schedule = await scheduleOf(context, job, 'follow_up');
  if (!job.completedAt) return cancel(context, schedule);
  if (schedule.tried.length) return;
  await arrange(
    context,
    schedule,
    followUpTiming(context.business, job.completedAt),
  );
}

/** Queues, moves and cancels the customer's messages about each job that changed. */
export async function planBookingMessages(
  context: Context,
  changes: readonly Change[],
): Promise<void> {
  const { records } = context;
  for (const { id, before, after } of changesTo(changes, 'jobs')) {
    if (!before || !after) continue;
    const stages = [before.stage, after.stage];
    if (stages.includes('confirmed')) {
      if (stages.includes('quoted')) await planConfirmation(context, after);
      if (differIn(['stage', 'lost', 'start'], before, after))
        await planReminder(context, after);
      if (after.stage !== 'confirmed')
        cancel(context, await scheduleOf(context, after, 'date_change'));
    }
    if (before.lost && !after.lost)
      cancel(context, await scheduleOf(context, after, 'cancellation'));
    if (before.completedAt !== after.completedAt)
      await planFollowUp(context, after);
    if (after.lost && !before.lost) {
      const messages = await records.find('messages', 'jobId', [id]);
      records.remove('messages', stillQueued(messages));
    }
  }
}
