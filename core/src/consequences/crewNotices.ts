import {
  changesTo,
  differIn,
  latestOf,
  type Change,
} from '../engine/changes.ts';
import type { Context } from '../engine/defineOperation.ts';
import { addMessage } from '../operations/steps/messageSteps.ts';
import type { Job } from '../records/jobs.ts';
import { CHANNELS } from '../records/messages.ts';
import { busySpan } from '../rules/availability.ts';
import { formatJobDates, overlaps } from '../rules/calendar.ts';
import { formatAddress } from '../rules/contacts.ts';
import { CREW_NOTICE_HOURS } from '../rules/messageTiming.ts';
import { addMinutes } from '../rules/zones.ts';
import { stillQueued } from './messageSchedule.ts';

const NEWS = {
  on: { subject: 'New job', lead: 'You are on', going: true },
  moved: { subject: 'Job moved', lead: 'New time for', going: true },
  off: {
    subject: 'Taken off a job',
    lead: 'You are no longer on',
    going: false,
  },
  cancelled: {
    subject: 'Job cancelled',
    lead: 'We have cancelled',
    going: false,
  },
};

interface Notice {
  news: keyof typeof NEWS;
  memberId: string;
  job: Job;
}

function isSoon({ business, now }: Context, job: Job): boolean {
  const span = job.completedAt ? undefined : busySpan(job, business.timezone);
  const soon = { start: now, end: addMinutes(now, CREW_NOTICE_HOURS * 60) };
  return !!span && overlaps(span, soon);
}

function newsOf(before: Job, after: Job): Notice['news'] | undefined {
  if (before.lost !== after.lost) return after.lost ? 'cancelled' : 'on';
  // Completing an ongoing job changes its dates too.
  const moved =
    before.stage === after.stage &&
    differIn(['start', 'end', 'ongoing'], before, after);
  return moved ? 'moved' : undefined;
}

async function noticesFrom(
  context: Context,
  changes: readonly Change[],
): Promise<Notice[]> {
  const { records } = context;
  const jobChanges = changesTo(changes, 'jobs');
  const notices: Notice[] = [];
  for (const change of changesTo(changes, 'assignments')) {
    const { jobId, memberId } = latestOf(change);
    // Someone who is taken off knows the job by the time that it had.
    const job =
      jobChanges.find(({ id }) => id === jobId)?.before ??
      (await records.require('jobs', jobId));
    if (isSoon(context, job))
      notices.push({ news: change.after ? 'on' : 'off', memberId, job });
  }
  for (const { id, before, after } of jobChanges) {
    if (!before || !after) continue;
    const news = newsOf(before, after);
    if (!news || !(isSoon(context, before) || isSoon(context, after))) continue;
    for (const { memberId } of await records.find('assignments', 'jobId', [id]))
      notices.push({ news, memberId, job: after });
  }
  return notices;
}

async function queueNotice(
  context: Context,
  { news, memberId, job }: Notice,
): Promise<void> {
  const { records, business, actor } = context;
  const theirs = await records.find('messages', 'memberId', [memberId]);
  records.remove(
    'messages',
    stillQueued(theirs).filter(older => older.aboutId === job.id),
  );
  const member = await records.require('members', memberId);
  if (!member.active || member.id === actor.id) return;

  const { subject, lead, going } = NEWS[news];
  const when =
    formatJobDates(job, business.timezone, 'ddd D MMM') || 'date to be agreed';
  const address = going
    ? await records.get('addresses', job.fromAddressId ?? job.toAddressId)
    : undefined;
  const customer = await records.require('customers', job.customerId);
  // An en dash is outside the SMS alphabet.
  const details = [when.replace('–', '-'), formatAddress(address)]
    .filter(Boolean)
    .join(', ');
  for (const channel of CHANNELS) {
    if (channel === 'sms' && !member.phone) continue;
    addMessage(context, {
      kind: 'crew_notice',
      channel,
      memberId,
      // Word that a job is off has to outlive the job and its queue.
      jobId: going ? job.id : null,
      aboutId: job.id,
      subject: `${subject}: ${job.title}, ${when}`,
      body: `${business.name}: ${lead} "${job.title}" (${customer.name}), ${details}.`,
    });
  }
}

/** Tells crew of changes to their next two days, since a closed app hears nothing. */
export async function tellCrew(
  context: Context,
  changes: readonly Change[],
): Promise<void> {
  for (const notice of await noticesFrom(context, changes))
    await queueNotice(context, notice);
}
