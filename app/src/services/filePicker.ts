import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import { pathOf, readBytes, remove } from './phoneFiles';

export interface PickedFile {
  name: string;
  bytes: Uint8Array<ArrayBuffer>;
}

/** Null when the person cancels. */
export async function pickSpreadsheet(): Promise<PickedFile | null> {
  try {
    // Any type: mail and cloud apps label a CSV in many ways, and a filter would grey it out.
    const [{ uri, name }] = await pick();
    return { name: name ?? 'Spreadsheet', bytes: await read(uri) };
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED)
      return null;
    throw new Error(
      'That file could not be read. Save a copy on this phone and choose that.',
      { cause: error },
    );
  }
}

/** Android answers with a content URI, whose bytes may still be in the cloud. */
async function read(uri: string): Promise<PickedFile['bytes']> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'spreadsheet' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(copy.copyError);
  const path = pathOf(copy.localUri);
  return readBytes(path).finally(() => remove(path));
}
