import type { MigrationInterface, QueryRunner } from 'typeorm';
import { createTable } from './createTable.ts';

export class Backups1799000000200 implements MigrationInterface {
  readonly name = 'Backups1799000000200';

  async up(runner: QueryRunner): Promise<void> {
    await createTable(runner, 'backupRecord', {
      columns: 'id lastGoodAt? lostPhotos:bigint nextAt failure?',
      key: 'id',
    });
    await runner.query(
      `INSERT INTO "backupRecord" ("id", "lostPhotos", "nextAt") VALUES ('backup', 0, '1970-01-01T00:00:00.000Z')`,
    );
  }

  down(runner: QueryRunner): Promise<void> {
    return runner.dropTable('backupRecord');
  }
}
