import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toCsv, unguardFormula } from './toCsv.ts';

const columns = [{ heading: 'Name' }, { heading: 'Total', numeric: true }];

test('text that a spreadsheet would run is guarded, and numbers are not', () => {
  const rows = [
    ['=1+1', '-5.00'],
    ['+61 491 570 156', '-1+1'],
    ['Zoë\nNguyễn', '0800'],
  ];
  expect(toCsv({ columns, rows })).toBe(
    `\ufeffName,Total\r\n'=1+1,-5.00\r\n'+61 491 570 156,'-1+1\r\n"Zoë\nNguyễn",0800\r\n`,
  );
});

test('any text reads back unchanged, and never starts a formula', () => {
  const text = fc.string({ unit: fc.constantFrom(...`'"=+-@,; \t\r\na1王`) });
  fc.assert(
    fc.property(text, name => {
      const [, [cell]] = parse(toCsv({ columns, rows: [[name, '1']] }), {
        bom: true,
      });
      expect(cell).not.toMatch(/^\s*[=+\-@]/);
      expect(unguardFormula(cell)).toBe(name);
    }),
    { seed: 1, numRuns: 500 },
  );
});
