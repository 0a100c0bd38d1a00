import type { OnApplicationShutdown } from '@nestjs/common';
import { DataSource, type EntityManager, type QueryRunner } from 'typeorm';
import type { Settings } from '../config/Settings.ts';
import type { Dialect } from './Dialect.ts';
import { ENTITIES } from './entities.ts';
import { MIGRATIONS } from './migrations/index.ts';
import { postgresDialect } from './postgres.ts';
import { sqliteDialect } from './sqlite.ts';

type Work<T> = (manager: EntityManager) => Promise<T>;

const MIGRATION_LOCK = 0x76616e62;

/** The one owner of connections and transactions. Its calls must not be nested: on SQLite the inner would wait for ever. */
export class Database implements OnApplicationShutdown {
  constructor(
    readonly dialect: Dialect,
    private readonly source: DataSource,
  ) {}

  static async open({
    databaseUrl,
    dataDir,
    key,
  }: Pick<Settings, 'databaseUrl' | 'dataDir' | 'key'>): Promise<Database> {
    const dialect = databaseUrl
      ? postgresDialect(databaseUrl)
      : sqliteDialect(dataDir, key);
    const source = new DataSource({
      ...dialect.options,
      entities: ENTITIES,
      migrations: MIGRATIONS,
    });
    return new Database(dialect, await source.initialize());
  }

  /** One moment, on a connection of its own, for reading that is too long for other callers to wait behind. */
  static async snapshot<T>(
    settings: Settings,
    work: (database: Database, manager: EntityManager) => Promise<T>,
  ): Promise<T> {
    const database = await Database.open(settings);
    return database
      .read(manager => work(database, manager))
      .finally(() => database.onApplicationShutdown());
  }

  /** If `first` throws, nothing is migrated. */
  async migrate(first?: () => Promise<void>): Promise<void> {
    const run = async (): Promise<void> => {
      await first?.();
      await this.dialect.exclusively(() =>
        this.source.runMigrations({ transaction: 'all' }),
      );
    };
    if (this.source.options.type !== 'postgres') return run();
    // Instances that start together take turns.
    await this.transaction(async manager => {
      await manager.query(`SELECT pg_advisory_xact_lock(${MIGRATION_LOCK})`);
      await run();
    });
  }

  /** For a single statement, which needs no transaction. */
  use<T>(work: Work<T>): Promise<T> {
    return this.withRunner(runner => work(runner.manager));
  }

  /** All of its queries see the same moment. */
  read<T>(work: Work<T>): Promise<T> {
    return this.atomically(runner => this.dialect.startRead(runner), work);
  }

  transaction<T>(work: Work<T>): Promise<T> {
    return this.atomically(runner => this.dialect.startWrite(runner), work);
  }

  /** Raw SQL with `?` placeholders, for where entities are too slow. */
  sql<R>(
    manager: EntityManager,
    sql: string,
    parameters: unknown[] = [],
  ): Promise<R[]> {
    return manager.query(this.dialect.placeholders(sql), parameters);
  }

  query<R>(sql: string, parameters: unknown[] = []): Promise<R[]> {
    return this.use(manager => this.sql(manager, sql, parameters));
  }

  onApplicationShutdown(): Promise<void> {
    return this.dialect.exclusively(() => this.source.destroy());
  }

  private atomically<T>(
    start: (runner: QueryRunner) => Promise<void>,
    work: Work<T>,
  ): Promise<T> {
    return this.withRunner(async runner => {
      try {
        await start(runner);
        const result = await work(runner.manager);
        await runner.commitTransaction();
        return result;
      } catch (error) {
        // If the connection is gone so is its transaction, and the first error is the one that says why.
        await this.dialect.rollBack(runner).catch(() => {});
        throw error;
      }
    });
  }

  private withRunner<T>(work: (runner: QueryRunner) => Promise<T>): Promise<T> {
    return this.dialect.exclusively(async () => {
      const runner = this.source.createQueryRunner();
      try {
        return await work(runner);
      } finally {
        await runner.release();
      }
    });
  }
}
