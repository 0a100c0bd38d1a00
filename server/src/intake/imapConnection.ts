import { unescape } from 'node:querystring';
import { ImapFlow } from 'imapflow';
import { isLoopback } from '../config/loopback.ts';

export const folderOf = ({ pathname }: URL): string =>
  unescape(pathname.slice(1)) || 'INBOX';

/** `imap://` must upgrade to TLS, except on loopback, where nothing has a certificate and nothing can listen in. */
export function imapClient({
  protocol,
  hostname,
  port,
  username,
  password,
}: URL): ImapFlow {
  const secure = protocol === 'imaps:';
  return new ImapFlow({
    host: hostname.replace(/^\[|\]$/g, ''),
    port: Number(port) || (secure ? 993 : 143),
    secure,
    doSTARTTLS: secure ? undefined : !isLoopback(hostname),
    auth: { user: unescape(username), pass: unescape(password) },
    connectionTimeout: 15_000,
    // New mail is announced only while the connection idles.
    autoIdleDelay: 100,
    logger: false,
  });
}

/** Why the mailbox was not read, in words for staff, who should learn nothing of its login. */
export function explainMailboxFailure(error: unknown): string {
  const { authenticationFailed, mailboxMissing } = Object(error);
  if (authenticationFailed)
    return 'The mail server refused its user name or password.';
  return mailboxMissing
    ? 'The folder to be read is not in it.'
    : 'The mail server could not be reached, or an email could not be taken in.';
}
