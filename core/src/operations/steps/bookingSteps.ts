import type { Context } from '../../engine/defineOperation.ts';
import { deriveId } from '../../engine/deriveId.ts';
import { Refusal, refuse } from '../../engine/Refusal.ts';
import { getOrMake } from '../../engine/source.ts';
import type { Job } from '../../records/jobs.ts';
import type { Member, Vehicle } from '../../records/team.ts';
import {
  bookedOn,
  clashesWith,
  type Bookable,
  type Commitment,
} from '../../rules/availability.ts';
import { formatJobDates } from '../../rules/calendar.ts';
import { formatTimeOff } from '../../rules/dayWords.ts';
import { listed } from '../../rules/listed.ts';

const MOST_NAMED = 3;

const rowOf = (
  { records }: Context,
  { kind, id }: Bookable,
): Promise<Member | Vehicle> =>
  records.require(kind === 'member' ? 'members' : 'vehicles', id);

async function whyNotFree(
  { records, business }: Context,
  { job, unavailability }: Commitment,
): Promise<string> {
  if (!job)
    return `unavailable: ${formatTimeOff(unavailability, business.timezone)}`;
  // A device that is still on its first sync may lack the customer.
  const customer = await records.get('customers', job.customerId);
  const whose = customer ? ` for ${customer.name}` : '';
  return `already booked on “${job.title}”${whose}: ${formatJobDates(job, business.timezone)}`;
}

/** The message names everyone who is not free. The rest of the refusal is about the first of them. */
async function refuseClashes(
  context: Context,
  clashes: readonly Commitment[],
): Promise<void> {
  const [first] = clashes;
  if (!first) return;
  const namesFor = new Map<string, string[]>();
  for (const clash of clashes) {
    const { name } = await rowOf(context, clash);
    getOrMake(namesFor, await whyNotFree(context, clash), () => []).push(name);
  }
  const sentences = [...namesFor].map(
    ([reason, names]) =>
      `${listed(names)} ${names.length > 1 ? 'are' : 'is'} ${reason}.`,
  );
  const unnamed = sentences.splice(MOST_NAMED).length;
  if (unnamed) sentences.push(`And ${unnamed} more.`);
  throw new Refusal(409, {
    code: first.job ? 'double_booked' : 'unavailable',
    message: sentences.join(' '),
    job: first.job,
    unavailability: first.unavailability,
    [first.kind === 'member' ? 'memberId' : 'vehicleId']: first.id,
  });
}

function recordCrewChange(
  { records }: Context,
  job: Job,
  change: Job['crewChanges'][number],
): void {
  records.update('jobs', job, { crewChanges: [...job.crewChanges, change] });
}

/** Booking someone who is already on the job changes nothing. */
export async function book(
  context: Context,
  jobId: string,
  bookable: Bookable,
): Promise<void> {
  const { records, business, at } = context;
  const job = await records.require('jobs', jobId);
  const { name, active } = await rowOf(context, bookable);
  const booked = await bookedOn(records, [jobId]);
  if (booked.some(one => one.kind === bookable.kind && one.id === bookable.id))
    return;
  if (!active) throw refuse('inactive', `${name} is no longer active.`);
  const clashes = await clashesWith(
    records,
    [bookable],
    job,
    business.timezone,
  );
  await refuseClashes(context, clashes);

  const row = { id: deriveId('assignment', jobId, bookable.id), jobId };
  if (bookable.kind === 'member') {
    const memberId = bookable.id;
    records.put('assignments', undefined, { ...row, memberId });
    // Its planned start counts too, since the crew may have started it with no signal.
    const late = job.startedAt || (job.start && job.start < at);
    if (late || job.crewChanges.some(change => change.memberId === memberId))
      recordCrewChange(context, job, { memberId, at, joined: true });
  } else {
    records.put('vehicleAssignments', undefined, {
      ...row,
      vehicleId: bookable.id,
    });
  }
}

export async function release(
  context: Context,
  jobId: string,
  { kind, id }: Bookable,
  at = context.at,
): Promise<void> {
  const { records } = context;
  const job = await records.require('jobs', jobId);
  const table = kind === 'member' ? 'assignments' : 'vehicleAssignments';
  const rows = (await records.find(table, 'jobId', [jobId])).filter(
    row => ('memberId' in row ? row.memberId : row.vehicleId) === id,
  );
  records.remove(table, rows);
  if (kind === 'member' && rows.length)
    recordCrewChange(context, job, { memberId: id, at, joined: false });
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
  const { records, business, actor, at } = context;
  const booked = await bookedOn(records, [job.id]);
  const all = await clashesWith(records, booked, job, business.timezone);
  const clashes = all.filter(clash => clash.job || !policy.allowTimeOff);
  if (clashes.length && actor.role === 'crew') {
    // Crew may neither learn of the other job nor take anyone off this one.
    throw new Refusal(409, {
      code: 'booked_elsewhere',
      message:
        'By then, someone or something on this job was booked on another. Ask the office to correct it.',
    });
  }
  if (!policy.unassignClashes) await refuseClashes(context, clashes);
  const startOf = (clash: Commitment): string =>
    (clash.job ?? clash.unavailability).start ?? '';
  // Whoever went on from a finished job keeps the hours that they had worked on it.
  for (const clash of clashes.sort((a, b) =>
    startOf(a) < startOf(b) ? -1 : 1,
  ))
    await release(
      context,
      job.id,
      clash,
      job.completedAt ? startOf(clash) : at,
    );
}
