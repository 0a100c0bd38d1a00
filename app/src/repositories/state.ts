import type { Sql } from '../database/Sqlite';

export interface Cursor {
  epoch: string;
  version: string;
  /** The last of this device's edits that the cached rows include. */
  seq: number;
  /** Set while old rows are still to come. */
  progress?: number;
}

interface State {
  deviceId: string;
  /** Whose rows the cache holds. */
  owner: string;
  cursor: Cursor;
  /** How far a reset that is being gathered aside has come. */
  gathering: Pick<Cursor, 'epoch' | 'version' | 'progress'>;
}

export async function readState<Name extends keyof State>(
  sql: Sql,
  name: Name,
): Promise<State[Name] | undefined> {
  const [row] = await sql<{ value: string }>(
    'SELECT value FROM state WHERE name = ?',
    [name],
  );
  return row && JSON.parse(row.value);
}

export async function writeState<Name extends keyof State>(
  sql: Sql,
  name: Name,
  value: State[Name] | undefined,
): Promise<void> {
  if (value === undefined)
    await sql('DELETE FROM state WHERE name = ?', [name]);
  else
    await sql('INSERT OR REPLACE INTO state VALUES (?, ?)', [
      name,
      JSON.stringify(value),
    ]);
}
