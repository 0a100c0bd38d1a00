import { Global, Module } from '@nestjs/common';
import { Mailer } from './Mailer.ts';

@Global()
@Module({ providers: [Mailer], exports: [Mailer] })
export class MailModule {}
