import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { readState } from '../../app/src/repositories/state.ts';
import {
  addCustomer,
  addJob,
  addManyCustomers,
} from '../support/apiBuilders.ts';
import { loseAnswer, loseRequest } from '../support/network.ts';
import { restorePoint } from '../support/restorePoint.ts';
import type { Client } from '../support/api.ts';
import { startTestServer, type TestServer } from '../support/server.ts';
import { newPhone, syncedPhone } from './phones.ts';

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

const pass = send => send();
const cursorOn = phone => readState(phone.replica.database.query, 'cursor');

test('a first sync shows current work first, and takes in edits from both sides while it runs', async () => {
  const old = await addManyCustomers(owner);
  const { jobId } = await addJob(owner);
  const desk = await newPhone(owner);
  desk.network.next('/sync', pass, loseRequest);
  await expect(desk.courier.sync()).rejects.toThrow();
  expect(await desk.rows()).toMatchObject({
    jobs: [{ id: jobId }],
    customers: { length: 1 },
  });
  expect(await cursorOn(desk)).toMatchObject({ progress: 0 });

  await desk.addNote(jobId, 'Made between pages');
  await owner.must('customer.update', {
    id: old[0],
    name: 'Renamed before it came',
  });
  desk.network.next('/sync', pass, async send => {
    await desk.addNote(jobId, 'Made during a page');
    for (const id of [old[1], old.at(-1)!])
      await owner.must('customer.delete', { id });
    return send();
  });
  await desk.courier.sync();
  expect((await desk.rows()).notes).toHaveLength(2);
  await desk.expectSameAsFresh();
  expect((await desk.rows()).customers).toHaveLength(4499);
  expect(await cursorOn(desk)).not.toHaveProperty('progress');
});

test('a long-serving crew member’s first sync keeps a customer whose jobs change hands meanwhile', async () => {
  const [regular, customerId] = [
    await addCustomer(owner),
    await addCustomer(owner),
  ];
  const { memberId } = crew;
  const ids = Array.from({ length: 310 }, () => randomUUID());
  await owner.ops(
    ids.map(id => ({
      type: 'job.create',
      args: { id, customerId: regular, title: 'Old job' },
    })),
  );
  await owner.ops(
    ids.map(jobId => ({ type: 'job.assign', args: { jobId, memberId } })),
  );
  const last = await addJob(owner, {
    id: 'ffffffff-ffff-4fff-8fff-ffffffffffff',
    customerId,
    crew: [crew],
  });

  const phone = await newPhone(crew);
  phone.network.next('/sync', pass, pass, async send => {
    await addJob(owner, {
      id: '00000000-0000-4000-8000-000000000000',
      customerId,
      crew: [crew],
    });
    await owner.must('job.unassign', { jobId: last.jobId, memberId });
    return send();
  });
  await phone.courier.sync();
  expect((await phone.rows()).customers).toHaveLength(2);
  await phone.expectSameAsFresh();
});

test('a reset that is cut off half way leaves the old schedule whole, and carries on after a restart', async () => {
  await addManyCustomers(owner);
  const { jobId } = await addJob(owner, { crew: [crew] });
  const phone = await syncedPhone(crew);
  const before = await phone.rows();
  await owner.must('member.update', { id: crew.memberId, role: 'office' });
  phone.network.next('/sync', pass, pass, loseAnswer);
  await expect(phone.courier.sync()).rejects.toThrow();
  expect(await phone.rows()).toEqual(before);
  await phone.addNote(jobId);

  const restarted = await syncedPhone(crew, {
    database: phone.replica.database,
  });
  expect(restarted.network.paths).toEqual(['/outbox', '/sync']);
  expect(await restarted.rows()).toMatchObject({
    customers: { length: 4501 },
    notes: { length: 1 },
  });
  await restarted.expectSameAsFresh();
});

test('someone moved from the office to the crew loses the money and the other jobs, live', async () => {
  const office = await owner.invite('office');
  const { jobId } = await addJob(owner, { stage: 'confirmed', crew: [office] });
  await addJob(owner);
  const desk = await syncedPhone(office);
  desk.courier.start();
  await owner.must('member.update', { id: office.memberId, role: 'crew' });
  await expect.poll(desk.rows).toMatchObject({
    jobs: [{ id: jobId }],
    quotes: [],
    invoices: [],
    messages: [],
  });
  expect(
    await desk.replica.database.query('SELECT * FROM rescuedRows'),
  ).toEqual([]);
});

