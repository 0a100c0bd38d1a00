import { randomBytes } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { LIMITS } from '@vanbook/core/rules/limits';
import { aPicture } from './fakes/Camera.ts';
import { node } from './support/outside.ts';
import { load, Phone } from './support/Phone.ts';

const service = (name: string) => load(`services/${name}`);
const contentOf = (uri: string) => readFileSync(fileURLToPath(uri));

let phone: Phone;

beforeEach(() => {
  phone = new Phone();
  phone.boot();
});

describe('photo picker', () => {
  test('photos come upright, at most 1600 px, never enlarged and within the limit', async () => {
    phone.camera.next = [
      await aPicture(4000, 3000, 6),
      await aPicture(800, 600),
      await aPicture(8, 6),
    ];
    expect(await service('photoPicker').pickPhotos('library', 2)).toMatchObject(
      {
        photos: [
          { width: 1200, height: 1600 },
          { width: 800, height: 600 },
        ],
        leftOut: 1,
      },
    );
    expect(phone.camera.permission).toBe('unasked');
  });

  test('cancelling gives no photos, and a file that is no picture says so', async () => {
    const { pickPhotos, pickLogo } = service('photoPicker');
    expect(await pickPhotos('camera', 1)).toEqual({ photos: [], leftOut: 0 });
    expect(await pickLogo()).toBeNull();
    phone.camera.next = [Buffer.from('not a picture')];
    await expect(pickPhotos('library', 1)).rejects.toThrow('could not be read');
  });

  test('a refused camera is remembered until Settings gives it back', async () => {
    phone.camera.answer = 'blocked';
    expect(await service('photoPicker').isCameraDenied()).toBe(false);
    expect(await service('photoPicker').pickPhotos('camera', 1)).toEqual({
      cameraDenied: true,
    });

    phone.boot();
    const { isCameraDenied, openSystemSettings } = service('photoPicker');
    expect(await isCameraDenied()).toBe(true);
    await openSystemSettings();
    phone.camera.permission = 'granted';
    expect(await isCameraDenied()).toBe(false);
    expect(phone.camera.opened).toEqual(['settings']);
  });

  test('a logo of pure noise still fits in the record', async () => {
    const raw = { width: 640, height: 640, channels: 4 } as const;
    phone.camera.next = [
      await node
        .sharp(randomBytes(640 * 640 * 4), { raw })
        .png()
        .toBuffer(),
    ];
    const logo = await service('photoPicker').pickLogo();
    expect(logo).toMatch(/^data:image\/png;base64,iVBOR/);
    expect(logo.length).toBeLessThanOrEqual(LIMITS.logoLength);
  });
});

describe('photo files', () => {
  test('a kept photo outlasts a cleared cache and a moved container', async () => {
    phone.camera.next = [await aPicture(40, 30)];
    const {
      photos: [{ uri }],
    } = await service('photoPicker').pickPhotos('camera', 1);
    const taken = contentOf(uri);
    await service('photoFiles').keepPhoto('p1', uri);

    phone.disk.clearCache();
    phone.disk.moveContainer();
    phone.boot();

    const { keptPhotoIds, photoPart } = service('photoFiles');
    expect(await keptPhotoIds()).toEqual(['p1']);
    const part = await photoPart('p1');
    expect(part).toMatchObject({ name: 'p1.jpg', type: 'image/jpeg' });
    expect(contentOf(part.uri)).toEqual(taken);
  });

  test('a downloaded photo can be stored twice and dropped twice', async () => {
    const { storePhoto, photoUri, dropPhoto, keptPhotoIds, photoPart } =
      service('photoFiles');
    expect(await keptPhotoIds()).toEqual([]);
    await storePhoto('p1', Uint8Array.of(1, 2).buffer);
    await storePhoto('p1', Uint8Array.of(255, 0, 128).buffer);
    expect([...contentOf(await photoUri('p1'))]).toEqual([255, 0, 128]);

    await dropPhoto('p1');
    await dropPhoto('p1');
    expect(await photoUri('p1')).toBeNull();
    await expect(photoPart('p1')).rejects.toThrow('no longer on this device');
  });
});

test('files reach the share sheet whole and by name, and only the latest is left', async () => {
  const { shareFile } = service('shareSheet');
  const text = '\uFEFFName\r\nZoë Nguyễn\r\n';
  await shareFile({ name: 'Lee #1 50% A/C.csv', mimeType: 'text/csv', text });
  await shareFile({
    name: 'Zoë.pdf',
    mimeType: 'application/pdf',
    bytes: Uint8Array.of(9, 0, 255).subarray(1),
  });

  expect(phone.sheets.shared).toEqual([
    { name: 'Lee #1 50% A-C.csv', type: 'text/csv', bytes: Buffer.from(text) },
    { name: 'Zoë.pdf', type: 'application/pdf', bytes: Buffer.of(0, 255) },
  ]);
  expect([...readdirSync(phone.disk.path('cache', 'shared'))]).toEqual([
    'Zoë.pdf',
  ]);
});

test('a spreadsheet arrives byte for byte and leaves no copy, or is null when cancelled', async () => {
  const { pickSpreadsheet } = service('filePicker');
  expect(await pickSpreadsheet()).toBeNull();

  phone.sheets.chosen = {
    name: 'clients.csv',
    bytes: Buffer.from('\uFEFFZoë', 'utf16le'),
  };
  const { name, bytes } = await pickSpreadsheet();
  expect({ name, bytes: Buffer.from(bytes) }).toEqual(phone.sheets.chosen);
  expect(readdirSync(phone.disk.path('cache'))).toHaveLength(0);
});

test('a document reaches the share sheet under its own name, and leaves no second copy', async () => {
  const { sharePdf } = load('usecases/documents/sharePdf');
  await sharePdf({
    title: 'Job sheet',
    reference: 'Zoë <A/C>',
    letterhead: { name: 'Kestrel', lines: [] },
    paper: 'A4',
    facts: [],
    blocks: [],
  });

  expect(phone.sheets.shared).toMatchObject([
    { name: 'Job sheet Zoë A C.pdf', type: 'application/pdf' },
  ]);
  expect(String(phone.sheets.shared[0]!.bytes)).toContain('Zoë &lt;A/C&gt;');
  expect([...readdirSync(phone.disk.path('cache'))]).toEqual(['shared']);
});
