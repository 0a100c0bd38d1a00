import type { Client } from './api.ts';

export const postCustomerFile = (
  staff: Client,
  file: string | Buffer,
  query = '',
) =>
  staff.post(`/imports/customers${query}`, file, {
    'content-type': 'application/octet-stream',
  });

/** By name, each with their addresses in order, and without what differs between two copies of the same customer. */
export async function customersOf(staff: Client) {
  const { customers, addresses } = await staff.sync();
  return customers
    .sort((a, b) => a.name.localeCompare(b.name) || a.id.localeCompare(b.id))
    .map(({ id, name, phone, email, tags, notes, archived }) => ({
      name,
      phone,
      email,
      tags,
      notes,
      archived,
      addresses: addresses
        .filter(address => address.customerId === id)
        .sort((a, b) => a.id.localeCompare(b.id))
        .map(({ line, suburb, postcode, label, lat, lng }) =>
          [line, suburb, postcode, label, lat, lng]
            .join('|')
            .replace(/\|+$/, ''),
        ),
    }));
}
