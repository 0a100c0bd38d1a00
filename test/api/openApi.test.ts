import { randomUUID } from 'node:crypto';
import { OPERATIONS } from '@vanbook/core/operations/catalogue';
import { Validator } from '@seriousme/openapi-schema-validator';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { z } from 'zod';
import { ok } from '../support/api.ts';
import { openSession } from '../support/openSession.ts';
import type { TestServer } from '../support/server.ts';
import {
  openBusiness,
  startQuietServer,
  type Business,
} from './access/business.ts';
import { OPERATION_ROWS } from './access/operationRows.ts';
import { ROUTE_ROWS, send } from './access/routeRows.ts';

let server: TestServer;
let routes: string[];
let business: Business;
let document;
/** By "METHOD /path", as the server registers them. */
let described;
beforeAll(async () => {
  ({ server, routes } = await startQuietServer());
  business = await openBusiness(server);
  document = ok(await server.get('/openapi.json'));
  described = Object.fromEntries(
    Object.entries(document.paths).flatMap(([path, methods]) =>
      Object.entries(methods).map(([method, route]) => [
        `${method.toUpperCase()} ${path.replace('/app/{file}', '/app/*').replace(/{(\w+)}/g, ':$1')}`,
        route,
      ]),
    ),
  );
});
afterAll(() => server.stop());

const faultsOf = (schema, value) =>
  z.fromJSONSchema(schema).safeParse(value).error?.issues ?? [];

test('it is valid OpenAPI 3.1', async () => {
  expect(await new Validator().validate(document)).toEqual({ valid: true });
});

test('it lists every route that the server has', () => {
  expect(Object.keys(described).sort()).toEqual(routes);
});

test('it lists every operation that a caller may send, with a schema that takes real arguments', async () => {
  const { anyOf } =
    described['POST /outbox'].requestBody.content['application/json'].schema
      .properties.ops.items;
  expect(anyOf.map(({ title }) => title)).toEqual(
    OPERATIONS.filter(({ internal }) => !internal).map(({ type }) => type),
  );
  const records = await business.freshRecords();
  for (const schema of anyOf) {
    const op = {
      id: randomUUID(),
      type: schema.title,
      args: await OPERATION_ROWS[schema.title][1](records),
    };
    expect(faultsOf(schema, op), schema.title).toEqual([]);
    expect(faultsOf(schema, { ...op, args: 7 })).not.toEqual([]);
  }
});

test.each(Object.entries(ROUTE_ROWS))(
  '%s answers as described',
  async (route, [statuses, example]) => {
    const { security, responses } = described[route];
    expect(security.length > 0).toBe(statuses.at(-1) === 401);
    if (statuses[0] >= 400) return;

    const owner = await openSession(server, business.owner.email);
    const { status, headers, body } = await send(
      owner,
      route,
      example && (await example(await business.freshRecords())),
    );
    expect(responses).toHaveProperty(String(status));
    if (status !== 200) return;
    const type = headers.get('content-type')!.split(';')[0];
    expect(Object.keys(responses[200].content)).toContain(type);
    if (type === 'application/json')
      expect(faultsOf(responses[200].content[type].schema, body)).toEqual([]);
  },
);
