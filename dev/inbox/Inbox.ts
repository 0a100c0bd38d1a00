import Fastify, { type FastifyInstance } from 'fastify';
import { bounces } from '../sample/Diary.ts';
import {
  inboxPage,
  letterList,
  type InboxView,
  type Letter,
} from './inboxPage.ts';
import { listenForMail, type MailListener } from './listenForMail.ts';

const HTML = 'text/html; charset=utf-8';

/** A mail server and an SMS gateway that deliver nothing, and a page that shows all that they were given. */
export class Inbox implements InboxView {
  readonly letters: Letter[] = [];
  logins: InboxView['logins'] = {};
  private readonly web = this.routes();
  private smtp?: MailListener;

  constructor(readonly appUrl: string) {}

  /** Gives the settings that lead a server here. */
  async start(port: number): Promise<{ SMTP_URL: string; SMS_URL: string }> {
    const url = await this.web.listen({ host: '127.0.0.1', port });
    this.smtp = await listenForMail({
      refusal: address => (bounces(address) ? 550 : undefined),
      keep: ({ recipients, from, subject, text = '', html, attachments }) =>
        this.keep({
          channel: 'Email',
          to: recipients.join(', '),
          from: from?.name,
          subject,
          text,
          html,
          attachments,
        }),
    });
    return {
      SMTP_URL: `smtp://127.0.0.1:${this.smtp.port}`,
      SMS_URL: `${url}/sms?to={to}&text={text}`,
    };
  }

  async stop(): Promise<void> {
    await this.smtp?.stop();
    await this.web.close();
  }

  private keep(letter: Omit<Letter, 'id' | 'at'>): void {
    this.letters.push({ ...letter, id: this.letters.length, at: new Date() });
  }

  private routes(): FastifyInstance {
    type Fields = {
      Querystring: Record<string, string>;
      Params: Record<string, string>;
    };
    const letter = (id?: string): Letter | undefined =>
      this.letters[Number(id)];
    return Fastify({ forceCloseConnections: true })
      .get<Fields>('/', ({ query }, reply) =>
        reply.type(HTML).send(inboxPage(this, letter(query.open))),
      )
      .get<Fields>('/letters', ({ query }, reply) =>
        reply
          .type(HTML)
          .send(String(letterList(this.letters, letter(query.open)))),
      )
      .get<Fields>(
        '/letters/:id/attachments/:position',
        ({ params }, reply) => {
          const attachment = letter(params.id)?.attachments[
            Number(params.position)
          ];
          if (!attachment) return reply.callNotFound();
          return reply
            .type(attachment.mimeType)
            .send(Buffer.from(attachment.content as ArrayBuffer));
        },
      )
      .get<Fields>('/sms', ({ query: { to = '', text = '' } }, reply) => {
        this.keep({ channel: 'SMS', to, text, attachments: [] });
        return reply.status(202).send();
      });
  }
}
