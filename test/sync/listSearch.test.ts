import { afterAll, beforeAll, expect, test } from 'vitest';
import { LocalDatabase } from '../../app/src/database/LocalDatabase.ts';
import { findInvoices } from '../../app/src/projections/billing/invoiceCards.ts';
import { lostJobs } from '../../app/src/projections/jobs/jobSearch.ts';
import { readerOf, type Reader } from '../../app/src/repositories/Reader.ts';
import { openNodeSqlite } from '../support/nodeSqlite.ts';

let database: LocalDatabase;
let reader: Reader;

// A search goes one way when few customers match and another when many do: every hundredth is Rarity, in Bondi.
beforeAll(async () => {
  database = await LocalDatabase.open(openNodeSqlite());
  reader = readerOf(database.query, '');
  const serials = JSON.stringify(
    Array.from({ length: 1000 }, (_, n) => 1000 + n),
  );
  for (const insert of [
    `customers (id, archived, sortName, search) SELECT 'c' || value, 0, value, iif(value % 100, 'pat common', 'pat rarity')`,
    `addresses (id, customerId, search) SELECT 'a' || value, 'c' || value, iif(value % 100, 'newtown', 'bondi')`,
    `jobs (id, customerId, stage, lost, updatedAt)
       SELECT 'j' || value, 'c' || value, iif(value % 3, 'quoted', 'enquiry'), value % 200 < 100, value`,
    `invoices (id, jobId, number, status, dueDate) SELECT 'i' || value, 'j' || value, 'INV-' || value, iif(value % 2, 'sent', 'paid'), value`,
  ])
    await database.query(`INSERT INTO ${insert} FROM json_each(?)`, [serials]);
});
afterAll(() => database.close());

test.each([
  ['', 'j1899 j1898 j1897'],
  ['common', 'j1899 j1898 j1897'],
  ['newt', 'j1899 j1898 j1897'],
  ['pat rarity', 'j1800 j1600 j1400'],
  ['bondi', 'j1800 j1600 j1400'],
  ['nobody', ''],
])('lost jobs for "%s"', async (text, ids) => {
  const cards = await lostJobs(reader, text, 3);
  expect(cards.map(({ job }) => job.id).join(' ')).toBe(ids);
});

test.each([
  ['all', 'common', 'i1999 i1998 i1997'],
  ['paid', 'common', 'i1998 i1996 i1994'],
  ['all', 'pat rarity', 'i1900 i1800 i1700'],
  ['unpaid', 'rarity', ''],
  ['all', 'inv-1234', 'i1234'],
  ['all', 'common 1234', 'i1234'],
  ['all', 'rarity 1234', ''],
] as const)('%s invoices for "%s"', async (filter, text, ids) => {
  const cards = await findInvoices(
    reader,
    { filter, text, today: '2027-03-10' },
    3,
  );
  expect(cards.map(({ invoice }) => invoice.id).join(' ')).toBe(ids);
});
