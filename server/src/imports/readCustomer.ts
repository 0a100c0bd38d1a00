import { unguardFormula } from '@vanbook/core/documents/toCsv';
import { deriveId } from '@vanbook/core/engine/deriveId';
import { refuse } from '@vanbook/core/engine/Refusal';
import { getOrMake } from '@vanbook/core/engine/source';
import { validate } from '@vanbook/core/engine/validate';
import { splitList } from '@vanbook/core/exports/cellLists';
import { distinctTags } from '@vanbook/core/rules/customerDetails';
import type { ColumnUse, ImportColumn } from '@vanbook/core/protocol/imports';
import { addressSchema, customerSchema } from '@vanbook/core/records/customers';
import * as field from '@vanbook/core/records/fields';
import { phoneKey } from '@vanbook/core/rules/contacts';
import { z } from 'zod';
import { bare, rankOf } from './headings.ts';
import { newAddresses, readAddresses } from './typedAddresses.ts';
import { readEmails, readPhones, ROUNDED_NUMBER } from './typedContacts.ts';

const rowSchema = customerSchema
  .omit({ businessId: true, createdAt: true, updatedAt: true })
  .extend({
    addresses: z.array(addressSchema.omit({ id: true, customerId: true })),
    /** It came from Vanbook's own export, with its id. Any other row's id is made from its contents. */
    exact: z.boolean(),
  });
export type CustomerRow = z.infer<typeof rowSchema>;

type CellsFor = (use: ColumnUse) => string[];

/** What people and programs put for nothing. "Na" and "Null" are surnames. */
const NOTHING = /^([-–—?.]+|#?[Nn]\/[Aa]|NA|NaN|NULL|null|[Nn]one|nil|\\N)$/;
const YES = /^(y|yes|t|true|1|x|archived|inactive)\.?$/i;
const TOTALS =
  /^(grand |sub-?)?totals?\b[\s\d:]*(customers|clients|rows)?[\s\d:]*$/i;
const UNSEEN =
  // eslint-disable-next-line no-control-regex -- These are what it removes.
  /\x1b\[[\d;]*m|[\0-\x08\x0e-\x1f\x7f\u200b\u200e\u202a-\u202e\ufeff]/g;

function tidy(cell: string): string {
  const text = cell
    .normalize('NFC')
    .replace(UNSEEN, '')
    .replace(/\r\n?/g, '\n')
    .replace(/[^\S\n]+/g, ' ')
    .replace(/’/g, "'")
    .trim()
    // Two ways of making a spreadsheet keep a leading zero.
    .replace(/^="(.*)"$|^'(?=\d[\d ]*$)/, '$1');
  return NOTHING.test(text) ? '' : text;
}

/** The name to go by, then notes of any other. */
function readNames(cellsFor: CellsFor): [string, ...string[]] {
  const [given = '', ...others] = cellsFor('name');
  const [company = ''] = cellsFor('company');
  const first = cellsFor('firstName');
  const person = [...first, ...cellsFor('lastName')].join(' ');
  const within = (name: string, part: string): boolean =>
    !part || part.split(' ').every(word => bare(name).includes(bare(word)));
  // Beside "Surname" alone, "Name" means the first name.
  const name =
    given && !first.length && !within(given, person)
      ? `${given} ${person}`
      : given || person || company;
  const noted = (label: string, parts: string[]): string[] =>
    parts.filter(part => !within(name, part)).map(part => `${label}: ${part}`);
  return [
    name,
    ...noted('Contact', [person, ...others]),
    ...noted('Company', [company]),
  ];
}

const typedTags = (cell: string): string[] =>
  cell
    .split(/:::|[,;|\n]/)
    .map(tag => tag.trim())
    // Google's own groups, such as "* myContacts".
    .filter(tag => !tag.startsWith('* '));

function readCustomer(
  cellsFor: CellsFor,
  ownId: string | undefined,
  country: string,
): { customer: CustomerRow; problems: string[] } {
  const exact = !!ownId;
  const phones = cellsFor('phone');
  const [typedPhone = ''] = phones;
  const phone =
    exact &&
    field.optionalPhone.safeParse(typedPhone).success &&
    !ROUNDED_NUMBER.test(typedPhone)
      ? {
          value: typedPhone,
          key: phoneKey(typedPhone, country),
          notes: [],
          problems: [],
        }
      : readPhones(phones, country);
  const email = readEmails(cellsFor('email'));
  const contact = email.value || phone.value;
  const problems = [...phone.problems, ...email.problems];

  const [name, ...otherNames] = readNames(cellsFor);
  if (!exact && !contact) {
    if (!bare(name)) throw refuse('no_name', 'It has no name, phone or email.');
    if (TOTALS.test(name)) throw refuse('totals', 'It looks like a total.');
  }
  if (!name) problems.push(`It has no name, so it goes by “${contact}”.`);
  if (!exact && name.includes('\n')) {
    problems.push(
      'The name runs over several lines. Check for a stray quotation mark.',
    );
  }

  const notes = new Set([
    ...cellsFor('notes'),
    ...otherNames,
    ...phone.notes,
    ...email.notes,
    ...cellsFor('extra'),
  ]);
  const addresses = readAddresses(cellsFor, country, exact);
  const details = {
    name: (exact ? name : name.replace(/\s+/g, ' ')) || contact,
    phone: phone.value,
    email: email.value,
    tags: distinctTags(
      cellsFor('tags')
        .flatMap(exact ? splitList : typedTags)
        .filter(Boolean),
    ),
    notes: [...notes].join('\n'),
    archived: cellsFor('archived').some(cell => YES.test(cell)),
    addresses: exact ? addresses : newAddresses([], addresses),
  };
  const identity = [details.name, phone.value, email.value, addresses[0]];
  const customer = validate(rowSchema, {
    id: ownId ?? deriveId('import', JSON.stringify(identity).toLowerCase()),
    phoneKey: phone.key,
    exact,
    ...details,
  });
  return { customer, problems };
}

/** Makes the reader of a file's rows. For a row that cannot be used, it throws a `Refusal`. */
export function customerReader(
  columns: readonly ImportColumn[],
  country: string,
): (cells: readonly string[]) => ReturnType<typeof readCustomer> {
  const ranked = columns
    .map((column, index) => ({ ...column, index }))
    .sort((a, b) => rankOf(a.heading) - rankOf(b.heading));
  const byUse = new Map<ColumnUse, typeof ranked>();
  for (const column of ranked)
    getOrMake(byUse, column.use, (): typeof ranked => []).push(column);
  const idColumn = columns.findIndex(({ use }) => use === 'id');

  return cells => {
    const typedId = cells[idColumn]?.trim();
    const ownId = typedId ? field.id.safeParse(typedId).data : undefined;
    const cellsFor: CellsFor = use => {
      const texts: string[] = [];
      for (const { index, heading } of byUse.get(use) ?? []) {
        const cell = unguardFormula(cells[index] ?? '').trim();
        const text = ownId || !cell ? cell : tidy(cell);
        if (text) texts.push(use === 'extra' ? `${heading}: ${text}` : text);
      }
      return texts;
    };
    return readCustomer(cellsFor, ownId, country);
  };
}
