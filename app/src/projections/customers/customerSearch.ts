import type { Customer } from '@vanbook/core/records/customers';
import { phoneKey } from '@vanbook/core/rules/contacts';
import { LIMITS } from '@vanbook/core/rules/limits';
import type { Reader } from '../../repositories/Reader';
import { digitsOf, fold, PHONES_MARK } from '../../repositories/searchText';
import { allOf, OPEN_JOB, UNPAID_INVOICE, type Condition } from '../conditions';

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
/** A phone number stays one word, however it is spaced. */
const WORDS = /[+(]*\d[\d\s().-]*[\d)](?![^\s,])|[^\s,]+/g;
const DIGITS_IN_A_WHOLE_NUMBER = 10;
const LETTERS_IN_MOST_SUBURBS = 2;
const FEW_CUSTOMERS = 400;

export const containing = (text: string): string =>
  `*${text.replace(/[*?[]/g, '[$&]')}*`;

async function otherSpellings(reader: Reader, word: string): Promise<string[]> {
  if (!PHONE.test(word)) return [];
  const spellings = [word.replace(/[^\d+]/g, '')];
  if (digitsOf(word).length >= DIGITS_IN_A_WHOLE_NUMBER) {
    const [business] = await reader.records.all('businesses');
    if (business) spellings.push(phoneKey(word, business.country));
  }
  return spellings.filter(spelling => spelling !== word);
}

/** A condition on `customers` whose parameter is the word's pattern, or none if no suburb has the word. */
async function livingThere({ sql }: Reader, word: string): Promise<string[]> {
  // A trigger fills that table, so the query names the one whose changes it must follow.
  const [known] = await sql<{ suburbs: string | null }>(
    'SELECT group_concat(suburb, char(10)) AS suburbs FROM suburbs /* of addresses */',
  );
  if (!known?.suburbs?.includes(word)) return [];
  // When most customers match, the page is full after asking about a few. When few do, it is quicker to list them.
  return [
    word.length <= LETTERS_IN_MOST_SUBURBS
      ? 'EXISTS (SELECT 1 FROM addresses WHERE customerId = customers.id AND addresses.search GLOB ?)'
      : `rowid IN (SELECT resident.rowid FROM addresses CROSS JOIN customers resident ON resident.id = customerId
           WHERE addresses.search IN (SELECT suburb FROM suburbs WHERE suburb GLOB ?))`,
  ];
}

async function matching(reader: Reader, word: string): Promise<Condition> {
  const pattern = containing(word);
  const [spellings, places] = await Promise.all([
    otherSpellings(reader, word),
    livingThere(reader, word),
  ]);
  const inDetails = [
    pattern,
    ...spellings.map(spelling => `*${PHONES_MARK}${containing(spelling)}`),
  ];
  return [
    `(${[...inDetails.map(() => 'search GLOB ?'), ...places].join(' OR ')})`,
    ...inDetails,
    ...places.map(() => pattern),
  ];
}

/** Conditions on `customers`, one for each word that was typed. */
export async function wordConditions(
  reader: Reader,
  typed: string,
): Promise<Condition[]> {
  const conditions: Condition[] = [];
  const text = fold(typed.slice(0, LIMITS.nameLength));
  for (const word of new Set(text.match(WORDS))) {
    conditions.push(await matching(reader, word));
  }
  return conditions;
}

/**
 * The ids of the customers who meet a condition, for `IN_LIST`, or null if many do. It is quickest to go from a few
 * customers to their records. When many match, a list read in its own order fills its page after asking about a few.
 */
export async function fewCustomers(
  { sql }: Reader,
  [condition, ...parameters]: Condition,
): Promise<string | null> {
  const [found] = await sql<{ ids: string }>(
    `SELECT json_group_array(id) AS ids
     FROM (SELECT id FROM customers WHERE ${condition} ORDER BY archived, sortName LIMIT ${FEW_CUSTOMERS})
     HAVING count(*) < ${FEW_CUSTOMERS}`,
    parameters,
  );
  return found?.ids ?? null;
}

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
 * By name, those who have every word somewhere in their name, phone, email or suburbs. It walks an index that is in
 * that order and holds the search text, so it stops as soon as it has enough.
 */
export async function customersSought(
  reader: Reader,
  query: CustomerQuery,
  limit: number,
): Promise<Condition> {
  const [condition, ...parameters] = allOf([
    ...filtersOf(query),
    ...(await wordConditions(reader, query.text)),
  ]);
  return [
    `${condition || 'archived = 0'} ORDER BY archived, sortName LIMIT ${limit}`,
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
