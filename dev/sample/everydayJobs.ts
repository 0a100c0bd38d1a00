import type { Source } from '@vanbook/core/records/jobs';
import { addDays, addMinutes, instantAt } from '@vanbook/core/rules/zones';
import type { Dice } from './Dice.ts';
import { ZONE, type Team } from './firm.ts';
import type { Household } from './households.ts';
import { HOUR, type JobPlan } from './JobStory.ts';
import { PACKAGES, type Order } from './prices.ts';

/** A team's morning or afternoon. */
export interface Shift {
  team?: Team;
  clock: string;
}

export const shiftsOf = (teams: readonly Team[]): Shift[] =>
  ['07:30', '13:00'].flatMap(clock => teams.map(team => ({ team, clock })));

export const LONGEST_NOTICE_DAYS = 28;

const SOURCES: Source[] = [
  'phone',
  'phone',
  'phone',
  'web',
  'web',
  'web',
  'email',
  'manual',
];
const WORDS = [
  'Mostly boxes, plus a fridge, a washing machine and a queen bed.',
  'Second floor with no lift at the old place. Ground floor at the new one.',
  'Settlement is that morning, so the keys may not be ready until 11.',
  'Could you include some cartons? The date can move by a day or two.',
];
const INSTRUCTIONS = [
  '',
  'Ring 20 minutes before you arrive.',
  'Narrow street. Park in the rear lane.',
  'The lift is booked. Get the key from the building manager.',
  'New floors at the delivery address: lay runners first.',
];
const REASONS = [
  'Went with a cheaper quote',
  'Moving themselves',
  'The sale fell through',
  'No reply',
];

function endingOf(dice: Dice): Pick<JobPlan, 'reaches' | 'lost' | 'declined'> {
  if (dice.chance(0.66)) return { reaches: 'paid' };
  const lost = dice.pick(REASONS);
  if (dice.chance(0.3)) return { reaches: 'enquired', lost };
  return {
    reaches: 'quoted',
    lost,
    declined: dice.chance(0.6)
      ? 'Our plans have changed, thank you.'
      : undefined,
  };
}

/** An ordinary half-day move, which in time is either paid for or lost. */
export function everydayJob(
  dice: Dice,
  customer: Household,
  day: string,
  { team, clock }: Shift,
): JobPlan {
  const [title, order] = dice.pick(Object.entries<Order>(PACKAGES));
  const start = instantAt(day, clock, ZONE);
  const officeOpens = instantAt(
    addDays(day, -dice.between(8, LONGEST_NOTICE_DAYS)),
    '08:00',
    ZONE,
  );
  return {
    customer,
    title,
    order,
    team,
    start,
    end: addMinutes(start, (order.crew ?? 2) * HOUR),
    source: dice.pick(SOURCES),
    words: order.piano
      ? 'One upright piano, with four steps at the front door.'
      : dice.pick(WORDS),
    instructions: dice.pick(INSTRUCTIONS),
    enquiredAt: addMinutes(officeOpens, dice.between(0, 8 * HOUR)),
    depositPct: dice.chance(0.3) ? '20' : undefined,
    daysToPay: dice.pick([0, 0, 1, 2, 3, 5, 6, 11]),
    ...endingOf(dice),
  };
}
