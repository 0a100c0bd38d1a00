import type { Invitation } from '@vanbook/core/protocol/auth';
import type { Business } from '@vanbook/core/records/business';
import type { Member } from '@vanbook/core/records/team';
import { create } from 'zustand';

interface SessionState {
  /** `failed`: the keychain or database would not open. `loading`: signed in, and waiting for the first rows. */
  phase:
    'starting' | 'failed' | 'signedOut' | 'noBusiness' | 'loading' | 'ready';
  /** Why it failed, or why the person was signed out. */
  problem?: string;
  /** The last that were used, to fill in Sign in. */
  server: string;
  email: string;
  invitations: Invitation[];
  /** Every screen needs these two at once, so they are kept in step with the database. */
  me?: Member;
  business?: Business;
}

export const useSession = create<SessionState>(() => ({
  phase: 'starting',
  server: '',
  email: '',
  invitations: [],
}));
