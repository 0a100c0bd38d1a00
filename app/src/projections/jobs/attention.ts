import { FOR_EVER } from '@vanbook/core/rules/availability';
import { untoldChange } from '@vanbook/core/rules/bookingNews';
import { sum } from '@vanbook/core/rules/money';
import { totalOf } from '@vanbook/core/rules/reports';
import { addDays, startOfDay } from '@vanbook/core/rules/zones';
import { IN_LIST, jobsAroundCondition } from '../../repositories/cachedRows';
import type { Reader } from '../../repositories/Reader';
import { debtsByAge } from '../billing/invoiceCards';
import { rescuedCounts } from '../device/rescued';
import { messageCounts } from '../messages';
import {
  jobCards,
  jobCardsFor,
  jobIdsWhere,
  type JobSummary,
} from './jobCards';

const STALE_AFTER_DAYS = 2;
const EXPIRING_WITHIN_DAYS = 3;
const EXPIRED_WITHIN_DAYS = 7;

export type JobConcern =
  | 'cover'
  | 'crew'
  | 'untold'
  | 'unconfirmed'
  | 'stale'
  | 'expiring'
  | 'unfinished'
  | 'uninvoiced';

export interface Concerns {
  /** Ids, the most pressing first. */
  jobs: Record<JobConcern, string[]>;
  overdueInvoices: number;
  failedMessages: number;
  /** Rows that this device kept because a restored server lacked them. */
  rescuedRows: number;
}

const UNBOOKED = "lost = 0 AND stage IN ('enquiry', 'quoted')";
const ITS_QUOTES = 'FROM quotes WHERE jobId = jobs.id';
const ACCEPTED = `EXISTS (SELECT 1 ${ITS_QUOTES} AND status = 'accepted')`;
const OPEN_UNTIL = `(SELECT max(validUntil) ${ITS_QUOTES} AND status IN ('sent', 'expired'))`;

/** The query only narrows the search. The job's card says who is absent. */
async function jobsNeedingCover(reader: Reader): Promise<string[]> {
  const cards = await jobCards(
    reader,
    `lost = 0 AND stage IN ('confirmed', 'in_progress') AND EXISTS (
       SELECT 1 FROM assignments CROSS JOIN members ON members.id = memberId
       WHERE jobId = jobs.id AND (NOT active OR EXISTS (
         SELECT 1 FROM unavailabilities away WHERE away.memberId = members.id
           AND away."end" > jobs.start AND (jobs."end" IS NULL OR jobs.ongoing OR away.start < jobs."end"))))
     ORDER BY start`,
  );
  return cards.flatMap(({ job, absent }) => (absent.length ? job.id : []));
}

/** The query only narrows the search, to jobs that are lost or have been given more than one date. */
async function jobsWithUntoldChange(
  { rows, records }: Reader,
  midnight: string,
): Promise<string[]> {
  const [ahead, bounds] = jobsAroundCondition({
    start: midnight,
    end: FOR_EVER,
  });
  const jobs = await rows(
    'jobs',
    `${ahead} AND stage IN ('quoted', 'confirmed') AND start >= ? AND EXISTS (
       SELECT 1 FROM messages WHERE jobId = jobs.id AND sentAt IS NOT NULL AND jobStart IS NOT NULL
         AND (lost OR jobStart != start OR kind = 'cancellation'))
     ORDER BY start`,
    [...bounds, midnight],
  );
  const messages = await records.find(
    'messages',
    'jobId',
    jobs.map(({ id }) => id),
  );
  return jobs.flatMap(job => {
    const its = messages.filter(({ jobId }) => jobId === job.id);
    return untoldChange(job, its, midnight) ? job.id : [];
  });
}

export async function concerns(
  reader: Reader,
  today: string,
  zone: string,
): Promise<Concerns> {
  const ids = (condition: string, ...parameters: string[]): Promise<string[]> =>
    jobIdsWhere(reader, condition, parameters);
  const midnight = startOfDay(today, zone);
  const searches: Record<JobConcern, Promise<string[]>> = {
    cover: jobsNeedingCover(reader),
    crew: ids(
      "lost = 0 AND stage = 'confirmed' AND NOT EXISTS (SELECT 1 FROM assignments WHERE jobId = jobs.id) ORDER BY start",
    ),
    untold: jobsWithUntoldChange(reader, midnight),
    unconfirmed: ids(
      `${UNBOOKED} AND ${ACCEPTED} ORDER BY start IS NULL, start`,
    ),
    stale: ids(
      `lost = 0 AND stage = 'enquiry' AND createdAt < ?
         AND NOT EXISTS (SELECT 1 ${ITS_QUOTES} AND status IN ('sent', 'accepted')) ORDER BY createdAt`,
      startOfDay(addDays(today, 1 - STALE_AFTER_DAYS), zone),
    ),
    expiring: ids(
      `${UNBOOKED} AND NOT ${ACCEPTED} AND ${OPEN_UNTIL} BETWEEN ? AND ? ORDER BY ${OPEN_UNTIL} < ?, ${OPEN_UNTIL}`,
      addDays(today, -EXPIRED_WITHIN_DAYS),
      addDays(today, EXPIRING_WITHIN_DAYS),
      today,
    ),
    unfinished: ids(
      `lost = 0 AND stage IN ('confirmed', 'in_progress') AND ("end" <= ? OR ("end" IS NULL AND NOT ongoing AND start < ?)) ORDER BY start`,
      midnight,
      midnight,
    ),
    uninvoiced: ids(
      // A job stays at Invoiced while the reissue of its invoice waits to be sent.
      `id IN (
           SELECT id FROM jobs WHERE lost = 0 AND stage = 'completed' AND NOT EXISTS (
             SELECT 1 FROM invoices WHERE jobId = jobs.id AND status != 'void' AND (sentAt IS NOT NULL OR status = 'paid'))
           UNION ALL SELECT jobId FROM invoices CROSS JOIN jobs ON jobs.id = jobId
           WHERE status IN ('draft', 'part_paid') AND sentAt IS NULL AND stage = 'invoiced')
         ORDER BY completedAt`,
    ),
  };
  const [jobs, debts, { failed = 0 }, rescued] = await Promise.all([
    Promise.all(
      Object.entries(searches).map(async ([concern, found]) => [
        concern,
        await found,
      ]),
    ),
    debtsByAge(reader, today),
    messageCounts(reader),
    rescuedCounts(reader),
  ]);
  return {
    jobs: Object.fromEntries(jobs),
    overdueInvoices: sum(debts.map(band => (band.overdue ? band.count : 0))),
    failedMessages: failed,
    rescuedRows: totalOf(rescued),
  };
}

/** In the order of the ids. For expiring quotes, each card's quote is the one that is running out. */
export async function concernedJobs(
  reader: Reader,
  concern: JobConcern,
  ids: readonly string[],
): Promise<JobSummary[]> {
  const cards = await jobCardsFor(reader, ids);
  const open =
    concern === 'expiring'
      ? await reader.rows(
          'quotes',
          `jobId ${IN_LIST} AND status IN ('sent', 'expired') ORDER BY validUntil DESC`,
          [JSON.stringify(ids)],
        )
      : [];
  return cards.map(card => ({
    ...card,
    quote: open.find(({ jobId }) => jobId === card.job.id) ?? card.quote,
  }));
}
