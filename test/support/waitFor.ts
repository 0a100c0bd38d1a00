import { setTimeout as sleep } from 'node:timers/promises';

/** The first truthy answer of `look`. */
export async function waitFor<T>(
  what: string,
  look: () => T | Promise<T>,
  seconds = 20,
) {
  const deadline = performance.now() + seconds * 1000;
  for (;;) {
    const found = await look();
    if (found) return found;
    if (performance.now() > deadline)
      throw new Error(`Gave up waiting for ${what}.`);
    await sleep(10);
  }
}
