import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { anEmail, type Client } from '../support/api.ts';
import { addJob, addQuote, usualItems } from '../support/apiBuilders.ts';
import {
  startBrowserRig,
  type BrowserRig,
  type Visitor,
} from '../support/browser.ts';
import { eventually } from '../support/eventually.ts';
import { amountDue, fromMenu, typeLine } from '../support/screenSteps.ts';

const TODAY = '2027-03-10';

let rig: BrowserRig;
let owner: Client;
let app: Visitor;
beforeAll(async () => {
  rig = await startBrowserRig({ now: '2027-03-09T21:00:00Z' });
  owner = await rig.server.signUp();
  app = await rig.visitAs(owner, { size: 'small' });
});
afterAll(() => rig.stop());
afterEach(() => expect(app.errors.splice(0)).toEqual([]));

const lineField = (line: number, name: string) =>
  app.group(`Line ${line}`).getByRole('textbox', { name });

const quotesOf = async (jobId: string) =>
  (await owner.sync()).quotes.filter(quote => quote.jobId === jobId);
const pay = (invoiceId: string, amountCents: number) =>
  owner.create('payment.record', {
    invoiceId,
    amountCents,
    paidOn: TODAY,
    method: 'cash',
  });

test('a fault that Save as package marks goes when it is mended', async () => {
  const { jobId } = await addJob(owner);
  await app.goto(`jobs/${jobId}/quote`);
  await typeLine(app, 1, '', '1', '90');
  await app.button('Save as package').click();
  const fault = app.text('Description cannot be empty.');
  await fault.waitFor();
  await lineField(1, 'Description').fill('Piano');
  await fault.waitFor({ state: 'detached' });

  await lineField(1, 'Unit price').fill('abc');
  await app.button('Save draft').click();
  await app.group('Line 1').getByRole('alert').waitFor();
  expect(await app.text('Check the marked field').count()).toBe(0);
  await lineField(1, 'Unit price').fill('90');
  await app.button('Save draft').click();
  await app.text('Draft saved').waitFor();
});

test('a typed quote keeps its lines while an email is added, and becomes a three-tap package', async () => {
  const { jobId } = await addJob(owner, { customer: { email: '' } });
  await app.goto(`jobs/${jobId}/quote`);
  await typeLine(app, 1, 'Movers', '2,05', '$129.50');
  await app.group('Line 1').getByText('$265.48').waitFor();
  await app.button('Add line').click();
  await typeLine(app, 2, 'Piano', '1', '90');
  await app.button('Add line').click();
  await typeLine(app, 3, 'Discount', '1', '-900');
  await fromMenu(app, 'Remove line', 'Line 2 actions');
  await app.button('Save draft').click();
  await app.text('The total cannot be below zero.').waitFor();
  await lineField(2, 'Unit price').fill('-15.48');
  await app.button('Add line').click();
  await app.button('Ask for a deposit').click();
  await app.page.keyboard.type('20');
  await app.text('$55.00 is due').waitFor();
  await app.text('Add an email first').waitFor();
  expect(await app.button('Send by email').isDisabled()).toBe(true);
  expect(await app.accessFaults()).toEqual([]);

  await app.button('Save as package').click();
  await app.field('Package name').fill('Small move');
  await app.button('Save package').click();
  const email = anEmail('customer');
  await app.button('Add email').click();
  await app.field('Email').fill(email);
  await app.button('Save email').click();
  await app.button('Send by email').click();
  await app.button('Mark accepted').waitFor();
  await rig.server.mail.next(email, /Quote/);
  expect(await quotesOf(jobId)).toMatchObject([
    { status: 'sent', totalCents: 27_500, depositCents: 5500 },
  ]);

  const next = await addJob(owner);
  await app.goto(`jobs/${next.jobId}`);
  await app.button('Create quote').click();
  await app.button(/Small move/).click();
  await app.button('Send by email').click();
  await eventually(() => quotesOf(next.jobId)).toMatchObject([
    { status: 'sent', totalCents: 27_500 },
  ]);
});

test('an edited quote becomes a draft, and another person’s change loses no typing', async () => {
  const { jobId, quoteId } = await addJob(owner, { stage: 'quoted' });
  await app.goto(`jobs/${jobId}/quote/${quoteId}`);
  await app.button('Mark declined').click();
  await app.field('Reason').fill('Too dear');
  await app.dialog.getByRole('button', { name: 'Mark declined' }).click();
  await app.text('Reason: Too dear').waitFor();
  await app.button('Edit quote').click();
  await app.text('makes it a draft').waitFor();
  await lineField(1, 'Unit price').fill('100');

  await owner.must('quote.save', {
    id: quoteId,
    jobId,
    items: usualItems().slice(1),
  });
  await app.text('Theirs comes to $50.00').waitFor();
  await app.button('Keep mine').click();
  await app.button('Save draft').click();
  await eventually(() => quotesOf(jobId)).toMatchObject([
    { status: 'draft', totalCents: 27_000 },
  ]);

  await app.button('Send by email').click();
  await app.button('Mark accepted').click();
  await app.button('Yes, accepted').click();
  await app.button('Confirm job').waitFor();
  await app.button('Convert to invoice').dblclick();
  await amountDue(app, '$270.00');
  expect(
    (await owner.sync()).invoices.filter(invoice => invoice.jobId === jobId),
  ).toMatchObject([{ sentAt: null }]);
});

