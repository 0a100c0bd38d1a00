import {
  exists,
  lastingPath,
  listFolder,
  remove,
  uriOf,
  writeFile,
} from './phoneFiles';

const FOLDER = 'photos';
const ENDING = '.jpg';

// iOS moves the app's container at every update, so a path is never stored.
const pathFor = (id: string): string => lastingPath(`${FOLDER}/${id}${ENDING}`);

/** Copies a picked photo to where it outlasts restarts and a full disk. */
export function keepPhoto(id: string, uri: string): Promise<void> {
  return writeFile(pathFor(id), { uri });
}

/** Keeps a downloaded photo. */
export function storePhoto(id: string, bytes: ArrayBuffer): Promise<void> {
  return writeFile(pathFor(id), { bytes });
}

/** What an `Image` can show until the app restarts; null when the photo is not on this device. */
export async function photoUri(id: string): Promise<string | null> {
  return (await exists(pathFor(id))) ? uriOf(pathFor(id)) : null;
}

/** The photo as `FormData` takes it. */
export async function photoPart(id: string): Promise<Blob> {
  const uri = await photoUri(id);
  if (!uri) throw new Error('This photo is no longer on this device.');
  // React Native's FormData takes this in place of a Blob, and streams the file natively.
  return { uri, name: id + ENDING, type: 'image/jpeg' } as unknown as Blob;
}

export async function keptPhotoIds(): Promise<string[]> {
  const names = await listFolder(lastingPath(FOLDER));
  return names
    .filter(name => name.endsWith(ENDING))
    .map(name => name.slice(0, -ENDING.length));
}

export function dropPhoto(id: string): Promise<void> {
  return remove(pathFor(id));
}
