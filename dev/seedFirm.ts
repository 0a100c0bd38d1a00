import type { INestApplicationContext } from '@nestjs/common';
import { changesTo, type Change } from '@vanbook/core/engine/changes';
import { Clock } from '../server/src/config/Clock.ts';
import { Settings } from '../server/src/config/Settings.ts';
import { Database } from '../server/src/database/Database.ts';
import { PersonEntity } from '../server/src/database/entities/auth.ts';
import { PhotoFiles } from '../server/src/photos/PhotoFiles.ts';
import { Ledger } from '../server/src/sync/Ledger.ts';
import {
  generateFirm,
  SIZES,
  type Destination,
  type Recipe,
  type SampleFirm,
} from './sample/generateFirm.ts';

function destinationIn(app: INestApplicationContext): Destination {
  const ledger = app.get(Ledger);
  const photos = app.get(PhotoFiles);
  let founded = false;
  const write = async (businessId: string, rows: Change[]): Promise<void> => {
    if (!rows.length) return;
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
  };
  return {
    savePhoto: (businessId, jpeg) => photos.add(businessId, jpeg),
    // Assignments go ahead of their jobs, which spares the ledger from working out what each brings into a crew's view.
    async saveRows(businessId, rows) {
      await write(businessId, changesTo(rows, 'assignments'));
      await write(
        businessId,
        rows.filter(({ table }) => table !== 'assignments'),
      );
    },
  };
}

/** Years of rows at once would push the indexes out of SQLite's cache, to be decrypted again and again. */
async function withLargeCache<T>(
  database: Database,
  work: () => Promise<T>,
): Promise<T> {
  const [usual] = await database.query<{ cache_size: number }>(
    'PRAGMA cache_size',
  );
  await database.query('PRAGMA cache_size = -1000000');
  return work().finally(() =>
    database.query(`PRAGMA cache_size = ${usual?.cache_size}`),
  );
}

/** Adds the sample firm to a server that is running in this process, with work round that server's today. */
export function seedFirm(
  { app }: { app: INestApplicationContext },
  {
    seed = 1,
    size = SIZES.demo,
    now = app.get(Clock).now(),
  }: Partial<Recipe> = {},
): Promise<SampleFirm> {
  const generate = (): Promise<SampleFirm> =>
    generateFirm({ seed, size, now }, destinationIn(app));
  return app.get(Settings).databaseUrl
    ? generate()
    : withLargeCache(app.get(Database), generate);
}
