import { changesTo, type Change } from '../engine/changes.ts';
import type { Context } from '../engine/defineOperation.ts';

const SEQUENCES = [
  {
    table: 'quotes',
    prefix: 'Q',
    first: 'firstQuoteNumber',
    last: 'lastQuoteNumber',
  },
  {
    table: 'invoices',
    prefix: 'INV',
    first: 'firstInvoiceNumber',
    last: 'lastInvoiceNumber',
  },
] as const;

/** Numbers each new quote and invoice. A lowered starting number reuses none. */
export async function giveNumbers(
  { records, business }: Context,
  changes: readonly Change[],
): Promise<void> {
  for (const { table, prefix, first, last } of SEQUENCES) {
    for (const { after } of changesTo(changes, table)) {
      if (!after || after.number) continue;
      const counters = await records.require('businesses', business.id);
      const next = Math.max(counters[first], counters[last] + 1);
      records.update('businesses', counters, { [last]: next });
      records.update(table, after, {
        number: `${prefix}-${String(next).padStart(4, '0')}`,
      });
    }
  }
}
