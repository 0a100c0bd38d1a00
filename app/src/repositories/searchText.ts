import { getOrMake } from '@vanbook/core/engine/source';
import type { Customer } from '@vanbook/core/records/customers';
import type { Row, Table } from '@vanbook/core/records/tables';
import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import deburr from 'lodash.deburr';

/** Lower case, without accents or apostrophes. A search compares folded text with folded text. */
export const fold = (text: string): string =>
  deburr(text.normalize('NFD'))
    .toLowerCase()
    .replace(/['‘’`]/g, '')
    .replace(/ς/g, 'σ');

export const digitsOf = (text: string): string => text.replace(/\D/g, '');

/** In a customer's search text, only spellings of their phone follow this. */
export const PHONES_MARK = '\u001f';

const HEAD_LENGTH = 4;
const nationalHeads = new Map<string, string>();

/** "+61491570156" as "0491570156". Parsing is slow, so it is done once for all the numbers that begin alike. */
function nationalDigits(phoneKey: string): string {
  if (!phoneKey.startsWith('+')) return phoneKey;
  const tail = phoneKey.slice(HEAD_LENGTH);
  const head = getOrMake(nationalHeads, phoneKey.slice(0, HEAD_LENGTH), () =>
    digitsOf(
      parsePhoneNumberFromString(phoneKey)?.formatNational() ?? '',
    ).slice(0, -tail.length),
  );
  return head + tail;
}

function customerText({ name, email, phone, phoneKey }: Customer): string {
  const phones = new Set([
    fold(phone),
    digitsOf(phone),
    phoneKey,
    nationalDigits(phoneKey),
  ]);
  return `${fold(`${name}\n${email}`)}${PHONES_MARK}${[...phones].join('\n')}`;
}

/** Columns that only the device has, worked out from a row as it is stored. */
export const DERIVED: {
  [T in Table]?: Record<string, (row: Row<T>) => string>;
} = {
  customers: {
    sortName: ({ name }) => fold(name),
    search: customerText,
  },
  addresses: {
    search: ({ suburb }) => fold(suburb),
  },
};

/** Each of these columns has a text index, named for its table: `customersText`. */
export const INDEXED_TEXT = { customers: 'search', invoices: 'number' };
