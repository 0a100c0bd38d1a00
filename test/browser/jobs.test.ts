import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import type { Client } from '../support/api.ts';
import {
  addCustomer,
  addJob,
  addQuote,
  moveJob,
  usualItems,
} from '../support/apiBuilders.ts';
import {
  startBrowserRig,
  type BrowserRig,
  type Visitor,
} from '../support/browser.ts';
import {
  answer,
  cardIn,
  fromMenu,
  pickDay,
  reloadAfterTyping,
} from '../support/screenSteps.ts';
import { sydney } from '../support/sydney.ts';

let rig: BrowserRig;
let owner: Client;
let app: Visitor;
beforeAll(async () => {
  rig = await startBrowserRig({ now: sydney('03-10 07:00') });
  owner = await rig.server.signUp();
  app = await rig.visitAs(await owner.invite('office'), {
    size: 'small',
    scheme: 'dark',
  });
});
afterEach(() => expect(app.errors.splice(0)).toEqual([]));
afterAll(() => rig.stop());

const job = (id: string) => expect.poll(() => owner.row('jobs', id));
const jobsOf = async (customerId: string) =>
  (await owner.sync()).jobs.filter(row => row.customerId === customerId);

async function openJob(name: string, plan: Parameters<typeof addJob>[1] = {}) {
  const made = await addJob(owner, {
    ...plan,
    customer: { name, ...plan.customer },
  });
  await app.open(`jobs/${made.jobId}`);
  await app.text(new RegExp(`^${name}$`)).waitFor();
  return made;
}

async function saveEnquiry() {
  await app.button('Save enquiry').click();
  await app.button('Create quote').waitFor();
}

test('a caller is found by part of their number, or by all of it in another spelling', async () => {
  const id = await addCustomer(owner, {
    name: 'Zoë Marchetti',
    phone: '0491 570 156',
  });
  await owner.create('address.save', {
    customerId: id,
    line: '4 Banksia St',
    suburb: 'Newtown',
  });
  await app.open('enquiries/new');
  await app.field('Phone').fill('0491 570 15');
  await app.button(/Zoë Marchetti/).click();
  await app
    .group('Moving from')
    .getByRole('button', { name: '4 Banksia St' })
    .click();
  await saveEnquiry();
  await app.text('4 Banksia St, Newtown').waitFor();

  await app.open('enquiries/new');
  await app.field('Phone').fill('+61491570156');
  await app.text('Zoë Marchetti is already a customer').waitFor();
  await saveEnquiry();
  await expect.poll(() => jobsOf(id)).toHaveLength(2);
  expect(await owner.sync()).toMatchObject({
    customers: [{ id }],
    addresses: [{ customerId: id }],
  });
});

test('someone else on a known number needs a name, and becomes a customer of their own', async () => {
  const id = await addCustomer(owner, {
    name: 'Front Desk',
    phone: '02 5550 1234',
  });
  await app.open('enquiries/new');
  await app.field('Phone').fill('0255501234');
  await app.button('It is someone else').click();
  await app.button('Save enquiry').click();
  await app.text('cannot be empty').waitFor();
  await app.field('Name').fill('Ivo Lodger');
  await saveEnquiry();
  await expect
    .poll(async () =>
      (await owner.sync()).customers.filter(
        ({ phoneKey }) => phoneKey === '+61255501234',
      ),
    )
    .toHaveLength(2);
  expect(await jobsOf(id)).toEqual([]);
});

test('a customer who rings from a new number is found by name, and the number is kept', async () => {
  const id = await addCustomer(owner, {
    name: 'Renée Muñoz',
    phone: '0491 570 006',
  });
  await app.open('enquiries/new');
  await app.field('Phone').fill('0491 570 737');
  await app.field('Name').fill('munoz');
  await app.button(/Renée Muñoz/).click();
  await saveEnquiry();
  await app
    .group('Notes')
    .getByText('Phone given: 0491 570 737', { exact: true })
    .waitFor();
  await expect.poll(() => jobsOf(id)).toHaveLength(1);
});

