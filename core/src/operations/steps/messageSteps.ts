import type { Context } from '../../engine/defineOperation.ts';
import { deriveId } from '../../engine/deriveId.ts';
import { refuse } from '../../engine/Refusal.ts';
import type { Job } from '../../records/jobs.ts';
import type { Message, Template } from '../../records/messages.ts';
import { channelsOf, placeholderProblem } from '../../rules/templates.ts';

/** An email that is due at once, unless `fields` say otherwise. */
export function addMessage(
  { records, business, actor, operationId, now }: Context,
  fields: Pick<Message, 'kind'> & Partial<Message>,
): Message {
  const {
    kind,
    channel = 'email',
    jobId = null,
    memberId = null,
    aboutId = null,
  } = fields;
  const groupId = deriveId(
    operationId,
    kind,
    jobId ?? '',
    memberId ?? '',
    aboutId ?? '',
  );
  return records.put('messages', undefined, {
    id: deriveId(groupId, channel),
    businessId: business.id,
    groupId,
    customerId: null,
    memberId,
    jobId,
    aboutId,
    authorId: actor.id,
    channel,
    direction: 'out',
    status: 'queued',
    recipient: '',
    subject: '',
    body: '',
    jobStart: null,
    sendAt: now,
    dueAt: now,
    sentAt: null,
    attempts: 0,
    providerId: null,
    error: null,
    ...fields,
  });
}

export async function emailCustomer(
  context: Context,
  job: Job,
  kind: 'quote' | 'invoice' | 'receipt',
  aboutId: string,
): Promise<void> {
  const customer = await context.records.require('customers', job.customerId);
  if (!customer.email) throw refuse('no_email', 'Add an email first.');
  // Sending again takes the place of a failed try, which someone might otherwise retry as well.
  const earlier = await context.records.find('messages', 'jobId', [job.id]);
  context.records.remove(
    'messages',
    earlier.filter(
      one =>
        one.status === 'failed' && one.kind === kind && one.aboutId === aboutId,
    ),
  );
  addMessage(context, {
    kind,
    aboutId,
    jobId: job.id,
    customerId: customer.id,
  });
}

export function requireWording({
  kind,
  channel,
  body,
}: Pick<Template, 'kind' | 'channel' | 'body'>): void {
  const problem = placeholderProblem(body);
  if (problem) throw refuse('unknown_placeholder', problem, 'body');
  if (!channelsOf(kind).includes(channel))
    throw refuse('email_only', 'This message goes by email only.', 'channel');
}
