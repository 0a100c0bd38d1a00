import type { Message } from '@vanbook/core/records/messages';
import { formatMoment } from '@vanbook/core/rules/dayWords';
import { NO_CONTACT } from '@vanbook/core/rules/messageFacts';
import type { Tone } from '../../theme';
import type { IconName } from '../ui';

export const KIND_LABELS: Record<
  Exclude<Message['kind'], 'manual_log'>,
  string
> = {
  quote: 'Quote',
  invoice: 'Invoice',
  receipt: 'Receipt',
  confirmation: 'Confirmation',
  reminder: 'Reminder',
  follow_up: 'Follow-up',
  date_change: 'Change of date',
  cancellation: 'Cancellation',
  quote_nudge: 'Quote nudge',
  invoice_reminder: 'Overdue reminder',
  invitation: 'Invitation',
  crew_notice: 'Crew notice',
  test: 'Test message',
};

export const CHANNEL_WORDS: Record<
  Message['channel'],
  { label: string; icon: IconName }
> = {
  phone: { label: 'Call', icon: 'call-outline' },
  email: { label: 'Email', icon: 'mail-outline' },
  sms: { label: 'SMS', icon: 'chatbubble-outline' },
};

/** Failed for a reason that a retry might get past, as opposed to having nowhere to go. */
export const hasFailed = ({ status, error }: Message): boolean =>
  status === 'failed' && error !== NO_CONTACT;

export const titleOf = ({ kind, channel, direction }: Message): string =>
  kind === 'manual_log'
    ? `${CHANNEL_WORDS[channel].label} ${direction === 'in' ? 'from' : 'to'} customer`
    : KIND_LABELS[kind];

export function progressOf({ status, error, channel }: Message): {
  word: string;
  tone: Tone;
} {
  if (status === 'sent')
    return { word: channel === 'phone' ? 'logged' : 'sent', tone: 'success' };
  if (status === 'queued')
    return error
      ? { word: 'retrying', tone: 'warning' }
      : { word: 'queued', tone: 'info' };
  return error === NO_CONTACT
    ? { word: `failed: ${NO_CONTACT}`, tone: 'neutral' }
    : { word: 'failed', tone: 'danger' };
}

/** "Tomorrow, 10:00". */
export function timeOf(
  { sentAt, sendAt }: Message,
  today: string,
  zone: string,
): string {
  return formatMoment(sentAt ?? sendAt, today, zone);
}

/** Its first paragraph after any greeting, on one line. */
export function gistOf({ body }: Message): string {
  const [first = '', second = first] = body.slice(0, 400).split('\n\n');
  return (first.endsWith(',') ? second : first).replace(/\s+/g, ' ');
}
