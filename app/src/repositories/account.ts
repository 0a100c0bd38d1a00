import type { SignedIn } from '@vanbook/core/protocol/auth';
import { Platform } from 'react-native';
import type { Tokens } from '../api/ServerClient';
import { deleteSecret, readSecret, writeSecret } from '../services/secureStore';

/** The tokens are kept with the server that issued them, so they can never be paired with another. */
export interface Account
  extends Tokens, Pick<SignedIn, 'businessId' | 'memberId' | 'invitations'> {
  server: string;
  email: string;
}

/** A browser has no keychain, so it stores no token: the refresh token is an HttpOnly cookie. */
export const USES_COOKIE = Platform.OS === 'web';

const NAME = 'account';

export async function readAccount(): Promise<Account | undefined> {
  const stored = await readSecret(NAME);
  return stored ? JSON.parse(stored) : undefined;
}

export const writeAccount = (account: Account): Promise<void> =>
  writeSecret(
    NAME,
    JSON.stringify(
      USES_COOKIE ? { ...account, sessionToken: undefined } : account,
    ),
  );

export const deleteAccount = (): Promise<void> => deleteSecret(NAME);
