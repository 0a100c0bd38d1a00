import { expect } from 'vitest';

/** `expect.poll`, with as much patience as the browser's own steps have. */
export const eventually = <T>(read: () => Promise<T>) =>
  expect.poll(read, { timeout: 20_000 });
