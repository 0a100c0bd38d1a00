import Share from 'react-native-share';
import {
  type FileContent,
  remove,
  temporaryPath,
  uriOf,
  writeFile,
} from './phoneFiles';

type SharedFile = { name: string; mimeType: string } & FileContent;

/** Opens the share sheet. Closing it without choosing is not an error. */
export async function shareFile(file: SharedFile): Promise<void> {
  // Android's file provider serves only the cache folder.
  const folder = temporaryPath('shared');
  // Exports hold customers' details, so only the latest stays on the phone.
  await remove(folder);
  const path = `${folder}/${file.name.replace(/[/\\:*?"<>|]/g, '-')}`;
  await writeFile(path, file);
  await Share.open({
    url: uriOf(path),
    type: file.mimeType,
    failOnCancel: false,
  });
}
