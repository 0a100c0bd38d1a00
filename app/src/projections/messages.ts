import { deriveId } from '@vanbook/core/engine/deriveId';
import {
  CHANNELS,
  type Message,
  type Template,
} from '@vanbook/core/records/messages';
import { NO_CONTACT } from '@vanbook/core/rules/messageFacts';
import type { Reader } from '../repositories/Reader';

/** One message, with each channel that it goes by. */
export interface MessageEntry {
  /** The channel that brought it into the list. */
  lead: Message;
  channels: Message[];
  /** The customer or member at the other end. */
  name: string;
  authorName?: string;
}

interface MessagePage {
  entries: MessageEntry[];
  more: boolean;
}

/** How many entries a log shows until more are asked for. */
export const LOGGED_AT_FIRST = 4;

const OUT = "direction = 'out' AND status";
// Written as the index of failed messages has it.
const SKIPPED = `(error = '${NO_CONTACT}')`;
const FAILURES = `${OUT} = 'failed' AND ${SKIPPED} = 0`;

const FILTERS = {
  queued: `${OUT} = 'queued' ORDER BY sendAt`,
  sent: `${OUT} = 'sent' ORDER BY sendAt DESC`,
  failed: `${OUT} = 'failed' ORDER BY ${SKIPPED}, sendAt DESC`,
  received: "direction = 'in' AND status = 'sent' ORDER BY sendAt DESC",
};
type MessageFilter = keyof typeof FILTERS;

async function pageOf(
  { records }: Reader,
  rows: Message[],
  limit: number,
): Promise<MessagePage> {
  const groups = new Map<string, Message>();
  for (const row of rows)
    if (!groups.has(row.groupId)) groups.set(row.groupId, row);
  const leads = [...groups.values()].slice(0, limit);
  const [channels, customers, members] = await Promise.all([
    records.find(
      'messages',
      'id',
      leads.flatMap(({ id, groupId, channel }) => [
        id,
        ...CHANNELS.filter(other => other !== channel).map(other =>
          deriveId(groupId, other),
        ),
      ]),
    ),
    records.find(
      'customers',
      'id',
      leads.flatMap(lead => lead.customerId ?? []),
    ),
    records.all('members'),
  ]);
  channels.sort((a, b) => (a.channel < b.channel ? -1 : 1));
  const names = new Map<string | null, string>(
    [...customers, ...members].map(({ id, name }) => [id, name]),
  );
  return {
    more: groups.size > limit,
    entries: leads.map(lead => ({
      lead,
      channels: channels.filter(({ groupId }) => groupId === lead.groupId),
      name: names.get(lead.customerId ?? lead.memberId) ?? '',
      authorName: names.get(lead.authorId),
    })),
  };
}

/** Enough rows to tell whether there is an entry past the limit. */
const rowsFor = (limit: number): number => limit * CHANNELS.length + 1;

export async function messageList(
  reader: Reader,
  filter: MessageFilter,
  limit: number,
): Promise<MessageEntry[]> {
  const rows = await reader.rows(
    'messages',
    `${FILTERS[filter]}, channel LIMIT ?`,
    [rowsFor(limit)],
  );
  return (await pageOf(reader, rows, limit)).entries;
}

/** A job's messages, its crew's notices among them, or without a job all of the customer's. Failures come first, then the newest. */
export async function messageLog(
  reader: Reader,
  { customerId = '', jobId }: { customerId?: string; jobId?: string },
  limit: number,
): Promise<MessagePage> {
  const rows = await reader.rows(
    'messages',
    `${jobId ? 'jobId' : 'customerId'} = ? ORDER BY (${FAILURES}) DESC, sendAt DESC, channel LIMIT ?`,
    [jobId ?? customerId, rowsFor(limit)],
  );
  return pageOf(reader, rows, limit);
}

export async function messageCounts({
  sql,
}: Reader): Promise<Partial<Record<MessageFilter, number>>> {
  const count = 'SELECT COUNT(DISTINCT groupId) FROM messages WHERE';
  const [counts] = await sql<{ queued: number; failed: number }>(
    `SELECT (${count} ${OUT} = 'queued') AS queued, (${count} ${FAILURES}) AS failed`,
    [],
  );
  return counts ?? {};
}

export const failedMessages = (reader: Reader): Promise<Message[]> =>
  reader.rows('messages', FAILURES);

export const savedTemplates = ({ records }: Reader): Promise<Template[]> =>
  records.all('templates');

export const messageById = (
  { records }: Reader,
  id: string | null,
): Promise<Message | undefined> => records.get('messages', id);

export const jobMessages = (
  { records }: Reader,
  jobId: string,
): Promise<Message[]> => records.find('messages', 'jobId', [jobId]);

/** The newest email that carried a quote or invoice. */
export async function lastEmailOf(
  { rows }: Reader,
  jobId: string,
  paperId: string,
): Promise<Message | undefined> {
  const [message] = await rows(
    'messages',
    "jobId = ? AND aboutId = ? AND kind IN ('quote', 'invoice') ORDER BY sendAt DESC LIMIT 1",
    [jobId, paperId],
  );
  return message;
}
