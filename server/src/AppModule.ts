import { Module } from '@nestjs/common';
import { AuthModule } from './auth/AuthModule.ts';
import { BusinessesModule } from './businesses/BusinessesModule.ts';
import { DatabaseModule } from './database/DatabaseModule.ts';
import { EventsModule } from './events/EventsModule.ts';
import { HttpModule } from './http/HttpModule.ts';
import { MailModule } from './mail/MailModule.ts';
import { SyncModule } from './sync/SyncModule.ts';

@Module({
  imports: [
    DatabaseModule,
    HttpModule,
    MailModule,
    AuthModule,
    BusinessesModule,
    SyncModule,
    EventsModule,
  ],
})
export class AppModule {}
