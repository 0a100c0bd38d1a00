import { Global, Module } from '@nestjs/common';
import { backUpBeforeUpgrade } from '../backups/beforeUpgrade.ts';
import { Clock } from '../config/Clock.ts';
import { Settings } from '../config/Settings.ts';
import { Broadcasts } from './Broadcasts.ts';
import { Counters } from './Counters.ts';
import { Database } from './Database.ts';

async function openMigrated(
  settings: Settings,
  clock: Clock,
): Promise<Database> {
  const database = await Database.open(settings);
  try {
    await database.migrate(() =>
      backUpBeforeUpgrade(database, settings, clock),
    );
  } catch (error) {
    await database.onApplicationShutdown();
    throw error;
  }
  return database;
}

@Global()
@Module({
  providers: [
    { provide: Database, useFactory: openMigrated, inject: [Settings, Clock] },
    Broadcasts,
    Counters,
  ],
  exports: [Database, Broadcasts, Counters],
})
export class DatabaseModule {}
