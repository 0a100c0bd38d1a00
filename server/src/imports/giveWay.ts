import { performance } from 'node:perf_hooks';
import { setTimeout as sleep } from 'node:timers/promises';

/** So that an import still ends on a server that is never idle. */
const LONGEST_MS = 250;

/** Waits until the server has had nothing to do. Another call takes several turns, and would wait for a chunk at each. */
export async function giveWay(): Promise<void> {
  const start = performance.eventLoopUtilization();
  for (;;) {
    await sleep(2);
    const { idle, active } = performance.eventLoopUtilization(start);
    if (idle >= 1 || active >= LONGEST_MS) return;
  }
}
