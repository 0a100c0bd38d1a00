import { randomUUID } from 'node:crypto';
import { PROTOCOL_HEADER, PROTOCOL_VERSION } from '@vanbook/core/protocol/sync';
import {
  afterAll,
  beforeAll,
  beforeEach,
  expect,
  onTestFinished,
  test,
  vi,
} from 'vitest';
import { z } from 'zod';
import { Unreachable } from '../../app/src/api/ServerClient.ts';
import { addJob } from '../support/apiBuilders.ts';
import { answerWith, loseAnswer, loseRequest } from '../support/network.ts';
import type { Client } from '../support/api.ts';
import { startTestServer, type TestServer } from '../support/server.ts';
import { syncedPhone } from './phones.ts';

let server: TestServer;
let owner: Client;
let crew: Client;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  owner = await server.signUp();
  crew = await owner.invite('crew');
});
afterAll(() => server.stop());

const serverSays = (status, message) =>
  answerWith(status, { code: 'refused', message }, undefined, {
    [PROTOCOL_HEADER]: PROTOCOL_VERSION,
  });

async function withQueuedNote(options?) {
  const { jobId } = await addJob(owner, { crew: [crew] });
  const phone = await syncedPhone(crew, options);
  await phone.addNote(jobId);
  return phone;
}

const notesOnServer = async () => (await owner.sync()).notes;

test('a note whose answer is lost is saved once', async () => {
  const phone = await withQueuedNote();
  phone.network.next('/outbox', loseAnswer);
  await expect(phone.courier.sync()).rejects.toThrow("Can't reach the server");
  expect(await phone.unsent()).toMatchObject([{ attempts: 1 }]);
  await phone.expectSameAsFresh();
  expect(await notesOnServer()).toHaveLength(1);
  expect(await phone.unsent()).toEqual([]);
});

test('a pull that already holds an unanswered edit does not show it twice', async () => {
  const { jobId } = await addJob(owner, { crew: [crew] });
  const phone = await syncedPhone(crew);
  await phone.edit('surveyItem.count', {
    jobId,
    room: 'Hall',
    name: 'Box',
    litres: 50,
    by: 3,
  });
  phone.network.next(
    '/outbox',
    loseAnswer,
    serverSays(507, 'The disk is full.'),
  );
  await expect(phone.courier.sync()).rejects.toThrow(Unreachable);
  await owner.must('job.update', { id: jobId, title: 'Pulled' });
  await expect(phone.courier.sync()).rejects.toThrow('The disk is full.');
  expect(await phone.rows()).toMatchObject({
    jobs: [{ title: 'Pulled' }],
    surveyItems: [{ count: 3 }],
  });
  expect(await phone.unsent()).toHaveLength(1);
});

test('a quote accepted and a deposit taken offline land once, by their own routes', async () => {
  const { quoteId } = await addJob(owner, { stage: 'quoted' });
  const desk = await syncedPhone(owner);
  const { invoiceId } = await desk.edit('quote.accept', {
    id: quoteId,
    revision: 1,
  });
  await desk.edit('payment.record', {
    id: randomUUID(),
    invoiceId,
    amountCents: 7600,
    paidOn: '2027-03-01',
    method: 'cash',
  });
  expect((await desk.rows()).invoices).toMatchObject([
    { number: null, status: 'part_paid' },
  ]);
  desk.network.next(`/invoices/${invoiceId}/payments`, loseAnswer);
  await expect(desk.courier.sync()).rejects.toThrow(Unreachable);
  await desk.expectSameAsFresh();
  expect(desk.network.paths).toContain(`/quotes/${quoteId}/accept`);
  expect((await desk.rows()).invoices).toMatchObject([
    { number: 'INV-0001', paidCents: 7600 },
  ]);
});

test('what was made and deleted stays deleted when the first request turns up late', async () => {
  const desk = await syncedPhone(owner);
  const id = randomUUID();
  let late;
  desk.network.next('/outbox', send => (late = send)());
  await desk.edit('customer.create', { id, name: 'Ada' });
  await desk.courier.sync();
  await desk.edit('customer.delete', { id });
  await desk.courier.sync();
  await late();
  await desk.expectSameAsFresh();
  expect((await desk.rows()).customers).toEqual([]);
});

test('after a 503 on the first replay, the edit lands with no further tap', async () => {
  const phone = await withQueuedNote({ openSocket: () => ({ close() {} }) });
  phone.network.next(
    '/outbox',
    answerWith(503, 'Service Unavailable', 'text/plain'),
  );
  phone.courier.start();
  await expect.poll(notesOnServer).toHaveLength(1);
});

