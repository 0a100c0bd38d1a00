import type { DataTable } from '@vanbook/core/documents/printable';
import { Records } from '@vanbook/core/engine/Records';
import { labelOf } from '@vanbook/core/engine/validate';
import type { Business } from '@vanbook/core/records/business';
import { TABLES, type Row, type Table } from '@vanbook/core/records/tables';
import { lostFields } from '@vanbook/core/rules/lostFields';
import { formatMoney } from '@vanbook/core/rules/money';
import { formatInstant } from '@vanbook/core/rules/zones';
import type { Reader } from '../../repositories/Reader';
import { selectRescuedRows } from '../../repositories/rescuedRows';

/** Fields that are of no help to someone who is typing a record in again. */
const MACHINERY =
  /^(id|version|revision|sort|parentType|phoneKey|storagePath|signature|updatedAt|attempts)$|Ids?$/;
const INSTANT = /^\d{4}-\d\d-\d\dT[\d:.]+Z$/;

export async function rescuedCounts({
  sql,
  owner,
}: Reader): Promise<Partial<Record<Table, number>>> {
  const counts = await sql<{ tableName: Table; count: number }>(
    'SELECT tableName, count(*) AS count FROM rescuedRows WHERE owner = ? GROUP BY tableName',
    [owner],
  );
  return Object.fromEntries(
    counts.map(({ tableName, count }) => [tableName, count]),
  );
}

function detailsOf(row: Row, { currency, timezone }: Business): string {
  const shown = (field: string, value: unknown): string => {
    if (field.endsWith('Cents')) return formatMoney(Number(value), currency);
    if (typeof value === 'object')
      return Array.isArray(value) ? value.join(', ') : '';
    return value === true
      ? 'yes'
      : String(value).replace(INSTANT, instant =>
          formatInstant(instant, timezone),
        );
  };
  return Object.entries(row)
    .filter(
      ([field, value]) =>
        value && !MACHINERY.test(field) && shown(field, value),
    )
    .map(([field, value]) => `${labelOf([field])}: ${shown(field, value)}`)
    .join('\n');
}

/** The customer, job, and quote or invoice that the row belongs to. */
async function whereabouts(records: Records, row: Row): Promise<string[]> {
  const links = row as Partial<
    Record<'customerId' | 'jobId' | 'parentId' | 'invoiceId', string | null>
  >;
  const pricedId = links.parentId ?? links.invoiceId ?? row.id;
  const priced =
    (await records.get('invoices', pricedId)) ??
    (await records.get('quotes', pricedId));
  const job = await records.get('jobs', priced?.jobId ?? links.jobId ?? row.id);
  const customer = await records.get(
    'customers',
    job?.customerId ?? links.customerId ?? row.id,
  );
  return [customer?.name ?? '', job?.title ?? '', priced?.number ?? ''];
}

async function standingOnServer(
  { records }: Reader,
  table: Table,
  row: Row,
): Promise<string> {
  const [restored] = await records.find(table, 'id', [row.id]);
  if (!restored) return 'Missing';
  const labels = lostFields(table, row, restored).map(field =>
    labelOf([field]),
  );
  return labels.length ? `Differs in: ${labels.join(', ')}` : 'The same by now';
}

/** The rows that a restored server lacked, in words and then exactly as they were. */
export async function rescuedTable(
  reader: Reader,
  business: Business,
): Promise<DataTable> {
  const rescued = await selectRescuedRows(reader.sql, reader.owner);
  const all = TABLES.flatMap(table =>
    (rescued[table] ?? []).map((after: Row) => ({
      table,
      id: after.id,
      after,
    })),
  );
  const records = new Records(reader.records);
  for (const change of all) records.write(change);

  const rows: string[][] = [];
  for (const { table, after } of all)
    rows.push([
      labelOf([table]),
      ...(await whereabouts(records, after)),
      detailsOf(after, business),
      await standingOnServer(reader, table, after),
      JSON.stringify(after),
    ]);
  return {
    columns: [
      'Kind',
      'Customer',
      'Job',
      'Number',
      'Details',
      'On the server',
      'Record',
    ].map(heading => ({ heading })),
    rows,
  };
}
