import type { Change } from '@vanbook/core/engine/changes';
import {
  packedPageSchema,
  readPackedPage,
  type PackedPage,
} from '@vanbook/core/protocol/packedRows';
import type { ServerClient } from '../api/ServerClient';
import { requeueAccepted } from '../repositories/outbox';
import { applyRows, writeRows } from '../repositories/rowWrites';
import { readState, writeState, type Cursor } from '../repositories/state';
import { mergePage } from './mergePage';
import type { Replica } from './Replica';
import { gatherReset } from './reset';

/** Hears how the server's rows changed, by anyone's edits, once the device has all its history. */
export type NewsListener = (changes: Change[]) => void;

type Place = Pick<Cursor, 'epoch' | 'version'>;

/**
 * Stores a page that was read from `since`, whether it came by a pull or in an event. Says whether the device now has
 * all that the page covers, which it has not if something in between is missing.
 */
export async function storePage(
  replica: Replica,
  since: string,
  page: PackedPage,
  onNews?: NewsListener,
): Promise<boolean> {
  let news: Change[] = [];
  const covered = await replica.database.transaction(
    async sql => {
      const [cursor, gathering] = await Promise.all([
        readState(sql, 'cursor'),
        readState(sql, 'gathering'),
      ]);
      const place = gathering ?? cursor;
      if (page.reset) {
        // The page's `seq` cannot vouch for them: a later edit may have reached a restored server first.
        await requeueAccepted(sql, replica.owner);
      } else {
        if (place?.epoch !== page.epoch) return false;
        if (place.version !== since) {
          // Pulls and events overtake each other. Only plain revisions compare: a cursor in the backlog is not a number.
          const have = Number(place.version);
          if (!(Number(since) <= have)) return false;
          if (Number(page.version) < have) return true;
        }
      }
      if (cursor && (page.reset || gathering)) {
        await gatherReset(sql, replica, cursor, page);
        return true;
      }

      const { epoch, version, progress } = page;
      const seq = Math.max(page.seq ?? 0, cursor?.seq ?? 0);
      const settled = cursor && cursor.progress === undefined;
      await replica.rebase(sql, seq, async undoing => {
        if (settled) {
          news = await mergePage(sql, undoing, page);
        } else {
          await writeRows(sql, undoing);
          await applyRows(sql, page);
        }
      });
      await writeState(sql, 'cursor', { epoch, version, seq, progress });
      return true;
    },
    { bulk: page.more && !page.reset },
  );
  if (news.length) onNews?.(news);
  return covered;
}

/** Pulls until the device is up to date, fetching each page while the one before is being stored. */
export async function pull(
  replica: Replica,
  client: ServerClient,
  signal: AbortSignal,
  onNews?: NewsListener,
): Promise<void> {
  const fetchFrom = async (
    place: Place | undefined,
  ): Promise<{ since: string; page: PackedPage }> => {
    const params = {
      since: place?.version ?? '0',
      epoch: place?.epoch,
      deviceId: replica.deviceId,
      packed: true,
    };
    return {
      since: params.since,
      page: await client.call(packedPageSchema, {
        url: '/sync',
        params,
        signal,
        transformResponse: readPackedPage,
      }),
    };
  };
  const { query } = replica.database;
  let coming = fetchFrom(
    (await readState(query, 'gathering')) ?? (await readState(query, 'cursor')),
  );
  for (;;) {
    const { since, page } = await coming;
    if (page.more) {
      coming = fetchFrom(page);
      // Its failure is met when it is awaited, unless storing this page fails first.
      coming.catch(() => {});
      // This also lets the request leave before the database takes the thread.
      await replica.database.giveWay();
    }
    if (!(await storePage(replica, since, page, onNews)))
      return pull(replica, client, signal, onNews);
    if (!page.more) return;
  }
}
