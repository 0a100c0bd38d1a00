import { useSession } from '../../store/session';
import { currentDevice } from '../../sync/currentDevice';
import { startApp } from '../account/session';
import { remindOfUnsentWork } from './notices';

/** One round of sync, photos included. The app may be closed, with nothing opened yet. */
export async function syncInBackground(): Promise<void> {
  await startApp();
  const { phase } = useSession.getState();
  if (phase === 'loading' || phase === 'ready')
    await currentDevice().courier.sync().finally(remindOfUnsentWork);
}
