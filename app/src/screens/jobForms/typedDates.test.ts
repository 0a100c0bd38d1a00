import { expect, test } from 'vitest';
import { readTypedDates, typedDatesOf } from './typedDates';

const ZONE = 'Australia/Sydney';

test.each([
  ['no date', null, null, false],
  ['no end', '2027-03-09T21:00:00.000Z', null, false],
  [
    'an end at midnight',
    '2027-03-10T07:00:00.000Z',
    '2027-03-10T13:00:00.000Z',
    false,
  ],
  ['a night', '2027-03-10T11:00:00.000Z', '2027-03-10T15:00:00.000Z', false],
  [
    'days over a clock change',
    '2027-10-01T22:00:00.000Z',
    '2027-10-04T06:00:00.000Z',
    false,
  ],
  ['ongoing', '2027-03-09T21:00:00.000Z', null, true],
])('%s comes back from the form unchanged', (_name, start, end, ongoing) => {
  const dates = { start, end, ongoing };
  expect(readTypedDates(typedDatesOf(dates, ZONE), ZONE)).toEqual(dates);
});

test('an end before the start is not taken for the next morning', () => {
  const typed = {
    day: '2027-03-10',
    startTime: '08:00',
    endTime: '02:00',
    length: 'one',
    lastDay: null,
  };
  expect(() => readTypedDates(typed, ZONE)).toThrow(/overnight/);
});
