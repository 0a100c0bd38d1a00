import { once } from 'node:events';
import { connect } from 'node:net';
import { createTransport } from 'nodemailer';
import { expect, onTestFinished, test } from 'vitest';
import { Mailbox } from '../support/mail.ts';

test('the mail listener drops a message whose sender died half way, and takes the next', async () => {
  const mailbox = await new Mailbox().start();
  onTestFinished(() => mailbox.stop());
  const sender = connect(mailbox.port, '127.0.0.1');
  for (const line of [
    'HELO vanbook',
    'MAIL FROM:<office@example.com>',
    'RCPT TO:<ann@example.com>',
    'DATA',
    'Subject: Cut short',
  ]) {
    await once(sender, 'data');
    sender.write(`${line}\r\n`);
  }
  await once(sender.end(), 'close');

  await createTransport(mailbox.url).sendMail({
    from: 'office@example.com',
    to: 'ann@example.com',
    subject: 'Whole',
  });
  expect(mailbox.all.map(({ subject }) => subject)).toEqual(['Whole']);
});
