import fc from 'fast-check';
import { expect, test } from 'vitest';
import { LocalDatabase } from '../../app/src/database/LocalDatabase.ts';
import { MIGRATIONS } from '../../app/src/database/migrations.ts';
import { findInvoices } from '../../app/src/projections/billing/invoiceCards.ts';
import { searchCustomers } from '../../app/src/projections/customers/customerSearch.ts';
import { hasEveryWord } from '../../app/src/projections/hasEveryWord.ts';
import { readerOf } from '../../app/src/repositories/Reader.ts';
import { clearRows, writeRows } from '../../app/src/repositories/rowWrites.ts';
import { openNodeSqlite } from '../support/nodeSqlite.ts';

const aCustomer = (id: string, name: string) => ({
  id,
  name,
  email: '',
  phone: '',
  phoneKey: '',
  archived: false,
});

const write = (database: LocalDatabase, id: string, before, after) =>
  database.transaction(sql =>
    writeRows(sql, [{ table: 'customers', id, before, after }]),
  );

const found = async ({ query }: LocalDatabase, text: string) =>
  (await searchCustomers(readerOf(query, ''), { text }, 50)).map(
    ({ id }) => id,
  );

// Few letters, so that words often match, and every sign that means something to GLOB or to the index.
const LETTERS = fc.constantFrom(...'aaabbbÉ王😀"\'*?[]^:-');
const text = (maxLength: number) =>
  fc.string({ unit: LETTERS, minLength: 1, maxLength });

test('after any writes, a search finds just the customers whose names have the word', async () => {
  const step = fc.record({
    id: fc.constantFrom('p', 'q', 'r', 's'),
    name: text(10),
    how: fc.constantFrom('replace', 'update', 'remove'),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 5 }),
      text(4),
      async (steps, stray) => {
        const database = await LocalDatabase.open(openNodeSqlite());
        const held = new Map();
        for (const { id, name, how } of steps) {
          const after = how === 'remove' ? undefined : aCustomer(id, name);
          await write(
            database,
            id,
            how === 'replace' ? undefined : held.get(id),
            after,
          );
          held.set(id, after);
        }
        const parts = steps.map(({ name }) => [...name].slice(-4).join(''));
        for (const word of [stray, ...parts]) {
          const wanted = [...held.values()].filter(
            customer => customer && hasEveryWord(customer.name, word),
          );
          expect((await found(database, word)).sort(), word).toEqual(
            wanted.map(({ id }) => id).sort(),
          );
        }
        // Throws if the index holds anything that the table does not.
        await database.query(
          "INSERT INTO customersText (customersText, rank) VALUES ('integrity-check', 1)",
        );
        await database.close();
      },
    ),
    { seed: 1, numRuns: 100 },
  );
});

test('a pasted null does not break a search', async () => {
  const database = await LocalDatabase.open(openNodeSqlite());
  await write(database, 'p', undefined, aCustomer('p', 'Pat'));
  expect(await found(database, 'no\0body')).toEqual([]);
});

test('clearing the rows leaves the index as small as a new one', async () => {
  const database = await LocalDatabase.open(openNodeSqlite());
  const size = () =>
    database.query(
      'SELECT count(*), total(length(block)) FROM customersText_data',
    );
  await database.transaction(clearRows);
  const empty = await size();
  await write(database, 'z', undefined, aCustomer('z', 'Zebedee'));
  expect(await size()).not.toEqual(empty);
  await database.transaction(clearRows);
  expect(await size()).toEqual(empty);
});

test('a database from before the indexes keeps its outbox, and its rows can be found', async () => {
  const sqlite = openNodeSqlite();
  for (const statement of [
    ...MIGRATIONS[0]!,
    'PRAGMA user_version = 1',
    "INSERT INTO customers (id, sortName, search) VALUES ('c', 'pat o''rarity', 'pat o''rarity')",
    "INSERT INTO addresses (id, customerId, search) VALUES ('a', 'c', 'o‘connor')",
    "INSERT INTO invoices (id, number, status) VALUES ('i', 'INV-0042', 'paid'), ('j', NULL, 'draft')",
    "INSERT INTO outbox (id) VALUES ('unsent')",
  ])
    await sqlite.execute(statement);

  const database = await LocalDatabase.open(sqlite);
  expect(await found(database, 'O’Rarity oconnor')).toEqual(['c']);
  expect(await database.query('SELECT sortName FROM customers')).toEqual([
    { sortName: 'pat orarity' },
  ]);
  expect(
    await findInvoices(
      readerOf(database.query, ''),
      { filter: 'all', text: 'v-004', today: '2027-03-10' },
      9,
    ),
  ).toMatchObject([{ invoice: { id: 'i' } }]);
  expect(await database.query('SELECT id FROM outbox')).toEqual([
    { id: 'unsent' },
  ]);
});
