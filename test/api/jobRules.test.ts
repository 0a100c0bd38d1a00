import { randomUUID } from 'node:crypto';
import { JOB_PART_TABLES } from '@vanbook/core/records/tables';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import type { Client } from '../support/api.ts';
import { addCustomer, addJob, moveJob } from '../support/apiBuilders.ts';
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

const pay = (invoiceId, amountCents) =>
  owner.create('payment.record', {
    invoiceId,
    amountCents,
    paidOn: '2027-03-01',
    method: 'cash',
  });

test('a stale stage change gets the server’s copy, and one that skips a stage is refused', async () => {
  const { jobId, version } = await addJob(owner, { stage: 'confirmed' });
  const move = stage => owner.post(`/jobs/${jobId}/stage`, { stage, version });
  expect(await move('completed')).toMatchObject({
    status: 422,
    body: { code: 'one_step' },
  });
  expect(await move('in_progress')).toMatchObject({
    status: 200,
    body: { version: version + 1 },
  });
  expect(await move('quoted')).toMatchObject({
    status: 409,
    body: { job: await owner.row('jobs', jobId) },
  });
});

test('the version rises by one with stage, lost or dates, and with nothing else', async () => {
  const {
    jobId: id,
    invoiceId,
    version,
  } = await addJob(owner, { stage: 'confirmed' });
  const rise = async () => (await owner.row('jobs', id)).version - version;
  await owner.must('job.update', {
    id,
    title: 'Piano',
    instructions: 'Side gate',
  });
  await owner.create('note.add', { jobId: id, body: 'Rang them' });
  for (const type of ['job.assign', 'job.unassign'] as const)
    await owner.must(type, { jobId: id, memberId: owner.memberId });
  await pay(invoiceId, 100);
  expect(await rise()).toBe(0);
  await owner.must('job.update', {
    id,
    start: '2027-04-01T00:00:00Z',
    end: '2027-04-01T05:00:00Z',
  });
  await owner.must('job.update', { id, start: '2027-04-01T11:00:00+11:00' });
  expect(await rise()).toBe(1);
  for (const type of ['job.markLost', 'job.markLost', 'job.reopen'] as const)
    await owner.must(type, { id });
  expect(await rise()).toBe(3);
});

test('dates must make sense', async () => {
  const { jobId: id } = await addJob(owner, {
    stage: 'confirmed',
    start: '2027-04-01T00:00:00Z',
  });
  expect(
    await owner.op('job.update', { id, end: '2027-04-01T00:00:00Z' }),
  ).toMatchObject({ status: 422, field: 'end' });
  expect(await owner.op('job.update', { id, start: null })).toMatchObject({
    status: 422,
    field: 'start',
  });
  expect(
    await owner.op('job.update', { id, start: '2027-02-30T00:00:00Z' }),
  ).toMatchObject({ status: 400, field: 'start' });
});

test.each([
  ['at the tap', '2027-03-01T02:00:00Z', /^2027-03-01T02:00:00/],
  ['no earlier than the job', '2020-01-01T00:00:00Z', /^2027-03-01T01:/],
  ['no later than now', '2031-01-01T00:00:00Z', /^2027-03-01T09:/],
])('a start is recorded %s', async (_name, at, recorded) => {
  server.clock.set('2027-03-01T01:00:00Z');
  const { jobId: id, version } = await addJob(owner, { stage: 'confirmed' });
  server.clock.set('2027-03-01T09:00:00Z');
  await owner.op('job.setStage', { id, stage: 'in_progress', version }, { at });
  expect((await owner.row('jobs', id)).startedAt).toMatch(recorded);
});

test('cancelling keeps the stage, records when and why, and empties the queue until the job is reopened', async () => {
  const { jobId: id } = await addJob(owner, { stage: 'confirmed' });
  const queued = async () =>
    (await owner.sync()).messages
      .filter(one => one.status === 'queued')
      .map(one => one.kind);
  await owner.must('job.markLost', { id, reason: 'Sale fell through' });
  expect(await owner.row('jobs', id)).toMatchObject({
    stage: 'confirmed',
    lost: true,
    lostReason: 'Sale fell through',
    lostAt: expect.stringMatching(/^2027-03-01/),
  });
  expect(await queued()).toEqual([]);
  await owner.must('job.reopen', { id });
  expect(await owner.row('jobs', id)).toMatchObject({
    lost: false,
    lostAt: null,
  });
  expect(await queued()).toEqual(['reminder']);
});

