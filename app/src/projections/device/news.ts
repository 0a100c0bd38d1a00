import {
  changesTo,
  differIn,
  latestOf,
  type Change,
} from '@vanbook/core/engine/changes';
import type { HistoryEntry } from '@vanbook/core/records/jobs';
import type { Member } from '@vanbook/core/records/team';
import { formatJobDates } from '@vanbook/core/rules/calendar';
import type { Reader } from '../../repositories/Reader';
import type { PushMessage } from '../../services/PushChannel';

interface Happening {
  jobId: string;
  title: string;
  /** The kind of history entry that says who did it, unless the row has an author. */
  kind?: HistoryEntry['kind'];
  /** Of interest only to the job's own crew. */
  forItsCrew?: boolean;
}

function ofJob(
  { id: jobId, before, after }: Change<'jobs'>,
  isCrew: boolean,
): Happening | undefined {
  if (!after) return undefined;
  const stage = (title: string): Happening => ({ jobId, title, kind: 'stage' });
  if (!before)
    return !isCrew && after.stage === 'enquiry' && !after.lost
      ? stage('New enquiry')
      : undefined;
  if (after.lost !== before.lost)
    return {
      ...stage(after.lost ? 'Job cancelled' : 'Job back on'),
      forItsCrew: true,
    };
  if (after.completedAt && !before.completedAt) return stage('Job completed');
  if (after.startedAt && !before.startedAt) return stage('Job started');
  const moved = differIn(['start', 'end', 'ongoing'], before, after);
  return moved
    ? { jobId, title: 'Job moved', kind: 'dates', forItsCrew: true }
    : undefined;
}

function ofAssignment(
  change: Change<'assignments'>,
  memberId: string,
): Happening | undefined {
  const row = latestOf(change);
  if (row.memberId !== memberId || !!change.before === !!change.after)
    return undefined;
  return {
    jobId: row.jobId,
    kind: 'crew',
    title: change.after ? 'You are on a job' : 'You are off a job',
  };
}

function ofQuote(
  { before, after }: Change<'quotes'>,
  team: readonly Member[],
): Happening | undefined {
  const author = team.find(({ id }) => id === after?.authorId);
  if (after && !before && author?.role === 'crew')
    return { jobId: after.jobId, title: `${author.name} drafted a quote` };
  if (!after?.decidedOnline || before?.status === after.status)
    return undefined;
  return { jobId: after.jobId, kind: 'money', title: `Quote ${after.status}` };
}

function ofNote(
  { before, after }: Change<'notes'>,
  me: Member | undefined,
): Happening | undefined {
  if (before || after?.damage !== 'new') return undefined;
  return me?.role === 'crew' || after.authorId === me?.id
    ? undefined
    : { jobId: after.jobId, title: 'New damage' };
}

/** What a member should hear of, among the changes that a sync brought. Their own edits, from any device, are left out. */
export async function newsFor(
  { records }: Reader,
  memberId: string,
  changes: readonly Change[],
): Promise<PushMessage[]> {
  const team = await records.all('members');
  const me = team.find(({ id }) => id === memberId);
  const others = team.filter(member => member !== me);
  const jobs = changesTo(changes, 'jobs');
  const happenings = [
    ...jobs.map(change => ofJob(change, me?.role === 'crew')),
    ...changesTo(changes, 'assignments').map(change =>
      ofAssignment(change, memberId),
    ),
    ...changesTo(changes, 'quotes').map(change => ofQuote(change, others)),
    ...changesTo(changes, 'notes').map(change => ofNote(change, me)),
  ].filter(happening => happening !== undefined);
  const entries = changesTo(changes, 'history')
    .flatMap(({ before, after }) => (before ? [] : (after ?? [])))
    .sort((a, b) => (a.createdAt < b.createdAt ? 1 : -1));

  const messages: PushMessage[] = [];
  for (const { jobId, title, kind, forItsCrew } of happenings) {
    const latest = entries.find(
      entry => entry.jobId === jobId && entry.kind === kind,
    );
    if (latest?.actorId === memberId) continue;
    if (
      forItsCrew &&
      !(await records.find('assignments', 'jobId', [jobId])).some(
        row => row.memberId === memberId,
      )
    )
      continue;
    const job =
      (await records.get('jobs', jobId)) ??
      jobs.find(({ id }) => id === jobId)?.before;
    const [business] = await records.all('businesses');
    if (!job || !business) continue;
    const customer =
      (await records.get('customers', job.customerId)) ??
      changesTo(changes, 'customers').find(({ id }) => id === job.customerId)
        ?.before;
    const parts = [
      customer?.name,
      job.title,
      formatJobDates(job, business.timezone, 'ddd D MMM'),
    ];
    messages.push({ jobId, title, body: parts.filter(Boolean).join(' · ') });
  }
  return messages;
}
