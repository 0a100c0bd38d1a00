import {
  invoiceSchema,
  type Invoice,
  type RetiredNumber,
} from '@vanbook/core/records/billing';
import { sum } from '@vanbook/core/rules/money';
import { daysBetween } from '@vanbook/core/rules/zones';
import type { SqlValue } from '../../database/Sqlite';
import { IN_LIST } from '../../repositories/cachedRows';
import type { Reader } from '../../repositories/Reader';
import { fold } from '../../repositories/searchText';
import { oneOf, UNPAID_INVOICE, type Condition } from '../conditions';
import { customersWith } from '../customers/customerSearch';
import {
  containing,
  fewRows,
  holding,
  matchEveryWord,
  type WordSearch,
} from '../textSearch';
import { typedNumber } from '../typedNumber';

/** The title and name are missing only while a first sync is still under way. */
export interface InvoiceSummary {
  invoice: Invoice;
  jobTitle?: string;
  customerName?: string;
}

export type InvoiceFilter = 'unpaid' | 'overdue' | 'paid' | 'all';

export interface DebtBand {
  label: string;
  overdue: boolean;
  count: number;
  cents: number;
}

// Naming every status lets the index give the order.
const ANY_INVOICE = `status ${oneOf(invoiceSchema.shape.status.options)}`;

/** In days past the due date. */
const AGES = [
  { label: 'Not yet due', from: -Infinity, to: 0 },
  { label: '1–30 days late', from: 1, to: 30 },
  { label: '31–60 days late', from: 31, to: 60 },
  { label: '61–90 days late', from: 61, to: 90 },
  { label: 'Over 90 days late', from: 91, to: Infinity },
];

/** `condition` is on `invoices`, and may end in ORDER BY and LIMIT. */
async function invoiceCards(
  { rows, sql }: Reader,
  condition: string,
  parameters: readonly SqlValue[] = [],
): Promise<InvoiceSummary[]> {
  const invoices = await rows('invoices', condition, parameters);
  if (!invoices.length) return [];
  const jobs = await sql<{ id: string; title: string; name: string }>(
    `SELECT jobs.id, title, name FROM jobs CROSS JOIN customers ON customers.id = customerId WHERE jobs.id ${IN_LIST}`,
    [JSON.stringify(invoices.map(invoice => invoice.jobId))],
  );
  return invoices.map(invoice => {
    const job = jobs.find(({ id }) => id === invoice.jobId);
    return { invoice, jobTitle: job?.title, customerName: job?.name };
  });
}

async function invoicesWith(reader: Reader, word: string): Promise<WordSearch> {
  const capitals = word.toUpperCase();
  const customers = await customersWith(reader, word);
  const [test, ...tested] = customers.test;
  return {
    test: [
      `(number GLOB ? OR (SELECT ${test} FROM customers WHERE id = (SELECT customerId FROM jobs WHERE id = jobId)))`,
      containing(capitals),
      ...tested,
    ],
    async listed() {
      const [numbered, theirs] = await Promise.all([
        fewRows(reader, holding('invoices', capitals)),
        customers.listed(),
      ]);
      if (!numbered || !theirs) return null;
      const [found, ...parameters] = theirs;
      return [
        `rowid IN (SELECT value FROM json_each(?) UNION ALL SELECT invoices.rowid
           FROM jobs CROSS JOIN invoices ON jobId = jobs.id WHERE customerId IN (SELECT id FROM customers WHERE ${found}))`,
        numbered,
        ...parameters,
      ];
    },
  };
}

/**
 * The invoice with that very number, then those that have every word in their number or their customer's details.
 * Debts come oldest first, and the rest newest first.
 */
export async function findInvoices(
  reader: Reader,
  {
    filter,
    text,
    today,
  }: { filter: InvoiceFilter; text: string; today: string },
  limit: number,
): Promise<InvoiceSummary[]> {
  const filters: Record<InvoiceFilter, Condition> = {
    unpaid: [UNPAID_INVOICE],
    overdue: [
      `${UNPAID_INVOICE} AND sentAt IS NOT NULL AND dueDate < ?`,
      today,
    ],
    paid: ["status = 'paid'"],
    all: [ANY_INVOICE],
  };
  const [shown, ...bounds] = filters[filter];
  const direction = filter === 'paid' || filter === 'all' ? 'DESC' : 'ASC';

  // A plus before the status keeps SQLite from going through every invoice that has it.
  const [[named], found] = await Promise.all([
    invoiceCards(reader, `+${shown} AND number = ?`, [
      ...bounds,
      typedNumber('invoices', text),
    ]),
    matchEveryWord(text, word => invoicesWith(reader, word)).then(match => {
      const [matching, ...parameters] = match?.condition ?? ['TRUE'];
      return invoiceCards(
        reader,
        `${match?.few ? '+' : ''}${shown} AND ${matching} ORDER BY dueDate ${direction}, rowid ${direction} LIMIT ?`,
        [...bounds, ...parameters, limit],
      );
    }),
  ]);
  if (!named) return found;
  const others = found.filter(({ invoice }) => invoice.id !== named.invoice.id);
  return [named, ...others].slice(0, limit);
}

export const retiredInvoiceNumbers = (
  { rows }: Reader,
  text: string,
  limit: number,
): Promise<RetiredNumber[]> =>
  rows(
    'retiredNumbers',
    "parentType = 'invoice' AND instr(lower(number), ?) ORDER BY createdAt DESC LIMIT ?",
    [fold(text.trim()), limit],
  );

/** The same customer's other invoices that still have something to pay. */
export const otherOpenInvoices = (
  reader: Reader,
  jobId: string,
): Promise<InvoiceSummary[]> =>
  invoiceCards(
    reader,
    `jobId IN (SELECT other.id FROM jobs CROSS JOIN jobs other USING (customerId) WHERE jobs.id = ? AND other.id != jobs.id)
     AND status NOT IN ('void', 'paid') ORDER BY createdAt DESC`,
    [jobId],
  );

export async function debtsByAge(
  { sql }: Reader,
  today: string,
): Promise<DebtBand[]> {
  // An invoice that was never sent is not late.
  const days = await sql<{ day: string; count: number; cents: number }>(
    `SELECT iif(sentAt IS NULL, ?, dueDate) AS day, count(*) AS count, sum(totalCents - paidCents) AS cents
     FROM invoices WHERE ${UNPAID_INVOICE} GROUP BY day`,
    [today],
  );
  const aged = days.map(debt => ({
    ...debt,
    age: daysBetween(debt.day, today),
  }));
  return AGES.map(({ label, from, to }) => {
    const debts = aged.filter(({ age }) => age >= from && age <= to);
    return {
      label,
      overdue: from > 0,
      count: sum(debts.map(debt => debt.count)),
      cents: sum(debts.map(debt => debt.cents)),
    };
  });
}
