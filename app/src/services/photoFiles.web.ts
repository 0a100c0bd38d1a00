import type * as Phone from './photoFiles';

const PREFIX = '/kept-photos/';
const openCache = (): Promise<Cache> => caches.open('vanbook-photos');

/** One object URL for each photo shown, since each holds its blob until it is revoked. */
const shown = new Map<string, string>();

export const keepPhoto: typeof Phone.keepPhoto = async (id, uri) =>
  storePhoto(id, await (await fetch(uri)).arrayBuffer());

export const storePhoto: typeof Phone.storePhoto = async (id, bytes) => {
  const headers = { 'Content-Type': 'image/jpeg' };
  await (await openCache()).put(PREFIX + id, new Response(bytes, { headers }));
};

export const photoUri: typeof Phone.photoUri = async id => {
  if (!shown.has(id)) {
    const photo = await read(id);
    if (photo) shown.set(id, URL.createObjectURL(photo));
  }
  return shown.get(id) ?? null;
};

export const photoPart: typeof Phone.photoPart = async id => {
  const photo = await read(id);
  if (!photo) throw new Error('This photo is no longer in this browser.');
  return photo;
};

export const keptPhotoIds: typeof Phone.keptPhotoIds = async () => {
  const requests = await (await openCache()).keys();
  return requests.map(({ url }) => new URL(url).pathname.slice(PREFIX.length));
};

export const dropPhoto: typeof Phone.dropPhoto = async id => {
  await (await openCache()).delete(PREFIX + id);
  const uri = shown.get(id);
  if (uri) URL.revokeObjectURL(uri);
  shown.delete(id);
};

async function read(id: string): Promise<Blob | undefined> {
  const response = await (await openCache()).match(PREFIX + id);
  return response?.blob();
}
