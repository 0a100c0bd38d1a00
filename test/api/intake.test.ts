import { randomUUID } from 'node:crypto';
import {
  afterAll,
  beforeAll,
  beforeEach,
  describe,
  expect,
  test,
} from 'vitest';
import { ok, type Client } from '../support/api.ts';
import { addCustomer, addJob } from '../support/apiBuilders.ts';
import { messagesOf, rawEmail } from '../support/messages.ts';
import { startTestServer, type TestServer } from '../support/server.ts';

const BROWSER = { accept: 'text/html,*/*' };
const NOOR = {
  name: 'Noor Haddad',
  email: 'noor@example.com',
  phone: '0491 570 110',
  message: 'A small flat.',
};

let server: TestServer;
let owner: Client;
let key: string;

beforeAll(async () => {
  server = await startTestServer({ now: '2027-03-01T00:00:00Z' });
});
afterAll(() => server.stop());
beforeEach(async () => {
  owner = await server.signUp();
  key = (await owner.row('businesses', owner.businessId)).intakeKey;
});

const post = (body: unknown, headers?: Record<string, string>) =>
  server.post(`/intake?key=${key}`, body, headers);
const postEmail = (headers: Record<string, string>, body?: string) =>
  post(rawEmail(headers, body), { 'content-type': 'message/rfc822' });

describe('a form', () => {
  test('makes a customer and an enquiry, with all that they wrote', async () => {
    ok(
      await post({
        ...NOOR,
        from: '1 Elm St, Glebe',
        to: 'Manly',
        date: '10/03/2027',
        Bedrooms: 2,
      }),
    );
    const { customers, jobs, notes, addresses } = await owner.sync();
    expect(customers).toMatchObject([
      { name: NOOR.name, email: NOOR.email, phone: NOOR.phone },
    ]);
    expect(jobs).toMatchObject([
      { stage: 'enquiry', source: 'web', start: '2027-03-09T22:00:00.000Z' },
    ]);
    expect(addresses.find(({ id }) => id === jobs[0]!.toAddressId)?.line).toBe(
      'Manly',
    );
    expect(notes).toMatchObject([
      {
        authorId: null,
        body: 'A small flat.\n\nBedrooms: 2\n\nFrom: 1 Elm St, Glebe\nTo: Manly\nDate: 10/03/2027',
      },
    ]);
  });

  test('may carry the key as a field, and name its fields as websites do', async () => {
    const fields = {
      key,
      'First Name': 'Noor',
      last_name: 'Haddad',
      'your-email': ' Noor@Example.com ',
    };
    const multipart = new FormData();
    for (const [name, value] of Object.entries(fields))
      multipart.set(name, value);
    multipart.set('photo', new Blob(['…']), 'sofa.jpg');
    for (const form of [new URLSearchParams(fields), multipart])
      expect(ok(await server.post('/intake', form))).toContain('Thank you');
    const { customers, jobs } = await owner.sync();
    expect(customers).toMatchObject([{ name: NOOR.name, email: NOOR.email }]);
    expect(jobs).toHaveLength(2);
  });

  test.each([
    ['after Easter', 'after Easter'],
    ['31/02/2027', '31/02/2027'],
    ['2020-01-01', '1 Jan 2020'],
    ['9999-01-01', '9999-01-01'],
  ])('keeps the date "%s" in the note only', async (date, noted) => {
    ok(await post({ ...NOOR, date }));
    const { jobs, notes } = await owner.sync();
    expect(jobs).toMatchObject([{ start: null }]);
    expect(notes[0]!.body).toContain(`Date: ${noted}`);
  });

  test('with a mistyped email is kept if it has a phone', async () => {
    ok(await post({ ...NOOR, email: 'noor at example', message: 'a\0b' }));
    const { customers, notes } = await owner.sync();
    expect(customers).toMatchObject([{ email: '' }]);
    expect(notes[0]!.body).toContain('Email: noor at example');
  });

  test('keeps an extra field that has fields of its own', async () => {
    ok(await post({ ...NOOR, rooms: { bedrooms: 3, extras: ['piano'] } }));
    expect((await owner.sync()).notes[0].body).toMatch(
      /rooms: .*bedrooms: 3.*piano/,
    );
  });

  test('is refused, saving nothing, without the key, a way to reply or a sensible size', async () => {
    expect((await server.post('/intake?key=wrong', NOOR)).status).toBe(403);
    expect((await server.post('/intake', NOOR)).status).toBe(403);
    expect(await post({ name: 'Noor' })).toMatchObject({
      status: 422,
      body: { code: 'no_contact' },
    });
    expect((await post({ ...NOOR, message: 'x'.repeat(20_001) })).status).toBe(
      413,
    );
    expect((await post({ ...NOOR, name: { first: 'Noor' } })).status).toBe(400);
    expect((await post('Hello')).status).toBe(400);
    expect((await owner.sync()).customers).toEqual([]);
  });

  test('from a robot is thanked and dropped', async () => {
    expect(ok(await post({ ...NOOR, leave_blank: 'Buy now' }))).toEqual({
      received: true,
    });
    expect((await owner.sync()).jobs).toEqual([]);
  });

  test('on the ready-made page keeps what was typed after a slip, and counts a reload once', async () => {
    const submission = /name="submission"\s+value="(.+?)"/.exec(
      ok(await server.get(`/intake?key=${key}`)),
    )![1]!;
    const slip = await post(
      new URLSearchParams({ name: '"><b>Noor', submission }),
      BROWSER,
    );
    expect(slip).toMatchObject({
      status: 422,
      body: expect.stringContaining('value="&quot;&gt;&lt;b&gt;Noor"'),
    });
    const form = new URLSearchParams({ ...NOOR, submission });
    ok(await post(form, BROWSER));
    ok(await post(form, BROWSER));
    expect((await owner.sync()).jobs).toHaveLength(1);
  });

  test('can be posted by a script on another site', async () => {
    for (const { headers } of [
      await server.request('OPTIONS', '/intake'),
      await post({}),
    ])
      expect(headers.get('access-control-allow-origin')).toBe('*');
  });
});

