import type { Sql } from '../database/Sqlite';

export type Draft = Record<string, unknown>;

export async function selectDraft(
  sql: Sql,
  name: string,
): Promise<Draft | undefined> {
  const [row] = await sql<{ value: string }>(
    'SELECT value FROM formDrafts WHERE name = ?',
    [name],
  );
  return row && JSON.parse(row.value);
}

/** An empty draft is no draft. */
export async function saveDraft(
  sql: Sql,
  name: string,
  draft: Draft,
): Promise<void> {
  if (Object.keys(draft).length === 0)
    await sql('DELETE FROM formDrafts WHERE name = ?', [name]);
  else
    await sql('INSERT OR REPLACE INTO formDrafts VALUES (?, ?)', [
      name,
      JSON.stringify(draft),
    ]);
}
