import type { RecordSource } from '../engine/source.ts';
import type { Particulars } from '../records/billing.ts';
import type { Business } from '../records/business.ts';
import type { Job } from '../records/jobs.ts';
import { formatJobDates } from './calendar.ts';
import { formatAddress, formatPhone } from './contacts.ts';
import { supplyDateOf } from './invoices.ts';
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
