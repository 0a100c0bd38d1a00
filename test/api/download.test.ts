import { randomBytes, randomUUID } from 'node:crypto';
import { TABLES } from '@vanbook/core/records/tables';
import { strFromU8, unzipSync } from 'fflate';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { seedFirm } from '../../dev/seedFirm.ts';
import { Database } from '../../server/src/database/Database.ts';
import { ok, type Client } from '../support/api.ts';
import { addJob } from '../support/apiBuilders.ts';
import { aJpeg, postPhoto } from '../support/photos.ts';
import { startTestServer, type TestServer } from '../support/server.ts';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ now: '2027-03-09T15:00:01Z' });
});
afterAll(() => server.stop());

const linkFor = async (owner: Client): Promise<string> =>
  ok(await owner.post('/download')).path;
const byId = (rows: { id: string }[]) =>
  new Map(rows.map(row => [row.id, row]));

test('the download holds all of the business’s records and photos, and nobody else’s', async () => {
  const neighbour = await server.signUp();
  await postPhoto(neighbour, (await addJob(neighbour)).jobId, await aJpeg());
  const { logins } = await seedFirm(server, {
    size: { customers: 35, jobs: 35, years: 0.05 },
  });
  const owner = await server.signIn(logins.owner.email);

  const { bytes, headers } = await server.get(await linkFor(owner));
  const files = unzipSync(bytes);
  const held = await owner.sync();
  expect(headers.get('content-disposition')).toBe(
    'attachment; filename="vanbook-2027-03-10.zip"',
  );
  for (const table of TABLES)
    expect(
      byId(JSON.parse(strFromU8(files[`records/${table}.json`]!))),
    ).toEqual(byId(held[table]));
  for (const { id, jobId } of held.photos)
    expect(
      (await owner.get(`/photos/${id}`)).bytes.equals(
        files[`photos/${jobId}/${id}.jpg`]!,
      ),
    ).toBe(true);
  expect(Object.keys(files)).toHaveLength(
    1 + TABLES.length + held.photos.length,
  );
});

test('a link is only for an owner, for five minutes, and while they are one', async () => {
  const owner = await server.signUp();
  const partner = await owner.invite('owner');
  const [own, partners] = [await linkFor(owner), await linkFor(partner)];
  await owner.must('member.update', { id: partner.memberId, role: 'office' });

  expect((await partner.post('/download')).status).toBe(403);
  for (const path of [partners, own.slice(0, -4), '/download/x'])
    expect((await server.get(path)).status).toBe(404);
  expect((await server.get(own)).status).toBe(200);
  server.clock.advance({ minutes: 5 });
  expect((await server.get(own)).status).toBe(404);
});

test('a download that is abandoned lets go of the database', async () => {
  const owner = await server.signUp();
  const bulky = () => ({
    type: 'customer.create',
    args: {
      id: randomUUID(),
      name: 'Ada',
      notes: randomBytes(15_000).toString('base64'),
    },
  });
  for (let batch = 0; batch < 2; batch++)
    await owner.ops(Array.from({ length: 500 }, bulky));
  const snapshot = vi.spyOn(Database, 'snapshot');

  const reader = (
    await fetch(server.url + (await linkFor(owner)))
  ).body!.getReader();
  for (let read = 0; read < 100_000;)
    read += (await reader.read()).value!.length;
  await reader.cancel();
  await expect(snapshot.mock.results[0]!.value).rejects.toThrow(
    'Premature close',
  );
});
