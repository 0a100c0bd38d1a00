import { TableIndex, type MigrationInterface, type QueryRunner } from 'typeorm';
import { createTable, type TableOutline } from './createTable.ts';

const OUTLINES: Record<string, TableOutline> = {
  people: { columns: 'id email', key: 'id' },
  signInCodes: {
    columns: 'email askedBy codeHash expiresAt triesLeft:bigint',
    key: 'email askedBy',
  },
  sessions: {
    columns: `id authUserId businessId? memberId? name tokenHash refreshHash
      previousRefreshHash? createdAt refreshedAt endedBecause?`,
    key: 'id',
    indices: ['authUserId'],
  },
  rateCounts: { columns: 'id count:bigint resetsAt', key: 'id' },
  keyRecord: { columns: 'id fingerprint savedAt?', key: 'id' },
};

export class SignIn1799000000100 implements MigrationInterface {
  readonly name = 'SignIn1799000000100';

  async up(runner: QueryRunner): Promise<void> {
    for (const [name, outline] of Object.entries(OUTLINES))
      await createTable(runner, name, outline);
    await runner.createIndex(
      'people',
      new TableIndex({
        name: 'people_email',
        columnNames: ['email'],
        isUnique: true,
      }),
    );
  }

  async down(runner: QueryRunner): Promise<void> {
    for (const name of Object.keys(OUTLINES)) await runner.dropTable(name);
  }
}
