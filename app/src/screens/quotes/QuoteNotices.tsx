import type { Quote } from '@vanbook/core/records/billing';
import type { Job } from '@vanbook/core/records/jobs';
import { quoteStatusOn } from '@vanbook/core/rules/quotes';
import { formatInstant } from '@vanbook/core/rules/zones';
import { useState, type ReactElement } from 'react';
import { MarkLostSheet } from '../../components/jobs/MarkLostSheet';
import { useStageMove } from '../../components/jobs/useStageMove';
import { Callout } from '../../components/ui';
import { useBusiness } from '../../hooks/useBusiness';
import { useToday } from '../../hooks/useNow';
import { jobSummary, type JobSummary } from '../../projections/jobs/jobCards';
import { read } from '../../usecases/edit';

/** What editing means for a quote that the customer has seen. */
export function EditingNotice({
  quote,
  onCancel,
}: {
  quote: Quote;
  onCancel: () => void;
}): ReactElement | null {
  if (!quote.firstSentAt) return null;
  if (quote.status === 'draft')
    return (
      <Callout
        title="Changed since it was sent"
        message="It is a draft, and cannot be accepted until you send it again."
      />
    );
  const accepted = quote.status === 'accepted';
  return (
    <Callout
      tone="warning"
      title={`This quote has been ${accepted ? 'accepted' : 'sent'}`}
      message={
        accepted
          ? 'It can no longer be changed. Change its invoice instead.'
          : 'Saving a change makes it a draft until you send it again.'
      }
      actions={[{ label: 'Leave it unchanged', onPress: onCancel }]}
    />
  );
}

/** The customer's answer, or that the time for one has run out. */
export function AnswerNotice({
  quote,
  job,
}: {
  quote: Quote;
  job: Job;
}): ReactElement | null {
  const { timezone } = useBusiness();
  const move = useStageMove();
  const [losing, setLosing] = useState<JobSummary | null>(null);
  const status = quoteStatusOn(quote, useToday());
  if (status === 'expired')
    return (
      <Callout
        tone="warning"
        title="This quote has expired"
        message="Extend it, and the customer can accept it again."
      />
    );
  if (!quote.decidedAt) return null;

  const accepted = status === 'accepted';
  const unbooked = job.stage === 'quoted' && !job.lost;
  const when = formatInstant(quote.decidedAt, timezone);
  const how = quote.decidedOnline
    ? `${accepted ? 'Accepted' : 'Declined'} online`
    : `Marked ${status}`;
  return (
    <>
      <Callout
        tone={accepted ? 'success' : 'warning'}
        title={`${how} by ${quote.decidedBy || 'the customer'}`}
        message={
          quote.declineReason ? `${when}\nReason: ${quote.declineReason}` : when
        }
        actions={[
          accepted &&
            unbooked && {
              icon: 'checkmark-circle-outline',
              label: 'Confirm job',
              onPress: () => move(job, 'confirmed'),
            },
          !accepted &&
            unbooked && {
              label: 'Mark job lost',
              onPress: async () => setLosing(await read(jobSummary, job.id)),
            },
        ]}
      />
      {losing && (
        <MarkLostSheet summary={losing} onClose={() => setLosing(null)} />
      )}
    </>
  );
}
