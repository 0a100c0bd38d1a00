import { deriveId } from '@vanbook/core/engine/deriveId';
import type { Run } from '@vanbook/core/operations/catalogue';
import type { Role } from '@vanbook/core/records/team';
import { foundBusiness } from '@vanbook/core/rules/newBusiness';
import type { Diary } from './Diary.ts';
import type { Households } from './households.ts';
import { drawLogo } from './pictures.ts';
import { linesFor, PACKAGES, PRICES } from './prices.ts';

export const ZONE = 'Australia/Sydney';

/** The first member leads it. */
export interface Team {
  memberIds: string[];
  vehicleId?: string;
}

export interface Firm {
  businessId: string;
  /** Where the staff have their email. */
  domain: string;
  owner: { memberId: string };
  office: { memberId: string };
  teams: Team[];
  /** Works at the warehouse, outside the teams. */
  storeman: Team;
}

const BUSINESS = {
  name: 'Harbourline Removals',
  ownerName: 'Maree Kostopoulos',
  currency: 'AUD',
  timezone: ZONE,
  country: 'AU',
  taxRatePct: '10',
  trade: 'removals',
  defaultTerms: [
    'Hourly work is charged from arrival to the last item placed, in 15-minute steps, with a two-hour minimum. Breaks are not charged.',
    'A deposit holds your date, and is refunded if you cancel at least 48 hours ahead.',
    'Please tell us of any damage within seven days. We cannot carry gas bottles, fuel or paint.',
  ].join('\n'),
} as const;

const PROFILE = {
  legalName: 'Harbourline Removals & Storage Pty Ltd',
  address: 'Unit 4, 18 Ferryman Pde\nMarrickville NSW 2204',
  phone: '1300 975 707',
  taxNumber: '00 123 456 789',
  paymentInstructions:
    'Bank transfer to Harbourline Removals\nBSB 000-000, account 1234 5678',
  crewCanQuote: true,
  minimumMinutes: 120,
  quoteNudgeDays: 5,
  invoiceReminderDays: 7,
};

const MOVERS = [
  'Tane Walker',
  'Josh Petrović',
  'Sione Fifita',
  'Liam O’Connell',
  'Bec Armstrong',
  'Đức Phạm',
];
const TRUCKS = [
  { name: 'Big Blue (8 t)', capacityM3: '45' },
  { name: 'Pantech (4.5 t)', capacityM3: '28' },
  { name: 'Luton van', capacityM3: '17' },
];

interface Founding {
  domain: string;
  foundedAt: string;
  teamCount: number;
}

async function stockUp(run: Run, { dice }: Diary): Promise<void> {
  await run('business.setLogo', { dataUri: await drawLogo() });
  for (const item of Object.values(PRICES))
    await run('priceItem.save', { id: dice.id(), ...item });
  for (const [name, order] of Object.entries(PACKAGES))
    await run('package.save', { id: dice.id(), name, items: linesFor(order) });
}

/** The business with its profile, price list, staff and trucks. */
export async function foundFirm(
  diary: Diary,
  people: Households,
  { domain, foundedAt, teamCount }: Founding,
): Promise<Firm> {
  const { dice, rows } = diary;
  // A browser that holds an earlier run's firm must take this one for another business.
  const idOf = (what: string): string => deriveId(domain, foundedAt, what);
  const { business, owner } = foundBusiness(BUSINESS, {
    businessId: idOf('business'),
    memberId: idOf('owner'),
    authUserId: dice.id(),
    email: `owner@${domain}`,
    intakeKey: dice.id().replaceAll('-', ''),
    now: foundedAt,
  });
  rows.put('businesses', business);
  rows.put('members', owner);

  const run = diary.runAs({ memberId: owner.id }, foundedAt);
  const hire = async (
    name: string,
    role: Role,
    mailbox: string,
  ): Promise<string> => {
    const id = idOf(mailbox);
    await run('member.invite', {
      id,
      name,
      role,
      email: `${mailbox}@${domain}`,
      phone: people.phone(),
    });
    rows.put('members', { ...rows.get('members', id), authUserId: dice.id() });
    return id;
  };
  await run('business.update', { ...PROFILE, email: `bookings@${domain}` });
  await stockUp(run, diary);

  const office = { memberId: await hire('Priya Raman', 'office', 'office') };
  const teams: Team[] = [];
  for (let index = 0; index < teamCount; index++) {
    const team = { memberIds: [] as string[], vehicleId: dice.id() };
    for (const mover of [index * 2, index * 2 + 1])
      team.memberIds.push(
        await hire(
          MOVERS[mover] ?? people.name(),
          'crew',
          mover ? `crew${mover + 1}` : 'crew',
        ),
      );
    await run('vehicle.create', {
      id: team.vehicleId,
      ...(TRUCKS[index] ?? { name: `Truck ${index + 1}`, capacityM3: '35' }),
    });
    teams.push(team);
  }
  const storeman = {
    memberIds: [await hire('Walter Grünewald', 'crew', 'warehouse')],
  };
  await diary.playUntil(foundedAt);
  await run('member.update', {
    id: await hire('Gary Stubbs', 'crew', 'gary'),
    active: false,
  });
  return {
    businessId: business.id,
    domain,
    owner: { memberId: owner.id },
    office,
    teams,
    storeman,
  };
}
