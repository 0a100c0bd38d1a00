import type { Job } from '@vanbook/core/records/jobs';
import { editTogether } from '../edit';
import { addressIdFor, type TypedAddress } from './jobAddresses';

type JobChanges = Partial<
  Pick<Job, 'title' | 'instructions' | 'source'> &
    Record<'from' | 'to', TypedAddress>
>;

/** A changed address is added to the customer's, since other jobs may use the old one. */
export const editJob = (
  id: string,
  { from, to, ...changed }: JobChanges,
): Promise<void> =>
  editTogether(async (run, records) => {
    const { customerId } = await records.require('jobs', id);
    await run('job.update', {
      ...changed,
      id,
      fromAddressId:
        from && (await addressIdFor(run, records, customerId, from)),
      toAddressId: to && (await addressIdFor(run, records, customerId, to)),
    });
  });
