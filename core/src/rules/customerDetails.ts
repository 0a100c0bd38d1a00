import type { Customer } from '../records/customers.ts';
import { phoneKey } from './contacts.ts';

export type CustomerDetails = Partial<
  Pick<Customer, 'name' | 'phone' | 'email' | 'tags' | 'notes' | 'archived'>
>;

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
