import { expect, test } from 'vitest';
import { giveWay } from './giveWay.ts';

test('other work goes first, but not for ever', async () => {
  let turns = 0;
  let busy = setImmediate(function work() {
    turns++;
    Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 50);
    busy = setImmediate(work);
  });
  await giveWay();
  clearImmediate(busy);
  expect(turns).toBeGreaterThan(0);
  expect(turns).toBeLessThan(10);
});
