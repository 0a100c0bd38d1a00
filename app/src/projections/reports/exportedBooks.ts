import { Records } from '@vanbook/core/engine/Records';
import { remembering } from '@vanbook/core/engine/source';
import type { Sale } from '@vanbook/core/exports/accountingTables';
import type { Bill, Books, Receipt } from '@vanbook/core/exports/invoiceTable';
import { invoiceDay } from '@vanbook/core/exports/issuedInvoices';
import { serialOf } from '@vanbook/core/rules/paperNumbers';
import type { Business } from '@vanbook/core/records/business';
import type { Period } from '@vanbook/core/rules/calendar';
import { groupedBy } from '@vanbook/core/rules/grouping';
import { particularsOf } from '@vanbook/core/rules/particulars';
import { addDays, startOfDay } from '@vanbook/core/rules/zones';
import { IN_LIST } from '../../repositories/cachedRows';
import type { Reader } from '../../repositories/Reader';
import { NAME_OF_CUSTOMER, type Condition } from '../conditions';
import { selectObjects } from '../selectObjects';

interface StoredBill extends Omit<Bill, 'day'> {
  createdAt: string;
  issueDate: string | null;
}

/** `condition` is on `invoices` and their `jobs`. */
async function billsWhere(
  { sql }: Reader,
  zone: string,
  [condition, ...parameters]: Condition,
): Promise<Bill[]> {
  const found = await selectObjects<StoredBill>(
    sql,
    {
      columns: `jobId number status sentAt dueDate subtotalCents taxCents totalCents paidCents
        title stage completedAt`,
      worked: {
        id: 'invoices.id',
        createdAt: 'invoices.createdAt',
        issueDate: "particulars ->> 'issueDate'",
        customerName: `coalesce(particulars ->> '$.buyer.name', ${NAME_OF_CUSTOMER}, '')`,
      },
      from: `invoices CROSS JOIN jobs ON jobs.id = jobId WHERE ${condition}`,
    },
    parameters,
  );
  return found.map(bill => {
    const { createdAt, issueDate } = bill;
    const particulars = issueDate ? { issueDate } : null;
    return { ...bill, day: invoiceDay({ createdAt, particulars }, bill, zone) };
  });
}

/** In the order of their numbers. */
export async function billsIn(
  reader: Reader,
  zone: string,
  { first, last }: Period,
): Promise<Bill[]> {
  // A day's margin covers every zone, including one that the business has since left.
  const near = await billsWhere(reader, zone, [
    `coalesce(sentAt, max(invoices.createdAt, coalesce((SELECT completedAt FROM jobs WHERE id = jobId), ''))) BETWEEN ? AND ?`,
    addDays(first, -1),
    addDays(last, 2),
  ]);
  return near
    .filter(({ day }) => day >= first && day <= last)
    .map(bill => ({ bill, serial: serialOf(bill.number) }))
    .sort((a, b) => a.serial - b.serial)
    .map(({ bill }) => bill);
}

export async function exportedBooks(
  reader: Reader,
  zone: string,
  period: Period,
): Promise<Books> {
  const [bills, payments, retired] = await Promise.all([
    billsIn(reader, zone, period),
    reader.sql<Receipt>(
      'SELECT invoiceId, paidOn, kind, method, amountCents FROM payments WHERE paidOn BETWEEN ? AND ? ORDER BY createdAt, id',
      [period.first, period.last],
    ),
    reader.rows('retiredNumbers', `parentType = 'invoice'`),
  ]);
  const billed = new Set(bills.map(({ id }) => id));
  const ofOtherPeriods = await billsWhere(reader, zone, [
    `invoices.id ${IN_LIST}`,
    JSON.stringify(
      payments.map(({ invoiceId }) => invoiceId).filter(id => !billed.has(id)),
    ),
  ]);
  const billWith = groupedBy([...bills, ...ofOtherPeriods], 'id');
  return {
    period,
    zone,
    bills,
    retired,
    payments: payments.flatMap(payment =>
      billWith(payment.invoiceId).map(bill => ({ bill, payment })),
    ),
  };
}

export async function exportedSales(
  reader: Reader,
  business: Business,
  bills: readonly Bill[],
): Promise<Sale[]> {
  const ids = bills.map(({ id }) => id);
  const records = new Records(remembering(reader.records));
  const [invoices, lines] = await Promise.all([
    records.find('invoices', 'id', ids),
    reader.records.find('lineItems', 'parentId', ids),
  ]);
  const linesOf = groupedBy(
    lines
      .filter(line => line.parentType === 'invoice')
      .sort((a, b) => a.sort - b.sort),
    'parentId',
  );
  const unsent = await records.find(
    'jobs',
    'id',
    invoices.flatMap(({ particulars, jobId }) => (particulars ? [] : jobId)),
  );
  const unsentTo = unsent.map(job => job.customerId);
  await records.find('customers', 'id', unsentTo);
  await records.find('addresses', 'customerId', unsentTo);
  return Promise.all(
    bills.map(async ({ id, jobId, day }) => {
      const invoice = await records.require('invoices', id);
      return {
        invoice,
        lines: linesOf(id),
        particulars:
          invoice.particulars ??
          (await particularsOf(
            records,
            business,
            await records.require('jobs', jobId),
            startOfDay(day, business.timezone),
          )),
      };
    }),
  );
}
