import { Semaphore } from 'async-mutex';
import { migrate } from './migrations';
import type { Sql, Sqlite } from './Sqlite';

type ChangeListener = (tables: ReadonlySet<string>) => void;

const WRITTEN_TABLE =
  /^\s*(?:INSERT(?: OR \w+)? INTO|UPDATE|DELETE FROM) "?(\w+)/;

const LONGEST_GIVING_WAY_MS = 2000;
const BULK_COMMIT_MS = 2000;
const ALL_TURNS = 64;

/** The device's database. Queries wait for a transaction to end, so a screen never sees half of one. */
export class LocalDatabase {
  /** Each query takes one, so those asked together make one trip to the database's thread. A transaction takes them all. */
  private readonly turns = new Semaphore(ALL_TURNS);
  private readonly listeners = new Set<ChangeListener>();
  private readonly sqlite: Sqlite;
  /** Set while a transaction is open, which it may stay between bulk writes. */
  private begunAt?: number;
  private queriesAsked = 0;

  private constructor(sqlite: Sqlite) {
    this.sqlite = sqlite;
  }

  /** A database that fails to open is left as it is, because it may hold unsent work. */
  static async open(sqlite: Sqlite): Promise<LocalDatabase> {
    const database = new LocalDatabase(sqlite);
    try {
      // With one exclusive connection the log needs no shared memory, which a browser lacks.
      for (const pragma of [
        'locking_mode = EXCLUSIVE',
        'journal_mode = WAL',
        'journal_size_limit = 8388608',
        'cache_size = -16384',
        'temp_store = MEMORY',
      ]) {
        await sqlite.execute(`PRAGMA ${pragma}`);
      }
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
   * or a failure takes back the last two seconds of them.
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
          await execute(`PRAGMA synchronous = ${durable ? 'FULL' : 'NORMAL'}`);
          await execute('BEGIN');
          this.begunAt = Date.now();
        }
        const answer = await work(noting);
        if (!bulk || Date.now() - this.begunAt > BULK_COMMIT_MS)
          await this.commit();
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
    await this.sqlite.execute('COMMIT');
    this.begunAt = undefined;
  }
}
