import type { ColumnUse } from '@vanbook/core/protocol/imports';

type AddressPart = 'line' | 'suburb' | 'postcode' | 'address' | 'label';

/** `place` tells one address's columns from another's, as "billing" from "service". */
type Meaning =
  { use: ColumnUse; place?: undefined } | { use: AddressPart; place: string };

const WHOSE = '(?:customers?|clients?|contact)?';
const WHICH =
  '(?:main|primary|secondary|alt|alternate|alternative|other|home|work|business|office|company|personal|day|daytime|evening|billing|textmessageenabled)?';
const PLACE =
  '(billing|billto|shipping|shipto|service|postal|mailing|physical|home|business|work|other|site|job|property|pickup|collection|delivery|dropoff|(?:moving)?(?:from|to)|po|sa|address\\d+)??';

const whole = (pattern: string): RegExp => new RegExp(`^(?:${pattern})$`);

const DETAILS = Object.entries({
  id: 'vanbookid',
  name: `${WHOSE}(?:full|display|account)?names?|customers?|clients?|contactperson|nameof(?:customer|client)`,
  firstName: `${WHOSE}(?:(?:first|given|fore|christian|middle|additional)names?|first|fname)`,
  lastName: `${WHOSE}(?:(?:last|family|sur)name|last|lname)`,
  company: '(?:company|business|organi[sz]ation1?|trading)(?:name)?',
  phone: `${WHOSE}${WHICH}(?:mobile|mob|cell|telephone|tel|phone|ph|landline){1,3}(?:number|num|no)?s?\\d*(?:value)?${WHICH}|contact(?:number|no)\\d?`,
  email: `${WHOSE}${WHICH}e?mail\\d*(?:address|addresses|s|value)?\\d?${WHICH}`,
  tags: 'tags?|labels|groups?|groupmembership|category|categories',
  notes: `${WHOSE}(?:internal)?(?:notes?|comments?|remarks?|memo)`,
  archived: '(?:is)?(?:archived|inactive)',
  extra:
    '.*pobox|(?:unit|flat|apartment)(?:no|number)?|abn|(?:tax|vat|gst)(?:no|number)',
  otherAddresses: 'otheraddresses',
  lat: 'lat|latitude',
  lng: 'lng|lon|longitude',
} satisfies Partial<Record<ColumnUse, string>>).map(
  ([use, pattern]) => [use as ColumnUse, whole(pattern)] as const,
);

const ADDRESS_PARTS = Object.entries({
  line: '(?:street(?:address|name)?|address|addr)(?:line)?\\d?|(?:street|house)(?:no|number)',
  suburb: '(?:suburb|city|town|locality){1,3}',
  postcode: '(?:zip)?post(?:al)?code(?:zip)?|pcode|zip(?:code)?|eircode',
  address: 'formatted|fulladdress',
  label: '(?<=address\\d*|property|site)(?:label|name|type)',
} satisfies Record<AddressPart, string>).map(
  ([use, pattern]) =>
    [
      use as AddressPart,
      whole(`${WHOSE}${PLACE}(?:address|property)?(?:${pattern})`),
    ] as const,
);

/** Only its letters and digits, in lower case. */
export const bare = (text: string): string =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');

/** What a heading says that its column holds, as people and other products word it. */
export function meaningOf(heading: string): Meaning | undefined {
  const word = bare(heading).replace(/(?:required|optional)$/, '');
  for (const [use, pattern] of DETAILS) {
    if (pattern.test(word)) return { use };
  }
  for (const [use, pattern] of ADDRESS_PARTS) {
    const match = pattern.exec(word);
    if (match) return { use, place: match[1] ?? '' };
  }
  return undefined;
}

/** A plain "Suburb" belongs to the "Home address" before it, unless there is a plain "Street" too. */
export function meaningsOf(
  headings: readonly string[],
): (Meaning | undefined)[] {
  const meanings = headings.map(meaningOf);
  const streets = meanings.filter(meaning => meaning?.use === 'line');
  if (streets.some(street => street?.place === '')) return meanings;
  let place = streets[0]?.place ?? '';
  return meanings.map(meaning => {
    if (meaning?.use === 'line') place = meaning.place ?? '';
    return meaning?.place === '' ? { ...meaning, place } : meaning;
  });
}

/** Orders columns of one use: a mobile first, since reminders go by SMS, and numbered ones by their number. */
export function rankOf(heading: string): number {
  if (/mob|cell|text message|(street|house) ?n[ou]/i.test(heading)) return -1;
  if (/other|work|home|alt|second|middle|additional|contact/i.test(heading))
    return 100;
  return Number(/(\d+)\D*$/.exec(heading)?.[1] ?? 0);
}
