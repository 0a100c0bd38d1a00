import { STAGE_LABELS } from '@vanbook/core/records/labels';
import { dueCents, isOverdue } from '@vanbook/core/rules/invoices';
import { nextStage } from '@vanbook/core/rules/stages';
import { dayOf } from '@vanbook/core/rules/zones';
import { memo, type ReactElement } from 'react';
import { JobCard } from '../../components/jobs/JobCard';
import { useStageMove } from '../../components/jobs/useStageMove';
import { Badge, Button, IconButton } from '../../components/ui';
import { useBusiness } from '../../hooks/useBusiness';
import type { JobSummary } from '../../projections/jobCards';
import { now } from '../../usecases/edit';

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
  if (!stage) {
    if (!invoice) return null;
    if (isOverdue(invoice, dayOf(now(), timezone)))
      return <Badge tone="danger" label="Overdue" />;
    return dueCents(invoice) ? (
      <Badge tone="warning" label="Unpaid" />
    ) : (
      <Badge tone="success" label="Paid" />
    );
  }
  const action = {
    icon: 'arrow-forward',
    label: `Move to ${STAGE_LABELS[stage]}`,
    onPress: () => move(job, stage),
  } as const;
  return compact ? (
    <IconButton colour="action" {...action} />
  ) : (
    <Button variant="quiet" {...action} />
  );
}

export const PipelineCard = memo((props: PipelineCardProps): ReactElement => (
  <JobCard {...props} badge={<Onward {...props} />} />
));
