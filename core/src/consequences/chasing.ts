import { changesTo, differIn, type Change } from '../engine/changes.ts';
import type { Context } from '../engine/defineOperation.ts';
import type { Job } from '../records/jobs.ts';
import { dueCents } from '../rules/invoices.ts';
import {
  chasingTiming,
  MOST_INVOICE_REMINDERS,
} from '../rules/messageTiming.ts';
import { addDays, dayOf, later } from '../rules/zones.ts';
import { arrange, cancel, scheduleOf, stillQueued } from './messageSchedule.ts';

/** The one that the customer was sent last. */
function lastSent<R extends { sentAt: string | null }>(
  rows: readonly R[],
): (R & { sentAt: string }) | undefined {
  return rows
    .filter((row): row is R & { sentAt: string } => row.sentAt !== null)
    .sort((a, b) => (a.sentAt < b.sentAt ? 1 : -1))[0];
}

/** A job's newest quote gets one nudge each time that it is sent. */
export async function planNudge(context: Context, job: Job): Promise<void> {
  const { records, business, now } = context;
  const { quoteNudgeDays: days, timezone } = business;
  const schedule = await scheduleOf(context, job, 'quote_nudge');
  const quotes = await records.find('quotes', 'jobId', [job.id]);
  const quote = lastSent(quotes);
  const won = quotes.some(one => one.status === 'accepted');
  if (!days || job.lost || won || quote?.status !== 'sent')
    return cancel(context, schedule);

  const day = addDays(dayOf(quote.sentAt, timezone), days);
  const timing = chasingTiming(day, now, timezone);
  if (schedule.tried.some(nudge => nudge.sendAt > quote.sentAt)) return;
  if (dayOf(timing.sendAt, timezone) > quote.validUntil)
    return cancel(context, schedule);
  records.remove('messages', stillQueued(schedule.tried));
  await arrange(context, schedule, { ...timing, aboutId: quote.id });
}

export async function planInvoiceReminder(
  context: Context,
  job: Job,
): Promise<void> {
  const { records, business, now } = context;
  const { invoiceReminderDays: days, timezone } = business;
  const schedule = await scheduleOf(context, job, 'invoice_reminder');
  const invoices = await records.find('invoices', 'jobId', [job.id]);
  const invoice = lastSent(invoices.filter(one => dueCents(one) > 0));
  if (!days || job.lost || !invoice) return cancel(context, schedule);

  const gone = schedule.tried.filter(one => one.aboutId === invoice.id);
  if (new Set(gone.map(one => one.groupId)).size >= MOST_INVOICE_REMINDERS)
    return;
  const lastHeard = gone
    .map(one => one.sentAt ?? one.sendAt)
    .reduce(later, invoice.sentAt);
  const day = addDays(later(invoice.dueDate, dayOf(lastHeard, timezone)), days);
  await arrange(context, schedule, {
    ...chasingTiming(day, now, timezone),
    aboutId: invoice.id,
  });
}

/** Starts and stops the chasing of each quote and invoice that changed. */
export async function planChasing(
  context: Context,
  changes: readonly Change[],
): Promise<void> {
  const { records, business } = context;
  const lostOrReopened = changesTo(changes, 'jobs')
    .filter(({ before, after }) => before && differIn(['lost'], before, after))
    .map(({ id }) => id);
  const jobsOf = (
    changed: Change<'quotes' | 'invoices' | 'messages'>[],
  ): Promise<Job[]> =>
    records.find('jobs', 'id', [
      ...lostOrReopened,
      ...changed.flatMap(({ after }) => (after?.sentAt && after.jobId) || []),
    ]);

  if (business.quoteNudgeDays) {
    const quotes = changesTo(changes, 'quotes').filter(({ before, after }) =>
      differIn(['status', 'sentAt', 'validUntil'], before, after),
    );
    for (const job of await jobsOf(quotes)) await planNudge(context, job);
  }
  if (business.invoiceReminderDays) {
    const invoices = changesTo(changes, 'invoices').filter(
      ({ before, after }) => differIn(['status', 'sentAt'], before, after),
    );
    // Each reminder that goes brings on the next.
    const reminders = changesTo(changes, 'messages').filter(
      ({ before, after }) =>
        after?.kind === 'invoice_reminder' &&
        differIn(['sentAt'], before, after),
    );
    for (const job of await jobsOf([...invoices, ...reminders]))
      await planInvoiceReminder(context, job);
  }
}
