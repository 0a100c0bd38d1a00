import { randomUUID } from 'node:crypto';
import {
  copyFileSync,
  existsSync,
  readFileSync,
  statSync,
  utimesSync,
} from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { PhotoFiles } from '../../server/src/photos/PhotoFiles.ts';
import { PhotoSweep } from '../../server/src/photos/PhotoSweep.ts';
import { ok, type Client } from '../support/api.ts';
import { addJob } from '../support/apiBuilders.ts';
import { aJpeg, anImage, filesUnder, postPhoto } from '../support/photos.ts';
import { startTestServer, type TestServer } from '../support/server.ts';

let server: TestServer;
let owner: Client;
let jobId: string;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  owner = await server.signUp();
  ({ jobId } = await addJob(owner));
});

const stored = () =>
  filesUnder(join(server.dataDir, 'photos', owner.businessId));
const roundTrip = async (file: Buffer) =>
  (await owner.get(`/photos/${ok(await postPhoto(owner, jobId, file)).id}`))
    .bytes;
const flat = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });

test('a resized JPEG comes back byte for byte, and is encrypted on the disk', async () => {
  const jpeg = await aJpeg(1600, 20);
  const at = server.clock.now();
  const noteId = await owner.create('note.add', {
    jobId,
    body: 'Scratched',
    damage: 'new',
  });
  const { id } = await postPhoto(owner, jobId, jpeg, { at, noteId });

  const answer = await owner.get(`/photos/${id}`);
  expect(answer.headers.get('content-type')).toBe('image/jpeg');
  expect(answer.bytes.equals(jpeg)).toBe(true);
  expect(await owner.row('photos', id)).toMatchObject({
    width: 1600,
    height: 20,
    noteId,
    createdAt: at,
    authorId: owner.memberId,
  });
  expect(readFileSync(stored()[0]!).includes(jpeg.subarray(900, 916))).toBe(
    false,
  );
  expect(statSync(stored()[0]!).mode.toString(8)).toMatch(/600$/);
});

test.each([
  ['a large JPEG', () => flat(4000, 3000).jpeg(), 1600, 1200],
  ['a PNG', () => flat(300, 200).png(), 300, 200],
  [
    'a JPEG on its side',
    () => flat(300, 200).jpeg().withMetadata({ orientation: 6 }),
    200,
    300,
  ],
])(
  '%s becomes an upright JPEG within 1600 pixels',
  async (_name, image, width, height) => {
    const metadata = await sharp(
      await roundTrip(await image().toBuffer()),
    ).metadata();
    expect(metadata).toMatchObject({ format: 'jpeg', width, height });
    expect(metadata.exif).toBeUndefined();
  },
);

test.each([false, true])(
  'where a photo was taken is dropped and its pixels are kept (progressive: %s)',
  async progressive => {
    const tagged = await anImage()
      .jpeg({ progressive })
      .withExif({
        IFD0: { ImageDescription: 'Newtown' },
        IFD3: { GPSLatitudeRef: 'S', GPSLatitude: '33/1 53/1 0/1' },
      })
      .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">Newtown</x:xmpmeta>')
      .toBuffer();
    const kept = await roundTrip(Buffer.concat([tagged, tagged]));

    expect(kept.includes('Newtown')).toBe(false);
    expect((await sharp(kept).metadata()).exif).toBeUndefined();
    expect(await sharp(kept).raw().toBuffer()).toEqual(
      await sharp(tagged).raw().toBuffer(),
    );
  },
);

test('repeats make one photo, replace nothing and do not bring back a deleted one', async () => {
  const jpeg = await aJpeg();
  const id = randomUUID();
  (
    await Promise.all(
      Array.from({ length: 5 }, () => postPhoto(owner, jobId, jpeg, { id })),
    )
  ).forEach(ok);
  ok(await postPhoto(owner, jobId, await aJpeg(), { id }));
  expect(
    (
      await postPhoto(await owner.invite('office'), jobId, await aJpeg(), {
        id,
      })
    ).status,
  ).toBe(422);
  expect((await owner.get(`/photos/${id}`)).bytes).toEqual(jpeg);
  expect(stored()).toHaveLength(1);

  await owner.must('photo.delete', { id });
  ok(await postPhoto(owner, jobId, jpeg, { id }));
  expect((await owner.get(`/photos/${id}`)).status).toBe(404);
  await expect.poll(stored).toEqual([]);
});

