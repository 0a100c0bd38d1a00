import {
  buildDocument,
  DOCUMENT_KINDS,
  type DocumentKind,
} from '@vanbook/core/documents/buildDocument';
import type { PhotoReader } from '@vanbook/core/documents/crewSheets';
import type { Printable } from '@vanbook/core/documents/printable';
import { Refusal } from '@vanbook/core/engine/Refusal';
import type { Reader } from '../repositories/Reader';

export interface DocumentRequest {
  kind: DocumentKind;
  id: string;
  now: string;
}

export const printableOf = (
  { records }: Reader,
  { kind, id, now }: DocumentRequest,
  photoOf?: PhotoReader,
): Promise<Printable> => buildDocument(records, kind, id, now, photoOf);

/** Text that changes whenever what the document says does. Null when its record is not on this device. */
export async function documentWording(
  reader: Reader,
  request: DocumentRequest,
): Promise<string | null> {
  // The kind may come from an address that someone typed.
  if (!DOCUMENT_KINDS.includes(request.kind)) return null;
  try {
    return JSON.stringify(await printableOf(reader, request));
  } catch (error) {
    if (error instanceof Refusal) return null;
    throw error;
  }
}
