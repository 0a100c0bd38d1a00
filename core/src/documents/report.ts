import type { RecordSource } from '../engine/source.ts';
import { sellerOf } from '../rules/particulars.ts';
import { formatInstant } from '../rules/zones.ts';
import {
  present,
  type Block,
  type DataTable,
  type Fact,
  type Printable,
} from './printable.ts';
import { businessOf, stationeryOf } from './stationery.ts';

interface Report {
  title: string;
  /** In words. */
  period: string;
  figures?: Fact[];
  tables: (DataTable & { heading?: string })[];
}

const MOST_COLUMNS_UPRIGHT = 5;

export async function reportDocument(
  source: RecordSource,
  { title, period, figures, tables }: Report,
  now: string,
): Promise<Printable> {
  const business = await businessOf(source);
  return {
    ...(await stationeryOf(source, sellerOf(business))),
    title,
    reference: period,
    landscape: tables.some(
      table => table.columns.length > MOST_COLUMNS_UPRIGHT,
    ),
    facts: [{ label: 'Printed', value: formatInstant(now, business.timezone) }],
    blocks: present<Block>([
      figures && { type: 'figures', figures },
      ...tables.flatMap(({ heading, columns, rows }) =>
        present<Block>([
          heading && { type: 'heading', text: heading },
          rows.length
            ? { type: 'table', columns, rows }
            : {
                type: 'notice',
                tone: 'warning',
                text: 'Nothing in this period.',
              },
        ]),
      ),
    ]),
  };
}
