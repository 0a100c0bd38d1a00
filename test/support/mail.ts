import {
  listenForMail,
  type Mail,
  type MailListener,
} from '../../dev/inbox/listenForMail.ts';
import { waitFor } from './waitFor.ts';

/** A real SMTP listener on loopback that keeps, parsed, all that it is sent. */
export class Mailbox {
  readonly all: Mail[] = [];
  port = 0;
  /** Return an SMTP status, such as 450 or 550, to turn a recipient away. */
  reject?: (address: string) => number | undefined;
  private readonly taken = new Set<Mail>();
  private server?: MailListener;

  get url() {
    return `smtp://127.0.0.1:${this.port}`;
  }

  /** After `stop`, it comes back on the same port. */
  async start() {
    this.server = await listenForMail(
      {
        refusal: address => this.reject?.(address),
        keep: mail => this.all.push(mail),
      },
      this.port,
    );
    this.port = this.server.port;
    return this;
  }

  async stop() {
    const { server } = this;
    this.server = undefined;
    await server?.stop();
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
