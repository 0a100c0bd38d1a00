import type { MigrationInterface, QueryRunner } from 'typeorm';
import { createTable } from './createTable.ts';

export class Mailboxes1799000000300 implements MigrationInterface {
  readonly name = 'Mailboxes1799000000300';

  up(runner: QueryRunner): Promise<void> {
    return createTable(runner, 'mailboxPositions', {
      columns: 'id uidValidity lastUid:bigint lastArrivedAt',
      key: 'id',
    });
  }

  down(runner: QueryRunner): Promise<void> {
    return runner.dropTable('mailboxPositions');
  }
}
