import { selectEntries, type OutboxEntry } from '../../repositories/outbox';
import {
  selectUploads,
  type PhotoUpload,
} from '../../repositories/photoUploads';
import type { Reader } from '../../repositories/Reader';

/** Each is waiting, or has the `refusal` for which it was not saved. */
interface UnsentWork {
  edits: OutboxEntry[];
  photos: PhotoUpload[];
}

interface UnsentCounts {
  waiting: number;
  notSaved: number;
  /** The jobs that have something waiting. */
  jobIds: string[];
}

export const unsentWork = async ({
  sql,
  owner,
}: Reader): Promise<UnsentWork> => ({
  edits: await selectEntries(sql, owner, "verdict IS NOT 'accepted'"),
  photos: await selectUploads(sql, owner),
});

export async function unsentCounts({
  sql,
  owner,
}: Reader): Promise<UnsentCounts> {
  const unsent = await sql<{ jobId: string | null; refused: number }>(
    `SELECT jobId, refusal IS NOT NULL AS refused FROM outbox WHERE owner = ? AND verdict IS NOT 'accepted'
     UNION ALL SELECT jobId, refusal IS NOT NULL FROM photoUploads WHERE owner = ?`,
    [owner, owner],
  );
  const waiting = unsent.filter(({ refused }) => !refused);
  return {
    waiting: waiting.length,
    notSaved: unsent.length - waiting.length,
    jobIds: [...new Set(waiting.flatMap(({ jobId }) => jobId ?? []))],
  };
}
