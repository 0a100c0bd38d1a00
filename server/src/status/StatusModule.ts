import { Module } from '@nestjs/common';
import { IntakeModule } from '../intake/IntakeModule.ts';
import { KeyRecords } from './KeyRecords.ts';
import { StatusController } from './StatusController.ts';

@Module({
  imports: [IntakeModule],
  controllers: [StatusController],
  providers: [KeyRecords],
})
export class StatusModule {}
