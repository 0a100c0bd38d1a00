import { PAGE_MARGIN, pageSizeOf } from '@vanbook/core/documents/paper';
import type { Printable } from '@vanbook/core/documents/printable';
import { printPage } from '@vanbook/core/documents/printPage';
import { Mutex } from 'async-mutex';
import { Platform } from 'react-native';
import { generatePDF } from 'react-native-html-to-pdf';
import { pathOf, readBase64, remove, uriOf } from './phoneFiles';

export interface MadePdf {
  uri: string;
  /** Call it once the PDF is no longer shown or shared. */
  discard(): Promise<void>;
}

// The library refuses to start a PDF while it is making another.
const printer = new Mutex();
let made = 0;

export async function makePdf(printable: Printable): Promise<MadePdf> {
  const { filePath } = await printer.runExclusive(() =>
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
  return { uri: uriOf(filePath), discard: () => remove(filePath) };
}

/** A photo on this device, as a document embeds it. */
export const jpegDataUri = async (uri: string): Promise<string> =>
  `data:image/jpeg;base64,${await readBase64(pathOf(uri))}`;
