import type { Change } from '@vanbook/core/engine/changes';
import { syncPageSchema, type SyncPage } from '@vanbook/core/protocol/sync';
import type { Row } from '@vanbook/core/records/tables';
import type { ServerClient } from '../api/ServerClient';
import type { Sql } from '../database/Sqlite';
import {
  applyRows,
  cachedRows,
  type RowChanges,
} from '../repositories/cachedRows';
import { requeueAccepted } from '../repositories/outbox';
import { readState, writeState, type Cursor } from '../repositories/state';
import type { Replica } from './Replica';
import { gatherReset } from './reset';

/** Hears how other people's edits changed the jobs, assignments, quotes and history that the device shows. */
export type NewsListener = (changes: Change[]) => void;

type Place = Pick<Cursor, 'epoch' | 'version'>;

const NEWS_TABLES = ['jobs', 'assignments', 'quotes', 'history'] as const;

/** Reads the rows that a page names. What it gives back reads them again, and pairs the two. */
async function watchRows(
  sql: Sql,
  { changes, removed }: RowChanges,
): Promise<() => Promise<Change[]>> {
  const named = [
    ...NEWS_TABLES.map(table => ({
      table,
      ids: [
        ...(changes[table] ?? []).map(row => row.id),
        ...(removed[table] ?? []),
      ],
    })),
    // Crew who are taken off a job lose its customer too, and the notice still names them.
    { table: 'customers' as const, ids: removed.customers ?? [] },
  ];
  const look = async (): Promise<Map<string, Row>> => {
    const shown = new Map<string, Row>();
    for (const { table, ids } of named) {
      for (const row of await cachedRows(sql).find(table, 'id', ids))
        shown.set(table + row.id, row);
    }
    return shown;
  };
  const before = await look();
  return async () => {
    const after = await look();
    return named
      .flatMap(({ table, ids }) =>
        ids.map(id => ({
          table,
          id,
          before: before.get(table + id),
          after: after.get(table + id),
        })),
      )
      .filter(change => change.before ?? change.after);
  };
}

/**
 * Stores a page that was read from `since`, whether it came by a pull or in an event. Says whether the device now has
 * all that the page covers, which it has not if something in between is missing.
 */
export async function storePage(
  replica: Replica,
  since: string,
  page: SyncPage,
  onNews?: NewsListener,
): Promise<boolean> {
  let news: Change[] = [];
  const covered = await replica.database.transaction(async sql => {
    const cursor = await readState(sql, 'cursor');
    const gathering = await readState(sql, 'gathering');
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
    const compare = onNews && settled ? await watchRows(sql, page) : undefined;
    await replica.rebase(sql, seq, () => applyRows(sql, page));
    await writeState(sql, 'cursor', { epoch, version, seq, progress });
    news = (await compare?.()) ?? [];
    return true;
  });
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
  ): Promise<{ since: string; page: SyncPage }> => {
    const params = {
      since: place?.version ?? '0',
      epoch: place?.epoch,
      deviceId: replica.deviceId,
      packed: true,
    };
    return {
      since: params.since,
      page: await client.call(syncPageSchema, { url: '/sync', params, signal }),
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
