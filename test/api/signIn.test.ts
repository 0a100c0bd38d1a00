import {
  afterAll,
  beforeAll,
  beforeEach,
  describe,
  expect,
  test,
} from 'vitest';
import { SignInCodes } from '../../server/src/auth/SignInCodes.ts';
import { Sweeper } from '../../server/src/auth/Sweeper.ts';
import { Database } from '../../server/src/database/Database.ts';
import { anEmail, ok } from '../support/api.ts';
import { startTestServer, type TestServer } from '../support/server.ts';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
beforeEach(() => server.clock.advance({ days: 2 }));
afterAll(() => server.stop());

const ask = (email: string, headers = {}) =>
  server.post('/auth/email/request', { email }, headers);
const verify = (email: string, code: string) =>
  server.post('/auth/email/verify', { email, code });
const codeFor = async (email: string) =>
  ok(await ask(email)) && server.mail.code(email);
const otherThan = (code: string) => (code === '000000' ? '000001' : '000000');
const times = <T>(count: number, call: (index: number) => Promise<T>) =>
  Promise.all(Array.from({ length: count }, (_, index) => call(index)));
const rowsOf = (table: string) =>
  server.app.get(Database).query(`SELECT * FROM "${table}"`);

describe('a code', () => {
  test('is asked for in the same way by known and unknown addresses', async () => {
    const owner = await server.signUp();
    const [known, unknown] = [await ask(owner.email), await ask(anEmail())];
    expect([known.status, known.body]).toEqual([200, { delivery: 'email' }]);
    expect([unknown.status, unknown.body]).toEqual([known.status, known.body]);
  });

  test('is in the subject and the text, and works as people type it', async () => {
    ok(await ask('  Dana@Example.COM '));
    const { subject, text } = await server.mail.next('dana@example.com');
    const code = /\d{6}/.exec(subject!)![0];
    expect(text).toContain(code);
    expect(
      ok(
        await verify(
          'DANA@example.com',
          ` ${code.slice(0, 3)} ${code.slice(3)} `,
        ),
      ),
    ).toMatchObject({ memberId: null, invitations: [] });
  });

  test('works once, even when tried several times at once', async () => {
    const email = anEmail();
    const code = await codeFor(email);
    const answers = await times(4, () => verify(email, code));
    expect(answers.map(({ status }) => status).sort()).toEqual([
      200, 401, 401, 401,
    ]);
  });

  test('works only for its own address', async () => {
    const code = await codeFor(anEmail());
    expect((await verify(anEmail(), code)).status).toBe(401);
  });

  test.each([
    [9, 200],
    [10, 401],
  ])('after %i minutes answers %i', async (minutes, status) => {
    const email = anEmail();
    const code = await codeFor(email);
    server.clock.advance({ minutes });
    expect((await verify(email, code)).status).toBe(status);
  });

  test('works on the fifth try', async () => {
    const email = anEmail();
    const code = await codeFor(email);
    await times(4, () => verify(email, otherThan(code)));
    expect((await verify(email, code)).status).toBe(200);
  });

  test('is compared with only five guesses, however many come at once', async () => {
    const email = anEmail();
    const code = await codeFor(email);
    const answers = await times(20, () => verify(email, otherThan(code)));
    expect(
      answers.filter(({ body }) => body.code === 'wrong_code'),
    ).toHaveLength(5);
    expect((await verify(email, code)).body).toMatchObject({
      code: 'code_expired',
      field: 'code',
    });
    expect((await verify(email, await codeFor(email))).status).toBe(200);
  });

  test('is stored hashed, like tokens, and is swept away once it has lapsed', async () => {
    const { sessionToken, refreshToken } = await server.signIn();
    const code = await codeFor(anEmail());
    const stored = JSON.stringify(
      await Promise.all(['signInCodes', 'sessions', 'rateCounts'].map(rowsOf)),
    );
    expect(stored).toContain('codeHash');
    for (const secret of [
      `"${code}"`,
      sessionToken.slice(-43),
      refreshToken.slice(-43),
      '127.0.0.1',
    ]) {
      expect(stored).not.toContain(secret);
    }
    server.clock.advance({ days: 1 });
    await server.app.get(Sweeper).sweep();
    expect([await rowsOf('signInCodes'), await rowsOf('rateCounts')]).toEqual([
      [],
      [],
    ]);
  });

  test('from the operator still works after an email has failed', async () => {
    const email = anEmail();
    const code = await server.app.get(SignInCodes).issueForOperator(email);
    server.mail.reject = () => 550;
    const answer = await ask(email);
    server.mail.reject = undefined;
    expect(answer).toMatchObject({
      status: 503,
      body: { code: 'cannot_mail' },
    });
    expect(server.logs.join()).toContain('Emailing a sign-in code failed');
    expect(server.logs.join()).not.toContain(email);
    expect((await verify(email, code)).status).toBe(200);
  });
});

