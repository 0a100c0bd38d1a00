import type { Business } from '../records/business.ts';
import { addDays, addMinutes, dayOf, instantAt, later } from './zones.ts';

export const CREW_NOTICE_HOURS = 48;
export const CHASING_TIME = '10:00';
export const MOST_INVOICE_REMINDERS = 3;

const LATE_REMINDER_WAIT_MINUTES = 60;
const FIRST_RETRY_SECONDS = 5;
const LONGEST_RETRY_SECONDS = 600;
/** With the waits above, about a day's worth. */
const MOST_ATTEMPTS = 150;

export interface Timing {
  sendAt: string;
  dueAt: string;
}

export const timedAt = (sendAt: string): Timing => ({ sendAt, dueAt: sendAt });

/** One whose time has passed waits, so that it does not land on top of the confirmation. */
export function reminderTiming(
  business: Business,
  start: string,
  now: string,
): Timing {
  const sendAt = addMinutes(start, -60 * business.reminderHoursBefore);
  return sendAt > now
    ? timedAt(sendAt)
    : { sendAt, dueAt: addMinutes(now, LATE_REMINDER_WAIT_MINUTES) };
}

export const followUpTiming = (
  business: Business,
  completedAt: string,
): Timing => timedAt(addMinutes(completedAt, 60 * business.followUpHoursAfter));

/** Mid-morning on the day, or the next mid-morning if that has gone, so that nobody is chased at night. */
export function chasingTiming(day: string, now: string, zone: string): Timing {
  const earliest = later(day, dayOf(now, zone));
  const sendAt = instantAt(earliest, CHASING_TIME, zone);
  return timedAt(
    sendAt >= now
      ? sendAt
      : instantAt(addDays(earliest, 1), CHASING_TIME, zone),
  );
}

/** When to try again after a passing failure. Nothing, once it is time to give up. */
export function retryTime(attempts: number, now: string): string | undefined {
  if (attempts >= MOST_ATTEMPTS) return undefined;
  const seconds = FIRST_RETRY_SECONDS * 2 ** (attempts - 1);
  return addMinutes(now, Math.min(seconds, LONGEST_RETRY_SECONDS) / 60);
}
