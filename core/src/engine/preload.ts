import type { Table } from '../records/tables.ts';
import { id as idSchema } from '../records/fields.ts';
import type { OperationCall } from './runOperation.ts';
import { getOrMake, type RecordSource } from './source.ts';

const SUBJECTS = new Map<string, Table>([
  ['address', 'addresses'],
  ['customer', 'customers'],
  ['invoice', 'invoices'],
  ['job', 'jobs'],
  ['note', 'notes'],
  ['payment', 'payments'],
  ['quote', 'quotes'],
  ['surveyItem', 'surveyItems'],
]);

/** Reads the rows that a batch names into a remembering source, with one query for each table. */
export async function preload(
  source: RecordSource,
  calls: readonly OperationCall[],
): Promise<void> {
  const wanted = new Map<Table, string[]>();
  const want = (table: Table | undefined, value: unknown): void => {
    const id = value ? idSchema.safeParse(value).data : undefined;
    if (table && id) getOrMake(wanted, table, (): string[] => []).push(id);
  };
  for (const call of calls) {
    const args = (call.args ?? {}) as Record<string, unknown>;
    want(SUBJECTS.get(call.type.split('.')[0] ?? ''), args.id);
    want('jobs', args.jobId);
    want('customers', args.customerId);
    want('invoices', args.invoiceId);
  }
  for (const [table, ids] of wanted) await source.find(table, 'id', ids);
}
