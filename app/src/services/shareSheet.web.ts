import { revokeAfterDownload } from './browserFiles.web';
import type * as Phone from './shareSheet';

export const shareFile: typeof Phone.shareFile = async file => {
  if ('uri' in file) return download(file.uri, file.name);
  const content = 'text' in file ? file.text : new Uint8Array(file.bytes);
  const uri = URL.createObjectURL(new Blob([content], { type: file.mimeType }));
  download(uri, file.name);
  revokeAfterDownload(uri);
};

function download(uri: string, name: string): void {
  const link = document.createElement('a');
  link.href = uri;
  link.download = name;
  link.click();
}
