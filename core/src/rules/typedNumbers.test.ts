import fc from 'fast-check';
import { expect, test } from 'vitest';
import { LIMITS } from './limits.ts';
import { formatMoney, plainAmount } from './money.ts';
import { readAmount, readDecimal } from './typedNumbers.ts';

test.each([
  '1250.5',
  '1250,50',
  ' $1,250.50 ',
  'A$1250.50',
  'aud 1 250,5',
  '1.250,50',
  '1’250.50',
  '1\u202f250,50 $',
  '+01250.500',
])('"%s" is 1,250.50', typed => {
  expect(readAmount(typed, 'AUD')).toEqual({ value: 125_050 });
});

test.each(['-20', '−20', '(20)', '-$20.00', '$-20', '($20)'])(
  '"%s" is 20.00 off',
  typed => {
    expect(readAmount(typed, 'AUD')).toEqual({ value: -2000 });
  },
);

test.each([
  ['1,250', 'AUD', 125_000],
  ['.5', 'AUD', 50],
  ['-0', 'AUD', 0],
  ['₹12,34,567', 'INR', 123_456_700],
  ['¥1,250', 'JPY', 1250],
  ['1.250', 'KWD', 1250],
])('"%s" in %s is %i minor units', (typed, currency, value) => {
  expect(readAmount(typed, currency)).toEqual({ value });
});

test.each([
  ['1.250', 'AUD', /could mean 1250 or 1.25/],
  ['1.2345', 'AUD', /at most 2 decimals/],
  ['12.5', 'JPY', /whole number/],
  ['99999999999', 'AUD', /too large/],
  ...['', '$', 'ten', '1e3', '1.2.3', '10-20'].map(typed => [
    typed,
    'AUD',
    /Enter a number/,
  ]),
])('"%s" in %s is turned down with its cause', (typed, currency, problem) => {
  expect(readAmount(typed, currency).problem).toMatch(problem);
});

test('every amount that the app writes reads back', () => {
  const currencies = fc.constantFrom(
    'AUD',
    'EUR',
    'GBP',
    'JPY',
    'KWD',
    'CHF',
    'ZAR',
    'BRL',
    'SEK',
    'PEN',
    'AED',
  );
  fc.assert(
    fc.property(
      fc.integer({ min: -LIMITS.cents, max: LIMITS.cents }),
      fc.nat(11),
      currencies,
      (large, shift, currency) => {
        const cents = Math.trunc(large / 10 ** shift) + 0;
        expect(readAmount(formatMoney(cents, currency), currency)).toEqual({
          value: cents,
        });
        expect(readAmount(plainAmount(cents, currency), currency)).toEqual({
          value: cents,
        });
      },
    ),
    { seed: 1, numRuns: 1000 },
  );
});

test.each([
  ['2,5', '2.5'],
  ['10 %', '10'],
  ['9.975', '9.975'],
  ['02.50', '2.5'],
  ['0,125', '0.125'],
  ['1 000', '1000'],
])('the quantity "%s" is %s', (typed, value) => {
  expect(readDecimal(typed)).toEqual({ value });
});

test('a quantity that could be thousands or decimals is asked about', () => {
  expect(readDecimal('1,250').problem).toMatch(/could mean 1250 or 1.25/);
});
