import { z } from 'zod';
import { defineOperation, OFFICE, OWNER } from '../engine/defineOperation.ts';
import { deriveId } from '../engine/deriveId.ts';
import { refuse } from '../engine/Refusal.ts';
import * as field from '../records/fields.ts';
import {
  CHANNELS,
  messageSchema,
  templateSchema,
} from '../records/messages.ts';
import { untoldChange } from '../rules/bookingNews.ts';
import { readPhone } from '../rules/contacts.ts';
import { LIMITS } from '../rules/limits.ts';
import { factsOf, recipientOf, whyOutOfDate } from '../rules/messageFacts.ts';
import { exampleText } from '../rules/messageText.ts';
import { optionalChannelsOf, wordingFor } from '../rules/templates.ts';
import {
  dayOf,
  earlier,
  formatInstant,
  later,
  startOfDay,
} from '../rules/zones.ts';
import { requireCustomer } from './steps/customerSteps.ts';
import { addMessage, requireWording } from './steps/messageSteps.ts';

/** A call or a reply, written down by hand. Nothing is sent. */
export const logMessage = defineOperation({
  type: 'message.log',
  args: messageSchema
    .pick({ jobId: true, channel: true, direction: true, sendAt: true })
    .partial()
    .extend({
      id: field.id,
      customerId: field.id,
      body: field.text(LIMITS.textLength).min(1),
    }),
  roles: OFFICE,
  async apply(context, args) {
    const { records, at, now } = context;
    const {
      id,
      body,
      jobId = null,
      channel = 'phone',
      direction = 'in',
    } = args;
    const customer = await requireCustomer(context, args.customerId);
    if (
      jobId &&
      (await records.require('jobs', jobId)).customerId !== customer.id
    ) {
      throw refuse(
        'wrong_job',
        'That job belongs to another customer.',
        'jobId',
      );
    }
    if (await records.get('messages', id))
      throw refuse('already_exists', 'This has already been logged.');
    const sentAt = earlier(args.sendAt ?? at, now);
    addMessage(context, {
      id,
      kind: 'manual_log',
      customerId: customer.id,
      jobId,
      channel,
      direction,
      body,
      status: 'sent',
      sendAt: sentAt,
      sentAt,
      dueAt: null,
    });
  },
});

/** Tells the customer that their job has been moved or cancelled. With nothing to tell it does nothing, so asking twice sends once. */
export const tellCustomer = defineOperation({
  type: 'job.tellCustomer',
  args: z.object({
    id: field.id,
    /** They have been told by phone, so the call is logged and nothing is sent. */
    byPhone: z.boolean().optional(),
    /** The start that staff meant to give them, or null for a cancellation. */
    start: field.instant.nullable().optional(),
  }),
  roles: OFFICE,
  async apply(context, { id, byPhone, start }) {
    const { records, business, now } = context;
    const { timezone } = business;
    const job = await records.require('jobs', id);
    const messages = await records.find('messages', 'jobId', [id]);
    const midnight = startOfDay(dayOf(now, timezone), timezone);
    const change = untoldChange(job, messages, midnight);
    if (!change) return;
    const booked = job.lost ? null : job.start;
    if (start !== undefined && start !== booked) {
      throw refuse(
        'changed_again',
        'The job has changed again since, and the customer has not been told.',
      );
    }
    const { kind, expected } = change;
    // It takes the place of an earlier try, which might otherwise go as well.
    records.remove(
      'messages',
      messages.filter(one => one.kind === kind && one.status !== 'sent'),
    );
    const about = {
      kind,
      jobId: id,
      customerId: job.customerId,
      jobStart: booked ?? expected,
    };
    if (byPhone) {
      addMessage(context, {
        ...about,
        channel: 'phone',
        body: booked
          ? `Told that the job is now on ${formatInstant(booked, timezone)}.`
          : 'Told that the job is cancelled.',
        status: 'sent',
        sentAt: now,
        dueAt: null,
      });
      return;
    }
    const templates = await records.all('templates');
    for (const channel of CHANNELS)
      if (wordingFor(templates, kind, channel).enabled)
        addMessage(context, { ...about, channel });
  },
});