test('an edit that a restore took back is sent again, even when a later one gets there first', async () => {
  const { jobId } = await addJob(owner, { crew: [crew] });
  const phone = await syncedPhone(crew);
  const restore = await restorePoint(server);
  await phone.addNote(jobId, 'Accepted, never pulled');
  phone.network.next('/sync', loseRequest);
  await expect(phone.courier.sync()).rejects.toThrow();
  await restore();
  await phone.addNote(jobId, 'Made after the restore');
  await phone.expectSameAsFresh();
  expect((await owner.sync()).notes).toHaveLength(2);
});

test('a restart keeps the cache, the edits and their order', async () => {
  const { jobId } = await addJob(owner, { stage: 'confirmed', crew: [crew] });
  const file = join(server.folder, 'phone.db');
  const phone = await syncedPhone(crew, { file });
  await phone.move(jobId, 'in_progress');
  const before = await phone.rows();
  await phone.replica.database.close();

  const restarted = await newPhone(crew, { file });
  expect(await restarted.rows()).toEqual(before);
  await restarted.move(jobId, 'completed');
  await restarted.expectSameAsFresh();
  expect((await owner.row('jobs', jobId)).stage).toBe('completed');
});

test('the next person on a device inherits nothing, and the first one’s outbox waits for them', async () => {
  const { jobId } = await addJob(owner);
  const first = await syncedPhone(owner);
  const { database } = first.replica;
  await first.addNote(jobId);

  const second = await newPhone(crew, { database });
  expect(Object.values(await second.rows()).flat()).toEqual([]);
  expect(await second.unsent()).toEqual([]);
  await second.expectSameAsFresh();
  expect((await owner.sync()).notes).toEqual([]);

  const back = await syncedPhone(owner, { database });
  expect((await back.rows()).notes).toMatchObject([
    { authorId: owner.memberId },
  ]);
  expect(await back.unsent()).toEqual([]);
});

test('a deactivated member’s device is told so, and its outbox outlives its cache', async () => {
  const { jobId } = await addJob(owner, { crew: [crew] });
  const onSignedOut = vi.fn();
  const phone = await syncedPhone(crew, { client: { onSignedOut } });
  await phone.addNote(jobId);
  await owner.must('member.update', { id: crew.memberId, active: false });
  await expect(phone.courier.sync()).rejects.toMatchObject({ status: 401 });
  expect(onSignedOut).toHaveBeenCalledWith(true);
  await phone.replica.erase({ unsentToo: false });
  expect(Object.values(await phone.rows()).flat()).toEqual([]);

  await owner.must('member.update', { id: crew.memberId, active: true });
  await syncedPhone(await server.signIn(crew.email), {
    database: phone.replica.database,
  });
  expect((await owner.sync()).notes).toHaveLength(1);
});

test('signing out leaves no customer’s name and no unsent word in the file', async () => {
  const { jobId } = await addJob(owner, {
    customer: { name: 'Zebedee Quill' },
  });
  const file = join(server.folder, 'wiped.db');
  const desk = await syncedPhone(owner, { file });
  await desk.addNote(jobId, 'Zebedee keeps the key under the mat');
  await desk.replica.erase({ unsentToo: true });
  for (const path of [file, `${file}-wal`])
    expect(/zebedee/i.test(await readFile(path, 'latin1'))).toBe(false);
});

test('a session that has lapsed leads to Sign in with the cache and outbox kept', async () => {
  const { jobId } = await addJob(owner, { crew: [crew] });
  const onSignedOut = vi.fn();
  const phone = await syncedPhone(crew, { client: { onSignedOut } });
  await phone.addNote(jobId);
  server.clock.advance({ days: 181 });
  await expect(phone.courier.sync()).rejects.toMatchObject({ status: 401 });
  expect(onSignedOut).toHaveBeenCalledWith(false);
  expect(await phone.unsent()).toMatchObject([{ refusal: undefined }]);
  expect((await phone.rows()).jobs).toHaveLength(1);
});
