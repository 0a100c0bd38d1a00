import type { Quote } from '../records/billing.ts';
import type { Stage } from '../records/jobs.ts';
import { STAGE_LABELS } from '../records/labels.ts';
import type { Member } from '../records/team.ts';
import { monthOf, weekOf, type Period } from './calendar.ts';
import { sum } from './money.ts';
import {
  addDays,
  addMonths,
  daysBetween,
  earlier,
  formatDay,
} from './zones.ts';

/** A job that fell through is counted apart, whatever stage it had reached. */
export type JobStanding = Stage | 'lost';

export const JOB_STANDING_LABELS: Record<JobStanding, string> = {
  ...STAGE_LABELS,
  lost: 'Lost or cancelled',
};

/** What has become of a quote that was sent. */
export const QUOTE_OUTCOME_LABELS: Record<Quote['status'], string> = {
  accepted: 'Accepted',
  sent: 'No answer yet',
  draft: 'Being revised',
  declined: 'Declined',
  expired: 'Expired',
};

export interface Workload {
  jobs: number;
  minutes: number;
}

export interface Slice extends Period {
  label: string;
}

export interface ReportFigures {
  period: Period;
  revenueCents: number;
  revenue: (Slice & { cents: number })[];
  jobs: Record<JobStanding, number>;
  /** The quotes first sent in the period, as they now stand. */
  quotes: Record<Quote['status'], number>;
  completed: Workload;
  members: (Pick<Member, 'id' | 'name' | 'colour'> & Workload)[];
}

export const totalOf = (counts: Record<string, number>): number =>
  sum(Object.values(counts));

/** A division by zero is a dash. */
export const formatQuotient = (
  dividend: number,
  divisor: number,
  format: (rounded: number) => string,
): string => (divisor ? format(Math.round(dividend / divisor)) : '—');

export const formatConversion = (quotes: ReportFigures['quotes']): string =>
  formatQuotient(
    100 * quotes.accepted,
    totalOf(quotes),
    percent => `${percent}%`,
  );

const yearOf = (day: string): Period => ({
  first: `${day.slice(0, 4)}-01-01`,
  last: `${day.slice(0, 4)}-12-31`,
});

/** The periods besides this week and this month that an owner or their accountant asks about. */
export function longerPeriods(today: string): Record<string, Period> {
  const monthsAgo = (months: number): Period =>
    monthOf(addMonths(today, -months));
  const intoQuarter = (Number(today.slice(5, 7)) - 1) % 3;
  return {
    'Last month': monthsAgo(1),
    'Last quarter': {
      first: monthsAgo(intoQuarter + 3).first,
      last: monthsAgo(intoQuarter + 1).last,
    },
    'This year': yearOf(today),
  };
}

/** "8–14 Mar 2027", or "29 Jan – 2 Feb 2027". */
export function formatPeriod({ first, last }: Period): string {
  const share = (length: number): boolean =>
    first.slice(0, length) === last.slice(0, length);
  if (first === last) return formatDay(last);
  if (share(7)) return `${formatDay(first, 'D')}–${formatDay(last)}`;
  return `${formatDay(first, share(4) ? 'D MMM' : undefined)} – ${formatDay(last)}`;
}

function grainFor(days: number): [(day: string) => Period, pattern: string] {
  if (days <= 7) return [day => ({ first: day, last: day }), 'ddd'];
  if (days <= 62) return [weekOf, 'D MMM'];
  return days <= 366 ? [monthOf, 'MMM'] : [yearOf, 'YYYY'];
}

/** Cuts a period into the days, weeks, months or years of a chart. */
export function slicesOf(period: Period): Slice[] {
  const [around, pattern] = grainFor(
    daysBetween(period.first, period.last) + 1,
  );
  const slices: Slice[] = [];
  for (let first = period.first; ;) {
    const last = earlier(around(first).last, period.last);
    slices.push({ first, last, label: formatDay(first, pattern) });
    if (last === period.last) return slices;
    first = addDays(last, 1);
  }
}
