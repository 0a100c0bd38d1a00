import type { DataTable } from '@vanbook/core/documents/printable';
import { reportDocument } from '@vanbook/core/documents/report';
import { toCsv } from '@vanbook/core/documents/toCsv';
import { refuse } from '@vanbook/core/engine/Refusal';
import { formatDay } from '@vanbook/core/rules/zones';
import {
  ALL_TIME,
  DATA_SET_LABELS,
  exportContents,
  type ExportRequest,
} from '../../projections/reports/exportFiles';
import { shareFile } from '../../services/shareSheet';
import { currentDevice } from '../../sync/currentDevice';
import { now } from '../edit';
import { sharePdf } from './sharePdf';

const MOST_PDF_ROWS = 50_000;

export const shareCsv = (name: string, table: DataTable): Promise<void> =>
  shareFile({ name: `${name}.csv`, mimeType: 'text/csv', text: toCsv(table) });

/** Gives the number of rows in the file. */
export async function shareExport(request: ExportRequest): Promise<number> {
  const { replica } = currentDevice();
  // In one transaction, so that a sync cannot land between reading the invoices and their payments.
  const { table, figures } = await replica.database.transaction(sql =>
    exportContents(replica.reader(sql), request),
  );
  const { first, last } = request.period;
  const title = DATA_SET_LABELS[request.dataSet];
  const period =
    first === ALL_TIME.first
      ? 'All time'
      : `${formatDay(first)} to ${formatDay(last)}`;

  if (request.format === 'csv') {
    await shareCsv(`${title} ${period}`, table);
  } else if (table.rows.length > MOST_PDF_ROWS) {
    throw refuse(
      'too_long',
      'That is too many rows for a PDF. Choose a shorter period, or CSV.',
    );
  } else {
    const report = { title, period, figures, tables: [table] };
    await sharePdf(
      await reportDocument(replica.reader().records, report, now()),
    );
  }
  return table.rows.length;
}
