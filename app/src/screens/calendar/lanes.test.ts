import fc from 'fast-check';
import { expect, test } from 'vitest';
import { inLanes } from './lanes';

test('jobs that follow one another keep the whole width', () => {
  expect(
    inLanes([
      { from: 12, to: 17 },
      { from: 8, to: 12 },
    ]),
  ).toEqual([
    { from: 8, to: 12, lane: 0, lanes: 1 },
    { from: 12, to: 17, lane: 0, lanes: 1 },
  ]);
});

test('no job is dropped or drawn over another', () => {
  const stretch = fc
    .tuple(fc.nat(20), fc.nat(8))
    .map(([from, length]) => ({ from, to: from + length + 1 }));
  fc.assert(
    fc.property(fc.array(stretch), stretches => {
      const placed = inLanes(stretches);
      expect(placed).toHaveLength(stretches.length);
      for (const a of placed) {
        expect(a.lane).toBeLessThan(a.lanes);
        const beside = placed.filter(
          b => b !== a && a.from < b.to && b.from < a.to,
        );
        expect(
          beside.filter(b => b.lane === a.lane || b.lanes !== a.lanes),
        ).toEqual([]);
      }
    }),
    { seed: 1 },
  );
});
