import {
  codeSentSchema,
  membershipSchema,
  signedInSchema,
  type CodeSent,
  type Membership,
} from '@vanbook/core/protocol/auth';
import type { NewBusiness } from '@vanbook/core/rules/newBusiness';
import { ServerClient } from '../../api/ServerClient';
import { BUILT_IN_SERVER } from '../../config/server';
import { LocalDatabase } from '../../database/LocalDatabase';
import { openSqlite } from '../../database/openSqlite';
import { strayPhotos } from '../../projections/site/photos';
import {
  deleteAccount,
  readAccount,
  USES_COOKIE,
  writeAccount,
  type Account,
} from '../../repositories/account';
import { deviceName } from '../../services/deviceName';
import { dropPhoto, keptPhotoIds } from '../../services/photoFiles';
import { readPreference, writePreference } from '../../services/preferences';
import { useSession } from '../../store/session';
import { startDevice, stopDevice } from '../../sync/currentDevice';
import { listenForNotices } from '../device/notices';
import { afterSignOut, endSession, finishSignOut } from './endSession';

interface Session {
  account: Account;
  client: ServerClient;
}

const LAST_SERVER = 'last-server';
/** Kept so that a job begun with a signal, and completed after a restart with none, is timed by one clock. */
const CLOCK_OFFSET = 'clock-offset';

let database: LocalDatabase | undefined;
let starting: Promise<void> | undefined;
let stopNotices: (() => void) | undefined;
let session: Session | undefined;

async function dropStrayPhotos({ query }: LocalDatabase): Promise<void> {
  const stray = await strayPhotos({ sql: query }, await keptPhotoIds());
  for (const { id } of stray) await dropPhoto(id);
}

function stopWork(): ReturnType<typeof stopDevice> {
  stopNotices?.();
  stopNotices = undefined;
  return stopDevice();
}

async function leave(
  erase: 'nothing' | 'cache' | 'everything',
  problem?: string,
): Promise<void> {
  session = undefined;
  useSession.setState({ phase: 'starting' });
  try {
    const replica = await stopWork();
    if (replica && erase !== 'nothing') {
      await replica.erase({ unsentToo: erase === 'everything' });
      await dropStrayPhotos(replica.database);
    }
    await deleteAccount();
  } finally {
    useSession.setState({ phase: 'signedOut', problem });
  }
}

async function openSession(account: Account): Promise<void> {
  const opened: Session = {
    account,
    client: new ServerClient({
      server: account.server,
      tokens: account,
      clockOffset: Number(await readPreference(CLOCK_OFFSET)) || 0,
      onClockCorrected: offset =>
        void writePreference(CLOCK_OFFSET, String(offset)),
      onRefreshed: signedIn =>
        session === opened ? updateAccount(signedIn) : undefined,
      onSignedOut(revoked) {
        if (session !== opened) return;
        void (revoked
          ? leave('cache', 'This device has been signed out.')
          : leave(
              'nothing',
              'Your sign-in has expired. Sign in again to carry on.',
            ));
      },
    }),
  };
  session = opened;
}

async function updateAccount(fields: Partial<Account>): Promise<void> {
  if (!session) return;
  session.account = { ...session.account, ...fields };
  await writeAccount(session.account);
}

async function enter(): Promise<void> {
  if (!session || !database) return;
  const { server, email, invitations, businessId, memberId } = session.account;
  useSession.setState({ server, email, invitations, problem: undefined });
  if (!businessId || !memberId)
    return useSession.setState({ phase: 'noBusiness' });
  await startDevice(database, session.client, { businessId, memberId });
  stopNotices = listenForNotices();
  if (useSession.getState().phase !== 'ready')
    useSession.setState({ phase: 'loading' });
  // Tidying can wait for the next start.
  await dropStrayPhotos(database).catch(() => {});
}

async function restoreSession(): Promise<void> {
  useSession.setState({ phase: 'starting', problem: undefined });
  database ??= await LocalDatabase.open(await openSqlite());
  const lastServer = await readPreference(LAST_SERVER);
  // An iPhone's keychain outlasts the app, and a fresh install must not start signed in.
  if (!lastServer && !USES_COOKIE) await deleteAccount();
  const account = await readAccount();
  if (account) {
    await openSession(account);
    await enter();
  } else {
    useSession.setState({
      phase: 'signedOut',
      server: lastServer ?? BUILT_IN_SERVER,
    });
    void finishSignOut();
  }
}

/** Opens the database and picks up the kept session, once. After a failure, which harms nothing, call it again. */
export function startApp(): Promise<void> {
  starting ??= restoreSession().catch((error: Error) => {
    starting = undefined;
    useSession.setState({ phase: 'failed', problem: error.message });
  });
  return starting;
}

/** Lets go of the database, so that another browser tab can open it. */
export async function closeApp(): Promise<void> {
  await starting;
  useSession.setState({ phase: 'starting' });
  await stopWork();
  await database?.close();
  database = starting = session = undefined;
}

export const requestCode = (server: string, email: string): Promise<CodeSent> =>
  new ServerClient({ server }).ask(codeSentSchema, {
    method: 'POST',
    url: '/auth/email/request',
    data: { email },
  });

export async function signIn(
  server: string,
  email: string,
  code: string,
): Promise<void> {
  const data = { email, code, deviceName: deviceName(), cookie: USES_COOKIE };
  const signedIn = await afterSignOut(() =>
    new ServerClient({ server }).ask(signedInSchema, {
      method: 'POST',
      url: '/auth/email/verify',
      data,
    }),
  );
  const account = { ...signedIn, server, email };
  await writeAccount(account);
  await writePreference(LAST_SERVER, server);
  await openSession(account);
  await enter();
}

async function join(url: string, data: object): Promise<void> {
  if (!session) return;
  const { client } = session;
  // An earlier try may have worked and its answer been lost.
  if (!(await client.refresh()).memberId) {
    await updateAccount(
      await client.call(membershipSchema, { method: 'POST', url, data }),
    );
  }
  await enter();
}

export const createBusiness = (business: NewBusiness): Promise<void> =>
  join('/businesses', business);

export const acceptInvitation = ({
  businessId,
  memberId,
}: Membership): Promise<void> =>
  join('/auth/invitations/accept', { businessId, memberId });

/** Wipes this person's data from the device, unsent work included. It works with no signal too. */
export async function signOut(): Promise<void> {
  const leaving = session;
  session = undefined;
  if (leaving) await endSession(leaving.client);
  await leave('everything');
  useSession.setState({ email: '' });
}
