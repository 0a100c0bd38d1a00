import { Module } from '@nestjs/common';
import { DocumentsModule } from '../documents/DocumentsModule.ts';
import { Claims } from './Claims.ts';
import { MessageMail } from './MessageMail.ts';
import { MessageQueue } from './MessageQueue.ts';
import { MessageSender } from './MessageSender.ts';
import { QuoteExpiry } from './QuoteExpiry.ts';
import { SmsGateway } from './SmsGateway.ts';

@Module({
  imports: [DocumentsModule],
  providers: [
    Claims,
    MessageSender,
    MessageMail,
    MessageQueue,
    QuoteExpiry,
    SmsGateway,
  ],
})
export class MessagingModule {}
