import { COLUMNS } from '@vanbook/core/records/columns';
import { TABLES } from '@vanbook/core/records/tables';
import { expect, onTestFinished, test } from 'vitest';
import { LocalDatabase } from '../../app/src/database/LocalDatabase.ts';
import { migrate } from '../../app/src/database/migrations.ts';
import { DERIVED } from '../../app/src/repositories/searchText.ts';
import { Database } from '../../server/src/database/Database.ts';
import { openNodeSqlite } from '../support/nodeSqlite.ts';
import { startTestServer } from '../support/server.ts';

test('the device’s migrations make a column for each field of each record', async () => {
  const { query } = await LocalDatabase.open(openNodeSqlite());
  for (const table of TABLES) {
    const made = await query('SELECT name FROM pragma_table_info(?)', [table]);
    const wanted = [
      ...COLUMNS[table].map(({ name }) => name),
      ...Object.keys(DERIVED[table] ?? {}),
    ];
    expect(made.map(({ name }) => name).sort(), table).toEqual(wanted.sort());
  }
});

test('a device leaves alone the data of a newer app', async () => {
  const database = await LocalDatabase.open(openNodeSqlite());
  await database.query('PRAGMA user_version = 999');
  await expect(database.transaction(migrate)).rejects.toThrow('Update the app');
  expect(await database.query('PRAGMA user_version')).toEqual([
    { user_version: 999 },
  ]);
});

test('the server’s migrations make each entity’s columns, with their types, nulls and keys', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.stop());
  const outline = (name, { type, isNullable, isPrimary }) =>
    [name, type.replace('simple-json', 'text'), isNullable, isPrimary].join();

  await server.app.get(Database).use(async ({ queryRunner, dataSource }) => {
    expect(
      dataSource.entityMetadatas.map(({ tableName }) => tableName),
    ).toEqual(expect.arrayContaining(TABLES));
    for (const { tableName, columns } of dataSource.entityMetadatas) {
      const made = await queryRunner!.getTable(tableName);
      expect(
        made?.columns.map(column => outline(column.name, column)).sort(),
        tableName,
      ).toEqual(
        columns.map(column => outline(column.databaseName, column)).sort(),
      );
    }
  });
});
