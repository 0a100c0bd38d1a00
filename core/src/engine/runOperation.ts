import { findOperation } from '../operations/catalogue.ts';
import { columnsFor } from '../rules/access.ts';
import { earlier, later } from '../rules/zones.ts';
import type { Change } from './changes.ts';
import type { Actor, Context } from './defineOperation.ts';
import { Records } from './Records.ts';
import { forbidden, notFound, Refusal, type RefusalBody } from './Refusal.ts';
import { validate } from './validate.ts';

export interface OperationCall {
  id: string;
  type: string;
  args?: unknown;
  at?: string;
}

export interface Success {
  status: 200;
  body: object;
  /** The new `version` of each job, and `revision` of each quote or invoice, that it changed, by id. */
  versions: Record<string, number>;
}

export interface Failure {
  status: number;
  body: RefusalBody;
}

export type Outcome = Success | Failure;

export const succeeded = (outcome: Outcome): outcome is Success =>
  outcome.status === 200;

/** The operation's answer. Its refusal is thrown. */
export function answerOf<Answer>(outcome: Outcome): Answer {
  if (succeeded(outcome)) return outcome.body as Answer;
  throw new Refusal(outcome.status, outcome.body);
}

export interface Circumstances {
  /** A member, or someone outside the team for whom the server acts with an owner's rights. */
  by: { memberId: string } | { name: string };
  now: string;
  /** Lets internal operations run. */
  internal?: boolean;
  /** For an operation that comes `after` another: what that one produced, which is nothing if it was refused. */
  earlierVersions?: Record<string, number>;
  /** The server's part. It may add to the operation's writes, or refuse it. */
  followThrough?: (context: Context) => Promise<void>;
}

async function actorOf(
  records: Records,
  by: Circumstances['by'],
): Promise<Actor> {
  if ('name' in by) return { id: null, name: by.name, role: 'owner' };
  const member = await records.get('members', by.memberId);
  if (!member?.active) throw forbidden('You are no longer on this team.');
  return member;
}

function versionsOf(changes: readonly Change[]): Record<string, number> {
  const counter = (row: Change['after']): number | undefined => {
    if (row && 'version' in row) return row.version;
    return row && 'revision' in row ? row.revision : undefined;
  };
  const versions: Record<string, number> = {};
  for (const { id, before, after } of changes) {
    const version = counter(after);
    if (version && version !== counter(before)) versions[id] = version;
  }
  return versions;
}

/** No row has this version. */
const STALE = -1;

/**
 * A device can only predict the version that its earlier edit will produce. The prediction holds only if that edit
 * really produced it: someone else's change can match it by chance, or slip in ahead of an edit that names no version.
 */
function checkPrediction(
  args: unknown,
  produced: Record<string, number>,
): unknown {
  const given = args as { id: string } & Record<string, unknown>;
  const counter = ['version', 'revision'].find(name => name in given);
  return counter && given[counter] !== produced[given.id]
    ? { ...given, [counter]: STALE }
    : given;
}

/** Judges one operation. Its writes are added to `records` only if it succeeds. */
export async function runOperation(
  records: Records,
  call: OperationCall,
  { by, now, internal, earlierVersions, followThrough }: Circumstances,
): Promise<Outcome> {
  let context: Context | undefined;
  try {
    const operation = findOperation(call.type);
    if (!operation || (operation.internal && !internal)) {
      throw new Refusal(400, {
        code: 'unknown_operation',
        message: 'The server does not know this kind of edit.',
      });
    }
    const [business] = await records.all('businesses');
    if (!business) throw notFound('businesses');
    const actor = await actorOf(records, by);
    if (!operation.roles.includes(actor.role)) throw forbidden();
    const args = validate(operation.args, call.args);

    context = {
      records: new Records(records),
      business,
      actor,
      operationId: call.id,
      at: earlier(later(call.at ?? now, business.createdAt), now),
      now,
    };
    const answer = await operation.apply(
      context,
      earlierVersions ? checkPrediction(args, earlierVersions) : args,
    );
    await followThrough?.(context);

    const changes = context.records.changes();
    for (const change of changes) records.write(change);
    return { status: 200, body: answer ?? {}, versions: versionsOf(changes) };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const { job, ...body } = error.body;
    return {
      status: error.status,
      body:
        job && context
          ? { ...body, job: columnsFor(context.actor, 'jobs', job) }
          : body,
    };
  }
}
