import { expect, test } from 'vitest';
import { readDay } from './typedDays.ts';

test.each([
  '2027-03-10',
  '10/03/2027',
  '10.3.27',
  '10-Mar-2027',
  'Wed 10th of March, 2027',
  'MARCH 10 2027',
])('"%s" is 10 March in Australia', typed => {
  expect(readDay(typed, 'AU')).toBe('2027-03-10');
});

test('numbers are in the country’s order, and are not guessed at where it uses both', () => {
  expect(readDay('10/03/2027', 'US')).toBe('2027-10-03');
  expect(readDay('10/03/2027', 'CA')).toBeUndefined();
  expect(readDay('25/03/2027', 'CA')).toBe('2027-03-25');
});

test.each(['', 'March 2027', '10 March', '30/02/2027', '10 or 11 March 2027'])(
  '"%s" is no one day',
  typed => {
    expect(readDay(typed, 'AU')).toBeUndefined();
  },
);
