import { changesTo } from '../engine/changes.ts';
import type { Context } from '../engine/defineOperation.ts';
import { planBookingMessages } from './bookingMessages.ts';
import { planChasing } from './chasing.ts';
import { tellCrew } from './crewNotices.ts';
import { writeHistory } from './history.ts';
import { writeMessages } from './messageContents.ts';
import { applyMessageSettings } from './messageSettings.ts';
import { giveNumbers } from './numbers.ts';
import { rereadPhones } from './phoneKeys.ts';

const STEPS = [
  giveNumbers,
  rereadPhones,
  writeHistory,
  planBookingMessages,
  planChasing,
  applyMessageSettings,
  tellCrew,
  writeMessages,
];

/** What only the server does about an operation's changes, in the same transaction. Each step sees the last one's writes. */
export async function followThrough(context: Context): Promise<void> {
  for (const step of STEPS) {
    const changes = context.records.changes();
    const business = changesTo(changes, 'businesses')[0]?.after;
    await step(business ? { ...context, business } : context, changes);
  }
}
