import {
  afterAll,
  beforeAll,
  beforeEach,
  describe,
  expect,
  test,
} from 'vitest';
import { anEmail, type Client } from '../support/api.ts';
import { addJob, moveJob, type JobPlan } from '../support/apiBuilders.ts';
import { startGateway } from '../support/gateway.ts';
import { messagesOf, queueSettled } from '../support/messages.ts';
import { startTestServer, type TestServer } from '../support/server.ts';

// Monday 1 March 2027, 09:00 in Sydney.
const NOW = '2027-02-28T22:00:00.000Z';
// Wednesday 10 March, 08:00.
const START = '2027-03-09T21:00:00.000Z';
const DAY_BEFORE = '2027-03-08T21:00:00.000Z';

let server: TestServer;
let gateway: Awaited<ReturnType<typeof startGateway>>;
let owner: Client;
let email: string;
let phone: string;
let phones = 100;

beforeAll(async () => {
  gateway = await startGateway();
  server = await startTestServer({ env: { SMS_URL: gateway.url } });
});
afterAll(async () => {
  await server.stop();
  gateway.stop();
});
beforeEach(async () => {
  server.clock.set(NOW);
  owner = await server.signUp();
  email = anEmail('customer');
  phone = `+61491570${phones++}`;
});

const book = (plan: JobPlan = {}) =>
  addJob(owner, {
    stage: 'confirmed',
    start: START,
    customer: { name: 'Priya Nair', email, phone },
    ...plan,
  });
const settled = () => queueSettled(server, owner);
const reminders = () => messagesOf(owner, 'reminder');
async function goTo(instant: string) {
  await settled();
  server.clock.set(instant);
  await settled();
}

describe('telling the customer of a change', () => {
  const FRIDAY = '2027-03-11T21:00:00.000Z';
  const SATURDAY = '2027-03-12T21:00:00.000Z';
  async function confirmed() {
    const { jobId } = await book();
    await settled();
    return jobId;
  }

  test('waits to be asked, and then gives the latest date once, however often it was moved or asked', async () => {
    const id = await confirmed();
    await owner.must('job.update', { id, start: FRIDAY });
    await owner.must('job.update', { id, start: SATURDAY });
    await settled();
    expect(gateway.to(phone)).toHaveLength(1);

    await owner.must('job.tellCustomer', { id });
    await owner.must('job.tellCustomer', { id });
    await settled();
    await owner.must('job.tellCustomer', { id });
    await settled();
    expect(gateway.to(phone).slice(1)).toEqual([
      'Hi Priya Nair, your booking with Kestrel Removals is now on Saturday 13 March 2027 at 08:00.',
    ]);
    expect(server.mail.to(email, /is now on Saturday/)).toHaveLength(1);
    expect(await reminders()).toMatchObject([
      { status: 'queued', sendAt: FRIDAY },
      { status: 'queued', sendAt: FRIDAY },
    ]);
  });

  test('sends nothing for a job that was moved back, or was never confirmed to them', async () => {
    const id = await confirmed();
    await owner.must('job.update', { id, start: FRIDAY });
    await owner.must('job.update', { id, start: START });
    await owner.must('job.tellCustomer', { id });
    const quoted = await book({ stage: 'quoted' });
    await owner.must('job.markLost', { id: quoted.jobId });
    await owner.must('job.tellCustomer', { id: quoted.jobId });
    expect(await messagesOf(owner, 'date_change')).toEqual([]);
    expect(await messagesOf(owner, 'cancellation')).toEqual([]);
  });

  test('by phone logs the call and sends nothing, unless the job has moved again', async () => {
    const id = await confirmed();
    await owner.must('job.update', { id, start: FRIDAY });
    const call = { id, byPhone: true };
    expect(
      await owner.op('job.tellCustomer', { ...call, start: SATURDAY }),
    ).toMatchObject({ status: 422, code: 'changed_again' });
    await owner.must('job.tellCustomer', { ...call, start: FRIDAY });
    await owner.must('job.tellCustomer', { id });
    expect(await messagesOf(owner, 'date_change')).toMatchObject([
      { channel: 'phone', status: 'sent', jobStart: FRIDAY },
    ]);
  });

  test('cancels the date that they know, in the owner’s words, and gives the new one after a reopening', async () => {
    const id = await confirmed();
    const wording = { kind: 'cancellation', body: '{date} is off.' } as const;
    await owner.must('template.save', { ...wording, channel: 'email' });
    const off = { ...wording, enabled: false };
    await owner.must('template.save', { ...off, channel: 'sms' });
    expect(
      await owner.op('template.save', { ...off, channel: 'email' }),
    ).toMatchObject({ code: 'always_on' });

    await owner.must('job.update', { id, start: FRIDAY });
    await owner.must('job.markLost', { id });
    await owner.must('job.tellCustomer', { id });
    await settled();
    const mail = await server.mail.next(email, /cancelled/);
    expect(mail.text).toContain('Wednesday 10 March 2027 is off.');
    expect(gateway.to(phone)).toHaveLength(1);

    await owner.must('job.reopen', { id });
    await owner.must('job.tellCustomer', { id });
    await server.mail.next(email, /is now on Friday 12 March/);
  });

  test('drops a cancellation that has not gone when the job is reopened', async () => {
    const args = { id: await confirmed() };
    await owner.ops(
      ['job.markLost', 'job.tellCustomer', 'job.reopen'].map(type => ({
        type,
        args,
      })),
    );
    expect(await messagesOf(owner, 'cancellation')).toEqual([]);
  });
});

