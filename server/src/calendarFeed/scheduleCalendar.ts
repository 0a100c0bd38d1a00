import { present } from '@vanbook/core/documents/printable';
import { businessOf } from '@vanbook/core/documents/stationery';
import type { RecordSource } from '@vanbook/core/engine/source';
import type { Job } from '@vanbook/core/records/jobs';
import { daysCovered } from '@vanbook/core/rules/calendar';
import { particularsOf } from '@vanbook/core/rules/particulars';
import { hasReached } from '@vanbook/core/rules/stages';
import {
  addDays,
  dayOf,
  endOfDay,
  moveByDays,
} from '@vanbook/core/rules/zones';
import {
  ICalCalendar,
  ICalEventStatus,
  type ICalEventData,
} from 'ical-generator';

const DAYS_BACK = 90;
const DAYS_AHEAD = 3 * 365;
const REFRESH_SECONDS = 60 * 60;

async function jobsOf(
  source: RecordSource,
  memberId: string,
  zone: string,
  now: string,
): Promise<Job[]> {
  const assignments = await source.find('assignments', 'memberId', [memberId]);
  const own = new Set(assignments.map(assignment => assignment.jobId));
  const around = await source.jobsAround({
    start: moveByDays(now, -DAYS_BACK, zone),
    end: moveByDays(now, DAYS_AHEAD, zone),
  });
  return around.filter(job => own.has(job.id) && !job.lost);
}

/** An ongoing job is an all-day event over the days on which the app's calendar shows it. */
function timesOf(
  job: Job,
  zone: string,
  now: string,
): Pick<ICalEventData, 'start' | 'end' | 'allDay'> | undefined {
  const days = daysCovered(job, zone, dayOf(now, zone));
  if (!days || !job.start) return undefined;
  return job.ongoing
    ? { allDay: true, start: days.first, end: addDays(days.last, 1) }
    : { start: job.start, end: job.end ?? endOfDay(days.last, zone) };
}

/** A member's own jobs as iCalendar text. It ends up with other companies' calendars, so it holds no prices. */
export async function scheduleCalendar(
  source: RecordSource,
  memberId: string,
  now: string,
): Promise<string> {
  const business = await businessOf(source);
  const jobs = await jobsOf(source, memberId, business.timezone, now);
  // The source remembers these, so each job's particulars cost no query.
  const customerIds = jobs.map(job => job.customerId);
  await source.find('customers', 'id', customerIds);
  await source.find('addresses', 'customerId', customerIds);

  const calendar = new ICalCalendar({
    // The library escapes an event's text, but not the calendar's name.
    name: business.name.replace(/\s+/g, ' '),
    prodId: '//Vanbook//Schedule//EN',
    ttl: REFRESH_SECONDS,
  });
  for (const job of jobs) {
    const times = timesOf(job, business.timezone, now);
    if (!times) continue;
    const { buyer, work } = await particularsOf(source, business, job, now);
    const pencilled = !hasReached(job, 'confirmed');
    calendar.createEvent({
      ...times,
      id: job.id,
      sequence: job.version,
      stamp: job.updatedAt,
      status: pencilled ? ICalEventStatus.TENTATIVE : ICalEventStatus.CONFIRMED,
      summary: `${buyer.name}: ${work.title}`,
      location: work.from || work.to,
      description: present([
        buyer.phone && `Phone: ${buyer.phone}`,
        work.from && work.to && `From: ${work.from}\nTo: ${work.to}`,
        job.instructions,
      ]).join('\n'),
    });
  }
  return `${calendar.toString()}\r\n`;
}
