import { Injectable } from '@nestjs/common';
import type { Change } from '@vanbook/core/engine/changes';
import { Records } from '@vanbook/core/engine/Records';
import { notFound } from '@vanbook/core/engine/Refusal';
import { remembering } from '@vanbook/core/engine/source';
import type { EntityManager } from 'typeorm';
import { Broadcasts } from '../database/Broadcasts.ts';
import { BusinessRows } from '../database/BusinessRows.ts';
import { Counters } from '../database/Counters.ts';
import { Database } from '../database/Database.ts';
import { deltaOf, type Delta } from './Delta.ts';
import { newEpoch, stampChanges } from './stampChanges.ts';

export interface Transaction {
  manager: EntityManager;
  /** For queries that `records` does not offer. It does not see unsaved writes. */
  rows: BusinessRows;
}

export interface Commit {
  businessId: string;
  changes: readonly Change[];
  /** What a read of the revisions after `since`, up to `until`, would find. */
  delta: Delta;
  since: number;
  until: number;
}

type Work<T> = (records: Records, transaction: Transaction) => Promise<T>;
type CommitListener = (commit: Commit) => void;

/** The one way to a business's synced rows. Every write is stamped with revisions and announced. */
@Injectable()
export class Ledger {
  private readonly listeners: CommitListener[] = [];

  constructor(
    private readonly database: Database,
    private readonly counters: Counters,
    private readonly broadcasts: Broadcasts,
  ) {}

  read<T>(businessId: string, work: Work<T>): Promise<T> {
    return this.database.read(manager => {
      const rows = new BusinessRows(this.database, manager, businessId);
      return work(new Records(remembering(rows)), { manager, rows });
    });
  }

  /** One business's writes run one at a time, on however many instances. If `work` throws, nothing is saved. */
  write<T>(businessId: string, work: Work<T>): Promise<T> {
    return this.commit(businessId, work);
  }

  /** The first write of a new business. */
  found<T>(businessId: string, work: Work<T>): Promise<T> {
    return this.commit(businessId, work, manager =>
      this.counters.create(manager, businessId, newEpoch()),
    );
  }

  /** Hears of this instance's writes only, before they are announced. */
  onCommit(listener: CommitListener): void {
    this.listeners.push(listener);
  }

  private async commit<T>(
    businessId: string,
    work: Work<T>,
    first?: (manager: EntityManager) => Promise<void>,
  ): Promise<T> {
    let commit: Commit | undefined;
    const answer = await this.database.transaction(async manager => {
      await first?.(manager);
      const counter = await this.counters.take(manager, businessId);
      if (!counter) throw notFound('businesses');
      const rows = new BusinessRows(this.database, manager, businessId);
      const stored = remembering(rows);
      const records = new Records(stored);
      const result = await work(records, { manager, rows });

      const changes = records.changes();
      if (changes.length) {
        const stamps = await stampChanges(stored, records, counter);
        for (const [table, stamped] of stamps.rows)
          await rows.save(table, [...stamped.values()]);
        for (const [table, ids] of stamps.deleted)
          await rows.remove(table, ids);
        await this.counters.advance(manager, stamps.counter, stamps.tombstones);
        commit = {
          businessId,
          changes,
          delta: deltaOf(stamps),
          since: counter.rev,
          until: stamps.counter.rev,
        };
      }
      return result;
    });
    if (commit) {
      for (const listener of this.listeners) listener(commit);
      this.broadcasts.publish('changed', businessId);
    }
    return answer;
  }
}
