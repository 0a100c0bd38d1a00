import { Injectable } from '@nestjs/common';
import { emailButton, emailPage } from '@vanbook/core/documents/emailPage';
import { html, multiline, type Html } from '@vanbook/core/documents/html';
import type { Business } from '@vanbook/core/records/business';
import type { Message } from '@vanbook/core/records/messages';
import { formatPhone } from '@vanbook/core/rules/contacts';
import { Settings } from '../config/Settings.ts';
import { CustomerDocuments } from '../documents/CustomerDocuments.ts';
import type { CustomerKind } from '../documents/CustomerLinks.ts';
import { Mailer, type Email } from '../mail/Mailer.ts';
import { Undelivered } from './Undelivered.ts';

const DOCUMENTS: Partial<Record<Message['kind'], CustomerKind>> = {
  quote: 'quote',
  quote_nudge: 'quote',
  invoice: 'invoice',
  invoice_reminder: 'invoice',
  receipt: 'receipt',
};

/** What an email carries besides its words. The first link is its button. */
interface Enclosures extends Pick<Email, 'attachments'> {
  links: { label: string; url: string }[];
  document?: Html;
}

function undelivered(error: unknown): Undelivered {
  const { responseCode, response = '' } = error as {
    responseCode?: number;
    response?: string;
  };
  if (!responseCode)
    return new Undelivered('passing', 'The mail server could not be reached.');
  const answer = response.slice(0, 200);
  return responseCode < 500
    ? new Undelivered('passing', `The mail server put it off: ${answer}`)
    : new Undelivered('permanent', `The mail server refused it: ${answer}`);
}

/** Turns a message into an email from its business. */
@Injectable()
export class MessageMail {
  constructor(
    private readonly mailer: Mailer,
    private readonly documents: CustomerDocuments,
    private readonly settings: Settings,
  ) {}

  /** Gives the Message-ID, which holds the message's own id so that a reply finds its job. */
  async send(business: Business, message: Message): Promise<string> {
    if (!this.mailer.isSetUp)
      throw new Undelivered('permanent', 'Email is not set up on the server.');
    const { id, kind, recipient, subject, body } = message;
    const { links, document, attachments } = await this.enclosuresOf(message);
    const messageId = `<${id}@${this.mailer.from.address.split('@').pop()}>`;
    const actions = links.map(({ label, url }, index) =>
      index
        ? html`<p><a href="${url}">${label}</a></p>`
        : emailButton(label, url),
    );
    const email: Email = {
      messageId,
      fromName: business.name,
      to: recipient,
      replyTo: business.email || undefined,
      subject,
      // Keeps out-of-office replies from answering. Staff want to hear those about what they sent themselves.
      headers:
        kind === DOCUMENTS[kind] ? {} : { 'Auto-Submitted': 'auto-generated' },
      text: [body, ...links.map(({ label, url }) => `${label}:\n${url}`)].join(
        '\n\n',
      ),
      html: emailPage({
        title: subject,
        sender: business.name,
        body: html`<p style="margin:0">${multiline(body)}</p>
          ${actions}`,
        enclosure: document,
        footer: [formatPhone(business.phone, business.country), business.email]
          .filter(Boolean)
          .join(' · '),
      }),
      attachments,
    };
    await this.mailer
      .send(email)
      .catch(error => Promise.reject(undelivered(error)));
    return messageId;
  }

  private async enclosuresOf({
    businessId,
    kind,
    aboutId,
    recipient: email,
  }: Message): Promise<Enclosures> {
    if (kind === 'invitation') {
      const server = this.settings.publicUrl;
      return {
        links: [
          {
            label: 'Sign in',
            url: `${server}/app/sign-in?${new URLSearchParams({ email })}`,
          },
          {
            label: 'Or open the Vanbook app, if it is on this phone',
            url: `vanbook://sign-in?${new URLSearchParams({ server, email })}`,
          },
        ],
      };
    }
    const documentKind = DOCUMENTS[kind];
    if (!documentKind || !aboutId) return { links: [] };
    const document = await this.documents.forEmail(
      businessId,
      documentKind,
      aboutId,
    );
    return {
      links: [{ label: `View your ${documentKind}`, url: document.link }],
      document: document.html,
      attachments: [document.pdf],
    };
  }
}
