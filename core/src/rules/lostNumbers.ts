import { z } from 'zod';
import { deriveId } from '../engine/deriveId.ts';
import { retiredNumberSchema, type RetiredNumber } from '../records/billing.ts';
import type { Business } from '../records/business.ts';
import { serialOf } from './paperNumbers.ts';

export const givenNumberSchema = z.object({
  parentType: retiredNumberSchema.shape.parentType,
  number: z.string().regex(/^[A-Z]{1,3}-\d{4,9}$/),
});
export type GivenNumber = z.infer<typeof givenNumberSchema>;

type LastNumbers = Pick<Business, 'lastQuoteNumber' | 'lastInvoiceNumber'>;

const LAST = {
  quote: 'lastQuoteNumber',
  invoice: 'lastInvoiceNumber',
} as const;

/** Of numbers that were given, those that a restored business knows nothing of, and how far its counts must move on. */
export function lostNumbers(
  business: LastNumbers,
  given: readonly GivenNumber[],
  now: string,
): { retired: RetiredNumber[]; last: LastNumbers } {
  const { lastQuoteNumber, lastInvoiceNumber } = business;
  const last = { lastQuoteNumber, lastInvoiceNumber };
  const retired = new Map<string, RetiredNumber>();
  for (const { parentType, number } of given) {
    const count = LAST[parentType];
    if (serialOf(number) <= business[count]) continue;
    last[count] = Math.max(last[count], serialOf(number));
    retired.set(number, {
      id: deriveId('lost number', number),
      parentType,
      number,
      actorName: 'a restore from backup',
      createdAt: now,
    });
  }
  return { retired: [...retired.values()], last };
}
