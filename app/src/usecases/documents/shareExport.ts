import type { DataTable } from '@vanbook/core/documents/printable';
import { reportDocument } from '@vanbook/core/documents/report';
import { toCsv } from '@vanbook/core/documents/toCsv';
import { formatDay } from '@vanbook/core/rules/zones';
import {
  ALL_TIME,
  DATA_SET_LABELS,
  exportedCsv,
  exportedTable,
  type ExportRequest,
} from '../../projections/reports/exportFiles';
import type { Projection } from '../../repositories/Reader';
import { shareFile } from '../../services/shareSheet';
import { currentDevice } from '../../sync/currentDevice';
import { now } from '../edit';
import { sharePdf } from './sharePdf';

const shareCsvText = (name: string, text: string): Promise<void> =>
  shareFile({ name: `${name}.csv`, mimeType: 'text/csv', text });

export const shareCsv = (name: string, table: DataTable): Promise<void> =>
  shareCsvText(name, toCsv(table));

/** Gives the number of rows in the file. */
export async function shareExport(request: ExportRequest): Promise<number> {
  const { replica } = currentDevice();
  // In one transaction, so that a sync cannot land between reading the invoices and their payments.
  const read = <T>(contents: Projection<[ExportRequest], T>): Promise<T> =>
    replica.database.transaction(sql => contents(replica.reader(sql), request));
  const { first, last } = request.period;
  const title = DATA_SET_LABELS[request.dataSet];
  const period =
    first === ALL_TIME.first
      ? 'All time'
      : `${formatDay(first)} to ${formatDay(last)}`;

  if (request.format === 'csv') {
    const { text, rowCount } = await read(exportedCsv);
    await shareCsvText(`${title} ${period}`, text);
    return rowCount;
  }
  const { table, figures } = await read(exportedTable);
  const report = { title, period, figures, tables: [table] };
  await sharePdf(await reportDocument(replica.reader().records, report, now()));
  return table.rows.length;
}
