import { Records } from '../engine/Records.ts';
import type { RecordSource } from '../engine/source.ts';
import { jobSheet, runSheet, type PhotoReader } from './crewSheets.ts';
import { invoiceDocument, receiptDocument } from './invoice.ts';
import type { Printable } from './printable.ts';
import { quoteDocument } from './quote.ts';
import { businessOf } from './stationery.ts';

const BUILDERS = {
  quote: quoteDocument,
  invoice: invoiceDocument,
  receipt: receiptDocument,
  jobSheet,
  runSheet,
};
export type DocumentKind = keyof typeof BUILDERS;
export const DOCUMENT_KINDS = Object.keys(BUILDERS) as DocumentKind[];

/** `id` is the payment's for a receipt, the job's for a job sheet, and the day for a run sheet. */
export async function buildDocument(
  source: RecordSource,
  kind: DocumentKind,
  id: string,
  now: string,
  photoOf?: PhotoReader,
): Promise<Printable> {
  const business = await businessOf(source);
  return BUILDERS[kind](
    { records: new Records(source), business, now },
    id,
    photoOf,
  );
}
