import { Controller, Get } from '@nestjs/common';
import type { BackupStatus } from '@vanbook/core/protocol/backups';
import { Roles } from '../auth/Caller.ts';
import { Backups } from './Backups.ts';

@Controller('backups')
export class BackupsController {
  constructor(private readonly backups: Backups) {}

  @Roles('owner')
  @Get()
  status(): Promise<BackupStatus> {
    return this.backups.status();
  }
}
