import { toPdfDefinition } from '@vanbook/core/documents/pdf/toPdfDefinition';
import type { Printable } from '@vanbook/core/documents/printable';
import pdfmake from 'pdfmake';
import { fontFile } from './fontFiles.ts';

export async function renderPdf(printable: Printable): Promise<Uint8Array> {
  const { definition, fonts } = await toPdfDefinition(printable, fontFile);
  const files = Object.values(fonts).flatMap(Object.values);
  pdfmake.setUrlAccessPolicy(() => false);
  pdfmake.setLocalAccessPolicy(path => files.includes(path));
  pdfmake.setFonts(fonts);
  return pdfmake.createPdf(definition).getBuffer();
}
