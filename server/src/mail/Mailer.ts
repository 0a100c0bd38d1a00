import { Injectable } from '@nestjs/common';
import {
  createTransport,
  type SendMailOptions,
  type SMTPSentMessageInfo,
  type SMTPTransportOptions,
  type Transporter,
} from 'nodemailer';
import addressparser from 'nodemailer/lib/addressparser';
import { isLoopback } from '../config/loopback.ts';
import { Settings } from '../config/Settings.ts';

export interface Email extends Omit<SendMailOptions, 'from'> {
  /** Shown in place of the name in `MAIL_FROM`. The address stays, as it is the one that the mail server allows. */
  fromName?: string;
}

export function smtpOptions(url: string): SMTPTransportOptions {
  // Nothing on loopback has a certificate for that name, and nothing can listen in.
  const local = isLoopback(new URL(url).hostname);
  return {
    url,
    requireTLS: !local,
    ignoreTLS: local,
    connectionTimeout: 10_000,
    greetingTimeout: 10_000,
    socketTimeout: 30_000,
    disableFileAccess: true,
    disableUrlAccess: true,
  };
}

function senderOf({ mailFrom, smtpUrl }: Settings): {
  name: string;
  address: string;
} {
  const login = smtpUrl && new URL(smtpUrl).username.replace('%40', '@');
  const [sender] = addressparser(
    mailFrom ?? (login?.includes('@') ? login : ''),
    { flatten: true },
  );
  return {
    name: sender?.name || 'Vanbook',
    address: sender?.address || 'vanbook@localhost',
  };
}

@Injectable()
export class Mailer {
  readonly from: { name: string; address: string };
  private readonly transport?: Transporter<SMTPSentMessageInfo>;

  constructor(settings: Settings) {
    this.from = senderOf(settings);
    if (settings.smtpUrl)
      this.transport = createTransport(smtpOptions(settings.smtpUrl));
  }

  get isSetUp(): boolean {
    return this.transport !== undefined;
  }

  /** Resolves once the mail server has taken it. */
  async send({
    fromName = this.from.name,
    ...email
  }: Email): Promise<SMTPSentMessageInfo> {
    if (!this.transport) throw new Error('Email is not set up on the server.');
    return this.transport.sendMail({
      ...email,
      from: { ...this.from, name: fromName },
    });
  }
}
