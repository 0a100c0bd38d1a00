import { Global, Module } from '@nestjs/common';
import { Settings } from '../config/Settings.ts';
import { Broadcasts } from './Broadcasts.ts';
import { Counters } from './Counters.ts';
import { Database } from './Database.ts';

async function openMigrated(settings: Settings): Promise<Database> {
  const database = await Database.open(settings);
  await database.migrate();
  return database;
}

@Global()
@Module({
  providers: [
    { provide: Database, useFactory: openMigrated, inject: [Settings] },
    Broadcasts,
    Counters,
  ],
  exports: [Database, Broadcasts, Counters],
})
export class DatabaseModule {}
