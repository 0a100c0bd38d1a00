import { randomUUID } from 'node:crypto';
import { needsCover } from '@vanbook/core/rules/availability';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import type { Client } from '../support/api.ts';
import { addJob, moveJob } from '../support/apiBuilders.ts';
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

const march = (day, hour) =>
  new Date(Date.UTC(2027, 2, day, hour - 11)).toISOString();
const monday = (from, to) => ({ start: march(8, from), end: march(8, to) });
const assign = (jobId, memberId = owner.memberId) =>
  owner.post(`/jobs/${jobId}/assignments`, { memberId });
const booked = plan => addJob(owner, { ...plan, crew: [owner] });
const tryToBook = async dates =>
  (await assign((await addJob(owner, dates)).jobId)).status;

test('a move that clashes names everyone who is not free, and why', async () => {
  const ann = await owner.invite('crew', { name: 'Ann' });
  const bob = await owner.invite('crew', { name: 'Bob' });
  await addJob(owner, { ...monday(9, 17), title: 'Move', crew: [owner, ann] });
  await owner.create('unavailability.add', {
    memberId: bob.memberId,
    start: march(8, 0),
    end: march(10, 0),
  });
  const { jobId } = await addJob(owner, { crew: [owner, ann, bob] });
  const { message } = await owner.op('job.update', {
    id: jobId,
    ...monday(13, 15),
  });
  expect(message).toMatch(
    /(Olive Owner and Ann|Ann and Olive Owner) are already booked on “Move” for Test Family/,
  );
  expect(message).toContain('Bob is unavailable: Mon 8 Mar – Tue 9 Mar 2027.');
});

test('an overlapping assignment is refused with the job that is in the way', async () => {
  const first = await booked({ ...monday(9, 17), title: 'Piano move' });
  const { jobId } = await addJob(owner, monday(13, 15));
  expect(await assign(jobId)).toMatchObject({
    status: 409,
    body: {
      job: { id: first.jobId },
      message:
        'Olive Owner is already booked on “Piano move” for Test Family: Mon 8 Mar 2027, 09:00–17:00.',
    },
  });
  expect((await assign(first.jobId)).status).toBe(200);
  expect((await owner.sync()).assignments).toHaveLength(1);
});

test('jobs may meet end to start', async () => {
  await booked(monday(9, 13));
  expect([
    await tryToBook(monday(13, 17)),
    await tryToBook(monday(7, 9)),
  ]).toEqual([200, 200]);
});

test('a job with no end holds the rest of its day in the business’s zone', async () => {
  await booked({ start: march(8, 9) });
  expect([
    await tryToBook(monday(23, 24)),
    await tryToBook(monday(24, 25)),
  ]).toEqual([409, 200]);
});

test('an ongoing job holds its crew until it is completed, and again if that is undone', async () => {
  const { jobId: id } = await booked({
    stage: 'in_progress',
    start: march(1, 9),
    ongoing: true,
  });
  expect(await tryToBook({ start: march(900, 9) })).toBe(409);
  const { version } = await moveJob(owner, id, 'completed');
  const job = await owner.row('jobs', id);
  expect(job).toMatchObject({ ongoing: false, end: job.completedAt });
  expect(await tryToBook({ start: march(900, 9) })).toBe(200);

  const stepBack = { id, stage: 'in_progress' as const, version };
  expect(await owner.op('job.setStage', stepBack)).toMatchObject({
    status: 409,
    code: 'double_booked',
  });
  await owner.must('job.setStage', { ...stepBack, unassignClashes: true });
  expect(await owner.row('jobs', id)).toMatchObject({
    ongoing: true,
    end: null,
  });
});

test('a job that finishes early frees the afternoon', async () => {
  const { jobId } = await booked({ stage: 'in_progress', ...monday(9, 17) });
  server.clock.set(march(8, 12));
  await moveJob(owner, jobId, 'completed');
  expect([
    await tryToBook(monday(11, 13)),
    await tryToBook(monday(13, 15)),
  ]).toEqual([409, 200]);
});

