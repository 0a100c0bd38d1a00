import { randomBytes } from 'node:crypto';
import {
  existsSync,
  linkSync,
  mkdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { dirname } from 'node:path';
import { KEY_FORMAT } from './environment.ts';
import { StartupError } from './StartupError.ts';

export const newKey = (): string => randomBytes(32).toString('hex');

/** Linking a finished file into place means that neither a crash nor a second server leaves half a key, or another one. */
function makeKeyFile(path: string): void {
  mkdirSync(dirname(path), { recursive: true, mode: 0o700 });
  const draft = `${path}.${process.pid}`;
  try {
    writeFileSync(draft, `${newKey()}\n`, { mode: 0o600, flush: true });
    linkSync(draft, path);
  } catch (error) {
    if (!existsSync(path)) throw error;
  } finally {
    rmSync(draft, { force: true });
  }
}

/** A key may be made only while there is no data that another could belong to. */
export function keyFromFile(
  path: string,
  { mayMake }: { mayMake: boolean },
): string {
  if (!existsSync(path)) {
    if (!mayMake) {
      throw new StartupError(
        `Vanbook’s data is encrypted, and its key is missing. Put your saved copy in ${path}, or set VANBOOK_KEY. Nothing has been changed.`,
      );
    }
    makeKeyFile(path);
  }
  const key = readFileSync(path, 'utf8').trim();
  if (!KEY_FORMAT.test(key)) {
    throw new StartupError(
      `${path} should hold the encryption key, 64 hex digits and nothing else. Put your saved copy there, or set VANBOOK_KEY. Nothing has been changed.`,
    );
  }
  return key.toLowerCase();
}
