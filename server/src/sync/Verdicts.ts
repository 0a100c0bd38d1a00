import { Injectable } from '@nestjs/common';
import { preload } from '@vanbook/core/engine/preload';
import {
  runOperation,
  succeeded,
  type Outcome,
} from '@vanbook/core/engine/runOperation';
import type { QueuedOperation } from '@vanbook/core/protocol/sync';
import type { EntityManager } from 'typeorm';
import type { MemberCaller } from '../auth/Caller.ts';
import { Clock } from '../config/Clock.ts';
import type { BusinessRows } from '../database/BusinessRows.ts';
import { Database } from '../database/Database.ts';
import type { Verdict } from '../database/entities/sync.ts';
import { followThroughIn } from './followThroughIn.ts';
import { Ledger } from './Ledger.ts';

/** Judges members' operations in order, each once: its outcome is stored with its writes, and a replay gets that. */
@Injectable()
export class Verdicts {
  constructor(
    private readonly database: Database,
    private readonly ledger: Ledger,
    private readonly clock: Clock,
  ) {}

  judge(
    caller: MemberCaller,
    ops: readonly QueuedOperation[],
  ): Promise<Outcome[]> {
    const { businessId, memberId } = caller;
    return this.ledger.write(businessId, async (records, { manager, rows }) => {
      const now = this.clock.now();
      const outcomes = await this.recall(rows, memberId, ops);
      const fresh: string[] = [];
      const followThrough = followThroughIn(manager);
      await preload(records, ops);
      for (const op of ops) {
        if (outcomes.has(op.id)) continue;
        const earlier = op.after ? outcomes.get(op.after) : undefined;
        const produced = earlier && succeeded(earlier) ? earlier.versions : {};
        const earlierVersions = op.after ? produced : undefined;
        outcomes.set(
          op.id,
          await runOperation(records, op, {
            by: { memberId },
            now,
            earlierVersions,
            followThrough,
          }),
        );
        fresh.push(op.id);
      }
      if (fresh.length) {
        await this.database.dialect.insert(manager, {
          table: 'verdicts',
          columns: ['businessId', 'memberId', 'id', 'outcome'],
          rows: fresh.map(id => [
            businessId,
            memberId,
            id,
            JSON.stringify(outcomes.get(id)),
          ]),
        });
      }
      await this.notePositions(manager, caller, ops);
      return ops.map(op => outcomes.get(op.id) as Outcome);
    });
  }

  private async recall(
    rows: BusinessRows,
    memberId: string,
    ops: readonly QueuedOperation[],
  ): Promise<Map<string, Outcome>> {
    const [anyOf, ids] = this.database.dialect.anyOf(
      ops.flatMap(({ id, after }) => (after ? [id, after] : id)),
    );
    const stored = await rows.select<Verdict>(
      '"id", "outcome"',
      'verdicts',
      `"memberId" = ? AND "id" ${anyOf}`,
      [memberId, ids],
    );
    return new Map(stored.map(({ id, outcome }) => [id, JSON.parse(outcome)]));
  }

  private async notePositions(
    manager: EntityManager,
    { businessId, memberId }: MemberCaller,
    ops: readonly QueuedOperation[],
  ): Promise<void> {
    const positions = new Map<string, number>();
    for (const { deviceId, seq } of ops) {
      if (deviceId && seq)
        positions.set(deviceId, Math.max(seq, positions.get(deviceId) ?? 0));
    }
    if (!positions.size) return;
    await this.database.dialect.insert(manager, {
      table: 'outboxPositions',
      columns: ['businessId', 'memberId', 'deviceId', 'seq'],
      rows: [...positions].map(position => [businessId, memberId, ...position]),
      suffix: `ON CONFLICT ("businessId", "deviceId", "memberId")
        DO UPDATE SET "seq" = excluded."seq" WHERE excluded."seq" > "outboxPositions"."seq"`,
    });
  }
}
