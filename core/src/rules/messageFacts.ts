import type { Records } from '../engine/Records.ts';
import type { Invoice, Payment, Quote } from '../records/billing.ts';
import type { Business } from '../records/business.ts';
import type { Address, Customer } from '../records/customers.ts';
import type { Job } from '../records/jobs.ts';
import type { Message } from '../records/messages.ts';
import type { Member } from '../records/team.ts';
import { phoneKey } from './contacts.ts';
import { standingOf } from './invitations.ts';
import { dueCents } from './invoices.ts';
import { mainQuote, quoteStatusOn } from './quotes.ts';
import { hasReached } from './stages.ts';
import { dayOf } from './zones.ts';

/** The error of a message whose channel has no phone number or email address to go to. */
export const NO_CONTACT = 'no contact';

/** A message, with the records that it speaks of as they stand now. */
export interface MessageFacts {
  message: Message;
  business: Business;
  customer?: Customer;
  member?: Member;
  job?: Job;
  address?: Address;
  quote?: Quote;
  invoice?: Invoice;
  payment?: Payment;
}

async function moneyFacts(
  records: Records,
  { kind, aboutId, jobId }: Message,
): Promise<Pick<MessageFacts, 'quote' | 'invoice' | 'payment'>> {
  if (kind === 'quote' || kind === 'quote_nudge')
    return { quote: await records.get('quotes', aboutId) };
  if (kind === 'invoice' || kind === 'invoice_reminder')
    return { invoice: await records.get('invoices', aboutId) };
  if (kind === 'receipt')
    return { payment: await records.get('payments', aboutId) };
  if (!jobId || kind === 'crew_notice') return {};
  const invoices = await records.find('invoices', 'jobId', [jobId]);
  return {
    quote: mainQuote(await records.find('quotes', 'jobId', [jobId])),
    invoice: invoices.find(invoice => invoice.status !== 'void'),
  };
}

export async function factsOf(
  records: Records,
  business: Business,
  message: Message,
): Promise<MessageFacts> {
  const job = await records.get('jobs', message.jobId);
  return {
    message,
    business,
    job,
    customer: await records.get('customers', message.customerId),
    member: await records.get('members', message.memberId),
    address:
      job &&
      (await records.get('addresses', job.fromAddressId ?? job.toAddressId)),
    ...(await moneyFacts(records, message)),
  };
}

/** Empty when there is no contact for the message's channel. */
export function recipientOf({
  message,
  business,
  customer,
  member,
}: MessageFacts): string {
  if (message.kind === 'test') return message.recipient;
  const { email = '', phone = '' } = customer ?? member ?? {};
  return message.channel === 'email'
    ? email
    : (customer?.phoneKey ?? phoneKey(phone, business.country));
}

type Check = (facts: MessageFacts, now: string) => string | false;

const bookingGone: Check = ({ job }, now) =>
  !job?.start || job.lost || !hasReached(job, 'confirmed')
    ? 'The job is no longer booked.'
    : job.start < now && 'The job’s start time has passed.';

const OUT_OF_DATE: Partial<Record<Message['kind'], Check>> = {
  confirmation: bookingGone,
  reminder: bookingGone,
  date_change: bookingGone,
  cancellation: ({ job }) => !job?.lost && 'The job has been reopened.',
  follow_up: ({ job }) => !job?.completedAt && 'The job is not completed.',
  quote({ business, job, quote }, now) {
    if (!quote || quote.status === 'draft')
      return 'The quote has changed since. Send it again.';
    if (job?.lost) return 'The job has been lost or cancelled since.';
    return (
      quoteStatusOn(quote, dayOf(now, business.timezone)) === 'expired' &&
      'The quote has expired since. Extend it first.'
    );
  },
  invoice: ({ invoice }) =>
    (!invoice || invoice.status === 'void') && 'The invoice has been voided.',
  quote_nudge: ({ business, job, quote }, now) =>
    (!quote ||
      job?.lost ||
      quoteStatusOn(quote, dayOf(now, business.timezone)) !== 'sent') &&
    'The quote is no longer waiting for an answer.',
  invoice_reminder: ({ job, invoice }) =>
    (!invoice || job?.lost || !dueCents(invoice)) &&
    'The invoice no longer needs chasing.',
  invitation: ({ member }, now) =>
    (!member || ['expired', 'inactive'].includes(standingOf(member, now))) &&
    'The invitation has lapsed. Send it again from Team.',
  crew_notice: ({ member }) =>
    !member?.active && 'They are no longer on the team.',
};

/** Why the message should not go any more, if it should not. */
export const whyOutOfDate = (
  facts: MessageFacts,
  now: string,
): string | undefined =>
  OUT_OF_DATE[facts.message.kind]?.(facts, now) || undefined;
