import fc from 'fast-check';
import { expect, test } from 'vitest';
import { lineTotal, percentOf, sum, totalsOf } from '../rules/money.ts';
import { lineTaxes } from './accountingTables.ts';
import { joinList, splitList } from './cellLists.ts';

const decimal = (max: number) =>
  fc.integer({ min: 0, max }).map(n => String(n / 1000));

test('line taxes add up to the invoice’s tax, each within a cent of its own', () => {
  const line = fc.record({
    qty: decimal(99_000),
    unitPriceCents: fc.integer({ min: -20_000, max: 500_000 }),
    taxable: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.array(line), decimal(30_000), (lines, rate) => {
      const taxes = lineTaxes(lines, rate);
      expect(sum(taxes)).toBe(totalsOf(lines, rate).taxCents);
      lines.forEach((one, at) => {
        const own = one.taxable ? percentOf(lineTotal(one), rate) : 0;
        expect(Math.abs(taxes[at] - own)).toBeLessThanOrEqual(
          one.taxable ? 1 : 0,
        );
      });
    }),
    { seed: 7, numRuns: 500 },
  );
});

test('a list in a cell reads back as it was', () => {
  const item = fc
    .string({ unit: fc.constantFrom(...'a ,"\\\n\té') })
    .map(text => text.trim());
  fc.assert(
    fc.property(fc.array(item), items => {
      const line = joinList([...items, 'last']);
      expect(line).not.toContain('\n');
      expect(splitList(line)).toEqual([...items, 'last']);
    }),
    { seed: 7, numRuns: 500 },
  );
});
