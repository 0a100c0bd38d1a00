import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { LocalDatabase } from '../../app/src/database/LocalDatabase.ts';
import { openNodeSqlite } from '../support/nodeSqlite.ts';

test('a screen’s queries all run before the next page of history is stored', async () => {
  const sqlite = openNodeSqlite();
  const database = await LocalDatabase.open({
    ...sqlite,
    // In the app, each answer comes from another thread.
    execute: (sql, parameters) =>
      sleep(0).then(() => sqlite.execute(sql, parameters)),
  });
  const order: string[] = [];
  const history = async () => {
    for (let page = 0; page < 2; page++) {
      await database.transaction(async () => order.push('page'));
      await database.giveWay();
    }
  };
  const screen = async () => {
    for (let query = 0; query < 3; query++) {
      await database.query('SELECT 1');
      order.push('query');
    }
  };
  await Promise.all([history(), screen()]);
  expect(order).toEqual(['page', 'query', 'query', 'query', 'page']);
});

test('an edit that is refused between two pages of history takes back neither', async () => {
  const database = await LocalDatabase.open(openNodeSqlite());
  const add = (id: string) => sql =>
    sql('INSERT INTO notes (id) VALUES (?)', [id]);
  await database.transaction(add('first'), { bulk: true });
  await expect(
    database.transaction(add('first'), { durable: true }),
  ).rejects.toThrow('UNIQUE');
  await database.transaction(add('second'), { bulk: true });
  expect(await database.query('SELECT id FROM notes')).toEqual([
    { id: 'first' },
    { id: 'second' },
  ]);
});
