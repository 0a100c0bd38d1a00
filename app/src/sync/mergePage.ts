import type { Change } from '@vanbook/core/engine/changes';
import { TABLES, type Row } from '@vanbook/core/records/tables';
import type { Sql } from '../database/Sqlite';
import { cachedRows } from '../repositories/cachedRows';
import { writeRows, type RowChanges } from '../repositories/rowWrites';

const keyOf = ({ table, id }: Change): string => `${table} ${id}`;
const isSomething = ({ before, after }: Change): boolean => !!(before ?? after);

/** Pairs each row that a page names with the one that is stored. */
async function changesIn(sql: Sql, page: RowChanges): Promise<Change[]> {
  const named = TABLES.filter(
    table => page.changes[table] ?? page.removed[table],
  );
  const tables = named.map(async table => {
    const incoming = new Map<string, Row | undefined>();
    for (const id of page.removed[table] ?? []) incoming.set(id, undefined);
    for (const row of page.changes[table] ?? []) incoming.set(row.id, row);
    const found = await cachedRows(sql).find(table, 'id', [...incoming.keys()]);
    const stored = new Map(found.map(row => [row.id, row]));
    return Array.from(incoming, ([id, after]): Change => ({
      table,
      id,
      before: stored.get(id),
      after,
    }));
  });
  return (await Promise.all(tables)).flat();
}

/**
 * Undoes the local edits and stores a page, in one step. A row that comes back just as an edit left it is then not
 * written, and no screen reads it again. Gives how the server's rows have changed.
 */
export async function mergePage(
  sql: Sql,
  undoing: readonly Change[],
  page: RowChanges,
): Promise<Change[]> {
  const changes = await changesIn(sql, page);
  const left = new Map(undoing.map(undo => [keyOf(undo), undo]));
  const news = changes.flatMap(change => {
    const undo = left.get(keyOf(change));
    if (!undo) return change;
    left.delete(keyOf(change));
    // A deleted job leaves no history to show that its crew were taken off by this very person.
    return change.table === 'assignments'
      ? []
      : { ...change, before: undo.after };
  });
  await writeRows(sql, [...left.values(), ...changes.filter(isSomething)]);
  return news.filter(isSomething);
}
