import { once } from 'node:events';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { WebSocket } from 'ws';
import { CallCounter } from '../../server/src/auth/CallCounter.ts';
import { Database } from '../../server/src/database/Database.ts';
import { ok, type Client } from '../support/api.ts';
import { startTestServer, type TestServer } from '../support/server.ts';

let server: TestServer;
let owner: Client;
beforeAll(async () => {
  server = await startTestServer({
    env: { VANBOOK_PUBLIC_URL: 'https://jobs.example.com' },
  });
  owner = await server.signUp();
});
afterAll(() => server.stop());

const call = ({ sessionToken }: { sessionToken: string }) =>
  server.get('/sync?since=0', { authorization: `Bearer ${sessionToken}` });
const refresh = ({ refreshToken }: { refreshToken: string }) =>
  server.post('/auth/refresh', { refreshToken });
const out = (code: string) => ({ status: 401, body: { code } });

async function listen({ sessionToken }: Client) {
  const socket = new WebSocket(`${server.url}/events`);
  await once(socket, 'open');
  socket.send(JSON.stringify({ token: sessionToken }));
  await once(socket, 'message');
  return socket;
}

describe('tokens', () => {
  test('are refused when missing, altered or of the wrong kind', async () => {
    const { sessionToken, refreshToken } = await server.signIn(owner.email);
    for (const token of [
      '',
      'nonsense',
      refreshToken,
      sessionToken.slice(0, 37) + 'A'.repeat(43),
    ]) {
      expect(await call({ sessionToken: token })).toMatchObject(
        out('unauthorized'),
      );
    }
    expect(await refresh({ refreshToken: sessionToken })).toMatchObject(
      out('unauthorized'),
    );
  });

  test('outlast a restart, lapse after an hour and are refreshed', async () => {
    const device = await server.signIn(owner.email);
    await server.restart();
    expect((await call(device)).status).toBe(200);
    server.clock.advance({ hours: 1 });
    expect(await call(device)).toMatchObject(out('unauthorized'));
    const next = ok(await refresh(device));
    expect(next).toMatchObject({
      memberId: owner.memberId,
      businessId: owner.businessId,
    });
    expect((await call(next)).status).toBe(200);
  });

  test('rotate: an old refresh token ends when the next is used', async () => {
    const first = await server.signIn(owner.email);
    const second = ok(await refresh(first));
    const third = ok(await refresh(second));
    expect(
      new Set([first, second, third].map(pair => pair.refreshToken)).size,
    ).toBe(3);
    expect(await refresh(first)).toMatchObject(out('unauthorized'));
    expect((await call(third)).status).toBe(200);
  });

  test.each([{ seconds: 90 }, { days: 3 }])(
    'survive a refresh whose answer was lost, retried after %o',
    async wait => {
      const device = await server.signIn(owner.email);
      await refresh(device);
      server.clock.advance(wait);
      const retried = ok(await refresh(device));
      expect((await call(retried)).status).toBe(200);
      expect((await refresh(retried)).status).toBe(200);
    },
  );

  test('all work when five refreshes race', async () => {
    const device = await server.signIn(owner.email);
    const answers = await Promise.all(
      [1, 2, 3, 4, 5].map(() => refresh(device)),
    );
    for (const answer of answers)
      expect((await call(ok(answer))).status).toBe(200);
  });

  test('reach a browser as a cookie that scripts cannot read', async () => {
    const { email } = owner;
    await server.post('/auth/email/request', { email });
    const verified = await server.post('/auth/email/verify', {
      email,
      code: await server.mail.code(email),
      cookie: true,
    });
    const [cookie, ...attributes] = verified.headers
      .get('set-cookie')!
      .split('; ');
    expect(attributes).toEqual(
      expect.arrayContaining([
        'HttpOnly',
        'Secure',
        'SameSite=Strict',
        'Path=/auth',
      ]),
    );

    const refreshed = await server.post(
      '/auth/refresh',
      {},
      { cookie: cookie! },
    );
    expect(refreshed.headers.get('set-cookie')).not.toContain(cookie);
    for (const answer of [verified, refreshed])
      expect(ok(answer)).not.toHaveProperty('refreshToken');

    const left = await server.post(
      '/auth/sign-out',
      {},
      { authorization: `Bearer ${refreshed.body.sessionToken}` },
    );
    expect(left.headers.get('set-cookie')).toMatch(/^vanbook_refresh=;/);
  });

  test('end after 180 days unused', async () => {
    const idle = await server.signIn(owner.email);
    for (const days of [100, 81]) {
      server.clock.advance({ days });
      ok(await owner.get('/auth/devices'));
    }
    expect(await refresh(idle)).toMatchObject(out('unauthorized'));
  });
});

describe('devices', () => {
  test('are listed, and one signs another out, socket and all', async () => {
    const desk = await owner.invite('office');
    const phone = await server.signIn(desk.email, 'Pixel 9');
    const socket = await listen(phone);
    const { devices } = ok(await desk.get('/auth/devices'));
    expect(devices).toMatchObject([
      { name: 'Pixel 9', current: false },
      { current: true },
    ]);

    const path = `/auth/devices/${devices[0].id}`;
    expect((await owner.request('DELETE', path)).status).toBe(404);
    ok(await desk.request('DELETE', path));
    await expect.poll(() => socket.readyState).toBe(WebSocket.CLOSED);
    server.clock.advance({ days: 2 });
    expect([await call(phone), await refresh(phone)]).toMatchObject([
      out('signed_out'),
      out('signed_out'),
    ]);
    expect(ok(await desk.get('/auth/devices')).devices).toHaveLength(1);
  });

  test('of a deactivated member are out at once, and stay out after reactivation', async () => {
    const crew = await owner.invite('crew');
    const socket = await listen(crew);
    await owner.must('member.update', { id: crew.memberId, active: false });
    expect([await call(crew), await refresh(crew)]).toMatchObject([
      out('deactivated'),
      out('deactivated'),
    ]);
    await expect.poll(() => socket.readyState).toBe(WebSocket.CLOSED);

    await owner.must('member.update', { id: crew.memberId, active: true });
    expect(await call(crew)).toMatchObject(out('deactivated'));
    expect((await server.signIn(crew.email)).memberId).toBe(crew.memberId);
  });
});

describe('signed-in calls', () => {
  test('pass in a burst of 1,000 without writing anything', async () => {
    const { version, epoch } = await owner.sync();
    const stored = () =>
      Promise.all(
        ['sessions', 'rateCounts'].map(table =>
          server.app
            .get(Database)
            .query(`SELECT * FROM "${table}" ORDER BY "id"`),
        ),
      );
    const before = await stored();
    const path = `/sync?${new URLSearchParams({ since: version, epoch })}`;
    for (let round = 0; round < 50; round++) {
      (
        await Promise.all(Array.from({ length: 20 }, () => owner.get(path)))
      ).forEach(ok);
    }
    expect(await stored()).toEqual(before);
  });

  test('stop at 30,000 a minute for one device', () => {
    let now = '2027-03-01T00:00:10.000Z';
    const calls = new CallCounter({ now: () => now });
    for (let count = 0; count < 30_000; count++) calls.count('runaway');
    expect(() => calls.count('runaway')).toThrow(
      'Too many requests. Try again in a minute.',
    );
    expect(() => calls.count('another')).not.toThrow();
    now = '2027-03-01T00:01:00.000Z';
    expect(() => calls.count('runaway')).not.toThrow();
  });
});
