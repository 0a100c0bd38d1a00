import type { Photo } from '@vanbook/core/records/jobs';
import { LIMITS } from '@vanbook/core/rules/limits';
import { oldestFirst } from '@vanbook/core/rules/ordering';
import { selectUploads } from '../../repositories/photoUploads';
import type { Reader } from '../../repositories/Reader';

export interface JobPhoto extends Pick<
  Photo,
  'id' | 'jobId' | 'noteId' | 'width' | 'height' | 'createdAt'
> {
  /** Taken on this device, and not yet on the server. It has no author until then. */
  waiting?: boolean;
  authorId?: string | null;
  authorName?: string | null;
}

interface Album {
  photos: JobPhoto[];
  /** How many more the job can take. */
  spare: number;
  /** How many of this device's the server has refused. */
  notSaved: number;
}

export async function jobPhotos(
  { sql, owner }: Reader,
  jobId: string,
): Promise<Album> {
  // The queue is read first: a photo leaves it only after its row has come, so none is missed in between.
  const uploads = (await selectUploads(sql, owner)).filter(
    upload => upload.jobId === jobId,
  );
  const saved = await sql<JobPhoto>(
    'SELECT photos.*, members.name AS authorName FROM photos LEFT JOIN members ON members.id = authorId WHERE jobId = ?',
    [jobId],
  );
  const waiting = uploads
    .filter(
      ({ id, refusal }) => !refusal && !saved.some(photo => photo.id === id),
    )
    .map(upload => ({ ...upload, waiting: true }));
  const photos = oldestFirst<JobPhoto>([...saved, ...waiting]);
  return {
    photos,
    spare: Math.max(0, LIMITS.photosPerJob - photos.length),
    notSaved: uploads.filter(upload => upload.refusal).length,
  };
}

/** Those of the ids that are neither in the cache nor waiting in anyone's queue. */
export const strayPhotos = (
  { sql }: Pick<Reader, 'sql'>,
  ids: readonly string[],
): Promise<{ id: string }[]> =>
  sql(
    'SELECT value AS id FROM json_each(?) WHERE value NOT IN (SELECT id FROM photos) AND value NOT IN (SELECT id FROM photoUploads)',
    [JSON.stringify(ids)],
  );
