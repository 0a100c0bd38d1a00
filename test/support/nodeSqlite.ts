import Database from 'better-sqlite3-multiple-ciphers';
import type { Sqlite } from '../../app/src/database/Sqlite.ts';

/** Stands where op-sqlite does on a phone, so that the app's own database and sync code run in Node. */
export function openNodeSqlite(file = ':memory:'): Sqlite {
  const connection = new Database(file);
  const statements = new Map<string, Database.Statement>();
  return {
    async execute(sql, parameters = []) {
      const statement = statements.get(sql) ?? connection.prepare(sql);
      statements.set(sql, statement);
      if (statement.reader) return statement.all(parameters) as never[];
      statement.run(parameters);
      return [];
    },
    close: async () => void connection.close(),
  };
}
