import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { Claims } from '../../server/src/messaging/Claims.ts';
import { MessageQueue } from '../../server/src/messaging/MessageQueue.ts';
import { anEmail, type Client } from '../support/api.ts';
import { addJob } from '../support/apiBuilders.ts';
import { startGateway } from '../support/gateway.ts';
import { messagesOf, queueSettled } from '../support/messages.ts';
import { startTestServer, type TestServer } from '../support/server.ts';
import { waitFor } from '../support/waitFor.ts';

const PHONE = '+61491570110';

let server: TestServer;
let gateway: Awaited<ReturnType<typeof startGateway>>;
let owner: Client;
let email: string;

beforeAll(async () => {
  gateway = await startGateway();
  server = await startTestServer({ env: { SMS_URL: gateway.url } });
});
afterAll(async () => {
  await server.stop();
  gateway.stop();
});
beforeEach(async () => {
  Object.assign(gateway, { all: [], answer: () => 202 });
  server.mail.reject = undefined;
  owner = await server.signUp();
  email = anEmail('customer');
});

async function send(channel: 'email' | 'sms', body = 'Hello {customer}') {
  const to = channel === 'sms' ? '0491 570 110' : email;
  return (
    await owner.must('message.sendTest', {
      kind: 'reminder',
      channel,
      body,
      to,
    })
  ).messageId as string;
}
const failureOf = (id: string) =>
  waitFor('a failure', async () => {
    const message = await owner.row('messages', id);
    return message.error && message;
  });
const inMinutes = (minutes: number) =>
  new Date(Date.parse(server.clock.now()) + minutes * 60_000).toISOString();

/** Keeps every call to the gateway waiting until it is released. */
function holdGateway() {
  const held = { calls: 0, release: () => {} };
  const released = new Promise<number>(
    resolve => (held.release = () => resolve(202)),
  );
  gateway.answer = () => {
    held.calls += 1;
    return released;
  };
  return held;
}

test('an invitation links to the browser and to the phone app', async () => {
  await owner.create('member.invite', {
    name: 'Cal',
    email: 'cal+van@example.com',
    role: 'crew',
  });
  const { text } = await server.mail.next(
    'cal+van@example.com',
    /Join Kestrel Removals/,
  );
  expect(text).toContain(
    `${server.url}/app/sign-in?email=cal%2Bvan%40example.com`,
  );
  expect(text).toContain(
    `vanbook://sign-in?server=${encodeURIComponent(server.url)}&email=cal%2Bvan%40example.com`,
  );
});

test('a passing failure is tried again by itself', async () => {
  server.mail.reject = address => (address === email ? 451 : undefined);
  gateway.answer = () => 503;
  for (const id of [await send('email'), await send('sms')])
    expect(await failureOf(id)).toMatchObject({
      status: 'queued',
      sentAt: null,
    });
  server.mail.reject = undefined;
  gateway.answer = () => 202;
  server.clock.advance({ seconds: 5 });
  await queueSettled(server, owner);
  expect(server.mail.to(email)).toHaveLength(1);
  expect(gateway.to(PHONE)).toEqual(['Hello Alex Morgan']);
});

test('a permanent failure says why, and waits for Retry or to be dismissed', async () => {
  server.mail.reject = address => (address === email ? 550 : undefined);
  gateway.answer = () => 400;
  const [byEmail, bySms] = [await send('email'), await send('sms')];
  expect(await failureOf(byEmail)).toMatchObject({
    status: 'failed',
    error: expect.stringContaining('550 No mail for'),
  });
  expect(await failureOf(bySms)).toMatchObject({
    status: 'failed',
    error: expect.stringContaining('status 400'),
  });
  server.mail.reject = undefined;
  await owner.must('message.retry', { id: byEmail });
  await owner.must('message.retry', { id: byEmail });
  await owner.must('message.cancel', { id: bySms });
  await queueSettled(server, owner);
  expect(await messagesOf(owner, 'test')).toMatchObject([
    { id: byEmail, status: 'sent', error: null },
  ]);
  expect(server.mail.to(email)).toHaveLength(1);
  expect(await owner.op('message.cancel', { id: byEmail })).toMatchObject({
    status: 422,
  });
});

test('sending a quote again takes the place of its failed email', async () => {
  server.mail.reject = address => (address === email ? 550 : undefined);
  const { quoteId, customerId } = await addJob(owner, {
    stage: 'quoted',
    customer: { email },
  });
  await queueSettled(server, owner);
  await owner.must('customer.update', { id: customerId, email: anEmail() });
  await owner.must('quote.send', { id: quoteId });
  await queueSettled(server, owner);
  expect(await messagesOf(owner, 'quote')).toMatchObject([{ status: 'sent' }]);
});

test('a quote’s failed email is not retried once the quote has run out, or its job is lost', async () => {
  server.mail.reject = address => (address === email ? 550 : undefined);
  const validUntil = inMinutes(24 * 60).slice(0, 10);
  const plan = { stage: 'quoted' as const, customer: { email } };
  await addJob(owner, { ...plan, quote: { validUntil } });
  const { jobId } = await addJob(owner, plan);
  await queueSettled(server, owner);
  await owner.must('job.markLost', { id: jobId });
  server.clock.advance({ days: 3 });
  const failed = await messagesOf(owner, 'quote');
  expect(failed).toHaveLength(2);
  for (const { id } of failed)
    expect((await owner.op('message.retry', { id })).code).toBe('out_of_date');
});

