import type { Context } from '../../engine/defineOperation.ts';
import { notFound } from '../../engine/Refusal.ts';
import type { Customer } from '../../records/customers.ts';
import { phoneKey } from '../../rules/contacts.ts';
import { later } from '../../rules/zones.ts';

type CustomerDetails = Partial<
  Pick<Customer, 'name' | 'phone' | 'email' | 'tags' | 'notes' | 'archived'>
>;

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

export const distinctTags = (tags: readonly string[]): string[] =>
  tags.filter(
    (tag, index) =>
      tags.findIndex(other => other.toLowerCase() === tag.toLowerCase()) ===
      index,
  );

/** Adds another record's details without losing either: blanks are filled, and what differs joins the notes. */
export function combineDetails(
  kept: Required<CustomerDetails> & Pick<Customer, 'phoneKey'>,
  other: CustomerDetails,
  country: string,
): Pick<Customer, 'phone' | 'email' | 'tags' | 'notes'> {
  const { name, phone = '', email = '', notes = '', tags = [] } = other;
  const otherPhone =
    phone && kept.phone && phoneKey(phone, country) !== kept.phoneKey;
  const keptLines = kept.notes.split('\n');
  const additions = [
    name && name !== kept.name ? `Also known as: ${name}` : '',
    otherPhone ? `Other phone: ${phone}` : '',
    email && kept.email && email !== kept.email ? `Other email: ${email}` : '',
    ...notes.split('\n'),
  ].filter(line => line && !keptLines.includes(line));
  return {
    phone: kept.phone || phone,
    email: kept.email || email,
    tags: distinctTags([...kept.tags, ...tags]),
    notes: [kept.notes, ...additions].join('\n').trim(),
  };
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