test('a card that cannot move on says what is missing, and offers it', async () => {
  await addJob(owner, { customer: { name: 'Una Quoted' } });
  await app.open('pipeline');
  await cardIn(app, 'Enquiry', 'Una Quoted')
    .locator('..')
    .getByRole('button', { name: 'Move to Quoted' })
    .click();
  await app.text('Send a quote first.').waitFor();
  await answer(app, 'Create quote');
  await app.group('Line 1').waitFor();

  const { jobId } = await addJob(owner, { stage: 'quoted' });
  await app.button('Back').click();
  await app.radio('Quoted 1').click();
  await app.button('Move to Confirmed').click();
  await app.text('Has the customer accepted the quote for $380.00?').waitFor();
  await answer(app, 'Mark accepted');
  await answer(app, 'Set the date');
  await app.button('Save and confirm').click();
  await app.text('Choose a date.').waitFor();
  await pickDay(app, 'Date', '12 March 2027');
  await app.button('Save and confirm').click();
  await job(jobId).toMatchObject({
    stage: 'confirmed',
    start: sydney('03-12 08:00'),
  });
});

test('confirming a job with two quotes out asks which was accepted', async () => {
  const { jobId } = await openJob('Tess Twice', {
    stage: 'quoted',
    start: sydney('03-13 08:00'),
  });
  const cheaper = await addQuote(owner, jobId, {
    items: usualItems().slice(0, 1),
  });
  await owner.must('quote.send', { id: cheaper });
  await app.button(/\$330\.00 Sent/).waitFor();
  await app.button('Confirm job').click();
  await answer(app, 'Choose a quote');
  await app.radio(/\$330\.00/).click();
  await job(jobId).toMatchObject({ stage: 'confirmed' });
  expect(await owner.row('quotes', cheaper)).toMatchObject({
    status: 'accepted',
  });
});

test('a new date that clashes offers "Move and unassign", which takes off only those who are booked', async () => {
  const busy = await owner.invite('crew', { name: 'Bo Busy' });
  await addJob(owner, {
    title: 'Piano',
    start: sydney('03-16 08:00'),
    crew: [busy],
  });
  const { jobId } = await openJob('Mo Ving', {
    start: sydney('03-15 08:00'),
    crew: [busy, owner],
  });
  await app.button('Change date').click();
  await pickDay(app, 'Date', '16 March 2027');
  await app.button('Save date').click();
  await app.dialog.getByText('Bo Busy is already booked on “Piano”').waitFor();
  await answer(app, 'Cancel');
  await job(jobId).toMatchObject({ start: sydney('03-15 08:00') });

  await app.button('Save date').click();
  await answer(app, 'Move and unassign');
  await job(jobId).toMatchObject({ start: sydney('03-16 08:00') });
  const { assignments } = await owner.sync();
  expect(assignments.filter(row => row.jobId === jobId)).toMatchObject([
    { memberId: owner.memberId },
  ]);
});

test('an edit and a note leave a colleague’s change alone', async () => {
  const { jobId } = await openJob('Ed Itor');
  await app.button('Add instructions').click();
  await app.field('Instructions').fill('Use the back stairs');
  await owner.must('job.update', { id: jobId, title: 'Office move' });
  await app.button('Save').click();
  await app.button('Add note').click();
  await app.field('Note').fill('Rang about parking');
  await app.button('Save note').click();
  await app.group('Notes').getByText('Rang about parking').waitFor();
  await job(jobId).toMatchObject({
    title: 'Office move',
    instructions: 'Use the back stairs',
  });
});

