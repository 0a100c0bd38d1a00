import type { Job } from '@vanbook/core/records/jobs';
import type { Member, Vehicle } from '@vanbook/core/records/team';
import {
  bookedOn,
  clashesWith,
  type Bookable,
  type Commitment,
} from '@vanbook/core/rules/availability';
import type { Reader } from '../../repositories/Reader';
import { allVehicles } from './vehicles';

export interface BookingChoice extends Bookable {
  row: Member | Vehicle;
  assigned: boolean;
  /** What else holds their time during the job. */
  clash?: Commitment;
  /** The customer's name, if that is another job. */
  bookedFor?: string;
}

/** Everyone and every vehicle that is on the job or could be. */
export async function bookingChoices(
  { records, rows }: Reader,
  jobId: string,
  zone: string,
): Promise<{
  job: Job;
  customerName?: string;
  choices: BookingChoice[];
} | null> {
  const [job, team, vehicles, booked] = await Promise.all([
    records.get('jobs', jobId),
    rows('members', "TRUE ORDER BY role <> 'crew', name"),
    allVehicles({ rows }),
    bookedOn(records, [jobId]),
  ]);
  if (!job) return null;
  const all = [
    ...team.map(row => ({ kind: 'member' as const, id: row.id, row })),
    ...vehicles.map(row => ({ kind: 'vehicle' as const, id: row.id, row })),
  ];
  const clashes = await clashesWith(records, all, job, zone);
  const customers = await records.find('customers', 'id', [
    job.customerId,
    ...clashes.flatMap(clash => clash.job?.customerId ?? []),
  ]);
  const nameFor = (one: Job | undefined): string | undefined =>
    customers.find(({ id }) => id === one?.customerId)?.name;
  const choices = all.map(one => {
    const same = ({ kind, id }: Bookable): boolean =>
      kind === one.kind && id === one.id;
    const clash = clashes.find(same);
    return {
      ...one,
      assigned: booked.some(same),
      clash,
      bookedFor: nameFor(clash?.job),
    };
  });
  return {
    job,
    customerName: nameFor(job),
    choices: choices.filter(({ row, assigned }) => row.active || assigned),
  };
}
