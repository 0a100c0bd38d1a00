import { Module } from '@nestjs/common';
import { CalendarFeedController } from './CalendarFeedController.ts';

@Module({ controllers: [CalendarFeedController] })
export class CalendarFeedModule {}
