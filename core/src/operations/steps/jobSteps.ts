import { differIn } from '../../engine/changes.ts';
import type { Context } from '../../engine/defineOperation.ts';
import { withFields } from '../../engine/Records.ts';
import { notFound, refuse } from '../../engine/Refusal.ts';
import type { RecordSource } from '../../engine/source.ts';
import type { Job } from '../../records/jobs.ts';
import { JOB_PART_TABLES } from '../../records/tables.ts';
import { later } from '../../rules/zones.ts';
import { removePriced } from './lineSteps.ts';

const VERSIONED = ['stage', 'lost', 'start', 'end', 'ongoing'] as const;

export async function mayWorkOn(
  { records, actor }: Context,
  jobId: string,
): Promise<boolean> {
  if (actor.role !== 'crew') return true;
  const crew = await records.find('assignments', 'jobId', [jobId]);
  return crew.some(assignment => assignment.memberId === actor.id);
}

/** To crew, a job that they are not on is not there. */
export async function requireJob(context: Context, id: string): Promise<Job> {
  const job = await context.records.require('jobs', id);
  if (!(await mayWorkOn(context, id))) throw notFound('jobs');
  return job;
}

/** For what was recorded on site and arrives after its author was taken off the job. */
export async function requireJobWorkedOn(
  context: Context,
  id: string,
): Promise<Job> {
  const job = await context.records.require('jobs', id);
  return job.crewChanges.some(({ memberId }) => memberId === context.actor.id)
    ? job
    : requireJob(context, id);
}

/** When something happened to a record: at the tap, but never before the record existed. */
export const timeOn = (
  record: { createdAt: string },
  { at }: Context,
): string => later(at, record.createdAt);

export function changeJob(
  context: Context,
  job: Job,
  fields: Partial<Job>,
): Job {
  const changed = withFields(job, fields);
  return context.records.put('jobs', job, {
    ...changed,
    updatedAt: later(context.at, job.updatedAt),
    version: job.version + (differIn(VERSIONED, job, changed) ? 1 : 0),
  });
}

export function requireOrder(
  start: string | null,
  end: string | null,
  field = 'end',
): void {
  if (start && end && end <= start) {
    throw refuse(
      'end_before_start',
      'The end must come after the start.',
      field,
    );
  }
}

/** Such a job can only be voided, never deleted. */
export async function hasBeenInvoiced(
  source: RecordSource,
  job: Job,
): Promise<boolean> {
  const invoices = await source.find('invoices', 'jobId', [job.id]);
  const payments = await source.find(
    'payments',
    'invoiceId',
    invoices.map(invoice => invoice.id),
  );
  return (
    job.wasInvoiced ||
    invoices.some(invoice => invoice.sentAt) ||
    payments.length > 0
  );
}

/** Messages that were sent stay in the customer's log. */
export async function removeJob(context: Context, job: Job): Promise<void> {
  const { records } = context;
  for (const table of JOB_PART_TABLES) {
    records.remove(table, await records.find(table, 'jobId', [job.id]));
  }
  for (const table of ['quotes', 'invoices'] as const) {
    for (const row of await records.find(table, 'jobId', [job.id])) {
      await removePriced(context, table, row);
    }
  }
  for (const message of await records.find('messages', 'jobId', [job.id])) {
    if (message.status === 'sent')
      records.update('messages', message, { jobId: null });
    else records.remove('messages', [message]);
  }
  records.remove('jobs', [job]);
}
