import type { Sql } from '../database/Sqlite';
import type { RowChanges } from './rowWrites';

/** The pages of a reset, in order, with one in memory at a time. */
export async function forEachGathered(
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
