import { Global, Module } from '@nestjs/common';
import { APP_FILTER } from '@nestjs/core';
import { ErrorFilter } from './ErrorFilter.ts';
import { HealthController } from './HealthController.ts';
import { RateLimits } from './RateLimits.ts';
import { WebAppController } from './WebAppController.ts';

@Global()
@Module({
  controllers: [HealthController, WebAppController],
  providers: [RateLimits, { provide: APP_FILTER, useClass: ErrorFilter }],
  exports: [RateLimits],
})
export class HttpModule {}
