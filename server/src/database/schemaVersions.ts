// A version of the schema is the list of migrations that made it.
import Sqlite from 'better-sqlite3-multiple-ciphers';
import { DataSource, MigrationExecutor, type EntityManager } from 'typeorm';
import { StartupError } from '../config/StartupError.ts';
import { MIGRATIONS } from './migrations/index.ts';

const MIGRATIONS_TABLE = 'migrations';

export const CURRENT_SCHEMA: readonly string[] = MIGRATIONS.map(
  Migration => new Migration().name,
);

export function requireKnownSchema(schema: string[]): string[] {
  if (schema.every(name => CURRENT_SCHEMA.includes(name))) return schema;
  throw new StartupError(
    'This data is from a newer version of Vanbook. Update this one first. Nothing has been changed.',
  );
}

/** Empty for a database that Vanbook has never used. */
export async function schemaOf(manager: EntityManager): Promise<string[]> {
  if (!(await manager.queryRunner?.hasTable(MIGRATIONS_TABLE))) return [];
  const applied = await manager.query<{ name: string }[]>(
    `SELECT "name" FROM "${MIGRATIONS_TABLE}" ORDER BY "id"`,
  );
  return requireKnownSchema(applied.map(({ name }) => name));
}

/** Found by building the schema in memory: today's entities may not match it, and PostgreSQL may hold others' tables too. */
export async function tablesOf(schema: readonly string[]): Promise<string[]> {
  const model = await new DataSource({
    type: 'better-sqlite3',
    driver: Sqlite,
    database: ':memory:',
    migrations: MIGRATIONS.filter(Migration =>
      schema.includes(new Migration().name),
    ),
    migrationsRun: true,
  }).initialize();
  const tables = await model
    .query<{ name: string }[]>(
      "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite_%' AND name <> ?",
      [MIGRATIONS_TABLE],
    )
    .finally(() => model.destroy());
  return tables.map(({ name }) => name);
}

export async function dropSchema(manager: EntityManager): Promise<void> {
  for (const table of [
    ...(await tablesOf(await schemaOf(manager))),
    MIGRATIONS_TABLE,
  ])
    await manager.query(`DROP TABLE IF EXISTS "${table}"`);
}

/** Within the manager's transaction. */
export async function migrateTo(
  manager: EntityManager,
  schema: readonly string[],
): Promise<void> {
  const executor = new MigrationExecutor(
    manager.dataSource,
    manager.queryRunner,
  );
  for (const migration of await executor.getPendingMigrations()) {
    if (schema.includes(migration.name))
      await executor.executeMigration(migration);
  }
}
