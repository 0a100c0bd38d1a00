import { Module } from '@nestjs/common';
import { KeyRecords } from './KeyRecords.ts';
import { StatusController } from './StatusController.ts';

@Module({ controllers: [StatusController], providers: [KeyRecords] })
export class StatusModule {}
