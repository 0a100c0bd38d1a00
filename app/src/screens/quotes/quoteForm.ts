import { lineSchema, quoteSchema } from '@vanbook/core/records/billing';
import type { Business } from '@vanbook/core/records/business';
import { usualValidUntil } from '@vanbook/core/rules/quotes';
import type { z } from 'zod';
import { newLine, typedLinesSchema } from '../../components/billing/typedLines';
import type { FormOf } from '../../components/forms';
import type { QuoteDetail } from '../../projections/billing/billing';
import { now } from '../../usecases/edit';

export const quoteFormSchema = quoteSchema
  .pick({ terms: true, validUntil: true, depositPct: true, depositCents: true })
  .extend({ items: typedLinesSchema });

export type QuoteForm = FormOf<typeof quoteFormSchema>;
export type QuoteValues = z.output<typeof quoteFormSchema>;

export const quoteContents = (
  { quote, lines }: QuoteDetail,
  business: Business,
): z.input<typeof quoteFormSchema> => ({
  terms: quote?.terms ?? business.defaultTerms,
  validUntil: quote?.validUntil ?? usualValidUntil(business, now()),
  depositPct: quote?.depositPct ?? null,
  depositCents: quote && !quote.depositPct ? quote.depositCents : 0,
  items: lines.length ? lines.map(line => lineSchema.parse(line)) : [newLine()],
});
