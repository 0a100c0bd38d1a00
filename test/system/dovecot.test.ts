import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { Database } from '../../server/src/database/Database.ts';
import { imapClient } from '../../server/src/intake/imapConnection.ts';
import { ok, type Client } from '../support/api.ts';
import { startDovecot } from '../support/dovecot.ts';
import { rawEmail } from '../support/messages.ts';
import { startTestServer } from '../support/server.ts';
import { waitFor } from '../support/waitFor.ts';

const FOLDER = 'New work';

let dovecot: Awaited<ReturnType<typeof startDovecot>>;

beforeAll(async () => {
  dovecot = await startDovecot();
});
afterAll(() => dovecot?.stop());

/** A server with one business, reading a mailbox that already held an email, and a person's view of that mailbox. */
async function connectMailbox() {
  const url = `${dovecot.urlOf(randomUUID())}/${FOLDER}`;
  const person = imapClient(new URL(url));
  await person.connect();
  onTestFinished(() => person.logout());
  await person.mailboxCreate(FOLDER);
  const deliver = (
    Subject: string,
    day: number,
    headers = {},
    flags: string[] = [],
  ) =>
    person.append(
      FOLDER,
      rawEmail({
        From: 'noor@example.com',
        Subject,
        'Message-ID': `<${Subject}@example.com>`,
        ...headers,
      }),
      flags,
      new Date(Date.UTC(2020, 0, day)),
    );
  await deliver('old', 1);

  const server = await startTestServer({ env: { IMAP_URL: url } });
  onTestFinished(() => server.stop());
  await waitFor(
    'the first look',
    async () =>
      (await server.app.get(Database).query('SELECT 1 FROM "mailboxPositions"'))
        .length,
  );
  return { server, person, deliver, owner: await server.signUp() };
}

const enquiriesOf = (owner: Client) =>
  expect.poll(
    async () => (await owner.sync()).jobs.map(job => job.title).sort(),
    { timeout: 40_000, interval: 100 },
  );

test('new mail becomes enquiries, none is missed over a restart, and the mailbox is left as it was', async () => {
  const { server, person, deliver, owner } = await connectMailbox();
  await deliver('a-live', 2);
  await enquiriesOf(owner).toEqual(['a-live']);

  await server.halt();
  await deliver('b-opened', 3, {}, ['\\Seen']);
  await deliver('away', 4, { 'Auto-Submitted': 'auto-replied' });
  await deliver('anonymous', 5, { From: '' });
  await deliver('a-live', 6);
  await deliver('c-last', 7);
  await server.restart();
  await enquiriesOf(owner).toEqual(['a-live', 'b-opened', 'c-last']);
  expect(
    await person.status(FOLDER, { messages: true, unseen: true }),
  ).toMatchObject({ messages: 7, unseen: 6 });
});

test('with several businesses, mail goes by the key in its address', async () => {
  const { server, deliver, owner } = await connectMailbox();
  const other = await server.signUp();
  const addressOf = async (one: Client) =>
    `enquiries+${(await one.row('businesses', one.businessId)).intakeKey}@firm.example`;
  await deliver('keyless', 2, { To: 'enquiries@firm.example' });
  await deliver('first', 3, { To: (await addressOf(owner)).toUpperCase() });
  await deliver('second', 4, {
    To: 'hello@other.example',
    'Delivered-To': await addressOf(other),
  });
  await enquiriesOf(other).toEqual(['second']);
  await enquiriesOf(owner).toEqual(['first']);
});

test('a renumbered mailbox is read on from where it was left', async () => {
  const { server, person, deliver, owner } = await connectMailbox();
  await server.halt();
  await person.mailboxDelete(FOLDER);
  await person.mailboxCreate(FOLDER);
  await deliver('older', 1);
  await deliver('old', 1);
  await deliver('new', 2);
  await server.restart();
  await enquiriesOf(owner).toEqual(['new']);
});

test('the owner is told why the mailbox cannot be read, until it can', async () => {
  const { server, person, owner } = await connectMailbox();
  const problem = () =>
    expect.poll(
      async () => ok(await owner.get('/server/status')).mailboxProblem,
      { timeout: 40_000, interval: 200 },
    );
  const url = server.env.IMAP_URL!;
  await server.restart({ IMAP_URL: url.replace(FOLDER, 'Leads') });
  await problem().toEqual(expect.stringContaining('folder'));
  await person.mailboxCreate('Leads');
  await problem().toBeNull();

  await server.restart({ IMAP_URL: url.replace('p%40ss', 'wrong') });
  await problem().toEqual(expect.stringContaining('password'));
});
