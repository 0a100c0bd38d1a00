import { expect, test } from 'vitest';
import { DEFAULT_WORDING } from './defaultWording.ts';
import { smsLength } from './sms.ts';

test.each([
  ['a', 160, 1],
  ['a', 161, 2],
  ['é', 306, 2],
  ['é', 307, 3],
  ['€', 80, 1],
  ['€', 81, 2],
  ['ë', 70, 1],
  ['ë', 135, 3],
  ['🚚', 36, 2],
])('"%s" %i times is %i texts', (letter, count, parts) => {
  expect(smsLength(letter.repeat(count)).parts).toBe(parts);
});

test('the default texts stay within the SMS alphabet', () => {
  for (const { sms = '' } of Object.values(DEFAULT_WORDING))
    expect(smsLength(sms).unusual).toEqual([]);
});
