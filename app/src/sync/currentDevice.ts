// The signed-in person's device in the running app: the sync code joined to the phone and to the stores.
import { Refusal } from '@vanbook/core/engine/Refusal';
import type { Membership } from '@vanbook/core/protocol/auth';
import { Unreachable, type ServerClient } from '../api/ServerClient';
import type { LocalDatabase } from '../database/LocalDatabase';
import { unsentCounts } from '../projections/device/unsent';
import type { PhotoUpload } from '../repositories/photoUploads';
import { readState } from '../repositories/state';
import { watchConnectivity } from '../services/connectivity';
import { watchForeground } from '../services/foreground';
import { photoPart, photoUri } from '../services/photoFiles';
import {
  FRESH_CONNECTION,
  useConnection,
  type ConnectionState,
} from '../store/connection';
import { useSession } from '../store/session';
import { Device } from './Device';
import type { NewsListener } from './download';
import { Replica } from './Replica';

const BADGE_DELAY_MS = 500;
const MIRRORED = ['businesses', 'members', 'gatheredPages'];

let current: { device: Device; unwatch: (() => void)[] } | undefined;
const newsListeners = new Set<NewsListener>();

export function currentDevice(): Device {
  if (!current) throw new Error('Sign in first.');
  return current.device;
}

export function onNews(listener: NewsListener): () => void {
  newsListeners.add(listener);
  return () => newsListeners.delete(listener);
}

function statusAfter(
  failure: Error | undefined,
  hasSignal = true,
): ConnectionState['status'] {
  if (!failure) return 'online';
  if (failure instanceof Unreachable)
    return hasSignal ? 'unreachable' : 'offline';
  return failure instanceof Refusal && failure.status === 426
    ? 'outdated'
    : 'troubled';
}

const explain = (failure: Error): string =>
  failure instanceof Refusal || failure instanceof Unreachable
    ? failure.message
    : 'This device could not store what the server sent. Check that it has free space.';

function showRefusal({
  id,
  refusal,
}: Pick<PhotoUpload, 'id' | 'refusal'>): void {
  useConnection.setState({
    refused: refusal && { id, message: refusal.message },
  });
}

/** Keeps the object that screens already hold unless the row has really changed, so that they are not all drawn again. */
const unlessSame = <T>(held: T | undefined, read: T): T =>
  held && JSON.stringify(held) === JSON.stringify(read) ? held : read;

async function mirrorToStores({ replica }: Device): Promise<void> {
  const { records, sql } = replica.reader();
  const [[business], me, cursor, gathering] = await Promise.all([
    records.all('businesses'),
    records.get('members', replica.memberId),
    readState(sql, 'cursor'),
    readState(sql, 'gathering'),
  ]);
  if (current?.device.replica !== replica || !business || !me) return;
  useConnection.setState({
    historyProgress: cursor?.progress,
    resetProgress: gathering && (gathering.progress ?? 1),
  });
  useSession.setState(held => ({
    phase: 'ready',
    me: unlessSame(held.me, me),
    business: unlessSame(held.business, business),
  }));
}

/** Looks after a moment, so that an edit which goes straight through never flashes a badge. */
function mirrorWaitingJobs({ replica }: Device): () => void {
  const look = async (): Promise<void> => {
    const { jobIds } = await unsentCounts(replica.reader());
    useConnection.setState({ waitingJobIds: jobIds });
  };
  let timer = setTimeout(look, 0);
  const unwatch = replica.database.onChange(tables => {
    if (!tables.has('outbox') && !tables.has('photoUploads')) return;
    clearTimeout(timer);
    timer = setTimeout(look, BADGE_DELAY_MS);
  });
  return () => {
    clearTimeout(timer);
    unwatch();
  };
}

export async function startDevice(
  database: LocalDatabase,
  client: ServerClient,
  membership: Membership,
): Promise<void> {
  let hasSignal: boolean | undefined;
  const device = new Device({
    replica: await Replica.open(database, membership),
    client,
    openSocket: url => new WebSocket(url),
    photoFile: async id => ((await photoUri(id)) ? photoPart(id) : null),
    onContact: failure =>
      useConnection.setState({
        status: statusAfter(failure, hasSignal),
        problem: failure && explain(failure),
      }),
    onNews: changes => newsListeners.forEach(listener => listener(changes)),
    onEditRefused: showRefusal,
    onPhotoRefused: showRefusal,
    onPhotoProgress: (id, fraction) =>
      useConnection.setState({ photoProgress: { [id]: fraction } }),
  });
  const { courier } = device;
  useConnection.setState(FRESH_CONNECTION, true);
  current = { device, unwatch: [] };
  current.unwatch.push(
    database.onChange(tables => {
      const loading = useConnection.getState().historyProgress !== undefined;
      if (loading || MIRRORED.some(table => tables.has(table)))
        void mirrorToStores(device);
    }),
    mirrorWaitingJobs(device),
    watchForeground(active => active && courier.start()),
    watchConnectivity(client.server, online => {
      const asAssumed = online && hasSignal === undefined;
      hasSignal = online;
      if (asAssumed) return;
      courier.hangUp();
      if (online) courier.start();
      else useConnection.setState({ status: 'offline' });
    }),
  );
  courier.start();
  await mirrorToStores(device);
}

/** Gives the replica that was in use, which nothing writes to any more. */
export async function stopDevice(): Promise<Replica | undefined> {
  const stopping = current;
  current = undefined;
  stopping?.unwatch.forEach(unwatch => unwatch());
  await stopping?.device.courier.stop();
  return stopping?.device.replica;
}
