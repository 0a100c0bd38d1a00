import { createHmac } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { addMinutes } from '@vanbook/core/rules/zones';
import { LessThanOrEqual, MoreThan, type EntityManager } from 'typeorm';
import { Clock } from '../config/Clock.ts';
import { Settings } from '../config/Settings.ts';
import { Database } from '../database/Database.ts';
import { RateCountEntity, type RateCount } from '../database/entities/auth.ts';
import { TooFast } from './TooFast.ts';

export interface RateLimit {
  /** Names the limit, and completes "Too many …". */
  what: string;
  count: number;
  minutes: number;
}

/** Counts in the database, so that a limit holds across instances and restarts. */
@Injectable()
export class RateLimits {
  private readonly secret: Buffer;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    settings: Settings,
  ) {
    this.secret = settings.keyFor('rate limits');
  }

  /** Counts one use by the subject, or throws a 429. */
  spend(limit: RateLimit, subject: string): Promise<void> {
    return this.database.transaction(manager =>
      this.spendIn(manager, limit, subject),
    );
  }

  /** A 429 rolls the transaction back, so a flood writes nothing to disk. */
  async spendIn(
    manager: EntityManager,
    limit: RateLimit,
    subject: string,
  ): Promise<void> {
    const now = this.clock.now();
    const resetsAt = addMinutes(now, limit.minutes);
    const [spent] = await manager.sql<[RateCount]>`
      INSERT INTO "rateCounts" ("id", "count", "resetsAt")
      VALUES (${this.idOf(limit, subject)}, 1, ${resetsAt})
      ON CONFLICT ("id") DO UPDATE SET
        "count" = CASE WHEN "rateCounts"."resetsAt" > ${now} THEN "rateCounts"."count" + 1 ELSE 1 END,
        "resetsAt" = CASE WHEN "rateCounts"."resetsAt" > ${now} THEN "rateCounts"."resetsAt" ELSE ${resetsAt} END
      RETURNING *`;
    if (spent.count > limit.count)
      throw new TooFast(limit.what, now, spent.resetsAt);
  }

  /** Takes back one use that turned out to be honest. */
  async refundIn(
    manager: EntityManager,
    limit: RateLimit,
    subject: string,
  ): Promise<void> {
    await manager.decrement(
      RateCountEntity,
      { id: this.idOf(limit, subject), count: MoreThan(0) },
      'count',
      1,
    );
  }

  async clearIn(
    manager: EntityManager,
    limit: RateLimit,
    subject: string,
  ): Promise<void> {
    await manager.delete(RateCountEntity, { id: this.idOf(limit, subject) });
  }

  async dropLapsed(): Promise<void> {
    await this.database.transaction(manager =>
      manager.delete(RateCountEntity, {
        resetsAt: LessThanOrEqual(this.clock.now()),
      }),
    );
  }

  private idOf({ what, minutes }: RateLimit, subject: string): string {
    return createHmac('sha256', this.secret)
      .update(`${what}\n${minutes}\n${subject}`)
      .digest('base64url');
  }
}
