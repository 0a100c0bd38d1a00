// Offsets come from moment-timezone's data: dayjs's own timezone plugin is wrong across clock changes and fails on
// Hermes. An instant is an ISO string in UTC, a day is YYYY-MM-DD and a clock time is HH:mm, so all compare as text.
import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';
import moment from 'moment-timezone';

dayjs.extend(utc);

const MINUTE = 60_000;
const DAY_FORMAT = 'YYYY-MM-DD';

export const zoneNames = (): string[] => moment.tz.names();

export const isZone = (name: string): boolean => zoneNames().includes(name);

function rulesOf(zone: string): moment.MomentZone {
  const rules = moment.tz.zone(zone);
  if (!rules) throw new Error(`Unknown time zone: ${zone}`);
  return rules;
}

/** What a clock in the zone shows, held as if it were UTC. */
function wallClock(instant: string, zone: string): Date {
  const time = Date.parse(instant);
  return new Date(time - rulesOf(zone).utcOffset(time) * MINUTE);
}

export const dayOf = (instant: string, zone: string): string =>
  wallClock(instant, zone).toISOString().slice(0, 10);

export const clockOf = (instant: string, zone: string): string =>
  wallClock(instant, zone).toISOString().slice(11, 16);

/** "2027-03-10 08:00". */
export const dayAndClockOf = (instant: string, zone: string): string =>
  wallClock(instant, zone).toISOString().slice(0, 16).replace('T', ' ');

/** A time that a clock change skips moves forward; one that it repeats is the earlier. */
export function instantAt(day: string, clock: string, zone: string): string {
  const wall = Date.parse(`${day}T${clock}:00Z`);
  return new Date(wall + rulesOf(zone).parse(wall) * MINUTE).toISOString();
}

export const startOfDay = (day: string, zone: string): string =>
  instantAt(day, '00:00', zone);

/** The first instant of the next day. */
export const endOfDay = (day: string, zone: string): string =>
  startOfDay(addDays(day, 1), zone);

/** An end with no time, or at 00:00, is the end of that day. */
export const endingAt = (
  day: string,
  clock: string | null,
  zone: string,
): string =>
  clock && clock !== '00:00'
    ? instantAt(day, clock, zone)
    : endOfDay(day, zone);

export const addDays = (day: string, days: number): string =>
  dayjs.utc(day).add(days, 'day').format(DAY_FORMAT);

export const addMonths = (day: string, months: number): string =>
  dayjs.utc(day).add(months, 'month').format(DAY_FORMAT);

export const daysBetween = (from: string, to: string): number =>
  dayjs.utc(to).diff(dayjs.utc(from), 'day');

/** Monday is 0. */
export const weekdayOf = (day: string): number =>
  (dayjs.utc(day).day() + 6) % 7;

/** Elapsed minutes, whatever the clocks do. */
export const addMinutes = (instant: string, minutes: number): string =>
  new Date(Date.parse(instant) + minutes * MINUTE).toISOString();

export const minutesBetween = (from: string, to: string): number =>
  (Date.parse(to) - Date.parse(from)) / MINUTE;

/** The same clock time, some days later. */
export const moveByDays = (
  instant: string,
  days: number,
  zone: string,
): string =>
  instantAt(addDays(dayOf(instant, zone), days), clockOf(instant, zone), zone);

export const earlier = (a: string, b: string): string => (a < b ? a : b);
export const later = (a: string, b: string): string => (a > b ? a : b);

/** The pattern is dayjs's. */
export const formatDay = (day: string, pattern = 'D MMM YYYY'): string =>
  dayjs.utc(day).format(pattern);

export const formatInstant = (
  instant: string,
  zone: string,
  pattern = 'ddd D MMM YYYY, HH:mm',
): string => dayjs.utc(wallClock(instant, zone)).format(pattern);
