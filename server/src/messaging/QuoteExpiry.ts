import {
  Injectable,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from '@nestjs/common';
import { getOrMake } from '@vanbook/core/engine/source';
import { dayOf } from '@vanbook/core/rules/zones';
import { Clock } from '../config/Clock.ts';
import { repeat, type Repeating } from '../config/repeat.ts';
import { Database } from '../database/Database.ts';
import { OperationRunner } from '../sync/OperationRunner.ts';
import { THE_SERVER } from './Claims.ts';

const PAUSE_MS = 2000;

interface Candidate {
  businessId: string;
  id: string;
  validUntil: string;
  timezone: string;
}

/** Marks a sent quote expired when its last valid day ends in its business's zone. */
@Injectable()
export class QuoteExpiry implements OnApplicationBootstrap, OnModuleDestroy {
  private polling?: Repeating;

  constructor(
    private readonly database: Database,
    private readonly runner: OperationRunner,
    private readonly clock: Clock,
  ) {}

  onApplicationBootstrap(): void {
    this.polling = repeat('Expiring quotes', PAUSE_MS, () => this.expire());
  }

  async onModuleDestroy(): Promise<void> {
    await this.polling?.stop();
  }

  private async expire(): Promise<void> {
    const now = this.clock.now();
    // Today in UTC is already yesterday in the zones furthest east.
    const candidates = await this.database.query<Candidate>(
      `SELECT q."businessId", q."id", q."validUntil", b."timezone"
       FROM "quotes" q JOIN "businesses" b ON b."businessId" = q."businessId"
       WHERE q."status" = 'sent' AND q."validUntil" <= ?`,
      [dayOf(now, 'UTC')],
    );
    const lapsed = new Map<string, string[]>();
    for (const { businessId, id, validUntil, timezone } of candidates) {
      if (validUntil < dayOf(now, timezone))
        getOrMake(lapsed, businessId, (): string[] => []).push(id);
    }
    for (const [businessId, ids] of lapsed) {
      await this.runner.within(businessId, THE_SERVER, async run => {
        for (const id of ids) await run('quote.expire', { id });
      });
    }
  }
}
