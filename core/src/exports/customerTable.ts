import type { DataTable } from '../documents/printable.ts';
import type { Address, Customer } from '../records/customers.ts';
import { formatAddress } from '../rules/contacts.ts';
import { joinList } from './cellLists.ts';
import { tableOf, type ExportColumn, type Notation } from './exportTable.ts';

export interface ExportedCustomer extends Customer {
  addresses: Address[];
}

const firstAddress = (
  heading: string,
  part: keyof Address,
): ExportColumn<ExportedCustomer> => ({
  heading,
  only: 'csv',
  numeric: part === 'lat' || part === 'lng',
  cell: ({ addresses }) => addresses[0]?.[part] ?? '',
});

const asList = ({ line, suburb, postcode, label, lat, lng }: Address): string =>
  joinList([line, suburb, postcode, label, lat ?? '', lng ?? '']);

/** One row for each customer. The CSV holds all that the import needs to make them again, with coordinates if `located`. */
export function customerTable(
  customers: readonly ExportedCustomer[],
  write: Notation,
  { located }: { located: boolean },
): DataTable {
  const columns: ExportColumn<ExportedCustomer>[] = [
    {
      heading: 'Name',
      cell: ({ name, archived }) =>
        archived && write.format === 'pdf' ? `${name} (archived)` : name,
    },
    { heading: 'Phone', cell: ({ phone }) => write.phone(phone) },
    { heading: 'Email', cell: ({ email }) => email },
    firstAddress('Street', 'line'),
    firstAddress('Suburb', 'suburb'),
    firstAddress('Postcode', 'postcode'),
    firstAddress('Address label', 'label'),
    ...(located
      ? [firstAddress('Latitude', 'lat'), firstAddress('Longitude', 'lng')]
      : []),
    {
      heading: 'Other addresses',
      only: 'csv',
      cell: ({ addresses }) => addresses.slice(1).map(asList).join('\n'),
    },
    {
      heading: 'Addresses',
      only: 'pdf',
      cell: ({ addresses }) => addresses.map(formatAddress).join('\n'),
    },
    { heading: 'Tags', cell: ({ tags }) => joinList(tags) },
    { heading: 'Notes', cell: ({ notes }) => notes },
    {
      heading: 'Archived',
      only: 'csv',
      cell: ({ archived }) => (archived ? 'Yes' : 'No'),
    },
    {
      heading: 'Added',
      only: 'csv',
      cell: ({ createdAt }) => write.instant(createdAt),
    },
    { heading: 'Vanbook ID', only: 'csv', cell: ({ id }) => id },
  ];
  return tableOf(customers, columns, write.format);
}
