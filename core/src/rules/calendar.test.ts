import { expect, test } from 'vitest';
import {
  daysCovered,
  formatJobDates,
  monthOf,
  overlaps,
  spanOfPeriod,
  weekOf,
} from './calendar.ts';
import { instantAt } from './zones.ts';

const ZONE = 'Australia/Sydney';
const at = time =>
  time && instantAt(`2027-${time.slice(0, 5)}`, time.slice(6), ZONE);
const dates = (start, end = null, ongoing = false) => ({
  start: at(start),
  end: at(end),
  ongoing,
});

test.each([
  [
    'from Monday to Wednesday',
    dates('03-08 09:00', '03-10 15:00'),
    '03-08',
    '03-10',
  ],
  [
    'that runs overnight',
    dates('03-08 22:00', '03-09 02:00'),
    '03-08',
    '03-09',
  ],
  [
    'that ends at midnight',
    dates('03-08 18:00', '03-09 00:00'),
    '03-08',
    '03-08',
  ],
  ['with no end', dates('03-08 00:00'), '03-08', '03-08'],
  ['that is ongoing', dates('02-01 09:00', null, true), '02-01', '05-30'],
  [
    'that is ongoing from far ahead',
    dates('09-01 09:00', null, true),
    '09-01',
    '09-01',
  ],
])('the days of a job %s', (_name, job, first, last) => {
  expect(daysCovered(job, ZONE, '2027-03-01')).toEqual({
    first: `2027-${first}`,
    last: `2027-${last}`,
  });
});

test('a job with no date covers no day', () => {
  expect(daysCovered(dates(null), ZONE, '2027-03-01')).toBeUndefined();
});

test('a job across the end of a month is in both weeks and both months', () => {
  const job = dates('01-29 09:00', '02-02 12:00');
  const periods = [
    weekOf('2027-01-31'),
    weekOf('2027-02-01'),
    monthOf('2027-01-05'),
    monthOf('2027-02-28'),
    weekOf('2027-02-08'),
  ];
  expect(
    periods.map(period => overlaps(job, spanOfPeriod(period, ZONE))),
  ).toEqual([true, true, true, true, false]);
});

test('weeks run from Monday, and February knows leap years', () => {
  expect(weekOf('2027-01-03')).toEqual({
    first: '2026-12-28',
    last: '2027-01-03',
  });
  expect(monthOf('2028-02-10')).toEqual({
    first: '2028-02-01',
    last: '2028-02-29',
  });
});

test.each([
  ['Wed 10 Mar 2027, 08:00–14:00', dates('03-10 08:00', '03-10 14:00')],
  [
    'Wed 10 Mar 2027, 22:00 – Thu 11 Mar 2027, 02:00',
    dates('03-10 22:00', '03-11 02:00'),
  ],
  ['Ongoing from Wed 10 Mar 2027, 08:00', dates('03-10 08:00', null, true)],
])('dates read "%s"', (text, job) => {
  expect(formatJobDates(job, ZONE)).toBe(text);
});
