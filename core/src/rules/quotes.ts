import type { Quote } from '../records/billing.ts';
import type { Business } from '../records/business.ts';
import { oldestFirst } from './ordering.ts';
import { addDays, dayOf } from './zones.ts';

/** Counts a quote as expired from the end of its last valid day, before the server has marked it so. */
export const quoteStatusOn = (
  quote: Pick<Quote, 'status' | 'validUntil'>,
  today: string,
): Quote['status'] =>
  quote.status === 'sent' && quote.validUntil < today
    ? 'expired'
    : quote.status;

export const usualValidUntil = (business: Business, at: string): string =>
  addDays(dayOf(at, business.timezone), business.quoteValidDays);

/** The quote that stands for a job: the accepted one, or else the newest. */
export const mainQuote = <Q extends Pick<Quote, 'id' | 'status' | 'createdAt'>>(
  quotes: readonly Q[],
): Q | undefined =>
  quotes.find(quote => quote.status === 'accepted') ??
  oldestFirst(quotes).pop();
