import { STAGES } from '@vanbook/core/records/jobs';
import { listed } from '@vanbook/core/rules/listed';
import { hasReached, lostLabel } from '@vanbook/core/rules/stages';
import { formatInstant } from '@vanbook/core/rules/zones';
import type { ReactElement } from 'react';
import { JobHeading } from '../../components/jobs/JobHeading';
import { WaitingBadge } from '../../components/jobs/WaitingBadge';
import { Box, Callout, Card, Row, StageBadge } from '../../components/ui';
import { useBusiness } from '../../hooks/useBusiness';
import type { JobDetail } from '../../projections/jobs/jobDetail';
import { useConnection } from '../../store/connection';
import { radius, space, themedStyles, useTheme } from '../../theme';

interface JobHeaderProps {
  detail: JobDetail;
  /** Given for those who may change the crew. */
  onAssign?: () => void;
}

export function JobHeader({
  detail: { job, customer, absent },
  onAssign,
}: JobHeaderProps): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  const { timezone } = useBusiness();
  const waiting = useConnection(state => state.waitingJobIds.includes(job.id));
  const tone = job.lost ? 'danger' : job.stage;
  return (
    <>
      <Card tone={tone}>
        <JobHeading
          title={job.title}
          customerName={customer?.name}
          badge={<StageBadge stage={job.stage} lost={job.lost} />}
        />
        {waiting && <WaitingBadge />}
        {onAssign && (
          <Row aria-hidden gap="xs" style={styles.steps}>
            {STAGES.map(stage => (
              <Box
                key={stage}
                style={[
                  styles.step,
                  hasReached(job, stage) && {
                    backgroundColor: tones[tone].solid,
                  },
                ]}
              />
            ))}
          </Row>
        )}
      </Card>
      {job.lostAt && (
        <Callout
          tone="danger"
          title={`${lostLabel(job)} on ${formatInstant(job.lostAt, timezone, 'D MMM YYYY')}`}
          message={job.lostReason}
        />
      )}
      {!onAssign && !job.lost && !hasReached(job, 'confirmed') && (
        <Callout message="The office has not confirmed this job yet, so it cannot be started." />
      )}
      {onAssign && absent.length > 0 && (
        <Callout
          tone="danger"
          title="Needs cover"
          message={`${listed(absent.map(member => member.name))} cannot work this job.`}
          actions={[{ label: 'Find cover', onPress: onAssign }]}
        />
      )}
    </>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  steps: { marginTop: space.sm },
  step: {
    flex: 1,
    height: 4,
    borderRadius: radius.round,
    backgroundColor: colours.border,
  },
}));
