import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { findInvoices } from '../../app/src/projections/billing/invoiceCards.ts';
import {
  customerList,
  possibleDuplicates,
} from '../../app/src/projections/customers/customers.ts';
import {
  customerTags,
  searchCustomers,
} from '../../app/src/projections/customers/customerSearch.ts';
import { findJobs } from '../../app/src/projections/jobs/jobSearch.ts';
import type { Reader } from '../../app/src/repositories/Reader.ts';
import { addCustomer, addJob } from '../support/apiBuilders.ts';
import { openDevice } from '../support/device.ts';
import { startTestServer, type TestServer } from '../support/server.ts';

let server: TestServer;
let reader: Reader;

beforeAll(async () => {
  server = await startTestServer();
  const owner = await server.signUp();
  const zoe = await addCustomer(owner, {
    name: 'Zoë Nguyễn',
    phone: '+61 491 570 156',
    email: 'zn77@example.com',
    tags: ['VIP'],
  });
  const dan = await addCustomer(owner, {
    name: 'Dan O’Brien',
    phone: '(02) 5550 1234',
    email: 'dan_b@example.org',
    tags: ['vip', 'Piano'],
  });
  const emile = await addCustomer(owner, {
    name: 'Émile Smith',
    email: 'es@example.net',
  });
  await addCustomer(owner, {
    name: 'Abe Smithers [50%*]',
    email: '',
    archived: true,
  });
  await owner.create('address.save', { customerId: zoe, suburb: 'St Kilda' });
  await owner.create('address.save', { customerId: dan, suburb: 'Smithfield' });
  await addJob(owner, { customerId: zoe });
  await owner.must('job.markLost', {
    id: (await addJob(owner, { customerId: emile })).jobId,
  });
  const { invoiceId } = await addJob(owner, {
    customerId: dan,
    stage: 'invoiced',
  });
  await owner.must('payment.record', {
    id: randomUUID(),
    invoiceId,
    amountCents: 10_000,
    paidOn: '2026-01-05',
    method: 'cash',
  });
  const device = await openDevice(server.url, owner);
  await device.courier.sync();
  await device.courier.stop();
  reader = device.replica.reader();
});
afterAll(() => server.stop());

const found = async query =>
  (await searchCustomers(reader, { text: '', ...query }, 50))
    .map(({ name }) => name.split(' ')[0])
    .join(' ');

test.each([
  ['', 'Dan Émile Zoë'],
  ['NGUYEN', 'Zoë'],
  ['émi', 'Émile'],
  ["o'brien", 'Dan'],
  ['o‘brien', 'Dan'],
  ['obrien', 'Dan'],
  ['nguyen, zoe', 'Zoë'],
  ['kilda zo', 'Zoë'],
  ['ki', 'Zoë'],
  ['kilda dan', ''],
  ['mith', 'Dan Émile Abe'],
  ['77@', 'Zoë'],
  ['555', 'Dan'],
  ['0491', 'Zoë'],
  ['0491-570-1', 'Zoë'],
  ['zoe 0491 570 156', 'Zoë'],
  ['+61 (0)491 570 156', 'Zoë'],
  ['0011 61 491 570 156', 'Zoë'],
  ['+61 2 5550', 'Dan'],
  ['0255501234', 'Dan'],
  ['0570', ''],
  ['7 7', ''],
  ['_', 'Dan'],
  ['%*]', 'Abe'],
  ['[', 'Abe'],
  ['?', ''],
])('“%s” finds “%s”', async (text, names) => {
  expect(await found({ text })).toBe(names);
});

test('filters narrow the list, alone or together', async () => {
  expect(await found({ hasOpenJob: true })).toBe('Zoë');
  expect(await found({ tag: 'VIP' })).toBe('Dan Zoë');
  expect(await found({ tag: 'VIP', text: 'mith' })).toBe('Dan');
  expect(await found({ hasOpenJob: true, hasUnpaidInvoice: true })).toBe('');
  expect(await found({ archived: true })).toBe('Abe');
  expect((await customerTags(reader)).map(tag => tag.toLowerCase())).toEqual([
    'vip',
    'piano',
  ]);
});

test('a customer who has paid 100 of 380 has an unpaid invoice', async () => {
  expect(
    await customerList(reader, { text: '', hasUnpaidInvoice: true }, 50),
  ).toMatchObject([
    {
      name: 'Dan O’Brien',
      dueCents: 28_000,
      openJobs: 0,
      suburbs: ['Smithfield'],
    },
  ]);
});

test('a duplicate shares an email, a phone or a name, but never a blank', async () => {
  const names = async likeness =>
    (await possibleDuplicates(reader, likeness)).map(({ name }) => name);
  expect(await names({ phone: '0491570156', email: 'ES@example.net' })).toEqual(
    ['Émile Smith', 'Zoë Nguyễn'],
  );
  expect(await names({ name: 'zoe nguyen ' })).toEqual(['Zoë Nguyễn']);
  expect(await names({ name: '', phone: '', email: '' })).toEqual([]);
});

test.each([
  ['Q-0001', ['Dan O’Brien']],
  ['inv 1', ['Dan O’Brien']],
  ['#1', ['Dan O’Brien']],
  ['Q-0002', []],
  ['kilda', ['Zoë Nguyễn']],
  ['0491570156', ['Zoë Nguyễn']],
  ['smith', ['Dan O’Brien', 'Émile Smith']],
  ['example', ['Zoë Nguyễn', 'Dan O’Brien', 'Émile Smith']],
  [' ', []],
])('jobs are found by “%s”, open ones first', async (text, names) => {
  const cards = await findJobs(reader, text, 10);
  expect(cards.map(({ customer }) => customer?.name)).toEqual(names);
});

test.each([
  '#1',
  'inv1',
  'INV0001',
  'inv-1',
  'obrien, dan',
  '(02) 5550-1234',
  '+61 (0)2 5550 1234',
])(
  'an invoice is found by “%s”, unless the filter leaves it out',
  async text => {
    const under = filter =>
      findInvoices(reader, { filter, text, today: '2027-03-10' }, 9);
    expect(await under('all')).toMatchObject([
      { invoice: { number: 'INV-0001' } },
    ]);
    expect(await under('paid')).toEqual([]);
  },
);
