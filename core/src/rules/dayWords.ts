import {
  formatJobDates,
  periodOfSpan,
  spanOfPeriod,
  type Span,
} from './calendar.ts';
import { clockOf, dayOf, daysBetween, formatDay } from './zones.ts';

const NEAR_DAYS = ['Yesterday', 'Today', 'Tomorrow'];

/** "Friday 12 March". */
export const dayName = (day: string): string => formatDay(day, 'dddd D MMMM');

/** "Tomorrow". A day that is further off has no such name. */
export const nearDayName = (day: string, today: string): string | undefined =>
  NEAR_DAYS[daysBetween(today, day) + 1];

/** "yesterday", "in 3 days". */
export function relativeDay(day: string, today: string): string {
  const days = daysBetween(today, day);
  return (
    nearDayName(day, today)?.toLowerCase() ??
    (days < 0 ? `${-days} days ago` : `in ${days} days`)
  );
}

/** For `formatDay` and its like. It leaves out the present year. */
export const shortDayPattern = (day: string, today: string): string =>
  day.slice(0, 4) === today.slice(0, 4) ? 'ddd D MMM' : 'ddd D MMM YYYY';

/** "Yesterday, 08:00", "Fri 26 Feb, 11:10". */
export function formatMoment(
  instant: string,
  today: string,
  zone: string,
): string {
  const day = dayOf(instant, zone);
  const name =
    nearDayName(day, today) ?? formatDay(day, shortDayPattern(day, today));
  return `${name}, ${clockOf(instant, zone)}`;
}

/** Whole days go without their times, and given `today`, without the present year. */
export function formatTimeOff(
  { start, end }: Span,
  zone: string,
  today?: string,
): string {
  const days = periodOfSpan({ start, end }, zone);
  const whole = spanOfPeriod(days, zone);
  const pattern = today ? shortDayPattern(days.last, today) : 'ddd D MMM YYYY';
  const last = formatDay(days.last, pattern);
  const oneDay = days.first === days.last;
  if (whole.start === start && whole.end === end)
    return oneDay ? last : `${formatDay(days.first, 'ddd D MMM')} – ${last}`;
  return oneDay && whole.end === end
    ? `${last}, from ${clockOf(start, zone)}`
    : formatJobDates({ start, end, ongoing: false }, zone, pattern);
}
