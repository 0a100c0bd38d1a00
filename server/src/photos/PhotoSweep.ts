import {
  Injectable,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from '@nestjs/common';
import { changesTo } from '@vanbook/core/engine/changes';
import type { Photo } from '@vanbook/core/records/jobs';
import { logFailure } from '../config/log.ts';
import { repeat, type Repeating } from '../config/repeat.ts';
import { Database } from '../database/Database.ts';
import { Ledger } from '../sync/Ledger.ts';
import { PhotoFiles } from './PhotoFiles.ts';

const PAUSE_MS = 6 * 60 * 60_000;

/** Removes a photo's file when its row goes and, now and then, any that a crash left without a row. */
@Injectable()
export class PhotoSweep implements OnApplicationBootstrap, OnModuleDestroy {
  private sweeping?: Repeating;

  constructor(
    private readonly database: Database,
    private readonly ledger: Ledger,
    private readonly files: PhotoFiles,
  ) {}

  onApplicationBootstrap(): void {
    this.sweeping = repeat('Sweeping photo files', PAUSE_MS, () =>
      this.sweep(),
    );
    this.ledger.onCommit(({ changes }) => {
      for (const { before, after } of changesTo(changes, 'photos')) {
        if (before && !after)
          this.files
            .remove(before.storagePath)
            .catch(error => logFailure('Removing a photo file', error));
      }
    });
  }

  async onModuleDestroy(): Promise<void> {
    await this.sweeping?.stop();
  }

  /** Only within businesses that the database holds, so that starting on the wrong database costs no photos. */
  async sweep(): Promise<void> {
    for (const { id } of await this.database.query<{ id: string }>(
      'SELECT "id" FROM "businesses"',
    )) {
      const photos = await this.database.query<Pick<Photo, 'storagePath'>>(
        'SELECT "storagePath" FROM "photos" WHERE "businessId" = ?',
        [id],
      );
      await this.files.removeAllBut(
        id,
        new Set(photos.map(photo => photo.storagePath)),
      );
    }
  }
}
