import 'zod/compile';
import { Refusal, refuse } from '@vanbook/core/engine/Refusal';
import type { Failure } from '@vanbook/core/engine/runOperation';
import {
  hasNames,
  IMPORT_LIMITS,
  NO_NAME_COLUMN,
  type ImportAnswer,
  type ImportChoices,
  type ImportColumn,
} from '@vanbook/core/protocol/imports';
import { toChunks, type NumberedRow } from './chunks.ts';
import {
  addToSamples,
  best,
  findHeadings,
  recogniseColumns,
  type SheetRow,
} from './layout.ts';
import { customerReader } from './readCustomer.ts';
import { likeness, readSheets, tooLarge, type Sheet } from './readSheets.ts';

export interface FileToRead extends ImportChoices {
  bytes: Uint8Array;
  country: string;
}

interface ReadRows extends Pick<ImportAnswer, 'problems'> {
  chunks: Uint8Array[];
  /** The number of the last row that the answer shows. */
  lastShownRow: number;
  skipped: number;
}

export type ReadFile = ReadRows &
  Pick<ImportAnswer, 'sheets' | 'sheet' | 'columns'>;

const ROWS_SHOWN = 100;
const ROWS_CHUNKED_AT_ONCE = 5000;

function readRows(
  forEachRow: Sheet['forEachRow'],
  columns: readonly ImportColumn[],
  country: string,
): ReadRows {
  const readCustomer = customerReader(columns, country);
  const read: ReadRows = {
    chunks: [],
    lastShownRow: 0,
    problems: [],
    skipped: 0,
  };
  const customers: NumberedRow[] = [];
  let count = 0;
  forEachRow(({ row, cells }) => {
    try {
      if (cells.slice(columns.length).some(cell => cell.trim())) {
        throw refuse(
          'too_many_cells',
          'It has more cells than there are columns. Put quotation marks round any text that holds a comma.',
        );
      }
      const { customer, problems } = readCustomer(cells);
      for (const message of problems) read.problems.push({ row, message });
      if (++count <= ROWS_SHOWN) read.lastShownRow = row;
      if (customers.push({ row, ...customer }) === ROWS_CHUNKED_AT_ONCE)
        read.chunks.push(...toChunks(customers.splice(0)));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      read.skipped++;
      read.problems.push({ row, message: `Left out. ${error.message}` });
    }
  });
  read.chunks.push(...toChunks(customers));
  return read;
}

/** Lists that were pasted together repeat their headings. */
const isUnder = (headings: SheetRow, { row, cells }: SheetRow): boolean =>
  row > headings.row && headings.cells.some((cell, at) => cell !== cells[at]);

async function readFile(file: FileToRead): Promise<ReadFile> {
  const sheets = await readSheets(file.bytes);
  const sheet = file.sheet
    ? sheets.find(({ name }) => name === file.sheet)
    : best(sheets, ({ top }) => likeness(top));
  if (!sheet) {
    throw refuse(
      'empty_file',
      sheets.length ? 'The file has no such sheet.' : 'This file is empty.',
    );
  }
  const headings = findHeadings(sheet.top);
  const width =
    headings?.cells.length ??
    Math.max(...sheet.top.map(({ cells }) => cells.length));
  if (width > IMPORT_LIMITS.columns) throw tooLarge();
  const forEachRow: Sheet['forEachRow'] = visit =>
    sheet.forEachRow(row => {
      if (!headings || isUnder(headings, row)) visit(row);
    });

  const samples = Array.from({ length: width }, (): string[] => []);
  let count = 0;
  forEachRow(row => {
    if (++count > IMPORT_LIMITS.rows) throw tooLarge();
    addToSamples(samples, row);
  });
  if (!count) {
    throw refuse('empty_file', 'This file has no rows under its headings.');
  }

  const columns = recogniseColumns(
    headings?.cells ?? Array<string>(width).fill(''),
    samples,
    file.country,
  ).map((column, at) =>
    file.columns ? { ...column, use: file.columns[at] ?? 'skip' } : column,
  );
  return {
    sheets: sheets.map(({ name }) => name).filter(Boolean),
    sheet: sheet.name,
    columns,
    ...(hasNames(columns)
      ? readRows(forEachRow, columns, file.country)
      : {
          chunks: [],
          lastShownRow: 0,
          skipped: count,
          problems: [{ row: headings?.row ?? 1, message: NO_NAME_COLUMN }],
        }),
  };
}

/** A refusal comes back as data, since an error loses its class between threads. */
export async function readCustomerFile(
  file: FileToRead,
): Promise<ReadFile | Failure> {
  try {
    return await readFile(file);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { status: error.status, body: error.body };
  }
}
