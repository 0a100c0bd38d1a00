import { formatJobDates } from '@vanbook/core/rules/calendar';
import { formatMoment, shortDayPattern } from '@vanbook/core/rules/dayWords';
import { dayOf } from '@vanbook/core/rules/zones';
import { now } from '../usecases/edit';
import { useBusiness } from './useBusiness';
import { useToday } from './useNow';

/** How every screen words a job's dates: "Wed 10 Mar, 08:00–15:00". */
export function useJobDates(): (
  job: Parameters<typeof formatJobDates>[0],
) => string {
  const { timezone } = useBusiness();
  return job =>
    job.start
      ? formatJobDates(
          job,
          timezone,
          shortDayPattern(dayOf(job.start, timezone), dayOf(now(), timezone)),
        )
      : 'No date yet';
}

/** For a narrow place: a job of several days has its end on a second line. */
export const stacked = (dates: string): string =>
  dates.replace(' – ', '\u00A0–\n');

/** How every screen words when something happened: "Yesterday, 08:00". */
export function useMoment(): (instant: string) => string {
  const { timezone } = useBusiness();
  const today = useToday();
  return instant => formatMoment(instant, today, timezone);
}
