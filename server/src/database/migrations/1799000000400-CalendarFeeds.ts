import type { MigrationInterface, QueryRunner } from 'typeorm';
import { createTable } from './createTable.ts';

export class CalendarFeeds1799000000400 implements MigrationInterface {
  readonly name = 'CalendarFeeds1799000000400';

  up(runner: QueryRunner): Promise<void> {
    return createTable(runner, 'calendarFeeds', {
      columns: 'businessId memberId secret',
      key: 'businessId memberId',
      indices: ['secret'],
    });
  }

  down(runner: QueryRunner): Promise<void> {
    return runner.dropTable('calendarFeeds');
  }
}
