import { deriveId } from '@vanbook/core/engine/deriveId';
import type { Run } from '@vanbook/core/operations/catalogue';
import { invoiceIdFrom } from '@vanbook/core/operations/steps/invoiceSteps';
import type { Source, Stage } from '@vanbook/core/records/jobs';
import { formatAddress } from '@vanbook/core/rules/contacts';
import { dueCents } from '@vanbook/core/rules/invoices';
import {
  addDays,
  addMinutes,
  dayOf,
  endOfDay,
  formatInstant,
} from '@vanbook/core/rules/zones';
import { THE_SERVER, type Diary, type Step, type Who } from './Diary.ts';
import { ZONE, type Firm, type Team } from './firm.ts';
import { addHousehold, type Household } from './households.ts';
import { linesFor, type Order } from './prices.ts';

export const HOUR = 60;
export const DAY = 24 * HOUR;

const MILESTONES = [
  'enquired',
  'drafted',
  'quoted',
  'accepted',
  'confirmed',
  'started',
  'completed',
  'invoiced',
  'paid',
] as const;
type Milestone = (typeof MILESTONES)[number];

export interface JobPlan {
  customer: Household;
  title: string;
  source: Source;
  /** What the customer wrote or said. */
  words?: string;
  instructions?: string;
  enquiredAt: string;
  start?: string;
  end?: string;
  ongoing?: boolean;
  order?: Order;
  depositPct?: string;
  team?: Team;
  daysToPay?: number;
  /** As far as it gets, given time. */
  reaches: Milestone;
  /** Why it then falls through. */
  lost?: string;
  declined?: string;
}

function timesOf({
  enquiredAt,
  start = enquiredAt,
  end = start,
  daysToPay = 2,
}: JobPlan): Record<Milestone, string> {
  return {
    enquired: enquiredAt,
    drafted: addMinutes(enquiredAt, 70),
    quoted: addMinutes(enquiredAt, 82),
    accepted: addMinutes(enquiredAt, 3 * DAY + 25),
    confirmed: addMinutes(enquiredAt, 3 * DAY + 55),
    started: addMinutes(start, 4),
    completed: addMinutes(end, -22),
    invoiced: addMinutes(end, 15),
    paid: addMinutes(end, daysToPay * DAY + 30),
  };
}

/** Writes one job's life into the diary. */
export class JobStory {
  readonly jobId: string;
  readonly quoteId: string;
  readonly invoiceId: string;
  readonly times: Record<Milestone, string>;
  readonly leader: Who;
  private readonly emailId: string;

  constructor(
    readonly diary: Diary,
    readonly firm: Firm,
    readonly plan: JobPlan,
  ) {
    this.emailId = diary.dice.id();
    this.jobId = deriveId(this.emailId, 'job');
    this.quoteId = diary.dice.id();
    this.invoiceId = invoiceIdFrom(this.quoteId);
    this.times = timesOf(plan);
    this.leader = { memberId: plan.team?.memberIds[0] ?? firm.office.memberId };
  }

  write(): this {
    const { diary, firm, plan, times, jobId, quoteId, leader } = this;
    const customer = { name: plan.customer.name };
    const steps: Record<Milestone, [Who, Step]> = {
      enquired: [
        ['web', 'email'].includes(plan.source) ? customer : firm.office,
        run => this.enquire(run),
      ],
      drafted: [firm.office, run => this.draft(run)],
      quoted: [firm.office, run => run('quote.send', { id: quoteId })],
      accepted: [
        plan.source === 'phone' ? firm.office : customer,
        run => run('quote.accept', { id: quoteId }),
      ],
      confirmed: [firm.office, run => this.confirm(run)],
      started: [leader, run => this.move(run, 'in_progress')],
      completed: [leader, run => this.move(run, 'completed')],
      invoiced: [firm.office, run => this.invoice(run)],
      paid: [
        firm.office,
        run =>
          this.pay(
            run,
            times.paid,
            dueCents(diary.rows.get('invoices', this.invoiceId)),
          ),
      ],
    };
    for (const milestone of MILESTONES.slice(
      0,
      MILESTONES.indexOf(plan.reaches) + 1,
    ))
      diary.at(times[milestone], ...steps[milestone]);

    const ending = addMinutes(times[plan.reaches], 2 * DAY);
    if (plan.declined)
      diary.at(ending, customer, run =>
        run('quote.decline', { id: quoteId, reason: plan.declined }),
      );
    if (plan.lost)
      diary.at(ending, firm.office, run =>
        run('job.markLost', { id: jobId, reason: plan.lost, money: 'refund' }),
      );
    if (plan.reaches === 'quoted')
      diary.at(endOfDay(this.validUntil, ZONE), THE_SERVER, run =>
        run('quote.expire', { id: quoteId }),
      );
    return this;
  }

