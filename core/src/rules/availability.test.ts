import { expect, test } from 'vitest';
import { busySpan, FOR_EVER, needsCover } from './availability.ts';
import { instantAt } from './zones.ts';

const ZONE = 'Australia/Sydney';
const at = clock => instantAt('2027-03-08', clock, ZONE);
const job = (fields = {}) => ({
  start: at('09:00'),
  end: at('17:00'),
  ongoing: false,
  lost: false,
  completedAt: null,
  ...fields,
});

test.each([
  ['its end', {}, at('17:00')],
  ['midnight, if it has no end', { end: null }, '2027-03-08T13:00:00.000Z'],
  ['further notice, if it is ongoing', { end: null, ongoing: true }, FOR_EVER],
  [
    'its completion, if that was early',
    { completedAt: at('12:00') },
    at('12:00'),
  ],
  ['its end, if it ran over', { completedAt: at('19:00') }, at('17:00')],
])('a job holds its crew until %s', (_name, fields, end) => {
  expect(busySpan(job(fields), ZONE)).toEqual({ start: at('09:00'), end });
});

test.each([
  ['has no date', { start: null, end: null }],
  ['is lost', { lost: true }],
  ['was completed before its start', { completedAt: at('08:00') }],
])('a job that %s holds nobody', (_name, fields) => {
  expect(busySpan(job(fields), ZONE)).toBeUndefined();
});

test('a job needs cover only while it is unfinished and time off overlaps it', () => {
  const afternoon = [{ start: at('16:00'), end: at('20:00') }];
  expect(needsCover(job(), afternoon, ZONE)).toBe(true);
  expect(needsCover(job({ end: at('16:00') }), afternoon, ZONE)).toBe(false);
  expect(needsCover(job({ completedAt: at('17:00') }), afternoon, ZONE)).toBe(
    false,
  );
  expect(needsCover(job({ lost: true }), afternoon, ZONE)).toBe(false);
});
