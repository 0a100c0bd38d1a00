import { Refusal, type RefusalBody } from '@vanbook/core/engine/Refusal';
import {
  OPERATION_ROUTES,
  type RoutedType,
} from '@vanbook/core/protocol/operationRoutes';
import { outboxAnswerSchema } from '@vanbook/core/protocol/sync';
import { LIMITS } from '@vanbook/core/rules/limits';
import { z } from 'zod';
import { Unreachable, type ServerClient } from '../api/ServerClient';
import {
  countAttempt,
  selectEntries,
  type OutboxEntry,
} from '../repositories/outbox';
import type { Replica } from './Replica';

/** Characters of JSON in one batch, which keeps it within the server's limit and quick on a weak signal. */
const BATCH_LENGTH = 500_000;

/** These travel to their own routes, and a screen that is online waits for their verdict. */
export const isMainCall = (type: string): type is RoutedType =>
  type in OPERATION_ROUTES && type !== 'job.setStage';

/** The server's verdict against an edit. Any other failure is thrown, and the edit stays queued. */
export function refusalIn(error: unknown): RefusalBody {
  if (
    error instanceof Refusal &&
    [400, 403, 404, 409, 413, 415, 422].includes(error.status)
  )
    return error.body;
  throw error;
}

/** One main call, or the run of other edits up to the next. */
function nextBatch(waiting: OutboxEntry[]): OutboxEntry[] {
  let length = 0;
  const end = waiting.findIndex(
    ({ type, args }) =>
      isMainCall(type) ||
      (length += JSON.stringify(args).length) > BATCH_LENGTH,
  );
  return end < 0 ? waiting : waiting.slice(0, Math.max(end, 1));
}

async function deliver(
  client: ServerClient,
  deviceId: string,
  batch: OutboxEntry[],
  signal: AbortSignal,
): Promise<OutboxEntry[]> {
  const [first] = batch;
  if (first && isMainCall(first.type)) {
    const { id, args, at, seq, after } = first;
    const { path, subject } = OPERATION_ROUTES[first.type];
    const request = {
      method: 'POST',
      url: path.replace(':id', String(args[subject])),
      headers: { 'Idempotency-Key': id },
      data: { ...args, at, seq, after, deviceId },
      signal,
    };
    const refusal = await client
      .call(z.object({}), request)
      .then(() => undefined, refusalIn);
    return [{ ...first, refusal }];
  }

  const ops = batch.map(({ id, type, args, at, seq, after }) => ({
    id,
    type,
    args,
    at,
    seq,
    after,
    deviceId,
  }));
  const { results } = await client.call(outboxAnswerSchema, {
    method: 'POST',
    url: '/outbox',
    data: { ops },
    signal,
  });
  return batch.map((entry, index) => {
    const { id, status, ...body } = results[index] ?? {};
    if (id !== entry.id) throw new Unreachable();
    return status === 200 ? entry : { ...entry, refusal: body as RefusalBody };
  });
}

/** Replays the outbox in order until nothing waits, and tells of each batch's verdicts. */
export async function push(
  replica: Replica,
  client: ServerClient,
  signal: AbortSignal,
  onVerdicts: (entries: OutboxEntry[]) => void,
): Promise<void> {
  const { database, owner, deviceId } = replica;
  for (;;) {
    const batch = nextBatch(
      await selectEntries(
        database.query,
        owner,
        'verdict IS NULL',
        [],
        LIMITS.operationsPerBatch,
      ),
    );
    if (!batch.length) return;
    try {
      const judged = await deliver(client, deviceId, batch, signal);
      await replica.settle(judged);
      onVerdicts(judged);
    } catch (error) {
      await database.transaction(sql => countAttempt(sql, batch));
      throw error;
    }
  }
}
