import { changesTo, differIn, type Change } from '../engine/changes.ts';
import type { Context } from '../engine/defineOperation.ts';
import type { Message } from '../records/messages.ts';
import { factsOf, NO_CONTACT, recipientOf } from '../rules/messageFacts.ts';
import { textOf } from '../rules/messageText.ts';
import { stillQueued } from './messageSchedule.ts';

/** Puts back in the queue what lacked a contact, if its time has not come. */
function requeuedInTime(messages: readonly Message[], now: string): Message[] {
  return messages.flatMap(message => {
    if (message.error !== NO_CONTACT) return [];
    // A late reminder is still waiting after its `sendAt`, which only its other channel shows.
    const other = messages.find(
      ({ groupId, dueAt, attempts }) =>
        groupId === message.groupId && dueAt && !attempts,
    );
    const dueAt = other?.dueAt ?? message.sendAt;
    return dueAt > now
      ? [{ ...message, status: 'queued', error: null, dueAt }]
      : [];
  });
}

async function affectedBy(
  { records, now }: Context,
  changes: readonly Change[],
): Promise<Message[]> {
  const customerIds = changesTo(changes, 'customers')
    .filter(
      ({ before, after }) =>
        before &&
        after &&
        differIn(['name', 'email', 'phoneKey'], before, after),
    )
    .map(({ id }) => id);
  const written = changesTo(changes, 'messages');
  const mergedInto = written.flatMap(({ before, after }) =>
    before && after?.customerId && before.customerId !== after.customerId
      ? [after.customerId]
      : [],
  );
  const theirs = await records.find('messages', 'customerId', [
    ...customerIds,
    ...mergedInto,
  ]);
  const reworded = changesTo(changes, 'templates').map(
    ({ after }) => after?.kind,
  );
  const queue = reworded.length
    ? await records.find('messages', 'status', ['queued'])
    : [];
  return stillQueued([
    ...written.flatMap(({ after }) => after ?? []),
    ...queue.filter(message => reworded.some(kind => kind === message.kind)),
    ...theirs,
    ...requeuedInTime(theirs, now),
  ]);
}

/** Gives queued messages their recipient and text, so that staff can read what will go, or records "no contact". */
export async function writeMessages(
  context: Context,
  changes: readonly Change[],
): Promise<void> {
  const { records, business } = context;
  const affected = await affectedBy(context, changes);
  for (const message of new Map(affected.map(one => [one.id, one])).values()) {
    const facts = await factsOf(records, business, message);
    const recipient = recipientOf(facts);
    const stored = await records.require('messages', message.id);
    const written: Message = {
      ...message,
      ...textOf(facts, await records.all('templates')),
      recipient,
      ...(!recipient && { status: 'failed', error: NO_CONTACT, dueAt: null }),
    };
    if (
      differIn(
        ['status', 'recipient', 'subject', 'body', 'jobStart'],
        stored,
        written,
      )
    )
      records.put('messages', stored, written);
  }
}
