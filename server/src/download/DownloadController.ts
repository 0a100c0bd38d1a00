import { Controller, Get, Param, Post, Res } from '@nestjs/common';
import { Refusal } from '@vanbook/core/engine/Refusal';
import type { Download } from '@vanbook/core/protocol/backups';
import type { Business } from '@vanbook/core/records/business';
import { addMinutes, dayOf } from '@vanbook/core/rules/zones';
import type { FastifyReply } from 'fastify';
import { Caller, Public, Roles, type MemberCaller } from '../auth/Caller.ts';
import { Clock } from '../config/Clock.ts';
import { Settings } from '../config/Settings.ts';
import { seal, unseal } from '../files/sealing.ts';
import { RateLimits } from '../http/RateLimits.ts';
import { Ledger } from '../sync/Ledger.ts';
import { businessZip } from './businessZip.ts';

const TICKET_MINUTES = 5;
const FOR_ONE_BUSINESS = { what: 'downloads', count: 20, minutes: 60 };
/** A reader that stalls would otherwise hold a snapshot of the database open. */
const IDLE_MS = 120_000;

const EXPIRED = new Refusal(404, {
  code: 'not_found',
  message:
    'This download link has expired. Start the download again in Vanbook.',
});

/** The file can be far larger than a phone's memory, so the browser fetches it, with a ticket in place of the session. */
@Controller('download')
export class DownloadController {
  private readonly key: Buffer;

  constructor(
    private readonly settings: Settings,
    private readonly ledger: Ledger,
    private readonly limits: RateLimits,
    private readonly clock: Clock,
  ) {
    this.key = settings.keyFor('downloads');
  }

  @Roles('owner')
  @Post()
  offer(@Caller() { businessId, memberId }: MemberCaller): Download {
    const ticket = [
      businessId,
      memberId,
      addMinutes(this.clock.now(), TICKET_MINUTES),
    ].join(' ');
    return {
      path: `/download/${seal(this.key, 'ticket', Buffer.from(ticket)).toString('base64url')}`,
    };
  }

  @Public()
  @Get(':ticket')
  async send(
    @Param('ticket') ticket: string,
    @Res() reply: FastifyReply,
  ): Promise<FastifyReply> {
    const { id, timezone } = await this.businessOf(ticket);
    await this.limits.spend(FOR_ONE_BUSINESS, id);
    reply.raw.setTimeout(IDLE_MS, () => reply.raw.destroy());
    return reply
      .type('application/zip')
      .header(
        'content-disposition',
        `attachment; filename="vanbook-${dayOf(this.clock.now(), timezone)}.zip"`,
      )
      .send(businessZip(this.settings, id));
  }

  private businessOf(ticket: string): Promise<Business> {
    const [businessId, memberId = null, expiresAt = ''] =
      unseal(this.key, 'ticket', Buffer.from(ticket, 'base64url'))
        ?.toString()
        .split(' ') ?? [];
    if (!businessId || expiresAt < this.clock.now()) throw EXPIRED;
    return this.ledger.read(businessId, async records => {
      const member = await records.get('members', memberId);
      if (!member?.active || member.role !== 'owner') throw EXPIRED;
      return records.require('businesses', businessId);
    });
  }
}
