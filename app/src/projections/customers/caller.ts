import type { Address, Customer } from '@vanbook/core/records/customers';
import { findCustomer, type Contact } from '@vanbook/core/rules/matching';
import type { Reader } from '../../repositories/Reader';

/** Who is on the line, as far as the enquiry form knows. */
export interface Caller extends Contact {
  /** Chosen from the list. */
  customerId?: string | null;
  /** A customer with the same phone or email whom staff have said is someone else. */
  notCustomerId?: string | null;
}

export async function knownCaller(
  { records }: Pick<Reader, 'records'>,
  caller: Caller,
  country: string,
): Promise<Customer | null> {
  const customer = caller.customerId
    ? await records.get('customers', caller.customerId)
    : await findCustomer(records, caller, country);
  return customer && customer.id !== caller.notCustomerId ? customer : null;
}

export const savedAddresses = async (
  { records }: Reader,
  customerId: string | undefined,
): Promise<Address[]> =>
  customerId ? records.find('addresses', 'customerId', [customerId]) : [];
