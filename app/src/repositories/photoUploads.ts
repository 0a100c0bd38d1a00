import type { RefusalBody } from '@vanbook/core/engine/Refusal';
import type { Photo } from '@vanbook/core/records/jobs';
import type { Sql } from '../database/Sqlite';

export interface PhotoUpload extends Pick<
  Photo,
  'id' | 'jobId' | 'noteId' | 'width' | 'height' | 'createdAt'
> {
  refusal?: RefusalBody;
}

export async function selectUploads(
  sql: Sql,
  owner: string,
): Promise<PhotoUpload[]> {
  const stored = await sql<
    Omit<PhotoUpload, 'refusal'> & { refusal: string | null }
  >(
    'SELECT id, jobId, noteId, width, height, createdAt, refusal FROM photoUploads WHERE owner = ? ORDER BY rowid',
    [owner],
  );
  return stored.map(({ refusal, ...upload }) => ({
    ...upload,
    refusal: refusal ? JSON.parse(refusal) : undefined,
  }));
}

export async function saveUpload(
  sql: Sql,
  owner: string,
  upload: PhotoUpload,
): Promise<void> {
  const { id, jobId, noteId, width, height, createdAt, refusal } = upload;
  await sql(
    'INSERT OR REPLACE INTO photoUploads VALUES (?, ?, ?, ?, ?, ?, ?, ?)',
    [
      id,
      owner,
      jobId,
      noteId,
      width,
      height,
      createdAt,
      refusal ? JSON.stringify(refusal) : null,
    ],
  );
}

export async function removeUpload(sql: Sql, id: string): Promise<void> {
  await sql('DELETE FROM photoUploads WHERE id = ?', [id]);
}
