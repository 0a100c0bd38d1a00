import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { unsentWork } from '../../app/src/projections/device/unsent.ts';
import type { Client } from '../support/api.ts';
import {
  addCustomer,
  addJob,
  moveJob,
  usualItems,
} from '../support/apiBuilders.ts';
import { SMALL_JPEG } from '../support/furnish.ts';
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

const withCamera = {
  photoFile: async () => new Blob([SMALL_JPEG], { type: 'image/jpeg' }),
};
const takePhoto = (phone, jobId) =>
  phone.device.queuePhoto({
    id: randomUUID(),
    jobId,
    noteId: null,
    width: 8,
    height: 6,
    createdAt: server.clock.now(),
  });
const refusalsOn = async phone =>
  (await phone.unsent()).map(({ refusal }) => refusal?.code);

test('the server wins on status, the note is appended, and the refused edit is kept with a notice', async () => {
  const { jobId } = await addJob(owner, { stage: 'confirmed', crew: [crew] });
  const onEditRefused = vi.fn();
  const phone = await syncedPhone(crew, { onEditRefused });
  await phone.move(jobId, 'in_progress');
  await phone.addNote(jobId);
  await owner.must('job.markLost', { id: jobId });
  await phone.expectSameAsFresh();
  expect(await phone.rows()).toMatchObject({
    jobs: [{ stage: 'confirmed', lost: true, startedAt: null }],
    notes: { length: 1 },
  });
  expect(await phone.unsent()).toMatchObject([
    {
      args: { stage: 'in_progress' },
      refusal: { message: expect.stringContaining('It is now cancelled') },
    },
  ]);
  expect(onEditRefused).toHaveBeenCalledOnce();
});

test('an office note or new instructions do not undo the crew’s Complete', async () => {
  const { jobId } = await addJob(owner, { stage: 'in_progress', crew: [crew] });
  const phone = await syncedPhone(crew);
  await phone.move(jobId, 'completed');
  await owner.must('job.update', { id: jobId, instructions: 'Side gate' });
  await owner.create('note.add', { jobId, body: 'They rang' });
  await phone.courier.sync();
  expect(await owner.row('jobs', jobId)).toMatchObject({
    stage: 'completed',
    instructions: 'Side gate',
  });
});

test('a predicted version that someone else’s change matches by chance is still stale', async () => {
  const { jobId } = await addJob(owner, { stage: 'confirmed', crew: [crew] });
  const desk = await syncedPhone(owner);
  await desk.move(jobId, 'in_progress');
  await desk.move(jobId, 'confirmed');
  await moveJob(crew, jobId, 'in_progress');
  await desk.expectSameAsFresh();
  expect(await refusalsOn(desk)).toEqual(['stale_version', 'stale_version']);
  expect((await owner.row('jobs', jobId)).stage).toBe('in_progress');
});

test('a queued date change does not carry a stale stage change past the crew’s Start', async () => {
  const { jobId } = await addJob(owner, { stage: 'confirmed', crew: [crew] });
  await moveJob(owner, jobId, 'quoted');
  const desk = await syncedPhone(owner);
  await desk.edit('job.update', { id: jobId, start: '2095-01-01T00:00:00Z' });
  await desk.move(jobId, 'confirmed');
  await moveJob(owner, jobId, 'confirmed');
  await moveJob(crew, jobId, 'in_progress');
  await desk.courier.sync();
  expect(await owner.row('jobs', jobId)).toMatchObject({
    stage: 'in_progress',
    start: '2095-01-01T00:00:00.000Z',
  });
  expect(await refusalsOn(desk)).toEqual(['stale_version']);
});

test('a whole job done offline lands in order', async () => {
  const desk = await syncedPhone(owner);
  const [customerId, jobId, id] = [randomUUID(), randomUUID(), randomUUID()];
  await desk.edit('customer.create', {
    id: customerId,
    name: 'Ada',
    email: 'ada@example.com',
  });
  await desk.edit('job.create', { id: jobId, customerId, title: 'Move' });
  await desk.edit('quote.save', { id, jobId, items: [] });
  await desk.edit('quote.save', {
    id,
    jobId,
    revision: 1,
    items: usualItems(),
  });
  await desk.edit('quote.send', { id, revision: 2 });
  const { invoiceId } = await desk.edit('quote.accept', { id, revision: 2 });
  await desk.edit('job.update', { id: jobId, start: '2095-01-01T00:00:00Z' });
  for (const stage of ['confirmed', 'in_progress', 'completed', 'invoiced'])
    await desk.move(jobId, stage);
  await desk.edit('invoice.send', { id: invoiceId, revision: 1 });
  await desk.expectSameAsFresh();
  expect(await desk.unsent()).toEqual([]);
  expect(await desk.rows()).toMatchObject({
    jobs: [{ stage: 'invoiced' }],
    invoices: [{ status: 'sent', totalCents: 38_000 }],
  });
});

test('two people editing different fields both win', async () => {
  const id = await addCustomer(owner);
  const desk = await syncedPhone(owner);
  await desk.edit('customer.update', { id, phone: '0491 570 156' });
  await owner.must('customer.update', { id, name: 'Ada Okafor' });
  await desk.courier.sync();
  expect((await desk.rows()).customers).toMatchObject([
    { name: 'Ada Okafor', phoneKey: '+61491570156' },
  ]);
});

