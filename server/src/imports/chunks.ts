// Rows go from the thread that reads them to the one that saves them in chunks, each of which is one transaction.
import { deflateRawSync, inflateRawSync } from 'node:zlib';
import type { CustomerRow } from './readCustomer.ts';

export type NumberedRow = CustomerRow & { row: number };

/** Few enough that saving them holds up nobody. */
const ROWS_PER_CHUNK = 100;

/** All by which a row can match another. */
export const keysOf = ({
  id,
  email,
  phoneKey,
}: Pick<CustomerRow, 'id' | 'email' | 'phoneKey'>): string[] =>
  [id, email, phoneKey].filter(Boolean);

/**
 * Rows in the order of their ids fall on few pages of the database's indexes, which halves the cost of a commit.
 * One that could match an earlier row comes after them all, in the file's order.
 */
function inSavingOrder(rows: readonly NumberedRow[]): NumberedRow[] {
  const seen = new Set<string>();
  const firsts: NumberedRow[] = [];
  const repeats: NumberedRow[] = [];
  for (const row of rows) {
    const keys = keysOf(row);
    (keys.some(key => seen.has(key)) ? repeats : firsts).push(row);
    for (const key of keys) seen.add(key);
  }
  return [...firsts.sort((a, b) => (a.id < b.id ? -1 : 1)), ...repeats];
}

/** Compressed, since a whole file's chunks wait in memory for their turn. */
export function toChunks(rows: readonly NumberedRow[]): Uint8Array[] {
  const waiting = inSavingOrder(rows);
  const chunks: Uint8Array[] = [];
  while (waiting.length) {
    const json = JSON.stringify(waiting.splice(0, ROWS_PER_CHUNK));
    chunks.push(Uint8Array.from(deflateRawSync(json, { level: 1 })));
  }
  return chunks;
}

export const rowsIn = (chunk: Uint8Array): NumberedRow[] =>
  JSON.parse(inflateRawSync(chunk).toString());
