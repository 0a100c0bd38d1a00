import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime, { type Email } from 'postal-mime';
import { SMTPServer } from 'smtp-server';

export type Mail = Email & { recipients: string[]; raw: string };

export interface MailListener {
  port: number;
  stop(): Promise<void>;
}

interface Handlers {
  /** Gives an SMTP status, such as 450 or 550, to turn a recipient away. */
  refusal(address: string): number | undefined;
  keep(mail: Mail): void;
}

/** A real SMTP server on loopback that delivers nothing. A message that its sender did not finish is dropped. */
export async function listenForMail(
  { refusal, keep }: Handlers,
  port = 0,
): Promise<MailListener> {
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onRcptTo: ({ address }, _session, done) => {
      const responseCode = refusal(address);
      done(
        responseCode
          ? Object.assign(new Error(`No mail for ${address}`), { responseCode })
          : null,
      );
    },
    onData: async (stream, { envelope }, done) => {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      try {
        const raw = await buffer(stream);
        keep({ ...(await PostalMime.parse(raw)), recipients, raw: `${raw}` });
        done();
      } catch (error) {
        done(error as Error);
      }
    },
  });
  // A sender that is killed resets its connection.
  server.on('error', () => {});
  const listener = server.listen(port, '127.0.0.1');
  await once(listener, 'listening');
  return {
    port: (listener.address() as AddressInfo).port,
    stop: () => new Promise(resolve => server.close(resolve)),
  };
}