test('an enquiry is marked lost, found by its phone number and reopened', async () => {
  const other = await addJob(owner, { customer: { name: 'Gone Already' } });
  await owner.must('job.markLost', { id: other.jobId, reason: '' });
  const { jobId } = await openJob('Lola Stray', {
    customer: { phone: '0491 570 159' },
  });
  await fromMenu(app, 'Mark lost');
  await app.button('Went elsewhere').click();
  await answer(app, 'Mark lost');
  await job(jobId).toMatchObject({ lost: true, lostReason: 'Went elsewhere' });

  await app.open('enquiries');
  await app.button('Lost and cancelled').click();
  await app.button(/Gone Already/).waitFor();
  await app.page.getByRole('searchbox').fill('+61 491 570 159');
  await app.button(/Gone Already/).waitFor({ state: 'detached' });
  await app.button(/Lola Stray.*Went elsewhere/).waitFor();
  await app.button('Reopen').click();
  await job(jobId).toMatchObject({ lost: false, stage: 'enquiry' });
});

test('a job is deleted after a question, with its notes', async () => {
  const { jobId } = await openJob('Del Eted');
  const noteId = await owner.create('note.add', {
    jobId,
    body: 'Wrong number',
  });
  await fromMenu(app, 'Delete job');
  await answer(app, 'Delete job');
  await app.tab('Pipeline').waitFor();
  await job(jobId).toBeUndefined();
  expect(await owner.row('notes', noteId)).toBeUndefined();
});

test('deleting a confirmed job offers to cancel it instead', async () => {
  const { jobId } = await openJob('Con Firmed', { stage: 'confirmed' });
  await app.button('Assign crew').waitFor();
  await fromMenu(app, 'Delete job');
  await answer(app, 'Cancel the job instead');
  await answer(app, 'Cancel job');
  await job(jobId).toMatchObject({ lost: true });
});

test('a job with a deposit cannot be deleted, and points to Cancel job', async () => {
  const { invoiceId } = await openJob('Dee Posit', {
    stage: 'confirmed',
  });
  await owner.create('payment.record', {
    invoiceId,
    amountCents: 5000,
    paidOn: '2027-03-10',
    method: 'card',
  });
  await app.button('More actions').click();
  await app.text(/took a payment\. Cancel it instead/).waitFor();
  await app.page.keyboard.press('Escape');
});

test('a declined quote offers to mark its job lost', async () => {
  const { jobId, quoteId } = await addJob(owner, { stage: 'quoted' });
  await owner.must('quote.decline', { id: quoteId });
  await app.open(`jobs/${jobId}/quote/${quoteId}`);
  await app.button('Mark job lost').click();
  await answer(app, 'Price');
  await answer(app, 'Mark lost');
  await job(jobId).toMatchObject({ lost: true, lostReason: 'Price' });
});

test('an invoiced job cannot be deleted, and is booked again with its quote as a draft', async () => {
  const { customerId } = await openJob('Reg Ular', { stage: 'invoiced' });
  await app.button('More actions').click();
  await app.page
    .getByRole('menuitem', {
      name: /Delete job.*Void its invoice/,
      disabled: true,
    })
    .waitFor();
  await app.page.getByRole('menuitem', { name: 'Book again' }).click();
  await app.button('Open quote').click();
  await app.group('Totals').getByText('$380.00').waitFor();
  await expect
    .poll(async () =>
      (await jobsOf(customerId)).map(({ stage }) => stage).sort(),
    )
    .toEqual(['enquiry', 'invoiced']);
});

test('a draft that is being read gives way to the sent quote when a colleague sends it', async () => {
  const { jobId } = await openJob('Rea Ding');
  const id = await addQuote(owner, jobId);
  await app.button('Open quote').click();
  await app.button('Save draft').waitFor();
  await owner.must('quote.send', { id });
  await app.button('Mark accepted').waitFor();
});

test('a card says where it went, and a void invoice does not look paid', async () => {
  const { jobId, invoiceId } = await addJob(owner, {
    stage: 'completed',
    customer: { name: 'Vi Oid' },
  });
  await app.open('pipeline?stage=completed');
  await app.button('Move to Invoiced').click();
  await app.text('Moved to Invoiced').waitFor();
  await job(jobId).toMatchObject({ stage: 'invoiced' });
  await owner.must('invoice.void', { id: invoiceId });
  await app.radio(/^Invoiced/).click();
  await cardIn(app, 'Invoiced', 'Vi Oid')
    .locator('..')
    .getByText('Void', { exact: true })
    .waitFor();
});

