import { Injectable } from '@nestjs/common';
import { addMinutes } from '@vanbook/core/rules/zones';
import { Clock } from '../config/Clock.ts';
import { TooFast } from '../http/TooFast.ts';

const CALLS_PER_MINUTE = 30_000;

/** Stops a runaway device. Each instance counts in memory, so that an ordinary call costs no write. */
@Injectable()
export class CallCounter {
  private readonly counts = new Map<string, number>();
  private minute = '';

  constructor(private readonly clock: Clock) {}

  count(sessionId: string): void {
    const now = this.clock.now();
    const minute = `${now.slice(0, 16)}:00.000Z`;
    if (minute !== this.minute) this.counts.clear();
    this.minute = minute;
    const count = (this.counts.get(sessionId) ?? 0) + 1;
    if (count > CALLS_PER_MINUTE)
      throw new TooFast('requests', now, addMinutes(minute, 1));
    this.counts.set(sessionId, count);
  }
}
