import { formatAddress } from '@vanbook/core/rules/contacts';
import type { ReactElement } from 'react';
import { JobCard } from '../../components/jobs/JobCard';
import { canBeWorked, WorkButton } from '../../components/jobs/WorkButton';
import { RunningTime } from '../../components/site/RunningTime';
import { Button, Card, Stack, Text } from '../../components/ui';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { ScheduleEntry } from '../../projections/schedule';
import { call, openInMaps } from '../../services/outsideApps';

export function ScheduledJob({
  card,
  continued,
  due,
}: ScheduleEntry): ReactElement {
  const navigation = useAppNavigation();
  const { job, customer, from, to } = card;
  if (continued) {
    return (
      <Card
        tone={job.stage}
        onPress={() => navigation.navigate('Job', { jobId: job.id })}
      >
        <Text variant="overline" colour="muted" numberOfLines={1}>
          Continues · {job.title}
        </Text>
        <Text variant="strong" numberOfLines={1}>
          {customer?.name}
        </Text>
      </Card>
    );
  }
  if (!due) return <JobCard summary={card} />;

  // Once the job has started, the crew are at the first address and need the second.
  const nextStop = formatAddress(job.startedAt ? (to ?? from) : (from ?? to));
  return (
    <Stack gap="sm">
      <JobCard
        summary={card}
        actions={
          <>
            {!!customer?.phone && (
              <Button
                variant="quiet"
                icon="call-outline"
                label="Call"
                onPress={() => call(customer.phone)}
              />
            )}
            {!!nextStop && (
              <Button
                variant="quiet"
                icon="navigate-outline"
                label="Directions"
                onPress={() => openInMaps(nextStop)}
              />
            )}
          </>
        }
      >
        {!!nextStop && (
          <Text variant="small" colour="secondary">
            <Text variant="label">Next stop: </Text>
            {nextStop}
          </Text>
        )}
        {!!job.instructions && (
          <Text variant="small" colour="secondary" numberOfLines={4}>
            <Text variant="label">Instructions: </Text>
            {job.instructions}
          </Text>
        )}
      </JobCard>
      {canBeWorked(job) && <WorkButton job={job} />}
      <RunningTime jobId={job.id} />
    </Stack>
  );
}
