import type { Printable } from '@vanbook/core/documents/printable';
import { printableOf, type DocumentRequest } from '../../projections/documents';
import { jpegDataUri, makePdf, type MadePdf } from '../../services/pdf';
import { read } from '../edit';
import { fetchPhoto } from '../site/fetchPhoto';

export interface Preview {
  printable: Printable;
  pdf: MadePdf;
}

/** With no signal, a job sheet does without the photos that this device has never shown. */
async function photoOf(id: string): Promise<string | undefined> {
  const uri = await fetchPhoto(id).catch(() => null);
  return uri ? jpegDataUri(uri) : undefined;
}

export async function previewPdf(request: DocumentRequest): Promise<Preview> {
  const printable = await read(printableOf, request, photoOf);
  return { printable, pdf: await makePdf(printable) };
}
