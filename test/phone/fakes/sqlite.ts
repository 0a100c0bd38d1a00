import { rmSync } from 'node:fs';
import type { Database } from 'better-sqlite3-multiple-ciphers';
import type { AppProcess } from '../support/AppProcess.ts';
import { node } from '../support/outside.ts';
import type { Disk } from './Disk.ts';

/** op-sqlite's C++ half, on real SQLite in SQLCipher 4's format. Its JavaScript half runs as it is. */
export function sqliteModules(app: AppProcess, disk: Disk) {
  function open({
    name,
    encryptionKey,
  }: {
    name: string;
    encryptionKey?: string;
  }) {
    const path = disk.path('databases', name);
    const db = new node.Sqlite(path);
    app.onKill(() => db.close());
    // As on a phone, a wrong key shows at the first statement.
    if (encryptionKey) {
      db.pragma("cipher='sqlcipher'");
      db.pragma('legacy=4');
      db.key(Buffer.from(encryptionKey));
    }
    return app.whileAlive({
      executeSync: (sql: string, params?: unknown[]) =>
        execute(db, sql, params),
      execute: (sql: string, params?: unknown[]) =>
        onWorker(() => execute(db, sql, params)),
      executeBatch: (commands: [string, any[]?][]) =>
        onWorker(() => executeBatch(db, commands)),
      inTransaction: () => db.inTransaction,
      flushPendingReactiveQueries: async () => {},
      getDbPath: () => path,
      close: () => void db.close(),
      delete() {
        db.close();
        for (const ending of ['', '-wal', '-shm'])
          rmSync(path + ending, { force: true });
      },
    });
  }

  /** Statements run in order on another thread, so JavaScript gets a turn between them. */
  async function onWorker<T>(work: () => T) {
    await new Promise(resolve =>
      setImmediate(() => app.alive && resolve(null)),
    );
    return work();
  }

  Object.assign(globalThis, {
    __OPSQLiteProxy: app.whileAlive({ open, isSQLCipher: () => true }),
  });
  return { OPSQLite: {} };
}

/** Only 32-bit whole numbers and booleans are bound as integers. */
function bound(value: unknown) {
  const isInt32 =
    Number.isInteger(value) && Math.abs(value as number) < 2 ** 31;
  if (typeof value === 'boolean' || isInt32) return BigInt(value as number);
  return value instanceof ArrayBuffer ? Buffer.from(value) : (value ?? null);
}

function execute(db: Database, sql: string, params: unknown[] = []) {
  try {
    const statement = db
      .prepare<unknown[], object>(sql)
      .bind(...params.map(bound));
    if (statement.reader) {
      return {
        rows: Array.from(statement.all(), row => ({ ...row })),
        rowsAffected: 0,
      };
    }
    const { changes, lastInsertRowid } = statement.run();
    return { rows: [], rowsAffected: changes, insertId: lastInsertRowid };
  } catch (error: any) {
    if (!error.message.includes('more than one statement')) {
      throw new Error(`[op-sqlite] ${error.message}`);
    }
    db.exec(sql);
    return { rows: [], rowsAffected: 0 };
  }
}

function executeBatch(db: Database, commands: [string, any[]?][]) {
  let rowsAffected = 0;
  db.exec('BEGIN');
  try {
    for (const [sql, params = []] of commands) {
      for (const row of Array.isArray(params[0]) ? params : [params]) {
        rowsAffected += execute(db, sql, row).rowsAffected;
      }
    }
    db.exec('COMMIT');
    return { rowsAffected };
  } finally {
    if (db.inTransaction) db.exec('ROLLBACK');
  }
}
