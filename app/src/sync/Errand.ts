const FIRST_DELAY_MS = 400;
const LONGEST_DELAY_MS = 15_000;

/** Doubles with each failure. The jitter keeps an office's devices from all returning at the same moment. */
export const backoffMs = (failures: number): number =>
  Math.min(LONGEST_DELAY_MS, FIRST_DELAY_MS * 2 ** failures) *
  (0.5 + Math.random() / 2);

/** Work that runs one at a time. Asking during a run gives one more run after it, shared by all who asked. */
export class Errand {
  running = false;
  private readonly work: () => Promise<void>;
  private last: Promise<void> = Promise.resolve();
  private next?: Promise<void>;

  constructor(work: () => Promise<void>) {
    this.work = work;
  }

  run(): Promise<void> {
    if (!this.next) {
      this.next = this.last.then(() => {
        this.next = undefined;
        this.running = true;
        return this.work().finally(() => (this.running = false));
      });
      this.last = this.next.catch(() => {});
    }
    return this.next;
  }

  idle(): Promise<void> {
    return this.last;
  }
}
