import { randomUUID } from 'node:crypto';
import { CustomerLinks } from '../../../server/src/documents/CustomerLinks.ts';
import { addCustomer, addJob } from '../../../test/support/apiBuilders.ts';
import type { Studio } from '../Studio.ts';
import { invoicePath, quotePath } from './billingScenes.ts';
import { jobPath } from './jobScenes.ts';

/** A business in which every name is long and every sum is large. */
export async function tourLongNames(studio: Studio): Promise<void> {
  const { server } = studio.rig;
  const owner = await server.signUp({
    name: 'Greater Western Sydney Interstate Removals, Packing & Storage',
    ownerName: 'Maximiliana Oluwadamilola Vanderhoeven-Castiglione',
  });
  const crew = await owner.invite('crew', {
    name: 'Venkatanarasimharaju Sivasubramaniam-Fitzwilliam',
  });
  const vehicleId = await owner.create('vehicle.create', {
    name: 'Mercedes-Benz Atego 1630 pantechnicon with tail lift',
    capacityM3: '62',
  });
  const customerId = await addCustomer(owner, {
    name: 'Wolfeschlegelsteinhausenbergerdorff Family Superannuation Fund Pty Ltd',
    email:
      'accounts.payable.and.facilities@wolfeschlegelsteinhausen.example.com',
    phone: '0491 570 156',
    tags: ['Commercial account with quarterly billing', 'Referral'],
  });
  const addressId = await owner.create('address.save', {
    customerId,
    line: 'Suite 1402, Level 14, The Commonwealth Chambers, 1180 Grand Junction Parade',
    suburb: 'Mamungkukumpurangkuntjunya Hill',
  });
  const plan = {
    customerId,
    title:
      'Whole-of-building relocation, with archives, laboratory and boardroom',
    fromAddressId: addressId,
    toAddressId: addressId,
  };
  const quote = (): Parameters<typeof addJob>[1] => ({
    quote: {
      items: [
        {
          id: randomUUID(),
          description:
            'Twelve movers and four trucks, with crates, lift protection and after-hours access',
          qty: '120.5',
          unitPriceCents: 987_650,
          taxable: true,
        },
      ],
    },
  });
  await addJob(owner, plan);
  const quoted = await addJob(owner, { ...plan, ...quote(), stage: 'quoted' });
  const billed = await addJob(owner, {
    ...plan,
    ...quote(),
    stage: 'completed',
  });
  await owner.must('invoice.send', { id: billed.invoiceId });
  const booked = await addJob(owner, {
    ...plan,
    ...quote(),
    stage: 'confirmed',
    start: '2027-03-10T01:00:00Z',
    end: '2027-03-10T05:00:00Z',
    crew: [owner, crew],
  });
  await owner.must('job.assignVehicle', { jobId: booked.jobId, vehicleId });
  const page = server.app
    .get(CustomerLinks)
    .urlOf(owner.businessId, 'quote', quoted.quoteId);

  await studio.shoot(studio.sitter(owner), 'long', {
    pipeline: ['pipeline?stage=confirmed'],
    enquiries: ['enquiries'],
    attention: ['attention'],
    schedule: ['schedule'],
    job: [jobPath(booked)],
    assign: [jobPath(booked), 'Change crew'],
    calendar: ['calendar?view=team'],
    customers: ['customers'],
    customer: [`customers/${customerId}`],
    quote: [quotePath(quoted)],
    'invoice-edit': [`${invoicePath(booked)}/edit`],
    invoices: ['invoices'],
    invoice: [invoicePath(billed)],
    payment: [invoicePath(billed), 'Record payment'],
    messages: ['messages?status=sent'],
    reports: ['reports'],
    team: ['team'],
    more: ['more'],
    'public-quote': [page],
  });
  await studio.shootPdf('long-pdf-quote', `${page}/pdf`);
}
