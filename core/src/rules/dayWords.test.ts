import { expect, test } from 'vitest';
import { formatMoment, formatTimeOff, relativeDay } from './dayWords.ts';
import { endingAt, instantAt } from './zones.ts';

const ZONE = 'Australia/Sydney';

test.each([
  ['2027-03-08', '2 days ago'],
  ['2027-03-09', 'yesterday'],
  ['2027-03-10', 'today'],
  ['2027-03-11', 'tomorrow'],
  ['2027-03-13', 'in 3 days'],
])('on 10 March, %s is %s', (day, words) => {
  expect(relativeDay(day, '2027-03-10')).toBe(words);
});

test.each([
  ['00:00', '2027-03-10', null, 'Wed 10 Mar 2027'],
  ['00:00', '2027-03-12', '00:00', 'Wed 10 Mar – Fri 12 Mar 2027'],
  ['13:00', '2027-03-10', null, 'Wed 10 Mar 2027, from 13:00'],
  ['09:00', '2027-03-10', '11:30', 'Wed 10 Mar 2027, 09:00–11:30'],
])(
  'time off from %s on 10 March to %s at %s reads "%s"',
  (from, lastDay, until, words) => {
    const start = instantAt('2027-03-10', from, ZONE);
    const end = endingAt(lastDay, until, ZONE);
    expect(formatTimeOff({ start, end }, ZONE)).toBe(words);
  },
);

test.each([
  ['2027-03-09', 'Yesterday, 08:00'],
  ['2027-02-26', 'Fri 26 Feb, 08:00'],
  ['2026-12-31', 'Thu 31 Dec 2026, 08:00'],
])('eight in the morning on %s reads "%s"', (day, words) => {
  expect(formatMoment(instantAt(day, '08:00', ZONE), '2027-03-10', ZONE)).toBe(
    words,
  );
});