describe('matching', () => {
  test('finds a phone however it is spelt, prefers the email, and never matches blanks', async () => {
    const byPhone = await addCustomer(owner, {
      email: '',
      phone: '0491 570 156',
    });
    const byEmail = await addCustomer(owner, { email: NOOR.email });
    ok(await post({ subject: 'phone', phone: '+61491570156' }));
    ok(
      await post({
        subject: 'both',
        phone: '+61491570156',
        email: 'NOOR@example.com',
      }),
    );
    ok(await post({ subject: 'new', phone: '0491 570 158' }));
    const { jobs, customers } = await owner.sync();
    expect(
      Object.fromEntries(jobs.map(job => [job.title, job.customerId])),
    ).toMatchObject({ phone: byPhone, both: byEmail });
    expect(customers).toHaveLength(3);
  });

  test('brings back an archived customer, writes none of their details and reveals nothing', async () => {
    const known = { name: 'N. Haddad', email: '', phone: NOOR.phone };
    await addCustomer(owner, { ...known, archived: true });
    expect(ok(await post({ ...NOOR, from: '1 Elm St' }))).toEqual({
      received: true,
    });
    const { customers, addresses, notes } = await owner.sync();
    expect(customers).toMatchObject([{ ...known, archived: false }]);
    expect(addresses).toEqual([]);
    expect(notes[0]!.body).toMatch(
      /From: 1 Elm St[^]*Name: Noor Haddad\nEmail: noor@example.com$/,
    );
  });

  test('makes one customer of ten enquiries at once', async () => {
    await Promise.all(Array.from({ length: 10 }, () => post(NOOR)));
    const { customers, jobs } = await owner.sync();
    expect([customers.length, jobs.length]).toEqual([1, 10]);
  });
});

test('the key opens nothing else, is rate-limited, and only the owner can replace it', async () => {
  expect(
    (await server.get('/sync?since=0', { authorization: `Bearer ${key}` }))
      .status,
  ).toBe(401);
  for (let count = 0; count < 100; count++)
    ok(await post({ leave_blank: 'x' }));
  expect((await post(NOOR)).status).toBe(429);
  expect(
    (await (await owner.invite('office')).post('/intake/key')).status,
  ).toBe(403);
  const { intakeKey } = ok(await owner.post('/intake/key'));
  expect((await post(NOOR)).status).toBe(403);
  ok(await server.post(`/intake?key=${intakeKey}`, NOOR));
});

describe('an email', () => {
  const FIRST = {
    From: 'Noor Haddad <noor@example.com>',
    Subject: 'Moving in May',
    'Message-ID': '<1@example.com>',
  };

  test('counts once, and its reply is logged on the same enquiry', async () => {
    ok(await postEmail(FIRST, 'Two rooms.'));
    ok(await postEmail(FIRST, 'Two rooms.'));
    ok(
      await postEmail(
        {
          ...FIRST,
          'Message-ID': '<2@example.com>',
          'In-Reply-To': '<1@example.com>',
        },
        'And a harp.',
      ),
    );
    const { jobs, notes } = await owner.sync();
    expect(jobs).toMatchObject([{ title: 'Moving in May', source: 'email' }]);
    expect(notes).toMatchObject([{ body: 'Two rooms.' }]);
    expect(await messagesOf(owner, 'manual_log')).toMatchObject([
      { body: 'Two rooms.' },
      { body: 'And a harp.', direction: 'in', jobId: jobs[0]!.id },
    ]);
  });

  test('that answers a quote is logged on its job, and a copy of the quote itself makes nothing', async () => {
    const email = `${randomUUID()}@example.com`;
    const { jobId } = await addJob(owner, {
      stage: 'quoted',
      customer: { email },
    });
    const quote = await server.mail.next(email);
    ok(await post(quote.raw, { 'content-type': 'message/rfc822' }));
    ok(
      await postEmail(
        { ...FIRST, 'In-Reply-To': quote.messageId! },
        'Yes please.\n\nOn Monday, Kestrel wrote:\n> Hello',
      ),
    );
    expect(await messagesOf(owner, 'manual_log')).toMatchObject([
      { jobId, body: 'Yes please.', recipient: NOOR.email },
    ]);
    expect((await owner.sync()).jobs).toHaveLength(1);
  });

  test('forwarded by a member belongs to the original sender', async () => {
    const office = await owner.invite('office');
    ok(
      await postEmail(
        { From: office.email, Subject: 'Fwd: Piano' },
        `From: ${FIRST.From}\nSubject: Piano\n\nOne piano.`,
      ),
    );
    expect((await owner.sync()).customers).toMatchObject([
      { name: NOOR.name, email: NOOR.email },
    ]);
  });

  test('from a machine is taken and makes nothing, and one with no sender is refused', async () => {
    ok(await postEmail({ ...FIRST, 'Auto-Submitted': 'auto-replied' }));
    expect((await postEmail({ Subject: 'Hello' })).status).toBe(422);
    expect((await owner.sync()).customers).toEqual([]);
  });
});
