// What a device does for a restored server, before it swaps its own rows for the gathered ones.
import { unpackRows } from '@vanbook/core/protocol/packedRows';
import {
  byTable,
  TABLES,
  type Row,
  type Table,
} from '@vanbook/core/records/tables';
import { lostFields } from '@vanbook/core/rules/lostFields';
import { lostNumbers, type GivenNumber } from '@vanbook/core/rules/lostNumbers';
import { v7 as uuid } from 'uuid';
import type { Sql } from '../database/Sqlite';
import { cachedRows } from '../repositories/cachedRows';
import { forEachGathered } from '../repositories/gatheredPages';
import { enqueue } from '../repositories/outbox';
import { rescueRows, selectRescuedRows } from '../repositories/rescuedRows';
import type { RowChanges } from '../repositories/rowWrites';
import type { Replica } from './Replica';

type Ids = Record<Table, Set<string>>;

function rowsIn<T extends Table>(page: RowChanges, table: T): Row<T>[] {
  const packed = page.packed?.[table];
  return [
    ...((page.changes[table] ?? []) as Row<T>[]),
    ...(packed ? unpackRows(table, packed) : []),
  ];
}

/** The cached rows that the server lacks or holds otherwise. Nothing for crew, whose view changes for many reasons. */
export async function unlikeTheServers(
  sql: Sql,
  { memberId }: Replica,
): Promise<Ids | undefined> {
  const cached = cachedRows(sql);
  const selves = await cached.find('members', 'id', [memberId]);
  const unlike = byTable(() => new Set<string>());
  for (const table of TABLES) {
    for (const { id } of await sql<{ id: string }>(`SELECT id FROM ${table}`))
      unlike[table].add(id);
  }
  await forEachGathered(sql, async page => {
    selves.push(...rowsIn(page, 'members').filter(({ id }) => id === memberId));
    for (const table of TABLES) {
      const theirs = new Map(rowsIn(page, table).map(row => [row.id, row]));
      for (const ours of await cached.find(table, 'id', [...theirs.keys()])) {
        if (!lostFields(table, ours, theirs.get(ours.id) as Row).length)
          unlike[table].delete(ours.id);
      }
    }
  });
  return selves.some(({ role }) => role === 'crew') ? undefined : unlike;
}

/**
 * Runs with the device's own edits undone. `withEdits` were unlike the server's before that, which leaves out rows that
 * differ only because those edits have just been delivered.
 */
export async function rescue(
  sql: Sql,
  replica: Replica,
  withEdits: Ids,
  hadEdits: boolean,
): Promise<void> {
  const asPulled = hadEdits ? await unlikeTheServers(sql, replica) : withEdits;
  for (const table of TABLES) {
    const ids = [...withEdits[table]].filter(id => asPulled?.[table].has(id));
    const rows = await cachedRows(sql).find(table, 'id', ids);
    if (rows.length) await rescueRows(sql, replica.owner, table, rows);
  }
}

/** Runs on the server's rows. It knows of these numbers already, unless its journal was lost with its data. */
export async function reportLostNumbers(
  sql: Sql,
  { owner }: Replica,
): Promise<void> {
  const [business] = await cachedRows(sql).all('businesses');
  const rescued = await selectRescuedRows(sql, owner);
  const given: GivenNumber[] = [...(rescued.retiredNumbers ?? [])];
  for (const parentType of ['quote', 'invoice'] as const) {
    for (const { number } of rescued[`${parentType}s`] ?? [])
      if (number) given.push({ parentType, number });
  }
  const at = new Date().toISOString();
  const numbers = business ? lostNumbers(business, given, at).retired : [];
  if (!numbers.length) return;
  await enqueue(
    sql,
    owner,
    { id: uuid(), type: 'business.retireNumbers', args: { numbers }, at },
    null,
  );
}