  pay(
    run: Run,
    at: string,
    amountCents: number,
  ): Promise<{ paymentId: string }> {
    const { dice } = this.diary;
    const method = dice.pick([
      'transfer',
      'transfer',
      'card',
      'card',
      'cash',
    ] as const);
    return run('payment.record', {
      id: dice.id(),
      invoiceId: this.invoiceId,
      amountCents,
      paidOn: dayOf(at, ZONE),
      method,
    });
  }

  private get validUntil(): string {
    return addDays(dayOf(this.plan.enquiredAt, ZONE), 30);
  }

  private async enquire(run: Run): Promise<void> {
    const { jobId, diary } = this;
    const { customer, title, source, words = '', start } = this.plan;
    const { id: customerId, from, to } = customer;
    if (!diary.rows.get('customers', customerId))
      await addHousehold(run, customer);
    const written = {
      ...customer,
      subject: title,
      message: words,
      from: formatAddress(from),
      to: formatAddress(to),
      date: start && formatInstant(start, ZONE, 'D/M/YYYY'),
    };
    if (source === 'web')
      await run('enquiry.receive', { ...written, id: jobId, source });
    else if (source === 'email')
      await run('enquiry.receiveEmail', {
        ...written,
        id: this.emailId,
        thread: [],
        byStaff: false,
      });
    else {
      await run('job.create', {
        id: jobId,
        customerId,
        title,
        source,
        start,
        fromAddressId: from.id,
        toAddressId: to.id,
      });
      if (words)
        await run('note.add', { id: diary.dice.id(), jobId, body: words });
    }
  }

  private async draft(run: Run): Promise<void> {
    const { jobId, quoteId, validUntil } = this;
    const {
      start,
      end,
      ongoing,
      instructions,
      order = {},
      depositPct,
    } = this.plan;
    await run('job.update', { id: jobId, start, end, ongoing, instructions });
    const items = linesFor(order).map(line => ({
      ...line,
      id: this.diary.dice.id(),
    }));
    await run('quote.save', {
      id: quoteId,
      jobId,
      items,
      depositPct,
      validUntil,
    });
  }

  private async confirm(run: Run): Promise<void> {
    const { jobId } = this;
    const { memberIds = [], vehicleId } = this.plan.team ?? {};
    await this.move(run, 'confirmed');
    for (const memberId of memberIds)
      await run('job.assign', { jobId, memberId });
    if (vehicleId) await run('job.assignVehicle', { jobId, vehicleId });
    const { depositCents } = this.diary.rows.get('quotes', this.quoteId);
    if (depositCents) await this.pay(run, this.times.confirmed, depositCents);
  }

  private async invoice(run: Run): Promise<void> {
    if (this.plan.order?.crew)
      await run('invoice.applyHours', { id: this.invoiceId });
    await run('invoice.send', { id: this.invoiceId });
    await this.move(run, 'invoiced');
  }

  private move(run: Run, stage: Stage): Promise<unknown> {
    const { id, version } = this.diary.rows.get('jobs', this.jobId);
    return run('job.setStage', { id, stage, version });
  }
}
