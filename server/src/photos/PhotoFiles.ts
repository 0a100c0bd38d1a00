import { randomUUID } from 'node:crypto';
import { readFile, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import type { Settings } from '../config/Settings.ts';
import {
  ifMissing,
  namesIn,
  removeIfAbandoned,
  writeDurably,
} from '../files/durableFiles.ts';
import { seal, unseal } from '../files/sealing.ts';

export const PHOTOS_FOLDER = 'photos';

/** A folder of encrypted photos. Each gets a name of its own and never changes, so a backup needs to copy it only once. */
export class PhotoFiles {
  readonly folder: string;
  private readonly key: Buffer;

  constructor(settings: Settings, parent = settings.dataDir) {
    this.folder = join(parent, PHOTOS_FOLDER);
    this.key = settings.keyFor('photos');
  }

  /** Gives its `storagePath`. */
  async add(businessId: string, jpeg: Buffer): Promise<string> {
    const storagePath = `${businessId}/${randomUUID()}`;
    await this.write(storagePath, jpeg);
    return storagePath;
  }

  private write(storagePath: string, jpeg: Buffer): Promise<void> {
    return writeDurably(
      join(this.folder, storagePath),
      seal(this.key, storagePath, jpeg),
    );
  }

  /** Nothing, if the file is missing or damaged. */
  async read(storagePath: string): Promise<Buffer | undefined> {
    const sealed = await readFile(join(this.folder, storagePath)).catch(
      ifMissing,
    );
    return sealed && unseal(this.key, storagePath, sealed);
  }

  async has(storagePath: string): Promise<boolean> {
    return !!(await stat(join(this.folder, storagePath)).catch(ifMissing));
  }

  /** Unless it is here and whole, copies it from the first folder in which it is. Says whether it now reads back. */
  async obtain(
    storagePath: string,
    sources: readonly PhotoFiles[],
  ): Promise<boolean> {
    if (await this.read(storagePath)) return true;
    for (const source of sources) {
      const jpeg = await source.read(storagePath);
      if (!jpeg) continue;
      await this.write(storagePath, jpeg);
      return !!(await this.read(storagePath));
    }
    return false;
  }

  remove(storagePath: string): Promise<void> {
    return rm(join(this.folder, storagePath), { force: true });
  }

  async removeAllBut(
    businessId: string,
    wanted: ReadonlySet<string>,
  ): Promise<void> {
    for (const name of await namesIn(join(this.folder, businessId))) {
      if (!wanted.has(`${businessId}/${name}`))
        await removeIfAbandoned(join(this.folder, businessId, name));
    }
  }
}
