import type { Records } from '@vanbook/core/engine/Records';
import type { Run } from '@vanbook/core/operations/catalogue';
import type { Address } from '@vanbook/core/records/customers';
import { formatAddress } from '@vanbook/core/rules/contacts';
import { newId } from '../edit';

export type TypedAddress = Pick<Address, 'line' | 'suburb' | 'postcode'>;

/** The customer's address that reads the same, or else a new one. Null for a blank. */
export async function addressIdFor(
  run: Run,
  records: Records,
  customerId: string,
  typed: TypedAddress,
): Promise<string | null> {
  const text = formatAddress(typed);
  if (!text) return null;
  const saved = await records.find('addresses', 'customerId', [customerId]);
  const same = saved.find(address => formatAddress(address) === text);
  if (same) return same.id;
  const id = newId();
  await run('address.save', { ...typed, id, customerId });
  return id;
}
