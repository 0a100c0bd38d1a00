// docs/backups.md describes this format.
import { randomBytes } from 'node:crypto';
import { open, type FileHandle } from 'node:fs/promises';
import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';
import type { Settings } from '../config/Settings.ts';
import { StartupError } from '../config/StartupError.ts';
import { seal, unseal } from '../files/sealing.ts';

const VERSION = '001';
const HEADER = /^VANBOOK BACKUP (\d{3}) (?:([\da-f]{32}) ([\da-f]{16})\n)?/;
const HEADER_BYTES = 69;
const FRAME_CHARACTERS = 256 * 1024;

export interface Opening {
  madeAt: string;
  schema: string[];
}

export interface Heading {
  table: string;
  columns: string[];
}

export interface Closing {
  /** The `storagePath` of each photo that had no readable file to copy. */
  lostPhotos: string[];
}

/** An array is a row of the table that was last headed. */
type Entry = Opening | Heading | unknown[] | Closing;

export class UnreadableBackup extends StartupError {}

const keyOf = (settings: Settings, salt: string): Buffer =>
  settings.keyFor(`backup ${salt}`);
const keyCheckOf = (settings: Settings, salt: string): string =>
  settings.keyFor(`backup check ${salt}`).toString('hex', 0, 8);

/** Takes the JSON of each entry, so that a database can write its rows' itself. */
export async function* encodeBackup(
  settings: Settings,
  pages: AsyncIterable<string[]>,
): AsyncGenerator<Buffer> {
  const salt = randomBytes(16).toString('hex');
  const key = keyOf(settings, salt);
  let frames = 0;
  // It takes bytes, since a long string that outlives one small collection stays until a full one.
  const frameOf = async (text: Buffer): Promise<Buffer> => {
    const sealed = seal(
      key,
      String(frames++),
      await promisify(gzip)(text, {
        level: 3,
        chunkSize: FRAME_CHARACTERS / 4,
      }),
    );
    const length = Buffer.alloc(4);
    length.writeUInt32BE(sealed.length);
    return Buffer.concat([length, sealed]);
  };

  yield Buffer.from(
    `VANBOOK BACKUP ${VERSION} ${salt} ${keyCheckOf(settings, salt)}\n`,
  );
  let lines = '';
  // One frame is compressed, on another thread, while the next is filled.
  let previous: Promise<Buffer> | undefined;
  for await (const page of pages) {
    for (const line of page) {
      if (lines.length >= FRAME_CHARACTERS) {
        if (previous) yield await previous;
        previous = frameOf(Buffer.from(lines));
        lines = '';
      }
      lines += `${line}\n`;
    }
  }
  if (previous) yield await previous;
  yield await frameOf(Buffer.from(lines));
}

async function readBytes(file: FileHandle, length: number): Promise<Buffer> {
  const { buffer, bytesRead } = await file.read(Buffer.alloc(length));
  return buffer.subarray(0, bytesRead);
}

function keyFromHeader(
  settings: Settings,
  path: string,
  header: Buffer,
): Buffer {
  const [, version, salt = '', keyCheck] =
    HEADER.exec(header.toString('latin1')) ?? [];
  if (!version) throw new UnreadableBackup(`${path} is not a Vanbook backup.`);
  if (version !== VERSION)
    throw new UnreadableBackup(
      `${path} was made by a newer Vanbook. Update this one first.`,
    );
  if (keyCheck && keyCheck !== keyCheckOf(settings, salt))
    throw new UnreadableBackup(
      `This key does not open ${path}. Set VANBOOK_KEY to the key that the backup was made with.`,
    );
  return keyOf(settings, salt);
}

const damaged = (path: string): UnreadableBackup =>
  new UnreadableBackup(`${path} is damaged or incomplete. Use another backup.`);

/** Still compressed. Each is exactly as it was written, and in its place. */
async function* framesOf(
  settings: Settings,
  path: string,
): AsyncGenerator<Buffer> {
  const file = await open(path);
  try {
    const key = keyFromHeader(
      settings,
      path,
      await readBytes(file, HEADER_BYTES),
    );
    const { size } = await file.stat();
    for (let number = 0; ; number++) {
      const length = await readBytes(file, 4);
      if (!length.length) return;
      if (length.length < 4 || length.readUInt32BE() > size)
        throw damaged(path);
      const sealed = await readBytes(file, length.readUInt32BE());
      const frame = unseal(key, String(number), sealed);
      if (!frame) throw damaged(path);
      yield frame;
    }
  } finally {
    await file.close();
  }
}

async function entriesIn(frame: Buffer): Promise<Entry[]> {
  const text = await promisify(gunzip)(frame, {
    chunkSize: 2 * FRAME_CHARACTERS,
  });
  const lines = text.toString().split('\n').slice(0, -1);
  return lines.map((line): Entry => JSON.parse(line));
}

function requireClosing(path: string, last: readonly Entry[] = []): void {
  if (!last.some(entry => 'lostPhotos' in entry)) throw damaged(path);
}

/** Gives the entries a frame at a time. It throws, at the latest at the end, if any byte was changed, added or lost. */
export async function* decodeBackup(
  settings: Settings,
  path: string,
): AsyncGenerator<Entry[]> {
  let entries: Entry[] | undefined;
  for await (const frame of framesOf(settings, path))
    yield (entries = await entriesIn(frame));
  requireClosing(path, entries);
}

/** Proves the same as decoding it would, without unpacking its rows. */
export async function verifyBackup(
  settings: Settings,
  path: string,
): Promise<void> {
  let last: Buffer | undefined;
  for await (const frame of framesOf(settings, path)) last = frame;
  requireClosing(path, last && (await entriesIn(last)));
}
