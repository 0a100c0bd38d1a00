import { Injectable } from '@nestjs/common';
import { notFound } from '@vanbook/core/engine/Refusal';
import type { PackedPage } from '@vanbook/core/protocol/packedRows';
import { id } from '@vanbook/core/records/fields';
import { z } from 'zod';
import type { MemberCaller } from '../auth/Caller.ts';
import { Clock } from '../config/Clock.ts';
import { Counters } from '../database/Counters.ts';
import { firstSlice, nextSlice, type BacklogPosition } from './backlog.ts';
import { epochOf, readDelta, readPositions, viewOf } from './Delta.ts';
import { Ledger } from './Ledger.ts';

const REVISIONS_PER_PAGE = 4000;

/** A revision, which is 0 if blank, then the backlog's position while there is one. */
const CURSOR =
  /^(\d{0,15})(?:\.(\d{1,15})\.(\d{1,15}|[\da-f]{8}-[\da-f-]{27}))?$/;

export const pullQuerySchema = z.object({
  since: z
    .string()
    .regex(
      CURSOR,
      'Start from since=0, then pass the version of the last answer.',
    )
    .default('0'),
  epoch: z.string().optional(),
  deviceId: id.optional(),
  packed: z.stringbool().optional(),
});

function readCursor(cursor: string): {
  rev: number;
  backlog?: BacklogPosition;
} {
  const [, rev, head, mark] = CURSOR.exec(cursor) ?? [];
  return {
    rev: Number(rev),
    backlog: mark ? { head: Number(head), mark } : undefined,
  };
}

const writeCursor = (rev: number, backlog?: BacklogPosition): string =>
  backlog ? `${rev}.${backlog.head}.${backlog.mark}` : String(rev);

/** A page holds what changed since the cursor and, until a device has them all, a slice of the older rows. */
@Injectable()
export class Pulls {
  constructor(
    private readonly ledger: Ledger,
    private readonly counters: Counters,
    private readonly clock: Clock,
  ) {}

  page(
    { businessId, memberId }: MemberCaller,
    query: z.infer<typeof pullQuerySchema>,
  ): Promise<PackedPage> {
    return this.ledger.read(
      businessId,
      async (records, { manager, rows: stored }) => {
        const counter = await this.counters.read(manager, businessId);
        if (!counter) throw notFound('businesses');
        const member = await records.require('members', memberId);
        const reader = { records, stored, member, wantsPacked: query.packed };
        const epoch = epochOf(counter, memberId);
        const { rev, backlog } = readCursor(query.since);
        const foreignMark =
          member.role !== 'crew' && Number.isNaN(Number(backlog?.mark ?? 0));
        const reset =
          rev === 0 ||
          rev > counter.rev ||
          (query.epoch || epoch) !== epoch ||
          foreignMark;

        const since = reset ? counter.rev : rev;
        const until = Math.min(since + REVISIONS_PER_PAGE, counter.rev);
        const delta = await readDelta(stored, counter, since, until);
        const slice = reset
          ? await firstSlice(reader, counter.rev, this.clock.now())
          : backlog && (await nextSlice(reader, backlog, delta));
        if (slice) delta.rows.push(slice.rows);

        const current = until === counter.rev;
        return {
          epoch,
          version: writeCursor(until, slice?.next),
          more: !current || !!slice?.next,
          reset,
          ...(await viewOf(records, member, delta)),
          packed: slice?.packed,
          seq:
            current && query.deviceId
              ? (await readPositions(stored))(memberId, query.deviceId)
              : undefined,
          progress: slice?.progress,
        };
      },
    );
  }
}
