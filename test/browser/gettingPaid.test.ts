import { parse } from 'csv-parse/sync';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { anEmail, type Client } from '../support/api.ts';
import { addJob } from '../support/apiBuilders.ts';
import {
  startBrowserRig,
  type BrowserRig,
  type Visitor,
} from '../support/browser.ts';
import { pdfText } from '../support/poppler.ts';
import {
  amountDue,
  answer,
  choose,
  download,
  fromMenu,
  recordPayment,
  toggleOnLine,
  typeLine,
} from '../support/screenSteps.ts';

const CUSTOMER = anEmail('customer');

// These follow one hourly job, in order. Its rate makes the deposit, the line and the tax each need rounding:
//   quoted  4 × 149.90    = 599.60, tax 59.96, tolls 35.00: 694.56, of which 20% is 138.91
//   billed  5.25 × 149.90 = 786.98, tax 78.70, tolls 35.00: 900.68
let rig: BrowserRig;
let owner: Client;
let crew: Client;
let office: Visitor;
let jobId: string;
beforeAll(async () => {
  rig = await startBrowserRig({ now: '2027-03-07T20:00:00Z' });
  owner = await rig.server.signUp();
  crew = await owner.invite('crew');
  ({ jobId } = await addJob(owner, {
    customer: { name: 'Hana Hourly', email: CUSTOMER },
    start: '2027-03-07T21:00:00Z',
    crew: [crew],
  }));
  office = await rig.visitAs(owner, { size: 'desk', path: 'prices' });
});
afterEach(() => expect(office.errors).toEqual([]));
afterAll(() => rig.stop());

test('four hours are quoted, with a 20% deposit and quarter-hour rounding', async () => {
  await choose(office, 'Round up to', '15 min');
  await office.button('Round up to: 15 min').waitFor();
  await office.open(`jobs/${jobId}`);
  await office.button('Create quote').click();
  await typeLine(office, 1, 'Two movers and a truck', '4', '149.90');
  await toggleOnLine(office, 1, 'Hourly');
  await office.button('Add line').click();
  await typeLine(office, 2, 'Tolls', '1', '35');
  await toggleOnLine(office, 2, 'Taxable');
  await office.button('Ask for a deposit').click();
  await office.field('Deposit percentage').fill('20');
  await office.group('Totals').getByText('$694.56').waitFor();
  await office.button('Send by email').click();
  await office.button('Mark accepted').waitFor();
});

test('the customer accepts on their phone by the emailed link, and the office sees it', async () => {
  const { text } = await rig.server.mail.next(CUSTOMER, /Quote/);
  const customer = await rig.browser.newPage({
    viewport: { width: 390, height: 844 },
  });
  await customer.goto(/http\S+\/view\/quote\/[\w-]+/.exec(text!)![0]);
  expect(await customer.locator('body').innerText()).toMatch(
    /\$694\.56[^]*\$138\.91/,
  );
  await customer.getByLabel('Your full name').fill('Hana Hourly');
  await customer.getByRole('button', { name: 'Accept quote' }).click();
  await customer.getByText('Quote accepted').waitFor();
  await customer.close();

  await office.text('Accepted online by Hana Hourly').waitFor();
  await office.button('Confirm job').click();
  await expect
    .poll(() => owner.row('jobs', jobId))
    .toMatchObject({ stage: 'confirmed' });
});

test('the deposit shows on the job as due, and then as received', async () => {
  await office.button('Back').click();
  await office.group('Quote and invoice').getByText('Deposit due').waitFor();
  await office.button(/^Invoice INV-0001/).click();
  await recordPayment(office);
  await office.button('Actions for $138.91').waitFor();
  await amountDue(office, '$555.65');
  await office.button('Back').click();
  await office
    .group('Quote and invoice')
    .getByText('Deposit received')
    .waitFor();
});

test('the crew work 5 h 10 min, which is billed as 5.25', async () => {
  const phone = await rig.visitAs(crew);
  await phone.button('Start job').click();
  await office.button('Complete').waitFor();
  rig.server.clock.advance({ hours: 5, minutes: 10 });
  // A device learns of the jump from the server's next answer.
  await Promise.all([
    phone.page.waitForResponse(
      response => response.url().includes('/sync') && response.ok(),
    ),
    phone.page.reload(),
  ]);
  await phone.button('Complete').click();
  await answer(phone, 'Complete job');

  await office.button('Open invoice').click();
  expect(phone.errors).toEqual([]);
  await phone.close();
  await office.button('Apply hours worked').click();
  await amountDue(office, '$761.77');
  await office.button('Send by email').click();
  await answer(office, 'Send invoice');
  await expect
    .poll(() => owner.row('jobs', jobId))
    .toMatchObject({ stage: 'invoiced' });
});

test('a wrong payment is corrected, and the balance paid', async () => {
  await recordPayment(office, '500');
  await amountDue(office, '$261.77');
  await fromMenu(office, 'Correct payment', 'Actions for $500.00');
  await office.button('Save correction').click({ trial: true });
  await office.page.keyboard.type('50\n');
  await amountDue(office, '$711.77');
  await recordPayment(office);
  await amountDue(office, '$0.00');
  expect((await owner.sync()).invoices).toMatchObject([
    { status: 'paid', taxCents: 7870, totalCents: 90_068, paidCents: 90_068 },
  ]);
});

test('the invoice, its PDF, Reports and both accounting files agree to the cent', async () => {
  const totals =
    /Subtotal\s+\$821\.98\s+GST.*\s+\$78\.70\s+Total.*\s+\$900\.68/;
  expect(await office.group('Totals').innerText()).toMatch(totals);

  const { attachments } = await rig.server.mail.next(CUSTOMER, /Invoice/);
  const emailed = pdfText(
    new Uint8Array(attachments[0].content as ArrayBuffer),
  );
  await office.button('Preview PDF').click();
  const settled = pdfText(await download(office, 'Download PDF'));
  for (const text of [emailed, settled]) {
    expect(text).toMatch(/5\.25.*\$149\.90.*\$786\.98/);
    expect(text).toMatch(totals);
  }
  expect(emailed).toMatch(/due \$761\.77/i);
  expect(settled).toMatch(/due \$0\.00/i);

  await office.page.getByRole('link', { name: 'Reports' }).click();
  await office.button(/^Revenue \$900\.68/i).waitFor();

  async function exported(dataSet: string) {
    await choose(office, 'What to export', dataSet);
    return parse<Record<string, string>>(await download(office, 'Export CSV'), {
      bom: true,
      columns: true,
    });
  }
  const sum = (amounts: number[]) => amounts.reduce((a, b) => a + b);
  const cents = (amount: string) => Math.round(Number(amount) * 100);
  await office.button('Export').click();

  const xero = await exported('Invoices for Xero');
  expect({
    net: sum(
      xero.map(row =>
        Math.round(Number(row['*Quantity']) * cents(row['*UnitAmount'])),
      ),
    ),
    tax: sum(xero.map(row => cents(row.TaxAmount))),
    totals: xero.map(row => row.Total),
  }).toEqual({ net: 82_198, tax: 7870, totals: ['900.68', '900.68'] });

  const quickBooks = await exported('Invoices for QuickBooks');
  expect(quickBooks.map(row => row['*ItemAmount'])).toEqual([
    '786.98',
    '35.00',
    '78.70',
  ]);
});
