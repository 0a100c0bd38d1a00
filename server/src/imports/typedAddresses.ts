import { splitList } from '@vanbook/core/exports/cellLists';
import type { ColumnUse } from '@vanbook/core/protocol/imports';
import type { Address } from '@vanbook/core/records/customers';
import { coordinate } from '@vanbook/core/records/fields';
import { addressKey, formatAddress } from '@vanbook/core/rules/contacts';

export type ReadAddress = Omit<Address, 'id' | 'customerId'>;

/** Where a postcode can begin with a zero, which a spreadsheet drops. */
const POSTCODE_LENGTHS: Record<string, number> = {
  AU: 4,
  NO: 4,
  NZ: 4,
  ZA: 4,
  DE: 5,
  ES: 5,
  FI: 5,
  FR: 5,
  IT: 5,
  US: 5,
};

const STREET_SUBURB_POSTCODE =
  /^(.{1,500}), (?!(?:PO )?Box|Unit|Suite|Apt)([^,\d]{2,80}?),? (\d{4,5}(?:-\d{4})?|[A-Z]{1,2}\d[A-Z\d]? ?\d[A-Z][A-Z\d])$/i;

const oneLine = (cells: readonly string[]): string =>
  cells
    .join('\n')
    .replace(/^(\d[\d/-]*[a-z]?)\n/i, '$1 ')
    .replace(/,? ?\n+ ?/g, ', ');

/** Undoes what a spreadsheet does to a postcode that it takes for a number: "800", "2,042" or "2042.0". */
function readPostcode(typed: string, country: string): string {
  const length = POSTCODE_LENGTHS[country];
  const number = /^(\d{0,2})[ ,.']?(\d{3})(?:[.,]00?)?$/.exec(
    typed.normalize('NFKC'),
  );
  return length && number
    ? number.slice(1).join('').padStart(length, '0')
    : typed;
}

const degrees = (typed: string | undefined): string | null =>
  (typed && coordinate.safeParse(typed).data) || null;

/** `exact` cells were written by Vanbook, and are not rearranged. */
export function readAddresses(
  cellsFor: (use: ColumnUse) => string[],
  country: string,
  exact: boolean,
): ReadAddress[] {
  function inColumns(which: '' | '2'): string[] {
    const lines = cellsFor(`line${which}`);
    const suburb = cellsFor(`suburb${which}`).join(' ');
    const [postcode = ''] = cellsFor(`postcode${which}`);
    const [label = ''] = cellsFor(`label${which}`);
    if (exact) return [lines.join(', '), suburb, postcode, label];
    const line = oneLine(
      lines.length || suburb ? lines : cellsFor(`address${which}`),
    );
    const split = !suburb && !postcode && STREET_SUBURB_POSTCODE.exec(line);
    const parts = split
      ? split.slice(1)
      : [line, suburb.replace(/\n/g, ' '), postcode];
    return [...parts, label.replace(/^\* /, '')];
  }

  return [
    [...inColumns(''), cellsFor('lat')[0], cellsFor('lng')[0]],
    inColumns('2'),
    ...cellsFor('otherAddresses').flatMap(cell =>
      cell.split(/\r?\n/).map(splitList),
    ),
  ]
    .map(([line = '', suburb = '', postcode = '', label = '', lat, lng]) => ({
      label,
      line,
      suburb,
      postcode: readPostcode(postcode, country),
      lat: degrees(lat),
      lng: degrees(lng),
    }))
    .filter(formatAddress);
}

const keyOf = (address: ReadAddress): string =>
  addressKey(formatAddress(address));

/** Those that are not yet held, each once. */
export function newAddresses(
  held: readonly ReadAddress[],
  offered: readonly ReadAddress[],
): ReadAddress[] {
  const seen = new Set(held.map(keyOf));
  return offered.filter(
    address => !seen.has(keyOf(address)) && seen.add(keyOf(address)),
  );
}
