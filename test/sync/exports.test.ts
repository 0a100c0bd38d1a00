import { randomUUID } from 'node:crypto';
import { parse } from 'csv-parse/sync';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import {
  ALL_TIME,
  exportedCsv,
  exportedTable,
} from '../../app/src/projections/reports/exportFiles.ts';
import { readState, writeState } from '../../app/src/repositories/state.ts';
import { ok, type Client } from '../support/api.ts';
import { addCustomer, addJob } from '../support/apiBuilders.ts';
import { customersOf, postCustomerFile } from '../support/imports.ts';
import { startTestServer, type TestServer } from '../support/server.ts';
import { syncedPhone } from './phones.ts';

const MARCH = { first: '2027-03-01', last: '2027-03-31' };
const FEBRUARY = { first: '2027-02-01', last: '2027-02-28' };

let server: TestServer;
beforeAll(async () => {
  // The morning of 1 March in Sydney.
  server = await startTestServer({ now: '2027-02-28T20:00:00Z' });
});
afterAll(() => server.stop());

async function exported(owner: Client, dataSet, period = ALL_TIME, more = {}) {
  const { replica } = await syncedPhone(owner);
  const request = { dataSet, format: 'csv', period, ...more } as const;
  const { text } = await exportedCsv(replica.reader(), request);
  const { figures } = await exportedTable(replica.reader(), request);
  return {
    text,
    figures,
    rows: parse<any>(text, { bom: true, columns: true }),
  };
}

const centsIn = (rows, heading) =>
  rows.reduce(
    (total, row) => total + Math.round(Number(row[heading]) * 100),
    0,
  );

describe('customers', () => {
  test('an export imports back unchanged, here or into a new business', async () => {
    const owner = await server.signUp();
    const customerId = await addCustomer(owner, {
      name: 'Zoë Nguyễn',
      phone: '+61 491 570 156',
      tags: ['a, b', '"VIP"', '-x'],
      notes: 'Gate  code "7"\r\n\n=SUM(A1); ’ok’',
    });
    await owner.create('address.save', {
      customerId,
      line: '3 Gecko St',
      suburb: 'Darwin City',
      postcode: '0800',
      label: 'Home',
      lat: '-12.46',
      lng: '130.84',
    });
    await owner.create('address.save', {
      customerId,
      line: 'Shed 2, "The Pines"\nBack Rd, Yass 2582',
      lat: '-34.8',
      lng: '148.9',
    });
    await owner.create('address.save', {
      customerId,
      suburb: 'Parap',
      label: 'Storage',
    });
    await addCustomer(owner, {
      name: '=1+1',
      phone: '+61 491 570 156',
      email: '',
      archived: true,
    });
    await addCustomer(owner, {
      name: 'Total',
      phone: '123 ask for Bo',
      email: '',
      notes: 'n/a',
    });
    for (const name of ['王芳', '王芳'])
      await addCustomer(owner, { name, email: '' });
    const before = await customersOf(owner);

    const { text, rows } = await exported(owner, 'customers');
    expect(text).toMatch(/^\ufeffName,Phone,Email,/);
    expect(text).toContain('0800');
    expect(rows).toHaveLength(5);
    expect(rows[0]).toMatchObject({ Name: "'=1+1", Phone: "'+61 491 570 156" });

    expect(ok(await postCustomerFile(owner, text)).counts.unchanged).toBe(5);
    const other = await server.signUp();
    expect(ok(await postCustomerFile(other, text)).problems).toEqual([]);
    expect(await customersOf(other)).toEqual(before);
    expect(await customersOf(owner)).toEqual(before);
  });

  test('a phone typed as bare digits is exported with spaces', async () => {
    const owner = await server.signUp();
    for (const phone of ['0491570156', '+61491570157', '012345'])
      await addCustomer(owner, { name: `A${phone.length}`, phone });
    expect(
      (await exported(owner, 'customers')).rows.map(row => row.Phone),
    ).toEqual(['0491 570 156', "'+61 491 570 157", '012 345']);
  });
});

