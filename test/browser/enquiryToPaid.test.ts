import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { anEmail } from '../support/api.ts';
import {
  startBrowserRig,
  type BrowserRig,
  type Visitor,
} from '../support/browser.ts';
import {
  amountDue,
  answer,
  cardIn,
  createBusiness,
  pickDay,
  recordPayment,
  typeUsualLines,
} from '../support/screenSteps.ts';

const OWNER = anEmail('owner');
const CREW = anEmail('crew');
const CUSTOMER = anEmail('customer');

// These follow one job, in order, and do everything through the screens.
let rig: BrowserRig;
let office: Visitor;
let crew: Visitor;
beforeAll(async () => {
  // 07:00 on Monday 8 March in Sydney.
  rig = await startBrowserRig({ now: '2027-03-07T20:00:00Z' });
  office = await rig.visit({ size: 'desk', timezone: 'Australia/Sydney' });
  crew = await rig.visit({ size: 'phone' });
});
afterEach(() => expect([...office.errors, ...crew.errors]).toEqual([]));
afterAll(() => rig.stop());

const sideBar = (name: string) =>
  office.page.getByRole('link', { name, exact: true }).click();

test('a newcomer creates a business, and is led from its empty Pipeline to a phone enquiry', async () => {
  await createBusiness(office, OWNER);
  await office.button('Take an enquiry').click();
  await office.field('Phone').fill('0491 570 156');
  await office.field('Name').fill('Test Family');
  await office
    .group('Moving from')
    .getByRole('textbox', { name: 'Suburb' })
    .fill('Newtown');
  await office
    .group('Moving to')
    .getByRole('textbox', { name: 'Suburb' })
    .fill('Balmain');
  await office.button('Save enquiry').click();
  await office.group('When and where').getByText('Balmain').waitFor();
});

test('the job leads to a quote, which asks for an email and reaches the customer', async () => {
  await office.button('Create quote').click();
  await typeUsualLines(office);
  await office.group('Totals').getByText('$380.00').waitFor();
  await office.button('Add email').click();
  await office.field('Email').fill(CUSTOMER);
  await office.button('Save email').click();
  await office.button('Send by email').click();
  const { html } = await rig.server.mail.next(
    CUSTOMER,
    /Quote Q-0001 from Kestrel Removals/,
  );
  expect(html).toContain('$380.00');
});

test('a crew member is invited, and joins', async () => {
  await sideBar('Team');
  await office.button('Invite someone').click();
  await office.field('Name').fill('Cal Carter');
  await office.field('Email').fill(CREW);
  await office.button('Send invitation').click();
  await office.button(/Cal Carter.*Invited/).waitFor();
  await rig.server.mail.next(CREW, /Join Kestrel Removals/);

  await crew.signIn(CREW);
  await crew.text('No jobs yet').waitFor();
  await office.button(/Cal Carter Crew · \S+$/).waitFor();
});

test('the quote is accepted, and the job confirmed and assigned', async () => {
  await sideBar('Pipeline');
  await cardIn(office, 'Quoted', 'Test Family').click();
  await office
    .button(/Quote Q-0001/)
    .first()
    .click();
  await office.button('Mark accepted').click();
  await office.button('Yes, accepted').click();
  await office.button('Confirm job').click();
  await answer(office, 'Set the date');
  await pickDay(office, 'Date', '8 March 2027');
  await office.button('Save and confirm').click();
  await office.button(/Open job/).click();
  await office.button('Assign crew').click();
  await office.checkbox(/Cal Carter.*Free/).click();
  await office.checkbox(/Cal Carter.*On this job/).waitFor();
  await office.button('Done').click();

  await sideBar('Pipeline');
  await cardIn(office, 'Confirmed', 'Test Family').waitFor();
  await crew.button(/Test Family.*Newtown to Balmain/).waitFor();
});

test('the crew start it offline, and the untouched Pipeline shows that within 5 s of their reconnecting', async () => {
  await crew.setOffline(true);
  await crew.text('You’re offline').waitFor();
  await crew.button('Start job').click();
  await crew.button(/Test Family.*Waiting to upload/).waitFor();
  expect(await cardIn(office, 'Confirmed', 'Test Family').count()).toBe(1);

  await crew.setOffline(false);
  await cardIn(office, 'In progress', 'Test Family').waitFor({ timeout: 5000 });
});

test('it is completed, invoiced and paid in two parts', async () => {
  await crew.button('Complete').click();
  await answer(crew, 'Complete job');
  await cardIn(office, 'Completed', 'Test Family').click();
  await office.button('Open invoice').click();
  await office.button('Send by email').click();
  await answer(office, 'Send invoice');
  await rig.server.mail.next(CUSTOMER, /Invoice INV-0001/);

  await recordPayment(office, '100.00');
  await amountDue(office, '$280.00');
  await recordPayment(office, '280.00');
  await amountDue(office, '$0.00');
});

test('after a restart and a reload it is all there, on a new device too', async () => {
  await rig.server.restart();
  await Promise.all([office.page.reload(), crew.page.reload()]);
  await amountDue(office, '$0.00');
  await office.button('Actions for $100.00').waitFor();
  await office.button('Actions for $280.00').waitFor();
  await sideBar('Pipeline');
  await cardIn(office, 'Invoiced', 'Test Family').waitFor();
  await office.group('Invoiced').getByText('Paid', { exact: true }).waitFor();
  await crew.button(/Test Family/).waitFor();

  const held = await (await rig.server.signIn(OWNER)).sync();
  expect(held).toMatchObject({
    customers: [{ name: 'Test Family', email: CUSTOMER }],
    jobs: [
      { stage: 'invoiced', source: 'phone', start: '2027-03-07T21:00:00.000Z' },
    ],
    quotes: [{ status: 'accepted', totalCents: 38_000 }],
    invoices: [{ status: 'paid', totalCents: 38_000, paidCents: 38_000 }],
    assignments: [
      { memberId: held.members.find(({ email }) => email === CREW)!.id },
    ],
  });
  expect(held.payments.map(payment => payment.amountCents).sort()).toEqual([
    10_000, 28_000,
  ]);
});
