// An entry waits until it has a verdict. An accepted one then stays until a pull includes it, and a refused one until
// its owner has dealt with it. Entries belong to a person, and outlast that person's cache.
import type { RefusalBody } from '@vanbook/core/engine/Refusal';
import type { OperationType } from '@vanbook/core/operations/catalogue';
import type { Sql, SqlValue } from '../database/Sqlite';
import { IN_LIST } from './cachedRows';

export interface Edit {
  id: string;
  type: OperationType;
  args: Record<string, unknown>;
  at: string;
  after?: string;
}

export interface OutboxEntry extends Edit {
  seq: number;
  jobId: string | null;
  attempts: number;
  refusal?: RefusalBody;
}

interface StoredEntry {
  seq: number;
  op: string;
  jobId: string | null;
  attempts: number;
  refusal: string | null;
}

export async function selectEntries(
  sql: Sql,
  owner: string,
  condition: string,
  parameters: readonly SqlValue[] = [],
  limit = -1,
): Promise<OutboxEntry[]> {
  // SQLite prepares a statement again whenever a limit is bound.
  const stored = await sql<StoredEntry>(
    `SELECT seq, op, jobId, attempts, refusal FROM outbox WHERE owner = ? AND ${condition} ORDER BY seq LIMIT ${limit}`,
    [owner, ...parameters],
  );
  return stored.map(({ seq, op, jobId, attempts, refusal }) =>
    Object.assign(JSON.parse(op), {
      seq,
      jobId,
      attempts,
      refusal: refusal ? JSON.parse(refusal) : undefined,
    }),
  );
}

export async function enqueue(
  sql: Sql,
  owner: string,
  edit: Edit,
  jobId: string | null,
): Promise<void> {
  await sql(
    'INSERT INTO outbox (owner, id, op, jobId, createdAt) VALUES (?, ?, ?, ?, ?)',
    [owner, edit.id, JSON.stringify(edit), jobId, edit.at],
  );
}

const seqsOf = (entries: readonly OutboxEntry[]): string =>
  JSON.stringify(entries.map(entry => entry.seq));

export async function countAttempt(
  sql: Sql,
  entries: readonly OutboxEntry[],
): Promise<void> {
  await sql(`UPDATE outbox SET attempts = attempts + 1 WHERE seq ${IN_LIST}`, [
    seqsOf(entries),
  ]);
}

/** Entries that carry a `refusal` were refused, and the others accepted. */
export async function recordVerdicts(
  sql: Sql,
  entries: readonly OutboxEntry[],
): Promise<void> {
  await sql(`UPDATE outbox SET verdict = 'accepted' WHERE seq ${IN_LIST}`, [
    seqsOf(entries),
  ]);
  for (const { seq, refusal } of entries.filter(entry => entry.refusal)) {
    await sql(
      "UPDATE outbox SET verdict = 'refused', refusal = ? WHERE seq = ?",
      [JSON.stringify(refusal), seq],
    );
  }
}

export async function dropIncluded(
  sql: Sql,
  owner: string,
  seq: number,
): Promise<void> {
  await sql(
    "DELETE FROM outbox WHERE seq <= ? AND owner = ? AND verdict = 'accepted'",
    [seq, owner],
  );
}

/** For when a restored server may have lost what it had accepted. */
export async function requeueAccepted(sql: Sql, owner: string): Promise<void> {
  await sql(
    "UPDATE outbox SET verdict = NULL WHERE owner = ? AND verdict = 'accepted'",
    [owner],
  );
}

export async function discardRefused(
  sql: Sql,
  owner: string,
  id: string,
): Promise<void> {
  await sql(
    "DELETE FROM outbox WHERE owner = ? AND id = ? AND verdict = 'refused'",
    [owner, id],
  );
}
