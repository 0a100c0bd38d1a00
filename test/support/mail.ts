import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime, { type Email } from 'postal-mime';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { waitFor } from './waitFor.ts';

export type Mail = Email & { recipients: string[]; raw: string };

/** A real SMTP listener on loopback that keeps, parsed, all that it is sent. */
export class Mailbox {
  readonly all: Mail[] = [];
  port = 0;
  /** Return an SMTP status, such as 450 or 550, to turn a recipient away. */
  reject?: (address: string) => number | undefined;
  private readonly taken = new Set<Mail>();
  private server?: SMTPServer;

  get url() {
    return `smtp://127.0.0.1:${this.port}`;
  }

  /** After `stop`, it comes back on the same port. */
  async start(options: SMTPServerOptions = {}) {
    this.server = new SMTPServer({
      authOptional: true,
      disabledCommands: ['STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 1,
      onRcptTo: ({ address }, _session, done) => {
        const responseCode = this.reject?.(address);
        done(
          responseCode
            ? Object.assign(new Error(`No mail for ${address}`), {
                responseCode,
              })
            : null,
        );
      },
      onData: async (stream, { envelope }, done) => {
        const recipients = envelope.rcptTo.map(({ address }) => address);
        const raw = await buffer(stream);
        this.all.push({
          ...(await PostalMime.parse(raw)),
          recipients,
          raw: raw.toString(),
        });
        done();
      },
      ...options,
    });
    // A sender that is killed resets its connection.
    this.server.on('error', () => {});
    const listener = this.server.listen(this.port, '127.0.0.1');
    await once(listener, 'listening');
    this.port = (listener.address() as AddressInfo).port;
    return this;
  }

  async stop() {
    const { server } = this;
    this.server = undefined;
    if (server) await new Promise<void>(resolve => server.close(resolve));
  }

  to(address: string, subject = /(?:)/) {
    return this.all.filter(
      mail =>
        mail.recipients.includes(address) && subject.test(mail.subject ?? ''),
    );
  }

  /** Waits for the oldest matching mail that no earlier call has returned. */
  next(address: string, subject?: RegExp) {
    return this.take(address, () => this.to(address, subject));
  }

  /** Waits for the newest sign-in code that no earlier call has returned. */
  async code(address: string) {
    const mail = await this.take(address, () =>
      this.to(address, /sign-in code/).slice(-1),
    );
    return mail.subject!.slice(0, 6);
  }

  private take(address: string, candidates: () => Mail[]) {
    return waitFor(`mail to ${address}`, () => {
      const mail = candidates().find(one => !this.taken.has(one));
      if (mail) this.taken.add(mail);
      return mail;
    });
  }
}
