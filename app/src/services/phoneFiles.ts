import { fromByteArray, toByteArray } from 'base64-js';
import BlobUtil from 'react-native-blob-util';

// The library takes plain paths, while pickers, images and the share sheet speak in file URIs.
const { fs } = BlobUtil;

export const pathOf = (uri: string): string =>
  uri.startsWith('file://')
    ? decodeURIComponent(uri.slice('file://'.length))
    : uri;

export const uriOf = (path: string): string =>
  `file://${path.split('/').map(encodeURIComponent).join('/')}`;

/** Private to the app, and never cleared by the system. */
export const lastingPath = (name: string): string =>
  `${fs.dirs.DocumentDir}/${name}`;

export const temporaryPath = (name: string): string =>
  `${fs.dirs.CacheDir}/${name}`;

export const exists = (path: string): Promise<boolean> => fs.exists(path);

export async function listFolder(path: string): Promise<string[]> {
  return (await exists(path)) ? fs.ls(path) : [];
}

export function readBase64(path: string): Promise<string> {
  return fs.readFile(path, 'base64');
}

export async function readBytes(
  path: string,
): Promise<Uint8Array<ArrayBuffer>> {
  return toByteArray(await readBase64(path)) as Uint8Array<ArrayBuffer>;
}

export type FileContent =
  { text: string } | { bytes: ArrayBuffer | Uint8Array } | { uri: string };

/** Writes beside `path` and then renames, so a crash never leaves half a file there. */
export async function writeFile(
  path: string,
  content: FileContent,
): Promise<void> {
  const draft = `${path}.part`;
  if ('text' in content) await fs.writeFile(draft, content.text, 'utf8');
  else {
    const base64 =
      'uri' in content
        ? await readBase64(pathOf(content.uri))
        : fromByteArray(new Uint8Array(content.bytes));
    await fs.writeFile(draft, base64, 'base64');
  }
  // iOS refuses to move onto a file that exists.
  await remove(path);
  await fs.mv(draft, path);
}

/** Removes a file, or a folder with all that it holds. */
export async function remove(path: string): Promise<void> {
  if (await exists(path)) await fs.unlink(path);
}
