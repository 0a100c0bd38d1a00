// This build needs nothing of Node's, so it runs on a phone too.
import { stringify } from 'csv-stringify/browser/esm/sync';
import type { DataTable } from './printable.ts';

// Text that already looks guarded is guarded again, so that undoing it is exact.
const LIKE_A_FORMULA = /^'*(\s*[=+\-@＝＋－＠]|[\t\r])/;
const NUMBER = /^-?\d+(\.\d+)?$/;

const guardFormula = (cell: string): string =>
  LIKE_A_FORMULA.test(cell) ? `'${cell}` : cell;

/** Gives back the text of a cell that `toCsv` wrote. */
export const unguardFormula = (cell: string): string =>
  cell.startsWith("'") && LIKE_A_FORMULA.test(cell) ? cell.slice(1) : cell;

/** Its rows alone, to follow a `toCsv` with the same columns. */
export function toCsvRows({ columns, rows }: DataTable): string {
  const records = rows.map(row =>
    row.map((cell, at) =>
      columns[at]?.numeric && NUMBER.test(cell) ? cell : guardFormula(cell),
    ),
  );
  return stringify(records, {
    record_delimiter: 'windows',
    quoted_match: /[\r\n;\t]/,
  });
}

/** Begins with a byte-order mark, without which Excel misreads accents. */
export const toCsv = ({ columns, rows }: DataTable): string =>
  `\ufeff${toCsvRows({ columns, rows: [columns.map(({ heading }) => heading), ...rows] })}`;
