import { randomUUID } from 'node:crypto';
import {
  mkdir,
  open,
  readdir,
  rename,
  rm,
  stat,
  writeFile,
} from 'node:fs/promises';
import { dirname } from 'node:path';

export const DRAFT_SUFFIX = '.partial';
const DAY_MS = 24 * 60 * 60_000;

/** A new name survives a power cut only once its folder is flushed. Windows cannot do that, and does not need to. */
async function flushFolder(path: string): Promise<void> {
  if (process.platform === 'win32') return;
  const folder = await open(path, 'r');
  await folder.sync().finally(() => folder.close());
}

async function makeFolder(path: string): Promise<void> {
  const first = await mkdir(path, { recursive: true, mode: 0o700 });
  for (
    let made = path;
    first && made.length >= first.length;
    made = dirname(made)
  )
    await flushFolder(dirname(made));
}

/** The file is on the disk, whole, when this resolves. If it fails, or `check` does, nothing takes that name. */
export async function writeDurably(
  path: string,
  contents: Buffer | AsyncIterable<Buffer>,
  check?: (draft: string) => Promise<void>,
): Promise<void> {
  const draft = `${path}.${randomUUID()}${DRAFT_SUFFIX}`;
  await makeFolder(dirname(path));
  try {
    const file = await open(draft, 'wx', 0o600);
    await writeFile(file, contents)
      .then(() => file.sync())
      .finally(() => file.close());
    await check?.(draft);
    await rename(draft, path);
  } catch (error) {
    await rm(draft, { force: true });
    throw error;
  }
  await flushFolder(dirname(path));
}

/** The text is on the disk when this resolves. */
export async function appendDurably(path: string, text: string): Promise<void> {
  await makeFolder(dirname(path));
  const file = await open(path, 'a', 0o600);
  await file
    .appendFile(text)
    .then(() => file.sync())
    .finally(() => file.close());
  await flushFolder(dirname(path));
}

/** For `.catch`: a file that is not there gives nothing. */
export function ifMissing(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
}

export const namesIn = async (folder: string): Promise<string[]> =>
  (await readdir(folder).catch(ifMissing)) ?? [];

/** For a file that nothing refers to. One written within a day may belong to work that is still going on. */
export async function removeIfAbandoned(path: string): Promise<void> {
  const found = await stat(path).catch(ifMissing);
  if (found?.isFile() && Date.now() - found.mtimeMs > DAY_MS)
    await rm(path, { force: true });
}