test('a job takes 30 photos of 33 sent at once, and their files go with it', async () => {
  const jpeg = await aJpeg();
  const answers = await Promise.all(
    Array.from({ length: 33 }, () => postPhoto(owner, jobId, jpeg)),
  );
  expect(answers.flatMap(({ body }) => body.code ?? [])).toEqual(
    Array(3).fill('too_many_photos'),
  );
  expect(stored()).toHaveLength(30);
  await owner.must('job.delete', { id: jobId });
  await expect.poll(stored).toEqual([]);
});

test('only those who may see the job can add or see its photos', async () => {
  const crew = await owner.invite('crew');
  const { id } = await postPhoto(owner, jobId, await aJpeg());
  for (const outsider of [crew, await server.signUp()]) {
    expect((await outsider.get(`/photos/${id}`)).status).toBe(404);
    expect(
      (await postPhoto(outsider, jobId, Buffer.from('never decoded'))).status,
    ).toBe(404);
  }
  expect((await server.get(`/photos/${id}`)).status).toBe(401);

  await owner.must('job.assign', { jobId, memberId: crew.memberId });
  expect((await crew.get(`/photos/${id}`)).status).toBe(200);
  await owner.must('job.unassign', { jobId, memberId: crew.memberId });
  expect((await postPhoto(crew, jobId, await aJpeg())).status).toBe(200);
  expect((await crew.get(`/photos/${id}`)).status).toBe(404);
});

test('a bad upload is refused and leaves nothing', async () => {
  const jpeg = await aJpeg(400, 300);
  const cutShort =
    '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nhalf';
  const answers = [
    await postPhoto(owner, jobId, Buffer.from('just words')),
    await postPhoto(owner, jobId, jpeg.subarray(0, jpeg.length / 2)),
    await postPhoto(
      owner,
      jobId,
      Buffer.from(
        '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
      ),
    ),
    await postPhoto(owner, jobId, Buffer.alloc(0)),
    await postPhoto(owner, jobId, jpeg, { id: 'photo-1' }),
    await owner.post('/photos', { id: randomUUID(), jobId }),
    await owner.post('/photos', cutShort, {
      'content-type': 'multipart/form-data; boundary=x',
    }),
    await owner.post('/photos', cutShort, {
      'content-type': 'multipart/form-data',
    }),
    await postPhoto(owner, jobId, Buffer.alloc(26 * 1024 * 1024)),
    await postPhoto(
      owner,
      jobId,
      await flat(9000, 8000).jpeg({ optimiseCoding: false }).toBuffer(),
    ),
  ];
  expect(answers.map(({ status }) => status)).toEqual([
    ...Array(8).fill(400),
    413,
    413,
  ]);
  expect((await owner.sync()).photos).toEqual([]);
  expect(stored()).toEqual([]);
});

test('a file that has been swapped for another is not served', async () => {
  const ids = [
    (await postPhoto(owner, jobId, await aJpeg())).id,
    (await postPhoto(owner, jobId, await aJpeg())).id,
  ];
  copyFileSync(stored()[0]!, stored()[1]!);
  const answers = await Promise.all(ids.map(id => owner.get(`/photos/${id}`)));
  expect(answers.flatMap(({ body }) => body.code ?? [])).toEqual([
    'photo_lost',
  ]);
});

test('the sweep removes only old files, with no row, of businesses that the database holds', async () => {
  const files = server.app.get(PhotoFiles);
  const jpeg = await aJpeg();
  await postPhoto(owner, jobId, jpeg);
  const abandoned = join(files.folder, await files.add(owner.businessId, jpeg));
  const foreign = join(files.folder, await files.add(randomUUID(), jpeg));
  for (const path of [...stored(), foreign]) utimesSync(path, 0, 0);
  await files.add(owner.businessId, jpeg);
  const before = stored();

  await server.app.get(PhotoSweep).sweep();
  expect(stored()).toEqual(before.filter(path => path !== abandoned));
  expect(existsSync(foreign)).toBe(true);
});
