import {
  Injectable,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from '@nestjs/common';
import type { BackupStatus } from '@vanbook/core/protocol/backups';
import { addMinutes } from '@vanbook/core/rules/zones';
import { Clock } from '../config/Clock.ts';
import { log } from '../config/log.ts';
import { repeat, type Repeating } from '../config/repeat.ts';
import { Settings } from '../config/Settings.ts';
import { Database } from '../database/Database.ts';
import { BackupRecordEntity } from '../database/entities/backups.ts';
import { CounterEntity } from '../database/entities/sync.ts';
import type { Occasion } from './backupNames.ts';
import { explainFailure } from './explainFailure.ts';
import { makeBackup, type Backup } from './makeBackup.ts';

const PAUSE_MS = 60_000;
const DAY_MINUTES = 24 * 60;
const RETRY_MINUTES = 30;
const THE_RECORD = { id: 'backup' } as const;

/** Makes the daily backup, and keeps the record of how backups stand. */
@Injectable()
export class Backups implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly stopping = new AbortController();
  private watching?: Repeating;
  /** A failure that could not be recorded either, as on a full disk. */
  private unrecorded?: BackupStatus['failure'];

  constructor(
    private readonly database: Database,
    private readonly settings: Settings,
    private readonly clock: Clock,
  ) {}

  onApplicationBootstrap(): void {
    this.watching = repeat('The daily backup', PAUSE_MS, () =>
      this.makeIfDue(),
    );
    this.watching.wake();
  }

  async onModuleDestroy(): Promise<void> {
    this.stopping.abort();
    await this.watching?.stop();
  }

  async status(): Promise<BackupStatus> {
    const { lastGoodAt, lostPhotos, nextAt, failure } = await this.database.use(
      manager => manager.findOneByOrFail(BackupRecordEntity, THE_RECORD),
    );
    const stillFailing =
      this.unrecorded && this.unrecorded.at > (lastGoodAt ?? '')
        ? this.unrecorded
        : null;
    return { lastGoodAt, lostPhotos, nextAt, failure: failure ?? stillFailing };
  }

  /** An empty server makes none, or the newest backup after a loss would be one of nothing. */
  async makeIfDue(): Promise<void> {
    const { nextAt } = await this.status();
    const now = this.clock.now();
    // One that is due more than a day ahead was planned by a clock that was wrong.
    if (now < nextAt && nextAt <= addMinutes(now, DAY_MINUTES + RETRY_MINUTES))
      return;
    if (!(await this.database.use(manager => manager.exists(CounterEntity))))
      return;
    await this.recordingFailure(async () => {
      // Of several instances, only the one that moves the time goes on. If it is killed, the backup falls due again.
      const { affected } = await this.database.use(manager =>
        manager.update(
          BackupRecordEntity,
          { ...THE_RECORD, nextAt },
          { nextAt: addMinutes(now, RETRY_MINUTES) },
        ),
      );
      if (!affected) return;
      await this.makeAndRecord('daily').catch(error => {
        if (!this.stopping.signal.aborted) throw error;
        return this.record({ nextAt });
      });
    });
  }

  makeNow(): Promise<Backup> {
    return this.recordingFailure(() => this.makeAndRecord('manual'));
  }

  private async makeAndRecord(occasion: Occasion): Promise<Backup> {
    const madeAt = this.clock.now();
    const backup = await makeBackup(this.settings, {
      occasion,
      madeAt,
      signal: this.stopping.signal,
    });
    for (const photo of backup.lostPhotos)
      log.warn(
        `The photo file ${photo} is missing or damaged, so it was not backed up.`,
      );
    await this.record({
      lastGoodAt: madeAt,
      lostPhotos: backup.lostPhotos.length,
      failure: null,
      ...(occasion === 'daily' && { nextAt: addMinutes(madeAt, DAY_MINUTES) }),
    });
    return backup;
  }

  private async recordingFailure<T>(work: () => Promise<T>): Promise<T> {
    try {
      return await work();
    } catch (error) {
      const failure = { at: this.clock.now(), message: explainFailure(error) };
      await this.record({ failure }).catch(() => (this.unrecorded = failure));
      throw error;
    }
  }

  private async record(fields: Partial<BackupStatus>): Promise<void> {
    await this.database.use(manager =>
      manager.update(BackupRecordEntity, THE_RECORD, fields),
    );
  }
}
