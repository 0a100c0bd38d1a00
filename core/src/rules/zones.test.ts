import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  addMinutes,
  clockOf,
  dayOf,
  endOfDay,
  formatInstant,
  instantAt,
  minutesBetween,
  moveByDays,
  startOfDay,
} from './zones.ts';

const SYDNEY = 'Australia/Sydney';

test.each([
  SYDNEY,
  'Australia/Lord_Howe',
  'Europe/London',
  'America/Los_Angeles',
  'America/Santiago',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
])('days and clock times in %s agree with Intl', timeZone => {
  const intl = new Intl.DateTimeFormat('sv', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  fc.assert(
    fc.property(
      fc.date({
        min: new Date('2015-01-01'),
        max: new Date('2024-12-31'),
        noInvalidDate: true,
      }),
      date => {
        const instant = date.toISOString();
        const [day, clock] = [
          dayOf(instant, timeZone),
          clockOf(instant, timeZone),
        ];
        expect(`${day} ${clock}`).toBe(intl.format(date));
        expect(intl.format(new Date(instantAt(day, clock, timeZone)))).toBe(
          intl.format(date),
        );
        expect(
          startOfDay(day, timeZone) <= instant &&
            instant < endOfDay(day, timeZone),
        ).toBe(true);
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});

test('24 hours before the morning on which clocks go forward is an hour earlier by the clock', () => {
  const start = instantAt('2027-10-03', '10:00', SYDNEY);
  expect(start).toBe('2027-10-02T23:00:00.000Z');
  expect(formatInstant(addMinutes(start, -24 * 60), SYDNEY)).toBe(
    'Sat 2 Oct 2027, 09:00',
  );
});

test('a skipped time moves forward, and a repeated one is the earlier', () => {
  expect(clockOf(instantAt('2027-10-03', '02:30', SYDNEY), SYDNEY)).toBe(
    '03:30',
  );
  expect(instantAt('2027-04-04', '02:30', SYDNEY)).toBe(
    '2027-04-03T15:30:00.000Z',
  );
});

test.each([
  ['2027-10-03', SYDNEY, 23],
  ['2027-04-04', SYDNEY, 25],
  ['2027-10-03', 'Australia/Lord_Howe', 23.5],
  ['2024-09-08', 'America/Santiago', 23],
])('%s in %s lasts %d hours', (day, zone, hours) => {
  expect(minutesBetween(startOfDay(day, zone), endOfDay(day, zone))).toBe(
    hours * 60,
  );
  expect(dayOf(startOfDay(day, zone), zone)).toBe(day);
});

test('moving by days keeps the clock time across a clock change', () => {
  expect(
    formatInstant(
      moveByDays(instantAt('2027-10-01', '08:00', SYDNEY), 3, SYDNEY),
      SYDNEY,
    ),
  ).toBe('Mon 4 Oct 2027, 08:00');
});
