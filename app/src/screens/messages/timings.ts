import type { Business } from '@vanbook/core/records/business';
import type { TemplateKind } from '@vanbook/core/records/messages';
import {
  CHASING_TIME,
  MOST_INVOICE_REMINDERS,
} from '@vanbook/core/rules/messageTiming';
import { counted } from '../../components/ui';

interface Timing {
  setting:
    | 'reminderHoursBefore'
    | 'followUpHoursAfter'
    | 'quoteNudgeDays'
    | 'invoiceReminderDays';
  unit: 'hour' | 'day';
  /** Completes "24 hours …". */
  from: string;
  hint: string;
  /** Chasing is off until its switch is turned on, and then starts from the usual wait. */
  chasing?: { label: string; usual: number };
}

export const TIMINGS: Partial<Record<TemplateKind, Timing>> = {
  reminder: {
    setting: 'reminderHoursBefore',
    unit: 'hour',
    from: 'before the job starts',
    hint: 'Reminders that are already queued move to match.',
  },
  follow_up: {
    setting: 'followUpHoursAfter',
    unit: 'hour',
    from: 'after the job is completed',
    hint: 'Follow-ups that are already queued move to match.',
  },
  quote_nudge: {
    setting: 'quoteNudgeDays',
    unit: 'day',
    from: 'after a quote is sent',
    hint: `It goes once, at ${CHASING_TIME}, unless they have answered. Quotes that are already out get one too.`,
    chasing: { label: 'Nudge unanswered quotes', usual: 3 },
  },
  invoice_reminder: {
    setting: 'invoiceReminderDays',
    unit: 'day',
    from: 'after an invoice is due',
    hint: `It goes at ${CHASING_TIME}, up to ${MOST_INVOICE_REMINDERS} times this far apart, until they pay. Invoices that are already overdue get them too.`,
    chasing: { label: 'Remind about overdue invoices', usual: 7 },
  },
};

const OCCASIONS: Partial<Record<TemplateKind, string>> = {
  confirmation: 'When a job is confirmed',
  date_change: 'Offered when a confirmed job is moved',
  cancellation: 'Offered when a confirmed job is cancelled',
};

export const isOff = (business: Business, kind: TemplateKind): boolean => {
  const timing = TIMINGS[kind];
  return !!timing && business[timing.setting] === null;
};

/** "24 hours before the job starts". */
export function whenItGoes(business: Business, kind: TemplateKind): string {
  const timing = TIMINGS[kind];
  if (!timing) return OCCASIONS[kind] ?? `Goes with the ${kind}’s PDF and link`;
  const wait = business[timing.setting];
  return wait === null
    ? (timing.chasing?.label ?? '')
    : `${counted(wait, timing.unit)} ${timing.from}`;
}
