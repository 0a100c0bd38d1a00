import { STAGES } from '@vanbook/core/records/jobs';
import type { Span } from '@vanbook/core/rules/calendar';
import { UNPAID_STATUSES } from '@vanbook/core/rules/invoices';
import { hasReached } from '@vanbook/core/rules/stages';
import type { SqlValue } from '../database/Sqlite';

export type Condition = [sql: string, ...parameters: SqlValue[]];

export const joined = (
  parts: readonly Condition[],
  by: 'AND' | 'OR' | 'UNION ALL',
): Condition => [
  parts.map(([sql]) => sql).join(` ${by} `),
  ...parts.flatMap(([, ...parameters]) => parameters),
];

export const allOf = (conditions: readonly Condition[]): Condition =>
  joined(conditions, 'AND');

/** Only for core's own words, such as stages. Whatever a person typed goes in a parameter. */
export const oneOf = (words: readonly string[]): string =>
  `IN (${words.map(word => `'${word}'`)})`;

/** Work that is still to be won or done. */
export const OPEN_JOB = `jobs.lost = 0 AND jobs.stage ${oneOf(STAGES.filter(stage => !hasReached({ stage }, 'completed')))}`;

/** A condition on `jobs`, whose parameter is a member's id. */
export const ASSIGNED_TO =
  'EXISTS (SELECT 1 FROM assignments WHERE jobId = jobs.id AND memberId = ?)';

export const UNPAID_INVOICE = `invoices.status ${oneOf(UNPAID_STATUSES)}`;

/** A condition on `members`. An owner or office member counts once they have been put on a job. */
export const GOES_ON_JOBS =
  "active AND (role = 'crew' OR EXISTS (SELECT 1 FROM assignments WHERE memberId = members.id))";

export const NAME_OF_CUSTOMER =
  '(SELECT name FROM customers WHERE id = jobs.customerId)';

export const CUSTOMER_NAME = `${NAME_OF_CUSTOMER} AS customerName`;

export const CREW_IDS =
  'json((SELECT json_group_array(memberId) FROM assignments WHERE jobId = jobs.id))';

/** Jobs that fall in the span or run through it. One with no date goes by when it came in. */
export const jobsWithin = ({ start, end }: Span): [string, string[]] => [
  `jobs.rowid IN (
    SELECT rowid FROM jobs WHERE "end" > ? AND start < ?
    UNION ALL SELECT rowid FROM jobs WHERE "end" IS NULL AND start >= ? AND start < ?
    UNION ALL SELECT rowid FROM jobs WHERE "end" IS NULL AND start IS NULL AND createdAt >= ? AND createdAt < ?
    UNION ALL SELECT rowid FROM jobs WHERE ongoing = 1 AND (lost = 0 OR lostAt >= ?) AND start < ?)`,
  [start, end, start, end, start, end, start, end],
];
