import type { Job } from '../records/jobs.ts';
import {
  addDays,
  addMonths,
  clockOf,
  dayOf,
  daysBetween,
  endOfDay,
  formatInstant,
  later,
  startOfDay,
  weekdayOf,
} from './zones.ts';

/** Days, with both ends included. */
export interface Period {
  first: string;
  last: string;
}

/** Instants, from `start` up to but not including `end`. */
export interface Span {
  start: string;
  end: string;
}

export type JobDates = Pick<Job, 'start' | 'end' | 'ongoing'>;

const ONGOING_DAYS_AHEAD = 90;

export const overlaps = (a: Span, b: Span): boolean =>
  a.start < b.end && b.start < a.end;

export function weekOf(day: string): Period {
  const first = addDays(day, -weekdayOf(day));
  return { first, last: addDays(first, 6) };
}

export function monthOf(day: string): Period {
  const first = `${day.slice(0, 8)}01`;
  return { first, last: addDays(addMonths(first, 1), -1) };
}

export const spanOfPeriod = (period: Period, zone: string): Span => ({
  start: startOfDay(period.first, zone),
  end: endOfDay(period.last, zone),
});

/** A span that ends at midnight does not reach the next day. */
export const periodOfSpan = (span: Span, zone: string): Period => ({
  first: dayOf(span.start, zone),
  last: dayOf(new Date(Date.parse(span.end) - 1).toISOString(), zone),
});

/** The days on which the calendar shows a job. */
export function daysCovered(
  { start, end, ongoing }: JobDates,
  zone: string,
  today: string,
): Period | undefined {
  if (!start) return undefined;
  if (end) return periodOfSpan({ start, end }, zone);
  const first = dayOf(start, zone);
  const horizon = addDays(today, ONGOING_DAYS_AHEAD);
  return { first, last: ongoing ? later(first, horizon) : first };
}

/** "Wed 10 Mar 2027, 08:00–14:00". Empty for a job with no date. */
export function formatJobDates(
  { start, end, ongoing }: JobDates,
  zone: string,
  dayPattern = 'ddd D MMM YYYY',
): string {
  if (!start) return '';
  const format = (instant: string): string =>
    formatInstant(instant, zone, `${dayPattern}, HH:mm`);
  if (!end) return ongoing ? `Ongoing from ${format(start)}` : format(start);
  const { first, last } = periodOfSpan({ start, end }, zone);
  return first === last
    ? `${format(start)}–${clockOf(end, zone)}`
    : `${format(start)} – ${format(end)}`;
}

/** Whether they have a day in common. */
export const touches = (a: Period, b: Period): boolean =>
  a.first <= b.last && b.first <= a.last;

export const daysOf = ({ first, last }: Period): string[] =>
  Array.from({ length: daysBetween(first, last) + 1 }, (_, index) =>
    addDays(first, index),
  );
