import { optionalEmail } from '@vanbook/core/records/fields';
import { readPhone } from '@vanbook/core/rules/contacts';
import { shorten } from '@vanbook/core/rules/shorten';
import type { CountryCode } from 'libphonenumber-js/min';
import usualMobiles from 'libphonenumber-js/mobile/examples';

interface Sound {
  value: string;
  /** The same for every spelling. */
  key: string;
}

/** A customer has one phone and one email. Whatever else the cells hold is for the notes. */
interface ReadContact extends Sound {
  notes: string[];
  problems: string[];
}

/** As a spreadsheet shows a long number, having dropped its last digits. */
export const ROUNDED_NUMBER = /^\d[.,]?\d*E\+?\d+$/i;
const BETWEEN_VALUES = /:::|[;,|\n]| \/ | or /i;

function soundPhone(typed: string, country: string): Sound | undefined {
  if (ROUNDED_NUMBER.test(typed)) return undefined;
  const phone = readPhone(typed.replace(/^(\d+)\.0+$/, '$1'), country);
  // The right length is enough, since the range may be newer than the library.
  const usualLength = usualMobiles[country as CountryCode]?.length;
  return phone &&
    (phone.nationalNumber.length === usualLength || phone.isValid())
    ? { value: phone.formatInternational(), key: phone.number }
    : undefined;
}

function soundEmail(typed: string): Sound | undefined {
  const value = optionalEmail.safeParse(
    typed.normalize('NFKC').replace(/^[^<@]*<|^mailto:|[>.]$/gi, ''),
  ).data;
  return value ? { value, key: value } : undefined;
}

const partsOf = (cell: string, between: RegExp): string[] =>
  cell
    .split(between)
    .map(part => part.trim())
    .filter(Boolean);

function firstSound(
  kind: 'phone' | 'email',
  parts: readonly string[],
  read: (typed: string) => Sound | undefined,
): ReadContact {
  const contact: ReadContact = { value: '', key: '', notes: [], problems: [] };
  for (const typed of parts) {
    const { value = '', key = '' } = read(typed) ?? {};
    contact.value ||= value;
    contact.key ||= key;
    if (!value) {
      const fault = ROUNDED_NUMBER.test(typed)
        ? 'was rounded by a spreadsheet (format its column as text)'
        : 'does not look right';
      contact.notes.push(`Doubtful ${kind}: ${typed}`);
      contact.problems.push(
        `The ${kind} “${shorten(typed, 60)}” ${fault}, so it goes in the notes.`,
      );
    } else if (kind === 'phone' && /\p{L}{2}/u.test(typed)) {
      contact.notes.push(`Phone: ${typed}`);
    } else if (value !== contact.value) {
      contact.notes.push(`Other ${kind}: ${value}`);
    }
  }
  return contact;
}

export function readPhones(
  cells: readonly string[],
  country: string,
): ReadContact {
  const read = (typed: string): Sound | undefined => soundPhone(typed, country);
  const parts = cells
    .map(cell =>
      /^\d{1,3}(,\d{3})+$/.test(cell) ? cell.replace(/,/g, '') : cell,
    )
    .flatMap(cell =>
      ROUNDED_NUMBER.test(cell) ? cell : partsOf(cell, BETWEEN_VALUES),
    )
    // Some countries write a stroke after the area code.
    .flatMap(part =>
      part.includes('/') && !read(part) && partsOf(part, /\//).some(read)
        ? partsOf(part, /\//)
        : part,
    );
  return firstSound('phone', parts, read);
}

export function readEmails(cells: readonly string[]): ReadContact {
  // Half of "jo,smith@example.com" would be a stranger's address.
  const parts = cells.flatMap(
    cell =>
      [/[\s;,/]+/, BETWEEN_VALUES]
        .map(between => partsOf(cell, between))
        .find(pieces => pieces.every(piece => piece.includes('@'))) ?? cell,
  );
  return firstSound('email', parts, soundEmail);
}
