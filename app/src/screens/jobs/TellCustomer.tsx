import { untoldChange } from '@vanbook/core/rules/bookingNews';
import { startOfDay } from '@vanbook/core/rules/zones';
import type { ReactElement } from 'react';
import { Callout, toast } from '../../components/ui';
import { useBusiness } from '../../hooks/useBusiness';
import { useJobDates } from '../../hooks/useDates';
import { useToday } from '../../hooks/useNow';
import { useProjection } from '../../hooks/useProjection';
import type { JobSummary } from '../../projections/jobs/jobCards';
import { jobMessages } from '../../projections/messages';
import { tellCustomer } from '../../usecases/messages';

/** Stays on a moved or cancelled job until the customer knows. */
export function TellCustomer({
  job,
  customer,
}: Pick<JobSummary, 'job' | 'customer'>): ReactElement | null {
  const messages = useProjection(jobMessages, job.id);
  const midnight = startOfDay(useToday(), useBusiness().timezone);
  const change = untoldChange(job, messages ?? [], midnight);
  const datesOf = useJobDates();
  if (!change) return null;
  const { expected } = change;
  return (
    <Callout
      tone="warning"
      icon="chatbubble-ellipses-outline"
      title="The customer has not been told"
      message={
        expected
          ? `They still expect you on ${datesOf({ start: expected, end: null, ongoing: false })}.`
          : 'They last heard that the job was cancelled.'
      }
      actions={[
        !!(customer?.email || customer?.phone) && {
          label: job.lost ? 'Send cancellation' : 'Send new date',
          onPress: () => tellCustomer(job).then(() => toast('Message queued')),
        },
        {
          label: 'Told by phone',
          onPress: () =>
            tellCustomer(job, { byPhone: true }).then(() =>
              toast('Call logged'),
            ),
        },
      ]}
    />
  );
}
