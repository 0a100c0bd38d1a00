import type { Content, CustomTableLayout, TableCell } from 'pdfmake';
import { sum } from '../../rules/money.ts';
import {
  INK,
  type BlockOf,
  type DataTable,
  type TableColumn,
} from '../printable.ts';
import type { Typesetter } from './typesetting.ts';

/** What laying out any part of a page needs. Lengths are in points. */
export interface Sheet {
  set: Typesetter;
  width: number;
  fontSize: number;
}

const PADDING = 6;
/** In ems. */
const DIGIT_WIDTH = 0.66;
const LETTER_WIDTH = 0.54;
const WIDEST_CHARACTERS = 48;
/** Shaping Inter is most of the work, so a longer table is set in PDF's own Helvetica wherever that has the letters. */
const MOST_ROWS_IN_INTER = 500;
const IN_HELVETICA = /^(?!.*\S{49})[\n -~\u00a0-\u00ff–—‘’“”€]*$/s;
/** A row with a longer cell may run over a page's end, rather than leave most of a page empty. */
const LONGEST_UNBROKEN_CELL = 600;

export const padded = (x: number, y: number): CustomTableLayout => ({
  hLineWidth: () => 0,
  vLineWidth: () => 0,
  paddingLeft: () => x,
  paddingRight: () => x,
  paddingTop: () => y,
  paddingBottom: () => y,
});

/** A number never wraps. Text gets room for nine cells in ten, and some for the longest. */
function wantedEms({ heading, numeric }: TableColumn, cells: string[]): number {
  const lengths = cells.map(cell => cell.length).sort((a, b) => b - a);
  const [longest = 0] = lengths;
  if (numeric) return (Math.max(heading.length, longest) + 1) * DIGIT_WIDTH;
  const usual = lengths[Math.floor(lengths.length / 10)] ?? 0;
  const characters = Math.max(heading.length, usual, 2 * Math.sqrt(longest));
  return Math.min(characters + 1, WIDEST_CHARACTERS) * LETTER_WIDTH;
}

/**
 * Widths are fixed, because pdfmake lets one long word push a flexible table off the page. Narrow columns get all
 * that they want, and the rest share what is left.
 */
function columnWidths({ columns, rows }: DataTable, sheet: Sheet): number[] {
  const wants = columns.map((column, at) => ({
    numeric: column.numeric,
    width:
      sheet.fontSize *
      wantedEms(
        column,
        rows.map(row => row[at] ?? ''),
      ),
  }));
  let left = sheet.width - 2 * PADDING * columns.length;
  for (const [served, column] of [...wants]
    .sort((a, b) => a.width - b.width)
    .entries()) {
    column.width = Math.min(column.width, left / (wants.length - served));
    left -= column.width;
  }
  const growing = sum(wants.map(({ numeric, width }) => (numeric ? 0 : width)));
  return wants.map(({ numeric, width }) =>
    numeric ? width : width + (left * width) / growing,
  );
}

/** At least as wide as the line is in Helvetica. */
function mostEms(line: string): number {
  let ems = 0;
  for (const letter of line) {
    if (/[ ijlftr.,:()/-]/.test(letter)) ems += 0.34;
    else if (/[a-ln-vx-z\d$]/.test(letter)) ems += 0.56;
    else ems += /[A-LN-VX-Z]/.test(letter) ? 0.78 : 1.02;
  }
  return ems;
}

/** pdfmake measures and draws each word apart, unless it is told that a line need not wrap. */
const inWholeLines = (text: string, roomInEms: number): Content[] =>
  text
    .split(/(\n)/)
    .map(line =>
      line.includes(' ') && mostEms(line) + 1 < roomInEms
        ? { text: line, noWrap: true }
        : line,
    );

export function dataTable(table: DataTable, sheet: Sheet): Content {
  const { columns, rows } = table;
  const long = rows.length > MOST_ROWS_IN_INTER;
  const widths = columnWidths(table, sheet);
  const cell = (
    { numeric }: TableColumn,
    at: number,
    text = '',
  ): TableCell => ({
    ...(long && IN_HELVETICA.test(text)
      ? {
          text: inWholeLines(text, (widths[at] ?? 0) / sheet.fontSize),
          font: 'helvetica',
        }
      : { text: sheet.set(text) }),
    ...(numeric && { style: long ? 'right' : 'figures' }),
  });
  const head = columns.map(({ heading, numeric }): TableCell => ({
    text: sheet.set(heading.toUpperCase()),
    style: numeric ? ['label', 'right'] : 'label',
    fillColor: INK.tint,
  }));
  const body = rows.map(row =>
    columns.map((column, at) => cell(column, at, row[at])),
  );
  const unbroken = rows.every(row =>
    row.every(text => text.length <= LONGEST_UNBROKEN_CELL),
  );
  return {
    marginTop: 14,
    table: {
      headerRows: 1,
      dontBreakRows: unbroken,
      keepWithHeaderRows: unbroken ? 1 : 0,
      widths,
      body: [head, ...body],
    },
    layout: {
      ...padded(PADDING, sheet.fontSize / 2),
      hLineWidth: line => (line > 1 ? 0.5 : 0),
      hLineColor: INK.rule,
    },
  };
}

export function totalsTable(
  { rows }: BlockOf<'totals'>,
  sheet: Sheet,
): Content {
  const longest = Math.max(...rows.map(row => row.value.length));
  const strongSize = 11;
  const widths = [135, Math.max(90, (longest + 1) * DIGIT_WIDTH * strongSize)];
  return {
    unbreakable: true,
    margin: [sheet.width - sum(widths) - 4 * PADDING, 8, 0, 0],
    table: {
      widths,
      body: rows.map(({ label, value, strong }) => {
        const look = strong && {
          bold: true,
          fontSize: strongSize,
          fillColor: INK.tint,
        };
        return [
          { text: sheet.set(label), ...look },
          { text: sheet.set(value), style: 'figures', ...look },
        ];
      }),
    },
    layout: padded(PADDING, 4),
  };
}
