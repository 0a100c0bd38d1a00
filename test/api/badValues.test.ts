import { OPERATIONS } from '@vanbook/core/operations/catalogue';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { ROUTES } from '../../server/src/openApi/routes.ts';
import { checkBusiness } from '../support/invariants.ts';
import { openTeam } from '../support/openSession.ts';
import type { TestServer } from '../support/server.ts';
import {
  badValues,
  fieldsOf,
  pathsIn,
  replacedAt,
} from './access/badValues.ts';
import { businessOf, startQuietServer } from './access/business.ts';
import { OPERATION_ROWS } from './access/operationRows.ts';
import { ROUTE_ROWS, send } from './access/routeRows.ts';

const BAD_BODIES = [
  ...[
    'null',
    '7',
    '"text"',
    '[]',
    '{"cut": ',
    '{"__proto__": {"a": 1}}',
    '['.repeat(5000) + ']'.repeat(5000),
  ].map(body => ['application/json', body]),
  ...[
    'text/plain',
    'text/xml',
    'message/rfc822',
    'application/octet-stream',
    'multipart/form-data',
    'multipart/form-data; boundary=x',
    'application/x-www-form-urlencoded',
  ].map(type => [type, '--x\r\n\0%ff&a[]=1']),
].map(([type, body]) => ({
  form: undefined,
  body,
  headers: { 'content-type': type },
}));

let server: TestServer;
let seed = 0;
beforeAll(async () => {
  ({ server } = await startQuietServer());
});
afterAll(() => server.stop());

async function newBusiness() {
  const [owner] = await openTeam(server, []);
  return businessOf(server, owner, owner);
}

test.each(Object.entries(ROUTE_ROWS))(
  '%s never fails on a bad request, and writes nothing when it refuses',
  async (route, [, exampleOf]) => {
    const { owner, revision, freshRecords } = await newBusiness();
    const example =
      (exampleOf && (await exampleOf(await freshRecords()))) ?? {};
    const { query, body } = ROUTES[route];
    const paths = pathsIn({
      params: example.params,
      form: example.form,
      query: { ...fieldsOf(query), ...example.query },
      body: typeof example.body === 'object' && {
        ...fieldsOf(body),
        ...example.body,
      },
    }).filter(path => path.length > 1);
    const requests = [
      { ...example, query: { ...example.query, unknown: ['\0', '%'] } },
      ...paths.flatMap(path =>
        badValues(++seed).map(value => replacedAt(example, path, value)),
      ),
      ...(route.startsWith('GET')
        ? []
        : BAD_BODIES.map(bad => ({ ...example, ...bad }))),
    ];

    let before = await revision();
    for (const request of requests) {
      const { status } = await send(owner, route, request);
      const after = await revision();
      const what = JSON.stringify(request).slice(0, 500);
      expect(status, what).toBeLessThan(500);
      if (status >= 400) expect(after, what).toBe(before);
      // Or the limit would answer for all the rest.
      if (status === 429) server.clock.advance({ hours: 1 });
      before = after;
    }
  },
);

test.each(OPERATIONS.filter(({ internal }) => !internal))(
  '$type gives every bad value a verdict in words, and writes nothing when it refuses',
  async ({ type, args: schema }) => {
    const { owner, revision, freshRecords } = await newBusiness();
    const records = await freshRecords();
    const example = () => OPERATION_ROWS[type][1](records);
    for (const path of pathsIn({ ...fieldsOf(schema), ...(await example()) })) {
      let ops = [];
      for (const value of badValues(++seed))
        ops.push({ type, args: replacedAt(await example(), path, value) });
      // Those that are taken drop out, until a whole batch is refused.
      for (let allRefused = false; !allRefused;) {
        const before = await revision();
        const results = await owner.ops(ops);
        const refusals = results.filter(({ status }) => status !== 200);
        const unclear = refusals.filter(
          ({ status, message }) =>
            ![400, 404, 409, 422].includes(status) ||
            !/\.$/.test(message) ||
            /undefined|NaN|\[object|Invalid /.test(message),
        );
        expect(unclear, path.join('.')).toEqual([]);
        allRefused = refusals.length === ops.length;
        if (allRefused) expect(await revision(), path.join('.')).toBe(before);
        ops = ops.filter((_op, index) => results[index].status !== 200);
      }
    }
    checkBusiness(await owner.sync());
  },
);
