import { Semaphore } from 'async-mutex';
import { z } from 'zod';
import { photoUri, storePhoto } from '../../services/photoFiles';
import { currentDevice } from '../../sync/currentDevice';

/** A job's photos come two at a time, which leaves a weak signal free for edits. */
const downloads = new Semaphore(2);

async function download(id: string): Promise<string | null> {
  const bytes = await currentDevice().client.call(z.instanceof(ArrayBuffer), {
    url: `/photos/${id}`,
    responseType: 'arraybuffer',
  });
  await storePhoto(id, bytes);
  return photoUri(id);
}

/** Where the photo is on this device, once it has been downloaded if it was not here. */
export const fetchPhoto = async (id: string): Promise<string | null> =>
  (await photoUri(id)) ??
  downloads.runExclusive(async () => (await photoUri(id)) ?? download(id));
