import { afterAll, beforeAll, expect, test } from 'vitest';
import { Ledger } from '../../server/src/sync/Ledger.ts';
import { ok } from '../support/api.ts';
import { addCustomer } from '../support/apiBuilders.ts';
import { customersOf, postCustomerFile } from '../support/imports.ts';
import { startTestServer, type TestServer } from '../support/server.ts';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const FILE = `Name,Phone,Email,Street,Suburb,Postcode,Tags
Priya Nair,0491 570 006,priya@example.com,2/9 Gecko St,Nightcliff,0810,
Priya Nair,+61491570006,,29 Gecko St,Nightcliff,0810,repeat
Tom Aldous,,,,,,
Una Birch,ring first,,,,,
`;

test('a preview saves nothing and says what the import then does', async () => {
  const owner = await server.signUp();
  const preview = ok(await postCustomerFile(owner, FILE, '?dryRun=true'));
  expect(preview.counts).toEqual({
    added: 3,
    updated: 1,
    unchanged: 0,
    skipped: 0,
  });
  expect(preview.problems).toMatchObject([{ row: 5 }]);
  expect(await customersOf(owner)).toEqual([]);

  expect(ok(await postCustomerFile(owner, FILE))).toEqual({
    ...preview,
    dryRun: false,
  });
  expect(await customersOf(owner)).toMatchObject([
    {
      name: 'Priya Nair',
      phone: '+61 491 570 006',
      tags: ['repeat'],
      notes: '',
      addresses: [
        '2/9 Gecko St|Nightcliff|0810',
        '29 Gecko St|Nightcliff|0810',
      ],
    },
    { name: 'Tom Aldous' },
    { name: 'Una Birch', phone: '', notes: 'Doubtful phone: ring first' },
  ]);
});

test('the same file twice adds nothing, even at the same moment', async () => {
  const owner = await server.signUp();
  const file = `${FILE}P Nair,0491 570 006,shared@example.com,1 Mill Ln,,,\nVic Shaw,,shared@example.com,,,,\n`;
  (
    await Promise.all([
      postCustomerFile(owner, file),
      postCustomerFile(owner, file),
    ])
  ).forEach(ok);
  const before = await owner.sync();
  expect(before.customers).toHaveLength(4);
  expect(before.addresses).toHaveLength(3);
  expect(ok(await postCustomerFile(owner, file)).counts.unchanged).toBe(6);
  expect(await owner.sync()).toEqual(before);
});

test('importing again undoes no correction and no merge', async () => {
  const owner = await server.signUp();
  const file = 'Name,Phone\nAnn Lea,0491 570 006\nAnn Lee,0491 570 110\n';
  ok(await postCustomerFile(owner, file));
  const [merged, kept] = (await owner.sync()).customers;
  await owner.must('customer.merge', { id: merged.id, intoId: kept.id });
  await owner.must('customer.update', { id: kept.id, phone: '0491 570 313' });
  expect(ok(await postCustomerFile(owner, file)).counts.unchanged).toBe(2);
});

test('email wins over phone, and a matched customer’s details are never replaced', async () => {
  const owner = await server.signUp();
  await addCustomer(owner, {
    name: 'By Email',
    email: 'e@example.com',
    phone: '0491 570 110',
    archived: true,
  });
  await addCustomer(owner, {
    name: 'By Phone',
    email: '',
    phone: '0491 570 006',
  });
  const { rows } = ok(
    await postCustomerFile(
      owner,
      'Name,Phone,Email\nEve,+61491570006,E@Example.com\nBY PHONE,0491570006,p@example.com\n',
    ),
  );
  expect(rows.map(row => row.matches)).toEqual(['By Email', 'By Phone']);
  expect(await customersOf(owner)).toMatchObject([
    {
      name: 'By Email',
      phone: '0491 570 110',
      archived: true,
      notes: 'Also known as: Eve\nOther phone: +61 491 570 006',
    },
    {
      name: 'By Phone',
      phone: '0491 570 006',
      email: 'p@example.com',
      notes: '',
    },
  ]);
});

test('phones still match after the business’s country is corrected', async () => {
  const owner = await server.signUp({ country: 'US' });
  await addCustomer(owner, { name: 'Local', phone: '0491 570 006' });
  await addCustomer(owner, { name: 'American', phone: '(202) 555-0123' });
  await owner.must('business.update', { country: 'AU' });
  const { rows } = ok(
    await postCustomerFile(
      owner,
      'Name,Phone\nA,+61491570006\nB,+12025550123\n',
    ),
  );
  expect(rows.map(row => row.matches)).toEqual(['Local', 'American']);
});

test('columns can be set by hand, and without names nothing is imported', async () => {
  const owner = await server.signUp();
  const file = 'Wer,Quelle\nAda,Flyer\n';
  expect(await postCustomerFile(owner, file)).toMatchObject({
    status: 422,
    body: { code: 'no_name_column' },
  });
  expect((await postCustomerFile(owner, file, '?columns=shoe')).status).toBe(
    400,
  );
  expect((await postCustomerFile(owner, FILE, '?dryRun=maybe')).status).toBe(
    400,
  );
  ok(await postCustomerFile(owner, file, '?columns=name,extra'));
  expect(await customersOf(owner)).toMatchObject([
    { name: 'Ada', notes: 'Quelle: Flyer' },
  ]);
});

test('a long preview remembers what its earlier rows would have changed', async () => {
  const owner = await server.signUp();
  await addCustomer(owner, {
    name: 'Eve',
    email: 'e@example.com',
    phone: '0491 570 006',
  });
  const others = Array.from({ length: 300 }, (_, n) => `Person ${n},,,`);
  const file = [
    'Name,Phone,Email,Tags',
    'Eve,,e@example.com,vip',
    'Bo,0491 570 110,,',
    ...others,
    'Eve,0491 570 006,,vip',
    'Bo,0491 570 110,bo@example.com,',
  ].join('\n');
  const counts = { added: 301, updated: 2, unchanged: 1, skipped: 0 };
  for (const query of ['?dryRun=true', ''])
    expect(ok(await postCustomerFile(owner, file, query)).counts).toEqual(
      counts,
    );
});

test('a long file is saved in parts, between which a colleague’s edit lands', async () => {
  const owner = await server.signUp();
  const rows = Array.from(
    { length: 3000 },
    (_, n) => `Person ${n % 2500},p${n % 2500}@example.com`,
  );
  const file = `Name,Email\n${rows.join('\n')}`;
  const counts = { added: 2500, updated: 0, unchanged: 500, skipped: 0 };
  const preview = ok(await postCustomerFile(owner, file, '?dryRun=true'));
  expect(preview.counts).toEqual(counts);
  expect(preview.rows.map(row => `${row.name},${row.email}`)).toEqual(
    rows.slice(0, 100),
  );

  const commits: number[] = [];
  let edited: Promise<string> | undefined;
  server.app.get(Ledger).onCommit(({ businessId, changes }) => {
    if (businessId !== owner.businessId) return;
    commits.push(changes.length);
    edited ??= addCustomer(owner);
  });
  expect(ok(await postCustomerFile(owner, file)).counts).toEqual(counts);
  await edited;
  expect(commits.slice(0, -1)).toContain(1);
  expect((await owner.sync()).customers).toHaveLength(2501);
});