describe('a confirmation', () => {
  test('goes on both channels as one entry, in the business’s zone, with replies to the business', async () => {
    await book();
    const mail = await server.mail.next(email, /confirmed/);
    expect(mail.text).toContain('Wednesday 10 March 2027 at 08:00');
    expect(mail.from?.name).toBe('Kestrel Removals');
    expect(mail.replyTo?.[0]?.address).toBe(owner.email);
    await settled();
    expect(gateway.to(phone)).toEqual([
      'Hi Priya Nair, your booking with Kestrel Removals is confirmed for Wednesday 10 March 2027 at 08:00.',
    ]);
    const [byEmail, bySms] = await messagesOf(owner, 'confirmation');
    expect(byEmail).toMatchObject({
      status: 'sent',
      recipient: email,
      providerId: mail.messageId,
    });
    expect(bySms).toMatchObject({
      status: 'sent',
      recipient: phone,
      groupId: byEmail!.groupId,
    });
  });

  test('does not go again on stepping back from in progress', async () => {
    const { jobId } = await book({ stage: 'in_progress' });
    expect(await reminders()).toEqual([]);
    await moveJob(owner, jobId, 'confirmed');
    await settled();
    expect(server.mail.to(email, /confirmed/)).toHaveLength(1);
    expect(await reminders()).toHaveLength(2);
  });

  test('is not queued, and nor is a reminder, for a job whose start has passed', async () => {
    await book({ start: '2027-02-28T21:00:00Z' });
    expect((await owner.sync()).messages.map(message => message.kind)).toEqual([
      'quote',
    ]);
  });

  test('keeps a name as text in its HTML, its headers and the gateway’s address', async () => {
    const name =
      '<b>Bo</b> &to=+15555550100 {total} $& #1\r\nBcc: other@example.org';
    await owner.must('business.update', {
      name: 'A & B\r\nBcc: other@example.org',
    });
    await book({ customer: { name, email, phone } });
    const mail = await server.mail.next(email, /confirmed/);
    expect(mail.html).toContain('&lt;b&gt;Bo&lt;/b&gt;');
    expect(mail.recipients).toEqual([email]);
    expect(mail.bcc).toBeUndefined();
    await settled();
    expect(gateway.to(phone)[0]).toContain(name);
  });
});

