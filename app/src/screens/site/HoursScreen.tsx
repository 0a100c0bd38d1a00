import type { Break } from '@vanbook/core/records/jobs';
import {
  formatDuration,
  minutesWorked,
  overnightFrom,
} from '@vanbook/core/rules/hours';
import { clockOf, formatInstant, moveByDays } from '@vanbook/core/rules/zones';
import { useState, type ReactElement } from 'react';
import { offerToUnassign } from '../../components/jobs/offerToUnassign';
import { OvernightWarning } from '../../components/site/OvernightWarning';
import { BreakButton } from '../../components/site/RunningTime';
import { NotHere } from '../../components/states/NotHere';
import {
  Badge,
  Card,
  EmptyState,
  MenuRow,
  Page,
  Row,
  Section,
  Text,
  toast,
} from '../../components/ui';
import { useBusiness } from '../../hooks/useBusiness';
import { useNow } from '../../hooks/useNow';
import { useProjection } from '../../hooks/useProjection';
import type { ScreenProps } from '../../navigation/routes';
import { jobSummary } from '../../projections/jobs/jobCards';
import { jobHours } from '../../projections/site/site';
import { edit, newId } from '../../usecases/edit';
import { saveTypedBreak } from '../../usecases/site/breaks';
import { TimesSheet, type TimesToCorrect } from './TimesSheet';

const jobTimes = (
  id: string,
  start: string,
  end: string | null,
): TimesToCorrect => ({
  title: 'Correct the times',
  start,
  end,
  onSave: times =>
    offerToUnassign('Save and unassign', unassignClashes =>
      edit('job.correctTimes', {
        id,
        unassignClashes,
        ...(times.start && { startedAt: times.start }),
        ...(times.end && { completedAt: times.end }),
      }),
    ),
});

const breakTimes = (pause: Break): TimesToCorrect => ({
  title: 'Correct the break',
  start: pause.start,
  end: pause.end,
  onSave: ({ start = pause.start, end = pause.end }) =>
    saveTypedBreak({ ...pause, start, end }),
  async onDelete() {
    await edit('break.remove', { id: pause.id });
    toast('Break deleted', {
      action: { label: 'Undo', onPress: () => edit('break.save', pause) },
    });
  },
});

const missedBreak = (
  jobId: string,
  start: string,
  end = start,
): TimesToCorrect => ({
  ...breakTimes({ id: newId(), jobId, start, end }),
  title: 'Add a break',
  blank: true,
  onDelete: undefined,
});

function BreakRow({
  pause: { start, end },
  now,
  onPress,
}: {
  pause: Break;
  now: string;
  onPress: () => void;
}): ReactElement {
  const { timezone } = useBusiness();
  const from = clockOf(start, timezone);
  const minutes = minutesWorked(
    { startedAt: start, completedAt: end },
    [],
    now,
  );
  return (
    <MenuRow
      icon="cafe-outline"
      label={end ? `${from} – ${clockOf(end, timezone)}` : `Since ${from}`}
      detail={formatInstant(start, timezone, 'ddd D MMM')}
      trailing={
        <Text figures colour="secondary">
          {formatDuration(minutes)}
        </Text>
      }
      onPress={onPress}
    />
  );
}

export function HoursScreen({ route }: ScreenProps<'Hours'>): ReactElement {
  const { jobId } = route.params;
  const now = useNow();
  const { timezone } = useBusiness();
  const hours = useProjection(jobHours, jobId);
  const customer = useProjection(jobSummary, jobId)?.customer;
  const [correcting, setCorrecting] = useState<TimesToCorrect>();
  if (!hours) return <NotHere noun="job" found={hours} />;

  const { job, running, restingSince } = hours;
  const { startedAt, completedAt } = job;
  if (!startedAt) {
    return (
      <Page>
        <EmptyState
          icon="stopwatch-outline"
          title="No hours yet"
          message="The clock runs from Start job to Complete."
        />
      </Page>
    );
  }
  // Completing a job ends a break that nobody resumed from.
  const breaks = hours.breaks.map(pause => ({
    ...pause,
    end: pause.end ?? completedAt,
  }));
  const night = overnightFrom(job, breaks, now);
  const correctJob = (): void =>
    setCorrecting(jobTimes(jobId, startedAt, completedAt));
  return (
    <Page
      width="form"
      subtitle={customer?.name}
      footer={running && <BreakButton large hours={hours} />}
    >
      <Card>
        <Row spread>
          <Text variant="overline" colour="muted">
            Worked, less breaks
          </Text>
          {running &&
            (restingSince ? (
              <Badge tone="warning" label="On a break" />
            ) : (
              <Badge tone="success" label="Running" />
            ))}
        </Row>
        <Text figures variant="display">
          {formatDuration(minutesWorked(job, breaks, now))}
        </Text>
      </Card>
      {night && (
        <OvernightWarning
          action={{
            label: 'Add a night',
            onPress: () =>
              setCorrecting(
                missedBreak(jobId, night, moveByDays(night, 1, timezone)),
              ),
          }}
        />
      )}
      <Section ruled title="Times">
        <MenuRow
          icon="play-outline"
          label="Started"
          detail={formatInstant(startedAt, timezone)}
          onPress={correctJob}
        />
        <MenuRow
          icon="checkmark-done-outline"
          label="Finished"
          detail={
            completedAt ? formatInstant(completedAt, timezone) : 'Not yet'
          }
          onPress={completedAt ? correctJob : undefined}
        />
      </Section>
      <Section
        ruled={breaks.length > 0}
        title="Breaks"
        action={{
          label: 'Add a break',
          onPress: () => setCorrecting(missedBreak(jobId, completedAt ?? now)),
        }}
      >
        {!breaks.length && <Text colour="muted">No breaks taken.</Text>}
        {breaks.map(pause => (
          <BreakRow
            key={pause.id}
            pause={pause}
            now={now}
            onPress={() => setCorrecting(breakTimes(pause))}
          />
        ))}
      </Section>
      {correcting && (
        <TimesSheet {...correcting} onClose={() => setCorrecting(undefined)} />
      )}
    </Page>
  );
}
