import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  formatConversion,
  formatPeriod,
  longerPeriods,
  slicesOf,
} from './reports.ts';
import { addDays } from './zones.ts';

const NONE = { accepted: 0, sent: 0, draft: 0, declined: 0, expired: 0 };

test('conversion is a dash until a quote is sent', () => {
  expect(formatConversion(NONE)).toBe('—');
  expect(formatConversion({ ...NONE, sent: 1 })).toBe('0%');
  expect(formatConversion({ ...NONE, accepted: 2, expired: 1 })).toBe('67%');
});

test('the slices of a period hold each of its days once', () => {
  fc.assert(
    fc.property(
      fc.nat(800),
      fc.oneof(fc.nat(70), fc.nat(4000)),
      (offset, length) => {
        const first = addDays('2027-01-01', offset);
        const last = addDays(first, length);
        const slices = slicesOf({ first, last });
        expect([...slices.map(slice => slice.first), addDays(last, 1)]).toEqual(
          [first, ...slices.map(slice => addDays(slice.last, 1))],
        );
        expect(slices.length).toBeLessThanOrEqual(13);
      },
    ),
    { seed: 1 },
  );
});

test('in February the last quarter is in the year before', () => {
  expect(longerPeriods('2027-02-28')['Last quarter']).toEqual({
    first: '2026-10-01',
    last: '2026-12-31',
  });
});

test.each([
  ['2027-03-08', '2027-03-08', '8 Mar 2027'],
  ['2027-03-08', '2027-03-14', '8–14 Mar 2027'],
  ['2027-01-29', '2027-02-02', '29 Jan – 2 Feb 2027'],
  ['2026-12-28', '2027-01-03', '28 Dec 2026 – 3 Jan 2027'],
])('%s to %s reads %s', (first, last, words) => {
  expect(formatPeriod({ first, last })).toBe(words);
});
