// The parts that quotes, invoices and receipts share.
import { linesOf } from '../operations/steps/lineSteps.ts';
import type { Invoice, Particulars, Quote } from '../records/billing.ts';
import { formatMoney, lineTotal } from '../rules/money.ts';
import { particularsOf } from '../rules/particulars.ts';
import {
  present,
  type Block,
  type BlockOf,
  type TableColumn,
} from './printable.ts';
import { panels, places, type Desk } from './stationery.ts';

/** As they were when it was sent, or else as they are now. */
export const particularsFor = async (
  { records, business, now }: Desk,
  priced: Quote | Invoice,
): Promise<Particulars> =>
  priced.particulars ??
  particularsOf(
    records,
    business,
    await records.require('jobs', priced.jobId),
    now,
  );

export const partiesAndWork = (
  buyerHeading: string,
  { buyer, work }: Particulars,
): Block[] =>
  present([
    panels({
      [buyerHeading]: [buyer.name, buyer.address, buyer.phone, buyer.email],
      Job: [work.title, work.when],
    }),
    panels(places([work.from], [work.to])),
  ]);

const showsTax = (priced: Quote | Invoice, { seller }: Particulars): boolean =>
  seller.taxRegistered || priced.taxCents !== 0;

export async function linesTable(
  { records, business }: Desk,
  priced: Quote | Invoice,
  particulars: Particulars,
): Promise<Block> {
  const lines = await linesOf(
    records,
    'quoteId' in priced ? 'invoice' : 'quote',
    priced.id,
  );
  const taxed = showsTax(priced, particulars);
  return {
    type: 'table',
    columns: present<TableColumn>([
      { heading: 'Description' },
      { heading: 'Qty', numeric: true, minor: true },
      { heading: 'Unit price', numeric: true, minor: true },
      taxed && {
        heading: particulars.seller.taxName,
        numeric: true,
        minor: true,
      },
      { heading: 'Amount', numeric: true },
    ]),
    rows: lines.map(line =>
      present([
        line.description,
        line.hourly ? `${line.qty} h` : line.qty,
        formatMoney(line.unitPriceCents, business.currency),
        taxed && (line.taxable ? `${priced.taxRatePct}%` : 'None'),
        formatMoney(lineTotal(line), business.currency),
      ]),
    ),
  };
}

export function totalRows(
  priced: Quote | Invoice,
  particulars: Particulars,
  currency: string,
): BlockOf<'totals'>['rows'] {
  const total = {
    label: `Total (${currency})`,
    value: formatMoney(priced.totalCents, currency),
    strong: true,
  };
  if (!showsTax(priced, particulars)) return [total];
  return [
    { label: 'Subtotal', value: formatMoney(priced.subtotalCents, currency) },
    {
      label: `${particulars.seller.taxName} ${priced.taxRatePct}%`,
      value: formatMoney(priced.taxCents, currency),
    },
    total,
  ];
}