test.each([
  ['moving it', monday(18, 20), monday(16, 20)],
  ['lengthening it', monday(6, 8), { end: march(8, 10) }],
  ['removing its end', monday(6, 8), { end: null }],
  ['making it ongoing', { start: march(5, 9) }, { ongoing: true }],
  ['giving it its first date', {}, monday(10, 11)],
])(
  'a job cannot come to clash by %s, unless its crew are taken off',
  async (_name, dates, change) => {
    const other = await booked(monday(9, 17));
    const { jobId: id } = await booked(dates);
    expect(
      await owner.op('job.update', { id, title: 'Changed', ...change }),
    ).toMatchObject({
      status: 409,
      job: { id: other.jobId },
      memberId: owner.memberId,
    });
    expect(await owner.row('jobs', id)).toMatchObject({
      ...dates,
      title: 'Three-bedroom move',
      version: 1,
    });

    await owner.must('job.update', { id, ...change, unassignClashes: true });
    expect(await owner.row('jobs', id)).toMatchObject(change);
    expect((await owner.sync()).assignments).toMatchObject([
      { jobId: other.jobId },
    ]);
  },
);

test('a cancelled job holds nobody, so reopening it checks again', async () => {
  const { jobId: id } = await booked(monday(9, 17));
  await owner.must('job.markLost', { id });
  expect(await tryToBook(monday(13, 15))).toBe(200);
  expect(await owner.op('job.reopen', { id })).toMatchObject({
    status: 409,
    code: 'double_booked',
  });
  expect((await owner.row('jobs', id)).lost).toBe(true);
});

test('time off blocks an assignment until it is removed', async () => {
  const id = await owner.create('unavailability.add', {
    memberId: owner.memberId,
    ...monday(12, 14),
  });
  const { jobId } = await addJob(owner, monday(9, 17));
  expect(await assign(jobId)).toMatchObject({
    status: 409,
    body: { unavailability: { id } },
  });
  await owner.must('unavailability.remove', { id });
  expect((await assign(jobId)).status).toBe(200);
});

test('someone who falls ill stays on the job, which then needs cover', async () => {
  await booked(monday(9, 17));
  await owner.create('unavailability.add', {
    memberId: owner.memberId,
    ...monday(0, 24),
  });
  const { assignments, jobs, unavailabilities } = await owner.sync();
  expect(assignments).toHaveLength(1);
  expect(needsCover(jobs[0], unavailabilities, 'Australia/Sydney')).toBe(true);
});

test.each(['person', 'truck'])(
  'of ten overlapping bookings of one %s at once, one is saved',
  async kind => {
    const vehicleId = await owner.create('vehicle.create', { name: 'Luton' });
    const jobs = await Promise.all(
      Array.from({ length: 10 }, (_, hour) => addJob(owner, monday(hour, 17))),
    );
    const answers = await Promise.all(
      jobs.map(({ jobId }) =>
        kind === 'truck'
          ? owner.op('job.assignVehicle', { jobId, vehicleId })
          : assign(jobId),
      ),
    );
    const { assignments, vehicleAssignments } = await owner.sync();
    expect(answers.map(({ status }) => status).sort()).toEqual([
      200,
      ...Array(9).fill(409),
    ]);
    expect([...assignments, ...vehicleAssignments]).toHaveLength(1);
  },
);

test('a truck is checked when its job moves, whatever the trade', async () => {
  await owner.must('business.update', {
    trade: 'cleaning',
    usesVehicles: false,
  });
  const vehicleId = await owner.create('vehicle.create', {
    name: 'Luton',
    capacityM3: 17,
  });
  const jobs = [
    await addJob(owner, monday(9, 12)),
    await addJob(owner, monday(13, 17)),
  ];
  for (const { jobId } of jobs)
    await owner.must('job.assignVehicle', { jobId, vehicleId });
  expect(
    await owner.op('job.update', { id: jobs[1].jobId, ...monday(11, 17) }),
  ).toMatchObject({ status: 409, vehicleId });
});

test('only someone who is on the team can be assigned', async () => {
  const { memberId: id } = await owner.invite('crew');
  await owner.must('member.update', { id, active: false });
  const { jobId } = await addJob(owner);
  expect([
    (await assign(jobId, id)).status,
    (await assign(jobId, randomUUID())).status,
  ]).toEqual([422, 404]);
});
