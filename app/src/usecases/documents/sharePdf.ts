import { pdfFileName, type Printable } from '@vanbook/core/documents/printable';
import { makePdf, type MadePdf } from '../../services/pdf';
import { shareFile } from '../../services/shareSheet';

export const shareMadePdf = (
  printable: Printable,
  { uri }: MadePdf,
): Promise<void> =>
  shareFile({ name: pdfFileName(printable), mimeType: 'application/pdf', uri });

/** Opens the share sheet, or in a browser downloads the file. */
export async function sharePdf(printable: Printable): Promise<void> {
  const pdf = await makePdf(printable);
  await shareMadePdf(printable, pdf).finally(pdf.discard);
}