const wording = templateSchema.pick({ kind: true, channel: true, body: true });

/** There is one row for each kind and channel, which keeps the id that it was first given. */
export const saveTemplate = defineOperation({
  type: 'template.save',
  args: wording.extend({
    id: field.id.optional(),
    enabled: z.boolean().optional(),
  }),
  roles: OWNER,
  async apply({ records, business }, { id, enabled, ...template }) {
    requireWording(template);
    const { kind, channel } = template;
    if (enabled === false && !optionalChannelsOf(kind).includes(channel)) {
      throw refuse(
        'always_on',
        'This email goes only when someone sends it, so it cannot be switched off.',
        'enabled',
      );
    }
    const before = (await records.all('templates')).find(
      one => one.kind === kind && one.channel === channel,
    );
    if (before) {
      records.update('templates', before, { ...template, enabled });
      return;
    }
    await records.insert('templates', {
      ...template,
      id: id ?? deriveId('template', business.id, kind, channel),
      businessId: business.id,
      enabled: enabled ?? true,
    });
  },
});

/** Sends wording that need not be saved yet, filled in for a made-up customer. */
export const sendTestMessage = defineOperation({
  type: 'message.sendTest',
  args: wording.extend({ to: field.text(254) }),
  roles: OWNER,
  async apply(context, { to, kind, channel, body }) {
    const { business, actor, now } = context;
    requireWording({ kind, channel, body });
    const recipient =
      channel === 'sms'
        ? readPhone(to, business.country)?.number
        : field.email.safeParse(to).data;
    if (!recipient) {
      const contact = channel === 'sms' ? 'mobile number' : 'email address';
      throw refuse(
        'no_contact',
        `Enter the ${contact} to send the test to.`,
        'to',
      );
    }
    const text = exampleText(business, kind, body, now);
    const { id } = addMessage(context, {
      kind: 'test',
      channel,
      memberId: actor.id,
      recipient,
      subject: `Test: ${text.subject}`,
      body: text.body,
    });
    return { messageId: id };
  },
});

/** Asking twice sends it once. */
export const retryMessage = defineOperation({
  type: 'message.retry',
  args: z.object({ id: field.id }),
  roles: OFFICE,
  async apply({ records, business, now }, { id }) {
    const message = await records.require('messages', id);
    if (message.status !== 'failed') return;
    const facts = await factsOf(records, business, message);
    const reason = whyOutOfDate(facts, now);
    if (reason) throw refuse('out_of_date', reason);
    if (!recipientOf(facts)) {
      const contact = message.channel === 'sms' ? 'a phone number' : 'an email';
      throw refuse('no_contact', `Add ${contact} first.`);
    }
    records.update('messages', message, {
      status: 'queued',
      dueAt: later(now, message.sendAt),
      // It stays a message that has been tried, with its backoff begun again.
      attempts: Math.min(message.attempts, 1),
      error: null,
    });
  },
});

/** Cancels a queued message, or dismisses a failed one. */
export const cancelMessage = defineOperation({
  type: 'message.cancel',
  args: z.object({ id: field.id }),
  roles: OFFICE,
  async apply({ records }, { id }) {
    const message = await records.require('messages', id);
    if (message.status === 'sent')
      throw refuse('already_sent', 'This message has already gone.');
    records.remove('messages', [message]);
  },
});

/** The queue runs it once the mail server or gateway has taken the message. */
export const markMessageSent = defineOperation({
  type: 'message.markSent',
  args: z.object({ id: field.id }),
  roles: OFFICE,
  internal: true,
  async apply({ records, now }, { id }) {
    records.update('messages', await records.require('messages', id), {
      status: 'sent',
      sentAt: now,
      dueAt: null,
      error: null,
    });
  },
});
