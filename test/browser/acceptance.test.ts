import { parse } from 'csv-parse/sync';
import {
  afterAll,
  afterEach,
  beforeAll,
  expect,
  onTestFinished,
  test,
} from 'vitest';
import { anEmail, type Client } from '../support/api.ts';
import { addCustomer, addJob, addQuote } from '../support/apiBuilders.ts';
import {
  startBrowserRig,
  type BrowserRig,
  type Visitor,
} from '../support/browser.ts';
import { messagesOf } from '../support/messages.ts';
import {
  amountDue,
  cardIn,
  createBusiness,
  download,
  pickDay,
  recordPayment,
  typeUsualLines,
} from '../support/screenSteps.ts';
import { sydney } from '../support/sydney.ts';

// Today is Monday 8 March, and every browser is the size of a phone.
let rig: BrowserRig;
let owner: Client;
let app: Visitor;
beforeAll(async () => {
  rig = await startBrowserRig({ now: sydney('03-08 07:00') });
  owner = await rig.server.signUp();
  app = await rig.visitAs(owner);
});
afterEach(() => expect(app.errors.splice(0)).toEqual([]));
afterAll(() => rig.stop());

function forThisTest(visitor: Visitor) {
  onTestFinished(async () => {
    await visitor.close();
    expect(visitor.errors).toEqual([]);
  });
  return visitor;
}

test('1. New business', async () => {
  const fresh = forThisTest(await rig.visit({ timezone: 'Australia/Sydney' }));
  await createBusiness(fresh, anEmail('founder'));

  for (const stage of [
    'Enquiry',
    'Quoted',
    'Confirmed',
    'In progress',
    'Completed',
    'Invoiced',
  ]) {
    await fresh.radio(`${stage} 0`).waitFor();
    await fresh.group(stage).getByText('No jobs here').waitFor();
  }
  expect(await fresh.text('No jobs here').count()).toBe(6);
  await fresh.tab('More').click();
  await fresh.text('Owner at Kestrel Removals').waitFor();
});

test('2. New customer and enquiry', async () => {
  await app.tab('Customers').click();
  await app.text('Add your first customer').waitFor();
  await app.button('Add customer').click();
  await app.field('Name').fill('Test Family');
  await app.button('Save customer').click();
  await app.button('New job').click();
  await app.button('Save enquiry').click();
  await app.button('Create quote').waitFor();
  await app.button('Back').click();
  await app.button('New job').waitFor();
  await app.button('Back').click();

  await app.tab('Enquiries').click();
  await app.button(/Test Family.*Phone/).waitFor();
  await expect
    .poll(() => owner.sync())
    .toMatchObject({
      customers: [{ name: 'Test Family' }],
      jobs: [{ stage: 'enquiry', source: 'phone' }],
    });
});

test('3. Quote totals', async () => {
  const { jobId } = await addJob(owner);
  await app.open(`jobs/${jobId}/quote`);
  await typeUsualLines(app);

  await expect
    .poll(() => app.group('Totals').innerText())
    .toMatch(/^Subtotal\s+\$350\.00\s+GST 10%\s+\$30\.00\s+Total\s+\$380\.00$/);
  await app.button('Save draft').click();
  await expect
    .poll(async () =>
      (await owner.sync()).quotes.find(quote => quote.jobId === jobId),
    )
    .toMatchObject({
      subtotalCents: 35_000,
      taxCents: 3000,
      totalCents: 38_000,
    });
});

test('4. Sending a quote', async () => {
  const { jobId } = await addJob(owner, { customer: { email: '' } });
  await addQuote(owner, jobId);
  await app.open(`jobs/${jobId}`);
  await app.button('Open quote').click();
  await app.text('Add an email first').waitFor();
  expect(await app.button('Send by email').isDisabled()).toBe(true);

  const email = anEmail('customer');
  await app.button('Add email').click();
  await app.field('Email').fill(email);
  await app.button('Save email').click();
  await app.button('Send by email').click();
  await app.button('Mark accepted').waitFor();
  await app.button('Back').click();

  await rig.server.mail.next(email, /Quote/);
  await app
    .group('Messages')
    .getByRole('button', { name: /^Quote.*Email sent/ })
    .waitFor();
  await app.text(/^Quoted$/).waitFor();
  expect(await owner.row('jobs', jobId)).toMatchObject({ stage: 'quoted' });
});

test('5. Quote to invoice', async () => {
  const { jobId, quoteId } = await addJob(owner, { stage: 'quoted' });
  await app.open(`jobs/${jobId}/quote/${quoteId}`);
  await app.button('Mark accepted').click();
  await app.button('Yes, accepted').click();
  for (let taps = 0; taps < 2; taps++) {
    await app.button('Convert to invoice').click();
    await amountDue(app, '$380.00');
    await app.button('Back').click();
  }

  const { invoices, lineItems } = await owner.sync();
  const made = invoices.filter(invoice => invoice.jobId === jobId);
  const linesOf = (id: string) =>
    lineItems
      .filter(line => line.parentId === id)
      .sort((a, b) => a.sort - b.sort)
      .map(line => [
        line.description,
        line.qty,
        line.unitPriceCents,
        line.taxable,
      ]);
  expect(made).toMatchObject([{ quoteId, totalCents: 38_000 }]);
  expect(linesOf(made[0].id)).toHaveLength(2);
  expect(linesOf(made[0].id)).toEqual(linesOf(quoteId));
});

