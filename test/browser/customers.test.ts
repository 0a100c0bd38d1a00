import { execFileSync } from 'node:child_process';
import { parse } from 'csv-parse/sync';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import type { Client } from '../support/api.ts';
import { addCustomer, addJob } from '../support/apiBuilders.ts';
import {
  startBrowserRig,
  type BrowserRig,
  type Visitor,
} from '../support/browser.ts';
import { customersOf } from '../support/imports.ts';
import { choose, download, fromMenu } from '../support/screenSteps.ts';

// These follow one business from empty, in order.
let rig: BrowserRig;
let owner: Client;
let app: Visitor;

beforeAll(async () => {
  rig = await startBrowserRig();
  owner = await rig.server.signUp();
  app = await rig.visitAs(owner, { path: 'customers' });
});
afterEach(() => expect(app.errors).toEqual([]));
afterAll(() => rig.stop());

const named = async (name: string) =>
  (await owner.sync()).customers.find(customer => customer.name === name)!;

test('the first customer is added, and an edit leaves a colleague’s alone', async () => {
  await app.text('Add your first customer').waitFor();
  await app.button('Add customer').click();
  await app.field('Name').fill('Renée Muñoz');
  await app.field('Phone').fill('0491 570 006');
  await app.field('Email').fill('renee@');
  await app.button('Add an address').click();
  await app.field('Street').fill('9 Gecko St');
  await app.field('Suburb').fill('Nightcliff');
  await app.button('Save customer').click();
  await app.text('Enter an email address like').waitFor();
  await app.field('Email').fill('renee@example.com');
  await app.button('Save customer').click();
  await app.text('9 Gecko St, Nightcliff').waitFor();
  expect(await app.accessFaults()).toEqual([]);

  await app.button('Edit').click();
  await app.field('Postcode').fill('0810');
  await app.field('Tags').fill('piano');
  await expect.poll(async () => (await owner.sync()).addresses).toHaveLength(1);
  const [{ id, customerId }] = (await owner.sync()).addresses;
  await owner.must('customer.update', {
    id: customerId,
    notes: 'Ring after 3',
  });
  await owner.must('address.save', { id, customerId, label: 'Home' });
  await app.button('Save customer').click();
  await expect
    .poll(() => customersOf(owner))
    .toMatchObject([
      {
        tags: ['piano'],
        notes: 'Ring after 3',
        addresses: ['9 Gecko St|Nightcliff|0810|Home'],
      },
    ]);
  await app.button('Back').click();
});

test('a duplicate is warned of, and can be merged', async () => {
  await app.button('Add customer').click();
  await app.field('Name').fill('R Munoz');
  await app.field('Phone').fill('+61491570006');
  await app.text('Renée Muñoz is already a customer').waitFor();
  await app.button('Save customer').click();
  await fromMenu(app, 'Merge with a duplicate');
  await app.button(/Renée Muñoz/).click();
  await app.text('Also known as: R Munoz').waitFor();
  await app.button('Use the other’s details').click();
  await app.text('Also known as: Renée Muñoz').waitFor();
  await app.button('Use the other’s details').click();
  await app.button('Merge customers').click();
  await app.text('9 Gecko St, Nightcliff 0810').waitFor();
  await expect
    .poll(() => customersOf(owner))
    .toMatchObject([
      { name: 'Renée Muñoz', notes: 'Ring after 3\nAlso known as: R Munoz' },
    ]);
  await app.button('Back').click();
});

test('a file is previewed, corrected by hand and imported', async () => {
  async function pick(text: string) {
    const [chooser] = await Promise.all([
      app.page.waitForEvent('filechooser'),
      app.button('Choose a file').click(),
    ]);
    await chooser.setFiles({
      name: 'list.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from(text),
    });
  }
  await fromMenu(app, 'Import customers');
  await pick('\n');
  await app.text('This file is empty.').waitFor();
  await pick(
    'Who;Mobile;Suburb\nTom Aldous;0491 570 110;Coburg\nUna Birch;ask Tom;Kew\n',
  );
  await app.text('Choose the column of names first').waitFor();
  await choose(app, 'Who', 'Name');
  await app.text('The phone “ask Tom” does not look right').waitFor();
  expect(await app.accessFaults()).toEqual([]);
  expect(await customersOf(owner)).toHaveLength(1);
  await app.button('Import 2 customers').click();
  await app.button('See customers').click();
  await app.text('3 customers').waitFor();
});

test('search and filters narrow the list', async () => {
  const listed = () => app.text(/^(Renée|Tom|Una) /).allTextContents();
  const search = app.page.getByRole('searchbox');
  await search.fill('cobu');
  await expect.poll(listed).toEqual(['Tom Aldous']);
  await app.page.getByRole('checkbox', { name: 'Has open job' }).click();
  await app.button('Show everyone').click();
  await expect.poll(listed).toHaveLength(3);
  expect(await app.accessFaults()).toEqual([]);
  await app.page.getByRole('checkbox', { name: 'Tag' }).click();
  await app.dialog.getByRole('radio', { name: 'piano' }).click();
  await expect.poll(listed).toEqual(['Renée Muñoz']);
});

test('customers export offline, whatever the period, and as a PDF', async () => {
  await app.goto('export?first=2001-01-01&last=2001-01-07');
  await app.button('Export CSV').waitFor();
  await app.setOffline(true);
  const rows = parse(await download(app, 'Export CSV'), { bom: true });
  expect(rows.map(([name]) => name)).toEqual([
    'Name',
    'Renée Muñoz',
    'Tom Aldous',
    'Una Birch',
  ]);
  await app.setOffline(false);

  await app.page.getByRole('radio', { name: 'PDF' }).click();
  const text = execFileSync('pdftotext', ['-layout', '-', '-'], {
    input: await download(app, 'Export PDF'),
    encoding: 'utf8',
  });
  expect(text).toMatch(/Renée Muñoz +0491 570 006/);
});

test('the accounting settings reach the Xero file', async () => {
  await addJob(owner, {
    customerId: (await named('Renée Muñoz')).id,
    stage: 'invoiced',
  });
  await choose(app, 'What to export', 'Invoices for Xero');
  await choose(app, 'Period', 'All time');
  await app.button('Change').click();
  await app.field('Sales account code').fill('4-100');
  await app.button('Save').click();
  await expect
    .poll(
      async () =>
        parse(await download(app, 'Export CSV'), { bom: true, columns: true }),
      { timeout: 60_000 },
    )
    .toMatchObject([
      { '*AccountCode': '4-100', TaxAmount: '30.00' },
      { Total: '380.00' },
    ]);
});

test('a customer with invoices is archived, brought back and booked again', async () => {
  await app.goto(`customers/${(await named('Renée Muñoz')).id}`);
  await fromMenu(app, 'Archive customer');
  await expect
    .poll(() => named('Renée Muñoz'))
    .toMatchObject({ archived: true });
  await app.button('Unarchive').click();
  await expect
    .poll(() => named('Renée Muñoz'))
    .toMatchObject({ archived: false });
  await app.button('Book again').click();
  await app.page.waitForURL(/\/jobs\//);
  await expect
    .poll(async () =>
      (await owner.sync()).quotes.filter(({ status }) => status === 'draft'),
    )
    .toMatchObject([{ totalCents: 38_000 }]);
});

test('a customer with none is deleted, after a question', async () => {
  await app.goto(`customers/${await addCustomer(owner)}`);
  await fromMenu(app, 'Delete customer');
  await app.dialog.getByRole('button', { name: 'Delete customer' }).click();
  await app.text('3 customers').waitFor();
  await expect.poll(() => named('Test Family')).toBeUndefined();
});
