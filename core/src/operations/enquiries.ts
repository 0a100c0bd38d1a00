import { z } from 'zod';
import {
  defineOperation,
  OFFICE,
  type Context,
} from '../engine/defineOperation.ts';
import { deriveId } from '../engine/deriveId.ts';
import { refuse } from '../engine/Refusal.ts';
import { enquirySchema } from '../records/enquiries.ts';
import * as field from '../records/fields.ts';
import { addressKey, formatAddress } from '../rules/contacts.ts';
import { enquiryNote, senderOf, usualTitle } from '../rules/enquiries.ts';
import { LIMITS } from '../rules/limits.ts';
import { findCustomer } from '../rules/matching.ts';
import { shorten } from '../rules/shorten.ts';
import { readDay } from '../rules/typedDays.ts';
import { dayOf, instantAt } from '../rules/zones.ts';
import { createCustomer, saveAddress } from './customers.ts';
import { createJob } from './jobs.ts';
import { addNote } from './notes.ts';
import { addMessage } from './steps/messageSteps.ts';

const USUAL_START = '09:00';
const TITLE_LENGTH = 100;
const NO_WAY_TO_REPLY = {
  web: 'Give an email address or a phone number, so that we can reply.',
  email: 'This email has no sender to reply to, and gives no phone number.',
};

function startOf({ business, now }: Context, typed: string): string | null {
  const day = field.day.safeParse(readDay(typed, business.country)).data;
  return day && day >= dayOf(now, business.timezone)
    ? instantAt(day, USUAL_START, business.timezone)
    : null;
}

/** Only a new customer gains an address: a stranger can add nothing to a known one's record. */
async function addressIdOf(
  context: Context,
  customerId: string,
  isNew: boolean,
  typed: string,
): Promise<string | null> {
  if (!typed) return null;
  const theirs = await context.records.find('addresses', 'customerId', [
    customerId,
  ]);
  const known = theirs.find(
    address => addressKey(formatAddress(address)) === addressKey(typed),
  );
  if (known || !isNew) return known?.id ?? null;
  const id = deriveId(customerId, 'address', theirs.length);
  await saveAddress.apply(context, {
    id,
    customerId,
    line: shorten(typed, LIMITS.nameLength),
  });
  return id;
}

/** Makes the job with this id, unless it has been made already. */
export const receiveEnquiry = defineOperation({
  type: 'enquiry.receive',
  args: enquirySchema.extend({
    id: field.id,
    source: z.enum(['web', 'email']),
  }),
  roles: OFFICE,
  internal: true,
  async apply(context, { id, source, ...enquiry }) {
    const { records, business } = context;
    const sender = senderOf(enquiry);
    if (!sender.email && !sender.phone)
      throw refuse('no_contact', NO_WAY_TO_REPLY[source], 'email');
    if (await records.get('jobs', id)) return;

    const known = await findCustomer(records, sender, business.country);
    const customerId = known?.id ?? deriveId(context.operationId, 'customer');
    if (!known)
      await createCustomer.apply(context, { ...sender, id: customerId });
    await createJob.apply(context, {
      id,
      customerId,
      source,
      title:
        shorten(enquiry.subject, TITLE_LENGTH) || usualTitle(context.business),
      start: startOf(context, enquiry.date),
      fromAddressId: await addressIdOf(
        context,
        customerId,
        !known,
        enquiry.from,
      ),
      toAddressId: await addressIdOf(context, customerId, !known, enquiry.to),
    });
    const body = enquiryNote(
      enquiry,
      await records.require('customers', customerId),
      business.country,
    );
    if (body)
      await addNote.apply(context, {
        id: deriveId(id, 'note'),
        jobId: id,
        body,
      });
  },
});

/** Logs an email on the job of the thread that it belongs to, or on a new enquiry. */
export const receiveEmail = defineOperation({
  type: 'enquiry.receiveEmail',
  args: enquirySchema.extend({
    /** Of its row in the log. */
    id: field.id,
    /** The ids that the emails which it answers would have there, nearest first. */
    thread: z.array(field.id),
    byStaff: z.boolean(),
  }),
  roles: OFFICE,
  internal: true,
  async apply(context, { id, thread, byStaff, ...enquiry }) {
    const { records, now } = context;
    if (await records.get('messages', id)) return;
    const earlier = await records.find('messages', 'id', thread);
    // An answer to an invitation or a crew notice concerns no customer.
    if (earlier.some(message => message.memberId)) return;
    const answered = thread
      .map(one => earlier.find(message => message.id === one)?.jobId)
      .find(Boolean);
    const jobId = answered ?? deriveId(id, 'job');
    if (!answered)
      await receiveEnquiry.apply(context, {
        ...enquiry,
        id: jobId,
        source: 'email',
      });
    addMessage(context, {
      id,
      kind: 'manual_log',
      customerId: (await records.require('jobs', jobId)).customerId,
      jobId,
      direction: answered && byStaff ? 'out' : 'in',
      recipient: answered && byStaff ? '' : senderOf(enquiry).email,
      subject: shorten(enquiry.subject, LIMITS.nameLength),
      body: enquiry.message,
      status: 'sent',
      sentAt: now,
      dueAt: null,
    });
  },
});
