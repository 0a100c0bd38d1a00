import { Module } from '@nestjs/common';
import { Backups } from './Backups.ts';
import { BackupsController } from './BackupsController.ts';

@Module({ controllers: [BackupsController], providers: [Backups] })
export class BackupsModule {}