test('a draft with unsaved typing is deleted after one question', async () => {
  const { jobId } = await addJob(owner);
  await addQuote(owner, jobId);
  await app.goto(`jobs/${jobId}`);
  await app.button('Open quote').click();
  await lineField(1, 'Qty').fill('9');
  await fromMenu(app, 'Delete draft');
  await app.button('Delete draft').click();
  await app.button('Create quote').waitFor();
  await eventually(() => quotesOf(jobId)).toEqual([]);
});

test('typing in a draft that a colleague deletes is saved as a new one', async () => {
  const { jobId } = await addJob(owner);
  const quoteId = await addQuote(owner, jobId);
  await app.goto(`jobs/${jobId}/quote/${quoteId}`);
  await lineField(1, 'Unit price').fill('100');
  await owner.must('quote.delete', { id: quoteId });
  await app.button('Save as a new draft').click();
  await app.button('Send by email').waitFor();
  await eventually(() => quotesOf(jobId)).toMatchObject([
    { totalCents: 27_000 },
  ]);

  // The same, when the save was already waiting.
  await app.setOffline(true);
  await lineField(1, 'Unit price').fill('200');
  await app.button('Save draft').click();
  await app.button(/1 change waiting/).click();
  await owner.must('quote.delete', { id: (await quotesOf(jobId))[0].id });
  await app.setOffline(false);
  await app.button('Apply again').click();
  await eventually(() => quotesOf(jobId)).toMatchObject([
    { totalCents: 49_000 },
  ]);
});

test('choosing whose changes stand takes the refused save out of Not saved', async () => {
  const { jobId } = await addJob(owner);
  const id = await addQuote(owner, jobId);
  await app.goto(`jobs/${jobId}/quote/${id}`);
  await lineField(1, 'Unit price').fill('100');
  await app.setOffline(true);
  await app.button('Save draft').click();
  await app.text('1 change waiting').waitFor();
  await owner.must('quote.save', { id, jobId, items: usualItems().slice(1) });
  await app.setOffline(false);
  await app.text('1 change not saved').waitFor();
  await app.button('Use theirs').click();
  await app.text('1 change not saved').waitFor({ state: 'detached' });
  await eventually(() => lineField(1, 'Description').inputValue()).toBe(
    'Tolls',
  );
});

test('an invoice takes the hours worked, an edit, a corrected payment and a refund', async () => {
  const email = anEmail('customer');
  const items = usualItems().map(line => ({ ...line, hourly: line.taxable }));
  const { jobId, invoiceId, version } = await addJob(owner, {
    stage: 'in_progress',
    customer: { email },
    quote: { items },
  });
  await owner.must('business.update', { roundingMinutes: 15 });
  rig.server.clock.advance({ hours: 5, minutes: 10 });
  await owner.must('job.setStage', { id: jobId, stage: 'completed', version });

  await app.goto(`invoices/${invoiceId}`);
  await app.button('Apply hours worked').click();
  await amountDue(app, '$916.25');
  await app.button('Edit invoice').click();
  await lineField(2, 'Unit price').fill('33.75');
  await app.button('Save invoice').click();
  await amountDue(app, '$900.00');
  await app.button('Send by email').click();
  await app.button('Send invoice').click();
  await eventually(() => owner.row('jobs', jobId)).toMatchObject({
    stage: 'invoiced',
  });
  expect(await app.button('Edit invoice').count()).toBe(0);

  await app.button('Record payment').click();
  await app.field('Amount').fill('92');
  await app.page.getByRole('checkbox', { name: 'Email a receipt' }).click();
  await app.button('Save payment').click();
  await amountDue(app, '$808.00');
  await rig.server.mail.next(email, /Receipt/);
  await fromMenu(app, 'Correct payment', 'Actions for $92.00');
  await app.field('Amount').fill('920');
  await app.button('Save correction').click();
  await app.text('Overpaid by $20.00').waitFor();
  expect(await app.accessFaults()).toEqual([]);
  await app.button('Record refund').click();
  await app.button('Save refund').click();
  await eventually(() => owner.row('invoices', invoiceId)).toMatchObject({
    status: 'paid',
    paidCents: 90_000,
    dueDateChosen: false,
  });
});

