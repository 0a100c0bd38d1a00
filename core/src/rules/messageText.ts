import type { Business } from '../records/business.ts';
import {
  TEMPLATE_KINDS,
  type Message,
  type Template,
  type TemplateKind,
} from '../records/messages.ts';
import type { Member } from '../records/team.ts';
import { isBookingNews } from './bookingNews.ts';
import { formatAddress } from './contacts.ts';
import { minorDigits } from './currencies.ts';
import { DEFAULT_WORDING } from './defaultWording.ts';
import { INVITATION_DAYS } from './invitations.ts';
import { dueCents } from './invoices.ts';
import type { MessageFacts } from './messageFacts.ts';
import { formatMoney } from './money.ts';
import { fillTemplate, wordingFor, type Fillings } from './templates.ts';
import { addDays, dayOf, formatInstant, instantAt } from './zones.ts';

type MessageText = Pick<Message, 'subject' | 'body'> &
  Partial<Pick<Message, 'jobStart'>>;

const whenFillings = (
  start: string | null | undefined,
  zone: string,
): Pick<Fillings, 'date' | 'time'> =>
  start
    ? {
        date: formatInstant(start, zone, 'dddd D MMMM YYYY'),
        time: formatInstant(start, zone, 'HH:mm'),
      }
    : { date: 'a date to be agreed', time: 'a time to be agreed' };

function totalCentsOf({
  message,
  quote,
  invoice,
  payment,
}: MessageFacts): number {
  if (payment) return payment.amountCents;
  if (invoice && message.kind === 'invoice_reminder') return dueCents(invoice);
  return (invoice ?? quote)?.totalCents ?? 0;
}

/** A cancellation names the date that the customer knows, which a move may since have changed. */
const startOf = ({ message, job }: MessageFacts): string | null =>
  message.kind === 'cancellation' ? message.jobStart : (job?.start ?? null);

function fillingsOf(facts: MessageFacts): Fillings {
  const { business, customer, address, quote, invoice } = facts;
  return {
    ...whenFillings(startOf(facts), business.timezone),
    customer: customer?.name ?? '',
    business: business.name,
    address: formatAddress(address) || 'your address',
    total: formatMoney(totalCentsOf(facts), business.currency),
    number: (invoice ?? quote)?.number ?? '',
  };
}

const fill = (
  kind: TemplateKind,
  body: string,
  fillings: Fillings,
): MessageText => ({
  subject: fillTemplate(DEFAULT_WORDING[kind].subject, fillings),
  body: fillTemplate(body, fillings),
});

/** How a template reads for a made-up customer: for its preview and its test. */
export function exampleText(
  business: Business,
  kind: TemplateKind,
  body: string,
  now: string,
): MessageText {
  const { timezone, currency } = business;
  const nextWeek = addDays(dayOf(now, timezone), 7);
  return fill(kind, body, {
    ...whenFillings(instantAt(nextWeek, '08:00', timezone), timezone),
    customer: 'Alex Morgan',
    business: business.name,
    address: '12 Station Road',
    total: formatMoney(1250 * 10 ** minorDigits(currency), currency),
    number: kind.startsWith('quote') ? 'Q-0042' : 'INV-0042',
  });
}

const invitationText = (business: Business, member: Member): MessageText => ({
  subject: `Join ${business.name} on Vanbook`,
  body: [
    `Hello ${member.name},`,
    `${business.name} has invited you to Vanbook, where the team keeps its jobs and schedule.`,
    `To join, sign in with ${member.email} within ${INVITATION_DAYS} days. There is no password: a code is emailed to you.`,
  ].join('\n\n'),
});

/** A crew notice and a test keep the words that they were queued with. */
export function textOf(
  facts: MessageFacts,
  templates: readonly Template[],
): MessageText {
  const { message, business, member } = facts;
  if (message.kind === 'invitation' && member)
    return invitationText(business, member);
  const kind = TEMPLATE_KINDS.find(one => one === message.kind);
  if (!kind || message.channel === 'phone')
    return { subject: message.subject, body: message.body };
  const { body } = wordingFor(templates, kind, message.channel);
  return {
    ...fill(kind, body, fillingsOf(facts)),
    jobStart: isBookingNews(message) ? startOf(facts) : null,
  };
}
