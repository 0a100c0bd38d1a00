import {
  Injectable,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from '@nestjs/common';
import { repeat, type Repeating } from '../config/repeat.ts';
import { RateLimits } from '../http/RateLimits.ts';
import { SignInCodes } from './SignInCodes.ts';

/** Strangers can make codes and counts, so lapsed ones must not pile up. */
@Injectable()
export class Sweeper implements OnApplicationBootstrap, OnModuleDestroy {
  private hourly?: Repeating;

  constructor(
    private readonly codes: SignInCodes,
    private readonly limits: RateLimits,
  ) {}

  onApplicationBootstrap(): void {
    this.hourly = repeat('Clearing lapsed sign-in codes', 60 * 60_000, () =>
      this.sweep(),
    );
  }

  async onModuleDestroy(): Promise<void> {
    await this.hourly?.stop();
  }

  async sweep(): Promise<void> {
    await this.codes.dropLapsed();
    await this.limits.dropLapsed();
  }
}
