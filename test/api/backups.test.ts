import { randomUUID } from 'node:crypto';
import {
  mkdirSync,
  readdirSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { Backups } from '../../server/src/backups/Backups.ts';
import { JournalFiles } from '../../server/src/backups/JournalFiles.ts';
import { contentsOf } from '../../server/src/backups/readBackup.ts';
import { restoreBackup } from '../../server/src/backups/restoreBackup.ts';
import { Settings } from '../../server/src/config/Settings.ts';
import { Database } from '../../server/src/database/Database.ts';
import {
  CURRENT_SCHEMA,
  schemaOf,
} from '../../server/src/database/schemaVersions.ts';
import { PhotoFiles } from '../../server/src/photos/PhotoFiles.ts';
import { OperationRunner } from '../../server/src/sync/OperationRunner.ts';
import { ok, type Client } from '../support/api.ts';
import { addJob } from '../support/apiBuilders.ts';
import { aJpeg, filesUnder, postPhoto } from '../support/photos.ts';
import { startTestServer, type TestServer } from '../support/server.ts';

let server: TestServer;
let owner: Client;
let folder: string;

beforeEach(async () => {
  server = await startTestServer();
  owner = await server.signUp();
  mkdirSync(server.dataDir, { recursive: true });
  folder = join(server.dataDir, 'backups');
});
afterEach(() => server.stop());

const backups = () => server.app.get(Backups);
const made = (occasion: string) =>
  filesUnder(folder).filter(path => path.endsWith(`${occasion}.backup`));
const copies = () => filesUnder(join(folder, 'photos'));
const status = async () => ok(await owner.get('/backups'));
const undoLastMigration = () =>
  server.app
    .get(Database)
    .use(manager => manager.dataSource.undoLastMigration());

test('there is one backup a day, and one as soon as the server is back from downtime', async () => {
  expect(await status()).toMatchObject({ lastGoodAt: null, failure: null });
  await Promise.all([backups().makeIfDue(), backups().makeIfDue()]);
  server.clock.advance({ hours: 23 });
  await backups().makeIfDue();
  expect(made('daily')).toHaveLength(1);
  server.clock.advance({ hours: 1 });
  await backups().makeIfDue();
  expect(made('daily')).toHaveLength(2);

  await server.halt();
  server.clock.advance({ days: 3 });
  const back = server.clock.now();
  await server.restart();
  await expect.poll(async () => (await status()).lastGoodAt >= back).toBe(true);
  expect(made('daily')).toHaveLength(3);
  expect(statSync(made('daily')[0]!).mode.toString(8)).toMatch(/600$/);
});

test('the owner sees a failure until a backup succeeds', async () => {
  writeFileSync(folder, 'in the way');
  await expect(backups().makeIfDue()).rejects.toThrow();
  expect((await status()).failure.message).toBe(
    'The backup folder is missing, or is not a folder.',
  );
  expect((await (await owner.invite('office')).get('/backups')).status).toBe(
    403,
  );

  rmSync(folder);
  server.clock.advance({ minutes: 30 });
  await backups().makeIfDue();
  expect(await status()).toMatchObject({
    lastGoodAt: expect.any(String),
    failure: null,
  });
});

test('a backup is of one moment, while edits go on', async () => {
  const addPairs = (count: number) =>
    owner.ops(
      Array.from({ length: count }, () => randomUUID()).flatMap(id => [
        {
          type: 'customer.create',
          args: { id, name: 'Ada', notes: 'x'.repeat(10_000) },
        },
        { type: 'job.create', args: { id, customerId: id, title: 'Move' } },
      ]),
    );
  await addPairs(250);
  let finished = false;
  let added = 250;
  const backup = backups()
    .makeNow()
    .finally(() => (finished = true));
  for (; !finished; added++) await addPairs(1);

  const { customers = 0, jobs, history, verdicts } = (await backup).rowCounts;
  expect([jobs, history, verdicts]).toEqual([
    customers,
    customers,
    2 * customers,
  ]);
  expect(added).toBeGreaterThan(customers);
});

test('a photo is copied once, mended if its copy rots, and dropped with the last backup that held it', async () => {
  const jpeg = await aJpeg();
  const { id } = await postPhoto(owner, (await addJob(owner)).jobId, jpeg);
  const { photos } = await backups().makeNow();
  const [copy = ''] = copies();
  const { ino } = statSync(copy);
  await backups().makeNow();
  expect(statSync(copy).ino).toBe(ino);

  writeFileSync(copy, 'rotten');
  const today = Math.floor(Date.parse(server.clock.now()) / 86_400_000);
  server.clock.advance({
    days: (16 + parseInt(copy.slice(-1), 16) - (today % 16)) % 16,
  });
  await backups().makeNow();
  expect(
    await new PhotoFiles(new Settings(server.env), folder).read(photos[0]!),
  ).toEqual(jpeg);

  await owner.must('photo.delete', { id });
  for (const older of made('manual').slice(0, -1)) rmSync(older);
  for (let count = 0; count < 5; count++) {
    expect(copies()).toEqual([copy]);
    await backups().makeNow();
  }
  expect(made('manual')).toHaveLength(5);
  expect(copies()).toEqual([]);
});

test('the journal makes up for a failed write, and is kept only as long as a backup needs it', async () => {
  const journal = () => new JournalFiles(new Settings(server.env)).since('');
  writeFileSync(folder, 'in the way');
  await addJob(owner, { stage: 'quoted' });
  await expect.poll(() => server.logs.join()).toContain('Writing the journal');
  rmSync(folder);
  await addJob(owner, { stage: 'quoted' });
  await expect
    .poll(journal)
    .toMatchObject([{ number: 'Q-0001' }, { number: 'Q-0002' }]);

  server.clock.advance({ days: 1 });
  for (let count = 0; count < 6; count++) await backups().makeNow();
  expect(await journal()).toEqual([]);
});

test('a photo whose file is lost does not stop the backup, and the owner is told', async () => {
  await postPhoto(owner, (await addJob(owner)).jobId, await aJpeg());
  rmSync(join(server.dataDir, 'photos'), { recursive: true });
  await backups().makeNow();
  expect(await status()).toMatchObject({ lostPhotos: 1, failure: null });
});

test('data is backed up before it is migrated, and that older backup restores into today’s tables', async () => {
  const { jobId } = await addJob(owner);
  await undoLastMigration();
  await server.restart();
  await server.restart();
  expect(made('before-upgrade')).toHaveLength(1);

  const [path = ''] = made('before-upgrade');
  const settings = new Settings(server.env);
  expect((await contentsOf(settings, path)).schema).toHaveLength(
    CURRENT_SCHEMA.length - 1,
  );
  await server.halt();
  await restoreBackup(settings, server.clock, path, { force: true });
  expect(
    await Database.snapshot(settings, (_database, manager) =>
      schemaOf(manager),
    ),
  ).toHaveLength(CURRENT_SCHEMA.length);
  await server.restart();
  expect(await owner.row('jobs', jobId)).toBeDefined();
});

test('nothing is migrated if that backup fails', async () => {
  await undoLastMigration();
  writeFileSync(folder, 'in the way');
  await expect(server.restart()).rejects.toThrow(
    /before upgrading it, and could not.*Nothing has been changed/,
  );
  rmSync(folder);
  await server.restart();
  expect(readdirSync(folder).join()).toContain('before-upgrade');
});

test('data from a newer version is left alone', async () => {
  await server.app
    .get(Database)
    .query(
      `INSERT INTO "migrations" ("timestamp", "name") VALUES (1, 'FromTheFuture')`,
    );
  await expect(server.restart()).rejects.toThrow(/newer version of Vanbook/);
});

test.skipIf(process.env.TEST_POSTGRES_URL)(
  'a command that writes beside the server does not fail an edit in progress',
  async () => {
    const command = await Database.open(new Settings(server.env));
    await command.query('PRAGMA busy_timeout = 0');
    await server.app
      .get(OperationRunner)
      .within(owner.businessId, owner, async run => {
        await command
          .query('UPDATE "backupRecord" SET "lostPhotos" = 1')
          .catch(() => {});
        await run('business.update', { name: 'Renamed' });
      });
    await command.onApplicationShutdown();
    expect((await owner.sync()).businesses).toMatchObject([
      { name: 'Renamed' },
    ]);
  },
);
