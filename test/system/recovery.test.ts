import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { rmSync, writeFileSync } from 'node:fs';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { seedFirm } from '../../dev/seedFirm.ts';
import { newKey } from '../../server/src/config/keyFile.ts';
import { ok } from '../support/api.ts';
import { addCustomer, addJob } from '../support/apiBuilders.ts';
import {
  startBundleRig,
  type BundleRig,
  type Installation,
} from '../support/bundledServer.ts';
import { aJpeg, filesUnder, postPhoto } from '../support/photos.ts';
import { startTestServer } from '../support/server.ts';
import { servedPhotos, storedRows } from '../support/storedRows.ts';

let rig: BundleRig;
beforeAll(async () => {
  rig = await startBundleRig();
});
afterAll(() => rig.stop());

const failure = (words: string) => ({
  status: 1,
  output: expect.stringContaining(words),
});

async function backUp(site: Installation) {
  const { output } = await site.run(['backup']);
  expect(output).toContain('read back whole');
  return /\S+\.backup/.exec(output)![0];
}

test('backup, wipe and restore give the same rows and photos: SQLite to SQLite, on to PostgreSQL, and back', async () => {
  let site = await rig.install('SQLite');
  // An hour ahead, so that no message falls due while the data is on its way.
  const first = await startTestServer({
    env: site.env,
    now: new Date(Date.now() + 3_600_000).toISOString(),
  });
  const { logins, jobs } = await seedFirm(first);
  site.url = first.url;
  const owner = await site.signIn(logins.owner.email);
  await owner.op(
    'job.delete',
    { id: jobs.webEnquiry.jobId },
    { deviceId: randomUUID(), seq: 7 },
  );
  await addCustomer(owner, {
    name: '"Zoë" 🚚 \\n ?',
    notes: 'One\nTwo\u2028Three',
  });
  const photos = await servedPhotos(owner);
  await first.stop();
  const rows = await storedRows(site.env);
  for (const table of [
    'verdicts',
    'outboxPositions',
    'tombstones',
    'sessions',
    'photos',
  ])
    expect(rows[table]).not.toHaveLength(0);

  for (const database of ['SQLite', 'PostgreSQL', 'SQLite'] as const) {
    const file = await backUp(site);
    await site.kill();
    rmSync(site.env.VANBOOK_DATA_DIR!, { recursive: true });
    site = await rig.install(database, { VANBOOK_KEY: site.env.VANBOOK_KEY });
    expect(await site.run(['restore', file])).toEqual({
      status: 0,
      output: expect.stringContaining('Customers: 221. Jobs: 259.'),
    });
    expect(await storedRows(site.env)).toEqual(rows);
    owner.site = await site.serve();
    expect(await servedPhotos(owner)).toEqual(photos);
  }
  await site.kill();
});

test('a restore with a wrong key, or with none, makes neither a key nor any data', async () => {
  const old = await (await rig.install('SQLite')).serve();
  await old.signUp();
  const file = await backUp(old);
  await old.kill();

  const site = await rig.install('SQLite');
  expect(await site.run(['restore', file], { VANBOOK_KEY: undefined })).toEqual(
    failure('its key is missing'),
  );
  expect(await site.run(['restore', file], { VANBOOK_KEY: newKey() })).toEqual(
    failure('This key does not open'),
  );
  expect(filesUnder(site.folder)).toEqual([]);
});

test('a second server on one SQLite folder is refused, and the first carries on', async () => {
  const site = await (await rig.install('SQLite')).serve();
  const owner = await site.signUp();
  expect(await site.run(['serve'])).toEqual(
    failure('Another Vanbook server is already using'),
  );
  await addCustomer(owner);
  await site.kill();
});

/** Gives the server a 16 MB disk that only it has mounted. */
const SMALL_DISK = [
  'unshare',
  '--map-root-user',
  '--mount',
  'sh',
  '-c',
  'mkdir data && mount -t tmpfs -o size=16m tmpfs data && exec "$@"',
  'sh',
];

test('a full disk gives a clear error, and the server carries on once there is room', async ({
  skip,
}) => {
  skip(
    spawnSync('unshare', ['--map-root-user', '--mount', 'true']).status !== 0,
    'This system has no user namespaces.',
  );
  const site = await (
    await rig.install('SQLite', { VANBOOK_BACKUP_DIR: undefined })
  ).serve(SMALL_DISK);
  const disk = `/proc/${site.pid}/root${site.env.VANBOOK_DATA_DIR}`;
  const owner = await site.signUp();
  const { jobId } = await addJob(owner);
  const jpeg = await aJpeg();
  const id = randomUUID();
  const sendBoth = async () => [
    await owner.post('/outbox', {
      ops: [
        { id, type: 'note.add', args: { id, jobId, body: 'Gate code 1234' } },
      ],
    }),
    await postPhoto(owner, jobId, jpeg, { id }),
  ];

  expect(() =>
    writeFileSync(`${disk}/filler`, Buffer.alloc(16 * 1024 * 1024)),
  ).toThrow('ENOSPC');
  expect(await sendBoth()).toMatchObject(
    Array(2).fill({ status: 507, body: { code: 'disk_full' } }),
  );
  expect(await owner.sync()).toMatchObject({
    jobs: [{ id: jobId }],
    notes: [],
    photos: [],
  });
  expect(filesUnder(`${disk}/photos`)).toEqual([]);

  const other = await (await rig.install('SQLite')).serve();
  expect(
    await other.run(['backup'], { VANBOOK_BACKUP_DIR: `${disk}/other` }),
  ).toEqual(failure('The disk is full.'));
  expect(ok(await (await other.signUp()).get('/backups')).failure.message).toBe(
    'The disk is full.',
  );
  expect(filesUnder(`${disk}/other`)).toEqual([]);

  rmSync(`${disk}/filler`);
  (await sendBoth()).forEach(ok);
  expect(await owner.sync()).toMatchObject({
    notes: [{ id }],
    photos: [{ id }],
  });
});
