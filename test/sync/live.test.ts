import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { unsentCounts } from '../../app/src/projections/device/unsent.ts';
import { addJob } from '../support/apiBuilders.ts';
import { openDevice } from '../support/device.ts';
import { startTestServer, type TestServer } from '../support/server.ts';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

async function crewedJob() {
  const owner = await server.signUp();
  const crew = await owner.invite('crew');
  const job = await addJob(owner, { stage: 'confirmed', crew: [crew] });
  const [desk, phone] = [
    await openDevice(server.url, owner),
    await openDevice(server.url, crew),
  ];
  for (const { courier } of [desk, phone]) {
    onTestFinished(() => courier.stop());
    await courier.sync();
  }
  return { owner, crew, desk, phone, ...job };
}

const jobOn = (device, id) => device.replica.reader().records.get('jobs', id);

test('Start and Complete, both queued offline, reach the office live', async () => {
  const { desk, phone, jobId: id, version } = await crewedJob();
  desk.courier.start();
  await phone.edit(run =>
    run('job.setStage', { id, stage: 'in_progress', version }),
  );
  await phone.edit(run =>
    run('note.add', { id: randomUUID(), jobId: id, body: 'Piano is out' }),
  );
  await phone.edit(run =>
    run('job.setStage', { id, stage: 'completed', version: version + 1 }),
  );
  expect(await jobOn(phone, id)).toMatchObject({ stage: 'completed' });
  expect(await unsentCounts(phone.replica.reader())).toEqual({
    waiting: 3,
    notSaved: 0,
    jobIds: [id],
  });

  phone.courier.start();
  await expect
    .poll(() => jobOn(desk, id))
    .toMatchObject({ stage: 'completed' });
  await expect
    .poll(() => phone.replica.database.query('SELECT * FROM outbox'))
    .toEqual([]);
});

test('a burst of changes costs a busy device a few transactions, not one for each', async () => {
  const { owner, desk, jobId } = await crewedJob();
  const { database } = desk.replica;
  const rename = title => owner.must('job.update', { id: jobId, title });
  const shows = title =>
    expect.poll(() => jobOn(desk, jobId)).toMatchObject({ title });
  desk.courier.start();
  await rename('Listening');
  await shows('Listening');

  const transactions = vi.spyOn(database, 'transaction');
  await database.transaction(async () => {
    for (let count = 1; count <= 40; count++) await rename(`Move ${count}`);
  });
  await shows('Move 40');
  expect(transactions.mock.calls.length).toBeLessThan(15);
});

test('a job leaves a crew phone, live, with its customer', async () => {
  const { owner, crew, phone, jobId } = await crewedJob();
  phone.courier.start();
  await owner.must('job.unassign', { jobId, memberId: crew.memberId });
  await expect.poll(() => jobOn(phone, jobId)).toBeUndefined();
  expect(await phone.replica.reader().rows('customers', 'TRUE')).toEqual([]);
});

test('an edit that comes back as it was made rewrites no row, and one that comes back changed does', async () => {
  const { owner, desk, jobId: id } = await crewedJob();
  const written = new Set();
  const editThenSync = async (type, args) => {
    await desk.edit(run => run(type, args));
    written.clear();
    await desk.courier.sync();
  };
  desk.replica.database.onChange(tables =>
    tables.forEach(table => written.add(table)),
  );

  await editThenSync('job.update', { id, instructions: 'Use the rear lane' });
  expect(written).toContain('outbox');
  expect(written).not.toContain('jobs');

  await owner.must('job.update', { id, title: 'Piano only' });
  await editThenSync('job.update', { id, instructions: 'Ring first' });
  expect(written).toContain('jobs');
  expect(await jobOn(desk, id)).toMatchObject({
    title: 'Piano only',
    instructions: 'Ring first',
  });
});
