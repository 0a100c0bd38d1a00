// A phone that signs out with no signal forgets its tokens, and that is the end of them. A browser's is an HttpOnly
// cookie, which only the server can clear, so a browser goes on asking until it has.
import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { isUnauthorized, ServerClient } from '../../api/ServerClient';
import { USES_COOKIE } from '../../repositories/account';
import { readPreference, writePreference } from '../../services/preferences';

/** Holds the address of the server that has yet to be told. */
const UNTOLD = 'sign-out-untold';
const TIMEOUT_MS = 3000;
const RETRY_MS = 5000;

const cookie = new Mutex();
let retry: ReturnType<typeof setTimeout> | undefined;

export async function endSession(client: ServerClient): Promise<void> {
  const ended = await client
    .call(z.unknown(), {
      method: 'POST',
      url: '/auth/sign-out',
      data: {},
      timeout: TIMEOUT_MS,
    })
    .then(() => true, isUnauthorized);
  if (!USES_COOKIE) return;
  await writePreference(UNTOLD, ended ? '' : client.server);
  clearTimeout(retry);
  if (!ended) retry = setTimeout(finishSignOut, RETRY_MS);
}

async function endUntoldSession(): Promise<void> {
  const server = await readPreference(UNTOLD);
  if (server)
    await endSession(
      new ServerClient({ server, http: { timeout: TIMEOUT_MS } }),
    );
}

export const finishSignOut = (): Promise<void> =>
  cookie.runExclusive(endUntoldSession);

/** Signing in replaces the cookie, after which a late sign-out would end the new session. */
export const afterSignOut = <T>(signIn: () => Promise<T>): Promise<T> =>
  cookie.runExclusive(async () => {
    await endUntoldSession();
    const signedIn = await signIn();
    await writePreference(UNTOLD, '');
    return signedIn;
  });
