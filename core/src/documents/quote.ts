import type { Quote } from '../records/billing.ts';
import { formatMoney } from '../rules/money.ts';
import { surveyToPrint } from '../rules/particulars.ts';
import { quoteStatusOn } from '../rules/quotes.ts';
import { dayOf, formatDay, formatInstant } from '../rules/zones.ts';
import { formatAccess, inventory } from './inventory.ts';
import {
  linesTable,
  particularsFor,
  partiesAndWork,
  totalRows,
} from './priced.ts';
import { present, type Block, type Printable } from './printable.ts';
import { panels, passage, stationeryOf, type Desk } from './stationery.ts';

function outcome({ business, now }: Desk, quote: Quote): Block | undefined {
  const on = formatInstant(
    quote.decidedAt ?? now,
    business.timezone,
    'D MMM YYYY [at] HH:mm',
  );
  switch (quoteStatusOn(quote, dayOf(now, business.timezone))) {
    case 'accepted':
      return {
        type: 'notice',
        tone: 'good',
        text: quote.decidedOnline
          ? `Accepted online by ${quote.decidedBy} on ${on}.`
          : `Accepted on ${on}, as recorded by ${quote.decidedBy}.`,
      };
    case 'declined':
      return { type: 'notice', tone: 'bad', text: `Declined on ${on}.` };
    case 'expired':
      return {
        type: 'notice',
        tone: 'warning',
        text: `Expired after ${formatDay(quote.validUntil)}.`,
      };
    default:
      return undefined;
  }
}

async function printedSurvey(
  { records, business }: Desk,
  quote: Quote,
): Promise<Block[]> {
  const survey = quote.particulars
    ? quote.particulars.survey
    : await surveyToPrint(records, quote.jobId);
  if (!survey) return [];
  return present([
    ...inventory('Inventory', survey.items, business.volumeUnit),
    panels({
      'Access at pick-up': [formatAccess(survey.fromAccess)],
      'Access at delivery': [formatAccess(survey.toAccess)],
    }),
  ]);
}

export async function quoteDocument(
  desk: Desk,
  id: string,
): Promise<Printable> {
  const { currency } = desk.business;
  const quote = await desk.records.require('quotes', id);
  const particulars = await particularsFor(desk, quote);
  const deposit = quote.depositCents > 0 && {
    label: quote.depositPct
      ? `Deposit to book (${quote.depositPct}%)`
      : 'Deposit to book',
    value: formatMoney(quote.depositCents, currency),
  };
  return {
    ...(await stationeryOf(desk.records, particulars.seller)),
    title: 'Quote',
    reference: quote.number ?? 'Draft',
    facts: [
      { label: 'Issued', value: formatDay(particulars.issueDate) },
      { label: 'Valid until', value: formatDay(quote.validUntil) },
    ],
    blocks: present<Block>([
      outcome(desk, quote),
      ...partiesAndWork('Prepared for', particulars),
      await linesTable(desk, quote, particulars),
      {
        type: 'totals',
        rows: present([...totalRows(quote, particulars, currency), deposit]),
      },
      deposit &&
        passage(
          'How to pay the deposit',
          particulars.seller.paymentInstructions,
        ),
      passage('Terms and conditions', quote.terms),
      ...(await printedSurvey(desk, quote)),
    ]),
  };
}