describe('limits', () => {
  const from = (address: string) => ({ 'x-forwarded-for': address });

  test('never stop an office whose sign-ins succeed', async () => {
    for (let round = 0; round < 3; round++)
      expect(await times(25, () => server.signIn())).toHaveLength(25);
  });

  test('give one address 20 codes an hour, whoever asks, and outlast a restart', async () => {
    const email = anEmail();
    (await times(20, index => ask(email, from(`198.51.100.${index}`)))).forEach(
      ok,
    );
    await server.restart();
    const answer = await ask(email);
    expect(answer).toMatchObject({
      status: 429,
      body: {
        code: 'too_fast',
        message: expect.stringMatching(/Try again in \d+ minutes/),
      },
    });
    expect(Number(answer.headers.get('retry-after'))).toBeGreaterThan(3000);
    expect(server.mail.to(email)).toHaveLength(20);
    server.clock.advance({ hours: 1 });
    expect((await ask(email)).status).toBe(200);
  });

  test('stop a day’s guessing at 30, until the operator makes a code', async () => {
    const email = anEmail();
    for (let round = 0; round < 6; round++) {
      const code = await codeFor(email);
      await times(5, () => verify(email, otherThan(code)));
    }
    expect((await verify(email, await codeFor(email))).status).toBe(429);
    expect(
      (
        await verify(
          email,
          await server.app.get(SignInCodes).issueForOperator(email),
        )
      ).status,
    ).toBe(200);
  });

  test.each([
    [
      'a caller who forges the start of X-Forwarded-For',
      (index: number) => `192.0.2.${index}, 203.0.113.7`,
    ],
    [
      'a proxy that adds the caller’s port',
      (index: number) => `203.0.113.7:${40_000 + index}`,
    ],
    ['one IPv6 subscriber', (index: number) => `2001:db8:1:2::${index}`],
  ])(
    'see through %s, and spare others behind the same proxy',
    async (_who, address) => {
      (await times(60, index => ask(anEmail(), from(address(index))))).forEach(
        ok,
      );
      expect((await ask(anEmail(), from(address(60)))).status).toBe(429);
      expect((await ask(anEmail(), from('203.0.113.8:1234'))).status).toBe(200);
    },
  );

  test('ignore X-Forwarded-For from anyone but a trusted proxy', async () => {
    await server.restart({ VANBOOK_TRUSTED_PROXIES: 'none' });
    const answers = await times(61, index =>
      ask(anEmail(), from(`203.0.113.${index}`)),
    );
    expect(answers.filter(({ status }) => status === 429)).toHaveLength(1);
  });

  test.runIf(process.env.TEST_POSTGRES_URL)(
    'hold across instances',
    async ({ onTestFinished }) => {
      const second = await startTestServer({
        env: { ...server.env, PORT: '0' },
        clock: server.clock,
      });
      onTestFinished(() => second.stop());
      const email = anEmail();
      const answers = await times(30, index =>
        (index % 2 ? server : second).post('/auth/email/request', { email }),
      );
      expect(answers.filter(({ status }) => status === 200)).toHaveLength(20);
    },
  );
});
