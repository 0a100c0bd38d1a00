import { createHmac, randomInt } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { Refusal } from '@vanbook/core/engine/Refusal';
import { addMinutes } from '@vanbook/core/rules/zones';
import { LessThanOrEqual, MoreThan, type EntityManager } from 'typeorm';
import { Clock } from '../config/Clock.ts';
import { Settings } from '../config/Settings.ts';
import { Database } from '../database/Database.ts';
import { RateLimits, type RateLimit } from '../http/RateLimits.ts';
import {
  SignInCodeEntity,
  type SignInCode,
} from '../database/entities/auth.ts';

export const CODE_MINUTES = 10;
const TRIES = 5;

// A sign-in that succeeds is taken back from each count, so a busy office never meets these.
const CODES_PER_EMAIL: RateLimit = {
  what: 'codes for this email address',
  count: 20,
  minutes: 60,
};
const CODES_PER_NETWORK: RateLimit = {
  what: 'codes asked for',
  count: 60,
  minutes: 10,
};
const GUESSES_PER_EMAIL: RateLimit = {
  what: 'wrong codes for this email address',
  count: 30,
  minutes: 24 * 60,
};
const GUESSES_PER_NETWORK: RateLimit = {
  what: 'wrong codes',
  count: 100,
  minutes: 10,
};

const badCode = (code: string, message: string): Refusal =>
  new Refusal(401, { code, message, field: 'code' });

@Injectable()
export class SignInCodes {
  private readonly secret: Buffer;

  constructor(
    private readonly database: Database,
    private readonly limits: RateLimits,
    private readonly clock: Clock,
    settings: Settings,
  ) {
    this.secret = settings.keyFor('sign-in codes');
  }

  issue(email: string, network: string): Promise<string> {
    return this.database.transaction(async manager => {
      await this.limits.spendIn(manager, CODES_PER_NETWORK, network);
      await this.limits.spendIn(manager, CODES_PER_EMAIL, email);
      return this.store(manager, email, 'person');
    });
  }

  /** Also lets in someone whom a stranger's guesses have locked out. */
  issueForOperator(email: string): Promise<string> {
    return this.database.transaction(async manager => {
      await this.limits.clearIn(manager, GUESSES_PER_EMAIL, email);
      return this.store(manager, email, 'operator');
    });
  }

  /** Uses the code up, or throws a 401. */
  async redeem(email: string, typed: string, network: string): Promise<void> {
    const codeHash = this.hash(
      email,
      typed.normalize('NFKC').replace(/\D/g, ''),
    );
    const live = {
      email,
      expiresAt: MoreThan(this.clock.now()),
      triesLeft: MoreThan(0),
    };
    const right = await this.database.transaction(async manager => {
      await this.limits.spendIn(manager, GUESSES_PER_NETWORK, network);
      // This row's lock also makes guesses at one address take turns.
      await this.limits.spendIn(manager, GUESSES_PER_EMAIL, email);
      const codes = await manager.findBy(SignInCodeEntity, live);
      if (!codes.length)
        throw badCode(
          'code_expired',
          'That code no longer works. Ask for a new one.',
        );
      if (!codes.some(code => code.codeHash === codeHash)) {
        await manager.decrement(SignInCodeEntity, live, 'triesLeft', 1);
        return false;
      }
      await this.limits.refundIn(manager, GUESSES_PER_NETWORK, network);
      await this.limits.clearIn(manager, GUESSES_PER_EMAIL, email);
      await this.limits.refundIn(manager, CODES_PER_NETWORK, network);
      await this.limits.clearIn(manager, CODES_PER_EMAIL, email);
      await manager.delete(SignInCodeEntity, { email });
      return true;
    });
    if (!right)
      throw badCode(
        'wrong_code',
        'That code is not right. Check the latest one and try again.',
      );
  }

  async dropLapsed(): Promise<void> {
    await this.database.transaction(manager =>
      manager.delete(SignInCodeEntity, {
        expiresAt: LessThanOrEqual(this.clock.now()),
      }),
    );
  }

  private async store(
    manager: EntityManager,
    email: string,
    askedBy: SignInCode['askedBy'],
  ): Promise<string> {
    const code = String(randomInt(1_000_000)).padStart(6, '0');
    await manager.upsert(
      SignInCodeEntity,
      {
        email,
        askedBy,
        codeHash: this.hash(email, code),
        expiresAt: addMinutes(this.clock.now(), CODE_MINUTES),
        triesLeft: TRIES,
      },
      ['email', 'askedBy'],
    );
    return code;
  }

  /** Keyed, since a million plain hashes could be tried in a moment. */
  private hash(email: string, code: string): string {
    return createHmac('sha256', this.secret)
      .update(`${email}\n${code}`)
      .digest('base64url');
  }
}
