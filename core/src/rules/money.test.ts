import Decimal from 'decimal.js';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatMoney, lineTotal, plainAmount, totalsOf } from './money.ts';

const line = (qty, unitPriceCents, taxable = true) => ({
  qty,
  unitPriceCents,
  taxable,
});

test('totals agree with an arbitrary-precision library', () => {
  const Exact = Decimal.clone({
    precision: 60,
    rounding: Decimal.ROUND_HALF_UP,
  });
  const thousandths = (min, max) =>
    fc.integer({ min, max }).map(n => new Exact(n).div(1000).toFixed());
  const anyLine = fc.record({
    qty: fc.oneof(
      thousandths(-9_999_999, 9_999_999),
      fc.constantFrom('0.5', '-0.5', '2.05', '1.005'),
    ),
    unitPriceCents: fc.integer({ min: -999_999_999, max: 999_999_999 }),
    taxable: fc.boolean(),
  });
  const sumOf = lines =>
    Exact.sum(
      0,
      ...lines.map(one => new Exact(one.qty).times(one.unitPriceCents).round()),
    );

  fc.assert(
    fc.property(fc.array(anyLine), thousandths(0, 100_000), (lines, rate) => {
      const subtotal = sumOf(lines);
      const tax = sumOf(lines.filter(one => one.taxable))
        .times(rate)
        .div(100)
        .round();
      expect(Object.values(totalsOf(lines, rate)).map(String)).toEqual(
        [subtotal, tax, subtotal.plus(tax)].map(String),
      );
    }),
    { seed: 1, numRuns: 3000 },
  );
});

test.each([
  ['2.05', 12_950, 26_548],
  ['1.005', 100, 101],
  ['0.5', 1, 1],
  ['0.5', -1, -1],
  ['-0.5', 5, -3],
  ['0.499', -1, 0],
])('%s × %i cents is %i', (qty, cents, total) => {
  expect(lineTotal(line(qty, cents))).toBe(total);
});

test('only taxable lines are taxed', () => {
  expect(totalsOf([line('2', 15_000), line('1', 5000, false)], '10')).toEqual({
    subtotalCents: 35_000,
    taxCents: 3000,
    totalCents: 38_000,
  });
});

test('half a cent of tax rounds up', () => {
  expect(totalsOf([line('1', 30_000)], '9.975').taxCents).toBe(2993);
});

test('tax is rounded once, not line by line', () => {
  expect(totalsOf(Array(3).fill(line('1', 1005)), '10').taxCents).toBe(302);
});

test.each([
  [125_050, 'AUD', '1250.50', '$1,250.50'],
  [-5, 'GBP', '-0.05', '-£0.05'],
  [1_250_000, 'JPY', '1250000', '¥1,250,000'],
  [1_234_567, 'KWD', '1234.567', 'KD1,234.567'],
])('%i minor units of %s read %s', (cents, currency, plain, formatted) => {
  expect(plainAmount(cents, currency)).toBe(plain);
  expect(formatMoney(cents, currency)).toBe(formatted);
});
