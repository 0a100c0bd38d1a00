import type { Context } from '../../engine/defineOperation.ts';
import { deriveId } from '../../engine/deriveId.ts';
import { refuse } from '../../engine/Refusal.ts';
import type { Job } from '../../records/jobs.ts';
import type { Member, Vehicle } from '../../records/team.ts';
import {
  bookedOn,
  clashesWith,
  clashRefusal,
  type Bookable,
} from '../../rules/availability.ts';

const rowOf = (
  { records }: Context,
  { kind, id }: Bookable,
): Promise<Member | Vehicle> =>
  records.require(kind === 'member' ? 'members' : 'vehicles', id);

/** Booking someone who is already on the job changes nothing. */
export async function book(
  context: Context,
  jobId: string,
  bookable: Bookable,
): Promise<void> {
  const { records, business } = context;
  const job = await records.require('jobs', jobId);
  const { name, active } = await rowOf(context, bookable);
  const booked = await bookedOn(records, [jobId]);
  if (booked.some(one => one.kind === bookable.kind && one.id === bookable.id))
    return;
  if (!active) throw refuse('inactive', `${name} is no longer active.`);
  const [clash] = await clashesWith(
    records,
    [bookable],
    job,
    business.timezone,
  );
  if (clash) throw clashRefusal(name, clash, business.timezone);

  const row = { id: deriveId('assignment', jobId, bookable.id), jobId };
  if (bookable.kind === 'member') {
    records.put('assignments', undefined, { ...row, memberId: bookable.id });
  } else {
    records.put('vehicleAssignments', undefined, {
      ...row,
      vehicleId: bookable.id,
    });
  }
}

export async function release(
  { records }: Context,
  jobId: string,
  { kind, id }: Bookable,
): Promise<void> {
  const job = await records.require('jobs', jobId);
  const table = kind === 'member' ? 'assignments' : 'vehicleAssignments';
  const rows = (await records.find(table, 'jobId', [jobId])).filter(
    row => ('memberId' in row ? row.memberId : row.vehicleId) === id,
  );
  records.remove(table, rows);
  if (kind === 'member' && rows.length && !job.formerMemberIds.includes(id)) {
    records.update('jobs', job, {
      formerMemberIds: [...job.formerMemberIds, id],
    });
  }
}

interface ClashPolicy {
  /** Takes whoever clashes off the job, instead of refusing. */
  unassignClashes?: boolean;
  /** Lets time off stand, to be flagged as needing cover. */
  allowTimeOff?: boolean;
}

/** Checks a job's crew and vehicles again, after a change to the time that it holds. */
export async function settleClashes(
  context: Context,
  job: Job,
  policy: ClashPolicy,
): Promise<void> {
  const { records, business } = context;
  const booked = await bookedOn(records, [job.id]);
  for (const clash of await clashesWith(
    records,
    booked,
    job,
    business.timezone,
  )) {
    if (clash.unavailability && policy.allowTimeOff) continue;
    if (!policy.unassignClashes) {
      const { name } = await rowOf(context, clash);
      throw clashRefusal(name, clash, business.timezone);
    }
    await release(context, job.id, clash);
  }
}
