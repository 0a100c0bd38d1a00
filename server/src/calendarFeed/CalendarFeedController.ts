import { randomBytes } from 'node:crypto';
import {
  Controller,
  Delete,
  Get,
  Header,
  NotFoundException,
  Param,
  Post,
} from '@nestjs/common';
import type { CalendarFeedLink } from '@vanbook/core/protocol/calendarFeed';
import { Caller, Public, type MemberCaller } from '../auth/Caller.ts';
import { Journal } from '../backups/Journal.ts';
import { Clock } from '../config/Clock.ts';
import { Settings } from '../config/Settings.ts';
import { Database } from '../database/Database.ts';
import { CalendarFeedEntity } from '../database/entities/calendarFeeds.ts';
import { Ledger } from '../sync/Ledger.ts';
import { scheduleCalendar } from './scheduleCalendar.ts';

const FILE_NAME = /^([\w-]{32})\.ics$/;

@Controller('calendar-feed')
export class CalendarFeedController {
  constructor(
    private readonly database: Database,
    private readonly ledger: Ledger,
    private readonly journal: Journal,
    private readonly settings: Settings,
    private readonly clock: Clock,
  ) {}

  @Get()
  async link(
    @Caller() { businessId, memberId }: MemberCaller,
  ): Promise<CalendarFeedLink> {
    const feed = await this.database.use(manager =>
      manager.findOneBy(CalendarFeedEntity, { businessId, memberId }),
    );
    return { url: feed && this.urlOf(feed.secret) };
  }

  /** Any earlier link stops working. */
  @Post()
  async replace(
    @Caller() { businessId, memberId }: MemberCaller,
  ): Promise<CalendarFeedLink> {
    const secret = randomBytes(24).toString('base64url');
    await this.database.use(manager =>
      manager.upsert(CalendarFeedEntity, { businessId, memberId, secret }, [
        'businessId',
        'memberId',
      ]),
    );
    this.journal.note({ kind: 'calendarLink', businessId, memberId, secret });
    return { url: this.urlOf(secret) };
  }

  @Delete()
  async revoke(
    @Caller() { businessId, memberId }: MemberCaller,
  ): Promise<CalendarFeedLink> {
    await this.database.use(manager =>
      manager.delete(CalendarFeedEntity, { businessId, memberId }),
    );
    this.journal.note({
      kind: 'calendarLink',
      businessId,
      memberId,
      secret: null,
    });
    return { url: null };
  }

  @Public()
  @Get(':file')
  @Header('content-type', 'text/calendar; charset=utf-8')
  @Header('x-robots-tag', 'noindex')
  async calendar(@Param('file') file: string): Promise<string> {
    const secret = FILE_NAME.exec(file)?.[1];
    const feed =
      secret &&
      (await this.database.use(manager =>
        manager.findOneBy(CalendarFeedEntity, { secret }),
      ));
    if (!feed) throw new NotFoundException();
    return this.ledger.read(feed.businessId, async records => {
      const member = await records.get('members', feed.memberId);
      if (!member?.active) throw new NotFoundException();
      return scheduleCalendar(records, member.id, this.clock.now());
    });
  }

  private urlOf(secret: string): string {
    return `${this.settings.publicUrl}/calendar-feed/${secret}.ics`;
  }
}
