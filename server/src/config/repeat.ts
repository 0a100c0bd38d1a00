import { setTimeout as sleep } from 'node:timers/promises';
import { logFailure } from './log.ts';

export interface Repeating {
  /** Cuts short the pause before the next run. */
  wake(): void;
  /** Resolves once the run in progress has finished. */
  stop(): Promise<void>;
}

/** Runs a task after each pause, never two at once. A run that fails is logged, and the next goes ahead. */
export function repeat(
  name: string,
  pauseMs: number,
  task: () => Promise<void>,
): Repeating {
  let pause = new AbortController();
  let stopped = false;
  const running = (async () => {
    while (!stopped) {
      await sleep(pauseMs, undefined, { signal: pause.signal }).catch(() => {});
      pause = new AbortController();
      if (!stopped) await task().catch(error => logFailure(name, error));
    }
  })();
  return {
    wake: () => pause.abort(),
    stop() {
      stopped = true;
      pause.abort();
      return running;
    },
  };
}
