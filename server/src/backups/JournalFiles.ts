// docs/backups.md describes this format.
import { randomUUID } from 'node:crypto';
import { readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Settings } from '../config/Settings.ts';
import { appendDurably, namesIn } from '../files/durableFiles.ts';
import { seal, unseal } from '../files/sealing.ts';
import type { Irrevocable } from './irrevocable.ts';

export type JournalEntry = Irrevocable & { at: string };

const LABEL = 'journal';
const NAME = /^\d{4}-\d\d-\d\d-[\da-f-]+\.journal$/;

const utcDayOf = (instant: string): string => instant.slice(0, 10);

/** The journal in a backup folder. Each running server has a file of its own for each day. */
export class JournalFiles {
  private readonly folder: string;
  private readonly key: Buffer;
  private readonly writer = randomUUID();

  constructor(settings: Settings, parent = settings.backupDir) {
    this.folder = join(parent, 'journal');
    this.key = settings.keyFor(LABEL);
  }

  append(entries: readonly JournalEntry[], now: string): Promise<void> {
    const sealed = seal(this.key, LABEL, Buffer.from(JSON.stringify(entries)));
    // The line break comes first, so that a line which was cut short spoils no other.
    return appendDurably(
      join(this.folder, `${utcDayOf(now)}-${this.writer}.journal`),
      `\n${sealed.toString('base64')}`,
    );
  }

  /** In no particular order. */
  async since(instant: string): Promise<JournalEntry[]> {
    const found: JournalEntry[][] = [];
    for (const name of await this.names()) {
      if (name > utcDayOf(instant)) found.push(await this.read(name));
    }
    return found.flat().filter(({ at }) => at >= instant);
  }

  /** What this key does not open is another server's, and stays. */
  async removeBefore(day: string): Promise<void> {
    for (const name of await this.names()) {
      if (name < day && (await this.read(name)).length)
        await rm(join(this.folder, name), { force: true });
    }
  }

  private async names(): Promise<string[]> {
    return (await namesIn(this.folder)).filter(name => NAME.test(name));
  }

  private async read(name: string): Promise<JournalEntry[]> {
    const text = await readFile(join(this.folder, name), 'utf8');
    return text.split('\n').flatMap(line => {
      const json = unseal(this.key, LABEL, Buffer.from(line, 'base64'));
      return json ? JSON.parse(json.toString()) : [];
    });
  }
}
