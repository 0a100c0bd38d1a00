import { businessOf } from '@vanbook/core/documents/stationery';
import type { Invoice } from '@vanbook/core/records/billing';
import type { Address, Customer } from '@vanbook/core/records/customers';
import type { Job } from '@vanbook/core/records/jobs';
import { groupedBy } from '@vanbook/core/rules/grouping';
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
import { OPEN_JOB, UNPAID_INVOICE } from '../conditions';
import {
  searchCustomers,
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
  found: readonly FoundCustomer[],
): Promise<CustomerSummary[]> {
  const rows = await sql<{
    id: string;
    tags: string;
    suburbs: string;
    openJobs: number;
    dueCents: number;
  }>(
    `SELECT id, tags,
       (SELECT json_group_array(DISTINCT suburb) FROM addresses WHERE customerId = customers.id AND suburb != '') AS suburbs,
       (SELECT total(${OPEN_JOB}) FROM jobs WHERE customerId = customers.id) AS openJobs,
       (SELECT total((totalCents - paidCents) * (${UNPAID_INVOICE})) FROM jobs CROSS JOIN invoices ON jobId = jobs.id
         WHERE customerId = customers.id) AS dueCents
     FROM customers WHERE id ${IN_LIST}`,
    [JSON.stringify(found.map(({ id }) => id))],
  );
  const rowFor = groupedBy(rows, 'id');
  return found.flatMap(customer =>
    rowFor(customer.id).map(row => ({
      ...customer,
      ...row,
      tags: JSON.parse(row.tags),
      suburbs: JSON.parse(row.suburbs),
    })),
  );
}

export const customerList = async (
  reader: Reader,
  query: CustomerQuery,
  limit: number,
): Promise<CustomerSummary[]> =>
  summarise(reader, await searchCustomers(reader, query, limit));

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
export const possibleDuplicates = async (
  reader: Reader,
  likeness: Likeness,
): Promise<CustomerSummary[]> =>
  summarise(
    reader,
    (await alikeCustomers(reader, likeness)).map(customer => ({
      ...customer,
      archived: customer.archived ? 1 : 0,
    })),
  );
