import { randomUUID } from 'node:crypto';
import { OPERATIONS } from '@vanbook/core/operations/catalogue';
import { TABLES } from '@vanbook/core/records/tables';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { listen } from '../support/events.ts';
import { openSession } from '../support/openSession.ts';
import type { TestServer } from '../support/server.ts';
import { waitFor } from '../support/waitFor.ts';
import {
  openBusiness,
  startQuietServer,
  type Business,
} from './access/business.ts';
import { OPERATION_ROWS } from './access/operationRows.ts';
import { ROUTE_ROWS, send } from './access/routeRows.ts';
import { CALLERS } from './access/statuses.ts';

let server: TestServer;
let routes: string[];
let business: Business;
beforeAll(async () => {
  ({ server, routes } = await startQuietServer());
  business = await openBusiness(server);
});
afterAll(() => server.stop());

describe('/sync and /events', () => {
  const SHARED = ['businesses', 'members', 'vehicles'];
  const ON_A_JOB = [
    'customers',
    'addresses',
    'jobs',
    'assignments',
    'vehicleAssignments',
    'notes',
    'photos',
    'breaks',
    'history',
    'surveyItems',
  ];
  const OFFICE_ONLY = [
    'unavailabilities',
    'priceItems',
    'packages',
    'quotes',
    'invoices',
    'lineItems',
    'payments',
    'retiredNumbers',
    'messages',
  ];
  const TABLES_SEEN = [
    [...SHARED, ...ON_A_JOB, ...OFFICE_ONLY, 'templates'],
    [...SHARED, ...ON_A_JOB, ...OFFICE_ONLY],
    [...SHARED, ...ON_A_JOB],
    SHARED,
  ];
  /** For each caller: a first sync, a pull, and the events, all covering the same edits. */
  const received: any[][][] = [];
  let sockets;
  let records;

  beforeAll(async () => {
    const { owner, callers } = business;
    await owner.must('business.update', { crewCanQuote: false });
    const cursors = await Promise.all(
      callers.map(caller => caller.get('/sync')),
    );
    sockets = await Promise.all(
      callers.map(caller => listen(server.url, caller.sessionToken)),
    );
    records = await business.freshRecords();
    await records.photo();
    for (const type of [
      'template.save',
      'quote.delete',
      'customer.delete',
      'business.update',
    ]) {
      await owner.must(type, OPERATION_ROWS[type][1](records));
    }
    const version = String(await business.revision());
    for (const [index, caller] of callers.entries()) {
      if (TABLES_SEEN[index])
        await waitFor(
          'the last event',
          () => sockets[index].events.at(-1).version === version,
        );
      const pages = [
        await caller.get('/sync'),
        await caller.get(`/sync?since=${cursors[index].body.version}`),
      ];
      received.push([
        ...pages.map(({ body }) => [body]),
        sockets[index].events,
      ]);
      sockets[index].socket.close();
    }
    await owner.must('business.update', { crewCanQuote: true });
  });

  test.each(
    TABLES_SEEN.map((tables, index) => [CALLERS[index], index, tables]),
  )('give %s just the tables of their role', (_name, index, tables) => {
    for (const pages of received[index]) {
      expect(
        TABLES.filter(table =>
          pages.some(page => page.changes?.[table] ?? page.removed?.[table]),
        ).sort(),
      ).toEqual([...tables].sort());
    }
  });

  test('give each secret only to those who may know it', async () => {
    const whoLearns = secret =>
      CALLERS.filter((_name, index) =>
        JSON.stringify(received[index]).toLowerCase().includes(secret),
      );
    expect(whoLearns((await records.intakeKey()).toLowerCase())).toEqual([
      'owner',
    ]);
    for (const secret of [
      'private',
      'cents"',
      '$',
      business.callers[1].email,
      records.unassigned,
      records.completed.invoice,
    ]) {
      expect(whoLearns(secret), secret).toEqual(['owner', 'office']);
    }
    for (const secret of [
      'noor@example.com',
      'gannet',
      'the piano goes last',
      records.confirmed.id,
    ]) {
      expect(whoLearns(secret), secret).toEqual([
        'owner',
        'office',
        'assigned crew',
      ]);
    }
    expect(whoLearns(business.owner.businessId)).toEqual(CALLERS.slice(0, 4));
  });

  test.each(['deactivated', 'nobody'] as const)(
    'turn away the socket of %s',
    async name => {
      const { events, closed } = sockets[CALLERS.indexOf(name)];
      expect([await closed, events]).toEqual([4401, []]);
    },
  );

  test('show crew no more in a 409 than in a pull, and other crew nothing', async () => {
    const [, , crew, otherCrew] = business.callers;
    const stale = (caller, id) =>
      caller.post(`/jobs/${id}/stage`, { stage: 'in_progress', version: 1 });
    expect(await stale(crew, records.cancelled.id)).toMatchObject({
      status: 409,
      body: {
        job: {
          ...(await crew.row('jobs', records.cancelled.id)),
          lostReason: '',
        },
      },
    });
    expect((await stale(otherCrew, records.cancelled.id)).body).toEqual(
      (await stale(otherCrew, randomUUID())).body,
    );
  });
});

/** Makes the call as each caller in turn. A refusal must write nothing and tell nothing. */
async function checkRow(statuses: number[], call) {
  const answered = {};
  for (const [index, name] of CALLERS.entries()) {
    // A session of its own, because a call may end it.
    const member = business.callers[index];
    const caller = ['deactivated', 'nobody'].includes(name)
      ? member
      : await openSession(server, member.email);
    const make = await call(caller, await business.freshRecords());
    const before = await business.revision();
    const { status, body } = await make();
    const wrote = (await business.revision()) !== before;
    answered[name] = status;
    const outsider = name === 'another business' && statuses.at(-1) === 401;
    if (status >= 400 || outsider) {
      expect(wrote, `${name} changed our records`).toBe(false);
      expect(JSON.stringify(body)).not.toMatch(/Haddad|Private/i);
    }
    if (status >= 400)
      expect(Object.keys(body).sort(), JSON.stringify(body)).toEqual([
        'code',
        'message',
      ]);
  }
  expect(answered).toEqual(
    Object.fromEntries(CALLERS.map((name, index) => [name, statuses[index]])),
  );
}

test('every route and every operation has a row', () => {
  expect(Object.keys(ROUTE_ROWS).sort()).toEqual(routes);
  expect(Object.keys(OPERATION_ROWS).sort()).toEqual(
    OPERATIONS.map(({ type }) => type).sort(),
  );
});

test.each(Object.entries(ROUTE_ROWS))(
  'who may %s',
  (route, [statuses, example]) =>
    checkRow(statuses, async (caller, records) => {
      const request = await example?.(records);
      return () => send(caller, route, request);
    }),
);

test.each(Object.entries(OPERATION_ROWS))(
  'who may run %s',
  (type, [statuses, example]) =>
    checkRow(statuses, async (caller, records) => {
      const ops = [{ id: randomUUID(), type, args: await example(records) }];
      return async () => {
        const answer = await caller.post('/outbox', { ops });
        if (answer.status !== 200) return answer;
        const { id, status, ...body } = answer.body.results[0];
        expect(id).toBe(ops[0].id);
        return { status, body };
      };
    }),
);
