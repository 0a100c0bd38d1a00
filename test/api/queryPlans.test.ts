import { expect, onTestFinished, test } from 'vitest';
import { Database } from '../../server/src/database/Database.ts';
import { startTestServer } from '../support/server.ts';

test('SQLite finds each updated row by its whole key', async ({ skip }) => {
  const server = await startTestServer();
  onTestFinished(() => server.stop());
  skip(!!server.env.DATABASE_URL);
  const database = server.app.get(Database);
  let plan: { detail: string }[] = [];
  const query = async (sql, parameters) => {
    plan = await database.query(`EXPLAIN QUERY PLAN ${sql}`, parameters);
  };
  await database.dialect.update({ query } as never, {
    table: 'jobs',
    columns: ['businessId', 'id', 'title', 'rev'],
    rows: [],
  });
  expect(plan.map(step => step.detail)).toEqual([
    expect.stringContaining('SCAN jsonb_each'),
    expect.stringContaining('(businessId=? AND id=?)'),
  ]);
});
