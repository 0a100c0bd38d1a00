import { buildDocument } from '@vanbook/core/documents/buildDocument';
import type { Printable } from '@vanbook/core/documents/printable';
import { businessOf } from '@vanbook/core/documents/stationery';
import type { Records } from '@vanbook/core/engine/Records';
import { notFound } from '@vanbook/core/engine/Refusal';
import type { Invoice, Quote } from '@vanbook/core/records/billing';
import type { Business } from '@vanbook/core/records/business';
import { quoteStatusOn } from '@vanbook/core/rules/quotes';
import { dayOf } from '@vanbook/core/rules/zones';
import type { LinkTarget } from '../documents/CustomerLinks.ts';

/** A quote is withdrawn when its job was cancelled, or another quote for the job was accepted. */
type QuoteStanding = Quote['status'] | 'withdrawn';

/** What the holder of a link may see. */
export interface CustomerView {
  business: Business;
  /** Absent while a quote is being rewritten, since the customer has not been sent what it now says. */
  printable?: Printable;
  quote?: Quote & { standing: QuoteStanding };
  invoice?: Invoice;
}

async function quoteStandingOf(
  records: Records,
  quote: Quote,
  today: string,
): Promise<QuoteStanding> {
  const status = quoteStatusOn(quote, today);
  if (status === 'declined') return status;
  const job = await records.require('jobs', quote.jobId);
  const others = await records.find('quotes', 'jobId', [job.id]);
  const outbid = others.some(
    other => other.id !== quote.id && other.status === 'accepted',
  );
  return job.lost || outbid ? 'withdrawn' : status;
}

export async function customerView(
  records: Records,
  { kind, id }: LinkTarget,
  now: string,
): Promise<CustomerView> {
  const business = await businessOf(records);
  const view: CustomerView = { business };
  if (kind === 'quote') {
    const quote = await records.require('quotes', id);
    view.quote = {
      ...quote,
      standing: await quoteStandingOf(
        records,
        quote,
        dayOf(now, business.timezone),
      ),
    };
    if (quote.status === 'draft') return view;
  } else if (kind === 'invoice') {
    view.invoice = await records.require('invoices', id);
    if (!view.invoice.sentAt) throw notFound('invoices');
  }
  return { ...view, printable: await buildDocument(records, kind, id, now) };
}