test('with nothing set up a message fails and says so, and can be retried once there is', async () => {
  await server.restart({ SMTP_URL: undefined, SMS_URL: undefined });
  const ids = [await send('email'), await send('sms')];
  for (const id of ids)
    expect(await failureOf(id)).toMatchObject({
      status: 'failed',
      error: expect.stringContaining('set up'),
    });
  await server.restart({ SMTP_URL: server.mail.url, SMS_URL: gateway.url });
  for (const id of ids) await owner.must('message.retry', { id });
  await queueSettled(server, owner);
  expect(await messagesOf(owner, 'test')).toMatchObject([
    { status: 'sent' },
    { status: 'sent' },
  ]);
});

test('a gateway that hangs holds up no email', async () => {
  const held = holdGateway();
  for (let count = 0; count < 12; count++) await send('sms');
  await send('email');
  await server.mail.next(email);
  expect(gateway.all).toEqual([]);
  held.release();
  await queueSettled(server, owner);
  expect(gateway.all).toHaveLength(12);
});

test('a message that is cancelled on its way is logged as sent', async () => {
  const held = holdGateway();
  const id = await send('sms');
  await waitFor('the call', () => held.calls);
  await owner.must('message.cancel', { id });
  held.release();
  await expect
    .poll(() => messagesOf(owner, 'test'))
    .toMatchObject([{ id, status: 'sent' }]);
});

test('a stop waits for a message on its way, which does not go again', async () => {
  const held = holdGateway();
  const id = await send('sms');
  await waitFor('the call', () => held.calls);
  setTimeout(held.release, 100);
  await server.restart();
  expect(await owner.row('messages', id)).toMatchObject({
    status: 'sent',
    attempts: 1,
  });
});

test('only one claim on a message succeeds, and it goes after all if the claimant dies', async () => {
  await server.app.get(MessageQueue).onModuleDestroy();
  const key = { businessId: owner.businessId, id: await send('sms') };
  const claims = await Promise.all(
    [1, 2, 3].map(() => server.app.get(Claims).claim(key)),
  );
  expect(claims.filter(Boolean)).toHaveLength(1);
  await server.restart();
  server.clock.advance({ seconds: 20 });
  await queueSettled(server, owner);
  expect(gateway.all).toHaveLength(1);
});

test('a server that dies before recording what it sent repeats no text, and repeats an email under the same Message-ID', async () => {
  const succeed = vi
    .spyOn(server.app.get(Claims), 'succeed')
    .mockResolvedValue();
  const [byEmail, bySms] = [await send('email'), await send('sms')];
  await waitFor('both to go', () => succeed.mock.calls.length === 2);
  await server.restart();
  server.clock.advance({ seconds: 20 });
  await queueSettled(server, owner);
  expect(gateway.all).toHaveLength(1);
  expect(await failureOf(bySms)).toMatchObject({
    status: 'failed',
    error: expect.stringContaining('Retry only if it did not arrive'),
  });
  const { providerId } = await owner.row('messages', byEmail);
  expect(server.mail.to(email).map(mail => mail.messageId)).toEqual([
    providerId,
    providerId,
  ]);

  await owner.must('message.retry', { id: bySms });
  await queueSettled(server, owner);
  expect(gateway.all).toHaveLength(2);
});

test('a text that the gateway takes without answering is not sent again', async () => {
  const patience = new AbortController();
  vi.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(patience.signal);
  const held = holdGateway();
  const id = await send('sms');
  await waitFor('the call', () => held.calls);
  patience.abort(new DOMException('Timed out', 'TimeoutError'));
  expect(await failureOf(id)).toMatchObject({ status: 'failed', dueAt: null });
  held.release();
  await waitFor('the text', () => gateway.all.length);
});

test('with the mail server down for an hour and a restart meanwhile, each message that is still due arrives once', async () => {
  await server.mail.stop();
  const [started, cancelled] = [anEmail(), anEmail()];
  const book = (address: string, minutes: number) =>
    addJob(owner, {
      stage: 'confirmed',
      start: inMinutes(minutes),
      customer: { email: address },
    });
  await book(email, 24 * 60 + 20);
  await book(started, 40);
  await owner.must('job.markLost', { id: (await book(cancelled, 5000)).jobId });
  const allTried = () =>
    waitFor('every due message to be tried', async () =>
      (await owner.sync()).messages.every(
        ({ dueAt }) => !dueAt || dueAt > server.clock.now(),
      ),
    );
  for (const restarts of [false, true, false, false]) {
    server.clock.advance({ minutes: 15 });
    await allTried();
    if (restarts) await server.restart();
  }
  expect(
    (await owner.sync()).messages.filter(message => message.status === 'sent'),
  ).toEqual([]);

  await server.halt();
  await server.mail.start();
  server.clock.advance({ minutes: 10 });
  await server.restart();
  await queueSettled(server, owner);
  const subjects = (address: string) =>
    server.mail
      .to(address)
      .map(mail => mail.subject!.split(' ')[0])
      .sort();
  expect(subjects(email)).toEqual(['Quote', 'Reminder:', 'Your']);
  expect(subjects(started)).toEqual(['Quote']);
  expect(subjects(cancelled)).toEqual([]);
});

test('each message is sent by one of several instances', async context => {
  context.skip(
    !server.env.DATABASE_URL,
    'Only PostgreSQL takes several instances.',
  );
  const second = await startTestServer({
    env: { ...server.env, PORT: '0' },
    clock: server.clock,
  });
  context.onTestFinished(() => second.stop());
  const held = holdGateway();
  const texts = Array.from({ length: 40 }, (_, index) => `Text ${index}`);
  await Promise.all(texts.map(text => send('sms', text)));
  // One instance has at most five on their way.
  await waitFor('both instances to be sending', () => held.calls > 5);
  held.release();
  await queueSettled(server, owner);
  expect(gateway.to(PHONE).sort()).toEqual(texts.sort());
});
