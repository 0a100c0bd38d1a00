import type { Change } from '@vanbook/core/engine/changes';
import type { Role } from '@vanbook/core/records/team';
import {
  addDays,
  addMinutes,
  dayOf,
  moveByDays,
} from '@vanbook/core/rules/zones';
import { Archive, DAYS_TO_CLOSE } from './Archive.ts';
import { Diary } from './Diary.ts';
import { Dice } from './Dice.ts';
import { everydayJob, shiftsOf, type Shift } from './everydayJobs.ts';
import { foundFirm, ZONE } from './firm.ts';
import { addHousehold, Households, type Household } from './households.ts';
import { DAY, JobStory } from './JobStory.ts';
import { drawPhoto } from './pictures.ts';
import { writeShowcase, type FeaturedJobs } from './showcase.ts';

export interface Size {
  customers: number;
  jobs: number;
  /** How far back the jobs go. */
  years: number;
  /** Leaves out the jobs that show each state, and their photos. */
  plain?: boolean;
}

export const SIZES = {
  /** One of many businesses in a load test. */
  small: { customers: 15, jobs: 20, years: 0.1, plain: true },
  demo: { customers: 220, jobs: 260, years: 0.5 },
  medium: { customers: 2000, jobs: 3000, years: 2 },
  large: { customers: 20_000, jobs: 30_000, years: 10 },
} satisfies Record<string, Size>;

export interface Recipe {
  /** Firms on one server need different seeds. The same seed, size and time give the same rows. */
  seed: number;
  size: Size;
  now: string;
}

/** Where the firm goes. Rows come oldest first, in batches, and a row may come again with changes. */
export interface Destination {
  saveRows(businessId: string, rows: Change[]): Promise<void>;
  /** Gives its `storagePath`. */
  savePhoto(businessId: string, jpeg: Buffer): Promise<string>;
}

export interface SampleFirm {
  businessId: string;
  logins: Record<Role, { email: string; name: string; memberId: string }>;
  jobs: FeaturedJobs;
}

const DAYS_BOOKED_AHEAD = 21;
const ROWS_PER_BATCH = 100_000;

export async function generateFirm(
  { seed, size, now }: Recipe,
  destination: Destination,
): Promise<SampleFirm> {
  const dice = new Dice(seed);
  const diary = new Diary(dice);
  const people = new Households(dice);
  const today = dayOf(now, ZONE);
  const daysBack = Math.round(size.years * 365);
  const days = daysBack + DAYS_BOOKED_AHEAD;
  const foundedAt = addMinutes(now, -(daysBack + 60) * DAY);
  const firm = await foundFirm(diary, people, {
    domain: seed === 1 ? 'example.com' : `firm${seed}.example.com`,
    foundedAt,
    teamCount: Math.max(3, Math.ceil(size.jobs / days / 2)),
  });
  const { businessId } = firm;
  const save = (rows: Change[] = []): Promise<void> =>
    destination.saveRows(businessId, [...diary.rows.takeUnsaved(), ...rows]);
  await save();

  const { jobs, holds } = size.plain
    ? { jobs: {} as FeaturedJobs, holds: [] }
    : writeShowcase(
        diary,
        firm,
        people,
        async scene =>
          destination.savePhoto(businessId, await drawPhoto(scene)),
        now,
      );
  const jobCount = size.jobs - Object.keys(jobs).length;
  const customerCount = Math.max(1, size.customers - Object.keys(jobs).length);
  const archive = new Archive(diary, firm);
  const shifts = shiftsOf(firm.teams);
  const customers: Household[] = [];
  const closed: Change[] = [];

  for (let index = 0; index < jobCount; index++) {
    const isNew = customers.length <= (index * customerCount) / jobCount;
    const customer = isNew ? people.next() : dice.pick(customers);
    if (isNew) customers.push(customer);
    const offset = Math.floor((index * days) / jobCount) - daysBack;
    const day = addDays(today, offset);
    const shift = shifts[index % shifts.length] as Shift;
    if (offset < -DAYS_TO_CLOSE) {
      closed.push(...(await archive.closedJob(customer, day, shift)));
      if (closed.length >= ROWS_PER_BATCH) await save(closed.splice(0));
      continue;
    }
    const plan = everydayJob(dice, customer, day, shift);
    while (plan.enquiredAt > now)
      plan.enquiredAt = moveByDays(plan.enquiredAt, -5, ZONE);
    const taken = holds.some(
      ({ team, first, last }) =>
        team === shift.team && first <= day && day <= last,
    );
    const turnedAway = {
      reaches: 'enquired',
      lost: 'We were booked out that day',
      declined: undefined,
    } as const;
    new JobStory(
      diary,
      firm,
      taken ? { ...plan, ...turnedAway } : plan,
    ).write();
  }
  for (let count = customers.length; count < customerCount; count++)
    await addHousehold(diary.runAs(firm.office, foundedAt), people.next());
  await save(closed);
  await diary.playUntil(now);
  await save();

  const loginOf = (memberId = ''): SampleFirm['logins'][Role] => {
    const { email, name } = diary.rows.get('members', memberId);
    return { email, name, memberId };
  };
  const logins = {
    owner: loginOf(firm.owner.memberId),
    office: loginOf(firm.office.memberId),
    crew: loginOf(firm.teams[0]?.memberIds[0]),
  };
  return { businessId, logins, jobs };
}
