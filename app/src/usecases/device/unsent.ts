import type { ArgsOf, OperationType } from '@vanbook/core/operations/catalogue';
import {
  discardRefused,
  selectEntries,
  type OutboxEntry,
} from '../../repositories/outbox';
import {
  removeUpload,
  type PhotoUpload,
} from '../../repositories/photoUploads';
import { dropPhoto } from '../../services/photoFiles';
import { currentDevice } from '../../sync/currentDevice';
import { asNewQuote } from '../billing';

/** For pull to refresh and "Try now". A failure shows in the banner. */
export async function syncNow(): Promise<void> {
  const { courier } = currentDevice();
  courier.start();
  await courier.exchange().catch(() => {});
}

export async function discardEdit({ id }: OutboxEntry): Promise<void> {
  const { database, owner } = currentDevice().replica;
  await database.transaction(sql => discardRefused(sql, owner, id));
}

/** Drops a record's refused edits of one type, made since a time, once their author has settled the matter. */
export async function discardSettled(
  type: OperationType,
  id: string,
  since: string,
): Promise<void> {
  const { database, owner } = currentDevice().replica;
  const refused = await selectEntries(
    database.query,
    owner,
    "verdict = 'refused' AND createdAt >= ?",
    [since],
  );
  for (const entry of refused)
    if (entry.type === type && entry.args.id === id) await discardEdit(entry);
}

/** Makes a refused edit again, on top of the record as it now is, and with the time of the first tap. */
export async function applyAgain(entry: OutboxEntry): Promise<void> {
  await currentDevice().edit(async (run, records) => {
    const args = { ...entry.args };
    const id = String(args.id);
    if ('version' in args)
      args.version = (await records.require('jobs', id)).version;
    if ('revision' in args) {
      args.revision = (
        (await records.get('quotes', id)) ?? (await records.get('invoices', id))
      )?.revision;
    }
    if (entry.type === 'quote.save' && entry.args.revision && !args.revision)
      await run(entry.type, asNewQuote(args as ArgsOf<'quote.save'>));
    else await run(entry.type, args as ArgsOf<OperationType>);
  }, entry.at);
  await discardEdit(entry);
}

export const uploadAgain = (upload: PhotoUpload): Promise<void> =>
  currentDevice().queuePhoto(upload);

export async function discardUpload({
  id,
}: Pick<PhotoUpload, 'id'>): Promise<void> {
  await currentDevice().replica.database.transaction(sql =>
    removeUpload(sql, id),
  );
  await dropPhoto(id);
}
