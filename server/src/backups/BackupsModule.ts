import { Module } from '@nestjs/common';
import { Backups } from './Backups.ts';
import { BackupsController } from './BackupsController.ts';
import { Journal } from './Journal.ts';

@Module({
  controllers: [BackupsController],
  providers: [Backups, Journal],
  exports: [Journal],
})
export class BackupsModule {}
