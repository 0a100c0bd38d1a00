import type { Context } from '../engine/defineOperation.ts';
import { writeHistory } from './history.ts';
import { giveNumbers } from './numbers.ts';

const STEPS = [giveNumbers, writeHistory];

/** What only the server does about an operation's changes, in the same transaction. Each step sees the last one's writes. */
export async function followThrough(context: Context): Promise<void> {
  for (const step of STEPS) await step(context, context.records.changes());
}
