import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { Sessions } from '../../server/src/auth/Sessions.ts';
import { listen } from '../support/events.ts';
import type { TestServer } from '../support/server.ts';
import { waitFor } from '../support/waitFor.ts';
import {
  openBusiness,
  startQuietServer,
  type Business,
} from './access/business.ts';
import { OPERATION_ROWS } from './access/operationRows.ts';

let server: TestServer;
let business: Business;
beforeAll(async () => {
  ({ server } = await startQuietServer());
  business = await openBusiness(server);
});
afterAll(() => server.stop());

const byId = (changes: Record<string, { id: string }[]>) =>
  Object.fromEntries(
    Object.entries(changes).flatMap(([table, rows]) =>
      rows.map(row => [`${table} ${row.id}`, row]),
    ),
  );

const OWNERS = Object.entries(OPERATION_ROWS).filter(
  ([, [statuses]]) => statuses[0] === 200,
);

test.each(OWNERS)(
  'the event after %s has the rows exactly as they were stored',
  async (type, [, example]) => {
    const { owner } = business;
    const args = await example(await business.freshRecords());
    const since = await business.revision();
    const { socket, events } = await listen(server.url, owner.sessionToken);
    await owner.must(type as never, args as never);
    const { body: page } = await owner.get(`/sync?since=${since}`);
    await waitFor(
      'the event',
      () => events.length > 1 || page.version === String(since),
    );
    socket.close();
    const { changes = {}, removed = {} } = events[1] ?? {};
    expect(byId(changes)).toStrictEqual(byId(page.changes));
    expect(removed).toEqual(page.removed);
  },
);

test('a socket is not told that it is signed out when the database fails', async () => {
  vi.spyOn(server.app.get(Sessions), 'requireMember').mockRejectedValueOnce(
    new Error('Connection terminated'),
  );
  const { closed } = await listen(server.url, business.owner.sessionToken);
  expect(await closed).toBe(1011);
});
