import { Injectable } from '@nestjs/common';
import { Refusal } from '@vanbook/core/engine/Refusal';
import type { Message } from '@vanbook/core/records/messages';
import {
  factsOf,
  NO_CONTACT,
  recipientOf,
  whyOutOfDate,
} from '@vanbook/core/rules/messageFacts';
import { textOf } from '@vanbook/core/rules/messageText';
import { Clock } from '../config/Clock.ts';
import { logFailure } from '../config/log.ts';
import { repeat } from '../config/repeat.ts';
import { Ledger } from '../sync/Ledger.ts';
import {
  CLAIM_SECONDS,
  Claims,
  HANDED_OVER,
  type MessageKey,
} from './Claims.ts';
import { MessageMail } from './MessageMail.ts';
import { SmsGateway } from './SmsGateway.ts';
import { mayHaveGone, Undelivered } from './Undelivered.ts';

function asUndelivered(error: unknown): Undelivered {
  if (error instanceof Undelivered) return error;
  if (error instanceof Refusal)
    return new Undelivered('permanent', error.message);
  logFailure('Preparing a message', error);
  return new Undelivered(
    'passing',
    'The server could not prepare this message.',
  );
}

/** Takes one message from its claim to the record of how it went. */
@Injectable()
export class MessageSender {
  /** What went but could not be recorded, as on a full disk. The next try only records it. */
  private readonly unrecorded = new Map<string, Message>();

  constructor(
    private readonly claims: Claims,
    private readonly mail: MessageMail,
    private readonly gateway: SmsGateway,
    private readonly ledger: Ledger,
    private readonly clock: Clock,
  ) {}

  async deliver(key: MessageKey): Promise<void> {
    const claimed = await this.claims.claim(key);
    if (!claimed) return;
    // Crew have the email, and the owner has no switch with which to stop this failing every time.
    if (
      claimed.kind === 'crew_notice' &&
      claimed.channel === 'sms' &&
      !this.gateway.isSetUp
    )
      return this.claims.drop(claimed);

    const name = key.businessId + key.id;
    const renewal = repeat('Renewing a claim', (CLAIM_SECONDS * 1000) / 4, () =>
      this.claims.renew(claimed),
    );
    const result =
      this.unrecorded.get(name) ??
      (await this.send(claimed).catch(asUndelivered));
    await renewal.stop();
    if (result instanceof Undelivered) return this.claims.fail(claimed, result);
    this.unrecorded.set(name, result);
    await this.claims.succeed(result);
    this.unrecorded.delete(name);
  }

  /** Text and contact details are read now, not when it was queued. */
  private async send(claimed: Message): Promise<Message> {
    // An email goes again, since its Message-ID lets a mailbox drop the copy. A text has nothing of the kind.
    if (claimed.providerId === HANDED_OVER)
      throw mayHaveGone('The server stopped while it was sending this.');
    const { facts, templates } = await this.ledger.read(
      claimed.businessId,
      async records => ({
        facts: await factsOf(
          records,
          await records.require('businesses', claimed.businessId),
          claimed,
        ),
        templates: await records.all('templates'),
      }),
    );
    const message = {
      ...claimed,
      ...textOf(facts, templates),
      recipient: recipientOf(facts),
    };
    const obstacle = message.recipient
      ? whyOutOfDate(facts, this.clock.now())
      : NO_CONTACT;
    if (obstacle) throw new Undelivered('permanent', obstacle);
    if (message.channel === 'email')
      return {
        ...message,
        providerId: await this.mail.send(facts.business, message),
      };
    await this.claims.handOver(claimed);
    await this.gateway.send(message.recipient, message.body);
    return message;
  }
}
