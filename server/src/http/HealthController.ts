import { Controller, Get } from '@nestjs/common';
import { Public } from '../auth/Caller.ts';
import { Database } from '../database/Database.ts';

@Controller()
export class HealthController {
  constructor(private readonly database: Database) {}

  @Public()
  @Get('health')
  async health(): Promise<{ status: 'ok' }> {
    await this.database.query('SELECT 1');
    return { status: 'ok' };
  }
}
