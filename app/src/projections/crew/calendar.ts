import type { Job, Stage } from '@vanbook/core/records/jobs';
import type { Member, Vehicle } from '@vanbook/core/records/team';
import { isAbsent } from '@vanbook/core/rules/availability';
import {
  daysCovered,
  periodOfSpan,
  spanOfPeriod,
  touches,
  type JobDates,
  type Period,
} from '@vanbook/core/rules/calendar';
import { jobsAroundCondition } from '../../repositories/cachedRows';
import type { Reader } from '../../repositories/Reader';
import { CREW_IDS, GOES_ON_JOBS, NAME_OF_CUSTOMER } from '../conditions';
import { selectObjects } from '../selectObjects';
import { allMembers } from './members';

/** A job, or someone's time off. */
export interface CalendarEntry extends JobDates {
  id: string;
  start: string;
  days: Period;
  /** The customer, or the member who is away. */
  name: string;
  /** The job's title, or the reason for the time off. */
  title: string;
  /** Time off has none. */
  stage?: Stage;
  route: string;
  crew: Member[];
  vehicles: Vehicle[];
  unassigned?: boolean;
  needsCover?: boolean;
}

export interface Diary {
  /** By their start. */
  entries: CalendarEntry[];
  /** Those who go out on jobs, and anyone else who has an entry. */
  members: Member[];
  vehicles: Vehicle[];
}

type DatedJob = Pick<Job, 'id' | 'title' | 'stage' | 'end' | 'completedAt'> & {
  start: string;
  ongoing: 0 | 1;
  customerName: string | null;
  fromPlace: string | null;
  toPlace: string | null;
  memberIds: string[];
  vehicleIds: string[];
};

const placeAt = (column: string): string =>
  `(SELECT coalesce(nullif(suburb, ''), line) FROM addresses WHERE id = ${column})`;

export async function diary(
  { sql, rows }: Reader,
  period: Period,
  zone: string,
  today: string,
): Promise<Diary> {
  const span = spanOfPeriod(period, zone);
  const [around, bounds] = jobsAroundCondition(span);
  const [jobs, team, fleet, timeOff, workers] = await Promise.all([
    selectObjects<DatedJob>(
      sql,
      {
        columns: 'id title stage start end ongoing completedAt',
        worked: {
          customerName: NAME_OF_CUSTOMER,
          fromPlace: placeAt('fromAddressId'),
          toPlace: placeAt('toAddressId'),
          memberIds: CREW_IDS,
          vehicleIds:
            'json((SELECT json_group_array(vehicleId) FROM vehicleAssignments WHERE jobId = jobs.id))',
        },
        from: `jobs WHERE ${around} AND NOT lost`,
      },
      bounds,
    ),
    allMembers({ rows }),
    rows('vehicles', '(SELECT usesVehicles FROM businesses) ORDER BY name'),
    rows(
      'unavailabilities',
      `"end" > (SELECT min(start) FROM (SELECT start FROM jobs WHERE ${around} UNION ALL SELECT ?))`,
      [...bounds, span.start],
    ),
    sql<{ id: string }>(`SELECT id FROM members WHERE ${GOES_ON_JOBS}`),
  ]);

  const work = jobs.flatMap(
    ({
      customerName,
      fromPlace,
      toPlace,
      memberIds,
      vehicleIds,
      ...row
    }): CalendarEntry | [] => {
      const job = { ...row, ongoing: !!row.ongoing, lost: false };
      const days = daysCovered(job, zone, today);
      if (!days) return [];
      const crew = team.filter(({ id }) => memberIds.includes(id));
      return {
        ...job,
        days,
        name: customerName ?? job.title,
        route: [fromPlace, toPlace].filter(Boolean).join(' to '),
        crew,
        vehicles: fleet.filter(({ id }) => vehicleIds.includes(id)),
        unassigned: !crew.length && !job.completedAt,
        needsCover: crew.some(member => isAbsent(job, member, timeOff, zone)),
      };
    },
  );
  const leave = timeOff
    .filter(away => away.start < span.end)
    .map(({ memberId, reason, ...away }): CalendarEntry => {
      const crew = team.filter(({ id }) => id === memberId);
      return {
        ...away,
        ongoing: false,
        days: periodOfSpan(away, zone),
        name: crew[0]?.name ?? '',
        title: reason,
        route: '',
        crew,
        vehicles: [],
      };
    });

  const entries = [...work, ...leave]
    .filter(entry => touches(entry.days, period))
    .sort((a, b) => (a.start + a.id < b.start + b.id ? -1 : 1));
  const listed = new Set(
    [
      ...workers,
      ...entries.flatMap(({ crew, vehicles }) => [...crew, ...vehicles]),
    ].map(({ id }) => id),
  );
  return {
    entries,
    members: team.filter(({ id }) => listed.has(id)),
    vehicles: fleet.filter(({ id, active }) => active || listed.has(id)),
  };
}
