import { describe, expect, test } from 'vitest';
import { readEmail } from './readEmail.ts';
import { readForm } from './readForm.ts';

const STAFF = 'office@firm.example';
const NOOR = { name: 'Noor Haddad', email: 'noor@example.com' };

const read = (headers: string[], body = 'Hello.') =>
  readEmail(
    Buffer.from([...headers, '', body].join('\n').replace(/\n/g, '\r\n')),
    [STAFF],
  );

describe('an email from a website’s form', () => {
  test('belongs to its Reply-To', async () => {
    const enquiry = await read(
      [
        'From: Site <hello@firm.example>',
        'Reply-To: noor@example.com',
        'Auto-Submitted: auto-generated',
        'Content-Type: text/html; charset=utf-8',
      ],
      '<p><b>Name:</b> Noor Haddad<br>Phone: 0491 570 110<br>Message: About 12 m³ &amp; a harp</p>',
    );
    expect(enquiry).toMatchObject({
      ...NOOR,
      phone: '0491 570 110',
      message: expect.stringContaining('12 m³ & a harp'),
    });
  });

  test.each([
    [
      'lines',
      'text/plain',
      'Your name: Noor Haddad\nPhone:\nE-mail: noor@example.com\nMoving to: Manly',
    ],
    [
      'values under labels',
      'text/plain',
      'Name\nNoor Haddad\n\nPhone\n\nEmail\nnoor@example.com\n\nMoving to\nManly',
    ],
    [
      'a table',
      'text/html',
      '<table><tr><th>Name</th><td>Noor Haddad</td></tr><tr><th>Email</th><td><a href="mailto:noor@example.com">noor@example.com</a></td></tr><tr><th>Moving to</th><td>Manly</td></tr></table>',
    ],
  ])('with no Reply-To is read from its %s', async (_layout, type, body) => {
    const enquiry = await read(
      ['From: Site <no-reply@firm.example>', `Content-Type: ${type}`],
      body,
    );
    expect(enquiry).toMatchObject({ ...NOOR, to: 'Manly' });
    expect(enquiry?.phone).toBeUndefined();
  });
});

test('a person’s own address beats the one in their signature', async () => {
  const enquiry = await read(
    ['From: =?iso-8859-1?Q?Zo=EB?= <zoe@example.com>'],
    'Hello.\n\nEmail: zoe@work.example',
  );
  expect(enquiry).toMatchObject({ name: 'Zoë', email: 'zoe@example.com' });
});

describe('a forwarded email', () => {
  const QUOTED = {
    Gmail:
      '---------- Forwarded message ---------\nFrom: Noor Haddad <noor@example.com>\nDate: 1 March 2027\nTo: <office@firm.example>\n\nOne piano.',
    'Apple Mail':
      'Begin forwarded message:\n\n> From: Noor Haddad <noor@example.com>\n> Subject: Piano\n>\n> One piano.',
    Outlook:
      '________\nFrom: Noor Haddad [mailto:noor@example.com]\nSent: Monday\n\nOne piano.',
    'a form’s notice':
      'From: Site <no-reply@firm.example>\nReply-To: Noor Haddad <noor@example.com>\n\nOne piano.',
  };

  test.each(Object.entries(QUOTED))(
    'belongs to its first sender: %s',
    async (_style, quoted) => {
      expect(
        await read(
          [`From: ${STAFF}`, 'Subject: FW: Piano'],
          `Ring today.\n\n${quoted}`,
        ),
      ).toMatchObject({
        ...NOOR,
        message: 'One piano.\n\nForwarded with: Ring today.',
      });
    },
  );

  test('may be an attachment', async () => {
    const enquiry = await read(
      [`From: ${STAFF}`, 'Content-Type: multipart/mixed; boundary=b'],
      '--b\nContent-Type: message/rfc822\n\nFrom: Noor Haddad <noor@example.com>\n\nOne piano.\n--b--',
    );
    expect(enquiry).toMatchObject({ ...NOOR, message: 'One piano.' });
  });

  test('stays the forwarder’s if they are not staff, and none of the quoted details become theirs', async () => {
    const enquiry = await read(
      ['From: kim@example.org'],
      `${QUOTED.Gmail}\nPhone: 0491 570 110`,
    );
    expect(enquiry?.email).toBe('kim@example.org');
    expect(enquiry?.phone).toBeUndefined();
  });
});

test.each([
  'Auto-Submitted: auto-replied',
  'Auto-Submitted: auto-generated',
  'Subject: Automatic reply: Your quote',
  'X-Autoreply: yes',
  'Return-Path: <>',
  'Content-Type: multipart/report; report-type=delivery-status; boundary=b',
  'From: Mail Delivery System <MAILER-DAEMON@example.org>',
  'List-Unsubscribe: <mailto:stop@example.org>',
])('an email with "%s" makes nothing', async header => {
  expect(await read([header, 'From: kim@example.org'])).toBeUndefined();
});

test.each(['Auto-Submitted: no', 'Subject: Out of office furniture to move'])(
  'an email with "%s" is a person’s',
  async header => {
    expect(await read([header, 'From: kim@example.org'])).toBeDefined();
  },
);

test('an email with endless nesting is read as far as it is sensible', async () => {
  const enquiry = await read(
    ['From: kim@example.org', 'Content-Type: text/html'],
    `One piano.${'<div>'.repeat(500_000)}`,
  );
  expect(enquiry?.message).toContain('One piano.');
});

test('a form that asks for the surname first still gives the name in order', async () => {
  const email =
    'From: forms@example.com\n\nSurname: Achebe\nFirst name: Imogen\nPhone: 0491 570 006\n';
  expect((await readEmail(Buffer.from(email), []))?.name).toBe('Imogen Achebe');
  expect(
    readForm({ surname: 'Achebe', first_name: 'Imogen' }).enquiry.name,
  ).toBe('Imogen Achebe');
});
