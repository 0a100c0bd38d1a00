// A reset is gathered aside and swapped in when it is whole, so that lost signal never leaves half a schedule.
import { unpackRows, type PackedPage } from '@vanbook/core/protocol/packedRows';
import { restoreMarkOf } from '@vanbook/core/protocol/sync';
import { TABLES, type Row, type Table } from '@vanbook/core/records/tables';
import type { Sql } from '../database/Sqlite';
import {
  applyRows,
  clearRows,
  type RowChanges,
} from '../repositories/rowWrites';
import { rescueMissingRows } from '../repositories/rescuedRows';
import { writeState, type Cursor } from '../repositories/state';
import type { Replica } from './Replica';

async function forEachGathered(
  sql: Sql,
  visit: (page: RowChanges) => Promise<void> | void,
): Promise<void> {
  for (const { position } of await sql<{ position: number }>(
    'SELECT position FROM gatheredPages ORDER BY position',
  )) {
    const [gathered] = await sql<{ page: string }>(
      'SELECT page FROM gatheredPages WHERE position = ?',
      [position],
    );
    if (gathered) await visit(JSON.parse(gathered.page));
  }
}

function rowsIn<T extends Table>(page: RowChanges, table: T): Row<T>[] {
  const packed = page.packed?.[table];
  return [
    ...((page.changes[table] ?? []) as Row<T>[]),
    ...(packed ? unpackRows(table, packed) : []),
  ];
}

/** Crew keep nothing: rows leave their view for many reasons. */
async function rescue(sql: Sql, { memberId, owner }: Replica): Promise<void> {
  const onServer = new Set<string>();
  let isCrew = false;
  await forEachGathered(sql, page => {
    isCrew ||= rowsIn(page, 'members').some(
      ({ id, role }) => id === memberId && role === 'crew',
    );
    for (const table of TABLES) {
      for (const { id } of rowsIn(page, table)) onServer.add(table + id);
    }
  });
  if (!isCrew)
    await rescueMissingRows(sql, owner, (table, id) =>
      onServer.has(table + id),
    );
}

export async function gatherReset(
  sql: Sql,
  replica: Replica,
  cursor: Cursor,
  page: PackedPage,
): Promise<void> {
  const { epoch, version, changes, removed, packed, seq = 0 } = page;
  if (page.reset) await sql('DELETE FROM gatheredPages');
  await sql('INSERT INTO gatheredPages (page) VALUES (?)', [
    JSON.stringify({ changes, removed, packed }),
  ]);
  await writeState(
    sql,
    'gathering',
    page.more ? { epoch, version } : undefined,
  );
  if (page.more) return;

  await replica.rebase(sql, seq, async () => {
    if (restoreMarkOf(epoch) !== restoreMarkOf(cursor.epoch))
      await rescue(sql, replica);
    await clearRows(sql);
    await forEachGathered(sql, gathered => applyRows(sql, gathered));
  });
  await sql('DELETE FROM gatheredPages');
  await writeState(sql, 'cursor', { epoch, version, seq });
}
