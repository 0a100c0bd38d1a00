import type { z } from 'zod';
import type { Operation } from '../engine/defineOperation.ts';
import * as crew from './crew.ts';
import * as customers from './customers.ts';
import * as enquiries from './enquiries.ts';
import * as hours from './hours.ts';
import * as invoices from './invoices.ts';
import * as jobs from './jobs.ts';
import * as messages from './messages.ts';
import * as notes from './notes.ts';
import * as payments from './payments.ts';
import * as prices from './prices.ts';
import * as quoteAnswers from './quoteAnswers.ts';
import * as quotes from './quotes.ts';
import * as settings from './settings.ts';
import * as stages from './stages.ts';
import * as surveys from './surveys.ts';
import * as team from './team.ts';

// These files export operations and nothing else. What they share is in steps/.
const DEFINED = {
  ...crew,
  ...customers,
  ...enquiries,
  ...hours,
  ...invoices,
  ...jobs,
  ...messages,
  ...notes,
  ...payments,
  ...prices,
  ...quoteAnswers,
  ...quotes,
  ...settings,
  ...stages,
  ...surveys,
  ...team,
};

type Defined = (typeof DEFINED)[keyof typeof DEFINED];
type ByType = { [O in Defined as O['type']]: O };

export type OperationType = keyof ByType;
export type ArgsOf<T extends OperationType> = z.input<ByType[T]['args']>;
export type AnswerOf<T extends OperationType> = Awaited<
  ReturnType<ByType[T]['apply']>
>;

/** Runs one operation and gives its answer, or throws its refusal. */
export type Run = <T extends OperationType>(
  type: T,
  args: ArgsOf<T>,
) => Promise<AnswerOf<T>>;

export const OPERATIONS: readonly Operation[] = Object.values(DEFINED);

const BY_TYPE = new Map(
  OPERATIONS.map(operation => [operation.type, operation]),
);

export const findOperation = (type: string): Operation | undefined =>
  BY_TYPE.get(type);
