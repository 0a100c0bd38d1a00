import { Semaphore } from 'async-mutex';
import { Commits, type Manner } from './Commits';
import { migrate } from './migrations';
import type { Sql, Sqlite } from './Sqlite';

type ChangeListener = (tables: ReadonlySet<string>) => void;

const WRITTEN_TABLE =
  /^\s*(?:INSERT(?: OR \w+)? INTO|UPDATE|DELETE FROM) "?(\w+)/;

const LONGEST_GIVING_WAY_MS = 2000;
const LULL_MS = 200;
const ALL_TURNS = 64;

/** The device's database. Queries wait for a transaction to end, so a screen never sees half of one. */
export class LocalDatabase {
  /** Each query takes one, so those asked together make one trip to the database's thread. A transaction takes them all. */
  private readonly turns = new Semaphore(ALL_TURNS);
  private readonly listeners = new Set<ChangeListener>();
  private readonly sqlite: Sqlite;
  private readonly commits: Commits;
  private lull?: ReturnType<typeof setTimeout>;
  private queriesAsked = 0;

  private constructor(sqlite: Sqlite) {
    this.sqlite = sqlite;
    this.commits = new Commits(sqlite.execute);
  }

  /** A database that fails to open is left as it is, because it may hold unsent work. */
  static async open(sqlite: Sqlite): Promise<LocalDatabase> {
    const database = new LocalDatabase(sqlite);
    try {
      await database.commits.setUp();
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

  async transaction<T>(
    work: (sql: Sql) => Promise<T>,
    manner: Manner = {},
  ): Promise<T> {
    const { execute } = this.sqlite;
    const written = new Set<string>();
    const noting: Sql = (sql, parameters) => {
      const table = WRITTEN_TABLE.exec(sql)?.[1];
      if (table) written.add(table);
      return execute(sql, parameters);
    };
    const result = await this.alone(() =>
      this.commits.write(() => work(noting), manner),
    );
    if (this.commits.checkpointDue) this.checkpointInALull();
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
    return this.alone(() => {
      clearTimeout(this.lull);
      return this.commits.commit().finally(() => this.sqlite.close());
    });
  }

  private alone<T>(work: () => Promise<T>): Promise<T> {
    return this.turns.runExclusive(work, ALL_TURNS);
  }

  private checkpointInALull(): void {
    clearTimeout(this.lull);
    this.lull = setTimeout(
      // After a failure the log still holds every commit.
      () => this.alone(() => this.commits.checkpoint()).catch(() => {}),
      LULL_MS,
    );
  }
}
