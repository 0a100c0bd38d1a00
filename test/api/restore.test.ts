import { randomBytes, randomUUID } from 'node:crypto';
import {
  copyFileSync,
  cpSync,
  existsSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { rescuedTable } from '../../app/src/projections/device/rescued.ts';
import { selectRescuedRows } from '../../app/src/repositories/rescuedRows.ts';
import { Backups } from '../../server/src/backups/Backups.ts';
import {
  restoreBackup,
  type Consent,
} from '../../server/src/backups/restoreBackup.ts';
import { newKey } from '../../server/src/config/keyFile.ts';
import { Settings } from '../../server/src/config/Settings.ts';
import { anEmail, ok, type Client } from '../support/api.ts';
import { addCustomer, addJob } from '../support/apiBuilders.ts';
import { openDevice } from '../support/device.ts';
import { aJpeg, postPhoto } from '../support/photos.ts';
import { startTestServer, type TestServer } from '../support/server.ts';
import { serverEnv } from '../support/serverEnv.ts';
import { servedPhotos, storedRows } from '../support/storedRows.ts';

let server: TestServer;
let owner: Client;
let jobId: string;

beforeEach(async () => {
  server = await startTestServer({ now: '2027-03-01T00:00:00Z' });
  owner = await server.signUp();
  ({ jobId } = await addJob(owner));
  await postPhoto(owner, jobId, await aJpeg());
});
afterEach(() => server.stop());

const backUp = async () => (await server.app.get(Backups).makeNow()).path;

async function restore(
  path: string,
  consent: Consent = { force: true },
  env = server.env,
) {
  await server.halt();
  return restoreBackup(new Settings(env), server.clock, path, consent);
}

/** Copies the backup folder as it is now. What it gives restores from that copy, on a server that has nothing else. */
function copyAway(path: string) {
  const copy = join(server.folder, 'elsewhere');
  cpSync(dirname(path), copy, { recursive: true });
  return async () => {
    const { VANBOOK_DATA_DIR, DATABASE_URL } = await serverEnv(
      join(server.folder, 'new'),
    );
    Object.assign(server.env, { VANBOOK_DATA_DIR, DATABASE_URL });
    await restore(join(copy, basename(path)), {});
  };
}

const numbers = rows => rows.map(({ number }) => number).sort();

test('nothing is overwritten unasked or under a running server, and a forced restore can be undone', async () => {
  const path = await backUp();
  await addCustomer(owner);
  await postPhoto(owner, jobId, await aJpeg());
  const latest = {
    rows: await storedRows(server.env),
    photos: await servedPhotos(owner),
  };

  await expect(
    restoreBackup(new Settings(server.env), server.clock, path, {
      force: true,
    }),
  ).rejects.toThrow(/Stop (it|every one) first/);
  await expect(restore(path, {})).rejects.toThrow(
    /already holds a business.*--force/,
  );
  expect(await storedRows(server.env)).toEqual(latest.rows);

  const { kept } = await restore(path);
  expect((await storedRows(server.env)).customers).toHaveLength(1);
  rmSync(join(server.dataDir, 'photos'), { recursive: true });
  await restore(kept.backup!);
  expect(await storedRows(server.env)).toEqual(latest.rows);
  await server.restart();
  expect(await servedPhotos(owner)).toEqual(latest.photos);
});

test('a wrong key, or a file that is damaged in any way, harms nothing', async () => {
  const notes = () => randomBytes(10_000).toString('hex');
  await owner.ops(
    Array.from({ length: 40 }, () => ({
      type: 'customer.create',
      args: { id: randomUUID(), name: 'Ada', notes: notes() },
    })),
  );
  const path = await backUp();
  await addCustomer(owner);
  const before = await storedRows(server.env);
  await expect(
    restore(path, { force: true }, { ...server.env, VANBOOK_KEY: newKey() }),
  ).rejects.toThrow(/This key does not open/);

  const whole = readFileSync(path);
  const frameAfter = (start: number) => start + 4 + whole.readUInt32BE(start);
  const second = frameAfter(whole.indexOf('\n') + 1);
  const spoilt: [Buffer | string, RegExp][] = [
    [whole.subarray(0, 30), /damaged/],
    [whole.subarray(0, -1), /damaged/],
    [whole.subarray(0, second), /damaged/],
    [
      Buffer.concat([
        whole.subarray(0, second),
        whole.subarray(frameAfter(second)),
      ]),
      /damaged/,
    ],
    [Buffer.concat([whole, Buffer.of(0)]), /damaged/],
    [
      Buffer.from(whole).fill(0, whole.length - 60, whole.length - 50),
      /damaged/,
    ],
    ['Name,Phone\n', /not a Vanbook backup/],
    ['', /not a Vanbook backup/],
    ['VANBOOK BACKUP 002 ', /newer Vanbook/],
  ];
  for (const [bytes, complaint] of spoilt) {
    writeFileSync(path, bytes);
    await expect(restore(path)).rejects.toThrow(complaint);
  }
  expect(await storedRows(server.env)).toEqual(before);
});

test('a backup that was moved without its photos is restored only on request', async () => {
  const moved = join(server.folder, 'moved.backup');
  copyFileSync(await backUp(), moved);
  const env = await serverEnv(join(server.folder, 'new'), {
    VANBOOK_KEY: server.env.VANBOOK_KEY,
  });

  await expect(restore(moved, {}, env)).rejects.toThrow(
    /lacks 1 of this backup’s 1 photos/,
  );
  expect(existsSync(env.VANBOOK_DATA_DIR!)).toBe(false);
  expect(
    (await restore(moved, { skipMissingPhotos: true }, env)).backup.lostPhotos,
  ).toHaveLength(1);
  expect((await storedRows(env)).jobs).toHaveLength(1);
});

test.skipIf(process.env.TEST_POSTGRES_URL)(
  'a database file that cannot be read is set aside',
  async () => {
    const path = await backUp();
    const photos = await servedPhotos(owner);
    await server.halt();
    const wreck = randomBytes(8192);
    writeFileSync(join(server.dataDir, 'vanbook.db'), wreck);

    await expect(restore(path, {})).rejects.toThrow(
      /damaged, or was made with another key.*--force/,
    );
    const { kept } = await restore(path);
    expect(readFileSync(join(kept.folder!, 'vanbook.db'))).toEqual(wreck);
    await server.restart();
    expect(await servedPhotos(owner)).toEqual(photos);
  },
);

test('a message that went after the backup does not go again, and one that is still to come does', async () => {
  const [soon, later] = [anEmail(), anEmail()] as const;
  await addJob(owner, {
    stage: 'confirmed',
    start: '2027-03-03T00:00:00Z',
    customer: { email: soon },
  });
  await addJob(owner, {
    stage: 'confirmed',
    start: '2027-03-03T06:00:00Z',
    customer: { email: later },
  });
  const path = await backUp();
  server.clock.advance({ hours: 25 });
  await server.mail.next(soon, /reminder/i);

  await restore(path);
  await server.restart();
  server.clock.advance({ hours: 6 });
  await server.mail.next(later, /reminder/i);
  expect(server.mail.to(soon, /reminder/i)).toHaveLength(1);
  expect((await owner.sync()).messages).toContainEqual(
    expect.objectContaining({
      kind: 'reminder',
      recipient: soon,
      status: 'failed',
      error: expect.stringContaining('restored'),
    }),
  );
});

test('a device resyncs, delivers its unsent work and keeps what the server lost', async () => {
  const device = await openDevice(server.url, owner);
  await device.courier.sync();
  const path = await backUp();
  await device.edit(run =>
    run('customer.create', { id: randomUUID(), name: 'After the backup' }),
  );
  await device.courier.sync();
  await restore(path);
  await device.edit(run =>
    run('note.add', { id: randomUUID(), jobId, body: 'Unsent' }),
  );

  await server.restart();
  await device.courier.sync();
  const { sql, rows, owner: person } = device.replica.reader();
  const { customers, notes } = await owner.sync();
  expect(notes).toMatchObject([{ body: 'Unsent' }]);
  expect(await rows('customers', 'TRUE')).toEqual(customers);
  expect(await selectRescuedRows(sql, person)).toEqual({
    customers: [expect.objectContaining({ name: 'After the backup' })],
  });
});

test('a device keeps a later edit to an older record, and one that was behind the backup keeps nothing', async () => {
  const [edited, untouched, deleted] = [
    await addCustomer(owner),
    await addCustomer(owner),
    await addCustomer(owner),
  ];
  const behind = await openDevice(server.url, await server.signIn(owner.email));
  await behind.courier.sync();
  await owner.must('customer.delete', { id: deleted });
  const path = await backUp();
  await owner.must('customer.update', { id: edited, notes: 'Gate code 4417' });
  const ahead = await openDevice(server.url, owner);
  await ahead.courier.sync();
  await restore(path);
  await ahead.edit(run =>
    run('customer.update', { id: untouched, name: 'Unsent' }),
  );

  await server.restart();
  await ahead.courier.sync();
  await behind.courier.sync();
  const [business] = (await owner.sync()).businesses;
  expect((await rescuedTable(ahead.replica.reader(), business)).rows).toEqual([
    expect.arrayContaining([
      expect.stringContaining('Notes: Gate code 4417'),
      'Differs in: Notes',
    ]),
  ]);
  expect((await rescuedTable(behind.replica.reader(), business)).rows).toEqual(
    [],
  );
});

test.each(
  Object.entries({
    async 'over readable data, with no journal'(path: string) {
      rmSync(join(dirname(path), 'journal'), { recursive: true });
      await restore(path);
      await restore(path);
    },
    'after a lost disk': (path: string) => copyAway(path)(),
  }),
)(
  'a restore %s reuses no number and lets nobody back in',
  async (_name, recover) => {
    const crew = await owner.invite('crew');
    const demoted = await owner.invite('office');
    const robbed = await owner.invite('crew');
    const lostPhone = await server.signIn(owner.email);
    const calendar = ok(await owner.post('/calendar-feed')).url;
    await addJob(owner, { stage: 'confirmed' });
    const path = await backUp();
    await addJob(owner, { stage: 'confirmed' });
    await owner.must('member.update', { id: crew.memberId, active: false });
    await owner.must('member.update', { id: demoted.memberId, role: 'crew' });
    for (const active of [false, true])
      await owner.must('member.update', { id: robbed.memberId, active });
    ok(await lostPhone.post('/auth/sign-out'));
    const newCalendar = ok(await owner.post('/calendar-feed')).url;
    const { intakeKey } = ok(await owner.post('/intake/key'));

    await server.halt();
    await recover(path);
    await server.restart();
    await addJob(owner, { stage: 'confirmed' });
    const { businesses, invoices, retiredNumbers } = await owner.sync();
    expect(numbers(invoices)).toEqual(['INV-0001', 'INV-0003']);
    expect(numbers(retiredNumbers)).toEqual(['INV-0002', 'Q-0002']);
    expect(businesses).toMatchObject([{ intakeKey }]);
    expect((await owner.row('members', crew.memberId)).active).toBe(false);
    expect((await owner.row('members', robbed.memberId)).active).toBe(true);
    expect((await owner.row('members', demoted.memberId)).role).toBe('crew');
    for (const phone of [crew, robbed])
      expect((await phone.get('/sync')).body.code).toBe('deactivated');
    expect((await lostPhone.get('/sync')).body.code).toBe('signed_out');
    expect((await fetch(calendar)).status).toBe(404);
    expect((await fetch(newCalendar)).status).toBe(200);
  },
);

test('restored from an old copy of its backup folder, a server learns of later numbers from a device', async () => {
  const recover = copyAway(await backUp());
  await addJob(owner, { stage: 'confirmed' });
  const device = await openDevice(server.url, owner);
  await device.courier.sync();

  await recover();
  await server.restart();
  await device.courier.sync();
  await addJob(owner, { stage: 'confirmed' });
  const { quotes, invoices, retiredNumbers } = await owner.sync();
  expect(numbers([...quotes, ...invoices])).toEqual(['INV-0002', 'Q-0002']);
  expect(numbers(retiredNumbers)).toEqual(['INV-0001', 'Q-0001']);
});

test('a restore to before a handover leaves the business its former owner', async () => {
  const path = await backUp();
  const buyer = await owner.invite('owner');
  await buyer.must('member.update', { id: owner.memberId, active: false });

  await restore(path);
  await server.restart();
  expect((await server.signIn(owner.email)).memberId).toBe(owner.memberId);
});