test('6. Part payment', async () => {
  const { invoiceId } = await addJob(owner, { stage: 'confirmed' });
  await app.open(`invoices/${invoiceId}`);
  await amountDue(app, '$380.00');
  await recordPayment(app, '100.00');

  await amountDue(app, '$280.00');
  await app.text('Part paid').waitFor();
  expect(await owner.row('invoices', invoiceId)).toMatchObject({
    status: 'part_paid',
    paidCents: 10_000,
  });
});

test('7. Double-booking', async () => {
  const member = await owner.invite('crew', { name: 'Bo Busy' });
  const booked = await addJob(owner, {
    title: 'All-day move',
    start: sydney('03-08 09:00'),
    end: sydney('03-08 17:00'),
    crew: [member],
  });
  const { jobId } = await addJob(owner, {
    start: sydney('03-08 13:00'),
    end: sydney('03-08 15:00'),
  });
  await app.open(`jobs/${jobId}`);
  await app.button('Assign').click();
  await app.checkbox(/Bo Busy Test Family.*Booked/).click();

  await app.text('Bo Busy is already booked on “All-day move”').waitFor();
  expect(await app.checkbox(/Bo Busy/).isChecked()).toBe(false);
  await app.button('Done').click();
  await app.text('Nobody is assigned yet.').waitFor();
  const { assignments } = await owner.sync();
  expect(
    assignments.filter(row => row.memberId === member.memberId),
  ).toMatchObject([{ jobId: booked.jobId }]);
});

test('8. Multi-day job on the calendar', async () => {
  await addJob(owner, {
    customer: { name: 'Long Haul' },
    start: sydney('03-08 08:00'),
    end: sydney('03-10 16:00'),
  });
  await app.open('calendar');
  await app.radio('Week').click();

  const on = (day: string) =>
    app
      .group(new RegExp(`^${day}`))
      .getByRole('button', { name: 'Long Haul' })
      .count();
  await expect
    .poll(() =>
      Promise.all(['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'].map(on)),
    )
    .toEqual([1, 1, 1, 0, 0, 0, 0]);
});

test('9. Crew scope', async () => {
  const crew = await owner.invite('crew');
  const start = sydney('03-08 09:00');
  const own = await addJob(owner, {
    customer: { name: 'Mine Family' },
    start,
    crew: [crew],
  });
  const others = [
    await addJob(owner, { customer: { name: 'Second Family' }, start }),
    await addJob(owner, { customer: { name: 'Third Family' }, start }),
  ];
  const phone = forThisTest(await rig.visitAs(crew));

  await phone.button(/Mine Family/).waitFor();
  expect(await phone.button(/Family/).count()).toBe(1);
  for (const { jobId, customerId } of others) {
    await phone.open(`jobs/${jobId}`);
    await phone.text('This job is not here').waitFor();
    await phone.open(`customers/${customerId}`);
    await phone.text('Not open to your role').waitFor();
  }
  expect(await crew.sync()).toMatchObject({
    jobs: [{ id: own.jobId }],
    customers: [{ id: own.customerId }],
  });
});

test('10. Offline status change', async () => {
  const crew = await owner.invite('crew');
  const { jobId } = await addJob(owner, {
    stage: 'confirmed',
    customer: { name: 'Nora Signal' },
    start: sydney('03-08 09:00'),
    crew: [crew],
  });
  await app.open('pipeline');
  await app.radio('In progress 0').click();
  const phone = forThisTest(await rig.visitAs(crew));
  await phone.button('Start job').waitFor();
  await phone.setOffline(true);
  await phone.button('Start job').click();
  await phone.text('Waiting to upload').first().waitFor();
  expect(await owner.row('jobs', jobId)).toMatchObject({ stage: 'confirmed' });

  await phone.setOffline(false);
  await cardIn(app, 'In progress', 'Nora Signal').waitFor({ timeout: 5000 });
});

test('11. Reminder timing', async () => {
  const { jobId } = await addJob(owner, {
    stage: 'confirmed',
    customer: { name: 'Remy Minder' },
    start: sydney('03-09 10:00'),
  });
  async function expectOneReminder(shown: string, sendAt: string) {
    await app.open('messages?status=queued');
    await expect
      .poll(() => app.button(/^Reminder.*Remy Minder.*queued/i).allInnerTexts())
      .toEqual([expect.stringContaining(shown)]);
    const reminders = await messagesOf(owner, 'reminder');
    expect(
      reminders.filter(row => row.jobId === jobId && row.status === 'queued'),
    ).toMatchObject([{ sendAt }]);
  }
  await expectOneReminder('Today, 10:00', sydney('03-08 10:00'));

  await app.open(`jobs/${jobId}`);
  await app.button('Change date').click();
  await pickDay(app, 'Date', '10 March 2027');
  await app.button('Save date').click();
  await app.button('Change date').waitFor();
  await expectOneReminder('Tomorrow, 10:00', sydney('03-09 10:00'));
});

// A browser's share sheet is its download. The phone's own is in test/phone.
test('12. CSV export', async () => {
  const names = ['Ada Abbot', 'Ben Birch', 'Cy Cole'];
  const another = await rig.server.signUp();
  for (const name of names) await addCustomer(another, { name });
  const phone = forThisTest(await rig.visitAs(another));
  await phone.tab('More').click();
  await phone.button(/^Settings/).click();
  await phone.button(/^Export/).click();
  await phone.button('What to export: Customers').waitFor();

  const rows = parse(await download(phone, 'Export CSV'), { bom: true });
  expect(rows.map(([name]) => name)).toEqual(['Name', ...names]);
});
