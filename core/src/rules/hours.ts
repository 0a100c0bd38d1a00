import type { Invoice, LineItem } from '../records/billing.ts';
import type { Business } from '../records/business.ts';
import type { Break, Job } from '../records/jobs.ts';
import { daysCovered, type JobDates } from './calendar.ts';
import { isEditable } from './invoices.ts';
import { sum } from './money.ts';
import { earlier, later, minutesBetween } from './zones.ts';

type Clocked = Pick<Job, 'startedAt' | 'completedAt'>;
type Breaks = readonly Pick<Break, 'start' | 'end'>[];

const LONGEST_SHIFT_MINUTES = 16 * 60;

/** A run of work between breaks. */
interface Stretch {
  start: string;
  minutes: number;
}

function stretchesWorked(job: Clocked, breaks: Breaks, now: string): Stretch[] {
  if (!job.startedAt) return [];
  const finish = job.completedAt ?? now;
  const stretch = (start: string, end: string): Stretch => ({
    start,
    minutes: Math.max(0, minutesBetween(start, earlier(end, finish))),
  });

  const stretches: Stretch[] = [];
  let resumed = job.startedAt;
  for (const pause of [...breaks].sort((a, b) =>
    a.start < b.start ? -1 : 1,
  )) {
    stretches.push(stretch(resumed, pause.start));
    resumed = later(resumed, pause.end ?? finish);
  }
  return [...stretches, stretch(resumed, finish)];
}

/** Whole minutes from Start to Complete, or to now, less breaks. Breaks that overlap count once. */
export const minutesWorked = (
  job: Clocked,
  breaks: Breaks,
  now: string,
): number =>
  Math.round(
    sum(stretchesWorked(job, breaks, now).map(({ minutes }) => minutes)),
  );

/** The start of the first run that is longer than anyone works, and so most likely holds a night. */
export const overnightFrom = (
  job: Clocked,
  breaks: Breaks,
  now: string,
): string | undefined =>
  stretchesWorked(job, breaks, now).find(
    ({ minutes }) => minutes > LONGEST_SHIFT_MINUTES,
  )?.start;

/** Whether the crew go home and come back to it, which they do not on one shift that crosses midnight. */
export function resumesTomorrow(
  job: JobDates,
  today: string,
  zone: string,
): boolean {
  const { start, end } = job;
  if (start && end && minutesBetween(start, end) <= LONGEST_SHIFT_MINUTES)
    return false;
  return (daysCovered(job, zone, today)?.last ?? today) > today;
}

/** Hours as a line's quantity: rounded up to the business's step, and no fewer than its minimum. */
export function billableHours(
  minutes: number,
  {
    minimumMinutes,
    roundingMinutes,
  }: Pick<Business, 'minimumMinutes' | 'roundingMinutes'>,
): string {
  const rounded = Math.ceil(minutes / roundingMinutes) * roundingMinutes;
  const billed = Math.max(rounded, minimumMinutes);
  return String(Math.round((billed * 1000) / 60) / 1000);
}

/** "5 h 10 min". */
export function formatDuration(minutes: number): string {
  const hours = Math.floor(minutes / 60);
  if (!hours) return `${minutes} min`;
  return minutes % 60 ? `${hours} h ${minutes % 60} min` : `${hours} h`;
}

/** Such a break takes nothing off the hours. */
export function missesTheWork(
  pause: Breaks[number],
  job: Clocked,
  now: string,
): boolean {
  const finish = job.completedAt ?? now;
  return (
    pause.start > finish ||
    (!!job.startedAt && (pause.end ?? finish) < job.startedAt)
  );
}

/** The hours to bill, while an hourly line that can still be changed says otherwise. */
export function hoursToApply(
  {
    invoice,
    lines,
    minutes,
  }: { invoice: Invoice; lines: readonly LineItem[]; minutes?: number },
  business: Business,
): string | undefined {
  if (!minutes || !isEditable(invoice)) return undefined;
  const hours = billableHours(minutes, business);
  return lines.some(line => line.hourly && line.qty !== hours)
    ? hours
    : undefined;
}
