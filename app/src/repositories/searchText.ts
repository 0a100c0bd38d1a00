import type { Row, Table } from '@vanbook/core/records/tables';
import deburr from 'lodash.deburr';

/** Lower case and without accents. A search compares folded text with folded text. */
export const fold = (text: string): string =>
  deburr(text.normalize('NFD')).toLowerCase().replace(/’/g, "'");

/** Columns that only the device has, worked out from a row as it is stored. */
export const DERIVED: {
  [T in Table]?: Record<string, (row: Row<T>) => string>;
} = {
  customers: {
    sortName: ({ name }) => fold(name),
    search: ({ name, email, phone, phoneKey }) =>
      [fold(name), email, phone.replace(/\D/g, ''), phoneKey].join('\n'),
  },
  addresses: {
    search: ({ suburb }) => fold(suburb),
  },
};
