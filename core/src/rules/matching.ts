import type { RecordSource } from '../engine/source.ts';
import type { Customer } from '../records/customers.ts';
import { phoneKey } from './contacts.ts';

/** An email and a phone, as they were typed. */
export interface Contact {
  email?: string;
  phone?: string;
}

type Keys = Pick<Customer, 'email' | 'phoneKey'>;
type Candidate = Keys & Pick<Customer, 'id' | 'archived' | 'createdAt'>;

export const contactKeys = (
  { email = '', phone = '' }: Contact,
  country: string,
): Keys => ({
  email: email.trim().toLowerCase(),
  phoneKey: phoneKey(phone, country),
});

const rank = ({ archived, createdAt, id }: Candidate): string =>
  `${Number(archived)}${createdAt}${id}`;

/** Email wins over phone, and a blank matches nobody. Of several, it is the oldest who is not archived. */
export function matchCustomer<C extends Candidate>(
  candidates: readonly C[],
  keys: Keys,
): C | undefined {
  const by = (field: keyof Keys): C | undefined =>
    candidates
      .filter(candidate => keys[field] && candidate[field] === keys[field])
      .sort((a, b) => (rank(a) < rank(b) ? -1 : 1))[0];
  return by('email') ?? by('phoneKey');
}

export async function findCustomer(
  source: RecordSource,
  contact: Contact,
  country: string,
): Promise<Customer | undefined> {
  const keys = contactKeys(contact, country);
  const candidates: Customer[] = [];
  for (const field of ['email', 'phoneKey'] as const) {
    if (keys[field])
      candidates.push(
        ...(await source.find('customers', field, [keys[field]])),
      );
  }
  return matchCustomer(candidates, keys);
}
