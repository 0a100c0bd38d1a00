import { Module } from '@nestjs/common';
import { BackupsModule } from '../backups/BackupsModule.ts';
import { CalendarFeedController } from './CalendarFeedController.ts';

@Module({ imports: [BackupsModule], controllers: [CalendarFeedController] })
export class CalendarFeedModule {}
