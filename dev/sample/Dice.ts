import { v4 } from 'uuid';

/** Chance that repeats for the same seed. */
export class Dice {
  private state: number;

  constructor(private readonly seed: number) {
    this.state = 1 + ((seed * 1_000_003) % 2_147_483_646);
  }

  /** From 0 up to 1, by Park and Miller's generator. */
  fraction(): number {
    this.state = (this.state * 48_271) % 2_147_483_647;
    return this.state / 2_147_483_647;
  }

  between(least: number, most: number): number {
    return least + Math.floor(this.fraction() * (most - least + 1));
  }

  chance(likelihood: number): boolean {
    return this.fraction() < likelihood;
  }

  pick<T>(choices: readonly T[]): T {
    return choices[this.between(0, choices.length - 1)] as T;
  }

  id(): string {
    const random = Buffer.allocUnsafe(16);
    for (const offset of [0, 4, 8])
      random.writeUInt32BE(this.between(0, 0xffffffff), offset);
    random.writeUInt32BE(this.seed, 12);
    return v4({ random });
  }
}
