import { Injectable } from '@nestjs/common';
import { Clock } from '../config/Clock.ts';
import { Settings } from '../config/Settings.ts';
import { StartupError } from '../config/StartupError.ts';
import { Database } from '../database/Database.ts';
import { KeyRecordEntity, type KeyRecord } from '../database/entities/auth.ts';

/** What the database knows of the encryption key: which one it is, and whether anyone has a copy. */
@Injectable()
export class KeyRecords {
  constructor(
    private readonly database: Database,
    private readonly settings: Settings,
    private readonly clock: Clock,
  ) {}

  /** PostgreSQL opens whatever the key, and a wrong one would go on to write photos and backups that the right one cannot read. */
  async requireRightKey(): Promise<void> {
    const fingerprint = this.settings.keyFor('fingerprint').toString('hex');
    await this.database.use(manager =>
      manager
        .createQueryBuilder()
        .insert()
        .into(KeyRecordEntity)
        .values({ id: 'key', fingerprint, savedAt: null })
        .orIgnore()
        .execute(),
    );
    if ((await this.record()).fingerprint !== fingerprint) {
      throw new StartupError(
        'This key is not the one that the database was set up with. Set VANBOOK_KEY to that key. No records have been changed.',
      );
    }
  }

  async isSaved(): Promise<boolean> {
    return (await this.record()).savedAt !== null;
  }

  async markSaved(): Promise<void> {
    await this.database.use(manager =>
      manager.update(
        KeyRecordEntity,
        { id: 'key' },
        { savedAt: this.clock.now() },
      ),
    );
  }

  private record(): Promise<KeyRecord> {
    return this.database.use(manager =>
      manager.findOneByOrFail(KeyRecordEntity, { id: 'key' }),
    );
  }
}