describe('a reminder', () => {
  test('is queued 24 hours ahead, and moves with the job', async () => {
    const { jobId } = await book({
      start: '2027-03-01T23:00:00Z',
      customer: { email },
    });
    const queued = async () =>
      (await reminders()).filter(message => message.status === 'queued');
    const before = await queued();
    expect(before).toMatchObject([{ sendAt: '2027-02-28T23:00:00.000Z' }]);
    await owner.must('job.update', {
      id: jobId,
      start: '2027-03-02T23:00:00Z',
    });
    expect(await queued()).toMatchObject([
      {
        id: before[0]!.id,
        sendAt: '2027-03-01T23:00:00.000Z',
        body: expect.stringContaining('3 March 2027 at 10:00'),
      },
    ]);
  });

  test('counts elapsed hours across a clock change', async () => {
    await book({ start: '2027-10-02T23:00:00Z' });
    expect((await reminders())[0]).toMatchObject({
      // 2 October, 09:00.
      sendAt: '2027-10-01T23:00:00.000Z',
      body: expect.stringContaining('3 October 2027 at 10:00'),
    });
  });

  test('is removed by stepping back or cancelling, and returns on reopening', async () => {
    const stepped = await book();
    const cancelled = await book();
    await moveJob(owner, stepped.jobId, 'quoted');
    await owner.must('job.markLost', { id: cancelled.jobId });
    expect(await reminders()).toEqual([]);
    await goTo(DAY_BEFORE);
    expect(server.mail.to(email, /Reminder/)).toEqual([]);
    await owner.must('job.reopen', { id: cancelled.jobId });
    expect(await reminders()).toMatchObject([
      { status: 'queued' },
      { status: 'queued' },
    ]);
  });

  test('uses the details of the moment of sending, and goes again if the job then moves', async () => {
    const { jobId, customerId } = await book();
    const newEmail = anEmail();
    await owner.must('customer.update', { id: customerId, email: newEmail });
    const fromAddressId = await owner.create('address.save', {
      customerId,
      line: '3 Gum Close',
    });
    await owner.must('job.update', { id: jobId, fromAddressId });
    await goTo(DAY_BEFORE);
    expect(server.mail.to(newEmail, /Reminder/)).toMatchObject([
      { text: expect.stringContaining('3 Gum Close') },
    ]);

    await moveJob(owner, jobId, 'in_progress');
    await moveJob(owner, jobId, 'confirmed');
    expect(await reminders()).toHaveLength(2);
    await owner.must('job.update', {
      id: jobId,
      start: '2027-03-16T21:00:00Z',
    });
    expect((await reminders()).map(message => message.status)).toEqual([
      'sent',
      'sent',
      'queued',
      'queued',
    ]);
  });

  test('that is already late keeps its time but waits an hour', async () => {
    await book({ start: '2027-03-01T03:00:00Z' });
    await goTo('2027-02-28T22:58:00Z');
    expect((await reminders())[0]).toMatchObject({
      status: 'queued',
      sendAt: '2027-02-28T03:00:00.000Z',
    });
    await goTo('2027-02-28T23:02:00Z');
    expect(server.mail.to(email, /Reminder/)).toHaveLength(1);
  });

  test('does not go once the start has passed, even if retried', async () => {
    await book();
    await goTo('2027-03-09T21:05:00Z');
    expect(server.mail.to(email, /Reminder/)).toEqual([]);
    const [{ id }] = await reminders();
    expect(await owner.op('message.retry', { id })).toMatchObject({
      status: 422,
      message: 'The job’s start time has passed.',
    });
  });

  test('records "no contact", and is queued after all if the contact is added in time', async () => {
    const { customerId } = await book({ customer: { email } });
    expect((await reminders())[1]).toMatchObject({
      channel: 'sms',
      status: 'failed',
      error: 'no contact',
    });
    await settled();
    await owner.must('customer.update', { id: customerId, phone });
    await goTo(DAY_BEFORE);
    expect(gateway.to(phone)).toEqual([expect.stringContaining('a reminder')]);
    expect((await messagesOf(owner, 'confirmation'))[1]).toMatchObject({
      status: 'failed',
      error: 'no contact',
    });
  });

  test('follows the owner’s timing, wording and channel switches', async () => {
    await book();
    await owner.must('business.update', { reminderHoursBefore: 2 });
    const sms = {
      kind: 'reminder',
      channel: 'sms',
      body: 'See you at {time}. {Total}',
    } as const;
    await owner.must('template.save', { ...sms, enabled: false });
    expect(await reminders()).toMatchObject([
      { channel: 'email', sendAt: '2027-03-09T19:00:00.000Z' },
    ]);
    await owner.must('template.save', { ...sms, enabled: true });
    const [byEmail, bySms] = await reminders();
    expect(bySms).toMatchObject({
      groupId: byEmail!.groupId,
      body: 'See you at 08:00. $380.00',
    });
    expect((await owner.sync()).templates).toHaveLength(1);
  });
});

test('a follow-up goes once, a day after completion, unless the job steps back', async () => {
  const { jobId } = await book({ stage: 'completed' });
  await moveJob(owner, jobId, 'in_progress');
  expect(await messagesOf(owner, 'follow_up')).toEqual([]);
  await moveJob(owner, jobId, 'completed');
  const { completedAt } = await owner.row('jobs', jobId);
  const [{ sendAt }] = await messagesOf(owner, 'follow_up');
  expect(Date.parse(sendAt) - Date.parse(completedAt!)).toBe(24 * 3_600_000);
  await goTo(sendAt);
  await moveJob(owner, jobId, 'in_progress');
  await moveJob(owner, jobId, 'completed');
  expect(await messagesOf(owner, 'follow_up')).toMatchObject([
    { status: 'sent' },
    { status: 'sent' },
  ]);
});

test('a template with an unknown placeholder is refused by name', async () => {
  const refused = await owner.op('template.save', {
    kind: 'reminder',
    channel: 'email',
    body: 'Hi {custmer}',
  });
  expect(refused).toMatchObject({
    status: 422,
    field: 'body',
    message: expect.stringContaining('{custmer}'),
  });
});

