import type { Sql } from '../database/Sqlite';
import type { PushMessage } from '../services/PushChannel';

export interface Notice extends PushMessage {
  id: string;
  createdAt: string;
  seen: 0 | 1;
}

const MOST_KEPT = 100;

export async function addNotice(
  sql: Sql,
  { id, jobId, title, body, createdAt }: Omit<Notice, 'seen'>,
): Promise<void> {
  await sql(
    'INSERT INTO notices (id, jobId, title, body, createdAt) VALUES (?, ?, ?, ?, ?)',
    [id, jobId, title, body, createdAt],
  );
  await sql('DELETE FROM notices WHERE rowid <= last_insert_rowid() - ?', [
    MOST_KEPT,
  ]);
}

export async function markAllSeen(sql: Sql): Promise<void> {
  await sql('UPDATE notices SET seen = 1 WHERE seen = 0');
}
