import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { brotliCompressSync } from 'node:zlib';
import { PROTOCOL_HEADER, PROTOCOL_VERSION } from '@vanbook/core/protocol/sync';
import { createTransport } from 'nodemailer';
import { QueryFailedError } from 'typeorm';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { Sessions } from '../../server/src/auth/Sessions.ts';
import { smtpOptions } from '../../server/src/mail/Mailer.ts';
import { ok, type Client } from '../support/api.ts';
import { addCustomer } from '../support/apiBuilders.ts';
import { startTestServer, type TestServer } from '../support/server.ts';

// A hidden folder, as under a version manager's ~/.nvm.
const folder = mkdtempSync(join(tmpdir(), '.vanbook-web-'));
const PAGE = '<!doctype html><title>Vanbook</title>';
let server: TestServer;
let owner: Client;

beforeAll(async () => {
  const webDir = join(folder, 'web');
  mkdirSync(join(webDir, 'assets'), { recursive: true });
  writeFileSync(join(folder, 'private.txt'), 'not for the web');
  writeFileSync(join(webDir, 'index.html'), PAGE);
  writeFileSync(join(webDir, 'assets/main-1a2b.js'), 'start()');
  writeFileSync(
    join(webDir, 'assets/main-1a2b.js.br'),
    brotliCompressSync('start()'),
  );
  server = await startTestServer({
    webDir,
    env: { VANBOOK_PUBLIC_URL: 'https://Jobs.example.com/' },
  });
  owner = await server.signUp();
});
afterAll(async () => {
  await server.stop();
  rmSync(folder, { recursive: true });
});

describe('the app', () => {
  test('is where / leads, and is at every screen’s address', async () => {
    for (const path of ['/', '/app'])
      expect((await server.get(path)).headers.get('location')).toBe('/app/');
    for (const path of ['/app/', '/app/jobs/123?tab=notes']) {
      const page = await server.get(path);
      expect(ok(page)).toBe(PAGE);
      expect(page.headers.get('cache-control')).toContain('max-age=0');
    }
  });

  test('has precompressed assets that are kept for good', async () => {
    const { body, headers } = await server.get('/app/assets/main-1a2b.js', {
      'accept-encoding': 'br, gzip',
    });
    expect(body).toBe('start()');
    expect(Object.fromEntries(headers)).toMatchObject({
      'content-encoding': 'br',
      'content-type': expect.stringContaining('javascript'),
      'cache-control': expect.stringContaining('immutable'),
    });
  });

  test('serves no other files', async () => {
    const missing = await server.get('/app/assets/gone.js');
    expect([missing.status, missing.headers.get('cache-control')]).toEqual([
      404,
      'no-store',
    ]);
    for (const path of [
      '/app/..%2Fprivate.txt',
      '/app/assets/..%252F..%252Fprivate.txt',
      '/app/a%00.js',
      '/app/%25.js',
    ]) {
      expect([400, 404]).toContain((await server.get(path)).status);
    }
  });
});

test.each(['/app/', '/health', '/sync', '/nowhere'])(
  '%s has the security headers',
  async path => {
    const { headers } = await server.get(path, {
      origin: 'https://elsewhere.example',
    });
    expect(headers.get('content-security-policy')!.split(';')).toEqual(
      expect.arrayContaining([
        "default-src 'none'",
        "script-src 'self' 'wasm-unsafe-eval'",
        "frame-ancestors 'none'",
      ]),
    );
    expect(Object.fromEntries(headers)).toMatchObject({
      'x-content-type-options': 'nosniff',
      'referrer-policy': 'no-referrer',
    });
    expect(headers.has('access-control-allow-origin')).toBe(false);
  },
);

test('large answers are compressed, and none may be cached', async () => {
  await addCustomer(owner, { notes: 'Piano. '.repeat(1000) });
  const { headers } = await owner.get('/sync?since=0');
  expect([
    headers.get('content-encoding'),
    headers.get('cache-control'),
  ]).toEqual(['gzip', 'no-store']);
  expect((await server.get('/health')).headers.has('content-encoding')).toBe(
    false,
  );
});

test('answers carry the server’s time', async () => {
  server.clock.advance({ days: 3 });
  const { headers } = await server.get('/health');
  expect(Date.parse(headers.get('date')!)).toBeGreaterThan(
    Date.now() + 2 * 86_400_000,
  );
});

test('an app on another protocol is told which side to update', async () => {
  const speaking = (version: number) =>
    owner.get('/sync?since=0', { [PROTOCOL_HEADER]: String(version) });
  expect((await speaking(PROTOCOL_VERSION)).status).toBe(200);
  expect(await speaking(PROTOCOL_VERSION - 1)).toMatchObject({
    status: 426,
    body: { message: expect.stringContaining('Update the app') },
  });
  expect(await speaking(PROTOCOL_VERSION + 1)).toMatchObject({
    status: 426,
    body: { message: expect.stringContaining('newer than the server') },
  });
});

