import type { Records } from '@vanbook/core/engine/Records';
import type { Run } from '@vanbook/core/operations/catalogue';
import type { Customer } from '@vanbook/core/records/customers';
import type { Job } from '@vanbook/core/records/jobs';
import type { JobDates } from '@vanbook/core/rules/calendar';
import { phoneKey } from '@vanbook/core/rules/contacts';
import { knownCaller, type Caller } from '../../projections/customers/caller';
import { editTogether, newId } from '../edit';
import { addressIdFor, type TypedAddress } from './jobAddresses';

type TypedCaller = Caller & Pick<Customer, 'name' | 'phone' | 'email'>;

interface TypedEnquiry extends TypedCaller, Pick<Job, 'title' | 'source'> {
  dates: JobDates;
  from: TypedAddress;
  to: TypedAddress;
  note: string;
}

/** A known customer's blanks are filled. What differs from their record is given back, for the enquiry's note. */
async function customerFor(
  run: Run,
  records: Records,
  caller: TypedCaller,
  country: string,
): Promise<{ id: string; differences: string[] }> {
  const { name, phone, email } = caller;
  const known = await knownCaller({ records }, caller, country);
  if (!known) {
    const id = newId();
    await run('customer.create', { id, name, phone, email });
    return { id, differences: [] };
  }
  const filled = {
    ...(phone && !known.phone && { phone }),
    ...(email && !known.email && { email }),
  };
  if (Object.keys(filled).length)
    await run('customer.update', { id: known.id, ...filled });
  const differences = [
    name && name !== known.name && `Name given: ${name}`,
    phone &&
      known.phone &&
      phoneKey(phone, country) !== known.phoneKey &&
      `Phone given: ${phone}`,
    email && known.email && email !== known.email && `Email given: ${email}`,
  ];
  return { id: known.id, differences: differences.flatMap(line => line || []) };
}

/** Gives the new job's id. */
export const takeEnquiry = (
  enquiry: TypedEnquiry,
  country: string,
): Promise<string> =>
  editTogether(async (run, records) => {
    const { id: customerId, differences } = await customerFor(
      run,
      records,
      enquiry,
      country,
    );
    const jobId = newId();
    await run('job.create', {
      ...enquiry.dates,
      id: jobId,
      customerId,
      title: enquiry.title,
      source: enquiry.source,
      fromAddressId: await addressIdFor(run, records, customerId, enquiry.from),
      toAddressId: await addressIdFor(run, records, customerId, enquiry.to),
    });
    const body = [enquiry.note, ...differences].join('\n').trim();
    if (body) await run('note.add', { id: newId(), jobId, body });
    return jobId;
  });
