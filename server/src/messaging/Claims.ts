import { Injectable } from '@nestjs/common';
import type { Channel, Message } from '@vanbook/core/records/messages';
import { retryTime } from '@vanbook/core/rules/messageTiming';
import { addMinutes } from '@vanbook/core/rules/zones';
import { Clock } from '../config/Clock.ts';
import { Database } from '../database/Database.ts';
import { Ledger } from '../sync/Ledger.ts';
import { OperationRunner } from '../sync/OperationRunner.ts';
import type { Undelivered } from './Undelivered.ts';

export const CLAIM_SECONDS = 20;
export const THE_SERVER = { name: 'Vanbook' };

/** A text's `providerId` from just before the gateway is called until its answer has been recorded. */
export const HANDED_OVER = 'awaiting the gateway';

export type MessageKey = Pick<Message, 'businessId' | 'id'>;

/**
 * An instance claims a message by moving its `dueAt` ahead, and renews that while it sends. A business's writes run one
 * at a time, so only one claim succeeds; and if the instance is killed, the message simply falls due again.
 */
@Injectable()
export class Claims {
  constructor(
    private readonly database: Database,
    private readonly ledger: Ledger,
    private readonly runner: OperationRunner,
    private readonly clock: Clock,
  ) {}

  due(channel: Channel, limit: number): Promise<MessageKey[]> {
    return this.database.query(
      'SELECT "businessId", "id" FROM "messages" WHERE "dueAt" <= ? AND "channel" = ? ORDER BY "dueAt" LIMIT ?',
      [this.clock.now(), channel, limit],
    );
  }

  /** Nothing, if it was claimed, moved or cancelled meanwhile. */
  claim({ businessId, id }: MessageKey): Promise<Message | undefined> {
    return this.ledger.write(businessId, async records => {
      const message = await records.get('messages', id);
      if (!message?.dueAt || message.dueAt > this.clock.now()) return undefined;
      return records.update('messages', message, {
        dueAt: this.claimEnd(),
        attempts: message.attempts + 1,
      });
    });
  }

  renew(claimed: Message): Promise<void> {
    return this.change(claimed, { dueAt: this.claimEnd() });
  }

  handOver(claimed: Message): Promise<void> {
    return this.change(claimed, { providerId: HANDED_OVER });
  }

  fail(
    claimed: Message,
    { nature, message: error }: Undelivered,
  ): Promise<void> {
    const dueAt =
      (nature === 'passing' && retryTime(claimed.attempts, this.clock.now())) ||
      null;
    return this.change(claimed, {
      status: dueAt ? 'queued' : 'failed',
      dueAt,
      error,
      providerId: null,
    });
  }

  drop({ businessId, id }: Message): Promise<void> {
    return this.ledger.write(businessId, async records =>
      records.remove('messages', await records.find('messages', 'id', [id])),
    );
  }

  /** `sent` has the recipient and text that really went. */
  succeed(sent: Message): Promise<void> {
    return this.runner.within(
      sent.businessId,
      THE_SERVER,
      async (run, records) => {
        const { id, recipient, subject, body, jobStart, providerId } = sent;
        const stored = await records.get('messages', id);
        if (stored)
          records.update('messages', stored, {
            recipient,
            subject,
            body,
            jobStart,
            providerId,
          });
        else {
          // It was cancelled too late to stop it, so it belongs in the log all the same.
          if (
            sent.customerId &&
            !(await records.get('customers', sent.customerId))
          )
            return;
          const job = await records.get('jobs', sent.jobId);
          records.put('messages', undefined, {
            ...sent,
            jobId: job?.id ?? null,
          });
        }
        await run('message.markSent', { id });
      },
    );
  }

  private claimEnd(): string {
    return addMinutes(this.clock.now(), CLAIM_SECONDS / 60);
  }

  private change(
    { businessId, id, attempts }: Message,
    fields: Partial<Message>,
  ): Promise<void> {
    return this.ledger.write(businessId, async records => {
      const message = await records.get('messages', id);
      if (message?.status === 'queued' && message.attempts === attempts)
        records.update('messages', message, fields);
    });
  }
}
