import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { Database } from './Database.ts';
import {
  CounterEntity,
  type Counter,
  type Tombstone,
} from './entities/sync.ts';

type StoredCounter = Omit<Counter, 'memberEpochs' | 'tableRevs'> & {
  memberEpochs: string;
  tableRevs: string;
};

const TOMBSTONE_COLUMNS = [
  'businessId',
  'rev',
  'tableName',
  'rowId',
  'audience',
] as const;

/** Every edit and every pull passes through here, so it writes its own SQL. */
@Injectable()
export class Counters {
  constructor(private readonly database: Database) {}

  async create(
    manager: EntityManager,
    businessId: string,
    epoch: string,
  ): Promise<void> {
    await manager.insert(CounterEntity, {
      businessId,
      epoch,
      rev: 0,
      memberEpochs: {},
      tableRevs: {},
    });
  }

  async read(
    manager: EntityManager,
    businessId: string,
    lock = '',
  ): Promise<Counter | undefined> {
    const [row] = await this.database.sql<StoredCounter>(
      manager,
      `SELECT * FROM "counters" WHERE "businessId" = ? ${lock}`,
      [businessId],
    );
    return (
      row && {
        ...row,
        memberEpochs: JSON.parse(row.memberEpochs),
        tableRevs: JSON.parse(row.tableRevs),
      }
    );
  }

  /** Holds off the business's other writers until this transaction ends. */
  take(
    manager: EntityManager,
    businessId: string,
  ): Promise<Counter | undefined> {
    return this.read(manager, businessId, this.database.dialect.rowLock);
  }

  async advance(
    manager: EntityManager,
    counter: Counter,
    tombstones: readonly Tombstone[],
  ): Promise<void> {
    await this.database.sql(
      manager,
      'UPDATE "counters" SET "rev" = ?, "memberEpochs" = ?, "tableRevs" = ? WHERE "businessId" = ?',
      [
        counter.rev,
        JSON.stringify(counter.memberEpochs),
        JSON.stringify(counter.tableRevs),
        counter.businessId,
      ],
    );
    if (!tombstones.length) return;
    await this.database.dialect.insert(manager, {
      table: 'tombstones',
      columns: TOMBSTONE_COLUMNS,
      rows: tombstones.map(tombstone =>
        TOMBSTONE_COLUMNS.map(name => tombstone[name]),
      ),
    });
  }
}
