import { Module } from '@nestjs/common';
import { BusinessesController } from './BusinessesController.ts';

@Module({ controllers: [BusinessesController] })
export class BusinessesModule {}
