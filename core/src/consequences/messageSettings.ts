import { changesTo, differIn, type Change } from '../engine/changes.ts';
import type { Context } from '../engine/defineOperation.ts';
import type { Business } from '../records/business.ts';
import type { Job } from '../records/jobs.ts';
import type { Message, TemplateKind } from '../records/messages.ts';
import { FOR_EVER } from '../rules/availability.ts';
import { UNPAID_STATUSES } from '../rules/invoices.ts';
import { NO_CONTACT } from '../rules/messageFacts.ts';
import { planFollowUp, planReminder } from './bookingMessages.ts';
import { planInvoiceReminder, planNudge } from './chasing.ts';

interface Timed {
  kind: TemplateKind;
  setting: keyof Business;
  plan(context: Context, job: Job): Promise<void>;
  /** The jobs that may want one, when the kind or one of its channels is switched on. */
  candidates?(context: Context): Promise<string[]>;
}

const TIMED: Timed[] = [
  {
    kind: 'reminder',
    setting: 'reminderHoursBefore',
    plan: planReminder,
    candidates: async ({ records, now }) =>
      (await records.jobsAround({ start: now, end: FOR_EVER }))
        .filter(job => job.stage === 'confirmed')
        .map(job => job.id),
  },
  { kind: 'follow_up', setting: 'followUpHoursAfter', plan: planFollowUp },
  {
    kind: 'quote_nudge',
    setting: 'quoteNudgeDays',
    plan: planNudge,
    candidates: async ({ records }) =>
      (await records.find('quotes', 'status', ['sent'])).map(
        quote => quote.jobId,
      ),
  },
  {
    kind: 'invoice_reminder',
    setting: 'invoiceReminderDays',
    plan: planInvoiceReminder,
    candidates: async ({ records }) =>
      (await records.find('invoices', 'status', UNPAID_STATUSES)).map(
        invoice => invoice.jobId,
      ),
  },
];

/** What is queued, and what would be if the customer had the contact. */
async function upcoming(
  { records, now }: Context,
  kind: TemplateKind,
): Promise<Message[]> {
  const unsent = await records.find('messages', 'status', ['queued', 'failed']);
  return unsent.filter(
    message =>
      message.kind === kind &&
      (message.status === 'queued' ||
        (message.error === NO_CONTACT && message.sendAt > now)),
  );
}

/** Makes a change of timing or of channel count for the jobs that are already under way. */
export async function applyMessageSettings(
  context: Context,
  changes: readonly Change[],
): Promise<void> {
  const { records } = context;
  const [profile] = changesTo(changes, 'businesses');
  const switchedOn = new Set<TemplateKind>();
  for (const { before, after } of changesTo(changes, 'templates')) {
    if (!after || after.enabled === (before?.enabled ?? true)) continue;
    if (after.enabled) switchedOn.add(after.kind);
    else {
      const messages = await upcoming(context, after.kind);
      records.remove(
        'messages',
        messages.filter(message => message.channel === after.channel),
      );
    }
  }

  for (const { kind, setting, plan, candidates } of TIMED) {
    const retimed = differIn([setting], profile?.before, profile?.after);
    if (retimed && profile?.before?.[setting] === null) switchedOn.add(kind);
    if (!retimed && !switchedOn.has(kind)) continue;
    const ids = [
      ...(await upcoming(context, kind)).flatMap(
        ({ jobId, attempts }) => (!attempts && jobId) || [],
      ),
      ...(switchedOn.has(kind) && candidates ? await candidates(context) : []),
    ];
    // One read here saves one for each job.
    await records.find('messages', 'jobId', ids);
    for (const job of await records.find('jobs', 'id', ids))
      await plan(context, job);
  }
}
