import type { RecordSource } from '../engine/source.ts';
import type { Particulars } from '../records/billing.ts';
import type { Business } from '../records/business.ts';
import type { Job } from '../records/jobs.ts';
import type { SurveyItem } from '../records/site.ts';
import { formatJobDates } from './calendar.ts';
import { formatAddress, formatPhone } from './contacts.ts';
import { supplyDateOf } from './invoices.ts';
import { oldestFirst } from './ordering.ts';
import { dayOf } from './zones.ts';

export const sellerOf = (business: Business): Particulars['seller'] => ({
  name: business.name,
  legalName: business.legalName || business.name,
  address: business.address,
  email: business.email,
  phone: formatPhone(business.phone, business.country),
  country: business.country,
  taxRegistered: business.taxRegistered,
  taxName: business.taxName,
  taxNumber: business.taxNumber,
  paymentInstructions: business.paymentInstructions,
});

/** What a quote or invoice for the job would say of the parties and the work, were it issued at `at`. */
export async function particularsOf(
  source: RecordSource,
  business: Business,
  job: Job,
  at: string,
): Promise<Particulars> {
  const [customer] = await source.find('customers', 'id', [job.customerId]);
  const addresses = await source.find('addresses', 'customerId', [
    job.customerId,
  ]);
  const from = addresses.find(address => address.id === job.fromAddressId);
  const to = addresses.find(address => address.id === job.toAddressId);
  const inOrder = [...addresses].sort((a, b) => (a.id < b.id ? -1 : 1));
  const billing = inOrder.find(address => /billing/i.test(address.label));
  // Once a move is done, the customer lives at its destination.
  const home = job.completedAt ? (to ?? from) : (from ?? to);

  return {
    seller: sellerOf(business),
    buyer: {
      name: customer?.name ?? '',
      address: formatAddress(billing ?? home ?? inOrder[0]),
      email: customer?.email ?? '',
      phone: formatPhone(customer?.phone ?? '', business.country),
    },
    work: {
      title: job.title,
      from: formatAddress(from),
      to: formatAddress(to),
      when: formatJobDates(job, business.timezone),
      supplyDate: supplyDateOf(job, business.timezone),
    },
    issueDate: dayOf(at, business.timezone),
  };
}

/** Rooms come in the order in which they were walked. */
export async function itemsRoomByRoom(
  source: RecordSource,
  jobId: string,
): Promise<SurveyItem[]> {
  const counted = oldestFirst(
    await source.find('surveyItems', 'jobId', [jobId]),
  );
  const rooms = [...new Set(counted.map(item => item.room))];
  return rooms.flatMap(room => counted.filter(item => item.room === room));
}

/** The job's survey as it now stands, if it is to be printed with the quote. */
export async function surveyToPrint(
  source: RecordSource,
  jobId: string,
): Promise<Particulars['survey']> {
  const [survey] = await source.find('surveys', 'id', [jobId]);
  if (!survey?.printWithQuote) return undefined;
  const items = await itemsRoomByRoom(source, jobId);
  return {
    fromAccess: survey.fromAccess,
    toAccess: survey.toAccess,
    items: items.map(({ room, name, litres, count, fragile, dismantle }) => ({
      room,
      name,
      litres,
      count,
      fragile,
      dismantle,
    })),
  };
}
