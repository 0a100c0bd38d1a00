import type { RecordSource } from '../engine/source.ts';
import type { Job } from '../records/jobs.ts';
import type { Member, Unavailability } from '../records/team.ts';
import { overlaps, type JobDates, type Span } from './calendar.ts';
import { dayOf, earlier, endOfDay } from './zones.ts';

/** A person or a vehicle. Both are booked by the same rule. */
export interface Bookable {
  kind: 'member' | 'vehicle';
  id: string;
}

/** What holds someone's time: a job or time off. */
export type Commitment = Bookable &
  (
    | { job: Job; unavailability?: undefined }
    | { job?: undefined; unavailability: Unavailability }
  );

export const FOR_EVER = '9999-12-31T00:00:00.000Z';

/** The time for which a job holds its crew and vehicles, if any. */
export function busySpan(
  job: JobDates & Pick<Job, 'lost' | 'completedAt'>,
  zone: string,
): Span | undefined {
  if (!job.start || job.lost) return undefined;
  const planned = job.ongoing
    ? FOR_EVER
    : (job.end ?? endOfDay(dayOf(job.start, zone), zone));
  const end = earlier(planned, job.completedAt ?? FOR_EVER);
  return job.start < end ? { start: job.start, end } : undefined;
}

export async function bookedOn(
  source: RecordSource,
  jobIds: string[],
): Promise<(Bookable & { jobId: string })[]> {
  const people = await source.find('assignments', 'jobId', jobIds);
  const vehicles = await source.find('vehicleAssignments', 'jobId', jobIds);
  return [
    ...people.map(row => ({
      kind: 'member' as const,
      id: row.memberId,
      jobId: row.jobId,
    })),
    ...vehicles.map(row => ({
      kind: 'vehicle' as const,
      id: row.vehicleId,
      jobId: row.jobId,
    })),
  ];
}

/** All that holds these people and vehicles during the span. Whoever is not in the answer is free. */
export async function commitmentsDuring(
  source: RecordSource,
  bookables: readonly Bookable[],
  span: Span,
  zone: string,
): Promise<Commitment[]> {
  if (!bookables.length) return [];
  const jobs = new Map<string, Job>();
  for (const job of await source.jobsAround(span)) {
    const busy = busySpan(job, zone);
    if (busy && overlaps(busy, span)) jobs.set(job.id, job);
  }
  const booked = (await bookedOn(source, [...jobs.keys()]))
    .filter(({ kind, id }) =>
      bookables.some(one => one.kind === kind && one.id === id),
    )
    .flatMap(({ kind, id, jobId }): Commitment[] => {
      const job = jobs.get(jobId);
      return job ? [{ kind, id, job }] : [];
    });

  const memberIds = bookables
    .filter(one => one.kind === 'member')
    .map(one => one.id);
  const away = (await source.find('unavailabilities', 'memberId', memberIds))
    .filter(unavailability => overlaps(unavailability, span))
    .map((unavailability): Commitment => ({
      kind: 'member',
      id: unavailability.memberId,
      unavailability,
    }));
  return [...booked, ...away];
}

/** What stands in the way of these people and vehicles being on the job. */
export async function clashesWith(
  source: RecordSource,
  bookables: readonly Bookable[],
  job: Job,
  zone: string,
): Promise<Commitment[]> {
  const span = busySpan(job, zone);
  if (!span) return [];
  const commitments = await commitmentsDuring(source, bookables, span, zone);
  return commitments.filter(commitment => commitment.job?.id !== job.id);
}

/** Whether time off leaves an unfinished job short of someone who is on it. */
export function needsCover(
  job: Parameters<typeof busySpan>[0],
  crewTimeOff: readonly Span[],
  zone: string,
): boolean {
  const span = job.completedAt ? undefined : busySpan(job, zone);
  return !!span && crewTimeOff.some(away => overlaps(away, span));
}

/** Whether someone who is on a job has time off during it, or has left the team before it is done. */
export const isAbsent = (
  job: Parameters<typeof busySpan>[0],
  { id, active }: Pick<Member, 'id' | 'active'>,
  timeOff: readonly Unavailability[],
  zone: string,
): boolean =>
  active
    ? needsCover(
        job,
        timeOff.filter(away => away.memberId === id),
        zone,
      )
    : !job.completedAt && !job.lost;
