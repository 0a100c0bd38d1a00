import { Module } from '@nestjs/common';
import { OpenApiController } from './OpenApiController.ts';

@Module({ controllers: [OpenApiController] })
export class OpenApiModule {}
