import { Module } from '@nestjs/common';
import { AuthModule } from './auth/AuthModule.ts';
import { BackupsModule } from './backups/BackupsModule.ts';
import { BusinessesModule } from './businesses/BusinessesModule.ts';
import { DatabaseModule } from './database/DatabaseModule.ts';
import { DownloadModule } from './download/DownloadModule.ts';
import { EventsModule } from './events/EventsModule.ts';
import { HttpModule } from './http/HttpModule.ts';
import { ImportsModule } from './imports/ImportsModule.ts';
import { IntakeModule } from './intake/IntakeModule.ts';
import { MailModule } from './mail/MailModule.ts';
import { MessagingModule } from './messaging/MessagingModule.ts';
import { PhotosModule } from './photos/PhotosModule.ts';
import { StatusModule } from './status/StatusModule.ts';
import { OpenApiModule } from './openApi/OpenApiModule.ts';
import { SyncModule } from './sync/SyncModule.ts';
import { CalendarFeedModule } from './calendarFeed/CalendarFeedModule.ts';
import { CustomerPagesModule } from './customerPages/CustomerPagesModule.ts';

@Module({
  imports: [
    DatabaseModule,
    HttpModule,
    MailModule,
    AuthModule,
    BusinessesModule,
    StatusModule,
    SyncModule,
    EventsModule,
    PhotosModule,
    BackupsModule,
    DownloadModule,
    CustomerPagesModule,
    CalendarFeedModule,
    MessagingModule,
    IntakeModule,
    OpenApiModule,
    ImportsModule,
  ],
})
export class AppModule {}
