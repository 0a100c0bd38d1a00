import { cpSync, mkdtempSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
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

test('a crash in the middle of history takes back that history, and no edit', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'vanbook-crash-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const [running, crashed] = [mkdtempSync(`${folder}/`), join(folder, 'copy')];
  const database = await LocalDatabase.open(
    openNodeSqlite(join(running, 'db')),
  );
  const addPage = sql =>
    sql(`WITH RECURSIVE n(i) AS (SELECT 1 UNION ALL SELECT i + 1 FROM n WHERE i < 1000)
      INSERT INTO notes (id) SELECT hex(randomblob(16)) FROM n`);
  await database.transaction(addPage, { bulk: true });
  await database.transaction(
    sql => sql("INSERT INTO outbox (id) VALUES ('edit')"),
    { durable: true },
  );
  await database.transaction(
    async sql => {
      // A cache that is full makes SQLite write to the file before the commit.
      await sql('PRAGMA cache_size = 1');
      await addPage(sql);
    },
    { bulk: true },
  );
  cpSync(running, crashed, { recursive: true });
  await database.close();

  const halfWritten = statSync(join(crashed, 'db')).size;
  const reopened = await LocalDatabase.open(
    openNodeSqlite(join(crashed, 'db')),
  );
  expect(statSync(join(crashed, 'db')).size).toBeLessThan(halfWritten);
  expect(
    await reopened.query(`SELECT (SELECT count(*) FROM notes) AS notes,
      (SELECT id FROM outbox) AS queued, (SELECT * FROM pragma_integrity_check) AS state`),
  ).toEqual([{ notes: 1000, queued: 'edit', state: 'ok' }]);
  await reopened.close();
});