test('hours that ran through a night are queried before they are billed', async () => {
  const [line] = usualItems();
  const { jobId, invoiceId } = await addJob(owner, {
    stage: 'completed',
    quote: { items: [{ ...line, hourly: true }] },
  });
  await owner.must('job.correctTimes', {
    id: jobId,
    startedAt: '2027-03-07T21:00:00Z',
    completedAt: '2027-03-09T01:00:00Z',
  });
  await app.goto(`invoices/${invoiceId}`);
  await app.button('Check the hours').click();
  await app.button('Add a night').click();
  await app.field('Start time').fill('17:00');
  await app.field('Finish time').fill('08:00');
  await app.button('Save times').click();
  await app.button('Back').click();
  await app.text('13 h worked').waitFor();
  expect(await app.text('The clock ran overnight').count()).toBe(0);
});

test('voiding and cancelling ask what becomes of the money', async () => {
  const { customerId, jobId, invoiceId } = await addJob(owner, {
    stage: 'confirmed',
  });
  const other = await addJob(owner, {
    stage: 'confirmed',
    customerId,
    title: 'Storage run',
  });
  await pay(invoiceId, 10_000);
  await app.goto(`invoices/${invoiceId}`);
  await amountDue(app, '$280.00');
  await fromMenu(app, 'Void');
  await app.button('Void invoice').click();
  await app.text('Choose what happens to the money.').waitFor();
  await app.radio('Keep it').click();
  await app.button('Void invoice').click();
  await app.button('Reissue').click();
  await app.radio(/Move it/).click();
  await amountDue(app, '$280.00');
  await app.button(/Replaces INV/).click();
  await app.button(/Reissued as/).waitFor();

  await app.goto(`jobs/${jobId}`);
  await fromMenu(app, 'Cancel job');
  await app.radio('Move it').click();
  await app.button(/^Move it to:/).click();
  await app.radio(/Storage run/).click();
  await app.button('Cancel job').click();
  await eventually(() => owner.row('invoices', other.invoiceId)).toMatchObject({
    paidCents: 10_000,
  });
});

test('crew who may quote draft one offline, and cannot send it', async () => {
  await owner.must('business.update', { crewCanQuote: true });
  const crew = await owner.invite('crew');
  const { jobId } = await addJob(owner, { crew: [crew] });
  await app.goto('prices');
  await app.button('Add price').click();
  await app.field('Description').fill('Wardrobe box');
  await app.field('Unit price').fill('20');
  await app.button('Save price').click();
  await eventually(async () => (await owner.sync()).priceItems).toHaveLength(1);

  const phone = await rig.visitAs(crew, { path: `jobs/${jobId}` });
  await phone.setOffline(true);
  await phone.button('Create quote').click();
  await phone.button('Price list').click();
  await phone.page.getByRole('radio', { name: 'Wardrobe box' }).click();
  await phone.button('Save draft').click();
  await phone.text('Draft quote').waitFor();
  expect(await phone.button('Send by email').count()).toBe(0);
  await phone.setOffline(false);
  await eventually(() => quotesOf(jobId)).toMatchObject([
    { status: 'draft', totalCents: 2200 },
  ]);
  expect(phone.errors).toEqual([]);
  await phone.close();
});

test('the list ages what is owed, and finds an invoice by name', async () => {
  const late = await addJob(owner, {
    stage: 'confirmed',
    customer: { name: 'Zoë Marsh' },
  });
  await owner.must('invoice.save', {
    id: late.invoiceId,
    dueDate: '2027-02-07',
    items: usualItems(),
  });
  await owner.must('invoice.send', { id: late.invoiceId });
  await pay(late.invoiceId, 5000);

  await app.goto('invoices?filter=overdue');
  await app.text('31 days late').waitFor();
  await app.button(/^Overdue.*\$330\.00.*1 invoice/i).waitFor();
  expect(await app.accessFaults()).toEqual([]);
  await app.button('Debts by age').click();
  await eventually(() => app.dialog.innerText()).toMatch(
    /31–60 days late\s+\$330\.00/,
  );
  await app.page.keyboard.press('Escape');
  await app.radio('Paid').click();
  await app.page.getByRole('searchbox').fill('marsh zoe');
  await app.button('Search all invoices').click();
  await app.button(/Zoë Marsh/).click();
  await amountDue(app, '$330.00');

  await app.setOffline(true);
  await app.button('More actions').click();
  await app.page
    .getByRole('menuitem', {
      name: /Send again.*Needs a connection/,
      disabled: true,
    })
    .waitFor();
  await app.setOffline(false);
});

test('a receipt that cannot go does not leave its payment to be saved again', async () => {
  const { customerId, invoiceId } = await addJob(owner, { stage: 'completed' });
  await app.goto(`invoices/${invoiceId}`);
  await app.button('Record payment').click();
  await app.field('Amount').fill('100');
  await app.checkbox('Email a receipt').click();
  await owner.must('customer.update', { id: customerId, email: '' });
  await app.dialog.getByText('They have no email address.').waitFor();
  await app.button('Save payment').click();
  await app.dialog.waitFor({ state: 'detached' });
  await app.page.getByRole('alert').getByText(/email/i).waitFor();
  expect(await owner.row('invoices', invoiceId)).toMatchObject({
    paidCents: 10000,
  });
});
