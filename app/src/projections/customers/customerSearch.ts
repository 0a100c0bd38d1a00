import type { Customer } from '@vanbook/core/records/customers';
import { phoneKey } from '@vanbook/core/rules/contacts';
import { IN_LIST } from '../../repositories/cachedRows';
import type { Reader } from '../../repositories/Reader';
import { digitsOf, PHONES_MARK } from '../../repositories/searchText';
import {
  allOf,
  joined,
  OPEN_JOB,
  UNPAID_INVOICE,
  type Condition,
} from '../conditions';
import {
  containing,
  fewRows,
  holding,
  matchEveryWord,
  type Match,
  type WordSearch,
} from '../textSearch';

export interface CustomerQuery {
  text: string;
  hasOpenJob?: boolean;
  hasUnpaidInvoice?: boolean;
  tag?: string;
  /** Only the archived. Otherwise they come last, and only when something is looked for. */
  archived?: boolean;
}

export interface FoundCustomer extends Pick<
  Customer,
  'id' | 'name' | 'phone' | 'email'
> {
  archived: 0 | 1;
}

const PHONE = /^[+(]*\d[\d\s().-]*[\d)]$/;
const DIGITS_IN_A_WHOLE_NUMBER = 10;

/** The search text settles ties, so that namesakes keep their places while a name is typed. */
export const BY_NAME = 'archived, sortName, search';

// The parameter of each is a word's pattern.
const SUBURBS = 'SELECT suburb FROM suburbs WHERE suburb GLOB ?';
const RESIDENTS = `SELECT customers.rowid FROM addresses CROSS JOIN customers ON customers.id = customerId
  WHERE addresses.search IN (${SUBURBS})`;
const LIVES_THERE =
  'EXISTS (SELECT 1 FROM addresses WHERE customerId = customers.id AND addresses.search GLOB ?)';

async function otherSpellings(reader: Reader, word: string): Promise<string[]> {
  if (!PHONE.test(word)) return [];
  const spellings = [word.replace(/[^\d+]/g, '')];
  if (digitsOf(word).length >= DIGITS_IN_A_WHOLE_NUMBER) {
    const [business] = await reader.records.all('businesses');
    if (business) spellings.push(phoneKey(word, business.country));
  }
  return spellings.filter(spelling => spelling !== word);
}

/** Its conditions are on `customers`. */
export async function customersWith(
  reader: Reader,
  word: string,
): Promise<WordSearch> {
  const pattern = containing(word);
  const spellings = await otherSpellings(reader, word);
  const [test, ...parameters] = joined(
    [
      ['search GLOB ?', pattern],
      ...spellings.map((spelling): Condition => [
        'search GLOB ?',
        `*${PHONES_MARK}${containing(spelling)}`,
      ]),
      // The first is asked only once, and spares the second when no suburb has the word.
      [`EXISTS (${SUBURBS}) AND ${LIVES_THERE}`, pattern, pattern],
    ],
    'OR',
  );
  return {
    test: [`(${test})`, ...parameters],
    async listed() {
      const candidates = await fewRows(
        reader,
        ...[word, ...spellings].map(text => holding('customers', text)),
        [RESIDENTS, pattern],
      );
      return candidates
        ? [`rowid ${IN_LIST} AND (${test})`, candidates, ...parameters]
        : null;
    },
  };
}

/** A condition on `customers`, unless no word was typed. */
export const matchCustomers = (
  reader: Reader,
  typed: string,
): Promise<Match | null> =>
  matchEveryWord(typed, word => customersWith(reader, word));

function filtersOf(query: CustomerQuery): Condition[] {
  const filters: Condition[] = [];
  if (query.hasOpenJob) {
    filters.push([`id IN (SELECT customerId FROM jobs WHERE ${OPEN_JOB})`]);
  }
  if (query.hasUnpaidInvoice) {
    filters.push([
      `id IN (SELECT customerId FROM invoices CROSS JOIN jobs ON jobs.id = jobId WHERE ${UNPAID_INVOICE})`,
    ]);
  }
  if (query.tag) {
    filters.push([
      `tags != '[]' AND EXISTS (SELECT 1 FROM json_each(tags) WHERE value = ? COLLATE NOCASE)`,
      query.tag,
    ]);
  }
  if (query.archived) filters.push(['archived = 1']);
  return filters;
}

/**
 * By name, those who have every word somewhere in their name, phone, email or suburbs. When many do, it walks an index
 * that is in that order and holds the search text, so it stops as soon as it has enough.
 */
export async function customersSought(
  reader: Reader,
  query: CustomerQuery,
  limit: number,
): Promise<Condition> {
  const match = await matchCustomers(reader, query.text);
  const [condition, ...parameters] = allOf([
    ...filtersOf(query),
    ...(match ? [match.condition] : []),
  ]);
  return [
    `${condition || 'archived = 0'} ORDER BY ${BY_NAME} LIMIT ${limit}`,
    ...parameters,
  ];
}

export async function searchCustomers(
  reader: Reader,
  query: CustomerQuery,
  limit: number,
): Promise<FoundCustomer[]> {
  const [sought, ...parameters] = await customersSought(reader, query, limit);
  return reader.sql<FoundCustomer>(
    `SELECT id, name, phone, email, archived FROM customers WHERE ${sought}`,
    parameters,
  );
}

/** Every tag in use, the commonest first. */
export async function customerTags(reader: Reader): Promise<string[]> {
  const rows = await reader.sql<{ tag: string }>(
    `SELECT value AS tag
     FROM (SELECT tags, count(*) AS uses FROM customers WHERE tags != '[]' GROUP BY tags), json_each(tags)
     GROUP BY value COLLATE NOCASE ORDER BY sum(uses) DESC, value`,
  );
  return rows.map(({ tag }) => tag);
}
