import type { INestApplicationContext } from '@nestjs/common';
import { changesTo } from '@vanbook/core/engine/changes';
import { Clock } from '../server/src/config/Clock.ts';
import { Settings } from '../server/src/config/Settings.ts';
import { PersonEntity } from '../server/src/database/entities/auth.ts';
import { PhotoFiles } from '../server/src/photos/PhotoFiles.ts';
import { Ledger } from '../server/src/sync/Ledger.ts';
import {
  generateFirm,
  SIZES,
  type Recipe,
  type SampleFirm,
} from './sample/generateFirm.ts';

/** Adds the sample firm to a server that is running in this process, with work round that server's today. */
export function seedFirm(
  { app }: { app: INestApplicationContext },
  {
    seed = 1,
    size = SIZES.demo,
    now = app.get(Clock).now(),
  }: Partial<Recipe> = {},
): Promise<SampleFirm> {
  const ledger = app.get(Ledger);
  const photos = new PhotoFiles(app.get(Settings));
  let founded = false;
  return generateFirm(
    { seed, size, now },
    {
      savePhoto: (businessId, jpeg) => photos.add(businessId, jpeg),
      async saveRows(businessId, rows) {
        await ledger[founded ? 'write' : 'found'](
          businessId,
          async (records, { manager }) => {
            for (const row of rows) records.write(row);
            for (const { after } of changesTo(rows, 'members')) {
              if (after?.authUserId)
                await manager.insert(PersonEntity, {
                  id: after.authUserId,
                  email: after.email,
                });
            }
          },
        );
        founded = true;
      },
    },
  );
}
