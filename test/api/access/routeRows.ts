import { randomUUID as newId } from 'node:crypto';
import {
  OPERATION_ROUTES,
  type RoutedType,
} from '@vanbook/core/protocol/operationRoutes';
import { anEmail, BUSINESS, ok, type Client } from '../../support/api.ts';
import { SMALL_JPEG } from '../../support/furnish.ts';
import { openSession } from '../../support/openSession.ts';
import type { FreshRecords } from './business.ts';
import { OPERATION_ROWS } from './operationRows.ts';
import {
  anyone,
  members,
  OFFICE,
  ON_THE_JOB,
  ownBusiness,
  OWNER,
} from './statuses.ts';

export interface Example {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  headers?: Record<string, string>;
  body?: unknown;
  /** A multipart body. */
  form?: Record<string, unknown>;
}

type Row = [
  statuses: number[],
  example?: (r: FreshRecords) => Example | Promise<Example>,
];

export function send(
  caller: Client,
  route: string,
  { params = {}, query = {}, headers, body, form }: Example = {},
) {
  const [method, pattern] = route.split(' ');
  const text = value =>
    typeof value === 'string'
      ? value.toWellFormed()
      : (JSON.stringify(value) ?? '');
  const path = pattern.replace(/:(\w+)|\*/g, (_, name = 'file') =>
    encodeURIComponent(text(params[name])),
  );
  const search = new URLSearchParams(
    Object.entries(query).flatMap(([name, value]) =>
      [value].flat().map(one => [name, text(one)]),
    ),
  );
  const parts = new FormData();
  for (const [name, value] of Object.entries(form ?? {}))
    parts.append(name, value instanceof Blob ? value : text(value));
  return caller.request(
    method,
    `${path}?${search}`,
    form ? parts : body,
    headers,
  );
}

const asOperation = (type: RoutedType): Row => [
  OPERATION_ROWS[type][0],
  async r => {
    const { [OPERATION_ROUTES[type].subject]: id, ...body }: any =
      await OPERATION_ROWS[type][1](r);
    return { params: { id }, body };
  },
];

async function emailedCode({ server }: FreshRecords) {
  const email = anEmail();
  ok(await server.post('/auth/email/request', { email }));
  return { body: { email, code: await server.mail.code(email) } };
}

const endOfLink = async ({ owner }: FreshRecords, path: string) =>
  String(Object.values(ok(await owner.post(path))))
    .split('/')
    .at(-1);

/** Who may call each route, and a request with which it succeeds. */
export const ROUTE_ROWS: Record<string, Row> = {
  'GET /': [anyone(302)],
  'GET /app': [anyone(302)],
  'GET /app/*': [anyone(404), () => ({ params: { file: 'missing.js' } })],
  'GET /health': [anyone()],
  'GET /openapi.json': [anyone()],
  'GET /pdf-fonts/:name': [anyone(), () => ({ params: { name: 'thai' } })],
  'GET /server/status': [ownBusiness(OFFICE)],

  'POST /auth/email/request': [
    anyone(),
    () => ({ body: { email: anEmail() } }),
  ],
  'POST /auth/email/verify': [anyone(), emailedCode],
  'POST /auth/refresh': [
    anyone(),
    async r => ({
      body: {
        refreshToken: (await openSession(r.server, anEmail())).refreshToken,
      },
    }),
  ],
  'POST /auth/invitations/accept': [
    members(404),
    r => ({ body: { businessId: r.owner.businessId, memberId: r.invited } }),
  ],
  'POST /auth/sign-out': [members()],
  'GET /auth/devices': [members()],
  'DELETE /auth/devices/:id': [
    members(404).with(0, 200),
    async r => ({
      params: { id: (await openSession(r.server, r.owner.email)).sessionId },
    }),
  ],
  'POST /businesses': [members(422), () => ({ body: BUSINESS })],

  'GET /sync': [members()],
  'POST /outbox': [
    members(),
    () => ({
      body: {
        ops: [
          {
            id: newId(),
            type: 'job.delete',
            args: { id: newId() },
            at: '2027-01-01T00:00:00Z',
            deviceId: newId(),
            seq: 1,
            after: newId(),
          },
        ],
      },
    }),
  ],
  'POST /jobs/:id/stage': asOperation('job.setStage'),
  'POST /jobs/:id/assignments': asOperation('job.assign'),
  'POST /quotes/:id/send': asOperation('quote.send'),
  'POST /quotes/:id/accept': asOperation('quote.accept'),
  'POST /invoices/:id/send': asOperation('invoice.send'),
  'POST /invoices/:id/payments': asOperation('payment.record'),
  'POST /photos': [
    ON_THE_JOB,
    r => ({
      form: {
        id: newId(),
        jobId: r.confirmed.id,
        noteId: r.note,
        at: '2027-01-01T00:00:00Z',
        file: new Blob([SMALL_JPEG]),
      },
    }),
  ],
  'GET /photos/:id': [
    ON_THE_JOB,
    async r => ({ params: { id: await r.photo() } }),
  ],
  'POST /imports/customers': [
    ownBusiness(OFFICE),
    () => ({
      body: `Name,Email\nAda,${anEmail()}`,
      headers: { 'content-type': 'application/octet-stream' },
    }),
  ],

  'GET /intake': [
    anyone(),
    async r => ({ query: { key: await r.intakeKey() } }),
  ],
  'OPTIONS /intake': [anyone(204)],
  'POST /intake': [
    anyone(),
    async r => ({
      query: { key: await r.intakeKey() },
      body: {
        name: 'Ada',
        email: anEmail(),
        phone: '',
        message: 'Two rooms',
        from: 'Manly',
        date: '',
      },
    }),
  ],
  'POST /intake/key': [ownBusiness(OWNER)],

  'GET /view/:kind/:secret': [anyone(), r => ({ params: r.link })],
  'GET /view/:kind/:secret/pdf': [anyone(), r => ({ params: r.link })],
  'POST /view/:kind/:secret': [
    anyone(303),
    r => ({
      params: r.link,
      body: { answer: 'accept', revision: 1, name: 'Noor' },
    }),
  ],

  'GET /calendar-feed': [members()],
  'POST /calendar-feed': [members()],
  'DELETE /calendar-feed': [members()],
  'GET /calendar-feed/:file': [
    anyone(),
    async r => ({ params: { file: await endOfLink(r, '/calendar-feed') } }),
  ],

  'GET /backups': [ownBusiness(OWNER)],
  'POST /download': [ownBusiness(OWNER)],
  'GET /download/:ticket': [
    anyone(),
    async r => ({ params: { ticket: await endOfLink(r, '/download') } }),
  ],
};
