import { changesTo, type Change } from '../engine/changes.ts';
import type { Context } from '../engine/defineOperation.ts';
import { paperNumber } from '../rules/paperNumbers.ts';

const SEQUENCES = [
  {
    table: 'quotes',
    first: 'firstQuoteNumber',
    last: 'lastQuoteNumber',
  },
  {
    table: 'invoices',
    first: 'firstInvoiceNumber',
    last: 'lastInvoiceNumber',
  },
] as const;

/** Numbers each new quote and invoice. A lowered starting number reuses none. */
export async function giveNumbers(
  { records, business }: Context,
  changes: readonly Change[],
): Promise<void> {
  for (const { table, first, last } of SEQUENCES) {
    for (const { after } of changesTo(changes, table)) {
      if (!after || after.number) continue;
      const counters = await records.require('businesses', business.id);
      const next = Math.max(counters[first], counters[last] + 1);
      records.update('businesses', counters, { [last]: next });
      records.update(table, after, {
        number: paperNumber(table, next),
      });
    }
  }
}
