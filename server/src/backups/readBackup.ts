import type { Settings } from '../config/Settings.ts';
import {
  decodeBackup,
  type Closing,
  type Heading,
  type Opening,
} from './backupFormat.ts';

interface TablePage extends Heading {
  rows: unknown[][];
}

export interface Contents extends Opening, Closing {
  rowCounts: Record<string, number>;
  /** The `storagePath` of each. */
  photos: string[];
}

export const emptyContents = (): Contents => ({
  madeAt: '',
  schema: [],
  lostPhotos: [],
  rowCounts: {},
  photos: [],
});

/** The opening, pages of rows, then the closing. */
export async function* readBackup(
  settings: Settings,
  path: string,
): AsyncGenerator<Opening | TablePage | Closing> {
  let heading: Heading = { table: '', columns: [] };
  const rows: unknown[][] = [];
  for await (const entries of decodeBackup(settings, path)) {
    for (const entry of entries) {
      if (Array.isArray(entry)) {
        rows.push(entry);
        continue;
      }
      if (rows.length) yield { ...heading, rows: rows.splice(0) };
      if ('table' in entry) heading = entry;
      else yield entry;
    }
    if (rows.length) yield { ...heading, rows: rows.splice(0) };
  }
}

const photosOn = ({ table, columns, rows }: TablePage): string[] =>
  table === 'photos'
    ? rows.map(row => row[columns.indexOf('storagePath')] as string)
    : [];

/** Reads all of it, and so proves that it is whole. */
export async function contentsOf(
  settings: Settings,
  path: string,
): Promise<Contents> {
  const contents = emptyContents();
  for await (const part of readBackup(settings, path)) {
    if ('rows' in part) {
      contents.rowCounts[part.table] =
        (contents.rowCounts[part.table] ?? 0) + part.rows.length;
      contents.photos.push(...photosOn(part));
    } else {
      Object.assign(contents, part);
    }
  }
  return contents;
}

/** Reads only the start, since photos are the first table. */
export async function photosIn(
  settings: Settings,
  path: string,
): Promise<string[]> {
  const photos: string[] = [];
  for await (const part of readBackup(settings, path)) {
    if (!('rows' in part)) continue;
    if (part.table !== 'photos') break;
    photos.push(...photosOn(part));
  }
  return photos;
}
