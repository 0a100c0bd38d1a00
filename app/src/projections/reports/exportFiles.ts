import type { DataTable, Fact } from '@vanbook/core/documents/printable';
import { businessOf } from '@vanbook/core/documents/stationery';
import { refuse } from '@vanbook/core/engine/Refusal';
import {
  quickBooksTable,
  xeroTable,
  type Sale,
} from '@vanbook/core/exports/accountingTables';
import { customerTable } from '@vanbook/core/exports/customerTable';
import {
  notationFor,
  type ExportFormat,
} from '@vanbook/core/exports/exportTable';
import {
  invoiceFigures,
  invoiceTable,
} from '@vanbook/core/exports/invoiceTable';
import { jobTable } from '@vanbook/core/exports/jobTable';
import {
  hoursFigures,
  hoursTable,
  summaryFigures,
  summaryTable,
} from '@vanbook/core/exports/reportTables';
import type { Period } from '@vanbook/core/rules/calendar';
import type { Reader } from '../../repositories/Reader';
import { readState } from '../../repositories/state';
import {
  exportedBooks,
  exportedCustomers,
  exportedJobs,
  exportedSales,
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

function numbered(sales: Sale[]): Sale[] {
  if (sales.every(({ invoice }) => invoice.number)) return sales;
  throw refuse(
    'unnumbered',
    'An invoice is still waiting for its number. Connect, then export again.',
  );
}

export async function exportContents(
  reader: Reader,
  { dataSet, format, period, taxColumns = false }: ExportRequest,
): Promise<{ table: DataTable; figures?: Fact[] }> {
  const cursor = await readState(reader.sql, 'cursor');
  if (!cursor || cursor.progress !== undefined)
    throw refuse('still_arriving', STILL_ARRIVING);
  const business = await businessOf(reader.records);
  const write = notationFor(format, business);
  const scope = [reader, business, period] as const;
  // No file tells expired quotes from unanswered ones, so any day serves as today.
  const reportScope = { period, zone: business.timezone, today: period.last };

  switch (dataSet) {
    case 'customers':
      return { table: customerTable(await exportedCustomers(...scope), write) };
    case 'jobs':
      return { table: jobTable(await exportedJobs(...scope), write) };
    case 'invoices': {
      const books = await exportedBooks(...scope);
      return {
        table: invoiceTable(books, write),
        figures: invoiceFigures(books, write),
      };
    }
    case 'summary': {
      const report = await reportFigures(reader, reportScope);
      return {
        table: summaryTable(report, write),
        figures: summaryFigures(report, write),
      };
    }
    case 'hours':
      return {
        table: hoursTable(await shiftsWorked(reader, reportScope), write),
        figures: hoursFigures(await reportFigures(reader, reportScope)),
      };
    case 'xero':
      return {
        table: xeroTable(numbered(await exportedSales(...scope)), business),
      };
    case 'quickbooks':
      return {
        table: quickBooksTable(
          numbered(await exportedSales(...scope)),
          business,
          taxColumns,
        ),
      };
  }
}
