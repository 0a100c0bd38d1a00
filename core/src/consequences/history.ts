import { differIn, latestOf, type Change } from '../engine/changes.ts';
import type { Context } from '../engine/defineOperation.ts';
import { deriveId } from '../engine/deriveId.ts';
import type { HistoryEntry } from '../records/jobs.ts';
import { PAYMENT_KIND_LABELS, STAGE_LABELS } from '../records/labels.ts';
import type { Table } from '../records/tables.ts';
import { formatJobDates } from '../rules/calendar.ts';
import { formatMoney } from '../rules/money.ts';
import { hasReached, lostLabel } from '../rules/stages.ts';
import { later } from '../rules/zones.ts';

type Told = Pick<HistoryEntry, 'jobId' | 'kind' | 'text'>;
type Teller<T extends Table> = (
  change: Change<T>,
  context: Context,
) => Promise<Told[]>;

const tellJob: Teller<'jobs'> = async ({ id, before, after }, { business }) => {
  if (!after) return [];
  if (!before) return [{ jobId: id, kind: 'stage', text: 'Enquiry received' }];
  const told: Told[] = [];
  const tell = (kind: Told['kind'], text: string): void => {
    told.push({ jobId: id, kind, text });
  };
  if (before.stage !== after.stage) {
    const verb = hasReached(after, before.stage) ? 'Moved' : 'Moved back';
    tell('stage', `${verb} to ${STAGE_LABELS[after.stage]}`);
  }
  if (before.lost !== after.lost)
    tell('stage', after.lost ? lostLabel(after) : 'Reopened');
  if (differIn(['start', 'end', 'ongoing'], before, after)) {
    const dates = formatJobDates(after, business.timezone);
    tell('dates', dates ? `Date set: ${dates}` : 'Date removed');
  }
  if (
    before.stage === after.stage &&
    differIn(['startedAt', 'completedAt'], before, after)
  ) {
    const worked = {
      start: after.startedAt,
      end: after.completedAt,
      ongoing: false,
    };
    tell(
      'dates',
      `Time worked corrected: ${formatJobDates(worked, business.timezone)}`,
    );
  }
  return told;
};

const tellBooking: Teller<'assignments' | 'vehicleAssignments'> = async (
  change,
  { records },
) => {
  const row = latestOf(change);
  const { name } = await ('memberId' in row
    ? records.require('members', row.memberId)
    : records.require('vehicles', row.vehicleId));
  return [
    {
      jobId: row.jobId,
      kind: 'crew',
      text: `${name} ${change.after ? 'assigned' : 'taken off'}`,
    },
  ];
};

function whatHappened({
  before,
  after,
}: Change<'quotes' | 'invoices'>): string | undefined {
  if (!before) return 'drafted';
  if (!after) return 'deleted';
  if (before.revision !== after.revision) return 'changed';
  if (before.sentAt !== after.sentAt) return 'sent';
  if (before.status === after.status) return undefined;
  // An invoice's other statuses follow from payments, which are told themselves.
  if ('quoteId' in after) return after.status === 'void' ? 'voided' : undefined;
  return after.status;
}

const tellPriced: Teller<'quotes' | 'invoices'> = async (
  change,
  { business },
) => {
  const verb = whatHappened(change);
  const { jobId, number, totalCents } = latestOf(change);
  const noun = change.table === 'quotes' ? 'Quote' : 'Invoice';
  const text = `${noun} ${number} ${verb}: ${formatMoney(totalCents, business.currency)}`;
  return verb ? [{ jobId, kind: 'money', text }] : [];
};

const tellPayment: Teller<'payments'> = async (
  change,
  { records, business },
) => {
  const { invoiceId, kind, amountCents } = latestOf(change);
  const { jobId, number } = await records.require('invoices', invoiceId);
  const amount = formatMoney(amountCents, business.currency);
  return [
    {
      jobId,
      kind: 'money',
      text: `${PAYMENT_KIND_LABELS[kind]}: ${amount} on ${number}`,
    },
  ];
};

const TELLERS: { [T in Table]?: Teller<T> } = {
  jobs: tellJob,
  assignments: tellBooking,
  vehicleAssignments: tellBooking,
  quotes: tellPriced,
  invoices: tellPriced,
  payments: tellPayment,
};

/** Records who changed a job's stage, dates, crew or money. */
export async function writeHistory(
  context: Context,
  changes: readonly Change[],
): Promise<void> {
  const { records, actor, operationId, at } = context;
  let count = 0;
  for (const change of changes) {
    const teller = TELLERS[change.table] as Teller<Table> | undefined;
    for (const told of (await teller?.(change, context)) ?? []) {
      const job = await records.get('jobs', told.jobId);
      if (!job) continue;
      records.put('history', undefined, {
        ...told,
        id: deriveId(operationId, 'history', count++),
        actorId: actor.id,
        actorName: actor.name,
        createdAt: later(at, job.createdAt),
      });
    }
  }
}
