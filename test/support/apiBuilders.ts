import { randomUUID } from 'node:crypto';
import type { ArgsOf } from '@vanbook/core/operations/catalogue';
import { STAGES, type Stage } from '@vanbook/core/records/jobs';
import { anEmail, type Client } from './api.ts';

/** 350.00 before tax, and 380.00 at 10%. */
export const usualItems = () => [
  {
    id: randomUUID(),
    description: 'Two movers and a van',
    qty: '2',
    unitPriceCents: 15_000,
    taxable: true,
  },
  {
    id: randomUUID(),
    description: 'Tolls',
    qty: '1',
    unitPriceCents: 5000,
    taxable: false,
  },
];

export const addCustomer = (
  staff: Client,
  fields: Partial<ArgsOf<'customer.create'>> = {},
) =>
  staff.create('customer.create', {
    name: 'Test Family',
    email: anEmail('customer'),
    ...fields,
  });

export const addQuote = (
  staff: Client,
  jobId: string,
  fields: Partial<ArgsOf<'quote.save'>> = {},
) =>
  staff.create('quote.save', {
    jobId,
    terms: 'Our usual terms.',
    validUntil: '2099-12-31',
    items: usualItems(),
    ...fields,
  });

/** Moves a job one stage, from whatever version it now has. */
export async function moveJob(member: Client, id: string, stage: Stage) {
  const { version } = await member.row('jobs', id);
  return member.must('job.setStage', { id, stage, version });
}

let daysBooked = 0;
const aFreeDay = () => new Date(Date.UTC(2090, 0, ++daysBooked)).toISOString();

export interface JobPlan extends Partial<ArgsOf<'job.create'>> {
  stage?: Stage;
  customer?: Partial<ArgsOf<'customer.create'>>;
  quote?: Partial<ArgsOf<'quote.save'>>;
  crew?: { memberId: string }[];
}

/** Takes a new job to a stage as staff would. One that needs a start and has none gets a far-off day of its own. */
export async function addJob(
  staff: Client,
  { stage = 'enquiry', customer, quote, crew = [], ...fields }: JobPlan = {},
) {
  const steps = STAGES.slice(1, STAGES.indexOf(stage) + 1);
  const customerId = fields.customerId ?? (await addCustomer(staff, customer));
  const start = steps.includes('confirmed') ? aFreeDay() : undefined;
  const jobId = await staff.create('job.create', {
    title: 'Three-bedroom move',
    source: 'phone',
    start,
    ...fields,
    customerId,
  });
  for (const { memberId } of crew)
    await staff.must('job.assign', { jobId, memberId });

  const made = { customerId, jobId, quoteId: '', invoiceId: '', version: 1 };
  for (const step of steps) {
    if (step === 'quoted') {
      made.quoteId = await addQuote(staff, jobId, quote);
      await staff.must('quote.send', { id: made.quoteId });
    } else {
      if (step === 'confirmed')
        made.invoiceId = (
          await staff.must('quote.accept', { id: made.quoteId })
        ).invoiceId;
      await staff.must('job.setStage', {
        id: jobId,
        stage: step,
        version: made.version,
      });
    }
    made.version += 1;
  }
  return made;
}

/** More rows than fit in one page. */
export async function addManyCustomers(owner: Client) {
  const ids = Array.from({ length: 4500 }, () => randomUUID());
  for (let from = 0; from < ids.length; from += 500) {
    await owner.ops(
      ids.slice(from, from + 500).map(id => ({
        type: 'customer.create',
        args: { id, name: 'Old customer' },
      })),
    );
  }
  return ids;
}
