// The server's copy of each row that an unsent edit has touched. Putting them back undoes all those edits.
import type { Change } from '@vanbook/core/engine/changes';
import type { Table } from '@vanbook/core/records/tables';
import type { Sql } from '../database/Sqlite';
import { writeRows } from './rowWrites';

/** Saves the rows that local edits wrote. `versionedBy` gives, by row id, the edit that last raised its version. */
export async function saveLocalChanges(
  sql: Sql,
  changes: readonly Change[],
  versionedBy: ReadonlyMap<string, string>,
): Promise<void> {
  if (!changes.length) return;
  const copies = changes.map(({ table, id, before }) => [
    id,
    table,
    before ?? null,
    versionedBy.get(id) ?? null,
  ]);
  await sql(
    `INSERT INTO serverCopies SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3 FROM jsonb_each(?) WHERE TRUE
     ON CONFLICT DO UPDATE SET versionedBy = coalesce(excluded.versionedBy, versionedBy)`,
    [JSON.stringify(copies)],
  );
  await writeRows(sql, changes);
}

/** Forgets the copies, and gives the writes that would put them back. */
export async function takeServerCopies(sql: Sql): Promise<Change[]> {
  const copies = await sql<{
    tableName: Table;
    id: string;
    copy: string | null;
  }>('SELECT tableName, id, copy FROM serverCopies');
  if (copies.length) await sql('DELETE FROM serverCopies');
  return copies.map(({ tableName, id, copy }) => ({
    table: tableName,
    id,
    after: copy ? JSON.parse(copy) : undefined,
  }));
}

/** The unsent edit that gave the row the version which it shows, if any did. */
export async function editBehindVersion(
  sql: Sql,
  id: string,
): Promise<string | undefined> {
  const [copy] = await sql<{ versionedBy: string }>(
    'SELECT versionedBy FROM serverCopies WHERE id = ? AND versionedBy IS NOT NULL',
    [id],
  );
  return copy?.versionedBy;
}
