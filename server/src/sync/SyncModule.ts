import { Global, Module } from '@nestjs/common';
import { Ledger } from './Ledger.ts';
import { OperationRoutes } from './OperationRoutes.ts';
import { OperationRunner } from './OperationRunner.ts';
import { Pulls } from './Pulls.ts';
import { SyncController } from './SyncController.ts';
import { Verdicts } from './Verdicts.ts';

@Global()
@Module({
  controllers: [SyncController, OperationRoutes],
  providers: [Ledger, OperationRunner, Pulls, Verdicts],
  exports: [Ledger, OperationRunner],
})
export class SyncModule {}