test('crew hear of being put on, moved and taken off a job, but only within 48 hours of it', async () => {
  const crew = await owner.invite('crew', { phone });
  const { jobId } = await addJob(owner, { start: START, crew: [crew] });
  expect(await messagesOf(owner, 'crew_notice')).toEqual([]);
  const booking = { jobId, memberId: crew.memberId };
  for (const change of [
    () =>
      owner.must('job.update', { id: jobId, start: '2027-03-01T21:00:00Z' }),
    () => owner.must('job.unassign', booking),
    () => owner.must('job.assign', booking),
    () => owner.must('job.markLost', { id: jobId }),
  ]) {
    await change();
    await settled();
  }
  expect(gateway.to(phone)).toEqual(
    [
      'New time for',
      'You are no longer on',
      'You are on',
      'We have cancelled',
    ].map(
      lead =>
        `Kestrel Removals: ${lead} "Three-bedroom move" (Test Family), Tue 2 Mar, 08:00.`,
    ),
  );
  expect(server.mail.to(crew.email, /Three-bedroom/)).toHaveLength(4);
});

test('a quote expires by itself when its last day ends in the business’s zone', async () => {
  const early = await book({
    stage: 'quoted',
    quote: { validUntil: '2027-03-01' },
  });
  const late = await book({
    stage: 'quoted',
    quote: { validUntil: '2027-03-02' },
  });
  await goTo('2027-03-01T13:00:00Z');
  await expect
    .poll(async () => (await owner.row('quotes', early.quoteId)).status)
    .toBe('expired');
  expect((await owner.row('quotes', late.quoteId)).status).toBe('sent');
});

describe('chasing', () => {
  const jobsChased = async (kind: 'quote_nudge' | 'invoice_reminder') => [
    ...new Set((await messagesOf(owner, kind)).map(message => message.jobId)),
  ];

  test('nudges quotes that are already out, once, and stops on an answer or a loss', async () => {
    const [open, accepted, declined, lost] = await Promise.all(
      [1, 2, 3, 4].map(() => book({ stage: 'quoted' })),
    );
    expect(await jobsChased('quote_nudge')).toEqual([]);
    await owner.must('business.update', { quoteNudgeDays: 3 });
    expect(await jobsChased('quote_nudge')).toHaveLength(4);
    await owner.must('quote.accept', { id: accepted.quoteId });
    await owner.must('quote.decline', { id: declined.quoteId });
    await owner.must('job.markLost', { id: lost.jobId });
    expect(await jobsChased('quote_nudge')).toEqual([open.jobId]);

    // 4 March, 10:00.
    await goTo('2027-03-03T23:00:00Z');
    await owner.must('business.update', { quoteNudgeDays: null });
    await owner.must('business.update', { quoteNudgeDays: 1 });
    await goTo('2027-03-20T00:00:00Z');
    expect(server.mail.to(email, /Any questions/)).toMatchObject([
      { text: expect.stringContaining('/view/quote/') },
    ]);
  });

  test('reminds of what is still owed three times, and stops on payment, voiding or switching off', async () => {
    const [owing, paid, voided] = await Promise.all(
      [1, 2, 3].map(() => book({ stage: 'invoiced' })),
    );
    for (const { invoiceId } of [owing, paid, voided])
      await owner.must('invoice.send', { id: invoiceId });
    await owner.must('business.update', { invoiceReminderDays: 2 });
    const pay = (invoiceId: string, amountCents: number) =>
      owner.create('payment.record', {
        invoiceId,
        amountCents,
        paidOn: '2027-03-01',
        method: 'cash',
      });
    await pay(owing.invoiceId, 10_000);
    await pay(paid.invoiceId, 38_000);
    await owner.must('invoice.void', { id: voided.invoiceId });
    expect(await jobsChased('invoice_reminder')).toEqual([owing.jobId]);
    await owner.must('business.update', { invoiceReminderDays: null });
    expect(await jobsChased('invoice_reminder')).toEqual([]);
    await owner.must('business.update', { invoiceReminderDays: 2 });

    const counts = [];
    // It was due on 8 March. These are all 11:00.
    for (const day of ['09', '10', '12', '14', '30']) {
      await goTo(`2027-03-${day}T00:00:00Z`);
      counts.push(server.mail.to(email, /overdue/).length);
    }
    expect(counts).toEqual([0, 1, 2, 3, 3]);
    expect(server.mail.to(email, /overdue/)[0]!.text).toContain('$280.00');
  });
});

test('a template keeps the id that it was first saved with', async () => {
  const wording = { kind: 'reminder', channel: 'sms' } as const;
  const id = await owner.create('template.save', { ...wording, body: 'One' });
  await owner.create('template.save', { ...wording, body: 'Two' });
  expect((await owner.sync()).templates).toMatchObject([{ id, body: 'Two' }]);
});

test('a number is dialled from the business’s country as it now is', async () => {
  await owner.must('business.update', { country: 'NZ' });
  const { customerId } = await addJob(owner, {
    customer: { phone: phone.replace('+61', '0') },
  });
  await owner.must('business.update', { country: 'AU' });
  await book({ customerId });
  await settled();
  expect(gateway.to(phone)).toHaveLength(1);
});