test('the bell counts what others did, and a notice opens its job', async () => {
  const { jobId } = await addJob(owner, {
    stage: 'confirmed',
    customer: { name: 'Belle Ringer' },
  });
  await app.open('notices');
  await app.button(/^New enquiry.*Belle Ringer/).waitFor();
  await app.button('Back').click();
  await app.button('Notices').waitFor();

  await moveJob(owner, jobId, 'in_progress');
  await app.button('Notices, 1 new').click();
  await app.button(/^Job started New Belle Ringer/).click();
  await app.button('Complete').waitFor();
  expect(app.page.url()).toContain(jobId);
});

test('at a desk, a card is dragged one column on or back, and no further', async () => {
  const { jobId } = await addJob(owner, {
    stage: 'confirmed',
    start: sydney('03-10 09:00'),
    customer: { name: 'Dora Drag' },
  });
  await app.restyle('desk', 'dark');
  await app.open('pipeline');
  async function drag(from: string, to: string) {
    const { mouse } = app.page;
    const card = cardIn(app, from, 'Dora Drag');
    await card.hover();
    const { y, height } = (await card.boundingBox())!;
    const { x, width } = (await app.group(to).boundingBox())!;
    await mouse.down();
    await mouse.move(x + width / 2, y + height / 2, { steps: 8 });
    await mouse.up();
  }

  await drag('Confirmed', 'Completed');
  await app.text('moves one stage at a time').waitFor();
  await drag('Confirmed', 'In progress');
  await job(jobId).toMatchObject({ stage: 'in_progress' });
  await drag('In progress', 'Confirmed');
  await job(jobId).toMatchObject({ stage: 'confirmed' });
  expect(app.page.url()).toContain('pipeline');
});

test('the last day moves with the first, and only once when the form is brought back', async () => {
  const { jobId } = await openJob('Lena Long', {
    start: sydney('03-15 08:00'),
    end: sydney('03-17 16:00'),
  });
  await app.button('Change date').click();
  await reloadAfterTyping(app, '2027-03-24', () =>
    pickDay(app, 'Date', '22 March 2027'),
  );
  await app.button('Date: Mon 22 Mar').waitFor();
  await app.button('Save date').click();
  await job(jobId).toMatchObject({
    start: sydney('03-22 08:00'),
    end: sydney('03-24 16:00'),
  });
});

test('a cancelled job shows the deposit that was kept', async () => {
  const { jobId, invoiceId } = await addJob(owner, { stage: 'confirmed' });
  await owner.must('payment.record', {
    id: crypto.randomUUID(),
    invoiceId,
    amountCents: 10_000,
    paidOn: '2027-01-05',
    method: 'card',
  });
  await owner.must('invoice.void', { id: invoiceId, money: 'keep' });
  await owner.must('job.markLost', { id: jobId });
  await app.goto(`jobs/${jobId}`);
  await expect
    .poll(() => app.group('Quote and invoice').innerText())
    .toMatch(/Paid, and not refunded\s+\$100\.00/);
});

test.each(['void', 'sent'])(
  'cancelling a job can leave its unpaid invoice %s',
  async status => {
    const { jobId, invoiceId } = await addJob(owner, { stage: 'confirmed' });
    await owner.must('invoice.send', { id: invoiceId });
    await app.goto(`jobs/${jobId}`);
    await fromMenu(app, 'Cancel job');
    await app.checkbox(/Void invoice/).setChecked(status === 'void');
    await answer(app, 'Cancel job');
    await expect
      .poll(() => owner.row('jobs', jobId))
      .toMatchObject({ lost: true });
    expect((await owner.row('invoices', invoiceId)).status).toBe(status);
  },
);
