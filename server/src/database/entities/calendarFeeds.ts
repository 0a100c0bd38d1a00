import { EntitySchema } from 'typeorm';

/** A member has at most one. Whoever holds its secret reads that member's schedule. */
interface CalendarFeed {
  businessId: string;
  memberId: string;
  secret: string;
}

export const CalendarFeedEntity = new EntitySchema<CalendarFeed>({
  name: 'calendarFeeds',
  tableName: 'calendarFeeds',
  columns: {
    businessId: { type: 'text', primary: true },
    memberId: { type: 'text', primary: true },
    secret: { type: 'text' },
  },
});
