import type { Context } from '../../engine/defineOperation.ts';
import { notFound } from '../../engine/Refusal.ts';
import type { Customer } from '../../records/customers.ts';
import { phoneKey } from '../../rules/contacts.ts';
import {
  combineDetails,
  distinctTags,
  type CustomerDetails,
} from '../../rules/customerDetails.ts';
import { later } from '../../rules/zones.ts';

/** The customer, or the one that they were merged into. */
export async function requireCustomer(
  context: Context,
  id: string,
): Promise<Customer> {
  const customer = await context.records.get('customers', id);
  if (customer) return customer;
  const merge = await context.records.get('customerMerges', id);
  if (!merge) throw notFound('customers');
  return requireCustomer(context, merge.intoId);
}

export function changeCustomer(
  { records, business, at }: Context,
  customer: Customer,
  details: CustomerDetails,
): Customer {
  return records.update('customers', customer, {
    ...details,
    tags: details.tags && distinctTags(details.tags),
    phoneKey:
      details.phone === undefined
        ? undefined
        : phoneKey(details.phone, business.country),
    updatedAt: later(at, customer.updatedAt),
  });
}

export const absorbDetails = (
  context: Context,
  kept: Customer,
  other: CustomerDetails,
): Customer =>
  changeCustomer(context, kept, {
    ...combineDetails(kept, other, context.business.country),
    archived: kept.archived && other.archived,
  });
