import { forbidden, refuse, type Refusal } from '../engine/Refusal.ts';
import type { Invoice, Quote } from '../records/billing.ts';
import { STAGES, type Job, type Stage } from '../records/jobs.ts';
import { STAGE_LABELS } from '../records/labels.ts';
import type { Role } from '../records/team.ts';

interface StageFacts {
  job: Pick<Job, 'stage' | 'lost' | 'start'>;
  quotes: readonly Pick<Quote, 'status'>[];
  invoices: readonly Pick<Invoice, 'status'>[];
}

interface Requirement {
  code: string;
  message: string;
  met(facts: StageFacts): boolean;
}

/** What a job needs before it moves forward into a stage. */
const REQUIREMENTS: Partial<Record<Stage, Requirement[]>> = {
  quoted: [
    {
      code: 'needs_sent_quote',
      message: 'Send a quote first.',
      met: ({ quotes }) => quotes.some(quote => quote.status !== 'draft'),
    },
  ],
  confirmed: [
    {
      code: 'needs_accepted_quote',
      message: 'The customer must accept a quote first.',
      met: ({ quotes }) => quotes.some(quote => quote.status === 'accepted'),
    },
    {
      code: 'needs_start',
      message: 'Give the job a start time first.',
      met: ({ job }) => job.start !== null,
    },
  ],
  invoiced: [
    {
      code: 'needs_invoice',
      message: 'The job needs an invoice that is not void.',
      met: ({ invoices }) =>
        invoices.some(invoice => invoice.status !== 'void'),
    },
  ],
};

const CREW_MOVES: Partial<Record<Stage, Stage>> = {
  confirmed: 'in_progress',
  in_progress: 'completed',
};

export const nextStage = (stage: Stage): Stage | undefined =>
  STAGES[STAGES.indexOf(stage) + 1];

export const previousStage = (stage: Stage): Stage | undefined =>
  STAGES[STAGES.indexOf(stage) - 1];

export const hasReached = (job: Pick<Job, 'stage'>, stage: Stage): boolean =>
  STAGES.indexOf(job.stage) >= STAGES.indexOf(stage);

/** A job that falls through is "lost" until it is booked, and "cancelled" after. */
export const lostLabel = (job: Pick<Job, 'stage'>): string =>
  hasReached(job, 'confirmed') ? 'Cancelled' : 'Lost';

export const lostRefusal = (job: Pick<Job, 'stage'>): Refusal =>
  refuse(
    'job_lost',
    `This job is ${lostLabel(job).toLowerCase()}. Reopen it first.`,
  );

/** Why this person cannot move the job to the stage, or nothing if they can. */
export function stageObstacle(
  facts: StageFacts,
  stage: Stage,
  role: Role,
): Refusal | undefined {
  const { job } = facts;
  if (role === 'crew' && CREW_MOVES[job.stage] !== stage) {
    return forbidden('Crew can only start a confirmed job and complete it.');
  }
  if (job.lost) return lostRefusal(job);
  if (stage === previousStage(job.stage)) return undefined;
  if (stage !== nextStage(job.stage)) {
    return refuse(
      'one_step',
      `This job is at ${STAGE_LABELS[job.stage]}, and moves one stage at a time.`,
    );
  }
  const missing = REQUIREMENTS[stage]?.find(({ met }) => !met(facts));
  return missing && refuse(missing.code, missing.message);
}

/** It is ready to be started, or to be completed. */
export const canBeWorked = ({
  stage,
  lost,
}: Pick<Job, 'stage' | 'lost'>): boolean => !lost && stage in CREW_MOVES;
