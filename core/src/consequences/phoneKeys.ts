import { changesTo, type Change } from '../engine/changes.ts';
import type { Context } from '../engine/defineOperation.ts';
import { phoneKey, readPhone } from '../rules/contacts.ts';

/** Reads customers' phones again when the business's country changes. One that makes sense only in the old country stays there. */
export async function rereadPhones(
  { records, business: { id, country } }: Context,
  changes: readonly Change[],
): Promise<void> {
  const before = changesTo(changes, 'businesses')[0]?.before;
  if (!before || before.country === country) return;
  const isValid = (key: string): boolean =>
    !!readPhone(key, country)?.isValid();
  for (const customer of await records.find('customers', 'businessId', [id])) {
    if (customer.phone.startsWith('+')) continue;
    const key = phoneKey(customer.phone, country);
    if (key === customer.phoneKey) continue;
    if (isValid(key) || !isValid(customer.phoneKey))
      records.update('customers', customer, { phoneKey: key });
  }
}
