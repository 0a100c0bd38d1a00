import {
  afterAll,
  beforeAll,
  beforeEach,
  expect,
  onTestFinished,
  test,
} from 'vitest';
import { anEmail, type Client } from '../support/api.ts';
import { addJob } from '../support/apiBuilders.ts';
import { startBrowserRig, type BrowserRig } from '../support/browser.ts';
import { messagesOf, queueSettled } from '../support/messages.ts';
import { sydney } from '../support/sydney.ts';

// 09:00 in Sydney, and 10:00 the next day.
const NOW = '2027-02-28T22:00:00Z';
const TOMORROW = '2027-03-01T23:00:00Z';

let rig: BrowserRig;
let owner: Client;

beforeAll(async () => {
  rig = await startBrowserRig({ now: NOW });
});
afterAll(() => rig.stop());
beforeEach(async () => {
  owner = await rig.server.signUp();
});

async function visit(path: string) {
  const app = await rig.visitAs(owner, { size: 'phone', path });
  onTestFinished(() => app.close());
  return app;
}

test('a queued reminder is one entry for both channels, and can be cancelled', async () => {
  await addJob(owner, {
    stage: 'confirmed',
    start: TOMORROW,
    customer: { phone: '0491 570 110' },
  });
  await queueSettled(rig.server, owner);
  const app = await visit('messages');
  await app
    .button(/^Reminder Today, 10:00.*Email queued SMS queued/i)
    .waitFor();
  expect(await app.accessFaults()).toEqual([]);

  await app.button(/^Reminder Today, 10:00/i).click();
  await app.button('Cancel message').click();
  await app.page
    .getByRole('dialog', { name: 'Cancel this message?' })
    .getByRole('button', { name: 'Cancel message' })
    .click();
  await app.text('Nothing is queued').waitFor();
  await expect.poll(() => messagesOf(owner, 'reminder')).toEqual([]);
  expect(app.errors).toEqual([]);
});

test('a moved or cancelled job needs attention until its customer is told', async () => {
  const email = anEmail();
  const { jobId: id } = await addJob(owner, {
    stage: 'confirmed',
    start: sydney('03-10 08:00'),
    customer: { email },
  });
  await queueSettled(rig.server, owner);
  await owner.must('job.update', { id, start: sydney('03-12 09:00') });
  const app = await visit('attention');
  await app.text(/Customer not told · 1/i).waitFor();
  await app.button('Open: Test Family').click();
  await app.text(/still expect you on Wed 10 Mar, 08:00/).waitFor();
  await app.button('Send new date').click();
  await rig.server.mail.next(email, /is now on Friday 12 March/);
  await queueSettled(rig.server, owner);
  expect(await app.text('The customer has not been told').count()).toBe(0);

  await owner.must('job.markLost', { id });
  await app.text(/still expect you on Fri 12 Mar, 09:00/).waitFor();
  await app.button('Told by phone').click();
  await app.text('Told that the job is cancelled.').waitFor();
  await app.button('Send cancellation').waitFor({ state: 'detached' });
  expect(app.errors).toEqual([]);
});

test.each(['quote', 'invoice'] as const)(
  'a refused %s says so on its own screen, where the address is corrected',
  async paper => {
    const [wrong, right] = [anEmail(), anEmail()];
    rig.server.mail.reject = address => (address === wrong ? 550 : undefined);
    const { jobId, quoteId, invoiceId } = await addJob(owner, {
      stage: paper === 'quote' ? 'quoted' : 'completed',
      customer: { email: wrong },
    });
    if (invoiceId) await owner.must('invoice.send', { id: invoiceId });
    const app = await visit(
      invoiceId ? `invoices/${invoiceId}` : `jobs/${jobId}/quote/${quoteId}`,
    );
    const warning = app.text(`The email did not reach ${wrong}`);
    await warning.waitFor();
    await app.button('Change email').click();
    await app.field('Email').fill(right);
    await app.button('Save email').click();
    await app.button('Retry').click();
    await rig.server.mail.next(right, new RegExp(`^${paper}`, 'i'));
    await warning.waitFor({ state: 'detached' });
    expect(app.errors).toEqual([]);
  },
);

