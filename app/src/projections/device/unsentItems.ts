import type { OutboxEntry } from '../../repositories/outbox';
import type { PhotoUpload } from '../../repositories/photoUploads';
import type { Reader } from '../../repositories/Reader';
import { unsentWork } from './unsent';

export type UnsentItem = {
  id: string;
  at: string;
  /** Why the server would not save it. Absent while it is waiting. */
  reason?: string;
  /** The job, customer, member or vehicle that it is about. */
  subject?: string;
} & (
  | { edit: OutboxEntry; photo?: undefined }
  | { edit?: undefined; photo: PhotoUpload }
);

async function jobSubject(
  { records }: Reader,
  jobId: string,
): Promise<string | undefined> {
  const job = await records.get('jobs', jobId);
  const customer = job && (await records.get('customers', job.customerId));
  return customer && `${customer.name} · ${job.title}`;
}

async function editSubject(
  reader: Reader,
  { jobId, args }: OutboxEntry,
): Promise<string | undefined> {
  if (jobId) return jobSubject(reader, jobId);
  for (const table of ['customers', 'members', 'vehicles'] as const) {
    const row = await reader.records.get(
      table,
      String(args.customerId ?? args.memberId ?? args.id),
    );
    if (row) return row.name;
  }
  return undefined;
}

/** An assignment holds only ids, so the name of whom or what it books is added to its subject. */
async function bookedName(
  { records }: Reader,
  { jobId, args }: OutboxEntry,
): Promise<string | undefined> {
  const id = args.memberId ?? args.vehicleId;
  if (!jobId || !id) return undefined;
  return (await records.get(args.memberId ? 'members' : 'vehicles', String(id)))
    ?.name;
}

/** What was not saved, then what is waiting, each oldest first. */
export async function unsentItems(reader: Reader): Promise<UnsentItem[]> {
  const { edits, photos } = await unsentWork(reader);
  const items: UnsentItem[] = [];
  for (const edit of edits) {
    const subject = [
      await bookedName(reader, edit),
      await editSubject(reader, edit),
    ]
      .filter(Boolean)
      .join(', on ');
    items.push({
      id: edit.id,
      at: edit.at,
      reason: edit.refusal?.message,
      subject,
      edit,
    });
  }
  for (const photo of photos) {
    items.push({
      id: photo.id,
      at: photo.createdAt,
      reason: photo.refusal?.message,
      subject: await jobSubject(reader, photo.jobId),
      photo,
    });
  }
  return items.sort(
    (a, b) =>
      Number(!a.reason) - Number(!b.reason) ||
      Date.parse(a.at) - Date.parse(b.at),
  );
}
