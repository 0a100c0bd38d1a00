import { z } from 'zod';
import { defineOperation, OFFICE, OWNER } from '../engine/defineOperation.ts';
import { refuse } from '../engine/Refusal.ts';
import { businessSchema, logoSchema } from '../records/business.ts';
import { givenNumberSchema, lostNumbers } from '../rules/lostNumbers.ts';

export const updateBusiness = defineOperation({
  type: 'business.update',
  args: businessSchema
    .omit({
      id: true,
      intakeKey: true,
      lastQuoteNumber: true,
      lastInvoiceNumber: true,
      createdAt: true,
    })
    .partial(),
  roles: OWNER,
  async apply({ records, business }, changed) {
    const updated = records.update('businesses', business, changed);
    if (updated.currency !== business.currency && business.lastQuoteNumber) {
      throw refuse(
        'currency_in_use',
        `The currency cannot change, because quotes have been made in ${business.currency}.`,
        'currency',
      );
    }
  },
});

export const setLogo = defineOperation({
  type: 'business.setLogo',
  args: z.object({ dataUri: logoSchema.shape.dataUri.nullable() }),
  roles: OWNER,
  async apply({ records, business }, { dataUri }) {
    const logos = await records.all('logos');
    if (dataUri) records.put('logos', logos[0], { id: business.id, dataUri });
    else records.remove('logos', logos);
  },
});

/** The server chooses the key, since it must be random and name one business only. */
export const setIntakeKey = defineOperation({
  type: 'business.setIntakeKey',
  args: businessSchema.pick({ intakeKey: true }),
  roles: OWNER,
  internal: true,
  async apply({ records, business }, key) {
    records.update('businesses', business, key);
  },
});

/** A device tells a restored server of numbers that were given after its backup, so that it does not give them again. */
export const retireNumbers = defineOperation({
  type: 'business.retireNumbers',
  args: z.object({ numbers: z.array(givenNumberSchema).max(100_000) }),
  roles: OFFICE,
  async apply({ records, business, now }, { numbers }) {
    const { retired, last } = lostNumbers(business, numbers, now);
    for (const row of retired) records.put('retiredNumbers', undefined, row);
    if (retired.length) records.update('businesses', business, last);
  },
});