test('a job’s log shows a failure, retries it, and takes a call by hand', async () => {
  const email = anEmail();
  rig.server.mail.reject = address => (address === email ? 550 : undefined);
  const { jobId } = await addJob(owner, {
    stage: 'quoted',
    customer: { email },
  });
  const app = await visit(`jobs/${jobId}`);
  await app.text(/The mail server refused it: 550/).waitFor();
  rig.server.mail.reject = undefined;
  await app.button('Retry').click();
  await app.text('Email sent').waitFor();
  expect(rig.server.mail.to(email)).toHaveLength(1);

  await app.button('Log a call or reply').click();
  await app.field('What was said').fill('Wants an earlier start.');
  await app.button('Add to log').click();
  await app.button(/^Call from customer.*Wants an earlier start/).waitFor();
  await expect
    .poll(() => messagesOf(owner, 'manual_log'))
    .toMatchObject([{ jobId, channel: 'phone' }]);
  expect(app.errors).toEqual([]);
});

test('the owner turns on nudges, words one against its preview and tests it', async () => {
  const app = await visit('settings/messages');
  await app.text('SMS is not set up').waitFor();
  await app.button(/^Quote nudge/).click();
  await app.page
    .getByRole('switch', { name: 'Nudge unanswered quotes' })
    .click();
  await app.page.getByRole('switch', { name: 'Send by SMS' }).click();
  await app.field('How long after a quote is sent').fill('');
  await app.field('Email wording').fill('Dear {name}');
  await app.button('Save').click();
  await app.text('Wait is needed.').waitFor();
  await app
    .text(/^\{name\} is not a placeholder/)
    .first()
    .waitFor();

  await app.field('How long after a quote is sent').fill('5');
  await app.field('Email wording').fill('Dear ');
  await app.button('{customer}').click();
  await app.text('Dear Alex Morgan').waitFor();
  expect(await app.accessFaults()).toEqual([]);
  await app.button('Send a test').click();
  await app.button('Send test').click();
  await app.text('Test sent').waitFor();
  expect((await rig.server.mail.next(owner.email, /^Test:/)).text).toContain(
    'Dear Alex Morgan',
  );
  await app.dialog.getByRole('button', { name: 'Close' }).click();

  await app.button('Save').click();
  await app
    .button(/^Quote nudge 5 days after a quote is sent Email$/)
    .waitFor();
  await expect
    .poll(
      async () =>
        (await owner.row('businesses', owner.businessId)).quoteNudgeDays,
    )
    .toBe(5);
  expect(app.errors).toEqual([]);
});

test('the key is masked until revealed and can be replaced, and the copied form makes an enquiry that appears live', async () => {
  const keyNow = async () =>
    (await owner.row('businesses', owner.businessId)).intakeKey;
  const oldKey = await keyNow();
  const app = await visit('settings/intake');
  await app.button('Reveal').waitFor();
  expect(await app.page.content()).not.toContain(oldKey);
  await app.button('Reveal').click();
  await app.text(oldKey).first().waitFor();
  await app.button('Replace key').click();
  await app.dialog.getByRole('button', { name: 'Replace key' }).click();
  await expect.poll(keyNow).not.toBe(oldKey);
  await app
    .text(await keyNow())
    .first()
    .waitFor();

  await app.button('Copy the form’s HTML').click();
  await app.text('Copied').waitFor();
  const website = await app.context
    .browser()!
    .newPage({ javaScriptEnabled: false });
  onTestFinished(() => website.close());
  await website.setContent(
    await app.page.evaluate<string>('navigator.clipboard.readText()'),
  );
  await app.goto('enquiries');
  await app.page
    .getByRole('heading', { name: 'Enquiries', exact: true })
    .waitFor();
  await website.getByLabel('What needs moving?').fill('One harp.');
  await website.getByLabel('Your name').fill('Zoë Haddad');
  await website.getByLabel('Phone').fill('0491 570 110');
  await website.getByRole('button').click();
  await website.getByRole('heading', { name: 'Thank you' }).waitFor();
  await app.text('Zoë Haddad').waitFor();
  await app.text('One harp.').waitFor();
});

test('Retry all counts a message once, though both of its channels failed', async () => {
  const email = anEmail();
  rig.server.mail.reject = address => (address === email ? 550 : undefined);
  await addJob(owner, {
    stage: 'confirmed',
    customer: { email, phone: '0491 570 110' },
  });
  await queueSettled(rig.server, owner);
  const app = await visit('messages?status=failed');
  await app.button(/Email failed SMS failed/).waitFor();
  await app.button('Retry all').click();
  await app.text('Retry 2 messages?').waitFor();
  expect(app.errors).toEqual([]);
});
