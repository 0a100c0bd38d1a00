import { Refusal } from '@vanbook/core/engine/Refusal';
import type { Job, Stage } from '@vanbook/core/records/jobs';
import { STAGE_LABELS } from '@vanbook/core/records/labels';
import { resumesTomorrow } from '@vanbook/core/rules/hours';
import { dayOf, formatInstant } from '@vanbook/core/rules/zones';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useBusiness } from '../../hooks/useBusiness';
import { useMoney } from '../../hooks/useMoney';
import { jobSummary } from '../../projections/jobs/jobCards';
import { sentQuotes } from '../../projections/jobs/jobDetail';
import { latestSignOff } from '../../projections/site/site';
import { edit, now, read } from '../../usecases/edit';
import { askToConfirm } from '../ui';
import { offerToUnassign } from './offerToUnassign';

type MoveStage = (job: Job, stage: Stage) => Promise<void>;

interface Remedy {
  message?: string;
  confirmLabel: string;
  apply(): unknown;
}

/** It offers the sign-off, and never waits for one. */
const askToComplete = async (
  job: Job,
  zone: string,
  toSignOff: () => void,
): Promise<boolean> =>
  askToConfirm({
    title: 'Complete this job?',
    message: resumesTomorrow(job, dayOf(now(), zone), zone)
      ? 'It is booked for tomorrow too. If you are only stopping for the night, take a break instead.'
      : 'This stops the clock on the hours worked.',
    confirmLabel: 'Complete job',
    cancelLabel: 'Not yet',
    instead: !(await read(latestSignOff, job.id)) && {
      icon: 'create-outline',
      label: 'Get a signature first',
      onPress: toSignOff,
    },
  });

/** Crew cannot undo a start, so one that comes before the job's day is checked. */
const mayStart = async (start: string | null, zone: string): Promise<boolean> =>
  !start ||
  dayOf(start, zone) <= dayOf(now(), zone) ||
  askToConfirm({
    title: 'Start this job early?',
    message: `It is booked for ${formatInstant(start, zone)}.`,
    confirmLabel: 'Start now',
    cancelLabel: 'Not yet',
  });

/** Moves a job to a stage. When something is missing, it says what, and offers to see to it. */
export function useStageMove(): MoveStage {
  const navigation = useAppNavigation();
  const { timezone } = useBusiness();
  const money = useMoney();

  async function remedyFor(
    code: string,
    jobId: string,
    retry: () => Promise<void>,
  ): Promise<Remedy | undefined> {
    const { job, quote, invoice } = (await read(jobSummary, jobId)) ?? {};
    const toQuote: Remedy = {
      confirmLabel: quote ? 'Open quote' : 'Create quote',
      apply: () => navigation.navigate('Quote', { jobId, quoteId: quote?.id }),
    };
    switch (code) {
      case 'needs_sent_quote':
        return toQuote;
      case 'needs_accepted_quote': {
        const [sent, another] = await read(sentQuotes, jobId);
        if (!sent) return toQuote;
        if (another)
          return {
            confirmLabel: 'Choose a quote',
            apply: () =>
              navigation.navigate('Job', { jobId, ask: 'whichQuote' }),
          };
        // The time may be no more than the usual one, which an enquiry began with.
        const when = job?.start
          ? ` This books them for ${formatInstant(job.start, timezone)}.`
          : '';
        return {
          message: `Has the customer accepted the quote for ${money(sent.totalCents)}?${when}`,
          confirmLabel: 'Mark accepted',
          apply: () =>
            edit('quote.accept', { id: sent.id, revision: sent.revision }).then(
              retry,
            ),
        };
      }
      case 'needs_start':
        return {
          confirmLabel: 'Set the date',
          apply: () =>
            navigation.navigate('JobDates', { jobId, next: 'confirm' }),
        };
      case 'needs_invoice':
        return (
          invoice && {
            confirmLabel: 'Open invoice',
            apply: () =>
              navigation.navigate('Invoice', { invoiceId: invoice.id }),
          }
        );
    }
  }

  const move: MoveStage = async (job, stage) => {
    const { id, version } = job;
    const starting = job.stage === 'confirmed' && stage === 'in_progress';
    if (starting && !(await mayStart(job.start, timezone))) return;
    if (
      job.stage === 'in_progress' &&
      stage === 'completed' &&
      !(await askToComplete(job, timezone, () =>
        navigation.navigate('SignOff', { jobId: id }),
      ))
    )
      return;
    try {
      await offerToUnassign('Move and unassign', unassignClashes =>
        edit('job.setStage', { id, stage, version, unassignClashes }),
      );
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const remedy = await remedyFor(error.body.code, id, () =>
        move(job, stage),
      );
      if (!remedy) throw error;
      const { message = error.message, confirmLabel } = remedy;
      const title = `Before it moves to ${STAGE_LABELS[stage]}`;
      if (
        await askToConfirm({
          title,
          message,
          confirmLabel,
          cancelLabel: 'Not now',
        })
      )
        await remedy.apply();
    }
  };
  return move;
}
