import { COLUMNS } from '@vanbook/core/records/columns';
import { TABLES, type Row, type Table } from '@vanbook/core/records/tables';
import { EntitySchema } from 'typeorm';
import { BackupRecordEntity } from './entities/backups.ts';
import { CalendarFeedEntity } from './entities/calendarFeeds.ts';
import { MailboxPositionEntity } from './entities/mailboxes.ts';
import {
  KeyRecordEntity,
  PersonEntity,
  RateCountEntity,
  SessionEntity,
  SignInCodeEntity,
} from './entities/auth.ts';
import {
  CounterEntity,
  OutboxPositionEntity,
  TombstoneEntity,
  VerdictEntity,
} from './entities/sync.ts';

export type StoredRow<T extends Table> = Row<T> & {
  businessId: string;
  rev: number;
};

const TYPES = {
  text: 'text',
  integer: 'bigint',
  boolean: 'boolean',
  json: 'simple-json',
} as const;

const entityOf = (table: Table): EntitySchema =>
  new EntitySchema({
    name: table,
    tableName: table,
    columns: {
      ...Object.fromEntries(
        COLUMNS[table].map(({ name, kind, nullable }) => [
          name,
          { type: TYPES[kind], nullable },
        ]),
      ),
      businessId: { type: 'text', primary: true },
      id: { type: 'text', primary: true },
      rev: { type: 'bigint' },
    },
  });

/** The synced tables, from core's schemas. They are written only through the ledger. */
export const RECORD_ENTITIES = Object.fromEntries(
  TABLES.map(table => [table, entityOf(table)]),
) as {
  [T in Table]: EntitySchema<StoredRow<T>>;
};

export const ENTITIES: EntitySchema[] = [
  ...Object.values(RECORD_ENTITIES),
  PersonEntity,
  SessionEntity,
  SignInCodeEntity,
  RateCountEntity,
  KeyRecordEntity,
  CounterEntity,
  TombstoneEntity,
  VerdictEntity,
  OutboxPositionEntity,
  CalendarFeedEntity,
  MailboxPositionEntity,
  BackupRecordEntity,
];
