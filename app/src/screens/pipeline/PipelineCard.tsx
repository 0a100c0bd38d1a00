import type { Quote } from '@vanbook/core/records/billing';
import type { Stage } from '@vanbook/core/records/jobs';
import { STAGE_LABELS } from '@vanbook/core/records/labels';
import { quoteStatusOn } from '@vanbook/core/rules/quotes';
import { nextStage } from '@vanbook/core/rules/stages';
import { dayOf } from '@vanbook/core/rules/zones';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  invoiceStanding,
  quoteStanding,
} from '../../components/billing/standing';
import { JobCard } from '../../components/jobs/JobCard';
import { useStageMove } from '../../components/jobs/useStageMove';
import { Badge, Box, Button, IconButton, toast } from '../../components/ui';
import { useBusiness } from '../../hooks/useBusiness';
import type { JobSummary } from '../../projections/jobs/jobCards';
import { space } from '../../theme';
import { now, read } from '../../usecases/edit';

interface PipelineCardProps {
  summary: JobSummary;
  compact?: boolean;
}

function Onward({
  summary: { job, invoice },
  compact,
}: PipelineCardProps): ReactElement | null {
  const move = useStageMove();
  const { timezone } = useBusiness();
  const stage = nextStage(job.stage);
  if (!stage)
    return invoice ? (
      <Badge {...invoiceStanding(invoice, dayOf(now(), timezone))} />
    ) : null;

  async function moveOn(to: Stage): Promise<void> {
    await move(job, to);
    if (compact) return;
    // On a phone the card has gone out of sight.
    const moved = await read(({ records }) => records.get('jobs', job.id));
    if (moved?.stage === to) toast(`Moved to ${STAGE_LABELS[to]}`);
  }

  const action = {
    icon: 'arrow-forward',
    label: `Move to ${STAGE_LABELS[stage]}`,
    onPress: () => moveOn(stage),
  } as const;
  return compact ? (
    <Box style={styles.arrow}>
      <IconButton colour="action" {...action} />
    </Box>
  ) : (
    <Button variant="quiet" {...action} />
  );
}

/** Marks out the quoted jobs that are no longer simply waiting for the customer. */
function QuoteAnswer({ quote }: { quote: Quote }): ReactElement | null {
  const today = dayOf(now(), useBusiness().timezone);
  return quoteStatusOn(quote, today) === 'sent' ? null : (
    <Badge {...quoteStanding(quote, today)} />
  );
}

export const PipelineCard = memo((props: PipelineCardProps): ReactElement => (
  <JobCard {...props} badge={<Onward {...props} />}>
    {props.summary.job.stage === 'quoted' && props.summary.quote && (
      <QuoteAnswer quote={props.summary.quote} />
    )}
  </JobCard>
));

// The button is mostly air, which a narrow column cannot spare.
const styles = StyleSheet.create({
  arrow: { marginLeft: -12, marginRight: -space.sm },
});
