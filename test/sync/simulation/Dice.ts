import { deriveId } from '@vanbook/core/engine/deriveId';

/** Thrown when a device holds nothing that a step could act on. */
export class NothingToPick extends Error {}

/** The choices of one step, all from its seed. They depend on what a device holds, so they cannot be drawn ahead. */
export class Dice {
  private state: number;

  constructor(seed: number) {
    this.state = seed;
  }

  /** From 0 up to, but not including, `limit`. */
  below(limit: number) {
    this.state = (this.state * 48_271) % 2_147_483_647;
    return this.state % limit;
  }

  oneIn(times: number) {
    return this.below(times) === 0;
  }

  /** Usually one that `fits`, and now and then any, as a person might. */
  pick<T>(choices: readonly T[], fits: (choice: T) => unknown = () => true): T {
    const fitting = choices.filter(fits);
    const from = fitting.length && !this.oneIn(12) ? fitting : choices;
    if (!from.length) throw new NothingToPick();
    return from[this.below(from.length)];
  }

  id() {
    return deriveId('simulation', this.below(2 ** 31));
  }

  word() {
    return `${this.pick(['Piano', 'Zoë', '王芳', "O'Neil", '"Boxes"', '100%', '🚚'])} ${this.below(1000)}`;
  }
}
