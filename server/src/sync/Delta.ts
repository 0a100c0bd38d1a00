import { getOrMake, type RecordSource } from '@vanbook/core/engine/source';
import type { IdsByTable, SyncPage } from '@vanbook/core/protocol/sync';
import { TABLES, type Row, type Table } from '@vanbook/core/records/tables';
import { maySee, visibleRows, type Viewer } from '@vanbook/core/rules/access';
import type { RowsByTable } from '@vanbook/core/rules/crewScope';
import type { BusinessRows } from '../database/BusinessRows.ts';
import type {
  Counter,
  OutboxPosition,
  Tombstone,
} from '../database/entities/sync.ts';
import type { Stamps } from './stampChanges.ts';

/** Rows and removals, before anyone's view of them is taken. */
export interface Delta {
  rows: RowsByTable[];
  tombstones: Tombstone[];
}

/** A condition: after one revision, up to another. */
export const REVISIONS = '"rev" > ? AND "rev" <= ?';

export const epochOf = (counter: Counter, memberId: string): string =>
  `${counter.epoch}.${counter.memberEpochs[memberId] ?? memberId.slice(-12)}`;

/** What changed after revision `since`, up to revision `until`. */
export async function readDelta(
  stored: BusinessRows,
  counter: Counter,
  since: number,
  until: number,
): Promise<Delta> {
  const moved = (table: Table | 'tombstones'): boolean =>
    (counter.tableRevs[table] ?? 0) > since;
  const rows: Partial<Record<Table, Row[]>> = {};
  for (const table of TABLES.filter(moved))
    rows[table] = await stored.where(table, REVISIONS, [since, until]);
  return {
    rows: [rows as RowsByTable],
    tombstones: moved('tombstones')
      ? await stored.select('*', 'tombstones', REVISIONS, [since, until])
      : [],
  };
}

export function deltaOf({ rows, tombstones }: Stamps): Delta {
  const tables = Array.from(rows, ([table, stamped]) => [
    table,
    Array.from(stamped.values(), row => row.after),
  ]);
  return { rows: [Object.fromEntries(tables)], tombstones };
}

/** Answers with the last operation judged from a device. */
export async function readPositions(
  stored: BusinessRows,
): Promise<(memberId: string, deviceId: string | undefined) => number> {
  const positions = await stored.select<OutboxPosition>(
    '*',
    'outboxPositions',
    'TRUE',
    [],
  );
  return (memberId, deviceId) =>
    positions.find(
      one => one.memberId === memberId && one.deviceId === deviceId,
    )?.seq ?? 0;
}

const concerns = (
  viewer: Viewer,
  { tableName, audience }: Tombstone,
): boolean =>
  viewer.role === 'crew'
    ? audience === 'crew' || audience === viewer.id
    : audience === 'office' && maySee(viewer, tableName, []);

/** The part of a delta that one member may have. Every row that leaves by `/sync` or an event passes through here, unless they see all of its table. */
export async function viewOf(
  source: RecordSource,
  viewer: Viewer,
  delta: Delta,
): Promise<Pick<SyncPage, 'changes' | 'removed'>> {
  const removals = new Map<Table, Set<string>>();
  for (const tombstone of delta.tombstones.filter(one =>
    concerns(viewer, one),
  )) {
    getOrMake(removals, tombstone.tableName, () => new Set<string>()).add(
      tombstone.rowId,
    );
  }

  const changes: Partial<Record<Table, Row[]>> = {};
  const removed: IdsByTable = {};
  for (const table of TABLES) {
    const rows = delta.rows.flatMap((part): Row[] => part[table] ?? []);
    const visible = rows.length
      ? await visibleRows(source, viewer, table, rows)
      : [];
    if (visible.length) changes[table] = visible;
    // A row can go and come back, as when someone is taken off a job and put on it again.
    const gone = removals.get(table);
    if (gone) for (const row of visible) gone.delete(row.id);
    if (gone?.size) removed[table] = [...gone];
  }
  return { changes: changes as RowsByTable, removed };
}
