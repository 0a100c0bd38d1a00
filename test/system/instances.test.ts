import { join } from 'node:path';
import pg from 'pg';
import { afterAll, beforeAll, expect, test } from 'vitest';
import WebSocket from 'ws';
import { Backups } from '../../server/src/backups/Backups.ts';
import { LISTENER_NAME } from '../../server/src/database/Broadcasts.ts';
import { addCustomer, addJob } from '../support/apiBuilders.ts';
import { aJpeg, filesUnder, postPhoto } from '../support/photos.ts';
import { startPostgres } from '../support/postgres.ts';
import { startTestServer, type TestServer } from '../support/server.ts';

let cluster: Awaited<ReturnType<typeof startPostgres>>;
let admin: pg.Client;
let first: TestServer;
let second: TestServer;

beforeAll(async () => {
  cluster = await startPostgres();
  admin = new pg.Client(cluster.url);
  await admin.connect();
  first = await startTestServer({ env: { DATABASE_URL: cluster.url } });
  second = await startTestServer({
    env: { ...first.env, PORT: '0' },
    clock: first.clock,
  });
});

afterAll(async () => {
  await second.stop();
  await first.stop();
  await admin.end();
  cluster.stop();
});

const listeners = async (select: string) =>
  (
    await admin.query(
      `SELECT ${select} FROM pg_stat_activity WHERE application_name = $1 AND query LIKE 'LISTEN%'`,
      [LISTENER_NAME],
    )
  ).rowCount;

test('an edit on one instance is live on the other, also while and after the listening connection is down', async () => {
  const owner = await first.signUp();
  const socket = new WebSocket(`${second.url}/events`);
  let heard = '';
  socket.on('open', () =>
    socket.send(JSON.stringify({ token: owner.sessionToken })),
  );
  socket.on('message', event => (heard += event));
  const hear = (text: string) => expect.poll(() => heard).toContain(text);
  await hear('ready');

  await hear(await addCustomer(owner));
  expect(await listeners('pg_terminate_backend(pid, 5000)')).toBe(2);
  await hear(await addCustomer(owner));
  await expect.poll(() => listeners('1')).toBe(2);
  await hear(await addCustomer(owner));
  socket.close();
});

test('a photo that one instance took is served by the other', async () => {
  const owner = await first.signUp();
  const jpeg = await aJpeg();
  const { id } = await postPhoto(owner, (await addJob(owner)).jobId, jpeg);
  owner.site = second;
  expect((await owner.get(`/photos/${id}`)).bytes).toEqual(jpeg);
});

test('one instance makes the daily backup, and both know of it', async () => {
  await first.signUp();
  first.clock.set('2090-01-01T00:00:00Z');
  const both = [first, second].map(server => server.app.get(Backups));
  await Promise.all(both.map(backups => backups.makeIfDue()));
  expect(
    filesUnder(join(first.dataDir, 'backups')).filter(path =>
      path.includes('vanbook-2090'),
    ),
  ).toHaveLength(1);
  for (const backups of both)
    expect((await backups.status()).lastGoodAt).toMatch(/^2090/);
});
