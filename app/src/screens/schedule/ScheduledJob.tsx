import { formatAddress } from '@vanbook/core/rules/contacts';
import { canBeWorked } from '@vanbook/core/rules/stages';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { JobCard } from '../../components/jobs/JobCard';
import { WorkButton } from '../../components/jobs/WorkButton';
import { RunningTime } from '../../components/site/RunningTime';
import { Button, Card, Stack, Text } from '../../components/ui';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { ScheduleEntry } from '../../projections/crew/schedule';
import { call, openInMaps } from '../../services/outsideApps';
import { space } from '../../theme';

/** Large enough to read at arm's length. */
function Briefing({
  label,
  text,
}: {
  label: string;
  text: string;
}): ReactElement {
  return (
    <Stack gap="none" style={styles.briefing}>
      <Text variant="caption" colour="muted">
        {label}
      </Text>
      <Text weight="medium" numberOfLines={5}>
        {text}
      </Text>
    </Stack>
  );
}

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
                flush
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
        {!!nextStop && <Briefing label="Next stop" text={nextStop} />}
        {!!job.instructions && (
          <Briefing label="Instructions" text={job.instructions} />
        )}
      </JobCard>
      {canBeWorked(job) && <WorkButton job={job} />}
      <RunningTime jobId={job.id} />
    </Stack>
  );
}

const styles = StyleSheet.create({ briefing: { marginTop: space.sm } });
