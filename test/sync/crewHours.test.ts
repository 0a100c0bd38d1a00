import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import {
  reportFigures,
  shiftsWorked,
} from '../../app/src/projections/reports/reports.ts';
import type { Client } from '../support/api.ts';
import { addJob, moveJob } from '../support/apiBuilders.ts';
import { startTestServer, type TestServer } from '../support/server.ts';
import { syncedPhone } from './phones.ts';

const SCOPE = {
  period: { first: '2027-03-01', last: '2027-03-31' },
  zone: 'Australia/Sydney',
  today: '2027-03-31',
};
const march = (day, hour) =>
  new Date(Date.UTC(2027, 2, day, hour - 11)).toISOString();

let server: TestServer;
let owner: Client;
let ann: Client;
let bob: Client;
let jobId: string;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  server.clock.set(march(1, 9));
  owner = await server.signUp();
  ann = await owner.invite('crew', { name: 'Ann' });
  bob = await owner.invite('crew', { name: 'Bob' });
  ({ jobId } = await addJob(owner, {
    stage: 'confirmed',
    start: march(8, 8),
    end: march(9, 16),
    crew: [ann, bob],
  }));
});
afterAll(() => server.stop());

function moveAt(time: string, stage) {
  server.clock.set(time);
  return moveJob(owner, jobId, stage);
}

async function swapAt(time: string, out: Client, cover: Client) {
  server.clock.set(time);
  await owner.must('job.unassign', { jobId, memberId: out.memberId });
  await owner.must('job.assign', { jobId, memberId: cover.memberId });
}

/** As the report gives them, having checked that the export agrees. */
async function hours() {
  const reader = (await syncedPhone(owner)).replica.reader();
  const { members } = await reportFigures(reader, SCOPE);
  const reported = Object.fromEntries(
    members.filter(one => one.jobs).map(one => [one.name, one.minutes / 60]),
  );
  const shifts = await shiftsWorked(reader, SCOPE);
  expect(
    Object.fromEntries(shifts.map(one => [one.memberName, one.minutes / 60])),
  ).toEqual(reported);
  return reported;
}

test('a day off is no part of a member’s hours', async () => {
  await moveAt(march(8, 8), 'in_progress');
  const night = { jobId, start: march(8, 16), end: march(9, 8) };
  await owner.create('break.save', night);
  await owner.create('unavailability.add', {
    memberId: bob.memberId,
    start: march(9, 0),
    end: march(10, 0),
  });
  await moveAt(march(9, 14), 'completed');
  expect(await hours()).toEqual({ Ann: 14, Bob: 8 });
});

test('those who swap during a job share its hours', async () => {
  await moveAt(march(8, 8), 'in_progress');
  await swapAt(march(8, 10), bob, owner);
  await swapAt(march(8, 15), ann, bob);
  await moveAt(march(8, 16), 'completed');
  expect(await hours()).toEqual({ Ann: 7, Bob: 3, 'Olive Owner': 6 });
});

test('a swap counts though the crew’s Start arrives after it', async () => {
  await swapAt(march(8, 10), bob, owner);
  await moveAt(march(8, 8), 'in_progress');
  await moveAt(march(8, 16), 'completed');
  expect(await hours()).toEqual({ Ann: 8, Bob: 2, 'Olive Owner': 6 });
});

test('a change of crew before the work, or after it, is for the whole job', async () => {
  await swapAt(march(7, 10), bob, owner);
  await moveAt(march(8, 8), 'in_progress');
  await moveAt(march(8, 16), 'completed');
  expect(await hours()).toEqual({ Ann: 8, 'Olive Owner': 8 });
  await swapAt(march(10, 9), ann, bob);
  expect(await hours()).toEqual({ Bob: 8, 'Olive Owner': 8 });
});

test('a later finish cannot double-book someone who went on to another job', async () => {
  await moveAt(march(8, 8), 'in_progress');
  await moveAt(march(8, 11), 'completed');
  const next = await addJob(owner, {
    title: 'Piano move',
    start: march(8, 13),
    crew: [bob],
  });
  server.clock.set(march(8, 18));
  await ann.must('job.correctTimes', { id: jobId, completedAt: march(8, 13) });

  const correction = { id: jobId, completedAt: march(8, 15) };
  const forced = { ...correction, unassignClashes: true };
  const toCrew = await ann.op('job.correctTimes', forced);
  expect(toCrew).toMatchObject({ status: 409, code: 'booked_elsewhere' });
  expect(JSON.stringify(toCrew)).not.toMatch(new RegExp(`Piano|${next.jobId}`));
  expect(await owner.op('job.correctTimes', correction)).toMatchObject({
    status: 409,
    job: { id: next.jobId },
  });
  await owner.must('job.correctTimes', forced);
  expect(await hours()).toEqual({ Ann: 7, Bob: 5 });
});
