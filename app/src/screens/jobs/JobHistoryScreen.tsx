import type { HistoryEntry } from '@vanbook/core/records/jobs';
import type { ReactElement } from 'react';
import {
  EmptyState,
  MenuRow,
  Page,
  Section,
  Skeleton,
  type IconName,
} from '../../components/ui';
import { useMoment } from '../../hooks/useDates';
import { useProjection } from '../../hooks/useProjection';
import type { ScreenProps } from '../../navigation/routes';
import { jobSummary } from '../../projections/jobs/jobCards';
import { jobHistory } from '../../projections/jobs/jobDetail';

const ICONS: Record<HistoryEntry['kind'], IconName> = {
  stage: 'flag-outline',
  dates: 'calendar-outline',
  crew: 'people-outline',
  money: 'cash-outline',
};

export function JobHistoryScreen({
  route,
}: ScreenProps<'JobHistory'>): ReactElement {
  const when = useMoment();
  const summary = useProjection(jobSummary, route.params.jobId);
  const entries = useProjection(jobHistory, route.params.jobId);
  return (
    <Page width="form" subtitle={summary?.customer?.name}>
      {!entries && <Skeleton />}
      {entries?.length === 0 && (
        <EmptyState
          icon="time-outline"
          title="No history yet"
          message="Changes are listed here once the server has them."
        />
      )}
      {!!entries?.length && (
        <Section ruled>
          {entries.map(entry => (
            <MenuRow
              key={entry.id}
              icon={ICONS[entry.kind]}
              label={entry.text}
              detail={`${entry.actorName} · ${when(entry.createdAt)}`}
            />
          ))}
        </Section>
      )}
    </Page>
  );
}
