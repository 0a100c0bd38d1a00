import { randomUUID } from 'node:crypto';
import { listen } from '../support/events.ts';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import type { Client } from '../support/api.ts';
import { addCustomer, addJob, addQuote } from '../support/apiBuilders.ts';
import { startTestServer, type TestServer } from '../support/server.ts';

let server: TestServer;
let owner: Client;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  server.clock.set('2027-03-01T00:00:00Z');
  owner = await server.signUp();
});
afterAll(() => server.stop());

const newCustomer = (name = 'Ada') => ({
  type: 'customer.create',
  args: { id: randomUUID(), name },
});
const pull = async (member, { version, epoch }) =>
  (await member.get(`/sync?since=${version}&epoch=${epoch}`)).body;

test('each operation gets its own verdict, in order, and a refusal holds up nothing', async () => {
  const customer = newCustomer();
  const job = {
    type: 'job.create',
    args: {
      id: randomUUID(),
      customerId: customer.args.id.toUpperCase(),
      title: 'Move',
      source: 'phone',
    },
  };
  const results = await owner.ops([
    job,
    { type: 'job.fly' },
    newCustomer(' '),
    { ...newCustomer(), id: 'first' },
    customer,
    customer,
    job,
  ]);
  expect(results.map(({ status }) => status)).toEqual([
    404, 400, 400, 400, 200, 422, 200,
  ]);
  expect(results[2]).toMatchObject({
    code: 'invalid',
    field: 'name',
    message: 'Name cannot be empty.',
  });
  expect(await owner.sync()).toMatchObject({
    customers: [{ name: 'Ada' }],
    jobs: [{ stage: 'enquiry', source: 'phone' }],
  });
});

test('a replay answers as before and changes nothing, after a restart too', async () => {
  const customer = newCustomer();
  const rename = {
    type: 'customer.update',
    args: { id: customer.args.id, name: 'Bea' },
  };
  const ops = [rename, customer].map(op => ({ ...op, id: randomUUID() }));
  const first = await owner.ops(ops);
  const before = await owner.sync();
  await server.restart();
  expect(await owner.ops(ops)).toEqual(first);
  expect(await owner.sync()).toEqual(before);
});

test('a route’s Idempotency-Key is the operation’s id', async () => {
  const { jobId, version } = await addJob(owner, { stage: 'confirmed' });
  const [id, args] = [
    randomUUID(),
    { id: jobId, stage: 'in_progress', version },
  ];
  const { status, body } = await owner.post(`/jobs/${jobId}/stage`, args, {
    'idempotency-key': id,
  });
  expect(await owner.op('job.setStage', args, { id })).toEqual({
    id,
    status,
    ...body,
  });
  expect(status).toBe(200);
});

test('a batch holds 500 operations, and a longer one saves nothing', async () => {
  const ops = Array.from({ length: 501 }, () => ({
    id: randomUUID(),
    ...newCustomer(),
  }));
  expect(await owner.post('/outbox', { ops })).toMatchObject({
    status: 413,
    body: { code: 'too_many_operations' },
  });
  expect((await owner.sync()).customers).toEqual([]);
  await owner.ops(ops.slice(1));
  expect((await owner.sync()).customers).toHaveLength(500);
});

test('a pull gives only what changed or went since its cursor', async () => {
  const [kept, gone] = [
    await addCustomer(owner),
    await addCustomer(owner),
    await addCustomer(owner),
  ];
  const cursor = await owner.sync();
  await owner.must('customer.update', { id: kept, name: 'Bea' });
  await owner.must('customer.delete', { id: gone });
  const page = await pull(owner, cursor);
  expect(page).toMatchObject({
    reset: false,
    more: false,
    changes: { customers: [{ name: 'Bea' }] },
    removed: { customers: [gone] },
  });
  expect(await pull(owner, page)).toEqual({
    ...page,
    changes: {},
    removed: {},
  });
  expect((await pull(owner, { ...page, epoch: 'another' })).reset).toBe(true);
  expect((await pull(owner, { ...page, version: '999999' })).reset).toBe(true);
});

test('a cursor that follows many writers at once misses no row', async () => {
  let page = await owner.sync();
  let made: string[] | undefined;
  const writing = Promise.all(
    Array.from({ length: 100 }, () => addCustomer(owner)),
  ).then(ids => (made = ids));
  const seen = [];
  for (let last = false; !last;) {
    last = !!made;
    page = await pull(owner, page);
    seen.push(...(page.changes.customers ?? []).map(({ id }) => id));
  }
  expect(seen.sort()).toEqual((await writing).sort());
});

test('crew gain an old job’s rows on being assigned, and keep a customer while any job needs them', async () => {
  const crew = await owner.invite('crew');
  const { jobId, customerId } = await addJob(owner);
  const second = await addJob(owner, { customerId });
  const noteId = await owner.create('note.add', {
    jobId,
    body: 'Narrow stairs',
  });
  let page = await crew.sync();
  const after = async (type, id) => {
    await owner.must(type, { jobId: id, memberId: crew.memberId });
    return (page = await pull(crew, page));
  };
  expect((await after('job.assign', jobId)).changes).toMatchObject({
    jobs: [{ id: jobId }],
    notes: [{ id: noteId }],
    customers: [{ id: customerId }],
  });
  await after('job.assign', second.jobId);
  expect((await after('job.unassign', jobId)).removed).toMatchObject({
    jobs: [jobId],
    notes: [noteId],
  });
  expect(page.removed.customers).toBeUndefined();
  expect((await after('job.unassign', second.jobId)).removed.customers).toEqual(
    [customerId],
  );
});

test('crew quote only while the owner allows it, and see only their own drafts', async () => {
  const crew = await owner.invite('crew');
  const { jobId } = await addJob(owner, { crew: [crew] });
  const officeDraft = await addQuote(owner, jobId);
  await owner.create('priceItem.save', {
    description: 'Box',
    unitPriceCents: 400,
    taxable: true,
  });
  await expect(addQuote(crew, jobId)).rejects.toThrow('403');
  const before = await crew.sync();

  await owner.must('business.update', { crewCanQuote: true });
  const id = await addQuote(crew, jobId);
  const page = await pull(crew, before);
  expect(page).toMatchObject({
    reset: true,
    changes: {
      quotes: [{ id }],
      lineItems: { length: 2 },
      priceItems: { length: 1 },
    },
  });
  await expect(addQuote(crew, jobId, { id: officeDraft })).rejects.toThrow(
    '404',
  );
  await expect(addQuote(crew, (await addJob(owner)).jobId)).rejects.toThrow(
    '404',
  );
  expect((await crew.op('quote.delete', { id: officeDraft })).status).toBe(404);
  expect((await crew.post(`/quotes/${id}/send`)).status).toBe(403);

  await owner.must('quote.send', { id });
  expect((await pull(crew, page)).removed).toMatchObject({
    quotes: [id],
    lineItems: { length: 2 },
  });
});

test('a socket hears ready, then job-changed for jobs and changed for the rest', async () => {
  const { events, socket } = await listen(server.url, owner.sessionToken);
  const customerId = await addCustomer(owner);
  await expect.poll(() => events).toHaveLength(2);
  await addJob(owner, { customerId });
  const { version } = await owner.sync();
  await expect
    .poll(() => events)
    .toMatchObject([
      { type: 'ready' },
      { type: 'changed' },
      { type: 'job-changed', version },
    ]);
  socket.close();
});
