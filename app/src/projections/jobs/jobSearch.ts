import { STAGES } from '@vanbook/core/records/jobs';
import type { Reader } from '../../repositories/Reader';
import { oneOf, OPEN_JOB } from '../conditions';
import { BY_NAME, matchCustomers } from '../customers/customerSearch';
import type { Match } from '../textSearch';
import { typedNumber } from '../typedNumber';
import {
  jobCards,
  jobCardsFor,
  jobIdsWhere,
  type JobSummary,
} from './jobCards';

// Naming every stage lets the index give the order.
const ANY_LOST = `lost = 1 AND stage ${oneOf(STAGES)}`;

/**
 * Narrows a condition on `jobs` that starts with `lost`. A plus there keeps SQLite from going through all such jobs.
 * Its parameters are the match's.
 */
const ofCustomers = (
  jobs: string,
  { few, condition: [found] }: Match,
): string =>
  few
    ? `+${jobs} AND customerId IN (SELECT id FROM customers WHERE ${found})`
    : `${jobs} AND (SELECT ${found} FROM customers WHERE id = jobs.customerId)`;

const byNumber = (reader: Reader, text: string): Promise<string[]> =>
  jobIdsWhere(
    reader,
    'id IN (SELECT jobId FROM quotes WHERE number = ? UNION ALL SELECT jobId FROM invoices WHERE number = ?)',
    [typedNumber('quotes', text), typedNumber('invoices', text)],
  );

async function byCustomer(
  reader: Reader,
  text: string,
  limit: number,
): Promise<string[]> {
  const match = await matchCustomers(reader, text);
  if (!match) return [];
  const [matching, ...parameters] = match.condition;
  const [open, all] = await Promise.all([
    jobIdsWhere(
      reader,
      `${ofCustomers(OPEN_JOB, match)} ORDER BY start IS NULL, start, id LIMIT ${limit}`,
      parameters,
    ),
    // Customers are walked in name order, so a word that matches most of them stops at the first page.
    reader.sql<{ id: string }>(
      `SELECT jobs.id FROM (
        SELECT id, ${BY_NAME} FROM customers
        WHERE ${matching} AND EXISTS (SELECT 1 FROM jobs WHERE customerId = customers.id)
        ORDER BY ${BY_NAME} LIMIT ${limit}
      ) AS found CROSS JOIN jobs ON customerId = found.id
      ORDER BY ${BY_NAME}, found.id, createdAt DESC LIMIT ${limit}`,
      parameters,
    ),
  ]);
  return [...open, ...all.map(({ id }) => id)];
}

/** The job with that quote or invoice number, then matching customers' open jobs by date, then each one's others. */
export async function findJobs(
  reader: Reader,
  text: string,
  limit: number,
): Promise<JobSummary[]> {
  const found = await Promise.all([
    byNumber(reader, text),
    byCustomer(reader, text, limit),
  ]);
  return jobCardsFor(reader, [...new Set(found.flat())].slice(0, limit));
}

export async function lostJobs(
  reader: Reader,
  text: string,
  limit: number,
): Promise<JobSummary[]> {
  const match = await matchCustomers(reader, text);
  const condition = match ? ofCustomers(ANY_LOST, match) : ANY_LOST;
  const parameters = match?.condition.slice(1) ?? [];
  return jobCards(reader, `${condition} ORDER BY updatedAt DESC LIMIT ?`, [
    ...parameters,
    limit,
  ]);
}
