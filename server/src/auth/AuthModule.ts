import { Global, Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { AccessGuard } from './AccessGuard.ts';
import { AuthController } from './AuthController.ts';
import { CallCounter } from './CallCounter.ts';
import { CodeSender } from './CodeSender.ts';
import { Invitations } from './Invitations.ts';
import { Sessions } from './Sessions.ts';
import { SignInCodes } from './SignInCodes.ts';
import { Sweeper } from './Sweeper.ts';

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
export class AuthModule {}
