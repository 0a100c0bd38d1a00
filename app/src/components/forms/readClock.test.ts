import { expect, test } from 'vitest';
import { readClock } from './readClock';

test.each([
  ['9', '09:00'],
  ['14', '14:00'],
  ['930', '09:30'],
  ['0930', '09:30'],
  ['1745', '17:45'],
  ['9.30', '09:30'],
  ['9h30', '09:30'],
  [' 9:30pm ', '21:30'],
  ['2 P.M.', '14:00'],
  ['12am', '00:00'],
  ['12:15p', '12:15'],
])('reads %j as %s', (typed, clock) => {
  expect(readClock(typed)).toEqual({ value: clock });
});

test.each(['24', '9:60', '9:3', '13pm', '0am', 'soon', '12345'])(
  'says how to write a time, given %j',
  typed => {
    expect(readClock(typed).problem).toMatch(/Enter a time/);
  },
);