test('jobs go by the business’s days, and one that spans two months is in both', async () => {
  const owner = await server.signUp();
  await addJob(owner, {
    title: 'Across',
    start: '2027-02-26T22:00:00Z',
    end: '2027-03-02T06:00:00Z',
  });
  await addJob(owner, {
    title: 'To midnight',
    start: '2027-02-28T07:00:00Z',
    end: '2027-02-28T13:00:00Z',
  });
  await addJob(owner, {
    title: 'First thing',
    stage: 'quoted',
    start: '2027-02-28T21:00:00Z',
    crew: [owner],
  });
  await addJob(owner, { title: 'No date' });
  const { rows } = await exported(owner, 'jobs', MARCH);
  expect(rows.map(row => row.Job)).toEqual([
    'Across',
    'No date',
    'First thing',
  ]);
  expect(rows[2]).toMatchObject({
    Start: '2027-03-01 08:00',
    Stage: 'Quoted',
    Crew: 'Olive Owner',
    Value: '380.00',
    Quote: 'Q-0001',
  });
  expect(
    (await exported(owner, 'jobs', FEBRUARY)).rows.map(row => row.Job),
  ).toEqual(['Across', 'To midnight']);
  expect((await exported(owner, 'customers', FEBRUARY)).rows).toHaveLength(2);
});

test('a cancelled job shows the deposit that was kept', async () => {
  const owner = await server.signUp();
  const { jobId, invoiceId } = await addJob(owner, { stage: 'confirmed' });
  await owner.create('payment.record', {
    invoiceId,
    amountCents: 7600,
    paidOn: '2027-03-01',
    method: 'card',
  });
  await owner.must('job.markLost', { id: jobId, money: 'keep' });
  expect((await exported(owner, 'jobs')).rows).toMatchObject([
    { Stage: 'Cancelled', Paid: '76.00', Invoice: '' },
  ]);
});