test('quotes drafted on two offline phones both land, numbered apart', async () => {
  await owner.must('business.update', { crewCanQuote: true });
  const { jobId } = await addJob(owner, { crew: [crew] });
  const phones = [await syncedPhone(owner), await syncedPhone(crew)];
  for (const phone of phones)
    await phone.edit('quote.save', {
      id: randomUUID(),
      jobId,
      items: usualItems(),
    });
  await Promise.all(phones.map(phone => phone.courier.sync()));
  expect((await owner.sync()).quotes.map(quote => quote.number).sort()).toEqual(
    ['Q-0001', 'Q-0002'],
  );
});

test('a clash that only the server knows of is shown in place, undone, and not kept', async () => {
  const start = '2095-01-01T00:00:00Z';
  const { jobId } = await addJob(owner, { start });
  const desk = await syncedPhone(owner, { openSocket: () => ({ close() {} }) });
  const other = await addJob(owner, { start, crew: [crew] });
  const assigning = desk.device.editAndConfirm('job.assign', {
    jobId,
    memberId: crew.memberId,
  });
  desk.courier.start();
  await expect(assigning).rejects.toMatchObject({
    body: { code: 'double_booked', job: { id: other.jobId } },
  });
  expect(
    (await desk.rows()).assignments.filter(one => one.jobId === jobId),
  ).toEqual([]);
  expect(await desk.unsent()).toEqual([]);
});

test('notes, photos and a signature from someone since taken off the job are appended, but not their Start', async () => {
  const { jobId } = await addJob(owner, { stage: 'confirmed', crew: [crew] });
  const phone = await syncedPhone(crew, withCamera);
  await phone.move(jobId, 'in_progress');
  await phone.addNote(jobId);
  await phone.edit('job.signOff', {
    id: randomUUID(),
    jobId,
    name: 'Ada',
    signature: 'M1 1L9 9',
  });
  await takePhoto(phone, jobId);
  await owner.must('job.unassign', { jobId, memberId: crew.memberId });
  await phone.expectSameAsFresh();
  const theirs = [{ authorId: crew.memberId }];
  expect(await owner.sync()).toMatchObject({
    jobs: [{ stage: 'confirmed' }],
    notes: theirs,
    photos: theirs,
    signOffs: theirs,
  });
  expect(await refusalsOn(phone)).toEqual(['not_found']);
});

test('a note on a job that was deleted meanwhile keeps its words in Not saved', async () => {
  const { jobId } = await addJob(owner, { crew: [crew] });
  const phone = await syncedPhone(crew);
  await phone.addNote(jobId, 'Key is with number 12');
  await owner.must('job.delete', { id: jobId });
  await phone.expectSameAsFresh();
  expect(await phone.unsent()).toMatchObject([
    { args: { body: 'Key is with number 12' }, refusal: { code: 'not_found' } },
  ]);
});

test('a 31st photo from a second offline phone waits in Not saved until there is room', async () => {
  const { jobId } = await addJob(owner, { crew: [crew] });
  const [first, second] = [
    await syncedPhone(owner, withCamera),
    await syncedPhone(crew, withCamera),
  ];
  for (const phone of [...Array(30).fill(first), second])
    await takePhoto(phone, jobId);
  for (const phone of [first, second]) await phone.courier.sync();
  const { photos } = await unsentWork(second.replica.reader());
  expect(photos).toMatchObject([{ refusal: { code: 'too_many_photos' } }]);

  await owner.must('photo.delete', (await owner.sync()).photos[0]);
  await second.device.queuePhoto(photos[0]);
  await second.courier.sync();
  expect(await owner.row('photos', photos[0].id)).toMatchObject({
    authorId: crew.memberId,
  });
});

test('merging two customers loses nothing, even of edits still queued elsewhere', async () => {
  const intoId = await addCustomer(owner, {
    name: 'Ada Okafor',
    email: 'ada@example.com',
    notes: 'Has a piano',
    tags: ['Repeat'],
  });
  const { customerId: id } = await addJob(owner, {
    stage: 'confirmed',
    customer: {
      name: 'A. Okafor',
      email: 'work@example.org',
      notes: 'Mornings only',
      tags: ['repeat', 'Office'],
    },
  });
  const desk = await syncedPhone(owner);
  const fromAddressId = randomUUID();
  await desk.edit('customer.update', {
    id,
    phone: '0491 570 156',
    notes: 'Mornings only\nDog in the yard',
  });
  await desk.edit('address.save', {
    id: fromAddressId,
    customerId: id,
    line: '7 Gannet St',
  });
  await desk.edit('job.create', {
    id: randomUUID(),
    customerId: id,
    title: 'Storage run',
    fromAddressId,
  });
  await desk.edit('message.log', {
    id: randomUUID(),
    customerId: id,
    body: 'Rang about boxes',
  });
  await desk.edit('customer.merge', { id: intoId, intoId: id });
  await owner.must('customer.merge', { id, intoId });

  await desk.expectSameAsFresh();
  const { customers, jobs, addresses, messages } = await desk.rows();
  expect(await desk.unsent()).toEqual([]);
  expect(customers).toMatchObject([
    {
      id: intoId,
      name: 'Ada Okafor',
      email: 'ada@example.com',
      phone: '0491 570 156',
      tags: ['Repeat', 'Office'],
    },
  ]);
  expect(customers[0].notes.split('\n')).toEqual([
    'Has a piano',
    'Also known as: A. Okafor',
    'Other email: work@example.org',
    'Mornings only',
    'Dog in the yard',
  ]);
  expect([jobs.length, addresses.length]).toEqual([2, 1]);
  expect(
    [...jobs, ...addresses, ...messages].filter(row => row.customerId === id),
  ).toEqual([]);
});
