import { randomUUID } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { basename } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { nativeError } from '../support/AppProcess.ts';
import { os } from '../support/outside.ts';
import type { Disk } from './Disk.ts';

/** Files on their way in and out: react-native-share, the document picker and html-to-pdf. */
export class Sheets {
  readonly shared: { name: string; type: string; bytes: Buffer }[] = [];
  /** The file that the person chooses. With none, they cancel. */
  chosen?: { name: string; bytes: Buffer };

  modules(disk: Disk) {
    return {
      RNShare: {
        isBase64File: async (url: string) => url.startsWith('data:'),
        open: async ({ url, urls = [url], type }: any) => {
          const path = fileURLToPath(urls[0]);
          if (os === 'android' && !path.startsWith(disk.path('cache'))) {
            throw nativeError(
              'EUNSPECIFIED',
              `Failed to find configured root that contains ${path}`,
            );
          }
          this.shared.push({
            name: basename(path),
            type,
            bytes: readFileSync(path),
          });
          // The person closes the sheet, which the library calls a failure unless told not to.
          return { success: false, message: '' };
        },
      },
      RNDocumentPicker: {
        pick: async () => {
          if (!this.chosen)
            throw nativeError(
              'OPERATION_CANCELED',
              'user canceled the document picker',
            );
          return [
            {
              uri: 'content://documents/1',
              name: this.chosen.name,
              type: 'application/octet-stream',
            },
          ];
        },
        keepLocalCopy: async ({ files: [{ uri, fileName }] }: any) => {
          const path = disk.path('cache', fileName);
          writeFileSync(path, this.chosen!.bytes);
          return [
            {
              status: 'success',
              sourceUri: uri,
              localUri: pathToFileURL(path).href,
            },
          ];
        },
      },
      HtmlToPdf: {
        // There is no web view here to lay pages out, so the file holds the HTML behind a PDF's first line.
        async convert({ html, fileName = randomUUID(), base64 }: any) {
          if (fileName.includes('/'))
            throw nativeError(
              'INVALID_FILENAME',
              'Invalid fileName parameter.',
            );
          const filePath = disk.path('cache', `${fileName}.pdf`);
          writeFileSync(filePath, `%PDF-1.4\n${html}`);
          return {
            filePath,
            base64: base64 ? readFileSync(filePath, 'base64') : '',
            numberOfPages: 1,
          };
        },
      },
    };
  }
}
