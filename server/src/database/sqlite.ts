import { closeSync, mkdirSync, openSync, existsSync } from 'node:fs';
import { join } from 'node:path';
import { jsonCell } from '@vanbook/core/records/columns';
import { Mutex } from 'async-mutex';
import Sqlite from 'better-sqlite3-multiple-ciphers';
import { StartupError } from '../config/StartupError.ts';
import { quoted, SCAN_ROWS, type Dialect } from './Dialect.ts';

export const SQLITE_FILE = 'vanbook.db';

/** The error says that the file is damaged, or was made with another key. */
export function isUnreadable(error: unknown): boolean {
  const { code, cause } = Object(error);
  return /^SQLITE_(NOTADB|CORRUPT)/.test(code ?? cause?.code);
}

function unlock(connection: Sqlite.Database, key: string): void {
  connection.pragma("cipher='chacha20'");
  connection.pragma(`key='raw:${key}'`);
  try {
    connection.pragma('journal_mode=WAL');
  } catch (error) {
    connection.close();
    if ((error as { code?: string }).code !== 'SQLITE_NOTADB') throw error;
    throw new StartupError(
      `This key does not open ${connection.name}. Set VANBOOK_KEY to the key that the data was made with. Nothing has been changed.`,
      { cause: error },
    );
  }
  connection.pragma('synchronous=FULL');
  connection.pragma('temp_store=MEMORY');
  // A page that falls out of the cache must be decrypted again. This is 32 MiB.
  connection.pragma('cache_size=-32768');
}

export function sqliteDialect(dataDir: string, key: string): Dialect {
  const file = join(dataDir, SQLITE_FILE);
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  // SQLite would make it readable by everyone. Its journal files take their mode from this one.
  if (!existsSync(file)) closeSync(openSync(file, 'a', 0o600));

  // TypeORM shares one connection, on which two transactions would run into each other.
  const mutex = new Mutex();

  return {
    options: {
      type: 'better-sqlite3',
      driver: Sqlite,
      database: file,
      statementCacheSize: 500,
      prepareDatabase: (connection: Sqlite.Database) => unlock(connection, key),
    },
    exclusively: work => mutex.runExclusive(work),
    startRead: runner => runner.startTransaction(),
    async startWrite(runner) {
      // TypeORM's BEGIN takes no lock, so the transaction would fail if a command such as `vanbook backup` wrote meanwhile.
      await runner.startTransaction();
      const connection: Sqlite.Database = await runner.connect();
      connection.exec('COMMIT; BEGIN IMMEDIATE');
    },
    async rollBack(runner) {
      // On a full disk SQLite rolls back by itself. TypeORM's ROLLBACK would then fail, and leave it believing that
      // every later transaction is nested in this one.
      const connection: Sqlite.Database = await runner.connect();
      if (!connection.inTransaction) connection.exec('BEGIN');
      await runner.rollbackTransaction();
    },
    rowLock: '',
    placeholders: sql => sql,
    anyOf: values => [
      'IN (SELECT value FROM json_each(?))',
      JSON.stringify(values),
    ],
    jsonObject: namedValues => `json_object(${namedValues})`,
    jsonArray: columns => `json_array(${quoted(columns)})`,
    packed: columns => `json_group_array(json_array(${quoted(columns)}))`,
    async insert(manager, { table, columns, rows, suffix = '' }) {
      await manager.query(
        `INSERT INTO "${table}" (${quoted(columns)})
         SELECT ${columns.map((_, index) => jsonCell(index))} FROM jsonb_each(?) WHERE TRUE ${suffix}`,
        [JSON.stringify(rows)],
      );
    },
    async update(manager, { table, columns, rows }) {
      const settings = columns.map(
        (name, index) => `"${name}" = ${jsonCell(index)}`,
      );
      await manager.query(
        `UPDATE "${table}" AS found SET ${settings.slice(2)} FROM jsonb_each(?)
         WHERE found."businessId" = ${jsonCell(0)} AND found."id" = ${jsonCell(1)}`,
        [JSON.stringify(rows)],
      );
    },
    async *scan(manager, sql, parameters) {
      const connection: Sqlite.Database = await manager.queryRunner?.connect();
      // It reads each page once, so a large cache would only hold memory.
      connection.pragma('cache_size=-2048');
      const page: object[] = [];
      for (const row of connection.prepare(sql).iterate(parameters)) {
        if (page.push(row as object) === SCAN_ROWS) yield page.splice(0);
      }
      if (page.length) yield page;
    },
  };
}
