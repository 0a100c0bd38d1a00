// Only one tab may open the database. When SQLite finds its files in use it tries to delete them, unsent work and all.
import { closeApp } from '../src/usecases/session';

const LOCK = 'vanbook-database';
/** Long enough for a page that is being reloaded to let go. */
const PATIENCE_MS = 1000;

const tabs = new BroadcastChannel(LOCK);

/** A page gives up its lock a moment before its database worker gives up the files. */
function filesReleased(): Promise<void> {
  const probe = new Worker(new URL('./awaitFreeFiles.ts', import.meta.url), {
    type: 'module',
  });
  return new Promise<void>((resolve, reject) => {
    probe.onmessage = ({ data: free }) =>
      free ? resolve() : reject(new Error('No storage'));
    probe.onerror = reject;
  }).finally(() => probe.terminate());
}

/** The worker holds its files for as long as the page lives, so handing over ends in a reload. */
async function handOver(): Promise<void> {
  tabs.onmessage = null;
  await closeApp().finally(() => window.location.reload());
}

async function holdLock(signal?: AbortSignal): Promise<boolean> {
  const held = await new Promise<boolean>((resolve, reject) => {
    const holdForGood = (): Promise<never> => new Promise(() => resolve(true));
    navigator.locks
      .request(LOCK, { signal }, holdForGood)
      .catch(error => (signal?.aborted ? resolve(false) : reject(error)));
  });
  if (!held) return false;
  tabs.onmessage = handOver;
  await filesReleased();
  return true;
}

/** Whether this tab may open the database. It fails if the browser gives the site no storage. */
export const claimDatabase = (): Promise<boolean> =>
  holdLock(AbortSignal.timeout(PATIENCE_MS));

/** Asks the tab that has the database to close it, and waits until it has. */
export function takeOverDatabase(): Promise<boolean> {
  const turn = holdLock();
  tabs.postMessage('hand over');
  return turn;
}
