import {
  formatDuration,
  minutesWorked,
  resumesTomorrow,
} from '@vanbook/core/rules/hours';
import { clockOf, dayOf } from '@vanbook/core/rules/zones';
import type { ReactElement } from 'react';
import { useBusiness } from '../../hooks/useBusiness';
import { useNow } from '../../hooks/useNow';
import { useProjection } from '../../hooks/useProjection';
import { jobHours, type JobHours } from '../../projections/site/site';
import { resumeWork, takeBreak } from '../../usecases/site/breaks';
import { Button, Row, Stack, Text } from '../ui';

export function BreakButton({
  hours: { job, restingSince },
  large,
}: {
  hours: JobHours;
  large?: boolean;
}): ReactElement {
  return (
    <Button
      large={large}
      variant={restingSince ? 'primary' : 'secondary'}
      icon={restingSince ? 'play' : 'cafe-outline'}
      label={restingSince ? 'Resume' : 'Take a break'}
      onPress={() => (restingSince ? resumeWork(job.id) : takeBreak(job.id))}
    />
  );
}

/** The time worked so far beside the break button, while a job is in progress. */
export function RunningTime({ jobId }: { jobId: string }): ReactElement | null {
  const now = useNow();
  const { timezone } = useBusiness();
  const hours = useProjection(jobHours, jobId);
  if (!hours?.running) return null;
  const { job, breaks, restingSince } = hours;
  const backTomorrow = resumesTomorrow(job, dayOf(now, timezone), timezone);
  return (
    <Row>
      <Stack fill gap="none">
        <Text
          variant="caption"
          colour="muted"
          tone={restingSince ? 'warning' : undefined}
        >
          {restingSince
            ? `On a break since ${clockOf(restingSince, timezone)}`
            : 'Worked so far'}
        </Text>
        <Text figures variant="strong">
          {formatDuration(minutesWorked(job, breaks, now))}
        </Text>
        {backTomorrow && !restingSince && (
          <Text variant="caption" colour="muted">
            Take a break for the night too.
          </Text>
        )}
      </Stack>
      <BreakButton hours={hours} />
    </Row>
  );
}
