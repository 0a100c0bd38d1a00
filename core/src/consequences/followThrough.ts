import { changesTo, differIn, type Change } from '../engine/changes.ts';
import type { Context } from '../engine/defineOperation.ts';
import { COLUMN_NAMES } from '../records/columns.ts';
import type { Row, Table } from '../records/tables.ts';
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

const QUIET_TABLES: readonly Table[] = [
  'addresses',
  'breaks',
  'notes',
  'photos',
  'signOffs',
  'surveyItems',
  'surveys',
];
const WORDING = ['title', 'instructions', 'updatedAt'];
const BEYOND_WORDING = COLUMN_NAMES.jobs.filter(
  name => !WORDING.includes(name),
) as (keyof Row)[];

/** No step follows from such a change, and most of a long offline queue is made of them. */
const isQuiet = ({ table, before, after }: Change): boolean =>
  table === 'jobs'
    ? !differIn(BEYOND_WORDING, before, after)
    : QUIET_TABLES.includes(table);

/** What only the server does about an operation's changes, in the same transaction. Each step sees the last one's writes. */
export async function followThrough(context: Context): Promise<void> {
  if (context.records.changes().every(isQuiet)) return;
  for (const step of STEPS) {
    const changes = context.records.changes();
    const business = changesTo(changes, 'businesses')[0]?.after;
    await step(business ? { ...context, business } : context, changes);
  }
}
