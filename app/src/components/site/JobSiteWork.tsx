import { formatDuration, minutesWorked } from '@vanbook/core/rules/hours';
import { hasReached } from '@vanbook/core/rules/stages';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useBusiness } from '../../hooks/useBusiness';
import { useNow } from '../../hooks/useNow';
import { useProjection } from '../../hooks/useProjection';
import { jobNotes } from '../../projections/jobs/jobDetail';
import {
  jobHours,
  latestSignOff,
  surveyItems,
} from '../../projections/site/site';
import { counted, MenuRow, Section } from '../ui';
import { loadProgress, loadSize } from './loadWords';

/** Leads to what is done at the customer's door. Each row appears once the job has come far enough to need it. */
export function JobSiteWork({ jobId }: { jobId: string }): ReactElement | null {
  const navigation = useAppNavigation();
  const now = useNow();
  const { usesSurveys, volumeUnit } = useBusiness();
  const hours = useProjection(jobHours, jobId);
  const items = useProjection(surveyItems, jobId);
  const signOff = useProjection(latestSignOff, jobId);
  const damage = useProjection(jobNotes, jobId)?.filter(note => note.damage);
  if (!hours || !items) return null;

  const { job, breaks } = hours;
  const booked = hasReached(job, 'confirmed');
  const surveyed = items.length > 0;
  const hasSurvey = surveyed || (usesSurveys && !job.lost && !job.completedAt);
  if (!hasSurvey && !booked) return null;
  const signed = signOff ? `Signed by ${signOff.name}` : 'Not signed';
  const worked = formatDuration(minutesWorked(job, breaks, now));
  return (
    <Section ruled title="On site">
      {booked && surveyed && (
        <MenuRow
          icon="checkbox-outline"
          label="Load list"
          detail={loadProgress(items)}
          onPress={() => navigation.navigate('LoadList', { jobId })}
        />
      )}
      {booked && (
        <MenuRow
          icon="create-outline"
          label="Damage and sign-off"
          detail={
            damage?.length
              ? `${counted(damage.length, 'damage note')} · ${signed}`
              : signed
          }
          onPress={() => navigation.navigate('SignOff', { jobId })}
        />
      )}
      {!!job.startedAt && !job.lost && (
        <MenuRow
          icon="stopwatch-outline"
          label="Hours"
          detail={
            breaks.length
              ? `${worked} · ${counted(breaks.length, 'break')}`
              : worked
          }
          onPress={() => navigation.navigate('Hours', { jobId })}
        />
      )}
      {hasSurvey && (
        <MenuRow
          icon="cube-outline"
          label="Survey"
          detail={
            surveyed ? loadSize(items, volumeUnit) : 'Count it room by room'
          }
          onPress={() => navigation.navigate('Survey', { jobId })}
        />
      )}
    </Section>
  );
}
