// Only one tab may open the database. When SQLite finds its files in use it tries to delete them, unsent work and all.
import { closeApp } from '../src/usecases/account/session';

const LOCK = 'vanbook-database';
/** For a holder that does not answer: a page that is being reloaded lets go in this time, and a frozen tab does not. */
const PATIENCE_MS = 10_000;

const tabs = new BroadcastChannel(LOCK);
const rollCall = new BroadcastChannel(`${LOCK}-roll-call`);

function answerRollCalls(): void {
  rollCall.onmessage = ({ data }) => {
    if (data === 'anyone') rollCall.postMessage('here');
  };
}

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
    // The signal is not passed on, because Chromium can miss an abort that comes just after the request.
    signal?.addEventListener('abort', () => resolve(false));
    const holdIfWanted = (): Promise<never> | undefined =>
      signal?.aborted ? undefined : new Promise(() => resolve(true));
    navigator.locks.request(LOCK, holdIfWanted).catch(reject);
  });
  if (!held) return false;
  tabs.onmessage = handOver;
  answerRollCalls();
  await filesReleased();
  return true;
}

/** Whether this tab may open the database. It fails if the browser gives the site no storage. */
export function claimDatabase(): Promise<boolean> {
  const waiting = new AbortController();
  setTimeout(() => waiting.abort(), PATIENCE_MS);
  rollCall.onmessage = ({ data }) => {
    if (data === 'here') waiting.abort();
  };
  rollCall.postMessage('anyone');
  return holdLock(waiting.signal);
}

/** Asks the tab that has the database to close it, and waits until it has. */
export function takeOverDatabase(): Promise<boolean> {
  const turn = holdLock();
  answerRollCalls();
  tabs.postMessage('hand over');
  return turn;
}
