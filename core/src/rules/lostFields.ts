import { valueOf } from '../engine/source.ts';
import { COLUMN_NAMES } from '../records/columns.ts';
import type { Row, Table } from '../records/tables.ts';

/** The server keeps these by itself, so nobody would enter them again. */
const BOOKKEEPING = [
  'version',
  'revision',
  'updatedAt',
  'lastQuoteNumber',
  'lastInvoiceNumber',
  'attempts',
  'dueAt',
];

/** The fields in which a device's copy of a row differs from a restored server's. */
export const lostFields = (table: Table, copy: Row, restored: Row): string[] =>
  COLUMN_NAMES[table].filter(name => {
    const [ours, theirs] = [valueOf(copy, name), valueOf(restored, name)];
    return (
      ours !== theirs &&
      !BOOKKEEPING.includes(name) &&
      JSON.stringify(ours) !== JSON.stringify(theirs)
    );
  });
