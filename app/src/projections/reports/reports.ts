import type { Shift } from '@vanbook/core/exports/reportTables';
import type { Payment, Quote } from '@vanbook/core/records/billing';
import { spanOfPeriod, type Period } from '@vanbook/core/rules/calendar';
import { minutesByMember, type WorkedJob } from '@vanbook/core/rules/crewHours';
import { groupedBy } from '@vanbook/core/rules/grouping';
import { minutesWorked } from '@vanbook/core/rules/hours';
import { sum } from '@vanbook/core/rules/money';
import { quoteStatusOn } from '@vanbook/core/rules/quotes';
import {
  JOB_STANDING_LABELS,
  QUOTE_OUTCOME_LABELS,
  slicesOf,
  type JobStanding,
  type ReportFigures,
  type Workload,
} from '@vanbook/core/rules/reports';
import type { Reader } from '../../repositories/Reader';
import { CREW_IDS, jobsWithin, NAME_OF_CUSTOMER } from '../conditions';
import { allMembers } from '../crew/members';
import { selectObjects } from '../selectObjects';

export interface ReportScope {
  period: Period;
  zone: string;
  today: string;
}

interface CompletedJob extends Omit<Shift, 'memberName'> {
  id: string;
  /** The minutes of each member who worked on it, by id. */
  shares: Record<string, number>;
}

/** A condition on `payments`. Money moved between invoices was counted when it first came in. */
export const REVENUE_BETWEEN = "paidOn BETWEEN ? AND ? AND kind != 'moved'";

export const JOB_STANDING = "iif(lost, 'lost', stage)";

/** In the order in which they were completed. Their customers lie all over the database, so totals go without the names. */
export async function completedJobs(
  { sql, rows }: Reader,
  { period, zone }: ReportScope,
  { named = true } = {},
): Promise<CompletedJob[]> {
  const { start, end } = spanOfPeriod(period, zone);
  const completed = 'jobs WHERE completedAt >= ? AND completedAt < ?';
  const [jobs, timeOff] = await Promise.all([
    selectObjects<Omit<CompletedJob, 'shares' | 'minutes'> & WorkedJob>(
      sql,
      {
        columns: 'id title startedAt completedAt',
        worked: {
          customerName: named ? NAME_OF_CUSTOMER : "''",
          memberIds: CREW_IDS,
          crewChanges: 'json(crewChanges)',
          breaks: `json((SELECT json_group_array(json_object('start', start, 'end', "end")) FROM breaks WHERE jobId = jobs.id))`,
        },
        from: `${completed} ORDER BY completedAt`,
      },
      [start, end],
    ),
    rows(
      'unavailabilities',
      `"end" > (SELECT min(startedAt) FROM ${completed}) AND start < ?`,
      [start, end, end],
    ),
  ]);
  const timeOffOf = groupedBy(timeOff, 'memberId');
  return jobs.map(job => ({
    ...job,
    minutes: minutesWorked(job, job.breaks, job.completedAt),
    shares: minutesByMember(job, timeOffOf),
  }));
}

/** Those on which the member worked, each with the member's own minutes. */
export const workedBy = (
  memberId: string,
  jobs: readonly CompletedJob[],
): CompletedJob[] =>
  jobs
    .filter(job => memberId in job.shares)
    .map(job => ({ ...job, minutes: job.shares[memberId] ?? 0 }));

export async function shiftsWorked(
  reader: Reader,
  scope: ReportScope,
): Promise<Shift[]> {
  const jobs = await completedJobs(reader, scope);
  const team = await allMembers(reader);
  return team.flatMap(({ id, name }) =>
    workedBy(id, jobs).map(job => ({ ...job, memberName: name })),
  );
}

const workloadOf = (jobs: readonly CompletedJob[]): Workload => ({
  jobs: jobs.length,
  minutes: sum(jobs.map(job => job.minutes)),
});

/** Every label's key gets a count, in the labels' order. */
function tally<K extends string, R extends { count: number }>(
  labels: Record<K, string>,
  rows: readonly R[],
  keyOf: (row: R) => K,
): Record<K, number> {
  const counts = Object.fromEntries(
    Object.keys(labels).map(key => [key, 0]),
  ) as Record<K, number>;
  for (const row of rows) counts[keyOf(row)] += row.count;
  return counts;
}

export async function reportFigures(
  reader: Reader,
  scope: ReportScope,
): Promise<ReportFigures> {
  const { sql } = reader;
  const { period, zone, today } = scope;
  const span = spanOfPeriod(period, zone);
  const [within, bounds] = jobsWithin(span);
  const [takings, jobs, quotes, completed, team] = await Promise.all([
    sql<Pick<Payment, 'paidOn' | 'amountCents'>>(
      `SELECT paidOn, sum(amountCents) AS amountCents FROM payments WHERE ${REVENUE_BETWEEN} GROUP BY paidOn`,
      [period.first, period.last],
    ),
    sql<{ standing: JobStanding; count: number }>(
      `SELECT ${JOB_STANDING} AS standing, count(*) AS count FROM jobs WHERE ${within} GROUP BY 1`,
      bounds,
    ),
    sql<Pick<Quote, 'status' | 'validUntil'> & { count: number }>(
      'SELECT status, validUntil, count(*) AS count FROM quotes WHERE firstSentAt >= ? AND firstSentAt < ? GROUP BY 1, 2',
      [span.start, span.end],
    ),
    completedJobs(reader, scope, { named: false }),
    allMembers(reader),
  ]);
  const takenIn = ({ first, last }: Period): number =>
    sum(
      takings
        .filter(({ paidOn }) => paidOn >= first && paidOn <= last)
        .map(day => day.amountCents),
    );

  return {
    period,
    revenueCents: takenIn(period),
    revenue: slicesOf(period).map(slice => ({
      ...slice,
      cents: takenIn(slice),
    })),
    jobs: tally(JOB_STANDING_LABELS, jobs, row => row.standing),
    quotes: tally(QUOTE_OUTCOME_LABELS, quotes, row =>
      quoteStatusOn(row, today),
    ),
    completed: workloadOf(completed),
    members: team
      .flatMap(({ id, name, colour, role, active, authUserId }) => {
        const work = workloadOf(workedBy(id, completed));
        const onTheCrew = role === 'crew' && active && !!authUserId;
        return work.jobs || onTheCrew ? { id, name, colour, ...work } : [];
      })
      .sort((a, b) => b.jobs - a.jobs || b.minutes - a.minutes),
  };
}
