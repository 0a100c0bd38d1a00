import { Controller, Get } from '@nestjs/common';
import type { ServerStatus } from '@vanbook/core/protocol/serverStatus';
import { Caller, Roles, type MemberCaller } from '../auth/Caller.ts';
import { Settings } from '../config/Settings.ts';
import { MailboxReader } from '../intake/MailboxReader.ts';
import { KeyRecords } from './KeyRecords.ts';

@Controller('server')
export class StatusController {
  constructor(
    private readonly settings: Settings,
    private readonly keys: KeyRecords,
    private readonly mailbox: MailboxReader,
  ) {}

  @Roles('owner', 'office')
  @Get('status')
  async status(@Caller() { role }: MemberCaller): Promise<ServerStatus> {
    const { smtpUrl, smsUrl, publicUrl, intakeAddress } = this.settings;
    return {
      mailSetUp: smtpUrl !== undefined,
      smsSetUp: smsUrl !== undefined,
      publicUrl,
      intakeAddress: intakeAddress ?? null,
      mailboxProblem: this.mailbox.problem,
      ...(role === 'owner' && { keySaved: await this.keys.isSaved() }),
    };
  }
}
