import { Module } from '@nestjs/common';
import { EventsGateway } from './EventsGateway.ts';

@Module({ providers: [EventsGateway] })
export class EventsModule {}