test('deleting a job takes all that is on it, and its queued messages', async () => {
  const { jobId } = await addJob(owner, { stage: 'confirmed', crew: [owner] });
  await owner.create('note.add', { jobId, body: 'Narrow stairs' });
  await owner.must('job.delete', { id: jobId });
  const rows = await owner.sync();
  expect(
    ['jobs', 'quotes', 'invoices', 'lineItems', ...JOB_PART_TABLES].flatMap(
      table => rows[table],
    ),
  ).toEqual([]);
  expect(rows.messages.filter(one => one.status !== 'sent')).toEqual([]);
  expect(rows.customers).toHaveLength(1);
});

test.each([
  [
    'reached Invoiced and stepped back',
    ({ jobId }) =>
      moveJob(owner, jobId, 'invoiced').then(() =>
        moveJob(owner, jobId, 'completed'),
      ),
  ],
  [
    'had its invoice sent and voided',
    ({ invoiceId: id }) =>
      owner
        .must('invoice.send', { id })
        .then(() => owner.must('invoice.void', { id })),
  ],
  [
    'took a payment that was refunded',
    ({ invoiceId }) => pay(invoiceId, 100).then(() => pay(invoiceId, -100)),
  ],
])('a job that %s cannot be deleted', async (_name, bill) => {
  const job = await addJob(owner, { stage: 'completed' });
  await bill(job);
  expect(await owner.op('job.delete', { id: job.jobId })).toMatchObject({
    status: 422,
    code: 'job_invoiced',
  });
});

test('a customer is deleted with their jobs, or archived if they have an invoice', async () => {
  const [quoted, billed] = [
    await addJob(owner, { stage: 'quoted' }),
    await addJob(owner, { stage: 'confirmed' }),
  ];
  for (const { customerId: id } of [quoted, billed])
    await owner.must('customer.delete', { id });
  expect(await owner.sync()).toMatchObject({
    customers: [{ id: billed.customerId, archived: true }],
    jobs: [{ id: billed.jobId }],
  });
});

test('a job uses only its own customer’s addresses, which then cannot be deleted', async () => {
  const { jobId, customerId } = await addJob(owner);
  const own = await owner.create('address.save', {
    customerId,
    line: '7 Gannet St',
  });
  const other = await owner.create('address.save', {
    customerId: await addCustomer(owner),
    line: '9 Tern Pl',
  });
  expect(
    await owner.op('job.update', { id: jobId, toAddressId: other }),
  ).toMatchObject({ status: 422, field: 'toAddressId' });
  await owner.must('job.update', { id: jobId, toAddressId: own });
  expect(await owner.op('address.delete', { id: own })).toMatchObject({
    status: 422,
    code: 'address_in_use',
  });
});

test('Book again makes an undated enquiry with the same addresses and instructions, and a draft at today’s tax', async () => {
  const customerId = await addCustomer(owner);
  const same = {
    customerId,
    instructions: 'Side gate',
    fromAddressId: await owner.create('address.save', {
      customerId,
      line: '7 Gannet St',
    }),
  };
  const last = await addJob(owner, {
    stage: 'invoiced',
    crew: [owner],
    ...same,
  });
  await owner.must('business.update', { taxRatePct: '20' });
  const id = randomUUID();
  const { quoteId } = await owner.must('job.bookAgain', {
    id,
    jobId: last.jobId,
  });
  expect(await owner.row('jobs', id)).toMatchObject({
    ...same,
    stage: 'enquiry',
    start: null,
    completedAt: null,
  });
  expect(await owner.row('quotes', quoteId)).toMatchObject({
    jobId: id,
    status: 'draft',
    number: 'Q-0002',
    validUntil: '2027-03-31',
    totalCents: 41_000,
  });
  expect(await owner.sync()).toMatchObject({
    assignments: [{ jobId: last.jobId }],
    invoices: [{ totalCents: 38_000 }],
    lineItems: { length: 6 },
  });
});

test('the last active owner stays, even when two owners demote each other at once', async () => {
  await owner.create('member.invite', {
    name: 'Not yet here',
    email: 'later@example.com',
    role: 'owner',
  });
  for (const change of [{ role: 'office' }, { active: false }]) {
    expect(
      await owner.op('member.update', { id: owner.memberId, ...change }),
    ).toMatchObject({ status: 422, code: 'last_owner' });
  }
  const partner = await owner.invite('owner');
  const answers = await Promise.all([
    owner.op('member.update', { id: partner.memberId, role: 'office' }),
    partner.op('member.update', { id: owner.memberId, role: 'office' }),
  ]);
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 403]);
});

test.each([
  '2027-10-02T23:00Z',
  '2027-10-03T10:00+11:00',
  '2027-10-02T23:00:00.000000+00:00',
])('a start may be written %s', async start => {
  const { jobId } = await addJob(owner, { start });
  expect((await owner.row('jobs', jobId)).start).toBe(
    '2027-10-02T23:00:00.000Z',
  );
});
