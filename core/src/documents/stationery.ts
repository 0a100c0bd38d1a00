import type { Records } from '../engine/Records.ts';
import { notFound } from '../engine/Refusal.ts';
import type { RecordSource } from '../engine/source.ts';
import type { Particulars } from '../records/billing.ts';
import type { Business } from '../records/business.ts';
import { present, type Block, type Printable } from './printable.ts';

/** What every builder starts from. */
export interface Desk {
  records: Records;
  business: Business;
  now: string;
}

const LETTER_COUNTRIES = ['US', 'CA', 'MX', 'PH'];

export async function businessOf(source: RecordSource): Promise<Business> {
  const [business] = await source.all('businesses');
  if (!business) throw notFound('businesses');
  return business;
}

function taxNumberLine({
  country,
  taxName,
  taxNumber,
}: Particulars['seller']): string {
  const name = country === 'AU' ? 'ABN' : taxName;
  if (!taxNumber || taxNumber.toUpperCase().startsWith(name.toUpperCase()))
    return taxNumber;
  return `${country === 'AU' ? name : `${name} number`} ${taxNumber}`;
}

export async function stationeryOf(
  source: RecordSource,
  seller: Particulars['seller'],
): Promise<Pick<Printable, 'letterhead' | 'paper'>> {
  const [logo] = await source.all('logos');
  return {
    paper: LETTER_COUNTRIES.includes(seller.country) ? 'LETTER' : 'A4',
    letterhead: {
      name: seller.name,
      logo: logo?.dataUri,
      lines: present([
        seller.legalName !== seller.name && seller.legalName,
        taxNumberLine(seller),
        seller.address,
        present([seller.phone, seller.email]).join(' · '),
      ]),
    },
  };
}

/** One row of the panels that have something to say, by heading. */
export function panels(
  linesByHeading: Record<string, (string | undefined)[]>,
): Block | undefined {
  const filled = Object.entries(linesByHeading)
    .map(([heading, lines]) => ({ heading, lines: present(lines) }))
    .filter(panel => panel.lines.length);
  return filled.length ? { type: 'panels', panels: filled } : undefined;
}

export const passage = (heading: string, text: string): Block | undefined =>
  text ? { type: 'text', heading, text } : undefined;

/** Work at one address has no "from". */
export const places = (
  from: string[],
  to: string[],
): Record<string, string[]> =>
  present(to).length ? { From: from, To: to } : { Address: from };
