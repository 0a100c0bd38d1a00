import type { Message } from '@vanbook/core/records/messages';
import type { Client } from './api.ts';
import type { TestServer } from './server.ts';
import { waitFor } from './waitFor.ts';

/** A business's messages of one kind, oldest first and email before SMS. */
export async function messagesOf(staff: Client, kind: Message['kind']) {
  const { messages } = await staff.sync();
  return messages
    .filter(message => message.kind === kind)
    .sort((a, b) => (a.sendAt + a.channel < b.sendAt + b.channel ? -1 : 1));
}

/** Waits until nothing of the business's is due or on its way. */
export const queueSettled = (server: TestServer, staff: Client) =>
  waitFor(
    'the message queue to settle',
    async () =>
      (await staff.sync()).messages.every(
        ({ dueAt, attempts }) =>
          !dueAt || (dueAt > server.clock.now() && !attempts),
      ),
    60,
  );

/** Its headers in the order given, then its body. */
export const rawEmail = (headers: Record<string, string>, body = 'Hello.') =>
  Object.entries(headers)
    .map(([name, value]) => `${name}: ${value}\r\n`)
    .join('') + `\r\n${body.replace(/\r?\n/g, '\r\n')}\r\n`;
