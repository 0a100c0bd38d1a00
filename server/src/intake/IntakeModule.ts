import { Module } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import type { FastifyAdapter } from '@nestjs/platform-fastify';
import { Intake } from './Intake.ts';
import { IntakeController } from './IntakeController.ts';
import { MailboxReader } from './MailboxReader.ts';
import { MOST_EMAIL_BYTES } from './readEmail.ts';

@Module({
  controllers: [IntakeController],
  providers: [Intake, MailboxReader],
  exports: [MailboxReader],
})
export class IntakeModule {
  constructor({ httpAdapter }: HttpAdapterHost<FastifyAdapter>) {
    httpAdapter.useBodyParser('message/rfc822', false, {
      bodyLimit: MOST_EMAIL_BYTES,
    });
  }
}
