import { Injectable } from '@nestjs/common';
import { Refusal } from '@vanbook/core/engine/Refusal';
import type { CodeSent } from '@vanbook/core/protocol/auth';
import { log, logFailure } from '../config/log.ts';
import { Mailer, type Email } from '../mail/Mailer.ts';
import { CODE_MINUTES, SignInCodes } from './SignInCodes.ts';

const cannotMail = (reason: string): Refusal =>
  new Refusal(503, {
    code: 'cannot_mail',
    message: `${reason} Whoever runs the server can make you a code with “vanbook signin-code”.`,
  });

const codeEmail = (address: string, code: string): Email => ({
  to: { name: '', address },
  subject: `${code} is your Vanbook sign-in code`,
  text: [
    `Your Vanbook sign-in code is ${code}.`,
    `It works once, for ${CODE_MINUTES} minutes. Do not give it to anyone.`,
    'If you did not ask for it, you can ignore this email.',
  ].join('\n\n'),
  headers: { 'Auto-Submitted': 'auto-generated' },
});

/** Treats every address alike, so that the answer does not tell who has an account. */
@Injectable()
export class CodeSender {
  constructor(
    private readonly codes: SignInCodes,
    private readonly mailer: Mailer,
  ) {}

  async send(
    email: string,
    network: string,
    isLocal: boolean,
  ): Promise<CodeSent> {
    if (!this.mailer.isSetUp) {
      if (!isLocal)
        throw cannotMail('This server is not set up to send email.');
      log.log(
        `Sign-in code for ${email}: ${await this.codes.issue(email, network)}`,
      );
      return { delivery: 'terminal' };
    }
    const code = await this.codes.issue(email, network);
    try {
      await this.mailer.send(codeEmail(email, code));
    } catch (error) {
      logFailure('Emailing a sign-in code', error);
      throw cannotMail(
        'The email could not be sent. Check the address and try again.',
      );
    }
    return { delivery: 'email' };
  }
}
