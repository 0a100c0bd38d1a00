import type { Table } from '@vanbook/core/records/tables';
import { EntitySchema } from 'typeorm';

/** One for each business. A write takes this row first, which puts the business's writes in order. */
export interface Counter {
  businessId: string;
  /** The last revision given. Each changed row and each tombstone gets its own. */
  rev: number;
  /** Random. Replaced by a restore, after which no device's cursor means what it did. */
  epoch: string;
  /** Replaced for one member when what they may see changes wholesale. */
  memberEpochs: Record<string, string>;
  /** The last revision in each table, so that a pull reads only the tables that changed. */
  tableRevs: Partial<Record<Table | 'tombstones', number>>;
}

export const CounterEntity = new EntitySchema<Counter>({
  name: 'counters',
  columns: {
    businessId: { type: 'text', primary: true },
    rev: { type: 'bigint' },
    epoch: { type: 'text' },
    memberEpochs: { type: 'simple-json' },
    tableRevs: { type: 'simple-json' },
  },
});

/** A row that was deleted, or that left someone's view. */
export interface Tombstone {
  businessId: string;
  rev: number;
  tableName: Table;
  rowId: string;
  /** `office` (with owners), `crew` for all of them, or one crew member's id. */
  audience: string;
}

export const TombstoneEntity = new EntitySchema<Tombstone>({
  name: 'tombstones',
  columns: {
    businessId: { type: 'text', primary: true },
    rev: { type: 'bigint', primary: true },
    tableName: { type: 'text' },
    rowId: { type: 'text' },
    audience: { type: 'text' },
  },
});

/** How an operation was judged, so that a replay answers as before. */
export interface Verdict {
  businessId: string;
  memberId: string;
  id: string;
  /** Core's `Outcome`, as JSON. */
  outcome: string;
}

export const VerdictEntity = new EntitySchema<Verdict>({
  name: 'verdicts',
  columns: {
    businessId: { type: 'text', primary: true },
    memberId: { type: 'text', primary: true },
    id: { type: 'text', primary: true },
    outcome: { type: 'text' },
  },
});

/** The last of a device's operations to have been judged. */
export interface OutboxPosition {
  businessId: string;
  memberId: string;
  deviceId: string;
  seq: number;
}

export const OutboxPositionEntity = new EntitySchema<OutboxPosition>({
  name: 'outboxPositions',
  tableName: 'outboxPositions',
  columns: {
    businessId: { type: 'text', primary: true },
    deviceId: { type: 'text', primary: true },
    memberId: { type: 'text', primary: true },
    seq: { type: 'bigint' },
  },
});
