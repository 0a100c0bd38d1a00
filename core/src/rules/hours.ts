import type { Business } from '../records/business.ts';
import type { Break, Job } from '../records/jobs.ts';
import { earlier, later, minutesBetween } from './zones.ts';

/** Whole minutes from Start to Complete, or to now, less breaks. Breaks that overlap count once. */
export function minutesWorked(
  job: Pick<Job, 'startedAt' | 'completedAt'>,
  breaks: readonly Pick<Break, 'start' | 'end'>[],
  now: string,
): number {
  if (!job.startedAt) return 0;
  const finish = job.completedAt ?? now;
  const stretch = (from: string, to: string): number =>
    Math.max(0, minutesBetween(from, earlier(to, finish)));

  let minutes = 0;
  let resumed = job.startedAt;
  for (const pause of [...breaks].sort((a, b) =>
    a.start < b.start ? -1 : 1,
  )) {
    minutes += stretch(resumed, pause.start);
    resumed = later(resumed, pause.end ?? finish);
  }
  return Math.round(minutes + stretch(resumed, finish));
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
