import { chooseFiles } from './browserFiles.web';
import type * as Phone from './filePicker';

export const pickSpreadsheet: typeof Phone.pickSpreadsheet = async () => {
  const [file] = await chooseFiles({ accept: '.csv,.tsv,.txt,.xlsx,.xls' });
  if (!file) return null;
  return { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
};
