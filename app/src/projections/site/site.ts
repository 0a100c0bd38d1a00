import type { Break, Job } from '@vanbook/core/records/jobs';
import type { SignOff, SurveyItem } from '@vanbook/core/records/site';
import { itemsRoomByRoom } from '@vanbook/core/rules/particulars';
import { capacityLitres, totalLitres } from '@vanbook/core/rules/volumes';
import type { Reader } from '../../repositories/Reader';
import { bookedVehicles } from '../crew/vehicles';

export interface JobHours {
  job: Job;
  breaks: Break[];
  running: boolean;
  /** When the break that the crew are still on began. */
  restingSince?: string;
}

export const surveyItems = (
  { records }: Reader,
  jobId: string,
): Promise<SurveyItem[]> => itemsRoomByRoom(records, jobId);

/** In litres. Null unless a job that is still to be done is known not to fit its trucks. */
export async function truckShortfall(
  reader: Reader,
  jobId: string,
): Promise<{ load: number; capacity: number; trucks: number } | null> {
  const [job, vehicles, items] = await Promise.all([
    reader.records.get('jobs', jobId),
    bookedVehicles(reader, jobId),
    surveyItems(reader, jobId),
  ]);
  if (!job || job.lost || job.completedAt) return null;
  const capacity = capacityLitres(vehicles);
  const load = totalLitres(items);
  return capacity !== undefined && load > capacity
    ? { load, capacity, trucks: vehicles.length }
    : null;
}

export async function jobHours(
  { records, rows }: Reader,
  jobId: string,
): Promise<JobHours | null> {
  const [job, breaks] = await Promise.all([
    records.get('jobs', jobId),
    rows('breaks', 'jobId = ? ORDER BY start', [jobId]),
  ]);
  if (!job) return null;
  const open = job.completedAt ? undefined : breaks.find(pause => !pause.end);
  return {
    job,
    breaks,
    running: job.stage === 'in_progress' && !job.lost,
    restingSince: open?.start,
  };
}

export const latestSignOff = async (
  { rows }: Reader,
  jobId: string,
): Promise<SignOff | null> =>
  (
    await rows(
      'signOffs',
      'jobId = ? ORDER BY createdAt DESC, id DESC LIMIT 1',
      [jobId],
    )
  )[0] ?? null;
