import { smsLength } from '@vanbook/core/rules/sms';
import { afterAll, beforeAll, expect, test } from 'vitest';
import type { Client } from '../support/api.ts';
import { addJob } from '../support/apiBuilders.ts';
import { startKannel } from '../support/kannel.ts';
import { startTestServer, type TestServer } from '../support/server.ts';

let kannel: Awaited<ReturnType<typeof startKannel>>;
let server: TestServer;
let owner: Client;

beforeAll(async () => {
  kannel = await startKannel();
  server = await startTestServer({
    now: '2027-03-01T00:00:00Z',
    env: { SMS_URL: kannel.url },
  });
  owner = await server.signUp();
});
afterAll(() => Promise.all([server?.stop(), kannel?.stop()]));

const send = (to: string, body: string) =>
  owner.must('message.sendTest', {
    kind: 'reminder',
    channel: 'sms',
    to,
    body,
  });

test('a booking’s confirmation reaches the carrier, accents and all', async () => {
  await addJob(owner, {
    stage: 'confirmed',
    start: '2027-03-09T21:00:00Z',
    customer: { name: 'Chloë Nguyễn', phone: '0491 570 110' },
  });
  await expect
    .poll(() => kannel.partsTo('+61491570110').join(''))
    .toBe(
      'Hi Chloë Nguyễn, your booking with Kestrel Removals is confirmed for Wednesday 10 March 2027 at 08:00.',
    );
});

test.each([
  ['short', '+61491570111', 'René & Søn: £5 + 10% #1?'],
  ['short Chinese', '+61491570112', '王芳, 12 m³ 🚚'],
  ['long', '+61491570113', `Café${'-0123456789'.repeat(35)}`],
  ['long Greek', '+61491570114', 'Νίκος-'.repeat(30)],
])(
  'a %s text arrives whole, in as many parts as the preview says',
  async (_sort, to, text) => {
    await send(to, text);
    await expect.poll(() => kannel.partsTo(to).join('')).toBe(text);
    expect(kannel.partsTo(to)).toHaveLength(smsLength(text).parts);
  },
);

test('a wrong password fails the message, and is not shown', async () => {
  await server.restart({ SMS_URL: kannel.url.replace('secret', 'mistyped') });
  const { messageId } = await send('+61491570115', 'Hello');
  await expect
    .poll(() => owner.row('messages', messageId))
    .toMatchObject({
      status: 'failed',
      error: expect.not.stringContaining('mistyped'),
    });
});
