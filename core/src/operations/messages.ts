import { defineOperation, OFFICE } from '../engine/defineOperation.ts';
import { refuse } from '../engine/Refusal.ts';
import * as field from '../records/fields.ts';
import { messageSchema } from '../records/messages.ts';
import { LIMITS } from '../rules/limits.ts';
import { earlier } from '../rules/zones.ts';
import { requireCustomer } from './steps/customerSteps.ts';
import { addMessage } from './steps/messageSteps.ts';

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
