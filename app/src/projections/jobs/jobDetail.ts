import { Records } from '@vanbook/core/engine/Records';
import { remembering } from '@vanbook/core/engine/source';
import { hasBeenInvoiced } from '@vanbook/core/operations/steps/jobSteps';
import type { Quote } from '@vanbook/core/records/billing';
import type { HistoryEntry, Note } from '@vanbook/core/records/jobs';
import type { Survey } from '@vanbook/core/records/site';
import type { Vehicle } from '@vanbook/core/records/team';
import type { Reader } from '../../repositories/Reader';
import { bookedVehicles } from '../crew/vehicles';
import { jobSummary, type JobSummary } from './jobCards';

export interface JobDetail extends JobSummary {
  vehicles: Vehicle[];
  survey?: Survey;
  deletable: boolean;
}

interface SignedNote extends Note {
  /** Null when the customer wrote it. */
  authorName: string | null;
}

export async function jobDetail(
  reader: Reader,
  jobId: string,
): Promise<JobDetail | null> {
  // The invoices are asked for twice.
  const records = new Records(remembering(reader.records));
  const [summary, vehicles, survey] = await Promise.all([
    jobSummary({ ...reader, records }, jobId),
    bookedVehicles(reader, jobId),
    records.get('surveys', jobId),
  ]);
  return (
    summary && {
      ...summary,
      vehicles,
      survey,
      deletable: !(await hasBeenInvoiced(records, summary.job)),
    }
  );
}

export const jobNotes = (
  { sql }: Reader,
  jobId: string,
): Promise<SignedNote[]> =>
  sql(
    `SELECT notes.*, members.name AS authorName FROM notes LEFT JOIN members ON members.id = authorId
     WHERE jobId = ? ORDER BY createdAt DESC, notes.id DESC`,
    [jobId],
  );

export const jobHistory = (
  { rows }: Reader,
  jobId: string,
): Promise<HistoryEntry[]> =>
  rows('history', 'jobId = ? ORDER BY createdAt DESC, kind DESC, id', [jobId]);

export const sentQuotes = ({ rows }: Reader, jobId: string): Promise<Quote[]> =>
  rows('quotes', "jobId = ? AND status = 'sent' ORDER BY number", [jobId]);
