import {
  addDays,
  addMinutes,
  dayOf,
  instantAt,
} from '@vanbook/core/rules/zones';
import type { Diary } from './Diary.ts';
import type { DayAndTime, Feature } from './Feature.ts';
import { BOOKINGS } from './featuredBookings.ts';
import { LEADS } from './featuredLeads.ts';
import { ZONE, type Firm, type Team } from './firm.ts';
import type { Households } from './households.ts';
import { HOUR, JobStory } from './JobStory.ts';
import type { Camera } from './touches.ts';

const FEATURES = { ...BOOKINGS, ...LEADS };

/** A quote's or an invoice's id is there even if the job has not got that far. */
export type FeaturedJobs = Record<
  keyof typeof FEATURES,
  Record<'jobId' | 'customerId' | 'quoteId' | 'invoiceId', string>
>;

/** Days on which everyday jobs must leave a team alone. */
interface Hold {
  team?: Team;
  first: string;
  last: string;
}

/** Writes into the diary one job in each state that a screen can show, some leave, and an open invitation. */
export function writeShowcase(
  diary: Diary,
  firm: Firm,
  people: Households,
  camera: Camera,
  now: string,
): { jobs: FeaturedJobs; holds: Hold[] } {
  const thisHour = `${now.slice(0, 13)}:00:00.000Z`;
  const instantOf = (time: DayAndTime | number): string =>
    typeof time === 'number'
      ? addMinutes(thisHour, time * HOUR)
      : instantAt(addDays(dayOf(now, ZONE), time[0]), time[1], ZONE);
  const holds: Hold[] = [];
  const hold = (team: Team | undefined, start: string, end: string): void =>
    void holds.push({
      team,
      first: dayOf(start, ZONE),
      last: dayOf(end, ZONE),
    });

  const jobs = Object.entries<Feature>(FEATURES).map(([name, feature]) => {
    const [start, end] = [feature.start, feature.end].map(time =>
      time ? instantOf(time) : undefined,
    );
    const team =
      feature.team === 'storeman'
        ? firm.storeman
        : firm.teams[feature.team ?? -1];
    const customer = people.next(feature.customer);
    const story = new JobStory(diary, firm, {
      ...feature,
      customer,
      team,
      start,
      end,
      enquiredAt: instantOf(feature.enquired),
    }).write();
    for (const touch of feature.touches ?? []) touch(story, camera);
    if (start && end) hold(team, start, end);
    const { jobId, quoteId, invoiceId } = story;
    return [name, { jobId, customerId: customer.id, quoteId, invoiceId }];
  });

  const [team] = firm.teams;
  const leave = {
    start: instantOf([9, '00:00']),
    end: instantOf([12, '00:00']),
    reason: 'Annual leave',
  };
  hold(team, leave.start, leave.end);
  diary.at(instantOf([-2, '16:30']), firm.owner, async run => {
    await run('unavailability.add', {
      ...leave,
      id: diary.dice.id(),
      memberId: team?.memberIds[0] ?? '',
    });
    await run('member.invite', {
      id: diary.dice.id(),
      name: 'Kiah Donovan',
      role: 'crew',
      email: `invited@${firm.domain}`,
    });
  });
  return { jobs: Object.fromEntries(jobs), holds };
}
