import type { Note } from '@vanbook/core/records/jobs';
import type { PhotoUpload } from '../../repositories/photoUploads';
import { keepPhoto } from '../../services/photoFiles';
import type { PickedPhoto } from '../../services/photoPicker';
import { useConnection } from '../../store/connection';
import { currentDevice } from '../../sync/currentDevice';
import { discardUpload } from '../device/unsent';
import { edit, newId, now, read } from '../edit';

async function keep(
  { uri, width, height }: PickedPhoto,
  jobId: string,
  noteId: string | null,
): Promise<PhotoUpload> {
  const upload = {
    id: newId(),
    jobId,
    noteId,
    width,
    height,
    createdAt: now(),
  };
  await keepPhoto(upload.id, uri);
  return upload;
}

export async function addPhotos(
  jobId: string,
  photos: readonly PickedPhoto[],
): Promise<void> {
  for (const photo of photos)
    await currentDevice().queuePhoto(await keep(photo, jobId, null));
}

/** The files are kept first, so that a full disk saves nothing and trying again makes no second note. */
export async function noteDamage(
  note: Pick<Note, 'jobId' | 'body' | 'damage'>,
  photos: readonly PickedPhoto[],
): Promise<void> {
  const id = newId();
  const uploads = await Promise.all(
    photos.map(photo => keep(photo, note.jobId, id)),
  );
  await edit('note.add', { ...note, id });
  for (const upload of uploads) await currentDevice().queuePhoto(upload);
}

/** A photo that is still waiting only leaves the queue. One that is on its way would arrive all the same. */
export async function deletePhoto(id: string): Promise<void> {
  if (await read(({ records }) => records.get('photos', id)))
    return edit('photo.delete', { id });
  const { status, photoProgress } = useConnection.getState();
  if (status === 'online' && id in photoProgress)
    throw new Error(
      'This photo is uploading. Delete it when that has finished.',
    );
  await discardUpload({ id });
}
