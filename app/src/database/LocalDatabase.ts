import { Semaphore } from 'async-mutex';
import { migrate } from './migrations';
import type { Sql, Sqlite } from './Sqlite';

type ChangeListener = (tables: ReadonlySet<string>) => void;

const WRITTEN_TABLE =
  /^\s*(?:INSERT(?: OR \w+)? INTO|UPDATE|DELETE FROM) "?(\w+)/;

const LONGEST_GIVING_WAY_MS = 2000;
const BULK_COMMIT_MS = 2000;
/** Bulk writes go on for at least this many times as long as their last commit took. */
const WORK_PER_COMMIT = 20;
const ALL_TURNS = 64;

const SETTINGS = [
  // As a browser has. SQLCipher must be told before each first read, so this can never change.
  'page_size = 8192',
  // With one exclusive connection the log needs no shared memory, which a browser lacks.
  'locking_mode = EXCLUSIVE',
  'temp_store = MEMORY',
  // A short log is soon written over, which reaches the disk faster than making it longer.
  'wal_autocheckpoint = 250',
  'journal_size_limit = 4194304',
];
const EVERYDAY_SETTINGS = ['cache_size = -16384', 'journal_mode = WAL'];
/** With a rollback journal a new page is written once, where a log would write it twice. The cache holds the indexes. */
const BULK_SETTINGS = ['cache_size = -98304', 'journal_mode = TRUNCATE'];

/** The device's database. Queries wait for a transaction to end, so a screen never sees half of one. */
export class LocalDatabase {
  /** Each query takes one, so those asked together make one trip to the database's thread. A transaction takes them all. */
  private readonly turns = new Semaphore(ALL_TURNS);
  private readonly listeners = new Set<ChangeListener>();
  private readonly sqlite: Sqlite;
  /** Set while a transaction is open, which it may stay between bulk writes. */
  private begunAt?: number;
  private lastCommitMs = 0;
  private setForBulk = false;
  private queriesAsked = 0;

  private constructor(sqlite: Sqlite) {
    this.sqlite = sqlite;
  }

  /** A database that fails to open is left as it is, because it may hold unsent work. */
  static async open(sqlite: Sqlite): Promise<LocalDatabase> {
    const database = new LocalDatabase(sqlite);
    try {
      await database.set([...SETTINGS, ...EVERYDAY_SETTINGS]);
      await database.transaction(migrate, { durable: true });
    } catch (error) {
      await sqlite.close();
      throw error;
    }
    return database;
  }

  readonly query: Sql = (sql, parameters) => {
    this.queriesAsked++;
    return this.turns.runExclusive(() => this.sqlite.execute(sql, parameters));
  };

  /** Waits until queries stop coming. Without it, each of a screen's queries would wait behind another of a run of long writes. */
  async giveWay(): Promise<void> {
    const deadline = Date.now() + LONGEST_GIVING_WAY_MS;
    let answered: number;
    do {
      answered = this.queriesAsked;
      await this.turns.waitForUnlock(ALL_TURNS);
      await new Promise(resolve => setTimeout(() => resolve(undefined), 0));
    } while (answered < this.queriesAsked && Date.now() < deadline);
  }

  /**
   * `durable` waits for the disk. What came from the server need not, since it can be pulled again. A run of `bulk`
   * writes shares its commits, since each would otherwise rewrite most of every index. They show at once, but a crash
   * or a failure takes back the last few seconds of them.
   */
  async transaction<T>(
    work: (sql: Sql) => Promise<T>,
    { durable = false, bulk = false } = {},
  ): Promise<T> {
    const { execute } = this.sqlite;
    const written = new Set<string>();
    const noting: Sql = (sql, parameters) => {
      const table = WRITTEN_TABLE.exec(sql)?.[1];
      if (table) written.add(table);
      return execute(sql, parameters);
    };
    const result = await this.turns.runExclusive(async () => {
      try {
        if (!bulk) await this.commit();
        if (this.begunAt === undefined) {
          if (bulk !== this.setForBulk) {
            await this.set(bulk ? BULK_SETTINGS : EVERYDAY_SETTINGS);
            this.setForBulk = bulk;
          }
          // Only a log is safe from a power cut without waiting for the disk.
          await this.set([
            `synchronous = ${durable || bulk ? 'FULL' : 'NORMAL'}`,
          ]);
          await execute('BEGIN');
          this.begunAt = Date.now();
        }
        const answer = await work(noting);
        const due = Math.max(
          BULK_COMMIT_MS,
          this.lastCommitMs * WORK_PER_COMMIT,
        );
        if (!bulk || Date.now() - this.begunAt > due) await this.commit();
        return answer;
      } catch (error) {
        this.begunAt = undefined;
        // On a full disk SQLite has already rolled back.
        await execute('ROLLBACK').catch(() => {});
        throw error;
      }
    }, ALL_TURNS);
    if (written.size)
      for (const listener of [...this.listeners]) listener(written);
    return result;
  }

  /** Tells of the tables that each transaction wrote to. */
  onChange(listener: ChangeListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  close(): Promise<void> {
    return this.turns.runExclusive(
      () => this.commit().finally(() => this.sqlite.close()),
      ALL_TURNS,
    );
  }

  private async commit(): Promise<void> {
    if (this.begunAt === undefined) return;
    const start = Date.now();
    await this.sqlite.execute('COMMIT');
    this.lastCommitMs = Date.now() - start;
    this.begunAt = undefined;
  }

  private async set(pragmas: readonly string[]): Promise<void> {
    for (const pragma of pragmas) await this.sqlite.execute(`PRAGMA ${pragma}`);
  }
}
