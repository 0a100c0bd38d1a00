import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  billableHours,
  formatDuration,
  minutesWorked,
  missesTheWork,
  overnightFrom,
  resumesTomorrow,
} from './hours.ts';
import { addMinutes } from './zones.ts';

const at = minute => addMinutes('2027-03-08T00:00:00Z', minute);

test('time worked is the minutes from Start to Complete that no break covers', () => {
  const pause = fc.tuple(
    fc.integer({ min: -60, max: 400 }),
    fc.option(fc.integer({ min: 1, max: 120 })),
  );
  fc.assert(
    fc.property(
      fc.nat(360),
      fc.array(pause, { maxLength: 5 }),
      (length, pauses) => {
        const worked = Array.from({ length }, (_, minute) => minute).filter(
          minute =>
            !pauses.some(
              ([start, lasts]) =>
                minute >= start && minute < start + (lasts ?? Infinity),
            ),
        );
        const breaks = pauses.map(([start, lasts]) => ({
          start: at(start),
          end: lasts && at(start + lasts),
        }));
        expect(
          minutesWorked(
            { startedAt: at(0), completedAt: at(length) },
            breaks,
            at(999),
          ),
        ).toBe(worked.length);
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

test('a job under way counts up to now, and one not started counts nothing', () => {
  expect(
    minutesWorked({ startedAt: at(0), completedAt: null }, [], at(75)),
  ).toBe(75);
  expect(
    minutesWorked({ startedAt: null, completedAt: null }, [], at(75)),
  ).toBe(0);
});

test.each([
  [310, 0, 15, '5.25'],
  [300, 0, 15, '5'],
  [301, 0, 30, '5.5'],
  [40, 120, 15, '2'],
  [310, 0, 1, '5.167'],
])(
  '%i minutes, with a minimum of %i in steps of %i, bill as %s hours',
  (minutes, minimumMinutes, roundingMinutes, hours) => {
    expect(billableHours(minutes, { minimumMinutes, roundingMinutes })).toBe(
      hours,
    );
  },
);

test('durations leave out what is zero', () => {
  expect([0, 45, 120, 310].map(formatDuration)).toEqual([
    '0 min',
    '45 min',
    '2 h',
    '5 h 10 min',
  ]);
});

test('a three-day move has run overnight until each of its nights is a break', () => {
  const hour = count => at(count * 60);
  const job = { startedAt: hour(8), completedAt: hour(63) };
  const nights = [
    { start: hour(17), end: hour(32) },
    { start: hour(41), end: hour(56) },
  ];
  expect(overnightFrom(job, [], hour(99))).toBe(hour(8));
  expect(overnightFrom(job, nights.slice(0, 1), hour(99))).toBe(hour(32));
  expect(overnightFrom(job, nights, hour(99))).toBeUndefined();
});

test.each([
  [-30, -10, true],
  [-30, 10, false],
  [50, null, false],
  [70, 80, true],
])(
  'a break from minute %i to %s of an hour’s job misses the work: %s',
  (start, end, misses) => {
    const job = { startedAt: at(0), completedAt: at(60) };
    expect(
      missesTheWork({ start: at(start), end: end && at(end) }, job, at(999)),
    ).toBe(misses);
  },
);

test('the crew come back to a two-day job after its first day, and never to a night shift', () => {
  const job = (from, to) => ({
    start: at(from * 60),
    end: at(to * 60),
    ongoing: false,
  });
  expect(resumesTomorrow(job(8, 38), '2027-03-08', 'UTC')).toBe(true);
  expect(resumesTomorrow(job(8, 38), '2027-03-09', 'UTC')).toBe(false);
  expect(resumesTomorrow(job(22, 26), '2027-03-08', 'UTC')).toBe(false);
});
