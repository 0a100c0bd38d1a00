import {
  busySpan,
  commitmentsDuring,
  type Bookable,
} from '@vanbook/core/rules/availability';
import {
  overlaps,
  spanOfPeriod,
  type Span,
} from '@vanbook/core/rules/calendar';
import { instantAt } from '@vanbook/core/rules/zones';
import type { Reader } from '../../repositories/Reader';
import { GOES_ON_JOBS } from '../conditions';

export const AFTERNOON_FROM = '13:00';

export type Headcount = Record<Bookable['kind'], number>;

interface Room {
  jobs: number;
  inAll: Headcount;
  allDay: Headcount;
  morning: Headcount;
  afternoon: Headcount;
}

const headcount = (bookables: readonly Bookable[]): Headcount => ({
  member: bookables.filter(({ kind }) => kind === 'member').length,
  vehicle: bookables.filter(({ kind }) => kind === 'vehicle').length,
});

/** The people and vehicles that nothing holds on a day, leaving aside the job that is being dated. */
export async function freeOnDay(
  { sql, records }: Reader,
  day: string,
  zone: string,
  exceptJobId: string | null,
): Promise<Room> {
  const bookables = await sql<Bookable>(
    `SELECT 'member' AS kind, id FROM members WHERE ${GOES_ON_JOBS}
     UNION ALL SELECT 'vehicle', id FROM vehicles WHERE active AND (SELECT usesVehicles FROM businesses)`,
  );
  const whole = spanOfPeriod({ first: day, last: day }, zone);
  const lunch = instantAt(day, AFTERNOON_FROM, zone);
  const commitments = await commitmentsDuring(records, bookables, whole, zone);
  const falls = (held: Span | undefined, span: Span): boolean =>
    !!held && overlaps(held, span);

  function freeDuring(span: Span): Headcount {
    const held = commitments.filter(
      ({ job, unavailability }) =>
        job?.id !== exceptJobId &&
        falls(job ? busySpan(job, zone) : unavailability, span),
    );
    return headcount(
      bookables.filter(({ id }) => !held.some(one => one.id === id)),
    );
  }

  const jobs = await records.jobsAround(whole);
  return {
    jobs: jobs.filter(
      job => job.id !== exceptJobId && falls(busySpan(job, zone), whole),
    ).length,
    inAll: headcount(bookables),
    allDay: freeDuring(whole),
    morning: freeDuring({ ...whole, end: lunch }),
    afternoon: freeDuring({ ...whole, start: lunch }),
  };
}
