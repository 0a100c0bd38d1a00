import { refuse } from '@vanbook/core/engine/Refusal';
import * as field from '@vanbook/core/records/fields';
import { periodOfSpan, type JobDates } from '@vanbook/core/rules/calendar';
import { clockOf, dayOf, endingAt, instantAt } from '@vanbook/core/rules/zones';
import { z } from 'zod';

const USUAL_START = '08:00';

/** A job's dates as a form holds them: days and clock times in the business's zone. */
export const typedDatesSchema = z.object({
  day: field.day.nullable(),
  startTime: z.string().nullable(),
  endTime: z.string().nullable(),
  length: z.enum(['one', 'several', 'ongoing']),
  lastDay: field.day.nullable(),
});
export type TypedDates = z.infer<typeof typedDatesSchema>;

export function typedDatesOf(
  { start, end, ongoing }: JobDates,
  zone: string,
): TypedDates {
  const day = start && dayOf(start, zone);
  const last = start && end && periodOfSpan({ start, end }, zone).last;
  const lastDay = last === day && !ongoing ? null : last;
  const usualLength = lastDay ? 'several' : 'one';
  return {
    day,
    startTime: start ? clockOf(start, zone) : USUAL_START,
    endTime: end && clockOf(end, zone),
    length: ongoing ? 'ongoing' : usualLength,
    lastDay,
  };
}

export function readTypedDates(
  { day, startTime, endTime, length, ...typed }: TypedDates,
  zone: string,
): JobDates {
  if (!day) return { start: null, end: null, ongoing: false };
  if (!startTime)
    throw refuse('needs_start', 'Enter a start time.', 'startTime');
  if (length === 'several' && !typed.lastDay)
    throw refuse('needs_end', 'Choose the last day.', 'lastDay');

  const start = instantAt(day, startTime, zone);
  const lastDay = length === 'one' ? endTime && day : typed.lastDay;
  const end = lastDay && endingAt(lastDay, endTime, zone);
  if (end && end <= start) {
    throw length === 'one'
      ? refuse(
          'end_before_start',
          'This is before the start. For an overnight job, choose Several days.',
          'endTime',
        )
      : refuse(
          'end_before_start',
          'The job must end after it starts.',
          'lastDay',
        );
  }
  return { start, end, ongoing: length === 'ongoing' };
}
