import type { Sql } from './Sqlite';

export interface Manner {
  /** Waits for the disk. What came from the server need not, since it can be pulled again. */
  durable?: boolean;
  /**
   * A run of such writes shares its commits, since each would otherwise rewrite most of every index. They show at once,
   * but a crash or a failure takes back the last few seconds of them.
   */
  bulk?: boolean;
}

const SETTINGS = [
  // As a browser has. SQLCipher must be told before each first read, so this can never change.
  'page_size = 8192',
  // With one exclusive connection the log needs no shared memory, which a browser lacks.
  'locking_mode = EXCLUSIVE',
  'temp_store = MEMORY',
  // Otherwise a row that is replaced stays in the text indexes.
  'recursive_triggers = ON',
  // A short log is soon written over, which reaches the disk faster than making it longer.
  'wal_autocheckpoint = 400',
  'journal_size_limit = 4194304',
];
/** The cache fills only as pages are read. In a large firm, nearly every row that a screen shows is on another. */
const EVERYDAY_SETTINGS = ['cache_size = -49152', 'journal_mode = WAL'];
/** With a rollback journal a new page is written once, where a log would write it twice. The cache holds the indexes. */
const BULK_SETTINGS = ['cache_size = -98304', 'journal_mode = TRUNCATE'];

const BULK_COMMIT_MS = 2000;
/** Bulk writes go on for at least this many times as long as their last commit took. */
const WORK_PER_COMMIT = 20;
const COMMITS_PER_CHECKPOINT = 20;

/** How and when one connection's writes reach the disk. Its calls must not overlap. */
export class Commits {
  private readonly execute: Sql;
  /** Set while a transaction is open, which it may stay between bulk writes. */
  private begunAt?: number;
  private lastCommitMs = 0;
  private sinceCheckpoint = 0;
  private bulk = false;
  private waitsForDisk?: boolean;

  constructor(execute: Sql) {
    this.execute = execute;
  }

  get checkpointDue(): boolean {
    return !this.bulk && this.sinceCheckpoint >= COMMITS_PER_CHECKPOINT;
  }

  setUp(): Promise<void> {
    return this.set([...SETTINGS, ...EVERYDAY_SETTINGS]);
  }

  async write<T>(
    work: () => Promise<T>,
    { durable = false, bulk = false }: Manner,
  ): Promise<T> {
    try {
      if (!bulk) await this.commit();
      // Only a log is safe from a power cut without waiting for the disk.
      this.begunAt ??= await this.begin(bulk, durable || bulk);
      const answer = await work();
      const due = Math.max(BULK_COMMIT_MS, this.lastCommitMs * WORK_PER_COMMIT);
      if (!bulk || Date.now() - this.begunAt > due) await this.commit();
      return answer;
    } catch (error) {
      this.begunAt = undefined;
      // On a full disk SQLite has already rolled back.
      await this.execute('ROLLBACK').catch(() => {});
      throw error;
    }
  }

  async commit(): Promise<void> {
    if (this.begunAt === undefined) return;
    const start = Date.now();
    await this.execute('COMMIT');
    this.lastCommitMs = Date.now() - start;
    this.begunAt = undefined;
    this.sinceCheckpoint++;
  }

  /** Copies the log into the file. Left to SQLite, this holds up whichever commit fills the log. */
  async checkpoint(): Promise<void> {
    if (!this.checkpointDue) return;
    this.sinceCheckpoint = 0;
    await this.set(['wal_checkpoint']);
  }

  private async begin(bulk: boolean, waitsForDisk: boolean): Promise<number> {
    if (bulk !== this.bulk)
      await this.set(bulk ? BULK_SETTINGS : EVERYDAY_SETTINGS);
    this.bulk = bulk;
    if (waitsForDisk !== this.waitsForDisk)
      await this.set([`synchronous = ${waitsForDisk ? 'FULL' : 'NORMAL'}`]);
    this.waitsForDisk = waitsForDisk;
    await this.execute('BEGIN');
    return Date.now();
  }

  private async set(pragmas: readonly string[]): Promise<void> {
    for (const pragma of pragmas) await this.execute(`PRAGMA ${pragma}`);
  }
}
