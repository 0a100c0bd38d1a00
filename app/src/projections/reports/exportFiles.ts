import type { DataTable, Fact } from '@vanbook/core/documents/printable';
import { businessOf } from '@vanbook/core/documents/stationery';
import { toCsv, toCsvRows } from '@vanbook/core/documents/toCsv';
import { refuse } from '@vanbook/core/engine/Refusal';
import {
  quickBooksTable,
  xeroTable,
} from '@vanbook/core/exports/accountingTables';
import { customerTable } from '@vanbook/core/exports/customerTable';
import {
  notationFor,
  type ExportFormat,
} from '@vanbook/core/exports/exportTable';
import {
  entriesOf,
  invoiceFigures,
  invoiceTable,
  type Bill,
} from '@vanbook/core/exports/invoiceTable';
import { isIssued } from '@vanbook/core/exports/issuedInvoices';
import { jobTable } from '@vanbook/core/exports/jobTable';
import {
  hoursFigures,
  hoursTable,
  summaryFigures,
  summaryTable,
} from '@vanbook/core/exports/reportTables';
import { spanOfPeriod, type Period } from '@vanbook/core/rules/calendar';
import type { Reader } from '../../repositories/Reader';
import { readState } from '../../repositories/state';
import { billsIn, exportedBooks, exportedSales } from './exportedBooks';
import {
  anyCoordinates,
  customerIdsIn,
  exportedCustomers,
  exportedJobs,
  jobIdsIn,
} from './exports';
import { reportFigures, shiftsWorked } from './reports';

export const DATA_SET_LABELS = {
  customers: 'Customers',
  jobs: 'Jobs',
  invoices: 'Invoices and payments',
  summary: 'Report summary',
  hours: 'Hours worked',
  xero: 'Invoices for Xero',
  quickbooks: 'Invoices for QuickBooks',
} as const;
export type DataSet = keyof typeof DATA_SET_LABELS;

/** No record can be dated outside it. */
export const ALL_TIME: Period = { first: '1970-01-01', last: '2199-12-31' };

export const STILL_ARRIVING =
  'Older records are still arriving on this device. Export once they are all here.';

export interface ExportRequest {
  dataSet: DataSet;
  format: ExportFormat;
  period: Period;
  /** For a QuickBooks company that has tax codes. */
  taxColumns?: boolean;
}

/** Only so many whole records are held at once. */
const RECORDS_IN_A_PART = 500;
const MOST_PDF_ROWS = 50_000;

function numbered(bills: Bill[]): Bill[] {
  if (bills.every(bill => bill.number)) return bills;
  throw refuse(
    'unnumbered',
    'An invoice is still waiting for its number. Connect, then export again.',
  );
}

/** Hands the table to `take` in one or more parts, which all have the same columns. Gives the figures that head a PDF. */
async function exportContents(
  reader: Reader,
  { dataSet, format, period, taxColumns = false }: ExportRequest,
  take: (part: DataTable) => void,
): Promise<Fact[] | undefined> {
  const cursor = await readState(reader.sql, 'cursor');
  if (!cursor || cursor.progress !== undefined)
    throw refuse('still_arriving', STILL_ARRIVING);
  const business = await businessOf(reader.records);
  const write = notationFor(format, business);
  const zone = business.timezone;
  const span = spanOfPeriod(period, zone);
  // No file tells expired quotes from unanswered ones, so any day serves as today.
  const reportScope = { period, zone, today: period.last };

  async function inParts<T>(
    all: readonly T[],
    tableOf: (some: T[]) => DataTable | Promise<DataTable>,
  ): Promise<undefined> {
    const partFrom = async (at: number): Promise<DataTable> =>
      tableOf(all.slice(at, at + RECORDS_IN_A_PART));
    let coming = partFrom(0);
    for (let at = RECORDS_IN_A_PART; at < all.length; at += RECORDS_IN_A_PART) {
      const part = coming;
      // The database reads the next part meanwhile. Its failure is met when it is awaited.
      coming = partFrom(at);
      coming.catch(() => {});
      take(await part);
    }
    take(await coming);
  }

  switch (dataSet) {
    case 'customers': {
      const located = await anyCoordinates(reader);
      return inParts(await customerIdsIn(reader, span), async ids =>
        customerTable(await exportedCustomers(reader, ids), write, { located }),
      );
    }
    case 'jobs':
      return inParts(await jobIdsIn(reader, span), async ids =>
        jobTable(await exportedJobs(reader, ids), write),
      );
    case 'invoices': {
      const books = await exportedBooks(reader, zone, period);
      await inParts(entriesOf(books, write), some => invoiceTable(some, write));
      return invoiceFigures(books, write);
    }
    case 'summary': {
      const report = await reportFigures(reader, reportScope);
      take(summaryTable(report, write));
      return summaryFigures(report, write);
    }
    case 'hours':
      await inParts(await shiftsWorked(reader, reportScope), shifts =>
        hoursTable(shifts, write),
      );
      return format === 'pdf'
        ? hoursFigures(await reportFigures(reader, reportScope))
        : undefined;
    case 'xero':
    case 'quickbooks': {
      const bills = await billsIn(reader, zone, period);
      const issued = numbered(bills.filter(bill => isIssued(bill, bill)));
      return inParts(issued, async some => {
        const sales = await exportedSales(reader, business, some);
        return dataSet === 'xero'
          ? xeroTable(sales, business)
          : quickBooksTable(sales, business, taxColumns);
      });
    }
  }
}

export async function exportedCsv(
  reader: Reader,
  request: ExportRequest,
): Promise<{ text: string; rowCount: number }> {
  const texts: string[] = [];
  let rowCount = 0;
  await exportContents(reader, request, part => {
    texts.push(texts.length ? toCsvRows(part) : toCsv(part));
    rowCount += part.rows.length;
  });
  return { text: texts.join(''), rowCount };
}

export async function exportedTable(
  reader: Reader,
  request: ExportRequest,
): Promise<{ table: DataTable; figures?: Fact[] }> {
  const table: DataTable = { columns: [], rows: [] };
  const figures = await exportContents(reader, request, ({ columns, rows }) => {
    table.columns = columns;
    if (table.rows.push(...rows) > MOST_PDF_ROWS)
      throw refuse(
        'too_long',
        'That is too many rows for a PDF. Choose a shorter period, or CSV.',
      );
  });
  return { table, figures };
}
