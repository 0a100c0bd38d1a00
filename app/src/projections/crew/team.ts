import type { Member, Unavailability } from '@vanbook/core/records/team';
import { needsCover } from '@vanbook/core/rules/availability';
import type { Reader } from '../../repositories/Reader';
import { ASSIGNED_TO, OPEN_JOB } from '../conditions';
import {
  jobCards,
  jobCardsFor,
  jobIdsWhere,
  type JobSummary,
} from '../jobs/jobCards';

export interface TimeOff extends Unavailability {
  member?: Member;
  /** The jobs that it leaves short. */
  toCover: JobSummary[];
}

export interface JobsAhead {
  count: number;
  soonest: JobSummary[];
}

export const team = ({ rows }: Reader): Promise<Member[]> =>
  rows('members', 'TRUE ORDER BY active DESC, name COLLATE NOCASE');

export async function comingJobs(
  reader: Reader,
  memberId: string,
  limit: number,
): Promise<JobsAhead> {
  const ids = await jobIdsWhere(
    reader,
    `${OPEN_JOB} AND ${ASSIGNED_TO} ORDER BY start IS NULL, start`,
    [memberId],
  );
  return {
    count: ids.length,
    soonest: await jobCardsFor(reader, ids.slice(0, limit)),
  };
}

/** All that has not ended by `since`. */
export async function timeOff(
  reader: Reader,
  since: string,
  zone: string,
): Promise<TimeOff[]> {
  const spells = await reader.rows(
    'unavailabilities',
    '"end" > ? ORDER BY start',
    [since],
  );
  const members = await team(reader);
  const jobs = await jobCards(
    reader,
    `${OPEN_JOB} AND EXISTS (SELECT 1 FROM assignments JOIN unavailabilities USING (memberId)
      WHERE jobId = jobs.id AND unavailabilities."end" > max(?, jobs.start)) ORDER BY start`,
    [since],
  );
  return spells.map(spell => ({
    ...spell,
    member: members.find(({ id }) => id === spell.memberId),
    toCover: jobs.filter(
      ({ job, crew }) =>
        crew.some(({ id }) => id === spell.memberId) &&
        needsCover(job, [spell], zone),
    ),
  }));
}