describe('errors', () => {
  const JSON_TYPE = 'application/json';
  test.each([
    ['broken JSON', '/outbox', '{"ops":', JSON_TYPE, 400, 'malformed'],
    ['an empty body', '/outbox', '', JSON_TYPE, 400, 'invalid'],
    [
      'a poisoned prototype',
      '/outbox',
      '{"__proto__":{"ops":[]}}',
      JSON_TYPE,
      400,
      'malformed',
    ],
    [
      'a body of the wrong shape',
      '/auth/email/request',
      '[]',
      JSON_TYPE,
      400,
      'invalid',
    ],
    ['a broken address', '/%zz', '{}', JSON_TYPE, 400, 'malformed'],
    ['an unknown address', '/nowhere', '{}', JSON_TYPE, 404, 'not_found'],
    [
      'a large sign-in',
      '/auth/email/request',
      ' '.repeat(20_000),
      JSON_TYPE,
      413,
      'too_big',
    ],
    [
      'a body over 16 MiB',
      '/outbox',
      ' '.repeat(17 * 2 ** 20),
      JSON_TYPE,
      413,
      'too_big',
    ],
    ['XML', '/outbox', '<ops/>', 'application/xml', 415, 'unsupported_type'],
  ])(
    '%s gets a code and a message',
    async (_what, path, body, type, status, code) => {
      const answer = await owner.post(path, body, { 'content-type': type });
      expect(answer).toMatchObject({
        status,
        body: { code, message: expect.any(String) },
      });
    },
  );

  test.each([
    ['/outbox', 401],
    ['/imports/customers', 401],
    ['/businesses', 413],
    ['/intake', 413],
  ])(
    'a stranger’s large body at %s is refused before it is sent',
    async (path, status) => {
      const call = request(server.url + path, {
        method: 'POST',
        headers: { 'content-type': JSON_TYPE, 'content-length': 2 ** 20 },
      });
      call.flushHeaders();
      const [answer] = await once(call, 'response');
      expect(answer.statusCode).toBe(status);
      expect(await json(answer)).toHaveProperty('code');
      call.destroy();
    },
  );

  test('a member’s large batch is taken, also once their token has been refreshed', async () => {
    server.clock.advance({ hours: 2 });
    const results = await owner.ops(
      Array.from({ length: 50 }, () => ({
        type: 'customer.create',
        args: { id: randomUUID(), name: 'Ada', notes: 'x'.repeat(20_000) },
      })),
    );
    expect(results.map(({ status }) => status)).toEqual(Array(50).fill(200));
  });

  test('a route that needs no body takes an empty one', async () => {
    const device = await server.signIn();
    expect(
      (await device.post('/auth/sign-out', '', { 'content-type': JSON_TYPE }))
        .status,
    ).toBe(200);
  });

  test('another site’s form cannot sign a browser in', async () => {
    const form = new URLSearchParams({
      email: owner.email,
      code: '123456',
      cookie: 'true',
    });
    expect((await server.post('/auth/email/verify', form)).status).toBe(400);
  });

  test.each([
    ['23505', 500, 'server_error'],
    ['SQLITE_FULL', 507, 'disk_full'],
    ['53100', 507, 'disk_full'],
  ])(
    'database error %s answers %i, and its details reach neither the caller nor the log',
    async (driverCode, status, code) => {
      const cause = Object.assign(
        new Error('Key (name)=(Zoë\n    at Banksia St) is wrong'),
        { code: driverCode },
      );
      vi.spyOn(server.app.get(Sessions), 'devicesOf').mockRejectedValueOnce(
        new QueryFailedError('INSERT', ['Zoë'], cause),
      );
      const answer = await owner.get('/auth/devices?for=Banksia');
      expect(answer).toMatchObject({ status, body: { code } });
      expect(server.logs.join()).toContain(
        `GET /auth/devices failed: QueryFailedError (${driverCode})`,
      );
      expect(server.logs.join() + answer.bytes).not.toMatch(
        /Zoë|Banksia|INSERT/,
      );
      expect(server.logs.join()).not.toContain(owner.sessionToken);
    },
  );
});

test('the status tells staff what is set up, and only owners about the key', async () => {
  const status = {
    mailSetUp: true,
    smsSetUp: false,
    publicUrl: 'https://jobs.example.com',
    intakeAddress: null,
    mailboxProblem: null,
  };
  expect(ok(await owner.get('/server/status'))).toMatchObject({
    ...status,
    keySaved: false,
  });
  expect(
    ok(await (await owner.invite('office')).get('/server/status')),
  ).toEqual(status);
  expect(
    (await (await owner.invite('crew')).get('/server/status')).status,
  ).toBe(403);
});

test('mail for a server that is not on loopback is never sent without TLS', async () => {
  const transport = createTransport({
    ...smtpOptions('smtp://mail.example.com:587'),
    url: server.mail.url,
  });
  await expect(
    transport.sendMail({
      from: 'a@example.com',
      to: 'b@example.com',
      text: 'Hello',
    }),
  ).rejects.toMatchObject({ code: 'ETLS' });
  expect(server.mail.to('b@example.com')).toEqual([]);
});
