import {
  Injectable,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from '@nestjs/common';
import { logFailure } from '../config/log.ts';
import { RateLimits } from '../http/RateLimits.ts';
import { SignInCodes } from './SignInCodes.ts';

/** Strangers can make codes and counts, so lapsed ones must not pile up. */
@Injectable()
export class Sweeper implements OnApplicationBootstrap, OnModuleDestroy {
  private timer?: NodeJS.Timeout;

  constructor(
    private readonly codes: SignInCodes,
    private readonly limits: RateLimits,
  ) {}

  onApplicationBootstrap(): void {
    this.timer = setInterval(() => void this.sweep(), 60 * 60_000).unref();
  }

  onModuleDestroy(): void {
    clearInterval(this.timer);
  }

  async sweep(): Promise<void> {
    try {
      await this.codes.dropLapsed();
      await this.limits.dropLapsed();
    } catch (error) {
      logFailure('Clearing lapsed sign-in codes', error);
    }
  }
}
