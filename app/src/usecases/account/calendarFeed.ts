import {
  calendarFeedLinkSchema,
  type CalendarFeedLink,
} from '@vanbook/core/protocol/calendarFeed';
import { currentDevice } from '../../sync/currentDevice';

const call = (method: string): Promise<CalendarFeedLink> =>
  currentDevice().client.call(calendarFeedLinkSchema, {
    method,
    url: '/calendar-feed',
  });

export const askFeedLink = (): Promise<CalendarFeedLink> => call('GET');
export const makeFeedLink = (): Promise<CalendarFeedLink> => call('POST');
export const revokeFeedLink = (): Promise<CalendarFeedLink> => call('DELETE');
