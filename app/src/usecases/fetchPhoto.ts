import { z } from 'zod';
import { photoUri, storePhoto } from '../services/photoFiles';
import { currentDevice } from '../sync/currentDevice';

/** Where the photo is on this device, once it has been downloaded if it was not here. */
export async function fetchPhoto(id: string): Promise<string | null> {
  const held = await photoUri(id);
  if (held) return held;
  const bytes = await currentDevice().client.call(z.instanceof(ArrayBuffer), {
    url: `/photos/${id}`,
    responseType: 'arraybuffer',
  });
  await storePhoto(id, bytes);
  return photoUri(id);
}
