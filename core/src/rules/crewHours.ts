import type { Break, Job } from '../records/jobs.ts';
import type { Unavailability } from '../records/team.ts';
import { minutesWorked } from './hours.ts';

type Pause = Pick<Break, 'start' | 'end'>;

export interface WorkedJob extends Pick<Job, 'startedAt' | 'crewChanges'> {
  completedAt: string;
  /** Those who are on it now. */
  memberIds: readonly string[];
  breaks: readonly Pause[];
}

/** A change of crew after the work was done corrects the record: the member then worked all of it, or none. */
function timeNotOn(job: WorkedJob, memberId: string): Pause[] {
  const beginning = job.startedAt ?? job.completedAt;
  const changes = job.crewChanges.filter(one => one.memberId === memberId);
  if (changes.some(({ at }) => at >= job.completedAt))
    return job.memberIds.includes(memberId)
      ? []
      : [{ start: beginning, end: null }];
  return changes.flatMap(({ at, joined }, index) => {
    if (!joined) return { start: at, end: changes[index + 1]?.at ?? null };
    return index ? [] : { start: beginning, end: at };
  });
}

/** By member id. Someone who missed all of the job is left out. */
export function minutesByMember(
  job: WorkedJob,
  timeOffOf: (memberId: string) => readonly Unavailability[],
): Record<string, number> {
  const { startedAt, completedAt, memberIds, crewChanges, breaks } = job;
  // Start and Complete were tapped together, which says nothing of who was there.
  if (!minutesWorked(job, breaks, completedAt))
    return Object.fromEntries(memberIds.map(id => [id, 0]));

  const shares: Record<string, number> = {};
  for (const id of [...memberIds, ...crewChanges.map(one => one.memberId)]) {
    const timeOff = timeOffOf(id).filter(
      ({ start, end }) => start < completedAt && end > (startedAt ?? ''),
    );
    const away = [...breaks, ...timeOff, ...timeNotOn(job, id)];
    const minutes = minutesWorked(job, away, completedAt);
    if (minutes) shares[id] = minutes;
  }
  return shares;
}
