import type { Content, CustomTableLayout, TableCell } from 'pdfmake';
import { sum } from '../../rules/money.ts';
import { INK, type BlockOf, type DataTable } from '../printable.ts';
import type { Typesetter } from './typesetting.ts';

/** What laying out any part of a page needs. Lengths are in points. */
export interface Sheet {
  set: Typesetter;
  width: number;
  fontSize: number;
}

const PADDING = 6;
/** In ems: a little more than a digit, and than a heading's capital. */
const CHARACTER_WIDTH = 0.66;
const WIDEST_CHARACTERS = 48;
/** Tabular figures switch off pdfkit's cache of words, which a long export needs more. */
const MOST_ROWS_WITH_TABULAR_FIGURES = 500;

export const padded = (x: number, y: number): CustomTableLayout => ({
  hLineWidth: () => 0,
  vLineWidth: () => 0,
  paddingLeft: () => x,
  paddingRight: () => x,
  paddingTop: () => y,
  paddingBottom: () => y,
});

/**
 * Widths are fixed, because pdfmake lets one long word push a flexible table off the page. Narrow columns get all
 * that they want, and the rest share what is left.
 */
function columnWidths({ columns, rows }: DataTable, sheet: Sheet): number[] {
  const wants = columns.map(({ heading, numeric }, at) => {
    const longest = rows.reduce(
      (most, row) => Math.max(most, row[at]?.length ?? 0),
      heading.length,
    );
    const characters = Math.min(longest + 1, WIDEST_CHARACTERS);
    return { numeric, width: characters * CHARACTER_WIDTH * sheet.fontSize };
  });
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

export function dataTable(table: DataTable, sheet: Sheet): Content {
  const { columns, rows } = table;
  const figures =
    rows.length > MOST_ROWS_WITH_TABULAR_FIGURES ? 'right' : 'figures';
  const head = columns.map(({ heading, numeric }): TableCell => ({
    text: sheet.set(heading.toUpperCase()),
    style: numeric ? ['label', 'right'] : 'label',
    fillColor: INK.tint,
  }));
  const body = rows.map(row =>
    columns.map(({ numeric }, at): TableCell => ({
      text: sheet.set(row[at] ?? ''),
      ...(numeric && { style: figures }),
    })),
  );
  return {
    marginTop: 14,
    table: {
      headerRows: 1,
      keepWithHeaderRows: 1,
      widths: columnWidths(table, sheet),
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
  const widths = [
    135,
    Math.max(90, (longest + 1) * CHARACTER_WIDTH * strongSize),
  ];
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