test.each([
  [
    'a Wi-Fi sign-in page',
    answerWith(200, '<h1>Welcome, guest</h1>', 'text/html'),
    "Can't reach the server",
  ],
  [
    'a redirect to one',
    answerWith(302, '', 'text/plain'),
    "Can't reach the server",
  ],
  [
    'a proxy’s 403',
    answerWith(403, '<h1>Blocked</h1>', 'text/html'),
    "Can't reach the server",
  ],
  [
    'a hotspot’s JSON',
    answerWith(200, { captive: true }),
    "Can't reach the server",
  ],
  [
    'a gateway’s own 404',
    answerWith(404, { code: 'no_route', message: 'No such service' }),
    "Can't reach the server",
  ],
  [
    'a 426',
    (send, request) => request.headers.set(PROTOCOL_HEADER, '0') && send(),
    'Update the app',
  ],
  ['a 429', serverSays(429, 'Too many requests.'), 'Too many requests.'],
])(
  '%s leaves the outbox and the cache as they were',
  async (_name, fault, message) => {
    const { jobId } = await addJob(owner);
    const desk = await syncedPhone(owner);
    for (const queue of [
      () => desk.addNote(jobId),
      () => desk.edit('job.assign', { jobId, memberId: crew.memberId }),
    ]) {
      await queue();
      const { jobs, notes, assignments } = await desk.rows();
      desk.network.next('/', fault, fault);
      await expect(desk.courier.sync()).rejects.toThrow(message);
      expect(await desk.unsent()).toMatchObject([{ refusal: undefined }]);
      expect(await desk.rows()).toMatchObject({ jobs, notes, assignments });
      desk.network.mend();
      await desk.courier.sync();
    }
    expect(await owner.sync()).toMatchObject({
      notes: { length: 1 },
      assignments: { length: 1 },
    });
  },
);

test('five calls on an expired token share one refresh', async () => {
  const { client, network } = await syncedPhone(crew);
  server.clock.advance({ hours: 2 });
  const pages = await Promise.all(
    Array.from({ length: 5 }, () =>
      client.call(z.object({ reset: z.boolean() }), { url: '/sync' }),
    ),
  );
  expect(pages).toEqual(Array(5).fill({ reset: true }));
  expect(network.paths.filter(path => path === '/auth/refresh')).toHaveLength(
    1,
  );
});

test('a lost refresh answer, tried again 90 seconds later, costs neither the session nor the outbox', async () => {
  const onSignedOut = vi.fn();
  const phone = await withQueuedNote({ client: { onSignedOut } });
  server.clock.advance({ hours: 2 });
  phone.network.next('/auth/refresh', loseAnswer);
  await expect(phone.courier.sync()).rejects.toThrow(Unreachable);
  server.clock.advance({ seconds: 90 });
  await phone.courier.sync();
  expect(onSignedOut).not.toHaveBeenCalled();
  expect(await notesOnServer()).toHaveLength(1);
});

test('with no socket a device pulls every 15 seconds, and tries the socket less and less often', async () => {
  const tries: number[] = [];
  let elapsed = 0;
  const phone = await syncedPhone(crew, {
    openSocket() {
      const socket: any = { close() {} };
      tries.push(elapsed);
      queueMicrotask(() => socket.onerror());
      return socket;
    },
  });
  const sync = vi.spyOn(phone.courier, 'sync').mockResolvedValue();
  vi.useFakeTimers({
    toFake: ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval'],
    shouldClearNativeTimers: true,
  });
  onTestFinished(() => void vi.useRealTimers());
  // Only microtasks run between ticks, so the server's own timers stay real.
  const pass = async seconds => {
    for (const end = elapsed + seconds; elapsed < end; elapsed++)
      await vi.advanceTimersByTime(1000);
  };
  phone.courier.start();
  await pass(1);
  sync.mockClear();
  await pass(13);
  expect(sync).toHaveBeenCalledTimes(0);
  await pass(1);
  expect(sync).toHaveBeenCalledTimes(1);
  await pass(45);
  expect(sync).toHaveBeenCalledTimes(4);
  expect(tries[1]).toBeLessThan(3);
  expect(tries.at(-1)! - tries.at(-2)!).toBeGreaterThan(6);
  vi.useRealTimers();
});

test('a live device finds a restarted server by itself, and sends what it did meanwhile', async () => {
  const { jobId } = await addJob(owner, { crew: [crew] });
  const phone = await syncedPhone(crew);
  phone.courier.start();
  await server.halt();
  await phone.addNote(jobId);
  await server.restart();
  await expect.poll(notesOnServer, { timeout: 30_000 }).toHaveLength(1);
  await owner.must('job.update', { id: jobId, title: 'Live again' });
  await expect
    .poll(phone.rows, { timeout: 30_000 })
    .toMatchObject({ jobs: [{ title: 'Live again' }] });
});

test('a screen that waits for the server is let go when there is no answer, and the edit stays queued', async () => {
  const { jobId } = await addJob(owner);
  const desk = await syncedPhone(owner, { openSocket: () => ({ close() {} }) });
  desk.network.next('/', ...Array(100).fill(loseRequest));
  desk.courier.start();
  await desk.device.editAndConfirm('job.assign', {
    jobId,
    memberId: crew.memberId,
  });
  expect(await desk.unsent()).toMatchObject([
    { type: 'job.assign', refusal: undefined },
  ]);
});
