import type { Job } from '../records/jobs.ts';
import type { Message } from '../records/messages.ts';

export interface UntoldChange {
  kind: 'date_change' | 'cancellation';
  /** The start that they were last given. Null if they were told that the job is cancelled. */
  expected: string | null;
}

/** It tells the customer when to expect the crew, or not to. */
export const isBookingNews = ({ kind }: Pick<Message, 'kind'>): boolean =>
  ['confirmation', 'reminder', 'date_change', 'cancellation'].includes(kind);

/**
 * How the job now differs from what its messages last told the customer, unless word of that is on its way. Dates
 * before `midnight`, the start of today, no longer matter to them.
 */
export function untoldChange(
  job: Job,
  messages: readonly Message[],
  midnight: string,
): UntoldChange | undefined {
  const news = messages.filter(isBookingNews);
  const [last] = news
    .filter(({ sentAt }) => sentAt)
    .sort((a, b) => (`${a.sentAt}${a.id}` < `${b.sentAt}${b.id}` ? 1 : -1));
  if (!last || job.startedAt) return undefined;
  const onItsWay = news.some(
    ({ kind, status, groupId }) =>
      status === 'queued' && kind !== 'reminder' && groupId !== last.groupId,
  );
  if (onItsWay) return undefined;

  const expected = last.kind === 'cancellation' ? null : last.jobStart;
  if (job.lost)
    return expected && expected >= midnight
      ? { kind: 'cancellation', expected }
      : undefined;
  const booked = job.stage === 'confirmed' && job.start;
  return booked && booked >= midnight && booked !== expected
    ? { kind: 'date_change', expected }
    : undefined;
}
