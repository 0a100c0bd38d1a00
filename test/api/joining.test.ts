import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { anEmail, BUSINESS, ok, type Client } from '../support/api.ts';
import { startTestServer, type TestServer } from '../support/server.ts';

let server: TestServer;
let kestrel: Client;
let heron: Client;
beforeAll(async () => {
  server = await startTestServer();
  [kestrel, heron] = await Promise.all([
    server.signUp(),
    server.signUp({ name: 'Heron Cleaning' }),
  ]);
});
afterAll(() => server.stop());

async function invite(owner: Client, email: string) {
  const memberId = await owner.create('member.invite', {
    name: 'Ari',
    email,
    role: 'office',
  });
  return { businessId: owner.businessId, memberId };
}

describe('creating a business', () => {
  test('makes the same token, and the person’s other devices, its owner', async () => {
    const person = await server.signIn();
    const other = await server.signIn(person.email);
    expect(await person.get('/sync?since=0')).toMatchObject({
      status: 403,
      body: { code: 'no_business' },
    });
    const { businessId, memberId } = ok(
      await person.post('/businesses', BUSINESS),
    );
    for (const device of [person, other]) {
      expect(await device.sync()).toMatchObject({
        businesses: [
          {
            id: businessId,
            name: BUSINESS.name,
            intakeKey: expect.stringMatching(/^\w{20,}$/),
          },
        ],
        members: [
          {
            id: memberId,
            role: 'owner',
            email: person.email,
            authUserId: person.authUserId,
          },
        ],
      });
    }
  });

  test.each([
    ['timezone', 'Mars/Olympus'],
    ['currency', 'Dollars'],
    ['taxRatePct', '101'],
    ['name', ' '],
  ])('names a bad %s', async (field, value) => {
    const person = await server.signIn();
    expect(
      await person.post('/businesses', { ...BUSINESS, [field]: value }),
    ).toMatchObject({ status: 400, body: { field } });
  });

  test('happens once when asked for several times at once', async () => {
    const person = await server.signIn();
    const answers = await Promise.all(
      [1, 2, 3, 4].map(() => person.post('/businesses', BUSINESS)),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([
      200, 422, 422, 422,
    ]);
  });
});

describe('an invitation', () => {
  test('is taken up by signing in', async () => {
    const email = anEmail();
    const membership = await invite(kestrel, email);
    const person = await server.signIn(email);
    expect(person).toMatchObject(membership);
    expect(await kestrel.row('members', person.memberId)).toMatchObject({
      role: 'office',
      authUserId: person.authUserId,
    });
  });

  test('that comes after signing in is taken up by a refresh', async () => {
    const { email, refreshToken } = await server.signIn();
    const membership = await invite(kestrel, email);
    expect(
      ok(await server.post('/auth/refresh', { refreshToken })),
    ).toMatchObject(membership);
  });

  test('lapses after 14 days, and can be sent again', async () => {
    const email = anEmail();
    const membership = await invite(kestrel, email);
    server.clock.advance({ days: 14 });
    const late = await server.signIn(email);
    expect(late.memberId).toBeNull();
    expect(
      (await late.post('/auth/invitations/accept', membership)).status,
    ).toBe(404);
    await kestrel.must('member.inviteAgain', { id: membership.memberId });
    expect(await server.signIn(email)).toMatchObject(membership);
  });

  test('can be withdrawn', async () => {
    const email = anEmail();
    await kestrel.must('member.update', {
      id: (await invite(kestrel, email)).memberId,
      active: false,
    });
    expect((await server.signIn(email)).memberId).toBeNull();
  });

  test('is for its own address only', async () => {
    const stranger = await server.signIn();
    const { businessId, memberId } = kestrel;
    for (const membership of [
      await invite(kestrel, anEmail()),
      { businessId, memberId },
      { businessId: randomUUID(), memberId },
    ]) {
      expect(
        (await stranger.post('/auth/invitations/accept', membership)).status,
      ).toBe(404);
    }
  });
});

describe('a person is active in one business at a time', () => {
  test('someone with two invitations chooses one', async () => {
    const email = anEmail();
    const offers = [await invite(kestrel, email), await invite(heron, email)];
    const person = await server.signIn(email);
    expect(person).toMatchObject({
      memberId: null,
      invitations: [
        { businessName: 'Heron Cleaning', role: 'office' },
        { businessName: BUSINESS.name },
      ],
    });

    const answers = await Promise.all(
      offers.map(offer => person.post('/auth/invitations/accept', offer)),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 422]);
    const chosen = answers.find(({ status }) => status === 200)!.body;
    expect(ok(await person.post('/auth/invitations/accept', chosen))).toEqual(
      chosen,
    );
    expect((await person.sync()).businesses).toMatchObject([
      { id: chosen.businessId },
    ]);
  });

  test('someone who has moved on cannot be reactivated, and their old phone does not follow them', async () => {
    const before = await kestrel.invite('crew');
    await kestrel.must('member.update', { id: before.memberId, active: false });
    const after = await heron.invite('crew', { email: before.email });
    expect(after.businessId).toBe(heron.businessId);
    expect((await before.get('/sync?since=0')).body.code).toBe('deactivated');

    const reactivate = () =>
      kestrel.op('member.update', { id: before.memberId, active: true });
    expect(await reactivate()).toMatchObject({
      status: 422,
      code: 'active_elsewhere',
    });
    await heron.must('member.update', { id: after.memberId, active: false });
    expect((await reactivate()).status).toBe(200);
  });

  test('someone who signed in while deactivated is let in by reactivation', async () => {
    const { email, memberId } = await kestrel.invite('crew');
    await kestrel.must('member.update', { id: memberId, active: false });
    const { refreshToken } = await server.signIn(email);
    await kestrel.must('member.update', { id: memberId, active: true });
    expect(
      ok(await server.post('/auth/refresh', { refreshToken })).memberId,
    ).toBe(memberId);
  });
});

