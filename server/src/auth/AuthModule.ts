import { Global, Module } from '@nestjs/common';
import { APP_GUARD, HttpAdapterHost } from '@nestjs/core';
import type { FastifyAdapter } from '@nestjs/platform-fastify';
import { mayBeLarge } from '../http/bodyLimit.ts';
import { AccessGuard } from './AccessGuard.ts';
import { AuthController } from './AuthController.ts';
import { CallCounter } from './CallCounter.ts';
import { CodeSender } from './CodeSender.ts';
import { Invitations } from './Invitations.ts';
import { Sessions } from './Sessions.ts';
import { SignInCodes } from './SignInCodes.ts';
import { Sweeper } from './Sweeper.ts';
import { tokenOf } from './tokens.ts';

@Global()
@Module({
  controllers: [AuthController],
  providers: [
    CallCounter,
    CodeSender,
    Invitations,
    Sessions,
    SignInCodes,
    Sweeper,
    { provide: APP_GUARD, useClass: AccessGuard },
  ],
  exports: [Sessions],
})
export class AuthModule {
  constructor(
    { httpAdapter }: HttpAdapterHost<FastifyAdapter>,
    sessions: Sessions,
  ) {
    // The guard runs only once a body has been parsed, so a stranger's large one is turned away here.
    httpAdapter.getInstance().addHook('preParsing', async request => {
      if (mayBeLarge(request)) await sessions.requireMember(tokenOf(request));
    });
  }
}
