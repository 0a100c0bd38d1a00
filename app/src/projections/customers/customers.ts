import { businessOf } from '@vanbook/core/documents/stationery';
import type { Invoice } from '@vanbook/core/records/billing';
import type { Address, Customer } from '@vanbook/core/records/customers';
import type { Job } from '@vanbook/core/records/jobs';
import { groupedBy, inOrderOf } from '@vanbook/core/rules/grouping';
import { jobValueCents } from '@vanbook/core/rules/invoices';
import {
  contactKeys,
  matchCustomer,
  type Contact,
} from '@vanbook/core/rules/matching';
import { mainQuote } from '@vanbook/core/rules/quotes';
import { IN_LIST } from '../../repositories/cachedRows';
import type { Reader } from '../../repositories/Reader';
import { fold } from '../../repositories/searchText';
import { OPEN_JOB, UNPAID_INVOICE, type Condition } from '../conditions';
import {
  BY_NAME,
  customersSought,
  type CustomerQuery,
  type FoundCustomer,
} from './customerSearch';

export interface CustomerSummary extends FoundCustomer {
  suburbs: string[];
  tags: string[];
  openJobs: number;
  dueCents: number;
}

export interface CustomerRecord extends Customer {
  addresses: Address[];
  /** Latest first. */
  jobs: (Job & { valueCents?: number })[];
  invoices: Invoice[];
}

async function summarise(
  { sql }: Reader,
  [condition, ...parameters]: Condition,
): Promise<CustomerSummary[]> {
  type Lists = 'tags' | 'suburbs';
  const rows = await sql<Omit<CustomerSummary, Lists> & Record<Lists, string>>(
    `SELECT id, name, phone, email, archived, tags,
       (SELECT json_group_array(DISTINCT suburb) FROM addresses WHERE customerId = found.id AND suburb != '') AS suburbs,
       (SELECT total(${OPEN_JOB}) FROM jobs WHERE customerId = found.id) AS openJobs,
       (SELECT total((totalCents - paidCents) * (${UNPAID_INVOICE})) FROM jobs CROSS JOIN invoices ON jobId = jobs.id
         WHERE customerId = found.id) AS dueCents
     FROM (SELECT * FROM customers WHERE ${condition}) found ORDER BY ${BY_NAME}`,
    parameters,
  );
  return rows.map(row => ({
    ...row,
    tags: JSON.parse(row.tags),
    suburbs: JSON.parse(row.suburbs),
  }));
}

export const customerList = async (
  reader: Reader,
  query: CustomerQuery,
  limit: number,
): Promise<CustomerSummary[]> =>
  summarise(reader, await customersSought(reader, query, limit));

export async function customerCounts({
  sql,
}: Reader): Promise<{ total: number; archived: number }> {
  const [counts] = await sql<{ total: number; archived: number }>(
    'SELECT (SELECT count(*) FROM customers) AS total, (SELECT count(*) FROM customers WHERE archived = 1) AS archived',
  );
  return counts ?? { total: 0, archived: 0 };
}

/** The customer, or the one that they were merged into. */
export async function customerRecord(
  reader: Reader,
  id: string,
): Promise<CustomerRecord | null> {
  const { records, rows } = reader;
  const customer = await records.get('customers', id);
  if (!customer) {
    const merge = await records.get('customerMerges', id);
    return merge ? customerRecord(reader, merge.intoId) : null;
  }
  const jobs = await rows(
    'jobs',
    'customerId = ? ORDER BY coalesce(start, createdAt) DESC',
    [id],
  );
  const jobIds = jobs.map(job => job.id);
  const invoices = await records.find('invoices', 'jobId', jobIds);
  const quotesOf = groupedBy(
    await records.find('quotes', 'jobId', jobIds),
    'jobId',
  );
  const invoicesOf = groupedBy(
    invoices.filter(({ status }) => status !== 'void'),
    'jobId',
  );
  return {
    ...customer,
    addresses: await rows('addresses', 'customerId = ? ORDER BY id', [id]),
    invoices,
    jobs: jobs.map(job => ({
      ...job,
      valueCents: jobValueCents(
        mainQuote(quotesOf(job.id)),
        invoicesOf(job.id)[0],
      ),
    })),
  };
}

type Likeness = Contact & { id?: string; name?: string };

async function alikeCustomers(
  reader: Reader,
  { id = '', name = '', ...contact }: Likeness,
): Promise<Customer[]> {
  const keys = contactKeys(contact, (await businessOf(reader.records)).country);
  const alike = await reader.rows(
    'customers',
    'id != ? AND (email = ? OR phoneKey = ? OR (archived IN (0, 1) AND sortName = ?)) LIMIT 50',
    [id, keys.email || null, keys.phoneKey || null, fold(name.trim())],
  );
  const match = matchCustomer(alike, keys);
  return alike.sort((a, b) => Number(b === match) - Number(a === match));
}

/** Others with the same email, phone or name. The one whom an enquiry would match comes first. */
export async function possibleDuplicates(
  reader: Reader,
  likeness: Likeness,
): Promise<CustomerSummary[]> {
  const ids = (await alikeCustomers(reader, likeness)).map(({ id }) => id);
  const alike = await summarise(reader, [`id ${IN_LIST}`, JSON.stringify(ids)]);
  return inOrderOf(ids, alike);
}