describe('who may create a business', () => {
  const FROM_AFAR: Record<string, string>[] = [
    { 'x-forwarded-for': '127.0.0.1' },
    { 'x-forwarded-proto': 'https' },
    { 'x-real-ip': '203.0.113.7' },
    { forwarded: 'for=203.0.113.7' },
    { origin: 'https://elsewhere.example' },
    { origin: 'http://localhost:1' },
    { origin: 'null' },
  ];
  const closed = { status: 403, body: { code: 'signup_closed' } };

  test('those on the list, whatever the case; others can still be invited', async () => {
    await server.restart({
      VANBOOK_SIGNUP: 'First@Example.com, second@example.com',
    });
    expect(
      await (await server.signIn()).post('/businesses', BUSINESS),
    ).toMatchObject(closed);
    const owner = await server.signUp({ email: 'first@example.com' });
    expect((await owner.invite('crew')).businessId).toBe(owner.businessId);
  });

  test('nobody, once there is a public address and no list', async () => {
    await server.restart({
      VANBOOK_SIGNUP: undefined,
      VANBOOK_PUBLIC_URL: 'https://jobs.example.com',
    });
    expect(
      await (await server.signIn()).post('/businesses', BUSINESS),
    ).toMatchObject(closed);
  });

  test('only a local caller, with neither', async () => {
    await server.restart({
      VANBOOK_SIGNUP: undefined,
      VANBOOK_PUBLIC_URL: undefined,
    });
    const person = await server.signIn();
    for (const headers of FROM_AFAR)
      expect(await person.post('/businesses', BUSINESS, headers)).toMatchObject(
        closed,
      );
    expect(
      (await person.post('/businesses', BUSINESS, { origin: server.url }))
        .status,
    ).toBe(200);
  });

  test('with no mail set up, only a local caller’s code is printed', async () => {
    await server.restart({
      SMTP_URL: undefined,
      VANBOOK_PUBLIC_URL: undefined,
    });
    const email = 'local@example.com';
    for (const headers of [...FROM_AFAR, { host: 'rebound.example' }]) {
      // fetch does not let its caller choose the Host header.
      const asked = request(`${server.url}/auth/email/request`, {
        method: 'POST',
        headers: { 'content-type': 'application/json', ...headers },
      });
      const [answer] = await once(
        asked.end(JSON.stringify({ email })),
        'response',
      );
      expect(answer.resume().statusCode).toBe(503);
    }
    expect(server.logs.join()).not.toContain(email);

    expect(ok(await server.post('/auth/email/request', { email }))).toEqual({
      delivery: 'terminal',
    });
    const code = server.logs.find(line => line.includes(email))!.slice(-6);
    expect(
      (await server.post('/auth/email/verify', { email, code })).status,
    ).toBe(200);
  });
});
