import { randomUUID } from 'node:crypto';
import { changesTo, differIn, type Change } from '@vanbook/core/engine/changes';
import type { Records } from '@vanbook/core/engine/Records';
import { getOrMake, type RecordSource } from '@vanbook/core/engine/source';
import type { Table } from '@vanbook/core/records/tables';
import { scopeShifts } from '@vanbook/core/rules/crewScope';
import type { Stamped } from '../database/BusinessRows.ts';
import type { Counter, Tombstone } from '../database/entities/sync.ts';

export interface Stamps {
  counter: Counter;
  rows: Map<Table, Map<string, Stamped>>;
  deleted: Map<Table, string[]>;
  tombstones: Tombstone[];
}

export const newEpoch = (): string => randomUUID().slice(-12);

/** Those whose view changes so widely that they must pull everything again. */
async function membersToReset(
  records: Records,
  changes: readonly Change[],
): Promise<string[]> {
  const ids = changesTo(changes, 'members')
    .filter(({ before, after }) => before && differIn(['role'], before, after))
    .map(change => change.id);
  const quotingChanged = changesTo(changes, 'businesses').some(
    ({ before, after }) => differIn(['crewCanQuote'], before, after),
  );
  const team = quotingChanged ? await records.all('members') : [];
  return [
    ...ids,
    ...team.filter(member => member.role === 'crew').map(member => member.id),
  ];
}

/** Gives the next revisions to the rows that were written, deleted, or moved into or out of someone's view. */
export async function stampChanges(
  stored: RecordSource,
  records: Records,
  last: Counter,
): Promise<Stamps> {
  const counter = {
    ...last,
    tableRevs: { ...last.tableRevs },
    memberEpochs: { ...last.memberEpochs },
  };
  const stamps: Stamps = {
    counter,
    rows: new Map(),
    deleted: new Map(),
    tombstones: [],
  };
  const nextRev = (table: Table | 'tombstones'): number =>
    (counter.tableRevs[table] = ++counter.rev);
  const stamp = (table: Table, row: Omit<Stamped, 'rev'>): void => {
    const rows = getOrMake(
      stamps.rows,
      table,
      () => new Map<string, Stamped>(),
    );
    getOrMake(rows, row.after.id, () => ({ rev: nextRev(table), ...row }));
  };
  const bury = (tableName: Table, rowId: string, audience: string): void => {
    const { businessId } = counter;
    stamps.tombstones.push({
      businessId,
      rev: nextRev('tombstones'),
      tableName,
      rowId,
      audience,
    });
  };

  const changes = records.changes();
  for (const { table, id, before, after } of changes) {
    if (after) {
      stamp(table, { before, after });
    } else {
      getOrMake(stamps.deleted, table, (): string[] => []).push(id);
      bury(table, id, 'office');
    }
  }
  for (const { table, id, gained, lostBy } of await scopeShifts(
    stored,
    records,
    changes,
  )) {
    if (gained) {
      const row = await records.require(table, id);
      stamp(table, { before: row, after: row });
    }
    for (const audience of lostBy === 'everyone' ? ['crew'] : lostBy)
      bury(table, id, audience);
  }
  for (const id of await membersToReset(records, changes))
    counter.memberEpochs[id] = newEpoch();
  return stamps;
}
