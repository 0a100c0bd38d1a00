import { PAGE_MARGIN, pageSizeOf } from '@vanbook/core/documents/paper';
import type { Printable } from '@vanbook/core/documents/printable';
import { printPage } from '@vanbook/core/documents/printPage';
import { Platform } from 'react-native';
import { generatePDF } from 'react-native-html-to-pdf';
import { pathOf, readBase64, remove, uriOf } from './phoneFiles';

export interface MadePdf {
  uri: string;
  /** Call it once the PDF is no longer shown or shared. */
  discard(): Promise<void>;
}

// The library refuses to start a PDF while it is making another.
let turn: Promise<unknown> = Promise.resolve();
let made = 0;

export async function makePdf(printable: Printable): Promise<MadePdf> {
  const making = turn.then(() =>
    generatePDF({
      // Android takes its margins from the page, and iOS from the padding.
      html: printPage(printable, Platform.OS === 'ios' ? 0 : PAGE_MARGIN),
      padding: PAGE_MARGIN,
      ...pageSizeOf(printable),
      fileName: `document-${++made}`,
      bgColor: '#FFFFFF',
      shouldPrintBackgrounds: true,
    }),
  );
  turn = making.catch(() => {});
  const { filePath } = await making;
  return { uri: uriOf(filePath), discard: () => remove(filePath) };
}

/** A photo on this device, as a document embeds it. */
export const jpegDataUri = async (uri: string): Promise<string> =>
  `data:image/jpeg;base64,${await readBase64(pathOf(uri))}`;
