import { z } from 'zod';

/** The answer to GET, POST and DELETE on `/calendar-feed`. Null while the member has no link. */
export const calendarFeedLinkSchema = z.object({ url: z.string().nullable() });
export type CalendarFeedLink = z.infer<typeof calendarFeedLinkSchema>;
