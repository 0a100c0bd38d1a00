import { paperNumber } from '@vanbook/core/rules/paperNumbers';
import type { Reader } from '../../repositories/Reader';
import { BY_NAME, matchCustomers } from '../customers/customerSearch';
import { jobCards, jobCardsFor, type JobSummary } from './jobCards';

/** "Q-0042", "inv 42", "#42". */
const NUMBER = /^(?:(q)(?:uote)?|(inv)(?:oice)?)?[\s#-]*(\d{1,9})$/i;

async function byNumber(reader: Reader, text: string): Promise<JobSummary[]> {
  const [, quote, invoice, digits] = text.trim().match(NUMBER) ?? [];
  if (!digits) return [];
  const tables = ([!invoice && 'quotes', !quote && 'invoices'] as const).filter(
    table => !!table,
  );
  const numbered = tables.map(
    table => `SELECT jobId FROM ${table} WHERE number = ?`,
  );
  return jobCards(
    reader,
    `id IN (${numbered.join(' UNION ')})`,
    tables.map(table => paperNumber(table, Number(digits))),
  );
}

async function byCustomer(
  reader: Reader,
  text: string,
  limit: number,
): Promise<JobSummary[]> {
  const match = await matchCustomers(reader, text);
  if (!match) return [];
  const [matching, ...parameters] = match.condition;
  // Customers are walked in name order, so a word that matches most of them stops at the first page.
  const found = await reader.sql<{ id: string }>(
    `SELECT jobs.id FROM (
      SELECT id, ${BY_NAME} FROM customers
      WHERE ${matching} AND EXISTS (SELECT 1 FROM jobs WHERE customerId = customers.id)
      ORDER BY ${BY_NAME} LIMIT ${limit}
    ) AS found CROSS JOIN jobs ON customerId = found.id
    ORDER BY ${BY_NAME}, found.id, createdAt DESC LIMIT ${limit}`,
    parameters,
  );
  return jobCardsFor(
    reader,
    found.map(({ id }) => id),
  );
}

/** The job with that quote or invoice number, then the jobs of matching customers, each one's newest first. */
export async function findJobs(
  reader: Reader,
  text: string,
  limit: number,
): Promise<JobSummary[]> {
  const [numbered, theirs] = await Promise.all([
    byNumber(reader, text),
    byCustomer(reader, text, limit),
  ]);
  const others = theirs.filter(
    ({ job }) => !numbered.some(card => card.job.id === job.id),
  );
  return [...numbered, ...others].slice(0, limit);
}