describe('the books', () => {
  let owner: Client;
  const line = (unitPriceCents, taxable = true) => ({
    id: randomUUID(),
    description: 'Cartons',
    qty: '1',
    unitPriceCents,
    taxable,
  });
  const pay = (invoiceId, amountCents) =>
    owner.create('payment.record', {
      invoiceId,
      amountCents,
      paidOn: '2027-03-01',
      method: 'card',
    });

  beforeAll(async () => {
    owner = await server.signUp();
    const items = [line(1005), line(1005), line(1005), line(-500, false)];
    const sent = await addJob(owner, { stage: 'confirmed', quote: { items } });
    await owner.must('invoice.send', { id: sent.invoiceId });
    await pay(sent.invoiceId, 2000);
    await pay(sent.invoiceId, -500);
    await owner.must('job.delete', {
      id: (await addJob(owner, { stage: 'confirmed' })).jobId,
    });
    await owner.must('invoice.void', {
      id: (await addJob(owner, { stage: 'confirmed' })).invoiceId,
    });
    await pay((await addJob(owner, { stage: 'confirmed' })).invoiceId, 7600);
    await addJob(owner, { stage: 'invoiced' });
  });

  test('every number is accounted for, and the columns add up', async () => {
    const { rows, figures } = await exported(owner, 'invoices', MARCH);
    expect(
      rows.map(row =>
        `${row.Invoice} ${row.Type} ${row.Total}${row.Received}`.trim(),
      ),
    ).toEqual([
      'INV-0001 Invoice 28.17',
      'INV-0001 Payment 20.00',
      'INV-0001 Refund -5.00',
      'INV-0002 Deleted draft',
      'INV-0003 Void invoice',
      'INV-0004 Draft invoice',
      'INV-0004 Payment 76.00',
      'INV-0005 Invoice 380.00',
    ]);
    expect(figures?.map(({ value }) => value)).toEqual([
      '408.17',
      '33.02',
      '393.17',
      '91.00',
    ]);
    expect((await exported(owner, 'invoices', FEBRUARY)).rows).toEqual([]);
  });

  test('Xero gets a row for each line of each issued invoice, with taxes that add up', async () => {
    const { text, rows } = await exported(owner, 'xero', MARCH);
    expect(text.slice(1).split('\r\n')[0]).toBe(
      '*ContactName,EmailAddress,POAddressLine1,POAddressLine2,POAddressLine3,POAddressLine4,POCity,PORegion,POPostalCode,POCountry,*InvoiceNumber,Reference,*InvoiceDate,*DueDate,Total,InventoryItemCode,*Description,*Quantity,*UnitAmount,Discount,*AccountCode,*TaxType,TaxAmount,TrackingName1,TrackingOption1,TrackingName2,TrackingOption2,Currency,BrandingTheme',
    );
    expect(rows.map(row => row.TaxAmount)).toEqual([
      '1.01',
      '1.00',
      '1.01',
      '0.00',
      '30.00',
      '0.00',
    ]);
    expect(rows[0]).toMatchObject({
      '*InvoiceDate': '01/03/2027',
      '*AccountCode': '200',
      '*TaxType': 'GST on Income',
      Total: '28.17',
    });
    expect(rows[3]).toMatchObject({
      '*UnitAmount': '-5.00',
      '*TaxType': 'GST Free Income',
    });
    expect(rows[4]).toMatchObject({
      '*InvoiceNumber': 'INV-0005',
      '*ContactName': 'Test Family',
      '*InvoiceDate': '01/03/2027',
    });
  });

  test('QuickBooks gets the same total, with the tax as a line or in columns', async () => {
    const plain = await exported(owner, 'quickbooks', MARCH);
    expect(plain.text.slice(1).split('\r\n')[0]).toBe(
      '*InvoiceNo,*Customer,*InvoiceDate,*DueDate,Terms,Location,Memo,Item(Product/Service),ItemDescription,ItemQuantity,ItemRate,*ItemAmount,Service Date',
    );
    expect(centsIn(plain.rows, '*ItemAmount')).toBe(40_817);
    const { rows } = await exported(owner, 'quickbooks', MARCH, {
      taxColumns: true,
    });
    expect(rows).toHaveLength(6);
    expect([
      centsIn(rows, '*ItemAmount'),
      centsIn(rows, 'ItemTaxAmount'),
    ]).toEqual([37_515, 3302]);
  });

  test('in the United States the month comes first', async () => {
    const american = await server.signUp({
      country: 'US',
      currency: 'USD',
      timezone: 'America/Chicago',
    });
    await addJob(american, { stage: 'invoiced' });
    expect(
      (await exported(american, 'quickbooks')).rows[0]['*InvoiceDate'],
    ).toBe('02/28/2027');
  });
});

test('nothing is exported while a first sync is incomplete', async () => {
  const { replica } = await syncedPhone(await server.signUp());
  await replica.database.transaction(async sql =>
    writeState(sql, 'cursor', {
      ...(await readState(sql, 'cursor'))!,
      progress: 0.5,
    }),
  );
  await expect(
    exportedCsv(replica.reader(), {
      dataSet: 'jobs',
      format: 'csv',
      period: MARCH,
    }),
  ).rejects.toThrow(/still arriving/);
});

test('a file made in several parts has one heading and every row, in order', async () => {
  const owner = await server.signUp();
  const names = Array.from({ length: 1001 }, (_, at) => `Person ${1000 + at}`);
  ok(await postCustomerFile(owner, ['Name', ...names.toReversed()].join('\n')));
  await owner.create('address.save', {
    customerId: await addCustomer(owner, { name: 'Zoë Last' }),
    line: '3 Gecko St',
    lat: '-12.46',
    lng: '130.84',
  });
  const { rows } = await exported(owner, 'customers');
  expect(rows.map(row => row.Name)).toEqual([...names, 'Zoë Last']);
  expect(rows.at(-1).Latitude).toBe('-12.46');
});
