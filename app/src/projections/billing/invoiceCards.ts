import {
  invoiceSchema,
  type Invoice,
  type RetiredNumber,
} from '@vanbook/core/records/billing';
import { LIMITS } from '@vanbook/core/rules/limits';
import { sum } from '@vanbook/core/rules/money';
import { daysBetween } from '@vanbook/core/rules/zones';
import type { SqlValue } from '../../database/Sqlite';
import { IN_LIST } from '../../repositories/cachedRows';
import type { Reader } from '../../repositories/Reader';
import { fold } from '../../repositories/searchText';
import { allOf, oneOf, UNPAID_INVOICE, type Condition } from '../conditions';
import {
  containing,
  fewRows,
  holding,
  matchAll,
  type WordSearch,
} from '../textSearch';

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

function searchFor(reader: Reader, word: string): WordSearch {
  const capitals = word.toUpperCase();
  return {
    word,
    test: [
      `(number GLOB ? OR EXISTS (SELECT 1 FROM jobs CROSS JOIN customers ON customers.id = customerId
         WHERE jobs.id = jobId AND search GLOB ?))`,
      containing(capitals),
      containing(word),
    ],
    async listed() {
      const [numbered, customers] = await Promise.all([
        fewRows(reader, holding('invoices', capitals)),
        fewRows(reader, holding('customers', word)),
      ]);
      if (!numbered || !customers) return null;
      return [
        `rowid IN (SELECT value FROM json_each(?) UNION ALL SELECT invoices.rowid
           FROM customers CROSS JOIN jobs ON customerId = customers.id CROSS JOIN invoices ON jobId = jobs.id
           WHERE customers.rowid ${IN_LIST})`,
        numbered,
        customers,
      ];
    },
  };
}

/** Debts come oldest first, and the rest newest first. Every word must be in the number or the customer's details. */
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
  const words = fold(text.slice(0, LIMITS.nameLength)).match(/\S+/g) ?? [];
  const match = await matchAll(words.map(word => searchFor(reader, word)));
  const [condition, ...parameters] = allOf([
    filters[filter],
    ...(match ? [match.condition] : []),
  ]);
  // A plus before the status keeps SQLite from going through every invoice that has it.
  const plus = match?.few ? '+' : '';
  const direction = filter === 'paid' || filter === 'all' ? 'DESC' : 'ASC';
  return invoiceCards(
    reader,
    `${plus}${condition} ORDER BY dueDate ${direction}, rowid ${direction} LIMIT ?`,
    [...parameters, limit],
  );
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
