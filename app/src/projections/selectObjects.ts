import type { Sql, SqlValue } from '../database/Sqlite';

/**
 * For many rows with many columns: one text for each row leaves SQLite twice as quickly as a value for each column.
 * `worked` names what is not a plain column, and one that is wrapped in `json()` comes back parsed.
 */
export async function selectObjects<R>(
  sql: Sql,
  {
    columns,
    worked,
    from,
  }: { columns: string; worked: Record<string, string>; from: string },
  parameters: readonly SqlValue[],
): Promise<R[]> {
  const fields = [
    ...columns.split(/\s+/).map(name => `'${name}', "${name}"`),
    ...Object.entries(worked).map(([name, value]) => `'${name}', ${value}`),
  ];
  const found = await sql<{ json: string }>(
    `SELECT json_object(${fields}) AS json FROM ${from}`,
    parameters,
  );
  return found.map(({ json }) => JSON.parse(json) as R);
}
