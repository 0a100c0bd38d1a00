import { isUtf8 } from 'node:buffer';
import { Refusal, refuse } from '@vanbook/core/engine/Refusal';
import { IMPORT_LIMITS } from '@vanbook/core/protocol/imports';
import { sum } from '@vanbook/core/rules/money';
import { detect } from 'chardet';
import { CsvError, parse } from 'csv-parse/sync';
import { unzipSync } from 'fflate';
import iconv from 'iconv-lite';
import readWorkbook from 'read-excel-file/universal';
import { garbledWord } from './garbledWord.ts';
import {
  best,
  filledIn,
  headingScore,
  TOP_ROWS,
  type SheetRow,
} from './layout.ts';

export interface Sheet {
  /** Empty for a CSV file. */
  name: string;
  /** Its first rows, which are enough to find its headings and its width. */
  top: SheetRow[];
  /** Reads a CSV file afresh, since holding its rows would take six times its size. */
  forEachRow(visit: (row: SheetRow) => void): void;
}

const SEPARATORS = [',', ';', '\t', '|'];
const ZIP_SIGNATURE = '504b0304';
const OLD_OFFICE_SIGNATURE = 'd0cf11e0';
const MOST_UNZIPPED_BYTES = 250e6;
/** Empty ones included, all of which Excel may write out. */
const MOST_SPREADSHEET_ROWS = 2 ** 20;
const ENOUGH = new Error('The rest is not needed.');
/** chardet knows UTF-16 and UTF-32 by their marks. Its own "UTF-8" is a guess, for a file with some bytes that are not. */
const CERTAIN_ENCODING = /^(utf8|UTF-16|UTF-32)/;

export const tooLarge = (): Refusal =>
  new Refusal(413, {
    code: 'too_big',
    message: `A file can hold up to ${IMPORT_LIMITS.rows.toLocaleString('en')} rows and ${IMPORT_LIMITS.columns} columns. Split this one, and import each part.`,
  });

const unreadable = (
  message = 'This is not a CSV or Excel (.xlsx) file, or it is damaged. Open it in your spreadsheet and save it as one of those.',
): Refusal => refuse('unreadable_file', message);

/** How well the best of its top rows would do as headings. */
export const likeness = (top: readonly SheetRow[]): number =>
  Math.max(0, ...top.map(headingScore));

function parseRows(
  text: Buffer,
  delimiter: string,
  visit: (row: SheetRow) => void,
): void {
  let records = 0;
  try {
    parse(text, {
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      ltrim: true,
      relax_quotes: true,
      relax_column_count: true,
      skip_empty_lines: true,
      on_record(cells, { empty_lines }) {
        const row = { row: ++records + empty_lines, cells };
        if (records > MOST_SPREADSHEET_ROWS) throw tooLarge();
        if (filledIn(row)) visit(row);
        return null;
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw unreadable(
      `Row ${records + Number(error.empty_lines) + 1} opens a quotation mark (") that is never closed. Remove or close it, and try again.`,
    );
  }
}

/** As far as they can be read. Any fault shows when the whole file is. */
function topRows(text: Buffer, delimiter: string): SheetRow[] {
  const rows: SheetRow[] = [];
  try {
    parseRows(text, delimiter, row => {
      if (rows.push(row) === TOP_ROWS) throw ENOUGH;
    });
  } catch (error) {
    if (error !== ENOUGH && !(error instanceof Refusal)) throw error;
  }
  return rows;
}

function readCsv(bytes: Buffer): Sheet {
  // chardet takes English in UTF-8, with an accent or two, for Latin-1.
  const encoding = isUtf8(bytes) ? 'utf8' : (detect(bytes) ?? '');
  const text = iconv.decode(bytes, encoding);
  if (/^\s*(%PDF|BEGIN:VCARD|<[?!a-z]|[[{]\s*["{])|\0\0[^\0\s,;"]/i.test(text))
    throw unreadable();
  const garbled = !CERTAIN_ENCODING.test(encoding) && garbledWord(text);
  if (garbled) {
    throw unreadable(
      `This file’s text encoding cannot be told for certain, so “${garbled}” may be garbled. Save it as “CSV UTF-8” or .xlsx, and try again.`,
    );
  }
  const utf8 = Buffer.from(text);
  // The separator is the one that reveals known headings or, with none, splits the most rows.
  const separator = best(SEPARATORS, candidate => {
    const rows = topRows(utf8, candidate);
    const cells = sum(rows.map(row => Math.min(row.cells.length, 10)));
    return likeness(rows) * 1000 + cells;
  }) as string;
  const sheet: Sheet = {
    name: '',
    top: topRows(utf8, separator),
    forEachRow: visit => parseRows(utf8, separator, visit),
  };
  // A fault in the very first row must not pass for an empty file.
  if (!sheet.top.length) sheet.forEachRow(() => {});
  return sheet;
}

const textOf = (cell: unknown): string =>
  cell instanceof Date ? cell.toISOString().slice(0, 10) : String(cell ?? '');

async function readXlsx(bytes: Buffer): Promise<Sheet[]> {
  let unzipped = 0;
  unzipSync(bytes, {
    filter({ originalSize }) {
      unzipped += originalSize;
      return false;
    },
  });
  if (unzipped > MOST_UNZIPPED_BYTES) throw tooLarge();
  const sheets = await readWorkbook(new Uint8Array(bytes).buffer);
  return sheets.map(({ sheet, data }) => {
    const rows = data
      .map((cells, index) => ({ row: index + 1, cells: cells.map(textOf) }))
      .filter(filledIn);
    return {
      name: sheet,
      top: rows.slice(0, TOP_ROWS),
      forEachRow: visit => rows.forEach(visit),
    };
  });
}

/** The sheets of a CSV or xlsx file that have anything on them. */
export async function readSheets(file: Uint8Array): Promise<Sheet[]> {
  const bytes = Buffer.from(file.buffer, file.byteOffset, file.length);
  const signature = bytes.toString('hex', 0, 4);
  if (signature === OLD_OFFICE_SIGNATURE) {
    throw unreadable(
      'This is an old Excel (.xls) file, or has a password. Save it as .xlsx or CSV, with no password.',
    );
  }
  try {
    const sheets =
      signature === ZIP_SIGNATURE ? await readXlsx(bytes) : [readCsv(bytes)];
    return sheets.filter(sheet => sheet.top.length);
  } catch (error) {
    throw error instanceof Refusal ? error : unreadable();
  }
}
