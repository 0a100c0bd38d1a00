import { z } from 'zod';
import { defineOperation, OFFICE } from '../engine/defineOperation.ts';
import { packageSchema, priceItemSchema } from '../records/billing.ts';
import * as field from '../records/fields.ts';

export const savePriceItem = defineOperation({
  type: 'priceItem.save',
  args: priceItemSchema,
  roles: OFFICE,
  async apply({ records }, item) {
    records.put('priceItems', await records.get('priceItems', item.id), item);
  },
});

export const deletePriceItem = defineOperation({
  type: 'priceItem.delete',
  args: z.object({ id: field.id }),
  roles: OFFICE,
  async apply({ records }, { id }) {
    records.remove('priceItems', [await records.require('priceItems', id)]);
  },
});

export const savePackage = defineOperation({
  type: 'package.save',
  args: packageSchema,
  roles: OFFICE,
  async apply({ records }, saved) {
    records.put('packages', await records.get('packages', saved.id), saved);
  },
});

export const deletePackage = defineOperation({
  type: 'package.delete',
  args: z.object({ id: field.id }),
  roles: OFFICE,
  async apply({ records }, { id }) {
    records.remove('packages', [await records.require('packages', id)]);
  },
});
