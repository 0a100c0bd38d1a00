import type { Quote } from '@vanbook/core/records/billing';
import type { Job } from '@vanbook/core/records/jobs';
import type { ReactElement } from 'react';
import { quoteName } from '../../components/billing/standing';
import { OptionSheet } from '../../components/forms';
import { useStageMove } from '../../components/jobs/useStageMove';
import { toastError } from '../../components/ui';
import { useMoney } from '../../hooks/useMoney';
import { useProjection } from '../../hooks/useProjection';
import { sentQuotes } from '../../projections/jobs/jobDetail';
import { edit } from '../../usecases/edit';

/** Confirms a job that has several quotes out, on the one that is chosen. */
export function WhichQuoteSheet({
  job,
  onClose,
}: {
  job: Job;
  onClose: () => void;
}): ReactElement | null {
  const money = useMoney();
  const move = useStageMove();
  const quotes = useProjection(sentQuotes, job.id);
  if (!quotes) return null;

  async function confirmOn({ id, revision }: Quote): Promise<void> {
    await edit('quote.accept', { id, revision });
    await move(job, 'confirmed');
  }

  return (
    <OptionSheet
      title="Which did they accept?"
      options={quotes.map(quote => ({
        value: quote,
        label: quoteName(quote),
        detail: money(quote.totalCents),
      }))}
      onChoose={quote => void confirmOn(quote).catch(toastError)}
      onClose={onClose}
    />
  );
}
