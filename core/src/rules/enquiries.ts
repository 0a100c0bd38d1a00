import type { Business } from '../records/business.ts';
import type { Customer } from '../records/customers.ts';
import type { Enquiry } from '../records/enquiries.ts';
import * as field from '../records/fields.ts';
import { LIMITS } from './limits.ts';
import { contactKeys } from './matching.ts';
import { shorten } from './shorten.ts';
import { formatDay } from './zones.ts';

/** A job's title until someone gives it one. The customer reads it on the quote and the invoice. */
export const usualTitle = ({ trade }: Business): string =>
  trade === 'removals' ? 'Move' : 'Job';

/** What can be used of the sender's details. Any that cannot stays in the note. */
export function senderOf(
  enquiry: Enquiry,
): Pick<Customer, 'name' | 'email' | 'phone'> {
  const email = field.optionalEmail.safeParse(enquiry.email).data ?? '';
  const phone = field.optionalPhone.safeParse(enquiry.phone).data ?? '';
  return {
    name: shorten(enquiry.name || email || phone, LIMITS.nameLength),
    email,
    phone,
  };
}

const labelled = (entries: [string, string | false][]): string =>
  entries
    .flatMap(([label, value]) => (value ? `${label}: ${value}` : []))
    .join('\n');

/** All that the customer wrote, with any of their details that differ from their record. */
export function enquiryNote(
  enquiry: Enquiry,
  customer: Customer,
  country: string,
): string {
  const { name, email, phone, from, to, date, message } = enquiry;
  const keys = contactKeys(enquiry, country);
  const different = labelled([
    ['Name', name.toLowerCase() !== customer.name.toLowerCase() && name],
    ['Email', keys.email !== customer.email && email],
    ['Phone', (!keys.phoneKey || keys.phoneKey !== customer.phoneKey) && phone],
  ]);
  return [
    message,
    labelled([
      ['From', from],
      ['To', to],
      ['Date', field.day.safeParse(date).success ? formatDay(date) : date],
    ]),
    different &&
      `Not in the customer’s record, so check with them:\n${different}`,
  ]
    .filter(Boolean)
    .join('\n\n');
}
