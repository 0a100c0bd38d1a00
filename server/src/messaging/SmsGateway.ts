import { Injectable } from '@nestjs/common';
import { Settings } from '../config/Settings.ts';
import { smsRequests } from './smsRequest.ts';
import { mayHaveGone, Undelivered } from './Undelivered.ts';

/** Longer than fetch waits for a connection, so the gateway has the request by then. */
const TIMEOUT_MS = 30_000;

@Injectable()
export class SmsGateway {
  private readonly requestFor?: (to: string, text: string) => Request;

  constructor({ smsUrl, smsBody, smsHeaders }: Settings) {
    if (smsUrl) this.requestFor = smsRequests({ smsUrl, smsBody, smsHeaders });
  }

  get isSetUp(): boolean {
    return this.requestFor !== undefined;
  }

  /** Resolves once the gateway has taken it. */
  async send(to: string, text: string): Promise<void> {
    if (!this.requestFor)
      throw new Undelivered(
        'permanent',
        'No SMS gateway is set up on the server.',
      );
    const answer = await fetch(this.requestFor(to, text), {
      signal: AbortSignal.timeout(TIMEOUT_MS),
    }).catch((error: Error) => {
      throw error.name === 'TimeoutError'
        ? mayHaveGone('The SMS gateway did not answer.')
        : new Undelivered('passing', 'The SMS gateway could not be reached.');
    });
    // Its body is not passed on, since it may repeat the request, password and all.
    await answer.body?.cancel().catch(() => {});
    const { ok, status } = answer;
    if (ok) return;
    throw status >= 500 || status === 408 || status === 429
      ? new Undelivered(
          'passing',
          `The SMS gateway is unavailable (status ${status}).`,
        )
      : new Undelivered(
          'permanent',
          `The SMS gateway refused it (status ${status}). Check the number, and the gateway’s account.`,
        );
  }
}
